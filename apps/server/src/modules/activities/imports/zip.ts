import { buffer } from 'node:stream/consumers';
import { IMPORT_LIMITS } from '@fieldday/core';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { MEGABYTE, tooLarge } from '../../../platform/http/bytes';
import { unreadable } from '../../../platform/refusals';
import type { Storage } from '../../../platform/storage';
import { MAX_COMPRESSION } from '../files/read';
import { StorageFailure, StoredFile } from './stored-file';

const MAX_ENTRIES = 100_000;
const MAX_NAME_LENGTH = 300;

export interface Zip {
  /** Names only ever serve as names: nothing is unpacked to disk. */
  names: string[];
  read(name: string): Promise<Buffer>;
  /** The zips that it holds, as a Garmin account's export does. */
  inner: InnerZip[];
}

export interface InnerZip {
  name: string;
  size: number;
  /** What it takes up in the outer zip. */
  packedSize: number;
  bytes(): AsyncGenerator<Buffer>;
}

export const isZip = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 2) === 'PK';

const OPTIONS = { autoClose: false };

async function entriesOf(zip: ZipFile): Promise<Map<string, Entry>> {
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) {
    if (entry.fileName.length <= MAX_NAME_LENGTH && !/(^|\/)(__MACOSX\/|\._)|\/$/.test(entry.fileName))
      entries.set(entry.fileName, entry);
  }
  return entries;
}

const damaged =
  (what: string) =>
  (error: unknown): never => {
    if (error instanceof StorageFailure) throw error;
    throw unreadable(`${what} is damaged or cut short.`);
  };

/** Reads one entry at a time from where the archive lies. `sentSize` is less than its size if it came packed. */
export async function openZip(
  source: Buffer | { storage: Storage; key: string },
  sentSize?: number,
): Promise<Zip> {
  const size = Buffer.isBuffer(source) ? source.length : ((await source.storage.size(source.key)) ?? 0);
  const zip = await (Buffer.isBuffer(source)
    ? yauzl.fromBufferPromise(source, OPTIONS)
    : yauzl.fromRandomAccessReaderPromise(new StoredFile(source.storage, source.key, size), size, OPTIONS)
  ).catch(damaged('This zip'));
  if (zip.entryCount > MAX_ENTRIES)
    throw tooLarge(`A zip can hold at most ${MAX_ENTRIES.toLocaleString('en')} files.`);
  const entries = await entriesOf(zip).catch(damaged('This zip'));
  const unpacked = [...entries.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpacked > MEGABYTE + (sentSize ?? size) * MAX_COMPRESSION)
    throw tooLarge(`A zip can unpack to at most ${MAX_COMPRESSION} times its size.`);

  async function read(name: string): Promise<Buffer> {
    const entry = entries.get(name);
    if (!entry) throw unreadable("This file isn't in the archive.");
    if (entry.isEncrypted()) throw unreadable('This file is locked with a password. Unpack the zip first.');
    if (!entry.canDecodeFileData())
      throw unreadable('This file is packed in an unusual way, such as Deflate64. Unpack the zip first.');
    // The library fails an entry that turns out larger than it says here.
    if (entry.uncompressedSize > IMPORT_LIMITS.file * MEGABYTE)
      throw tooLarge(`A file can be at most ${IMPORT_LIMITS.file} MB.`);
    return zip.openReadStreamPromise(entry).then(buffer).catch(damaged('This file'));
  }
  const inner = [...entries]
    .filter(([name]) => /\.zip$/i.test(name))
    .map(
      ([name, entry]): InnerZip => ({
        name,
        size: entry.uncompressedSize,
        packedSize: entry.compressedSize,
        async *bytes(): AsyncGenerator<Buffer> {
          try {
            yield* await zip.openReadStreamPromise(entry);
          } catch (error) {
            damaged('A zip inside this one')(error);
          }
        },
      }),
    );
  return { names: [...entries.keys()], read, inner };
}
