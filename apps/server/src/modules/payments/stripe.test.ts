import { randomUUID } from 'node:crypto';
import { contract, HOUR_MS } from '@fieldday/core';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { act, minutely, order, sell, showListing, showOrder } from '../../../test/market';
import { fakeStripe } from '../../../test/stripe';
import { refusal, setUpWorld } from '../../../test/world';

const stripe = fakeStripe(() => world.now.getTime());
const world = setUpWorld(async () => ({ mode: 'serve', config: { stripe: await stripe.start() } }));
beforeEach(stripe.reset);
afterAll(stripe.close);
const { payments } = contract;

const openPayouts = (person, body) => person.call(payments.openPayouts, { body });
const startPaying = (buyer, placed) => act(buyer, 'pay', placed, {});
const sentTo = (path) => stripe.requests.findLast((request) => request.path === path).form;

async function hearAll() {
  for (const event of stripe.events.splice(0))
    expect((await stripe.deliver(world.url, event)).status).toBe(200);
  await world.jobsDone();
}

async function onboarded() {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  await openPayouts(ada, { country: 'de' });
  stripe.onboard();
  await hearAll();
  return { ada, ben, cy };
}

async function atCheckout(fields) {
  const people = await onboarded();
  const listing = await sell(people.ada, fields);
  return { ...people, listing, placed: await startPaying(people.ben, await order(people.ben, listing)) };
}

test('a seller is paid in person until onboarding is done, and then sees their balance and payouts', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const mode = async () => (await ada.call(payments.payouts)).mode;
  expect(await mode()).toBe('not_set_up');
  expect((await refusal(openPayouts(ada, { country: 'AQ' }))).fields).toHaveProperty('country');
  expect(await openPayouts(ada, { country: 'DE' })).toEqual({ url: expect.stringContaining('/onboarding/') });
  await openPayouts(ada, {});
  expect([await mode(), stripe.accounts.size, (await order(ben, await sell(ada))).method]).toEqual([
    'unfinished',
    1,
    'in_person',
  ]);

  stripe.onboard();
  expect(await ada.call(payments.payouts)).toEqual({
    mode: 'ready',
    balances: [
      { currency: 'EUR', availableCents: 1500, pendingCents: 0 },
      { currency: 'ISK', availableCents: 0, pendingCents: 3000 },
    ],
  });
  expect([(await openPayouts(ada, {})).url, (await order(ben, await sell(ada))).method]).toEqual([
    expect.stringContaining('/dashboard/'),
    'card',
  ]);
});

test('an order is paid by the signed webhook, not by coming back, and one page serves every attempt', async () => {
  const { ada, ben, placed } = await atCheckout({ currency: 'ISK', priceCents: 3000 });
  const [account] = stripe.accounts.keys();
  expect(sentTo('/v1/checkout/sessions')).toMatchObject({
    'line_items[0][price_data][currency]': 'isk',
    'line_items[0][price_data][unit_amount]': '300000',
    'payment_intent_data[application_fee_amount]': '15000',
    'payment_intent_data[on_behalf_of]': account,
  });
  expect([
    (await startPaying(ben, placed)).checkoutUrl,
    (await showOrder(ada, placed)).checkoutUrl,
    stripe.sessions.size,
  ]).toEqual([placed.checkoutUrl, null, 1]);

  const forged = {
    id: 'evt',
    type: 'checkout.session.completed',
    data: { object: { ...[...stripe.sessions.values()][0], payment_status: 'paid' } },
  };
  for (const signing of [{ secret: 'whsec_wrong' }, { at: world.now.getTime() - HOUR_MS }])
    expect((await stripe.deliver(world.url, forged, signing)).status).toBe(400);
  await stripe.deliver(world.url, forged);
  expect((await showOrder(ben, placed)).status).toBe('pending');

  stripe.checkOut(placed.checkoutUrl);
  await hearAll();
  expect(await showOrder(ben, placed)).toMatchObject({ status: 'paid', checkoutUrl: null });
  await act(ada, 'refund', placed);
  await world.jobsDone();
  expect(sentTo('/v1/refunds')).toMatchObject({ reverse_transfer: 'true', refund_application_fee: 'true' });
  expect(await showOrder(ben, placed)).toMatchObject({ status: 'refunded', refunding: false });
});

test('cancelling closes the payment page before the item is free', async () => {
  const { ben, listing, placed } = await atCheckout();
  expect((await act(ben, 'cancel', placed)).failure).toBe('cancelled');
  expect([stripe.checkOut(placed.checkoutUrl), (await showListing(ben, listing)).status]).toEqual([
    false,
    'active',
  ]);
});

test.each([
  ['still there is kept', false, 'paid'],
  ['gone is refunded', true, 'refunded'],
])('a payment that lands late, when the item is %s', async (_, taken, status) => {
  const { ben, cy, listing, placed } = await atCheckout();
  stripe.checkOut(placed.checkoutUrl, 'debit');
  await hearAll();
  world.advance(HOUR_MS);
  await minutely(world);
  expect((await showOrder(ben, placed)).failure).toBe('expired');
  if (taken) await order(cy, listing);
  stripe.bankAnswers(true);
  await hearAll();
  expect([
    (await showOrder(ben, placed)).status,
    stripe.charges()[0].payment_intent.latest_charge.refunded,
  ]).toEqual([status, taken]);
});

test('a late debit is refunded when its buyer has bought the same thing again meanwhile', async () => {
  const { ada, ben } = await onboarded();
  const paidUntil = world.inHours(24);
  const pro = {
    id: randomUUID(),
    userId: ada.id,
    plan: 'pro',
    store: 'apple',
    expiresAt: paidUntil,
    paidUntil,
    periodStartedAt: world.now,
    statedAt: world.now,
  };
  await world.db.insertInto('subscriptions').values(pro).execute();
  const listing = await sell(ada, { kind: 'service' });
  const first = await startPaying(ben, await order(ben, listing));
  stripe.checkOut(first.checkoutUrl, 'debit');
  world.advance(HOUR_MS);
  await minutely(world);
  const second = await startPaying(ben, await order(ben, listing));
  stripe.checkOut(second.checkoutUrl);
  stripe.bankAnswers(true);
  await hearAll();
  expect([(await showOrder(ben, first)).status, (await showOrder(ben, second)).status]).toEqual([
    'refunded',
    'paid',
  ]);
});

test("a refund made in Stripe's dashboard reaches the order", async () => {
  const { ben, placed } = await atCheckout();
  stripe.checkOut(placed.checkoutUrl);
  await hearAll();
  stripe.refund(stripe.charges()[0]);
  await hearAll();
  expect((await showOrder(ben, placed)).status).toBe('refunded');
});

test('an amount below what cards take says so, and the seller can still be paid in person', async () => {
  const { ada, placed } = await atCheckout({ priceCents: 20 });
  expect(placed.steps.at(-1).note).toContain('too small');
  expect((await act(ada, 'confirmPayment', placed)).status).toBe('paid');
});

const step = fc.record({
  does: fc.constantFrom(
    'buy',
    'buy',
    'buy',
    'card',
    'card',
    'debit',
    'bankPays',
    'bankDeclines',
    'hear',
    'hear',
    'hearAgain',
    'wait',
    'waitLong',
    'cancel',
    'refund',
    'cash',
  ),
  pick: fc.nat(50),
  fault: fc.constantFrom(undefined, undefined, undefined, undefined, 'lost', 'down'),
});

test('whatever is interleaved, nobody is charged twice, and every charge ends as a paid order or a refund', async () => {
  const { ada, ben, cy } = await onboarded();
  const ends = new Set();

  async function play(steps) {
    const listing = await sell(ada);
    const [latest, pages, placed] = [new Map(), [], []];
    stripe.events.length = 0;
    for (const { does, pick, fault } of steps) {
      const buyer = [ben, cy][pick % 2];
      const [mine, page] = [latest.get(buyer), pages.at(-1 - (pick % Math.min(2, pages.length)))];
      const moves = {
        async buy() {
          await order(buyer, listing).then(
            (fresh) => placed.push(fresh) && latest.set(buyer, fresh),
            ({ status }) => expect(status).toBe(409),
          );
          const url = latest.has(buyer) && (await startPaying(buyer, latest.get(buyer))).checkoutUrl;
          if (url) pages.push(url);
        },
        card: () => page && stripe.checkOut(page),
        debit: () => page && stripe.checkOut(page, 'debit'),
        bankPays: () => stripe.bankAnswers(true),
        bankDeclines: () => stripe.bankAnswers(false),
        hear: () =>
          stripe.events.length > 0 &&
          stripe.deliver(world.url, stripe.events.splice(pick % stripe.events.length, 1)[0]),
        hearAgain: () =>
          Promise.all(
            [...stripe.events, ...stripe.events]
              .toReversed()
              .map((event) => stripe.deliver(world.url, event)),
          ),
        wait: () => world.advance(2 * 60_000) ?? minutely(world),
        waitLong: () => world.advance(HOUR_MS) ?? minutely(world),
        cancel: () => mine && act(buyer, 'cancel', mine),
        refund: () => mine && act(ada, 'refund', mine),
        cash: () => mine && act(ada, 'confirmPayment', mine),
      };
      stripe.fault = fault;
      await Promise.resolve(moves[does]()).catch((error) => expect(error.status, error).toBe(409));
      await world.jobsDone();
    }
    // Every remaining webhook is lost.
    stripe.fault = undefined;
    stripe.bankAnswers(true);
    for (let round = 0; round < 2; round++) await (world.advance(2 * HOUR_MS) ?? minutely(world));

    const orders = await Promise.all(placed.map((one) => showOrder(ada, one)));
    for (const { id, status, method, refunding, paying } of orders) {
      const charges = stripe.charges().filter((session) => session.client_reference_id === id);
      const kept = charges.filter(({ payment_intent }) => !payment_intent.latest_charge.refunded);
      expect(charges.length).toBeLessThanOrEqual(1);
      expect([kept.length, refunding, paying]).toEqual([
        Number(status === 'paid' && method === 'card'),
        false,
        false,
      ]);
      ends.add(`${status} ${charges.length}`);
    }
    const sold = orders.filter(({ status }) => status === 'paid').length;
    expect([sold, (await showListing(ada, listing)).status]).toEqual(sold > 0 ? [1, 'sold'] : [0, 'active']);
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 24 }), play), {
    seed: Number(process.env.SEED ?? 7),
    numRuns: 30,
    endOnFailure: true,
  });
  expect([...ends]).toEqual(expect.arrayContaining(['paid 1', 'refunded 1', 'failed 0']));
});
