import { contract, type EventDetail } from '@fieldday/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { refresh, remember, useRead } from '@/data/reads';

const { events, map } = contract;

/** Seats go quickly, so an open event is never trusted for long. */
export function useEvent(id: string): UseQueryResult<EventDetail> {
  return useRead(events.get, { params: { id } }, { staleTime: 2000, refetchInterval: 30_000 });
}

export function refreshEvents(): void {
  refresh(events.get, events.mine, events.dates, events.participants, map.search);
}

/** After a write that answered with the event: shows it at once, and refetches every list it may be in. */
export function eventChanged(event: EventDetail): void {
  remember(events.get, { params: { id: event.id } }, event);
  refreshEvents();
}
