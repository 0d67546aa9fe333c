import type { PersonalData } from '../../platform/module';

export const personalData: PersonalData = {
  tables: ['notifications'],
  export: async ({ db }, userId) => ({
    notifications: await db
      .selectFrom('notifications')
      .select(['kind', 'subjectId', 'subjectTitle', 'createdAt', 'readAt'])
      .where('userId', '=', userId)
      .execute(),
  }),
  async erase({ db }, userId) {
    await db
      .deleteFrom('notifications')
      .where((where) => where('userId', '=', userId).or('actorId', '=', userId))
      .execute();
  },
};
