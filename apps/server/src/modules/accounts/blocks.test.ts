import { allRoutes, contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { addSession, changeEntry, entryOf, found, joinClub } from '../../../test/clubs';
import { link, subscribe } from '../../../test/coaching';
import { create, inbox, join, shareToken, show } from '../../../test/events';
import { sell } from '../../../test/market';
import { uploadPhoto } from '../../../test/photos';
import { block, comment, direct, eventThread, follow, like, post, report, say } from '../../../test/social';
import { connect } from '../../../test/socket';
import { logRun } from '../../../test/tracks';
import { BERLIN, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { people, events } = contract;

/** Two people tangled up in every way there is, in front of a third. */
async function tangle() {
  const [viewer, other, host] = await world.members('Viewer', 'Zebedee', 'Host');
  const [theirs, mine, neutral] = [
    await create(world, other),
    await create(world, viewer),
    await create(world, host),
  ];
  for (const [person, event] of [
    [viewer, theirs],
    [other, mine],
    [viewer, neutral],
    [other, neutral],
  ])
    await join(person, event);
  for (const [one, two] of [
    [viewer, other],
    [other, viewer],
    [viewer, host],
    [other, host],
    [host, other],
  ])
    await follow(one, two);

  const club = await found(host);
  for (const person of [viewer, other]) await joinClub(person, club);
  await changeEntry(host, await entryOf(host, club, 'Zebedee'), { role: 'staff' });
  const session = await addSession(world, other, club);
  await join(other, session);
  const poll = await post(other, { clubId: club.id, poll: { options: ['Yes', 'No'] } });

  const theirListing = await sell(other);
  const enquiry = await viewer.call(contract.listings.enquire, { params: { id: theirListing.id } });
  await say(other, { id: enquiry.threadId }, 'Still for sale');
  await viewer.call(contract.listings.favour, { params: { id: theirListing.id } });

  await subscribe(viewer);
  await link(viewer, other);
  const theirRun = await logRun(other, world.inHours(-2));
  const theirPost = await post(other, {
    activityId: theirRun.id,
    mediaKeys: [(await uploadPhoto(other)).key],
  });
  const posts = [await post(viewer), await post(host, { text: 'With a friend', eventId: theirs.id })];
  const theirComments = [];
  for (const target of posts) {
    await like(other, target);
    theirComments.push(await comment(other, target, { text: '@Viewer hello', mentionIds: [viewer.id] }));
  }
  const [pair, group] = [await direct(other, viewer), await eventThread(host, neutral)];
  await say(host, group, 'Welcome');
  const theirMessages = [await say(other, pair, 'Hello'), await say(other, group, 'Hello all')];
  const photoUrl = (await viewer.call(contract.feed.get, { params: { id: theirPost.id } })).media[0].url;
  return {
    viewer,
    other,
    host,
    theirs,
    mine,
    neutral,
    theirPost,
    theirRun,
    club,
    theirListing,
    enquiry,
    session,
    poll,
    posts,
    theirComments,
    pair,
    group,
    theirMessages,
    photoUrl,
    venue: await host.call(contract.places.saveVenue, { body: { name: 'The Cage', ...BERLIN } }),
    planned: await viewer.call(contract.plan.create, {
      body: { title: 'Kickabout', sport: 'football', date: '2027-03-02' },
    }),
    token: await shareToken(other, theirs),
  };
}

/** Every signed-in read in the contract, with each id that fits it. A new kind of route has to be added here. */
async function readEverything({ viewer, host, other, ...all }) {
  const ids = {
    users: [viewer, host, other],
    events: [all.theirs, all.mine, all.neutral, all.session],
    clubs: [all.club],
    listings: [all.theirListing],
    enquiries: [all.enquiry],
    // A block leaves these working.
    orders: [],
    fees: [],
    posts: [all.theirPost, all.poll, ...all.posts],
    threads: [all.pair, all.group],
    activities: [all.theirRun],
    'scheduled-sessions': [all.planned],
    // Only ever one's own.
    'activity-imports': [],
    analysis: [],
    coaching: [other],
    venues: [all.venue],
  };
  const replies = [];
  for (const { route } of allRoutes()) {
    if (route.method !== 'GET' || !['account', 'member'].includes(route.access) || route === people.blocked)
      continue;
    for (const { id } of route.params ? ids[route.path.split('/')[1]] : [{}]) {
      const reply = await viewer
        .call(route, {
          params: { id },
          query: {
            lat: 52.52,
            lng: 13.405,
            q: 'zeb',
            ...(/analysis|\/week|^\/clubs/.test(route.path) && { from: '2027-02-01', to: '2027-04-01' }),
          },
        })
        .catch(
          ({ status }) =>
            void expect(/\((staff|members)/.test(route.summary) ? [403, 404] : [404], route.path).toContain(
              status,
            ),
        );
      replies.push(`${route.path} ${JSON.stringify(reply)}`);
    }
  }
  return replies.filter((reply) => !reply.startsWith('/places'));
}

test.each(['the blocker', 'the blocked'])('%s sees nothing of the other, on any surface', async (side) => {
  const all = await tangle();
  const { viewer, other, host, group } = all;
  const traces = async () =>
    (await readEverything(all)).filter((reply) => reply.includes(other.id) || reply.includes('Zebedee'));
  expect((await traces()).length).toBeGreaterThan(15);

  await (side === 'the blocker' ? block(viewer, other) : block(other, viewer));
  expect(await traces()).toEqual([]);

  const attempts = [
    () => join(viewer, all.theirs),
    () => viewer.call(events.openShared, { params: { token: all.token } }),
    () => follow(viewer, other),
    () => like(viewer, all.theirPost),
    () => comment(viewer, all.theirPost),
    () => direct(viewer, other),
    () => say(viewer, all.pair, 'Hello?'),
    () => report(viewer, 'comment', all.theirComments[1]),
    () => report(viewer, 'message', all.theirMessages[1]),
  ];
  for (const attempt of attempts) expect((await refusal(attempt())).status).toBe(404);
  expect((await fetch(all.photoUrl)).status).toBe(404);
  expect(await viewer.call(people.get, { params: { id: host.id } })).toMatchObject({
    followerCount: 1,
    followingCount: 0,
  });
  expect(await viewer.call(contract.feed.get, { params: { id: all.posts[1].id } })).toMatchObject({
    likeCount: 0,
    commentCount: 0,
    event: null,
  });
  expect((await viewer.call(contract.chat.get, { params: { id: group.id } })).unreadCount).toBe(1);

  // Nor live: only the third person's message, sent last, comes through.
  await world.jobsDone();
  const [socket, theirSocket] = [await connect(world.url, viewer), await connect(world.url, other)];
  theirSocket.send({ type: 'typing', threadId: group.id });
  await say(other, group, 'Anyone?');
  await comment(other, all.posts[1], { text: '@Viewer again', mentionIds: [viewer.id] });
  await say(host, group, 'Last word');
  await expect.poll(() => socket.messages.length).toBeGreaterThan(1);
  expect(JSON.stringify([socket.messages, await inbox(viewer)])).not.toContain('Zebedee');
});

test("a block frees the seat that one held at the other's event, for the waitlist", async () => {
  const [host, blocked, waiting] = await world.members('Host', 'Blocked', 'Waiting');
  const event = await create(world, host, { capacity: 2 });
  await join(blocked, event);
  await join(waiting, event);
  await block(host, blocked);
  expect(await show(waiting, event)).toMatchObject({ myStatus: 'joined', joinedCount: 2, waitlistCount: 0 });
});

test('only the blocker sees the block listed, and only they can lift it', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  await block(ada, ben);
  expect((await ada.call(people.blocked)).items).toMatchObject([{ id: ben.id }]);
  expect((await ben.call(people.blocked)).items).toEqual([]);

  await ben.call(people.unblock, { params: { id: ada.id } });
  expect((await refusal(ben.call(people.get, { params: { id: ada.id } }))).status).toBe(404);
  await ada.call(people.unblock, { params: { id: ben.id } });
  expect((await ben.call(people.get, { params: { id: ada.id } })).displayName).toBe('Ada');
});
