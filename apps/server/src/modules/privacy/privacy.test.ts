import { readdirSync, readFileSync } from 'node:fs';
import { join as joinPath } from 'node:path';
import { contract } from '@fieldday/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { create, eventBody, inbox, join, shareToken, show } from '../../../test/events';
import { exportedText, exportOf } from '../../../test/exports';
import { uploadPhoto } from '../../../test/photos';
import {
  comment,
  direct,
  eventThread,
  follow,
  history,
  like,
  post,
  report,
  say,
  showPost,
} from '../../../test/social';
import { logRun, northward, routeOf } from '../../../test/tracks';
import { BERLIN, PASSWORD, profileOf, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { privacy, people, events, places } = contract;
const camel = (name) => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());

async function columnsOfUsers() {
  const { rows } = await sql`
    select conrelid::regclass::text as "table", attname as "column" from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'users'::regclass`.execute(world.db);
  return rows;
}

/** Someone with a row in every table that can hold one. */
async function busyPerson() {
  const [ada, ben, cy, foe] = await world.members('Ada', 'Ben', 'Cy', 'Foe');
  await ada.call(people.saveProfile, {
    body: { ...profileOf('Ada'), avatarKey: (await uploadPhoto(ada)).key },
  });
  await ada.call(places.saveVenue, { body: { name: 'The Cage', ...BERLIN } });
  await ada.call(people.block, { params: { id: foe.id } });
  const hosted = await ada.call(events.create, {
    body: eventBody(world, { title: 'Hers' }),
    idempotencyKey: 'key',
  });
  await join(ben, hosted);
  const joined = await create(world, ben, { capacity: 2, visibility: 'link' });
  for (const person of [ada, cy]) {
    await person.call(events.openShared, { params: { token: await shareToken(ben, joined) } });
    await join(person, joined);
  }
  const [hers, his] = [await post(ada, { mediaKeys: [(await uploadPhoto(ada)).key] }), await post(ben)];
  for (const [person, other, theirs] of [
    [ada, ben, his],
    [ben, ada, hers],
  ]) {
    await follow(person, other);
    await like(person, theirs);
    await comment(person, theirs);
    await report(person, 'post', theirs);
    await say(person, await direct(person, other), `From ${person.email}`);
    await say(person, await eventThread(person, hosted), 'See you there');
  }
  await ada.call(contract.notifications.registerDevice, {
    body: { pushToken: 'ExpoPushToken[a]', platform: 'ios' },
  });
  await world.jobsDone();
  return { ada, ben, cy, hosted, joined, his };
}

test('every table that refers to a person is claimed by exactly one module', async () => {
  const claimed = world.server.modules.flatMap(({ personalData }) => personalData?.tables ?? []);
  expect(claimed.sort()).toEqual(
    [...new Set((await columnsOfUsers()).map(({ table }) => camel(table)))].sort(),
  );
});

test('an export holds what one stored, and no secret', async () => {
  const { ada, joined } = await busyPerson();
  const text = await exportedText(ada);
  expect(JSON.parse(text)).toMatchObject({
    account: { email: ada.email, profile: { homeLat: BERLIN.lat } },
    savedVenues: [{ name: 'The Cage' }],
    posts: [{ text: 'Good game' }],
    messages: [{ text: `From ${ada.email}` }, { text: 'See you there' }],
    events: expect.arrayContaining([
      expect.objectContaining({ title: 'Hers' }),
      expect.objectContaining({ id: joined.id, myStatus: 'joined' }),
    ]),
  });
  expect(text).not.toMatch(/argon2|token/i);
});

test('the zip holds each track and photo, and skips an unfinished upload', async () => {
  const ada = await world.member('Ada');
  const photo = await uploadPhoto(ada);
  await ada.call(contract.media.startUpload, { body: { type: 'image' } });
  const run = await logRun(ada, world.inHours(-2), undefined, { source: 'gps', route: routeOf(northward()) });
  const files = await exportOf(ada);
  const track = `activities/running-2027-03-01-${run.id}.gpx`;
  expect(Object.keys(files).sort()).toEqual([track, 'fieldday.json', `${photo.key}.jpg`]);
  expect(files[`${photo.key}.jpg`]).toEqual(
    new Uint8Array(readFileSync(joinPath(world.server.config.dataDir, photo.key))),
  );
  expect(Buffer.from(files[track]).toString()).toBe(
    await (await ada.call(contract.activities.gpx, { params: { id: run.id } })).text(),
  );
});

test("an export's address needs the password, ends after five minutes or with its session, and cannot be altered", async () => {
  const ada = await world.member('Ada');
  expect((await refusal(ada.call(privacy.exportLink))).fields).toHaveProperty('password');
  const address = async () => (await ada.call(privacy.exportLink, { body: { password: PASSWORD } })).url;
  const early = await address();
  world.advance(5 * 60_000 + 1);
  const late = await address();
  const statuses = [early, late.replace(/\.(\d+)\.(?=[^/]*$)/, '.9$1.'), late].map(
    async (url) => (await fetch(url)).status,
  );
  expect(await Promise.all(statuses)).toEqual([403, 403, 200]);
  await ada.call(contract.auth.signOut);
  expect((await fetch(late)).status).toBe(403);
});

test('deleting needs the password, erases every row and file, cancels events and frees seats', async () => {
  const { ada, ben, cy, hosted, joined, his } = await busyPerson();
  expect((await refusal(ada.call(privacy.deleteAccount))).fields).toHaveProperty('password');
  await ada.call(privacy.deleteAccount, { body: { password: PASSWORD } });
  await world.jobsDone();

  expect((await refusal(ada.call(people.me))).status).toBe(401);
  expect(await world.db.selectFrom('users').select('id').where('id', '=', ada.id).execute()).toEqual([]);
  expect(readdirSync(joinPath(world.server.config.dataDir, 'media', ada.id))).toEqual([]);
  expect(await inbox(ben)).toContainEqual(
    expect.objectContaining({ kind: 'event_cancelled', subjectId: hosted.id, actor: null }),
  );
  expect(await show(cy, joined)).toMatchObject({ myStatus: 'joined', joinedCount: 2 });
  expect(await showPost(ben, his)).toMatchObject({ likeCount: 0, commentCount: 0 });
  const [thread, ...others] = (await ben.call(contract.chat.threads)).items;
  expect([thread.title, others, (await history(ben, thread)).map(({ text }) => text)]).toEqual([
    'Deleted account',
    [],
    [`From ${ben.email}`],
  ]);
  expect((await world.account('Ada')).id).not.toBe(ada.id);
});
