import { type LatLng, type Place, searchKey, type Venue } from '@fieldday/core';
import { liesIn, narrowings, whereKeys } from './narrowing';
import { matchPoints, venuePoints } from './rank';

/** Takes a search key, and gives every venue that matches. */
type VenueSearch = (query: string, near: LatLng | undefined) => Place[];

export function createVenueSearch(venues: Venue[]): VenueSearch {
  const keyed = venues.map((venue) => ({
    venue,
    key: searchKey(venue.name),
    surroundings: whereKeys([venue.city], [venue.country]),
  }));

  return (query, near) => {
    const readings = narrowings(query);
    return keyed.flatMap(({ venue, key, surroundings }) => {
      const narrowed = readings.find(
        ({ name, where }) => liesIn(surroundings, where) && ` ${key} `.includes(` ${name} `),
      );
      const match = matchPoints(query, key) ?? (narrowed && matchPoints(narrowed.name, key));
      return match === undefined ? [] : [toPlace(venue, match + venuePoints(venue, near))];
    });
  };
}

function toPlace({ id, name, city, country, lat, lng }: Venue, rank: number): Place {
  return { id, kind: 'venue', name, city, region: '', country, lat, lon: lng, rank };
}
