import { gunzipSync } from 'node:zlib';
import { screen, waitFor } from '@testing-library/react-native';
import { createSender } from '@/platform/analytics/posthog';
import { deviceStore } from '@/platform/device-store';
import { hostEvent, launch, member, press, relaunch, sees } from '../../../test/launch';

const PROJECT = { key: 'phc_example', host: 'https://posthog.example.org' };
const CONSENT = 'Share usage statistics from this device';
const realFetch = fetch;

/** The real library runs. Its requests end here, and the server's settings name the project. */
let posthog = {};
async function withPostHog(url, options) {
  if (url === `${process.env.E2E_URL}/settings`)
    return Response.json({ ...(await (await realFetch(url)).json()), analytics: posthog.project });
  if (url.startsWith(process.env.E2E_URL)) return realFetch(url, options);
  posthog.requests.push(url);
  if (posthog.down) throw new TypeError('Network request failed');
  const body = Buffer.from(await new Response(options.body).arrayBuffer());
  const json = options.headers['Content-Encoding'] === 'gzip' ? gunzipSync(body) : body;
  posthog.events.push(...JSON.parse(json.toString()).batch);
  return Response.json({});
}

beforeEach(() => {
  posthog = { project: PROJECT, requests: [], events: [], down: false };
  globalThis.fetch = withPostHog;
});
afterAll(() => {
  globalThis.fetch = realFetch;
});

const recorded = (event, properties) =>
  waitFor(() =>
    expect(posthog.events).toContainEqual(
      expect.objectContaining({ event, properties: expect.objectContaining(properties) }),
    ),
  );

async function reopen(path, text) {
  screen.unmount();
  relaunch(path);
  await sees(text);
}

async function agreeing() {
  const ada = await member('Ada Example');
  launch(ada, 'settings/preferences');
  await press(CONSENT, 'checkbox');
  await recorded('$screen', { $screen_name: 'Preferences' });
  return ada;
}

async function buyPro() {
  await reopen('settings', 'Subscription');
  await press(/^Subscription/);
  await press('Get Pro');
  await sees('Your plan');
}

test('with consent, screens, paywall views and purchases are recorded, without who or where', async () => {
  const ada = await agreeing();
  await buyPro();
  await recorded('paywall_viewed', { plan: 'pro' });
  await recorded('plan_purchased', { plan: 'pro', store: 'sandbox' });
  const { id } = await hostEvent(ada);
  await reopen(`events/${id}`, 'Five-a-side');
  await recorded('$screen', { $screen_name: 'Event' });

  expect(new Set(posthog.requests)).toEqual(new Set([`${PROJECT.host}/batch/`]));
  expect(JSON.stringify(posthog.events)).not.toMatch(new RegExp(`${id}|${ada.id}|Ada|Five-a-side|://`));
});

test('nothing is sent before consent', async () => {
  launch(await member('Ada Example'), 'settings/preferences');
  await screen.findByRole('checkbox', { name: CONSENT, checked: false });
  await buyPro();
  expect(posthog.requests).toEqual([]);
});

test('nothing is sent once consent is withdrawn', async () => {
  await agreeing();
  await press(CONSENT, 'checkbox');
  await screen.findByRole('checkbox', { name: CONSENT, checked: false });
  posthog.requests = [];
  await buyPro();
  expect(posthog.requests).toEqual([]);
});

test('without a key, nothing is sent or asked, even after consent', async () => {
  posthog.project = null;
  const ada = await member('Ada Example');
  launch(ada, 'settings/preferences');
  await deviceStore.setItem(`analytics:${ada.id}`, 'agreed');
  await sees('Units');
  expect(screen.queryByText(CONSENT)).toBeNull();
  await buyPro();
  expect(posthog.requests).toEqual([]);
});

test('events and properties outside the list are removed', async () => {
  const sender = createSender(PROJECT);
  sender.send('workout_saved', { heartRate: '150' });
  sender.send('paywall_viewed', { plan: 'club', heartRate: '150', $current_url: 'fieldday://app/plans' });
  await recorded('paywall_viewed', { plan: 'club' });
  sender.stop();
  expect(posthog.events.map(({ properties }) => properties)).toEqual([
    {
      plan: 'club',
      $lib: 'posthog-react-native',
      $lib_version: expect.any(String),
      $session_id: expect.any(String),
      $geoip_disable: true,
      $process_person_profile: false,
    },
  ]);
});

test("an event that can't be delivered is dropped, not sent later", async () => {
  const sender = createSender(PROJECT);
  posthog.down = true;
  sender.send('paywall_viewed', { plan: 'pro' });
  await waitFor(() => expect(posthog.requests).toHaveLength(1));
  posthog.down = false;
  sender.send('paywall_viewed', { plan: 'club' });
  await recorded('paywall_viewed', { plan: 'club' });
  sender.stop();
  expect(posthog.events).toHaveLength(1);
});
