import { z } from 'zod';
import { LOCAL_RADIUS_M } from '../rules/geo';
import { SPORTS } from '../rules/sports';
import { clubSummary } from './clubs';
import { coachPin } from './coaching';
import { eventSummary, level, wanted } from './events';
import { instant, lat, line, lng, sport } from './fields';
import { venue } from './places';
import { route } from './route';
import { wishArea } from './wishes';

/** Half the way round the Earth, rounded up. */
const MAX_RADIUS_M = 20_100_000;

/** One list for each kind of pin, nearest to the centre first. */
const pins = z.object({
  events: z.array(eventSummary),
  clubs: z.array(clubSummary),
  coaches: z.array(coachPin),
  wishes: z.array(wishArea),
  venues: z.array(venue),
});

const pinKind = pins.keyof();

/** What did not fit among the pins. */
const clusters = z.array(z.object({ lat: z.number(), lng: z.number(), count: z.int() }));

const circle = { lat, lng, radius_m: z.number().positive().max(MAX_RADIUS_M).default(LOCAL_RADIUS_M) };

const filter = z.object({
  sports: z.array(sport).max(SPORTS.length).optional().describe('Any of these'),
  from: instant.optional().describe('Events that end after this time'),
  to: instant.optional().describe('Events that start before this time'),
  level: level.optional().describe('Events of this level, and those open to any'),
  wanted: z.array(wanted).max(wanted.options.length).optional().describe('Any of these'),
});

/** An event this close to a venue's pin counts as held there. */
export const AT_VENUE_M = 200;

const venueDetail = venue.extend({
  events: z.array(eventSummary).describe(`The next public events within ${AT_VENUE_M} m, soonest first`),
});

export type VenueDetail = z.output<typeof venueDetail>;

export type MapPins = z.output<typeof pins>;
export type PinKind = z.output<typeof pinKind>;
export type Cluster = z.output<typeof clusters>[number];
export type MapFilter = z.output<typeof filter>;

export const map = {
  search: route({
    method: 'GET',
    path: '/map',
    summary: 'Pins of every kind within a radius, or within a viewport when its four edges are given',
    access: 'account',
    query: filter.extend({
      ...circle,
      west: lng.optional().describe('Greater than `east` when the viewport crosses the 180° meridian'),
      south: lat.optional(),
      east: lng.optional(),
      north: lat.optional(),
      kinds: z.array(pinKind).max(pinKind.options.length).default(['events']),
    }),
    reply: pins.extend({ clusters }),
  }),
  venue: route({
    method: 'GET',
    path: '/venues/:id',
    summary: 'A venue with its sports, its credit and its coming events',
    access: 'account',
    params: z.object({ id: line(1, 200) }),
    reply: venueDetail,
  }),
  eventsNear: route({
    method: 'GET',
    path: '/events/near',
    summary: 'The nearest 200 public events within a radius, and clusters for the rest',
    access: 'account',
    query: filter.extend(circle),
    reply: z.object({ items: z.array(eventSummary), clusters }),
  }),
};
