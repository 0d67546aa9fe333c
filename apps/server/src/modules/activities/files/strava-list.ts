import { MAX_ACTIVITY_SEC, parseDecimal, type Sport } from '@fieldday/core';
import { sportNamed } from '../../../platform/sport-names';
import { readTable } from '../../../platform/tables';
import { readDates } from '../../../platform/written-dates';
import { unreadable, within } from './outing';
import { storable, titleOf } from './read';

/** Headings are translated, but these columns keep their places. */
const COLUMN = {
  id: 0,
  date: 1,
  title: 2,
  sport: 3,
  notes: 4,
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

export function readStravaList(bytes: Uint8Array): ListedActivity[] {
  const table = readTable(bytes, (cells) => cells.filter(Boolean).length > 7);
  if (!table) throw unreadable("The archive's activities.csv doesn't have the columns of a Strava export.");
  const first = table.headings.findIndex(Boolean);
  const rows = table.rows
    .map(({ line, cells }) => ({ line, cells: cells.slice(first) }))
    .filter(({ cells }) => cells[COLUMN.date]);
  // Older exports have fewer columns before the gear, so the later ones are found from the file's.
  const filed = rows
    .map(({ cells }) => cells.findIndex((cell) => /^activities\/\S+$/.test(cell)))
    .find((column) => column > 0);
  const shift = (filed ?? COLUMN.file) - COLUMN.file;
  for (const row of rows)
    row.cells = [
      ...row.cells.slice(0, COLUMN.notes + 1),
      ...Array(COLUMN.gear - COLUMN.notes - 1).fill(''),
      ...row.cells.slice(COLUMN.gear + shift),
    ];
  const hasIds = rows.length === 0 || rows.some(({ cells }) => /^\d/.test(cells[COLUMN.id] ?? ''));
  if (!hasIds || rows.some(({ cells }) => !/^$|\.[a-z]+$/i.test(cells[COLUMN.file] ?? '')))
    throw unreadable(
      "Columns of the archive's activities.csv were moved or removed. Use the file as Strava wrote it.",
    );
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
