import { z } from 'zod';
import { MAX_POLL_OPTIONS, post } from './feed';
import { byId, listOf, paging, setOf } from './fields';
import { personToFollow } from './people';
import { route } from './route';

const choice = z
  .int()
  .min(0)
  .max(MAX_POLL_OPTIONS - 1)
  .describe("An answer's place in the poll, from 0");
const clubPostChanges = z.object({ pinned: z.boolean().optional(), pollClosed: z.boolean().optional() });

export type ClubPostChanges = z.output<typeof clubPostChanges>;

export const clubPosts = {
  list: route({
    method: 'GET',
    path: '/clubs/:id/posts',
    summary: "A club's pinned posts, then the rest, newest first. Outsiders get the public ones",
    access: 'account',
    params: byId,
    query: z.object(paging),
    reply: listOf(post),
  }),
  manage: route({
    method: 'PATCH',
    path: '/club-posts/:id',
    summary: "Pin a club's post, or close its poll (staff)",
    access: 'member',
    params: byId,
    body: clubPostChanges,
    reply: post,
  }),
  vote: route({
    method: 'PUT',
    path: '/posts/:id/vote',
    summary: "Answer a club's poll, replacing any earlier answer (members)",
    access: 'member',
    params: byId,
    body: z.object({ choices: setOf(choice).max(MAX_POLL_OPTIONS) }),
    reply: post,
  }),
  voters: route({
    method: 'GET',
    path: '/posts/:id/votes',
    summary: 'Who chose an answer (staff)',
    access: 'account',
    params: byId,
    query: z.object({ ...paging, choice: choice.default(0) }),
    reply: listOf(personToFollow),
  }),
};
