import { conflict, forbidden, notFound, type OrderAction } from '@fieldday/core';
import type { Ctx, Tx } from '../../../platform/context';
import { takeOrderTurn } from '../../payments';
import { actionsOf, type OrderRow, sideOf } from './rules';

/** A block does not hide an order from its two sides. */
export const findOrder = ({ db }: Ctx, viewerId: string, id: string): Promise<OrderRow | undefined> =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .where((row) => row.or({ buyerId: viewerId, sellerId: viewerId }))
    .executeTakeFirst();

export async function requireOrder(ctx: Ctx, viewerId: string, id: string): Promise<OrderRow> {
  const order = await findOrder(ctx, viewerId, id);
  if (!order) throw notFound('order');
  return order;
}

export async function lockOrder(tx: Tx, id: string): Promise<OrderRow> {
  await takeOrderTurn(tx, id);
  return tx.db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('order'));
}

export function requireAction(
  { now }: Ctx,
  viewerId: string,
  order: OrderRow,
  action: OrderAction,
): OrderRow {
  const side = sideOf(order, viewerId);
  if (actionsOf(order, side, now).includes(action)) return order;
  if (actionsOf(order, side === 'buyer' ? 'seller' : 'buyer', now).includes(action)) throw forbidden();
  throw conflict('not_now', `This can't be done: the order is ${order.failure ?? order.status}.`);
}

export async function lockFor(tx: Tx, viewerId: string, id: string, action: OrderAction): Promise<OrderRow> {
  await takeOrderTurn(tx, id);
  return requireAction(tx, viewerId, await requireOrder(tx, viewerId, id), action);
}
