import { notFound, type Page, type Review, type Seller } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { MAX as LAST_UUID } from 'uuid';
import type { Ctx } from '../../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../../platform/db/paging';
import type { Reportable } from '../../../platform/reportable';
import { loadPeople, people, presentPerson, visibleTo } from '../../accounts';
import { sellerShownTo } from './access';

/** One voice for each buyer, or anything free could be taken a hundred times to make or break a seller. */
const latestRatings = (sellerId: string): RawBuilder<unknown> => sql`(
  select distinct on (coalesce(buyer_id, id)) id, buyer_id, rating from orders
  where seller_id = ${sellerId} and rating is not null order by coalesce(buyer_id, id), id desc
) as latest`;

export async function getSeller(ctx: Ctx, viewerId: string, id: string): Promise<Seller> {
  const ratings = sql<Pick<Seller, 'rating' | 'ratingCount'>>`(
    select round(avg(rating), 1)::float8 as rating, count(*) as rating_count from ${latestRatings(id)}
  )`;
  const offers = (used: boolean): RawBuilder<boolean> =>
    sql`exists (select from listings where seller_id = person.id and status in ('active', 'reserved') and (kind = 'used_item') = ${sql.lit(used)} and ${sellerShownTo(ctx, viewerId)})`;
  const row = await ctx.db
    .selectFrom([people('person'), ratings.as('ratings')])
    .selectAll()
    .select([offers(false).as('hasShop'), offers(true).as('hasUsed')])
    .where('id', '=', id)
    .where(visibleTo(viewerId, 'person.id'))
    .executeTakeFirstOrThrow(() => notFound('profile'));
  return { ...row, ...presentPerson(ctx, row) };
}

export async function listReviews(
  ctx: Ctx,
  viewerId: string,
  sellerId: string,
  paging: Paging,
): Promise<Page<Review>> {
  if ((await loadPeople(ctx, viewerId, [sellerId])).size === 0) throw notFound('profile');
  const rows = await ctx.db
    .selectFrom('orders')
    .select(['id', 'buyerId', 'title', 'rating', 'review', 'createdAt'])
    .where(sql<boolean>`id = any(array(
      select id from ${latestRatings(sellerId)}
      where id < ${readCursor(paging, idCursor) ?? LAST_UUID} and ${visibleTo(viewerId, 'buyerId')} order by id desc limit ${paging.limit + 1}
    ))`)
    .orderBy('id', 'desc')
    .execute();
  const authors = await loadPeople(
    ctx,
    viewerId,
    rows.flatMap(({ buyerId }) => buyerId ?? []),
  );
  return pageOf(
    rows,
    paging,
    ({ id }) => id,
    ({ id, buyerId, title, rating, review, createdAt }) => ({
      id,
      title,
      author: authors.get(buyerId ?? '') ?? null,
      rating: rating ?? 0,
      text: review,
      createdAt: createdAt.toISOString(),
    }),
  );
}

/** Removing one takes its words, and leaves its stars. */
export const reportableReviews: Reportable = {
  async inspect({ db }, reporterId, id) {
    const row = await db
      .selectFrom('orders')
      .select(['buyerId', 'review'])
      .where('id', '=', id)
      .where('review', '<>', '')
      .where(visibleTo(reporterId, 'buyerId'))
      .executeTakeFirst();
    return row?.buyerId ? { authorId: row.buyerId, text: row.review } : undefined;
  },
  remove: async ({ db }, id) =>
    void (await db.updateTable('orders').set({ review: '' }).where('id', '=', id).execute()),
};
