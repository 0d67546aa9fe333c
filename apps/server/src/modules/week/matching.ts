import { dayIn, fulfils, kindredOf, passes, type ScheduledSession } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { timeZoneOf } from '../accounts';
import { getSession, listSessions, type Outing } from '../activities';
import { type Commitment, commitmentsOf } from '../events';
import { isSeated, linksOf } from './links';

/** Those of these events at which an activity has confirmed the person, each with the session that it did. */
export function attendedOf(
  { db }: Ctx,
  userId: string,
  events: { id: string }[],
): Promise<{ eventId: string | null; sessionId: string | null }[]> {
  return db
    .selectFrom('receipts')
    .select(['eventId', 'sessionId'])
    .where('userId', '=', userId)
    .where('eventId', '=', anyOf(events.map(({ id }) => id)))
    .execute();
}

/** Without a route nothing shows the place, so only a seat in an event of that very sport is believed. */
function couldBeAt({ sport, lines }: Outing, event: Commitment): boolean {
  const isSameSport = event.sports.some((one) => kindredOf(one).includes(sport));
  if (lines.length === 0) return isSameSport && isSeated(event.seat);
  return (isSameSport || sport === 'other') && passes(lines, event);
}

/** Of the events that the person was expected at, the one that shares most time with the activity. */
export async function eventFor(ctx: Ctx, outing: Outing): Promise<Commitment | undefined> {
  const { userId, startedAt: from, elapsedSec } = outing;
  const to = new Date(from.getTime() + elapsedSec * 1000);
  const events = await commitmentsOf(ctx, userId, { from, to });
  const taken = await attendedOf(ctx, userId, events);
  const shared = ({ startsAt, endsAt }: Commitment): number =>
    Math.min(+endsAt, +to) - Math.max(+startsAt, +from);
  return events
    .filter((event) => shared(event) >= Math.min(+to - +from, +event.endsAt - +event.startsAt) / 2)
    .filter((event) => couldBeAt(outing, event) && !taken.some(({ eventId }) => eventId === event.id))
    .sort((a, b) => shared(b) - shared(a))[0];
}

/** The open session that an activity did: the one linked to its event, or else the day's nearest that it fulfils. */
export async function sessionFor(
  ctx: Ctx,
  outing: Outing,
  event: Commitment | undefined,
): Promise<ScheduledSession | undefined> {
  const { userId, startedAt } = outing;
  const day = dayIn(await timeZoneOf(ctx, userId), startedAt);
  const [link] = event ? await linksOf(ctx, userId, { events: [event] }) : [];
  const away = ({ date }: ScheduledSession): number => Math.abs(Date.parse(date) - +startedAt);
  const [session] = link
    ? [await getSession(ctx, userId, link.sessionId)]
    : (await listSessions(ctx, userId, { from: day, to: day }))
        .filter((one) => !one.activityId && fulfils(outing, one))
        // One that was ticked by hand has first claim, so that its recording doesn't do a second.
        .sort((a, b) => Number(!a.completedAt) - Number(!b.completedAt) || away(a) - away(b));
  return session?.completedAt ? undefined : session;
}
