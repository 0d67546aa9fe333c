import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { create, inbox, join } from '../../../../test/events';
import { act, minutely, order, pay, sell, showListing, showOrder } from '../../../../test/market';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld(() => ({ mode: 'serve' }));

test('a production server without Stripe has no test cards: the seller confirms payment in person', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const listing = await sell(ada);
  const placed = await order(ben, listing);
  expect(placed).toMatchObject({ method: 'in_person', actions: ['choose_meeting', 'cancel', 'report'] });
  expect(await inbox(ada)).toMatchObject([{ kind: 'order_placed' }]);
  expect((await refusal(pay(ben, placed))).fields).toEqual({ testCard: 'This server has no test cards.' });
  expect((await refusal(act(ben, 'pay', placed, {}))).status).toBe(409);
  expect((await refusal(act(ben, 'confirmPayment', placed))).status).toBe(403);

  world.advance(2 * DAY_MS);
  await minutely(world);
  expect((await act(ada, 'confirmPayment', placed)).status).toBe('paid');
  expect([
    (await showListing(ben, listing)).status,
    (await ada.call(contract.payments.payouts)).mode,
  ]).toEqual(['sold', 'in_person']);
});

test('what is to be paid for at an event is held until the day after it', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const event = await create(world, ada, {
    startsAt: world.inHours(6 * 24 - 1),
    endsAt: world.inHours(6 * 24),
  });
  await join(ben, event);
  const placed = await order(ben, await sell(ada), { eventId: event.id });
  const after = async (days) => {
    world.advance(days * DAY_MS);
    await minutely(world);
    return (await showOrder(ben, placed)).status;
  };
  expect([await after(6), await after(1)]).toEqual(['pending', 'failed']);
});
