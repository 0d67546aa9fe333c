import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError, MAX_IMAGE_BYTES, type MediaRef, type MediaType, notFound } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import { type Ctx, type Tx, transact } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { fileKey, mediaKeyOf, mediaUrl, uploadUrl } from './addresses';
import { type PreparedImage, prepareImage } from './images';

const UPLOADS: Limit = { name: 'uploads', max: 500, minutes: 60 };
const ATTEMPTS: Limit = { name: 'attempts at one upload', max: 10, minutes: 60 };

export async function startUpload(
  tx: Tx,
  userId: string,
  type: MediaType,
): Promise<{ key: string; uploadUrl: string }> {
  await throttle(tx, UPLOADS, userId);
  const key = mediaKeyOf({ userId, fileId: uuid() });
  await tx.db.insertInto('media').values({ key, ownerId: userId, type, createdAt: tx.now }).execute();
  return { key, uploadUrl: uploadUrl(tx, key) };
}

async function* upToLimit(bytes: Readable): AsyncGenerator<Buffer> {
  let received = 0;
  // Left open on a refusal, since destroying the request would take the reply with it.
  for await (const chunk of bytes.iterator({ destroyOnReturn: false })) {
    received += chunk.length;
    if (received > MAX_IMAGE_BYTES) {
      throw new ApiError(413, 'too_large', `A photo can be at most ${MAX_IMAGE_BYTES / 1024 / 1024} MB.`);
    }
    yield chunk;
  }
}

async function readImage(bytes: Readable): Promise<PreparedImage> {
  const folder = await mkdtemp(join(tmpdir(), 'fieldday-upload-'));
  try {
    await pipeline(upToLimit(bytes), createWriteStream(join(folder, 'original')));
    return await prepareImage(join(folder, 'original'));
  } finally {
    bytes.resume();
    await rm(folder, { recursive: true, force: true });
  }
}

/** The first upload to a key stands, so a retry is safe and nobody can swap a file that is in use. */
export async function receiveUpload(ctx: Ctx, key: string, bytes: Readable): Promise<MediaRef> {
  await throttle(ctx, ATTEMPTS, key);
  const image = await readImage(bytes);
  return transact(ctx, async (tx) => {
    const row = await tx.db
      .selectFrom('media')
      .select(['type', 'width', 'height'])
      .where('key', '=', key)
      .forUpdate()
      .executeTakeFirst();
    if (!row) throw notFound('upload');
    if (row.width === null) {
      await tx.storage.put(fileKey(key, 'full'), image.full);
      await tx.storage.put(fileKey(key, 'thumb'), image.thumb);
      await tx.db
        .updateTable('media')
        .set({ width: image.width, height: image.height })
        .where('key', '=', key)
        .execute();
    }
    return {
      key,
      type: row.type,
      width: row.width ?? image.width,
      height: row.height ?? image.height,
      url: mediaUrl(tx, key, 'full'),
    };
  });
}
