import { contract, type Message, type Page } from '@fieldday/core';
import { type QueryKey, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from '@/data/api';
import { KEPT, queryClient } from '@/data/query-client';

const { messages } = contract.chat;
const PAGE = 50;

/** Newest first. `next` leads to older ones. */
type History = Page<Message>;

const keyOf = (threadId: string): QueryKey => [messages.path, threadId];
const held = (threadId: string): History | undefined => queryClient.getQueryData(keyOf(threadId));

/** The latest page, which also shows what was removed, joined by sequence number to what is already on screen. */
async function catchUp(id: string, shown: History | undefined): Promise<History> {
  const latest = await api(messages, { params: { id }, query: { limit: PAGE } });
  const oldestFresh = latest.items.at(-1)?.seq ?? 0;
  const older = latest.next ? (shown?.items.filter(({ seq }) => seq < oldestFresh) ?? []) : [];
  if (!shown || !older[0]) return latest;

  for (let after = older[0].seq; after < oldestFresh - 1; ) {
    const { items } = await api(messages, { params: { id }, query: { after, limit: 100 } });
    older.unshift(...items.filter(({ seq }) => seq < oldestFresh).reverse());
    after = items.at(-1)?.seq ?? oldestFresh;
  }
  return { items: [...latest.items, ...older], next: shown.next };
}

export function useHistory(threadId: string): UseQueryResult<History> {
  // What an earlier visit left is for reading offline; the first reply replaces it.
  const current = useRef(false);
  async function load(): Promise<History> {
    const history = await catchUp(threadId, current.current ? held(threadId) : undefined);
    current.current = true;
    return history;
  }
  return useQuery({ ...KEPT, queryKey: keyOf(threadId), queryFn: load, staleTime: 0 });
}

export async function loadOlder(threadId: string): Promise<void> {
  const cursor = held(threadId)?.next;
  if (!cursor) return;
  const page = await api(messages, { params: { id: threadId }, query: { cursor, limit: PAGE } });
  queryClient.setQueryData<History>(keyOf(threadId), (now) =>
    now?.next === cursor ? { items: [...now.items, ...page.items], next: page.next } : now,
  );
}

export const reloadHistory = (threadId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: keyOf(threadId) });

/** Adds the very next message at once. Anything else may follow a gap, and is fetched. */
export async function receive(threadId: string, seq: number, message: Message | undefined): Promise<void> {
  const history = held(threadId);
  const newest = history?.items[0]?.seq ?? 0;
  if (seq <= newest) return;
  if (!history || !message || seq > newest + 1 || queryClient.isFetching({ queryKey: keyOf(threadId) }))
    return reloadHistory(threadId);
  queryClient.setQueryData<History>(keyOf(threadId), { ...history, items: [message, ...history.items] });
}
