import { HOUR_MS, invalid, type SessionDetails } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../../platform/context';
import { findClub, holdsRole, listTeams, roster } from '../../clubs';
import type { EventRow } from '../access';
import { isInvited, replyOfEntry } from './invited';

export const replyDeadline = ({
  startsAt,
  replyHours,
}: Pick<EventRow, 'startsAt' | 'replyHours'>): Date | null =>
  replyHours === null ? null : new Date(startsAt.getTime() - replyHours * HOUR_MS);

type Staffing = Pick<EventRow, 'id' | 'startsAt' | 'teamId' | 'coachId' | 'replyHours'>;

/** What members see of a session besides the event. Outsiders get null. */
export async function sessionDetails(
  ctx: Ctx,
  viewerId: string,
  clubId: string,
  event: Staffing,
): Promise<SessionDetails | null> {
  const club = await findClub(ctx, viewerId, clubId);
  if (!club.role) return null;
  const { teamId, coachId, replyHours } = event;
  const { rows } = await sql<SessionDetails['mine'][number] & { isMine: boolean }>`
    select entry.id as member_id, entry.name, entry.is_junior, ${replyOfEntry} as reply, ${isInvited} as invited,
      entry.user_id = ${viewerId} and entry.status = 'active' as is_mine
    from events, ${roster}
    where events.id = ${event.id} and entry.club_id = ${clubId} and (entry.user_id = ${viewerId} or entry.id = ${coachId})
    order by entry.is_junior, entry.search_key`.execute(ctx.db);
  return {
    teamId,
    teamName:
      (teamId && (await listTeams(ctx, viewerId, clubId)).find(({ id }) => id === teamId)?.name) ?? null,
    coachId,
    coachName: rows.find(({ memberId, isJunior }) => memberId === coachId && !isJunior)?.name ?? null,
    replyHours,
    replyBy: replyDeadline(event)?.toISOString() ?? null,
    canManage: holdsRole(club, 'staff'),
    readOnly: !club.running,
    mine: rows.filter(({ isMine }) => isMine),
  };
}

interface Asked {
  visibility?: EventRow['visibility'] | undefined;
  isPro?: boolean | undefined;
  teamId?: string | null | undefined;
  coachId?: string | null | undefined;
  replyHours?: number | null | undefined;
}

/** Refuses what only a club session can have on any other event, and the reverse. */
export async function checkClubFields(
  ctx: Ctx,
  viewerId: string,
  clubId: string | null | undefined,
  { visibility, isPro, teamId, coachId, replyHours }: Asked,
): Promise<void> {
  if (!clubId) {
    if (visibility === 'club' || (teamId ?? coachId ?? replyHours ?? null) !== null)
      throw invalid({
        clubId: 'Only a club session has a team, a coach, a deadline or members to keep it to.',
      });
    return;
  }
  if (visibility === 'link')
    throw invalid({ visibility: 'A session is for members (club) or for everyone (public).' });
  if (isPro) throw invalid({ isPro: 'A club session cannot be promoted.' });
  if (teamId && !(await listTeams(ctx, viewerId, clubId)).some(({ id }) => id === teamId))
    throw invalid({ teamId: "Choose one of the club's teams." });
  const adults = ctx.db
    .selectFrom(roster)
    .select('id')
    .where('clubId', '=', clubId)
    .where('status', '=', 'active')
    .where('isJunior', '=', false);
  if (coachId && !(await adults.where('id', '=', coachId).executeTakeFirst()))
    throw invalid({ coachId: 'Choose an adult from the roster.' });
}
