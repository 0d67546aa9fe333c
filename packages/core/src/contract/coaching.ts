import { z } from 'zod';
import {
  byId,
  calendarDay,
  done,
  email,
  lat,
  line,
  listOf,
  lng,
  paragraphs,
  setOf,
  sport,
  time,
} from './fields';
import { person } from './people';
import { placeName } from './places';
import { scheduledSession } from './plan';
import { route } from './route';

const code = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{6}$/, 'A code has six letters and digits.');

const invite = z.object({
  id: z.string(),
  code: z.string(),
  url: z.string(),
  label: z.string(),
  expiresAt: time,
});

const invitee = z.object({
  label: line(0, 60).default('').describe("Whom it is for, for the coach's own list"),
  email: email.optional().describe('Gets the link by mail, if this server sends mail'),
});

const assignedSession = scheduledSession.pick({
  id: true,
  userId: true,
  day: true,
  title: true,
  status: true,
});

const weekday = z.int().min(1).max(7);

const client = z.object({
  userId: z.string(),
  person,
  status: z.literal('active'),
  since: time,
  threadId: z.string(),
  /** Done against done and missed, of this coach's sessions in the last 28 days. */
  adherencePercent: z.int(),
  done: z.int(),
  missed: z.int(),
  /** Whether each of those was done, oldest first. */
  recent: z.array(z.boolean()),
  lastActivityAt: time.nullable(),
  unreadCount: z.int(),
  checkInWeekday: z.int().nullable(),
  attention: z.array(z.enum(['message', 'check_in', 'missing_sessions', 'quiet', 'nothing_planned'])),
});

export const myCoach = z.object({ coach: person, since: time, threadId: z.string() });

const note = z.object({ id: z.string(), text: z.string(), createdAt: time });
const noteFields = z.object({ text: paragraphs(5000, 1) });

const coachFields = z.object({
  headline: line(3, 80),
  about: paragraphs(2000).default(''),
  specialities: setOf(line(2, 40)).max(10, 'Name at most ten.').default([]),
  sports: setOf(sport).min(1, 'Choose a sport.').max(10, 'Choose at most ten sports.'),
  lat,
  lng,
  placeName,
});

export const coachPin = z.object({
  id: z.string(),
  person,
  headline: z.string(),
  sports: z.array(sport),
  lat: z.number(),
  lng: z.number(),
  placeName: z.string(),
});

const coachProfile = coachPin.extend({ about: z.string(), specialities: z.array(z.string()) });

export type Invite = z.output<typeof invite>;
export type Invitee = z.output<typeof invitee>;
export type AssignedSession = z.output<typeof assignedSession>;
export type CoachedClient = z.output<typeof client>;
export type Attention = CoachedClient['attention'][number];
export type MyCoach = z.output<typeof myCoach>;
export type CoachNote = z.output<typeof note>;
export type CoachFields = z.output<typeof coachFields>;
export type CoachPin = z.output<typeof coachPin>;
export type CoachProfile = z.output<typeof coachProfile>;

export const coaching = {
  invite: route({
    method: 'POST',
    path: '/coaching/invites',
    summary: 'Make a code that one client can use within seven days (Pro)',
    access: 'member',
    body: invitee.pick({ label: true }),
    reply: invite,
    secret: true,
  }),
  inviteMany: route({
    method: 'POST',
    path: '/coaching/invites/many',
    summary: 'Make a code for each of several people, and mail it to those with an address (Pro)',
    access: 'member',
    body: z.object({
      people: z.array(invitee).min(1, 'Name someone.').max(100, 'Invite at most 100 people at a time.'),
    }),
    reply: listOf(invite),
    secret: true,
  }),
  invites: route({
    method: 'GET',
    path: '/coaching/invites',
    summary: "One's open invites (Pro)",
    access: 'member',
    reply: listOf(invite),
  }),
  revokeInvite: route({
    method: 'DELETE',
    path: '/coaching/invites/:id',
    summary: 'Stop a code from working',
    access: 'member',
    params: byId,
    reply: done,
  }),
  previewInvite: route({
    method: 'POST',
    path: '/coaching/invites/preview',
    summary: 'Whose code this is, before agreeing',
    access: 'member',
    body: z.object({ code }),
    reply: z.object({ coach: person }),
    secret: true,
  }),
  redeem: route({
    method: 'POST',
    path: '/coaching/invites/redeem',
    summary: "Become a coach's client, which shares one's training with them",
    access: 'member',
    body: z.object({ code }),
    reply: myCoach,
    secret: true,
  }),
  clients: route({
    method: 'GET',
    path: '/coaching/clients',
    summary: "All of one's clients, first those who need attention (Pro)",
    access: 'member',
    reply: listOf(client),
  }),
  week: route({
    method: 'GET',
    path: '/coaching/week',
    summary: 'The sessions that one assigned for seven days, of all clients (Pro)',
    access: 'member',
    query: z.object({ from: calendarDay }),
    reply: listOf(assignedSession),
  }),
  client: route({
    method: 'GET',
    path: '/coaching/clients/:id',
    summary: 'One client (Pro)',
    access: 'member',
    params: byId,
    reply: client,
  }),
  editClient: route({
    method: 'PATCH',
    path: '/coaching/clients/:id',
    summary: "Set the weekday of a client's check-in, or none (Pro)",
    access: 'member',
    params: byId,
    body: z.object({ checkInWeekday: weekday.nullable() }),
    reply: client,
  }),
  endClient: route({
    method: 'DELETE',
    path: '/coaching/clients/:id',
    summary: 'Stop coaching someone',
    access: 'member',
    params: byId,
    reply: done,
  }),
  leaveCoach: route({
    method: 'DELETE',
    path: '/me/coach',
    summary: "Leave one's coach, which ends their access",
    access: 'member',
    reply: done,
  }),
  notes: route({
    method: 'GET',
    path: '/coaching/clients/:id/notes',
    summary: "The coach's own notes on a client, newest first (Pro)",
    access: 'member',
    params: byId,
    reply: listOf(note),
  }),
  addNote: route({
    method: 'POST',
    path: '/coaching/clients/:id/notes',
    summary: 'Add a note (Pro)',
    access: 'member',
    params: byId,
    body: noteFields,
    reply: note,
  }),
  editNote: route({
    method: 'PUT',
    path: '/coaching/notes/:id',
    summary: 'Change a note (Pro)',
    access: 'member',
    params: byId,
    body: noteFields,
    reply: note,
  }),
  deleteNote: route({
    method: 'DELETE',
    path: '/coaching/notes/:id',
    summary: 'Delete a note (Pro)',
    access: 'member',
    params: byId,
    reply: done,
  }),
  profile: route({
    method: 'GET',
    path: '/users/:id/coach-profile',
    summary: "Someone's public profile as a coach, if they have one",
    access: 'account',
    params: byId,
    reply: z.object({ profile: coachProfile.nullable() }),
  }),
  saveProfile: route({
    method: 'PUT',
    path: '/me/coach-profile',
    summary: 'Show oneself as a coach, with a pin at a place of choice (Pro)',
    access: 'member',
    body: coachFields,
    screened: ['headline', 'about', 'specialities', 'placeName'],
    reply: coachProfile,
  }),
  deleteProfile: route({
    method: 'DELETE',
    path: '/me/coach-profile',
    summary: "Take one's coach profile and pin down",
    access: 'member',
    reply: done,
  }),
};
