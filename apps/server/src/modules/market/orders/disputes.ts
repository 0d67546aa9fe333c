import { conflict, type Dispute, formatMoney } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../../platform/context';
import { anyOf } from '../../../platform/db/any';
import type { Reportable } from '../../../platform/reportable';
import { findOrder, lockFor, lockOrder } from './access';
import { undoOrder } from './ending';
import { actionsOf, type OrderRow, sideOf } from './rules';
import { loadSteps } from './steps';
import { addStep, othersThan, tell } from './transitions';

/** They reach the other side across a block, so they must not serve as a chat. */
const MAX_STATEMENTS = 5;

/** Only the buyer reports an order, so that a decision about its author is about the seller. Removing it refunds it. */
export const reportableOrders: Reportable = {
  async inspect(ctx, reporterId, id) {
    const order = await findOrder(ctx, reporterId, id);
    if (!order?.sellerId || !actionsOf(order, sideOf(order, reporterId), ctx.now).includes('report'))
      return undefined;
    return {
      authorId: order.sellerId,
      text: `${order.title}, ${formatMoney(order.amountCents, order.currency)}`,
    };
  },
  remove: async (tx, id) => undoOrder(tx, await lockOrder(tx, id)),
  async record(tx, id, event, note) {
    const order = await lockOrder(tx, id);
    await addStep(tx, order, event, { disputed: event === 'reported' }, note);
    if (event === 'reported') await tell(tx, order, 'order_reported', [order.sellerId]);
    else await tell(tx, order, 'order_reviewed', othersThan(order, undefined));
  },
};

export async function explain(
  tx: Tx,
  viewerId: string,
  id: string,
  { text }: { text: string },
): Promise<void> {
  const order = await lockFor(tx, viewerId, id, 'explain');
  const kind = `${sideOf(order, viewerId)}_wrote` as const;
  const steps = (await loadSteps(tx, [id], 'other'))(id);
  if (steps.filter((step) => step.kind === kind).length >= MAX_STATEMENTS)
    throw conflict('said_enough', `You have written ${MAX_STATEMENTS} times. Wait for the moderator.`);
  await addStep(tx, order, kind, undefined, text);
  await tell(tx, order, 'order_explained', othersThan(order, viewerId));
}

type Case = Omit<Dispute, 'buyer'> & Pick<OrderRow, 'buyerId' | 'listingId'>;

/** For moderators. */
export async function loadDisputes(ctx: Ctx, ids: string[]): Promise<Map<string, Case>> {
  const rows = await ctx.db
    .selectFrom('orders')
    .leftJoin('listings', 'listings.id', 'orders.listingId')
    .selectAll('orders')
    .select('listings.description')
    .where('orders.id', '=', anyOf(ids))
    .execute();
  const stepsOf = await loadSteps(ctx, ids, 'other');
  return new Map(
    rows.map((row) => [row.id, { ...row, description: row.description ?? '', steps: stepsOf(row.id) }]),
  );
}

const writtenBy = (userId: string) => sql<boolean>`
  (kind in ('reported', 'buyer_wrote') and order_id in (select id from orders where buyer_id = ${userId})
    or kind = 'seller_wrote' and order_id in (select id from orders where seller_id = ${userId}))`;

export const statementsOf = (
  { db }: Ctx,
  userId: string,
): Promise<{ orderId: string; note: string; at: Date }[]> =>
  db
    .selectFrom('orderSteps')
    .select(['orderId', 'note', 'at'])
    .where(writtenBy(userId))
    .orderBy('id')
    .execute();

/** A deleted account takes its reports and words along. A seller who goes while a card payment is disputed gives it back. */
export async function leaveDisputes(tx: Tx, userId: string): Promise<void> {
  const open = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('disputed', '=', true)
    .where((row) => row.or({ buyerId: userId, sellerId: userId }))
    .orderBy('id')
    .execute();
  for (const { id } of open) {
    const order = await lockOrder(tx, id);
    if (order.disputed && order.sellerId === userId && order.method === 'card')
      await undoOrder(tx, order, userId, 'An account was deleted.');
    await tx.db.updateTable('orders').set({ disputed: false }).where('id', '=', id).execute();
  }
  await tx.db.updateTable('orderSteps').set({ note: '' }).where(writtenBy(userId)).execute();
}
