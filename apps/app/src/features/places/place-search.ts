import { contract, type LatLng, type Place, searchKey } from '@fieldday/core';
import { mergePlaces } from '@fieldday/gazetteer';
import { loadBundledGazetteer } from '@fieldday/gazetteer/bundled';
import { keepPreviousData, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api } from '@/data/api';
import type { ListSource } from '@/ui/list';
import { useDebounced } from '@/ui/use-debounced';

interface PlaceSearch {
  name: string;
  search(q: string, lat: number | undefined, lon: number | undefined, limit: number): Promise<Place[]>;
}

/** Larger towns and well-known venues, with no connection needed. */
const bundled: PlaceSearch = {
  name: 'bundled',
  search: async (q, lat, lng, limit) =>
    (await loadBundledGazetteer()).search(
      q,
      lat === undefined || lng === undefined ? undefined : { lat, lng },
      limit,
    ),
};

/** Every town, and the venues that people saved. */
const server: PlaceSearch = {
  name: 'server',
  search: async (q, lat, lon, limit) =>
    (await api(contract.places.search, { query: { q, lat, lon, limit } })).items,
};

const LIMIT = 12;

/** Ranking needs no more than about a kilometre, so the server is told no more. */
const coarse = (degrees: number | undefined): number | undefined =>
  degrees && Math.round(degrees * 100) / 100;

function useSource(source: PlaceSearch, q: string, near: LatLng | undefined): UseQueryResult<Place[]> {
  const [lat, lon] = [coarse(near?.lat), coarse(near?.lng)];
  return useQuery({
    queryKey: ['places', source.name, q, lat, lon],
    queryFn: () => source.search(q, lat, lon, LIMIT),
    enabled: searchKey(q) !== '',
    placeholderData: keepPreviousData,
  });
}

/** Both sources as one list. Whichever answers first is shown, and either may fail. */
export function usePlaceSearch(typed: string, near: LatLng | undefined): ListSource<Place> {
  const q = useDebounced(typed);
  const sources = [useSource(bundled, q, near), useSource(server, q, near)];
  const current = sources.filter(({ isPlaceholderData, data }) => data && !isPlaceholderData);
  const found = mergePlaces(
    (current.length > 0 ? current : sources).map(({ data }) => data ?? []),
    LIMIT,
  );
  const searching = q !== typed || sources.some(({ isFetching }) => isFetching);
  const error = sources.every(({ isError }) => isError) ? sources[1]?.error : undefined;
  return {
    items: searchKey(typed) === '' ? [] : found.length === 0 && (searching || error) ? undefined : found,
    error,
    reload: () => Promise.all(sources.map(({ refetch }) => refetch())),
  };
}

/** "Berlin, Germany". */
export const placeLabel = ({ name, country }: Place): string => [name, country].filter(Boolean).join(', ');
