import { measureTrack, segmentsOf } from '@fieldday/core';
import { expect, test } from 'vitest';
import { activeSec, elapsedSec, paused, resumed, routeOf, usable } from './recording';

const MINUTE = 60_000;
const START = Date.UTC(2027, 2, 1);
const started = { id: 'r', userId: 'u', sport: 'walking', usesGps: true, spans: [{ from: START }] };
const fixes = (fromLat, toLat, fromMinute) =>
  Array.from({ length: 61 }, (_, step) => ({
    lat: fromLat + ((toLat - fromLat) * step) / 60,
    lng: 8,
    time: START + fromMinute * MINUTE + step * 10_000,
    accuracy: 8,
    altitude: null,
  }));

function metresOf(recording, all) {
  const { route, resumedAt } = routeOf(recording, usable(recording, all));
  return measureTrack('walking', segmentsOf(route, resumedAt)).distanceM;
}

test('rest is not added to the timer on resuming', () => {
  const resting = paused(started, START + 10 * MINUTE);
  const moving = resumed(resting, START + 17 * MINUTE);
  expect([activeSec(resting, START + 17 * MINUTE), activeSec(moving, START + 17 * MINUTE)]).toEqual([
    600, 600,
  ]);
  expect([activeSec(moving, START + 20 * MINUTE), elapsedSec(moving, START + 20 * MINUTE)]).toEqual([
    13 * 60,
    20 * 60,
  ]);
});

test('travel while paused adds no distance', () => {
  const recording = resumed(paused(started, START + 10 * MINUTE), START + 30 * MINUTE);
  expect(
    metresOf(recording, [...fixes(47, 47.009, 0), ...fixes(47.01, 47.09, 15), ...fixes(47.1, 47.109, 30)]),
  ).toBeCloseTo(2001.5, 0);
});

test('a stale first fix that claims to be accurate is dropped, as are vague and cached ones', () => {
  const stale = { lat: 46.973, lng: 8, time: START, accuracy: 20, altitude: null };
  const walk = fixes(47, 47.009, 2 / 60);
  const vague = { ...walk[30], lng: 8.001, time: walk[30].time + 1, accuracy: 51 };
  expect(
    metresOf(started, [{ ...stale, time: START - 1 }, stale, ...walk.slice(0, 31), vague, ...walk.slice(31)]),
  ).toBeCloseTo(1000.8, 0);
});
