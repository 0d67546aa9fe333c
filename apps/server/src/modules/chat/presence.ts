import { isPair } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import { deliver } from '../../platform/realtime/bus';
import { loadPeople } from '../accounts';
import { markSubjectRead } from '../notifications';
import { audienceOf, findMembership, requireMembership } from './access';

// Until a request is accepted, neither side learns that the other is reading or typing.

export async function markRead(tx: Tx, viewerId: string, threadId: string, seq: number): Promise<void> {
  const { state, lastSeq, kind } = await requireMembership(tx, viewerId, threadId);
  const readSeq = Math.min(seq, lastSeq);
  const moved = await tx.db
    .updateTable('threadMembers')
    .set({ readSeq })
    .where('threadId', '=', threadId)
    .where('userId', '=', viewerId)
    .where('readSeq', '<', readSeq)
    .returning('userId')
    .executeTakeFirst();
  await markSubjectRead(tx, viewerId, threadId);
  if (!moved) return;

  // In a group, only whoever wrote last is waiting to see it read.
  const last =
    !isPair(kind) &&
    (await tx.db
      .selectFrom('messages')
      .select('senderId')
      .where('threadId', '=', threadId)
      .where('seq', '=', readSeq)
      .executeTakeFirst());
  const audience = await audienceOf(tx, threadId, viewerId);
  const waiting = audience.filter(
    ({ userId }) =>
      userId === viewerId || (state === 'active' && (isPair(kind) || (last && last.senderId === userId))),
  );
  await deliver(
    tx,
    waiting.map(({ userId }) => userId),
    { type: 'thread', threadId },
  );
}

export async function relayTyping(ctx: Ctx, viewerId: string, threadId: string): Promise<void> {
  const membership = await findMembership(ctx, viewerId, threadId);
  const typist = (await loadPeople(ctx, viewerId, [viewerId])).get(viewerId);
  if (membership?.state !== 'active' || membership.lastSeq === 0 || !typist) return;
  const others = (await audienceOf(ctx, threadId, viewerId)).filter(
    ({ userId, state }) => userId !== viewerId && state === 'active',
  );
  await deliver(
    ctx,
    others.map(({ userId }) => userId),
    { type: 'typing', threadId, name: typist.displayName },
  );
}
