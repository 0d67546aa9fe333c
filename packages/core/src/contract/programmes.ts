import { z } from 'zod';
import { byId, calendarDay, done, id, line, listOf, paragraphs, setOf } from './fields';
import type { Training } from './library';
import { route } from './route';

export const MAX_PROGRAMME_WEEKS = 26;
export const MAX_TRAININGS_A_DAY = 3;

const week = z.object({
  loadPercent: z
    .int('Enter a whole number.')
    .min(30, 'Use 30 to 200.')
    .max(200, 'Use 30 to 200.')
    .default(100)
    .describe("Of the trainings' loads"),
  days: z
    .array(z.array(id).max(MAX_TRAININGS_A_DAY))
    .length(7)
    .describe('For each day, the ids of its trainings'),
});

const programmeFields = z.object({
  title: line(1, 80),
  description: paragraphs(2000).default(''),
  weeks: z.array(week).min(1).max(MAX_PROGRAMME_WEEKS),
});

const programme = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  weeks: z.array(z.object({ loadPercent: z.int(), days: z.array(z.array(z.string())) })),
});

const assignment = z.object({
  userIds: setOf(id).min(1, 'Choose a client.').max(200, 'Choose at most 200 clients at a time.'),
  startDate: calendarDay.describe('The first day of the first week'),
});

/** One training of a programme, on its day. A bought copy has no id, and follows no later edit. */
export interface PlanSlot {
  day: string;
  training: Omit<Training, 'id'> & { id: string | null };
  loadPercent: number;
}

export type ProgrammeWeek = z.output<typeof week>;
export type ProgrammeFields = z.output<typeof programmeFields>;
export type Programme = z.output<typeof programme>;
export type Assignment = z.output<typeof assignment>;

export const programmes = {
  list: route({
    method: 'GET',
    path: '/programmes',
    summary: "One's own programmes, by title",
    access: 'member',
    reply: listOf(programme),
  }),
  create: route({
    method: 'POST',
    path: '/programmes',
    summary: 'Build a programme of several weeks (Pro)',
    access: 'member',
    body: programmeFields,
    reply: programme,
  }),
  edit: route({
    method: 'PUT',
    path: '/programmes/:id',
    summary: 'Replace a programme; what was assigned stays (Pro)',
    access: 'member',
    params: byId,
    body: programmeFields,
    reply: programme,
  }),
  delete: route({
    method: 'DELETE',
    path: '/programmes/:id',
    summary: 'Delete a programme; what was assigned stays (Pro)',
    access: 'member',
    params: byId,
    reply: done,
  }),
  assign: route({
    method: 'POST',
    path: '/programmes/:id/assign',
    summary:
      "Put a programme into clients' plans, leaving out days that have passed and sessions that they have (Pro)",
    access: 'member',
    params: byId,
    body: assignment,
    reply: z.object({ sessions: z.int(), clients: z.int().describe('Those who got any') }),
  }),
};
