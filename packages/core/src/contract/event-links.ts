import { z } from 'zod';
import { event, eventFacts } from './events';
import { byId, done, token } from './fields';
import { route } from './route';

const sharedEvent = eventFacts.extend({ description: z.string() });

export type SharedEvent = z.output<typeof sharedEvent>;

const byToken = z.object({ token });

export const eventLinks = {
  shareLink: route({
    method: 'POST',
    path: '/events/:id/share-link',
    summary: 'The link that shows an event to someone who is signed out',
    access: 'member',
    params: byId,
    reply: z.object({ url: z.string() }),
    secret: true,
  }),
  revokeShareLink: route({
    method: 'DELETE',
    path: '/events/:id/share-link',
    summary: 'Stop the current link from working (host only)',
    access: 'member',
    params: byId,
    reply: done,
  }),
  shared: route({
    method: 'GET',
    path: '/shared-events/:token',
    summary: 'The event behind a share link',
    access: 'public',
    params: byToken,
    reply: sharedEvent,
  }),
  openShared: route({
    method: 'POST',
    path: '/shared-events/:token/open',
    summary: 'Open a share link as oneself, which lets one see and join a link-only event',
    access: 'account',
    params: byToken,
    reply: event,
    secret: true,
  }),
  sharedCard: route({
    method: 'GET',
    path: '/shared-events/:token/card.png',
    summary: "The picture in a share link's preview",
    access: 'public',
    params: byToken,
    reply: 'image/png',
  }),
  sharedPage: route({
    method: 'GET',
    path: '/app/s/:token',
    summary: 'The page at a share link: the web app, with preview tags',
    access: 'public',
    params: byToken,
    reply: 'text/html',
  }),
};
