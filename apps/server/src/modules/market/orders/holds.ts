import { conflict, DAY_MS } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../../platform/context';
import type { ListingRow } from '../listings/access';
import { isGoods } from '../listings/edit';

// An order keeps its goods from everyone else, and placing one costs nothing. These limits stop that from being a game.

export const HOLD_MS = { card: 30 * 60_000, in_person: 3 * DAY_MS, free: 0 };
const MAX_UNPAID = 10;
const MAX_DROPPED = 3;
const DROPPED_DAYS = 7;

/** The caller has taken the buyer's turn. */
export async function checkMayHold({ db, now }: Ctx, buyerId: string, listing: ListingRow): Promise<void> {
  const since = new Date(now.getTime() - DROPPED_DAYS * DAY_MS);
  const count = (where: ReturnType<typeof sql>) => sql<number>`count(*) filter (where ${where})`;
  const { unpaid, dropped } = await db
    .selectFrom('orders')
    .select([
      count(sql`status = 'pending' or (status = 'paid' and method = 'free' and delivery is not null)`).as(
        'unpaid',
      ),
      count(
        sql`listing_id = ${listing.id} and reserved_until > ${since} and (status = 'failed' or (status = 'refunded' and method = 'free'))`,
      ).as('dropped'),
    ])
    .where('buyerId', '=', buyerId)
    .executeTakeFirstOrThrow();
  if (unpaid >= MAX_UNPAID)
    throw conflict('too_many_unpaid', 'Pay, collect or cancel one of your open orders first.');
  if (isGoods(listing) && dropped >= MAX_DROPPED && listing.reservedForId !== buyerId)
    throw conflict(
      'held_too_often',
      `${MAX_DROPPED} of your orders of this fell through. Message the seller, or try again in a week.`,
    );
}
