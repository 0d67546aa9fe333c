import { z } from 'zod';
import { done } from './fields';
import { price } from './listings';
import { route } from './route';

const payouts = z.object({
  /** How this seller's buyers pay. */
  mode: z.enum(['test_cards', 'in_person', 'not_set_up', 'unfinished', 'ready']),
  balances: z.array(z.object({ currency: price.currency, availableCents: z.int(), pendingCents: z.int() })),
});

export type Payouts = z.output<typeof payouts>;

export const payments = {
  payouts: route({
    method: 'GET',
    path: '/me/payouts',
    summary: 'How one is paid, and the balance at Stripe',
    access: 'account',
    reply: payouts,
  }),
  openPayouts: route({
    method: 'POST',
    path: '/me/payouts',
    summary: "A single-use address at Stripe: its onboarding, or once that is done, the seller's payouts",
    access: 'member',
    body: z.object({
      country: z
        .string()
        .max(2)
        .toUpperCase()
        .regex(/^[A-Z]{2}$/, 'Use a country code such as DE.')
        .optional()
        .describe('Needed the first time'),
    }),
    reply: z.object({ url: z.string() }),
    secret: true,
  }),
  stripeWebhook: route({
    method: 'POST',
    path: '/payments/stripe',
    summary: "Stripe's signed events",
    access: 'public',
    body: 'bytes',
    reply: done,
  }),
};
