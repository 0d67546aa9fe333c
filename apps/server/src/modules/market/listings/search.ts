import {
  invalid,
  type ListingCard,
  MAX_PRICE_CENTS,
  type MarketFilter,
  type MarketSort,
  type Page,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Ctx } from '../../../platform/context';
import { remoteness, remotenessAt } from '../../../platform/db/distance';
import { type Paging, pageOf, readCursor } from '../../../platform/db/paging';
import { sellerShownTo } from './access';
import { pageOfListings } from './present';
import { spellings } from './spelling';
import { circleOf, squaresAround, tagsOf, wordsOf } from './terms';

type Search = MarketFilter & Paging & { sort: MarketSort };

interface Hit {
  id: string;
  key: number;
}

export const MAX_TYPED_WORDS = 8;
/** A search that fills a page from this many listings in its own order needs no index of terms. */
const GLANCE = 3000;
/** Within these, the squares narrow a search enough by themselves. */
const NARROW_M = { withWords: 100_000, alone: 25_000 };
const NEAREST_STEPS_M = [5000, 25_000, 100_000, 600_000];

const SHOWN = sql`status in ('active', 'reserved')`;

const cursorShape = z.tuple([z.number().min(-1).max(4e12), z.uuid(), z.boolean()]);

interface Ordering {
  /** What is sorted by, and the same as a number for the cursor. */
  by: RawBuilder<unknown>;
  key: RawBuilder<number>;
  value(key: number): unknown;
  falling: boolean;
}

function orderingOf({ sort, lat = 0, lng = 0 }: Search): Ordering {
  if (sort === 'newest')
    return {
      by: sql`created_at`,
      key: sql`round(date_part('epoch', created_at) * 1000)`,
      value: (key) => new Date(key),
      falling: true,
    };
  if (sort === 'nearest')
    return { by: remoteness({ lat, lng }), key: remoteness({ lat, lng }), value: Number, falling: false };
  return {
    by: sql`price_cents`,
    key: sql`price_cents`,
    value: (key) => Math.round(Math.min(key, MAX_PRICE_CENTS)),
    falling: sort === 'dearest',
  };
}

export function checkFilter(
  { lat, lng, radius_m, currency, minPriceCents, maxPriceCents }: MarketFilter,
  sort?: MarketSort,
): void {
  if ((radius_m !== undefined || sort === 'nearest') && (lat === undefined || lng === undefined))
    throw invalid({ lat: 'Give lat and lng to search by distance.' });
  if (
    !currency &&
    (minPriceCents !== undefined || maxPriceCents !== undefined || sort === 'cheapest' || sort === 'dearest')
  )
    throw invalid({ currency: 'Give a currency to filter or sort by price.' });
  if ((minPriceCents ?? 0) > (maxPriceCents ?? MAX_PRICE_CENTS))
    throw invalid({ maxPriceCents: 'The highest price is below the lowest.' });
}

function conditionsOf(filter: MarketFilter, words: string[][]): RawBuilder<boolean> {
  const [circle, tags] = [circleOf(filter), tagsOf(filter)];
  const squares = circle && squaresAround(circle, circle.radiusM);
  const conditions = [
    sql`price_cents between ${filter.minPriceCents ?? 0} and ${filter.maxPriceCents ?? MAX_PRICE_CENTS}`,
    ...[...words, ...(squares ? [squares] : [])].map((anyOfThese) => sql`terms && ${anyOfThese}::text[]`),
    tags.length > 0 && sql`terms @> ${tags}::text[]`,
    circle && sql`${remoteness(circle)} <= ${remotenessAt(circle.radiusM)}`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

async function findHits(
  ctx: Ctx,
  viewerId: string,
  search: Search,
  words: string[][],
  last: Hit | undefined,
): Promise<Hit[]> {
  const { by, key, value, falling } = orderingOf(search);
  const [direction, wanted] = [sql.raw(falling ? 'desc' : 'asc'), search.limit + 1];
  const onward = last
    ? sql`and (${by}, id) ${sql.raw(falling ? '<' : '>')} (${value(last.key)}, ${last.id})`
    : sql``;
  // Sellers are checked last, and only until the page is full.
  const best = async (source: RawBuilder<unknown>, filter: MarketFilter): Promise<Hit[]> =>
    (
      await sql<Hit>`
        with found as materialized (select id, seller_id, kind, ${key} as key from ${source} as listings where ${conditionsOf(filter, words)})
        select id, key from (select * from found order by key ${direction}, id ${direction} offset 0) as listings
        where ${sellerShownTo(ctx, viewerId)} order by key ${direction}, id ${direction} limit ${wanted}`.execute(
        ctx.db,
      )
    ).rows;
  const everything = sql`(select * from listings where ${SHOWN} ${onward})`;
  const reach = search.radius_m ?? Number.POSITIVE_INFINITY;

  const shortcuts: (() => Promise<Hit[]>)[] = [];
  if (search.sort === 'nearest') {
    for (const radius_m of NEAREST_STEPS_M.filter((step) => step < reach))
      shortcuts.push(() => best(everything, { ...search, radius_m }));
  } else if (reach > (words.length > 0 ? NARROW_M.withWords : NARROW_M.alone)) {
    const inCurrency =
      search.sort === 'newest'
        ? sql``
        : sql`and currency = ${search.currency} and price_cents between ${search.minPriceCents ?? 0} and ${search.maxPriceCents ?? MAX_PRICE_CENTS}`;
    shortcuts.push(() =>
      best(
        sql`(select * from listings where ${SHOWN} ${inCurrency} ${onward} order by ${by} ${direction}, id ${direction} limit ${sql.lit(GLANCE)})`,
        search,
      ),
    );
  }
  for (const shortcut of shortcuts) {
    const hits = await shortcut();
    if (hits.length === wanted) return hits;
  }
  return best(everything, search);
}

export async function searchListings(ctx: Ctx, viewerId: string, search: Search): Promise<Page<ListingCard>> {
  checkFilter(search, search.sort);
  const typed = wordsOf(search.q ?? '').slice(0, MAX_TYPED_WORDS);
  const cursor = readCursor(search, cursorShape);
  const find = async (withSlips: boolean): Promise<Page<string>> => {
    const hits = await findHits(
      ctx,
      viewerId,
      search,
      await spellings(ctx, typed, withSlips),
      cursor && { key: cursor[0], id: cursor[1] },
    );
    return pageOf(
      hits,
      search,
      ({ key, id }) => [key, id, withSlips],
      ({ id }) => id,
    );
  };
  const page = await find(cursor?.[2] ?? false);
  return pageOfListings(
    ctx,
    viewerId,
    page.items.length === 0 && !cursor && typed.length > 0 ? await find(true) : page,
  );
}
