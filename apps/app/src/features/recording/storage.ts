import { deviceStore } from '@/platform/device-store';
import type { Fix } from '@/platform/tracker/types';
import type { Recording } from './recording';

/** Fixes are kept in parts of this many, so that storing a batch costs the same in the tenth hour as in the first. */
const PART = 200;

/** A phone may wake the app for a batch before anyone is known to be signed in. */
const OWNER = 'recording-owner';

const keyOf = (userId: string, part?: number): string =>
  `recording:${userId}${part === undefined ? '' : `:${part}`}`;

export interface Stored {
  recording: Recording;
  fixes: Fix[];
}

export const lastOwner = (): Promise<string | null> => deviceStore.getItem(OWNER);

export async function readStored(userId: string): Promise<Stored | undefined> {
  const recording = await deviceStore.getItem(keyOf(userId));
  if (!recording) return undefined;
  const fixes: Fix[] = [];
  for (let part = 0; ; part++) {
    const stored = await deviceStore.getItem(keyOf(userId, part));
    if (!stored) return { recording: JSON.parse(recording) as Recording, fixes };
    fixes.push(...(JSON.parse(stored) as Fix[]));
  }
}

export async function storeRecording(recording: Recording): Promise<void> {
  await deviceStore.setItem(keyOf(recording.userId), JSON.stringify(recording));
  await deviceStore.setItem(OWNER, recording.userId);
}

/** `fixes` is all of them, and `from` the index of the first new one. */
export async function storeFixes(userId: string, fixes: Fix[], from: number): Promise<void> {
  for (let part = Math.floor(from / PART); part * PART < fixes.length; part++)
    await deviceStore.setItem(
      keyOf(userId, part),
      JSON.stringify(fixes.slice(part * PART, (part + 1) * PART)),
    );
}

export async function removeStored(userId: string): Promise<void> {
  await deviceStore.removeItem(keyOf(userId));
  for (const key of await deviceStore.getAllKeys())
    if (key.startsWith(keyOf(userId))) await deviceStore.removeItem(key);
  await deviceStore.removeItem(OWNER);
}
