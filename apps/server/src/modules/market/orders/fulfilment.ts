import { createHash } from 'node:crypto';
import { conflict, forbidden, invalid, notFound, type Thread } from '@fieldday/core';
import { type Ctx, type Tx, transact } from '../../../platform/context';
import { type Limit, throttle } from '../../../platform/throttle';
import { getThread } from '../../chat';
import { coachOf } from '../../coach-links';
import { createInvite } from '../../coaching';
import { undoPayments } from '../../payments';
import { findListing } from '../listings/access';
import { openEnquiry } from '../listings/enquiries';
import { lockFor, requireAction, requireOrder } from './access';
import { deliverGear } from './gear';
import type { OrderRow } from './rules';
import { orderEffects } from './settlement';
import { addStep, markPaid, othersThan, tell } from './transitions';

const GUESSES: Limit = { name: 'wrong codes', max: 10, minutes: 24 * 60 };

export async function payInPerson(tx: Tx, order: OrderRow): Promise<void> {
  await undoPayments(tx, orderEffects, order.id);
  if (!(await markPaid(tx, order, 'in_person')))
    throw conflict('unavailable', 'This is no longer available.');
  await tell(tx, order, 'order_paid', [order.buyerId]);
}

export const confirmPayment = async (tx: Tx, sellerId: string, id: string): Promise<void> =>
  payInPerson(tx, await lockFor(tx, sellerId, id, 'confirm_payment'));

export async function ship(tx: Tx, sellerId: string, id: string, tracking: string): Promise<void> {
  const order = await lockFor(tx, sellerId, id, 'ship');
  if (order.shippedAt)
    return void (await tx.db.updateTable('orders').set({ tracking }).where('id', '=', id).execute());
  await addStep(tx, order, 'shipped', { tracking, shippedAt: tx.now });
  await tell(tx, order, 'order_shipped', [order.buyerId]);
}

/** Worked out from the installation's secret, so it is stored nowhere. */
const codeOf = (ctx: Ctx, id: string): string =>
  String(createHash('sha256').update(ctx.signer.sign('handover', id)).digest().readUInt32BE() % 1e6).padStart(
    6,
    '0',
  );

export async function handoverCode(ctx: Ctx, buyerId: string, id: string): Promise<{ code: string }> {
  const order = await requireOrder(ctx, buyerId, id);
  if (order.buyerId !== buyerId) throw forbidden();
  requireAction(ctx, buyerId, order, 'confirm');
  return { code: codeOf(ctx, id) };
}

export async function fulfil(
  tx: Tx,
  viewerId: string,
  id: string,
  action: 'hand_over' | 'confirm',
): Promise<void> {
  const order = await lockFor(tx, viewerId, id, action);
  await addStep(tx, order, 'fulfilled', { status: 'fulfilled', meeting: null });
  await deliverGear(tx, order);
  await tell(tx, order, 'order_fulfilled', othersThan(order, viewerId));
}

export async function handOver(ctx: Ctx, sellerId: string, id: string, code: string): Promise<void> {
  requireAction(ctx, sellerId, await requireOrder(ctx, sellerId, id), 'hand_over');
  await throttle(ctx, GUESSES, id);
  if (code !== codeOf(ctx, id)) throw invalid({ code: "That isn't the buyer's code." });
  await transact(ctx, (tx) => fulfil(tx, sellerId, id, 'hand_over'));
}

export async function countSession(tx: Tx, sellerId: string, id: string): Promise<void> {
  const order = await lockFor(tx, sellerId, id, 'use_session');
  const sessionsUsed = order.sessionsUsed + 1;
  await addStep(tx, order, 'session_used', { sessionsUsed }, `${sessionsUsed} of ${order.sessions}`);
}

export async function rate(
  tx: Tx,
  buyerId: string,
  id: string,
  { rating, text }: { rating: number; text: string },
): Promise<void> {
  await lockFor(tx, buyerId, id, 'rate');
  await tx.db.updateTable('orders').set({ rating, review: text }).where('id', '=', id).execute();
}

/** While the buyer has no coach, and the shop is still open to them. */
export async function mayGetCoached(ctx: Ctx, { buyerId, listingId }: OrderRow): Promise<boolean> {
  return Boolean(
    buyerId && listingId && !(await coachOf(ctx, buyerId)) && (await findListing(ctx, buyerId, listingId)),
  );
}

/** One invite for an order, so that it cannot force a way back to a coach who has ended the link. */
export async function inviteFromCoach(tx: Tx, buyerId: string, id: string): Promise<{ code: string }> {
  const order = await lockFor(tx, buyerId, id, 'get_coached');
  if (!order.sellerId || !(await mayGetCoached(tx, order)))
    throw conflict('no_invite', "You have a coach already, or this one isn't taking clients.");
  const code = order.inviteCode ?? (await createInvite(tx, order.sellerId, `Bought ${order.title}`)).code;
  await tx.db.updateTable('orders').set({ inviteCode: code }).where('id', '=', id).execute();
  return { code };
}

export async function threadOfOrder(tx: Tx, viewerId: string, id: string): Promise<Thread> {
  const { listingId, sellerId, buyerId, title } = await requireOrder(tx, viewerId, id);
  if (!listingId || !sellerId || !buyerId) throw notFound('chat');
  return getThread(
    tx,
    viewerId,
    (await openEnquiry(tx, viewerId, { id: listingId, sellerId, title }, buyerId)).threadId,
  );
}
