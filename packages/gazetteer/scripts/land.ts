import { readFileSync } from 'node:fs';
import type { Feature as TileFeature } from '@maplibre/vt-pbf';
import ClipperLib from 'clipper-lib';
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

/** The tile without its land: the sea is drawn over the towns' light, and cuts it off at the coast. */
export function seaAround(land: TileFeature[], extent: number, buffer: number): TileFeature[] {
  const [near, far] = [-buffer, extent + buffer];
  const frame: Ring = [
    [near, near],
    [far, near],
    [far, far],
    [near, far],
  ];
  const coasts = land.flatMap((shape) => (shape.type === 3 ? shape.geometry : []));
  const { Clipper, ClipType, JS, PolyFillType, PolyTree, PolyType } = ClipperLib;
  const clipper = new Clipper();
  const waters = new PolyTree();
  clipper.AddPath(toPath(frame), PolyType.ptSubject, true);
  clipper.AddPaths(coasts.map(toPath), PolyType.ptClip, true);
  clipper.Execute(ClipType.ctDifference, waters, PolyFillType.pftNonZero, PolyFillType.pftNonZero);
  return JS.PolyTreeToExPolygons(waters).map(({ outer, holes }) => ({
    type: 3,
    tags: {},
    geometry: [outer, ...holes].map(toClosedRing),
  }));
}

function toPath(ring: Ring): ClipperLib.Path {
  return ring.map(([X, Y]) => ({ X, Y }));
}

function toClosedRing(path: ClipperLib.Path): Ring {
  return [...path, ...path.slice(0, 1)].map(({ X, Y }) => [X, Y]);
}
