import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import {
  assign,
  buildTraining,
  exerciseId,
  link,
  logWorkout,
  pair,
  subscribe,
  trainingOf,
} from '../../../test/coaching';
import { create } from '../../../test/events';
import { exportedText } from '../../../test/exports';
import { uploadPhoto } from '../../../test/photos';
import { gpx, importFile, northward } from '../../../test/tracks';
import { BERLIN, PASSWORD, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { coaching, followUps, activities, analysis, goals, plan, workouts, library } = contract;

const DIET = { title: 'Lean', targets: { kcal: 2000 }, meals: [{ name: 'Lunch', time: '12:30', kcal: 700 }] };
const GOAL = { metric: 'sessions', target: 5, dueDate: '2027-12-01' };

/** A coach and client with some of everything, and all that the coach can read and write of it. */
async function history() {
  const { coach, client } = await pair(world);
  const [params, query] = [{ id: client.id }, { userId: client.id, from: '2027-02-01', to: '2027-03-31' }];
  const [run] = (await importFile(client, gpx('2027-02-01T07:00:00Z', [northward({ heartRate: 150 })])))
    .items;
  const session = await assign(coach, client, '2027-06-01');
  const goal = await coach.call(goals.create, { body: { ...GOAL, userId: client.id } });
  const note = await coach.call(coaching.addNote, { params, body: { text: 'Bad knee' } });
  const task = await coach.call(followUps.addTask, { params, body: { title: 'Stretch', weekdays: [1] } });
  const checkIn = await client.call(followUps.checkIn, {
    body: { feeling: 4, weightKg: 70, photoKeys: [(await uploadPhoto(client)).key] },
  });
  const reads = [
    ...[
      activities.list,
      analysis.totals,
      analysis.records,
      analysis.weights,
      goals.list,
      plan.list,
      workouts.progress,
      followUps.checkIns,
    ].map((route) => [route, { query }]),
    ...[coaching.client, coaching.notes, followUps.routine].map((route) => [route, { params }]),
    ...[activities.get, workouts.get].map((route) => [route, { params: { id: run.id } }]),
    [plan.get, { params: { id: session.id } }],
    [workouts.history, { params: { id: await exerciseId(coach) }, query }],
  ];
  const writes = [
    [plan.create, { body: { userId: client.id, title: 'More', date: '2027-06-02' } }],
    [plan.edit, { params: { id: session.id }, body: { title: 'Other' } }],
    [plan.delete, { params: { id: session.id } }],
    [goals.create, { body: { ...GOAL, userId: client.id } }],
    [goals.edit, { params: { id: goal.id }, body: { target: 9 } }],
    [coaching.addNote, { params, body: { text: 'More' } }],
    [coaching.editNote, { params: { id: note.id }, body: { text: 'Other' } }],
    [coaching.editClient, { params, body: { checkInWeekday: 1 } }],
    [followUps.setDiet, { params, body: DIET }],
    [followUps.addTask, { params, body: { title: 'More', weekdays: [1] } }],
    [followUps.deleteTask, { params: { id: task.id } }],
    [followUps.reply, { params: { id: checkIn.id }, body: { text: 'Good' } }],
  ];
  const photoUrl = (await coach.call(followUps.checkIns, { query })).items[0].photos[0].url;
  return { coach, client, run, session, reads, writes, photoUrl };
}

async function outcomes(person, calls) {
  const all = new Set();
  for (const [route, input] of calls)
    all.add(
      await person.call(route, input).then(
        () => 'ok',
        ({ code }) => code,
      ),
    );
  return [...all].sort();
}

test('a coach reads and writes all of it, but never sees where a client trained', async () => {
  const { coach, client, run, reads, writes } = await history();
  expect(await outcomes(coach, [...reads, ...writes])).toEqual(['ok']);
  const seen = await coach.call(activities.get, { params: { id: run.id } });
  expect(seen).toMatchObject({ avgHr: 150, sketch: [], track: { lines: [], series: { lat: [], lng: [] } } });
  expect((await coach.call(activities.list, { query: { userId: client.id } })).items).toMatchObject([
    { sketch: [] },
  ]);
  for (const route of [activities.gpx, activities.edit, activities.delete])
    expect(await refusal(coach.call(route, { params: { id: run.id } }))).toMatchObject({ status: 404 });
});

test.each(['the client leaves', 'the coach ends it'])(
  'when %s, all access ends and the client keeps their plan',
  async (how) => {
    const { coach, client, session, reads, writes, photoUrl } = await history();
    await (how === 'the client leaves'
      ? client.call(coaching.leaveCoach)
      : coach.call(coaching.endClient, { params: { id: client.id } }));
    expect(await outcomes(coach, reads)).toEqual(['not_found']);
    expect(await outcomes(coach, writes)).toEqual(['forbidden', 'not_found']);
    expect((await fetch(photoUrl)).status).toBe(404);
    expect(
      await client.call(plan.edit, { params: { id: session.id }, body: { date: '2027-06-03' } }),
    ).toMatchObject({ assignedById: null });
  },
);

test("a next coach sees neither the first one's notes nor the check-ins sent to them, and the client no notes at all", async () => {
  const { client } = await history();
  const dora = await world.member('Dora');
  for (const person of [dora, client]) await subscribe(person);
  expect(await refusal(client.call(coaching.notes, { params: { id: client.id } }))).toMatchObject({
    status: 404,
  });
  expect(await exportedText(client)).not.toContain('Bad knee');
  await client.call(coaching.leaveCoach);
  await link(dora, client);
  expect((await dora.call(coaching.notes, { params: { id: client.id } })).items).toEqual([]);
  expect((await dora.call(followUps.checkIns, { query: { userId: client.id } })).items).toEqual([]);
});

test('an expired plan is read-only with nothing lost, while clients still log', async () => {
  const { coach, client, session, reads, writes } = await history();
  const { id } = await buildTraining(coach);
  const body = await trainingOf(coach);
  world.advance(31 * DAY_MS);
  expect(await outcomes(coach, [...reads, [coaching.clients], [library.trainings]])).toEqual(['ok']);
  expect(
    await outcomes(coach, [
      ...writes,
      [coaching.invite],
      [library.addTraining, { body }],
      [library.editTraining, { params: { id }, body }],
    ]),
  ).toEqual(['plan_required']);
  await logWorkout(client, world.inHours(-1), [{ reps: 5 }], { scheduledSessionId: session.id });
  await subscribe(coach);
  expect(await outcomes(coach, writes)).toEqual(['ok']);
});

test('a coach and their promoted event stand out on the map only while the plan runs', async () => {
  const [cleo, ana] = await world.members('Cleo', 'Ana');
  const body = { headline: 'Run better', sports: ['running'], placeName: 'The track', lat: 52.5, lng: 13.4 };
  const promote = () =>
    create(world, cleo, { isPro: true, startsAt: world.inHours(900), endsAt: world.inHours(901) });
  for (const attempt of [cleo.call(coaching.saveProfile, { body }), promote()].map(refusal))
    expect(await attempt).toMatchObject({ code: 'plan_required' });
  await subscribe(cleo);
  await cleo.call(coaching.saveProfile, { body });
  await promote();
  const map = () => ana.call(contract.map.search, { query: { ...BERLIN, kinds: ['events', 'coaches'] } });
  expect(await map()).toMatchObject({ coaches: [{ id: cleo.id, lat: 52.5 }], events: [{ isPro: true }] });
  world.advance(31 * DAY_MS);
  expect(await map()).toMatchObject({ coaches: [], events: [{ isPro: false }] });
  expect(await ana.call(coaching.profile, { params: { id: cleo.id } })).toEqual({ profile: null });
});

test.each(['coach', 'client'])(
  "either can delete their account, and the other's own records stay: the %s",
  async (who) => {
    const all = await history();
    const { coach, client } = all;
    const own = await coach.call(library.addExercise, { body: { name: 'Cleo special' } });
    const workout = await logWorkout(client, world.inHours(-1), [], {
      exercises: [{ exerciseId: own.id, sets: [{ reps: 5 }] }],
    });
    await all[who].call(contract.privacy.deleteAccount, { body: { password: PASSWORD } });
    if (who === 'client') return expect((await coach.call(coaching.clients)).items).toEqual([]);
    expect((await client.call(workouts.get, { params: { id: workout.id } })).items).toMatchObject([
      { name: 'Cleo special' },
    ]);
    expect((await client.call(plan.list)).items).toHaveLength(1);
    expect((await client.call(followUps.checkIns)).items).toHaveLength(1);
  },
);
