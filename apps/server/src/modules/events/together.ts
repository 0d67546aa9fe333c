import type { EventSummary } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { hiddenFrom } from '../accounts';
import { clubsOf } from '../clubs';
import { eventVisibleTo } from './access';
import { selectSummaries } from './queries';

const MAX_TOGETHER = 10;

/** Each of the two could see the other among its players. Only members learn who is at a club's session. */
const openToBoth = (viewerId: string, otherId: string): RawBuilder<boolean> =>
  sql`${eventVisibleTo(viewerId)} and ${eventVisibleTo(otherId)} and ${otherId} not in ${hiddenFrom(viewerId)}
    and (events.club_id is null or (events.club_id in ${clubsOf(viewerId)} and events.club_id in ${clubsOf(otherId)}))`;

const attends = (userId: string): RawBuilder<boolean> =>
  sql`events.id in (select event_id from event_participants where user_id = ${userId} and status in ('host', 'joined'))`;

/** The soonest events, starting before `until`, in which both have a seat. */
export async function eventsTogether(
  ctx: Ctx,
  viewerId: string,
  otherId: string,
  until: Date,
): Promise<EventSummary[]> {
  const rows = await selectSummaries(ctx, viewerId)
    .where('mine.status', 'in', ['host', 'joined'])
    .where('mine.eventEndsAt', '>', ctx.now)
    .where(attends(otherId))
    .where(openToBoth(viewerId, otherId))
    .where('cancelledAt', 'is', null)
    .where('startsAt', '>', ctx.now)
    .where('startsAt', '<', until)
    .orderBy('startsAt')
    .orderBy('events.id')
    .limit(MAX_TOGETHER)
    .execute();
  return rows.map(({ summary }) => summary);
}

/** An event with who of the two has a seat in it. Undefined when that is not theirs to know. */
export async function eventBetween(
  ctx: Ctx,
  viewerId: string,
  otherId: string,
  eventId: string,
): Promise<{ event: EventSummary; viewerGoes: boolean; otherGoes: boolean } | undefined> {
  const row = await selectSummaries(ctx, viewerId)
    .select([attends(viewerId).as('viewerGoes'), attends(otherId).as('otherGoes')])
    .where('events.id', '=', eventId)
    .where(openToBoth(viewerId, otherId))
    .executeTakeFirst();
  return row && { event: row.summary, viewerGoes: row.viewerGoes, otherGoes: row.otherGoes };
}
