import { dayIn, type Receipt } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import { timeZoneOf } from '../accounts';
import {
  type ActivityRow,
  activityStarts,
  listGear,
  listGoals,
  ownActivity,
  sessionDoneBy,
} from '../activities';
import { companionsAt, loadEvents, whoMarked } from '../events';
import { findReceipt } from './record-once';

async function goalsMovedBy(ctx: Ctx, activity: ActivityRow): Promise<Receipt['goals']> {
  const { userId, sport, startedAt, distanceM, durationSec } = activity;
  const day = dayIn(await timeZoneOf(ctx, userId), startedAt);
  const amounts = { distance: distanceM ?? 0, duration: durationSec, sessions: 1 };
  return (await listGoals(ctx, userId)).flatMap(({ metric, ...goal }) => {
    if (metric === 'weight' || metric === 'custom' || amounts[metric] === 0) return [];
    const counts = (goal.sport ?? sport) === sport && goal.startDate <= day && day <= goal.dueDate;
    return counts ? [{ ...goal, metric, added: amounts[metric] }] : [];
  });
}

async function eventOf(ctx: Ctx, userId: string, id: string, byRoute: boolean): Promise<Receipt['event']> {
  const event = (await loadEvents(ctx, userId, [id])).get(id);
  if (!event || event.status === 'cancelled') return null;
  const register = event.club && (await whoMarked(ctx, userId, id));
  return { id, title: event.title, proof: byRoute ? 'route' : 'time', register };
}

/** For the activity's owner alone. Null when it counted for nothing. */
export async function getReceipt(ctx: Ctx, userId: string, activityId: string): Promise<Receipt | null> {
  const activity = await ownActivity(ctx, userId, activityId);
  const row = await findReceipt(ctx, userId, activityId);
  if (!row) return null;
  const { title, sport, startedAt, gearId, distanceM } = activity;
  const about = { activityId, title, sport, startedAt: startedAt.toISOString(), isUndone: row.isUndone };
  if (row.isUndone) return { ...about, session: null, event: null, goals: [], gear: null, playedWith: [] };
  const [done, event, goals, [gear]] = await Promise.all([
    sessionDoneBy(ctx, activityId),
    row.eventId ? eventOf(ctx, userId, row.eventId, row.byRoute) : null,
    goalsMovedBy(ctx, activity),
    gearId ? listGear(ctx, userId, gearId) : [],
  ]);
  const session = done?.id === row.sessionId ? done : null;
  if (!session && !event && !gear && goals.length === 0) return null;
  return {
    ...about,
    session,
    event,
    goals,
    gear: gear ? { name: gear.name, addedM: distanceM } : null,
    playedWith: event ? await companionsAt(ctx, userId, event.id) : [],
  };
}

/** However many arrive together, there is one card. */
export async function latestReceipt(
  ctx: Ctx,
  userId: string,
): Promise<{ receipt: Receipt | null; more: number }> {
  const [latest, ...earlier] = await ctx.db
    .selectFrom('receipts')
    .innerJoin(activityStarts, 'activity.id', 'activityId')
    .select(['activityId', 'sessionId', 'eventId'])
    .where((row) => row.and({ userId, isNew: true }))
    .orderBy('startedAt', 'desc')
    .execute();
  // The walk home from a game counts for nothing, and must not hide the game.
  const matched = earlier.filter(({ sessionId, eventId }) => sessionId ?? eventId);
  const receipt = latest && (await getReceipt(ctx, userId, latest.activityId));
  if (receipt) return { receipt, more: matched.length };
  const [next, ...rest] = matched;
  return { receipt: next ? await getReceipt(ctx, userId, next.activityId) : null, more: rest.length };
}

export async function dismissReceipts({ db }: Tx, userId: string): Promise<void> {
  await db
    .updateTable('receipts')
    .set({ isNew: false })
    .where((row) => row.and({ userId, isNew: true }))
    .execute();
}
