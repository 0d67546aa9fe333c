import { z } from 'zod';
import {
  byId,
  calendarDay,
  done,
  id,
  instant,
  lat,
  line,
  listOf,
  lng,
  paging,
  paragraphs,
  setOf,
  sport,
  time,
} from './fields';
import { mediaKey, mediaRef } from './media';
import { route } from './route';

export const MAX_ROUTE_POINTS = 100_000;
export const MAX_ACTIVITY_PHOTOS = 10;
export const MAX_ACTIVITY_SEC = 31 * 86_400;

const ROUTE_BYTES = 8 * 1024 * 1024;

const amount = (max: number): z.ZodNumber =>
  z.number('Enter a number.').min(0, "This can't be negative.").max(max, 'This is too large.');
const whole = (max: number): z.ZodNumber => amount(max).overwrite(Math.round);

/** The limits of what an activity can hold, whether it is typed or imported. */
export const activityFigures = {
  durationSec: z
    .number('Enter how long it took.')
    .overwrite(Math.round)
    .min(1, 'Enter how long it took.')
    .max(MAX_ACTIVITY_SEC, 'This can be at most 31 days.')
    .describe('Pauses left out'),
  distanceM: amount(10_000_000).nullish(),
  ascentM: amount(200_000).nullish(),
  calories: amount(200_000).nullish(),
  steps: whole(5_000_000).nullish(),
  avgHr: whole(250).min(20, 'This is too low.').nullish(),
};

const editable = z.object({
  sport,
  startedAt: instant,
  ...activityFigures,
  title: line(0, 120).optional(),
  notes: paragraphs(10_000).optional(),
  effort: z.int().min(1).max(10).nullish().describe('How hard it felt'),
  gearId: id.nullish().describe("Left out, it is the sport's default gear"),
  photoKeys: setOf(mediaKey)
    .max(MAX_ACTIVITY_PHOTOS, `Add at most ${MAX_ACTIVITY_PHOTOS} photos.`)
    .optional(),
});

const source = z.enum(['gps', 'manual', 'health', 'watch']);
const healthUuid = line(1, 100);

const newActivity = editable.extend({
  id: id.optional().describe('For an activity that is made offline'),
  source: source.default('manual'),
  healthUuid: healthUuid.optional(),
  elapsedSec: whole(MAX_ACTIVITY_SEC).optional(),
  scheduledSessionId: id.optional(),
  route: z
    .array(
      z.tuple([
        lat,
        lng,
        z.number().min(0).max(MAX_ACTIVITY_SEC, 'Count seconds from the start.'),
        z.number().min(-1000).max(10_000).nullish(),
      ]),
    )
    .max(MAX_ROUTE_POINTS)
    .optional()
    .describe('Latitude, longitude, seconds from the start, and optionally altitude'),
  resumedAt: z
    .array(z.int().min(0))
    .max(10_000)
    .optional()
    .describe('The indices in `route` that follow a pause'),
});

const activityChanges = editable.partial();

/** Lines of [latitude, longitude]. */
const lines = z.array(z.array(z.array(z.number())));

export const activity = z.object({
  id: z.string(),
  userId: z.string(),
  sport,
  title: z.string(),
  startedAt: time,
  durationSec: z.int(),
  elapsedSec: z.int(),
  movingSec: z.int().nullable(),
  distanceM: z.number().nullable(),
  ascentM: z.number().nullable(),
  calories: z.number().nullable(),
  steps: z.int().nullable(),
  avgHr: z.int().nullable(),
  effort: z.int().nullable(),
  load: z.int(),
  source: z.enum([...source.options, 'file']),
  healthUuid: z.string().nullable(),
  gearId: z.string().nullable(),
  /** The same outing as that activity, so it is not counted. */
  duplicateOf: z.string().nullable(),
  /** The route in a few points, for a thumbnail. */
  sketch: lines,
});

const readings = z.array(z.number().nullable());

const split = z.object({
  distanceM: z.number(),
  durationSec: z.number(),
  riseM: z.number().nullable(),
  avgHr: z.int().nullable(),
});

const trackView = z.object({
  lines,
  /** Its positions lie in a game's world. */
  isVirtual: z.boolean(),
  /** Equal steps of active time. A column is empty when nothing measured it. */
  series: z.object({
    sec: z.array(z.number()),
    metres: z.array(z.number()),
    speed: readings,
    altitude: readings,
    heartRate: readings,
    power: readings,
    cadence: readings,
    lat: readings,
    lng: readings,
  }),
  splits: z.object({ km: z.array(split), mile: z.array(split) }),
});

export const bestEffort = z.object({ distanceM: z.number(), durationSec: z.number() });

const activityDetail = activity.extend({
  notes: z.string(),
  photos: z.array(mediaRef),
  track: trackView.nullable(),
  /** Seconds in each of the five heart-rate zones; empty without a heart rate. */
  zoneSec: z.array(z.int()),
  bestEfforts: z.array(bestEffort.extend({ isRecord: z.boolean() })),
  /** Other recordings of this outing, which are not counted. */
  copies: z.array(activity),
  sharesRoute: z.boolean(),
});

/** What others see of an activity. With a route, its figures cover only the part that is shown. */
export const sharedActivity = z.object({
  id: z.string(),
  sport,
  title: z.string(),
  day: z.string(),
  hasRoute: z.boolean(),
  durationSec: z.int().nullable(),
  distanceM: z.number().nullable(),
  ascentM: z.number().nullable(),
  sketch: lines,
});

export const sharedActivityDetail = sharedActivity.extend({ track: trackView.nullable() });

const healthDay = z.object({
  day: calendarDay,
  steps: whole(5_000_000),
  distanceM: amount(10_000_000),
  calories: amount(200_000),
});

const healthChanges = z.object({
  workouts: z.array(newActivity.extend({ healthUuid })).max(20).default([]),
  deletedUuids: z.array(healthUuid).max(5000).default([]),
  days: z.array(healthDay).max(400).default([]),
});

export type NewActivity = z.output<typeof newActivity>;
export type ActivityChanges = z.output<typeof activityChanges>;
export type Activity = z.output<typeof activity>;
export type ActivitySource = Activity['source'];
export type ActivityDetail = z.output<typeof activityDetail>;
export type TrackView = z.output<typeof trackView>;
export type Split = z.output<typeof split>;
export type BestEffort = z.output<typeof bestEffort>;
export type Lines = z.output<typeof lines>;
export type SharedActivity = z.output<typeof sharedActivity>;
export type SharedFigures = Pick<SharedActivity, 'durationSec' | 'distanceM' | 'ascentM' | 'sketch'>;
export type SharedActivityDetail = z.output<typeof sharedActivityDetail>;
export type HealthDay = z.output<typeof healthDay>;
export type HealthSync = z.output<typeof healthChanges>;

/** Whose training to read. */
export const athlete = { userId: id.optional().describe("A client's id, for their coach") };

const activityFilter = z.object({
  ...paging,
  ...athlete,
  sport: sport.optional(),
  q: z.string().max(100).optional().describe('Words in the title'),
  from: calendarDay.optional(),
  to: calendarDay.optional(),
  gearId: id.optional(),
  only: z.enum(['counted', 'duplicates']).default('counted'),
});

export type ActivityFilter = z.output<typeof activityFilter>;

export const activities = {
  list: route({
    method: 'GET',
    path: '/activities',
    summary: "One's own activities, newest first",
    access: 'member',
    query: activityFilter,
    reply: listOf(activity),
  }),
  create: route({
    method: 'POST',
    path: '/activities',
    summary: 'Add an activity; a second recording of an outing comes back with `duplicateOf`',
    access: 'member',
    body: newActivity,
    maxBytes: ROUTE_BYTES,
    reply: activity,
  }),
  get: route({
    method: 'GET',
    path: '/activities/:id',
    summary: 'An activity with its route, splits and charts',
    access: 'member',
    params: byId,
    reply: activityDetail,
  }),
  edit: route({
    method: 'PATCH',
    path: '/activities/:id',
    summary: 'Change an activity',
    access: 'member',
    params: byId,
    body: activityChanges,
    reply: activity,
  }),
  delete: route({
    method: 'DELETE',
    path: '/activities/:id',
    summary: 'Delete an activity; another recording of the same outing then counts in its place',
    access: 'member',
    params: byId,
    reply: done,
  }),
  keepBoth: route({
    method: 'POST',
    path: '/activities/:id/keep',
    summary: 'Count an activity that was taken for a duplicate',
    access: 'member',
    params: byId,
    reply: activity,
  }),
  deleteCopies: route({
    method: 'DELETE',
    path: '/activities/duplicates',
    summary: 'Delete up to 200 of the recordings that were set aside as duplicates',
    access: 'member',
    reply: z.object({ more: z.boolean() }),
  }),
  syncHealth: route({
    method: 'POST',
    path: '/activities/health-sync',
    summary: "Store what changed in a phone's health store: workouts, deletions and daily totals",
    access: 'member',
    body: healthChanges,
    maxBytes: ROUTE_BYTES,
    reply: z.object({ added: z.int(), duplicates: z.int() }),
  }),
  gpx: route({
    method: 'GET',
    path: '/activities/:id/gpx',
    summary: 'An activity as a GPX file',
    access: 'member',
    params: byId,
    reply: 'application/gpx+xml',
  }),
  csv: route({
    method: 'GET',
    path: '/activities.csv',
    summary: "One's own activities as a spreadsheet",
    access: 'member',
    reply: 'text/csv',
  }),
};
