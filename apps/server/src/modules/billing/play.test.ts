import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { contract, DAY_MS } from '@fieldday/core';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { refusal, setUpWorld } from '../../../test/world';

const packageName = 'org.example.fieldday';
const clientEmail = 'billing@example.org';
const notificationSecret = 'a-secret-of-enough-letters';
const key = await generateKeyPair('RS256', { extractable: true });

/** Stands in for Google: gives a token to the service account, and answers for the purchases it holds. */
const google = { purchases: new Map(), down: false };
const fake = createServer(async (request, response) => {
  const answer = (status, body = {}) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  if (request.url.endsWith('/token')) {
    const assertion = new URLSearchParams(await text(request)).get('assertion');
    await jwtVerify(assertion, key.publicKey, { issuer: clientEmail });
    return answer(200, { access_token: 'access', expires_in: 3600 });
  }
  if (google.down) return answer(503);
  if (request.headers.authorization !== 'Bearer access') return answer(401);
  const [, app, token, action] = request.url.match(/applications\/(.+)\/purchases\/.*tokens\/([^:]+)(:.*)?/);
  const purchase = app === packageName && google.purchases.get(token);
  if (!purchase) return answer(400, { error: { code: 400, message: 'Invalid Value' } });
  if (action === ':acknowledge') purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
  answer(200, action ? {} : purchase);
});
afterAll(() => fake.close());
beforeEach(() => {
  google.purchases.clear();
  google.down = false;
});

const world = setUpWorld(async () => {
  await once(fake.listen(0, '127.0.0.1'), 'listening');
  const toFake = (url, init) =>
    fetch(`http://127.0.0.1:${fake.address().port}${new URL(url).pathname}`, init);
  const privateKey = await exportPKCS8(key.privateKey);
  return {
    mode: 'serve',
    config: { play: { packageName, clientEmail, privateKey, notificationSecret, fetch: toFake } },
  };
});
const { billing, people } = contract;

const day = (number) => new Date(Date.parse('2027-03-01T12:00:00Z') + number * DAY_MS).toISOString();

function hold(token, buyer, state, until, { productId = 'fieldday.pro', ...fields } = {}) {
  google.purchases.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: day(0),
    externalAccountIdentifiers: buyer && { obfuscatedExternalAccountId: buyer.id },
    lineItems: [
      { productId, expiryTime: day(until), autoRenewingPlan: { autoRenewEnabled: state !== 'CANCELED' } },
    ],
    ...fields,
  });
}

const claim = (person, receipt) => person.call(billing.claim, { body: { store: 'play', receipt } });
const push = (content, secret = notificationSecret) =>
  world.anyone(billing.playNotice, {
    query: { secret },
    body: { message: { data: btoa(JSON.stringify({ packageName, ...content })) } },
  });
const tell = (purchaseToken, secret) => push({ subscriptionNotification: { purchaseToken } }, secret);
const running = async (person) => (await person.call(billing.subscriptions)).items;

test('a purchase is checked with Google, bound to its buyer and acknowledged', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  hold('one', ada, 'ACTIVE', 30);
  expect(await refusal(claim(ben, 'one'))).toMatchObject({ code: 'purchase_taken' });
  expect(await claim(ada, 'one')).toMatchObject({ plan: 'pro', planExpiresAt: day(30) });
  await world.jobsDone();
  expect(google.purchases.get('one').acknowledgementState).toMatch(/ACKNOWLEDGED$/);
});

test('an invented token, another product and an unpaid purchase give nothing', async () => {
  const ada = await world.member('Ada');
  hold('other', ada, 'ACTIVE', 30, { productId: 'stickers' });
  hold('unpaid', ada, 'PENDING', 30);
  expect(await refusal(claim(ada, 'invented'))).toMatchObject({ code: 'invalid_receipt' });
  expect(await refusal(claim(ada, 'other'))).toMatchObject({ code: 'invalid_receipt' });
  expect(await refusal(claim(ada, 'unpaid'))).toMatchObject({ code: 'payment_pending' });
  expect((await ada.call(people.me)).plans.pro).toBeNull();
});

test.each([
  ['ACTIVE', [{ expiresAt: day(60), renews: true, inGrace: false }]],
  ['IN_GRACE_PERIOD', [{ expiresAt: day(60), inGrace: true }]],
  ['CANCELED', [{ expiresAt: day(60), renews: false }]],
  ['ON_HOLD', []],
  ['PAUSED', []],
  ['EXPIRED', []],
])('a notice makes the server follow the state %s', async (state, expected) => {
  const ada = await world.member('Ada');
  hold('one', ada, 'ACTIVE', 30);
  await tell('one');
  world.advance(DAY_MS);
  hold('one', ada, state, 60);
  await tell('one');
  expect(await running(ada)).toMatchObject(expected);
});

test('a refund ends the plan, and neither the token nor an old notice brings it back', async () => {
  const ada = await world.member('Ada');
  hold('one', ada, 'ACTIVE', 30);
  await claim(ada, 'one');
  world.advance(DAY_MS);
  hold('one', ada, 'EXPIRED', 1);
  await push({ voidedPurchaseNotification: { purchaseToken: 'one' } });
  expect(await running(ada)).toEqual([]);
  await tell('one');
  expect(await claim(ada, 'one')).toMatchObject({ plan: 'free', plans: { pro: day(1) } });
});

test('a purchase that replaces another ends it, and goes to the same account', async () => {
  const ada = await world.member('Ada');
  hold('old', ada, 'ACTIVE', 30);
  await claim(ada, 'old');
  world.advance(DAY_MS);
  hold('new', undefined, 'ACTIVE', 31, {
    productId: 'fieldday.club',
    startTime: day(1),
    linkedPurchaseToken: 'old',
  });
  await tell('new');
  expect((await claim(ada, 'old')).plans).toEqual({ pro: day(1), club: day(31) });
});

test('a notice needs the secret, and is refused while Google is down so that it comes again', async () => {
  const ada = await world.member('Ada');
  hold('hidden-token', ada, 'ACTIVE', 30);
  expect(await refusal(tell('hidden-token', 'wrong'))).toMatchObject({ status: 403 });
  expect(await push({ testNotification: {} })).toEqual({ ok: true });
  google.down = true;
  expect(await refusal(tell('hidden-token'))).toMatchObject({ status: 503, code: 'store_unreachable' });
  expect(await running(ada)).toEqual([]);
  expect(world.server.logs.join()).not.toMatch(/hidden-token|enough-letters/);
});
