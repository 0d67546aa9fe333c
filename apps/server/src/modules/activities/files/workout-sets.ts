import { ApiError, type LoggedSet, loggedSet, roundTo } from '@fieldday/core';
import { durationReader, numberReader, quoted, type Reading, sizeOf } from './workout-figures';
import type { Column, WorkoutRow, WorkoutTable } from './workout-table';

export type Units = 'metric' | 'imperial';
type Figure = Exclude<keyof LoggedSet, 'warmUp'>;

const UNNAMED_UNITS = { metric: { load: 'kg', distance: 'km' }, imperial: { load: 'lb', distance: 'mi' } };
const UNITS_NEEDED = "This file doesn't name its units. Say whether they are kg and km, or lb and miles.";

const FIGURES: { figure: Figure; column: Column; label: string; decimals?: number }[] = [
  { figure: 'reps', column: 'reps', label: 'Reps' },
  { figure: 'loadKg', column: 'load', label: 'Weight', decimals: 3 },
  { figure: 'durationSec', column: 'seconds', label: 'Time', decimals: 0 },
  { figure: 'distanceM', column: 'distance', label: 'Distance', decimals: 1 },
  { figure: 'effort', column: 'effort', label: 'RPE' },
];

function cellReader(table: WorkoutTable, column: Column, units?: Units): (row: WorkoutRow) => Reading {
  const cells = table.rows.map((row) => row[column]);
  const read = column === 'seconds' ? durationReader(cells, 1) : numberReader(cells);
  if (column !== 'load' && column !== 'distance') return (row) => read(row[column]);
  const columnUnit = table.unitOf(column) || (units && UNNAMED_UNITS[units][column]);
  return (row) => {
    const value = read(row[column]);
    if (typeof value !== 'number' || value === 0) return value;
    const unit = row[`${column}Unit`] || columnUnit;
    if (!unit) throw new ApiError(400, 'units_needed', UNITS_NEEDED, { units: UNITS_NEEDED });
    const size = sizeOf(column, unit);
    return size ? value * size : `${quoted(unit)} isn't a known unit.`;
  };
}

/** Reads a row as a set in kilograms and metres, or gives a sentence on why it is none. */
export function setReader(table: WorkoutTable, units?: Units): (row: WorkoutRow) => LoggedSet | string {
  const figures = FIGURES.map((figure) => ({ ...figure, read: cellReader(table, figure.column, units) }));
  return (row) => {
    const set: LoggedSet = {};
    for (const { figure, column, label, decimals, read } of figures) {
      const value = read(row);
      if (typeof value === 'string') return `${label}: ${value}`;
      // Strong writes a zero for whatever an exercise does not count.
      if (!value) continue;
      set[figure] = decimals === undefined ? value : roundTo(value, decimals);
      const issue = loggedSet.shape[figure].safeParse(set[figure]).error?.issues[0];
      if (issue) return `${label} ${quoted(row[column])}: ${issue.message}`;
    }
    // A load lifted no times is a missed lift, which must not pass for a record.
    if (row.reps && set.loadKg && !set.durationSec && !set.distanceM) set.reps ??= 0;
    if (/^w(arm[ _-]?up)?$/i.test(row.kind)) set.warmUp = true;
    return set;
  };
}
