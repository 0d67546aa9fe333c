import { SPORTS } from '@fieldday/core';
import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import * as healthConnect from '../../../test/health-connect';
import * as healthKit from '../../../test/healthkit';
import { healthStore as store } from '.';
import type { HealthChanges } from './types';

const isIos = Platform.OS === 'ios';
const { fake } = isIos ? healthKit : healthConnect;

const hoursAgo = (hours: number): string => new Date(Date.now() - hours * 3_600_000).toISOString();
const lastDays = (days: number) => ({ from: new Date(hoursAgo(days * 24)), to: new Date() });
const idsOf = ({ workouts }: Pick<HealthChanges, 'workouts'>) => workouts.map(({ healthUuid }) => healthUuid);
const addWorkouts = (count: number): string[] =>
  Array.from({ length: count }, (_, index) => fake.addWorkout({ startedAt: hoursAgo(count - index) }));

const RUN = {
  id: 'run',
  sport: 'running',
  startedAt: hoursAgo(2),
  durationSec: 1500,
  distanceM: 5000,
  calories: 320,
  steps: 4800,
} as const;

async function sync(cursor?: string) {
  const pages: HealthChanges[] = [await store.changes(cursor)];
  while (pages.at(-1).more) pages.push(await store.changes(pages.at(-1).cursor));
  return {
    workouts: pages.flatMap(({ workouts }) => workouts),
    deletedUuids: pages.flatMap(({ deletedUuids }) => deletedUuids),
    cursor: pages.at(-1).cursor,
    largestPage: Math.max(...pages.map(({ workouts }) => workouts.length)),
  };
}

beforeEach(() => {
  fake.reset();
  Storage.items.clear();
});

describe('access', () => {
  test('it is unasked until the prompt is answered', async () => {
    expect(await store.access()).toEqual({ state: 'unasked', canWrite: false });
    expect(await store.requestAccess()).toBe('asked');
    expect(await store.access()).toEqual({ state: 'asked', canWrite: true });
  });

  test('a refusal shows on Android, and looks like an empty store on iOS', async () => {
    fake.addSteps({ count: 4000 });
    fake.addWorkout();
    fake.refuseNextPrompt();
    const state = isIos ? 'asked' : 'refused';
    expect(await store.requestAccess()).toBe(state);
    expect(await store.access()).toEqual({ state, canWrite: false });
    expect(await store.totals(lastDays(1))).toEqual({ steps: 0, distanceM: 0, calories: 0 });
    expect((await sync()).workouts).toEqual([]);
    await expect(store.saveWorkout(RUN)).rejects.toThrow();
  });

  test('a device without a store says so', async () => {
    fake.makeUnavailable();
    expect(await store.access()).toEqual({ state: 'unavailable', canWrite: false });
    expect(await store.requestAccess()).toBe('unavailable');
  });

  test('a type that is withheld does not stop the others', async () => {
    fake.grant({ except: ['Steps', 'HKQuantityTypeIdentifierStepCount'] });
    fake.addWorkout({ steps: 3000, distanceM: 2500 });
    await store.saveWorkout(RUN);
    expect(await store.totals(lastDays(1))).toEqual({ steps: 0, distanceM: 7500, calories: 320 });
    expect((await sync()).workouts).toMatchObject([{ steps: null, distanceM: 2500 }]);
  });

  test('workouts from while reading was denied arrive once it is allowed', async () => {
    fake.grant({ read: false });
    const id = fake.addWorkout();
    for (let index = 0; index < 12; index++) await store.saveWorkout({ ...RUN, id: `run ${index}` });
    const denied = await sync();
    expect(denied.workouts).toEqual([]);
    fake.grant();
    expect(idsOf(await sync(denied.cursor))).toEqual([id]);
  });
});

describe('reading', () => {
  beforeEach(() => store.requestAccess());

  test('4000 steps on the phone and 4200 on the watch in the same hour are 4200', async () => {
    const startedAt = hoursAgo(3);
    fake.addSteps({ from: 'phone', count: 4000, startedAt });
    fake.addSteps({ from: 'watch', count: 4200, startedAt });
    fake.addSteps({ count: 999, startedAt: hoursAgo(30) });
    expect((await store.totals(lastDays(1))).steps).toBe(4200);
  });

  test("a watch's workout comes with its source, figures, route and pauses", async () => {
    const workout = {
      sport: 'cycling',
      startedAt: hoursAgo(3),
      durationSec: 600,
      distanceM: 4000,
      calories: 90,
    };
    const route = [
      [52.5, 13.4, 0, 34],
      [52.51, 13.4, 300, null],
      [52.51, 13.41, 330, 35],
      [52.52, 13.4, 360, 36],
    ];
    const healthUuid = fake.addWorkout({
      ...workout,
      from: 'watch',
      avgHr: 141.6,
      route,
      pauses: [[300, 360]],
    });
    expect((await sync()).workouts).toEqual([
      {
        ...workout,
        healthUuid,
        source: 'watch',
        steps: null,
        avgHr: 142,
        route: [route[0], route[1], route[3]],
        resumedAt: [2],
      },
    ]);
  });

  test("another app's workout on the phone is from the health store, and an unknown type is Other", async () => {
    fake.addWorkout({ type: isIos ? 19 : 47, steps: 700, avgHr: 90 });
    expect((await sync()).workouts).toMatchObject([
      { source: 'health', sport: 'other', distanceM: null, steps: 700, avgHr: 90, route: [] },
    ]);
  });

  test('a very long route is thinned to 100,000 points, and keeps its ends and its pause', async () => {
    const route = Array.from({ length: 150_001 }, (_, second) => [50 + second / 1e6, 8, second]);
    fake.addWorkout({ durationSec: 149_900, route, pauses: [[70_000, 70_100]] });
    const [workout] = (await sync()).workouts;
    const seconds = workout.route.map((point) => point[2]);
    expect([seconds.length, seconds[0], seconds.at(-1)]).toEqual([100_000, 0, 150_000]);
    expect(workout.resumedAt).toEqual([seconds.findIndex((second) => second >= 70_100)]);
  });

  test('the whole history comes a few at a time, and after it only what is new', async () => {
    const history = [fake.addWorkout({ startedAt: hoursAgo(400 * 24) }), ...addWorkouts(24)];
    const first = await sync();
    expect([idsOf(first), first.largestPage]).toEqual([history, 10]);

    const added = addWorkouts(32);
    const second = await sync(first.cursor);
    expect([idsOf(second), second.largestPage]).toEqual([added, 10]);
    expect(await sync(second.cursor)).toMatchObject({ workouts: [], deletedUuids: [] });
  });

  test('a workout that is added during the first sync is not missed', async () => {
    addWorkouts(15);
    const { cursor } = await store.changes(undefined);
    const late = fake.addWorkout({ startedAt: hoursAgo(100) });
    expect(idsOf(await sync(cursor))).toContain(late);
  });

  test('a deletion is reported once', async () => {
    const [gone] = addWorkouts(2);
    const first = await sync();
    fake.deleteWorkout(gone);
    const second = await sync(first.cursor);
    expect(second).toMatchObject({ workouts: [], deletedUuids: [gone] });
    expect((await sync(second.cursor)).deletedUuids).toEqual([]);
  });

  if (isIos) {
    test('a route that the watch hands over after its workout arrives once', async () => {
      const id = fake.addWorkout({ from: 'watch', startedAt: hoursAgo(1), distanceM: 5000 });
      const waiting = await sync((await sync()).cursor);
      expect(waiting.workouts).toEqual([]);
      const route = [
        [52.5, 13.4, 0, 34],
        [52.51, 13.4, 300, 35],
      ];
      healthKit.fake.addRoute(id, route);
      const arrived = await sync(waiting.cursor);
      expect(arrived.workouts).toMatchObject([{ healthUuid: id, route }]);
      expect((await sync(arrived.cursor)).workouts).toEqual([]);
    });

    test('a locked phone fails the sync instead of looking empty', async () => {
      fake.lock();
      await expect(sync()).rejects.toThrow(/inaccessible/);
    });
  } else {
    test('a route that needs consent is left empty, without a prompt', async () => {
      fake.addWorkout({ route: [[52.5, 13.4, 0]], routeNeedsConsent: true });
      expect((await sync()).workouts).toMatchObject([{ route: [], resumedAt: [] }]);
      expect(healthConnect.requestExerciseRoute).not.toHaveBeenCalled();
    });

    test('an expired token leads to reading the history again', async () => {
      const before = fake.addWorkout({ startedAt: hoursAgo(5) });
      const { cursor } = await sync();
      const after = fake.addWorkout();
      fake.expireTokens();
      expect(idsOf(await sync(cursor))).toEqual([before, after]);
    });

    test('without the history permission, the last 30 days are read', async () => {
      fake.grant({ history: false });
      fake.addWorkout({ startedAt: hoursAgo(40 * 24), steps: 1000 });
      const recent = fake.addWorkout({ startedAt: hoursAgo(29 * 24), steps: 2000 });
      expect(idsOf(await sync())).toEqual([recent]);
      expect((await store.totals(lastDays(60))).steps).toBe(2000);
      expect((await store.totals({ from: lastDays(60).from, to: lastDays(35).from })).steps).toBe(0);
    });
  }
});

describe('writing', () => {
  beforeEach(() => store.requestAccess());

  test('a saved workout counts in the totals and is never imported, even after an edit', async () => {
    await store.saveWorkout(RUN);
    expect(await store.totals(lastDays(1))).toEqual({ steps: 4800, distanceM: 5000, calories: 320 });
    const first = await sync();
    expect(first.workouts).toEqual([]);

    await store.saveWorkout({ ...RUN, durationSec: 1600 });
    await store.saveWorkout({ ...RUN, id: 'another' });
    expect(await sync(first.cursor)).toMatchObject({ workouts: [], deletedUuids: [] });
  });

  test('saving again replaces the workout, and drops the figures that it no longer has', async () => {
    await store.saveWorkout(RUN);
    await store.saveWorkout({ ...RUN, sport: 'cycling', distanceM: 12_000, steps: null, calories: null });
    expect(fake.saved()).toEqual({
      workouts: [{ type: isIos ? 13 : 8, startedAt: RUN.startedAt, durationSec: 1500 }],
      samples: [{ distanceM: 12_000 }],
    });
  });

  test('removing a workout takes its figures along, spares the others, and can be repeated', async () => {
    await store.saveWorkout(RUN);
    await store.saveWorkout({
      ...RUN,
      id: 'yoga',
      sport: 'yoga',
      distanceM: null,
      steps: null,
      calories: 80,
    });
    await store.removeWorkout(RUN.id);
    await store.removeWorkout(RUN.id);
    expect(fake.saved()).toMatchObject({ workouts: [{}], samples: [{ calories: 80 }] });
  });

  test('every sport is read back as itself, unless the store has no type for it', async () => {
    for (const sport of SPORTS) await store.saveWorkout({ ...RUN, id: sport, sport });
    for (const { type } of fake.saved().workouts) fake.addWorkout({ type, startedAt: hoursAgo(9) });
    const read = (await sync()).workouts.map(({ sport }) => sport);
    const changed = SPORTS.map((sport, index) => [sport, read[index]]).filter(
      ([sent, back]) => sent !== back,
    );
    expect(Object.fromEntries(changed)).toEqual({
      padel: 'tennis',
      futsal: 'football',
      beach_volleyball: 'volleyball',
      netball: 'other',
      trail_running: 'running',
      mountain_biking: 'cycling',
      skateboarding: 'skating',
      ...(isIos
        ? { ice_hockey: 'hockey' }
        : {
            pickleball: 'other',
            hockey: 'other',
            athletics: 'other',
            triathlon: 'other',
            cross_country_skiing: 'skiing',
            riding: 'other',
          }),
    });
  });
});
