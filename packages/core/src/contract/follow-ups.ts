import { z } from 'zod';
import { athlete } from './activities';
import { bodyWeight } from './analysis';
import { myCoach } from './coaching';
import { byId, calendarDay, done, id, line, listOf, paging, paragraphs, setOf, time } from './fields';
import { mediaKey, mediaRef } from './media';
import { route } from './route';

export const MACROS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;
export const MEASUREMENTS = ['chest', 'waist', 'hips', 'arm', 'thigh'] as const;
export const MAX_CHECK_IN_PHOTOS = 4;

const amount = z.number('Enter a number.').min(0).max(20_000, 'This is too large.').nullable().default(null);
const macros = { kcal: amount, proteinG: amount, carbsG: amount, fatG: amount };

const dietFields = z.object({
  title: line(1, 80),
  notes: paragraphs(2000).default(''),
  targets: z.object(macros),
  meals: z
    .array(
      z.object({
        id: id.optional().describe('Send it back, and the meal keeps its ticks'),
        name: line(1, 60),
        time: z.iso.time({ precision: -1, error: 'Choose a time.' }).max(5),
        foods: paragraphs(1000).default(''),
        ...macros,
      }),
    )
    .max(12),
});

const figure = z.number().nullable();
const totals = { kcal: figure, proteinG: figure, carbsG: figure, fatG: figure };

const diet = z.object({
  id: z.string(),
  title: z.string(),
  notes: z.string(),
  targets: z.object(totals),
  meals: z.array(
    z.object({ id: z.string(), name: z.string(), time: z.string(), foods: z.string(), ...totals }),
  ),
});

const taskFields = z.object({
  title: line(1, 120),
  dueDate: calendarDay.nullable().default(null).describe('For a task that is done once'),
  weekdays: setOf(z.int().min(1).max(7)).max(7).default([]).describe('For a habit'),
});

const task = z.object({
  id: z.string(),
  title: z.string(),
  dueDate: z.string().nullable(),
  weekdays: z.array(z.int()),
  startDate: z.string(),
});

const centimetres = z
  .number('Enter a number.')
  .min(10, 'This is too small.')
  .max(300, 'This is too large.')
  .nullish();

const newCheckIn = z.object({
  weightKg: bodyWeight.nullish(),
  measurements: z
    .object({
      chest: centimetres,
      waist: centimetres,
      hips: centimetres,
      arm: centimetres,
      thigh: centimetres,
    })
    .default({}),
  feeling: z.int('Choose one.').min(1).max(5),
  note: paragraphs(3000).default(''),
  photoKeys: setOf(mediaKey).max(MAX_CHECK_IN_PHOTOS).default([]),
});

const measured = z.number().nullish();

const checkIn = z.object({
  id: z.string(),
  userId: z.string(),
  day: z.string(),
  weightKg: figure,
  /** In centimetres. */
  measurements: z.object({
    chest: measured,
    waist: measured,
    hips: measured,
    arm: measured,
    thigh: measured,
  }),
  feeling: z.int(),
  note: z.string(),
  photos: z.array(mediaRef),
  reply: z.string().nullable(),
  repliedAt: time.nullable(),
});

/** What a coach has set besides sessions, and what the client ticked off. */
const routine = z.object({
  diet: diet.nullable(),
  tasks: z.array(task),
  /** Of tasks, habits and meals: the last 28 days', and every one-off task's. */
  ticks: z.array(z.object({ id: z.string(), day: z.string() })),
  checkInWeekday: z.int().nullable(),
  lastCheckIn: z.string().nullable(),
});

/** `today` is the client's, which a coach in another zone counts ticks by. */
const clientRoutine = routine.extend({ today: z.string() });

export type Macro = (typeof MACROS)[number];
export type DietFields = z.output<typeof dietFields>;
export type Diet = z.output<typeof diet>;
export type DietTargets = Diet['targets'];
export type Meal = Diet['meals'][number];
export type TaskFields = z.output<typeof taskFields>;
export type Task = z.output<typeof task>;
export type NewCheckIn = z.output<typeof newCheckIn>;
export type CheckIn = z.output<typeof checkIn>;
export type Measurements = CheckIn['measurements'];
export type Routine = z.output<typeof routine>;
export type ClientRoutine = z.output<typeof clientRoutine>;

export const followUps = {
  mine: route({
    method: 'GET',
    path: '/me/coaching',
    summary: "One's coach, with the diet, tasks and habits that they set",
    access: 'member',
    reply: z.object({ coaching: myCoach.extend(routine.shape).nullable() }),
  }),
  routine: route({
    method: 'GET',
    path: '/coaching/clients/:id/routine',
    summary: "A client's diet, tasks, habits and ticks (Pro)",
    access: 'member',
    params: byId,
    reply: clientRoutine,
  }),
  tick: route({
    method: 'PUT',
    path: '/me/ticks/:id/:day',
    summary: 'Tick off a task, habit or meal on a day, or take that back',
    access: 'member',
    params: byId.extend({ day: calendarDay }),
    body: z.object({ done: z.boolean() }),
    reply: done,
  }),
  setDiet: route({
    method: 'PUT',
    path: '/coaching/clients/:id/diet',
    summary: "Set a client's diet (Pro)",
    access: 'member',
    params: byId,
    body: dietFields,
    reply: diet,
  }),
  dietTemplates: route({
    method: 'GET',
    path: '/coaching/diets',
    summary: "One's diet templates (Pro)",
    access: 'member',
    reply: listOf(diet),
  }),
  saveDietTemplate: route({
    method: 'POST',
    path: '/coaching/diets',
    summary: 'Save a diet template, replacing one of the same title (Pro)',
    access: 'member',
    body: dietFields,
    reply: diet,
  }),
  deleteDiet: route({
    method: 'DELETE',
    path: '/coaching/diets/:id',
    summary: "Delete a template, or a client's diet (Pro)",
    access: 'member',
    params: byId,
    reply: done,
  }),
  addTask: route({
    method: 'POST',
    path: '/coaching/clients/:id/tasks',
    summary: 'Give a client a task or a habit (Pro)',
    access: 'member',
    params: byId,
    body: taskFields.extend({
      alsoFor: setOf(id)
        .max(200, 'Choose at most 200 clients at a time.')
        .default([])
        .describe('Other clients, who each get their own'),
    }),
    reply: task,
  }),
  deleteTask: route({
    method: 'DELETE',
    path: '/coaching/tasks/:id',
    summary: 'Remove a task or habit (Pro)',
    access: 'member',
    params: byId,
    reply: done,
  }),
  checkIn: route({
    method: 'POST',
    path: '/check-ins',
    summary: "Check in with one's coach",
    access: 'member',
    body: newCheckIn,
    reply: checkIn,
  }),
  checkIns: route({
    method: 'GET',
    path: '/check-ins',
    summary: "One's own check-ins, or those that a client sent to oneself, newest first",
    access: 'member',
    query: z.object({ ...paging, ...athlete }),
    reply: listOf(checkIn),
  }),
  deleteCheckIn: route({
    method: 'DELETE',
    path: '/check-ins/:id',
    summary: "Delete one's check-in with its photos",
    access: 'member',
    params: byId,
    reply: done,
  }),
  reply: route({
    method: 'PUT',
    path: '/check-ins/:id/reply',
    summary: "Answer a client's check-in (Pro)",
    access: 'member',
    params: byId,
    body: z.object({ text: paragraphs(3000, 1) }),
    reply: checkIn,
  }),
};
