import type { Message, Page } from '@fieldday/core';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Ctx } from '../../platform/context';
import { type Paging, pageOf, readCursor } from '../../platform/db/paging';
import type { Messages } from '../../platform/db/tables.generated';
import { loadPeople, visibleTo } from '../accounts';
import { loadMedia } from '../media';
import { requireMembership } from './access';

export async function presentMessages(
  ctx: Ctx,
  viewerId: string,
  rows: Selectable<Messages>[],
  mayHaveImages = true,
): Promise<Message[]> {
  const [senders, mediaOf] = await Promise.all([
    loadPeople(
      ctx,
      viewerId,
      rows.map(({ senderId }) => senderId),
    ),
    loadMedia(ctx, viewerId, mayHaveImages ? rows.map(({ id }) => id) : []),
  ]);
  return rows.flatMap(({ createdAt, ...message }) => {
    const sender = senders.get(message.senderId);
    return sender
      ? { ...message, sender, image: mediaOf(message.id)[0] ?? null, createdAt: createdAt.toISOString() }
      : [];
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
