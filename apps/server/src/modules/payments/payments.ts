import { type Currency, conflict, invalid, TEST_CARDS, type TestCard } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { cardsOf } from '../../platform/stripe-config';
import type { Payment } from './provider';
import { consult, type PaymentEffects, PROVIDERS, reconcilePayments } from './settling';

/** Stripe wants a checkout to last at least thirty. */
const PAYMENT_MINUTES = 35;
const FIRST_CHECK_SEC = 3;

interface Bill {
  id: string;
  sellerId: string | null;
  title: string;
  amountCents: number;
  currency: Currency;
}

async function payeeOf({ db }: Ctx, sellerId: string | null): Promise<string | undefined> {
  const row = await db
    .selectFrom('payoutAccounts')
    .select('account')
    .where('userId', '=', sellerId)
    .where('ready', '=', true)
    .executeTakeFirst();
  return row?.account;
}

export async function takesCards(ctx: Ctx, sellerId: string | null): Promise<boolean> {
  const cards = cardsOf(ctx.config);
  return cards === 'test' || (cards === 'stripe' && (await payeeOf(ctx, sellerId)) !== undefined);
}

export function checkTestCard({ config }: Ctx, typed: string | undefined): TestCard | undefined {
  const isSandbox = cardsOf(config) === 'test';
  if (!isSandbox && typed !== undefined) throw invalid({ testCard: 'This server has no test cards.' });
  if (isSandbox && !Object.hasOwn(TEST_CARDS, typed ?? ''))
    throw invalid({ testCard: 'Use a test card, such as 4242 4242 4242 4242.' });
  return typed as TestCard | undefined;
}

/** Newest first. */
export const paymentsOf = ({ db }: Ctx, orderId: string): Promise<Payment[]> =>
  db.selectFrom('payments').selectAll().where('orderId', '=', orderId).orderBy('id', 'desc').execute();

/** The order's open payment, or a new one. It is stored before the provider hears of it, so that no charge goes unknown. */
export async function openPayment(
  tx: Tx,
  effects: PaymentEffects,
  { id: orderId, sellerId, title, amountCents, currency }: Bill,
): Promise<Payment> {
  const open = (await paymentsOf(tx, orderId)).find(({ status }) => status === 'open');
  if (open) return open;
  if (!(await takesCards(tx, sellerId)))
    throw conflict('no_card_payments', "This seller can't take cards now. Pay them in person.");
  await tx.jobs.enqueue(tx, { ...reconcilePayments(effects), delaySec: FIRST_CHECK_SEC }, {});
  return tx.db
    .insertInto('payments')
    .values({
      id: uuid(),
      orderId,
      title,
      amountCents,
      currency,
      provider: tx.config.stripe ? 'stripe' : 'test',
      status: 'open',
      payee: await payeeOf(tx, sellerId),
      feeCents: Math.round((amountCents * (tx.config.stripe?.feePercent ?? 0)) / 100),
      expiresAt: new Date(tx.now.getTime() + PAYMENT_MINUTES * 60_000),
      checkAt: tx.now,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function charge(
  ctx: Ctx,
  effects: PaymentEffects,
  payment: Payment,
  card: TestCard | undefined,
): Promise<void> {
  await consult(ctx, effects, payment, PROVIDERS[payment.provider].charge(ctx, payment, card), false);
}

/** Closes the order's payment page before its goods are let go, or learns that it was paid after all. */
export async function abandonPayment(ctx: Ctx, effects: PaymentEffects, orderId: string): Promise<void> {
  const open = await ctx.db
    .updateTable('payments')
    .set({ abandoned: true })
    .where((row) => row.and({ orderId, status: 'open' }))
    .returningAll()
    .executeTakeFirst();
  if (open) await consult(ctx, effects, open, PROVIDERS[open.provider].abandon(ctx, open));
}

/** For an order that ends: a job closes what is open, and refunds what is paid. */
export async function undoPayments(tx: Tx, effects: PaymentEffects, orderId: string): Promise<void> {
  const undone = await tx.db
    .updateTable('payments')
    .set((row) => ({
      abandoned: true,
      checkAt: tx.now,
      status: row
        .case()
        .when('status', '=', 'paid')
        .then('refunding' as const)
        .else('open' as const)
        .end(),
    }))
    .where('orderId', '=', orderId)
    .where('status', 'in', ['open', 'paid'])
    .returning('id')
    .execute();
  if (undone.length > 0) await tx.jobs.enqueue(tx, reconcilePayments(effects), {});
}
