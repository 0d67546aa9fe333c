import { z } from 'zod';
import { lat, line, listOf, lng, setOf, sport } from './fields';
import { route } from './route';

export const OSM_CREDIT = '© OpenStreetMap contributors';
export const OSM_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

const credit = z.string().nullish().describe('For an imported venue: show it wherever the venue is shown');

const place = z.object({
  id: z.string(),
  kind: z.enum(['town', 'venue', 'club']),
  name: z.string(),
  city: z.string(),
  /** A state or province, which tells towns of one name apart. */
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** Higher is better. Comparable between the server's results and the app's bundled ones. */
  rank: z.number(),
  credit,
});

export type Place = z.output<typeof place>;

export const venue = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
  sports: z.array(sport),
  credit,
});

export type Venue = z.output<typeof venue>;

export const placeName = line(1, 120);

export const places = {
  search: route({
    method: 'GET',
    path: '/places',
    summary: 'Find towns, venues and clubs by the start of their name',
    access: 'account',
    query: z.object({
      q: line(0, 100),
      lat: lat.optional(),
      lon: lng.optional(),
      limit: z.int().min(1).max(50).default(10),
    }),
    reply: listOf(place),
  }),
  locate: route({
    method: 'GET',
    path: '/places/at',
    summary: 'The nearest town and the time zone of a point',
    access: 'account',
    query: z.object({ lat, lng }),
    reply: z.object({ city: z.string(), country: z.string(), timeZone: z.string() }),
  }),
  saveVenue: route({
    method: 'POST',
    path: '/venues',
    summary: 'Save a named pin as a venue that others can find',
    access: 'member',
    body: z.object({ name: placeName, lat, lng, sports: setOf(sport).max(10).default([]) }),
    screened: ['name'],
    reply: venue,
  }),
};
