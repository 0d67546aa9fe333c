import { type LatLng, type Place, searchKey } from '@fieldday/core';
import { mergePlaces, rankVenue } from '@fieldday/gazetteer';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { hasWordsStarting } from '../../platform/db/words';
import { gazetteer } from './towns';
import { pointAt, VENUE_POINT } from './venues';

/** The nearest matches go on to be ranked with the towns. */
const SAVED_CANDIDATES = 50;

async function searchSavedVenues(ctx: Ctx, q: string, near: LatLng | undefined): Promise<Place[]> {
  const venues = await ctx.db
    .selectFrom('venues')
    .select(['id', 'name', 'city', 'country', 'lat', 'lng', 'credit'])
    .where('source', '<>', 'starter')
    .where(hasWordsStarting(q))
    .orderBy(near ? sql`${VENUE_POINT} <-> ${pointAt(near)}` : sql`length(search_key)`)
    .limit(SAVED_CANDIDATES)
    .execute();
  return venues.map((venue) => ({
    ...venue,
    kind: 'venue',
    region: '',
    lon: venue.lng,
    rank: rankVenue(q, venue, near),
  }));
}

export async function searchPlaces(
  ctx: Ctx,
  q: string,
  near: LatLng | undefined,
  limit: number,
): Promise<Place[]> {
  if (searchKey(q) === '') return [];
  return mergePlaces([gazetteer().search(q, near, limit), await searchSavedVenues(ctx, q, near)], limit);
}
