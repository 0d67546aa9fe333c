import type { LatLng } from '@fieldday/core';
import { type Area, fromSteps, lineReader, type PackedTowns, STEPS_PER_DEGREE } from './packed';

export interface Town extends LatLng {
  /** `town:<GeoNames id>` */
  id: string;
  name: string;
  /** A state or province, or '' where the data names none. */
  region: string;
  country: string;
  population: number;
  /** A part of a city, such as Kreuzberg. */
  isDistrict: boolean;
}

/** Towns by row number, held in typed arrays until one is asked for. */
export interface TownTable {
  count: number;
  name(row: number): string;
  position(row: number): LatLng;
  population(row: number): number;
  isDistrict(row: number): boolean;
  area(row: number): Area;
  town(row: number): Town;
}

const NOWHERE: Area = { region: '', regionCodes: [], country: '', countryCodes: [] };
const PEOPLE_PER_KM2 = 4000;

/** How far the houses of a town of this size typically reach from its centre. */
export function builtUpRadiusM(population: number): number {
  return 1000 * Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI);
}

export function unpackTowns(packed: PackedTowns): TownTable {
  const ids = fromSteps(packed.idSteps);
  const lats = fromSteps(packed.latSteps);
  const lngs = fromSteps(packed.lngSteps);
  const regions = fromSteps(packed.regionSteps);
  const populations = new Uint32Array(packed.populations);
  const districts = new Set(packed.districts);
  const areas = unpackAreas(packed);

  const table: TownTable = {
    count: ids.length,
    name: lineReader(packed.names, ids.length),
    position: (row) => ({
      lat: (lats[row] ?? 0) / STEPS_PER_DEGREE,
      lng: (lngs[row] ?? 0) / STEPS_PER_DEGREE,
    }),
    population: (row) => populations[row] ?? 0,
    isDistrict: (row) => districts.has(row),
    area: (row) => areas[regions[row] ?? 0] ?? NOWHERE,
    town: (row) => ({
      id: `town:${ids[row]}`,
      name: table.name(row),
      region: table.area(row).region,
      country: table.area(row).country,
      ...table.position(row),
      population: table.population(row),
      isDistrict: table.isDistrict(row),
    }),
  };
  return table;
}

function unpackAreas({ regions, countries }: PackedTowns): Area[] {
  return regions.map(([countryRow, region, ...regionCodes]) => {
    const [country, ...countryCodes] = countries[countryRow] ?? [''];
    return { region, regionCodes, country, countryCodes };
  });
}
