import { contract, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { assign, pair } from '../../../test/coaching';
import { cancel, create, edit, join, leave, show } from '../../../test/events';
import { block } from '../../../test/social';
import { planRun, record, setSwitches, statusOf, weekOf } from '../../../test/week';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { week, plan } = contract;

const run = (host, fields) => create(world, host, { title: 'Group run', sports: ['running'], ...fields });
const companyOf = (person, { id }, query) => person.call(week.company, { params: { id }, query });
const titles = async (...asked) => (await companyOf(...asked)).suggestions?.map(({ event }) => event.title);
const linkTo = (person, { id }, event) =>
  person.call(week.link, { params: { id }, body: { eventId: event.id } });
const planned = async (person) => (await weekOf(person)).days.slice(1, 3).map((day) => day.planned);
const WEDNESDAY = { startsAt: '2027-03-03T12:00:00Z', endsAt: '2027-03-03T14:00:00Z' };

test('a session suggests open events of its sport and day near home, the nearest first', async () => {
  const [ana, ben, zed] = await world.members('Ana', 'Ben', 'Zed');
  await run(ben, { title: 'Further', lat: 52.6 });
  await run(ben, { title: 'Nearest' });
  for (const other of [{ sports: ['tennis'] }, { lat: 53.5 }, { lng: 15 }, { visibility: 'link' }, WEDNESDAY])
    await run(ben, other);
  await join(zed, await run(ben, { capacity: 2 }));
  await run(zed);
  await block(zed, ana);
  const session = await planRun(ana, '2027-03-02');
  expect(await titles(ana, session)).toEqual(['Nearest', 'Further']);
  await setSwitches(ana, { suggestsCompany: false });
  expect(await titles(ana, session)).toBeUndefined();
});

test('the level is that of the last such event joined, unless another is asked for', async () => {
  const [ana, ben] = await world.members('Ana', 'Ben');
  await join(ana, await run(ben, { ...WEDNESDAY, level: 'beginner' }));
  for (const level of ['beginner', 'advanced']) await run(ben, { title: level, level });
  const session = await planRun(ana, '2027-03-02');
  expect(await titles(ana, session)).toEqual(['beginner']);
  expect(await titles(ana, session, { level: 'advanced' })).toEqual(['advanced']);
});

async function linked() {
  const [ana, ben] = await world.members('Ana', 'Ben');
  const [event, session] = [await run(ben), await planRun(ana, '2027-03-02', { durationSec: 3600 })];
  await linkTo(ana, session, event);
  return { ana, ben, event, session };
}

test('joining takes a spot and links the two, and their load counts once', async () => {
  const { ana, event, session } = await linked();
  await linkTo(ana, session, event);
  expect(await show(ana, event)).toMatchObject({ myStatus: 'joined', joinedCount: 2 });
  expect(await companyOf(ana, session)).toMatchObject({ link: { state: 'going' }, suggestions: null });
  expect(await planned(ana)).toEqual([98, 0]);
  await ana.call(week.unlink, { params: { id: session.id } });
  expect(await planned(ana)).toEqual([98 + 49, 0]);
});

test.each([
  ['left', ({ ana, event }) => leave(ana, event), [49, 0]],
  ['cancelled', ({ ben, event }) => cancel(ben, event), [49, 0]],
  ['moved', ({ ben, event }) => edit(ben, event, WEDNESDAY), [0, 98]],
  [undefined, ({ ana, ben }) => block(ben, ana), [49, 0]],
])('an event that is %s keeps the session, and the load once', async (state, change, loads) => {
  const all = await linked();
  await change(all);
  expect((await companyOf(all.ana, all.session)).link?.state).toBe(state);
  expect(await planned(all.ana)).toEqual(loads);
});

test('a recording at the event completes the linked session before any other', async () => {
  const { ana, session } = await linked();
  await ana.call(plan.edit, { params: { id: session.id }, body: { time: '06:00' } });
  const other = await planRun(ana, '2027-03-02', { time: '13:00' });
  world.advance(26 * HOUR_MS);
  await record(ana, '2027-03-02T12:00:00Z');
  expect([await statusOf(ana, session), await statusOf(ana, other)]).toEqual(['done', 'planned']);
});

test("a client links a coach's session, which tells the coach nothing; a wrong sport or day joins nothing", async () => {
  const { coach, client } = await pair(world);
  const session = await assign(coach, client, '2027-03-02', { sport: 'running' });
  for (const wrong of [WEDNESDAY, { sports: ['tennis'] }]) {
    const event = await run(coach, wrong);
    expect((await refusal(linkTo(client, session, event))).fields).toHaveProperty('eventId');
    expect((await show(client, event)).myStatus).toBeNull();
  }
  const before = await weekOf(coach, { userId: client.id });
  await linkTo(client, session, await run(client));
  expect(await weekOf(coach, { userId: client.id })).toEqual(before);
  expect((await refusal(companyOf(coach, session))).status).toBe(404);
});
