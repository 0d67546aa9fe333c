import { contract, DAY_MS, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { subscribe } from '../../../../test/coaching';
import {
  ADDRESS,
  act,
  buy,
  DECLINED,
  editListing,
  minutely,
  order,
  pay,
  sell,
  showListing,
  showOrder,
} from '../../../../test/market';
import { report } from '../../../../test/social';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { listings, moderation } = contract;

async function forSale(fields) {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  await subscribe(ada);
  return { ada, ben, cy, listing: await sell(ada, fields) };
}

test('an item cannot be kept off the market by ordering it again and again', async () => {
  const { ada, ben, cy, listing } = await forSale();
  for (let round = 0; round < 3; round++) {
    await order(ben, listing);
    world.advance(HOUR_MS);
    await minutely(world);
  }
  expect((await refusal(order(ben, listing))).code).toBe('held_too_often');
  await act(cy, 'cancel', await order(cy, listing));
  await editListing(ada, listing, { status: 'reserved', reservedForId: ben.id });
  expect((await buy(ben, listing)).status).toBe('paid');
});

test("a shop's giveaway cannot be emptied by one person who collects none of it", async () => {
  const { ben, listing } = await forSale({
    kind: 'product',
    priceCents: 0,
    stock: [{ size: '', count: 50 }],
  });
  for (let taken = 0; taken < 10; taken++) await order(ben, listing);
  expect((await refusal(order(ben, listing))).code).toBe('too_many_unpaid');
});

test('declined cards do not keep an old price alive', async () => {
  const { ben, listing } = await forSale();
  const placed = await order(ben, listing);
  for (let round = 0; round < 3; round++) {
    await pay(ben, placed, DECLINED);
    world.advance(HOUR_MS / 3);
  }
  expect([(await showOrder(ben, placed)).actions, (await refusal(pay(ben, placed))).status]).toEqual([
    [],
    409,
  ]);
});

test("a seller cannot call an order paid to read the buyer's address, or revive one that is long over", async () => {
  const { ada, ben, listing } = await forSale({ postageCents: 0 });
  const shipped = await order(ben, listing, { address: ADDRESS });
  expect((await refusal(act(ada, 'confirmPayment', shipped))).status).toBe(409);
  const declined = await pay(ben, await order(ben, await sell(ada)), DECLINED);
  world.advance(DAY_MS);
  expect((await refusal(act(ada, 'confirmPayment', declined))).status).toBe(409);
});

test('no card is charged for a removed item, or for a suspended seller', async () => {
  const { ada, ben, cy, listing } = await forSale();
  await world.db.updateTable('users').set({ isModerator: true }).where('id', '=', cy.id).execute();
  const [removed, other] = [await order(ben, listing), await order(ben, await sell(ada))];
  await report(ben, 'listing', listing);
  await cy.call(moderation.decide, {
    body: { targetType: 'listing', targetId: listing.id, action: 'remove', note: 'Stolen' },
  });
  expect((await refusal(pay(ben, removed))).code).toBe('unavailable');
  await world.db.updateTable('users').set({ suspendedAt: world.now }).where('id', '=', ada.id).execute();
  expect((await refusal(pay(ben, other))).code).toBe('unavailable');
  expect(await world.db.selectFrom('testCharges').selectAll().execute()).toEqual([]);
});

test('a unit that is sold while its seller edits the stock stays sold, and one that comes back finds its size', async () => {
  const stock = [
    { size: 'm', count: 2 },
    { size: 'l', count: 2 },
  ];
  const { ada, ben, listing } = await forSale({ kind: 'product', stock });
  const held = await order(ben, listing, { size: 'm' });
  const edited = await editListing(ada, listing, {
    stockSeen: stock,
    stock: [
      { size: 'M', count: 2 },
      { size: 'L', count: 9 },
    ],
  });
  expect(edited.stock).toMatchObject([{ count: 1 }, { count: 9 }]);
  await act(ben, 'cancel', held);
  expect((await showListing(ben, listing)).stock).toMatchObject([{ count: 2 }, { count: 9 }]);
});

test("each buyer counts once in a seller's rating", async () => {
  const { ada, ben, cy, listing } = await forSale({ kind: 'service', priceCents: 0 });
  for (const [buyer, rating] of [
    [cy, 5],
    [ben, 1],
    [ben, 1],
    [ben, 2],
  ]) {
    const taken = await order(buyer, listing);
    await act(buyer, 'confirm', taken);
    await act(buyer, 'rate', taken, { rating });
  }
  expect((await showListing(cy, listing)).seller).toMatchObject({ rating: 3.5, ratingCount: 2 });
  expect((await cy.call(listings.reviews, { params: { id: ada.id } })).items).toMatchObject([
    { rating: 2 },
    { rating: 5 },
  ]);
});
