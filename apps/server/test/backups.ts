import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../src/platform/db';
import { createLog } from '../src/platform/log';
import { newPostgresDatabase, scratchFolder } from './databases';
import { startServer } from './world';

export const newBackupName = () => join(scratchFolder(), 'backup.tar.gz');

export const newPlace = async () => ({ dataDir: scratchFolder(), databaseUrl: await newPostgresDatabase() });

export const settingsOf = ({ dataDir, databaseUrl }) => ({ DATA_DIR: dataDir, DATABASE_URL: databaseUrl });

export async function rowsAt({ databaseUrl }, query) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}

/** A server on a database and folder of its own, until the test ends. */
export async function serverAt(place, options = {}) {
  const database = await openDatabase(place, createLog('silent'));
  let server: Awaited<ReturnType<typeof startServer>> | undefined;
  onTestFinished(async () => {
    await server?.http.close();
    await database.close();
  });
  server = await startServer({ ...options, database, config: place });
  return server;
}

export const storedFiles = ({ dataDir }) =>
  Object.fromEntries(
    readdirSync(dataDir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name).slice(dataDir.length + 1))
      .filter((key) => /^(media|imports)\//.test(key))
      .map((key) => [key, readFileSync(join(dataDir, key), 'base64')]),
  );
