import {
  addDays,
  type Day,
  type DaySpan,
  daysBetween,
  daysOf,
  eventLoad,
  instantOf,
  invalid,
  isMatch,
  MAX_WEEK_DAYS,
  matchAfter,
  plannedLoad,
  SPORT_NAMES,
  sumOf,
  type Week,
  type WeekEvent,
} from '@fieldday/core';
import { DateTime } from 'luxon';
import type { Ctx } from '../../platform/context';
import { timeZoneOf } from '../accounts';
import { dayTotals, listSessions } from '../activities';
import { athleteFor } from '../coach-links';
import { type Commitment, commitmentsOf } from '../events';
import { isSeated, linksOf } from './links';
import { attendedOf } from './matching';
import { getSwitches } from './switches';

const PARTS = { host: 'hosting', joined: 'going', waitlist: 'waiting' } as const;

function partIn({ seat, leads }: Commitment): WeekEvent['part'] {
  if (seat && seat !== 'left') return PARTS[seat];
  return leads ? 'leading' : 'invited';
}

/** A title can give a place away, so an event that is closed to the viewer is named by its kind. */
function presentEvent(
  event: Commitment,
  zone: string,
  attended: boolean,
  sessionId: string | null,
): WeekEvent {
  const { id, title, placeName, startsAt, endsAt, clubId } = event;
  const [sport = 'other'] = event.sports;
  const asMatch = isMatch(event, clubId !== null);
  const kind = asMatch ? 'match' : clubId ? 'club session' : 'event';
  const local = DateTime.fromJSDate(startsAt, { zone });
  const seconds = (endsAt.getTime() - startsAt.getTime()) / 1000;
  return {
    ...(event.isOpen
      ? { id, title, placeName }
      : { id: null, title: `${SPORT_NAMES[sport]} ${kind}`, placeName: null }),
    sport,
    day: local.toISODate() as Day,
    startsAt: startsAt.toISOString(),
    time: local.toFormat('HH:mm'),
    isMatch: asMatch,
    part: attended ? 'attended' : partIn(event),
    load: attended || isSeated(event.seat) ? eventLoad(seconds, asMatch) : 0,
    sessionId,
  };
}

export async function getWeek(
  ctx: Ctx,
  viewerId: string,
  { userId: wanted, ...span }: DaySpan & { userId?: string | undefined },
): Promise<Week> {
  const userId = await athleteFor(ctx, viewerId, wanted);
  if (daysBetween(span.from, span.to) >= MAX_WEEK_DAYS)
    throw invalid({ to: `Ask for at most ${MAX_WEEK_DAYS} days.` });
  const [zone, sessions, totals, showsEvents] = await Promise.all([
    timeZoneOf(ctx, userId),
    listSessions(ctx, userId, span),
    dayTotals(ctx, userId, span),
    viewerId === userId || getSwitches(ctx, userId).then(({ sharesWithCoach }) => sharesWithCoach),
  ]);
  // A day further, for a match that follows the last day's session.
  const times = { from: instantOf(zone, span.from), to: instantOf(zone, addDays(span.to, 2)) };
  const commitments = showsEvents ? await commitmentsOf(ctx, userId, times, viewerId) : [];
  const attended = await attendedOf(ctx, userId, commitments);
  const links = showsEvents ? await linksOf(ctx, userId, { sessions, events: commitments }) : [];
  const pairs = [...attended, ...links.filter(({ holds }) => holds)];
  const events = commitments.map((event) =>
    presentEvent(
      event,
      zone,
      attended.some(({ eventId }) => eventId === event.id),
      pairs.find(({ eventId, sessionId }) => sessionId && eventId === event.id)?.sessionId ?? null,
    ),
  );

  // A session that is done at an event has that event's load, on that event's day.
  const atEvents = new Set(pairs.map(({ sessionId }) => sessionId));
  const planned = [
    ...events,
    ...sessions.filter(({ id }) => !atEvents.has(id)).map((one) => ({ ...one, load: plannedLoad(one) })),
  ];
  const loadOn = (day: string, all: { day: string; load: number }[]): number =>
    sumOf(all, (one) => (one.day === day ? one.load : 0));
  const coming = events.filter(({ startsAt }) => new Date(startsAt) > ctx.now);
  return {
    showsEvents,
    events: events.filter(({ day }) => day >= span.from && day <= span.to),
    days: daysOf(span).map((day) => ({ day, planned: loadOn(day, planned), actual: loadOn(day, totals) })),
    warnings: sessions.flatMap((session) => {
      const { day, time } = events.find(({ sessionId }) => sessionId === session.id) ?? session;
      const match = session.status === 'planned' && matchAfter({ ...session, day, time }, coming);
      return match ? [{ sessionId: session.id, title: session.title, day, match }] : [];
    }),
  };
}
