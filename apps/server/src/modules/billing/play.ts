import { timingSafeEqual } from 'node:crypto';
import { ApiError, conflict } from '@fieldday/core';
import { z } from 'zod';
import { type Ctx, transact } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { digest } from '../../platform/signer';
import type { PlayConfig } from '../../platform/store-config';
import { planOfProduct } from './plans';
import { acknowledge, fetchPurchase, type PlayPurchase } from './play-api';
import { invalidReceipt, storeOff, storeUnreachable } from './refusals';
import { recordStatement, retire, type Statement } from './statements';

/** A cancelled subscription runs to the end of what was paid. */
const WITH_ACCESS = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];

const stateOf = ({ subscriptionState }: PlayPurchase): string =>
  subscriptionState?.replace('SUBSCRIPTION_STATE_', '') ?? '';

const isUnacknowledged = (purchase: PlayPurchase): boolean =>
  purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' &&
  WITH_ACCESS.includes(stateOf(purchase));

function playOf({ config }: Ctx): PlayConfig {
  if (!config.play) throw storeOff('Google Play');
  return config.play;
}

/** Google refunds a purchase that nobody acknowledges in three days, and the app may close before it does. */
export const acknowledgePlayPurchase: Job<{ token: string; productId: string }> = {
  name: 'acknowledge-play-purchase',
  async run({ config: { play } }, { token, productId }) {
    const purchase = play && (await fetchPurchase(play, token));
    if (play && purchase && isUnacknowledged(purchase)) await acknowledge(play, productId, token);
  },
};

function statementOf(ctx: Ctx, token: string, purchase: PlayPurchase): Statement | undefined {
  const item = purchase.lineItems?.find(({ productId }) => planOfProduct(ctx, productId));
  const plan = planOfProduct(ctx, item?.productId);
  if (!plan || !item?.expiryTime || !purchase.startTime) return undefined;
  const state = stateOf(purchase);
  const expiry = new Date(item.expiryTime);
  return {
    store: 'play',
    storeId: token,
    accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
    plan,
    isTest: Boolean(purchase.testPurchase),
    period: {
      periodStartedAt: new Date(purchase.startTime),
      statedAt: ctx.now,
      paidUntil: WITH_ACCESS.includes(state) || expiry < ctx.now ? expiry : ctx.now,
      revokedAt: null,
    },
    renewal: {
      renews: Boolean(item.autoRenewingPlan?.autoRenewEnabled),
      graceUntil: state === 'IN_GRACE_PERIOD' ? expiry : null,
      renewalStatedAt: ctx.now,
    },
  };
}

/** A token says nothing by itself, so Google is asked each time. */
async function followPurchase(
  ctx: Ctx,
  token: string,
  claimantId?: string,
): Promise<'stored' | 'pending' | 'unknown'> {
  const purchase = await fetchPurchase(playOf(ctx), token).catch((error: unknown) => {
    ctx.log.warn({ err: error }, 'could not check a Google Play purchase');
    throw storeUnreachable();
  });
  if (purchase && stateOf(purchase).startsWith('PENDING')) return 'pending';
  const statement = purchase && statementOf(ctx, token, purchase);
  if (!purchase || !statement) return 'unknown';
  await transact(ctx, async (tx) => {
    const replaced = purchase.linkedPurchaseToken;
    const formerOwner = replaced
      ? await retire(tx, 'play', replaced, statement.period.periodStartedAt)
      : undefined;
    const owner = await recordStatement(
      tx,
      { ...statement, accountId: statement.accountId ?? formerOwner },
      claimantId,
    );
    if (owner && isUnacknowledged(purchase))
      await tx.jobs.enqueue(tx, acknowledgePlayPurchase, {
        token,
        productId: ctx.config.products[statement.plan],
      });
  });
  return 'stored';
}

export async function claimPlayPurchase(ctx: Ctx, userId: string, token: string): Promise<void> {
  const outcome = await followPurchase(ctx, token, userId);
  if (outcome === 'pending') throw conflict('payment_pending', "Google Play hasn't received the payment.");
  if (outcome === 'unknown') throw invalidReceipt();
}

const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const notice = z.object({
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

function tokenIn(base64: string): string | undefined {
  try {
    const data = notice.parse(JSON.parse(Buffer.from(base64, 'base64').toString()));
    return (data.subscriptionNotification ?? data.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    // Pub/Sub would send a refused message again for days.
    return undefined;
  }
}

export async function hearPlay(ctx: Ctx, secret: string, data: string): Promise<void> {
  if (!timingSafeEqual(Buffer.from(digest(secret)), Buffer.from(digest(playOf(ctx).notificationSecret))))
    throw new ApiError(403, 'forbidden', "This isn't the secret in PLAY_NOTIFICATION_SECRET.");
  const token = tokenIn(data);
  if (token) await followPurchase(ctx, token);
}
