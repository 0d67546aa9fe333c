import {
  type Exercise,
  HOUR_MS,
  type LoggedExercise,
  type LoggedSet,
  type Measure,
  type NewWorkout,
  type Prescription,
  type Sport,
} from '@fieldday/core';

export interface DraftSet extends LoggedSet {
  key: number;
  done: boolean;
}

export interface DraftExercise {
  key: number;
  exerciseId: string;
  name: string;
  measure: Measure;
  target?: Prescription | undefined;
  note: string;
  sets: DraftSet[];
}

/** Counts down to `until`, in milliseconds since 1970. `set` is the timed set that it leads to or stands for. */
export interface Timer {
  kind: 'work' | 'rest';
  until: number;
  seconds: number;
  set?: { exerciseKey: number; key: number } | undefined;
}

/** Stored on the device: a later version must go on reading this shape. */
export interface Draft {
  id: string;
  sessionId?: string | undefined;
  title: string;
  sport: Sport;
  startedAt: number;
  lastSetAt?: number;
  exercises: DraftExercise[];
  timer?: Timer | undefined;
}

const USUAL_SETS = 3;
const USUAL_REST_SEC = 90;

/** Opened so long ago, without a single set, that it was only being looked at. */
const isCold = ({ startedAt, lastSetAt }: Draft, now: number): boolean =>
  lastSetAt === undefined && now - startedAt > 3 * HOUR_MS;

/** One that was never begun gives way to another, and to a fresh copy of its session, which may have changed. */
export function givesWay(draft: Draft, sessionId: string | undefined, now: number): boolean {
  if (draft.lastSetAt !== undefined || draft.timer) return false;
  return sessionId !== draft.sessionId || (sessionId !== undefined && isCold(draft, now));
}

export const nextKey = (items: { key: number }[]): number => 1 + Math.max(0, ...items.map(({ key }) => key));

/** What the coach asks for, and last time's where they leave it open. It holds no figure that its row doesn't show. */
function startingSet(
  measure: Measure,
  last: LoggedSet | undefined,
  target: Prescription | undefined,
): LoggedSet {
  const loadKg = target?.loadKg ?? last?.loadKg ?? undefined;
  const durationSec = target?.durationSec ?? (target?.distanceM ? undefined : last?.durationSec);
  if (measure === 'time') return { loadKg, durationSec };
  if (measure === 'distance') return { loadKg, durationSec, distanceM: target?.distanceM ?? last?.distanceM };
  const [least, most] = [target?.reps, target?.repsMax ?? target?.reps];
  return { loadKg, reps: least && most ? Math.min(most, Math.max(least, last?.reps ?? least)) : last?.reps };
}

export function draftExercise(
  key: number,
  { id: exerciseId, name, measure }: Pick<Exercise, 'id' | 'name' | 'measure'>,
  lastSets: LoggedSet[],
  target?: Prescription,
): DraftExercise {
  const working = lastSets.filter(({ warmUp }) => !warmUp);
  const sets = Array.from({ length: target?.sets ?? (working.length || USUAL_SETS) }, (_, index) => ({
    ...startingSet(measure, working[index] ?? working.at(-1), target),
    key: index + 1,
    done: false,
  }));
  return { key, exerciseId, name, measure, target, note: '', sets };
}

/** The sets that are done stay with the exercise that they were done in. Its load says nothing about another. */
export function swapped(
  exercises: DraftExercise[],
  key: number,
  other: Exercise,
  lastSets: LoggedSet[],
): DraftExercise[] {
  return exercises.flatMap((exercise) => {
    if (exercise.key !== key) return exercise;
    const done = exercise.sets.filter((set) => set.done);
    const sets = Math.max(1, exercise.sets.length - done.length);
    const target =
      exercise.target && other.measure === exercise.measure
        ? { ...exercise.target, loadKg: null, sets }
        : undefined;
    const carried = done.length > 0 ? '' : exercise.note;
    const fresh = {
      ...draftExercise(nextKey(exercises), other, lastSets, target),
      note: carried || (exercise.target ? `Instead of ${exercise.name}.` : ''),
    };
    return done.length > 0 ? [{ ...exercise, sets: done }, fresh] : fresh;
  });
}

export const withSet = (
  exercises: DraftExercise[],
  exerciseKey: number,
  key: number,
  changes: Partial<DraftSet>,
): DraftExercise[] =>
  exercises.map((exercise) =>
    exercise.key === exerciseKey
      ? { ...exercise, sets: exercise.sets.map((set) => (set.key === key ? { ...set, ...changes } : set)) }
      : exercise,
  );

const countdown = (kind: Timer['kind'], seconds: number, from: number, set?: Timer['set']): Timer => ({
  kind,
  seconds,
  until: from + seconds * 1000,
  set,
});

/** Starts the rest, unless a superset goes straight on or nothing is left. `next` is a timed set to follow it. */
export function completeSet(
  draft: Draft,
  exerciseKey: number,
  key: number,
  now: number,
  next?: Timer['set'],
): Draft {
  const exercises = withSet(draft.exercises, exerciseKey, key, { done: true });
  const { target } = exercises.find((exercise) => exercise.key === exerciseKey) ?? {};
  const restSec = target?.superset ? 0 : (target?.restSec ?? USUAL_REST_SEC);
  const isOver = exercises.every(({ sets }) => sets.every(({ done }) => done));
  return {
    ...draft,
    exercises,
    startedAt: isCold(draft, now) ? now : draft.startedAt,
    lastSetAt: now,
    timer: isOver || (restSec === 0 && !next) ? undefined : countdown('rest', restSec, now, next),
  };
}

export function startWork(draft: Draft, set: NonNullable<Timer['set']>, now: number): Draft {
  const timed = draft.exercises
    .find(({ key }) => key === set.exerciseKey)
    ?.sets.find(({ key }) => key === set.key);
  return {
    ...draft,
    timer: timed?.durationSec && !timed.done ? countdown('work', timed.durationSec, now, set) : undefined,
  };
}

/** Plays every timer that has run out by now, so intervals go on by themselves, also while the screen is off. */
export function advance(start: Draft, now: number): Draft {
  let draft = start;
  for (let { timer } = draft; timer && timer.until <= now; { timer } = draft) {
    const { kind, set, until } = timer;
    if (!set) return { ...draft, timer: undefined };
    const exercise = draft.exercises.find(({ key }) => key === set.exerciseKey);
    const following = exercise?.target?.superset
      ? undefined
      : exercise?.sets.find(({ key, done }) => key > set.key && !done);
    draft =
      kind === 'rest'
        ? startWork(draft, set, until)
        : completeSet(draft, set.exerciseKey, set.key, until, following && { ...set, key: following.key });
  }
  return draft;
}

export function loggedOf(exercises: DraftExercise[]): NewWorkout['exercises'] {
  return exercises
    .map(({ exerciseId, note, sets }) => ({
      exerciseId,
      note,
      sets: sets.filter(({ done }) => done).map(({ key: _key, done: _done, ...set }) => set),
    }))
    .filter(({ sets }) => sets.length > 0);
}

/** An exercise without a ticked set is not logged, so what was written about it goes into the workout's notes. */
export const notesOnSkipped = (exercises: DraftExercise[]): string =>
  exercises
    .filter(({ note, sets }) => note.trim() && !sets.some(({ done }) => done))
    .map(({ name, note }) => `${name}: ${note.trim()}`)
    .join('\n');

export const reopened = (
  logged: LoggedExercise[],
  measureOf: (set: LoggedSet) => Measure | undefined,
): DraftExercise[] =>
  logged.map((exercise, index) => ({
    ...exercise,
    key: index + 1,
    measure: measureOf(exercise.sets[0] ?? {}) ?? 'reps',
    sets: exercise.sets.map((set, at) => ({ ...set, key: at + 1, done: true })),
  }));
