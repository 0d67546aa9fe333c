import { type Activity, MAX_ACTIVITY_SEC, type Sport, traitsOf } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { type ActivityRow, lockActivities, ownActivity } from './access';
import type { ActivityEffects } from './effects';
import { remindOfWear } from './gear';
import { loadActivity } from './queries';

type Outing = Pick<ActivityRow, 'sport' | 'startedAt' | 'elapsedSec' | 'distanceM' | 'source'>;

/** Devices call anything they don't know by one of these. */
const VAGUE: Sport[] = ['other', 'fitness'];

function isSameOuting(a: Outing, b: Outing): boolean {
  // Whoever types two entries means two.
  if (a.source === 'manual' && b.source === 'manual') return false;
  const [startA, startB] = [a.startedAt.getTime() / 1000, b.startedAt.getTime() / 1000];
  const overlap = Math.min(startA + a.elapsedSec, startB + b.elapsedSec) - Math.max(startA, startB);
  const isSameKind =
    VAGUE.includes(a.sport) ||
    VAGUE.includes(b.sport) ||
    traitsOf(a.sport).family === traitsOf(b.sport).family;
  const isSameLength =
    a.distanceM && b.distanceM
      ? Math.min(a.distanceM, b.distanceM) >= 0.7 * Math.max(a.distanceM, b.distanceM)
      : overlap >= 0.5 * Math.max(a.elapsedSec, b.elapsedSec);
  return isSameKind && isSameLength && overlap > 0 && overlap >= 0.6 * Math.min(a.elapsedSec, b.elapsedSec);
}

/** The counted activity that this is another recording of. */
export async function originalOf({ db }: Tx, userId: string, outing: Outing): Promise<string | undefined> {
  const start = outing.startedAt.getTime();
  const near = await db
    .selectFrom('activities')
    .select(['id', 'sport', 'startedAt', 'elapsedSec', 'distanceM', 'source'])
    .where('userId', '=', userId)
    .where('duplicateOf', 'is', null)
    .where('startedAt', '>', new Date(start - MAX_ACTIVITY_SEC * 1000))
    .where('startedAt', '<', new Date(start + outing.elapsedSec * 1000))
    .orderBy('startedAt', 'desc')
    .limit(20)
    .execute();
  return near.find((other) => isSameOuting(outing, other))?.id;
}

/** Tells the effects of a change to those of these activities that count. */
export async function reconsider(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  ids: (string | null | undefined)[],
): Promise<void> {
  for (const id of new Set(ids)) {
    const activity = id && (await ownActivity(tx, userId, id));
    if (activity && !activity.duplicateOf) await effects.onChange(tx, userId, activity, false);
  }
}

export async function keepBoth(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  id: string,
): Promise<Activity> {
  await lockActivities(tx, userId);
  const { gearId, duplicateOf } = await ownActivity(tx, userId, id);
  await tx.db.updateTable('activities').set({ duplicateOf: null }).where('id', '=', id).execute();
  await remindOfWear(tx, gearId);
  if (duplicateOf) await reconsider(tx, effects, userId, [duplicateOf, id]);
  return loadActivity(tx, id);
}

/** Before an activity goes, another recording of the outing takes its place, and its planned session. */
export async function promoteCopy({ db }: Tx, id: string): Promise<string | undefined> {
  const copy = await db
    .selectFrom('activities')
    .select('id')
    .where('duplicateOf', '=', id)
    .orderBy('createdAt')
    .executeTakeFirst();
  if (!copy) return undefined;
  await db.updateTable('activities').set({ duplicateOf: null }).where('id', '=', copy.id).execute();
  await db.updateTable('activities').set({ duplicateOf: copy.id }).where('duplicateOf', '=', id).execute();
  await db
    .updateTable('scheduledSessions')
    .set({ activityId: copy.id })
    .where('activityId', '=', id)
    .execute();
  return copy.id;
}
