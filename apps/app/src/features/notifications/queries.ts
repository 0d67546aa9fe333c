import { contract, type Notification } from '@fieldday/core';
import { useEffect } from 'react';
import { api } from '@/data/api';
import { queryClient } from '@/data/query-client';
import { useList, useRead } from '@/data/reads';
import type { ListSource } from '@/ui/list';

const { list, markRead } = contract.notifications;
const COUNT_ONLY = { query: { limit: 1 } };

export function useUnreadCount(): number {
  return useRead(list, COUNT_ONLY).data?.unreadCount ?? 0;
}

/** Looking at the inbox reads it. The rows keep their unread mark until the next visit. */
export function useInbox(visible: boolean): ListSource<Notification> {
  const inbox = useList(list, {}, { staleTime: 0 });
  const newest = inbox.items?.[0];
  const upToId = visible && newest && !newest.read ? newest.id : undefined;
  useEffect(() => {
    if (!upToId) return;
    api(markRead, { body: { upToId } }).then(
      () => queryClient.invalidateQueries({ queryKey: [list.path, COUNT_ONLY], exact: true }),
      () => undefined,
    );
  }, [upToId]);
  return inbox;
}
