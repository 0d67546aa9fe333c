import { contract, NOTIFICATION_KINDS } from '@fieldday/core';
import { useEffect } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { useConnection } from '@/data/connection';
import { useInForeground, useServerMessage } from '@/data/live';
import { refresh, remember } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { useExercises } from '@/features/exercises';
import { syncQuietly } from '@/features/health';
import { useMyCoaching } from '@/features/my-coach';
import { usePlan } from '@/features/plan';
import { attendToRecording } from '@/features/recording';
import { useLastSets } from '@/features/workouts';
import { useFormat } from '@/ui/use-format';

const { people, followUps, library } = contract;

/** Keeps what a workout needs on the device, finds an unfinished recording, syncs the health store, and follows the device's zone. */
export function useTrainingUpkeep(): void {
  usePlan();
  useExercises();
  useLastSets();
  useMyCoaching();
  useServerMessage((message) => {
    if (message.type !== 'notification') return;
    const { topic } = NOTIFICATION_KINDS[message.notification.kind];
    if (topic !== 'coaching' && topic !== 'training') return;
    void refreshTraining();
    refresh(followUps.mine, followUps.checkIns, library.exercises);
  });
  const me = useMe().data;
  const timeZone = useFormat().region.zone;
  const [isInForeground, isReachable] = [useInForeground(), useConnection(({ reachable }) => reachable)];
  const userId = me?.id;
  useEffect(() => void (userId && isInForeground && attendToRecording(userId)), [userId, isInForeground]);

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
