import { ApiError } from '@fieldday/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/context';

const GIGABYTE = 1024 ** 3;

/**
 * Adding up someone's tracks for each new one would slow an import. So the stored figure only grows,
 * and what has been deleted is taken off once it passes the quota.
 */
export async function takeTrackRoom({ db, config }: Tx, userId: string, bytes: number): Promise<void> {
  const quota = config.trackQuotaGb * GIGABYTE;
  const atMost = await db
    .insertInto('trackUsage')
    .values({ userId, bytes })
    .onConflict((known) =>
      known.column('userId').doUpdateSet({ bytes: sql`track_usage.bytes + excluded.bytes` }),
    )
    .returning('bytes')
    .executeTakeFirstOrThrow();
  if (atMost.bytes <= quota) return;

  const stored = db
    .selectFrom('tracks')
    .innerJoin('activities', 'id', 'activityId')
    .select(sql`coalesce(sum(octet_length(points)), 0)`.as('bytes'))
    .where('activities.userId', '=', userId);
  const exactly = await db
    .updateTable('trackUsage')
    .set({ bytes: sql`${stored} + ${bytes}` })
    .where('userId', '=', userId)
    .returning('bytes')
    .executeTakeFirstOrThrow();
  if (exactly.bytes > quota)
    throw new ApiError(
      413,
      'storage_full',
      `Your routes fill your ${config.trackQuotaGb} GB of storage. Delete some activities to add more.`,
    );
}
