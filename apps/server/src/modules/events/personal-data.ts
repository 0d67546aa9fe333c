import type { PersonalData } from '../../platform/module';
import { presentFacts } from './queries';
import { deleteEvents, vacateSeats } from './removal';

export const personalData: PersonalData = {
  tables: ['events', 'eventParticipants', 'eventLinkHolders'],

  async export({ db, now }, userId) {
    const rows = await db
      .selectFrom('eventParticipants')
      .innerJoin('events', 'events.id', 'eventId')
      .selectAll('events')
      .select(['status as myStatus', 'joinedAt'])
      .where('userId', '=', userId)
      .orderBy('startsAt')
      .execute();
    return {
      events: rows.map(({ myStatus, joinedAt, ...event }) =>
        myStatus === 'host'
          ? { ...presentFacts(event, now), description: event.description, myStatus }
          : { id: event.id, myStatus, joinedAt },
      ),
    };
  },

  async erase(tx, userId) {
    await deleteEvents(tx, await vacateSeats(tx, userId, 'all'));
    await tx.db.deleteFrom('eventParticipants').where('userId', '=', userId).execute();
    await tx.db.deleteFrom('eventLinkHolders').where('userId', '=', userId).execute();
  },
};
