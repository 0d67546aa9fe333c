import { type Activity, bestsOf, type LoggedExercise, type NewWorkout, notFound } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../../platform/context';
import { asJson } from '../../../platform/db/json';
import { coachOf, wasCoachOf } from '../../coach-links';
import { exerciseNames } from '../../library';
import { notify } from '../../notifications';
import { lockActivities, maySeeActivity, ownActivity } from '../access';
import { createActivity } from '../create';
import type { ActivityEffects } from '../effects';

/** A log holds its own names and figures, so no later change to a training or an exercise rewrites it. */
export async function storeSets(
  { db }: Tx,
  userId: string,
  activityId: string,
  exercises: LoggedExercise[],
): Promise<void> {
  await db.deleteFrom('loggedExercises').where('activityId', '=', activityId).execute();
  if (exercises.length === 0) return;
  const rows = exercises.map(({ sets, ...exercise }, position) => ({
    ...exercise,
    ...bestsOf(sets),
    activityId,
    position,
    userId,
    sets: asJson(sets),
  }));
  await db.insertInto('loggedExercises').values(rows).execute();
}

/** A workout that was logged offline may arrive after its coach, and their library, have gone. */
async function named(tx: Tx, userId: string, exercises: NewWorkout['exercises']): Promise<LoggedExercise[]> {
  const metBefore = sql<boolean>`(
    exists (select from logged_exercises where user_id = ${userId} and exercise_id = exercises.id)
    or owner_id is null or ${wasCoachOf(userId, 'exercises.ownerId')}
    or exists (select from scheduled_sessions where user_id = ${userId} and strpos(items::text, exercises.id::text) > 0)
  )`;
  const names = await exerciseNames(
    tx,
    userId,
    exercises.map(({ exerciseId }) => exerciseId),
    'exercises',
    metBefore,
  );
  return exercises.map((exercise) => ({ ...exercise, name: names.get(exercise.exerciseId) ?? '' }));
}

export async function logWorkout(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  { exercises, ...fields }: NewWorkout,
): Promise<Activity> {
  const activity = await createActivity(tx, effects, userId, { ...fields, source: 'manual' });
  await storeSets(tx, userId, activity.id, await named(tx, userId, exercises));
  const words = [fields.notes, ...exercises.map(({ note }) => note)].filter(Boolean).join(' · ');
  const coachId = (words || fields.photoKeys?.length) && (await coachOf(tx, userId));
  if (coachId)
    await notify(tx, [{ userId: coachId, kind: 'workout_note', actorId: userId, subject: activity }]);
  return activity;
}

/** Where a watch recorded the same workout, the sets may lie with the copy that is not counted. */
export async function getSets(ctx: Ctx, viewerId: string, id: string): Promise<LoggedExercise[]> {
  if (!(await maySeeActivity(ctx, viewerId, id))) throw notFound('activity');
  const holder = sql<string>`(
    select a.id from activities a where (a.id = ${id} or a.duplicate_of = ${id})
      and exists (select from logged_exercises where activity_id = a.id) order by a.id <> ${id} limit 1
  )`;
  return ctx.db
    .selectFrom('loggedExercises')
    .select(['exerciseId', 'name', 'note', 'sets'])
    .where('activityId', '=', holder)
    .orderBy('position')
    .execute();
}

/** Before a second recording of a workout goes, the one that counts takes its sets, unless it has its own. */
export async function passSetsOn({ db }: Tx, copyId: string): Promise<void> {
  await sql`
    update logged_exercises set activity_id = copy.duplicate_of from activities copy
    where copy.id = ${copyId} and activity_id = copy.id and copy.duplicate_of is not null
      and not exists (select from logged_exercises own where own.activity_id = copy.duplicate_of)`.execute(
    db,
  );
}

export async function correctSets(
  tx: Tx,
  userId: string,
  id: string,
  exercises: NewWorkout['exercises'],
): Promise<LoggedExercise[]> {
  await lockActivities(tx, userId);
  await ownActivity(tx, userId, id);
  await storeSets(tx, userId, id, await named(tx, userId, exercises));
  return getSets(tx, userId, id);
}
