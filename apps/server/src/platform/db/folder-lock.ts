import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { SetupError } from '../config';

class FolderInUseError extends SetupError {}

/** Undefined when another process has the folder. */
export const unlessInUse = <Opened>(opening: Promise<Opened>): Promise<Opened | undefined> =>
  opening.catch((error: unknown) => (error instanceof FolderInUseError ? undefined : Promise.reject(error)));

/**
 * Two processes on one embedded database lose writes without any error. The lock is the operating
 * system's: it ends with its process however that dies, and holds while the process is only suspended.
 */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a');
  if (!tryLock(file)) {
    closeSync(file);
    throw new FolderInUseError(
      `Another Fieldday is already using ${folder}. Stop it first, or set DATA_DIR to another folder.`,
    );
  }
  return () => closeSync(file);
}
