import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupingFor, placeMarks, pressOutcome } from './marks';

const pin = (id, lat, lng) => ({ id, label: id, lat, lng });
const marksAt = (results, zoom, center = { lat: 0, lng: 0 }) =>
  placeMarks(results, groupingFor({ center, zoom }));

test("at any zoom, the marks count every pin and the server's clusters exactly once", () => {
  const degrees = (limit) => fc.integer({ min: -limit * 10, max: limit * 10 }).map((n) => n / 10);
  const point = fc.record({ lat: degrees(80), lng: degrees(179) });
  const property = fc.property(
    fc.array(point, { maxLength: 60 }),
    fc.array(point),
    point,
    fc.nat(16),
    (pins, grouped, center, zoom) => {
      const results = {
        pins: pins.map(({ lat, lng }, n) => pin(`${n}`, lat, lng)),
        clusters: grouped.map((at) => ({ ...at, count: 7 })),
        selectedId: '0',
      };
      expect(marksAt(results, zoom, center).reduce((sum, mark) => sum + (mark.count ?? 1), 0)).toBe(
        pins.length + 7 * grouped.length,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('neighbours on either side of the 180° meridian merge there', () => {
  const marks = marksAt({ pins: [pin('west', 0, 179.9), pin('east', 0, -179.9)] }, 3, { lat: 0, lng: 180 });
  expect(marks.map(({ count, lng }) => [count, Math.round(Math.abs(lng))])).toEqual([[2, 180]]);
});

test('pressing a cluster zooms in until it parts, or opens pins that share a spot', () => {
  const apart = { pins: [pin('a', 0, 0), pin('b', 0, 0.01)] };
  expect(marksAt(apart, pressOutcome(marksAt(apart, 8)[0], 8).zoomTo)).toHaveLength(2);
  expect(pressOutcome(marksAt({ pins: [pin('a', 0, 0), pin('b', 0, 0)] }, 8)[0], 8).open.sort()).toEqual([
    'a',
    'b',
  ]);
});
