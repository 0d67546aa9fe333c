import { type DaySpan, daysBetween, invalid, MAX_SPAN_DAYS, notFound } from '@fieldday/core';
import type { Selectable } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import type { Activities } from '../../platform/db/tables.generated';
import { mayFollow } from '../coach-links';

export type ActivityRow = Selectable<Activities>;

/** One person's activities change in turn, so that two copies of an outing cannot miss each other. */
export const lockActivities = (tx: Tx, userId: string): Promise<void> =>
  takeTurn(tx, `activities of ${userId}`);

export async function ownActivity({ db }: Ctx, userId: string, id: string): Promise<ActivityRow> {
  const row = await db
    .selectFrom('activities')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw notFound('activity');
  return row;
}

export async function maySeeActivity(ctx: Ctx, viewerId: string, id: string): Promise<boolean> {
  const row = await ctx.db.selectFrom('activities').select('userId').where('id', '=', id).executeTakeFirst();
  return row !== undefined && mayFollow(ctx, viewerId, row.userId);
}

export function checkSpan({ from, to }: DaySpan): void {
  if (to < from) throw invalid({ to: "The last day can't be before the first." });
  if (daysBetween(from, to) >= MAX_SPAN_DAYS) throw invalid({ to: `Ask for at most ${MAX_SPAN_DAYS} days.` });
}
