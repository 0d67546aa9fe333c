import {
  CATEGORY_NAMES,
  CONDITION_NAMES,
  type MarketFilter,
  type MarketSort,
  SPORT_NAMES,
} from '@fieldday/core';
import { create } from 'zustand';
import { useMoney } from '@/ui/money';
import { useFormat } from '@/ui/use-format';

export interface Browsing {
  filter: MarketFilter;
  sort: MarketSort;
}

export const NEARBY: MarketFilter = { radius_m: 100_000 };

export const SORTS: Record<MarketSort, string> = {
  newest: 'Newest',
  nearest: 'Nearest',
  cheapest: 'Cheapest',
  dearest: 'Most expensive',
};
export const SELLER_TYPES = { private: 'Private sellers', shop: 'Shops' };

/** What the Market tab is showing. A saved search is opened by putting it here. */
export const useBrowsing = create<Browsing>(() => ({ filter: NEARBY, sort: 'newest' }));

export const narrow = (changes: MarketFilter): void =>
  useBrowsing.setState(({ filter }) => ({ filter: { ...filter, ...changes } }));

export const hasPrices = ({ minPriceCents, maxPriceCents }: MarketFilter): boolean =>
  minPriceCents !== undefined || maxPriceCents !== undefined;

/** Each filter that is set, in words, with the change that takes it off. */
export function useFilterNames(): (filter: MarketFilter) => [name: string, off: MarketFilter][] {
  const format = useFormat();
  const money = useMoney();
  return ({
    radius_m,
    category,
    condition,
    sport,
    sellerType,
    minPriceCents,
    maxPriceCents,
    currency = 'EUR',
  }) => {
    const names: [string | false | undefined, keyof MarketFilter][] = [
      [radius_m !== undefined && `Within ${format.distance(radius_m)}`, 'radius_m'],
      [category && CATEGORY_NAMES[category], 'category'],
      [sport && SPORT_NAMES[sport], 'sport'],
      [condition && CONDITION_NAMES[condition], 'condition'],
      [sellerType && SELLER_TYPES[sellerType], 'sellerType'],
      [minPriceCents !== undefined && `From ${money(minPriceCents, currency)}`, 'minPriceCents'],
      [maxPriceCents !== undefined && `Up to ${money(maxPriceCents, currency)}`, 'maxPriceCents'],
    ];
    return names.flatMap(([name, field]): [string, MarketFilter][] =>
      name ? [[name, { [field]: undefined }]] : [],
    );
  };
}
