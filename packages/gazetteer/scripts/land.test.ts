import { GeoJSONVT } from '@maplibre/geojson-vt';
import ClipperLib from 'clipper-lib';
import { expect, test } from 'vitest';
import { BASEMAP } from '../src/basemap';
import { readLand, seaAround } from './land';

const EXTENT = 8192;
const { maxZoom } = BASEMAP;
const land = new GeoJSONVT(readLand().land, { maxZoom, extent: EXTENT, buffer: 128 });

function isSea(lat: number, lng: number): boolean {
  const x = (lng / 360 + 0.5) * 2 ** maxZoom;
  const y = (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** maxZoom;
  const point = { X: Math.round((x % 1) * EXTENT), Y: Math.round((y % 1) * EXTENT) };
  const holdsPoint = (ring: [number, number][]): boolean =>
    ClipperLib.Clipper.PointInPolygon(
      point,
      ring.map(([X, Y]) => ({ X, Y })),
    ) !== 0;
  const waters = seaAround(land.getTile(maxZoom, Math.floor(x), Math.floor(y))?.features ?? [], EXTENT, 64);
  return waters.some(({ geometry: [shore, ...islands] }) => holdsPoint(shore) && !islands.some(holdsPoint));
}

test.each([
  ['Lisbon', 38.725, -9.15],
  ['Sydney', -33.868, 151.207],
  ['Manhattan', 40.783, -73.966],
  ['Berlin', 52.52, 13.405],
  ['Chukotka, east of the meridian,', 67, -177],
])('%s is on land', (_, lat, lng) => {
  expect(isSea(lat, lng)).toBe(false);
});

test.each([
  ['The North Sea', 56, 3],
  ['The Norwegian Sea, at the latitude of Chukotka,', 67, 0.5],
  ['The Caspian', 42, 50.5],
  ['The open Pacific', 0.5, -140],
])('%s is water', (_, lat, lng) => {
  expect(isSea(lat, lng)).toBe(true);
});
