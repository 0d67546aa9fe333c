import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { inbox } from '../../../../test/events';
import { exportedText } from '../../../../test/exports';
import { ADDRESS, act, buy, DECLINED, order, pay, sell, showOrder } from '../../../../test/market';
import { block, report } from '../../../../test/social';
import { PASSWORD, refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { moderation, privacy } = contract;

const complain = (buyer, { id }) =>
  buyer.call(moderation.report, {
    body: { targetType: 'order', targetId: id, reason: 'The frame is cracked' },
  });

async function crackedBike() {
  const [ada, ben, mo] = await world.members('Ada', 'Ben', 'Mo');
  await world.db.updateTable('users').set({ isModerator: true }).where('id', 'in', [mo.id, ben.id]).execute();
  const listing = await sell(ada, { postageCents: 500, description: 'Never crashed' });
  const placed = await order(ben, listing, { address: ADDRESS });
  await pay(ben, placed, DECLINED);
  await pay(ben, placed);
  await act(ada, 'ship', placed, { tracking: 'AB 123' });
  await complain(ben, placed);
  return { ada, ben, mo, placed };
}
const decide = (person, { id }, action) =>
  person.call(moderation.decide, {
    body: { targetType: 'order', targetId: id, action, note: 'As I see it' },
  });
const leave = (person) => person.call(privacy.deleteAccount, { body: { password: PASSWORD } });
const kindsFor = async (person) => (await inbox(person)).map(({ kind }) => kind);
const charges = async () =>
  (await world.db.selectFrom('testCharges').select('state').execute()).map(({ state }) => state);
const wordsOf = ({ steps }) => steps.filter(({ note }) => note).map(({ kind, note }) => `${kind}: ${note}`);

test('a moderator hears both sides of a problem and refunds, and both read why', async () => {
  const { ada, ben, mo, placed } = await crackedBike();
  expect(await kindsFor(ada)).toContain('order_reported');
  await act(ada, 'explain', placed, { text: 'It left here whole' });
  await act(ben, 'explain', placed, { text: 'The box was undamaged' });
  expect(await kindsFor(ben)).toContain('order_explained');
  expect((await refusal(report(mo, 'order', placed))).status).toBe(404);

  const said = [
    'reported: The frame is cracked',
    'seller_wrote: It left here whole',
    'buyer_wrote: The box was undamaged',
  ];
  const [open] = (await mo.call(moderation.queue)).items;
  expect(open).toMatchObject({
    author: { id: ada.id },
    media: [{ type: 'image' }],
    order: { buyer: { id: ben.id }, amountCents: 2500, tracking: 'AB 123', description: 'Never crashed' },
  });
  expect(wordsOf(open.order)).toEqual(said);
  expect(JSON.stringify(open)).not.toContain(ADDRESS.street);

  expect((await refusal(decide(ben, placed, 'remove'))).status).toBe(403);
  await decide(mo, placed, 'remove');
  await world.jobsDone();
  const settled = await showOrder(ada, placed);
  expect(settled).toMatchObject({ status: 'refunded', disputed: false });
  expect(wordsOf(settled)).toEqual([...said, 'reviewed: As I see it']);
  expect((await charges()).filter((state) => state !== 'failed')).toEqual(['refunded']);
});

test('each side writes five times at most, across a block too, and only while the problem is open', async () => {
  const { ada, ben, mo, placed } = await crackedBike();
  await block(ben, ada);
  for (let n = 0; n < 5; n++) await act(ada, 'explain', placed, { text: `Point ${n}` });
  expect((await refusal(act(ada, 'explain', placed, { text: 'And another' }))).code).toBe('said_enough');
  await act(ben, 'explain', placed, { text: 'No' });
  await decide(mo, placed, 'restore');
  expect((await refusal(act(ben, 'explain', placed, { text: 'But' }))).code).toBe('not_now');
  expect(await showOrder(ben, placed)).toMatchObject({ status: 'paid', disputed: false });
});

test('a seller cannot escape a reported problem by deleting the account', async () => {
  const { ada, ben, placed } = await crackedBike();
  const arrived = await buy(ben, await sell(ada));
  await act(ben, 'confirm', arrived);
  await complain(ben, arrived);
  await act(ada, 'explain', placed, { text: 'It left here whole' });
  expect(await exportedText(ada)).toContain('It left here whole');
  await leave(ada);
  await world.jobsDone();
  for (const one of [placed, arrived])
    expect(await showOrder(ben, one)).toMatchObject({ status: 'refunded', disputed: false });
  expect(wordsOf(await showOrder(ben, placed)).join()).not.toContain('It left here whole');
  expect((await charges()).filter((state) => state !== 'failed')).toEqual(['refunded', 'refunded']);
});

test("a buyer's deleted account takes the problem and its words along", async () => {
  const { ada, ben, mo, placed } = await crackedBike();
  await act(ben, 'explain', placed, { text: 'The box was undamaged' });
  await leave(ben);
  const left = await showOrder(ada, placed);
  expect(left).toMatchObject({ status: 'paid', disputed: false });
  expect(wordsOf(left)).toEqual([]);
  expect((await mo.call(moderation.queue)).items).toEqual([]);
});

test('moderators are called once for reports that come together, and again after clearing them', async () => {
  const { ada, ben, mo, placed } = await crackedBike();
  const calls = async (person) => (await inbox(person)).filter(({ kind }) => kind === 'reports_waiting');
  const [first] = await calls(mo);
  expect(await calls(ben)).toEqual([]);
  await report(ben, 'user', ada);
  expect(await calls(mo)).toEqual([first]);

  await decide(mo, placed, 'restore');
  await mo.call(moderation.decide, { body: { targetType: 'user', targetId: ada.id, action: 'restore' } });
  await report(ada, 'user', ben);
  expect((await calls(mo)).map(({ id }) => id === first.id)).toEqual([false]);
});
