import { excerptOf, type LoggedSet, MAX_ACTIVITY_SEC, type RowProblem, sumOf } from '@fieldday/core';
import { readDates } from '../../../platform/written-dates';
import { storable, titleOf } from './read';
import { durationReader, sizeOf } from './workout-figures';
import { setReader, type Units } from './workout-sets';
import { readWorkoutTable, type WorkoutRow, type WorkoutTable } from './workout-table';

/** The same as for a workout that is logged in the app. */
const MAX_EXERCISES = 100;
const MAX_SETS = 100;

/** Both apps count in minutes, so a workout that was entered afterwards can last no time at all. */
const SHORTEST_SEC = 60;

export interface ImportedWorkout {
  title: string;
  notes: string;
  startedAt: Date;
  durationSec: number;
  exercises: { name: string; note: string; sets: LoggedSet[] }[];
}

export interface WorkoutFile {
  bytes: Uint8Array;
  zone: string;
  /** For a file that does not name them. */
  units?: Units | undefined;
}

type Timing = Pick<ImportedWorkout, 'startedAt' | 'durationSec'>;

/** What stays the same when a name is typed again. */
const spellingOf = (name: string): string =>
  name
    .slice(0, 1000)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cc}]|\.$/gu, '');

function grouped(rows: WorkoutRow[], keyOf: (row: WorkoutRow) => string): [WorkoutRow, ...WorkoutRow[]][] {
  const groups = new Map<string, [WorkoutRow, ...WorkoutRow[]]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

/** Notes are repeated on every row, and their line breaks may be written as `\n`. */
const notesOf = (cells: string[], length: number): string =>
  storable([...new Set(cells.filter(Boolean))].join('\n').replaceAll('\\n', '\n'), length);

const nameOf = (cell: string): string => {
  const name = excerptOf(storable(cell, 1000), 100);
  return name.length > 100 ? excerptOf(name, 99) : name;
};

/** Reads a workout's start and duration, or gives a sentence on why it has none. */
function timingReader({ rows, unitOf }: WorkoutTable, zone: string): (row: WorkoutRow) => Timing | string {
  const written = [...new Set(rows.flatMap(({ start, end }) => [start, end]))].filter(Boolean);
  const dates = new Map(readDates(written, zone).map((date, index) => [written[index], date]));
  const readDuration = durationReader(
    rows.map(({ duration }) => duration),
    sizeOf('time', unitOf('duration')) ?? 1,
  );
  return (row) => {
    const start = dates.get(row.start) ?? 'It has no date.';
    const end = dates.get(row.end);
    if (typeof start === 'string') return start;
    if (typeof end === 'string') return end;
    const seconds = end ? end.toSeconds() - start.toSeconds() : (readDuration(row.duration) ?? 0);
    if (typeof seconds === 'string') return seconds;
    if (seconds < 0) return 'It ends before it starts.';
    if (seconds > MAX_ACTIVITY_SEC) return 'It lasts more than 31 days.';
    return { startedAt: start.toJSDate(), durationSec: Math.round(seconds) };
  };
}

function exercisesOf(
  rows: WorkoutRow[],
  readSet: (row: WorkoutRow) => LoggedSet | string,
  report: (row: WorkoutRow, message: string) => void,
): ImportedWorkout['exercises'] {
  const exercises: ImportedWorkout['exercises'] = [];
  for (const group of grouped(rows, ({ exercise }) => spellingOf(exercise))) {
    const name = nameOf(group[0].exercise);
    const sets: LoggedSet[] = [];
    for (const row of group.filter(({ kind }) => !/^(rest[ _]?timer|note)$/i.test(kind))) {
      const set = name ? readSet(row) : 'It names no exercise.';
      if (typeof set === 'string') report(row, set);
      else if (exercises.length === MAX_EXERCISES)
        report(row, `A workout can have at most ${MAX_EXERCISES} exercises.`);
      else if (sets.length === MAX_SETS) report(row, `An exercise can have at most ${MAX_SETS} sets.`);
      else sets.push(set);
    }
    const notes = group.map(({ note }) => note);
    if (sets.length > 0) exercises.push({ name, note: notesOf(notes, 1000), sets });
  }
  return exercises;
}

/** The workouts of a Strong or Hevy export, oldest first. A set that can't be read is left out and reported. */
export function readWorkoutHistory({ bytes, zone, units }: WorkoutFile): {
  workouts: ImportedWorkout[];
  problems: RowProblem[];
} {
  const table = readWorkoutTable(bytes);
  const [readTiming, readSet] = [timingReader(table, zone), setReader(table, units)];
  const workouts: ImportedWorkout[] = [];
  const problems: RowProblem[] = [];
  const report = ({ line }: WorkoutRow, message: string): void =>
    void problems.push({ line, message: storable(message, 200) });

  for (const row of table.rows.filter(({ isOverfull }) => isOverfull))
    report(row, 'This row has more cells than there are headings. Put quotation marks around any commas.');
  const sound = table.rows.filter(({ isOverfull }) => !isOverfull);

  for (const rows of grouped(sound, ({ start, title }) => `${start}\n${spellingOf(title)}`)) {
    const timing = readTiming(rows.find(({ duration, end }) => duration || end) ?? rows[0]);
    if (typeof timing === 'string') {
      report(rows[0], `This workout was left out. ${timing}`);
      continue;
    }
    const exercises = exercisesOf(rows, readSet, report);
    if (exercises.length === 0) continue;
    const timedSec = sumOf(exercises, ({ sets }) => sumOf(sets, ({ durationSec }) => durationSec));
    const notes = rows.map(({ notes }) => notes);
    workouts.push({
      title: titleOf(rows[0].title),
      notes: notesOf(notes, 10_000),
      startedAt: timing.startedAt,
      durationSec: timing.durationSec || Math.min(MAX_ACTIVITY_SEC, Math.max(SHORTEST_SEC, timedSec)),
      exercises,
    });
  }
  return {
    workouts: workouts.sort((a, b) => a.startedAt.getTime() - b.startedAt.getTime()),
    problems: problems.sort((a, b) => a.line - b.line),
  };
}
