import { sql } from 'kysely';
import type { Tx } from '../context';

/** Makes transactions that name the same thing take turns, where there is no one row to lock. */
export async function takeTurn({ db }: Tx, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
