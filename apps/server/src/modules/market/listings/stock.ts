import { invalid, type Listing } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../../platform/context';

type Stock = Listing['stock'];

export const stockOf = ({ db }: Ctx, listingId: string): Promise<Stock> =>
  db
    .selectFrom('listingStock')
    .select(['size', 'count'])
    .where('listingId', '=', listingId)
    .orderBy('position')
    .execute();

/** A published product is sold while it has no units left, and active again when it has. */
export async function followStock({ db }: Tx, listingId: string): Promise<void> {
  await sql`
    update listings set status = case when exists (select from listing_stock where listing_id = listings.id and count > 0) then 'active' else 'sold' end
    where id = ${listingId} and kind = 'product' and status in ('active', 'sold')`.execute(db);
}

export const isSameSize = (a: string, b: string | undefined): boolean => a.toLowerCase() === b?.toLowerCase();

const countOf = (stock: Stock, wanted: string): number | undefined =>
  stock.find(({ size }) => isSameSize(size, wanted))?.count;

/** What was sold or came back since the seller saw `seen` is carried into their new counts. */
export async function setStock(tx: Tx, listingId: string, stock: Stock, seen: Stock = []): Promise<void> {
  const { db } = tx;
  if (stock.length > 1 && stock.some(({ size }) => size === '')) throw invalid({ stock: 'Name each size.' });
  if (new Set(stock.map(({ size }) => size.toLowerCase())).size < stock.length)
    throw invalid({ stock: 'Give each size once.' });
  const current = await stockOf(tx, listingId);
  const lines = stock.map(({ size, count }, position) => {
    const [then, now] = [countOf(seen, size), countOf(current, size)];
    const moved = then === undefined || now === undefined ? 0 : now - then;
    return { listingId, position, size, count: Math.max(0, count + moved) };
  });
  await db.deleteFrom('listingStock').where('listingId', '=', listingId).execute();
  await db.insertInto('listingStock').values(lines).execute();
}

/** False when that size has none left, or is gone. */
export async function moveStock(tx: Tx, listingId: string, size: string, by: 1 | -1): Promise<boolean> {
  const line = (await stockOf(tx, listingId)).find((other) => isSameSize(other.size, size));
  const moved = await tx.db
    .updateTable('listingStock')
    .set('count', (row) => row('count', '+', by))
    .where((row) => row.and({ listingId, size: line?.size ?? size }))
    .where('count', '>=', -by)
    .returning('count')
    .executeTakeFirst();
  await followStock(tx, listingId);
  return moved !== undefined;
}
