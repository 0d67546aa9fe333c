import { coarsen, distanceM } from '@fieldday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { squaresAround, termsOf } from './terms';

const degrees = (most) => fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((n) => n / 1e5);
const point = fc.record({ lat: degrees(90), lng: degrees(180) });

test('coarsening moves a point by under a kilometre, and a second time not at all', () => {
  fc.assert(
    fc.property(point, (exact) => {
      expect(distanceM(exact, coarsen(exact))).toBeLessThan(1000);
      expect(coarsen(coarsen(exact))).toEqual(coarsen(exact));
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test.each([0, 52, 78])('at latitude %i, a walk of 10 km east passes about ten positions', (lat) => {
  const step = 0.09 / Math.cos((lat * Math.PI) / 180) / 1000;
  expect(
    new Set(Array.from({ length: 1000 }, (_, n) => coarsen({ lat, lng: 8 + n * step }).lng)).size,
  ).toBeLessThanOrEqual(11);
});

test("a circle's squares hold every listing within it, across the 180° meridian too", () => {
  fc.assert(
    fc.property(
      fc.oneof(point, fc.constant({ lat: -17, lng: 179.99 })),
      degrees(2),
      degrees(2),
      (center, north, east) => {
        const listing = coarsen({
          lat: Math.max(-90, Math.min(90, center.lat + north)),
          lng: ((center.lng + east + 540) % 360) - 180,
        });
        const squares = squaresAround(center, distanceM(center, listing) + 1);
        const terms = termsOf({ ...listing, kind: 'used_item', category: 'other', title: 'x' });
        expect(!squares || squares.some((square) => terms.includes(square))).toBe(true);
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});
