import { contract } from '@fieldday/core';
import { type QueuedWrite, useQueued } from './outbox';
import { refreshed } from './reads';

const { activities, analysis, goals, gear, plan, workouts, coaching, week } = contract;

/** Nearly everything about training follows from the activities, so one change makes all of it stale. */
export const refreshTraining = (): Promise<unknown> =>
  refreshed(
    activities.list,
    activities.get,
    analysis.totals,
    analysis.summaries,
    analysis.records,
    analysis.years,
    analysis.weights,
    goals.list,
    gear.list,
    plan.list,
    plan.get,
    week.get,
    week.company,
    week.receipt,
    week.latestReceipt,
    workouts.get,
    workouts.progress,
    workouts.history,
    coaching.client,
    coaching.clients,
  );

/** Activities and workouts that are waiting to be sent. */
export const useQueuedActivities = (): QueuedWrite<typeof activities.create>[] => [
  ...useQueued(activities.create),
  ...useQueued(workouts.log),
];
