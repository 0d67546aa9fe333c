import { distanceM } from '@fieldday/core';
import { expect, test } from 'vitest';
import { degreesAcross, looksTheSame, viewportOf, zoomToSpan } from './camera';
import { scaleBar } from './scale';
import { circleOutline } from './search-circle';

const PHONE = { width: 390, height: 844 };
const BERLIN = { lat: 52.52, lng: 13.405 };

test('a view across the 180° meridian has its west beyond its east, in any copy of the world', () => {
  for (const lng of [179, 179 - 360, 179 + 360]) {
    const { center, box } = viewportOf({ center: { lat: -17, lng }, zoom: 4 }, { width: 512, height: 512 });
    expect([center.lng, box.west, box.east]).toEqual([179, 167.75, -169.75]);
  }
});

test('a view wider than the world covers it once', () => {
  const { box } = viewportOf({ center: BERLIN, zoom: 0 }, { width: 1440, height: 900 });
  expect(box).toMatchObject({ west: -180, east: 180 });
  expect(box.north).toBeLessThanOrEqual(90);
});

test('a span of longitude gives back the zoom that it came from', () => {
  expect(zoomToSpan(390, degreesAcross(390, 11.3))).toBeCloseTo(11.3);
});

test('a rounding error is no move, but a few steps at street zoom are', () => {
  const camera = { center: BERLIN, zoom: 16 };
  expect(looksTheSame(camera, { center: { ...BERLIN, lng: BERLIN.lng + 1e-9 }, zoom: 16.00001 })).toBe(true);
  expect(looksTheSame(camera, { center: { ...BERLIN, lng: BERLIN.lng + 1e-4 }, zoom: 16 })).toBe(false);
});

test.each([
  [11, '2 km', 2000],
  [16, '50 m', 50],
])('at zoom %d the scale bar is as long as %s on the ground', (zoom, label, metres) => {
  const camera = { center: BERLIN, zoom };
  const bar = scaleBar(camera, false);
  const { box } = viewportOf(camera, { ...PHONE, width: bar.width });
  expect(bar.label).toBe(label);
  expect(distanceM({ ...BERLIN, lng: box.west }, { ...BERLIN, lng: box.east })).toBeCloseTo(metres, 0);
});

test('the search circle keeps its radius and stays whole across the meridian', () => {
  const center = { lat: 65, lng: 179.9 };
  const { coordinates } = circleOutline({ center, radiusM: 25_000 }).features[0].geometry;
  for (const [lng, lat] of coordinates) {
    expect(distanceM(center, { lat, lng })).toBeCloseTo(25_000, 0);
    expect(Math.abs(lng - center.lng)).toBeLessThan(1);
  }
});
