import { contract, type EventDetail } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { type Endpoint, ok, read, write } from '../../platform/http/endpoint';
import { webPage } from '../../platform/http/web-app';
import { getThread } from '../chat';
import { calendarFile } from './calendar';
import { cancelEvent } from './cancel';
import { openEventThread } from './chat';
import { createEvent } from './create';
import { getEvent, listParticipants } from './detail';
import { editEvent } from './edit';
import { listDates, listMyEvents } from './lists';
import { joinEvent, leaveEvent } from './seats';
import { drawShareCard, previewOf } from './share-card';
import { findShared, getShared, openShareLink, revokeShareLink, shareLink } from './share-links';

const { events } = contract;

type Change<Body> = (tx: Tx, viewerId: string, eventId: string, body: Body) => Promise<void>;

/** Each change to an event answers with the event as it then stands. */
function thenShow<Body>(change: Change<Body>) {
  return async (
    tx: Tx,
    call: { viewer: { id: string }; params: { id: string }; body: Body },
  ): Promise<EventDetail> => {
    await change(tx, call.viewer.id, call.params.id, call.body);
    return getEvent(tx, call.viewer.id, call.params.id);
  };
}

/** What higher modules do about an event, in the same transaction. */
export interface EventEffects {
  /** It was created, or changed in what it is, when, where or for whom. */
  onListed(tx: Tx, eventId: string): Promise<void>;
}

const LISTED_BY = ['sports', 'level', 'startsAt', 'lat', 'lng', 'visibility'];

export const endpoints = (effects: EventEffects): Endpoint[] => [
  write(events.create, async (tx, { viewer, body }) => {
    const id = await createEvent(tx, viewer.id, body);
    await effects.onListed(tx, id);
    return getEvent(tx, viewer.id, id);
  }),
  write(
    events.edit,
    thenShow(async (tx, viewerId, id, changes) => {
      await editEvent(tx, viewerId, id, changes);
      if (LISTED_BY.some((field) => field in changes)) await effects.onListed(tx, id);
    }),
  ),
  write(events.cancel, thenShow(cancelEvent)),
  write(events.join, thenShow(joinEvent)),
  write(events.leave, thenShow(leaveEvent)),

  write(contract.chat.openForEvent, async (tx, { viewer, params }) =>
    getThread(tx, viewer.id, await openEventThread(tx, viewer.id, params.id)),
  ),

  read(events.get, (ctx, { viewer, params }) => getEvent(ctx, viewer.id, params.id)),
  read(events.participants, (ctx, { viewer, params, query }) =>
    listParticipants(ctx, viewer.id, params.id, query),
  ),
  read(events.dates, (ctx, { viewer, params, query }) => listDates(ctx, viewer.id, params.id, query)),
  read(events.mine, (ctx, { viewer, query }) => listMyEvents(ctx, viewer.id, query.when, query)),
  read(events.calendar, async (ctx, { viewer, params }) => ({
    content: await calendarFile(ctx, viewer.id, params.id),
    headers: { 'content-disposition': 'attachment; filename="event.ics"' },
  })),

  write(events.shareLink, async (tx, { viewer, params }) => ({
    url: await shareLink(tx, viewer.id, params.id),
  })),
  write(events.revokeShareLink, async (tx, { viewer, params }) => {
    await revokeShareLink(tx, viewer.id, params.id);
    return ok();
  }),
  write(events.openShared, async (tx, { viewer, params }) =>
    getEvent(tx, viewer.id, await openShareLink(tx, viewer.id, params.token)),
  ),
  read(events.shared, (ctx, { params }) => getShared(ctx, params.token)),
  read(events.sharedCard, async (ctx, { params }) => ({
    content: await drawShareCard(await getShared(ctx, params.token)),
    headers: { 'cache-control': 'public, max-age=300' },
  })),
  read(events.sharedPage, async (ctx, { params }) => {
    const event = await findShared(ctx, params.token);
    return { content: await webPage(event && previewOf(ctx, event, params.token)) };
  }),
];
