import { z } from 'zod';
import { athlete } from './activities';
import { byId, calendarDay, done, line, listOf, sport } from './fields';
import { route } from './route';

const metric = z.enum(['distance', 'sessions', 'duration', 'weight', 'custom']);
const figure = z.number('Enter a number.').max(1e9, 'This is too large.');

const goalFields = z.object({
  title: line(0, 80).optional(),
  sport: sport.nullish().describe('Without one, every sport counts'),
  target: figure
    .positive('Enter more than zero.')
    .describe('Metres, sessions, seconds, kilograms, or the custom unit'),
  unit: line(0, 20).optional().describe('For a custom goal'),
  dueDate: calendarDay,
  progress: figure.min(0).optional().describe('For a custom goal'),
});

const newGoal = goalFields.extend({ ...athlete, metric });
const goalChanges = goalFields.partial();

const goal = z.object({
  id: z.string(),
  userId: z.string(),
  setById: z.string().nullable(),
  metric,
  title: z.string(),
  sport: sport.nullable(),
  target: z.number(),
  unit: z.string(),
  startDate: z.string(),
  dueDate: z.string(),
  /** The sum so far, or for weight the latest reading. */
  progress: z.number(),
  /** For weight, the reading that it started from. */
  startValue: z.number().nullable(),
  percent: z.int(),
  status: z.enum(['on_pace', 'behind', 'reached', 'ended']),
});

export type NewGoal = z.output<typeof newGoal>;
export type GoalChanges = z.output<typeof goalChanges>;
export type Goal = z.output<typeof goal>;
export type GoalMetric = Goal['metric'];

export const goals = {
  list: route({
    method: 'GET',
    path: '/goals',
    summary: 'Goals with their progress, running ones first',
    access: 'member',
    query: z.object(athlete),
    reply: listOf(goal),
  }),
  create: route({
    method: 'POST',
    path: '/goals',
    summary: 'Set a goal, which counts from today to the end of its due date',
    access: 'member',
    body: newGoal,
    reply: goal,
  }),
  edit: route({
    method: 'PATCH',
    path: '/goals/:id',
    summary: 'Change a goal',
    access: 'member',
    params: byId,
    body: goalChanges,
    reply: goal,
  }),
  delete: route({
    method: 'DELETE',
    path: '/goals/:id',
    summary: 'Delete a goal',
    access: 'member',
    params: byId,
    reply: done,
  }),
};
