import type { Feature, MultiPoint, Point, Position } from 'geojson';
import { BASEMAP } from '../src/basemap';
import { builtUpRadiusM } from '../src/town-table';
import type { SourceTown } from './geonames';

/** The least population that is named at zoom 0, 1, 2 and so on. Smaller places are never named. */
const NAMED_FROM = [8e6, 5e6, 3e6, 1.2e6, 500_000, 200_000, 80_000, 40_000, 20_000, 10_000, 4000, 2000];
const DISTRICTS_LATER_BY = 3;
const DISTRICTS_NAMED_BY = 12;

/** The least population that is lit in the tiles of zoom 0, 1, 2 and so on. */
const LIT_FROM = [60_000, 30_000, 10_000, 4000, 1500];
const VILLAGE = 400;

export function townNames(towns: SourceTown[], tileZoom: number): Feature<Point>[] {
  return towns.flatMap((town) => {
    const zoom = nameZoom(town);
    if (zoom === undefined || Math.min(zoom, BASEMAP.maxZoom) > tileZoom) return [];
    const { name, population, isDistrict, lat, lng } = town;
    const properties = { name, people: Number(population.toPrecision(2)), isDistrict, zoom };
    return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lng, lat] } };
  });
}

function nameZoom({ population, isDistrict, isCapital }: SourceTown): number | undefined {
  const zoom = NAMED_FROM.findIndex((least) => population * (isCapital ? 3 : 1) >= least);
  if (zoom < 0) return undefined;
  return isDistrict ? Math.min(Math.max(zoom, 6) + DISTRICTS_LATER_BY, DISTRICTS_NAMED_BY) : zoom;
}

/** Towns of like size share one feature, which leaves about four bytes a town. */
export function townLights(towns: SourceTown[], tileZoom: number): Feature<MultiPoint>[] {
  const byReach = new Map<number, Position[]>();
  for (const { population, lat, lng } of towns) {
    if (population < (LIT_FROM[tileZoom] ?? 0)) continue;
    const exact = builtUpRadiusM(Math.max(population, VILLAGE)) / Math.cos((lat * Math.PI) / 180);
    const reach = Math.round(2 ** (Math.round(4 * Math.log2(exact)) / 4));
    const positions = byReach.get(reach) ?? [];
    byReach.set(reach, positions);
    positions.push([lng, lat]);
  }
  return [...byReach].map(([reach, coordinates]) => ({
    type: 'Feature',
    properties: { reach },
    geometry: { type: 'MultiPoint', coordinates },
  }));
}
