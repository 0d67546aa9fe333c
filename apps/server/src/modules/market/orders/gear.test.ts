import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { subscribe } from '../../../../test/coaching';
import { act, buy, editListing, sell, showListing, showOrder } from '../../../../test/market';
import { gpx, importFile, logRun, northward } from '../../../../test/tracks';
import { PASSWORD, refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { gear, activities, listings, privacy } = contract;

const daysAgo = (days) => world.inHours(-24 * days);
const gearOf = async (person) => (await person.call(gear.list)).items;
const HISTORY = {
  kind: 'shoes',
  recordedM: 3000,
  declaredM: 105_000,
  ageMonths: 13,
  recordedMonths: 3,
  owners: 1,
};

async function listed() {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  const shoes = await ada.call(gear.create, {
    body: {
      kind: 'shoes',
      name: "Ada's lucky pair",
      defaultFor: ['running'],
      since: daysAgo(400).slice(0, 10),
      earlierDistanceM: 100_000,
    },
  });
  const [run] = (await importFile(ada, gpx(daysAgo(100), [northward()]))).items;
  await logRun(ada, daysAgo(10), 5200);
  return { ada, ben, cy, shoes, run, listing: await sell(ada, { title: 'Trail shoes', gearId: shoes.id }) };
}
const collect = async (buyer, listing, body) => act(buyer, 'confirm', await buy(buyer, listing, body));

test('a listing tells recorded distance and age from declared, and gives away no later outing', async () => {
  const { ada, ben, run, listing } = await listed();
  await logRun(ada, daysAgo(1), 8000, { source: 'watch' });
  expect((await showListing(ben, listing)).gearHistory).toEqual(HISTORY);

  await ada.call(activities.edit, {
    params: { id: run.id },
    body: { title: 'Renamed', distanceM: run.distanceM },
  });
  expect((await editListing(ada, listing, { priceCents: 100 })).gearHistory).toEqual({
    ...HISTORY,
    recordedM: 11_000,
  });
  await ada.call(activities.edit, { params: { id: run.id }, body: { distanceM: 1000 } });
  expect((await editListing(ada, listing, { priceCents: 200 })).gearHistory).toMatchObject({
    recordedM: 8000,
    declaredM: 106_000,
  });
  expect((await editListing(ada, listing, { gearId: null })).gearHistory).toBeNull();
});

test("only one's own gear is listed, as a used item, in one listing at a time", async () => {
  const { ada, ben, shoes, listing } = await listed();
  const again = { gearId: shoes.id };
  await subscribe(ada);
  expect((await refusal(sell(ben, again))).fields).toHaveProperty('gearId');
  expect((await refusal(sell(ada, { ...again, kind: 'product' }))).fields).toHaveProperty('gearId');
  expect((await refusal(sell(ada, again))).code).toBe('gear_listed');

  const paid = await buy(ben, listing);
  await editListing(ada, listing, { status: 'removed' });
  expect((await refusal(sell(ada, again))).code).toBe('gear_listed');
  await act(ada, 'refund', paid);
  const { id } = await sell(ada, again);
  expect((await ada.call(listings.ofGear)).items).toEqual([{ id, gearId: shoes.id, status: 'active' }]);
});

test("the history passes once, on fulfilment, with nothing of the seller's in it", async () => {
  const { ada, ben, shoes, run, listing } = await listed();
  const paid = await buy(ben, listing);
  expect([paid.gear, await gearOf(ben)]).toEqual(['to_pass', []]);
  await logRun(ada, daysAgo(1), 2000);
  await Promise.allSettled([act(ben, 'confirm', paid), act(ben, 'confirm', paid)]);

  const inherited = { ...HISTORY, declaredM: 107_000 };
  expect(await gearOf(ben)).toMatchObject([
    {
      name: 'Trail shoes',
      since: world.now.toISOString().slice(0, 10),
      distanceM: 110_000,
      activityCount: 0,
      inherited,
      history: { ...inherited, owners: 2 },
    },
  ]);
  const seen = JSON.stringify([
    await gearOf(ben),
    await showOrder(ben, paid),
    await showListing(ben, listing),
  ]);
  for (const secret of ['lucky', shoes.id, shoes.since, run.id, run.startedAt.slice(0, 10)])
    expect(seen).not.toContain(secret);

  await ada.call(gear.edit, { params: { id: shoes.id }, body: { retired: false } });
  expect(await gearOf(ada)).toMatchObject([{ retired: true, sold: true, activityCount: 3 }]);
  expect((await logRun(ada, daysAgo(2))).gearId).toBeNull();
  expect((await refusal(sell(ada, { gearId: shoes.id }))).code).toBe('gear_sold');
});

test('a buyer can do without the gear, and one who wants it gets it though the seller has gone', async () => {
  const first = await listed();
  expect((await collect(first.ben, first.listing, { wantsGear: false })).gear).toBeNull();
  expect([await gearOf(first.ben), await gearOf(first.ada)]).toMatchObject([[], [{ sold: true }]]);

  const { ada, ben, cy } = first;
  const { id } = await cy.call(gear.create, { body: { kind: 'bike', name: 'Bike', earlierDistanceM: 9000 } });
  const paid = await buy(ben, await sell(cy, { gearId: id }));
  await cy.call(gear.delete, { params: { id } });
  await act(ben, 'confirm', paid);
  for (const person of [ada, cy]) await person.call(privacy.deleteAccount, { body: { password: PASSWORD } });
  expect(await gearOf(ben)).toMatchObject([{ kind: 'bike', distanceM: 9000 }]);
});

test("a refund gives the history back, and leaves the buyer's own activities their gear", async () => {
  const { ada, ben, cy, listing } = await listed();
  const unused = await collect(ben, listing);
  const resale = await sell(ben, { gearId: (await gearOf(ben))[0].id });
  await act(ada, 'refund', unused);
  expect([await gearOf(ben), await gearOf(ada)]).toMatchObject([[], [{ retired: false, sold: false }]]);
  expect((await showListing(cy, resale)).gearHistory).toBeNull();

  await editListing(ada, listing, { status: 'active' });
  const used = await collect(cy, listing);
  await logRun(cy, daysAgo(1), 4000, { gearId: (await gearOf(cy))[0].id });
  await act(ada, 'refund', used);
  expect(await gearOf(cy)).toMatchObject([{ retired: true, inherited: null, distanceM: 4000 }]);
});

test('a history adds up over owners, and is not doubled by refunding an earlier sale', async () => {
  const { ada, ben, cy, listing } = await listed();
  const first = await collect(ben, listing);
  const gearId = (await gearOf(ben))[0].id;
  await logRun(ben, world.inHours(-1), 7000, { gearId, source: 'watch' });
  world.advance(31 * DAY_MS);
  await collect(cy, await sell(ben, { gearId }));
  await act(ada, 'refund', first);
  expect(await gearOf(cy)).toMatchObject([
    { inherited: { ...HISTORY, recordedM: 10_000, ageMonths: 14, recordedMonths: 4, owners: 2 } },
  ]);
  expect((await editListing(ada, listing, { status: 'active' })).gearHistory).toBeNull();
});
