import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { tracker } from './index.web';

const DENIED = { code: 1, PERMISSION_DENIED: 1 };
const TIMEOUT = { code: 3, PERMISSION_DENIED: 1 };

const geolocation = { watchPosition: jest.fn(() => 7), clearWatch: jest.fn() };
const listeners = new Set<() => void>();
const page = {
  visibilityState: 'visible',
  addEventListener: (_: string, listener: () => void) => listeners.add(listener),
  removeEventListener: (_: string, listener: () => void) => listeners.delete(listener),
};

const settled = () => new Promise((resolve) => setTimeout(resolve));
const report = (position: object) => geolocation.watchPosition.mock.lastCall[0](position);
const fail = (error: object) => geolocation.watchPosition.mock.lastCall[1](error);

function turn(visibilityState: string): void {
  page.visibilityState = visibilityState;
  for (const listener of listeners) listener();
}

beforeEach(async () => {
  Object.assign(globalThis, { document: page });
  Object.defineProperty(globalThis, 'navigator', { value: { geolocation }, configurable: true });
  await tracker.stop();
  await settled();
  jest.clearAllMocks();
});

test('a denial is a refusal, and leaves nothing running', async () => {
  const outcome = tracker.start();
  fail(DENIED);
  expect([await outcome, await tracker.isRunning()]).toEqual(['refused', false]);
  await settled();
  expect(geolocation.clearWatch).toHaveBeenCalledWith(7);
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('it starts without a first fix, with one watch for fresh and accurate ones', async () => {
  const store = jest.fn();
  tracker.onFixes(store);
  const outcomes = Promise.all([tracker.start(), tracker.start()]);
  fail(TIMEOUT);
  expect(await outcomes).toEqual(['started', 'started']);
  expect(geolocation.watchPosition.mock.calls.map((call) => call[2])).toMatchObject([
    { enableHighAccuracy: true, maximumAge: 0 },
  ]);

  report({ timestamp: 1000, coords: { latitude: 52.5, longitude: 13.4, accuracy: 80, altitude: null } });
  await settled();
  expect(store.mock.calls).toEqual([[[{ lat: 52.5, lng: 13.4, time: 1000, accuracy: 80, altitude: null }]]]);
});

test('the wake lock is taken again whenever the page returns, until the recording stops', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Saving power'));
  const outcome = tracker.start();
  fail(TIMEOUT);
  expect(await outcome).toBe('started');
  turn('hidden');
  turn('visible');
  await tracker.stop();
  turn('visible');
  await settled();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a browser without geolocation has location off', async () => {
  Object.defineProperty(globalThis, 'navigator', { value: {}, configurable: true });
  expect(await tracker.start()).toBe('off');
});
