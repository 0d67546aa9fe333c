import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { assign, buildTraining, clientsOf, link, logWorkout, pair, trainingOf } from '../../../test/coaching';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { plan, library, programmes, workouts } = contract;

const standing = async (coach) => (await clientsOf(coach))[0];
const planOf = async (person) => (await person.call(plan.list)).items;
const done = (person, { id }, body = {}) => person.call(plan.complete, { params: { id }, body });

test("an assigned training is in the client's plan, and done it makes 100 %", async () => {
  const { coach, client } = await pair(world);
  const session = await assign(coach, client, world.inHours(0), {
    trainingId: (await buildTraining(coach)).id,
  });
  expect(await planOf(client)).toMatchObject([
    { assignedById: coach.id, sport: 'strength', items: [{ name: 'Barbell squat', loadKg: 80 }] },
  ]);
  expect((await client.call(contract.notifications.list)).items).toMatchObject([
    { kind: 'session_assigned', subjectId: session.id },
  ]);
  expect(await standing(coach)).toMatchObject({ adherencePercent: 0, attention: [] });
  expect(await refusal(done(coach, session))).toMatchObject({ status: 403 });
  await done(client, session);
  expect(await standing(coach)).toMatchObject({ adherencePercent: 100, recent: [true] });
});

test.each([
  ['Pacific/Auckland', '2027-03-05', '2027-03-05T10:59:00Z'],
  ['America/Los_Angeles', '2027-03-14', '2027-03-15T06:59:00Z'],
  ['Europe/Berlin', '2027-03-28', '2027-03-28T21:59:00Z'],
])(
  'for a client in %s, a session on %s counts against them from %s, unless it was done offline',
  async (timeZone, day, cutOff) => {
    const { coach, client } = await pair(world, { timeZone });
    const session = await assign(coach, client, day);
    world.now = new Date(Date.parse(cutOff) - 1);
    expect(await standing(coach)).toMatchObject({ missed: 0 });
    const completedAt = world.now.toISOString();
    world.advance(1);
    expect(await standing(coach)).toMatchObject({
      missed: 1,
      attention: expect.arrayContaining(['missing_sessions']),
    });
    world.advance(DAY_MS);
    await done(client, session, { completedAt });
    expect(await standing(coach)).toMatchObject({ missed: 0, adherencePercent: 100 });
  },
);

test("adherence covers 28 days of this coach's sessions, which the client cannot move or remove", async () => {
  const { coach, client } = await pair(world);
  const sessions = [];
  for (const day of ['2027-01-31', '2027-02-01', '2027-02-10', '2027-02-20'])
    sessions.push(await assign(coach, client, day));
  await client.call(plan.create, { body: { title: 'My own', date: '2027-02-21' } });
  await done(client, sessions[2], { completedAt: '2027-02-10T10:00:00Z' });
  await done(client, sessions[3]);
  expect(await standing(coach)).toMatchObject({ recent: [false, true, false], adherencePercent: 33 });
  for (const route of [plan.edit, plan.delete])
    expect(await refusal(client.call(route, { params: { id: sessions[1].id } }))).toMatchObject({
      status: 403,
    });
});

test('editing a training reaches coming sessions, and never what was logged', async () => {
  const { coach, client } = await pair(world);
  const { id } = await buildTraining(coach);
  const today = await assign(coach, client, '2027-03-01', {
    trainingId: id,
    repeat: { weekdays: [1], weeks: 2 },
  });
  const workout = await logWorkout(client, world.inHours(-1), [{ reps: 5, loadKg: 80 }], {
    scheduledSessionId: today.id,
  });
  await coach.call(library.editTraining, { params: { id }, body: await trainingOf(coach, { loadKg: 100 }) });
  await coach.call(library.deleteTraining, { params: { id } });

  expect((await planOf(client)).map(({ items, status }) => [status, items[0].loadKg])).toEqual([
    ['done', 80],
    ['planned', 100],
  ]);
  expect((await coach.call(workouts.get, { params: { id: workout.id } })).items).toMatchObject([
    { sets: [{ reps: 5, loadKg: 80 }] },
  ]);
});

async function programmeOf(coach) {
  const { id } = await buildTraining(coach, { loadKg: 81 });
  const weeks = [100, 105].map((loadPercent) => ({ loadPercent, days: [[id], [], [id], [], [], [], []] }));
  return {
    trainingId: id,
    params: { id: (await coach.call(programmes.create, { body: { title: 'Base', weeks } })).id },
  };
}

test('a programme goes to many clients at once, with its load rising and past days left out', async () => {
  const { coach, client } = await pair(world);
  const bo = await world.member('Bo');
  await link(coach, bo);
  const { params, trainingId } = await programmeOf(coach);
  world.advance(DAY_MS);
  expect(
    await coach.call(programmes.assign, {
      params,
      body: { userIds: [client.id, bo.id], startDate: '2027-03-01' },
    }),
  ).toEqual({ sessions: 6, clients: 2 });
  expect((await planOf(bo)).map(({ day, items }) => [day, items[0].loadKg])).toEqual([
    ['2027-03-03', 81],
    ['2027-03-08', 85],
    ['2027-03-10', 85],
  ]);
  expect((await bo.call(contract.notifications.list)).items).toMatchObject([{ kind: 'programme_assigned' }]);
  expect(await refusal(coach.call(library.deleteTraining, { params: { id: trainingId } }))).toMatchObject({
    code: 'training_in_use',
  });
});

test('assigning a programme to everyone again reaches only the client who is new', async () => {
  const { coach, client } = await pair(world);
  const { params } = await programmeOf(coach);
  const give = (...people) =>
    coach.call(programmes.assign, {
      params,
      body: { userIds: people.map(({ id }) => id), startDate: '2027-03-08' },
    });
  await give(client);
  const bo = await world.member('Bo');
  await link(coach, bo);
  expect(await give(client, bo)).toEqual({ sessions: 4, clients: 1 });
  expect(await planOf(client)).toHaveLength(4);
  expect((await client.call(contract.notifications.list)).items).toHaveLength(1);
  expect((await refusal(give(client, bo))).fields.startDate).toContain('planned already');
});

test("the week shows what each client did of the coach's sessions, and nothing of a former client", async () => {
  const { coach, client } = await pair(world);
  const bo = await world.member('Bo');
  await link(coach, bo);
  await done(client, await assign(coach, client, '2027-03-01'));
  for (const day of ['2027-03-02', '2027-03-07', '2027-03-08']) await assign(coach, bo, day);
  await client.call(plan.create, { body: { title: 'Her own', date: '2027-03-03' } });
  world.advance(3 * DAY_MS);
  const week = async () =>
    (await coach.call(contract.coaching.week, { query: { from: '2027-03-01' } })).items;
  expect(await week()).toMatchObject([
    { userId: client.id, day: '2027-03-01', status: 'done' },
    { userId: bo.id, day: '2027-03-02', status: 'missed' },
    { userId: bo.id, day: '2027-03-07', status: 'planned' },
  ]);
  await bo.call(contract.coaching.leaveCoach);
  expect(await week()).toHaveLength(1);
});

test('a programme with one stranger among its clients goes to nobody', async () => {
  const { coach, client } = await pair(world);
  const body = { userIds: [client.id, (await world.member('Bo')).id], startDate: '2027-03-08' };
  expect(
    await refusal(coach.call(programmes.assign, { params: (await programmeOf(coach)).params, body })),
  ).toMatchObject({ status: 403 });
  expect(await planOf(client)).toEqual([]);
});

test("a training's new title and notes reach coming sessions, except where those were written for the session", async () => {
  const { coach, client } = await pair(world);
  const body = { ...(await trainingOf(coach)), notes: 'Warm up' };
  const { id } = await coach.call(library.addTraining, { body });
  await assign(coach, client, '2027-03-02', { trainingId: id });
  await assign(coach, client, '2027-03-03', { trainingId: id, title: 'Test day', notes: 'Film it' });
  await coach.call(library.editTraining, {
    params: { id },
    body: { ...body, title: 'Squats', notes: 'Go easy' },
  });
  expect(await planOf(client)).toMatchObject([
    { title: 'Squats', notes: 'Go easy' },
    { title: 'Test day', notes: 'Film it' },
  ]);
});

test("a former coach's edits reach no session, not even one that is moved or reopened", async () => {
  const { coach, client } = await pair(world);
  const { id } = await buildTraining(coach);
  const missed = await assign(coach, client, '2027-02-20', { trainingId: id });
  const early = await assign(coach, client, '2027-03-05', { trainingId: id });
  await done(client, early);
  await client.call(contract.coaching.leaveCoach);
  await client.call(plan.edit, { params: { id: missed.id }, body: { date: '2027-03-04' } });
  await client.call(plan.reopen, { params: { id: early.id } });
  await coach.call(library.editTraining, { params: { id }, body: await trainingOf(coach, { loadKg: 200 }) });
  const kept = { assignedById: null, items: [{ loadKg: 80 }] };
  expect(await planOf(client)).toMatchObject([kept, kept]);
});

test("correcting a workout's date decides again whether its session was missed", async () => {
  const { coach, client } = await pair(world);
  const session = await assign(coach, client, '2027-02-27');
  const { id } = await logWorkout(client, world.inHours(-1), [{ reps: 5 }], {
    scheduledSessionId: session.id,
  });
  for (const [startedAt, isDone] of [
    ['2027-02-27T18:00:00Z', true],
    ['2027-02-28T18:00:00Z', false],
  ]) {
    await client.call(contract.activities.edit, { params: { id }, body: { startedAt } });
    expect(await standing(coach)).toMatchObject({ recent: [isDone] });
  }
});
