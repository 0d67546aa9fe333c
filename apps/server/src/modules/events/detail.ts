import { type EventDetail, notFound, type Page, type Participant, type Person } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { Ctx } from '../../platform/context';
import { type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { prepared } from '../../platform/db/prepared';
import { people, personJson, presentPerson, visibleTo } from '../accounts';
import { clubsOf } from '../clubs';
import { eventVisibleTo, findEvent } from './access';
import { selectSummaries } from './queries';
import { sessionDetails } from './sessions/details';

const FACES = 8;

/** Only members learn who is at a club's session. */
const seated = (viewerId: string): RawBuilder<boolean> => sql`
  seat.event_id = events.id and ${visibleTo(viewerId, 'seat.userId')}
  and (events.club_id is null or events.club_id in ${clubsOf(viewerId)})`;

export async function listParticipants(
  ctx: Ctx,
  viewerId: string,
  eventId: string,
  paging: Paging,
): Promise<Page<Participant>> {
  await findEvent(ctx, viewerId, eventId);
  const rows = await ctx.db
    .selectFrom(['events', 'eventParticipants as seat'])
    .innerJoin(people('person'), 'person.id', 'seat.userId')
    .selectAll('person')
    .select(['status', 'turn'])
    .$narrowType<{ status: Participant['status'] }>()
    .where('events.id', '=', eventId)
    .where(seated(viewerId))
    .where(sql<boolean>`status in ('joined', 'waitlist')`)
    .where('turn', '>', readCursor(paging, z.int()) ?? 0)
    .orderBy('turn')
    .limit(paging.limit + 1)
    .execute();
  return pageOf(
    rows,
    paging,
    ({ turn }) => turn,
    (row) => ({ ...presentPerson(ctx, row), status: row.status }),
  );
}

const firstPlayers = (ctx: Ctx, viewerId: string): RawBuilder<Person[]> => sql`to_json(array(
  select ${personJson(ctx, 'person')} from event_participants seat join ${people('person')} on person.id = seat.user_id
  where ${seated(viewerId)} and seat.status = 'joined' order by seat.turn limit ${sql.lit(FACES)}
))`;

const waitlistPosition = sql<number | null>`case when mine.status = 'waitlist' then (
  select count(*) from event_participants ahead
  where ahead.event_id = events.id and ahead.status = 'waitlist' and ahead.turn <= mine.turn
) end`;

const oneEvent = prepared((ctx, { viewerId, eventId }: { viewerId: string; eventId: string }) =>
  selectSummaries(ctx, viewerId)
    .select([
      'description',
      'minimum',
      'decideHours',
      'decidedAt',
      'clubId',
      'teamId',
      'coachId',
      'replyHours',
      waitlistPosition.as('waitlistPosition'),
      firstPlayers(ctx, viewerId).as('players'),
    ])
    .where('events.id', '=', eventId)
    .where(eventVisibleTo(viewerId)),
);

export async function getEvent(ctx: Ctx, viewerId: string, eventId: string): Promise<EventDetail> {
  const [row] = await oneEvent.rows(ctx, { viewerId, eventId });
  if (!row) throw notFound('event');
  return Object.assign(row.summary, {
    description: row.description,
    minimum: row.minimum,
    decideHours: row.decideHours,
    decided: row.decidedAt !== null,
    waitlistPosition: row.waitlistPosition,
    players: row.players,
    session: row.clubId
      ? await sessionDetails(ctx, viewerId, row.clubId, {
          ...row,
          id: eventId,
          startsAt: new Date(row.summary.startsAt),
        })
      : null,
  });
}
