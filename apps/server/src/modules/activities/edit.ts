import { type Activity, type ActivityChanges, loadOf } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { deleteMediaOf, replaceMedia } from '../media';
import { type ActivityRow, lockActivities, ownActivity } from './access';
import { checkStart } from './create';
import { originalOf, promoteCopy, reconsider } from './duplicates';
import type { ActivityEffects } from './effects';
import { checkGear, remindOfWear } from './gear';
import { redateCompletion } from './plan/completion';
import { loadActivity } from './queries';
import { maxHeartRateOf } from './settings';
import { storeEfforts } from './store';
import { inWorker } from './workers';
import { passSetsOn } from './workouts/log';

/** What is possible depends on the sport, so a ride that is renamed a run sets no running record. */
async function redoEfforts(tx: Tx, activity: ActivityRow): Promise<void> {
  const { id, sport, distanceM } = activity;
  const track = await tx.db
    .selectFrom('tracks')
    .select('points')
    .where('activityId', '=', id)
    .executeTakeFirst();
  await tx.db.deleteFrom('bestEfforts').where('activityId', '=', id).execute();
  if (track) await storeEfforts(tx, activity, await inWorker('effortsAs', { ...track, sport, distanceM }));
}

export async function editActivity(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  id: string,
  { photoKeys, startedAt, ...fields }: ActivityChanges,
): Promise<Activity> {
  await lockActivities(tx, userId);
  const before = await ownActivity(tx, userId, id);
  if (startedAt) checkStart(tx, new Date(startedAt));
  await checkGear(tx, userId, fields.gearId);
  const after = { ...before, ...fields, startedAt: new Date(startedAt ?? before.startedAt) };
  after.elapsedSec += after.durationSec - before.durationSec;
  await tx.db
    .updateTable('activities')
    .set({
      ...fields,
      startedAt: after.startedAt,
      elapsedSec: after.elapsedSec,
      distanceEdited: before.distanceEdited || after.distanceM !== before.distanceM,
      // One that was set aside may no longer be a double. One that counts always stays counted.
      duplicateOf: before.duplicateOf && ((await originalOf(tx, userId, after)) ?? null),
      movingSec: before.movingSec && Math.min(before.movingSec, after.durationSec),
      load: loadOf(after, await maxHeartRateOf(tx, userId)),
    })
    .where('id', '=', id)
    .execute();
  if (after.startedAt.getTime() !== before.startedAt.getTime())
    await redateCompletion(tx, id, after.startedAt);
  if (after.sport !== before.sport) await redoEfforts(tx, after);
  if (photoKeys)
    await replaceMedia(tx, {
      ownerId: userId,
      keys: photoKeys,
      field: 'photoKeys',
      orOneVideo: true,
      record: { type: 'activity', id },
    });
  await remindOfWear(tx, after.gearId);
  if (
    (['startedAt', 'sport', 'durationSec', 'distanceM'] as const).some(
      (field) => after[field]?.valueOf() !== before[field]?.valueOf(),
    )
  )
    await reconsider(tx, effects, userId, [before.duplicateOf, id]);
  return loadActivity(tx, id);
}

export async function removeActivity(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  id: string,
): Promise<void> {
  const { duplicateOf } = await ownActivity(tx, userId, id);
  await passSetsOn(tx, id);
  const heirId = await promoteCopy(tx, id);
  await effects.beforeRemove(tx, userId, id, heirId);
  await deleteMediaOf(tx, [id]);
  await tx.db.deleteFrom('activities').where('id', '=', id).execute();
  await reconsider(tx, effects, userId, [duplicateOf, heirId]);
}

export async function deleteActivity(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  id: string,
): Promise<void> {
  await lockActivities(tx, userId);
  const { healthUuid } = await ownActivity(tx, userId, id);
  await removeActivity(tx, effects, userId, id);
  if (healthUuid)
    await tx.db
      .insertInto('dismissedWorkouts')
      .values({ userId, healthUuid })
      .onConflict((known) => known.doNothing())
      .execute();
}

/** Few enough for one short transaction. */
const COPIES_AT_ONCE = 200;

/** Deletes recordings that were set aside. Those that count stay. */
export async function deleteCopies(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
): Promise<{ more: boolean }> {
  await lockActivities(tx, userId);
  const copies = await tx.db
    .selectFrom('activities')
    .select('id')
    .where('userId', '=', userId)
    .where('duplicateOf', 'is not', null)
    .limit(COPIES_AT_ONCE + 1)
    .execute();
  for (const { id } of copies.slice(0, COPIES_AT_ONCE)) await deleteActivity(tx, effects, userId, id);
  return { more: copies.length > COPIES_AT_ONCE };
}
