import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { create } from '../../../test/events';
import { uploadPhoto } from '../../../test/photos';
import { profileOf, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { people, media } = contract;
const save = (person, fields) =>
  person.call(people.saveProfile, { body: { ...profileOf('Ada'), ...fields } });

test('an account has no profile until onboarding, and cannot host before it', async () => {
  const ada = await world.account('Ada');
  expect((await ada.call(people.me)).profile).toBeNull();
  expect(await refusal(create(world, ada))).toMatchObject({ status: 403, code: 'profile_required' });
  expect((await save(ada, { ageConfirmed: true })).profile).toMatchObject(profileOf('Ada'));
  expect((await world.db.selectFrom('profiles').selectAll().executeTakeFirst()).ageConfirmedAt).toEqual(
    world.now,
  );
});

test('someone who says they are under 16 gets no profile', async () => {
  const { fields } = await refusal(save(await world.account('Ada'), { ageConfirmed: false }));
  expect(fields.ageConfirmed).toContain('16 and over');
});

test("nobody else sees one's home or address", async () => {
  const ada = await world.member('Ada', { homeName: 'Berlin', bio: 'Left back' });
  const seen = await (await world.member('Ben')).call(people.get, { params: { id: ada.id } });
  expect(seen.bio).toBe('Left back');
  expect(JSON.stringify(seen)).not.toMatch(/home|Berlin|52\.52|@|timeZone/);
});

test('optional fields that are left out keep their value', async () => {
  const ada = await world.member('Ada', { bio: 'Left back' });
  expect((await save(ada, { displayName: '  Ada   L. ' })).profile).toMatchObject({
    displayName: 'Ada L.',
    bio: 'Left back',
  });
});

test('lengths count visible characters, under a cap on size', async () => {
  const ada = await world.account('Ada');
  const family = '👨‍👩‍👧‍👦';
  expect((await save(ada, { displayName: family.repeat(40) })).profile.displayName).toBe(family.repeat(40));
  for (const displayName of [
    family.repeat(41),
    family,
    '\u200b\u200b\u200b',
    `ab${'\u0301'.repeat(2000)}`,
    'a\0b',
    'a\ud800b',
  ]) {
    expect((await refusal(save(ada, { displayName }))).fields).toHaveProperty('displayName');
  }
});

test('an avatar is shown to others, and a replaced one is removed from disk', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const first = await uploadPhoto(ada);
  await save(ada, { avatarKey: first.key });
  await save(ada, { avatarKey: first.key });
  const { avatarUrl } = await ben.call(people.get, { params: { id: ada.id } });
  expect((await fetch(avatarUrl)).headers.get('content-type')).toBe('image/jpeg');

  await save(ada, { avatarKey: (await uploadPhoto(ada)).key });
  await world.jobsDone();
  expect(existsSync(join(world.server.config.dataDir, first.key))).toBe(false);
  expect((await save(ada, { avatarKey: null })).profile.avatarUrl).toBeNull();
});

test('an address without a signature opens a picture in use, and no other file', async () => {
  const ada = await world.member('Ada');
  const [avatar, posted, unused] = [await uploadPhoto(ada), await uploadPhoto(ada), await uploadPhoto(ada)];
  await save(ada, { avatarKey: avatar.key });
  await ada.call(contract.feed.create, { body: { text: 'Look', mediaKeys: [posted.key] } });
  const statusOf = async ({ key }, query = '') => (await fetch(`${world.url}/${key}${query}`)).status;
  expect([await statusOf(avatar), await statusOf(posted), await statusOf(unused)]).toEqual([200, 404, 404]);
  for (const reader of ['anyone', ada.id]) expect(await statusOf(posted, `?for=${reader}`)).toBe(403);

  await save(ada, { avatarKey: null });
  expect(await statusOf(avatar)).toBe(404);
});

test("nobody can use another person's upload, or one that never arrived", async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const unfinished = await ada.call(media.startUpload, { body: { type: 'image' } });
  for (const { key } of [await uploadPhoto(ben), unfinished]) {
    expect((await refusal(save(ada, { displayName: 'Changed', avatarKey: key }))).fields).toHaveProperty(
      'avatarKey',
    );
  }
  expect((await ada.call(people.me)).profile.displayName).toBe('Ada');
});
