import type { PersonalData } from '../../platform/module';
import { TARGETS } from './targets';

export const personalData: PersonalData = {
  tables: ['reports', 'decisions'],
  export: async ({ db }, userId) => ({
    reportsMade: await db
      .selectFrom('reports')
      .select(['targetType', 'targetId', 'reason', 'createdAt'])
      .where('reporterId', '=', userId)
      .execute(),
    decisionsAboutMe: await db
      .selectFrom('decisions')
      .select(['targetType', 'action', 'excerpt', 'note', 'createdAt'])
      .where('authorId', '=', userId)
      .execute(),
  }),

  /** The record keeps that something was decided, without who or what. */
  async erase(tx, userId) {
    const withdrawn = await tx.db
      .deleteFrom('reports')
      .where((report) => report('reporterId', '=', userId).or('authorId', '=', userId))
      .returning(['targetType', 'targetId'])
      .execute();
    for (const { targetType, targetId } of withdrawn) {
      // With no open report left it would never reach the queue, and so stay hidden for good.
      const open = await tx.db
        .selectFrom('reports')
        .select('targetId')
        .where('targetId', '=', targetId)
        .where('settled', '=', false)
        .executeTakeFirst();
      if (!open) await TARGETS[targetType].setHidden?.(tx, targetId, false);
    }
    await tx.db
      .updateTable('decisions')
      .set({ authorId: null, excerpt: '', note: '' })
      .where('authorId', '=', userId)
      .execute();
    await tx.db
      .updateTable('decisions')
      .set({ moderatorId: null })
      .where('moderatorId', '=', userId)
      .execute();
  },
};
