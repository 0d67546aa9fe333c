import { z } from 'zod';
import { clubFacts, MAX_CLUB_MEMBERS } from './clubs';
import { event, eventFacts, eventSummary, sessionReply } from './events';
import { byId, calendarDay, done, id, instant, listOf, time, token } from './fields';
import { route } from './route';

/** The longest stretch that one request covers. */
export const MAX_SEASON_DAYS = 400;

/** How long before a session its register can be taken. */
export const REGISTER_OPENS_HOURS = 24;

const season = z.object({
  from: calendarDay,
  to: calendarDay.describe('Included, at the club'),
  teamId: id.optional(),
});

/** For outsiders, team and coach are null. */
const clubSession = eventSummary.extend({ teamId: z.string().nullable(), coachId: z.string().nullable() });

const answer = z.object({
  /** The roster entry's id, or a taster's user id. */
  id: z.string(),
  name: z.string(),
  avatarUrl: z.string().nullable(),
  kind: z.enum(['member', 'junior', 'taster']),
  reply: sessionReply,
  /** For staff: what the register says. */
  present: z.boolean().nullable(),
  /** For staff: whom to call. For a junior without an emergency contact, the guardian. */
  emergency: z.object({ name: z.string(), phone: z.string() }).nullable(),
});

const counts = { present: z.int(), marked: z.int() };
const named = z.object({ id: z.string(), name: z.string(), ...counts });

const attendance = z.object({
  weeks: z.array(z.object({ day: z.string().describe('Its first day'), ...counts })),
  teams: z.array(named),
  members: z.array(named),
});

const mailedReply = z.object({
  clubName: z.string(),
  name: z.string(),
  event: eventFacts.extend({ description: z.string() }),
  reply: sessionReply,
  replyBy: time.nullable(),
  /** Null for someone with an account, who chooses in the app. */
  wantsMail: z.boolean().nullable(),
});

const register = z.object({
  marks: z.array(z.object({ memberId: id, present: z.boolean().nullable() })).max(MAX_CLUB_MEMBERS),
  takenAt: instant.optional().describe('When it was taken offline. The later mark stands'),
});

export type Season = z.output<typeof season>;
export type ClubSession = z.output<typeof clubSession>;
export type SessionAnswer = z.output<typeof answer>;
export type Attendance = z.output<typeof attendance>;
export type MailedReply = z.output<typeof mailedReply>;
export type Register = z.output<typeof register>;

const byToken = { access: 'public', params: z.object({ token }), reply: mailedReply } as const;

export const clubSessions = {
  page: route({
    method: 'GET',
    path: '/clubs/:id/page',
    summary: "A club's public page, with its next published sessions. It names nobody",
    access: 'public',
    params: byId,
    reply: clubFacts.extend({ sessions: z.array(eventFacts) }),
  }),
  list: route({
    method: 'GET',
    path: '/clubs/:id/sessions',
    summary: "A club's calendar. Outsiders get the published sessions",
    access: 'account',
    params: byId,
    query: season,
    reply: listOf(clubSession),
  }),
  answers: route({
    method: 'GET',
    path: '/events/:id/replies',
    summary:
      "Who is going to a club session, who is not, and who has not answered (members; others' juniors only for staff)",
    access: 'member',
    params: byId,
    reply: listOf(answer),
  }),
  reply: route({
    method: 'PUT',
    path: '/events/:id/replies/:memberId',
    summary: "Reply for oneself or one's junior; staff reply for anyone, also after the deadline",
    access: 'member',
    params: byId.extend({ memberId: id }),
    body: z.object({ going: z.boolean() }),
    reply: event,
  }),
  remind: route({
    method: 'POST',
    path: '/events/:id/remind',
    summary: 'Remind those who have not answered (staff)',
    access: 'member',
    params: byId,
    reply: z.object({ count: z.int() }),
  }),
  mailed: route({
    method: 'GET',
    path: '/replies/:token',
    summary: "The session behind a mail's reply link. Reading it changes nothing",
    ...byToken,
  }),
  replyByMail: route({
    method: 'PUT',
    path: '/replies/:token',
    summary: "Reply from a mail's link, or stop the club's mails",
    ...byToken,
    body: z.object({ going: z.boolean().optional(), wantsMail: z.boolean().optional() }),
  }),
  takeRegister: route({
    method: 'PATCH',
    path: '/events/:id/register',
    summary: 'Mark members present or absent (staff)',
    access: 'member',
    params: byId,
    body: register,
    maxBytes: 1_000_000,
    reply: done,
  }),
  attendance: route({
    method: 'GET',
    path: '/clubs/:id/attendance',
    summary: 'Attendance by week, team and member (staff)',
    access: 'member',
    params: byId,
    query: season.extend({
      firstWeekday: z.int().min(1).max(7).default(1).describe('1 is Monday, 7 is Sunday'),
    }),
    reply: attendance,
  }),
  attendanceFile: route({
    method: 'GET',
    path: '/clubs/:id/attendance.csv',
    summary: 'The registers as a table of members by sessions (staff)',
    access: 'member',
    params: byId,
    query: season,
    reply: 'text/csv',
  }),
};
