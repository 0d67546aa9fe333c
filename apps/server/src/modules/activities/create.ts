import { type Activity, invalid, latestStart, type NewActivity } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { attachMedia } from '../media';
import type { ActivityEffects } from './effects';
import { loadActivity } from './queries';
import { type Entry, storeActivity } from './store';
import { prepareTrack } from './tracks/prepare';
import { inWorker } from './workers';

export const ACTIVITIES: Limit = { name: 'activities', max: 20_000, minutes: 60 };

export function checkStart(ctx: Ctx, startedAt: Date): void {
  if (startedAt > latestStart(ctx.now)) throw invalid({ startedAt: "This date hasn't come yet." });
}

/** The timer's figures stand, and a route fills in the rest. */
export async function entryOf({ route = [], resumedAt = [], sport, ...sent }: NewActivity): Promise<Entry> {
  const {
    id,
    source,
    healthUuid,
    effort,
    gearId,
    title = '',
    notes = '',
    calories = null,
    steps = null,
  } = sent;
  const { durationSec, elapsedSec, distanceM, ascentM, avgHr } = sent;
  const totals = { durationSec, elapsedSec, distanceM, ascentM, avgHr };
  const figures =
    route.length > 0
      ? await inWorker('prepareRoute', { sport, route, resumedAt, totals })
      : prepareTrack({ sport, segments: [], totals });
  return {
    ...figures,
    id,
    sport,
    source,
    healthUuid,
    effort,
    gearId,
    title,
    notes,
    calories,
    steps,
    startedAt: new Date(sent.startedAt),
  };
}

export async function createActivity(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  sent: NewActivity,
): Promise<Activity> {
  checkStart(tx, new Date(sent.startedAt));
  await throttle(tx, ACTIVITIES, userId);
  const entry = { ...(await entryOf(sent)), scheduledSessionId: sent.scheduledSessionId };
  const { id, outcome } = await storeActivity(tx, effects, userId, entry);
  const activity = await loadActivity(tx, id);
  if (outcome === 'known') return activity;
  await attachMedia(tx, {
    ownerId: userId,
    keys: sent.photoKeys ?? [],
    field: 'photoKeys',
    orOneVideo: true,
    record: { type: 'activity', id },
  });
  return activity;
}
