import { ApiError } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { MEGABYTE } from '../../platform/http/bytes';

export class StorageFullError extends ApiError {
  constructor(gigabytes: number) {
    super(
      413,
      'storage_full',
      `Your photos and videos fill your ${gigabytes} GB of storage. Delete some to add more.`,
    );
  }
}

/**
 * A file's stored size is known only once it has been sent and re-encoded. So the file that crosses the
 * quota is still taken, and the next one is refused before it is sent.
 */
export async function requireRoom({ db, config }: Ctx, ownerId: string): Promise<void> {
  const { used } = await db
    .selectFrom('media')
    .select(sql<number>`coalesce(sum(bytes), 0)`.as('used'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (used >= config.mediaQuotaGb * 1024 * MEGABYTE) throw new StorageFullError(config.mediaQuotaGb);
}
