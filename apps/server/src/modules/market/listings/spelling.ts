import { sql } from 'kysely';
import type { Ctx, Tx } from '../../../platform/context';

const BLANK = '_';
const MIN_PREFIX = 3;
const MAX_COMPLETIONS = 30;

/** In a short word or a number, one other letter is another thing. */
const forgives = (word: string): boolean => word.length >= 4 && !/\d/.test(word);

function edits(word: string, edit: (before: string, after: string[]) => string): string[] {
  const letters = [...word];
  return letters.map((_, at) => edit(letters.slice(0, at).join(''), letters.slice(at)));
}

const blanked = (word: string): string[] =>
  edits(word, (before, after) => before + BLANK + after.slice(1).join(''));

export const patternsOf = (word: string): string[] => [word, ...(forgives(word) ? blanked(word) : [])];

/** The stored patterns of every word that is one wrong, missing, extra or swapped letter away. */
function slipsOf(word: string): string[] {
  if (!forgives(word)) return [];
  return [
    ...blanked(word),
    ...edits(word, (before, after) => before + BLANK + after.join('')),
    ...edits(word, (before, after) => before + after.slice(1).join('')),
    ...edits(word, (before, [one, other = '', ...rest]) => before + other + one + rest.join('')),
  ];
}

const singular = (word: string): string => (word.length > MIN_PREFIX ? word.replace(/s$/, '') : word);

/** The rule that `spellings` applies through the index, without slips. */
export const standsFor = (typed: string, word: string): boolean =>
  word === singular(typed) || (typed.length >= MIN_PREFIX ? word.startsWith(typed) : word === typed);

export async function learnWords({ db }: Tx, words: string[]): Promise<void> {
  const rows = words.flatMap((word) => patternsOf(word).map((pattern) => ({ pattern, word })));
  await sql`insert into listing_words select * from json_populate_recordset(null::listing_words, ${JSON.stringify(rows)}) order by 1, 2 on conflict do nothing`.execute(
    db,
  );
}

/** For each typed word, the listed words that it may stand for. */
export async function spellings({ db }: Ctx, typed: string[], withSlips: boolean): Promise<string[][]> {
  if (typed.length === 0) return [];
  const asked = typed.map((word, place) => ({
    place,
    start: word.length >= MIN_PREFIX ? word : null,
    patterns: withSlips ? slipsOf(word) : [],
  }));
  const { rows } = await sql<{ words: string[] }>`
    select array(
      (select word from listing_words where pattern = word and word > start and word < start || chr(1114111) order by length(word), word limit ${sql.lit(MAX_COMPLETIONS)})
      union select word from listing_words where pattern = any(patterns)
    ) as words
    from json_to_recordset(${JSON.stringify(asked)}) as asked (place integer, start text, patterns text[]) order by place`.execute(
    db,
  );
  return typed.map((word, place) => [...new Set([word, singular(word), ...(rows[place]?.words ?? [])])]);
}
