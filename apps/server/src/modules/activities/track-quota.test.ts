import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { activitiesOf, gpx, importFile } from '../../../test/tracks';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const importRun = (person, day) => importFile(person, Buffer.from(gpx(`2027-02-0${day}T07:00:00Z`)));

test('a track past the quota is refused whole, and deleting one makes room', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const [first] = (await importRun(ada, 1)).items;
  const { points } = await world.db.selectFrom('tracks').select('points').executeTakeFirstOrThrow();
  world.server.config.trackQuotaGb = (2.5 * points.length) / 1024 ** 3;

  await importRun(ada, 2);
  expect(await refusal(importRun(ada, 3))).toMatchObject({ status: 413, code: 'storage_full' });
  expect(await activitiesOf(ada)).toHaveLength(2);
  await importRun(ben, 3);
  await ada.call(contract.activities.delete, { params: { id: first.id } });
  expect((await importRun(ada, 3)).items).toHaveLength(1);
  expect((await refusal(importRun(ada, 4))).status).toBe(413);
});
