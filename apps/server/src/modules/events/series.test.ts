import { contract, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { cancel, create, edit, inbox, join, near } from '../../../test/events';
import { allPages, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const datesOf = (viewer, { id }) => allPages(viewer, contract.events.dates, { params: { id } });
const starts = (dates) => dates.map(({ startsAt }) => startsAt.slice(5, 16));

/** Tuesdays at 18:30 in Berlin, where the clocks go forward on 28 March. */
async function tuesdays(repeat = {}) {
  const [host, ada] = await world.members('Host', 'Ada');
  const times = { startsAt: '2027-03-16T18:30:00+01:00', endsAt: '2027-03-16T20:00:00+01:00' };
  const first = await create(world, host, {
    ...times,
    repeat: { everyWeeks: 1, until: '2027-04-06', ...repeat },
  });
  return { host, ada, dates: await datesOf(host, first) };
}

test('a weekly event keeps its local time when the clocks change', async () => {
  const { dates } = await tuesdays();
  expect(starts(dates)).toEqual(['03-16T17:30', '03-23T17:30', '03-30T16:30', '04-06T16:30']);
  expect(dates[2]).toMatchObject({
    endsAt: '2027-03-30T18:00:00.000Z',
    joinedCount: 1,
    repeat: { everyWeeks: 1, weekdays: [2] },
  });
});

test('a fortnightly event on chosen weekdays skips every other week', async () => {
  const { dates } = await tuesdays({ everyWeeks: 2, weekdays: [4, 2] });
  expect(starts(dates)).toEqual(['03-16T17:30', '03-18T17:30', '03-30T16:30', '04-01T16:30']);
});

test('a repeat in the skipped hour happens once, an hour later, and editing it leaves the others be', async () => {
  const host = await world.member('Host');
  const times = { startsAt: '2027-03-21T02:30:00+01:00', endsAt: '2027-03-21T03:30:00+01:00' };
  const first = await create(world, host, { ...times, repeat: { everyWeeks: 1, until: '2027-04-04' } });
  const dates = await datesOf(host, first);
  expect(starts(dates)).toEqual(['03-21T01:30', '03-28T01:30', '04-04T00:30']);
  await edit(host, dates[1], {
    title: 'Night run',
    endsAt: '2027-03-28T03:30:00Z',
    scope: 'later',
  });
  expect(starts(await datesOf(host, first))).toEqual(starts(dates));
});

test.each([
  ['repeat.until', { until: '2027-03-16' }],
  ['repeat.until', { until: '2028-03-02' }],
  ['repeat.weekdays', { weekdays: [3] }],
])('a bad %s is refused: %j', async (field, repeat) => {
  expect((await refusal(tuesdays(repeat))).fields).toHaveProperty([field]);
});

test('editing one date leaves the others alone, and its own changes survive a later edit of all', async () => {
  const { host, dates } = await tuesdays();
  await edit(host, dates[2], { title: 'Cup night' });
  await edit(host, dates[1], { capacity: 12, scope: 'later' });
  expect((await datesOf(host, dates[0])).map(({ title, capacity }) => `${title} ${capacity}`)).toEqual([
    'Five-a-side 10',
    'Five-a-side 12',
    'Cup night 12',
    'Five-a-side 12',
  ]);
});

test('moving this and all later to Thursday 19:00 keeps local time and seats, and tells each person once', async () => {
  const { host, ada, dates } = await tuesdays();
  for (const date of [dates[0], dates[2], dates[3]]) await join(ada, date);
  await edit(host, dates[1], {
    startsAt: '2027-03-25T19:00:00+01:00',
    endsAt: '2027-03-25T20:00:00+01:00',
    scope: 'later',
  });

  const moved = await datesOf(ada, dates[0]);
  expect(starts(moved)).toEqual(['03-16T17:30', '03-25T18:00', '04-01T17:00', '04-08T17:00']);
  expect(moved[3]).toMatchObject({
    myStatus: 'joined',
    endsAt: '2027-04-08T18:00:00.000Z',
    repeat: { weekdays: [4] },
  });
  expect(await inbox(ada)).toMatchObject([{ kind: 'event_time_changed', subjectId: dates[2].id, count: 2 }]);
});

test('a change that one later date cannot take changes none', async () => {
  const { host, ada, dates } = await tuesdays();
  await join(ada, dates[3]);
  await join(await world.member('Ben'), dates[3]);
  expect((await refusal(edit(host, dates[0], { capacity: 2, scope: 'later' }))).code).toBe(
    'capacity_too_low',
  );
  expect((await datesOf(host, dates[0])).map(({ capacity }) => capacity)).toEqual([10, 10, 10, 10]);
});

test('one date can be cancelled, or one and all later', async () => {
  const { host, ada, dates } = await tuesdays();
  await join(ada, dates[3]);
  await cancel(host, dates[0]);
  await cancel(host, dates[2], { scope: 'later' });
  expect((await datesOf(host, dates[0])).map(({ status }) => status)).toEqual([
    'cancelled',
    'scheduled',
    'cancelled',
    'cancelled',
  ]);
  expect(await inbox(ada)).toMatchObject([{ kind: 'event_cancelled', subjectId: dates[3].id, count: 1 }]);
});

test('the map shows a series once: its next date in the range, and any that moved elsewhere', async () => {
  const { host, ada, dates } = await tuesdays();
  const shown = async (query) =>
    (await near(ada, query)).items.map(({ id }) => dates.findIndex((date) => date.id === id));

  expect(await shown()).toEqual([0]);
  expect(await shown({ from: '2027-03-25T00:00:00Z' })).toEqual([2]);
  await cancel(host, dates[0]);
  expect(await shown()).toEqual([1]);
  await edit(host, dates[3], { lat: 52.5 });
  expect(await shown()).toEqual([1, 3]);
  world.now = new Date(Date.parse(dates[1].endsAt) + HOUR_MS);
  expect(await shown()).toEqual([1, 2, 3]);
});

test('days shift from the pattern, whichever dates were moved by themselves', async () => {
  const { host, dates } = await tuesdays();
  const move = (date, day, scope) =>
    edit(host, date, {
      startsAt: `2027-03-${day}T18:30:00+01:00`,
      endsAt: `2027-03-${day}T20:00:00+01:00`,
      scope,
    });
  const pattern = async () =>
    (await datesOf(host, dates[0])).map(
      ({ startsAt, repeat }) => `${startsAt.slice(5, 10)} ${repeat.weekdays}`,
    );

  await move(dates[0], 17, 'this');
  await move(dates[0], 16, 'later');
  expect(await pattern()).toEqual(['03-16 2', '03-23 2', '03-30 2', '04-06 2']);

  await move(dates[1], 26, 'this');
  await move(dates[0], 17, 'this');
  await move(dates[0], 17, 'later');
  expect(await pattern()).toEqual(['03-17 3', '03-24 3', '03-31 3', '04-07 3']);
});

test('later dates take what is sent, also when this date has it already', async () => {
  const { host, ada, dates } = await tuesdays();
  await join(ada, dates[3]);
  const changes = { visibility: 'link', placeName: 'Pitch 2' };
  await edit(host, dates[0], changes);
  await edit(host, dates[0], { ...changes, scope: 'later' });
  expect(await datesOf(host, dates[0])).toMatchObject(
    dates.map(({ startsAt }) => ({ ...changes, startsAt })),
  );
  expect([(await near(ada)).items, (await inbox(ada))[0].kind]).toEqual([[], 'event_place_changed']);
});
