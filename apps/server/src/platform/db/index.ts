import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  sql,
} from 'kysely';
import pg from 'pg';
import type { Config } from '../config';
import type { Job } from '../jobs';
import type { Log } from '../log';
import { openEmbedded } from './embedded';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import { migrate } from './schema';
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

type Location = Pick<Config, 'databaseUrl' | 'dataDir'>;

/** Opens the configured database, and leaves its schema as it is. */
export function openEngine({ databaseUrl, dataDir }: Location, log: Log): Promise<Engine> {
  return databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(dataDir);
}

/** Opens the configured database, with its schema up to date. */
export async function openDatabase(config: Location, log: Log): Promise<Database> {
  const engine = await openEngine(config, log);
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(engine.pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await migrate(engine).catch(async (error: unknown) => {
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
