import { readdirSync, readFileSync } from 'node:fs';
import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { importArchive } from '../../../test/archives';
import { blank, upload, uploadPhoto } from '../../../test/photos';
import { importFile, stravaList, zipOf } from '../../../test/tracks';
import { refusal, setUpWorld } from '../../../test/world';

/** 1,073 bytes, which the second small photo crosses. */
const world = setUpWorld(() => ({ env: { MEDIA_QUOTA_GB: '0.000001' } }));
const photo = await blank(64, 48).jpeg().toBuffer();

const start = (person) => person.call(contract.media.startUpload, { body: { type: 'image' } });
const put = ({ uploadUrl }) => fetch(uploadUrl, { method: 'PUT', body: photo });
const sizeAt = async (url) => (url ? (await (await fetch(url)).arrayBuffer()).byteLength : 0);

test('a photo counts with its thumbnail, and a video as it is stored', async () => {
  const video = readFileSync(new URL('../../../test/files/located.mov', import.meta.url));
  const ada = await world.account('Ada');
  for (const { key, reply } of [await uploadPhoto(ada), await upload(ada, video, {}, 'video')]) {
    expect(await world.db.selectFrom('media').select('bytes').where('key', '=', key).execute()).toEqual([
      { bytes: (await sizeAt(reply.url)) + (await sizeAt(reply.thumbUrl)) },
    ]);
  }
});

test('full storage refuses its owner before a file is sent, until something is deleted', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const early = await start(ada);
  const [first, second] = [await uploadPhoto(ada), await uploadPhoto(ada)];
  const post = await ada.call(contract.feed.create, { body: { text: 'Match', mediaKeys: [first.key] } });

  expect(await refusal(start(ada))).toMatchObject({
    status: 413,
    code: 'storage_full',
    message: 'Your photos and videos fill your 0.000001 GB of storage. Delete some to add more.',
  });
  expect((await put(early)).status).toBe(413);
  expect(await (await put(second)).json()).toEqual(second.reply);
  expect((await uploadPhoto(ben)).status).toBe(200);

  await ada.call(contract.feed.delete, { params: { id: post.id } });
  expect((await put(early)).status).toBe(200);
});

test('uploads that arrive at once get no more room than one after another', async () => {
  const ada = await world.account('Ada');
  const started = await Promise.all(Array.from({ length: 8 }, () => start(ada)));
  const statuses = (await Promise.all(started.map(put))).map(({ status }) => status);
  expect(statuses.toSorted()).toEqual([200, 200, 413, 413, 413, 413, 413, 413]);
  expect(readdirSync(`${world.server.config.dataDir}/media/${ada.id}`)).toHaveLength(4);
});

const EXPORT = {
  'activities.csv': stravaList([
    { date: '2027-02-01 07:00:00', name: 'Fog', media: 'media/a.jpg|media/b.jpg|media/c.jpg' },
  ]),
  'media/a.jpg': photo,
  'media/b.jpg': photo,
  'media/c.jpg': photo,
};
const LEFT_OUT = 'Not all of its photos were kept, because your storage is full.';

test('an archive whose photos pass the quota keeps its activities and what fits, and says so', async () => {
  const ada = await world.member('Ada');
  const { results } = await importArchive(ada, EXPORT);
  expect(results).toMatchObject([{ name: 'Fog', outcome: 'imported', message: LEFT_OUT }]);
  const { photos } = await ada.call(contract.activities.get, { params: { id: results[0].activityId } });
  expect(photos).toHaveLength(2);
});

test('a small zip says so in its reply', async () => {
  expect(await importFile(await world.member('Ada'), zipOf(EXPORT))).toMatchObject({
    items: [{ title: 'Fog' }],
    refused: [{ name: 'Fog', message: LEFT_OUT }],
  });
});
