import {
  type CheckIn,
  conflict,
  type Day,
  dayIn,
  isCheckInDue,
  type NewCheckIn,
  notFound,
  type Page,
} from '@fieldday/core';
import { type Selectable, sql } from 'kysely';
import { DateTime } from 'luxon';
import { v7 as uuid } from 'uuid';
import { type Ctx, type Tx, transact } from '../../platform/context';
import { asJson } from '../../platform/db/json';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import type { CheckIns } from '../../platform/db/tables.generated';
import type { Job } from '../../platform/jobs';
import { type Limit, throttle } from '../../platform/throttle';
import { timeZoneOf, timeZones } from '../accounts';
import { saveWeight } from '../activities';
import { holdsPlan } from '../billing';
import { athleteFor, coachOf, links, mayFollow, requireClient } from '../coach-links';
import { attachMedia, deleteMediaOf, loadMedia } from '../media';
import { notify, retract } from '../notifications';

type CheckInRow = Selectable<CheckIns>;

const CHECK_INS: Limit = { name: 'check-ins', max: 20, minutes: 24 * 60 };
const REMINDER_HOUR = 9;

async function presenter(
  ctx: Ctx,
  viewerId: string,
  rows: CheckInRow[],
): Promise<(row: CheckInRow) => CheckIn> {
  const photosOf = await loadMedia(
    ctx,
    viewerId,
    rows.map(({ id }) => id),
  );
  return (row) => ({ ...row, photos: photosOf(row.id), repliedAt: row.repliedAt?.toISOString() ?? null });
}

export async function checkIn(
  tx: Tx,
  userId: string,
  { photoKeys, measurements, ...fields }: NewCheckIn,
): Promise<CheckIn> {
  const coachId = await coachOf(tx, userId);
  if (!coachId) throw conflict('no_coach', 'You have no coach to check in with.');
  await throttle(tx, CHECK_INS, userId);
  const day = dayIn(await timeZoneOf(tx, userId), tx.now);
  const row = await tx.db
    .insertInto('checkIns')
    .values({ ...fields, id: uuid(), userId, coachId, day, measurements: asJson(measurements) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await attachMedia(tx, {
    ownerId: userId,
    keys: photoKeys,
    field: 'photoKeys',
    record: { type: 'check_in', id: row.id },
  });
  if (fields.weightKg) await saveWeight(tx, userId, { day, kg: fields.weightKg });
  await notify(tx, [{ userId: coachId, kind: 'checked_in', actorId: userId, subject: { id: userId } }]);
  return (await presenter(tx, userId, [row]))(row);
}

/** A coach sees those that were sent to them, and none that an earlier coach got. */
export async function listCheckIns(
  ctx: Ctx,
  viewerId: string,
  { userId: wanted, ...paging }: Paging & { userId?: string | undefined },
): Promise<Page<CheckIn>> {
  const userId = await athleteFor(ctx, viewerId, wanted);
  const before = readCursor(paging, idCursor);
  let query = ctx.db.selectFrom('checkIns').selectAll().where('userId', '=', userId);
  if (userId !== viewerId) query = query.where('coachId', '=', viewerId);
  if (before) query = query.where('id', '<', before);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(paging.limit + 1)
    .execute();
  return pageOf(rows, paging, ({ id }) => id, await presenter(ctx, viewerId, rows));
}

export async function maySeeCheckIn(ctx: Ctx, viewerId: string, id: string): Promise<boolean> {
  const row = await ctx.db
    .selectFrom('checkIns')
    .select('userId')
    .where('id', '=', id)
    .where('coachId', '=', viewerId)
    .executeTakeFirst();
  return row !== undefined && mayFollow(ctx, viewerId, row.userId);
}

export async function replyToCheckIn(tx: Tx, coachId: string, id: string, reply: string): Promise<CheckIn> {
  const row = await tx.db
    .updateTable('checkIns')
    .set({ reply, repliedAt: tx.now })
    .where('id', '=', id)
    .where('coachId', '=', coachId)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw notFound('check-in');
  await requireClient(tx, coachId, row.userId, 'write');
  await notify(tx, [{ userId: row.userId, kind: 'check_in_answered', actorId: coachId, subject: { id } }]);
  return (await presenter(tx, coachId, [row]))(row);
}

export async function deleteCheckIn(tx: Tx, userId: string, id: string): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('checkIns')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  if (deleted.length === 0) throw notFound('check-in');
  await deleteMediaOf(tx, [id]);
}

/** In the morning of each client's check-in day, on their own clock. */
export const remindToCheckIn: Job<object> = {
  name: 'remind-to-check-in',
  schedule: '5 * * * *',
  run: (ctx) =>
    transact(ctx, async (tx) => {
      const lastCheckIn = sql<Day | null>`(select max(day) from check_ins where user_id = link.client_id and coach_id = link.coach_id)`;
      const clients = await tx.db
        .selectFrom(links)
        .innerJoin(timeZones, 'zone.userId', 'clientId')
        .select(['clientId', 'coachId', 'checkInWeekday', 'startedAt', 'timeZone', lastCheckIn.as('last')])
        .where('checkInWeekday', 'is not', null)
        .where(holdsPlan(tx, 'pro', 'link.coachId'))
        .execute();
      const clocks = new Map(
        [...new Set(clients.map(({ timeZone }) => timeZone))].map((zone) => [
          zone,
          DateTime.fromJSDate(tx.now, { zone }),
        ]),
      );
      const due = clients.filter(
        ({ timeZone, checkInWeekday, startedAt, last }) =>
          clocks.get(timeZone)?.hour === REMINDER_HOUR &&
          clocks.get(timeZone)?.weekday === checkInWeekday &&
          isCheckInDue(checkInWeekday, {
            today: dayIn(timeZone, tx.now),
            since: dayIn(timeZone, startedAt),
            last,
          }),
      );
      // A new reminder replaces the one before, also when the job is run again.
      retract(
        tx,
        due.map(({ coachId }) => coachId),
        { kind: 'check_in_due', userIds: due.map(({ clientId }) => clientId) },
      );
      await notify(
        tx,
        due.map(({ clientId, coachId }) => ({
          userId: clientId,
          kind: 'check_in_due',
          actorId: coachId,
          subject: { id: coachId },
        })),
      );
    }),
};
