import { expect, test } from 'vitest';
import { createFormat } from './format';

const BERLIN = { locale: 'en-DE', zone: 'Europe/Berlin', clock24: true, miles: false, firstWeekday: 1 };
const LOS_ANGELES = {
  locale: 'en-US',
  zone: 'America/Los_Angeles',
  clock24: false,
  miles: true,
  firstWeekday: 7,
};
const at = (region, now) => createFormat(region, () => new Date(now));

test("days are the person's own, also across a clock change and New Year", () => {
  expect(at(BERLIN, '2027-03-27T22:30:00Z').moment('2027-03-28T17:00:00Z')).toBe('Tomorrow 19:00');
  expect(at(BERLIN, '2027-03-27T23:30:00Z').moment('2027-03-28T17:00:00Z')).toBe('Today 19:00');
  expect(at(LOS_ANGELES, '2027-03-01T20:00:00Z').moment('2027-03-16T05:00:00Z')).toBe(
    'Mon Mar 15 10:00\u00a0PM',
  );
  expect(at(BERLIN, '2026-12-20T12:00:00Z').moment('2026-12-31T23:30:00Z')).toBe('Fri 1 Jan 2027 00:30');
});

test("the place's time is given only when its clocks differ, with its weekday when that does too", () => {
  const format = at(BERLIN, '2027-03-01T12:00:00Z');
  expect(format.atPlace('2027-03-02T18:00:00Z', 'Europe/Paris')).toBeUndefined();
  expect(format.atPlace('2027-03-02T18:00:00Z', 'Europe/London')).toBe('18:00 local time');
  expect(format.atPlace('2027-03-02T18:00:00Z', 'Pacific/Auckland')).toBe('Wed 07:00 local time');
});

test('an end on another day names that day', () => {
  expect(
    at(BERLIN, '2027-03-01T12:00:00Z').until({
      startsAt: '2027-03-02T22:00:00Z',
      endsAt: '2027-03-02T23:30:00Z',
    }),
  ).toBe('until Wed 3 Mar 00:30');
});

test("distances follow the person's units and decimal mark", () => {
  expect(at(BERLIN, 0).distance(5240)).toBe('5,2 km');
  expect(at(LOS_ANGELES, 0).distance(10_000)).toBe('6.2 mi');
});
