import { z } from 'zod';
import { clubBadge } from './club-badge';
import { byId, done, id, lat, line, listOf, lng, paragraphs, setOf, sport, token } from './fields';
import { mediaKey } from './media';
import { route } from './route';

export const MAX_CLUB_MEMBERS = 10_000;
export const MAX_TEAMS = 100;

const visibility = z.enum(['public', 'approval']).describe('Whether anyone may join, or staff approve each');
export const clubRole = z.enum(['owner', 'staff', 'member']);
export const memberStatus = z.enum(['pending', 'active', 'removed']);

export type ClubVisibility = z.output<typeof visibility>;
export type ClubRole = z.output<typeof clubRole>;
export type MemberStatus = z.output<typeof memberStatus>;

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
  myStatus: z.enum([...memberStatus.options, 'invited']).nullable(),
  myRole: clubRole.nullable(),
});

export const clubFacts = clubSummary.omit({ myStatus: true, myRole: true }).extend({
  description: z.string(),
  timeZone: z.string(),
  memberCount: z.int(),
});

export const team = z.object({ id: z.string(), name: z.string(), memberCount: z.int(), mine: z.boolean() });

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

export type NewClub = z.output<typeof newClub>;
export type ClubChanges = z.output<typeof clubChanges>;
export type ClubSummary = z.output<typeof clubSummary>;
export type ClubFacts = z.output<typeof clubFacts>;
export type Club = z.output<typeof club>;
export type Team = z.output<typeof team>;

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
};
