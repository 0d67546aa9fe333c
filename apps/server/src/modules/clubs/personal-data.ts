import type { PersonalData } from '../../platform/module';
import { lockClub } from './access';
import type { ClubEffects } from './effects';
import { CONTACT, entriesOf, removeEntries } from './entries';
import { deleteClub, setOwner } from './profile';

export const personalData = (effects: ClubEffects): PersonalData => ({
  tables: ['clubs', 'clubMembers', 'clubFollowers'],

  export: async ({ db }, userId) => ({
    clubEntries: await db
      .selectFrom('clubMembers as m')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select(['clubs.name as club', 'm.name', 'isJunior', 'isStaff', 'status', 'm.createdAt', ...CONTACT])
      .where('userId', '=', userId)
      .execute(),
    clubsOwned: await db
      .selectFrom('clubs')
      .select(['id', 'name', 'description', 'sports', 'address', 'lat', 'lng'])
      .where('ownerId', '=', userId)
      .execute(),
    clubsFollowed: await db
      .selectFrom('clubFollowers')
      .innerJoin('clubs', 'id', 'clubId')
      .select(['id', 'name'])
      .where('userId', '=', userId)
      .execute(),
  }),

  /** A club passes to its longest-serving staff member, and goes with its owner only when it has none. */
  async erase(tx, userId) {
    const { db } = tx;
    await db.deleteFrom('clubFollowers').where('userId', '=', userId).execute();
    for (const { clubId } of await db
      .selectFrom('clubMembers')
      .select('clubId')
      .distinct()
      .where('userId', '=', userId)
      .orderBy('clubId')
      .execute()) {
      const club = await lockClub(tx, userId, clubId);
      if (club.role === 'owner') {
        const heir = await db
          .selectFrom('clubMembers')
          .select('userId')
          .where('clubId', '=', clubId)
          .where('isStaff', '=', true)
          .where('userId', '<>', userId)
          .orderBy('id')
          .executeTakeFirst();
        await (heir?.userId ? setOwner(tx, effects, club, heir.userId) : deleteClub(tx, effects, clubId));
      }
      await removeEntries(tx, effects, clubId, await entriesOf(tx, clubId, userId), false);
    }
    await db.deleteFrom('clubMembers').where('userId', '=', userId).execute();
  },
});
