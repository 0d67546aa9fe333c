import { conflict, notFound } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../../platform/context';
import { type Entry, lockClub, requireRole, requireRunning, type Standing } from '../../clubs';
import { retract } from '../../notifications';
import { IS_LIVE } from '../listings/access';
import { lockOrder } from '../orders/access';
import { placeOrder } from '../orders/buying';
import { undoOrder } from '../orders/ending';
import { payInPerson } from '../orders/fulfilment';
import { takeFeeTurn } from '../orders/goods';
import type { OrderRow } from '../orders/rules';
import { type FeeRow, findFee, type PayerRow, payersWhere } from './queries';

interface Debt {
  fee: FeeRow;
  club: Standing;
  payer: PayerRow;
  /** The order that is pending or paid for it. */
  order: OrderRow | undefined;
}

async function lockDebt(tx: Tx, viewerId: string, feeId: string, memberId: string): Promise<Debt> {
  const club = await lockClub(tx, viewerId, (await findFee(tx, viewerId, feeId)).club.id);
  const { fee } = await findFee(tx, viewerId, feeId);
  await takeFeeTurn(tx, feeId, memberId);
  const [payer] = (
    await payersWhere(sql`asked.fee_id = ${feeId} and asked.member_id = ${memberId}`).execute(tx.db)
  ).rows;
  if (!payer) throw notFound('fee');
  const live = await tx.db
    .selectFrom('orders')
    .select('id')
    .where((row) => row.and({ feeId, memberId }))
    .where(IS_LIVE)
    .executeTakeFirst();
  const order = live && (await lockOrder(tx, live.id));
  return {
    fee,
    club,
    payer,
    order: order?.status === 'failed' || order?.status === 'refunded' ? undefined : order,
  };
}

/** The money goes to whoever owns the club. */
const orderFor = (
  tx: Tx,
  { fee: { id: feeId, title, amountCents, currency }, club, payer }: Debt,
): Promise<OrderRow> =>
  placeOrder(tx, {
    kind: 'dues',
    feeId,
    memberId: payer.id,
    buyerId: payer.userId,
    sellerId: club.ownerId,
    title: `${club.name}: ${title}`,
    amountCents,
    currency,
  });

export async function orderFee(tx: Tx, viewerId: string, feeId: string, memberId: string): Promise<string> {
  const debt = await lockDebt(tx, viewerId, feeId, memberId);
  if (debt.payer.userId !== viewerId) throw notFound('fee');
  if (debt.order && debt.order.buyerId !== viewerId)
    throw conflict('already_paid', 'This fee is already paid.');
  return (debt.order ?? (await orderFor(tx, debt))).id;
}

export async function recordFee(
  tx: Tx,
  viewerId: string,
  feeId: string,
  memberId: string,
  state: 'cash' | 'unpaid' | 'waived',
): Promise<void> {
  const debt = await lockDebt(tx, viewerId, feeId, memberId);
  const { club, order } = debt;
  const isPaid = order !== undefined && order.status !== 'pending';
  requireRole(club, 'staff');
  if (state === 'cash') {
    requireRunning(club);
    if (isPaid && order.method === 'card') throw conflict('already_paid', 'They have already paid by card.');
    if (!isPaid) await payInPerson(tx, order ?? (await orderFor(tx, debt)));
    return;
  }
  if (state === 'waived' && isPaid) throw conflict('already_paid', 'They have paid. Take that back first.');
  if (order) await undoOrder(tx, order, viewerId);
  if (state === 'waived')
    await tx.db
      .deleteFrom('feeRequests')
      .where((row) => row.and({ feeId, memberId }))
      .execute();
}

async function cancelUnpaid(tx: Tx, where: RawBuilder<boolean>): Promise<void> {
  for (const { id } of await tx.db
    .selectFrom('orders')
    .select('id')
    .where(where)
    .where('status', '=', 'pending')
    .orderBy('id')
    .execute()) {
    const order = await lockOrder(tx, id);
    if (order.status === 'pending') await undoOrder(tx, order);
  }
}

export async function deleteFee(tx: Tx, viewerId: string, id: string): Promise<void> {
  const club = requireRole(await lockClub(tx, viewerId, (await findFee(tx, viewerId, id)).club.id), 'staff');
  await cancelUnpaid(tx, sql`fee_id = ${id}`);
  if (await tx.db.selectFrom('orders').select('id').where('feeId', '=', id).where(IS_LIVE).executeTakeFirst())
    throw conflict(
      'fee_paid',
      'Someone has paid this fee. Take their payment back first, or stop asking the others one by one.',
    );
  await tx.db.deleteFrom('fees').where('id', '=', id).execute();
  retract(tx, [club.id], { sourceId: id });
}

/** Paid orders stay with their buyers. */
export async function deleteFeesOf(tx: Tx, clubId: string): Promise<void> {
  await cancelUnpaid(tx, sql`fee_id in (select id from fees where club_id = ${clubId})`);
  await tx.db.deleteFrom('fees').where('clubId', '=', clubId).execute();
}

/** Where both entries have paid, the second payment stays among the buyer's purchases, for the owner to refund. */
export async function moveFees(tx: Tx, fromId: string, to: Entry): Promise<void> {
  await tx.db
    .updateTable('orders')
    .set({ buyerId: to.userId })
    .where('memberId', '=', fromId)
    .where('buyerId', 'is', null)
    .execute();
  if (fromId === to.id) return;
  await cancelUnpaid(
    tx,
    sql`member_id = ${to.id} and fee_id in (select fee_id from orders where member_id = ${fromId} and ${IS_LIVE})`,
  );
  await sql`insert into fee_requests select fee_id, ${to.id} from fee_requests where member_id = ${fromId} on conflict do nothing`.execute(
    tx.db,
  );
  await sql`
    update orders as theirs set member_id = ${to.id} where member_id = ${fromId}
      and not exists (select from orders where orders.member_id = ${to.id} and orders.fee_id = theirs.fee_id and ${IS_LIVE})`.execute(
    tx.db,
  );
}
