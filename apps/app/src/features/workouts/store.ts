import { contract, type LoggedSet } from '@fieldday/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useQueued } from '@/data/outbox';
import { KEPT } from '@/data/query-client';
import { useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { deviceStore } from '@/platform/device-store';
import { inTurn } from '@/platform/locks/queue';
import { toastError } from '@/ui/toast';
import type { Draft } from './draft';

const useStored = create<{ owner?: string; draft?: Draft | undefined }>(() => ({}));

const keyOf = (userId: string): string => `workout:${userId}`;

/** The workout under way, which is stored at every change. `isRead` is false until the device has been asked. */
export function useWorkout(): { isRead: boolean; draft: Draft | undefined } {
  const userId = useSession(({ session }) => session?.userId);
  const { owner, draft } = useStored();
  useEffect(() => {
    if (!userId || owner === userId) return;
    void inTurn('workout', async () => {
      const stored = await deviceStore.getItem(keyOf(userId));
      if (useStored.getState().owner !== userId)
        useStored.setState({ owner: userId, draft: stored ? (JSON.parse(stored) as Draft) : undefined });
    });
  }, [owner, userId]);
  return { isRead: owner === userId, draft: owner === userId ? draft : undefined };
}

export function setWorkout(draft: Draft | undefined): void {
  const key = keyOf(useStored.getState().owner ?? '');
  useStored.setState({ draft });
  inTurn('workout', () =>
    draft ? deviceStore.setItem(key, JSON.stringify(draft)) : deviceStore.removeItem(key),
  ).catch(toastError);
}

export function changeWorkout(change: (draft: Draft) => Draft): void {
  const { draft } = useStored.getState();
  if (draft) setWorkout(change(draft));
}

/** Each exercise's last sets, those of a workout that is still waiting to be sent included. Undefined while loading. */
export function useLastSets(): ((exerciseId: string) => LoggedSet[]) | undefined {
  const { data, isPending } = useRead(contract.workouts.progress, { query: {} }, KEPT);
  const waiting = useQueued(contract.workouts.log).flatMap(({ input }) => input.body.exercises);
  if (isPending) return undefined;
  return (id) =>
    waiting.findLast(({ exerciseId }) => exerciseId === id)?.sets ??
    data?.items.find((exercise) => exercise.id === id)?.lastSets ??
    [];
}
