import { type RawBuilder, sql } from 'kysely';

/** For writing a JSON column. Left to itself, pg would send an array as a Postgres array. */
export const asJson = <Value>(value: Value): RawBuilder<Value> => sql`${JSON.stringify(value)}::json`;
