import type { Order } from '@fieldday/core';
import type { Tx } from '../../../platform/context';
import { giveGearBack, passGearOn } from '../../activities';
import { IS_LIVE } from '../listings/access';
import { NO_GEAR, takeGearTurn } from '../listings/gear';
import type { OrderRow, Side } from './rules';

/** The buyer's gear is named after the listing, since what the seller called it was never public. */
export async function deliverGear(tx: Tx, order: OrderRow): Promise<void> {
  const { id, title: name, gearHistory: shown, wantsGear: wanted } = order;
  if (!shown) return;
  const buyerGearId = await passGearOn(tx, order, { name, shown, wanted });
  await tx.db.updateTable('orders').set({ buyerGearId }).where('id', '=', id).execute();
}

/** For a fulfilled order that is refunded. A history that has been sold on stays with its newest buyer. */
export async function returnGear(tx: Tx, order: OrderRow): Promise<void> {
  const { gearHistory, buyerGearId } = order;
  if (!gearHistory) return;
  if (buyerGearId) {
    // Waits for anyone who is buying it at this moment.
    await tx.db
      .selectFrom('listings')
      .select('id')
      .where('gearId', '=', buyerGearId)
      .forNoKeyUpdate()
      .execute();
    await takeGearTurn(tx, buyerGearId);
    const resales = tx.db.selectFrom('orders').select('id').where('sellerGearId', '=', buyerGearId);
    if (await resales.where(IS_LIVE).executeTakeFirst()) return;
    await tx.db.updateTable('listings').set(NO_GEAR).where('gearId', '=', buyerGearId).execute();
  }
  await giveGearBack(tx, order);
}

/** Neither side learns what the other does with their gear. */
export function gearStateOf(order: OrderRow, side: Side): Order['gear'] {
  const { gearHistory, status, wantsGear, buyerGearId, sellerGearId } = order;
  if (!gearHistory) return null;
  if (status === 'fulfilled') return (side === 'buyer' ? buyerGearId : sellerGearId) ? 'passed' : null;
  const coming = status === 'pending' || status === 'paid';
  return coming && (side === 'buyer' ? wantsGear : sellerGearId) ? 'to_pass' : null;
}
