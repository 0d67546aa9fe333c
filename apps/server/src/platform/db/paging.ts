import { invalid, type Page } from '@fieldday/core';
import { z } from 'zod';

export interface Paging {
  cursor?: string | undefined;
  limit: number;
}

export const idCursor = z.uuid();
export const timeCursor = z.tuple([z.iso.datetime().pipe(z.coerce.date()), z.uuid()]);

/** The sort key of the last row of the page before, if there was one. */
export function readCursor<Key>({ cursor }: Paging, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'Pass the `next` value of the page before.' });
  }
}

/** Makes a page from `limit + 1` rows: the extra one only shows that there are more. */
export function pageOf<Row, Item>(
  rows: Row[],
  { limit }: Paging,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    next: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

/** A list that is short enough to need no pages. */
export const wholeList = <Items>(items: Items): { items: Items; next: null } => ({ items, next: null });
