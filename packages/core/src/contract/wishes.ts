import { z } from 'zod';
import { DAY_PARTS } from '../rules/wishes';
import { event, eventSummary, events, level } from './events';
import { byId, done, lat, listOf, lng, setOf, sport, time } from './fields';
import { route } from './route';

export const MAX_WISH_RADIUS_M = 50_000;

const dayPart = z.enum(DAY_PARTS);

const wishFields = z.object({
  sport,
  lat,
  lng,
  radiusM: z.number().min(500, 'Choose at least 500 m.').max(MAX_WISH_RADIUS_M, 'Choose at most 50 km.'),
  level: level.default('any'),
  weekdays: setOf(z.int().min(1).max(7))
    .min(1, 'Choose a day.')
    .max(7)
    .default([1, 2, 3, 4, 5, 6, 7])
    .describe('Monday is 1'),
  times: setOf(dayPart)
    .min(1, 'Choose a time of day.')
    .max(3)
    .default([...DAY_PARTS]),
});

const point = { lat: z.number(), lng: z.number() };

const wish = z.object({
  id: z.string(),
  sport,
  /** To about a kilometre. */
  ...point,
  placeName: z.string(),
  radiusM: z.number(),
  level,
  weekdays: z.array(z.int()),
  times: z.array(dayPart),
  expiresAt: time,
});

const proposal = z.object({
  id: z.string(),
  sport,
  level,
  startsAt: time,
  ...point,
  placeName: z.string(),
  /** False when no venue suits everyone, and the place is only an area. */
  atVenue: z.boolean(),
  /** Nobody is named until they join. */
  peopleCount: z.int(),
  /** Once someone hosts it. */
  eventId: z.string().nullable(),
});

/** Other people's wishes in one area, about three kilometres wide. */
export const wishArea = z.object({ id: z.string(), ...point, sports: z.array(sport), count: z.int() });

const demand = z.object({
  id: z.string(),
  sport,
  /** People who wish for it within reach of the place, and have no such game coming. */
  count: z.int(),
  /** The time that suits most of them, how many that is, and their usual level. */
  startsAt: time,
  timeZone: z.string(),
  freeCount: z.int(),
  level,
});

const askReason = z.enum(['waitlist', 'played', 'club', 'wish']);

const gap = z.object({
  /** More people will be asked while it stays short. */
  asking: z.boolean(),
  asked: z.array(z.object({ reason: askReason, count: z.int() })),
});

const hosting = events.create.body
  .pick({ title: true, lat: true, lng: true, placeName: true, repeat: true })
  .partial();

export type WishFields = z.output<typeof wishFields>;
export type Wish = z.output<typeof wish>;
export type Proposal = z.output<typeof proposal>;
export type WishArea = z.output<typeof wishArea>;
export type Demand = z.output<typeof demand>;
export type AskReason = z.output<typeof askReason>;
export type Gap = z.output<typeof gap>;
export type Hosting = z.output<typeof hosting>;

const own = { access: 'member', params: byId } as const;

export const wishes = {
  create: route({
    method: 'POST',
    path: '/wishes',
    summary: 'Wish for a game, which turns on its alerts and proposals',
    access: 'member',
    body: wishFields,
    reply: wish,
  }),
  list: route({
    method: 'GET',
    path: '/wishes',
    summary: "One's own wishes",
    access: 'account',
    reply: listOf(wish),
  }),
  edit: route({
    method: 'PUT',
    path: '/wishes/:id',
    summary: 'Replace a wish, which also renews it',
    ...own,
    body: wishFields,
    reply: wish,
  }),
  delete: route({ method: 'DELETE', path: '/wishes/:id', summary: 'Delete a wish', ...own, reply: done }),
  games: route({
    method: 'GET',
    path: '/wishes/games',
    summary: "Coming public events that fit one's wishes and have room, the soonest first",
    access: 'account',
    reply: listOf(eventSummary),
  }),
  proposals: route({
    method: 'GET',
    path: '/proposals',
    summary: "Games that one's wishes and others' add up to",
    access: 'account',
    reply: listOf(proposal),
  }),
  host: route({
    method: 'POST',
    path: '/proposals/:id/host',
    summary: 'Take a proposal on: it becomes an event, and the others are invited',
    ...own,
    body: hosting,
    screened: ['title', 'placeName'],
    reply: event,
  }),
  pass: route({ method: 'DELETE', path: '/proposals/:id', summary: 'Leave a proposal', ...own, reply: done }),
  demand: route({
    method: 'GET',
    path: '/demand',
    summary: 'Unmet wishes that reach the area around a place, by sport',
    access: 'account',
    query: z.object({ lat, lng }),
    reply: listOf(demand),
  }),
  gap: route({
    method: 'GET',
    path: '/events/:id/gap',
    summary: 'Who has been asked to fill an event, in numbers (staff or host)',
    ...own,
    reply: gap,
  }),
  fillGap: route({
    method: 'PUT',
    path: '/events/:id/gap',
    summary: "Offer a short event's seats in turn, until it has enough (staff or host)",
    ...own,
    reply: gap,
  }),
  stopFilling: route({
    method: 'DELETE',
    path: '/events/:id/gap',
    summary: 'Stop asking people (staff or host)',
    ...own,
    reply: gap,
  }),
};
