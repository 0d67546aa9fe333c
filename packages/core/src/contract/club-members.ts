import { z } from 'zod';
import { thread } from './chat';
import { clubRole, MAX_TEAMS, memberStatus, team } from './clubs';
import { byId, calendarDay, done, email, id, line, listOf, paging, setOf } from './fields';
import { route } from './route';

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
  role: clubRole,
  status: memberStatus,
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

export type Member = z.output<typeof member>;
export type NewMember = z.output<typeof newMember>;
export type MemberChanges = z.output<typeof memberChanges>;

const ofClub = { access: 'member', params: byId } as const;

export const clubMembers = {
  members: route({
    method: 'GET',
    path: '/clubs/:id/members',
    summary: 'The roster by name. Only staff get contact details, juniors, and those pending or removed',
    ...ofClub,
    query: z.object({
      ...paging,
      q: line(0, 100).optional(),
      teamId: id.optional(),
      status: memberStatus.default('active'),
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
