import { createReadStream } from 'node:fs';
import { appendFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { STORED_ARCHIVES } from '../modules/activities';
import { STORED_MEDIA } from '../modules/media';

/** The key of every file that the database refers to. A module that stores files adds its query here. */
export const STORED_FILES = [STORED_MEDIA, STORED_ARCHIVES].join(' union all ');

export interface KeyList {
  add(keys: string[]): Promise<void>;
  read(): AsyncIterable<string>;
}

/** A list of keys in a temporary file, since there can be millions. */
export async function withKeyList(work: (list: KeyList) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'fieldday-keys-'));
  const file = join(folder, 'keys');
  const add = (keys: string[]): Promise<void> => appendFile(file, keys.map((key) => `${key}\n`).join(''));
  try {
    await add([]);
    await work({ add, read: () => createInterface(createReadStream(file)) });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
