import { contract } from '@fieldday/core';
import { useEffect } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { useConnection } from '@/data/connection';
import { useInForeground } from '@/data/live';
import { remember } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { syncQuietly } from '@/features/health';
import { usePlan } from '@/features/plan';
import { loadRecording } from '@/features/recording';
import { useFormat } from '@/ui/use-format';

const { people } = contract;

/** Keeps the plan on the device, finds an unfinished recording, syncs the health store, and follows the device's zone. */
export function useTrainingUpkeep(): void {
  usePlan();
  const me = useMe().data;
  const timeZone = useFormat().region.zone;
  const [isInForeground, isReachable] = [useInForeground(), useConnection(({ reachable }) => reachable)];
  const userId = me?.id;
  useEffect(() => void (userId && loadRecording(userId)), [userId]);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a connection that comes back is a reason to sync
  useEffect(() => void (isInForeground && syncQuietly()), [isInForeground, isReachable]);

  const hasMoved = isInForeground && isReachable && me?.profile?.timeZone !== timeZone;
  useEffect(() => {
    if (!hasMoved) return;
    api(people.saveSettings, { body: { timeZone } })
      .then((saved) => remember(people.me, {}, saved))
      .then(refreshTraining, () => undefined);
  }, [hasMoved, timeZone]);
}
