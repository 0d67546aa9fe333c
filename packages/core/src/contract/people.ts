import { z } from 'zod';
import { SPORTS } from '../rules/sports';
import { heldPlans } from './billing';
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

export const personToFollow = person.extend({ myFollow: z.enum(['following', 'requested']).nullable() });

export type PersonToFollow = z.output<typeof personToFollow>;

/** A private profile's bio and sports are empty for those who do not follow it. */
export const profile = personToFollow.extend({
  bio: z.string(),
  sports: z.array(sport),
  createdAt: time,
  isPrivate: z.boolean(),
  followsMe: z.boolean(),
  followerCount: z.int(),
  followingCount: z.int(),
});

const topic = z.enum([
  'events',
  'reminders',
  'messages',
  'comments',
  'likes',
  'follows',
  'training',
  'coaching',
  'clubs',
  'market',
  'wishes',
  'invitations',
]);

/** `auto` follows the device. */
const preferences = z.object({
  units: z.enum(['auto', 'metric', 'imperial']),
  weekStart: z.enum(['auto', 'monday', 'saturday', 'sunday']),
  theme: z.enum(['auto', 'light', 'dark']),
  mutedTopics: setOf(topic).max(topic.options.length),
});

const settingChanges = preferences.extend({ isPrivate: z.boolean(), timeZone }).partial();

export type Topic = z.output<typeof topic>;
export type Preferences = z.output<typeof preferences>;
export type SettingChanges = z.output<typeof settingChanges>;

export type Profile = z.output<typeof profile>;

/** Home is in no reply but its owner's. */
const ownProfile = profile.extend({
  homeName: z.string(),
  homeLat: z.number(),
  homeLng: z.number(),
  timeZone: z.string(),
  ...preferences.shape,
});

export type OwnProfile = z.output<typeof ownProfile>;

const me = z.object({
  id: z.string(),
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  /** Null while two-step sign-in is off. */
  secondFactor: z.object({ recoveryCodesLeft: z.number() }).nullable(),
  isModerator: z.boolean(),
  ...heldPlans.shape,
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
    screened: ['displayName', 'bio'],
    reply: me,
  }),
  saveSettings: route({
    method: 'PATCH',
    path: '/me/settings',
    summary: 'Change privacy, units, week start, theme, time zone or muted notifications',
    access: 'member',
    body: settingChanges,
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
