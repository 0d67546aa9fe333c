import { conflict, loadOf } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { asJson } from '../../platform/db/json';
import { type ActivityRow, lockActivities } from './access';
import { originalOf } from './duplicates';
import { checkGear, defaultGear, remindOfWear } from './gear';
import { maxHeartRateOf } from './settings';
import type { Figures, PreparedTrack } from './tracks/prepare';

export type Entry = Figures &
  Pick<ActivityRow, 'sport' | 'startedAt' | 'title' | 'notes' | 'calories' | 'steps' | 'source'> & {
    id?: string | undefined;
    effort?: number | null | undefined;
    healthUuid?: string | undefined;
    gearId?: string | null | undefined;
    track?: PreparedTrack | undefined;
  };

export interface Stored {
  id: string;
  /** `known` is the same recording again, of which nothing was stored. */
  outcome: 'imported' | 'duplicate' | 'known';
}

const fingerprintOf = ({ source, startedAt, durationSec, distanceM }: Entry): string | null =>
  source === 'file' ? `${startedAt.getTime() / 1000} ${durationSec} ${Math.round(distanceM ?? 0)}` : null;

async function knownAs({ db }: Tx, userId: string, entry: Entry): Promise<string | undefined> {
  const keys = { id: entry.id, healthUuid: entry.healthUuid, fingerprint: fingerprintOf(entry) };
  for (const [column, value] of Object.entries(keys) as [keyof typeof keys, string | null | undefined][]) {
    const known =
      value &&
      (await db
        .selectFrom('activities')
        .select('id')
        .where('userId', '=', userId)
        .where(column, '=', value)
        .executeTakeFirst());
    if (known) return known.id;
  }
  return undefined;
}

export async function storeTrack(
  { db }: Tx,
  { id, userId, sport }: Pick<ActivityRow, 'id' | 'userId' | 'sport'>,
  { points, sketch, view, heartRateSec, bestEfforts }: PreparedTrack,
): Promise<void> {
  await db
    .insertInto('tracks')
    .values({
      activityId: id,
      points: Buffer.from(points),
      sketch: asJson(sketch),
      view: asJson(view),
      heartRateSec: asJson(heartRateSec),
    })
    .execute();
  if (bestEfforts.length > 0)
    await db
      .insertInto('bestEfforts')
      .values(bestEfforts.map((effort) => ({ ...effort, activityId: id, userId, sport })))
      .execute();
}

/** The one way in for typed, recorded, synced and imported activities. */
export async function storeActivity(tx: Tx, userId: string, entry: Entry): Promise<Stored> {
  await lockActivities(tx, userId);
  const known = await knownAs(tx, userId, entry);
  if (known) return { id: known, outcome: 'known' };

  const { track, id = uuid(), effort = null, ...fields } = entry;
  await checkGear(tx, userId, entry.gearId);
  const row = {
    ...fields,
    id,
    userId,
    effort,
    load: loadOf({ ...entry, effort }, await maxHeartRateOf(tx, userId)),
    fingerprint: fingerprintOf(entry),
    gearId: entry.gearId === undefined ? await defaultGear(tx, userId, entry) : entry.gearId,
    duplicateOf: await originalOf(tx, userId, entry),
    createdAt: tx.now,
  };
  const stored = await tx.db
    .insertInto('activities')
    .values(row)
    .onConflict((taken) => taken.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw conflict('id_taken', 'Give the activity another id.');
  if (track) await storeTrack(tx, row, track);
  await remindOfWear(tx, row.gearId);
  return { id, outcome: row.duplicateOf ? 'duplicate' : 'imported' };
}
