import { distanceM, type LatLng, type Place, searchKey } from '@fieldday/core';

// A rank is match + size + nearness. Ten points are worth ten times the population.

export const MATCH_POINTS = {
  wholeName: 12,
  wholeOtherSpelling: 0,
  startOfName: 0,
  startOfOtherSpelling: -16,
  laterWord: -16,
} as const;

export const MAX_NEARNESS_POINTS = 20;

/** The distance at which nearness is worth half its points. */
const HALF_NEARNESS_M = 150_000;

/** A venue ranks like a town of this size. */
const VENUE_POPULATION = 50_000;

/** GeoNames gives 0 for many small seats of local government. */
const MIN_POPULATION = 300;

export function sizePoints(population: number): number {
  return 10 * Math.log10(Math.max(population, MIN_POPULATION));
}

export function nearnessPoints(place: LatLng, near: LatLng | undefined): number {
  return near ? MAX_NEARNESS_POINTS / (1 + distanceM(place, near) / HALF_NEARNESS_M) : 0;
}

/** Both arguments are search keys. Undefined when no word of the name starts with the query. */
export function matchPoints(query: string, name: string): number | undefined {
  if (name === query) return MATCH_POINTS.wholeName;
  if (name.startsWith(query)) return MATCH_POINTS.startOfName;
  return name.includes(` ${query}`) ? MATCH_POINTS.laterWord : undefined;
}

export function venuePoints(venue: LatLng, near: LatLng | undefined): number {
  return sizePoints(VENUE_POPULATION) + nearnessPoints(venue, near);
}

/** Ranks a venue that was found elsewhere on the scale of the gazetteer's own results. */
export function rankVenue(q: string, venue: LatLng & { name: string }, near?: LatLng): number {
  const match = matchPoints(searchKey(q), searchKey(venue.name)) ?? MATCH_POINTS.laterWord;
  return match + venuePoints(venue, near);
}

/** The best `limit` places of all lists, each once. */
export function mergePlaces(lists: Place[][], limit: number): Place[] {
  const byId = new Map<string, Place>();
  for (const place of lists.flat().sort((a, b) => b.rank - a.rank)) {
    if (!byId.has(place.id)) byId.set(place.id, place);
  }
  return [...byId.values()].slice(0, limit);
}
