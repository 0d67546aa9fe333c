import {
  coarsen,
  conflict,
  dayIn,
  distanceM,
  invalid,
  type MarketFilter,
  type SavedSearch,
} from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { type Ctx, type Tx, transact } from '../../../platform/context';
import { anyOf } from '../../../platform/db/any';
import { asJson } from '../../../platform/db/json';
import { takeTurn } from '../../../platform/db/lock';
import type { Job } from '../../../platform/jobs';
import { visibleTo } from '../../accounts';
import { notify } from '../../notifications';
import type { ListingRow } from './access';
import { checkFilter, MAX_TYPED_WORDS } from './search';
import { standsFor } from './spelling';
import { circleOf, isWord, squaresAround, tagsOf, wordsOf } from './terms';

const MAX_SAVED = 20;
const ALERTS_A_DAY = 20;
const ANYWHERE = '@';

export const listSavedSearches = ({ db }: Ctx, userId: string): Promise<SavedSearch[]> =>
  db
    .selectFrom('savedSearches')
    .select(['id', 'filter'])
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();

export async function saveSearch(tx: Tx, userId: string, asked: MarketFilter): Promise<SavedSearch> {
  checkFilter(asked);
  const circle = circleOf(asked);
  const filter = { ...asked, ...(circle ? coarsen(circle) : { lat: undefined, lng: undefined }) };
  if (!circle && wordsOf(filter.q ?? '').length + tagsOf(filter).length === 0)
    throw invalid({ q: 'Type a word or choose a filter first.' });
  await takeTurn(tx, `searches of ${userId}`);
  const same = await tx.db
    .selectFrom('savedSearches')
    .select(['id', 'filter'])
    .where('userId', '=', userId)
    .where(sql<boolean>`filter = ${asJson(filter)}::jsonb`)
    .executeTakeFirst();
  if (same) return same;
  if ((await listSavedSearches(tx, userId)).length >= MAX_SAVED)
    throw conflict('too_many_searches', `You can save ${MAX_SAVED} searches. Delete one first.`);
  const id = uuid();
  const squares = (circle && squaresAround(coarsen(circle), circle.radiusM)) ?? [ANYWHERE];
  await tx.db
    .insertInto('savedSearches')
    .values({ id, userId, filter: asJson(filter), squares })
    .execute();
  return { id, filter };
}

export async function forgetSearch({ db }: Tx, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('savedSearches')
    .where((row) => row.and({ id, userId }))
    .execute();
}

function fits(listing: ListingRow, filter: MarketFilter): boolean {
  const { terms, priceCents } = listing;
  const [circle, words] = [circleOf(filter), terms.filter(isWord)];
  return (
    priceCents >= (filter.minPriceCents ?? 0) &&
    priceCents <= (filter.maxPriceCents ?? priceCents) &&
    tagsOf(filter).every((tag) => terms.includes(tag)) &&
    (!circle || distanceM(circle, listing) <= circle.radiusM) &&
    wordsOf(filter.q ?? '')
      .slice(0, MAX_TYPED_WORDS)
      .every((typed) => words.some((word) => standsFor(typed, word)))
  );
}

/** Each person hears of a listing once, however many of their searches it fits. */
export const announceListing: Job<{ id: string }> = {
  name: 'announce-listing',
  run: (ctx, { id }) =>
    transact(ctx, async (tx) => {
      const listing = await tx.db
        .updateTable('listings')
        .set({ announced: true })
        .where((row) => row.and({ id, announced: false, status: 'active' }))
        .returningAll()
        .executeTakeFirst();
      if (!listing) return;
      const today = dayIn('utc', tx.now);
      const alertsToday = sql<number>`case when alerted_on = ${today} then alerts else 0 end`;
      const nearby = await tx.db
        .selectFrom('savedSearches')
        .select(['id', 'userId', 'filter'])
        .where(
          sql<boolean>`squares && ${[ANYWHERE, ...listing.terms.filter((term) => term.startsWith('@'))]}::text[]`,
        )
        .where(alertsToday, '<', ALERTS_A_DAY)
        .where(visibleTo(listing.sellerId, 'userId'))
        .execute();
      const found = nearby.filter(({ filter }) => fits(listing, filter));
      await tx.db
        .updateTable('savedSearches')
        .set({ alerts: sql`${alertsToday} + 1`, alertedOn: today })
        .where('id', '=', anyOf(found.map((search) => search.id)))
        .execute();
      await notify(
        tx,
        [...new Set(found.map(({ userId }) => userId))].map((userId) => ({
          userId,
          kind: 'listing_found',
          actorId: listing.sellerId,
          subject: listing,
        })),
      );
    }),
};
