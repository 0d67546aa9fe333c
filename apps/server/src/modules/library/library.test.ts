import { existsSync, readFileSync } from 'node:fs';
import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { pair, subscribe } from '../../../test/coaching';
import { uploadPhoto } from '../../../test/photos';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { library } = contract;
const SAMPLE = `${process.env.SAMPLES_DIR}/open-data/exercises.json`;

const ownOf = async (person) => (await person.call(library.exercises)).items.filter(({ ownerId }) => ownerId);

test("a coach's exercise and its photo reach their clients, and nobody else", async () => {
  const { coach, client } = await pair(world);
  const stranger = await world.member('Bo');
  await subscribe(stranger);
  const { id } = await coach.call(library.addExercise, {
    body: { name: 'Cleo special', mediaKeys: [(await uploadPhoto(coach)).key] },
  });
  const [{ media }] = await ownOf(client);
  expect((await fetch(media[0].url)).status).toBe(200);
  expect(await refusal(client.call(library.deleteExercise, { params: { id } }))).toMatchObject({
    status: 403,
  });

  expect(await ownOf(stranger)).toEqual([]);
  expect(
    await refusal(
      stranger.call(library.addTraining, { body: { title: 'Mine', items: [{ exerciseId: id, sets: 1 }] } }),
    ),
  ).toMatchObject({ status: 400 });
  await client.call(contract.coaching.leaveCoach);
  expect((await fetch(media[0].url)).status).toBe(404);
});

test('an import adds what is new, knows a starter by its words, and doubles nothing', async () => {
  const ana = await world.member('Ana');
  const body = Buffer.from('Name;Muscles\nBench Press (Barbell);chest\nSled shove;legs\nSLED SHOVE;legs\n');
  expect(await ana.call(library.importExercises, { body })).toMatchObject({ imported: 1, known: 2 });
  expect(await ana.call(library.importExercises, { body })).toMatchObject({ imported: 0, known: 3 });
  expect(await ownOf(ana)).toMatchObject([{ name: 'Sled shove' }]);
});

test.skipIf(!existsSync(SAMPLE))(
  'a public list of exercises is imported whole (needs SAMPLES_DIR)',
  async () => {
    const ana = await world.member('Ana');
    const { imported, known, problems } = await ana.call(library.importExercises, {
      body: readFileSync(SAMPLE),
    });
    expect([imported + known, problems]).toEqual([JSON.parse(readFileSync(SAMPLE, 'utf8')).length, []]);
    expect(await ownOf(ana)).toHaveLength(imported);
  },
);

test('an import keeps apart exercises that differ only in direction', async () => {
  const ana = await world.member('Ana');
  const body = Buffer.from('Name\nRope Twist (Down to up)\nRope Twist (Up to down)\nUp-to-down rope twist\n');
  expect(await ana.call(library.importExercises, { body })).toMatchObject({ imported: 2, known: 1 });
});
