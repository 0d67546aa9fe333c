import { contract, type EventDetail, type Page, type SessionAnswer } from '@fieldday/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { KEPT } from '@/data/query-client';
import { refresh, remember, useRead } from '@/data/reads';

const { events, map, clubSessions } = contract;

/** Seats go quickly, so an open event is never trusted for long. */
export function useEvent(id: string): UseQueryResult<EventDetail> {
  return useRead(events.get, { params: { id } }, { staleTime: 2000, refetchInterval: 30_000 });
}

/** `keep` stores them on the device, so that a register opens at a pitch without a connection. */
export function useAnswers(id: string, keep: boolean): UseQueryResult<Page<SessionAnswer>> {
  return useRead(clubSessions.answers, { params: { id } }, { ...(keep && KEPT), staleTime: 2000 });
}

export const organises = ({ myStatus, session }: EventDetail): boolean =>
  myStatus === 'host' || session?.canManage === true;

export function refreshEvents(): void {
  refresh(
    events.get,
    events.mine,
    events.dates,
    events.participants,
    contract.orders.get,
    contract.orders.meetings,
    map.search,
    clubSessions.list,
    clubSessions.answers,
    contract.week.get,
    contract.week.company,
    contract.wishes.games,
  );
}

/** After a write that answered with the event: shows it at once, and refetches every list it may be in. */
export function eventChanged(event: EventDetail): void {
  remember(events.get, { params: { id: event.id } }, event);
  refreshEvents();
}

/** A refusal usually means that the event changed, so what is on screen is fetched again too. */
export const apply = (write: Promise<EventDetail>): Promise<void> =>
  write.then(eventChanged, (error: unknown) => {
    refreshEvents();
    throw error;
  });
