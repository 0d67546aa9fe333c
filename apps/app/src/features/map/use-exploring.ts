import type { Cluster, LatLng, Venue } from '@fieldday/core';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { MapPin, Viewport } from '@/platform/map';
import type { ListSource } from '@/ui/list';
import { type Filters, NO_FILTERS } from './filters';
import { type Reach, useMapSearch } from './queries';
import { type Openers, type Result, resultsOf } from './results';

/** What the person is looking at, and what was found there. */
export interface Exploring {
  center: LatLng;
  /** Undefined until the map is laid out. */
  zoom: number | undefined;
  setViewport(viewport: Viewport): void;
  reach: Reach;
  setReach(reach: Reach): void;
  filters: Filters;
  changeFilters(changes: Partial<Filters>): void;
  /** Pins that share a spot, after that spot was pressed. The list then shows only those. */
  spot: string[] | undefined;
  setSpot(ids: string[] | undefined): void;
  soonest: boolean;
  setSoonest(soonest: boolean): void;
  list: ListSource<Result>;
  pins: MapPin[];
  venues: Venue[] | undefined;
  clusters: Cluster[] | undefined;
  /** How many results are only counted, in clusters. */
  beyond: number;
  open(id: string): void;
}

const startOf = (result: Result): number =>
  result.startsAt ? Date.parse(result.startsAt) : Number.MAX_SAFE_INTEGER;

export function useExploring(start: LatLng, openers: Openers): Exploring {
  const [viewport, setViewport] = useState<Viewport>();
  const [reach, setReach] = useState<Reach>('local');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [spot, setSpot] = useState<string[]>();
  const [soonest, setSoonest] = useState(true);

  const { data, error, refetch } = useMapSearch(
    viewport ?? { center: start },
    reach,
    filters,
    useIsFocused(),
  );
  const results = useMemo(() => data && resultsOf(data, openers), [data, openers]);
  const pins = useMemo(() => results?.map(({ pin }) => pin) ?? [], [results]);
  const items = useMemo(() => {
    const shown = results?.filter(({ id }) => !spot || spot.includes(id));
    return soonest ? shown?.sort((a, b) => startOf(a) - startOf(b)) : shown;
  }, [results, spot, soonest]);

  return {
    ...{ reach, setReach, filters, spot, setSpot, soonest, setSoonest, pins },
    center: viewport?.center ?? start,
    zoom: viewport?.zoom,
    setViewport,
    changeFilters(changes) {
      setFilters((current) => ({ ...current, ...changes }));
      setSpot(undefined);
    },
    list: { items, error, reload: refetch },
    venues: data?.venues,
    clusters: data?.clusters,
    beyond: data?.clusters.reduce((sum, { count }) => sum + count, 0) ?? 0,
    open: (id) => results?.find((result) => result.id === id)?.open(),
  };
}
