import { contract } from '@fieldday/core';
import { refreshed } from './reads';

const { activities, analysis, goals, gear, plan } = contract;

/** Nearly everything about training follows from the activities, so one change makes all of it stale. */
export const refreshTraining = (): Promise<unknown> =>
  refreshed(
    activities.list,
    activities.get,
    analysis.totals,
    analysis.summaries,
    analysis.records,
    analysis.weights,
    goals.list,
    gear.list,
    plan.list,
    plan.get,
  );
