import { contract, DAY_MS, distanceM } from '@fieldday/core';
import { expect, test } from 'vitest';
import { create, edit, inbox, join } from '../../../test/events';
import { block } from '../../../test/social';
import { wish } from '../../../test/wishes';
import { BERLIN, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { wishes, map, places } = contract;

const proposalsOf = async (person) =>
  (await world.jobsDone().then(() => person.call(wishes.proposals))).items;
const kinds = async (person) => (await world.jobsDone().then(() => inbox(person))).map(({ kind }) => kind);
const host = (person, { id }, body = {}) => person.call(wishes.host, { params: { id }, body });
const EVENINGS = { weekdays: [2, 4], times: ['evening'], level: 'intermediate' };
const ISLAND = { lat: 64.14, lng: -21.9 };

test('four wishes for padel become a proposal at the fairest venue, and then an event with the others invited', async () => {
  const [ada, ben, cy, di, late] = await world.members('Ada', 'Ben', 'Cy', 'Di', 'Late');
  for (const [name, lng] of [
    ['Far court', -21.96],
    ['Middle court', -21.9],
  ])
    await ada.call(places.saveVenue, { body: { name, lat: ISLAND.lat, lng, sports: ['padel'] } });
  await wish(ada, { ...EVENINGS, ...ISLAND, lng: -21.94 });
  await wish(ada, { ...EVENINGS, ...ISLAND });
  await wish(ben, { ...ISLAND, lng: -21.86 });
  await wish(cy, { ...EVENINGS, ...ISLAND, weekdays: [4, 5] });
  for (const unsuited of [{ level: 'beginner' }, { times: ['morning'] }, { lat: 64.4 }])
    await wish(late, { ...EVENINGS, ...ISLAND, ...unsuited });
  expect(await proposalsOf(ada)).toEqual([]);

  await wish(di, { ...EVENINGS, ...ISLAND });
  const [proposal] = await proposalsOf(ben);
  expect(proposal).toMatchObject({
    sport: 'padel',
    level: 'intermediate',
    startsAt: '2027-03-04T19:00:00.000Z',
    placeName: 'Middle court',
    peopleCount: 4,
  });
  expect([await kinds(ada), await proposalsOf(late), (await refusal(host(late, proposal))).status]).toEqual([
    ['game_proposed'],
    [],
    404,
  ]);

  const event = await host(ben, proposal);
  expect(event).toMatchObject({
    hostId: ben.id,
    capacity: 4,
    minimum: 4,
    placeName: 'Middle court',
    startsAt: proposal.startsAt,
  });
  expect((await refusal(host(ada, proposal))).code).toBe('already_hosted');
  expect([await kinds(cy), (await proposalsOf(cy))[0].eventId, (await join(cy, event)).myStatus]).toEqual([
    ['game_hosted'],
    event.id,
    'joined',
  ]);
});

test('people who block each other get no game together, and nobody gets a second proposal before the first has passed', async () => {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  await block(ada, ben);
  for (const person of [ada, ben]) await wish(person, { sport: 'squash', ...ISLAND });
  expect(await proposalsOf(ada)).toEqual([]);
  await wish(cy, { sport: 'squash', ...ISLAND });
  const [proposal] = await proposalsOf(cy);
  expect(proposal).toMatchObject({ atVenue: false, peopleCount: 2 });
  expect((await refusal(host(cy, proposal))).fields).toHaveProperty('placeName');

  await cy.call(wishes.pass, { params: { id: proposal.id } });
  await wish(cy, { sport: 'squash', ...ISLAND });
  await world.run('match-wishes');
  expect(await proposalsOf(cy)).toEqual([]);
  world.advance(10 * DAY_MS);
  await world.run('match-wishes');
  expect(await proposalsOf(cy)).toHaveLength(1);
});

test("the map shows others' wishes by area and without names, until they lapse or are met", async () => {
  const [ada, ben, coach, foe] = await world.members('Ada', 'Ben', 'Coach', 'Foe');
  const home = { lat: 52.5011, lng: 13.4012 };
  const mine = await wish(ada, { ...home, ...EVENINGS });
  await wish(ben, { ...home, weekdays: [4] });
  await wish(foe, home);
  await block(coach, foe);
  const pins = async (person) =>
    (await person.call(map.search, { query: { ...BERLIN, kinds: ['wishes'] } })).wishes;
  const [area] = await pins(coach);
  expect([area.count, area.sports, distanceM(area, home) > 500, distanceM(mine, home) > 100]).toEqual([
    2,
    ['padel'],
    true,
    true,
  ]);
  expect(JSON.stringify(area)).not.toContain(mine.id);

  const demand = async () => (await coach.call(wishes.demand, { query: BERLIN })).items;
  expect(await demand()).toMatchObject([
    { sport: 'padel', count: 2, freeCount: 2, startsAt: '2027-03-04T18:00:00.000Z' },
  ]);
  await join(ben, await create(world, coach, { sports: ['padel'] }));
  expect(await demand()).toMatchObject([{ count: 1 }]);
  world.advance(85 * DAY_MS);
  expect([await pins(coach), await demand(), (await ada.call(wishes.list)).items]).toEqual([[], [], [mine]]);
});

test('a new event alerts those whose wish it fits, once, and at most three times a day', async () => {
  const [ada, hal] = await world.members('Ada', 'Hal');
  await wish(ada, { sport: 'football', weekdays: [2], times: ['afternoon'], level: 'beginner' });
  const later = (hours) => ({ startsAt: world.inHours(hours), endsAt: world.inHours(hours + 1) });
  for (const unsuited of [{ sports: ['rugby'] }, { level: 'advanced' }, { lat: 52.6 }, later(30), later(48)])
    await create(world, hal, unsuited);
  const hidden = await create(world, hal, { visibility: 'link' });
  expect(await kinds(ada)).toEqual([]);

  await edit(hal, hidden, { visibility: 'public' });
  await edit(hal, hidden, { level: 'beginner' });
  await create(world, hal, { repeat: { everyWeeks: 1, until: '2027-03-30' } });
  expect(await kinds(ada)).toEqual(['wish_fits', 'wish_fits']);
  for (const _ of [1, 2]) await create(world, hal);
  expect(await kinds(ada)).toHaveLength(3);
});

test('a new wish shows the games that fit it already, a weekly one once, and none that is full, far or blocked', async () => {
  const [newcomer, organiser, blocked, other] = await world.members('New', 'Org', 'Blocked', 'Other');
  const town = { lat: 60.39, lng: 5.32 };
  const game = (by, title, more = {}) =>
    create(world, by, {
      title,
      sports: ['padel'],
      ...town,
      startsAt: '2027-03-04T18:00:00Z',
      endsAt: '2027-03-04T19:00:00Z',
      capacity: 4,
      ...more,
    });
  await game(organiser, 'Weekly', { repeat: { everyWeeks: 1, until: '2027-04-30' } });
  await game(organiser, 'Morning', { startsAt: '2027-03-04T08:00:00Z' });
  await game(organiser, 'Too hard', { level: 'advanced' });
  await game(organiser, 'Too far', { lat: 60.5 });
  await game(organiser, 'By link', { visibility: 'link' });
  await game(organiser, 'Tennis', { sports: ['tennis'] });
  await join(other, await game(organiser, 'Full', { capacity: 2 }));
  await game(blocked, 'Blocked');
  await block(newcomer, blocked);
  const titles = async () => (await newcomer.call(wishes.games)).items.map(({ title }) => title);
  expect(await titles()).toEqual([]);

  await wish(newcomer, { ...EVENINGS, ...town });
  await wish(newcomer, { ...EVENINGS, ...town, weekdays: [4] });
  expect(await titles()).toEqual(['Weekly']);
});

test('a proposal can be hosted as a weekly game', async () => {
  const pair = await world.members('Ada', 'Ben');
  const place = { lat: 69.65, lng: 18.96 };
  for (const person of pair) await wish(person, { sport: 'squash', ...place, ...EVENINGS });
  const [proposal] = await proposalsOf(pair[0]);
  const repeat = { everyWeeks: 1, until: '2027-04-30' };
  expect(await host(pair[0], proposal, { ...place, placeName: 'The hall', repeat })).toMatchObject({
    startsAt: proposal.startsAt,
    repeat: { everyWeeks: 1 },
    minimum: 2,
  });
});
