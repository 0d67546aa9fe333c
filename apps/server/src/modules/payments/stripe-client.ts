import { type Currency, conflict } from '@fieldday/core';
import Stripe from 'stripe';
import type { Ctx } from '../../platform/context';
import type { StripeConfig } from '../../platform/stripe-config';

/** With its retries, a call ends before the app gives up on the request. */
const PATIENCE = { timeout: 8000, maxNetworkRetries: 2 };

const clients = new WeakMap<StripeConfig, Stripe>();

export function stripeOf({ config: { stripe: config } }: Ctx): Stripe {
  if (!config) throw conflict('no_card_payments', 'This server takes no card payments.');
  const { hostname: host, port, protocol } = new URL(config.url);
  const client =
    clients.get(config) ??
    new Stripe(config.secretKey, {
      ...PATIENCE,
      host,
      port: port || 443,
      protocol: protocol === 'http:' ? 'http' : 'https',
      telemetry: false,
    });
  clients.set(config, client);
  return client;
}

/** Stripe counts these in hundredths, though they have no decimals. */
export const stripeUnits = (currency: Currency): number =>
  currency === 'ISK' || currency === 'UGX' ? 100 : 1;
