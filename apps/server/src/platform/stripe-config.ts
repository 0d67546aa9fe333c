import type { ServerSettings } from '@fieldday/core';
import { z } from 'zod';

export interface StripeConfig {
  secretKey: string;
  /** One for each of Stripe's endpoints that point here. */
  webhookSecrets: string[];
  /** The operator's share of each payment. */
  feePercent: number;
  url: string;
}

export const STRIPE_GROUP = ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET'] as const;

export const stripeSettings = z.object({
  STRIPE_SECRET_KEY: z
    .string()
    .regex(/^[sr]k_/, 'must be the secret key, which starts with sk_ or rk_')
    .optional(),
  STRIPE_WEBHOOK_SECRET: z
    .string()
    .regex(/^whsec_[^\s,]+(\s*,\s*whsec_[^\s,]+)*$/, 'must be signing secrets, which start with whsec_')
    .optional(),
  STRIPE_FEE_PERCENT: z
    .string()
    .transform((text) => Number(text.replace(',', '.').replace('%', '')))
    .pipe(z.number('must be a number').min(0).max(50))
    .default(0),
});

export function stripeConfig({
  STRIPE_SECRET_KEY: secretKey,
  STRIPE_WEBHOOK_SECRET: secrets,
  STRIPE_FEE_PERCENT: feePercent,
}: z.output<typeof stripeSettings>): StripeConfig | undefined {
  if (!secretKey || !secrets) return undefined;
  return {
    secretKey,
    webhookSecrets: secrets.split(',').map((secret) => secret.trim()),
    feePercent,
    url: 'https://api.stripe.com',
  };
}

export const cardsOf = ({
  stripe,
  mode,
}: {
  stripe: StripeConfig | undefined;
  mode: string;
}): ServerSettings['cards'] => (stripe ? 'stripe' : mode === 'serve' ? 'off' : 'test');
