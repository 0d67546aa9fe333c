import { z } from 'zod';
import { SPORTS } from '../rules/sports';
import {
  byId,
  done,
  lat,
  line,
  listOf,
  lng,
  paging,
  paragraphs,
  setOf,
  sport,
  time,
  timeZone,
} from './fields';
import { mediaKey } from './media';
import { route } from './route';

export const MINIMUM_AGE = 16;

/** How someone appears inside another record. */
export const person = z.object({ id: z.string(), displayName: z.string(), avatarUrl: z.string().nullable() });

export type Person = z.output<typeof person>;

const profile = person.extend({ bio: z.string(), sports: z.array(sport), createdAt: time });

export type Profile = z.output<typeof profile>;

/** Home is in no reply but its owner's. */
const ownProfile = profile.extend({
  homeName: z.string(),
  homeLat: z.number(),
  homeLng: z.number(),
  timeZone: z.string(),
});

export type OwnProfile = z.output<typeof ownProfile>;

const me = z.object({
  id: z.string(),
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  /** Null until onboarding is done. */
  profile: ownProfile.nullable(),
});

export type Me = z.output<typeof me>;

const profileInput = z.object({
  displayName: line(2, 40),
  sports: setOf(sport).max(SPORTS.length),
  homeLat: lat,
  homeLng: lng,
  timeZone,
  homeName: line(0, 120).optional(),
  bio: paragraphs(300).optional(),
  avatarKey: mediaKey.nullable().optional(),
  ageConfirmed: z.literal(true, `Fieldday is for people aged ${MINIMUM_AGE} and over.`).optional(),
});

export type ProfileInput = z.output<typeof profileInput>;

export const people = {
  me: route({ method: 'GET', path: '/me', summary: "One's own account", access: 'account', reply: me }),
  saveProfile: route({
    method: 'PUT',
    path: '/me/profile',
    summary: "Create or change one's profile; optional fields that are left out keep their value",
    access: 'account',
    body: profileInput,
    reply: me,
  }),
  get: route({
    method: 'GET',
    path: '/users/:id',
    summary: "Someone's profile",
    access: 'account',
    params: byId,
    reply: profile,
  }),
  block: route({
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Hide two people from each other',
    access: 'member',
    params: byId,
    reply: done,
  }),
  unblock: route({
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Lift a block',
    access: 'member',
    params: byId,
    reply: done,
  }),
  blocked: route({
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people one has blocked',
    access: 'account',
    query: z.object(paging),
    reply: listOf(person),
  }),
};
