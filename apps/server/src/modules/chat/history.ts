import type { MediaRef, Message, Page, Person } from '@fieldday/core';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Ctx } from '../../platform/context';
import { type Paging, pageOf, readCursor } from '../../platform/db/paging';
import type { Messages } from '../../platform/db/tables.generated';
import { loadPeople, visibleTo } from '../accounts';
import { loadMedia } from '../media';
import { requireMembership } from './access';

type Row = Selectable<Messages>;

export const presentMessage = (
  { id, threadId, seq, senderId, clientId, text, createdAt }: Row,
  sender: Person,
  image: MediaRef | undefined,
): Message => ({
  id,
  threadId,
  seq,
  senderId,
  clientId,
  text,
  sender,
  image: image ?? null,
  createdAt: createdAt.toISOString(),
});

async function presentMessages(ctx: Ctx, viewerId: string, rows: Row[]): Promise<Message[]> {
  const [senders, mediaOf] = await Promise.all([
    loadPeople(
      ctx,
      viewerId,
      rows.map(({ senderId }) => senderId),
    ),
    loadMedia(
      ctx,
      viewerId,
      rows.map(({ id }) => id),
    ),
  ]);
  return rows.flatMap((row) => {
    const sender = senders.get(row.senderId);
    return sender ? presentMessage(row, sender, mediaOf(row.id)[0]) : [];
  });
}

export async function listMessages(
  ctx: Ctx,
  viewerId: string,
  threadId: string,
  paging: Paging & { after?: number | undefined },
): Promise<Page<Message>> {
  await requireMembership(ctx, viewerId, threadId);
  const catchingUp = paging.after !== undefined;
  const from = readCursor(paging, z.int32()) ?? paging.after;
  let query = ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .where(visibleTo(viewerId, 'senderId'));
  if (from !== undefined) query = query.where('seq', catchingUp ? '>' : '<', from);
  const rows = await query
    .orderBy('seq', catchingUp ? 'asc' : 'desc')
    .limit(paging.limit + 1)
    .execute();
  const page = pageOf(
    rows,
    paging,
    ({ seq }) => seq,
    (row) => row,
  );
  return { ...page, items: await presentMessages(ctx, viewerId, page.items) };
}
