import { type RawBuilder, sql } from 'kysely';

/** For writing a JSON column. Left to itself, pg would send an array as a Postgres array. */
export const asJson = <Value>(value: Value): RawBuilder<Value> => sql`${JSON.stringify(value)}::json`;

/** A time as `toISOString` writes it. */
export const isoTime = (column: string): RawBuilder<string> =>
  sql`to_char(${sql.ref(column)} at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A text is the name of a column. */
export type JsonFields<Row> = Record<keyof Row & string, string | RawBuilder<unknown>>;

/** Many columns as one JSON value, which Node reads in a third of the time. */
export function jsonRow<Row>(fields: JsonFields<Row>, from: RawBuilder<unknown> = sql``): RawBuilder<Row> {
  const columns = Object.entries<string | RawBuilder<unknown>>(fields).map(
    ([name, value]) => sql`${typeof value === 'string' ? sql.ref(value) : value} as ${sql.raw(`"${name}"`)}`,
  );
  return sql`(select to_json(json_row) from (select ${sql.join(columns)} ${from}) as json_row)`;
}
