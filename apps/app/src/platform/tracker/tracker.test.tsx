import { fake, requestForegroundPermissionsAsync as prompt } from '../../../test/location';
import { type Fix, tracker } from '.';

const fix = (time: number, accuracy: number | null = 5): Fix => ({
  lat: 52.5,
  lng: 13.4,
  time,
  accuracy,
  altitude: 34,
});

let batches: Fix[][];

beforeEach(() => {
  fake.reset();
  batches = [];
  tracker.onFixes(async (fixes) => void batches.push(fixes));
});

test.each([
  ['refused', () => fake.deny()],
  ['approximate', () => fake.grant({ approximate: true })],
  ['off', () => fake.turnOff()],
])('nothing is recorded when location is %s', async (outcome, arrange) => {
  arrange();
  expect(await tracker.start()).toBe(outcome);
  expect(await tracker.isRunning()).toBe(false);
});

test('permission is asked for only while it is missing', async () => {
  prompt.mockClear();
  await tracker.start();
  fake.grant();
  await tracker.start();
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('it asks for the highest accuracy, never pauses itself, and shows that it is running', async () => {
  fake.grant();
  expect(await tracker.start()).toBe('started');
  expect(await tracker.isRunning()).toBe(true);
  expect(fake.options()).toMatchObject({
    accuracy: 5,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Recording your activity' },
  });
});

test('a batch is handed over in order of time and unfiltered, and an error is passed over', async () => {
  fake.grant();
  await tracker.start();
  await fake.emitError();
  await fake.emit([fix(3000, -1), fix(1000, 400), fix(2000, null)]);
  expect(batches).toEqual([[fix(1000, 400), fix(2000, null), fix(3000, -1)]]);
});

test('a batch waits until the one before is stored, even if that fails', async () => {
  tracker.onFixes(async (fixes) => {
    const isFirst = fixes[0].time === 1000;
    if (isFirst) await new Promise((resolve) => setTimeout(resolve, 20));
    batches.push(fixes);
    if (isFirst) throw new Error('The disk is full');
  });
  fake.grant();
  await tracker.start();
  await Promise.allSettled([fake.emit([fix(1000)]), fake.emit([fix(2000)])]);
  expect(batches).toEqual([[fix(1000)], [fix(2000)]]);
});

test('updates whose permission has ended no longer count as running, and can still be stopped', async () => {
  fake.grant();
  await tracker.start();
  fake.deny();
  expect(await tracker.isRunning()).toBe(false);
  await tracker.stop();
  expect(fake.options()).toBeUndefined();
});

test('stopping ends the fixes, and can be repeated', async () => {
  fake.grant();
  await tracker.start();
  await tracker.stop();
  await tracker.stop();
  await fake.emit([fix(1000)]);
  expect([await tracker.isRunning(), batches]).toEqual([false, []]);
});
