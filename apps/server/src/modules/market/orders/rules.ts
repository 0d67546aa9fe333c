import { DAY_MS, HOUR_MS, type OrderAction } from '@fieldday/core';
import type { Selectable } from 'kysely';
import type { Orders } from '../../../platform/db/tables.generated';

export type OrderRow = Selectable<Orders>;
export type Side = 'buyer' | 'seller';

const DAYS_TO_SHIP = 7;
/** Each payment holds the goods afresh, so retries have to end. */
const RETRY_MS = HOUR_MS;

export const sideOf = ({ buyerId }: OrderRow, viewerId: string): Side =>
  buyerId === viewerId ? 'buyer' : 'seller';

/** What each side may do. The reply lists it, and every route checks it. */
export function actionsOf(order: OrderRow, side: Side, now: Date): OrderAction[] {
  const { status, kind, method, delivery, shippedAt, paidAt } = order;
  const [pending, paid, fulfilled] = [status === 'pending', status === 'paid', status === 'fulfilled'];
  // After a decline the order's price holds only as long as its reservation would have.
  const mayRetry = now < order.reservedUntil && now.getTime() - order.createdAt.getTime() < RETRY_MS;
  const unpaid = pending || (order.failure === 'declined' && mayRetry);
  // A buyer who could undo a paid pickup could also keep the item, so that takes the seller or a moderator.
  const neverSent =
    delivery === 'shipping' &&
    !shippedAt &&
    now.getTime() - (paidAt?.getTime() ?? 0) >= DAYS_TO_SHIP * DAY_MS;
  const toCollect = (pending || paid) && delivery === 'pickup';
  const allowed: Record<Side, Partial<Record<OrderAction, boolean>>> = {
    buyer: {
      pay: unpaid && method === 'card',
      confirm: paid,
      choose_meeting: toCollect,
      drop_meeting: toCollect && order.meeting !== null,
      rate: fulfilled && kind !== 'dues' && order.rating === null && order.sellerId !== null,
      get_coached: fulfilled && kind === 'program' && order.sellerId !== null,
      cancel: pending || (paid && (neverSent || (method === 'free' && !shippedAt))),
      report:
        (paid || fulfilled || status === 'refunded' || (pending && method === 'in_person')) &&
        order.sellerId !== null,
      explain: order.disputed,
    },
    seller: {
      // Otherwise a seller could read the address of a buyer who never paid.
      confirm_payment: unpaid && !(method === 'card' && delivery === 'shipping'),
      ship: paid && delivery === 'shipping',
      hand_over: paid && delivery !== 'shipping',
      use_session: (paid || fulfilled) && order.sessions > 1 && order.sessionsUsed < order.sessions,
      drop_meeting: toCollect && order.meeting !== null,
      cancel: pending,
      refund: paid || fulfilled,
      explain: order.disputed,
    },
  };
  return (Object.keys(allowed[side]) as OrderAction[]).filter((action) => allowed[side][action]);
}
