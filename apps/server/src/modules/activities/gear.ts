import {
  conflict,
  DAY_MS,
  dayIn,
  type Gear,
  type GearChanges,
  type GearHistory,
  invalid,
  type NewGear,
  notFound,
  type Sport,
  traitsOf,
} from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { timeZoneOf } from '../accounts';
import { notify, retract } from '../notifications';
import { lockActivities } from './access';

export const MAX_GEAR = 200;

const used = sql`from activities where gear_id = gear.id and duplicate_of is null`;
const distance = sql<number>`earlier_distance_m + (select coalesce(sum(distance_m), 0) ${used})
  + coalesce((inherited->>'recordedM')::float8 + (inherited->>'declaredM')::float8, 0)`;
const recorded = sql`${used} and source <> 'manual' and not distance_edited`;
const isRetired = sql<boolean>`(retired or sold)`;

const MONTH_MS = (365 / 12) * DAY_MS;

interface Use extends Pick<Gear, 'kind' | 'since' | 'distanceM' | 'inherited'> {
  recordedM: number;
  firstRecordedAt: Date | null;
}

function historyOf(
  { kind, since, distanceM, inherited, recordedM, firstRecordedAt }: Use,
  now: Date,
): GearHistory {
  const monthsSince = (start: Date | null): number =>
    start ? Math.max(0, Math.floor((now.getTime() - start.getTime()) / MONTH_MS)) : 0;
  const wholeKm = (metres: number): number => 1000 * Math.round(Math.max(0, metres) / 1000);
  const [allRecordedM, ownMonths] = [recordedM + (inherited?.recordedM ?? 0), monthsSince(firstRecordedAt)];
  return {
    kind,
    recordedM: wholeKm(allRecordedM),
    declaredM: wholeKm(distanceM - allRecordedM),
    ageMonths: Math.max(monthsSince(new Date(since)), ownMonths) + (inherited?.ageMonths ?? 0),
    recordedMonths: ownMonths + (inherited?.recordedMonths ?? 0),
    owners: 1 + (inherited?.owners ?? 0),
  };
}

export async function listGear({ db, now }: Ctx, userId: string, id?: string): Promise<Gear[]> {
  const query = db
    .selectFrom('gear')
    .select([
      'id',
      'kind',
      'name',
      'defaultFor',
      'since',
      'earlierDistanceM',
      'wearLimitM',
      'sold',
      'inherited',
    ])
    .select([
      isRetired.as('retired'),
      distance.as('distanceM'),
      sql<number>`(select count(*) ${used})`.as('activityCount'),
      sql<number>`(select coalesce(sum(distance_m), 0) ${recorded})`.as('recordedM'),
      sql<Date | null>`(select min(started_at) ${recorded})`.as('firstRecordedAt'),
    ])
    .where('userId', '=', userId);
  const rows = await (id ? query.where('id', '=', id) : query)
    .orderBy(isRetired)
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, history: historyOf(row, now) }));
}

async function owns({ db }: Ctx, userId: string, id: string): Promise<boolean> {
  return (
    (await db.selectFrom('gear').select('id').where('id', '=', id).where('userId', '=', userId).execute())
      .length > 0
  );
}

export async function checkGear(ctx: Ctx, userId: string, gearId: string | null | undefined): Promise<void> {
  if (gearId && !(await owns(ctx, userId, gearId))) throw invalid({ gearId: 'Choose gear of your own.' });
}

export async function defaultGear(
  ctx: Ctx,
  userId: string,
  { sport, startedAt }: { sport: Sport; startedAt: Date },
): Promise<string | null> {
  const gear = await ctx.db
    .selectFrom('gear')
    .select(['id', 'since'])
    .where('userId', '=', userId)
    .where(isRetired, '=', false)
    .where(sql<boolean>`${sport} = any(default_for)`)
    .executeTakeFirst();
  return gear && gear.since <= dayIn(await timeZoneOf(ctx, userId), startedAt) ? gear.id : null;
}

/** Once for each limit. */
export async function remindOfWear(tx: Tx, gearId: string | null): Promise<void> {
  if (!gearId) return;
  const worn = await tx.db
    .updateTable('gear')
    .set({ reminded: true })
    .where('id', '=', gearId)
    .where(
      sql<boolean>`not reminded and not ${isRetired} and wear_limit_m is not null and wear_limit_m <= ${distance}`,
    )
    .returning(['userId', 'name'])
    .executeTakeFirst();
  if (worn)
    await notify(tx, [{ userId: worn.userId, kind: 'gear_worn', subject: { id: gearId, title: worn.name } }]);
}

export async function editGear(tx: Tx, userId: string, id: string, changes: GearChanges): Promise<Gear> {
  await lockActivities(tx, userId);
  const [before] = await listGear(tx, userId, id);
  if (!before) throw notFound('gear');
  if (changes.defaultFor) {
    await tx.db
      .updateTable('gear')
      .set({
        defaultFor: sql`array(select unnest(default_for) except select unnest(${changes.defaultFor}::text[]))`,
      })
      .where('userId', '=', userId)
      .execute();
  }
  const isNewLimit = changes.wearLimitM !== undefined && changes.wearLimitM !== before.wearLimitM;
  await tx.db
    .updateTable('gear')
    .set({
      ...changes,
      id,
      ...(isNewLimit && { reminded: false }),
      ...(before.sold && { retired: undefined }),
    })
    .where('id', '=', id)
    .execute();
  await remindOfWear(tx, id);
  return (await listGear(tx, userId, id))[0] as Gear;
}

export async function addGear(tx: Tx, userId: string, fields: NewGear): Promise<Gear> {
  await lockActivities(tx, userId);
  const all = await tx.db.selectFrom('gear').select('id').where('userId', '=', userId).execute();
  if (all.length >= MAX_GEAR)
    throw conflict('too_much_gear', `You can have at most ${MAX_GEAR} pieces of gear.`);
  const [id, since] = [uuid(), dayIn(await timeZoneOf(tx, userId), tx.now)];
  await tx.db
    .insertInto('gear')
    .values({ id, userId, since, kind: fields.kind, name: fields.name, defaultFor: [] })
    .execute();
  return editGear(tx, userId, id, fields);
}

/** For an import, which knows gear only by name. Undefined when there is no room for more. */
export async function gearNamed(
  tx: Tx,
  userId: string,
  name: string,
  { sport, startedAt }: { sport: Sport; startedAt: Date },
): Promise<string | undefined> {
  await lockActivities(tx, userId);
  const all = await tx.db.selectFrom('gear').select(['id', 'name']).where('userId', '=', userId).execute();
  const known = all.find((gear) => gear.name === name);
  if (known || all.length >= MAX_GEAR) return known?.id;
  const { family } = traitsOf(sport);
  const kind = family === 'foot' ? 'shoes' : family === 'wheels' ? 'bike' : 'other';
  return (await addGear(tx, userId, { kind, name, since: dayIn('utc', startedAt) })).id;
}

export async function deleteGear(tx: Tx, userId: string, id: string): Promise<void> {
  await lockActivities(tx, userId);
  if (!(await owns(tx, userId, id))) throw notFound('gear');
  await tx.db.deleteFrom('gear').where('id', '=', id).execute();
  retract(tx, [id]);
}
