import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { buildTraining, subscribe } from '../../../../test/coaching';
import { act, buy, editListing, order, sell, showListing, showOrder } from '../../../../test/market';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { listings, orders, programmes, plan, coaching } = contract;

async function shopWith(fields) {
  const [cleo, ben] = await world.members('Cleo', 'Ben');
  expect((await refusal(sell(cleo, { kind: 'product' }))).code).toBe('plan_required');
  await subscribe(cleo);
  return { cleo, ben, listing: await sell(cleo, await fields(cleo)) };
}

test('a product sells by size until its stock is gone, and a cancelled order gives its unit back', async () => {
  const { cleo, ben, listing } = await shopWith(() => ({
    kind: 'product',
    stock: [
      { size: 'M', count: 1 },
      { size: 'L', count: 1 },
    ],
  }));
  expect((await refusal(order(ben, listing))).fields).toHaveProperty('size');
  await buy(ben, listing, { size: 'm' });
  expect((await refusal(order(ben, listing, { size: 'M' }))).message).toBe('This size is sold out.');
  const last = await order(ben, listing, { size: 'L' });
  expect((await showListing(ben, listing)).status).toBe('sold');
  await act(ben, 'cancel', last);
  expect(await showListing(ben, listing)).toMatchObject({
    status: 'active',
    stock: [{ count: 0 }, { count: 1 }],
  });
  expect(await cleo.call(orders.sales)).toEqual({
    months: [{ month: '2027-03', currency: 'EUR', count: 1, amountCents: 2000 }],
    best: [{ title: 'Road bike', currency: 'EUR', count: 1, amountCents: 2000 }],
  });
});

test('a session pack can be bought again and again, and counts its sessions', async () => {
  const { cleo, ben, listing } = await shopWith(() => ({ kind: 'service', sessions: 2 }));
  const [pack] = [await buy(ben, listing), await buy(ben, listing)];
  await act(cleo, 'useSession', pack);
  expect(await act(cleo, 'useSession', pack)).toMatchObject({ sessionsUsed: 2, delivery: null });
  expect((await refusal(act(cleo, 'useSession', pack))).status).toBe(409);
  expect((await showListing(ben, listing)).status).toBe('active');
});

test("a programme goes into the buyer's plan as it was when ordered, offers its coach, and leaves with a refund", async () => {
  const { cleo, ben, listing } = await shopWith(async (coach) => {
    const { id } = await buildTraining(coach);
    const week = { days: [[id], [], [id], [], [], [], []] };
    return {
      kind: 'program',
      programmeId: (await coach.call(programmes.create, { body: { title: 'Base', weeks: [week, week] } })).id,
    };
  });
  const planned = async () =>
    (await ben.call(plan.list, { query: { from: '2027-03-01', to: '2027-04-01' } })).items.map(({ day }) =>
      day.slice(5),
    );
  world.advance(DAY_MS);
  const placed = await order(ben, listing);
  expect(await planned()).toEqual([]);
  expect(await act(ben, 'pay', placed, { testCard: '4242424242424242' })).toMatchObject({
    status: 'fulfilled',
    actions: expect.arrayContaining(['get_coached']),
  });
  await cleo.call(programmes.delete, { params: { id: listing.programmeId } });
  expect(await planned()).toEqual(['03-08', '03-10', '03-15', '03-17']);
  expect((await refusal(order(ben, listing))).status).toBe(409);

  await ben.call(coaching.redeem, { body: await act(ben, 'coachInvite', placed) });
  expect((await showOrder(ben, placed)).actions).not.toContain('get_coached');
  await act(cleo, 'refund', placed);
  expect(await planned()).toEqual([]);
});

test('when the plan ends the shop closes, but its orders can still be finished and refunded', async () => {
  const { cleo, ben, listing } = await shopWith(() => ({ kind: 'service' }));
  const paid = await buy(ben, listing);
  world.advance(40 * DAY_MS);
  expect((await refusal(order(ben, listing))).status).toBe(404);
  expect([
    (await ben.call(listings.search)).items,
    (await ben.call(listings.seller, { params: { id: cleo.id } })).hasShop,
  ]).toEqual([[], false]);
  expect((await refusal(editListing(cleo, listing, { priceCents: 1 }))).code).toBe('plan_required');
  expect((await act(cleo, 'refund', paid)).status).toBe('refunded');
  expect((await editListing(cleo, listing, { status: 'removed' })).status).toBe('removed');
});
