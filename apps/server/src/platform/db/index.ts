import {
  CamelCasePlugin,
  Kysely,
  Migrator,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  sql,
} from 'kysely';
import pg from 'pg';
import { migrations } from '../../migrations';
import { type Config, SetupError } from '../config';
import type { Job } from '../jobs';
import type { Log } from '../log';
import { openEmbedded } from './embedded';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import type { DB } from './tables.generated';

export interface Database extends Engine {
  db: Kysely<DB>;
}

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar day has no time zone, and must not be given the server's.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

/** Bounds what each connection keeps, should a query be built with ever new text. */
const MAX_PREPARED = 500;

/** Kysely sends unnamed statements; naming them lets Postgres parse and plan each once per connection. */
function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MAX_PREPARED) names.set(text, `s${names.size}`);
    return names.get(text);
  }
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

async function migrate(db: Kysely<DB>): Promise<void> {
  await sql`create extension if not exists postgis`.execute(db).catch((error: pg.DatabaseError) => {
    const anotherProcessWasFirst = error.code === '23505';
    if (anotherProcessWasFirst) return;
    throw new SetupError(
      `The database needs PostGIS: install it and run "create extension postgis" (${error.message}).`,
    );
  });
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** Opens the configured database, with its schema up to date. */
export async function openDatabase(
  config: Pick<Config, 'databaseUrl' | 'dataDir'>,
  log: Log,
): Promise<Database> {
  const engine = config.databaseUrl
    ? await openPostgres(config.databaseUrl, log)
    : await openEmbedded(config.dataDir);
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(engine.pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await migrate(db).catch(async (error: unknown) => {
    await engine.close();
    throw error;
  });
  return { ...engine, db };
}

/** The embedded database has no background processes: left alone, its tables and log only grow. */
export const maintainEmbedded: Job<object> = {
  name: 'maintain-embedded-database',
  schedule: '*/10 * * * *',
  async run({ db, config }) {
    if (config.databaseUrl) return;
    await sql`vacuum analyze`.execute(db);
    await sql`checkpoint`.execute(db);
  },
};
