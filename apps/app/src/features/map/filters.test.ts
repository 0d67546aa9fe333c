import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { NO_FILTERS, queryOf } from './filters';

function range(now, filters) {
  const { from, to } = queryOf(
    { ...NO_FILTERS, ...filters },
    DateTime.fromISO(now, { zone: 'Europe/Berlin' }),
  );
  return [from?.slice(0, 13), to?.slice(0, 13)];
}

test("periods run from midnight to midnight in the person's zone, across a clock change", () => {
  expect(range('2027-03-24T00:30', { period: 'today' })).toEqual(['2027-03-23T23', '2027-03-24T23']);
  expect(range('2027-03-24T12:00', { period: 'weekend' })).toEqual(['2027-03-26T23', '2027-03-28T22']);
  expect(range('2027-03-28T12:00', { period: 'weekend' })).toEqual(['2027-03-27T23', '2027-03-28T22']);
});

test('chosen dates include the last day, and a half-typed one sets no limit', () => {
  expect(
    range('2027-01-31T12:00', { period: 'dates', firstDay: '2027-02-03', lastDay: '2027-02-03' }),
  ).toEqual(['2027-02-02T23', '2027-02-03T23']);
  expect(range('2027-01-31T12:00', { period: 'dates', firstDay: '0002-02-03', lastDay: '' })).toEqual([
    undefined,
    undefined,
  ]);
});
