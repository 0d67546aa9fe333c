import type { PaymentEffects } from '../../payments';
import { lockOrder } from './access';
import { addStep, fail, markPaid, markRefunded, tell } from './transitions';

export const orderEffects: PaymentEffects = {
  async onPaid(tx, orderId, late) {
    const order = await lockOrder(tx, orderId);
    if (await markPaid(tx, order, 'card')) {
      await tell(tx, order, 'order_sold', order.kind === 'dues' ? [] : [order.sellerId]);
      await tell(tx, order, 'order_paid', late ? [order.buyerId] : []);
      return true;
    }
    if (order.status === 'pending') await fail(tx, order, 'cancelled');
    // An order that was paid in person meanwhile stands.
    const stands = order.status !== 'pending' && order.status !== 'failed';
    await addStep(
      tx,
      order,
      'refunded',
      stands ? undefined : { status: 'refunded', failure: null },
      'The card payment came when it could no longer be taken.',
    );
    await tell(tx, order, 'order_refunded', [order.buyerId]);
    return false;
  },

  async onFailed(tx, orderId, reason, late, abandoned) {
    const order = await lockOrder(tx, orderId);
    // Whoever abandons a payment ends its order too.
    if (order.status !== 'pending' || abandoned) return;
    await fail(tx, order, order.reservedUntil <= tx.now ? 'expired' : 'declined', reason);
    await tell(tx, order, 'order_failed', late ? [order.buyerId] : []);
  },

  async onRefunded(tx, orderId, unasked) {
    const order = await lockOrder(tx, orderId);
    if (unasked && order.status === 'pending') await fail(tx, order, 'cancelled');
    if (unasked && order.method === 'card' && (order.status === 'paid' || order.status === 'fulfilled'))
      await markRefunded(tx, order, undefined);
    await addStep(tx, order, 'returned');
  },
};
