import { z } from 'zod';
import { byId, done, id, listOf, sport, time, token } from './fields';
import { route } from './route';

/** `entries` are those of a file, and `fixtures` the coming dates that they stand for. */
export const FIXTURE_LIMITS = { megabytes: 2, entries: 3000, fixtures: 500 };

const feedScope = z.object({
  clubId: id.optional().describe("Without it, one's whole schedule"),
  teamId: id.optional().describe('One team of that club'),
});

const feed = z.object({
  id: z.string(),
  clubId: z.string().nullable(),
  clubName: z.string().nullable(),
  teamId: z.string().nullable(),
  url: z.string(),
  /** Its holder is no longer a member, so it is empty. */
  paused: z.boolean(),
  lastReadAt: time.nullable(),
});

const fixtureChoices = z.object({
  teamId: id.optional().describe('The team of new fixtures. Without one, the whole club is invited'),
  visibility: z.enum(['club', 'public']).default('club').describe('`public` puts new fixtures on the map'),
  sport: sport.optional().describe("By default, the club's first"),
});

const fixtureResult = z.object({
  /** Where its entry begins in the file. */
  line: z.int(),
  title: z.string(),
  startsAt: time.nullable(),
  placeName: z.string().nullable(),
  /** `skipped` needs no session, and `refused` has a fault. */
  outcome: z.enum(['added', 'updated', 'cancelled', 'unchanged', 'skipped', 'refused']),
  message: z.string(),
  /** Null where there is no session, or none yet. */
  eventId: z.string().nullable(),
});

export type FeedScope = z.output<typeof feedScope>;
export type CalendarFeed = z.output<typeof feed>;
export type FixtureChoices = z.output<typeof fixtureChoices>;
export type FixtureResult = z.output<typeof fixtureResult>;
export type FixtureOutcome = FixtureResult['outcome'];

const fixtureFile = {
  method: 'POST',
  access: 'member',
  params: byId,
  query: fixtureChoices,
  body: 'bytes',
  reply: z.object({ items: z.array(fixtureResult) }),
} as const;

export const calendars = {
  feeds: route({
    method: 'GET',
    path: '/me/calendar-feeds',
    summary: "One's calendar addresses",
    access: 'member',
    reply: listOf(feed),
  }),
  makeFeed: route({
    method: 'POST',
    path: '/me/calendar-feeds',
    summary: "One's address for a club, a team or one's whole schedule, made if there is none",
    access: 'member',
    body: feedScope,
    reply: feed,
    secret: true,
  }),
  revokeFeed: route({
    method: 'DELETE',
    path: '/me/calendar-feeds/:id',
    summary: 'Stop a calendar address from working',
    access: 'member',
    params: byId,
    reply: done,
  }),
  feedFile: route({
    method: 'GET',
    path: '/calendar-feeds/:token/calendar.ics',
    summary: 'The iCalendar file at an address, with what its holder may see now',
    access: 'public',
    params: z.object({ token }),
    reply: 'text/calendar',
  }),
  previewFixtures: route({
    ...fixtureFile,
    path: '/clubs/:id/fixtures/preview',
    summary: 'What importing an iCalendar file would do (staff). It changes nothing',
  }),
  importFixtures: route({
    ...fixtureFile,
    path: '/clubs/:id/fixtures',
    summary: "Add, move and cancel a club's sessions to match an iCalendar file (staff)",
  }),
};
