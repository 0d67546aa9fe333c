import { type RawBuilder, sql } from 'kysely';

/** For `where(column, '=', anyOf(ids))`: one prepared statement, however long the list. */
export const anyOf = <Value>(values: readonly Value[]): RawBuilder<Value> => sql`any(${values})`;
