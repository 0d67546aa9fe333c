import type { LatLng, Place } from '@fieldday/core';
import type { NameIndex } from './name-index';
import { liesIn, narrowings, whereKeys } from './narrowing';
import { type Area, KEY_KIND } from './packed';
import { MATCH_POINTS, MAX_NEARNESS_POINTS, nearnessPoints, sizePoints } from './rank';
import type { Town, TownTable } from './town-table';

/** Takes a search key, and gives the best towns first. */
type TownSearch = (query: string, near: LatLng | undefined, limit: number) => Place[];

interface Hit {
  row: number;
  rank: number;
}

/** Match points for each kind of key. */
type Points = Record<number, number>;

const WHOLE_KEY: Points = {
  [KEY_KIND.name]: MATCH_POINTS.wholeName,
  [KEY_KIND.laterWord]: MATCH_POINTS.laterWord,
  [KEY_KIND.otherSpelling]: MATCH_POINTS.wholeOtherSpelling,
};

const START_OF_KEY: Points = {
  [KEY_KIND.name]: MATCH_POINTS.startOfName,
  [KEY_KIND.laterWord]: MATCH_POINTS.laterWord,
  [KEY_KIND.otherSpelling]: MATCH_POINTS.startOfOtherSpelling,
};

/** "san s" more likely starts San Sebastián than means San José in South Dakota. */
const DOUBTFUL_NARROWING: Points = {
  [KEY_KIND.name]: MATCH_POINTS.laterWord,
  [KEY_KIND.laterWord]: 2 * MATCH_POINTS.laterWord,
  [KEY_KIND.otherSpelling]: 2 * MATCH_POINTS.laterWord,
};

// A space sorts before every other character of a key, and '!' directly after it.
const AFTER_WHOLE_KEY = ' ';
const AFTER_WHOLE_WORD = '!';
const AFTER_PREFIX = '\uffff';

export function createTownSearch(towns: TownTable, index: NameIndex): TownSearch {
  const sizes = new Float64Array(towns.count).map((_, row) => sizePoints(towns.population(row)));
  const keysByArea = new Map<Area, string[]>();

  function areaKeys(area: Area): string[] {
    const keys =
      keysByArea.get(area) ??
      whereKeys([area.region, ...area.regionCodes], [area.country, ...area.countryCodes]);
    keysByArea.set(area, keys);
    return keys;
  }

  return (query, near, limit) => {
    const best: Hit[] = [];
    const mostNearness = near ? MAX_NEARNESS_POINTS : 0;
    let rankToBeat = Number.NEGATIVE_INFINITY;

    function scan(from: string, to: string, points: Points, where?: string): void {
      for (let position = index.seek(from), end = index.seek(to); position < end; position++) {
        const row = index.row(position);
        const base = (points[index.kind(position)] ?? 0) + (sizes[row] ?? 0);
        // Most towns are too small to get in however near they are, which spares their distance.
        if (base + mostNearness <= rankToBeat) continue;
        if (where && !liesIn(areaKeys(towns.area(row)), where)) continue;
        const rank = base + nearnessPoints(towns.position(row), near);
        if (rank <= rankToBeat) continue;
        admit(best, { row, rank }, limit);
        rankToBeat = best[limit - 1]?.rank ?? rankToBeat;
      }
    }

    scan(query, query + AFTER_WHOLE_KEY, WHOLE_KEY);
    scan(query + AFTER_WHOLE_KEY, query + AFTER_PREFIX, START_OF_KEY);
    for (const { name, where } of narrowings(query)) {
      scan(name, name + AFTER_WHOLE_KEY, where.length > 1 ? WHOLE_KEY : DOUBTFUL_NARROWING, where);
      scan(name + AFTER_WHOLE_KEY, name + AFTER_WHOLE_WORD, DOUBTFUL_NARROWING, where);
    }
    return best.map(({ row, rank }) => toPlace(towns.town(row), rank));
  };
}

/** Keeps the list sorted and short, with each town once at its best rank. */
function admit(best: Hit[], hit: Hit, limit: number): void {
  const earlier = best.find(({ row }) => row === hit.row);
  if (earlier) earlier.rank = Math.max(earlier.rank, hit.rank);
  else best.push(hit);
  best.sort((a, b) => b.rank - a.rank).splice(limit);
}

function toPlace({ id, name, region, country, lat, lng }: Town, rank: number): Place {
  return { id, kind: 'town', name, city: name, region, country, lat, lon: lng, rank };
}
