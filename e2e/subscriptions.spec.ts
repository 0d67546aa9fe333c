import { gunzipSync } from 'node:zlib';
import { expect, member, test } from './people';

test('the web app fetches PostHog only after consent, and then records a purchase without its address', async ({
  browse,
}) => {
  const account = await member('Ada Example');
  const ada = await browse(null, '', { serviceWorkers: 'block' });
  const [requests, events] = [[], []];
  const analytics = { key: 'phc_example', host: `${process.env.E2E_URL}/posthog` };
  ada.page.on('request', (request) => request.url().includes('posthog') && requests.push(request.url()));
  await ada.page.route(`${process.env.E2E_URL}/settings`, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), analytics } }),
  );
  await ada.page.route(`${analytics.host}/**`, (route) => {
    const body = route.request().postDataBuffer();
    const zipped = route.request().headers()['content-encoding'] === 'gzip';
    events.push(...JSON.parse(String(zipped ? gunzipSync(body) : body)).batch);
    return route.fulfill({ json: {} });
  });

  await ada.go('settings');
  await ada.signIn(account);
  await ada.press(/^Privacy and display/);
  await ada.sees('Usage statistics');
  expect(requests).toEqual([]);

  await ada.press('Share usage statistics from this device', 'checkbox');
  await ada.page.goBack();
  await ada.press(/^Subscription/);
  await ada.press('Get Club');
  await ada.sees('Your plan');
  await expect
    .poll(() => events.map(({ event }) => event))
    .toEqual(expect.arrayContaining(['$screen', 'paywall_viewed', 'plan_purchased']));
  expect(JSON.stringify(events)).not.toMatch(new RegExp(`${account.id}|Ada|/app/`));
});

test('the scripts that the page shares with PostHog are kept for opening without a connection', async ({
  browse,
}) => {
  const { page } = await browse(null);
  const missing = await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const sources = [...document.querySelectorAll('script[defer]')].map(({ src }) => src);
    const kept = await Promise.all(sources.map((source) => caches.match(source, { ignoreVary: true })));
    return sources.filter((_source, index) => !kept[index]);
  });
  expect(missing).toEqual([]);
});
