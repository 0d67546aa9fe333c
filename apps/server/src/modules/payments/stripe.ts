import { HOUR_MS } from '@fieldday/core';
import Stripe from 'stripe';
import type { Ctx } from '../../platform/context';
import type { Outcome, Payment, PaymentProvider } from './provider';
import { stripeOf, stripeUnits } from './stripe-client';

const intentOf = (session: Stripe.Checkout.Session): Stripe.PaymentIntent | null =>
  session.payment_intent as Stripe.PaymentIntent | null;

function outcomeOf(session: Stripe.Checkout.Session): Outcome {
  const [ref, intent] = [session.id, intentOf(session)];
  if (session.payment_status === 'paid')
    return { ref, state: (intent?.latest_charge as Stripe.Charge | null)?.refunded ? 'refunded' : 'paid' };
  if (session.status === 'expired') return { ref, state: 'failed', reason: 'The payment page expired.' };
  if (session.status === 'open') return { ref, state: 'open', url: session.url };
  // Checkout is over, and a bank has yet to answer or has said no.
  const refused = intent?.status === 'requires_payment_method' || intent?.status === 'canceled';
  return refused
    ? { ref, state: 'failed', reason: 'The bank refused the payment.' }
    : { ref, state: 'open', url: null };
}

const retrieve = (ctx: Ctx, ref: string): Promise<Stripe.Checkout.Session> =>
  stripeOf(ctx).checkout.sessions.retrieve(ref, { expand: ['payment_intent.latest_charge'] });

const look = async (ctx: Ctx, { ref }: Payment): Promise<Outcome> =>
  ref ? outcomeOf(await retrieve(ctx, ref)) : { state: 'open' };

/** Everything comes from the stored row, since a repeated key must bring the same parameters. */
function openCheckout(
  ctx: Ctx,
  { id, orderId, title, amountCents, feeCents, currency, payee, expiresAt }: Payment,
): Promise<Stripe.Checkout.Session> {
  const [metadata, back, units] = [
    { paymentId: id },
    `${ctx.config.publicUrl}/app/orders/${orderId}`,
    stripeUnits(currency),
  ];
  return stripeOf(ctx).checkout.sessions.create(
    {
      mode: 'payment',
      line_items: [
        {
          quantity: 1,
          price_data: {
            currency: currency.toLowerCase(),
            unit_amount: amountCents * units,
            product_data: { name: title },
          },
        },
      ],
      payment_intent_data: {
        metadata,
        transfer_data: { destination: payee ?? '' },
        on_behalf_of: payee ?? '',
        ...(feeCents > 0 && { application_fee_amount: feeCents * units }),
      },
      metadata,
      client_reference_id: orderId,
      expires_at: Math.floor(expiresAt.getTime() / 1000),
      success_url: back,
      cancel_url: back,
    },
    { idempotencyKey: `charge-${id}` },
  );
}

const codeOf = (error: unknown): string | undefined =>
  error instanceof Stripe.errors.StripeError ? error.code : undefined;

/** Checkout with destination charges. A session whose address never reached the buyer cannot be paid, so it counts as failed. */
export const stripe: PaymentProvider = {
  async charge(ctx, payment) {
    if (payment.ref) return look(ctx, payment);
    try {
      const { id: ref, url } = await openCheckout(ctx, payment);
      return { state: 'open', ref, url };
    } catch (err) {
      ctx.log.warn({ err }, 'Stripe opened no checkout');
      const reason =
        codeOf(err) === 'amount_too_small'
          ? 'This amount is too small for a card. Pay the seller in person.'
          : "The payment page didn't open. Nothing was charged.";
      return { state: 'failed', reason };
    }
  },
  look,
  async abandon(ctx, payment) {
    if (!payment.ref) return { state: 'failed' };
    const session = await retrieve(ctx, payment.ref);
    return outcomeOf(
      session.status === 'open' ? await stripeOf(ctx).checkout.sessions.expire(payment.ref) : session,
    );
  },
  async refund(ctx, payment) {
    const session = await retrieve(ctx, payment.ref ?? '');
    if (outcomeOf(session).state === 'paid') {
      // A key replays an error for a day, so it changes each hour. Stripe never refunds more than was charged.
      await stripeOf(ctx).refunds.create(
        {
          payment_intent: intentOf(session)?.id,
          reverse_transfer: true,
          refund_application_fee: payment.feeCents > 0,
        },
        { idempotencyKey: `refund-${payment.id}-${Math.floor(ctx.now.getTime() / HOUR_MS)}` },
      );
    }
    return look(ctx, payment);
  },
};
