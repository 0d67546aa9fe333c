import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

export interface StoredFile {
  size: number;
  stream: Readable;
}

/** Files by key. Keys come from the server, never from a caller. */
export interface Storage {
  /** Readers see the whole file or none of it, and it is on disk when this returns. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<StoredFile | undefined>;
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
    async get(key) {
      const file = await open(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      });
      return file ? { size: (await file.stat()).size, stream: file.createReadStream() } : undefined;
    },
    remove: (key) => rm(join(root, key), { force: true }),
  };
}
