import { contract } from '@fieldday/core';
import { wholeList } from '../../platform/db/paging';
import { type Endpoint, ok, read, write, writeDirect } from '../../platform/http/endpoint';
import { athleteFor } from '../coach-links';
import { createActivity } from './create';
import { getActivity } from './detail';
import { keepBoth } from './duplicates';
import { deleteActivity, deleteCopies, editActivity } from './edit';
import type { ActivityEffects } from './effects';
import { exportCsv, exportGpx } from './export';
import { addGear, deleteGear, editGear, listGear } from './gear';
import { createGoal, deleteGoal, editGoal, listGoals } from './goals';
import { syncHealth } from './health-sync';
import { importFile } from './imports/file';
import { listImports, listResults } from './imports/progress';
import { receiveArchive } from './imports/receive';
import { completeSession, reopenSession } from './plan/completion';
import { editSession, removeSession, scheduleSession } from './plan/schedule';
import { getSession, listSessions } from './plan/sessions';
import { listActivities } from './queries';
import { personalRecords } from './records';
import { addPrivacyZone, getSettings, removePrivacyZone, setMaxHeartRate } from './settings';
import { daySummaries, dayTotals, yearTotals } from './totals';
import { deleteWeight, listWeights, saveWeight } from './weights';
import { importWorkouts } from './workouts/import';
import { correctSets, getSets, logWorkout } from './workouts/log';
import { exerciseHistory, exerciseProgress } from './workouts/progress';

const { activities, imports, analysis, goals, gear, plan, workouts } = contract;

export const endpoints = (effects: ActivityEffects): Endpoint[] => [
  read(activities.list, (ctx, { viewer, query }) => listActivities(ctx, viewer.id, query)),
  read(activities.get, (ctx, { viewer, params }) => getActivity(ctx, viewer.id, params.id)),
  write(activities.create, (tx, { viewer, body }) => createActivity(tx, effects, viewer.id, body)),
  write(activities.edit, (tx, { viewer, params, body }) =>
    editActivity(tx, effects, viewer.id, params.id, body),
  ),
  write(activities.delete, (tx, { viewer, params }) =>
    deleteActivity(tx, effects, viewer.id, params.id).then(ok),
  ),
  write(activities.keepBoth, (tx, { viewer, params }) => keepBoth(tx, effects, viewer.id, params.id)),
  write(activities.deleteCopies, (tx, { viewer }) => deleteCopies(tx, effects, viewer.id)),
  write(activities.syncHealth, (tx, { viewer, body }) => syncHealth(tx, effects, viewer.id, body)),
  read(activities.gpx, (ctx, { viewer, params }) => exportGpx(ctx, viewer.id, params.id)),
  read(activities.csv, (ctx, { viewer }) => exportCsv(ctx, viewer.id)),

  write(workouts.log, (tx, { viewer, body }) => logWorkout(tx, effects, viewer.id, body)),
  read(workouts.get, (ctx, { viewer, params }) => getSets(ctx, viewer.id, params.id).then(wholeList)),
  write(workouts.correct, (tx, { viewer, params, body }) =>
    correctSets(tx, viewer.id, params.id, body.exercises).then(wholeList),
  ),
  writeDirect(workouts.import, (ctx, { viewer, query, body }) =>
    importWorkouts(ctx, effects, viewer.id, body, query.units),
  ),
  read(workouts.progress, async (ctx, { viewer, query }) =>
    wholeList(await exerciseProgress(ctx, await athleteFor(ctx, viewer.id, query.userId))),
  ),
  read(workouts.history, async (ctx, { viewer, params, query }) =>
    wholeList(await exerciseHistory(ctx, await athleteFor(ctx, viewer.id, query.userId), params.id)),
  ),

  writeDirect(imports.file, (ctx, { viewer, query, body }) =>
    importFile(ctx, effects, viewer.id, body, query),
  ),
  writeDirect(imports.archive, (ctx, { viewer, query, body }) =>
    receiveArchive(ctx, effects, viewer.id, body, query),
  ),
  read(imports.list, (ctx, { viewer }) => listImports(ctx, viewer.id).then(wholeList)),
  read(imports.results, (ctx, { viewer, params, query }) => listResults(ctx, viewer.id, params.id, query)),

  read(analysis.totals, async (ctx, { viewer, query }) =>
    wholeList(await dayTotals(ctx, await athleteFor(ctx, viewer.id, query.userId), query)),
  ),
  read(analysis.summaries, (ctx, { viewer, query }) => daySummaries(ctx, viewer.id, query).then(wholeList)),
  read(analysis.years, async (ctx, { viewer, query }) =>
    yearTotals(ctx, await athleteFor(ctx, viewer.id, query.userId), query.sport).then(wholeList),
  ),
  read(analysis.records, async (ctx, { viewer, query }) =>
    personalRecords(ctx, await athleteFor(ctx, viewer.id, query.userId), query.sport),
  ),
  read(analysis.weights, async (ctx, { viewer, query }) =>
    wholeList(await listWeights(ctx, await athleteFor(ctx, viewer.id, query.userId))),
  ),
  write(analysis.saveWeight, (tx, { viewer, params, body }) =>
    saveWeight(tx, viewer.id, { ...params, ...body }),
  ),
  write(analysis.deleteWeight, (tx, { viewer, params }) => deleteWeight(tx, viewer.id, params.day).then(ok)),
  read(analysis.settings, (ctx, { viewer }) => getSettings(ctx, viewer.id)),
  write(analysis.saveSettings, (tx, { viewer, body }) => setMaxHeartRate(tx, viewer.id, body.maxHr)),
  write(analysis.addZone, (tx, { viewer, body }) => addPrivacyZone(tx, viewer.id, body)),
  write(analysis.removeZone, (tx, { viewer, params }) => removePrivacyZone(tx, viewer.id, params.id)),

  read(goals.list, async (ctx, { viewer, query }) =>
    wholeList(await listGoals(ctx, await athleteFor(ctx, viewer.id, query.userId))),
  ),
  write(goals.create, (tx, { viewer, body }) => createGoal(tx, viewer.id, body)),
  write(goals.edit, (tx, { viewer, params, body }) => editGoal(tx, viewer.id, params.id, body)),
  write(goals.delete, (tx, { viewer, params }) => deleteGoal(tx, viewer.id, params.id).then(ok)),

  read(gear.list, (ctx, { viewer }) => listGear(ctx, viewer.id).then(wholeList)),
  write(gear.create, (tx, { viewer, body }) => addGear(tx, viewer.id, body)),
  write(gear.edit, (tx, { viewer, params, body }) => editGear(tx, viewer.id, params.id, body)),
  write(gear.delete, (tx, { viewer, params }) => deleteGear(tx, viewer.id, params.id).then(ok)),

  read(plan.list, async (ctx, { viewer, query }) =>
    wholeList(await listSessions(ctx, await athleteFor(ctx, viewer.id, query.userId), query)),
  ),
  read(plan.get, (ctx, { viewer, params }) => getSession(ctx, viewer.id, params.id)),
  write(plan.create, (tx, { viewer, body }) => scheduleSession(tx, viewer.id, body)),
  write(plan.edit, (tx, { viewer, params, body }) => editSession(tx, viewer.id, params.id, body)),
  write(plan.delete, (tx, { viewer, params, query }) =>
    removeSession(tx, viewer.id, params.id, query.scope).then(ok),
  ),
  write(plan.complete, (tx, { viewer, params, body }) => completeSession(tx, viewer.id, params.id, body)),
  write(plan.reopen, (tx, { viewer, params }) => reopenSession(tx, viewer.id, params.id)),
];
