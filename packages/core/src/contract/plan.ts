import { z } from 'zod';
import { activityFigures, athlete } from './activities';
import { daySpan } from './analysis';
import { byId, calendarDay, done, id, instant, line, listOf, paragraphs, setOf, sport, time } from './fields';
import { prescription } from './library';
import { route } from './route';

const sessionFields = z.object({
  title: line(1, 80),
  date: z
    .union([calendarDay, instant], 'Use a date such as 2027-05-04, or an ISO time with a zone.')
    .describe("A day, or a time, which falls on a day in the athlete's zone"),
  time: z.iso
    .time({ precision: -1, error: 'Use a time such as 18:30.' })
    .max(5)
    .nullish()
    .describe("On the athlete's clock, when `date` is a day"),
  sport: sport.nullish(),
  durationSec: activityFigures.durationSec.nullish(),
  distanceM: activityFigures.distanceM,
  effort: z.int().min(1).max(10).nullish().describe('How hard it should feel'),
  notes: paragraphs(2000).optional(),
  trainingId: id.nullish().describe("One's own training, whose exercises it gets"),
});

const newSession = sessionFields.extend({
  ...athlete,
  repeat: z
    .object({ weekdays: setOf(z.int().min(1).max(7)).min(1).max(7), weeks: z.int().min(1).max(52) })
    .optional()
    .describe('Also on these ISO weekdays, for this many weeks from the date'),
});

const sessionChanges = sessionFields.partial();

const completion = z.object({
  completedAt: instant.optional().describe('When it was done, if that was offline'),
  activityId: id.optional(),
});

export const scheduledSession = z.object({
  id: z.string(),
  userId: z.string(),
  assignedById: z.string().nullable(),
  seriesId: z.string().nullable(),
  title: z.string(),
  sport: sport.nullable(),
  /** Noon, when it has no time of day. */
  date: time,
  day: z.string(),
  /** On the athlete's clock. */
  time: z.string().nullable(),
  dueAt: time,
  durationSec: z.int().nullable(),
  distanceM: z.number().nullable(),
  effort: z.int().nullable(),
  notes: z.string(),
  trainingId: z.string().nullable(),
  items: z.array(prescription),
  status: z.enum(['planned', 'done', 'missed']),
  /** A missed session has one when it was made up for late. */
  completedAt: time.nullable(),
  activityId: z.string().nullable(),
});

export type NewScheduledSession = z.output<typeof newSession>;
export type SessionChanges = z.output<typeof sessionChanges>;
export type Completion = z.output<typeof completion>;
export type ScheduledSession = z.output<typeof scheduledSession>;

export const plan = {
  list: route({
    method: 'GET',
    path: '/scheduled-sessions',
    summary: 'The sessions between two days; by default from four weeks ago to a year ahead',
    access: 'member',
    query: daySpan.partial(),
    reply: listOf(scheduledSession),
  }),
  get: route({
    method: 'GET',
    path: '/scheduled-sessions/:id',
    summary: 'One session',
    access: 'member',
    params: byId,
    reply: scheduledSession,
  }),
  create: route({
    method: 'POST',
    path: '/scheduled-sessions',
    summary: 'Schedule a session, once or repeated; the reply is the first',
    access: 'member',
    body: newSession,
    reply: scheduledSession,
  }),
  edit: route({
    method: 'PATCH',
    path: '/scheduled-sessions/:id',
    summary: 'Change or move a session',
    access: 'member',
    params: byId,
    body: sessionChanges,
    reply: scheduledSession,
  }),
  delete: route({
    method: 'DELETE',
    path: '/scheduled-sessions/:id',
    summary: 'Remove a session, and with `scope=later` its open repeats',
    access: 'member',
    params: byId,
    query: z.object({ scope: z.enum(['one', 'later']).default('one') }),
    reply: done,
  }),
  complete: route({
    method: 'POST',
    path: '/scheduled-sessions/:id/done',
    summary: 'Mark a session done; after 23:59 on its day it stays missed',
    access: 'member',
    params: byId,
    body: completion,
    reply: scheduledSession,
  }),
  reopen: route({
    method: 'DELETE',
    path: '/scheduled-sessions/:id/done',
    summary: 'Take the mark back',
    access: 'member',
    params: byId,
    reply: scheduledSession,
  }),
};
