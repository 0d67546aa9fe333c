import type { Order } from '@fieldday/core';
import type { Ctx } from '../../../platform/context';
import { anyOf } from '../../../platform/db/any';

/** Each order's timeline. Why a card was declined is its holder's business. */
export async function loadSteps(
  { db }: Ctx,
  orderIds: string[],
  reader: 'buyer' | 'other',
): Promise<(orderId: string) => Order['steps']> {
  const rows = await db
    .selectFrom('orderSteps')
    .selectAll()
    .where('orderId', '=', anyOf(orderIds))
    .orderBy('id')
    .execute();
  return (id) =>
    rows
      .filter(({ orderId }) => orderId === id)
      .map(({ kind, at, note }) => ({
        kind,
        at: at.toISOString(),
        note: kind === 'declined' && reader !== 'buyer' ? '' : note,
      }));
}
