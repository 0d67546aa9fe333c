import { invalid, notFound } from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { deliver } from '../../platform/realtime/bus';
import { type Limit, throttle } from '../../platform/throttle';
import { followeesOf, loadPeople } from '../accounts';
import { markSubjectRead } from '../notifications';
import { audienceOf, requireMembership } from './access';

export const NEW_CHATS: Limit = { name: 'new chats', max: 200, minutes: 24 * 60 };

export const pairOf = (oneId: string, otherId: string): string => [oneId, otherId].sort().join(' ');

/** The one thread that two people share. Nobody sees it listed until it has a message. */
export async function threadOfPair(
  tx: Tx,
  oneId: string,
  otherId: string,
): Promise<{ id: string; isNew: boolean }> {
  const [fresh, pair] = [uuid(), pairOf(oneId, otherId)];
  const { id } = await tx.db
    .insertInto('threads')
    .values({ id: fresh, kind: 'direct', pair, title: '' })
    .onConflict((existing) => existing.column('pair').doUpdateSet({ pair }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (id === fresh)
    await tx.db
      .insertInto('threadMembers')
      .values([oneId, otherId].map((userId) => ({ threadId: id, userId, state: 'active' })))
      .execute();
  return { id, isNew: id === fresh };
}

export async function openDirect(tx: Tx, viewerId: string, partnerId: string): Promise<string> {
  if (viewerId === partnerId) throw invalid({ userId: "You can't message yourself." });
  if (!(await loadPeople(tx, viewerId, [partnerId])).has(partnerId)) throw notFound('profile');
  const { id, isNew } = await threadOfPair(tx, viewerId, partnerId);
  if (isNew) await throttle(tx, NEW_CHATS, viewerId);
  return id;
}

/** A thread's first message is a request, unless the other person follows its sender. */
export async function askFirst(
  tx: Tx,
  threadId: string,
  senderId: string,
  partnerId: string,
): Promise<boolean> {
  const asked = await tx.db
    .updateTable('threadMembers')
    .set({ state: 'asked' })
    .where('threadId', '=', threadId)
    .where('userId', '=', partnerId)
    .where(sql<boolean>`${senderId} not in ${followeesOf(partnerId)}`)
    .returning('userId')
    .executeTakeFirst();
  return asked !== undefined;
}

export async function changeThread(
  tx: Tx,
  viewerId: string,
  threadId: string,
  changes: { muted?: boolean | undefined; accepted?: boolean | undefined },
): Promise<void> {
  const { state } = await requireMembership(tx, viewerId, threadId);
  const answer =
    state === 'active' || changes.accepted === undefined ? state : changes.accepted ? 'active' : 'declined';
  await tx.db
    .updateTable('threadMembers')
    .set({ muted: changes.muted, state: answer })
    .where('threadId', '=', threadId)
    .where('userId', '=', viewerId)
    .execute();
  if (answer === state) return;
  await markSubjectRead(tx, viewerId, threadId);
  // Accepting shows the sender what was read meanwhile. Declining shows them nothing.
  const audience = answer === 'active' ? await audienceOf(tx, threadId, viewerId) : [];
  await deliver(
    tx,
    audience.map(({ userId }) => userId),
    { type: 'thread', threadId },
  );
}
