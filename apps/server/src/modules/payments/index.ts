import { contract } from '@fieldday/core';
import { ok, read, writeDirect } from '../../platform/http/endpoint';
import type { Module } from '../../platform/module';
import { getPayouts, openPayouts } from './payouts';
import { type PaymentEffects, reconcilePayments } from './settling';
import { hearStripe } from './webhook';

export {
  abandonPayment,
  charge,
  checkTestCard,
  openPayment,
  paymentsOf,
  takesCards,
  undoPayments,
} from './payments';
export { type PaymentEffects, takeOrderTurn } from './settling';

const { payments } = contract;

export const paymentsModule = (effects: PaymentEffects): Module => ({
  endpoints: [
    read(payments.payouts, (ctx, { viewer }) => getPayouts(ctx, viewer.id)),
    writeDirect(payments.openPayouts, (ctx, { viewer, body }) => openPayouts(ctx, viewer.id, body.country)),
    writeDirect(payments.stripeWebhook, (ctx, { body }) => hearStripe(ctx, effects, body).then(ok)),
  ],
  jobs: [reconcilePayments(effects)],
  personalData: {
    tables: ['payoutAccounts'],
    export: async ({ db }, userId) => ({
      stripeAccounts: await db
        .selectFrom('payoutAccounts')
        .select('account')
        .where('userId', '=', userId)
        .execute(),
    }),
    /** The account itself stays at Stripe, which still pays out its balance. */
    erase: async ({ db }, userId) =>
      void (await db.deleteFrom('payoutAccounts').where('userId', '=', userId).execute()),
  },
});
