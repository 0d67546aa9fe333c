import { eventStatus, forbidden, notFound, type SharedEvent } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { randomToken } from '../../platform/signer';
import { type EventRow, findEvent } from './access';
import { factsJson } from './queries';
import { lockDates } from './series';

const TOKEN_BYTES = 16;

/** Anyone may pass on a public event. Who hears of a link-only one is up to its host. */
export async function shareLink(tx: Tx, viewerId: string, eventId: string): Promise<string> {
  const event = await findEvent(tx, viewerId, eventId);
  if (event.visibility === 'club' || (event.visibility === 'link' && event.hostId !== viewerId))
    throw forbidden();
  const { shareToken } = await tx.db
    .updateTable('events')
    .set({ shareToken: sql`coalesce(share_token, ${randomToken(TOKEN_BYTES)})` })
    .where('id', '=', eventId)
    .returning('shareToken')
    .executeTakeFirstOrThrow();
  return `${tx.config.publicUrl}/app/s/${shareToken}`;
}

/**
 * Those who only opened a link lose sight of the event; those who have a place keep it. Any date's link
 * may open a link-only one, so there all the links of its series stop together.
 */
export async function revokeShareLink(tx: Tx, hostId: string, eventId: string): Promise<void> {
  const { event, all } = await lockDates(tx, hostId, eventId, 'this');
  const closed =
    event.visibility === 'link' ? all.filter(({ visibility }) => visibility === 'link') : [event];
  const ids = anyOf(closed.map(({ id }) => id));
  await tx.db.updateTable('events').set({ shareToken: null }).where('id', '=', ids).execute();
  if (event.clubId) return;
  await tx.db
    .deleteFrom('eventLinkHolders')
    .where((held) => held('linkEventId', '=', ids).or('eventId', '=', ids))
    .execute();
  await tx.db
    .deleteFrom('eventParticipants')
    .where('eventId', '=', ids)
    .where('status', '=', 'left')
    .execute();
}

/** The link's own date, or once that is over or cancelled, the next of its series that the link opens. */
async function dateToShow({ db, now }: Ctx, linked: EventRow): Promise<EventRow> {
  if (!linked.seriesId || eventStatus(linked, now) === 'scheduled') return linked;
  const next = await db
    .selectFrom('events')
    .selectAll()
    .where('seriesId', '=', linked.seriesId)
    .where('startsAt', '>', linked.startsAt)
    .where('endsAt', '>', now)
    .where('cancelledAt', 'is', null)
    .where('visibility', 'in', ['public', linked.visibility])
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();
  return next ?? linked;
}

export async function findShared(ctx: Ctx, token: string): Promise<SharedEvent | undefined> {
  const linked = await ctx.db
    .selectFrom('events')
    .selectAll()
    .where('shareToken', '=', token)
    .executeTakeFirst();
  if (!linked) return undefined;
  const event = await ctx.db
    .selectFrom('events')
    .select([factsJson(ctx).as('facts'), 'description'])
    .where('id', '=', (await dateToShow(ctx, linked)).id)
    .executeTakeFirst();
  return event && { ...event.facts, description: event.description };
}

export async function getShared(ctx: Ctx, token: string): Promise<SharedEvent> {
  const event = await findShared(ctx, token);
  if (!event) throw notFound('event');
  return event;
}

/** The link of a link-only date also opens the later dates of its series. Gives the event's id. */
export async function openShareLink(tx: Tx, userId: string, token: string): Promise<string> {
  // Locked, so that a link which is being stopped lets nobody in.
  const event = await tx.db
    .selectFrom('events')
    .selectAll()
    .where('shareToken', '=', token)
    .forShare()
    .executeTakeFirst();
  if (!event) throw notFound('event');
  if (event.visibility === 'link') {
    await sql`
      insert into event_link_holders (user_id, event_id, link_event_id)
      select ${userId}, id, ${event.id} from events
      where id = ${event.id} or (series_id = ${event.seriesId} and starts_at > ${event.startsAt})
      on conflict do nothing
    `.execute(tx.db);
  }
  return (await dateToShow(tx, event)).id;
}
