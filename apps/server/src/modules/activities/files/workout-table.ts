import { searchKey } from '@fieldday/core';
import { unreadable } from '../../../platform/refusals';
import { readTable, textOf } from '../../../platform/tables';

const MAX_ROWS = 200_000;

/** Strong's headings, then Hevy's, without spaces. What a group catches is the column's unit. */
const HEADINGS = {
  start: /^(?:date|starttime)$/,
  end: /^endtime$/,
  title: /^(?:workoutname|title)$/,
  notes: /^(?:workoutnotes|description)$/,
  duration: /^(?:workout)?duration(|secs?|s|mins?|minutes)$/,
  exercise: /^(?:exercisename|exercisetitle)$/,
  note: /^(?:notes|exercisenotes)$/,
  kind: /^(?:setorder|settype)$/,
  load: /^weight(?!unit)(.*)$/,
  loadUnit: /^weightunit$/,
  reps: /^reps$/,
  distance: /^distance(?!unit)(.*)$/,
  distanceUnit: /^distanceunit$/,
  seconds: /^(?:seconds|durationseconds)$/,
  effort: /^rpe$/,
};

export type Column = keyof typeof HEADINGS;
const COLUMNS = Object.keys(HEADINGS) as Column[];
const FIGURES: Column[] = ['load', 'reps', 'distance', 'seconds'];

export type WorkoutRow = Record<Column, string> & { line: number; isOverfull: boolean };

export interface WorkoutTable {
  rows: WorkoutRow[];
  /** The unit that a column's heading names, or an empty string. */
  unitOf: (column: Column) => string;
}

const keyOf = (heading: string): string => searchKey(heading.slice(0, 60)).replaceAll(' ', '');

function isHeading(cells: string[]): boolean {
  const keys = cells.map(keyOf);
  const has = (column: Column): boolean => keys.some((key) => HEADINGS[column].test(key));
  return has('start') && has('exercise') && FIGURES.some(has);
}

/** The rows of a Strong or Hevy export, under the same names whichever layout it has. */
export function readWorkoutTable(bytes: Uint8Array): WorkoutTable {
  const table = readTable(textOf(bytes), isHeading, MAX_ROWS);
  if (!table)
    throw unreadable(
      "This isn't a Strong or Hevy export. It needs the columns “Date”, “Exercise Name” and “Reps”, or “start_time”, “exercise_title” and “reps”.",
    );
  const keys = table.headings.map(keyOf);
  const places = new Map(COLUMNS.map((name) => [name, keys.findIndex((key) => HEADINGS[name].test(key))]));
  // An unquoted decimal comma shifts the cells after it, even if the last of them is empty.
  const narrowest = table.rows.reduce((least, { cells }) => Math.min(least, cells.length), Number.MAX_VALUE);
  const width = Math.max(keys.length, narrowest);
  return {
    rows: table.rows.map(({ line, cells }) => {
      const isOverfull = cells.length > width || cells.slice(keys.length).some(Boolean);
      const row = { line, isOverfull } as WorkoutRow;
      for (const [column, place] of places) row[column] = cells[place] ?? '';
      return row;
    }),
    unitOf: (column) => HEADINGS[column].exec(keys[places.get(column) ?? -1] ?? '')?.[1] ?? '',
  };
}
