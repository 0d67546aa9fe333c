import type { PersonalData } from '../../platform/module';
import { VENUE_COLUMNS } from './venues';

export const personalData: PersonalData = {
  tables: ['venues'],
  export: async ({ db }, userId) => ({
    savedVenues: await db
      .selectFrom('venues')
      .select(VENUE_COLUMNS)
      .where('createdBy', '=', userId)
      .execute(),
  }),
  /** A venue is a public place that others use, so it stays, without its author. */
  async erase({ db }, userId) {
    await db.updateTable('venues').set({ createdBy: null }).where('createdBy', '=', userId).execute();
  },
};
