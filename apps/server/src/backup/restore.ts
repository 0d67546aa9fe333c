import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import type pg from 'pg';
import { SetupError } from '../platform/config';
import type { Engine } from '../platform/db/engine';
import { migrateWithin } from '../platform/db/schema';
import { holding, inTransaction } from '../platform/db/session';
import type { Storage } from '../platform/storage';
import { type ReadEntry, readArchive } from './archive';
import { MANIFEST, type Manifest, partOf } from './contents';
import { withKeyList } from './files';
import { insertJobs, installQueue } from './jobs';
import { insertRows, listTables, PORTABLE_TEXT, refilling, setSequences, type Table } from './tables';

type PutFile = (key: string, entry: ReadEntry) => Promise<void>;

/** A released migration never changes, so it must make exactly the columns that the backup has. */
function refuseOtherSchema(manifest: Manifest, tables: Table[]): void {
  const made = new Map(
    tables.map(({ name, columns }) => [name, columns.map((column) => column.name).join()]),
  );
  for (const name of new Set([...made.keys(), ...Object.keys(manifest.tables)])) {
    if (made.get(name) !== manifest.tables[name]?.join())
      throw new SetupError(`This backup's table ${name} is not the one that its migrations make.`);
  }
}

async function load(
  client: pg.PoolClient,
  file: string,
  manifest: Manifest,
  putFile: PutFile,
): Promise<void> {
  await client.query(PORTABLE_TEXT);
  await migrateWithin(client, manifest.migrations.at(-1));
  const tables = await listTables(client);
  refuseOtherSchema(manifest, tables);
  await refilling(client, tables, () =>
    readArchive(file, async (entry) => {
      if (entry.name === MANIFEST) return;
      const { kind, subject } = partOf(entry);
      if (kind === 'files') await putFile(subject, entry);
      if (kind === 'jobs') await insertJobs(client, await text(entry.content));
      if (kind !== 'tables') return;
      const table = tables.find(({ name }) => name === subject);
      if (!table) throw new SetupError(`This backup has rows of an unknown table, ${subject}.`);
      await insertRows(client, table, await text(entry.content));
    }),
  );
  await setSequences(client, manifest.sequences);
  await migrateWithin(client);
}

/** Restores a verified backup in one transaction. If that fails, the files that it stored are removed again. */
export function restoreBackup(
  engine: Engine,
  storage: Storage,
  file: string,
  manifest: Manifest,
): Promise<void> {
  return holding(engine, 'schema', 'alone', async () => {
    if ((await listTables(engine.pool)).length > 0) {
      throw new SetupError(
        'This database already holds data. Restore into a new database or DATA_DIR, before a server starts on it.',
      );
    }
    await installQueue(engine.pool);
    await withKeyList(async (stored) => {
      const putFile: PutFile = async (key, { size, content }) => {
        // A key names one content for good, so a bucket that outlived its database keeps what it has.
        if ((await storage.size(key)) === size) return;
        await stored.add([key]);
        await storage.put(key, Readable.from(content, { objectMode: false }));
      };
      await inTransaction(engine.pool, async (client) => {
        try {
          await load(client, file, manifest, putFile);
        } catch (error) {
          for await (const key of stored.read()) await storage.remove(key);
          throw error;
        }
      });
    });
  });
}
