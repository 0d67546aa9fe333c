import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupingFor, placeMarks, pressOutcome, shortCount } from './marks';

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

test('the selected pin joins no cluster, and the cluster that it would hide steps aside', () => {
  const pins = ['a', 'b', 'c'].map((id) => pin(id, 0, 0));
  const [cluster, selected] = marksAt({ pins, selectedId: 'b' }, 8);
  expect(selected).toMatchObject({ ids: ['b'], selected: true, offset: { x: 0 } });
  expect(cluster.count).toBe(2);
  expect(Math.abs(cluster.offset.x)).toBeGreaterThanOrEqual(44);
});

test("a cluster with results that are not loaded zooms in, and opens its pins only when it can't", () => {
  const results = { pins: [pin('a', 0, 0)], clusters: [{ lat: 0, lng: 0, count: 30 }] };
  expect(pressOutcome(marksAt(results, 8)[0], 8)).toEqual({ zoomTo: 10 });
  expect(pressOutcome(marksAt(results, 17)[0], 17)).toEqual({ open: ['a'] });
});

test('a count fits its tile and never overstates', () => {
  expect([999, 1000, 1299, 99_999, 999_999, 2_500_000].map(shortCount).join(' ')).toBe(
    '999 1k 1.2k 99k 999k 2.5M',
  );
});
