import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxAround, distanceM, splitBox, wrapBox } from './geo';

test('distances match known ones, across the 180° meridian too', () => {
  expect(distanceM({ lat: 47, lng: 8 }, { lat: 47.009, lng: 8 })).toBeCloseTo(1000.8, 0);
  expect(distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, -1);
});

test('a viewport past the meridian wraps, and one wider than the world is the world', () => {
  expect(wrapBox({ west: 170, south: -95, east: 200, north: 10 })).toEqual({
    west: 170,
    south: -90,
    east: -160,
    north: 10,
  });
  expect(wrapBox({ west: -300, south: 0, east: 100, north: 10 })).toMatchObject({ west: -180, east: 180 });
});

test('the box around a circle holds every point of the circle', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((n) => n / 1000);
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  const property = fc.property(point, point, (center, { lat, lng }) =>
    splitBox(boxAround(center, distanceM(center, { lat, lng }) + 1)).some(
      (box) => lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east,
    ),
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
