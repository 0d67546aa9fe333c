import { ApiError, allRoutes, type Route, type RouteInput, type RouteReply } from '@fieldday/core';
import { useMemo } from 'react';
import { create } from 'zustand';
import { deviceStore } from '@/platform/device-store';
import { exclusively } from '@/platform/locks';
import { api } from './api';
import { useSession } from './session';

/** Stored on the device: a later version must go on reading this shape. */
export interface Queued {
  /** Also its Idempotency-Key. */
  id: string;
  /** Method and path, as in the contract. */
  route: string;
  input: object;
  /** What it is, for the person. */
  title: string;
  text: string;
  queuedAt: string;
  /** Why the server said no. It then waits for the person to retry or discard it. */
  refusal?: string | undefined;
}

/** The signed-in account's queue, oldest first. */
export const useOutbox = create<{ items: Queued[] }>(() => ({ items: [] }));

export const nameOf = ({ method, path }: Route): string => `${method} ${path}`;

const currentAccount = (): string | undefined => useSession.getState().session?.userId;
const keyOf = (userId: string): string => `outbox:${userId}`;

/** Storage is the truth, since another tab may have changed it. */
function change(userId: string, edit: (items: Queued[]) => Queued[]): Promise<Queued[]> {
  return exclusively(keyOf(userId), async () => {
    const stored = JSON.parse((await deviceStore.getItem(keyOf(userId))) ?? '[]') as Queued[];
    const items = edit(stored);
    if (items !== stored) await deviceStore.setItem(keyOf(userId), JSON.stringify(items));
    if (userId === currentAccount()) useOutbox.setState({ items });
    return items;
  });
}

const arrivals = new Map<string, (reply: never) => unknown>();

/** Lets a feature show a queued write's reply before its pending mark goes. */
export function whenSent<R extends Route>(route: R, show: (reply: RouteReply<R>) => unknown): void {
  arrivals.set(nameOf(route), show);
}

/** Says nothing about the write itself, so it is worth sending again. */
const isPassing = (error: unknown): boolean =>
  !(error instanceof ApiError) || error.status >= 500 || [401, 408, 429].includes(error.status);

/** False when the queue has to wait. */
async function send(userId: string, item: Queued): Promise<boolean> {
  const route = allRoutes().find(({ route }) => nameOf(route) === item.route)?.route;
  try {
    if (!route) throw new ApiError(400, 'unknown_route', "This version of Fieldday can't send this.");
    const reply = await api(route, { ...item.input, idempotencyKey: item.id });
    if (userId === currentAccount()) await arrivals.get(item.route)?.(reply as never);
    await change(userId, (items) => items.filter(({ id }) => id !== item.id));
  } catch (error) {
    if (isPassing(error)) return false;
    const { message, fields = {} } = error as ApiError;
    await change(userId, (items) =>
      items.map((other) =>
        other.id === item.id ? { ...other, refusal: Object.values(fields)[0] ?? message } : other,
      ),
    );
  }
  return true;
}

/** Sends what is waiting, in order, from one tab at a time. Nothing is ever dropped. */
export async function flushOutbox(): Promise<void> {
  const userId = currentAccount();
  if (!userId) return;
  await change(userId, (items) => items);
  await exclusively(`sending ${keyOf(userId)}`, async () => {
    for (;;) {
      const next = (await change(userId, (items) => items)).find(({ refusal }) => !refusal);
      if (!next || userId !== currentAccount() || !(await send(userId, next))) return;
    }
  });
}

async function changeAndSend(edit: (items: Queued[]) => Queued[]): Promise<void> {
  const userId = currentAccount();
  if (!userId) throw new Error('Nobody is signed in');
  await change(userId, edit);
  void flushOutbox();
}

/** Resolves once the write is stored on the device. */
export function enqueue<R extends Route>(
  route: R,
  input: RouteInput<R>,
  about: Pick<Queued, 'id' | 'title' | 'text'>,
): Promise<void> {
  return changeAndSend((items) => [
    ...items,
    { ...about, route: nameOf(route), input: input as object, queuedAt: new Date().toISOString() },
  ]);
}

export type QueuedWrite<R extends Route> = Omit<Queued, 'input'> & { input: RouteInput<R> };

/** What is waiting to go to one route, for a screen to show as pending. */
export function useQueued<R extends Route>(route: R): QueuedWrite<R>[] {
  const items = useOutbox((outbox) => outbox.items);
  return useMemo(
    () => items.filter((item) => item.route === nameOf(route)) as QueuedWrite<R>[],
    [items, route],
  );
}

export const retryQueued = (id: string): Promise<void> =>
  changeAndSend((items) => items.map((item) => (item.id === id ? { ...item, refusal: undefined } : item)));

export const discardQueued = (id: string): Promise<void> =>
  changeAndSend((items) => items.filter((item) => item.id !== id));

useSession.subscribe(({ session }, before) => {
  if (session?.userId !== before.session?.userId) useOutbox.setState({ items: [] });
});
