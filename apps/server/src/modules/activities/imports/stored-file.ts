import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import type { Storage } from '../../../platform/storage';

const READ_AHEAD = 64 * 1024;

/** Says nothing about the archive, so the import is tried again instead of being refused. */
export class StorageFailure extends Error {}

export class StoredFile extends yauzl.RandomAccessReader {
  private held = { start: 0, bytes: Buffer.alloc(0) };

  constructor(
    private readonly storage: Storage,
    private readonly key: string,
    private readonly size: number,
  ) {
    super();
  }

  private async *chunks(start: number, end: number): AsyncGenerator<Buffer> {
    // A damaged archive can point past its own end.
    if (start >= Math.min(end, this.size)) return;
    try {
      yield* this.storage.read(this.key, { start, end: Math.min(end, this.size) - 1 });
    } catch (cause) {
      throw new StorageFailure('A stored archive could not be read', { cause });
    }
  }

  private async bytesAt(start: number, length: number): Promise<Buffer> {
    const offset = start - this.held.start;
    if (offset >= 0 && offset + length <= this.held.bytes.length)
      return this.held.bytes.subarray(offset, offset + length);
    const bytes = await buffer(this.chunks(start, start + Math.max(length, READ_AHEAD)));
    this.held = { start, bytes };
    return bytes.subarray(0, length);
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.chunks(start, end), { objectMode: false });
  }

  /** The library lists an archive with two small reads for each file, which would each be a request to a remote store. */
  override read(
    target: Buffer,
    offset: number,
    length: number,
    position: number,
    done: (error: Error | null, bytesRead?: number) => void,
  ): void {
    this.bytesAt(position, length).then((bytes) => done(null, bytes.copy(target, offset)), done);
  }
}
