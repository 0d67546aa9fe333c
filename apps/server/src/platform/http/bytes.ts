import type { Readable } from 'node:stream';
import { ApiError } from '@fieldday/core';

export const MEGABYTE = 1024 * 1024;

export const tooLarge = (message: string): ApiError => new ApiError(413, 'too_large', message);

/** A request's bytes, refused as soon as they pass the limit. `what` starts the refusal's sentence. */
export async function* upTo(bytes: Readable, megabytes: number, what: string): AsyncGenerator<Buffer> {
  let received = 0;
  try {
    // Left open on a refusal, since destroying the request would take the reply with it.
    for await (const chunk of bytes.iterator({ destroyOnReturn: false })) {
      received += chunk.length;
      if (received > megabytes * MEGABYTE) throw tooLarge(`${what} can be at most ${megabytes} MB.`);
      yield chunk;
    }
  } finally {
    bytes.resume();
  }
}
