import { z } from 'zod';
import { byId, done, line, listOf, paging, sport } from './fields';
import { personToFollow, profile } from './people';
import { route } from './route';

const suggestion = personToFollow.extend({
  /** Why they are suggested: an event that both are in, or else a sport that both play. */
  sharedEvent: z.string().nullable(),
  sharedSport: sport.nullable(),
});

export type Suggestion = z.output<typeof suggestion>;

const query = z.object(paging);
const people = listOf(personToFollow);

export const follows = {
  follow: route({
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follow someone, or ask to if their profile is private',
    access: 'member',
    params: byId,
    reply: profile,
  }),
  unfollow: route({
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following, or withdraw a request',
    access: 'member',
    params: byId,
    reply: profile,
  }),
  followers: route({
    method: 'GET',
    path: '/users/:id/followers',
    summary: 'Who follows someone',
    access: 'account',
    params: byId,
    query,
    reply: people,
  }),
  following: route({
    method: 'GET',
    path: '/users/:id/following',
    summary: 'Whom someone follows',
    access: 'account',
    params: byId,
    query,
    reply: people,
  }),
  requests: route({
    method: 'GET',
    path: '/me/follow-requests',
    summary: 'Who has asked to follow',
    access: 'member',
    query,
    reply: people,
  }),
  approve: route({
    method: 'PUT',
    path: '/me/followers/:id',
    summary: 'Approve a follow request',
    access: 'member',
    params: byId,
    reply: done,
  }),
  remove: route({
    method: 'DELETE',
    path: '/me/followers/:id',
    summary: 'Decline a request, or remove a follower',
    access: 'member',
    params: byId,
    reply: done,
  }),
};

export const search = {
  people: route({
    method: 'GET',
    path: '/search/people',
    summary: 'Find people by the start of any word of their name; those one follows come first',
    access: 'account',
    query: z.object({ q: line(0, 100) }),
    reply: people,
  }),
  suggestions: route({
    method: 'GET',
    path: '/suggestions/people',
    summary: 'People to follow, by shared events and sports',
    access: 'member',
    reply: listOf(suggestion),
  }),
};
