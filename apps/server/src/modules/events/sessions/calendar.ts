import {
  addDays,
  type ClubSession,
  daysBetween,
  type EventFacts,
  instantOf,
  invalid,
  MAX_SEASON_DAYS,
  type Season,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../../platform/context';
import { tooLarge } from '../../../platform/http/bytes';
import { isSuspended } from '../../accounts';
import { findClub, type Standing } from '../../clubs';
import { eventVisibleTo } from '../access';
import { factsJson, selectSummaries } from '../queries';

const MAX_SESSIONS = 5000;
const ON_PUBLIC_PAGE = 10;

/** A team's calendar also has what is for the whole club, unless `teams` is `exact`. */
export function inSeason(
  { id, timeZone }: Standing,
  { from, to, teamId }: Season,
  teams?: 'exact',
): RawBuilder<boolean> {
  if (to < from || daysBetween(from, to) > MAX_SEASON_DAYS)
    throw invalid({ to: `Choose a last day up to ${MAX_SEASON_DAYS} days after the first.` });
  const team = teamId ? sql`and (team_id = ${teamId} ${teams ? sql`` : sql`or team_id is null`})` : sql``;
  return sql`(events.club_id = ${id} and starts_at >= ${instantOf(timeZone, from)} and starts_at < ${instantOf(timeZone, addDays(to, 1))} ${team})`;
}

export async function listSessions(
  ctx: Ctx,
  viewerId: string,
  clubId: string,
  season: Season,
): Promise<ClubSession[]> {
  const club = await findClub(ctx, viewerId, clubId);
  const rows = await selectSummaries(ctx, viewerId)
    .select(['teamId', 'coachId'])
    .where(inSeason(club, club.role ? season : { ...season, teamId: undefined }))
    .where(eventVisibleTo(viewerId))
    .orderBy('startsAt')
    .orderBy('events.id')
    .limit(MAX_SESSIONS + 1)
    .execute();
  if (rows.length > MAX_SESSIONS)
    throw tooLarge(`These days hold over ${MAX_SESSIONS.toLocaleString('en')} sessions. Ask for fewer.`);
  return rows.map((row) => ({
    ...row.summary,
    teamId: club.role && row.teamId,
    coachId: club.role && row.coachId,
  }));
}

export async function publishedSessions(ctx: Ctx, clubId: string): Promise<EventFacts[]> {
  const rows = await ctx.db
    .selectFrom('events')
    .select(factsJson(ctx).as('facts'))
    .where('clubId', '=', clubId)
    .where('startsAt', '>', ctx.now)
    .where('visibility', '=', 'public')
    .where('cancelledAt', 'is', null)
    .where(sql<boolean>`not ${isSuspended('events.hostId')}`)
    .orderBy('startsAt')
    .limit(ON_PUBLIC_PAGE)
    .execute();
  return rows.map(({ facts }) => facts);
}
