import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { opendir, readdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { type Contents, verifyBackup } from '../backup/contents';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { type Config, readConfig, SetupError } from '../platform/config';
import { openEngine } from '../platform/db';
import { embeddedFolder } from '../platform/db/embedded';
import { unlessInUse } from '../platform/db/folder-lock';
import { createLog } from '../platform/log';
import { createStorage } from '../platform/storage';
import { causeOf } from '../platform/system-errors';
import { askServer } from './operator';

function describe({ version, createdAt, tables, files, missing }: Contents): string {
  const lost =
    missing > 0 ? `\nWarning: the storage lacked ${missing} of the files that the database names.` : '';
  return `Fieldday ${version} at ${createdAt}, tables: ${Object.keys(tables).length}, files: ${files}.${lost}`;
}

async function streamBackup(config: Config, destination: Writable): Promise<void> {
  const engine = await unlessInUse(openEngine(config, createLog('warn')));
  if (engine) return writeBackup(engine, createStorage(config), destination).finally(engine.close);
  await pipeline(await askServer(config, '/backup'), destination).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ECONNRESET'
      ? new SetupError('The server broke off the backup. See its log.')
      : error;
  });
}

/** The file gets its name only once it is on disk and has been read back. */
export async function backUp(config: Config, file: string): Promise<Contents> {
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
  if (!config.databaseUrl && !existsSync(embeddedFolder(config.dataDir)))
    throw new SetupError(`${config.dataDir} holds no database. Give the server's DATABASE_URL or DATA_DIR.`);
  const partial = `${file}.${randomUUID()}.partial`;
  const destination = createWriteStream(partial, { mode: 0o600, flush: true });
  const cannotWrite = (error: NodeJS.ErrnoException): never => {
    throw new SetupError(`Cannot write ${file}: ${causeOf(error)}.`);
  };
  try {
    await once(destination, 'ready').catch(cannotWrite);
    await streamBackup(config, destination).catch((error: NodeJS.ErrnoException) =>
      error.code === 'ENOSPC' ? cannotWrite(error) : Promise.reject(error),
    );
    const contents = await verifyBackup(partial);
    await rename(partial, file);
    return contents;
  } finally {
    destination.destroy();
    await rm(partial, { force: true }).catch(() => undefined);
  }
}

async function holdsFiles(folder: string): Promise<boolean> {
  for await (const entry of await opendir(folder))
    if (!entry.isDirectory() || (await holdsFiles(join(folder, entry.name)))) return true;
  return false;
}

/** Data lies in subfolders. Whether the embedded database holds any is asked of the database. */
async function refuseUsedFolder({ dataDir, databaseUrl }: Config): Promise<void> {
  if (!existsSync(dataDir)) return;
  for (const entry of await readdir(dataDir, { withFileTypes: true })) {
    const path = join(dataDir, entry.name);
    const isTarget = !databaseUrl && path.startsWith(embeddedFolder(dataDir));
    if (entry.isDirectory() && entry.name !== 'lost+found' && !isTarget && (await holdsFiles(path)))
      throw new SetupError(`${dataDir} already holds data, in ${entry.name}. Set DATA_DIR to a new folder.`);
  }
}

export async function restore(config: Config, file: string): Promise<Contents> {
  const contents = await verifyBackup(file);
  await refuseUsedFolder(config);
  const engine = await openEngine(config, createLog('warn'));
  await restoreBackup(engine, createStorage(config), file, contents).finally(engine.close);
  return contents;
}

export function addBackupCommands(program: Command): void {
  const config = (): Config => readConfig('local', process.env);
  program
    .command('backup <file>')
    .description('write the database and its files to one .tar.gz file, also while the server runs')
    .action(async (file: string) =>
      console.log(`Wrote ${file}: ${describe(await backUp(config(), resolve(file)))}`),
    );
  program
    .command('restore <file>')
    .description('load a backup into a new database of either kind')
    .option('--check', 'only verify the file')
    .action(async (file: string, { check }: { check?: true }) =>
      console.log(
        check
          ? `${file} is whole: ${describe(await verifyBackup(file))}`
          : `Restored ${describe(await restore(config(), file))}\nStart the server with the same DATA_DIR and DATABASE_URL, and the old ENCRYPTION_KEY if it had one.`,
      ),
    );
}
