import { z } from 'zod';
import { done, listOf, time } from './fields';
import { route } from './route';

const plan = z.enum(['pro', 'club']);

export const heldPlans = z.object({
  /** For display, like the next two: the running plan, or Club when both run. Access follows `plans`. */
  plan: z.enum(['free', ...plan.options]),
  planExpiresAt: time.nullable(),
  role: z.enum(['athlete', ...plan.options]),
  /** When each plan ends or ended. Null for one that was never held. */
  plans: z.object({ pro: time.nullable(), club: time.nullable() }),
});

export type HeldPlans = z.output<typeof heldPlans>;

const subscription = z.object({
  plan,
  store: z.enum(['app_store', 'play', 'sandbox', 'operator']),
  expiresAt: time,
  renews: z.boolean(),
  /** A payment failed, and the store is trying again until `expiresAt`. */
  inGrace: z.boolean(),
  /** Nothing was paid: it was bought in a sandbox, or by a store's tester. */
  isTest: z.boolean(),
});

export type Subscription = z.output<typeof subscription>;
export type StoreName = Subscription['store'];

export const billing = {
  subscriptions: route({
    method: 'GET',
    path: '/billing/subscriptions',
    summary: "One's running subscriptions, and where each was bought",
    access: 'account',
    reply: listOf(subscription),
  }),
  claim: route({
    method: 'POST',
    path: '/billing/purchases',
    summary: "Verify an App Store transaction or a Google Play purchase token, and bind it to one's account",
    access: 'account',
    secret: true,
    body: z.object({
      store: z.enum(['app_store', 'play']),
      receipt: z
        .string()
        .min(1)
        .max(20_000)
        .regex(/^\w[\w.-]*$/, "This isn't a receipt."),
    }),
    reply: heldPlans,
  }),
  appStoreNotice: route({
    method: 'POST',
    path: '/billing/app-store/notifications',
    summary: 'Take an App Store Server Notification, version 2',
    access: 'public',
    body: z.object({ signedPayload: z.string().max(100_000) }),
    reply: done,
  }),
  playNotice: route({
    method: 'POST',
    path: '/billing/play/notifications',
    summary: "Take one of Google Play's real-time developer notifications, pushed by Pub/Sub",
    access: 'public',
    query: z.object({ secret: z.string().max(200) }),
    body: z.object({ message: z.object({ data: z.string().max(20_000).default('') }) }),
    reply: done,
  }),
  sandboxPurchase: route({
    method: 'POST',
    path: '/billing/sandbox-purchase',
    summary: 'Take or extend a plan for 30 days without paying; only in a sandbox',
    access: 'account',
    sandboxOnly: true,
    body: z.object({ plan }),
    reply: heldPlans,
  }),
};
