import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { addSession, addTeam, clubOfTwo, entryOf, found, joinClub, reply } from '../../../test/clubs';
import { assign, link, pair } from '../../../test/coaching';
import { create, join, shareToken } from '../../../test/events';
import { block } from '../../../test/social';
import { logRun } from '../../../test/tracks';
import { planRun, setSwitches, weekOf } from '../../../test/week';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { week, coaching, events, clubs } = contract;

test("games, club sessions and the plan add up to each day's planned load, beside what was done", async () => {
  const { owner, member, club } = await clubOfTwo(world);
  await join(member, await create(world, owner));
  await addSession(world, owner, club, { startsAt: world.inHours(48), endsAt: world.inHours(49) });
  await addSession(world, owner, club, { teamId: (await addTeam(owner, club, 'Others')).id });
  await planRun(member, '2027-03-01', { durationSec: 3600, effort: 3 });
  await logRun(member, world.inHours(-2));

  const { events: shown, days, warnings } = await weekOf(member);
  expect(shown).toMatchObject([
    { title: 'Five-a-side', day: '2027-03-02', time: '13:00', part: 'going', isMatch: true, load: 158 },
    { title: 'Training', part: 'invited', isMatch: false, load: 0 },
  ]);
  expect(days.slice(0, 3)).toMatchObject([
    { planned: 37, actual: 24 },
    { planned: 158, actual: 0 },
    { planned: 0, actual: 0 },
  ]);
  expect(warnings).toEqual([]);
});

test("a game that is moved leaves its players' week for the new one", async () => {
  const [host, ada] = await world.members('Host', 'Ada');
  const event = await create(world, host);
  await join(ada, event);
  const gamesIn = async (from, to) => (await ada.call(week.get, { query: { from, to } })).events.length;
  for (const [hours, expected] of [
    [240, [0, 1]],
    [30, [1, 0]],
  ]) {
    const body = { startsAt: world.inHours(hours), endsAt: world.inHours(hours + 1) };
    await host.call(events.edit, { params: { id: event.id }, body });
    expect([await gamesIn('2027-03-01', '2027-03-07'), await gamesIn('2027-03-08', '2027-03-14')]).toEqual(
      expected,
    );
  }
});

test('a hard session warns on the day before a match and earlier on its day, across the end of a week too', async () => {
  const ana = await world.member('Ana');
  await create(world, ana, { startsAt: '2027-03-08T17:00:00Z', endsAt: '2027-03-08T18:00:00Z' });
  for (const [title, date, time] of [
    ['Two days before', '2027-03-06'],
    ['The day before', '2027-03-07'],
    ['That morning', '2027-03-08', '08:00'],
    ['Afterwards', '2027-03-08', '21:00'],
  ])
    await planRun(ana, date, { title, time, effort: 8 });
  const warned = async (span) => (await weekOf(ana, span)).warnings.map(({ title }) => title);
  expect(await warned()).toEqual(['The day before']);
  expect(await warned({ from: '2027-03-08', to: '2027-03-14' })).toEqual(['That morning']);
});

test("an event falls on the athlete's own day", async () => {
  const kiri = await world.member('Kiri', { timeZone: 'Pacific/Auckland' });
  await create(world, kiri);
  expect((await weekOf(kiri)).events).toMatchObject([{ day: '2027-03-03', time: '01:00' }]);
});

test('a coach sees events only with consent, which ends with the coaching', async () => {
  const { coach, client } = await pair(world);
  await create(world, client);
  await assign(coach, client, '2027-03-01', { effort: 8 });
  const asCoach = () => weekOf(coach, { userId: client.id });
  const hidden = { showsEvents: false, events: [], warnings: [] };
  expect(await asCoach()).toMatchObject(hidden);
  expect((await asCoach()).days[1].planned).toBe(0);

  await setSwitches(client, { sharesWithCoach: true });
  expect(await asCoach()).toEqual(await weekOf(client));
  expect((await asCoach()).warnings).toHaveLength(1);

  await client.call(coaching.leaveCoach);
  expect((await refusal(asCoach())).status).toBe(404);
  expect((await refusal(setSwitches(client, { sharesWithCoach: true }))).code).toBe('no_coach');
  await link(coach, client);
  expect(await asCoach()).toMatchObject(hidden);
  expect((await client.call(week.switches)).sharesWithCoach).toBe(false);
});

test("a coach never learns a private event's name or place, a blocked host's, or anything of a junior", async () => {
  const { coach, client } = await pair(world);
  const [max, zed] = await world.members('Max', 'Zed');
  await setSwitches(client, { sharesWithCoach: true });
  const secret = await create(world, client, {
    title: 'Secret garden',
    placeName: 'Secret',
    visibility: 'link',
  });
  await coach.call(events.openShared, { params: { token: await shareToken(client, secret) } });
  await join(client, await create(world, zed, { title: 'Secret of Zed' }));
  await block(zed, coach);
  const club = await found(max);
  await joinClub(client, club);
  const team = await addTeam(max, club, 'Under nines');
  await client.call(clubs.join, { params: { id: club.id }, body: { juniorName: 'Secret Junior' } });
  const juniors = await addSession(world, max, club, { title: 'Secret juniors', teamId: team.id });
  await reply(client, juniors, await entryOf(max, club, 'Secret Junior'), true);
  await addSession(world, max, club, { title: 'Secret training' });

  const seen = await weekOf(coach, { userId: client.id });
  expect(JSON.stringify(seen)).not.toMatch(/Secret|The park/);
  expect(seen.events.map(({ id, title }) => [id, title])).toEqual([
    [null, 'Football match'],
    [null, 'Football match'],
    [null, 'Football club session'],
  ]);
});

test("a stranger's week and too long a span are refused", async () => {
  const [ana, ben] = await world.members('Ana', 'Ben');
  expect((await refusal(weekOf(ben, { userId: ana.id }))).status).toBe(404);
  for (const to of ['2027-06-01', '2027-02-01'])
    expect((await refusal(weekOf(ana, { to }))).fields).toHaveProperty('to');
});
