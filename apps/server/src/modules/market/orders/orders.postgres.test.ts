import { expect, test } from 'vitest';
import { subscribe } from '../../../../test/coaching';
import { act, buy, order, pay, sell, showListing, showOrder } from '../../../../test/market';
import { setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const crowd = (size) => Promise.all(Array.from({ length: size }, (_, n) => world.member(`Buyer${n}`)));
const outcome = (attempt) =>
  attempt.then(
    ({ status }) => status,
    ({ status }) => status,
  );
const charges = async () =>
  (await world.db.selectFrom('testCharges').selectAll().where('state', '=', 'paid').execute()).length;

test('20 buyers at once leave exactly one paid order', async () => {
  const listing = await sell(await world.member('Ada'));
  const outcomes = await Promise.all((await crowd(20)).map((buyer) => outcome(buy(buyer, listing))));
  expect(outcomes.toSorted()).toEqual([...Array(19).fill(409), 'paid']);
  expect(await charges()).toBe(1);
});

test('20 buyers at once take the five in stock and no more', async () => {
  const cleo = await world.member('Cleo');
  await subscribe(cleo);
  const listing = await sell(cleo, { kind: 'product', stock: [{ size: '', count: 5 }] });
  const outcomes = await Promise.all((await crowd(20)).map((buyer) => outcome(buy(buyer, listing))));
  expect(outcomes.toSorted()).toEqual([...Array(15).fill(409), ...Array(5).fill('paid')]);
  expect([await charges(), (await showListing(cleo, listing)).stock]).toEqual([5, [{ size: '', count: 0 }]]);
});

test('paying ten times while the seller cancels charges once for a paid order, or not at all', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  let paid = 0;
  for (let round = 0; round < 6; round++) {
    const placed = await order(ben, await sell(ada));
    await Promise.all(
      Array.from({ length: 11 }, (_, n) =>
        outcome(n === round * 2 ? act(ada, 'cancel', placed) : pay(ben, placed)),
      ),
    );
    await world.jobsDone();
    if ((await showOrder(ben, placed)).status === 'paid') paid++;
    expect(await charges()).toBe(paid);
  }
});
