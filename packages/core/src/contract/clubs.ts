import { z } from 'zod';
import { thread } from './chat';
import { clubBadge } from './club-badge';
import {
  byId,
  calendarDay,
  done,
  email,
  id,
  lat,
  line,
  listOf,
  lng,
  paging,
  paragraphs,
  setOf,
  sport,
  token,
} from './fields';
import { mediaKey } from './media';
import { route } from './route';

export const MAX_CLUB_MEMBERS = 10_000;
export const MAX_TEAMS = 100;

const visibility = z.enum(['public', 'approval']).describe('Whether anyone may join, or staff approve each');
const role = z.enum(['owner', 'staff', 'member']);
const status = z.enum(['pending', 'active', 'removed']);

export type ClubVisibility = z.output<typeof visibility>;
export type ClubRole = z.output<typeof role>;
export type MemberStatus = z.output<typeof status>;

export const clubFields = z.object({
  name: line(2, 80),
  description: paragraphs(2000),
  sports: setOf(sport).min(1, 'Choose a sport.').max(10, 'Choose at most 10 sports.'),
  lat,
  lng,
  address: line(1, 200),
  visibility,
  logoKey: mediaKey.nullable(),
});

const newClub = clubFields
  .partial({ description: true, logoKey: true })
  .extend({ visibility: visibility.default('approval') });
const clubChanges = clubFields.partial();

export const clubSummary = clubBadge.extend({
  sports: z.array(sport),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  visibility,
  /** `invited`: the roster has one's verified address, and joining takes those entries over. */
  myStatus: z.enum([...status.options, 'invited']).nullable(),
  myRole: role.nullable(),
});

export const clubFacts = clubSummary.omit({ myStatus: true, myRole: true }).extend({
  description: z.string(),
  timeZone: z.string(),
  memberCount: z.int(),
});

const team = z.object({ id: z.string(), name: z.string(), memberCount: z.int(), mine: z.boolean() });

const club = clubSummary.extend({
  ...clubFacts.shape,
  followerCount: z.int(),
  following: z.boolean(),
  /** The owner's plan has ended. */
  readOnly: z.boolean(),
  /** Empty for outsiders. */
  teams: z.array(team),
  /** For staff: how many ask to join. */
  pendingCount: z.int(),
  /** The viewer belongs through juniors alone, and may also join as themselves. */
  guardianOnly: z.boolean(),
  /** Entries with the viewer's address that joining would take over. */
  invitedNames: z.array(z.string()),
});

/** What only staff see. */
export const memberContact = z.object({
  email: email.or(z.literal('')).describe("For a junior, the guardian's"),
  phone: line(0, 40),
  birthDate: calendarDay.or(z.literal('')),
  memberNumber: line(0, 40),
  guardianName: line(0, 80),
  emergencyName: line(0, 80),
  emergencyPhone: line(0, 40),
});

export const memberFields = memberContact.extend({
  name: line(1, 80),
  isJunior: z.boolean(),
  teamIds: setOf(id).max(MAX_TEAMS),
});

const newMember = memberFields.partial().required({ name: true });
const memberChanges = memberFields.partial().extend({
  status: z.enum(['active', 'removed']).optional(),
  role: z.enum(['staff', 'member']).optional().describe('Only the owner sets it'),
});

const member = z.object({
  id: z.string(),
  name: z.string(),
  /** Null for a junior, and for someone without an account. */
  userId: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  isJunior: z.boolean(),
  /** An account answers for this entry: its own, or a guardian's. */
  hasAccount: z.boolean(),
  role,
  status,
  teamIds: z.array(z.string()),
  contact: z
    .object(
      Object.fromEntries(memberContact.keyof().options.map((key) => [key, z.string()])) as Record<
        keyof typeof memberContact.shape,
        z.ZodString
      >,
    )
    .nullable(),
});

export const teamFields = z.object({ name: line(1, 60) });

export type NewClub = z.output<typeof newClub>;
export type ClubChanges = z.output<typeof clubChanges>;
export type ClubSummary = z.output<typeof clubSummary>;
export type ClubFacts = z.output<typeof clubFacts>;
export type Club = z.output<typeof club>;
export type Team = z.output<typeof team>;
export type Member = z.output<typeof member>;
export type NewMember = z.output<typeof newMember>;
export type MemberChanges = z.output<typeof memberChanges>;

const screened = ['name', 'description', 'address'];
const ofClub = { access: 'member', params: byId } as const;

export const clubs = {
  create: route({
    method: 'POST',
    path: '/clubs',
    summary: 'Found a club (Club plan)',
    access: 'member',
    body: newClub,
    screened,
    reply: club,
  }),
  search: route({
    method: 'GET',
    path: '/clubs',
    summary: 'Find clubs by name; with no name, the nearest',
    access: 'account',
    query: z.object({ q: line(0, 100).default(''), lat: lat.optional(), lng: lng.optional() }),
    reply: listOf(clubSummary),
  }),
  mine: route({
    method: 'GET',
    path: '/me/clubs',
    summary: 'Clubs that one belongs to, is invited to, asked to join or follows',
    access: 'account',
    reply: listOf(clubSummary),
  }),
  get: route({
    method: 'GET',
    path: '/clubs/:id',
    summary: 'One club',
    access: 'account',
    params: byId,
    reply: club,
  }),
  edit: route({
    method: 'PATCH',
    path: '/clubs/:id',
    summary: "Change a club's profile (staff)",
    ...ofClub,
    body: clubChanges,
    screened,
    reply: club,
  }),
  delete: route({
    method: 'DELETE',
    path: '/clubs/:id',
    summary: 'Delete a club with its roster, sessions and posts (owner)',
    ...ofClub,
    reply: done,
  }),
  handOver: route({
    method: 'PUT',
    path: '/clubs/:id/owner',
    summary: 'Hand the club to a member, whose plan then covers it (owner)',
    ...ofClub,
    body: z.object({ memberId: id }),
    reply: club,
  }),
  follow: route({
    method: 'PUT',
    path: '/clubs/:id/follow',
    summary: "Get a club's public posts in the feed",
    ...ofClub,
    reply: club,
  }),
  unfollow: route({
    method: 'DELETE',
    path: '/clubs/:id/follow',
    summary: 'Stop following a club',
    ...ofClub,
    reply: club,
  }),
  join: route({
    method: 'POST',
    path: '/clubs/:id/join',
    summary: 'Join a club or ask to, for oneself or for a junior',
    ...ofClub,
    body: z.object({ inviteToken: token.optional(), juniorName: line(1, 80).optional() }),
    screened: ['juniorName'],
    reply: club,
    secret: true,
  }),
  leave: route({
    method: 'POST',
    path: '/clubs/:id/leave',
    summary: "Leave with one's juniors, take a request back, or decline an invitation",
    ...ofClub,
    reply: club,
  }),
  inviteLink: route({
    method: 'POST',
    path: '/clubs/:id/invite-link',
    summary: 'The link that lets people join without approval (staff)',
    ...ofClub,
    reply: z.object({ url: z.string() }),
    secret: true,
  }),
  revokeInviteLink: route({
    method: 'DELETE',
    path: '/clubs/:id/invite-link',
    summary: 'Stop the current invite link from working (staff)',
    ...ofClub,
    reply: done,
  }),
  members: route({
    method: 'GET',
    path: '/clubs/:id/members',
    summary: 'The roster by name. Only staff get contact details, juniors, and those pending or removed',
    ...ofClub,
    query: z.object({
      ...paging,
      q: line(0, 100).optional(),
      teamId: id.optional(),
      status: status.default('active'),
      staff: z.boolean().optional().describe('Only staff'),
    }),
    reply: listOf(member),
  }),
  addMember: route({
    method: 'POST',
    path: '/clubs/:id/members',
    summary: 'Put someone on the roster, and invite them by mail (staff)',
    ...ofClub,
    body: newMember,
    screened: ['name'],
    reply: member,
  }),
  editMember: route({
    method: 'PATCH',
    path: '/club-members/:id',
    summary: 'Change, approve, remove or restore an entry (staff)',
    ...ofClub,
    body: memberChanges,
    screened: ['name'],
    reply: member,
  }),
  deleteMember: route({
    method: 'DELETE',
    path: '/club-members/:id',
    summary: 'Erase an entry with its attendance (staff)',
    ...ofClub,
    reply: done,
  }),
  addTeam: route({
    method: 'POST',
    path: '/clubs/:id/teams',
    summary: 'Add a team (staff)',
    ...ofClub,
    body: teamFields,
    screened: ['name'],
    reply: team,
  }),
  renameTeam: route({
    method: 'PATCH',
    path: '/teams/:id',
    summary: 'Rename a team (staff)',
    ...ofClub,
    body: teamFields,
    screened: ['name'],
    reply: done,
  }),
  deleteTeam: route({
    method: 'DELETE',
    path: '/teams/:id',
    summary: 'Delete a team that has no coming sessions, with its chat (staff)',
    ...ofClub,
    reply: done,
  }),
  teamChat: route({
    method: 'POST',
    path: '/teams/:id/thread',
    summary: "Open a team's chat, which is for its members, their guardians and staff",
    ...ofClub,
    reply: thread,
  }),
};
