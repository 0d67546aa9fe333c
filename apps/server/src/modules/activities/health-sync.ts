import type { HealthSync } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { throttle } from '../../platform/throttle';
import { lockActivities } from './access';
import { ACTIVITIES, entryOf } from './create';
import { reconsider } from './duplicates';
import { removeActivity } from './edit';
import type { ActivityEffects } from './effects';
import { type Entry, type Stored, storeActivity, storeTrack } from './store';

/** A watch hands over its route some time after the workout itself. */
async function addLateRoute(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  id: string,
  { track, distanceM, ascentM, movingSec }: Entry,
): Promise<void> {
  const bare = await tx.db
    .selectFrom('activities')
    .select(['sport', 'distanceM', 'ascentM', 'duplicateOf'])
    .where('id', '=', id)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('tracks').select('activityId').where('activityId', '=', id))),
    )
    .executeTakeFirst();
  if (!track || !bare) return;
  await storeTrack(tx, { id, userId, sport: bare.sport }, track);
  await tx.db
    .updateTable('activities')
    .set({ distanceM: bare.distanceM || distanceM, ascentM: bare.ascentM || ascentM, movingSec })
    .where('id', '=', id)
    .execute();
  await reconsider(tx, effects, userId, [bare.duplicateOf ?? id]);
}

export async function syncHealth(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  { workouts, deletedUuids, days }: HealthSync,
): Promise<{ added: number; duplicates: number }> {
  await throttle(tx, ACTIVITIES, userId, 1 + workouts.length);
  await lockActivities(tx, userId);
  const deleted = await tx.db
    .selectFrom('activities')
    .select('id')
    .where('userId', '=', userId)
    .where('healthUuid', '=', anyOf(deletedUuids))
    .execute();
  for (const { id } of deleted) await removeActivity(tx, effects, userId, id);

  const dismissed = await tx.db
    .selectFrom('dismissedWorkouts')
    .select('healthUuid')
    .where('userId', '=', userId)
    .where('healthUuid', '=', anyOf(workouts.map(({ healthUuid }) => healthUuid)))
    .execute();
  const outcomes: Stored['outcome'][] = [];
  for (const workout of workouts) {
    if (dismissed.some(({ healthUuid }) => healthUuid === workout.healthUuid)) continue;
    const entry = await entryOf(workout);
    const { id, outcome } = await storeActivity(tx, effects, userId, entry);
    if (outcome === 'known') await addLateRoute(tx, effects, userId, id, entry);
    outcomes.push(outcome);
  }

  const latest = [...new Map(days.map((totals) => [totals.day, { ...totals, userId }])).values()];
  if (latest.length > 0) {
    await tx.db
      .insertInto('healthDays')
      .values(latest)
      .onConflict((known) =>
        known.columns(['userId', 'day']).doUpdateSet(({ ref }) => ({
          steps: ref('excluded.steps'),
          distanceM: ref('excluded.distanceM'),
          calories: ref('excluded.calories'),
        })),
      )
      .execute();
  }
  const count = (wanted: Stored['outcome']): number =>
    outcomes.filter((outcome) => outcome === wanted).length;
  return { added: count('imported'), duplicates: count('duplicate') };
}
