import { z } from 'zod';
import { daySpan } from './analysis';
import { eventSummary, level } from './events';
import { byId, done, id, sport, time } from './fields';
import { person } from './people';
import { route } from './route';

export const MAX_WEEK_DAYS = 62;

const weekEvent = z.object({
  /** Null for a coach who may not open it. Its title is then a general one, and it has no place. */
  id: z.string().nullable(),
  title: z.string(),
  placeName: z.string().nullable(),
  sport,
  day: z.string(),
  startsAt: time,
  /** On the athlete's clock. */
  time: z.string(),
  isMatch: z.boolean(),
  /** Why it is in the week. */
  part: z.enum(['hosting', 'going', 'waiting', 'invited', 'leading', 'attended']),
  load: z.int(),
  /** The planned session that is done at this event. */
  sessionId: z.string().nullable(),
});

const weekView = z.object({
  /** False for a coach whose client keeps their events to themselves. */
  showsEvents: z.boolean(),
  events: z.array(weekEvent),
  days: z.array(z.object({ day: z.string(), planned: z.int(), actual: z.int() })),
  warnings: z.array(
    z.object({
      sessionId: z.string(),
      title: z.string(),
      day: z.string(),
      match: weekEvent.pick({ title: true, day: true, time: true }),
    }),
  ),
});

const switches = z.object({
  recordsOnce: z.boolean().describe('Activities complete sessions and confirm attendance'),
  suggestsCompany: z.boolean().describe('Planned sessions suggest events'),
  sharesWithCoach: z.boolean().describe('The present coach sees games and club sessions'),
});

const receipt = z.object({
  activityId: z.string(),
  title: z.string(),
  sport,
  startedAt: time,
  isUndone: z.boolean(),
  session: z.object({ id: z.string(), title: z.string() }).nullable(),
  event: z
    .object({
      id: z.string(),
      title: z.string(),
      /** `time` when there was no route to show the place. */
      proof: z.enum(['route', 'time']),
      /** Whose mark is in the club's register. */
      register: z.enum(['automatic', 'staff', 'unmarked']).nullable(),
    })
    .nullable(),
  goals: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      metric: z.enum(['distance', 'sessions', 'duration']),
      added: z.number(),
      percent: z.int(),
    }),
  ),
  gear: z.object({ name: z.string(), addedM: z.number().nullable() }).nullable(),
  playedWith: z.array(person),
});

const company = z.object({
  link: z
    .object({
      event: eventSummary,
      state: z.enum(['going', 'waiting', 'moved', 'left', 'cancelled']),
    })
    .nullable(),
  /** The level that was searched: the one asked for, or that of the latest such event that one joined. */
  level,
  /** Null when none are looked for: the session is over, linked or has no sport, or the switch is off. */
  suggestions: z.array(z.object({ event: eventSummary, fromHomeM: z.number() })).nullable(),
});

export type WeekEvent = z.output<typeof weekEvent>;
export type Week = z.output<typeof weekView>;
export type WeekSwitches = z.output<typeof switches>;
export type Receipt = z.output<typeof receipt>;
export type Company = z.output<typeof company>;

const ofActivity = { access: 'member', params: byId } as const;
const ofSession = { access: 'member', path: '/scheduled-sessions/:id/company', params: byId } as const;

export const week = {
  get: route({
    method: 'GET',
    path: '/week',
    summary: `Events, planned and actual load, and warnings, for up to ${MAX_WEEK_DAYS} days`,
    access: 'member',
    query: daySpan,
    reply: weekView,
  }),
  switches: route({
    method: 'GET',
    path: '/me/week',
    summary: 'What is joined up for you',
    access: 'member',
    reply: switches,
  }),
  setSwitches: route({
    method: 'PATCH',
    path: '/me/week',
    summary: 'Change what is joined up for you',
    access: 'member',
    body: switches.partial(),
    reply: switches,
  }),
  latestReceipt: route({
    method: 'GET',
    path: '/me/receipts',
    summary: 'What your latest activity counted for, until it is dismissed, and how many more are new',
    access: 'member',
    reply: z.object({ receipt: receipt.nullable(), more: z.int() }),
  }),
  dismissReceipts: route({
    method: 'DELETE',
    path: '/me/receipts',
    summary: 'Dismiss the new receipts; each stays with its activity',
    access: 'member',
    reply: done,
  }),
  receipt: route({
    ...ofActivity,
    method: 'GET',
    path: '/activities/:id/receipt',
    summary: 'What one of your activities counted for',
    reply: z.object({ receipt: receipt.nullable() }),
  }),
  undo: route({
    ...ofActivity,
    method: 'POST',
    path: '/activities/:id/receipt/undo',
    summary: 'Take back what an activity counted for; it stays in the log',
    reply: done,
  }),
  redo: route({
    ...ofActivity,
    method: 'DELETE',
    path: '/activities/:id/receipt/undo',
    summary: 'Let it count again',
    reply: done,
  }),
  company: route({
    ...ofSession,
    method: 'GET',
    summary: 'The event that your session is linked to, or nearby ones of its sport, day and level',
    query: z.object({ level: level.optional() }),
    reply: company,
  }),
  link: route({
    ...ofSession,
    method: 'PUT',
    summary: 'Join an event, and do your session there',
    body: z.object({ eventId: id }),
    reply: done,
  }),
  unlink: route({
    ...ofSession,
    method: 'DELETE',
    summary: 'Part a session from its event; you keep your place',
    reply: done,
  }),
};
