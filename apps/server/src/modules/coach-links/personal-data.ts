import type { Module } from '../../platform/module';

/** Who coaches whom, beneath every module that a coach may look into. Its routes are the coaching module's. */
export const coachLinksModule: Module = {
  endpoints: [],
  personalData: {
    tables: ['coachLinks'],
    export: async ({ db }, userId) => ({
      coachLinks: await db
        .selectFrom('coachLinks')
        .selectAll()
        .where((link) => link.or({ coachId: userId, clientId: userId }))
        .execute(),
    }),
    async erase({ db }, userId) {
      await db
        .deleteFrom('coachLinks')
        .where((link) => link.or({ coachId: userId, clientId: userId }))
        .execute();
    },
  },
};
