import {
  conflict,
  DEFAULT_MAX_HEART_RATE,
  loadOf,
  MAX_PRIVACY_ZONES,
  type NewPrivacyZone,
  type TrainingSettings,
} from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { lockActivities } from './access';
import { withdrawSharedRoutes } from './sharing';

/** Each change works through all of a person's activities. */
const CHANGES: Limit = { name: 'changes to training settings', max: 100, minutes: 60 };

export async function maxHeartRateOf({ db }: Ctx, userId: string): Promise<number> {
  const settings = await db
    .selectFrom('trainingSettings')
    .select('maxHr')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return settings?.maxHr ?? DEFAULT_MAX_HEART_RATE;
}

export async function getSettings(ctx: Ctx, userId: string): Promise<TrainingSettings> {
  return {
    maxHr: await maxHeartRateOf(ctx, userId),
    privacyZones: await ctx.db
      .selectFrom('privacyZones')
      .select(['id', 'name', 'lat', 'lng', 'radiusM'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
  };
}

async function beginChange(tx: Tx, userId: string): Promise<void> {
  await throttle(tx, CHANGES, userId);
  await lockActivities(tx, userId);
}

export async function setMaxHeartRate(tx: Tx, userId: string, maxHr: number): Promise<TrainingSettings> {
  await beginChange(tx, userId);
  await tx.db
    .insertInto('trainingSettings')
    .values({ userId, maxHr })
    .onConflict((known) => known.column('userId').doUpdateSet({ maxHr }))
    .execute();
  const measured = await tx.db
    .selectFrom('activities')
    .select(['id', 'durationSec', 'effort', 'avgHr'])
    .where('userId', '=', userId)
    .where('avgHr', 'is not', null)
    .execute();
  await sql`
    update activities set load = changed.load
    from unnest(${measured.map(({ id }) => id)}::uuid[], ${measured.map((activity) => loadOf(activity, maxHr))}::int[]) as changed (id, load)
    where activities.id = changed.id and activities.load <> changed.load`.execute(tx.db);
  return getSettings(tx, userId);
}

export async function addPrivacyZone(
  tx: Tx,
  userId: string,
  zone: NewPrivacyZone,
): Promise<TrainingSettings> {
  await beginChange(tx, userId);
  await tx.db
    .insertInto('privacyZones')
    .values({ ...zone, id: uuid(), userId })
    .execute();
  const settings = await getSettings(tx, userId);
  if (settings.privacyZones.length > MAX_PRIVACY_ZONES)
    throw conflict('too_many_zones', `You can have at most ${MAX_PRIVACY_ZONES} privacy zones.`);
  await withdrawSharedRoutes(tx, userId);
  return settings;
}

export async function removePrivacyZone(tx: Tx, userId: string, id: string): Promise<TrainingSettings> {
  await beginChange(tx, userId);
  await tx.db.deleteFrom('privacyZones').where('id', '=', id).where('userId', '=', userId).execute();
  await withdrawSharedRoutes(tx, userId);
  return getSettings(tx, userId);
}
