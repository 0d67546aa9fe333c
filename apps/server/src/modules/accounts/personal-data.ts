import type { PersonalData } from '../../platform/module';
import { revokeAppleToken } from './apple';
import { getAccount } from './profiles';
import { endAllSessions } from './sessions';

export const personalData: PersonalData = {
  tables: ['profiles', 'sessions', 'oneTimeTokens', 'secondFactors', 'blocks', 'follows'],

  export: async (ctx, userId) => ({
    account: await getAccount(ctx, userId),
    following: await ctx.db
      .selectFrom('follows')
      .select(['followeeId', 'approved', 'createdAt'])
      .where('followerId', '=', userId)
      .execute(),
    devices: await ctx.db
      .selectFrom('sessions')
      .select(['deviceName', 'createdAt', 'lastSeenAt'])
      .where('userId', '=', userId)
      .execute(),
    blocks: await ctx.db
      .selectFrom('blocks')
      .select(['blockedId', 'createdAt'])
      .where('blockerId', '=', userId)
      .execute(),
  }),

  async erase(tx, userId) {
    const { appleRefreshToken } = await tx.db
      .selectFrom('users')
      .select('appleRefreshToken')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (appleRefreshToken) await tx.jobs.enqueue(tx, revokeAppleToken, { refreshToken: appleRefreshToken });
    await endAllSessions(tx, userId);
    await tx.db.deleteFrom('secondFactors').where('userId', '=', userId).execute();
    await tx.db.deleteFrom('oneTimeTokens').where('userId', '=', userId).execute();
    await tx.db
      .deleteFrom('blocks')
      .where((where) => where('blockerId', '=', userId).or('blockedId', '=', userId))
      .execute();
    await tx.db
      .deleteFrom('follows')
      .where((where) => where('followerId', '=', userId).or('followeeId', '=', userId))
      .execute();
    await tx.db.deleteFrom('profiles').where('userId', '=', userId).execute();
  },
};
