import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { changeEntry, clubOfTwo, entryOf, joinClub } from '../../../test/clubs';
import { inbox } from '../../../test/events';
import { uploadPhoto } from '../../../test/photos';
import { comment, feedOf, follow, post, settings, showPost } from '../../../test/social';
import { allPages, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { clubs, clubPosts, feed } = contract;

const texts = async (person, { id }, query) =>
  (await allPages(person, clubPosts.list, { params: { id }, query })).map(({ text }) => text);
const vote = (person, { id }, ...choices) =>
  person.call(clubPosts.vote, { params: { id }, body: { choices } });
const manage = (person, { id }, body) => person.call(clubPosts.manage, { params: { id }, body });
const POLL = { text: 'Which night?', poll: { options: ['Monday', 'Friday', 'Sunday'] } };

test("members get all of a club's posts, followers the public ones, and the writer's own followers none", async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  const [fan, friend] = await world.members('Fan', 'Friend');
  await fan.call(clubs.follow, { params });
  await member.call(clubs.follow, { params });
  await follow(friend, owner);
  await settings(owner, { isPrivate: true });
  await post(owner, { text: 'Mine' });
  await post(owner, { text: 'Open day', clubId: club.id, membersOnly: false });
  const inside = await post(owner, { text: 'Gate code', clubId: club.id });

  expect(await feedOf(member)).toEqual(['Gate code', 'Open day']);
  expect(await feedOf(owner)).toEqual(['Gate code', 'Open day', 'Mine']);
  expect([await feedOf(fan), await texts(fan, club)]).toEqual([['Open day'], ['Open day']]);
  expect(await feedOf(friend)).toEqual(['Mine']);
  expect((await friend.call(feed.byAuthor, { params: { id: owner.id } })).items).toHaveLength(1);
  await world.jobsDone();
  expect(await inbox(member)).toContainEqual(
    expect.objectContaining({
      kind: 'club_posted',
      subjectId: inside.id,
      subjectTitle: club.name,
      excerpt: 'Gate code',
    }),
  );
  expect(await inbox(fan)).toEqual([]);
});

test("outsiders, pending and removed members see nothing of a members' post", async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  const [outsider, pending] = await world.members('Out', 'Pending');
  await owner.call(clubs.edit, { params, body: { visibility: 'approval' } });
  await joinClub(pending, club);
  const inside = await post(owner, {
    ...POLL,
    clubId: club.id,
    mediaKeys: [(await uploadPhoto(owner)).key],
    pinned: true,
  });
  const photo = (await showPost(member, inside)).media[0].url;
  await world.jobsDone();
  await changeEntry(owner, await entryOf(owner, club, 'Ana'), { status: 'removed' });

  for (const person of [outsider, pending, member]) {
    for (const attempt of [showPost, comment, vote])
      expect((await refusal(attempt(person, inside))).status).toBe(404);
    expect([await texts(person, club), await feedOf(person)]).toEqual([[], []]);
    expect(JSON.stringify(await inbox(person))).not.toContain('Which night');
  }
  expect((await fetch(photo)).status).toBe(404);
});

test('pinned posts lead the first page and appear once, and at most five are pinned', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const posts = [];
  for (const text of 'abcdefg')
    posts.push(await post(owner, { text, clubId: club.id, pinned: text === 'b' }));
  expect((await texts(member, club, { limit: 2 })).join('')).toBe('bgfedca');
  expect((await refusal(manage(member, posts[0], { pinned: true }))).status).toBe(403);
  for (const one of posts.slice(2, 6)) await manage(owner, one, { pinned: true });
  expect((await refusal(manage(owner, posts[0], { pinned: true }))).code).toBe('too_many_pinned');
});

test('members vote once, may change their mind until it closes, and only staff see who chose what', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const outsider = await world.member('Out');
  const asked = await post(owner, { ...POLL, clubId: club.id, membersOnly: false });
  await vote(owner, asked, 1);
  await vote(member, asked, 0);
  expect((await vote(member, asked, 1)).poll).toMatchObject({
    voterCount: 2,
    options: [{ count: 0, mine: false }, { count: 2, mine: true }, { count: 0 }],
  });
  for (const choices of [[0, 1], [3]])
    expect((await refusal(vote(member, asked, ...choices))).status).toBe(400);
  expect((await refusal(vote(outsider, asked, 0))).status).toBe(403);

  const voters = (person) =>
    person.call(clubPosts.voters, { params: { id: asked.id }, query: { choice: 1 } });
  expect((await voters(owner)).items).toHaveLength(2);
  expect((await refusal(voters(member))).status).toBe(403);
  await manage(owner, asked, { pollClosed: true });
  expect((await refusal(vote(member, asked, 0))).code).toBe('poll_closed');

  const several = await post(owner, { ...POLL, poll: { ...POLL.poll, multiple: true }, clubId: club.id });
  expect((await vote(member, several, 0, 2)).poll).toMatchObject({
    voterCount: 1,
    options: [{ count: 1 }, { count: 0 }, { count: 1 }],
  });
});

test("only today's staff speak for a club, and its posts go with it", async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  expect((await refusal(post(member, { clubId: club.id }))).status).toBe(403);
  expect((await refusal(post(member, { membersOnly: true }))).status).toBe(400);
  const entry = await entryOf(owner, club, 'Ana');
  await changeEntry(owner, entry, { role: 'staff' });
  const hers = await post(member, { clubId: club.id });
  await changeEntry(owner, entry, { status: 'removed' });

  const edit = (person) => person.call(feed.edit, { params: { id: hers.id }, body: { text: 'Changed' } });
  expect((await refusal(edit(member))).status).toBe(404);
  expect((await edit(owner)).text).toBe('Changed');
  await comment(owner, hers, { text: 'Between us' });
  expect(JSON.stringify(await inbox(member))).not.toContain('Between us');
  await owner.call(clubs.delete, { params });
  expect((await refusal(showPost(owner, hers))).status).toBe(404);
});

test('after the plan ends, posts stay readable and members still vote, but nothing new is posted', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const asked = await post(owner, { ...POLL, clubId: club.id });
  world.advance(40 * 24 * 3_600_000);
  expect((await refusal(post(owner, { clubId: club.id }))).code).toBe('plan_required');
  expect((await vote(member, asked, 0)).poll.voterCount).toBe(1);
});
