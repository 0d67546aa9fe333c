import { DAY_MS, type EventSummary, hasSlot, slotAt, slotBits, type Wish } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { nearestStarting } from '../../platform/db/nearest';
import { eventLayer, loadEvents } from '../events';
import { timeZoneAt } from '../places';
import { listWishes } from './wishes';

const DAYS_AHEAD = 28;
const NEAREST = 200;
const FOR_A_WISH = 20;
const MAX_GAMES = 10;

async function fitting(ctx: Ctx, userId: string, wish: Wish): Promise<string[]> {
  const { sport, level, radiusM, weekdays, times } = wish;
  const to = new Date(+ctx.now + DAYS_AHEAD * DAY_MS).toISOString();
  const events = eventLayer.candidates(ctx, userId, { sports: [sport], level, to });
  const near = await nearestStarting(ctx, events, { center: wish, radiusM, from: ctx.now, limit: NEAREST });
  const [slots, zone] = [slotBits(weekdays, times), timeZoneAt(wish)];
  return near
    .filter(({ startsAt }) => hasSlot(slots, slotAt(startsAt, zone)))
    .slice(0, FOR_A_WISH)
    .map(({ id }) => id);
}

/** Alerts tell of new events only, so someone who has just made a wish needs those that are there already. */
export async function gamesFor(ctx: Ctx, userId: string): Promise<EventSummary[]> {
  const running = (await listWishes(ctx, userId)).filter(({ expiresAt }) => new Date(expiresAt) > ctx.now);
  const ids = await Promise.all(running.map((wish) => fitting(ctx, userId, wish)));
  return [...(await loadEvents(ctx, userId, [...new Set(ids.flat())])).values()]
    .filter(
      ({ myStatus, joinedCount, capacity }) => myStatus === 'joined' || (!myStatus && joinedCount < capacity),
    )
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt))
    .slice(0, MAX_GAMES);
}
