import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayStarts, daysOf, instantOf, periodOf, weekdayOf } from './days';
import { parseDecimal } from './numbers';

const anyDay = fc.integer({ min: 0, max: 4000 }).map((days) => addDays('2020-01-01', days));

test('a week starts on the chosen weekday and holds its day', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom(1, 6, 7), (day, first) => {
      const week = periodOf('week', day, first);
      expect([weekdayOf(week.from), daysOf(week).length, daysOf(week).includes(day)]).toEqual([
        first,
        7,
        true,
      ]);
    }),
    { seed: 1 },
  );
  expect(periodOf('month', '2028-03-31', 1, -1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('days start at local midnight, through every clock change', () => {
  const zone = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Africa/Casablanca',
    'Asia/Beirut',
  );
  fc.assert(
    fc.property(anyDay, zone, (from, zone) => {
      const midnights = daysOf({ from, to: addDays(from, 200) }).map((day) => instantOf(zone, day).getTime());
      expect(dayStarts(zone, { from, to: addDays(from, 199) })).toEqual(midnights);
    }),
    { seed: 2, numRuns: 40 },
  );
});

test('digits after a decimal comma are kept, and thousands are not guessed at', () => {
  const typed = [
    '7,5',
    '82,25',
    ' 19.99 ',
    ',5',
    '0,125',
    '1.234,5',
    '1,234.5',
    '12 500',
    '1,500',
    '7,5,',
    '-3',
    '',
  ];
  expect(typed.map((text) => parseDecimal(text))).toEqual([
    7.5,
    82.25,
    19.99,
    0.5,
    0.125,
    1234.5,
    1234.5,
    12_500,
    'ambiguous',
    undefined,
    undefined,
    undefined,
  ]);
  expect([parseDecimal('1,500', ','), parseDecimal('1,500', '.')]).toEqual([1.5, 1500]);
});
