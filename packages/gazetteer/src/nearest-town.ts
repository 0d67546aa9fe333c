import { boxAround, distanceM, type LatLng, splitBox } from '@fieldday/core';
import KDBush from 'kdbush';
import { builtUpRadiusM, type Town, type TownTable } from './town-table';

/** The first is as far as the largest city reaches, and is enough almost everywhere. */
const SEARCH_RADII_M = [45_000, 100_000];

export function createTownFinder(towns: TownTable): (point: LatLng) => Town | undefined {
  const tree = new KDBush(towns.count, undefined, Float32Array);
  for (let row = 0; row < towns.count; row++) {
    const { lat, lng } = towns.position(row);
    tree.add(lng, lat);
  }
  tree.finish();

  function bestWithin(point: LatLng, radiusM: number): number | undefined {
    let best: { row: number; remoteness: number } | undefined;
    for (const { west, south, east, north } of splitBox(boxAround(point, radiusM))) {
      for (const row of tree.range(west, south, east, north)) {
        const away = distanceM(point, towns.position(row));
        if (away > radiusM || towns.isDistrict(row)) continue;
        // Below 1 inside a town, so a city's outskirts are not named after the village next door.
        const reach = builtUpRadiusM(towns.population(row));
        const remoteness = away < reach ? away / reach : 1 + away;
        if (!best || remoteness < best.remoteness) best = { row, remoteness };
      }
    }
    return best?.row;
  }

  return (point) => {
    for (const radiusM of SEARCH_RADII_M) {
      const row = bestWithin(point, radiusM);
      if (row !== undefined) return towns.town(row);
    }
    return undefined;
  };
}
