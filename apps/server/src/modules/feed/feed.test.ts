import { readFileSync } from 'node:fs';
import { contract } from '@fieldday/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { expect, test } from 'vitest';
import { create, inbox } from '../../../test/events';
import { upload, uploadPhoto } from '../../../test/photos';
import { comment, feedOf, follow, like, post, settings, showPost } from '../../../test/social';
import { allPages, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { feed } = contract;
const about = ({ id }) => ({ params: { id } });

test("the feed holds one's own posts and those of people one follows, newest first", async () => {
  const [ada, ben, stranger] = await world.members('Ada', 'Ben', 'Stranger');
  await follow(ada, ben);
  for (const [author, text] of [
    [ben, 'one'],
    [stranger, 'two'],
    [ada, 'three'],
  ])
    await post(author, { text });
  expect(await feedOf(ada)).toEqual(['three', 'one']);
});

test('five posts of one instant, read two a page while more arrive and go, come once each', async () => {
  const ada = await world.member('Ada');
  for (const text of 'abcde') await post(ada, { text });
  const seen = [];
  for (let cursor = ''; cursor !== null; ) {
    const page = await ada.call(feed.home, { query: { cursor, limit: 2 } });
    seen.push(...page.items.map(({ text }) => text));
    cursor = page.next;
    await post(ada, { text: 'newer' });
    await ada.call(feed.delete, about(page.items.at(-1)));
  }
  expect(seen.join('')).toBe('edcba');
});

test.each([3, 600])(
  'with %i followees, however active, the pages are exactly their posts',
  async (followees) => {
    const viewer = await world.member('Viewer');
    const people = Array.from({ length: 700 }, () => uuid());
    await sql`insert into users (id, created_at) select unnest(${people}::uuid[]), now()`.execute(world.db);
    await sql`insert into profiles (user_id, display_name, sports, home_lat, home_lng, time_zone, created_at) select unnest(${people}::uuid[]), 'P', '{}', 0, 0, 'UTC', now()`.execute(
      world.db,
    );
    await sql`insert into follows select ${viewer.id}, unnest(${people.slice(0, followees)}::uuid[]), true, now()`.execute(
      world.db,
    );
    // Followees post early and late, with a long silence between, in which only a stranger does.
    const some = (seed) => fc.sample(fc.oneof(fc.nat(4), fc.nat(699)), { seed, numRuns: 60 });
    const posts = [...some(1), ...Array(5200).fill(699), ...some(2)].map((author) => ({
      id: uuid(),
      author,
    }));
    await sql`insert into posts (id, author_id, text, mention_ids, created_at)
    select unnest(${posts.map(({ id }) => id)}::uuid[]), unnest(${posts.map(({ author }) => people[author])}::uuid[]), 'x', '{}', now()`.execute(
      world.db,
    );

    const read = await allPages(viewer, feed.home, { query: { limit: 7 } });
    expect(read.map(({ id }) => id)).toEqual(
      posts
        .filter(({ author }) => author < followees)
        .map(({ id }) => id)
        .reverse(),
    );
  },
);

test('a post keeps its photos in order, its mood and its event', async () => {
  const ada = await world.member('Ada');
  const mediaKeys = [
    (await uploadPhoto(ada)).key,
    (await uploadPhoto(ada)).key,
    (await uploadPhoto(ada)).key,
  ].reverse();
  const { id: eventId } = await create(world, ada);
  const made = await post(ada, { text: '', mediaKeys, mood: 'Proud', eventId });
  expect(made).toMatchObject({
    mood: 'Proud',
    event: { id: eventId },
    media: mediaKeys.map((key) => ({ key })),
  });
});

test("a post is refused when it is empty, mixes a video with photos, or uses what isn't free for it", async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const video = await upload(
    ada,
    readFileSync(new URL('../../../test/files/clip.webm', import.meta.url)),
    {},
    'video',
  );
  const [used, spare, bens] = [await uploadPhoto(ada), await uploadPhoto(ada), await uploadPhoto(ben)];
  await post(ada, { mediaKeys: [used.key] });
  const closed = await create(world, ben, { visibility: 'link' });
  for (const body of [
    { text: ' ' },
    { text: 'x'.repeat(2001) },
    { mediaKeys: [video.key, spare.key] },
    { mediaKeys: [used.key] },
    { mediaKeys: [bens.key] },
    { eventId: closed.id },
  ]) {
    expect(Object.keys((await refusal(post(ada, body))).fields)).toEqual(Object.keys(body));
  }
  expect((await post(ada, { mediaKeys: [video.key] })).media).toMatchObject([{ type: 'video' }]);
  expect(await feedOf(ada)).toHaveLength(2);
});

test('a like counts once, and tells the author once', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const made = await post(ada);
  await Promise.all([like(ben, made), like(ben, made)]);
  expect(await ben.call(feed.unlike, about(made))).toMatchObject({ likeCount: 0, liked: false });
  expect(await like(ben, made)).toMatchObject({ likeCount: 1, liked: true });
  expect((await ada.call(feed.likers, about(made))).items).toMatchObject([{ id: ben.id }]);
  expect(await inbox(ada)).toMatchObject([{ kind: 'post_liked', subjectId: made.id }]);
});

test("a comment is edited by its author, deleted by them or the post's, and then leaves the inbox", async () => {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  const made = await post(ada);
  const [first, second] = [await comment(ben, made), await comment(cy, made, { text: 'Rude' })];
  expect((await refusal(ada.call(feed.editComment, { ...about(first), body: { text: 'No' } }))).status).toBe(
    403,
  );
  expect((await refusal(cy.call(feed.deleteComment, about(first)))).status).toBe(403);
  await ben.call(feed.editComment, { ...about(first), body: { text: 'Very well played' } });
  await ada.call(feed.deleteComment, about(second));

  expect((await cy.call(feed.comments, about(made))).items).toMatchObject([
    { text: 'Very well played', edited: true },
  ]);
  expect((await showPost(cy, made)).commentCount).toBe(1);
  expect(await inbox(ada)).toMatchObject([
    { kind: 'post_commented', actor: { id: ben.id }, excerpt: 'Very well played' },
  ]);
});

test('a mention tells only someone who is named and can see the post, and an edit only the newly named', async () => {
  const [ada, ben, cy, outsider] = await world.members('Ada', 'Ben', 'Cy', 'Outsider');
  for (const person of [ben, cy]) await follow(person, ada);
  await settings(ada, { isPrivate: true });
  const mentionIds = [ben.id, cy.id, outsider.id];
  const made = await post(ada, { text: 'With @Ben and @Outsider', mentionIds });
  expect(await inbox(cy)).toEqual([]);

  await ada.call(feed.edit, { ...about(made), body: { text: 'With @Ben and @Cy', mentionIds } });
  for (const person of [ben, cy])
    expect(await inbox(person)).toMatchObject([{ kind: 'mentioned', subjectId: made.id }]);
  expect(await inbox(outsider)).toEqual([]);
});

test('only its author edits or deletes a post, and deleting takes its files and notifications', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const made = await post(ada, { mood: 'Happy', mediaKeys: [(await uploadPhoto(ada)).key] });
  await comment(ben, made);
  expect(await refusal(ben.call(feed.edit, { ...about(made), body: { text: 'Mine' } }))).toMatchObject({
    status: 403,
    message: "You can't edit this.",
  });
  expect((await refusal(ben.call(feed.delete, about(made)))).status).toBe(403);
  expect(await ada.call(feed.edit, { ...about(made), body: { text: 'Great game' } })).toMatchObject({
    text: 'Great game',
    mood: 'Happy',
    edited: true,
  });

  await ada.call(feed.delete, about(made));
  expect([(await fetch(made.media[0].url)).status, await inbox(ada), await feedOf(ada)]).toEqual([
    404,
    [],
    [],
  ]);
});
