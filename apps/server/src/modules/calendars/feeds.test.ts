import { contract, DAY_MS } from '@fieldday/core';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { makeFeed, readFeed } from '../../../test/calendars';
import { addSession, addTeam, changeEntry, clubOfTwo, entryOf, joinClub, reply } from '../../../test/clubs';
import { cancel, create, edit, join, leave } from '../../../test/events';
import { exportedText } from '../../../test/exports';
import { block } from '../../../test/social';
import { PASSWORD, profileOf, refusal, setUpWorld } from '../../../test/world';
import { transact } from '../../platform/context';
import { setSuspended } from '../accounts';
import { withdrawFromEvents } from '../events';

const world = setUpWorld();
const { calendars, clubs, plan, privacy, people } = contract;

const titles = async (feed) => (await readFeed(feed)).map(({ summary }) => summary).sort();
const feedsOf = async (person) => (await person.call(calendars.feeds)).items;
const suspend = ({ id }) =>
  transact(world.server.context(), async (tx) => {
    await setSuspended(tx, id, true);
    await withdrawFromEvents(tx, id);
  });

test('another parser reads back awkward text, and the feed follows a change and a cancellation', async () => {
  const name = 'Rovers; Ünited, \\ Co';
  const { owner, member, club } = await clubOfTwo(world, { name });
  const title = `Cup; final, "A\\B" ${'⚽️ü🏳️‍🌈'.repeat(12)}`;
  const description = `Bring:\nboots\nEND:VEVENT\nBEGIN:VEVENT\nC:\\new ${'日本語'.repeat(60)}`;
  const session = await addSession(world, owner, club, {
    title,
    description,
    placeName: 'Pitch 2, "North"; gate',
  });
  const feed = await makeFeed(member, { clubId: club.id });
  const first = {
    uid: session.id,
    sequence: 0,
    summary: title,
    description,
    location: 'Pitch 2, "North"; gate',
    status: 'CONFIRMED',
    geo: [52.52, 13.405],
    start: '2027-03-02T12:00:00Z',
    end: '2027-03-02T14:00:00Z',
  };
  expect(await readFeed(feed)).toEqual([first]);

  const response = await fetch(feed.url);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  const text = await response.text();
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || /[\r\n]/.test(line))).toEqual(
    [],
  );
  expect(new ICAL.Component(ICAL.parse(text)).getFirstPropertyValue('x-wr-calname')).toContain('Ünited');

  await edit(owner, session, { startsAt: world.inHours(25) });
  const moved = { ...first, sequence: 1, start: '2027-03-02T13:00:00Z' };
  expect(await readFeed(feed)).toEqual([moved]);
  await cancel(owner, session);
  expect(await readFeed(feed)).toEqual([{ ...moved, sequence: 2, status: 'CANCELLED' }]);
  world.advance(92 * DAY_MS);
  expect(await readFeed(feed)).toEqual([]);
});

test("a team's feed has its sessions and the whole club's, and goes with the team", async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const [firsts, seconds] = [await addTeam(owner, club, 'Firsts'), await addTeam(owner, club, 'Seconds')];
  await addSession(world, owner, club, { title: 'Party' });
  await addSession(world, owner, club, { title: 'Firsts train', teamId: firsts.id });
  const feeds = [];
  for (const teamId of [undefined, firsts.id, seconds.id])
    feeds.push(await makeFeed(member, { clubId: club.id, teamId }));
  expect(await Promise.all(feeds.map(titles))).toEqual([
    ['Firsts train', 'Party'],
    ['Firsts train', 'Party'],
    ['Party'],
  ]);
  await owner.call(clubs.deleteTeam, { params: { id: seconds.id } });
  expect(await readFeed(feeds[2])).toBe(404);
  expect((await refusal(makeFeed(member, { clubId: club.id, teamId: seconds.id }))).fields).toHaveProperty(
    'teamId',
  );
  expect((await refusal(makeFeed(member, { teamId: firsts.id }))).fields).toHaveProperty('clubId');
  await owner.call(clubs.delete, { params: { id: club.id } });
  expect(await feedsOf(member)).toEqual([]);
});

test("the whole schedule has one's games, one's own and one's juniors' sessions, and nothing declined", async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const [kids, others] = [await addTeam(owner, club, 'U10'), await addTeam(owner, club, 'Veterans')];
  await joinClub(member, club, { juniorName: 'Mia' });
  const [ana, mia] = [await entryOf(owner, club, 'Ana'), await entryOf(owner, club, 'Mia')];
  await changeEntry(owner, mia, { teamIds: [kids.id] });
  const training = await addSession(world, owner, club, { title: 'U10 training', teamId: kids.id });
  await addSession(world, owner, club, { title: 'Not theirs', teamId: others.id });
  await addSession(world, owner, club, { title: 'Coached', teamId: others.id, coachId: ana.id });
  await create(world, member, { title: 'Hosted' });
  await create(world, owner, { title: 'Not joined' });
  const [joined, full] = [
    await create(world, owner, { title: 'Joined' }),
    await create(world, owner, { title: 'Full', capacity: 2 }),
  ];
  await join(await world.member('Ben'), full);
  for (const game of [joined, full]) await join(member, game);

  const feed = await makeFeed(member);
  expect(await titles(feed)).toEqual([
    'Coached',
    'Full (waitlist)',
    'Hosted',
    'Joined',
    'U10 training (Mia)',
  ]);
  await reply(member, training, mia, false);
  await leave(member, joined);
  expect(await titles(feed)).toEqual(['Coached', 'Full (waitlist)', 'Hosted']);
});

test('planned training keeps its clock time, or takes the day, and its sequence rises with each change', async () => {
  const ana = await world.member('Ana');
  const add = (body) => ana.call(plan.create, { body });
  const run = await add({ title: 'Tempo', date: '2027-03-30', time: '18:30', durationSec: 2700 });
  await add({ title: 'Stretch', date: '2027-03-31' });
  const feed = await makeFeed(ana);
  expect(await readFeed(feed)).toMatchObject([
    { uid: run.id, sequence: 0, start: '2027-03-30T16:30:00Z', end: '2027-03-30T17:15:00Z' },
    { summary: 'Stretch', start: '2027-03-31', end: '2027-04-01' },
  ]);
  await ana.call(plan.edit, { params: { id: run.id }, body: { time: '19:00' } });
  expect((await readFeed(feed))[0]).toMatchObject({ sequence: 1, start: '2027-03-30T17:00:00Z' });
  await ana.call(people.saveProfile, { body: { ...profileOf('Ana'), timeZone: 'Europe/London' } });
  expect((await readFeed(feed))[0]).toMatchObject({ sequence: 2, start: '2027-03-30T18:00:00Z' });
});

test('outsiders and pending members get no address, and a removed member an empty calendar', async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  await owner.call(clubs.edit, { params, body: { visibility: 'approval' } });
  const [outsider, pending] = await world.members('Olga', 'Pia');
  await joinClub(pending, club);
  const team = await addTeam(owner, club, 'Firsts');
  const ana = await entryOf(owner, club, 'Ana');
  await reply(member, await addSession(world, owner, club), ana, true);
  for (const person of [outsider, pending]) {
    expect((await refusal(makeFeed(person, { clubId: club.id }))).status).toBe(403);
    expect(await readFeed(await makeFeed(person))).toEqual([]);
  }
  const feeds = [
    await makeFeed(member),
    await makeFeed(member, { clubId: club.id }),
    await makeFeed(member, { clubId: club.id, teamId: team.id }),
  ];
  for (const feed of feeds) expect(await titles(feed)).toEqual(['Training']);
  world.advance(2 * DAY_MS);
  await addSession(world, owner, club);
  await changeEntry(owner, ana, { status: 'removed' });
  for (const feed of feeds) expect(await readFeed(feed)).toEqual([]);
  expect((await feedsOf(member)).map(({ paused }) => paused)).toEqual([false, true, true]);
});

test("a block takes a host's games out, a suspended host's too, and a suspended holder's address stops", async () => {
  const [ana, ben, cem] = await world.members('Ana', 'Ben', 'Cem');
  await join(ana, await create(world, ben, { title: 'With Ben' }));
  await join(ana, await create(world, cem, { title: 'With Cem' }));
  const feed = await makeFeed(ana);
  await block(ben, ana);
  expect(await titles(feed)).toEqual(['With Cem']);
  await suspend(cem);
  expect(await titles(feed)).toEqual([]);
  await suspend(ana);
  expect(await readFeed(feed)).toBe(404);
});

test('an address is personal, opens nothing else, stays out of logs, and only its holder revokes it', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const scope = { clubId: club.id };
  const [feed, owners] = [await makeFeed(member, scope), await makeFeed(owner, scope)];
  expect(await makeFeed(member, scope)).toEqual(feed);
  expect(owners.url).not.toBe(feed.url);
  const token = feed.url.split('/').at(-2);
  const [key, signature] = token.split('.');
  expect((await refusal(world.as({ token }).call(calendars.feeds))).status).toBe(401);
  expect(await readFeed({ url: feed.url.replace(token, key) })).toBe(404);

  await owner.call(calendars.revokeFeed, { params: { id: feed.id } });
  expect(await readFeed(feed)).toEqual([]);
  expect((await feedsOf(member))[0].lastReadAt).toBe(world.now.toISOString());
  await member.call(calendars.revokeFeed, { params: { id: feed.id } });
  expect((await makeFeed(member, scope)).url).not.toBe(feed.url);
  expect([await readFeed(feed), await readFeed(owners)]).toEqual([404, []]);
  expect(world.server.logs.filter((line) => line.includes(key) || line.includes(signature))).toEqual([]);
});

test("feeds outlast the club's plan", async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  await addSession(world, owner, club);
  world.advance(40 * DAY_MS);
  expect((await member.call(clubs.get, { params })).readOnly).toBe(true);
  expect(await titles(await makeFeed(member, { clubId: club.id }))).toEqual(['Training']);
});

test('an export lists feeds without their addresses, and deleting the account ends them', async () => {
  const ana = await world.member('Ana');
  const feed = await makeFeed(ana);
  const text = await exportedText(ana);
  expect(text).toContain('calendarFeeds');
  expect(text).not.toContain(feed.url.split('/').at(-2).split('.')[0]);
  await ana.call(privacy.deleteAccount, { body: { password: PASSWORD } });
  expect(await readFeed(feed)).toBe(404);
});
