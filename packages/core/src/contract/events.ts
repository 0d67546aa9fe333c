import { z } from 'zod';
import { clubBadge } from './club-badge';
import {
  byId,
  calendarDay,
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
import { person } from './people';
import { placeName } from './places';
import { route } from './route';

export const MAX_EVENT_SPORTS = 5;
export const MIN_CAPACITY = 2;
export const MAX_CAPACITY = 500;
export const MAX_REPLY_HOURS = 14 * 24;

/** Room for everyone who is invited, and for some who join later. */
export const sessionCapacity = (invited: number): number =>
  Math.min(MAX_CAPACITY, Math.ceil(invited / 10) * 10 + 20);

export const level = z.enum(['any', 'beginner', 'intermediate', 'advanced']);
export const wanted = z.enum(['teammates', 'opponents', 'training_partners']);
const visibility = z.enum(['public', 'link', 'club']);
const seatStatus = z.enum(['host', 'joined', 'waitlist', 'left']);
const scope = z.enum(['this', 'later']).describe('`later` is this date and all later ones of its series');

export type Level = z.output<typeof level>;
export type Wanted = z.output<typeof wanted>;
export type EventVisibility = z.output<typeof visibility>;
export type SeatStatus = z.output<typeof seatStatus>;
export type EditScope = z.output<typeof scope>;

const capacityRange = `Choose a number from ${MIN_CAPACITY} to ${MAX_CAPACITY}.`;

export const eventFields = z.object({
  title: line(3, 80),
  description: paragraphs(2000),
  sports: setOf(sport)
    .min(1, 'Choose a sport.')
    .max(MAX_EVENT_SPORTS, `Choose at most ${MAX_EVENT_SPORTS} sports.`),
  startsAt: instant,
  endsAt: instant,
  lat,
  lng,
  placeName,
  capacity: z.int(capacityRange).min(MIN_CAPACITY, capacityRange).max(MAX_CAPACITY, capacityRange),
  minimum: z
    .int('Enter a whole number.')
    .min(MIN_CAPACITY, capacityRange)
    .max(MAX_CAPACITY, capacityRange)
    .nullable()
    .describe('With fewer at the decision time, it is called off'),
  decideHours: z
    .int()
    .min(1)
    .max(MAX_REPLY_HOURS)
    .describe('The decision time is this long before the start; 3 by default'),
  level,
  wanted: setOf(wanted).max(wanted.options.length),
  priceNote: line(0, 80).nullable(),
  isPro: z.boolean().describe('Stands out on the map (Pro)'),
  visibility,
  teamId: id.nullable().describe("A club session's team. Without one, the whole club is invited"),
  coachId: id.nullable().describe('The roster entry of whoever leads the session'),
  replyHours: z
    .int()
    .min(0)
    .max(MAX_REPLY_HOURS)
    .nullable()
    .describe('Replies close this long before the start'),
});

const repeat = z.object({
  everyWeeks: z.literal([1, 2]),
  weekdays: setOf(z.int().min(1).max(7))
    .min(1)
    .max(7)
    .optional()
    .describe("Monday is 1. By default, the first date's"),
  until: calendarDay.describe('The last day, at the place'),
  skip: z
    .array(z.object({ from: calendarDay, to: calendarDay }))
    .max(30)
    .optional()
    .describe('Holidays, both days included'),
});

const newEvent = eventFields
  .partial({
    description: true,
    minimum: true,
    decideHours: true,
    wanted: true,
    priceNote: true,
    isPro: true,
    teamId: true,
    coachId: true,
    replyHours: true,
  })
  .extend({
    level: level.default('any'),
    visibility: visibility.optional().describe('By default `public`, and `club` for a session'),
    clubId: id.optional().describe('Makes it a session of this club (staff)'),
    repeat: repeat.optional(),
  });

const eventChanges = eventFields.partial().extend({ scope: scope.default('this') });

export type NewEvent = z.output<typeof newEvent>;
export type EventChanges = z.output<typeof eventChanges>;

/** What anyone with the link may know: it names nobody. */
export const eventFacts = z.object({
  id: z.string(),
  title: z.string(),
  sports: z.array(sport),
  startsAt: time,
  endsAt: time,
  timeZone: z.string(),
  lat: z.number(),
  lng: z.number(),
  placeName: z.string(),
  capacity: z.int(),
  joinedCount: z.int(),
  waitlistCount: z.int(),
  level,
  wanted: z.array(wanted),
  priceNote: z.string().nullable(),
  visibility,
  status: z.enum(['scheduled', 'cancelled', 'finished']),
  repeat: z.object({ everyWeeks: z.int(), weekdays: z.array(z.int()) }).nullable(),
});

export const eventSummary = eventFacts.extend({
  hostId: z.string(),
  host: person,
  /** Promoted, by a host whose plan is running. */
  isPro: z.boolean(),
  myStatus: seatStatus.nullable(),
  /** A club's session is hosted by its owner, who holds no seat. */
  club: clubBadge.nullable(),
});

export const sessionReply = z.enum(['going', 'waitlist', 'not_going', 'unanswered']);

const sessionDetails = z.object({
  teamId: z.string().nullable(),
  teamName: z.string().nullable(),
  coachId: z.string().nullable(),
  coachName: z.string().nullable(),
  replyHours: z.int().nullable(),
  replyBy: time.nullable(),
  canManage: z.boolean(),
  /** The club's plan has ended. */
  readOnly: z.boolean(),
  /** The entries that the viewer answers for. */
  mine: z.array(
    z.object({
      memberId: z.string(),
      name: z.string(),
      isJunior: z.boolean(),
      invited: z.boolean(),
      reply: sessionReply,
    }),
  ),
});

export const event = eventSummary.extend({
  description: z.string(),
  minimum: z.int().nullable(),
  decideHours: z.int(),
  /** The decision time has come. Unless it is cancelled, it is on. */
  decided: z.boolean(),
  /** The first few who joined, without the host. */
  players: z.array(person),
  /** The viewer's place in the queue, from 1. */
  waitlistPosition: z.int().nullable(),
  /** For members of the club whose session it is. */
  session: sessionDetails.nullable(),
});

const participant = person.extend({ status: z.enum(['joined', 'waitlist']) });

export type SessionReply = z.output<typeof sessionReply>;
export type SessionDetails = z.output<typeof sessionDetails>;
export type EventFacts = z.output<typeof eventFacts>;
export type EventSummary = z.output<typeof eventSummary>;
export type EventDetail = z.output<typeof event>;
export type Participant = z.output<typeof participant>;

const screened = ['title', 'description', 'placeName', 'priceNote'];

export const events = {
  create: route({
    method: 'POST',
    path: '/events',
    summary: 'Create an event, or a series of them; the reply is the first date',
    access: 'member',
    body: newEvent,
    screened,
    reply: event,
  }),
  get: route({
    method: 'GET',
    path: '/events/:id',
    summary: 'One event',
    access: 'account',
    params: byId,
    reply: event,
  }),
  edit: route({
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Change an event (its host, or its club’s staff)',
    access: 'member',
    params: byId,
    body: eventChanges,
    screened,
    reply: event,
  }),
  cancel: route({
    method: 'POST',
    path: '/events/:id/cancel',
    summary: 'Cancel an event (its host, or its club’s staff)',
    access: 'member',
    params: byId,
    body: z.object({ scope: scope.default('this') }),
    reply: event,
  }),
  join: route({
    method: 'POST',
    path: '/events/:id/join',
    summary: 'Take a seat, or a place on the waitlist when it is full',
    access: 'member',
    params: byId,
    reply: event,
  }),
  leave: route({
    method: 'POST',
    path: '/events/:id/leave',
    summary: 'Give up a seat or a place on the waitlist',
    access: 'member',
    params: byId,
    reply: event,
  }),
  participants: route({
    method: 'GET',
    path: '/events/:id/participants',
    summary: 'Who joined and who is waiting, in the order they came',
    access: 'account',
    params: byId,
    query: z.object(paging),
    reply: listOf(participant),
  }),
  dates: route({
    method: 'GET',
    path: '/events/:id/dates',
    summary: "The coming dates of an event's series",
    access: 'account',
    params: byId,
    query: z.object(paging),
    reply: listOf(eventSummary),
  }),
  mine: route({
    method: 'GET',
    path: '/me/events',
    summary: 'Events that one hosts, joined or waits for',
    access: 'account',
    query: z.object({ ...paging, when: z.enum(['upcoming', 'past']).default('upcoming') }),
    reply: listOf(eventSummary),
  }),
  calendar: route({
    method: 'GET',
    path: '/events/:id/calendar.ics',
    summary: 'An event as an iCalendar file',
    access: 'account',
    params: byId,
    reply: 'text/calendar',
  }),
};
