import { type Activity, type ActivityChanges, loadOf } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { deleteMediaOf, replaceMedia } from '../media';
import { lockActivities, ownActivity } from './access';
import { checkStart } from './create';
import { promoteCopy } from './duplicates';
import { checkGear, remindOfWear } from './gear';
import { loadActivity } from './queries';
import { maxHeartRateOf } from './settings';

export async function editActivity(
  tx: Tx,
  userId: string,
  id: string,
  { photoKeys, startedAt, ...fields }: ActivityChanges,
): Promise<Activity> {
  await lockActivities(tx, userId);
  const before = await ownActivity(tx, userId, id);
  if (startedAt) checkStart(tx, new Date(startedAt));
  await checkGear(tx, userId, fields.gearId);
  const after = { ...before, ...fields };
  const pausedSec = before.elapsedSec - before.durationSec;
  await tx.db
    .updateTable('activities')
    .set({
      ...fields,
      startedAt: startedAt ? new Date(startedAt) : undefined,
      elapsedSec: after.durationSec + pausedSec,
      movingSec: before.movingSec && Math.min(before.movingSec, after.durationSec),
      load: loadOf(after, await maxHeartRateOf(tx, userId)),
    })
    .where('id', '=', id)
    .execute();
  if (fields.sport)
    await tx.db
      .updateTable('bestEfforts')
      .set({ sport: fields.sport })
      .where('activityId', '=', id)
      .execute();
  if (photoKeys)
    await replaceMedia(tx, {
      ownerId: userId,
      keys: photoKeys,
      field: 'photoKeys',
      record: { type: 'activity', id },
    });
  await remindOfWear(tx, after.gearId);
  return loadActivity(tx, id);
}

export async function removeActivity(tx: Tx, id: string): Promise<void> {
  await promoteCopy(tx, id);
  await deleteMediaOf(tx, [id]);
  await tx.db.deleteFrom('activities').where('id', '=', id).execute();
}

export async function deleteActivity(tx: Tx, userId: string, id: string): Promise<void> {
  await lockActivities(tx, userId);
  const { healthUuid } = await ownActivity(tx, userId, id);
  await removeActivity(tx, id);
  if (healthUuid)
    await tx.db
      .insertInto('dismissedWorkouts')
      .values({ userId, healthUuid })
      .onConflict((known) => known.doNothing())
      .execute();
}
