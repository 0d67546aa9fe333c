import { searchKey } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';

/** Whether each word of `q` starts a word of the row's `search_key`. A key holds nothing that is query syntax. */
export function hasWordsStarting(q: string): RawBuilder<boolean> {
  const prefixes = searchKey(q)
    .split(' ')
    .map((word) => `'${word}':*`);
  return sql`to_tsvector('simple', search_key) @@ to_tsquery('simple', ${prefixes.join(' & ')})`;
}
