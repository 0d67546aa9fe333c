import { type Cluster, contract, type MapPins } from '@fieldday/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { DateTime } from 'luxon';
import { useRead } from '@/data/reads';
import type { Viewport } from '@/platform/map';
import { type Filters, queryOf } from './filters';

export type Reach = 'local' | 'world';

/** To about 100 m: near enough for the search, and a nudge of the map asks nothing new. */
const rounded = (degrees: number, round = Math.round): number => round(degrees * 1000) / 1000;

export function useMapSearch(
  { center, box }: Pick<Viewport, 'center'> & Partial<Viewport>,
  reach: Reach,
  filters: Filters,
  visible: boolean,
): UseQueryResult<MapPins & { clusters: Cluster[] }> {
  const edges = reach === 'world' &&
    box && {
      west: rounded(box.west, Math.floor),
      south: rounded(box.south, Math.floor),
      east: rounded(box.east, Math.ceil),
      north: rounded(box.north, Math.ceil),
    };
  const query = {
    lat: rounded(center.lat),
    lng: rounded(center.lng),
    ...edges,
    ...queryOf(filters, DateTime.now()),
  };
  return useRead(
    contract.map.search,
    { query },
    { placeholderData: keepPreviousData, refetchInterval: 60_000, gcTime: 60_000, subscribed: visible },
  );
}
