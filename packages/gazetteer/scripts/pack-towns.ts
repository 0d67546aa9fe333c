import { searchKey } from '@fieldday/core';
import { KIND_BITS, type PackedTowns, STEPS_PER_DEGREE, toSteps } from '../src/packed';
import type { SourceTown } from './geonames';
import { keysOf } from './spellings';

type Spellings = (town: SourceTown) => string[];

export function packTowns(towns: SourceTown[], spellings: Spellings): PackedTowns {
  return {
    ...packAreas(towns),
    idSteps: toSteps(towns.map(({ id }) => id)),
    latSteps: toSteps(towns.map(({ lat }) => Math.round(lat * STEPS_PER_DEGREE))),
    lngSteps: toSteps(towns.map(({ lng }) => Math.round(lng * STEPS_PER_DEGREE))),
    // Two figures are enough to rank and to draw by, and compress far better.
    populations: towns.map(({ population }) => Number(population.toPrecision(2))),
    districts: towns.flatMap(({ isDistrict }, row) => (isDistrict ? [row] : [])),
    names: towns.map(({ name }) => name).join('\n'),
    ...packIndex(towns, spellings),
  };
}

function packAreas(towns: SourceTown[]): Pick<PackedTowns, 'countries' | 'regions' | 'regionSteps'> {
  const areas = [...new Set(towns.map(({ area }) => area))];
  const areaRows = new Map(areas.map((area, row) => [area, row]));
  const countryCodes = new Map(areas.map((area) => [area.country, area.countryCodes]));
  const countries = [...countryCodes.keys()];
  return {
    countries: [...countryCodes].map(([name, codes]) => [name, ...codes]),
    regions: areas.map((area) => [countries.indexOf(area.country), area.region, ...area.regionCodes]),
    regionSteps: toSteps(towns.map(({ area }) => areaRows.get(area) ?? 0)),
  };
}

function packIndex(towns: SourceTown[], spellings: Spellings): Pick<PackedTowns, 'keys' | 'entries'> {
  const index = towns.flatMap((town, row) => {
    const ownKey = searchKey(town.name);
    return [...keysOf(town.name, spellings(town))].map(([key, kind]) => ({
      key,
      line: key === ownKey ? '' : key,
      entry: (row << KIND_BITS) | kind,
    }));
  });
  // By code unit, as the search compares them.
  index.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0));
  return { keys: index.map(({ line }) => line).join('\n'), entries: index.map(({ entry }) => entry) };
}
