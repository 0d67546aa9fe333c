import { type Listing, type ListingCard, type MarketFilter, notFound, type Page } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { MAX as LAST_UUID } from 'uuid';
import type { Ctx } from '../../../platform/context';
import { anyOf } from '../../../platform/db/any';
import { idCursor, type Paging, pageOf, readCursor } from '../../../platform/db/paging';
import { loadMedia } from '../../media';
import { holderOf, listingVisibleTo, requireListing } from './access';
import { priceFor } from './pricing';
import { getSeller } from './sellers';
import { stockOf } from './stock';

/** Those of these listings that the viewer may see. */
export async function loadListings(
  ctx: Ctx,
  viewerId: string,
  ids: string[],
): Promise<Map<string, ListingCard>> {
  if (ids.length === 0) return new Map();
  const [rows, photosOf] = await Promise.all([
    ctx.db
      .selectFrom('listings')
      .select([
        'id',
        'sellerId',
        'kind',
        'status',
        'title',
        'priceCents',
        'currency',
        'condition',
        'brand',
        'size',
        'lat',
        'lng',
        'placeName',
      ])
      .select(
        sql<boolean>`(select true from favourites where user_id = ${viewerId} and listing_id = listings.id) is not null`.as(
          'favourite',
        ),
      )
      .where('id', '=', anyOf(ids))
      .where(listingVisibleTo(ctx, viewerId))
      .execute(),
    loadMedia(ctx, viewerId, ids, 'first'),
  ]);
  return new Map(rows.map((row) => [row.id, { ...row, photo: photosOf(row.id)[0] ?? null }]));
}

export async function pageOfListings(
  ctx: Ctx,
  viewerId: string,
  { items: ids, next }: Page<string>,
): Promise<Page<ListingCard>> {
  const cards = await loadListings(ctx, viewerId, ids);
  return { items: ids.flatMap((id) => cards.get(id) ?? []), next };
}

export async function getListing(ctx: Ctx, viewerId: string, id: string): Promise<Listing> {
  const row = await requireListing(ctx, viewerId, id);
  const [card, holder, mine] = [
    (await loadListings(ctx, viewerId, [id])).get(id),
    await holderOf(ctx, row),
    row.sellerId === viewerId,
  ];
  if (!card) throw notFound('listing');
  return {
    ...row,
    ...card,
    seller: await getSeller(ctx, viewerId, row.sellerId),
    photos: (await loadMedia(ctx, viewerId, [id]))(id),
    stock: row.kind === 'product' ? await stockOf(ctx, id) : [],
    programmeId: mine ? row.programmeId : null,
    createdAt: row.createdAt.toISOString(),
    myPriceCents: await priceFor(ctx, viewerId, row),
    orderId: holder && (mine || holder.buyerId === viewerId) ? holder.id : null,
  };
}

async function newestFirst(
  ctx: Ctx,
  viewerId: string,
  where: RawBuilder<boolean>,
  paging: Paging,
): Promise<Page<ListingCard>> {
  const rows = await ctx.db
    .selectFrom('listings')
    .select('id')
    .where(where)
    .where(listingVisibleTo(ctx, viewerId))
    .where('status', '<>', 'removed')
    .where('id', '<', readCursor(paging, idCursor) ?? LAST_UUID)
    .orderBy('id', 'desc')
    .limit(paging.limit + 1)
    .execute();
  return pageOfListings(
    ctx,
    viewerId,
    pageOf(
      rows,
      paging,
      ({ id }) => id,
      ({ id }) => id,
    ),
  );
}

export async function listingsOfSeller(
  ctx: Ctx,
  viewerId: string,
  sellerId: string,
  { sellerType, ...paging }: Paging & Pick<MarketFilter, 'sellerType'>,
): Promise<Page<ListingCard>> {
  await getSeller(ctx, viewerId, sellerId);
  const sort = sellerType ? sql`and (kind = 'used_item') = ${sellerType === 'private'}` : sql``;
  return newestFirst(
    ctx,
    viewerId,
    sql`seller_id = ${sellerId} ${sort} and (seller_id = ${viewerId} or status <> 'sold')`,
    paging,
  );
}

export const listFavourites = (ctx: Ctx, viewerId: string, paging: Paging): Promise<Page<ListingCard>> =>
  newestFirst(
    ctx,
    viewerId,
    sql`id = any(array(select listing_id from favourites where user_id = ${viewerId}))`,
    paging,
  );
