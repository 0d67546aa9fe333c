import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Config } from './config';
import type { Job } from './jobs';
import { s3Storage } from './storage-s3';

/** Files by key. Keys come from the server, never from a caller. */
export interface Storage {
  /** Throws a `SetupError` that names the wrong setting when a remote store can't be used. */
  check?(): Promise<void>;
  /** Readers see the whole file or none of it, and it is stored when this returns. */
  put(key: string, bytes: Uint8Array | Readable): Promise<void>;
  size(key: string): Promise<number | undefined>;
  /** `end` is the last byte wanted. */
  read(key: string, range: { start: number; end: number }): Readable;
  remove(key: string): Promise<void>;
}

export function diskStorage(root: string): Storage {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      const partial = `${path}.${randomUUID()}.partial`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
    },
    size: (key) =>
      stat(join(root, key)).then(
        ({ size }) => size,
        (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? undefined : Promise.reject(error)),
      ),
    read: (key, range) => createReadStream(join(root, key), range),
    remove: (key) => rm(join(root, key), { force: true }),
  };
}

export const createStorage = ({ s3, dataDir }: Pick<Config, 's3' | 'dataDir'>): Storage =>
  s3 ? s3Storage(s3) : diskStorage(dataDir);

/** Files go after the commit that forgets them, so a rollback leaves nothing dangling. */
export const removeStored: Job<{ keys: string[] }> = {
  name: 'remove-stored-files',
  async run({ storage }, { keys }) {
    for (const key of keys) await storage.remove(key);
  },
};
