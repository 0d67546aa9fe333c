import { type Kysely, sql } from 'kysely';
import type { Config } from '../config';
import type { Job } from '../jobs';
import type { Log } from '../log';
import { openEmbedded } from './embedded';
import type { Engine } from './engine';
import { kyselyOn } from './kysely';
import { openPostgres } from './postgres';
import { migrate } from './schema';
import { runStatement } from './statements';
import type { DB } from './tables.generated';

export interface Database extends Engine {
  db: Kysely<DB>;
}

type Location = Pick<Config, 'databaseUrl' | 'dataDir'>;

/** Opens the configured database, and leaves its schema as it is. */
export function openEngine({ databaseUrl, dataDir }: Location, log: Log): Promise<Engine> {
  return databaseUrl ? openPostgres(databaseUrl, log) : openEmbedded(dataDir);
}

/** Opens the configured database, with its schema up to date. */
export async function openDatabase(config: Location, log: Log): Promise<Database> {
  const engine = await openEngine(config, log);
  const db = kyselyOn(async () => {
    const client = await engine.pool.connect();
    return { query: (text, values) => runStatement(client, text, values), release: () => client.release() };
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
