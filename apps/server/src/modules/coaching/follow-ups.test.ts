import { contract, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { clientsOf, link, pair, subscribe } from '../../../test/coaching';
import { exportedText } from '../../../test/exports';
import { refusal, setUpWorld } from '../../../test/world';
import { remindToCheckIn } from './check-ins';

const world = setUpWorld();
const { followUps } = contract;

const tick = (person, id, done = true) =>
  person.call(followUps.tick, { params: { id, day: '2027-03-01' }, body: { done } });
const DIET = {
  title: 'Lean',
  targets: { kcal: 2000 },
  meals: [
    { name: 'Dinner', time: '19:00', kcal: 800 },
    { name: 'Lunch', time: '12:30', kcal: 700 },
  ],
};

test('a client ticks off meals and habits, and an edit of the diet keeps the ticks', async () => {
  const { coach, client } = await pair(world);
  const params = { id: client.id };
  const diet = await coach.call(followUps.setDiet, { params, body: DIET });
  const habit = await coach.call(followUps.addTask, { params, body: { title: 'Stretch', weekdays: [1, 3] } });
  for (const id of [diet.meals[0].id, habit.id, client.id]) await tick(client, id);
  await tick(client, habit.id, false);
  await coach.call(followUps.setDiet, { params, body: { ...diet, title: 'Leaner' } });

  const { coaching } = await client.call(followUps.mine);
  expect(coaching).toMatchObject({
    diet: { title: 'Leaner', meals: [{ name: 'Lunch' }, { name: 'Dinner' }] },
    tasks: [habit],
  });
  expect((await coach.call(followUps.routine, { params })).ticks).toEqual([
    { id: coaching.diet.meals[0].id, day: '2027-03-01' },
  ]);
  expect(await refusal(coach.call(followUps.addTask, { params, body: { title: 'Whenever' } }))).toMatchObject(
    { status: 400 },
  );
});

test('a template of the same title replaces the one before', async () => {
  const { coach } = await pair(world);
  for (const kcal of [2000, 2200])
    await coach.call(followUps.saveDietTemplate, { body: { ...DIET, targets: { kcal } } });
  expect((await coach.call(followUps.dietTemplates)).items).toMatchObject([{ targets: { kcal: 2200 } }]);
});

test('a check-in notes the weight, and asks for attention until it is answered', async () => {
  const { coach, client } = await pair(world);
  const { id } = await client.call(followUps.checkIn, {
    body: { feeling: 2, weightKg: 82.25, measurements: { waist: 88 } },
  });
  expect((await client.call(contract.analysis.weights)).items).toEqual([{ day: '2027-03-01', kg: 82.25 }]);
  expect(await clientsOf(coach)).toMatchObject([{ attention: ['check_in'] }]);
  await coach.call(followUps.reply, { params: { id }, body: { text: 'Take a rest day.' } });
  expect(await clientsOf(coach)).toMatchObject([{ attention: [] }]);
  expect((await client.call(followUps.checkIns)).items).toMatchObject([
    { reply: 'Take a rest day.', measurements: { waist: 88 } },
  ]);
});

test('a client is reminded once, in the morning of their own check-in day', async () => {
  const { client } = await pair(world, { timeZone: 'America/New_York' });
  const reminded = async () =>
    (await client.call(contract.notifications.list)).items.filter(({ kind }) => kind === 'check_in_due');
  world.now = new Date('2027-03-07T00:05:00Z');
  for (let hour = 0; hour < 30; hour++, world.advance(HOUR_MS))
    await remindToCheckIn.run(world.server.context());
  expect(await reminded()).toMatchObject([{ createdAt: '2027-03-07T14:05:00.000Z' }]);
});

test.each([
  ['Thursday', '2027-03-03T23:00:00Z', 1],
  ['Friday', '2027-03-04T23:00:00Z', 0],
])(
  'in Auckland, a check-in on %s (%s) leaves %i reminders on Sunday, however often the job runs',
  async (_, sent, count) => {
    const { client } = await pair(world, { timeZone: 'Pacific/Auckland' });
    world.now = new Date(sent);
    await client.call(followUps.checkIn, { body: { feeling: 3 } });
    world.now = new Date('2027-03-06T20:05:00Z');
    for (const _run of [1, 2]) await remindToCheckIn.run(world.server.context());
    const { items } = await client.call(contract.notifications.list);
    expect(items.filter(({ kind }) => kind === 'check_in_due')).toHaveLength(count);
  },
);

test("a coach counts ticks by the client's day", async () => {
  const { coach, client } = await pair(world, { timeZone: 'America/Los_Angeles' });
  world.now = new Date('2027-03-03T05:00:00Z');
  expect(await coach.call(followUps.routine, { params: { id: client.id } })).toMatchObject({
    today: '2027-03-02',
  });
});

test('the diet and tasks go with the coaching, from the inbox and the export too', async () => {
  const { coach, client } = await pair(world);
  const params = { id: client.id };
  await coach.call(followUps.setDiet, { params, body: DIET });
  await coach.call(followUps.addTask, { params, body: { title: 'Stretch', weekdays: [1] } });
  await client.call(contract.coaching.leaveCoach);
  expect((await client.call(contract.notifications.list)).items).toEqual([]);
  expect(await exportedText(coach)).not.toContain('Dinner');
});

test('two who coach each other keep a coach thread while one of them still does', async () => {
  const { coach, client, threadId } = await pair(world);
  await subscribe(client);
  await link(client, coach);
  await client.call(contract.coaching.leaveCoach);
  expect((await coach.call(contract.chat.threads)).items).toMatchObject([{ id: threadId, kind: 'coach' }]);
});

test('a habit goes to several clients at once, or to none if one of them is a stranger', async () => {
  const { coach, client } = await pair(world);
  const [bo, stranger] = await world.members('Bo', 'Sam');
  await link(coach, bo);
  const add = (...others) =>
    coach.call(followUps.addTask, {
      params: { id: client.id },
      body: { title: 'Stretch', weekdays: [1], alsoFor: others.map(({ id }) => id) },
    });
  await refusal(add(bo, stranger));
  await add(bo, client);
  for (const person of [client, bo])
    expect((await person.call(followUps.mine)).coaching.tasks).toMatchObject([{ title: 'Stretch' }]);
});
