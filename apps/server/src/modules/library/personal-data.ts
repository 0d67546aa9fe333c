import type { PersonalData } from '../../platform/module';
import { listTrainings } from './trainings';

export const personalData: PersonalData = {
  tables: ['exercises', 'trainings'],
  export: async (ctx, userId) => ({
    exercises: await ctx.db.selectFrom('exercises').selectAll().where('ownerId', '=', userId).execute(),
    trainings: await listTrainings(ctx, userId),
  }),
  /** Clients' logs and plans go on naming an exercise, so its name stays. */
  async erase({ db }, userId) {
    await db.deleteFrom('trainings').where('coachId', '=', userId).execute();
    await db
      .updateTable('exercises')
      .set({ ownerId: null, archived: true, description: '' })
      .where('ownerId', '=', userId)
      .execute();
  },
};
