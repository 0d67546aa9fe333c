import { sql } from 'kysely';
import type { PersonalData } from '../../platform/module';

export const personalData: PersonalData = {
  tables: ['threadMembers', 'messages'],
  export: async ({ db }, userId) => ({
    messages: await db
      .selectFrom('messages')
      .select(['id', 'threadId', 'text', 'createdAt'])
      .where('senderId', '=', userId)
      .orderBy('id')
      .execute(),
  }),

  /** Others keep what they wrote. A direct thread in which they wrote stays with them, without a name. */
  async erase({ db }, userId) {
    await db.deleteFrom('messages').where('senderId', '=', userId).execute();
    await db
      .updateTable('threads')
      .set({ pair: null, title: 'Deleted account' })
      .where('subjectId', 'is', null)
      .where('id', 'in', db.selectFrom('threadMembers').select('threadId').where('userId', '=', userId))
      .execute();
    await db
      .deleteFrom('threads')
      .where('subjectId', 'is', null)
      .where('id', 'in', db.selectFrom('threadMembers').select('threadId').where('userId', '=', userId))
      .where(({ not, exists }) =>
        not(exists(db.selectFrom('messages').select('seq').where(sql<boolean>`thread_id = threads.id`))),
      )
      .execute();
    await db.deleteFrom('threadMembers').where('userId', '=', userId).execute();
  },
};
