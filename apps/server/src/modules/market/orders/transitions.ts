import {
  addDays,
  conflict,
  dayIn,
  daysBetween,
  type NotificationKind,
  type OrderFailure,
  type PaymentMethod,
  type StepKind,
} from '@fieldday/core';
import type { Updateable } from 'kysely';
import { attempt, type Tx } from '../../../platform/context';
import type { Orders } from '../../../platform/db/tables.generated';
import { timeZoneOf } from '../../accounts';
import { scheduleTrainings, withdrawSeries } from '../../activities';
import { notify } from '../../notifications';
import { returnGear } from './gear';
import { isOrderedAgain, releaseGoods, sellGoods, takeGoods } from './goods';
import type { OrderRow } from './rules';

// Every change of an order's status is here. The caller has taken the order's turn, and sees to the money.

export async function addStep(
  tx: Tx,
  { id }: Pick<OrderRow, 'id'>,
  kind: StepKind,
  changes?: Updateable<Orders>,
  note = '',
): Promise<void> {
  if (changes) await tx.db.updateTable('orders').set(changes).where('id', '=', id).execute();
  await tx.db.insertInto('orderSteps').values({ orderId: id, kind, note, at: tx.now }).execute();
}

/** No actor is named, so that a block hides none of it. */
export const tell = (
  tx: Tx,
  order: OrderRow,
  kind: NotificationKind,
  userIds: (string | null)[],
): Promise<void> =>
  notify(
    tx,
    userIds.flatMap((userId) => (userId ? { userId, kind, subject: order } : [])),
  );

export const othersThan = ({ buyerId, sellerId }: OrderRow, actorId: string | undefined): (string | null)[] =>
  [...new Set([buyerId, sellerId])].filter((userId) => userId !== actorId);

export async function fail(tx: Tx, order: OrderRow, failure: OrderFailure, note = ''): Promise<void> {
  await addStep(tx, order, failure, { status: 'failed', failure }, note);
  if (order.status === 'pending') await releaseGoods(tx, order);
}

/** A programme whose first day has passed starts whole weeks later, so that none of it is lost. */
async function deliverProgramme(tx: Tx, { id, buyerId, programme }: OrderRow): Promise<void> {
  if (!buyerId || !programme?.[0]) return;
  const late = daysBetween(programme[0].day, dayIn(await timeZoneOf(tx, buyerId), tx.now));
  const shift = 7 * Math.max(0, Math.ceil(late / 7));
  await scheduleTrainings(
    tx,
    buyerId,
    null,
    programme.map((slot) => ({ ...slot, day: addDays(slot.day, shift) })),
    id,
  );
}

/** False, with nothing changed, when the order was cancelled or its goods have gone. */
export function markPaid(tx: Tx, order: OrderRow, method: PaymentMethod): Promise<boolean> {
  return attempt(tx, async () => {
    const revivable =
      order.failure === 'declined' || (order.failure === 'expired' && !(await isOrderedAgain(tx, order)));
    const holds = order.status === 'pending' || (revivable && (await takeGoods(tx, order)));
    if (!holds || !(await sellGoods(tx, order)))
      throw conflict('unavailable', 'This is no longer available.');
    await addStep(tx, order, 'paid', { status: 'paid', failure: null, method, paidAt: tx.now });
    await deliverProgramme(tx, order);
    if (order.kind === 'program' || order.kind === 'dues')
      await addStep(tx, order, 'fulfilled', { status: 'fulfilled' });
  });
}

/** What never left the seller goes back on sale. */
export async function markRefunded(
  tx: Tx,
  order: OrderRow,
  actorId: string | undefined,
  note = '',
): Promise<void> {
  await addStep(tx, order, 'refunded', { status: 'refunded' }, note);
  if (order.status === 'paid' && !order.shippedAt) await releaseGoods(tx, order);
  if (order.status === 'fulfilled') await returnGear(tx, order);
  if (order.kind === 'program' && order.buyerId) await withdrawSeries(tx, order.buyerId, order.id);
  await tell(tx, order, 'order_refunded', othersThan(order, actorId));
}
