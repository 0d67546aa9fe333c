import { addDays, contract, dayIn, daysOf, type HealthDay, instantOf, periodOf } from '@fieldday/core';
import { create } from 'zustand';
import { api } from '@/data/api';
import { useSession } from '@/data/session';
import { refreshTraining } from '@/data/training';
import { deviceStore } from '@/platform/device-store';
import { healthStore } from '@/platform/health';
import type { HealthAccess, HealthStore, HealthWorkout } from '@/platform/health/types';
import { exclusively } from '@/platform/locks';
import { deviceRegion } from '@/platform/region';
import { counted } from '@/ui/measures';
import { toast } from '@/ui/toast';

const { syncHealth: route } = contract.activities;

/** Stored on the device: a later version must go on reading this shape. */
interface Link {
  cursor?: string;
  /** The last day whose totals the server has. */
  sentUpTo?: string;
}

interface HealthState {
  /** Undefined until it is known, and always in a browser. */
  state?: HealthAccess['state'] | undefined;
  /** Straight from the store, so they show offline too. */
  days?: HealthDay[] | undefined;
}

export const useHealth = create<HealthState>(() => ({}));

/** The system's permission is the phone's, so each account that signs in on it has to agree for itself. */
const linkKey = (): string => `health:${useSession.getState().session?.userId}`;

async function readLink(key: string): Promise<Link | undefined> {
  return JSON.parse((await deviceStore.getItem(key)) ?? 'null') ?? undefined;
}

/** A watch may hand over a day's steps some days late. */
const LATE_DAYS = 7;
const MAX_DAYS = 90;

async function readDays(store: HealthStore, { sentUpTo }: Link): Promise<HealthDay[]> {
  const { zone } = deviceRegion();
  const today = dayIn(zone, new Date());
  const shown = [periodOf('month', today, 1).from, addDays(today, -LATE_DAYS)];
  const [from = today] = [
    ...shown,
    ...(sentUpTo && sentUpTo > addDays(today, -MAX_DAYS) ? [sentUpTo] : []),
  ].sort();
  const days: HealthDay[] = [];
  for (const day of daysOf({ from, to: today }))
    days.push({
      day,
      ...(await store.totals({ from: instantOf(zone, day), to: instantOf(zone, addDays(day, 1)) })),
    });
  return days.filter(({ steps, distanceM, calories }) => steps || distanceM || calories);
}

/** Other apps write all sorts, and one odd figure must not hold up every workout after it. */
function sendable(workout: HealthWorkout): HealthWorkout[] {
  const { success, error } = route.body.shape.workouts.safeParse([workout]);
  if (success) return [workout];
  const odd = new Set(error.issues.map(({ path }) => String(path[1])));
  const optional = { distanceM: null, calories: null, steps: null, avgHr: null, route: [], resumedAt: [] };
  if ([...odd].some((field) => !(field in optional))) return [];
  return [
    { ...workout, ...Object.fromEntries(Object.entries(optional).filter(([field]) => odd.has(field))) },
  ];
}

async function sendWorkouts(store: HealthStore, key: string, link: Link): Promise<void> {
  let duplicates = 0;
  for (let more = true; more; ) {
    const changes = await store.changes(link.cursor);
    const { deletedUuids } = changes;
    const bodies = [
      ...Array.from({ length: Math.ceil(deletedUuids.length / 1000) }, (_, part) => ({
        deletedUuids: deletedUuids.slice(part * 1000, (part + 1) * 1000),
      })),
      ...changes.workouts.flatMap(sendable).map((workout) => ({ workouts: [workout] })),
    ];
    for (const body of bodies) {
      if (key !== linkKey()) return;
      duplicates += (await api(route, { body })).duplicates;
    }
    link.cursor = changes.cursor;
    await deviceStore.setItem(key, JSON.stringify(link));
    more = changes.more;
  }
  if (duplicates > 0)
    toast(`${counted(duplicates, 'workout')} from ${store.name} matched what you already had.`);
}

/** Reads what changed in the health store, once the person has allowed it, and sends it on. */
export function syncHealth(): Promise<void> {
  return exclusively('health', async () => {
    const [store, key] = [healthStore, linkKey()];
    if (!store) return;
    const [link, { state }] = await Promise.all([readLink(key), store.access()]);
    useHealth.setState({ state: link || state === 'unavailable' ? state : 'unasked' });
    if (!link || state !== 'asked') return useHealth.setState({ days: undefined });
    const days = await readDays(store, link);
    if (key !== linkKey()) return;
    useHealth.setState({ days });
    await api(route, { body: { days } });
    await sendWorkouts(store, key, { ...link, sentUpTo: days.at(-1)?.day }).finally(refreshTraining);
  });
}

/** It fails while the phone is locked or offline, and the next sync makes up for that. */
export const syncQuietly = (): Promise<void> => syncHealth().catch(() => undefined);

export async function connectHealth(): Promise<HealthAccess['state']> {
  const state = (await healthStore?.requestAccess()) ?? 'unavailable';
  // Without its cursor, so that what was only now allowed is read from the beginning.
  await exclusively('health', () => deviceStore.setItem(linkKey(), '{}'));
  void syncQuietly();
  return state;
}

export async function disconnectHealth(): Promise<void> {
  await exclusively('health', () => deviceStore.removeItem(linkKey()));
  await syncHealth();
}

/** A change to the health store, where this account may write to it. Its failure never undoes a save. */
export async function writeToHealth(write: (store: HealthStore) => Promise<void>): Promise<void> {
  const store = healthStore;
  if (!store || !(await readLink(linkKey()))) return;
  try {
    if ((await store.access()).canWrite) await write(store);
  } catch {
    toast(`${store.name} couldn't be updated.`);
  }
}

useSession.subscribe(({ session }, before) => {
  if (session?.userId !== before.session?.userId) useHealth.setState({ state: undefined, days: undefined });
});
