import { type BestEffort, conflict, loadOf } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { asJson } from '../../platform/db/json';
import { type ActivityRow, lockActivities } from './access';
import { originalOf } from './duplicates';
import type { ActivityEffects } from './effects';
import { checkGear, defaultGear, remindOfWear } from './gear';
import { completeWith } from './plan/completion';
import { maxHeartRateOf } from './settings';
import { takeTrackRoom } from './track-quota';
import type { Figures, PreparedTrack } from './tracks/prepare';

export type Entry = Figures &
  Pick<ActivityRow, 'sport' | 'startedAt' | 'title' | 'notes' | 'calories' | 'steps' | 'source'> & {
    id?: string | undefined;
    effort?: number | null | undefined;
    healthUuid?: string | undefined;
    gearId?: string | null | undefined;
    track?: PreparedTrack | undefined;
    scheduledSessionId?: string | undefined;
    /** Its id in the app that it was typed into. */
    typedAs?: string | undefined;
  };

export interface Stored {
  id: string;
  /** `known` is the same recording again, of which nothing was stored. */
  outcome: 'imported' | 'duplicate' | 'known';
}

function fingerprintOf({ source, startedAt, durationSec, distanceM, typedAs }: Entry): string | null {
  if (source !== 'file') return null;
  const start = startedAt.getTime() / 1000;
  return typedAs ? `typed ${start} ${typedAs}` : `${start} ${durationSec} ${Math.round(distanceM ?? 0)}`;
}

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

export async function storeEfforts(
  { db }: Tx,
  { id, userId, sport }: Pick<ActivityRow, 'id' | 'userId' | 'sport'>,
  efforts: BestEffort[],
): Promise<void> {
  if (efforts.length > 0)
    await db
      .insertInto('bestEfforts')
      .values(efforts.map((effort) => ({ ...effort, activityId: id, userId, sport })))
      .execute();
}

export async function storeTrack(
  tx: Tx,
  { id, userId, sport }: Pick<ActivityRow, 'id' | 'userId' | 'sport'>,
  { points, sketch, view, heartRateSec, bestEfforts }: PreparedTrack,
): Promise<void> {
  await takeTrackRoom(tx, userId, points.byteLength);
  await tx.db
    .insertInto('tracks')
    .values({
      activityId: id,
      points: Buffer.from(points),
      sketch: asJson(sketch),
      view: asJson(view),
      heartRateSec: asJson(heartRateSec),
    })
    .execute();
  await storeEfforts(tx, { id, userId, sport }, bestEfforts);
}

/** The one way in for typed, recorded, synced and imported activities. */
export async function storeActivity(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  entry: Entry,
): Promise<Stored> {
  await lockActivities(tx, userId);
  const known = await knownAs(tx, userId, entry);
  if (known) return { id: known, outcome: 'known' };

  const { track, id = uuid(), effort = null, typedAs, scheduledSessionId, ...fields } = entry;
  if (typedAs) fields.source = 'manual';
  await checkGear(tx, userId, entry.gearId);
  const row = {
    ...fields,
    id,
    userId,
    effort,
    load: loadOf({ ...entry, effort }, await maxHeartRateOf(tx, userId)),
    fingerprint: fingerprintOf(entry),
    gearId: entry.gearId === undefined ? await defaultGear(tx, userId, entry) : entry.gearId,
    duplicateOf: await originalOf(tx, userId, fields),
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
  const counted = { ...row, id: row.duplicateOf ?? id };
  if (scheduledSessionId) await completeWith(tx, scheduledSessionId, counted);
  await effects.onChange(tx, userId, counted, true);
  return { id, outcome: row.duplicateOf ? 'duplicate' : 'imported' };
}
