import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { blankDraft, draftOf, endAfterMove } from './draft';
import { checkDraft } from './draft-check';

const NOW = new Date('2027-03-20T12:00:00Z');
const PARK = { name: 'The park', lat: 52.5, lng: 13.4 };
const draft = (changes) => ({
  ...blankDraft(DateTime.fromJSDate(NOW), 'football', PARK),
  title: 'Five-a-side',
  ...changes,
});
const wall = (date, time) => ({ date, time });

const stored = {
  ...checkDraft(draft(), 'Europe/Berlin', NOW).body,
  timeZone: 'Europe/Berlin',
  // The second 02:30 of the night when the clocks go back.
  startsAt: '2027-10-31T01:30:20.000Z',
  endsAt: '2027-10-31T03:00:00.000Z',
};

test("typed times are the place's, whatever the device's zone", () => {
  const times = { startsAt: wall('2027-03-30', '19:00'), endsAt: wall('2027-03-30', '20:00') };
  expect(checkDraft(draft(times), 'Pacific/Auckland', NOW).body.startsAt).toBe('2027-03-30T06:00:00.000Z');
});

test('saving without touching the times changes neither', () => {
  expect(checkDraft(draftOf(stored), 'Europe/Berlin', NOW, stored).body).toMatchObject({
    startsAt: stored.startsAt,
    endsAt: stored.endsAt,
  });
});

test('moving the start keeps the length, past midnight too', () => {
  const times = { startsAt: wall('2027-03-27', '18:00'), endsAt: wall('2027-03-27', '19:30') };
  expect(endAfterMove(times, wall('2027-03-28', '23:00'))).toEqual(wall('2027-03-29', '00:30'));
  expect(endAfterMove(times, wall('', '23:00'))).toEqual(times.endsAt);
});

test('a copy of an old event lands on its next weekday and clock time', () => {
  const old = { ...stored, startsAt: '2027-02-02T18:00:00Z', endsAt: '2027-02-02T19:00:00Z' };
  expect(draftOf(old, DateTime.fromISO('2027-04-01T00:00:00Z')).startsAt).toEqual(
    wall('2027-04-06', '19:00'),
  );
});

test.each([
  ['place', { place: null }],
  ['capacity', { capacity: '' }],
  ['capacity', { capacity: '2,5' }],
  ['startsAt', { startsAt: wall('', '18:00') }],
  ['startsAt', { startsAt: wall('2027-03-01', '18:00'), endsAt: wall('2027-03-01', '19:00') }],
  ['repeat', { repeat: { every: 'week', otherWeekdays: [], skip: [], until: '2029-01-01' } }],
])('a bad %s is named, and nothing else', (field, changes) => {
  expect(Object.keys(checkDraft(draft(changes), 'Europe/Berlin', NOW).errors)).toEqual([field]);
});
