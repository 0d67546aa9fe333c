import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MAX_MEGABYTES, type MediaRef, type MediaType, notFound } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import { type Ctx, type Tx, transact } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import { upTo } from '../../platform/http/bytes';
import { isDiskFull } from '../../platform/http/errors';
import { type Limit, throttle } from '../../platform/throttle';
import { fileKey, mediaKeyOf, uploadUrl } from './addresses';
import { type Prepared, prepareImage } from './images';
import { requireRoom } from './quota';
import { presentMedia } from './refs';
import { scanVideo } from './scan';
import { prepareVideo } from './videos';

const UPLOADS: Limit = { name: 'uploads', max: 500, minutes: 60 };
const ATTEMPTS: Limit = { name: 'attempts at one upload', max: 10, minutes: 60 };

async function reserveKey(ctx: Ctx, userId: string, type: MediaType): Promise<string> {
  await requireRoom(ctx, userId);
  const key = mediaKeyOf({ userId, fileId: uuid() });
  await ctx.db.insertInto('media').values({ key, ownerId: userId, type, createdAt: ctx.now }).execute();
  return key;
}

export async function startUpload(
  tx: Tx,
  userId: string,
  type: MediaType,
): Promise<{ key: string; uploadUrl: string }> {
  await throttle(tx, UPLOADS, userId);
  const key = await reserveKey(tx, userId, type);
  return { key, uploadUrl: uploadUrl(tx, key) };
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
  await takeTurn(tx, `storage of ${row.ownerId}`);
  await requireRoom(tx, row.ownerId);
  await tx.storage.put(fileKey(key, 'full'), full());
  if (thumb) await tx.storage.put(fileKey(key, 'thumb'), thumb);
  await tx.db.updateTable('media').set(facts).where('key', '=', key).execute();
  return presentMedia(tx, row.ownerId, { ...row, ...facts });
}

export async function receiveUpload(ctx: Ctx, key: string, bytes: Readable): Promise<MediaRef> {
  await throttle(ctx, ATTEMPTS, key);
  const upload = await ctx.db
    .selectFrom('media')
    .select(['type', 'ownerId', 'width'])
    .where('key', '=', key)
    .executeTakeFirst();
  if (!upload) throw notFound('upload');
  if (upload.width === null) await requireRoom(ctx, upload.ownerId);
  const folder = await mkdtemp(join(tmpdir(), 'fieldday-upload-'));
  try {
    const original = join(folder, 'original');
    await pipeline(
      upTo(bytes, MAX_MEGABYTES[upload.type], upload.type === 'image' ? 'A photo' : 'A video'),
      createWriteStream(original),
    );
    if (upload.type === 'video') await scanVideo(ctx, upload.ownerId, original);
    const prepared = await (upload.type === 'image' ? prepareImage : prepareVideo)(original);
    return await transact(ctx, (tx) => store(tx, key, prepared));
  } catch (error) {
    // Retrying until there is room must not use up the sender's attempts.
    if (isDiskFull(error)) await throttle(ctx, ATTEMPTS, key, -1);
    throw error;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** For a photo that came inside an import. Gives its key. */
export async function importPhoto(ctx: Ctx, userId: string, bytes: Buffer): Promise<string> {
  return (await receiveUpload(ctx, await reserveKey(ctx, userId, 'image'), Readable.from(bytes))).key;
}
