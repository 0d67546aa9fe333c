import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ApiError, MAX_MEGABYTES, type MediaRef, type MediaType, notFound } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import { type Ctx, type Tx, transact } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { fileKey, mediaKeyOf, uploadUrl } from './addresses';
import { type Prepared, prepareImage } from './images';
import { presentMedia } from './refs';
import { prepareVideo } from './videos';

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

async function* upToLimit(bytes: Readable, type: MediaType): AsyncGenerator<Buffer> {
  let received = 0;
  // Left open on a refusal, since destroying the request would take the reply with it.
  for await (const chunk of bytes.iterator({ destroyOnReturn: false })) {
    received += chunk.length;
    if (received > MAX_MEGABYTES[type] * 1024 * 1024) {
      throw new ApiError(
        413,
        'too_large',
        `A ${type === 'image' ? 'photo' : 'video'} can be at most ${MAX_MEGABYTES[type]} MB.`,
      );
    }
    yield chunk;
  }
}

/** The first upload to a key stands, so a retry is safe and nobody can swap a file that is in use. */
async function store(tx: Tx, key: string, { full, thumb, facts }: Prepared): Promise<MediaRef> {
  const row = await tx.db
    .selectFrom('media')
    .selectAll()
    .where('key', '=', key)
    .forUpdate()
    .executeTakeFirst();
  if (!row) throw notFound('upload');
  if (row.width !== null) return presentMedia(tx, row.ownerId, row);
  await tx.storage.put(fileKey(key, 'full'), full());
  if (thumb) await tx.storage.put(fileKey(key, 'thumb'), thumb);
  await tx.db.updateTable('media').set(facts).where('key', '=', key).execute();
  return presentMedia(tx, row.ownerId, { ...row, ...facts });
}

export async function receiveUpload(ctx: Ctx, key: string, bytes: Readable): Promise<MediaRef> {
  await throttle(ctx, ATTEMPTS, key);
  const upload = await ctx.db.selectFrom('media').select('type').where('key', '=', key).executeTakeFirst();
  if (!upload) throw notFound('upload');
  const folder = await mkdtemp(join(tmpdir(), 'fieldday-upload-'));
  try {
    const original = join(folder, 'original');
    await pipeline(upToLimit(bytes, upload.type), createWriteStream(original));
    const prepared = await (upload.type === 'image' ? prepareImage : prepareVideo)(original);
    return await transact(ctx, (tx) => store(tx, key, prepared));
  } finally {
    bytes.resume();
    await rm(folder, { recursive: true, force: true });
  }
}
