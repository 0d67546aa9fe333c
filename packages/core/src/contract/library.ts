import { z } from 'zod';
import { byId, done, id, line, listOf, paragraphs, setOf, sport } from './fields';
import { mediaKey, mediaRef } from './media';
import { route } from './route';

export const MUSCLES = [
  'chest',
  'back',
  'lower_back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'glutes',
  'quadriceps',
  'hamstrings',
  'calves',
  'hips',
  'neck',
  'whole_body',
] as const;

export const EQUIPMENT = [
  'bodyweight',
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'band',
  'ball',
  'other',
] as const;

/** What a set of it counts. */
const measure = z.enum(['reps', 'time', 'distance']);

export const exerciseFields = z.object({
  name: line(1, 100),
  sport: sport.default('strength'),
  description: paragraphs(4000).default('').describe('Cues'),
  muscles: setOf(z.enum(MUSCLES)).max(MUSCLES.length).default([]),
  equipment: z.enum(EQUIPMENT).default('other'),
  measure: measure.default('reps'),
});

const exerciseInput = exerciseFields.extend({
  mediaKeys: setOf(mediaKey).max(1).default([]).describe('One photo or video'),
});

const exercise = z.object({
  id: z.string(),
  /** Null for the starter exercises, which everyone has. */
  ownerId: z.string().nullable(),
  name: z.string(),
  sport,
  description: z.string(),
  muscles: z.array(z.enum(MUSCLES)),
  equipment: z.enum(EQUIPMENT),
  measure,
  media: z.array(mediaRef),
});

const number = (min: number, max: number): z.ZodNumber =>
  z.number('Enter a number.').min(min, `Use at least ${min}.`).max(max, 'This is too large.');
const count = (min: number, max: number): z.ZodNumber => number(min, max).int('Enter a whole number.');

export const setFigures = {
  reps: count(0, 10_000).nullish(),
  loadKg: number(0, 2000).nullish(),
  durationSec: count(0, 86_400).nullish(),
  distanceM: number(0, 1_000_000).nullish(),
  effort: number(1, 10).nullish(),
};

export const trainingItem = z
  .object({
    exerciseId: id,
    sets: count(1, 50),
    ...setFigures,
    repsMax: count(1, 10_000).nullish().describe('With `reps`, a range'),
    restSec: count(0, 3600).default(60),
    superset: z.boolean().default(false).describe('Alternates with the next item'),
    note: paragraphs(500).default(''),
  })
  .refine(({ reps, repsMax }) => !repsMax || repsMax >= (reps ?? Number.POSITIVE_INFINITY), {
    path: ['repsMax'],
    error: 'Use at least the lower number.',
  });

const figure = z.number().nullable();

/** It names its exercise, so that it still reads the same when the library changes. */
export const prescription = z.object({
  exerciseId: z.string(),
  name: z.string(),
  sets: z.int(),
  reps: figure,
  repsMax: figure,
  loadKg: figure,
  durationSec: figure,
  distanceM: figure,
  effort: figure,
  restSec: z.int(),
  superset: z.boolean(),
  note: z.string(),
});

const trainingFields = z.object({
  title: line(1, 80),
  sport: sport.default('strength'),
  notes: paragraphs(2000).default(''),
  items: z.array(trainingItem).min(1, 'Add an exercise.').max(50),
});

const training = z.object({
  id: z.string(),
  coachId: z.string(),
  title: z.string(),
  sport,
  notes: z.string(),
  items: z.array(prescription),
});

/** What became of a file's rows. */
export const rowsImported = z.object({
  imported: z.int(),
  /** Already there. */
  known: z.int(),
  /** The first hundred. */
  problems: z.array(z.object({ line: z.int(), message: z.string() })),
});

export type Muscle = (typeof MUSCLES)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type Measure = z.output<typeof measure>;
export type ExerciseFields = z.output<typeof exerciseFields>;
export type ExerciseInput = z.output<typeof exerciseInput>;
export type Exercise = z.output<typeof exercise>;
export type TrainingItem = z.output<typeof trainingItem>;
export type Prescription = z.output<typeof prescription>;
export type TrainingFields = z.output<typeof trainingFields>;
export type Training = z.output<typeof training>;
export type RowsImported = z.output<typeof rowsImported>;
export type RowProblem = RowsImported['problems'][number];

export const library = {
  exercises: route({
    method: 'GET',
    path: '/exercises',
    summary: "The starter exercises, one's own and those of one's coach, by name",
    access: 'member',
    reply: listOf(exercise),
  }),
  addExercise: route({
    method: 'POST',
    path: '/exercises',
    summary: 'Add an exercise',
    access: 'member',
    body: exerciseInput,
    reply: exercise,
  }),
  editExercise: route({
    method: 'PUT',
    path: '/exercises/:id',
    summary: "Replace one's own exercise",
    access: 'member',
    params: byId,
    body: exerciseInput,
    reply: exercise,
  }),
  deleteExercise: route({
    method: 'DELETE',
    path: '/exercises/:id',
    summary: 'Take an exercise out of the library; trainings and logs keep it',
    access: 'member',
    params: byId,
    reply: done,
  }),
  importExercises: route({
    method: 'POST',
    path: '/exercises/import',
    summary: 'Add the exercises of a CSV or JSON file; those whose name one has are left as they are',
    access: 'member',
    body: 'bytes',
    reply: rowsImported,
  }),
  trainings: route({
    method: 'GET',
    path: '/trainings',
    summary: "One's own trainings, by title",
    access: 'member',
    reply: listOf(training),
  }),
  addTraining: route({
    method: 'POST',
    path: '/trainings',
    summary: 'Build a training (Pro)',
    access: 'member',
    body: trainingFields,
    reply: training,
  }),
  editTraining: route({
    method: 'PUT',
    path: '/trainings/:id',
    summary: 'Replace a training, in sessions that are still to come too (Pro)',
    access: 'member',
    params: byId,
    body: trainingFields,
    reply: training,
  }),
  deleteTraining: route({
    method: 'DELETE',
    path: '/trainings/:id',
    summary: 'Delete a training; sessions keep their copy of it (Pro)',
    access: 'member',
    params: byId,
    reply: done,
  }),
};
