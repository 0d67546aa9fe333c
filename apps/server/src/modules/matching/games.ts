import { DAY_MS, type EventSummary, hasSlot, slotAt, slotBits, type Wish } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { loadEvents, nearestStarting } from '../events';
import { timeZoneAt } from '../places';
import { listWishes } from './wishes';

const DAYS_AHEAD = 28;
const NEAREST = 200;
const FOR_A_WISH = 20;
const MAX_GAMES = 10;

function atItsTimes(wish: Wish, near: { id: string; startsAt: Date }[]): string[] {
  const [slots, zone] = [slotBits(wish.weekdays, wish.times), timeZoneAt(wish)];
  return near
    .filter(({ startsAt }) => hasSlot(slots, slotAt(startsAt, zone)))
    .slice(0, FOR_A_WISH)
    .map(({ id }) => id);
}

/** Alerts tell of new events only, so someone who has just made a wish needs those that are there already. */
export async function gamesFor(ctx: Ctx, userId: string): Promise<EventSummary[]> {
  const running = (await listWishes(ctx, userId)).filter(({ expiresAt }) => new Date(expiresAt) > ctx.now);
  const near = await nearestStarting(
    ctx,
    userId,
    running.map((wish) => ({ ...wish, center: wish, sports: [wish.sport] })),
    { from: ctx.now, to: new Date(+ctx.now + DAYS_AHEAD * DAY_MS), limit: NEAREST },
  );
  const ids = running.map((wish, n) => atItsTimes(wish, near[n] ?? []));
  return [...(await loadEvents(ctx, userId, [...new Set(ids.flat())])).values()]
    .filter(
      ({ myStatus, joinedCount, capacity }) => myStatus === 'joined' || (!myStatus && joinedCount < capacity),
    )
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt))
    .slice(0, MAX_GAMES);
}
