import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { SetupError } from '../platform/config';
import { KNOWN_MIGRATIONS, pendingMigrations } from '../platform/db/schema';
import { causeOf } from '../platform/system-errors';
import { type ReadEntry, readArchive } from './archive';

// The entries, in order: manifest.json, tables/<table>/<n>.json, jobs/<n>.json, files/<key> and missing/<key>.

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
const MAX_MANIFEST_BYTES = 1024 * 1024;

const manifest = z.object({
  format: z.literal(FORMAT),
  version: z.string(),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()).min(1),
  /** Each table's columns, in the order of the values in its rows. */
  tables: z.record(z.string(), z.array(z.string())),
  /** The last number that each has given. */
  sequences: z.record(z.string(), z.string()),
});

export type Manifest = z.output<typeof manifest>;

/** A key stays inside the storage, and out of the embedded database's folder. */
const ENTRY_NAME =
  /^(?:(tables)\/(\w+)\/\d+\.json|(jobs)\/\d+\.json|(files|missing)\/((?!database\/)[\w-]+(?:\/[\w-][\w.-]*)+))$/;

interface Part {
  kind: 'tables' | 'jobs' | 'files' | 'missing';
  /** The table's name or the file's key. */
  subject: string;
}

export function partOf({ name }: ReadEntry): Part {
  const [kind, subject = ''] = ENTRY_NAME.exec(name)?.slice(1).filter(Boolean) ?? [];
  if (!kind) throw new Error(`it has an unknown entry, ${JSON.stringify(name)}`);
  return { kind: kind as Part['kind'], subject };
}

async function readManifest({ name, size, content }: ReadEntry): Promise<Manifest> {
  if (name !== MANIFEST || size > MAX_MANIFEST_BYTES) throw new Error('it has no manifest');
  const written = await json(content);
  if (z.object({ format: z.number().gt(FORMAT) }).safeParse(written).success)
    throw new SetupError('This backup is from a newer Fieldday. Upgrade Fieldday to use it.');
  const { data } = manifest.safeParse(written);
  if (!data) throw new Error("its manifest can't be read");
  return data;
}

export interface Contents extends Manifest {
  files: number;
  /** Files that the database named and the storage didn't have. */
  missing: number;
}

/** Reads the whole file, and refuses one that this release could not restore. */
export async function verifyBackup(file: string): Promise<Contents> {
  let contents: Contents | undefined;
  await readArchive(file, async (entry) => {
    if (!contents) contents = { ...(await readManifest(entry)), files: 0, missing: 0 };
    else {
      const { kind } = partOf(entry);
      if (kind === 'files' || kind === 'missing') contents[kind]++;
    }
  }).catch((error: NodeJS.ErrnoException) => {
    if (error instanceof SetupError) throw error;
    throw new SetupError(
      error.syscall
        ? `Cannot read ${file}: ${causeOf(error)}.`
        : `${file} is cut short, altered or not a Fieldday backup (${error.message}).`,
    );
  });
  if (!contents) throw new SetupError(`${file} is not a Fieldday backup.`);
  pendingMigrations(contents.migrations, 'backup');
  const skipped = KNOWN_MIGRATIONS.find((name, index) => (contents?.migrations[index] ?? name) !== name);
  if (skipped) throw new SetupError(`This backup is not from a release of Fieldday: it skips ${skipped}.`);
  return contents;
}
