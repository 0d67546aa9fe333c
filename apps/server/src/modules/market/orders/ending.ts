import { type Ctx, type Tx, transact } from '../../../platform/context';
import type { Job } from '../../../platform/jobs';
import { abandonPayment, undoPayments } from '../../payments';
import { lockFor, lockOrder, requireAction, requireOrder } from './access';
import type { OrderRow } from './rules';
import { orderEffects } from './settlement';
import { fail, markRefunded, othersThan, tell } from './transitions';

/** Cancels an unpaid order or refunds a paid one, whichever it is. Does nothing to one that is over. */
export async function undoOrder(tx: Tx, order: OrderRow, actorId?: string, note = ''): Promise<void> {
  if (order.status === 'paid' || order.status === 'fulfilled') await markRefunded(tx, order, actorId, note);
  else if (order.status === 'pending' || order.failure === 'declined' || order.failure === 'expired') {
    await fail(tx, order, 'cancelled', note);
    // A seller has heard only of orders that are to be paid in person.
    const told = othersThan(order, actorId).filter(
      (userId) => userId === order.buyerId || order.method === 'in_person',
    );
    await tell(tx, order, 'order_failed', order.status === 'pending' && order.kind !== 'dues' ? told : []);
  }
  await undoPayments(tx, orderEffects, order.id);
}

export async function cancelOrder(ctx: Ctx, viewerId: string, id: string): Promise<void> {
  const seen = await requireOrder(ctx, viewerId, id);
  if (seen.status === 'failed' || seen.status === 'refunded') return;
  requireAction(ctx, viewerId, seen, 'cancel');
  await abandonPayment(ctx, orderEffects, id);
  await transact(ctx, async (tx) => {
    const order = await lockOrder(tx, id);
    if (order.status !== 'failed')
      await undoOrder(tx, requireAction(tx, viewerId, order, 'cancel'), viewerId);
  });
}

export async function refundOrder(tx: Tx, sellerId: string, id: string): Promise<void> {
  await undoOrder(tx, await lockFor(tx, sellerId, id, 'refund'), sellerId);
}

export const expireOrders: Job<object> = {
  name: 'expire-orders',
  schedule: '* * * * *',
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('orders')
      .select('id')
      .where('status', '=', 'pending')
      .where('reservedUntil', '<=', ctx.now)
      .orderBy('reservedUntil')
      .limit(500)
      .execute();
    for (const { id } of due) {
      await abandonPayment(ctx, orderEffects, id);
      await transact(ctx, async (tx) => {
        const order = await lockOrder(tx, id);
        if (order.status !== 'pending' || order.reservedUntil > tx.now) return;
        await fail(tx, order, 'expired');
        await undoPayments(tx, orderEffects, id);
        await tell(
          tx,
          order,
          'order_failed',
          order.kind === 'dues' ? [] : [order.buyerId, order.method === 'in_person' ? order.sellerId : null],
        );
      });
    }
  },
};
