import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { logRun } from '../../../../test/tracks';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { plan } = contract;

const schedule = (person, date, more = {}) =>
  person.call(plan.create, { body: { title: 'Easy run', date, ...more } });
const statusAt = async (person, { id }, time) => {
  world.now = new Date(time);
  return (await person.call(plan.get, { params: { id } })).status;
};

test.each([
  ['Pacific/Auckland', '2027-03-05', '2027-03-05T10:59:00Z'],
  ['Asia/Kolkata', '2027-03-05', '2027-03-05T18:29:00Z'],
  ['America/Los_Angeles', '2027-03-13', '2027-03-14T07:59:00Z'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-15T06:59:00Z'],
])('in %s a session on %s is missed from %s', async (timeZone, day, cutOff) => {
  const ana = await world.member('Ana', { timeZone });
  const session = await schedule(ana, day);
  expect(await statusAt(ana, session, Date.parse(cutOff) - 1)).toBe('planned');
  expect(await statusAt(ana, session, cutOff)).toBe('missed');
});

test('a completion made offline in time reverses missed, and a late one does not', async () => {
  const ana = await world.member('Ana');
  const params = { id: (await schedule(ana, '2027-03-01')).id };
  world.advance(2 * DAY_MS);
  expect(await ana.call(plan.complete, { params })).toMatchObject({
    status: 'missed',
    completedAt: world.now.toISOString(),
  });
  expect(
    await ana.call(plan.complete, { params, body: { completedAt: '2027-03-01T20:00:00Z' } }),
  ).toMatchObject({ status: 'done' });
  expect(await ana.call(plan.reopen, { params })).toMatchObject({ status: 'missed', completedAt: null });
});

test('an activity completes the session that it was started from', async () => {
  const ana = await world.member('Ana');
  const { id } = await schedule(ana, '2027-03-01');
  const run = await logRun(ana, world.inHours(-1), 5000, { scheduledSessionId: id });
  expect(await ana.call(plan.get, { params: { id } })).toMatchObject({ status: 'done', activityId: run.id });
});

test('a repeat keeps its clock time when the clocks change, and can be moved and ended', async () => {
  const ana = await world.member('Ana');
  await schedule(ana, '2027-03-23T18:30:00+01:00', { repeat: { weekdays: [2, 4], weeks: 2 } });
  const all = async () => (await ana.call(plan.list)).items;
  const [first, , third] = await all();
  expect((await all()).map(({ date, time }) => `${date.slice(5, 16)} ${time}`)).toEqual([
    '03-23T17:30 18:30',
    '03-25T17:30 18:30',
    '03-30T16:30 18:30',
    '04-01T16:30 18:30',
  ]);
  await ana.call(plan.edit, { params: { id: first.id }, body: { date: '2027-03-24' } });
  await ana.call(plan.delete, { params: { id: third.id }, query: { scope: 'later' } });
  expect((await all()).map(({ day, time }) => [day, time])).toEqual([
    ['2027-03-24', null],
    ['2027-03-25', '18:30'],
  ]);
});

test('open sessions fall due in the zone that their athlete has moved to', async () => {
  const ana = await world.member('Ana');
  const session = await schedule(ana, '2027-03-05');
  await ana.call(contract.people.saveSettings, { body: { timeZone: 'America/New_York' } });
  expect(await statusAt(ana, session, '2027-03-06T04:58:00Z')).toBe('planned');
  expect(await statusAt(ana, session, '2027-03-06T04:59:00Z')).toBe('missed');
});

test("a stranger can neither see nor touch someone's plan", async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const params = { id: (await schedule(ana, '2027-03-05')).id };
  for (const route of [plan.get, plan.edit, plan.delete, plan.complete, plan.reopen])
    expect(await refusal(bo.call(route, { params }))).toMatchObject({ status: 404 });
  expect(await refusal(schedule(bo, '2027-03-05', { userId: ana.id }))).toMatchObject({ status: 403 });
});
