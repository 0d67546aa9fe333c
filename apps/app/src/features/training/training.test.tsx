import { contract } from '@fieldday/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { useSession } from '@/data/session';
import { pauseRecording, useRecorder } from '@/features/recording/recorder';
import { tracker } from '@/platform/tracker';
import { fake as healthConnect } from '../../../test/health-connect';
import { fake as healthKit } from '../../../test/healthkit';
import { launch, member, press, relaunch, sees, type } from '../../../test/launch';
import { fake as gps } from '../../../test/location';
import { syncHealth } from '../health/sync';
import { storeFixes, storeRecording } from '../recording/storage';

const store = Platform.OS === 'ios' ? healthKit : healthConnect;
const activitiesOf = async (person) => (await person.call(contract.activities.list)).items;

beforeEach(() => {
  store.reset();
  gps.reset();
});

test('Acceptance check 7, manual activity: a 5 km run is in the list and the health store, and a later sync does not double it', async () => {
  const ada = await member('Ada Example');
  launch(ada, 'activity');
  await press('Connect');
  await press('Add manually');
  await press(/^Sport/);
  await press('Running', 'checkbox');
  await type('Duration, minutes', '25');
  await type('Distance', '5');
  await press('Save activity');

  await sees('5 km · 25:00 · 5:00 /km');
  await waitFor(() =>
    expect(store.saved()).toMatchObject({
      workouts: [{ durationSec: 1500 }],
      samples: [{ distanceM: 5000 }],
    }),
  );
  await waitFor(async () => expect(await activitiesOf(ada)).toHaveLength(1));
  await act(syncHealth);
  expect(await activitiesOf(ada)).toMatchObject([{ source: 'manual' }]);
  expect((await ada.call(contract.activities.list, { query: { only: 'duplicates' } })).items).toEqual([]);
});

test("a watch's workout arrives and leaves with the store, and its steps are not added to the phone's", async () => {
  const ada = await member('Ada Example');
  const startedAt = new Date(Date.now() - 2000).toISOString();
  store.addSteps({ from: 'phone', count: 4000, startedAt, durationSec: 1 });
  store.addSteps({ from: 'watch', count: 4200, startedAt, durationSec: 1 });
  const workout = store.addWorkout({
    from: 'watch',
    sport: 'cycling',
    startedAt: new Date(Date.now() - 86_400_000).toISOString(),
  });
  launch(ada, 'activity');
  await press('Connect');
  expect(await screen.findByLabelText(/^Steps: 4[.,]200$/)).toBeOnTheScreen();
  await sees('Cycling');
  expect(await activitiesOf(ada)).toMatchObject([{ source: 'watch' }]);

  store.deleteWorkout(workout);
  await act(syncHealth);
  await sees('No activities yet');
});

test('nothing is read for an account that has not agreed, whatever the phone allows', async () => {
  const ada = await member('Ada Example');
  store.grant();
  store.addWorkout({});
  launch(ada, 'activity');
  await sees('Connect');
  await act(syncHealth);
  expect(await activitiesOf(ada)).toEqual([]);
});

test('a refusal leaves recording and manual entry, with a way to the settings', async () => {
  store.refuseNextPrompt();
  launch(await member('Ada Example'), 'activity');
  await press('Connect');
  await sees(Platform.OS === 'ios' ? /^No health data found/ : /^Health Connect isn't allowed/);
  for (const name of ['Settings', 'Start recording', 'Add manually'])
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('batches that arrive for an app that was killed are stored, and the gap is not bridged', async () => {
  const ada = await member('Ada Example');
  const batch = (lat, from) =>
    Array.from({ length: 11 }, (_, step) => ({
      lat: lat + step * 0.00009,
      lng: 8,
      time: from + step * 3000,
      accuracy: 5,
    }));
  gps.grant();
  launch(ada, 'record');
  await press('Start');
  await sees('Looking for GPS');
  await gps.emit(batch(47, Date.now()));

  screen.unmount();
  useRecorder.setState({ fixes: [] }, true);
  const later = Date.now() + 600_000;
  await gps.emit(batch(47.005, later));
  const clock = jest.spyOn(Date, 'now').mockReturnValueOnce(later + 30_000);
  await pauseRecording();
  clock.mockRestore();
  relaunch('record');
  expect(await screen.findByLabelText(/^Distance: 0[.,]2 km/)).toBeOnTheScreen();
});

describe('a recording whose app was killed', () => {
  /** Leaves a minute's walk on the phone, whose last fix came `agoMs` ago. */
  async function killedRecording({ agoMs, isPaused = false }) {
    // Whoever was signed in is signed out first, since that stops GPS.
    useSession.setState({ session: undefined });
    const ada = await member('Ada Example');
    const end = Date.now() - agoMs;
    const spans = [{ from: end - 60_000, to: isPaused ? end : undefined }];
    const recording = { id: 'walk', userId: ada.id, sport: 'walking', usesGps: true, spans };
    gps.grant();
    await tracker.start();
    gps.kill();
    useRecorder.setState({ fixes: [] }, true);
    Storage.items.clear();
    SecureStore.items.set('session', JSON.stringify(ada.session));
    await storeRecording(recording);
    await storeFixes(ada.id, [{ lat: 47, lng: 8, time: end, accuracy: 5, altitude: null }], 0);
    return end;
  }
  // A last fix that lies ahead is recent however slowly the test runs.
  const JUST_NOW = -600_000;
  const spans = () => useRecorder.getState().recording?.spans;

  test('a moment ago goes on behind a locked screen, whichever screen opens', async () => {
    await killedRecording({ agoMs: JUST_NOW });
    relaunch('profile');
    await waitFor(() => expect(gps.hasService()).toBe(true));
    expect(spans()).toEqual([{ from: expect.any(Number) }]);
  });

  test.each([
    ['an hour ago', 3_600_000, () => {}],
    ['when it was allowed only once', JUST_NOW, gps.deny],
  ])('%s is paused at its last fix, and GPS rests', async (_, agoMs, meanwhile) => {
    const end = await killedRecording({ agoMs });
    meanwhile();
    relaunch('record');
    await sees(/^Recording was interrupted/);
    expect(spans()).toMatchObject([{ to: end }]);
    await waitFor(() => expect(gps.options()).toBeUndefined());
  });

  test('during a pause goes on behind a locked screen when it is resumed', async () => {
    await killedRecording({ agoMs: 60_000, isPaused: true });
    relaunch('record');
    await press('Resume');
    await waitFor(() => expect(gps.hasService()).toBe(true));
  });

  test('before it was stored does not leave GPS on', async () => {
    gps.grant();
    await tracker.start();
    useRecorder.setState({ fixes: [] }, true);
    Storage.items.clear();
    await gps.emit([{ lat: 47, lng: 8 }]);
    expect(gps.options()).toBeUndefined();
  });
});
