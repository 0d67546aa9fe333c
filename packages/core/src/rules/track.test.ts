import fc from 'fast-check';
import { expect, test } from 'vitest';
import { measureTrack } from './track';
import { isAccurate } from './track-cleaning';

const DEGREE_M = 111_195;
const walk = ({ lat = 47, sec = 0, steps = 720, speed = 1000 / 720 } = {}) =>
  Array.from({ length: steps + 1 }, (_, step) => ({
    lat: lat + (step * speed) / DEGREE_M,
    lng: 8,
    sec: sec + step,
  }));

test('only a known accuracy of 50 m or better passes', () => {
  expect([0, 50, 50.1, -1, null].map(isAccurate)).toEqual([true, true, false, false, false]);
});

test('neither distance, time nor climb is counted across a pause', () => {
  const [low, high] = [
    walk().map((point) => ({ ...point, altitude: 400 })),
    walk({ lat: 47.1, sec: 2000 }).map((point) => ({ ...point, altitude: 900 })),
  ];
  expect(measureTrack('walking', [low, high])).toMatchObject({
    distanceM: expect.closeTo(2000, 0),
    durationSec: 1440,
    ascentM: 0,
  });
});

test.each([1, 3])('%d stale first fixes are dropped, and every later point is kept', (count) => {
  const stale = Array.from({ length: count }, (_, sec) => ({ lat: 47 - 3000 / DEGREE_M, lng: 8, sec }));
  const { distanceM, segments } = measureTrack('walking', [[...stale, ...walk({ sec: count + 1 })]]);
  expect(distanceM).toBeCloseTo(1000, 0);
  expect(segments.flat().filter(({ lat }) => lat)).toHaveLength(721);
});

test('wild points add no distance, wherever they fall', () => {
  const wild = fc.uniqueArray(fc.integer({ min: 1, max: 70 }), { maxLength: 8 });
  fc.assert(
    fc.property(wild, fc.double({ min: 0.0005, max: 20, noNaN: true }), (places, leap) => {
      const points = walk().map((point, index) =>
        places.includes(index / 10) ? { ...point, lng: 8 + leap } : point,
      );
      expect(measureTrack('running', [points]).distanceM).toBeCloseTo(1000, 0);
    }),
    { seed: 1 },
  );
});

test('a leap that stays is a gap in the track, and a track that is fast throughout is whole', () => {
  expect(measureTrack('walking', [[...walk(), ...walk({ lat: 47.1, sec: 725 })]]).distanceM).toBeCloseTo(
    2000,
    0,
  );
  expect(measureTrack('walking', [walk({ steps: 100, speed: 60 })]).distanceM).toBeCloseTo(6000, 0);
});

test('altitude jitter is no ascent, and a hill under the same jitter is', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1000 }), (seed) => {
      const jitter = (index) => 4 * Math.sin(seed * 7.3 + index ** 2 * 1.7);
      const ascentOver = (ground) =>
        measureTrack('hiking', [
          walk().map((point, index) => ({ ...point, altitude: ground(index) + jitter(index) })),
        ]).ascentM;
      expect(ascentOver(() => 500)).toBe(0);
      expect(
        Math.abs(ascentOver((index) => 500 + 50 * (1 - Math.cos((index / 720) * 2 * Math.PI))) - 100),
      ).toBeLessThan(5);
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('standing still is not moving time, by the measure of the sport', () => {
  const points = [
    ...walk({ steps: 400, speed: 3 }),
    ...walk({ lat: 47 + 1200 / DEGREE_M, sec: 400, steps: 200, speed: 0.5 }).slice(1),
  ];
  expect(measureTrack('cycling', [points])).toMatchObject({ durationSec: 600, movingSec: 400 });
  expect(measureTrack('hiking', [points]).movingSec).toBe(600);
});
