import { ApiError, DAY_MS, UnreachableError } from '@fieldday/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { deviceStore } from '@/platform/device-store';

/** Calls are always tried, so that being offline shows as an error with Retry and not as an endless wait. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 10_000,
      retry: (failures, error) =>
        failures < 1 &&
        !(error instanceof UnreachableError) &&
        !(error instanceof ApiError && error.status < 500),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Options for a query whose last reply stays on the device, to be read offline. */
export const KEPT = { meta: { kept: true }, gcTime: Number.POSITIVE_INFINITY } as const;

export const persistence: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: deviceStore, key: 'replies', throttleTime: 200 }),
  maxAge: 365 * DAY_MS,
  // Only copies of the server's data are here. Raise this when a kept reply changes its shape.
  buster: '5',
  dehydrateOptions: {
    // Of a long list, only the start is kept.
    serializeData: (data) =>
      data?.pages ? { pages: data.pages.slice(0, 2), pageParams: data.pageParams.slice(0, 2) } : data,
    shouldDehydrateQuery: ({ meta, state }) => meta?.kept === true && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT.gcTime } } },
};

/** However young a kept reply is, the app may have missed a change while it was closed. */
export const distrustKept = (): Promise<void> => queryClient.invalidateQueries({ refetchType: 'none' });
