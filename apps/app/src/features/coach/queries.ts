import { type CoachedClient, contract } from '@fieldday/core';
import { useList } from '@/data/reads';
import type { ListSource } from '@/ui/list';

export type ListedClient = CoachedClient & { id: string };

/** First those who need attention. */
export function useClients(): ListSource<ListedClient> {
  const source = useList(contract.coaching.clients, {}, { staleTime: 0 });
  return { ...source, items: source.items?.map((client) => ({ ...client, id: client.userId })) };
}

export const byName = (clients: ListedClient[]): ListedClient[] =>
  [...clients].sort((a, b) => a.person.displayName.localeCompare(b.person.displayName));
