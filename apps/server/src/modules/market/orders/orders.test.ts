import { contract, DAY_MS, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { inbox } from '../../../../test/events';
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
  TIMES_OUT,
} from '../../../../test/market';
import { block } from '../../../../test/social';
import { PASSWORD, refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { listings, orders, privacy } = contract;

async function forSale(fields) {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  return { ada, ben, cy, listing: await sell(ada, fields) };
}
const books = async () =>
  (await world.db.selectFrom('testCharges').select('state').orderBy('paymentId').execute()).map(
    ({ state }) => state,
  );
const stepsOf = ({ steps }) => steps.map(({ kind }) => kind).join();

test('buying reserves the item at the amount of the listing, and paying sells it, once', async () => {
  const { ada, ben, cy, listing } = await forSale();
  const placed = await order(ben, listing, { amountCents: 1 });
  expect(placed).toMatchObject({ status: 'pending', amountCents: 2000, currency: 'EUR', buyerId: ben.id });
  expect((await showListing(cy, listing)).status).toBe('reserved');
  expect((await refusal(order(cy, listing))).status).toBe(409);
  expect((await refusal(order(ada, listing))).status).toBe(409);
  expect((await refusal(editListing(ada, listing, { title: 'Other bike' }))).code).toBe('has_order');
  expect([
    (await refusal(pay(cy, placed))).status,
    (await refusal(pay(ada, placed))).status,
    (await refusal(pay(ben, placed, '1234'))).status,
  ]).toEqual([404, 403, 400]);

  for (const card of ['4242 4242 4242 4242', DECLINED])
    expect((await pay(ben, placed, card)).status).toBe('paid');
  expect([await books(), (await showListing(cy, listing)).status]).toEqual([['paid'], 'sold']);
  expect((await refusal(order(cy, listing))).message).toBe('This is sold.');
  expect(await inbox(ada)).toMatchObject([{ kind: 'order_sold', subjectId: placed.id }]);
});

test('a declined card fails the order and frees the item; another card works while nobody else has it', async () => {
  const { ada, ben, cy, listing } = await forSale();
  const declined = await pay(ben, await order(ben, listing), '4000000000009995');
  expect(declined).toMatchObject({
    status: 'failed',
    failure: 'declined',
    actions: ['pay'],
    steps: [{}, { note: 'The card has insufficient funds.' }],
  });
  expect(JSON.stringify(await showOrder(ada, declined))).not.toContain('funds');
  const rival = await order(cy, listing);
  expect((await refusal(pay(ben, declined))).status).toBe(409);
  await act(cy, 'cancel', rival);
  expect((await pay(ben, declined)).status).toBe('paid');
  expect(await books()).toEqual(['failed', 'paid']);
});

test('a timeout leaves the order pending until it is reconciled, and trying again charges nothing more', async () => {
  const { ben, listing } = await forSale();
  const placed = await order(ben, listing);
  expect(await pay(ben, placed, TIMES_OUT)).toMatchObject({ status: 'pending', paying: true });
  await pay(ben, placed, TIMES_OUT);
  await minutely(world);
  expect([(await showOrder(ben, placed)).status, await books()]).toEqual(['paid', ['paid']]);
  expect(await inbox(ben)).toMatchObject([{ kind: 'order_paid' }]);
});

test('an unpaid reservation lapses after half an hour', async () => {
  const { ben, cy, listing } = await forSale();
  const placed = await order(ben, listing);
  world.advance(HOUR_MS / 2);
  await minutely(world);
  expect(await showOrder(ben, placed)).toMatchObject({ status: 'failed', failure: 'expired' });
  expect((await refusal(pay(ben, placed))).status).toBe(409);
  expect((await buy(cy, listing)).status).toBe('paid');
});

test('a free item skips payment, unless there is postage', async () => {
  const { ada, ben, listing } = await forSale({ priceCents: 0, postageCents: 450 });
  expect(await order(ben, listing)).toMatchObject({ status: 'paid', method: 'free' });
  expect(
    await order(ben, await sell(ada, { priceCents: 0, postageCents: 450 }), { address: ADDRESS }),
  ).toMatchObject({ status: 'pending', amountCents: 450 });
  expect(await books()).toEqual([]);
});

test("the buyer's code fulfils a pickup, even across a block, and only then can the seller be rated", async () => {
  const { ada, ben, cy, listing } = await forSale();
  const paid = await buy(ben, listing);
  const rate = (rating) => act(ben, 'rate', paid, { rating, text: 'As described' });
  expect((await refusal(rate(5))).status).toBe(409);
  expect((await refusal(act(ada, 'code', paid))).status).toBe(403);
  expect((await refusal(act(ada, 'confirm', paid))).status).toBe(403);
  await block(ada, ben);
  const { code } = await act(ben, 'code', paid);
  expect(
    (await refusal(act(ada, 'handOver', paid, { code: code === '000000' ? '000001' : '000000' }))).fields,
  ).toHaveProperty('code');
  expect(stepsOf(await act(ada, 'handOver', paid, { code: `${code.slice(0, 3)} ${code.slice(3)}` }))).toBe(
    'placed,paid,fulfilled',
  );
  expect((await fetch((await showOrder(ben, paid)).photo.url)).status).toBe(200);

  await rate(4);
  expect((await refusal(rate(1))).status).toBe(409);
  expect((await showListing(cy, listing)).seller).toMatchObject({ rating: 4, ratingCount: 1 });
  expect((await cy.call(listings.reviews, { params: { id: ada.id } })).items).toMatchObject([
    { text: 'As described', author: { id: ben.id } },
  ]);
});

test('a handover code cannot be found by guessing', async () => {
  const { ada, ben, listing } = await forSale();
  const paid = await buy(ben, listing);
  const { code } = await act(ben, 'code', paid);
  for (let n = 1; n <= 10; n++)
    await refusal(act(ada, 'handOver', paid, { code: String((Number(code) + n) % 1e6).padStart(6, '0') }));
  expect((await refusal(act(ada, 'handOver', paid, { code }))).status).toBe(429);
});

test('shipping adds postage, and the seller sees the address only between payment and arrival', async () => {
  const { ada, ben, listing } = await forSale({ postageCents: 499 });
  expect((await refusal(order(ben, listing, { delivery: 'shipping' }))).fields).toHaveProperty('address');
  const placed = await order(ben, listing, { delivery: 'shipping', address: ADDRESS });
  const addressShown = async () => (await showOrder(ada, placed)).address;
  expect([placed.amountCents, await addressShown()]).toEqual([2499, null]);
  await pay(ben, placed);
  expect(await addressShown()).toEqual(ADDRESS);
  await act(ada, 'ship', placed, { tracking: 'AB123' });
  expect(await act(ben, 'confirm', placed)).toMatchObject({ status: 'fulfilled', tracking: 'AB123' });
  expect(await addressShown()).toBeNull();
});

test('a refund returns the money once, and puts back on sale only what never left', async () => {
  const { ada, ben, listing } = await forSale({ postageCents: 0 });
  const [kept, sent] = [
    await buy(ben, listing),
    await buy(ben, await sell(ada, { postageCents: 0 }), { address: ADDRESS }),
  ];
  await act(ada, 'ship', sent, {});
  expect((await refusal(act(ben, 'refund', kept))).status).toBe(403);
  expect((await refusal(act(ben, 'cancel', kept))).status).toBe(409);
  for (const one of [kept, sent]) await act(ada, 'refund', one);
  expect((await refusal(act(ada, 'refund', kept))).status).toBe(409);
  await world.jobsDone();
  expect([await books(), stepsOf(await showOrder(ben, kept))]).toEqual([
    ['refunded', 'refunded'],
    'placed,paid,refunded,returned',
  ]);
  expect([
    (await showListing(ben, listing)).status,
    (await showListing(ben, { id: sent.listingId })).status,
  ]).toEqual(['active', 'sold']);
  expect((await ada.call(orders.sales)).months).toEqual([]);
});

test('a buyer takes their money back when nothing was sent for a week', async () => {
  const { ben, listing } = await forSale({ postageCents: 0 });
  const paid = await buy(ben, listing, { address: ADDRESS });
  expect(paid.actions).not.toContain('cancel');
  world.advance(7 * DAY_MS);
  expect((await act(ben, 'cancel', paid)).status).toBe('refunded');
});

test("a seller's deleted account refunds what was not delivered, and a buyer's leaves no address", async () => {
  const { ada, ben, cy, listing } = await forSale({ postageCents: 0 });
  const [open, arrived] = [
    await buy(ben, listing),
    await buy(cy, await sell(ada, { postageCents: 0 }), { address: ADDRESS }),
  ];
  await act(cy, 'confirm', arrived);
  for (const person of [cy, ada]) await person.call(privacy.deleteAccount, { body: { password: PASSWORD } });
  await world.jobsDone();
  expect(await showOrder(ben, open)).toMatchObject({ status: 'refunded', other: null, title: 'Road bike' });
  expect(await books()).toEqual(['refunded', 'paid']);
  expect(JSON.stringify(await world.db.selectFrom('orders').selectAll().execute())).not.toContain(
    'Example Road',
  );
});
