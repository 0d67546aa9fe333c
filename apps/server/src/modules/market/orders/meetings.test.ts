import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { addSession, clubOfTwo, joinClub } from '../../../../test/clubs';
import { cancel, create, edit, inbox, join, leave } from '../../../../test/events';
import { ADDRESS, act, buy, order, sell, showListing, showOrder } from '../../../../test/market';
import { block } from '../../../../test/social';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();

const offered = async (buyer, listing) =>
  (await act(buyer, 'meetings', listing)).items.map(({ title }) => title);

async function game(host, players, fields) {
  const event = await create(world, host, fields);
  for (const player of players) await join(player, event);
  return event;
}

async function arranged() {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  const event = await game(cy, [ada, ben]);
  const paid = await buy(ben, await sell(ada), { eventId: event.id });
  const states = () =>
    Promise.all([ada, ben].map(async (person) => (await showOrder(person, paid)).meeting?.state));
  return { ada, ben, cy, event, paid, states };
}

test('checkout offers the coming events in which both have a seat, and takes no other', async () => {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  const at = (hours) => ({ startsAt: world.inHours(hours), endsAt: world.inHours(hours + 1) });
  const later = await game(ada, [ben], { title: 'Later', ...at(72) });
  await game(cy, [ada, ben], { title: 'Sooner' });
  const others = [
    await game(cy, [ada], { title: 'Hers' }),
    await game(cy, [ben], { title: 'His' }),
    await game(cy, [ben, ada], { title: 'She waits', capacity: 2 }),
    await game(cy, [ada, ben], { title: 'Far off', ...at(15 * 24) }),
    await cancel(cy, await game(cy, [ada, ben], { title: 'Cancelled' }), {}),
  ];
  const listing = await sell(ada, { postageCents: 0 });
  expect(await offered(ben, listing)).toEqual(['Sooner', 'Later']);
  expect(await offered(ben, await sell(ada, { pickup: false, postageCents: 0 }))).toEqual([]);
  for (const body of [...others.map(({ id }) => ({ eventId: id })), { eventId: later.id, address: ADDRESS }])
    expect((await refusal(order(ben, listing, body))).fields).toHaveProperty('eventId');
  expect((await showListing(ben, listing)).status).toBe('active');
});

test('a taster never learns who is in a club session, as buyer or as seller', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const taster = await world.member('Tia');
  const session = await addSession(world, owner, club, { visibility: 'public' });
  for (const person of [member, taster]) await join(person, session);
  const [theirs, tasters] = [await sell(member), await sell(taster)];
  expect([await offered(taster, theirs), await offered(member, tasters)]).toEqual([[], []]);
  expect((await refusal(order(taster, theirs, { eventId: session.id }))).status).toBe(400);

  await joinClub(taster, club);
  const paid = await buy(taster, theirs, { eventId: session.id });
  expect(paid.meeting).toMatchObject({ title: 'Training', state: 'on' });
  await taster.call(contract.clubs.leave, { params: { id: club.id } });
  await leave(member, session);
  expect((await showOrder(taster, paid)).meeting.state).toBe('off');
});

test('the order tells both when the event is moved, left, cancelled or over', async () => {
  const { ada, ben, cy, event, paid, states } = await arranged();
  await edit(cy, event, { title: 'Renamed' });
  expect(await states()).toEqual(['on', 'on']);
  await edit(cy, event, { startsAt: world.inHours(25) });
  expect((await showOrder(ada, paid)).meeting).toMatchObject({ state: 'moved', startsAt: world.inHours(25) });
  await leave(ada, event);
  expect(await states()).toEqual(['you_left', 'other_left']);
  await cancel(cy, event, {});
  expect(await states()).toEqual(['cancelled', 'cancelled']);

  await act(ben, 'meet', paid, { eventId: (await game(ada, [ben])).id });
  expect((await inbox(ada))[0]).toMatchObject({ kind: 'order_meeting', subjectId: paid.id });
  world.advance(2 * DAY_MS);
  expect(await states()).toEqual(['over', 'over']);
  expect((await act(ben, 'confirm', paid)).meeting).toBeNull();
});

test('the seller can call the meeting off but not choose one, and a block hides who still goes', async () => {
  const { ada, ben, cy, event, paid, states } = await arranged();
  expect((await refusal(act(ada, 'meet', paid, { eventId: event.id }))).status).toBe(403);
  expect((await refusal(act(cy, 'meet', paid, { eventId: null }))).status).toBe(404);
  await block(ada, ben);
  expect(await states()).toEqual(['off', 'off']);
  expect((await act(ada, 'meet', paid, { eventId: null })).meeting).toBeNull();
  expect((await inbox(ben))[0]).toMatchObject({ kind: 'order_meeting' });
  expect((await refusal(act(ben, 'meet', paid, { eventId: event.id }))).status).toBe(400);
});
