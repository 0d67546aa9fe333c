import {
  addDays,
  type Club,
  type ClubSession,
  clashesBetween,
  contract,
  type Day,
  type EditScope,
} from '@fieldday/core';
import type { DateTime } from 'luxon';
import { useMemo } from 'react';
import { api } from '@/data/api';
import { KEPT } from '@/data/query-client';
import { useRead } from '@/data/reads';
import { refreshEvents } from '@/features/events';
import { ask } from '@/ui/ask';
import { monthPage } from '@/ui/calendar';
import type { Format } from '@/ui/format';
import type { ListSource } from '@/ui/list';
import { useFormat } from '@/ui/use-format';

/** So that an agenda opened late in a month still looks ahead. */
const DAYS_BEYOND = 21;

export interface Booked extends ClubSession {
  /** In the viewer's zone. */
  day: Day;
  clashes: boolean;
}

/** `sessions` are in order of their start. */
function clashing(sessions: ClubSession[]): Set<string> {
  const ids = new Set<string>();
  let running: ClubSession[] = [];
  for (const session of sessions.filter(({ status }) => status === 'scheduled')) {
    running = running.filter(({ endsAt }) => endsAt > session.startsAt);
    for (const other of running)
      if (clashesBetween(session, other).length > 0) ids.add(session.id).add(other.id);
    running.push(session);
  }
  return ids;
}

/** One read serves every view of a month. This month's stays on the device, for the pitch. */
export function useSessions(
  club: Club,
  staff: boolean,
  day: Day,
  teamId: string | undefined,
): ListSource<Booked> {
  const format = useFormat();
  const { from, to } = monthPage(day, format.region.firstWeekday);
  const keep = club.myRole !== null && day.slice(0, 7) === format.today().slice(0, 7);
  const { data, error, refetch } = useRead(
    contract.clubSessions.list,
    // The club's days may start before or after the viewer's.
    { params: { id: club.id }, query: { from: addDays(from, -2), to: addDays(to, DAYS_BEYOND) } },
    keep ? KEPT : {},
  );
  const items = useMemo(() => {
    const marked = clashing(staff ? (data?.items ?? []) : []);
    return data?.items
      .filter((session) => !teamId || (session.teamId ?? teamId) === teamId)
      .map((session) => ({
        ...session,
        day: format.local(session.startsAt).toISODate() as Day,
        clashes: marked.has(session.id),
      }));
  }, [data, staff, teamId, format]);
  return { items, error, reload: refetch };
}

export async function moveSession(format: Format, session: ClubSession, start: DateTime): Promise<void> {
  const startsAt = start.toJSDate().toISOString();
  const endsAt = new Date(
    start.toMillis() + Date.parse(session.endsAt) - Date.parse(session.startsAt),
  ).toISOString();
  const scope = await ask<EditScope>({
    title: `Move ${session.title}?`,
    text: `From ${format.moment(session.startsAt)} to ${format.moment(startsAt)}. Its players are told.`,
    kind: 'secondary',
    answers: session.repeat ? { this: 'This date only', later: 'This and all later' } : { this: 'Move it' },
  });
  if (scope)
    await api(contract.events.edit, {
      params: { id: session.id },
      body: { startsAt, endsAt, scope },
    }).finally(refreshEvents);
}
