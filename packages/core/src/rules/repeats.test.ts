import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { HOUR_MS } from './event-times';
import { daysMoved, moveByDays, repeatDates, shiftWeekdays } from './repeats';

const NOW = new Date('2027-01-06T00:00:00Z');

function spanAt(local, timeZone = 'Europe/Berlin') {
  const startsAt = DateTime.fromISO(local, { zone: timeZone }).toJSDate();
  return { startsAt, endsAt: new Date(startsAt.getTime() + HOUR_MS), timeZone };
}
const starts = (first, repeat) =>
  repeatDates(first, { everyWeeks: 1, ...repeat }, NOW).map(({ startsAt }) =>
    startsAt.toISOString().slice(0, 16),
  );

test('Tuesdays at 18:30 in Berlin stay at 18:30 when the clocks go forward', () => {
  expect(starts(spanAt('2027-03-23T18:30'), { weekdays: [2], until: '2027-03-30' })).toEqual([
    '2027-03-23T17:30',
    '2027-03-30T16:30',
  ]);
});

test('a repeat in the skipped hour moves forward, that day only', () => {
  expect(starts(spanAt('2027-03-21T02:30'), { weekdays: [7], until: '2027-04-04' })).toEqual([
    '2027-03-21T01:30',
    '2027-03-28T01:30',
    '2027-04-04T00:30',
  ]);
});

test('a repeat in the hour that happens twice takes the first', () => {
  expect(starts(spanAt('2027-10-24T02:30'), { weekdays: [7], until: '2027-10-31' })).toEqual([
    '2027-10-24T00:30',
    '2027-10-31T00:30',
  ]);
});

const series = fc.record({
  zone: fc.constantFrom(
    'Europe/Berlin',
    'America/Los_Angeles',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
    'Asia/Kolkata',
    'America/Santiago',
  ),
  day: fc.integer({ min: 1, max: 150 }),
  hour: fc.integer({ min: 4, max: 22 }),
  everyWeeks: fc.constantFrom(1, 2),
  others: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
  shift: fc.integer({ min: -9, max: 9 }),
});

test('in any zone, dates keep the clock time and weekdays, in order, and follow a move', () => {
  const property = fc.property(series, ({ zone, day, hour, everyWeeks, others, shift }) => {
    const start = DateTime.fromObject({ year: 2027, month: 1, day: 20, hour }, { zone }).plus({ days: day });
    const [first, moved] = [
      spanAt(start.toISO(), zone),
      spanAt(start.plus({ days: shift, minutes: 15 }).toISO(), zone),
    ];
    const weekdays = [...new Set([start.weekday, ...others])];
    const dates = repeatDates(
      first,
      { everyWeeks, weekdays, until: start.plus({ days: 28 * 7 - 1 }).toISODate() },
      NOW,
    );

    expect(dates).toHaveLength((28 / everyWeeks) * weekdays.length);
    for (const [n, date] of dates.entries()) {
      const local = DateTime.fromJSDate(date.startsAt, { zone });
      expect([
        local.hour,
        local.minute,
        weekdays.includes(local.weekday),
        n === 0 || date.startsAt > dates[n - 1].startsAt,
      ]).toEqual([hour, 0, true, true]);
      const followed = DateTime.fromJSDate(
        moveByDays({ ...date, timeZone: zone }, daysMoved(first, moved), moved).startsAt,
        {
          zone,
        },
      );
      expect([
        followed.hour,
        followed.minute,
        shiftWeekdays(weekdays, shift).includes(followed.weekday),
      ]).toEqual([hour, 15, true]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});
