import { expect, test } from 'vitest';
import {
  advance,
  completeSet,
  draftExercise,
  givesWay,
  loggedOf,
  notesOnSkipped,
  startWork,
  swapped,
} from './draft';

const squat = { id: 'squat', name: 'Squat', measure: 'reps' };
const target = (fields) => ({
  sets: 3,
  reps: null,
  repsMax: null,
  loadKg: null,
  durationSec: null,
  distanceM: null,
  restSec: 60,
  superset: false,
  ...fields,
});
const workout = (...exercises) => ({ id: 'w', title: '', sport: 'strength', startedAt: 0, exercises });
const LAST = [
  { reps: 12, loadKg: 20, warmUp: true },
  { reps: 9, loadKg: 60 },
  { reps: 6, loadKg: 62.5 },
];

test("sets start from last time's, within what the coach asks for", () => {
  const figures = (asked) =>
    draftExercise(1, squat, LAST, asked).sets.map(({ reps, loadKg }) => `${reps}×${loadKg}`);
  expect(figures(undefined)).toEqual(['9×60', '6×62.5']);
  expect(figures(target({ reps: 8, repsMax: 10 }))).toEqual(['9×60', '8×62.5', '8×62.5']);
  expect(figures(target({ reps: 5, loadKg: 70 }))).toEqual(['5×70', '5×70', '5×70']);
});

test('a set starts the rest, except in the middle of a superset', () => {
  const draft = workout(
    draftExercise(1, squat, [], target({ superset: true })),
    draftExercise(2, squat, [], target()),
  );
  expect(completeSet(draft, 1, 1, 1000).timer).toBeUndefined();
  expect(completeSet(draft, 2, 1, 1000).timer).toMatchObject({ kind: 'rest', until: 61_000 });
});

test('intervals run on by themselves, however late the clock is looked at', () => {
  const draft = startWork(
    workout(draftExercise(1, { ...squat, measure: 'time' }, [], target({ durationSec: 30, restSec: 15 }))),
    { exerciseKey: 1, key: 1 },
    0,
  );
  const at = (seconds) => advance(draft, seconds * 1000);
  expect([29, 31, 46].map((seconds) => at(seconds).timer.kind)).toEqual(['work', 'rest', 'work']);
  expect(at(3600)).toMatchObject({ timer: undefined, lastSetAt: 120_000 });
  expect(loggedOf(at(3600).exercises)[0].sets).toHaveLength(3);
});

test('swapping keeps the sets that are done, and drops the load', () => {
  const { exercises } = completeSet(
    workout(draftExercise(1, squat, [], target({ reps: 5, loadKg: 80 }))),
    1,
    1,
    0,
  );
  const [before, after] = swapped(exercises, 1, { id: 'press', name: 'Leg press', measure: 'reps' }, []);
  expect(before.sets).toMatchObject([{ loadKg: 80, done: true }]);
  expect(after).toMatchObject({
    exerciseId: 'press',
    note: 'Instead of Squat.',
    sets: [{ reps: 5, loadKg: undefined }, { reps: 5 }],
  });
});

test('a timed set takes no unseen reps from last time', () => {
  const [set] = draftExercise(1, { ...squat, measure: 'time' }, LAST, target({ durationSec: 30 })).sets;
  expect(set).toEqual({ key: 1, done: false, loadKg: 60, durationSec: 30 });
});

test('a note outlives a swap, and an exercise that was skipped', () => {
  const noted = [{ ...draftExercise(1, squat, [], target()), note: 'Knee hurts' }];
  const exercises = swapped(noted, 1, { id: 'press', name: 'Leg press', measure: 'reps' }, []);
  expect(notesOnSkipped(exercises)).toBe('Leg press: Knee hurts');
  expect(notesOnSkipped(completeSet(workout(...exercises), 2, 1, 0).exercises)).toBe('');
});

test('a workout that was only looked at yesterday begins with its first set', () => {
  const draft = workout(draftExercise(1, squat, []));
  expect(completeSet(draft, 1, 1, 600_000).startedAt).toBe(0);
  expect(completeSet(draft, 1, 1, 86_400_000).startedAt).toBe(86_400_000);
});

test("a session's workout that was never begun gives way to any other, and later to a fresh copy", () => {
  const draft = { ...workout(draftExercise(1, squat, [])), sessionId: 'legs' };
  expect(['legs', 'arms', undefined].map((id) => givesWay(draft, id, 1000))).toEqual([false, true, true]);
  expect(givesWay(draft, 'legs', 86_400_000)).toBe(true);
  expect(givesWay(completeSet(draft, 1, 1, 0), 'arms', 86_400_000)).toBe(false);
});
