import type { PersonalData } from '../../platform/module';
import { linkOf } from '../coach-links';
import { stopAllCoaching } from './relationship';
import { getRoutine } from './routine';

const OF_COACH = ['programmes', 'diets', 'coachNotes'] as const;
const OWN = ['coachProfiles', 'checkIns'] as const;

export const personalData: PersonalData = {
  tables: [...OF_COACH, ...OWN, 'coachInvites'],
  async export(ctx, userId) {
    const link = await linkOf(ctx, userId);
    const data: Record<string, unknown> = { routine: link ? await getRoutine(ctx, link) : null };
    for (const table of OF_COACH)
      data[table] = await ctx.db.selectFrom(table).selectAll().where('coachId', '=', userId).execute();
    for (const table of OWN)
      data[table] = await ctx.db.selectFrom(table).selectAll().where('userId', '=', userId).execute();
    return data;
  },
  async erase(tx, userId) {
    const { db } = tx;
    await stopAllCoaching(tx, userId);
    for (const table of OF_COACH) await db.deleteFrom(table).where('coachId', '=', userId).execute();
    for (const table of OWN) await db.deleteFrom(table).where('userId', '=', userId).execute();
    await db.deleteFrom('coachNotes').where('clientId', '=', userId).execute();
    await db
      .deleteFrom('coachInvites')
      .where((invite) => invite.or({ coachId: userId, usedById: userId }))
      .execute();
    await db
      .updateTable('checkIns')
      .set({ coachId: null, reply: null })
      .where('coachId', '=', userId)
      .execute();
  },
};
