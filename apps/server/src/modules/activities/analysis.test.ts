import { contract, DAY_MS, periodOf, sumOf } from '@fieldday/core';
import { expect, test } from 'vitest';
import { gpx, importFile, logRun, northward } from '../../../test/tracks';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { analysis, goals, gear, activities } = contract;

const kmIn = async (person, query) =>
  sumOf((await person.call(analysis.totals, { query })).items, ({ distanceM }) => distanceM) / 1000;
const goalOf = async (person) => (await person.call(goals.list)).items[0];

test("totals are grouped by the person's own date", async () => {
  const kiri = await world.member('Kiri', { timeZone: 'Pacific/Auckland' });
  await logRun(kiri, '2026-11-30T11:30:00Z');
  expect(await kmIn(kiri, periodOf('month', '2026-11-15', 1))).toBe(0);
  expect(
    (await kiri.call(analysis.totals, { query: periodOf('month', '2026-12-15', 1) })).items,
  ).toMatchObject([{ day: '2026-12-01', distanceM: 5000 }]);
});

test('weekly totals hold around New Year, whichever day starts the week', async () => {
  const ana = await world.member('Ana');
  for (const [day, km] of [
    ['2026-12-27', 3],
    ['2026-12-31', 5],
    ['2027-01-03', 7],
    ['2027-01-04', 11],
  ])
    await logRun(ana, `${day}T11:00:00Z`, km * 1000);
  const weeks = (first, count) =>
    Promise.all(
      Array.from({ length: count }, (_, shift) => kmIn(ana, periodOf('week', '2026-12-27', first, shift))),
    );
  expect(await weeks(1, 3)).toEqual([3, 12, 11]);
  expect(await weeks(7, 2)).toEqual([8, 18]);
  expect(await refusal(kmIn(ana, { from: '2020-01-01', to: '2027-01-01' }))).toMatchObject({ status: 400 });
});

test('records follow the best activity of each sport, through edits and deletion', async () => {
  const ana = await world.member('Ana');
  const [slow] = (await importFile(ana, gpx('2027-01-01T07:00:00Z', [northward({ metres: 6000, speed: 3 })])))
    .items;
  const [fast] = (await importFile(ana, gpx('2027-01-02T07:00:00Z', [northward({ metres: 2000, speed: 4 })])))
    .items;
  const holders = async () =>
    Object.fromEntries(
      (await ana.call(analysis.records, { query: { sport: 'running' } })).bestEfforts.map((best) => [
        best.distanceM,
        best.activityId,
      ]),
    );
  expect(await ana.call(analysis.records)).toMatchObject({
    sport: 'running',
    distanceM: { activityId: slow.id },
    ascentM: null,
  });
  expect(await holders()).toMatchObject({ 1000: fast.id, 5000: slow.id });

  await logRun(ana, '2027-01-03T07:00:00Z');
  await ana.call(activities.edit, { params: { id: fast.id }, body: { sport: 'cycling' } });
  expect(await holders()).toMatchObject({ 1000: slow.id });
  await ana.call(activities.delete, { params: { id: slow.id } });
  expect(await holders()).toEqual({});
});

test('load follows the maximum heart rate, and perceived effort stands over it', async () => {
  const ana = await world.member('Ana');
  const { id, load } = await logRun(ana, '2027-02-01T07:00:00Z', 10_000, { durationSec: 3600, avgHr: 171 });
  await ana.call(analysis.saveSettings, { body: { maxHr: 211 } });
  const eased = await ana.call(activities.get, { params: { id } });
  const felt = await ana.call(activities.edit, { params: { id }, body: { effort: 2 } });
  expect([load, eased.load, felt.load]).toEqual([100, 81, 29]);
});

test('a due date keeps its day, and a run late on that day counts', async () => {
  const lou = await world.member('Lou', { timeZone: 'America/Los_Angeles' });
  const { id, dueDate } = await lou.call(goals.create, {
    body: { metric: 'distance', sport: 'running', target: 10_000, dueDate: '2027-03-15' },
  });
  expect((await lou.call(goals.edit, { params: { id }, body: { dueDate } })).dueDate).toBe('2027-03-15');
  world.advance(20 * DAY_MS);
  for (const start of ['2027-02-28T12:00:00-08:00', '2027-03-15T22:00:00-07:00', '2027-03-16T00:10:00-07:00'])
    await logRun(lou, start);
  await logRun(lou, '2027-03-10T12:00:00Z', 9000, { sport: 'cycling' });
  expect(await goalOf(lou)).toMatchObject({
    dueDate: '2027-03-15',
    progress: 5000,
    percent: 50,
    status: 'ended',
  });
});

test('a goal says whether one is on pace, and shows at most 100 %', async () => {
  const ana = await world.member('Ana');
  await ana.call(goals.create, { body: { metric: 'sessions', target: 2, dueDate: '2027-03-10' } });
  const statuses = [(await goalOf(ana)).status];
  world.advance(3 * DAY_MS);
  for (const _ of [1, 2, 3]) {
    statuses.push((await goalOf(ana)).status);
    await logRun(ana, world.inHours(-1));
  }
  expect(statuses).toEqual(['on_pace', 'behind', 'on_pace', 'reached']);
  expect(await goalOf(ana)).toMatchObject({ progress: 3, percent: 100 });
});

test.each([
  [80, 76, 79, 25],
  [60, 64, 63, 75],
  [80, 76, 82.25, 0],
])('a weight goal from %d to %d kg is, at %d kg, %d % done', async (start, target, latest, percent) => {
  const ana = await world.member('Ana');
  await ana.call(analysis.saveWeight, { params: { day: '2027-02-20' }, body: { kg: start } });
  await ana.call(goals.create, { body: { metric: 'weight', target, dueDate: '2027-06-01' } });
  world.advance(5 * DAY_MS);
  await ana.call(analysis.saveWeight, { params: { day: '2027-03-05' }, body: { kg: latest } });
  expect(await goalOf(ana)).toMatchObject({ startValue: start, progress: latest, percent, unit: 'kg' });
});

test('a custom goal is moved by hand, and only by its owner', async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const body = { metric: 'custom', title: 'Pull-ups', unit: 'reps', target: 10, dueDate: '2027-06-01' };
  const params = { id: (await ana.call(goals.create, { body })).id };
  expect(await ana.call(goals.edit, { params, body: { progress: 4 } })).toMatchObject({
    percent: 40,
    unit: 'reps',
  });
  expect(await refusal(bo.call(goals.delete, { params }))).toMatchObject({ status: 404 });
  expect(await refusal(ana.call(goals.create, { body: { ...body, dueDate: '2027-02-28' } }))).toMatchObject({
    fields: { dueDate: expect.any(String) },
  });
});

test('default gear collects distance from the day it is in use, and reminds once when worn', async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const add = (name) =>
    ana.call(gear.create, {
      body: { kind: 'shoes', name, defaultFor: ['running'], earlierDistanceM: 1000, wearLimitM: 10_000 },
    });
  const [old, fresh] = [await add('Old'), await add('Fresh')];
  await logRun(ana, '2026-01-01T07:00:00Z');
  await logRun(ana, world.inHours(-1), 5000, { gearId: null });
  for (const _ of [1, 2, 3]) await logRun(ana, world.inHours(-1));

  expect((await ana.call(gear.list)).items).toMatchObject([
    { id: fresh.id, distanceM: 16_000, activityCount: 3, defaultFor: ['running'] },
    { id: old.id, distanceM: 1000, defaultFor: [] },
  ]);
  expect((await ana.call(contract.notifications.list)).items).toMatchObject([
    { kind: 'gear_worn', subjectId: fresh.id },
  ]);
  expect(await refusal(logRun(bo, world.inHours(-1), 1, { gearId: fresh.id }))).toMatchObject({
    status: 400,
  });
});

test("years end at the person's own midnight, count a double once, and are their own", async () => {
  const [kiri, other] = [
    await world.member('Kiri', { timeZone: 'Pacific/Auckland' }),
    await world.member('Bo'),
  ];
  await logRun(kiri, '2019-06-01T00:00:00Z', 20_000, { sport: 'cycling' });
  await logRun(kiri, '2025-12-31T10:00:00Z', 3000);
  await logRun(kiri, '2025-12-31T11:30:00Z', 5000);
  await logRun(kiri, '2025-12-31T11:30:00Z', 5000, { source: 'watch' });
  const years = async (query) =>
    (await kiri.call(analysis.years, { query })).items.map(({ year, count, distanceM }) => [
      year,
      count,
      distanceM,
    ]);
  expect(await years({})).toEqual([
    [2026, 1, 5000],
    [2025, 1, 3000],
    [2019, 1, 20_000],
  ]);
  expect(await years({ sport: 'cycling' })).toEqual([[2019, 1, 20_000]]);
  expect((await refusal(other.call(analysis.years, { query: { userId: kiri.id } }))).status).toBe(404);
});
