import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import {
  assign,
  buildTraining,
  exerciseId,
  link,
  logWorkout,
  pair,
  subscribe,
} from '../../../../test/coaching';
import { activitiesOf, logRun } from '../../../../test/tracks';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { workouts, library } = contract;

const progressOf = async (person) => (await person.call(workouts.progress)).items;

test('records and volume leave warm-ups out, and last time is the latest workout', async () => {
  const ana = await world.member('Ana');
  await logWorkout(ana, '2027-02-10T18:00:00Z', [{ reps: 8, loadKg: 70 }]);
  const { id } = await logWorkout(ana, '2027-02-03T18:00:00Z', [
    { reps: 20, loadKg: 200, warmUp: true },
    { reps: 3, loadKg: 90 },
  ]);
  expect(await progressOf(ana)).toMatchObject([
    {
      workouts: 2,
      topKg: 90,
      oneRepMaxKg: 99,
      topReps: 8,
      volumeKg: 830,
      lastSets: [{ reps: 8, loadKg: 70 }],
    },
  ]);

  const params = { id: await exerciseId(ana) };
  await ana.call(workouts.correct, {
    params: { id },
    body: { exercises: [{ exerciseId: params.id, sets: [{ reps: 3, loadKg: 60 }] }] },
  });
  expect((await ana.call(workouts.history, { params })).items.map(({ topKg }) => topKg)).toEqual([60, 70]);
});

test('a workout that a watch also recorded counts once, and keeps its sets when the double is deleted', async () => {
  const ana = await world.member('Ana');
  const watch = await logRun(ana, '2027-02-10T18:00:00Z', null, {
    sport: 'strength',
    durationSec: 3100,
    source: 'watch',
  });
  const { id } = await logWorkout(ana, '2027-02-10T18:01:00Z', [{ reps: 8, loadKg: 70 }]);
  expect(await activitiesOf(ana)).toHaveLength(1);
  expect((await ana.call(workouts.get, { params: { id: watch.id } })).items).toHaveLength(1);
  expect(await progressOf(ana)).toMatchObject([{ volumeKg: 560 }]);
  await ana.call(contract.activities.delete, { params: { id } });
  expect(await progressOf(ana)).toMatchObject([{ volumeKg: 560 }]);
});

test('a note reaches the coach, and a workout still arrives after the coach has gone', async () => {
  const { coach, client } = await pair(world);
  const own = await coach.call(library.addExercise, { body: { name: 'Cleo special' } });
  const exercises = [{ exerciseId: own.id, note: 'Knee hurt', sets: [{ reps: 5 }] }];
  const { id } = await logWorkout(client, world.inHours(-5), [], { exercises });
  expect((await coach.call(contract.notifications.list)).items[0]).toMatchObject({
    kind: 'workout_note',
    subjectId: id,
  });
  await client.call(contract.coaching.leaveCoach);
  await logWorkout(client, world.inHours(-1), [], { exercises });
  expect(await progressOf(client)).toMatchObject([{ name: 'Cleo special', workouts: 2 }]);
});

test("a Strong export asks for its units, is read in one's own zone, and imports once", async () => {
  const ana = await world.member('Ana');
  const body =
    Buffer.from(`Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE
2026-07-01 18:30:00,Push,1h 5m,Bench Press (Barbell),1,135,8,0,0,,,
2026-07-01 18:30:00,Push,1h 5m,Odd Lift,1,45,10,0,0,,,
`);
  expect(await refusal(ana.call(workouts.import, { body }))).toMatchObject({ code: 'units_needed' });
  for (const counts of [
    { imported: 1, known: 0 },
    { imported: 0, known: 1 },
  ])
    expect(await ana.call(workouts.import, { query: { units: 'imperial' }, body })).toMatchObject(counts);
  expect(await activitiesOf(ana)).toMatchObject([
    { title: 'Push', startedAt: '2026-07-01T16:30:00.000Z', durationSec: 3900 },
  ]);
  expect(await progressOf(ana)).toMatchObject([
    { id: await exerciseId(ana, 'Barbell bench press'), topKg: expect.closeTo(61.23, 1) },
    { name: 'Odd Lift' },
  ]);
});

test('an exercise that a coach has from their own coach can be logged, and stays editable, but not by a stranger', async () => {
  const { coach: mentor, client: coach } = await pair(world);
  const [client, stranger] = await world.members('Bo', 'Dan');
  await subscribe(coach);
  await link(coach, client);
  const { id } = await mentor.call(library.addExercise, { body: { name: 'Cleo special' } });
  const training = await buildTraining(coach, { exerciseId: id });
  await assign(coach, client, '2027-03-01', { trainingId: training.id });
  const log = (person) =>
    logWorkout(person, world.inHours(-1), [], { exercises: [{ exerciseId: id, sets: [{ reps: 5 }] }] });
  await log(client);

  await mentor.call(library.deleteExercise, { params: { id } });
  await coach.call(library.editTraining, {
    params: { id: training.id },
    body: { ...training, title: 'Renamed' },
  });
  expect(await refusal(log(stranger))).toMatchObject({ status: 400 });
});
