import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../context';
import { JsonText } from '../http/json-text';

/** For writing a JSON column. Left to itself, pg would send an array as a Postgres array. */
export const asJson = <Value>(value: Value): RawBuilder<Value> => sql`${JSON.stringify(value)}::json`;

/** A time as `toISOString` writes it. */
export const isoTime = (column: string): RawBuilder<string> =>
  sql`to_char(${sql.ref(column)} at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A text is the name of a column. */
export type JsonFields<Row> = Record<keyof Row & string, string | RawBuilder<unknown>>;

function columnsOf<Row>(fields: JsonFields<Row>): RawBuilder<unknown> {
  const columns = Object.entries<string | RawBuilder<unknown>>(fields).map(
    ([name, value]) => sql`${typeof value === 'string' ? sql.ref(value) : value} as ${sql.raw(`"${name}"`)}`,
  );
  return sql.join(columns);
}

/** Many columns as one JSON value, which Node reads in a third of the time. */
export const jsonRow = <Row>(fields: JsonFields<Row>, from: RawBuilder<unknown> = sql``): RawBuilder<Row> =>
  sql`(select to_json(json_row) from (select ${columnsOf(fields)} ${from}) as json_row)`;

/** For a reply of thousands of rows, which would hold up every other request while Node read and rewrote them. */
export async function jsonList<Row>(
  { db }: Ctx,
  fields: JsonFields<Row>,
  from: RawBuilder<unknown>,
): Promise<JsonText<Row[]>> {
  const { rows } = await sql<{ text: string | null }>`
    select json_agg(json_row)::text as text from (select ${columnsOf(fields)} ${from}) as json_row`.execute(
    db,
  );
  return new JsonText([rows[0]?.text ?? '[]']);
}
