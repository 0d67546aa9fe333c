import {
  addDays,
  contract,
  type DaySpan,
  type Page,
  type ScheduledSession,
  sessionStatus,
  type Week,
} from '@fieldday/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { enqueue, useQueued, whenSent } from '@/data/outbox';
import { KEPT } from '@/data/query-client';
import { remember, useRead } from '@/data/reads';
import { refreshTraining, useQueuedActivities } from '@/data/training';
import { useFormat } from '@/ui/use-format';

const { plan } = contract;

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

export type PlannedSession = ScheduledSession & { isPending?: boolean };

// A first read that is still under way would otherwise land afterwards, and show the session as not done.
whenSent(plan.complete, (session) => {
  remember(plan.get, { params: { id: session.id } }, session);
  return refreshTraining();
});

/** One's own plan from four weeks ago to a year ahead, which stays on the device. */
export const usePlan = (): UseQueryResult<Page<ScheduledSession>> => useRead(plan.list, {}, KEPT);

/** A kept session may have fallen due since it was read, or been completed while offline. */
function useUpToDate(): (session: ScheduledSession) => PlannedSession {
  const waiting = new Map([
    ...useQueued(plan.complete).flatMap(({ input, refusal }) =>
      refusal ? [] : [[input.params.id, input.body?.completedAt] as const],
    ),
    ...useQueuedActivities().flatMap(({ input: { body }, refusal }) =>
      refusal ? [] : [[body.scheduledSessionId, body.startedAt] as const],
    ),
  ]);
  return (session) => {
    const completedAt = session.completedAt ?? waiting.get(session.id) ?? null;
    const times = { dueAt: new Date(session.dueAt), completedAt: completedAt ? new Date(completedAt) : null };
    return {
      ...session,
      completedAt,
      status: sessionStatus(times, new Date()),
      isPending: waiting.has(session.id),
    };
  };
}

export function useSessions(span: DaySpan, userId?: string): Query<PlannedSession[]> {
  const today = useFormat().today();
  const isKept = !userId && span.from >= addDays(today, -28) && span.to <= addDays(today, 365);
  const kept = usePlan();
  const other = useRead(plan.list, { query: { ...span, userId } }, { enabled: !isKept });
  const upToDate = useUpToDate();
  // Offline, the kept part of a month is better than nothing.
  const { data, error, refetch } = isKept || (!userId && !other.data && kept.data) ? kept : other;
  return {
    data: data?.items.filter(({ day }) => day >= span.from && day <= span.to).map(upToDate),
    error,
    refetch,
  };
}

/** Events and load. One's own present week stays on the device. */
export function useWeek(span: DaySpan, userId?: string): UseQueryResult<Week> {
  const today = useFormat().today();
  const isKept = !userId && span.from <= today && today <= span.to;
  return useRead(contract.week.get, { query: { ...span, userId } }, { ...(isKept && KEPT), staleTime: 2000 });
}

export function usePlannedSession(id: string): Query<PlannedSession> {
  const kept = usePlan().data?.items.find((session) => session.id === id);
  const { data = kept, error, refetch } = useRead(plan.get, { params: { id } });
  const upToDate = useUpToDate();
  return { data: data && upToDate(data), error, refetch };
}

export function markDone({ id, title }: ScheduledSession): Promise<void> {
  return enqueue(
    plan.complete,
    { params: { id }, body: { completedAt: new Date().toISOString() } },
    { id: randomUUID(), title: 'Session done', text: title },
  );
}
