import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { create, inbox, join } from '../../../test/events';
import { uploadPhoto } from '../../../test/photos';
import { feedOf, follow, post, settings, showPost } from '../../../test/social';
import { allPages, refusal, setUpWorld } from '../../../test/world';
import { indexNames } from './profiles';

const world = setUpWorld();
const { follows, people, feed, search } = contract;
const names = (list) => (list.items ?? list).map(({ displayName }) => displayName);
const about = ({ id }) => ({ params: { id } });

test('following is counted and listed on both sides, and announced once however often it is toggled', async () => {
  const [ada, ...fans] = await world.members('Ada', 'Ben', 'Cy', 'Di');
  for (const fan of fans) await follow(fan, ada);
  await fans[0].call(follows.unfollow, about(ada));
  expect(await follow(fans[0], ada)).toMatchObject({ myFollow: 'following', followerCount: 3 });

  expect(names(await allPages(ada, follows.followers, { ...about(ada), query: { limit: 2 } }))).toEqual([
    'Ben',
    'Cy',
    'Di',
  ]);
  expect(names(await ada.call(follows.following, about(fans[0])))).toEqual(['Ada']);
  expect(await ada.call(people.get, about(fans[0]))).toMatchObject({ followsMe: true, myFollow: null });
  expect(await inbox(ada)).toHaveLength(3);
  expect((await refusal(follow(ada, ada))).status).toBe(400);
});

test('a private profile opens only to approved followers, and closes again, files included', async () => {
  const [ada, ben] = [await world.member('Ada', { bio: 'Left back' }), await world.member('Ben')];
  await settings(ada, { isPrivate: true });
  const secret = await post(ada, { mediaKeys: [(await uploadPhoto(ada)).key] });
  async function expectClosed() {
    expect(await ben.call(people.get, about(ada))).toMatchObject({ bio: '', sports: [] });
    expect([await feedOf(ben), (await ben.call(feed.byAuthor, about(ada))).items]).toEqual([[], []]);
    for (const [route, subject] of [
      [feed.get, secret],
      [feed.like, secret],
      [feed.comments, secret],
      [follows.followers, ada],
    ]) {
      expect((await refusal(ben.call(route, about(subject)))).status).toBe(404);
    }
  }

  expect((await follow(ben, ada)).myFollow).toBe('requested');
  await expectClosed();
  expect(names(await ada.call(follows.requests))).toEqual(['Ben']);
  await ada.call(follows.approve, about(ben));
  expect([await feedOf(ben), (await inbox(ben))[0].kind]).toEqual([['Good game'], 'follow_approved']);
  const { url } = (await showPost(ben, secret)).media[0];
  expect((await fetch(url)).status).toBe(200);

  await ada.call(follows.remove, about(ben));
  await expectClosed();
  expect((await fetch(url)).status).toBe(404);
  expect((await fetch(url.replace(`for=${ben.id}`, 'for=anyone'))).status).toBe(403);
});

test('opening a profile approves who was waiting, and other settings are kept', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  await settings(ada, { isPrivate: true, units: 'imperial', theme: 'dark' });
  await follow(ben, ada);
  expect((await settings(ada, { isPrivate: false })).profile).toMatchObject({
    followerCount: 1,
    units: 'imperial',
    theme: 'dark',
    weekStart: 'auto',
  });
});

test('people are found by any word of their name, without case or accents, those one follows first', async () => {
  const viewer = await world.member('Viewer');
  await world.member('A', { displayName: 'Zoë Müller' });
  await follow(viewer, await world.member('B', { displayName: 'Anna-Lena Mullerova' }));
  const find = async (q) => names(await viewer.call(search.people, { query: { q } }));
  expect(await find('MULL')).toEqual(['Anna-Lena Mullerova', 'Zoë Müller']);
  expect(await find('zoe mü')).toEqual(['Zoë Müller']);

  // As for profiles that were stored before there was a search.
  await world.db.updateTable('profiles').set({ searchKey: '' }).execute();
  await indexNames(world.server.context());
  expect(await find('lena')).toEqual(['Anna-Lena Mullerova']);
});

test('suggestions give people from shared events, then from shared sports, each with the reason', async () => {
  const [viewer, followed, hidden] = await world.members('Viewer', 'Followed', 'Private', 'Footballer');
  const host = await world.member('Host', { sports: ['golf'] });
  await world.member('Golfer', { sports: ['golf'] });
  await join(viewer, await create(world, host));
  await follow(viewer, followed);
  await settings(hidden, { isPrivate: true });
  expect((await viewer.call(search.suggestions)).items).toMatchObject([
    { displayName: 'Host', sharedEvent: 'Five-a-side', sharedSport: null },
    { displayName: 'Footballer', sharedEvent: null, sharedSport: 'football' },
    { displayName: 'Golfer', sharedEvent: null, sharedSport: null },
    { displayName: 'Private', sharedEvent: null, sharedSport: null },
  ]);
});
