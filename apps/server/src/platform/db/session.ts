import type pg from 'pg';
import type { Engine } from './engine';

/** A pool or one of its connections, for SQL that is about the database itself. */
export type Queryable = Pick<pg.Pool, 'query'>;

/** Work that spans transactions and processes. The numbers are advisory locks, the same in every release. */
const LOCKS = { schema: 1, start: 2, backup: 3 };
const FIELDDAY = 0x46_44_41_59;

/** Waits for the lock, and keeps it until the work or its process ends. */
export async function holding<Result>(
  engine: Engine,
  lock: keyof typeof LOCKS,
  mode: 'alone' | 'shared',
  work: () => Promise<Result>,
): Promise<Result> {
  const session = await engine.session();
  const call = (name: string): Promise<unknown> =>
    session.query(`select ${name}${mode === 'shared' ? '_shared' : ''}(${FIELDDAY}, ${LOCKS[lock]})`);
  try {
    await call('pg_advisory_lock');
    return await work().finally(() => call('pg_advisory_unlock'));
  } finally {
    session.release();
  }
}

/** Asked of `pg_locks`, because the embedded database's one session could always take its own lock again. */
export const BACKUP_UNDER_WAY = `select from pg_locks
  where locktype = 'advisory' and classid = ${FIELDDAY} and objid = ${LOCKS.backup} and objsubid = 2
    and database = (select oid from pg_database where datname = current_database())`;

export async function inTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}

export async function hasTable(db: Queryable, name: string): Promise<boolean> {
  return (await db.query('select where to_regclass($1) is not null', [name])).rows.length > 0;
}
