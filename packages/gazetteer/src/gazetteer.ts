import { type LatLng, type Place, searchKey } from '@fieldday/core';
import { unpackNameIndex } from './name-index';
import { createTownFinder } from './nearest-town';
import type { PackedTowns } from './packed';
import { mergePlaces } from './rank';
import { createTownSearch } from './town-search';
import { type Town, unpackTowns } from './town-table';
import { createVenueSearch } from './venue-search';
import { STARTER_VENUES } from './venues';

export interface Gazetteer {
  /** Towns and starter venues with a word that starts with `q`, best first. */
  search(q: string, near: LatLng | undefined, limit: number): Place[];
  /** The town that the point lies in, or else the nearest within 100 km. Never a district. */
  nearestTown(point: LatLng): Town | undefined;
  towns(): Iterable<Town>;
}

export function createGazetteer(packed: PackedTowns): Gazetteer {
  const table = unpackTowns(packed);
  const searchTowns = createTownSearch(table, unpackNameIndex(packed, table));
  const searchVenues = createVenueSearch(STARTER_VENUES);
  let findTown: Gazetteer['nearestTown'] | undefined;

  return {
    search(q, near, limit) {
      const query = searchKey(q);
      return query ? mergePlaces([searchTowns(query, near, limit), searchVenues(query, near)], limit) : [];
    },
    nearestTown(point) {
      findTown ??= createTownFinder(table);
      return findTown(point);
    },
    *towns() {
      for (let row = 0; row < table.count; row++) yield table.town(row);
    },
  };
}
