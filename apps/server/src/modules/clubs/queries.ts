import {
  type Club,
  type ClubBadge,
  type ClubFacts,
  type ClubSummary,
  type LatLng,
  notFound,
  searchKey,
} from '@fieldday/core';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { jsonRow } from '../../platform/db/json';
import type { DB } from '../../platform/db/tables.generated';
import { hasWordsStarting } from '../../platform/db/words';
import type { MapLayer } from '../../platform/map-layer';
import { pictureUrl, pictureUrlIn } from '../media';
import { clubsFollowedBy, findClub, holdsRole, isRunning, roleIn } from './access';
import { listTeams } from './teams';
import { awaits, entriesWaitingFor } from './waiting';

const RESULTS = 20;

/** The club whose id is in `column`, if any. */
export function badgeOf(ctx: Ctx, column: string): RawBuilder<ClubBadge | null> {
  const badge = jsonRow<ClubBadge>(
    { id: 'c.id', name: 'c.name', logoUrl: pictureUrlIn(ctx, 'c.logoKey') },
    sql`from clubs c where c.id = ${sql.ref(column)}`,
  );
  return sql`case when ${sql.ref(column)} is not null then ${badge} end`;
}

const statusIn = (viewerId: string): RawBuilder<ClubSummary['myStatus']> =>
  sql`(select state from (
    select status as state from club_members where club_id = clubs.id and user_id = ${viewerId}
    union all select 'invited' from club_members where club_id = clubs.id and ${awaits(viewerId)}
  ) as mine order by array_position(array['active', 'invited', 'pending', 'removed'], state) limit 1)`;

const FACTS = ['id', 'name', 'logoKey', 'sports', 'lat', 'lng', 'address', 'visibility'] as const;

type Clubs = SelectQueryBuilder<DB, 'clubs', object>;

async function summaries(ctx: Ctx, viewerId: string, clubs: Clubs): Promise<ClubSummary[]> {
  const rows = await clubs
    .select([...FACTS, statusIn(viewerId).as('myStatus'), roleIn(viewerId).as('myRole')])
    .execute();
  return rows.map((row) => ({ ...row, logoUrl: pictureUrl(ctx, row.logoKey) }));
}

const loadClubs = (ctx: Ctx, viewerId: string, ids: string[]): Promise<ClubSummary[]> =>
  summaries(ctx, viewerId, ctx.db.selectFrom('clubs').where('id', '=', anyOf(ids)));

export function searchClubs(
  ctx: Ctx,
  viewerId: string,
  q: string,
  near: LatLng | undefined,
): Promise<ClubSummary[]> {
  const order = near
    ? sql`st_makepoint(lng, lat)::geography <-> st_makepoint(${near.lng}, ${near.lat})::geography`
    : sql`length(search_key)`;
  let clubs = ctx.db.selectFrom('clubs').where(isRunning(ctx));
  if (searchKey(q)) clubs = clubs.where(hasWordsStarting(q));
  return summaries(ctx, viewerId, clubs.orderBy(order).limit(RESULTS));
}

export function listMyClubs(ctx: Ctx, viewerId: string): Promise<ClubSummary[]> {
  const mine = sql<boolean>`id in (
    select club_id from club_members where user_id = ${viewerId} and status <> 'removed'
    union all select club_id from club_members where ${awaits(viewerId)}
    union all ${clubsFollowedBy(viewerId)})`;
  return summaries(ctx, viewerId, ctx.db.selectFrom('clubs').where(mine).orderBy('searchKey'));
}

const countOf = (status: string): RawBuilder<number> =>
  sql`(select count(*) from club_members where club_id = clubs.id and status = ${status})`;

export async function getClubFacts(ctx: Ctx, clubId: string): Promise<ClubFacts> {
  const row = await ctx.db
    .selectFrom('clubs')
    .select([...FACTS, 'description', 'timeZone', countOf('active').as('memberCount')])
    .where('id', '=', clubId)
    .executeTakeFirst();
  if (!row) throw notFound('club');
  return { ...row, logoUrl: pictureUrl(ctx, row.logoKey) };
}

export async function getClub(ctx: Ctx, viewerId: string, clubId: string): Promise<Club> {
  const club = await findClub(ctx, viewerId, clubId);
  const counts = await ctx.db
    .selectFrom('clubs')
    .select([
      statusIn(viewerId).as('myStatus'),
      countOf('active').as('memberCount'),
      countOf('pending').as('pendingCount'),
      sql<number>`(select count(*) from club_followers where club_id = clubs.id)`.as('followerCount'),
      sql<boolean>`id in ${clubsFollowedBy(viewerId)}`.as('following'),
      sql<boolean>`coalesce((select bool_and(is_junior) from club_members where club_id = clubs.id and user_id = ${viewerId} and status = 'active'), false)`.as(
        'guardianOnly',
      ),
    ])
    .where('id', '=', clubId)
    .executeTakeFirstOrThrow(() => notFound('club'));
  return {
    ...club,
    ...counts,
    logoUrl: pictureUrl(ctx, club.logoKey),
    myRole: club.role,
    readOnly: !club.running,
    invitedNames: (await entriesWaitingFor(ctx, clubId, viewerId)).map(({ name }) => name),
    pendingCount: holdsRole(club, 'staff') ? counts.pendingCount : 0,
    teams: club.role ? await listTeams(ctx, viewerId, clubId) : [],
  };
}

export const clubLayer: MapLayer<ClubSummary> = {
  candidates: (ctx, _viewerId, { sports }) =>
    ctx.db
      .selectFrom('clubs')
      .select(['id', 'lat', 'lng', 'cell', sql<Date | null>`null::timestamptz`.as('startsAt')])
      .where(isRunning(ctx))
      .$if(sports !== undefined, (query) => query.where(sql<boolean>`sports && ${sports}`)),
  load: loadClubs,
};
