import { ApiError, type ImportOutcome, latestStart } from '@fieldday/core';
import { type Ctx, type Tx, transact } from '../../../platform/context';
import { orRefusal, unreadable } from '../../../platform/refusals';
import type { ActivityEffects } from '../effects';
import { isDeviceLog } from '../files/outing';
import type { ActivityFile, ReadActivity } from '../files/read';
import type { ListedActivity } from '../files/strava-list';
import { gearNamed } from '../gear';
import { type Stored, storeActivity } from '../store';
import { inWorker } from '../workers';
import type { Item } from './contents';
import { addPhotos, NO_ROOM } from './photos';
import type { Zip } from './zip';

export interface ItemResult {
  outcome: ImportOutcome;
  message: string;
  stored: Stored[];
  /** It is stored, but some of its photos did not fit. */
  lacksRoom?: boolean;
}

const UNDATED = 'This file has no real date. Unpack it and import it by itself, to say when it started.';

export function readFile(ctx: Ctx, file: Omit<ActivityFile, 'latestSec'>): Promise<ReadActivity[]> {
  return orRefusal(inWorker('readFile', { ...file, latestSec: latestStart(ctx.now).getTime() / 1000 }));
}

function fromList({
  startSec,
  problem,
  sport = 'other',
  durationSec,
  elapsedSec,
  distanceM,
  ascentM,
}: ListedActivity): ReadActivity {
  if (problem || startSec === undefined) throw unreadable(problem ?? 'It has no date.');
  const unmeasured = { title: '', notes: '', movingSec: null, avgHr: null, calories: null, steps: null };
  return {
    ...unmeasured,
    sport,
    startedAt: new Date(Math.floor(startSec) * 1000),
    durationSec,
    elapsedSec,
    distanceM,
    ascentM,
  };
}

function withoutFutureDate({ now }: Ctx, listed: ListedActivity): ListedActivity {
  if ((listed.startSec ?? 0) * 1000 <= latestStart(now).getTime()) return listed;
  return { ...listed, startSec: undefined, problem: "Its date in activities.csv hasn't come yet." };
}

async function readItem(
  ctx: Ctx,
  zip: Zip,
  { file, listed: row, unnamedSport, refusal }: Item,
): Promise<{ activities: ReadActivity[]; message: string; isSkipped?: boolean }> {
  if (refusal) throw unreadable(refusal);
  const listed = row && withoutFutureDate(ctx, row);
  if (!file) return { activities: listed ? [fromList(listed)] : [], message: '' };
  try {
    const { startSec, durationSec, sport } = listed ?? {};
    const activities = await readFile(ctx, {
      bytes: await zip.read(file),
      startSec,
      durationSec,
      sport,
      unnamedSport,
    });
    const [only, second] = activities;
    if (!only || second || !listed) return { activities, message: '' };
    // Indoors, the distance was often typed into Strava afterwards.
    return {
      activities: [
        { ...only, distanceM: only.distanceM || listed.distanceM, ascentM: only.ascentM || listed.ascentM },
      ],
      message: '',
    };
  } catch (error) {
    if (!(error instanceof ApiError) || !listed || listed.problem) throw error;
    return {
      activities: [fromList(listed)],
      message: `${error.message} Its totals come from the list, without a route.`,
    };
  }
}

export async function storeRead(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  activities: ReadActivity[],
  listed?: ListedActivity,
): Promise<Stored[]> {
  const stored: Stored[] = [];
  for (const activity of activities) {
    const about = listed && {
      title: listed.title || activity.title,
      notes: listed.notes || activity.notes,
      gearId: listed.gear ? await gearNamed(tx, userId, listed.gear, activity) : undefined,
    };
    stored.push(
      await storeActivity(tx, effects, userId, {
        ...activity,
        ...about,
        source: 'file',
        typedAs: listed && !listed.file ? listed.id : undefined,
      }),
    );
  }
  return stored;
}

/**
 * `note` runs in the transaction that stores the item, so an interrupted import can go on where it was.
 * It runs again if there is more to say once the photos have been tried.
 */
export async function importItem(
  ctx: Ctx,
  effects: ActivityEffects,
  userId: string,
  zip: Zip,
  item: Item,
  note: (tx: Tx, result: ItemResult) => Promise<unknown> = async () => {},
): Promise<ItemResult> {
  const { activities, message, isSkipped } = await readItem(ctx, zip, item).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    const message = error.code === 'date_needed' ? UNDATED : error.message;
    // A watch's export has several logs for every day, which would bury the files that really failed.
    return { activities: [], message, isSkipped: isDeviceLog(error) };
  });
  const result = await transact(ctx, async (tx) => {
    const stored = await storeRead(tx, effects, userId, activities, item.listed);
    const outcome = (['imported', 'duplicate', 'known'] as const).find((best) =>
      stored.some(({ outcome }) => outcome === best),
    );
    const result: ItemResult = { outcome: outcome ?? (isSkipped ? 'known' : 'refused'), message, stored };
    await note(tx, result);
    return result;
  });
  const [first] = result.stored;
  if (!first || first.outcome === 'known' || !item.listed?.photos.length) return result;
  const { lacksRoom } = await addPhotos(ctx, userId, zip, first.id, item.listed.photos);
  if (!lacksRoom) return result;
  const amended = { ...result, lacksRoom, message: `${message} ${NO_ROOM}`.trim() };
  await transact(ctx, (tx) => note(tx, amended));
  return amended;
}
