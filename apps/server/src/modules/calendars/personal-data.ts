import type { PersonalData } from '../../platform/module';

export const personalData: PersonalData = {
  tables: ['calendarFeeds'],

  /** Without the addresses, since an export gets passed around. */
  async export({ db }, userId) {
    return {
      calendarFeeds: await db
        .selectFrom('calendarFeeds')
        .select(['clubId', 'teamId', 'createdAt', 'lastReadAt'])
        .where('userId', '=', userId)
        .orderBy('id')
        .execute(),
    };
  },

  async erase({ db }, userId) {
    await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute();
  },
};
