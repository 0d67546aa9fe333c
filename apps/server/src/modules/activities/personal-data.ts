import type { PersonalData } from '../../platform/module';
import { removeStored } from '../../platform/storage';
import { exportTracks } from './export';
import { archiveKey } from './imports/archive';

const EXPORTED = [
  'scheduledSessions',
  'goals',
  'weights',
  'healthDays',
  'loggedExercises',
  'activities',
  'gear',
  'privacyZones',
  'trainingSettings',
] as const;
const OWN = ['bestEfforts', 'dismissedWorkouts', 'routeGrids', 'trackUsage', ...EXPORTED] as const;

export const personalData: PersonalData = {
  tables: [...OWN, 'archiveImports'],
  async export({ db }, userId) {
    const data: Record<string, unknown> = {};
    for (const table of EXPORTED)
      data[table] = await db.selectFrom(table).selectAll().where('userId', '=', userId).execute();
    return data;
  },
  files: exportTracks,
  async erase(tx, userId) {
    const imports = await tx.db
      .deleteFrom('archiveImports')
      .where('userId', '=', userId)
      .returning('id')
      .execute();
    if (imports.length > 0)
      await tx.jobs.enqueue(tx, removeStored, { keys: imports.map(({ id }) => archiveKey(id)) });
    for (const table of OWN) await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
    await tx.db.updateTable('goals').set({ setById: null }).where('setById', '=', userId).execute();
    await tx.db
      .updateTable('scheduledSessions')
      .set({ assignedById: null })
      .where('assignedById', '=', userId)
      .execute();
  },
};
