import type { Module } from '../../platform/module';
import { importArchive, sweepImports } from './imports/archive';
import { personalData } from './personal-data';
import { endpoints } from './routes';
import { hideSharedRoutes } from './sharing';

export { maySeeActivity } from './access';
export { moveCutOffs } from './plan/schedule';
export { getSharedActivity, loadSharedActivities, shareActivity } from './sharing';

export const activitiesModule: Module = {
  endpoints,
  jobs: [importArchive, sweepImports, hideSharedRoutes],
  personalData,
};
