import { notFound } from '@fieldday/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Ctx, Tx } from '../../../platform/context';
import type { Listings } from '../../../platform/db/tables.generated';
import { visibleTo } from '../../accounts';
import { holdsPlan } from '../../billing';

export type ListingRow = Selectable<Listings>;

/** A shop is open only while its owner's plan runs. */
export const sellerShownTo = (ctx: Ctx, viewerId: string): RawBuilder<boolean> =>
  sql`(${visibleTo(viewerId, 'listings.sellerId')} and (listings.kind = 'used_item' or ${holdsPlan(ctx, 'pro', 'listings.sellerId')}))`;

export const listingVisibleTo = (ctx: Ctx, viewerId: string): RawBuilder<boolean> =>
  sql`(listings.seller_id = ${viewerId} or (listings.status not in ('draft', 'removed') and ${sellerShownTo(ctx, viewerId)}))`;

export const findListing = (ctx: Ctx, viewerId: string, id: string): Promise<ListingRow | undefined> =>
  ctx.db
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .where(listingVisibleTo(ctx, viewerId))
    .executeTakeFirst();

export async function requireListing(ctx: Ctx, viewerId: string, id: string): Promise<ListingRow> {
  const listing = await findListing(ctx, viewerId, id);
  if (!listing) throw notFound('listing');
  return listing;
}

/** A listing's status and stock change only under this lock. */
export const lockListing = ({ db }: Tx, id: string | null): Promise<ListingRow | undefined> =>
  db.selectFrom('listings').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

/** An order keeps its photo, whatever became of the listing or between the two people. */
export async function maySeeListing(ctx: Ctx, viewerId: string, id: string): Promise<boolean> {
  if (await findListing(ctx, viewerId, id)) return true;
  return (
    (await ctx.db
      .selectFrom('orders')
      .select('id')
      .where((row) => row.and({ listingId: id, buyerId: viewerId }))
      .executeTakeFirst()) !== undefined
  );
}

/** The order holds its goods. */
export const IS_LIVE = sql<boolean>`orders.status in ('pending', 'paid', 'fulfilled')`;

/** The order that holds a used item. */
export async function holderOf(
  { db }: Ctx,
  { id, kind }: ListingRow,
): Promise<{ id: string; buyerId: string | null } | undefined> {
  if (kind !== 'used_item') return undefined;
  return db
    .selectFrom('orders')
    .select(['id', 'buyerId'])
    .where('listingId', '=', id)
    .where(IS_LIVE)
    .executeTakeFirst();
}
