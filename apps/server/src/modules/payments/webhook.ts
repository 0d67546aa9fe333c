import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { ApiError, conflict } from '@fieldday/core';
import type Stripe from 'stripe';
import { validate } from 'uuid';
import type { Ctx } from '../../platform/context';
import { upTo } from '../../platform/http/bytes';
import { refreshAccount } from './payouts';
import { consult, findPayment, type PaymentEffects } from './settling';
import { stripe } from './stripe';
import { stripeOf } from './stripe-client';

async function verified(ctx: Ctx, request: IncomingMessage): Promise<Stripe.Event> {
  const { webhooks } = stripeOf(ctx);
  const [body, signature = ''] = [
    await buffer(upTo(request, 1, 'An event')),
    request.headers['stripe-signature'],
  ];
  const checks = (ctx.config.stripe?.webhookSecrets ?? []).map((secret) =>
    webhooks.constructEventAsync(body, signature, secret, undefined, undefined, ctx.now.getTime()),
  );
  return Promise.any(checks).catch(() => {
    throw new ApiError(400, 'bad_signature', 'This event is not signed by Stripe, or is too old.');
  });
}

/** An event only says what to ask Stripe about, so its duplicates and its order do not matter. */
export async function hearStripe(ctx: Ctx, effects: PaymentEffects, request: IncomingMessage): Promise<void> {
  const event = await verified(ctx, request);
  if (event.type === 'account.updated') return void (await refreshAccount(ctx, event.data.object.id));
  const id = (event.data.object as { metadata?: Stripe.Metadata | null }).metadata?.paymentId;
  const payment = id && validate(id) && (await findPayment(ctx, id));
  if (payment && !(await consult(ctx, effects, payment, stripe.look(ctx, payment))))
    throw conflict('stripe_unavailable', 'Stripe did not answer about this payment. Send the event again.');
}
