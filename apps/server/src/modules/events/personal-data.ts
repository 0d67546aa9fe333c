import type { PersonalData } from '../../platform/module';
import { roster } from '../clubs';
import { factsJson } from './queries';
import { deleteEvents, vacateSeats } from './removal';

export const personalData: PersonalData = {
  tables: ['events', 'eventParticipants', 'eventLinkHolders'],

  async export(ctx, userId) {
    const { db } = ctx;
    const rows = await db
      .selectFrom('eventParticipants')
      .innerJoin('events', 'events.id', 'eventId')
      .select([factsJson(ctx).as('facts'), 'description', 'status as myStatus', 'joinedAt'])
      .where('userId', '=', userId)
      .orderBy('startsAt')
      .execute();
    const attendance = await db
      .selectFrom(roster)
      .innerJoin('sessionMarks', 'memberId', 'entry.id')
      .innerJoin('events', 'events.id', 'eventId')
      .select(['entry.name', 'title', 'startsAt', 'present'])
      .where('entry.userId', '=', userId)
      .where('present', 'is not', null)
      .orderBy('startsAt')
      .execute();
    return {
      attendance,
      events: rows.map(({ myStatus, joinedAt, facts, description }) =>
        myStatus === 'host' ? { ...facts, description, myStatus } : { id: facts.id, myStatus, joinedAt },
      ),
    };
  },

  async erase(tx, userId) {
    await deleteEvents(tx, await vacateSeats(tx, userId, 'all'));
    await tx.db.deleteFrom('eventParticipants').where('userId', '=', userId).execute();
    await tx.db.deleteFrom('eventLinkHolders').where('userId', '=', userId).execute();
  },
};
