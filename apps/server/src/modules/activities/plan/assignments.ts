import {
  ADHERENCE_DAYS,
  type AssignedSession,
  cutOff,
  DAY_MS,
  type DaySpan,
  type PlanSlot,
  type Training,
  withLoad,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../../platform/context';
import { asJson, jsonList } from '../../../platform/db/json';
import type { JsonText } from '../../../platform/http/json-text';
import { timeZoneOf } from '../../accounts';
import { links } from '../../coach-links';
import { checkDay, refuseCrowding } from './schedule';

/**
 * Puts trainings into someone's plan as one series, and gives how many. It leaves out days that are over, and a
 * training that is on its day already, so that assigning to everyone again reaches only those who are new.
 */
export async function scheduleTrainings(
  tx: Tx,
  userId: string,
  assignedById: string | null,
  slots: PlanSlot[],
  seriesId = uuid(),
): Promise<number> {
  const zone = await timeZoneOf(tx, userId);
  const planned = await tx.db
    .selectFrom('scheduledSessions')
    .select(['day', 'trainingId'])
    .where('userId', '=', userId)
    .where('dueAt', '>', tx.now)
    .where('trainingId', 'is not', null)
    .execute();
  const known = new Set(planned.map(({ day, trainingId }) => `${day} ${trainingId}`));
  const rows = slots
    .filter(({ day, training }) => !known.has(`${day} ${training.id}`))
    .map(({ day, training: { id: trainingId, title, sport, notes, items }, loadPercent }) => ({
      id: uuid(),
      userId,
      assignedById,
      seriesId,
      trainingId,
      title,
      sport,
      notes,
      day: checkDay(tx, zone, day, 'startDate'),
      loadPercent,
      dueAt: cutOff(zone, day),
      items: asJson(withLoad(items, loadPercent)),
    }))
    .filter(({ dueAt }) => dueAt > tx.now);
  if (rows.length === 0) return 0;
  await tx.db.insertInto('scheduledSessions').values(rows).execute();
  await refuseCrowding(
    tx,
    userId,
    rows.map(({ day }) => day),
  );
  return rows.length;
}

/**
 * An edited training reaches the sessions that are still to come, and none that is done or missed. A session
 * that was given a title, sport or notes of its own keeps them.
 */
export async function reviseSessions(tx: Tx, training: Training, before: Training): Promise<void> {
  const { id, items } = training;
  const followed = <Field extends 'title' | 'sport' | 'notes'>(field: Field): RawBuilder<Training[Field]> =>
    sql`case when ${sql.ref(field)} = ${before[field]} then ${training[field]} else ${sql.ref(field)} end`;
  const open = sql<boolean>`training_id = ${id} and completed_at is null and due_at > ${tx.now}`;
  for (const { loadPercent } of await tx.db
    .selectFrom('scheduledSessions')
    .select('loadPercent')
    .distinct()
    .where(open)
    .execute()) {
    await tx.db
      .updateTable('scheduledSessions')
      .set({
        items: asJson(withLoad(items, loadPercent)),
        title: followed('title'),
        sport: followed('sport'),
        notes: followed('notes'),
      })
      .where(open)
      .where('loadPercent', '=', loadPercent)
      .execute();
  }
}

/** When coaching ends, every session becomes the athlete's own: a missed or done one can still be moved or reopened. */
export async function handOverSessions(tx: Tx, coachId: string, userId: string): Promise<void> {
  await tx.db
    .updateTable('scheduledSessions')
    .set({ assignedById: null, trainingId: null })
    .where('assignedById', '=', coachId)
    .where('userId', '=', userId)
    .execute();
}

/** Takes back what is not done of a series. */
export async function withdrawSeries({ db }: Tx, userId: string, seriesId: string): Promise<void> {
  await db
    .deleteFrom('scheduledSessions')
    .where((row) => row.and({ userId, seriesId }))
    .where('completedAt', 'is', null)
    .execute();
}

export function assignedBy(
  ctx: Ctx,
  coachId: string,
  { from, to }: DaySpan,
): Promise<JsonText<AssignedSession[]>> {
  const status = sql`case when completed_at < due_at then 'done' when due_at <= ${ctx.now} then 'missed' else 'planned' end`;
  return jsonList<AssignedSession>(
    ctx,
    { id: 's.id', userId: 'userId', day: 'day', title: 'title', status },
    sql`from ${links} join scheduled_sessions s on user_id = client_id
      where coach_id = ${coachId} and assigned_by_id = ${coachId} and day between ${from} and ${to} order by day, time, s.id`,
  );
}

/** For the dashboard, about the person in `column`: `recent`, `has_plan` and `last_activity_at`. */
export function standingOf({ now }: Ctx, coachId: string, column: string): RawBuilder<unknown> {
  const userId = sql.ref(column);
  const assigned = sql`scheduled_sessions s where s.assigned_by_id = ${coachId} and s.user_id = ${userId}`;
  return sql`(select
    to_json(array(
      select completed_at is not null and completed_at < due_at from ${assigned}
        and due_at > ${new Date(now.getTime() - ADHERENCE_DAYS * DAY_MS)} and (due_at <= ${now} or completed_at is not null)
      order by due_at
    )) as recent,
    exists (select from ${assigned} and due_at > ${now}) as has_plan,
    (select max(started_at) from activities a where a.user_id = ${userId} and started_at <= ${now}) as last_activity_at
  )`;
}
