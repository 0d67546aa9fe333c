import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { exportedText } from '../../../test/exports';
import { PASSWORD, refusal, setUpWorld } from '../../../test/world';
import { createSigner } from '../../platform/signer';
import { createReceiptSigner } from './receipt-signer';

const bundleId = 'org.example.fieldday';
const appId = 1234;
/** Stands in for Apple: the server trusts this root, and not the other. */
const apple = await createReceiptSigner(createSigner('apple'));
const forger = await createReceiptSigner(createSigner('forger'));

const world = setUpWorld(() => ({
  mode: 'serve',
  config: { appStore: { bundleId, appId, rootCertificates: [apple.rootCertificate], onlineChecks: false } },
}));
const { billing, people, privacy } = contract;

const day = (number) => Date.parse('2027-03-01T12:00:00Z') + number * DAY_MS;
const iso = (number) => new Date(day(number)).toISOString();
const goTo = (number) => world.advance(day(number) - world.now.getTime());
const SECOND_MONTH = { purchaseDate: day(30), expiresDate: day(60) };

const receipt = (buyer, fields = {}, signer = apple) =>
  signer.sign({
    bundleId,
    environment: 'Production',
    originalTransactionId: '1000',
    productId: 'fieldday.pro',
    appAccountToken: buyer?.id,
    purchaseDate: day(0),
    expiresDate: day(30),
    signedDate: world.now.getTime(),
    ...fields,
  });

async function notice(notificationType, transaction, renewal = {}, signer = apple) {
  const signedDate = world.now.getTime();
  const { environment = 'Production' } = renewal;
  const data = {
    bundleId,
    environment,
    appAppleId: environment === 'Production' ? appId : undefined,
    signedTransactionInfo: await transaction,
    signedRenewalInfo: await apple.sign({ environment, signedDate, autoRenewStatus: 1, ...renewal }),
  };
  return signer.sign({ notificationType, signedDate, data });
}

const claim = async (person, signed) =>
  person.call(billing.claim, { body: { store: 'app_store', receipt: await signed } });
const tell = async (signed) =>
  world.anyone(billing.appStoreNotice, { body: { signedPayload: await signed } });
const proUntil = async (person) => (await person.call(people.me)).plans.pro;
const running = async (person) => (await person.call(billing.subscriptions)).items;

test('a receipt gives its plan until it expires, however often it is sent', async () => {
  const ada = await world.member('Ada');
  const signed = await receipt(ada);
  await Promise.all([claim(ada, signed), claim(ada, signed)]);
  expect(await running(ada)).toEqual([
    { plan: 'pro', store: 'app_store', expiresAt: iso(30), renews: true, inGrace: false, isTest: false },
  ]);
  goTo(30);
  expect(await claim(ada, signed)).toMatchObject({ plan: 'free', plans: { pro: iso(30) } });
});

test("forged and altered receipts, and other apps' and products', give nothing", async () => {
  const ada = await world.member('Ada');
  const [header, , signature] = (await receipt(ada)).split('.');
  const [, longer] = (await receipt(ada, { expiresDate: day(999) })).split('.');
  for (const signed of [
    'nonsense',
    `${header}.${longer}.${signature}`,
    `${header}.${longer}.`,
    receipt(ada, {}, forger),
    receipt(ada, { environment: 'Sandbox' }, forger),
    receipt(ada, { environment: 'Xcode' }, forger),
    receipt(ada, { environment: 'LocalTesting' }, forger),
    receipt(ada, { bundleId: 'org.example.other' }),
    receipt(ada, { productId: 'stickers' }),
    receipt(ada, { expiresDate: undefined }),
    receipt(ada, { environment: 'Sandbox' }, await createReceiptSigner(world.server.context().signer)),
  ])
    expect(await refusal(claim(ada, signed))).toMatchObject({ status: 400, code: 'invalid_receipt' });
  for (const signed of [
    notice('SUBSCRIBED', receipt(ada), {}, forger),
    notice('SUBSCRIBED', receipt(ada, {}, forger)),
  ])
    expect(await refusal(tell(signed))).toMatchObject({ status: 400 });
  expect(await proUntil(ada)).toBeNull();
});

test('a purchase serves one account: the one it names, or else the first to claim it', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  expect(await refusal(claim(ben, receipt(ada)))).toMatchObject({ status: 409, code: 'purchase_taken' });
  expect((await claim(ada, receipt(ada))).plan).toBe('pro');

  const unnamed = await receipt(undefined, { originalTransactionId: '2000', productId: 'fieldday.club' });
  const claims = await Promise.allSettled([claim(ada, unnamed), claim(ben, unnamed)]);
  expect(claims.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('subscribing again for another account leaves the first one reading', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const first = await receipt(ada);
  await claim(ada, first);
  goTo(40);
  await claim(ben, receipt(ben, { purchaseDate: day(40), expiresDate: day(70) }));
  expect(await refusal(claim(ada, first))).toMatchObject({ code: 'purchase_taken' });
  expect([await proUntil(ada), await proUntil(ben)]).toEqual([iso(30), iso(70)]);
});

test('a refund ends the plan, an old receipt does not bring it back, and a reversal does', async () => {
  const ada = await world.member('Ada');
  const original = await receipt(ada);
  await claim(ada, original);
  goTo(5);
  const refund = await notice('REFUND', receipt(ada, { revocationDate: day(5) }));
  await tell(refund);
  expect(await claim(ada, original)).toMatchObject({ plan: 'free', plans: { pro: iso(5) } });
  goTo(6);
  await tell(notice('REFUND_REVERSED', receipt(ada)));
  await tell(refund);
  expect(await proUntil(ada)).toBe(iso(30));
});

test('a refund holds when it arrives before the receipt, and for a new account after deletion', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const original = await receipt(ada);
  goTo(1);
  await tell(notice('REFUND', receipt(ada, { revocationDate: day(1) })));
  expect((await claim(ada, original)).plan).toBe('free');
  await ada.call(privacy.deleteAccount, { body: { password: PASSWORD } });
  expect((await claim(ben, original)).plan).toBe('free');
});

test("a deleted account's running purchase can be restored to a new one", async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  await claim(ada, receipt(ada));
  expect(await exportedText(ada)).toContain('app_store');
  await ada.call(privacy.deleteAccount, { body: { password: PASSWORD } });
  expect((await claim(ben, receipt(ada))).plan).toBe('pro');
});

test('notices give the same result in any order, and refunding an earlier month leaves this one', async () => {
  const orders = ['0123', '3210', '2031', '1302', '3012'];
  const buyers = await world.members(...orders.map((order) => `Buyer${order}`));
  for (const [index, order] of orders.entries()) {
    const month = (fields) => receipt(buyers[index], { originalTransactionId: order, ...fields });
    const notices = [];
    for (const [when, type, fields, autoRenewStatus] of [
      [0, 'SUBSCRIBED', {}, 1],
      [30, 'DID_RENEW', SECOND_MONTH, 1],
      [31, 'DID_CHANGE_RENEWAL_STATUS', SECOND_MONTH, 0],
      [32, 'REFUND', { revocationDate: day(32) }, 0],
    ]) {
      goTo(when);
      notices.push(await notice(type, month(fields), { autoRenewStatus }));
    }
    for (const position of order + order) await tell(notices[position]);
    expect(await running(buyers[index])).toMatchObject([{ expiresAt: iso(60), renews: false }]);
  }
});

test('grace keeps the plan while a payment is retried, also through a restore', async () => {
  const ada = await world.member('Ada');
  goTo(30);
  await tell(notice('DID_FAIL_TO_RENEW', receipt(ada), { gracePeriodExpiresDate: day(46) }));
  goTo(31);
  await claim(ada, receipt(ada));
  expect(await running(ada)).toMatchObject([{ expiresAt: iso(46), inGrace: true }]);
  goTo(46);
  expect(await running(ada)).toEqual([]);
  await tell(notice('DID_RENEW', receipt(ada, { purchaseDate: day(46), expiresDate: day(76) })));
  expect(await running(ada)).toMatchObject([{ expiresAt: iso(76), inGrace: false }]);
});

test("App Review's Sandbox purchases count, and are marked", async () => {
  const ada = await world.member('Ada');
  const environment = 'Sandbox';
  await claim(ada, receipt(ada, { environment }));
  await tell(notice('DID_RENEW', receipt(ada, { environment, ...SECOND_MONTH }), { environment }));
  expect(await running(ada)).toMatchObject([{ isTest: true, expiresAt: iso(60) }]);
});

test('a test notice is answered, and a store without settings is off', async () => {
  const ada = await world.member('Ada');
  expect(await tell(notice('TEST'))).toEqual({ ok: true });
  expect((await world.anyone(contract.system.settings)).stores).toEqual(['app_store']);
  const refused = await refusal(ada.call(billing.claim, { body: { store: 'play', receipt: 'token' } }));
  expect(refused).toMatchObject({ status: 409, code: 'store_off' });
});
