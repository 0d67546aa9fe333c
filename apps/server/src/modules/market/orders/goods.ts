import type { Ctx, Tx } from '../../../platform/context';
import { takeTurn } from '../../../platform/db/lock';
import { visibleTo } from '../../accounts';
import { findListing, IS_LIVE, lockListing } from '../listings/access';
import { isOnOfferTo } from '../listings/pricing';
import { moveStock } from '../listings/stock';
import type { OrderRow } from './rules';

type Wanted = Pick<OrderRow, 'kind' | 'listingId' | 'size' | 'buyerId' | 'feeId' | 'memberId'>;

export const takeFeeTurn = (tx: Tx, feeId: string | null, memberId: string | null): Promise<void> =>
  takeTurn(tx, `fee ${feeId} ${memberId}`);

async function isStillOwed(tx: Tx, { feeId, memberId }: Wanted): Promise<boolean> {
  await takeFeeTurn(tx, feeId, memberId);
  const owed = await tx.db
    .selectFrom('feeRequests as asked')
    .select('feeId')
    .where('feeId', '=', feeId)
    .where('memberId', '=', memberId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('orders')
            .select('id')
            .where('orders.feeId', '=', feeId)
            .where('orders.memberId', '=', memberId)
            .where(IS_LIVE),
        ),
      ),
    )
    .executeTakeFirst();
  return owed !== undefined;
}

/** Sets the goods aside for an order that does not hold them. False when they have gone. */
export async function takeGoods(tx: Tx, order: Wanted): Promise<boolean> {
  if (order.kind === 'dues') return isStillOwed(tx, order);
  const locked = await lockListing(tx, order.listingId);
  const listing = locked && order.buyerId && (await findListing(tx, order.buyerId, locked.id));
  if (!listing || !(await isOnOfferTo(tx, order.buyerId, listing))) return false;
  if (listing.kind === 'product') return moveStock(tx, listing.id, order.size, -1);
  if (listing.kind === 'used_item')
    await tx.db.updateTable('listings').set({ status: 'reserved' }).where('id', '=', listing.id).execute();
  return true;
}

/** A used item that was reserved for someone by hand stays so. */
export async function releaseGoods(tx: Tx, { listingId, size }: OrderRow): Promise<void> {
  const listing = await lockListing(tx, listingId);
  if (listing?.kind === 'product') await moveStock(tx, listing.id, size, 1);
  if (listing?.kind === 'used_item' && listing.status !== 'removed')
    await tx.db
      .updateTable('listings')
      .set({ status: listing.reservedForId ? 'reserved' : 'active' })
      .where('id', '=', listing.id)
      .execute();
}

/** False when a moderator has removed the listing meanwhile. */
export async function sellGoods(tx: Tx, { listingId, kind }: OrderRow): Promise<boolean> {
  if (kind !== 'used_item') return true;
  const sold = await tx.db
    .updateTable('listings')
    .set({ status: 'sold', reservedForId: null })
    .where('id', '=', listingId)
    .where('status', '<>', 'removed')
    .returning('id')
    .executeTakeFirst();
  return sold !== undefined;
}

/** A moderator has suspended the seller or removed the item, so nobody should pay for it. */
export async function isWithdrawn({ db }: Ctx, { listingId, sellerId }: OrderRow): Promise<boolean> {
  if (!listingId || !sellerId) return false;
  const standing = await db
    .selectFrom('listings')
    .select('id')
    .where('id', '=', listingId)
    .where(visibleTo(sellerId, 'listings.sellerId'))
    .where((row) => row.not(row.and({ kind: 'used_item', status: 'removed' })))
    .executeTakeFirst();
  return standing === undefined;
}

/** The buyer took this order for lost and placed another. */
export async function isOrderedAgain({ db }: Ctx, { id, listingId, buyerId }: OrderRow): Promise<boolean> {
  const again = await db
    .selectFrom('orders')
    .select('id')
    .where('listingId', '=', listingId)
    .where('buyerId', '=', buyerId)
    .where('id', '>', id)
    .where(IS_LIVE)
    .executeTakeFirst();
  return again !== undefined;
}
