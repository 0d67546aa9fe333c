import { ApiError, CURRENCIES, invalid, type Payouts, sumOf } from '@fieldday/core';
import Stripe from 'stripe';
import type { Ctx } from '../../platform/context';
import { cardsOf } from '../../platform/stripe-config';
import { type Limit, throttle } from '../../platform/throttle';
import { stripeOf, stripeUnits } from './stripe-client';

const VISITS: Limit = { name: 'calls to Stripe', max: 120, minutes: 60 };

async function accountOf({ db }: Ctx, userId: string): Promise<string | undefined> {
  return (
    await db.selectFrom('payoutAccounts').select('account').where('userId', '=', userId).executeTakeFirst()
  )?.account;
}

/** Whether Stripe lets the account take payments now. */
export async function refreshAccount(ctx: Ctx, account: string): Promise<boolean> {
  const { charges_enabled: ready } = await stripeOf(ctx).accounts.retrieve(account);
  await ctx.db.updateTable('payoutAccounts').set({ ready }).where('account', '=', account).execute();
  return ready;
}

async function askStripe<Reply>(ctx: Ctx, userId: string, ask: () => Promise<Reply>): Promise<Reply> {
  await throttle(ctx, VISITS, userId);
  return ask().catch((err: unknown) => {
    if (!(err instanceof Stripe.errors.StripeError)) throw err;
    if (err.param === 'country')
      throw invalid({ country: "Stripe can't pay out in this country. Your buyers pay in person." });
    ctx.log.warn({ err }, 'Stripe refused a call about payouts');
    throw new ApiError(409, 'stripe_unavailable', "Stripe didn't answer. Try again in a minute.");
  });
}

export async function getPayouts(ctx: Ctx, userId: string): Promise<Payouts> {
  const [cards, account] = [cardsOf(ctx.config), await accountOf(ctx, userId)];
  if (cards !== 'stripe' || !account)
    return {
      mode: ({ test: 'test_cards', off: 'in_person', stripe: 'not_set_up' } as const)[cards],
      balances: [],
    };
  return askStripe<Payouts>(ctx, userId, async () => {
    if (!(await refreshAccount(ctx, account))) return { mode: 'unfinished', balances: [] };
    const { available, pending } = await stripeOf(ctx).balance.retrieve({}, { stripeAccount: account });
    const balances = CURRENCIES.flatMap((currency) => {
      const [now = [], later = []] = [available, pending].map((funds) =>
        funds.filter((fund) => fund.currency === currency.toLowerCase()),
      );
      const centsOf = (funds: { amount: number }[]): number =>
        Math.round(sumOf(funds, ({ amount }) => amount) / stripeUnits(currency));
      return now.length + later.length > 0
        ? { currency, availableCents: centsOf(now), pendingCents: centsOf(later) }
        : [];
    });
    return { mode: 'ready', balances };
  });
}

async function createAccount(ctx: Ctx, userId: string, country: string | undefined): Promise<string> {
  if (!country) throw invalid({ country: 'Choose the country of your bank account.' });
  const { id: account } = await stripeOf(ctx).accounts.create(
    {
      country,
      controller: {
        stripe_dashboard: { type: 'express' },
        fees: { payer: 'application' },
        losses: { payments: 'application' },
      },
      capabilities: { card_payments: { requested: true }, transfers: { requested: true } },
    },
    { idempotencyKey: `account-${userId}-${country}` },
  );
  await ctx.db
    .insertInto('payoutAccounts')
    .values({ userId, account })
    .onConflict((first) => first.doNothing())
    .execute();
  return (await accountOf(ctx, userId)) ?? account;
}

export function openPayouts(ctx: Ctx, userId: string, country: string | undefined): Promise<{ url: string }> {
  const [stripe, back] = [stripeOf(ctx), `${ctx.config.publicUrl}/app/sales?view=money`];
  return askStripe<{ url: string }>(ctx, userId, async () => {
    const account = (await accountOf(ctx, userId)) ?? (await createAccount(ctx, userId, country));
    if (await refreshAccount(ctx, account)) return stripe.accounts.createLoginLink(account);
    return stripe.accountLinks.create({
      account,
      type: 'account_onboarding',
      refresh_url: back,
      return_url: back,
    });
  });
}
