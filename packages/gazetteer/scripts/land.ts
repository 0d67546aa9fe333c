import { readFileSync } from 'node:fs';
import type { Feature as TileFeature } from '@maplibre/vt-pbf';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

type Ring = [number, number][];
type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

/** Antarctica circles the pole, so it has no outline on a flat map. */
const ANTARCTIC_LAT = -60;

export function readLand(): { land: MultiPolygon; borders: MultiLineString } {
  const file = new URL(import.meta.resolve('world-atlas/countries-10m.json'));
  const atlas: Atlas = JSON.parse(readFileSync(file, 'utf8'));
  const polygons = feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates : []))
    .filter(([outline]) => outline?.some(([, lat = 0]) => lat > ANTARCTIC_LAT))
    .map((rings) => rings.map(unwrap));
  return {
    land: { type: 'MultiPolygon', coordinates: polygons },
    borders: mesh(atlas, atlas.objects.countries, (a, b) => a !== b),
  };
}

/** The source is spherical: where a coast crosses 180°, it must run on and not jump across the map. */
function unwrap(ring: Position[]): Position[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
}

/**
 * Turns a tile's land inside out, so that the sea can be drawn over the towns' light and cut it off at
 * the coast. Winding tells outline from hole: reversed, islands become holes and inland seas outlines.
 */
export function seaAround(land: TileFeature[], extent: number): TileFeature {
  const [near, far] = [-extent / 8, extent + extent / 8];
  const frame: Ring = [
    [near, near],
    [far, near],
    [far, far],
    [near, far],
    [near, near],
  ];
  const rings = land
    .flatMap((shape) => (shape.type === 3 ? shape.geometry : []))
    .map((ring) => ring.toReversed());
  const islands = rings.filter((ring) => signedArea(ring) < 0);
  const inlandSeas = rings.filter((ring) => signedArea(ring) > 0);
  return { type: 3, tags: {}, geometry: [frame, ...islands, ...inlandSeas] };
}

function signedArea(ring: Ring): number {
  return ring.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = ring[index + 1] ?? [x, y];
    return sum + (x * nextY - nextX * y) / 2;
  }, 0);
}
