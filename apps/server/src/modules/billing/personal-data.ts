import type { PersonalData } from '../../platform/module';

export const personalData: PersonalData = {
  tables: ['subscriptions'],
  export: async ({ db }, userId) => ({
    subscriptions: await db
      .selectFrom('subscriptions')
      .select(['plan', 'store', 'periodStartedAt', 'expiresAt', 'revokedAt', 'renews', 'isTest'])
      .where('userId', '=', userId)
      .execute(),
  }),
  /** A store's purchase stays without its owner: it can be restored to a new account, unless it was refunded. */
  async erase({ db }, userId) {
    await db
      .updateTable('subscriptions')
      .set({ userId: null })
      .where('userId', '=', userId)
      .where('store', 'in', ['app_store', 'play'])
      .where('storeId', 'is not', null)
      .execute();
    await db.deleteFrom('subscriptions').where('userId', '=', userId).execute();
  },
};
