import type { Level, Person, SeatStatus, Sport } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { people, presentPerson, visibleTo } from '../accounts';
import { clubsOf, roster } from '../clubs';
import { type EventRow, eventVisibleTo } from './access';
import { isInvited } from './sessions/invited';

const MAX_EVENTS = 1000;
const MAX_COMPANIONS = 30;
const LATEST_SEATS = 500;

export interface Commitment extends EventRow {
  /** Null for someone who is invited to a club's session, or leads it, and has not answered. */
  seat: SeatStatus | null;
  leads: boolean;
  /** Whether the viewer may be told what and where it is. A link-only event is told to nobody else. */
  isOpen: boolean;
}

/** The events that someone is expected at in person, between two times. Their juniors' are not among them. */
export function commitmentsOf(
  { db }: Ctx,
  userId: string,
  { from, to }: { from: Date; to: Date },
  viewerId = userId,
): Promise<Commitment[]> {
  const during = sql<boolean>`starts_at < ${to} and ends_at > ${from}`;
  const leads = sql<boolean>`(entry.id = events.coach_id) is true`;
  const isOpen = sql<boolean>`(visibility <> 'link' and ${eventVisibleTo(viewerId)})`;
  return db
    .selectFrom('events')
    .leftJoin('eventParticipants as mine', (join) =>
      join.onRef('mine.eventId', '=', 'events.id').on('mine.userId', '=', userId),
    )
    .leftJoin(roster, (join) =>
      join.on(
        sql<boolean>`entry.club_id = events.club_id and entry.user_id = ${userId} and entry.status = 'active' and not entry.is_junior`,
      ),
    )
    .selectAll('events')
    .select(['mine.status as seat', leads.as('leads')])
    .select((viewerId === userId ? sql<boolean>`true` : isOpen).as('isOpen'))
    .where(sql<boolean>`events.id = any(array(
      select event_id from event_participants where user_id = ${userId} and status <> 'left'
        and event_ends_at > ${from} and event_starts_at < ${to}
      union all select id from events where club_id = any(array${clubsOf(userId)}) and ${during}
    ))`)
    .where(during)
    .where('cancelledAt', 'is', null)
    .where(sql<boolean>`(mine.status <> 'left' or ${leads} or (mine.status is null and ${isInvited}))`)
    .where(eventVisibleTo(userId))
    .orderBy('startsAt')
    .orderBy('events.id')
    .limit(MAX_EVENTS)
    .execute();
}

/** The others with a seat. At a club's session, only its adult members learn who they are, and no junior is named. */
export async function companionsAt(ctx: Ctx, viewerId: string, eventId: string): Promise<Person[]> {
  const rows = await ctx.db
    .selectFrom('eventParticipants')
    .innerJoin('events', 'events.id', 'eventId')
    .innerJoin(people('person'), 'person.id', 'userId')
    .selectAll('person')
    .where('eventId', '=', eventId)
    .where('status', 'in', ['host', 'joined'])
    .where('userId', '<>', viewerId)
    .where(visibleTo(viewerId, 'userId'))
    .where(eventVisibleTo(viewerId))
    .where(sql<boolean>`(events.club_id is null or events.club_id in (
      select club_id from ${roster} where entry.user_id = ${viewerId} and entry.status = 'active' and not entry.is_junior
    ))`)
    .orderBy('turn')
    .limit(MAX_COMPANIONS)
    .execute();
  return rows.map((row) => presentPerson(ctx, row));
}

/** The level of the event that someone last took a seat in, of those in these sports that had one. */
export async function usualLevel({ db }: Ctx, userId: string, sports: Sport[]): Promise<Level> {
  const seats = db
    .selectFrom('eventParticipants')
    .select(['eventId', 'turn'])
    .where('userId', '=', userId)
    .where('status', 'in', ['host', 'joined'])
    .orderBy('turn', 'desc')
    .limit(LATEST_SEATS);
  const latest = await db
    .selectFrom(seats.as('seat'))
    .innerJoin('events', 'events.id', 'eventId')
    .select('level')
    .where('level', '<>', 'any')
    .where(sql<boolean>`sports && ${sports}`)
    .orderBy('turn', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.level ?? 'any';
}
