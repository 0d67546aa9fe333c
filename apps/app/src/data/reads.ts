import type { Page, Route, RouteInput, RouteReply } from '@fieldday/core';
import {
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ListSource } from '@/ui/list';
import { api } from './api';
import { queryClient } from './query-client';

const call = api as <R extends Route>(route: R, input: object) => Promise<RouteReply<R>>;

/** Keys come from the contract, so no feature makes up its own or has to know another's. */
const keyOf = (route: Route, input: unknown): QueryKey => [route.path, input];

type ReadOptions<Reply> = Omit<UseQueryOptions<Reply>, 'queryKey' | 'queryFn'>;

export function useRead<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: ReadOptions<RouteReply<R>>,
): UseQueryResult<RouteReply<R>> {
  return useQuery({
    ...options,
    queryKey: keyOf(route, input),
    queryFn: ({ signal }) => call(route, { ...(input as object), signal }),
  });
}

/** The same read outside a component, sharing its cache. */
export function load<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: { staleTime: number },
): Promise<RouteReply<R>> {
  return queryClient.fetchQuery({
    ...options,
    queryKey: keyOf(route, input),
    queryFn: () => call(route, input as object),
  });
}

type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;

/** A paged route as one growing list. */
export function useList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: { meta?: Record<string, unknown>; gcTime?: number; staleTime?: number },
): ListSource<ItemOf<R>> {
  const { query } = input as { query?: object };
  const list = useInfiniteQuery({
    ...options,
    queryKey: [...keyOf(route, input), 'pages'],
    queryFn: async ({ pageParam, signal }) =>
      (await call(route, { ...(input as object), query: { ...query, cursor: pageParam }, signal })) as Page<
        ItemOf<R>
      >,
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
  });
  return {
    items: useMemo(() => list.data?.pages.flatMap((page) => page.items), [list.data]),
    error: list.error,
    reload: list.refetch,
    loadMore: list.hasNextPage ? () => list.fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

/** Shows a write's reply at once wherever that route is read. */
export function remember<R extends Route>(route: R, input: RouteInput<R>, reply: RouteReply<R>): void {
  queryClient.setQueryData<unknown>(keyOf(route, input), reply);
}

/** Refetches what is on screen from these routes, and marks the rest as stale. */
export function refresh(...routes: Route[]): void {
  void refreshed(...routes);
}

/** The same, resolving once what is on screen is fresh. */
export const refreshed = (...routes: Route[]): Promise<unknown> =>
  Promise.all(routes.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));

export const refreshEverything = (): void => void queryClient.invalidateQueries();

/** For coming back to a screen that stayed mounted. */
export const refreshStale = ({ path }: Route): void =>
  void queryClient.refetchQueries(
    { queryKey: [path], type: 'active', stale: true },
    { cancelRefetch: false },
  );

/** Drops what no screen is showing, the copies for reading offline included. */
export const forgetUnwatched = (): void => queryClient.removeQueries({ type: 'inactive' });

interface Reply {
  id?: string;
  items?: Reply[];
  pages?: Reply[];
}

/** Changes one record, by its id, in every reply of these routes: alone, in a list, or in a page of one. */
export function updateItem<Changes extends { id: string }>(routes: Route[], changes: Changes): void {
  function update(reply: Reply): Reply {
    if (reply.pages) return { ...reply, pages: reply.pages.map(update) };
    if (reply.items) return { ...reply, items: reply.items.map(update) };
    return reply.id === changes.id ? { ...reply, ...changes } : reply;
  }
  for (const { path } of routes)
    queryClient.setQueriesData<Reply>({ queryKey: [path] }, (reply) => reply && update(reply));
}
