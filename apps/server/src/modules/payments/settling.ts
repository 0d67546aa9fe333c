import { HOUR_MS } from '@fieldday/core';
import { type Ctx, type Tx, transact } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import type { Job } from '../../platform/jobs';
import type { Outcome, Payment, PaymentProvider } from './provider';
import { stripe } from './stripe';
import { testCards } from './test-cards';

export const PROVIDERS: Record<Payment['provider'], PaymentProvider> = { stripe, test: testCards };

/** What becomes of an order, in the transaction that records its payment's fate. `late` is after its buyer's request. */
export interface PaymentEffects {
  /** False when the order can no longer take the money, which then goes back. */
  onPaid(tx: Tx, orderId: string, late: boolean): Promise<boolean>;
  onFailed(tx: Tx, orderId: string, reason: string, late: boolean, abandoned: boolean): Promise<void>;
  /** `unasked` when it was refunded at the provider. */
  onRefunded(tx: Tx, orderId: string, unasked: boolean): Promise<void>;
}

/** Whatever changes an order or its payments takes this turn first. */
export const takeOrderTurn = (tx: Tx, orderId: string): Promise<void> => takeTurn(tx, `order ${orderId}`);

export const findPayment = ({ db }: Ctx, id: string): Promise<Payment | undefined> =>
  db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst();

/** Outcomes may come twice and in any order, so each only ever moves a payment forward. */
async function nextStatus(
  tx: Tx,
  effects: PaymentEffects,
  { orderId, status, ref, abandoned }: Payment,
  outcome: Outcome,
  late: boolean,
): Promise<Payment['status']> {
  if (outcome.state === 'paid' && (status === 'open' || status === 'failed'))
    return status === 'open' && (await effects.onPaid(tx, orderId, late)) ? 'paid' : 'refunding';
  // A request that got no page must not fail a payment for which another did.
  if (outcome.state === 'failed' && status === 'open' && (outcome.ref || !ref)) {
    await effects.onFailed(tx, orderId, outcome.reason ?? '', late, abandoned);
    return 'failed';
  }
  if (outcome.state === 'refunded' && status !== 'refunded') {
    await effects.onRefunded(tx, orderId, status === 'paid' || status === 'open');
    return 'refunded';
  }
  return status;
}

/** Never throws for a provider that does not answer: the payment then stays as it is, to be reconciled. */
export async function consult(
  ctx: Ctx,
  effects: PaymentEffects,
  { id, orderId }: Payment,
  asking: Promise<Outcome>,
  late = true,
): Promise<boolean> {
  const outcome = await asking.catch(
    (err: unknown) => void ctx.log.warn({ err, payment: id }, 'payment provider gave no answer'),
  );
  if (!outcome) return false;
  await transact(ctx, async (tx) => {
    await takeOrderTurn(tx, orderId);
    const payment = await findPayment(tx, id);
    if (!payment) return;
    const status = await nextStatus(tx, effects, payment, outcome, late);
    const startsRefund = status === 'refunding' && payment.status !== 'refunding';
    await tx.db
      .updateTable('payments')
      .set({
        status,
        ref: payment.ref ?? outcome.ref,
        url: status === 'open' ? outcome.url : null,
        checkAt: startsRefund ? tx.now : undefined,
      })
      .where('id', '=', id)
      .execute();
    if (startsRefund) await tx.jobs.enqueue(tx, reconcilePayments(effects), {});
  });
  return true;
}

function nextQuestion(ctx: Ctx, payment: Payment): Promise<Outcome> {
  const provider = PROVIDERS[payment.provider];
  if (payment.status === 'refunding') return provider.refund(ctx, payment);
  return payment.abandoned || payment.expiresAt <= ctx.now
    ? provider.abandon(ctx, payment)
    : provider.look(ctx, payment);
}

const MINUTE_MS = 60_000;

/** Asks after every payment that is open or being refunded, less often as it ages. It makes up for any lost webhook. */
export const reconcilePayments = (effects: PaymentEffects): Job<object> => ({
  name: 'reconcile-payments',
  schedule: '* * * * *',
  merge: () => ({}),
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('payments')
      .selectAll()
      .where('status', 'in', ['open', 'refunding'])
      .where('checkAt', '<=', ctx.now)
      .orderBy('checkAt')
      .limit(500)
      .execute();
    for (const payment of due) {
      const wait = Math.min(HOUR_MS, MINUTE_MS + (ctx.now.getTime() - payment.createdAt.getTime()) / 10);
      await ctx.db
        .updateTable('payments')
        .set({ checkAt: new Date(ctx.now.getTime() + wait) })
        .where((row) => row.and({ id: payment.id, status: payment.status }))
        .execute();
      await consult(ctx, effects, payment, nextQuestion(ctx, payment));
    }
  },
});
