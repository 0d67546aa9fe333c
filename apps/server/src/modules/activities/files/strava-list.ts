import { MAX_ACTIVITY_SEC, parseDecimal, type Sport } from '@fieldday/core';
import { unreadable } from '../../../platform/refusals';
import { sportNamed } from '../../../platform/sport-names';
import { readTable, type Table, textOf } from '../../../platform/tables';
import { readDates } from '../../../platform/written-dates';
import { within } from './outing';
import { storable, titleOf } from './read';

/** Headings are translated, but these columns keep their places. */
const COLUMN = {
  id: 0,
  date: 1,
  title: 2,
  sport: 3,
  notes: 4,
  shownElapsed: 5,
  shownDistance: 6,
  gear: 11,
  file: 12,
  elapsed: 15,
  moving: 16,
  metres: 17,
  ascent: 20,
};

/** One row of a Strava export's `activities.csv`. */
export interface ListedActivity {
  id: string;
  title: string;
  notes: string;
  sport: Sport | undefined;
  gear: string;
  /** Paths in the archive. An entry that was typed in has no file. */
  file: string;
  photos: string[];
  startSec: number | undefined;
  /** Why the row cannot stand for the activity by itself. */
  problem: string | undefined;
  durationSec: number;
  elapsedSec: number;
  distanceM: number | null;
  ascentM: number | null;
}

const PHOTO = /^media\/[^|]+\.(jpe?g|png|heic|webp)$/i;

/** The rows with their cells at the places of `COLUMN`. A list whose columns were changed would be misread. */
function alignedRows(table: Table): Table['rows'] {
  const first = table.headings.findIndex(Boolean);
  const headings = table.headings.slice(first);
  const rows = table.rows
    .map(({ line, cells }) => ({ line, cells: cells.slice(first) }))
    .filter(({ cells }) => cells[COLUMN.date]);
  if (rows.length === 0) return rows;

  // Elapsed time and distance each stand twice, under one heading in any language.
  const againAt = (column: number): number | undefined => {
    const again = headings.indexOf(headings[column] ?? '', column + 1);
    return again < 0 ? undefined : again;
  };
  const filed = rows
    .map(({ cells }) => cells.findIndex((cell) => /^activities\/\S+$/.test(cell)))
    .find((column) => column > 0);
  // Older exports have fewer columns before the gear, which moves all later ones alike.
  const shifts = [
    filed && filed - COLUMN.file,
    (againAt(COLUMN.shownElapsed) ?? Number.NaN) - COLUMN.elapsed,
    (againAt(COLUMN.shownDistance) ?? Number.NaN) - COLUMN.metres,
  ].filter(Number.isInteger);
  const [shift = 0] = shifts;

  const cellsOf = (column: number): string[] => rows.map(({ cells }) => cells[column] ?? '');
  const isFigure = (cell: string): boolean => parseDecimal(cell) !== undefined;
  const isAsWritten =
    shifts.every((other) => other === shift) &&
    cellsOf(COLUMN.id).some((cell) => /^\d/.test(cell)) &&
    cellsOf(COLUMN.shownElapsed).some(isFigure) &&
    (againAt(COLUMN.shownDistance) !== undefined || !cellsOf(COLUMN.notes).every(isFigure)) &&
    cellsOf(COLUMN.file + shift).every((cell) => /^$|\.[a-z]+$/i.test(cell));
  if (!isAsWritten)
    throw unreadable(
      "Columns of the archive's activities.csv were moved or removed. Use the file as Strava wrote it.",
    );
  return rows.map(({ line, cells }) => ({
    line,
    cells: [
      ...cells.slice(0, COLUMN.notes + 1),
      ...Array(COLUMN.gear - COLUMN.notes - 1).fill(''),
      ...cells.slice(COLUMN.gear + shift),
    ],
  }));
}

export function readStravaList(bytes: Uint8Array): ListedActivity[] {
  const text = textOf(bytes, 'Use activities.csv as Strava wrote it.');
  const table = readTable(text, (cells) => cells.filter(Boolean).length > 7);
  if (!table) throw unreadable("The archive's activities.csv doesn't have the columns of a Strava export.");
  const rows = alignedRows(table);
  const dates = readDates(
    rows.map(({ cells }) => cells[COLUMN.date] ?? ''),
    'utc',
  );
  // Strava writes a decimal point here in every language, but a spreadsheet saves its own mark.
  const mark = rows.some(({ cells }) => /,\d{1,2}$/.test(cells[COLUMN.metres] ?? '')) ? ',' : '.';

  return rows.map(({ line, cells }, index) => {
    const problems: string[] = [];
    function figure(column: number, max: number): number | undefined {
      const text = cells[column];
      if (!text) return undefined;
      const value = parseDecimal(text, mark);
      if (typeof value !== 'number') problems.push(`“${text.slice(0, 40)}” isn't a number.`);
      return typeof value === 'number' ? within(value, 0, max) : undefined;
    }
    const date = dates[index] ?? '';
    if (typeof date === 'string') problems.push(date);
    const elapsed = figure(COLUMN.elapsed, MAX_ACTIVITY_SEC);
    const durationSec = Math.round(figure(COLUMN.moving, MAX_ACTIVITY_SEC) || elapsed || 0);
    if (durationSec === 0) problems.push('It has no duration.');
    const [distanceM, ascentM] = [
      figure(COLUMN.metres, 10_000_000) || null,
      figure(COLUMN.ascent, 60_000) || null,
    ];
    return {
      id: titleOf(cells[COLUMN.id]),
      title: titleOf(cells[COLUMN.title]),
      notes: storable(cells[COLUMN.notes], 10_000),
      sport: sportNamed(cells[COLUMN.sport]),
      gear: titleOf(cells[COLUMN.gear]?.slice(0, 80)),
      file: cells[COLUMN.file] ?? '',
      photos: cells
        .slice(COLUMN.ascent)
        .flatMap((cell) => cell.split('|').filter((path) => PHOTO.test(path))),
      startSec: typeof date === 'string' ? undefined : date.toSeconds(),
      problem: problems[0] && `Line ${line} of activities.csv: ${storable(problems[0], 200)}`,
      durationSec,
      elapsedSec: Math.max(durationSec, Math.round(elapsed ?? 0)),
      distanceM,
      ascentM,
    };
  });
}
