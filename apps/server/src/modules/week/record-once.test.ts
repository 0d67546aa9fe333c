import { contract, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { addSession, clubOfTwo, entryOf, joinClub, reply } from '../../../test/clubs';
import { link, subscribe } from '../../../test/coaching';
import { create, join } from '../../../test/events';
import { block } from '../../../test/social';
import { gpx, northward, routeOf } from '../../../test/tracks';
import { planRun, receiptOf, record, setSwitches, statusOf, weekOf } from '../../../test/week';
import { BERLIN, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { week, activities, goals, gear, plan, imports, clubSessions } = contract;

const START = '2027-03-02T12:00:00Z';
const RUN = { title: 'Club run', sports: ['running'] };
const of = ({ id }) => ({ params: { id } });

/** Ana has planned a run, and has said yes to her club's. It has just ended. */
async function clubRun({ answers = true, ...fields } = {}) {
  const { owner, member: ana, club } = await clubOfTwo(world);
  const event = await addSession(world, owner, club, { ...RUN, ...fields });
  if (answers) await join(ana, event);
  const session = await planRun(ana, '2027-03-02', { distanceM: 8000 });
  await ana.call(goals.create, { body: { metric: 'distance', target: 90_000, dueDate: '2027-04-01' } });
  await ana.call(gear.create, { body: { kind: 'shoes', name: 'Trainers', defaultFor: ['running'] } });
  const entry = await entryOf(owner, club, 'Ana');
  return {
    owner,
    ana,
    club,
    event,
    session,
    end: () => world.advance(26 * HOUR_MS),
    mark: (present, takenAt) =>
      owner.call(clubSessions.takeRegister, {
        ...of(event),
        body: { marks: [{ memberId: entry.id, present }], takenAt },
      }),
    state: async () => ({
      session: await statusOf(ana, session),
      present: (await owner.call(clubSessions.answers, of(event))).items.find(({ name }) => name === 'Ana')
        .present,
      goal: (await ana.call(goals.list)).items[0].progress,
      gear: (await ana.call(gear.list)).items[0].distanceM,
    }),
  };
}

const NOTHING = { session: 'planned', present: null, goal: 0, gear: 0 };
const ALL = { session: 'done', present: true, goal: 9000, gear: 9000 };

test('one recording completes the session, marks the register, moves the goal and adds to gear', async () => {
  const { ana, end, state } = await clubRun();
  end();
  await record(ana, START);
  expect(await state()).toEqual(ALL);
  expect((await ana.call(week.latestReceipt)).receipt).toMatchObject({
    session: { title: 'Easy run' },
    event: { title: 'Club run', proof: 'route', register: 'automatic' },
    goals: [{ added: 9000, percent: 10 }],
    gear: { name: 'Trainers', addedM: 9000 },
  });
  const { events, days } = await weekOf(ana);
  expect(events).toMatchObject([{ part: 'attended', load: days[1].planned }]);
});

test('Undo takes all of it back and lasts through an edit; counting again and deleting are exact too', async () => {
  const { ana, end, state } = await clubRun();
  end();
  const run = await record(ana, START);
  await ana.call(week.undo, of(run));
  await ana.call(activities.edit, { ...of(run), body: { durationSec: 3100 } });
  expect(await state()).toEqual(NOTHING);
  await ana.call(week.redo, of(run));
  expect(await state()).toEqual(ALL);
  await ana.call(activities.delete, of(run));
  expect(await state()).toEqual(NOTHING);
});

test('what the person did by hand is neither taken back nor done again', async () => {
  const { ana, session, end } = await clubRun();
  const second = await planRun(ana, '2027-03-02');
  end();
  const chosen = await record(ana, START, { scheduledSessionId: session.id });
  await ana.call(week.undo, of(chosen));
  expect([await statusOf(ana, session), await statusOf(ana, second)]).toEqual(['done', 'planned']);

  const early = await record(ana, '2027-03-02T06:00:00Z');
  await ana.call(plan.reopen, of(second));
  await ana.call(activities.edit, { ...of(early), body: { durationSec: 3100 } });
  expect(await statusOf(ana, second)).toBe('planned');
});

test("the staff's mark stands, made before or after, and also when it was made offline", async () => {
  const { ana, end, mark, state } = await clubRun();
  end();
  const run = await record(ana, START);
  await mark(false, START);
  await ana.call(activities.delete, of(run));
  const again = await record(ana, START);
  expect((await state()).present).toBe(false);
  expect((await receiptOf(ana, again)).event.register).toBe('staff');
  await mark(true);
  await ana.call(week.undo, of(again));
  expect((await state()).present).toBe(true);
});

test('without a route a spot is believed but no register is marked, until the route arrives', async () => {
  const { ana, end, state } = await clubRun();
  end();
  const workout = {
    sport: 'running',
    source: 'watch',
    healthUuid: 'a',
    startedAt: START,
    durationSec: 3000,
    distanceM: 9000,
  };
  const sync = (more) => ana.call(activities.syncHealth, { body: { workouts: [{ ...workout, ...more }] } });
  await sync();
  expect(await state()).toEqual({ ...ALL, present: null });
  expect((await ana.call(week.latestReceipt)).receipt.event).toMatchObject({
    proof: 'time',
    register: 'unmarked',
  });
  await sync({ route: routeOf(northward(BERLIN)) });
  expect(await state()).toEqual(ALL);
});

test.each([
  ['no route and no answer', false, { from: null }, null],
  ['a route and no answer', false, {}, 'route'],
  ['a route elsewhere', true, { from: { lat: 52.52, lng: 13.42 } }, null],
  ['another sport', true, { sport: 'cycling' }, null],
  ['ten minutes in common', true, { startedAt: '2027-03-02T11:20:00Z' }, null],
])('attendance with %s', async (_, answers, more, proof) => {
  const { ana, end } = await clubRun({ answers });
  end();
  expect((await receiptOf(ana, await record(ana, START, more))).event?.proof ?? null).toBe(proof);
});

test('a second recording counts once, and takes over when the first is deleted', async () => {
  const { ana, end, state } = await clubRun();
  const second = await planRun(ana, '2027-03-02', { time: '20:00' });
  end();
  const watch = await record(ana, START, { from: null, source: 'watch' });
  const phone = await record(ana, START);
  expect(await receiptOf(ana, phone)).toBeNull();
  expect(await state()).toEqual(ALL);
  await ana.call(activities.delete, of(watch));
  expect([await state(), await statusOf(ana, second)]).toEqual([ALL, 'planned']);
  await ana.call(activities.delete, of(phone));
  expect(await state()).toEqual(NOTHING);
});

test('a corrected date takes the session and the mark back', async () => {
  const { ana, end, state } = await clubRun();
  end();
  const run = await record(ana, START);
  await ana.call(activities.edit, { ...of(run), body: { startedAt: '2027-03-01T12:00:00Z' } });
  expect(await state()).toEqual({ ...ALL, session: 'planned', present: null });
});

test('a walk, a short jog and a typed entry complete no run, and nothing does with the switch off', async () => {
  const { ana, end, state } = await clubRun();
  end();
  await record(ana, '2027-03-02T05:00:00Z', { sport: 'walking' });
  await record(ana, '2027-03-02T07:00:00Z', { from: null, distanceM: 2000 });
  await record(ana, '2027-03-02T09:00:00Z', { from: null, source: 'manual' });
  await setSwitches(ana, { recordsOnce: false });
  expect(await receiptOf(ana, await record(ana, START))).toBeNull();
  expect(await state()).toMatchObject({ session: 'planned', present: null });
});

test('imported history is left alone, and recent files share one card', async () => {
  const ana = await world.member('Ana');
  const sessions = [];
  for (const day of ['2026-03-01', '2027-02-26', '2027-02-27']) {
    sessions.push(await planRun(ana, day));
    await ana.call(imports.file, { body: gpx(`${day}T07:00:00Z`) });
  }
  expect(await Promise.all(sessions.map((one) => statusOf(ana, one)))).toEqual(['missed', 'done', 'done']);
  expect(await ana.call(week.latestReceipt)).toMatchObject({
    receipt: { session: { id: sessions[2].id } },
    more: 1,
  });
  await ana.call(week.dismissReceipts);
  expect(await ana.call(week.latestReceipt)).toEqual({ receipt: null, more: 0 });
});

test('"played with" names no junior and nobody blocked, shows a taster nobody, and is for the owner alone', async () => {
  const { owner, ana, club, event, end } = await clubRun({ visibility: 'public' });
  const [ben, zed, taster] = await world.members('Ben', 'Zed', 'Taster');
  for (const person of [ben, zed]) await joinClub(person, club);
  for (const person of [ben, zed, taster]) await join(person, event);
  await joinClub(ben, club, { juniorName: 'Little Ben' });
  await reply(ben, event, await entryOf(owner, club, 'Little Ben'), true);
  await block(zed, ana);
  await subscribe(ben);
  await link(ben, ana);
  end();
  const run = await record(ana, START);
  expect((await receiptOf(ana, run)).playedWith.map(({ displayName }) => displayName)).toEqual([
    'Ben',
    'Taster',
  ]);
  expect(await receiptOf(taster, await record(taster, START))).toMatchObject({
    event: { id: event.id },
    playedWith: [],
  });
  for (const route of [week.receipt, week.undo])
    expect((await refusal(ben.call(route, of(run)))).status).toBe(404);
});

test('passing a game that one has not joined confirms nothing', async () => {
  const [ana, ben] = await world.members('Ana', 'Ben');
  await create(world, ben, RUN);
  world.advance(26 * HOUR_MS);
  expect(await receiptOf(ana, await record(ana, START))).toBeNull();
});
