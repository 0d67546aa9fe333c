import type { Lines } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { type ActivityRow, ownActivity } from './access';
import { remindOfWear } from './gear';

/** A counted activity, with what any recording of it knows. */
export interface Outing extends ActivityRow {
  /** Empty when nothing recorded where on earth it was. */
  lines: Lines;
  /** Every recording of it was typed in here. */
  isTyped: boolean;
}

export async function loadOuting(ctx: Ctx, userId: string, id: string): Promise<Outing> {
  const recordings = await ctx.db
    .selectFrom('activities')
    .leftJoin('tracks', 'activityId', 'id')
    .select(['source', 'fingerprint'])
    .select(sql<Lines | null>`case when view->>'isVirtual' = 'false' then view->'lines' end`.as('lines'))
    .where((row) => row.or({ id, duplicateOf: id }))
    .execute();
  return {
    ...(await ownActivity(ctx, userId, id)),
    lines: recordings.flatMap(({ lines }) => lines ?? []),
    isTyped: recordings.every(({ source, fingerprint }) => source === 'manual' && !fingerprint),
  };
}

/** Keeps an activity in the log, and says which gear it wears and whether it moves goals. */
export async function setCredit(
  tx: Tx,
  id: string,
  credit: Pick<ActivityRow, 'gearId' | 'skipsGoals'>,
): Promise<void> {
  await tx.db.updateTable('activities').set(credit).where('id', '=', id).execute();
  await remindOfWear(tx, credit.gearId);
}

/** For other modules to join. */
export const activityStarts = sql<{
  id: string;
  startedAt: Date;
}>`(select id, started_at from activities)`.as('activity');
