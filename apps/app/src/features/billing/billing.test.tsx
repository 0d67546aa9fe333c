import { contract } from '@fieldday/core';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fake as shop } from '../../../test/iap';
import { launch, member, press, relaunch, sees } from '../../../test/launch';

const STORE = Platform.OS === 'ios' ? 'app_store' : 'play';
const realFetch = fetch;
const json = (body, status = 200) => new Response(JSON.stringify(body), { status });

/** The server's own tests cover verifying. Here it offers the stores, and sells in its sandbox for any receipt. */
let server = {};
async function withStores(url, options) {
  if (url.endsWith('/settings'))
    return json({ ...(await (await realFetch(url)).json()), ...server.settings });
  if (!url.endsWith(contract.billing.claim.path)) return realFetch(url, options);
  const body = JSON.parse(options.body);
  server.claims.push({ ...body, finishedBefore: shop.finished.length });
  if (server.refusal) return json({ error: server.refusal }, 409);
  const plan = body.receipt.split('.').at(-1);
  return realFetch(url.replace('purchases', 'sandbox-purchase'), {
    ...options,
    body: JSON.stringify({ plan }),
  });
}

beforeEach(() => {
  shop.reset();
  server = { settings: { sandbox: false, stores: ['app_store', 'play'] }, claims: [] };
  globalThis.fetch = withStores;
});
afterAll(() => {
  globalThis.fetch = realFetch;
});

async function atPaywall() {
  const ada = await member('Ada Example');
  launch(ada, 'plans');
  await sees('Restore purchases');
  return ada;
}

test("a purchase names the account, at the store's price, and is finished only after the server has it", async () => {
  const ada = await atPaywall();
  await sees('€19.99');
  await sees('a month');
  await sees(/renews automatically/);
  await press('Get Pro');
  await sees('Pro is yours.');
  const sku = 'fieldday.pro';
  expect(shop.requests).toEqual([
    Platform.OS === 'ios'
      ? { sku, appAccountToken: ada.id }
      : { skus: [sku], obfuscatedAccountId: ada.id, subscriptionOffers: [{ sku, offerToken: 'base' }] },
  ]);
  expect(server.claims).toEqual([{ store: STORE, receipt: `receipt-${sku}`, finishedBefore: 0 }]);
  expect(shop.finished).toEqual([[sku, false]]);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Get Pro' })).toBeNull());
});

test('a purchase that the server did not take stays unfinished, and is delivered at the next launch', async () => {
  await atPaywall();
  server.refusal = { code: 'store_unreachable', message: 'Not now.' };
  await press('Get Club');
  await sees('Not now.');
  expect(shop.finished).toEqual([]);

  server.refusal = undefined;
  screen.unmount();
  relaunch('plans');
  await sees('Your plan');
  expect(shop.finished).toEqual([['fieldday.club', false]]);
});

test('buying again after a failed delivery delivers the same purchase', async () => {
  await atPaywall();
  server.refusal = { code: 'store_unreachable', message: 'Not now.' };
  await press('Get Pro');
  await sees('Not now.');
  server.refusal = undefined;
  await press('Get Pro');
  await sees('Pro is yours.');
});

test('cancelling, failing and a pending payment send nothing, and the plan starts once it is paid', async () => {
  await atPaywall();
  shop.outcome = 'user-cancelled';
  await press('Get Pro');
  await waitFor(() => expect(shop.requests).toHaveLength(1));
  expect(screen.queryByText(/didn't go through/)).toBeNull();
  shop.outcome = 'service-error';
  await press('Get Club');
  await sees(/didn't go through/);
  shop.outcome = 'pending';
  await press('Get Pro');
  await sees(/waiting for approval/);
  expect([server.claims, shop.finished]).toEqual([[], []]);

  shop.present(shop.purchase('fieldday.pro'));
  await sees('Pro is yours.');
});

test('restoring says when there is nothing, and delivers what the store holds', async () => {
  await atPaywall();
  await sees('€19.99');
  await press('Restore purchases');
  await sees('No running subscription was found.');
  shop.owned.push(shop.purchase('fieldday.pro'));
  await press('Restore purchases');
  await sees('Your plans are up to date.');
  await sees('Your plan');
});

test('prices that did not load can be asked for again', async () => {
  shop.reachable = false;
  await atPaywall();
  await sees("The store didn't send its prices.");
  shop.reachable = true;
  await press('Retry');
  await sees('€39.99');
});

test('a server without stores says so, and a sandbox sells without one', async () => {
  server.settings.stores = [];
  await atPaywall();
  await sees(/doesn't sell plans/);
  expect(screen.queryByRole('button', { name: 'Get Pro' })).toBeNull();

  server.settings.sandbox = true;
  screen.unmount();
  await atPaywall();
  await press('Get Pro');
  await sees(/A sandbox plan, until/);
  expect(shop.requests).toEqual([]);
});
