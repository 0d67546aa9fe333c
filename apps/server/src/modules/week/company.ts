import {
  addDays,
  type Company,
  conflict,
  dayIn,
  distanceM,
  type EventSummary,
  instantOf,
  invalid,
  kindredOf,
  type Level,
  LOCAL_RADIUS_M,
  notFound,
  type ScheduledSession,
  type Sport,
} from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import { homeOf, timeZoneOf } from '../accounts';
import { getSession, lockActivities } from '../activities';
import { commitmentsOf, joinEvent, loadEvents, nearestStarting, usualLevel } from '../events';
import { isSeated, linksOf } from './links';
import { getSwitches } from './switches';

const NEAREST = 50;
const MAX_SUGGESTIONS = 5;

interface Wanted {
  sports: Sport[];
  level: Level;
  from: Date;
  to: Date;
}

/** Whom a client trains with is not the coach's to see or to choose. */
async function ownSession(ctx: Ctx, userId: string, id: string): Promise<ScheduledSession> {
  const session = await getSession(ctx, userId, id);
  if (session.userId !== userId) throw notFound('session');
  return session;
}

const findEvent = async (ctx: Ctx, userId: string, id: string): Promise<EventSummary | undefined> =>
  (await loadEvents(ctx, userId, [id])).get(id);

function stateOf(event: EventSummary, isOnTheDay: boolean): NonNullable<Company['link']>['state'] {
  if (event.status === 'cancelled') return 'cancelled';
  if (!event.myStatus || event.myStatus === 'left') return 'left';
  if (!isOnTheDay) return 'moved';
  return isSeated(event.myStatus) ? 'going' : 'waiting';
}

/** Events that one is already expected at come first, and then the nearest that have room. */
async function suggest(ctx: Ctx, userId: string, wanted: Wanted): Promise<Company['suggestions']> {
  const home = await homeOf(ctx, userId);
  const own = (await commitmentsOf(ctx, userId, wanted)).filter(
    ({ sports, startsAt }) => startsAt >= wanted.from && sports.some((one) => wanted.sports.includes(one)),
  );
  const search = { ...wanted, center: home, radiusM: LOCAL_RADIUS_M };
  const near = await nearestStarting(ctx, userId, [search], { ...wanted, limit: NEAREST });
  const candidates = [...own, ...near.flat()];
  const links = await linksOf(ctx, userId, { events: candidates });
  const ids = [...new Set(candidates.map(({ id }) => id))].filter(
    (id) => !links.some(({ eventId, holds }) => holds && eventId === id),
  );
  const events = await loadEvents(ctx, userId, ids);
  return ids
    .flatMap((id) => events.get(id) ?? [])
    .filter(({ myStatus, joinedCount, capacity }) => isSeated(myStatus) || joinedCount < capacity)
    .slice(0, MAX_SUGGESTIONS)
    .map((event) => ({ event, fromHomeM: Math.round(distanceM(home, event)) }));
}

export async function getCompany(ctx: Ctx, userId: string, id: string, asked?: Level): Promise<Company> {
  const session = await ownSession(ctx, userId, id);
  const { sport, day, status } = session;
  const zone = await timeZoneOf(ctx, userId);
  const [stored] = await linksOf(ctx, userId, { sessions: [session] });
  const event = stored && (await findEvent(ctx, userId, stored.eventId));
  const link = event ? { event, state: stateOf(event, dayIn(zone, event.startsAt) === day) } : null;
  const isFree = status === 'planned' && (!link || ['left', 'cancelled'].includes(link.state));
  if (!sport || !isFree || !(await getSwitches(ctx, userId)).suggestsCompany)
    return { link, level: 'any', suggestions: null };
  const sports = kindredOf(sport);
  const level = asked ?? (await usualLevel(ctx, userId, sports));
  const from = new Date(Math.max(+ctx.now, +instantOf(zone, day)));
  const to = instantOf(zone, addDays(day, 1));
  return { link, level, suggestions: await suggest(ctx, userId, { sports, level, from, to }) };
}

export async function linkSession(tx: Tx, userId: string, sessionId: string, eventId: string): Promise<void> {
  await lockActivities(tx, userId);
  const { sport, day, completedAt } = await ownSession(tx, userId, sessionId);
  const event = await findEvent(tx, userId, eventId);
  if (!event) throw notFound('event');
  if (completedAt) throw conflict('session_done', 'This session is done already.');
  if (!sport || !event.sports.some((one) => kindredOf(sport).includes(one)))
    throw invalid({ eventId: "Choose an event of the session's sport." });
  if (dayIn(await timeZoneOf(tx, userId), event.startsAt) !== day)
    throw invalid({ eventId: "Choose an event on the session's day." });
  if (event.myStatus !== 'host' || event.status !== 'scheduled') await joinEvent(tx, userId, eventId);
  await tx.db
    .deleteFrom('sessionLinks')
    .where('userId', '=', userId)
    .where((link) => link.or({ sessionId, eventId }))
    .execute();
  await tx.db.insertInto('sessionLinks').values({ sessionId, userId, eventId }).execute();
}

export async function unlinkSession(tx: Tx, userId: string, sessionId: string): Promise<void> {
  await ownSession(tx, userId, sessionId);
  await tx.db.deleteFrom('sessionLinks').where('sessionId', '=', sessionId).execute();
}
