import { z } from 'zod';
import { athlete, bestEffort } from './activities';
import { byId, calendarDay, done, lat, line, listOf, lng, sport, time } from './fields';
import { route } from './route';

export const MAX_SPAN_DAYS = 800;
export const MAX_PRIVACY_ZONES = 20;

export const daySpan = z.object({ ...athlete, from: calendarDay, to: calendarDay });

const dayTotals = z.object({
  day: z.string(),
  sport,
  count: z.int(),
  durationSec: z.int(),
  distanceM: z.number(),
  ascentM: z.number(),
  load: z.int(),
});

const yearTotals = dayTotals.omit({ day: true, sport: true, load: true }).extend({ year: z.int() });

const daySummary = z.object({
  day: z.string(),
  steps: z.int(),
  distanceM: z.number(),
  calories: z.number(),
  source: z.enum(['health', 'activities']),
});

const held = { activityId: z.string(), startedAt: time };
const record = z.object({ ...held, value: z.number() }).nullable();

const records = z.object({
  /** Every sport that has an activity, the most frequent first. */
  sports: z.array(sport),
  sport: sport.nullable(),
  distanceM: record,
  durationSec: record,
  ascentM: record,
  bestEfforts: z.array(bestEffort.extend(held)),
});

export const bodyWeight = z
  .number('Enter a number.')
  .min(20, 'This is too low.')
  .max(400, 'This is too high.');

const weight = z.object({ day: z.string(), kg: z.number() });

const newZone = z.object({ name: line(1, 120), lat, lng, radiusM: z.int().min(100).max(2000) });
const zone = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
});

const trainingSettings = z.object({ maxHr: z.int(), privacyZones: z.array(zone) });

export type DayTotals = z.output<typeof dayTotals>;
export type DaySummary = z.output<typeof daySummary>;
export type YearTotals = z.output<typeof yearTotals>;
export type Records = z.output<typeof records>;
export type Weight = z.output<typeof weight>;
export type NewPrivacyZone = z.output<typeof newZone>;
export type TrainingSettings = z.output<typeof trainingSettings>;

export const analysis = {
  totals: route({
    method: 'GET',
    path: '/analysis/totals',
    summary: `Training by sport and day in one's own time zone, for up to ${MAX_SPAN_DAYS} days`,
    access: 'member',
    query: daySpan,
    reply: listOf(dayTotals),
  }),
  years: route({
    method: 'GET',
    path: '/analysis/years',
    summary: "Training by year in one's own time zone, the latest first",
    access: 'member',
    query: z.object({ ...athlete, sport: sport.optional() }),
    reply: listOf(yearTotals),
  }),
  summaries: route({
    method: 'GET',
    path: '/analysis/summaries',
    summary: "Each day's steps, distance and calories: from the health store, or else from activities",
    access: 'member',
    query: daySpan.omit({ userId: true }),
    reply: listOf(daySummary),
  }),
  records: route({
    method: 'GET',
    path: '/analysis/records',
    summary: 'Personal records and best efforts in a sport, by default the most frequent',
    access: 'member',
    query: z.object({ ...athlete, sport: sport.optional() }),
    reply: records,
  }),
  weights: route({
    method: 'GET',
    path: '/weights',
    summary: 'The latest 2,000 readings of body weight, oldest first',
    access: 'member',
    query: z.object(athlete),
    reply: listOf(weight),
  }),
  saveWeight: route({
    method: 'PUT',
    path: '/weights/:day',
    summary: "Note a day's body weight",
    access: 'member',
    params: z.object({ day: calendarDay }),
    body: z.object({ kg: bodyWeight }),
    reply: weight,
  }),
  deleteWeight: route({
    method: 'DELETE',
    path: '/weights/:day',
    summary: "Remove a day's body weight",
    access: 'member',
    params: z.object({ day: calendarDay }),
    reply: done,
  }),
  settings: route({
    method: 'GET',
    path: '/me/training',
    summary: "One's maximum heart rate and privacy zones",
    access: 'member',
    reply: trainingSettings,
  }),
  saveSettings: route({
    method: 'PATCH',
    path: '/me/training',
    summary: 'Change the maximum heart rate, from which zones and load follow',
    access: 'member',
    body: z.object({
      maxHr: z.int('Enter a whole number.').min(100, 'Use 100 to 240.').max(240, 'Use 100 to 240.'),
    }),
    reply: trainingSettings,
  }),
  addZone: route({
    method: 'POST',
    path: '/me/privacy-zones',
    summary: 'Hide a place from every shared route, earlier ones included',
    access: 'member',
    body: newZone,
    reply: trainingSettings,
  }),
  removeZone: route({
    method: 'DELETE',
    path: '/me/privacy-zones/:id',
    summary: 'Stop hiding a place, in earlier shared routes too',
    access: 'member',
    params: byId,
    reply: trainingSettings,
  }),
};
