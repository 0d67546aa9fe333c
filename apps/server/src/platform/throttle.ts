import { ApiError } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from './context';
import { prepared } from './db/prepared';

export interface Limit {
  /** Completes "Too many …". */
  name: string;
  max: number;
  minutes: number;
}

export class ThrottledError extends ApiError {
  constructor(
    name: string,
    readonly retryAfterSec: number,
  ) {
    const minutes = Math.ceil(retryAfterSec / 60);
    const wait =
      minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minute${minutes === 1 ? '' : 's'}`;
    super(429, 'too_many_requests', `Too many ${name}. Try again in ${wait}.`);
  }
}

/** Signed, so that the table holds no email or network addresses. */
const keyOf = (ctx: Ctx, limit: Limit, subject: string): string =>
  ctx.signer.sign(`limit ${limit.name}`, subject);

interface Uses {
  count: number;
  resetsAt: Date;
}

const countUse = prepared(({ db, now }, { key, count, resetsAt }: Uses & { key: string }) => {
  const expired = sql`throttles.resets_at <= ${now}`;
  return db
    .insertInto('throttles')
    .values({ key, count, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`excluded.count + case when ${expired} then 0 else throttles.count end`,
        resetsAt: sql`case when ${expired} then excluded.resets_at else throttles.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt']);
});

/**
 * Counts one use and refuses past the limit. The count is in Postgres, so it holds across processes.
 * Call it outside a transaction where failed attempts must count too.
 */
export async function throttle(ctx: Ctx, limit: Limit, subject: string | undefined, cost = 1): Promise<void> {
  if (subject === undefined) return;
  const [counted] = await countUse.rows(ctx, {
    key: keyOf(ctx, limit, subject),
    count: cost,
    resetsAt: new Date(ctx.now.getTime() + limit.minutes * 60_000),
  });
  const { count, resetsAt } = counted as Uses;
  if (count > limit.max)
    throw new ThrottledError(limit.name, Math.ceil((resetsAt.getTime() - ctx.now.getTime()) / 1000));
}

export async function resetThrottle(ctx: Ctx, limit: Limit, subject: string): Promise<void> {
  await ctx.db
    .deleteFrom('throttles')
    .where('key', '=', keyOf(ctx, limit, subject))
    .execute();
}

export async function sweepThrottles(ctx: Ctx): Promise<void> {
  await ctx.db.deleteFrom('throttles').where('resetsAt', '<', ctx.now).execute();
}
