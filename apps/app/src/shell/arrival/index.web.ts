import { UnreachableError } from '@fieldday/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { toast } from '@/ui/toast';
import { ENTRANCE } from '../entrance';
import { targetOf } from '../links';
import type { Arrival } from './types';

const target = targetOf(location.pathname);
const isAtEntrance = !target || target.name in ENTRANCE;
// Browsers have a service worker on HTTPS and on loopback. Elsewhere the page needs a connection to open.
const worker: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;
const reload = (): void => location.reload();

// Retrying reloads, since the server may have a newer version by now, whose files have other names.
const useArrived = create<Arrival>(() => ({ isAtEntrance, retry: reload }));

async function fetchInside(): Promise<void> {
  await import('../inside').then(
    (inside) => useArrived.setState({ inside }),
    (cause: unknown) => useArrived.setState({ error: new UnreachableError(cause) }),
  );
}

if (worker?.controller || !isAtEntrance) void fetchInside();
if (worker?.controller)
  worker.addEventListener('controllerchange', () =>
    toast('There is a new version of Fieldday.', { label: 'Reload', onPress: reload }),
  );

/** On a first visit the entrance has the line to itself until it `isShown`. */
export function useArrival(isShown: boolean): Arrival {
  useEffect(() => {
    if (!isShown) return;
    void fetchInside().then(() => worker?.register('/app/service-worker.js').catch(() => undefined));
  }, [isShown]);
  return useArrived();
}
