import {
  type HeldPlans,
  type Page,
  type Plan,
  planAccess,
  planRequired,
  type Subscription,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';

/** A database may have been a sandbox before it was served. */
const counts = ({ config }: Ctx): RawBuilder<boolean> =>
  config.mode === 'serve' ? sql`held.store <> 'sandbox'` : sql`true`;

/** The person in this column has the plan running. */
export const holdsPlan = (ctx: Ctx, plan: Plan, column: string): RawBuilder<boolean> =>
  sql`exists (select from subscriptions held where held.user_id = ${sql.ref(column)}
    and held.plan = ${plan} and held.expires_at > ${ctx.now} and ${counts(ctx)})`;

export async function plansOf(ctx: Ctx, userId: string): Promise<HeldPlans> {
  const rows = await ctx.db
    .selectFrom('subscriptions as held')
    .select(({ fn }) => ['plan', fn.max('expiresAt').as('expiresAt')])
    .where('userId', '=', userId)
    .where(counts(ctx))
    .groupBy('plan')
    .execute();
  const expiryOf = (plan: Plan): string | null =>
    rows.find((row) => row.plan === plan)?.expiresAt.toISOString() ?? null;
  const plans = { pro: expiryOf('pro'), club: expiryOf('club') };
  const shown = (['club', 'pro'] as const).find((plan) => planAccess(plans[plan], ctx.now) === 'full');
  return {
    plan: shown ?? 'free',
    planExpiresAt: shown ? plans[shown] : null,
    role: shown ?? 'athlete',
    plans,
  };
}

/** Reading goes on after a plan has ended; writing needs it running. */
export async function requirePlan(
  ctx: Ctx,
  userId: string,
  plan: Plan,
  need: 'read' | 'write',
): Promise<void> {
  const access = planAccess((await plansOf(ctx, userId)).plans[plan], ctx.now);
  if (access === 'none' || (access === 'read_only' && need === 'write')) throw planRequired(plan);
}

export const planOfProduct = ({ config }: Ctx, productId: string | null | undefined): Plan | undefined =>
  (['pro', 'club'] as const).find((plan) => config.products[plan] === productId);

/** The running ones, the longest first. */
export async function listSubscriptions(ctx: Ctx, userId: string): Promise<Page<Subscription>> {
  const rows = await ctx.db
    .selectFrom('subscriptions as held')
    .select(['plan', 'store', 'expiresAt', 'graceUntil', 'renews', 'isTest'])
    .$narrowType<Pick<Subscription, 'plan' | 'store'>>()
    .where('userId', '=', userId)
    .where('expiresAt', '>', ctx.now)
    .where(counts(ctx))
    .orderBy('expiresAt', 'desc')
    .execute();
  const items = rows.map(({ graceUntil, expiresAt, ...row }) => ({
    ...row,
    expiresAt: expiresAt.toISOString(),
    inGrace: graceUntil !== null && graceUntil >= expiresAt,
  }));
  return { items, next: null };
}
