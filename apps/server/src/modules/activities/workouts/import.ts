import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { exerciseFields, type RowsImported } from '@fieldday/core';
import { type Ctx, transact } from '../../../platform/context';
import { upTo } from '../../../platform/http/bytes';
import { orRefusal } from '../../../platform/refusals';
import { type Limit, throttle } from '../../../platform/throttle';
import { timeZoneOf } from '../../accounts';
import { findOrAddExercises } from '../../library';
import type { ActivityEffects } from '../effects';
import { storeActivity } from '../store';
import { inWorker } from '../workers';
import { storeSets } from './log';

const IMPORTS: Limit = { name: 'imports of workouts', max: 30, minutes: 60 };
const MAX_MEGABYTES = 20;
const UNMEASURED = {
  movingSec: null,
  distanceM: null,
  ascentM: null,
  avgHr: null,
  calories: null,
  steps: null,
};
/** In one transaction, during which the person's other activities wait. */
const BATCH = 50;

export async function importWorkouts(
  ctx: Ctx,
  effects: ActivityEffects,
  userId: string,
  body: Readable,
  units: 'metric' | 'imperial' | undefined,
): Promise<RowsImported> {
  await throttle(ctx, IMPORTS, userId);
  const file = {
    bytes: await buffer(upTo(body, MAX_MEGABYTES, 'A file of workouts')),
    zone: await timeZoneOf(ctx, userId),
    units,
  };
  const { workouts, problems } = await orRefusal(inWorker('readWorkouts', file));
  const samples = new Map(
    workouts.flatMap(({ exercises }) => exercises.map(({ name, sets }) => [name, sets[0]])),
  );
  const wanted = [...samples].map(([name, set]) =>
    exerciseFields.parse({
      name,
      measure: set?.reps ? 'reps' : set?.distanceM ? 'distance' : set?.durationSec ? 'time' : 'reps',
    }),
  );
  const { idOf } = await transact(ctx, (tx) => findOrAddExercises(tx, userId, wanted));

  let imported = 0;
  for (let first = 0; first < workouts.length; first += BATCH) {
    imported += await transact(ctx, async (tx) => {
      let stored = 0;
      for (const { exercises, ...workout } of workouts.slice(first, first + BATCH)) {
        const { id, outcome } = await storeActivity(tx, effects, userId, {
          ...UNMEASURED,
          ...workout,
          elapsedSec: workout.durationSec,
          sport: 'strength',
          source: 'file',
        });
        // The same start and length may have come first from a watch's file, which has no sets.
        const hasSets =
          outcome === 'known' &&
          (await tx.db
            .selectFrom('loggedExercises')
            .select('position')
            .where('activityId', '=', id)
            .executeTakeFirst());
        if (hasSets) continue;
        await storeSets(
          tx,
          userId,
          id,
          exercises.map((exercise) => ({ ...exercise, exerciseId: idOf(exercise.name) })),
        );
        stored++;
      }
      return stored;
    });
  }
  return { imported, known: workouts.length - imported, problems: problems.slice(0, 100) };
}
