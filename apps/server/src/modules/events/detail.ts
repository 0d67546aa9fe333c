import { type EventDetail, notFound, type Page, type Participant } from '@fieldday/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { people, presentPerson, visibleTo } from '../accounts';
import { clubsOf } from '../clubs';
import { eventVisibleTo, findEvent } from './access';
import { presentSummary, selectSummaries } from './queries';
import { sessionDetails } from './sessions/details';

const FACES = 8;

/** Only members learn who is at a club's session. */
async function inTurn(
  ctx: Ctx,
  viewerId: string,
  { id: eventId, clubId }: { id: string; clubId: string | null },
  statuses: Participant['status'][],
  paging: Paging,
): Promise<Page<Participant>> {
  const rows = await ctx.db
    .selectFrom('eventParticipants')
    .innerJoin(people('person'), 'person.id', 'userId')
    .selectAll('person')
    .select(['status', 'turn'])
    .$narrowType<{ status: Participant['status'] }>()
    .where('eventId', '=', eventId)
    .where('status', '=', anyOf(statuses))
    .where('turn', '>', readCursor(paging, z.int()) ?? 0)
    .where(visibleTo(viewerId, 'userId'))
    .$if(clubId !== null, (query) => query.where(sql<boolean>`${clubId} in ${clubsOf(viewerId)}`))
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

export async function listParticipants(
  ctx: Ctx,
  viewerId: string,
  eventId: string,
  paging: Paging,
): Promise<Page<Participant>> {
  return inTurn(ctx, viewerId, await findEvent(ctx, viewerId, eventId), ['joined', 'waitlist'], paging);
}

const waitlistPosition = sql<number | null>`case when mine.status = 'waitlist' then (
  select count(*) from event_participants ahead
  where ahead.event_id = events.id and ahead.status = 'waitlist' and ahead.turn <= mine.turn
) end`;

export async function getEvent(ctx: Ctx, viewerId: string, eventId: string): Promise<EventDetail> {
  const row = await selectSummaries(ctx, viewerId)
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
    ])
    .where('events.id', '=', eventId)
    .where(eventVisibleTo(viewerId))
    .executeTakeFirst();
  if (!row) throw notFound('event');
  const players = await inTurn(ctx, viewerId, row, ['joined'], { limit: FACES });
  return {
    ...presentSummary(ctx, row),
    description: row.description,
    minimum: row.minimum,
    decideHours: row.decideHours,
    decided: row.decidedAt !== null,
    waitlistPosition: row.waitlistPosition,
    players: players.items,
    session: row.clubId ? await sessionDetails(ctx, viewerId, row.clubId, row) : null,
  };
}
