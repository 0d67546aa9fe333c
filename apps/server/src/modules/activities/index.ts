import type { Module } from '../../platform/module';
import type { ActivityEffects } from './effects';
import { importArchive, sweepImports } from './imports/archive';
import { personalData } from './personal-data';
import { endpoints } from './routes';
import { hideSharedRoutes } from './sharing';

export { type ActivityRow, lockActivities, maySeeActivity, ownActivity } from './access';
export type { ActivityEffects } from './effects';
export { listGear } from './gear';
export { giveGearBack, passGearOn } from './gear-sales';
export { listGoals } from './goals';
export { STORED_ARCHIVES } from './imports/archive';
export { activityStarts, loadOuting, type Outing, setCredit } from './outings';
export { plannedEntries } from './plan/calendar';
export { completeWith, releaseSession, sessionDoneBy } from './plan/completion';
export { moveCutOffs } from './plan/schedule';
export { getSession, listSessions } from './plan/sessions';
export { getSharedActivity, loadSharedActivities, shareActivity } from './sharing';
export { dayTotals } from './totals';

export const activitiesModule = (effects: ActivityEffects): Module => ({
  endpoints: endpoints(effects),
  jobs: [importArchive(effects), sweepImports, hideSharedRoutes],
  personalData,
});
export {
  assignedBy,
  handOverSessions,
  reviseSessions,
  scheduleTrainings,
  standingOf,
  withdrawSeries,
} from './plan/assignments';
export { saveWeight } from './weights';
