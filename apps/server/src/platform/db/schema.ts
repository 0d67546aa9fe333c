import { Kysely, Migrator, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { migrations } from '../../migrations';
import { SetupError } from '../config';
import { version } from '../package';
import type { Engine } from './engine';
import { hasTable, holding, inTransaction, type Queryable } from './session';

export const KNOWN_MIGRATIONS = Object.keys(migrations).sort();

export async function appliedMigrations(db: Queryable): Promise<string[]> {
  if (!(await hasTable(db, 'kysely_migration'))) return [];
  const { rows } = await db.query<{ name: string }>('select name from kysely_migration');
  return rows.map(({ name }) => name).sort();
}

/** What this release would add to a database or backup. One that a later release made is refused. */
export function pendingMigrations(applied: string[], what: 'database' | 'backup'): string[] {
  const unknown = applied.find((name) => !KNOWN_MIGRATIONS.includes(name));
  if (unknown) {
    throw new SetupError(
      `This ${what} is from a newer Fieldday: version ${version} doesn't know its migration ${unknown}. Upgrade Fieldday to use it.`,
    );
  }
  return KNOWN_MIGRATIONS.filter((name) => !applied.includes(name));
}

/** Migrates inside the transaction that `client` has open. */
export async function migrateWithin(client: pg.PoolClient, upTo?: string): Promise<void> {
  await client.query('create extension if not exists postgis').catch((error: Error) => {
    throw new SetupError(
      `The database needs PostGIS: install it and run "create extension postgis" (${error.message}).`,
    );
  });
  const lent = { query: client.query.bind(client), release() {} } as PostgresPoolClient;
  const pool = { connect: async () => lent, end: async () => {} };
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => migrations },
    disableTransactions: true,
  });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}

/** Of processes that start together one migrates, wholly or not at all, and the others wait for it. */
export async function migrate(engine: Engine): Promise<void> {
  const isBehind = async (): Promise<boolean> =>
    pendingMigrations(await appliedMigrations(engine.pool), 'database').length > 0;
  if (!(await isBehind())) return;
  await holding(engine, 'schema', 'alone', async () => {
    if (await isBehind()) await inTransaction(engine.pool, migrateWithin);
  });
}
