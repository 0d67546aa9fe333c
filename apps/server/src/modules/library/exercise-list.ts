import { type ExerciseFields, exerciseFields, type RowProblem, searchKey } from '@fieldday/core';
import { tooLarge } from '../../platform/http/bytes';
import { unreadable } from '../../platform/refusals';
import { readTable, textOf } from '../../platform/tables';
import { equipmentIn, measuresIn, musclesIn, sportsIn, usualMeasure } from './exercise-words';

const MAX_ROWS = 5000;

/** Without spaces or a plural's s. Where a file has several for one field, the earlier comes first. */
const HEADINGS = {
  name: ['name', 'exercisename', 'exercise', 'exercisetitle', 'title', 'movement'],
  description: ['description', 'instruction', 'cue', 'coachingcue', 'note'],
  muscles: [
    ...['primarymuscle', 'mainmuscle', 'targetmuscle', 'muscle', 'musclesworked', 'primarymusclegroup'],
    ...['musclegroup', 'target', 'bodypart', 'secondarymuscle', 'secondarymusclegroup', 'othermuscle'],
  ],
  equipment: ['equipment', 'equipmentneeded', 'equipmenttype', 'kit'],
  sport: ['sport', 'category', 'type', 'exercisetype'],
  measure: ['measure', 'measurement', 'tracking', 'unit'],
};

interface Row {
  line: number;
  /** Pairs of a heading's key and its text. */
  values: [string, string][];
  problem?: string | undefined;
}

const keyOf = (heading: string): string =>
  searchKey(heading.slice(0, 60).replace(/\(.*\)/, ''))
    .replaceAll(' ', '')
    .replace(/s$/, '');

// "Exercises" is more often a title above the table than a heading.
const isNameHeading = (cell: string, _index: number, cells: string[]): boolean =>
  HEADINGS.name.includes(keyOf(cell)) && !(/^exercises$/i.test(cell) && cells.filter(Boolean).length === 1);

function csvRows(text: string): Row[] {
  const table = readTable(text, (cells) => cells.some(isNameHeading), MAX_ROWS);
  if (!table) throw unreadable('This file has no name column. Give one the heading “Name” or “Exercise”.');
  const keys = table.headings.map(keyOf);
  return table.rows.map(({ line, cells }) => ({
    line,
    values: cells.map((cell, column) => [keys[column] ?? '', cell]),
    problem: cells.slice(keys.length).some(Boolean)
      ? 'This row has more cells than there are headings. Put quotation marks around text with commas.'
      : undefined,
  }));
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Lists hold plain words, or objects that name them. */
const wordsOf = (value: unknown): string =>
  [value]
    .flat()
    .map((item) => (isRecord(item) ? item.name : item))
    .filter((item) => typeof item === 'string' || typeof item === 'number')
    .join('\n');

function listIn(text: string): unknown[] {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw unreadable("This file isn't valid JSON. It may be cut short, or have a stray comma or comment.");
  }
  if (!isRecord(json)) return [json].flat();
  const lists = Object.entries(json).filter(
    ([key, value]) => Array.isArray(value) && (keyOf(key) === 'exercise' || value.some(isRecord)),
  );
  const list = lists.length === 1 ? lists[0] : lists.find(([key]) => keyOf(key) === 'exercise');
  if (!list) throw unreadable('This JSON file needs one list of exercises, such as {"exercises": [...]}.');
  return [list[1]].flat();
}

function jsonRows(text: string): Row[] {
  const list = listIn(text);
  if (list.length > MAX_ROWS)
    throw tooLarge(`A file can have at most ${MAX_ROWS.toLocaleString('en')} exercises.`);
  const rows = list.map((item, index): Row => {
    const entries = Object.entries(isRecord(item) ? item : typeof item === 'string' ? { name: item } : {});
    return { line: index + 1, values: entries.map(([key, value]) => [keyOf(key), wordsOf(value)]) };
  });
  if (rows.length > 0 && !rows.some(({ values }) => values.some(([key]) => HEADINGS.name.includes(key))))
    throw unreadable('The exercises in this file have no names. Give each a “name”.');
  return rows;
}

/** The exercise, or a sentence on why there is none. */
function exerciseOf({ values }: Row): ExerciseFields | string {
  const all = (field: keyof typeof HEADINGS): string[] =>
    HEADINGS[field].flatMap((heading) =>
      values.filter(([key, text]) => key === heading && text.trim()).map(([, text]) => text),
    );
  const [name = ''] = all('name');
  if (!/[\p{L}\p{N}]/u.test(name)) return 'It has no name.';
  // Some lists use their category for the muscle group or the equipment.
  const category = all('sport').join('\n');
  const muscles = all('muscles').flatMap(musclesIn);
  const { data, error } = exerciseFields.safeParse({
    name,
    description: all('description').join('\n\n'),
    sport: sportsIn(category)[0],
    muscles: muscles.length > 0 ? muscles : musclesIn(category),
    equipment: equipmentIn(all('equipment').join('\n') || category)[0],
    measure: [...all('measure'), category].flatMap(measuresIn)[0] ?? usualMeasure(category),
  });
  const [issue] = error?.issues ?? [];
  return data ?? `${issue?.path[0] === 'name' ? 'Name' : 'Description'}: ${issue?.message}`;
}

/** A CSV or JSON list of exercises. For JSON, a problem's line is the position in the list, from 1. */
export function readExerciseList(bytes: Uint8Array): { exercises: ExerciseFields[]; problems: RowProblem[] } {
  const text = textOf(bytes);
  const exercises: ExerciseFields[] = [];
  const problems: RowProblem[] = [];
  for (const row of /^\s*[[{]/.test(text) ? jsonRows(text) : csvRows(text)) {
    const result = row.problem ?? exerciseOf(row);
    if (typeof result === 'string') problems.push({ line: row.line, message: result });
    else exercises.push(result);
  }
  return { exercises, problems };
}
