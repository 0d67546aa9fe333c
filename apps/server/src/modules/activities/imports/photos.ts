import type { ApiError } from '@fieldday/core';
import { type Ctx, transact } from '../../../platform/context';
import { attachMedia, importPhoto, StorageFullError } from '../../media';
import type { Zip } from './zip';

export const NO_ROOM = 'Not all of its photos were kept, because your storage is full.';

/** Gives an activity those of its photos that can be read and that fit. */
export async function addPhotos(
  ctx: Ctx,
  userId: string,
  zip: Zip,
  id: string,
  paths: string[],
): Promise<{ lacksRoom: boolean }> {
  const keys: string[] = [];
  let lacksRoom = false;
  for (const path of paths) {
    try {
      keys.push(await importPhoto(ctx, userId, await zip.read(path)));
    } catch (error) {
      lacksRoom = error instanceof StorageFullError;
      if (lacksRoom) break;
      ctx.log.warn({ code: (error as ApiError).code }, 'a photo in an archive was left out');
    }
  }
  await transact(ctx, (tx) =>
    attachMedia(tx, { ownerId: userId, keys, field: 'photoKeys', record: { type: 'activity', id } }),
  );
  return { lacksRoom };
}
