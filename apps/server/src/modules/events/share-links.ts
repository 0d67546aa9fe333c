import { forbidden, notFound, type SharedEvent } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { randomToken } from '../../platform/signer';
import { type EventRow, findEvent, lockEvent, requireHost } from './access';
import { presentFacts } from './queries';

const TOKEN_BYTES = 16;

/** Anyone may pass on a public event. Who hears of a link-only one is up to its host. */
export async function shareLink(tx: Tx, viewerId: string, eventId: string): Promise<string> {
  const event = await findEvent(tx, viewerId, eventId);
  if (event.visibility !== 'public' && event.hostId !== viewerId) throw forbidden();
  const { shareToken } = await tx.db
    .updateTable('events')
    .set({ shareToken: sql`coalesce(share_token, ${randomToken(TOKEN_BYTES)})` })
    .where('id', '=', eventId)
    .returning('shareToken')
    .executeTakeFirstOrThrow();
  return `${tx.config.publicUrl}/app/s/${shareToken}`;
}

/** Those who only opened the link lose sight of the event; those who have a place keep it. */
export async function revokeShareLink(tx: Tx, hostId: string, eventId: string): Promise<void> {
  requireHost(await lockEvent(tx, hostId, eventId), hostId);
  await tx.db.updateTable('events').set({ shareToken: null }).where('id', '=', eventId).execute();
  await tx.db.deleteFrom('eventLinkHolders').where('linkEventId', '=', eventId).execute();
  await tx.db
    .deleteFrom('eventParticipants')
    .where('eventId', '=', eventId)
    .where('status', '=', 'left')
    .execute();
}

function byToken({ db }: Ctx, token: string): Promise<EventRow | undefined> {
  return db.selectFrom('events').selectAll().where('shareToken', '=', token).executeTakeFirst();
}

export async function findShared(ctx: Ctx, token: string): Promise<SharedEvent | undefined> {
  const event = await byToken(ctx, token);
  return event && { ...presentFacts(event, ctx.now), description: event.description };
}

export async function getShared(ctx: Ctx, token: string): Promise<SharedEvent> {
  const event = await findShared(ctx, token);
  if (!event) throw notFound('event');
  return event;
}

/** The link of a link-only date also opens the later dates of its series. Gives the event's id. */
export async function openShareLink(tx: Tx, userId: string, token: string): Promise<string> {
  const event = await byToken(tx, token);
  if (!event) throw notFound('event');
  if (event.visibility === 'link') {
    await sql`
      insert into event_link_holders (user_id, event_id, link_event_id)
      select ${userId}, id, ${event.id} from events
      where id = ${event.id} or (series_id = ${event.seriesId} and starts_at > ${event.startsAt})
      on conflict do nothing
    `.execute(tx.db);
  }
  return event.id;
}
