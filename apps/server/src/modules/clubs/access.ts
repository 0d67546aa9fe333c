import { ApiError, type ClubRole, notFound, planRequired, type Sport } from '@fieldday/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import type { Clubs } from '../../platform/db/tables.generated';
import { holdsPlan } from '../billing';

/** Ids of the clubs that the viewer belongs to, themselves or as a guardian. */
export const clubsOf = (viewerId: string): RawBuilder<string> =>
  sql`(select club_id from club_members where user_id = ${viewerId} and status = 'active')`;

/** Ids of the clubs whose public posts reach the viewer's feed without being a member. */
export const clubsFollowedBy = (viewerId: string): RawBuilder<string> =>
  sql`(select club_id from club_followers where user_id = ${viewerId})`;

/** The viewer's role in the club whose id is in `column`. Qualify it with its table. */
export const roleIn = (viewerId: string, column = 'clubs.id'): RawBuilder<ClubRole | null> =>
  sql`(select case when (select owner_id from clubs own where own.id = ${sql.ref(column)}) = ${viewerId} then 'owner' when bool_or(is_staff) then 'staff' else 'member' end
    from club_members where club_id = ${sql.ref(column)} and user_id = ${viewerId} and status = 'active' having count(*) > 0)`;

/** The owner's plan covers the club and its staff. */
export const isRunning = (ctx: Ctx): RawBuilder<boolean> => holdsPlan(ctx, 'club', 'clubs.ownerId');

export interface Standing extends Selectable<Clubs> {
  role: ClubRole | null;
  running: boolean;
}

export async function findClub(ctx: Ctx, viewerId: string, clubId: string): Promise<Standing> {
  const club = await ctx.db
    .selectFrom('clubs')
    .selectAll()
    .select([roleIn(viewerId).as('role'), isRunning(ctx).as('running')])
    .where('id', '=', clubId)
    .executeTakeFirst();
  if (!club) throw notFound('club');
  return club;
}

/** Changes to one roster take turns. A club is always locked before its events. */
export async function lockClub(tx: Tx, viewerId: string, clubId: string): Promise<Standing> {
  await tx.db.selectFrom('clubs').select('id').where('id', '=', clubId).forNoKeyUpdate().execute();
  return findClub(tx, viewerId, clubId);
}

const RANKS: Record<ClubRole, number> = { member: 1, staff: 2, owner: 3 };
const ONLY = { member: 'members', staff: 'staff', owner: 'owner' };

export const holdsRole = ({ role }: Pick<Standing, 'role'>, least: ClubRole): boolean =>
  role !== null && RANKS[role] >= RANKS[least];

export function requireRole(club: Standing, least: ClubRole): Standing {
  if (!holdsRole(club, least)) throw new ApiError(403, 'forbidden', `This is for the club's ${ONLY[least]}.`);
  return club;
}

/** For whatever adds to a club or changes it. Reading, exporting, removing and cancelling outlast the plan. */
export function requireRunning(club: Standing): Standing {
  if (!club.running) throw planRequired('club');
  return club;
}

export const lockToManage = async (tx: Tx, viewerId: string, clubId: string): Promise<Standing> =>
  requireRunning(requireRole(await lockClub(tx, viewerId, clubId), 'staff'));

/** Ids of the clubs that have one of these sports. */
export const clubsPlaying = (sports: Sport[]): RawBuilder<string> =>
  sql`(select id from clubs where sports && ${sports})`;
