import { eventStatus } from '@fieldday/core';
import type { PersonalData } from '../../platform/module';
import { announce } from './announce';
import { presentFacts } from './queries';
import { giveUpPlace } from './seats';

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
    const events = await tx.db
      .selectFrom('events')
      .selectAll()
      .where('id', 'in', (mine) =>
        mine.selectFrom('eventParticipants').select('eventId').where('userId', '=', userId),
      )
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const hosted = events.filter(
      (event) => event.hostId === userId && eventStatus(event, tx.now) === 'scheduled',
    );
    for (const seriesId of new Set(hosted.map((event) => event.seriesId ?? event.id))) {
      await announce(
        tx,
        'event_cancelled',
        hosted.filter((event) => (event.seriesId ?? event.id) === seriesId),
      );
    }
    for (const event of events) if (event.hostId !== userId) await giveUpPlace(tx, event.id, userId);
    await tx.db.deleteFrom('events').where('hostId', '=', userId).execute();
    await tx.db.deleteFrom('eventParticipants').where('userId', '=', userId).execute();
    await tx.db.deleteFrom('eventLinkHolders').where('userId', '=', userId).execute();
  },
};
