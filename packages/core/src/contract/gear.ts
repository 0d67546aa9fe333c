import { z } from 'zod';
import { SPORTS } from '../rules/sports';
import { byId, calendarDay, done, line, listOf, setOf, sport } from './fields';
import { route } from './route';

const kind = z.enum(['shoes', 'bike', 'other']);
const metres = z.number('Enter a number.').min(0).max(1e9, 'This is too large.');

const newGear = z.object({
  kind,
  name: line(1, 80),
  defaultFor: setOf(sport)
    .max(SPORTS.length)
    .optional()
    .describe('A sport has one default, so other gear loses these'),
  since: calendarDay.optional().describe('Earlier activities do not get it by default'),
  earlierDistanceM: metres.optional().describe('What it had done before'),
  wearLimitM: metres.nullish().describe('A reminder comes at this distance'),
  retired: z.boolean().optional(),
});

const gearChanges = newGear.partial();

/** All that a buyer learns of a piece of gear: totals in whole kilometres and months, over every owner. */
export const gearHistory = z.object({
  kind,
  /** From recordings, watches and files. */
  recordedM: z.number(),
  /** From typed and corrected activities, and the starting distance. */
  declaredM: z.number(),
  ageMonths: z.int(),
  /** How much of its age recordings bear out. The rest is self-declared. */
  recordedMonths: z.int(),
  owners: z.int(),
});

const gearItem = z.object({
  id: z.string(),
  kind,
  name: z.string(),
  defaultFor: z.array(sport),
  since: z.string(),
  earlierDistanceM: z.number(),
  wearLimitM: z.number().nullable(),
  retired: z.boolean(),
  /** Sold gear is retired, and its history has gone to the buyer. */
  sold: z.boolean(),
  /** With the earlier and the inherited distance. */
  distanceM: z.number(),
  activityCount: z.int(),
  /** What it came with, if it was bought in the market. */
  inherited: gearHistory.nullable(),
  /** What a listing of it would show. */
  history: gearHistory,
});

export type NewGear = z.output<typeof newGear>;
export type GearChanges = z.output<typeof gearChanges>;
export type Gear = z.output<typeof gearItem>;
export type GearHistory = z.output<typeof gearHistory>;
export type GearKind = Gear['kind'];

export const gear = {
  list: route({
    method: 'GET',
    path: '/gear',
    summary: "One's shoes, bikes and other gear, with their distance",
    access: 'member',
    reply: listOf(gearItem),
  }),
  create: route({
    method: 'POST',
    path: '/gear',
    summary: 'Add gear',
    access: 'member',
    body: newGear,
    reply: gearItem,
  }),
  edit: route({
    method: 'PATCH',
    path: '/gear/:id',
    summary: 'Change or retire gear',
    access: 'member',
    params: byId,
    body: gearChanges,
    reply: gearItem,
  }),
  delete: route({
    method: 'DELETE',
    path: '/gear/:id',
    summary: 'Delete gear; its activities stay',
    access: 'member',
    params: byId,
    reply: done,
  }),
};
