import { z } from 'zod';
import { activities, activity, athlete } from './activities';
import { byId, id, listOf, paragraphs, time } from './fields';
import { rowsImported, setFigures } from './library';
import { route } from './route';

export const loggedSet = z.object({ ...setFigures, warmUp: z.boolean().optional() });

const newWorkout = activities.create.body
  .omit({ source: true, healthUuid: true, route: true, resumedAt: true })
  .extend({
    exercises: z
      .array(
        z.object({
          exerciseId: id,
          note: paragraphs(1000).default(''),
          sets: z.array(loggedSet).min(1).max(100),
        }),
      )
      .max(100),
  });

const figure = z.number().nullish();
const sets = z.array(
  z.object({
    reps: figure,
    loadKg: figure,
    durationSec: figure,
    distanceM: figure,
    effort: figure,
    warmUp: z.boolean().optional(),
  }),
);

const loggedExercise = z.object({ exerciseId: z.string(), name: z.string(), note: z.string(), sets });

/** Warm-up sets count for none of these. */
const bests = {
  topKg: z.number(),
  /** Estimated from a set of up to twelve. */
  oneRepMaxKg: z.number(),
  topReps: z.int(),
  volumeKg: z.number(),
};

const exerciseProgress = z.object({
  id: z.string(),
  name: z.string(),
  workouts: z.int(),
  lastAt: time,
  lastSets: sets,
  ...bests,
});
const exerciseDay = z.object({ activityId: z.string(), startedAt: time, sets, ...bests });

export type LoggedSet = z.output<typeof loggedSet>;
export type NewWorkout = z.output<typeof newWorkout>;
export type LoggedExercise = z.output<typeof loggedExercise>;
export type ExerciseProgress = z.output<typeof exerciseProgress>;
export type ExerciseDay = z.output<typeof exerciseDay>;

export const workouts = {
  log: route({
    method: 'POST',
    path: '/workouts',
    summary: 'Log a workout: an activity with its sets',
    access: 'member',
    body: newWorkout,
    reply: activity,
  }),
  get: route({
    method: 'GET',
    path: '/activities/:id/exercises',
    summary: 'The sets that were logged in an activity',
    access: 'member',
    params: byId,
    reply: listOf(loggedExercise),
  }),
  correct: route({
    method: 'PUT',
    path: '/activities/:id/exercises',
    summary: "Replace the sets of one's own activity",
    access: 'member',
    params: byId,
    body: newWorkout.pick({ exercises: true }),
    reply: listOf(loggedExercise),
  }),
  import: route({
    method: 'POST',
    path: '/workouts/import',
    summary: "Import a CSV export of Strong or Hevy, whose times are read in one's own zone",
    access: 'member',
    query: z.object({
      units: z.enum(['metric', 'imperial']).optional().describe('For a file that does not name them'),
    }),
    body: 'bytes',
    reply: rowsImported,
  }),
  progress: route({
    method: 'GET',
    path: '/analysis/exercises',
    summary: "Each logged exercise's records, volume and last sets, the latest first",
    access: 'member',
    query: z.object(athlete),
    reply: listOf(exerciseProgress),
  }),
  history: route({
    method: 'GET',
    path: '/analysis/exercises/:id',
    summary: 'The latest 500 workouts of an exercise, oldest first',
    access: 'member',
    params: byId,
    query: z.object(athlete),
    reply: listOf(exerciseDay),
  }),
};
