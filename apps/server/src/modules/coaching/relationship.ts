import type { MyCoach } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { loadPeople } from '../accounts';
import { handOverSessions } from '../activities';
import { closeCoachThread, openCoachThread, threadWith } from '../chat';
import { coachOf, endLink, links, startLink } from '../coach-links';
import { notify } from '../notifications';
import { deleteRoutine } from './routine';

export async function startCoaching(tx: Tx, coachId: string, clientId: string): Promise<void> {
  await startLink(tx, coachId, clientId);
  await openCoachThread(tx, coachId, clientId);
  await notify(tx, [
    { userId: coachId, kind: 'client_joined', actorId: clientId, subject: { id: clientId } },
  ]);
}

/** The other one is told, unless nobody is named as having ended it. */
export async function endCoaching(
  tx: Tx,
  coachId: string,
  clientId: string,
  actorId?: string,
): Promise<void> {
  const linkId = await endLink(tx, coachId, clientId);
  if (!linkId) return;
  await deleteRoutine(tx, linkId);
  await handOverSessions(tx, coachId, clientId);
  // Two people may coach each other.
  if ((await coachOf(tx, coachId)) !== clientId) await closeCoachThread(tx, coachId, clientId);
  if (actorId)
    await notify(
      tx,
      [coachId, clientId].map((userId) => ({
        userId,
        kind: 'coaching_ended',
        actorId,
        subject: { id: actorId },
      })),
    );
}

export async function leaveCoach(tx: Tx, clientId: string): Promise<void> {
  const coachId = await coachOf(tx, clientId);
  if (coachId) await endCoaching(tx, coachId, clientId, clientId);
}

/** After a block, whichever of the two was the coach. */
export async function stopCoachingBetween(tx: Tx, oneId: string, otherId: string): Promise<void> {
  await endCoaching(tx, oneId, otherId);
  await endCoaching(tx, otherId, oneId);
}

/** For someone who is suspended or leaving. */
export async function stopAllCoaching(tx: Tx, userId: string): Promise<void> {
  const running = await tx.db
    .selectFrom(links)
    .selectAll()
    .where((link) => link.or({ coachId: userId, clientId: userId }))
    .execute();
  for (const { coachId, clientId } of running) await endCoaching(tx, coachId, clientId);
}

export async function getMyCoach(ctx: Ctx, clientId: string): Promise<MyCoach | undefined> {
  const { rows } = await sql<{ coachId: string; startedAt: Date; threadId: string }>`
    select coach_id, started_at, thread_id from ${links}, lateral ${threadWith(clientId, 'link.coachId')} as thread
    where client_id = ${clientId}`.execute(ctx.db);
  const [link] = rows;
  const coach = link && (await loadPeople(ctx, clientId, [link.coachId])).get(link.coachId);
  return coach && { coach, since: link.startedAt.toISOString(), threadId: link.threadId };
}
