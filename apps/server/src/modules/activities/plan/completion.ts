import { type Completion, forbidden, type ScheduledSession } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../../platform/context';
import { type ActivityRow, ownActivity } from '../access';
import { getSession, lockSession } from './sessions';

/** The earliest completion stands, so one that arrives late from a device that was offline still counts. */
async function complete(
  tx: Tx,
  userId: string,
  id: string,
  at: Date,
  activityId: string | undefined,
): Promise<void> {
  await tx.db
    .updateTable('scheduledSessions')
    .set({ completedAt: sql`least(completed_at, ${at}::timestamptz, ${tx.now}::timestamptz)`, activityId })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();
}

/** A session that was removed meanwhile is no reason to lose the activity. */
export function completeWith(
  tx: Tx,
  sessionId: string,
  { id, userId, startedAt }: Pick<ActivityRow, 'id' | 'userId' | 'startedAt'>,
): Promise<void> {
  return complete(tx, userId, sessionId, startedAt, id);
}

export function sessionDoneBy(
  { db }: Ctx,
  activityId: string,
): Promise<{ id: string; title: string } | undefined> {
  return db
    .selectFrom('scheduledSessions')
    .select(['id', 'title'])
    .where('activityId', '=', activityId)
    .executeTakeFirst();
}

/** Opens a session again, if it is still this activity that completes it. */
export async function releaseSession({ db }: Tx, id: string, activityId: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('scheduledSessions')
    .set({ completedAt: null, activityId: null })
    .where((session) => session.and({ id, activityId }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** An activity whose start is corrected may turn out to have been in time, or late. */
export async function redateCompletion(tx: Tx, activityId: string, startedAt: Date): Promise<void> {
  await tx.db
    .updateTable('scheduledSessions')
    .set({ completedAt: startedAt < tx.now ? startedAt : tx.now })
    .where('activityId', '=', activityId)
    .execute();
}

export async function completeSession(
  tx: Tx,
  viewerId: string,
  id: string,
  { completedAt, activityId }: Completion,
): Promise<ScheduledSession> {
  if ((await lockSession(tx, viewerId, id)).userId !== viewerId) throw forbidden();
  const activity = activityId === undefined ? undefined : await ownActivity(tx, viewerId, activityId);
  await complete(tx, viewerId, id, activity?.startedAt ?? new Date(completedAt ?? tx.now), activityId);
  return getSession(tx, viewerId, id);
}

export async function reopenSession(tx: Tx, viewerId: string, id: string): Promise<ScheduledSession> {
  if ((await lockSession(tx, viewerId, id)).userId !== viewerId) throw forbidden();
  await tx.db
    .updateTable('scheduledSessions')
    .set({ completedAt: null, activityId: null })
    .where('id', '=', id)
    .execute();
  return getSession(tx, viewerId, id);
}
