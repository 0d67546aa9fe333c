import type { Writable } from 'node:stream';
import type pg from 'pg';
import { SetupError } from '../platform/config';
import type { Engine } from '../platform/db/engine';
import { appliedMigrations, pendingMigrations } from '../platform/db/schema';
import { holding, inTransaction } from '../platform/db/session';
import { version } from '../platform/package';
import type { Storage } from '../platform/storage';
import { type AddEntry, type Entry, textEntry, writeArchive } from './archive';
import { FORMAT, MANIFEST, type Manifest } from './contents';
import { type KeyList, STORED_FILES, withKeyList } from './files';
import { readPendingJobs } from './jobs';
import { inBatches, listTables, PORTABLE_TEXT, readRows, readSequences } from './tables';

async function addBatches(add: AddEntry, folder: string, batches: AsyncIterable<string[]>): Promise<void> {
  let count = 0;
  for await (const rows of batches)
    await add(textEntry(`${folder}/${++count}.json`, `[${rows.join(',\n')}]`));
}

async function addDatabase(client: pg.PoolClient, add: AddEntry, keys: KeyList): Promise<void> {
  await client.query(`set transaction isolation level repeatable read read only; ${PORTABLE_TEXT}`);
  const migrations = await appliedMigrations(client);
  if (migrations.length === 0)
    throw new SetupError("This database holds no Fieldday data. Give the server's DATABASE_URL or DATA_DIR.");
  pendingMigrations(migrations, 'database');
  const tables = await listTables(client);
  const manifest: Manifest = {
    format: FORMAT,
    version,
    createdAt: new Date().toISOString(),
    migrations,
    tables: Object.fromEntries(
      tables.map(({ name, columns }) => [name, columns.map((column) => column.name)]),
    ),
    sequences: await readSequences(client),
  };
  await add(textEntry(MANIFEST, JSON.stringify(manifest)));
  for (const table of tables) await addBatches(add, `tables/${table.name}`, readRows(client, table));
  await addBatches(add, 'jobs', readPendingJobs(client));
  for await (const batch of inBatches(client, STORED_FILES)) await keys.add(batch);
}

async function fileEntry(storage: Storage, key: string): Promise<Entry> {
  const size = await storage.size(key);
  if (size === undefined) return textEntry(`missing/${key}`, '');
  // Opened only once it is read, so that an error in opening it has a listener.
  async function* content(end: number): AsyncGenerator<Uint8Array> {
    if (end >= 0) yield* storage.read(key, { start: 0, end });
  }
  return { name: `files/${key}`, size, content: content(size - 1) };
}

/**
 * The rows are read in one snapshot, and the files after it, when the embedded database is free again.
 * Files never change, and none is removed while the `backup` lock is held, so they match the snapshot.
 */
export function writeBackup(engine: Engine, storage: Storage, destination: Writable): Promise<void> {
  return holding(engine, 'backup', 'shared', () =>
    withKeyList((keys) =>
      writeArchive(destination, async (add) => {
        await holding(engine, 'schema', 'shared', () =>
          inTransaction(engine.pool, (client) => addDatabase(client, add, keys)),
        );
        for await (const key of keys.read()) await add(await fileEntry(storage, key));
      }),
    ),
  );
}
