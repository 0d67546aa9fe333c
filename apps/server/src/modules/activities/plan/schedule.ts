import {
  addDays,
  conflict,
  cutOff,
  type Day,
  dayIn,
  daysBetween,
  daysOf,
  forbidden,
  invalid,
  type NewScheduledSession,
  type ScheduledSession,
  type SessionChanges,
  type Training,
  weekdayOf,
} from '@fieldday/core';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../../platform/context';
import { anyOf } from '../../../platform/db/any';
import { asJson } from '../../../platform/db/json';
import { timeZoneOf } from '../../accounts';
import { athleteFor, coachOf } from '../../coach-links';
import { ownTrainings } from '../../library';
import { notify, retract } from '../../notifications';
import { getSession, lockSession, MAX_SESSIONS_A_DAY, type SessionRow } from './sessions';

const MAX_DAYS_AWAY = 730;

export function checkDay(tx: Tx, zone: string, day: Day, field: string): Day {
  if (Math.abs(daysBetween(dayIn(zone, tx.now), day)) > MAX_DAYS_AWAY)
    throw invalid({ [field]: 'Choose a day within two years of today.' });
  return day;
}

/** A session keeps its day and its time on the athlete's clock, wherever the athlete goes. */
function slotOf(
  tx: Tx,
  zone: string,
  date: string,
  time: string | null = null,
): { day: Day; time: string | null } {
  const hasTime = date.includes('T');
  const day = checkDay(tx, zone, hasTime ? dayIn(zone, date) : date, 'date');
  return { day, time: hasTime ? DateTime.fromISO(date, { zone }).toFormat('HH:mm') : time };
}

export async function refuseCrowding({ db }: Tx, userId: string, days: Day[]): Promise<void> {
  const full = await db
    .selectFrom('scheduledSessions')
    .select('day')
    .where('userId', '=', userId)
    .where('day', '=', anyOf(days))
    .groupBy('day')
    .having(sql<boolean>`count(*) > ${MAX_SESSIONS_A_DAY}`)
    .executeTakeFirst();
  if (full) throw conflict('day_full', `A day can have at most ${MAX_SESSIONS_A_DAY} sessions.`);
}

async function trainingOf(
  tx: Tx,
  viewerId: string,
  id: string | null | undefined,
): Promise<Training | undefined> {
  return id ? (await ownTrainings(tx, viewerId, [id], 'trainingId')).get(id) : undefined;
}

/** While a coach is theirs, an athlete completes what was assigned but cannot move or remove it. */
async function lockToChange(tx: Tx, viewerId: string, id: string): Promise<SessionRow> {
  const session = await lockSession(tx, viewerId, id);
  const { userId, assignedById } = session;
  const planner = assignedById && assignedById === (await coachOf(tx, userId)) ? assignedById : userId;
  if (viewerId !== planner) throw forbidden();
  await athleteFor(tx, viewerId, userId, 'write');
  return session;
}

export async function scheduleSession(
  tx: Tx,
  viewerId: string,
  { userId: wanted, date, repeat, ...fields }: NewScheduledSession,
): Promise<ScheduledSession> {
  const userId = await athleteFor(tx, viewerId, wanted, 'write');
  const zone = await timeZoneOf(tx, userId);
  const { day: first, time } = slotOf(tx, zone, date, fields.time);
  const days = daysOf({ from: first, to: addDays(first, repeat ? 7 * repeat.weeks - 1 : 0) }).filter(
    (day) => day === first || repeat?.weekdays.includes(weekdayOf(day)),
  );
  const seriesId = days.length > 1 ? uuid() : null;
  const training = await trainingOf(tx, viewerId, fields.trainingId);
  const common = {
    ...fields,
    userId,
    seriesId,
    time,
    assignedById: userId === viewerId ? null : viewerId,
    sport: fields.sport ?? training?.sport,
    notes: fields.notes || training?.notes,
    items: asJson(training?.items ?? []),
  };
  const rows = days.map((day) => ({ ...common, id: uuid(), day, dueAt: cutOff(zone, day) }));
  await tx.db.insertInto('scheduledSessions').values(rows).execute();
  await refuseCrowding(tx, userId, days);
  const session = await getSession(tx, viewerId, rows[0]?.id ?? '');
  await notify(tx, [{ userId, kind: 'session_assigned', actorId: viewerId, subject: session }]);
  return session;
}

export async function editSession(
  tx: Tx,
  viewerId: string,
  id: string,
  { date, ...fields }: SessionChanges,
): Promise<ScheduledSession> {
  const { userId, trainingId, completedAt } = await lockToChange(tx, viewerId, id);
  const isSwap = fields.trainingId !== undefined && fields.trainingId !== trainingId;
  if (isSwap && completedAt)
    throw conflict('session_done', 'This session is done, so its exercises stay as they were.');
  const swapped = isSwap && {
    loadPercent: 100,
    items: asJson((await trainingOf(tx, viewerId, fields.trainingId))?.items ?? []),
  };
  const zone = await timeZoneOf(tx, userId);
  const slot = date === undefined ? undefined : slotOf(tx, zone, date, fields.time);
  await tx.db
    .updateTable('scheduledSessions')
    .set({ ...fields, ...swapped, id, ...(slot && { ...slot, dueAt: cutOff(zone, slot.day) }) })
    .where('id', '=', id)
    .execute();
  if (slot) await refuseCrowding(tx, userId, [slot.day]);
  return getSession(tx, viewerId, id);
}

export async function removeSession(
  tx: Tx,
  viewerId: string,
  id: string,
  scope: 'one' | 'later',
): Promise<void> {
  const { userId, seriesId, day } = await lockToChange(tx, viewerId, id);
  retract(tx, [id]);
  await tx.db.deleteFrom('scheduledSessions').where('id', '=', id).execute();
  if (scope === 'one' || !seriesId) return;
  await tx.db
    .deleteFrom('scheduledSessions')
    .where('userId', '=', userId)
    .where('seriesId', '=', seriesId)
    .where('day', '>=', day)
    .where('completedAt', 'is', null)
    .execute();
}

/** Sessions that are still open fall due at 23:59 in the zone that their athlete is in now. */
export async function moveCutOffs(tx: Tx, userId: string, zone: string): Promise<void> {
  const open = sql`user_id = ${userId} and completed_at is null and due_at > ${tx.now}`;
  const { rows } = await sql<{ day: Day }>`select distinct day from scheduled_sessions where ${open}`.execute(
    tx.db,
  );
  const days = rows.map(({ day }) => day);
  await sql`
    update scheduled_sessions set due_at = moved.moved_to
    from unnest(${days}::date[], ${days.map((day) => cutOff(zone, day))}::timestamptz[]) as moved (day, moved_to)
    where ${open} and scheduled_sessions.day = moved.day`.execute(tx.db);
}
