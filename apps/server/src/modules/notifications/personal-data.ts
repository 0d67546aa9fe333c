import type { PersonalData } from '../../platform/module';

export const personalData: PersonalData = {
  tables: ['notifications', 'devices'],
  export: async ({ db }, userId) => ({
    pushDevices: await db.selectFrom('devices').select('platform').where('userId', '=', userId).execute(),
    notifications: await db
      .selectFrom('notifications')
      .select(['kind', 'subjectId', 'subjectTitle', 'createdAt', 'readAt'])
      .where('userId', '=', userId)
      .execute(),
  }),
  async erase({ db }, userId) {
    await db.deleteFrom('devices').where('userId', '=', userId).execute();
    await db
      .deleteFrom('notifications')
      .where((where) => where('userId', '=', userId).or('actorId', '=', userId))
      .execute();
  },
};
