import { expect, test } from 'vitest';
import { isHard, isMatch, passes } from './week';

test.each([
  ['Five-a-side', 'football', false, true],
  ['Open training for newcomers', 'football', false, false],
  ['Morning flow', 'yoga', false, false],
  ['Tuesday night', 'football', true, false],
  ['Rovers v United', 'football', true, true],
  ['Race pace intervals', 'running', true, false],
])('whether "%s" is a match', (title, sport, ofClub, expected) => {
  expect(isMatch({ title, sports: [sport], wanted: [] }, ofClub)).toBe(expected);
});

test('a session is hard by its effort or by its length', () => {
  const run = { sport: 'running', items: [], effort: null, durationSec: null, distanceM: 10_000 };
  expect([run, { ...run, effort: 8 }, { ...run, distanceM: 21_000 }].map(isHard)).toEqual([
    false,
    true,
    true,
  ]);
});

test('a route passes a place between two distant corners, and over the date line', () => {
  const line = [
    [0, 179.9],
    [0, 180.1],
  ];
  expect(passes([line], { lat: 0.002, lng: -179.99 })).toBe(true);
  expect(passes([line], { lat: 0.004, lng: -179.99 })).toBe(false);
});
