import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';

// A gzipped tar file, whose last entry is the SHA-256 of the names, sizes and bytes of all the others.

const CHECKSUM = 'sha256';
const CHECKSUM_BYTES = 64;

export interface Entry {
  name: string;
  size: number;
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

export type AddEntry = (entry: Entry) => Promise<void>;

export function textEntry(name: string, content: string): Entry {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, content: [bytes] };
}

async function* hashed(hash: Hash, { name, size, content }: Entry): AsyncGenerator<Uint8Array> {
  hash.update(`${name} ${size}\n`);
  for await (const chunk of content) {
    hash.update(chunk);
    yield chunk;
  }
}

export async function writeArchive(
  destination: Writable,
  fill: (add: AddEntry) => Promise<void>,
): Promise<void> {
  const [pack, hash] = [tar.pack(), createHash('sha256')];
  // Most of the bytes are photos, which no effort makes smaller.
  const written = pipeline(pack, createGzip({ level: 1 }), destination);
  written.catch(() => undefined);
  const add: AddEntry = (entry) =>
    pipeline(hashed(hash, entry), pack.entry({ name: entry.name, size: entry.size, mode: 0o600 }));
  try {
    await fill(add);
    await add(textEntry(CHECKSUM, hash.copy().digest('hex')));
    pack.finalize();
  } catch (error) {
    const brokeOffFirst = destination.errored;
    pack.destroy(error as Error);
    throw brokeOffFirst ?? error;
  }
  await written;
}

export type ReadEntry = Entry & { content: AsyncIterable<Uint8Array> };

/** Visits each entry in turn, and throws at the end unless they were exactly those that were written. */
export async function readArchive(file: string, visit: (entry: ReadEntry) => Promise<void>): Promise<void> {
  const [extract, hash] = [tar.extract(), createHash('sha256')];
  const read = pipeline(createReadStream(file), createGunzip(), extract);
  read.catch(() => undefined);
  let checksum: string | undefined;
  for await (const stream of extract) {
    const { name, size = 0 } = stream.header;
    if (checksum !== undefined) throw new Error('something follows its checksum');
    if (name === CHECKSUM && size === CHECKSUM_BYTES) {
      checksum = await text(stream);
      continue;
    }
    const content = hashed(hash, { name, size, content: stream as AsyncIterable<Uint8Array> });
    await visit({ name, size, content });
    for await (const _unread of content);
  }
  await read;
  if (checksum !== hash.digest('hex')) throw new Error("its checksum doesn't match");
}
