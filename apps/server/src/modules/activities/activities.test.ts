import { randomUUID } from 'node:crypto';
import { contract } from '@fieldday/core';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../../../test/photos';
import { activitiesOf, logRun, northward, routeOf } from '../../../test/tracks';
import { allPages, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { activities, analysis } = contract;
const START = '2027-02-01T07:00:00.000Z';

test('an activity is private to its owner', async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const params = { id: (await logRun(ana, START)).id };
  for (const route of [
    activities.get,
    activities.gpx,
    activities.edit,
    activities.delete,
    activities.keepBoth,
  ])
    expect(await refusal(bo.call(route, { params }))).toMatchObject({ status: 404 });
  expect(await refusal(activitiesOf(bo, { userId: ana.id }))).toMatchObject({ status: 404 });
  expect(await refusal(logRun(bo, START, 1, params))).toMatchObject({ status: 409 });
  expect(await activitiesOf(bo)).toEqual([]);
});

test('a duration beyond a day is unchanged by editing and saving', async () => {
  const ana = await world.member('Ana');
  const { id } = await logRun(ana, START, 160_000, { durationSec: 96_000 });
  const edited = await ana.call(activities.edit, { params: { id }, body: { title: 'Long', effort: 9 } });
  expect(edited).toMatchObject({
    title: 'Long',
    durationSec: 96_000,
    elapsedSec: 96_000,
    distanceM: 160_000,
    startedAt: START,
  });
});

test('travel while paused is not added to the distance', async () => {
  const route = routeOf([
    ...northward({ metres: 1000, speed: 2 }),
    ...northward({ metres: 1000, speed: 2, lat: 47.1, sec: 1200 }),
  ]);
  const run = await logRun(await world.member('Ana'), START, undefined, {
    distanceM: null,
    source: 'gps',
    durationSec: 1000,
    route,
    resumedAt: [101],
  });
  expect(run).toMatchObject({ distanceM: expect.closeTo(2000, -1), durationSec: 1000, elapsedSec: 1700 });
  expect(run.sketch).toHaveLength(2);
});

test('a route needs no altitudes, and ten hours of it fit', async () => {
  const route = northward({ metres: 72_000, speed: 2, every: 1 }).map(({ lat, lng, sec }) => [lat, lng, sec]);
  const run = await logRun(await world.member('Ana'), START, null, {
    source: 'gps',
    durationSec: 36_000,
    route,
  });
  expect(run.distanceM).toBeCloseTo(72_000, -1);
});

test('a resent activity is stored once, by its key or by its id', async () => {
  const ana = await world.member('Ana');
  const body = { sport: 'yoga', startedAt: START, durationSec: 600 };
  for (const _ of [1, 2]) await ana.call(activities.create, { body, idempotencyKey: 'k' });
  const id = randomUUID();
  for (const _ of [1, 2]) await ana.call(activities.create, { body: { ...body, id } });
  expect(await activitiesOf(ana)).toHaveLength(2);
});

test('one outing on two devices counts once until both are kept', async () => {
  const ana = await world.member('Ana');
  const watch = await logRun(ana, '2027-02-01T07:00:00Z', 8000, { source: 'watch', durationSec: 2400 });
  const phone = await logRun(ana, '2027-02-01T09:01:10+02:00', 8100, { source: 'gps', durationSec: 2340 });
  const total = async () =>
    (await ana.call(analysis.totals, { query: { from: '2027-02-01', to: '2027-02-01' } })).items[0].distanceM;
  expect([phone.duplicateOf, await total()]).toEqual([watch.id, 8000]);
  expect(await activitiesOf(ana, { only: 'duplicates' })).toEqual([phone]);
  expect((await ana.call(activities.get, { params: { id: watch.id } })).copies).toEqual([phone]);

  await ana.call(activities.keepBoth, { params: { id: phone.id } });
  expect(await total()).toBe(16_100);
});

test('deleting the counted recording lets the other one count', async () => {
  const ana = await world.member('Ana');
  const [first, second] = [
    await logRun(ana, START, 8000, { source: 'watch' }),
    await logRun(ana, START, 8100, { source: 'gps' }),
  ];
  await logRun(ana, START, 8050, { source: 'health' });
  await ana.call(activities.delete, { params: { id: first.id } });
  expect(await activitiesOf(ana)).toHaveLength(1);
  expect(await activitiesOf(ana, { only: 'duplicates' })).toHaveLength(1);
  expect((await activitiesOf(ana))[0].id).toBe(second.id);
});

test('outings that only touch, or are of different kinds, are two', async () => {
  const ana = await world.member('Ana');
  await logRun(ana, START, 5000, { source: 'watch' });
  await logRun(ana, '2027-02-01T07:28:00Z', 5000, { source: 'watch' });
  await logRun(ana, START, 5000, { source: 'gps', sport: 'rowing' });
  expect(await activitiesOf(ana)).toHaveLength(3);
});

test('a list with equal start times pages through each once, and can be filtered', async () => {
  const ana = await world.member('Ana');
  for (const title of ['a', 'b', 'c', '100% Hills', 'e']) await logRun(ana, START, 5000, { title });
  expect(
    new Set((await allPages(ana, activities.list, { query: { limit: 2 } })).map(({ id }) => id)).size,
  ).toBe(5);
  expect(
    await activitiesOf(ana, { q: '% hill', sport: 'running', from: '2027-02-01', to: '2027-02-01' }),
  ).toHaveLength(1);
  expect(await activitiesOf(ana, { from: '2027-02-02' })).toEqual([]);
});

test('photos can be added and taken away, and go with the activity', async () => {
  const ana = await world.member('Ana');
  const [first, second] = [await uploadPhoto(ana), await uploadPhoto(ana)];
  const params = { id: (await logRun(ana, START, 5000, { photoKeys: [first.key] })).id };
  await ana.call(activities.edit, { params, body: { photoKeys: [second.key] } });
  expect((await ana.call(activities.get, { params })).photos).toMatchObject([{ key: second.key }]);
  expect((await fetch(first.reply.url)).status).toBe(404);
  await ana.call(activities.delete, { params });
  expect((await fetch(second.reply.url)).status).toBe(404);
});

test('the CSV export is safe to open in a spreadsheet', async () => {
  const ana = await world.member('Ana');
  await logRun(ana, START, 5000, { title: '=HYPERLINK("x")', notes: 'one; "two"\nthree' });
  const rows = parse(await (await ana.call(activities.csv)).text(), { columns: true, bom: true });
  expect(rows).toMatchObject([
    {
      Start: '2027-02-01T08:00:00+01:00',
      Title: `'=HYPERLINK("x")`,
      Notes: 'one; "two"\nthree',
      'Distance (m)': '5000',
    },
  ]);
});

const workout = (healthUuid, more = {}) => ({
  healthUuid,
  sport: 'running',
  startedAt: START,
  durationSec: 1000,
  distanceM: 3000,
  source: 'watch',
  ...more,
});
const sync = (person, body) => person.call(activities.syncHealth, { body });

test('a health workout is imported once, gains a late route, and goes when the store deletes it', async () => {
  const ana = await world.member('Ana');
  expect(await sync(ana, { workouts: [workout('A')] })).toEqual({ added: 1, duplicates: 0 });
  expect(await sync(ana, { workouts: [workout('A', { route: routeOf(northward()) })] })).toEqual({
    added: 0,
    duplicates: 0,
  });
  expect(await activitiesOf(ana)).toMatchObject([{ source: 'watch', sketch: [expect.anything()] }]);
  await sync(ana, { deletedUuids: ['A'] });
  expect(await activitiesOf(ana)).toEqual([]);
});

test('a health workout that was deleted here does not come back', async () => {
  const ana = await world.member('Ana');
  await sync(ana, { workouts: [workout('A')] });
  await ana.call(activities.delete, { params: { id: (await activitiesOf(ana))[0].id } });
  await sync(ana, { workouts: [workout('A')] });
  expect(await activitiesOf(ana)).toEqual([]);
});

test("a day's summary is the health store's where there is one, and never a sum of both", async () => {
  const ana = await world.member('Ana');
  await logRun(ana, START, 5000, { steps: 4000 });
  await logRun(ana, '2027-02-02T07:00:00Z', 3000, { calories: 200 });
  await sync(ana, {
    days: [
      { day: '2027-02-01', steps: 4200, distanceM: 5100, calories: 300 },
      { day: '2027-02-02', steps: 0, distanceM: 0, calories: 0 },
    ],
  });
  expect(
    (await ana.call(analysis.summaries, { query: { from: '2027-02-01', to: '2027-02-28' } })).items,
  ).toEqual([
    { day: '2027-02-01', steps: 4200, distanceM: 5100, calories: 300, source: 'health' },
    { day: '2027-02-02', steps: 0, distanceM: 3000, calories: 200, source: 'activities' },
  ]);
});

test('a double that is moved to another day counts', async () => {
  const ana = await world.member('Ana');
  await logRun(ana, START, 5000, { source: 'watch' });
  const params = { id: (await logRun(ana, START)).id };
  expect(
    (await ana.call(activities.edit, { params, body: { title: 'Still the same' } })).duplicateOf,
  ).not.toBeNull();
  expect(
    (await ana.call(activities.edit, { params, body: { startedAt: '2027-02-02T07:00:00Z' } })).duplicateOf,
  ).toBeNull();
});
