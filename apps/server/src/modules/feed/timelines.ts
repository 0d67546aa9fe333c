import type { Page, Post } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { NIL as FIRST_UUID, MAX as LAST_UUID } from 'uuid';
import type { Ctx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { followeesOf, follows, isOpenTo, visibleTo } from '../accounts';
import { clubsFollowedBy, clubsOf, findClub } from '../clubs';
import { postVisibleTo } from './access';
import { postsChosenBy } from './present';

// Ids are ordered by time and unique, so paging by them neither skips nor repeats posts of one instant.

/** From this many followees, it is quicker to look through the newest posts than to ask after each person. */
const MANY_FOLLOWEES = 500;
const NEWEST = 5000;

interface Slice {
  viewerId: string;
  before: string;
  /** One more than a page holds. */
  wanted: number;
}

const sliceOf = (viewerId: string, paging: Paging): Slice => ({
  viewerId,
  before: readCursor(paging, idCursor) ?? LAST_UUID,
  wanted: paging.limit + 1,
});

const pageOfPosts = (posts: Post[], paging: Paging): Page<Post> =>
  pageOf(
    posts,
    paging,
    ({ id }) => id,
    (post) => post,
  );

const homePosts = postsChosenBy(({ viewerId, before, wanted }: Slice) => {
  const shown = sql`(club_id is null and (hidden_at is null or author_id = ${viewerId}))`;
  const byAuthor = sql`select id from posts where author_id = author.id and id < ${before} and ${shown}`;

  // `recent` is tried for those who follow many. Postgres runs the rest only when that gives no full page.
  // A page holds posts of at most `wanted` people, and none older than the last of those people's latest.
  return sql`
      with recent as materialized (
        select id from (select id, author_id, club_id, hidden_at from posts where id < ${before} order by id desc limit ${sql.lit(NEWEST)}) as newest
        where exists (select from ${followeesOf(viewerId)} as followees offset ${sql.lit(MANY_FOLLOWEES)})
          and (author_id = ${viewerId} or ${follows(viewerId, 'newest.authorId')}) and ${shown} and ${visibleTo(viewerId, 'authorId')}
        order by id desc limit ${wanted}
      ), authors as materialized (
        select author.id, latest.id as latest
        from (${followeesOf(viewerId)} union all select ${viewerId}::uuid) as author (id), lateral (${byAuthor} order by id desc limit 1) as latest
        where ${visibleTo(viewerId, 'author.id')} order by latest.id desc limit ${wanted}
      )
      select id from recent where (select count(*) from recent) = ${wanted}
      union all
      select post.id from authors as author, lateral (
        ${byAuthor} and id >= coalesce((select latest from authors order by latest desc offset ${wanted}::integer - 1), ${FIRST_UUID})
        order by id desc limit ${wanted}
      ) as post
      where (select count(*) from recent) < ${wanted}
      union all
      select post.id from (${clubsOf(viewerId)} union ${clubsFollowedBy(viewerId)}) as club (id), lateral (
        select id from posts where club_id = club.id and id < ${before} and ${postVisibleTo(viewerId)} order by id desc limit ${wanted}
      ) as post
      order by id desc limit ${wanted}`;
});

export async function homeFeed(ctx: Ctx, viewerId: string, paging: Paging): Promise<Page<Post>> {
  return pageOfPosts(await homePosts(ctx, sliceOf(viewerId, paging)), paging);
}

const authorPosts = postsChosenBy(
  ({ viewerId, before, wanted, authorId }: Slice & { authorId: string }) => sql`
    select id from posts where author_id = ${authorId} and club_id is null and id < ${before} and ${postVisibleTo(viewerId)}
    order by id desc limit ${wanted}`,
);

export async function postsBy(
  ctx: Ctx,
  viewerId: string,
  authorId: string,
  paging: Paging,
): Promise<Page<Post>> {
  if (!(await isOpenTo(ctx, viewerId, authorId))) return { items: [], next: null };
  return pageOfPosts(await authorPosts(ctx, { ...sliceOf(viewerId, paging), authorId }), paging);
}

type ClubSlice = Slice & { clubId: string };

const ofClub = ({ viewerId, clubId }: ClubSlice): RawBuilder<unknown> =>
  sql`select id from posts where club_id = ${clubId} and ${postVisibleTo(viewerId)}`;

const pinnedPosts = postsChosenBy((slice: ClubSlice) => sql`${ofClub(slice)} and pinned`);

const unpinnedPosts = postsChosenBy(
  (slice: ClubSlice) =>
    sql`${ofClub(slice)} and not pinned and id < ${slice.before} order by id desc limit ${slice.wanted}`,
);

/** The first page starts with the pinned posts, on top of its limit. */
export async function postsOfClub(
  ctx: Ctx,
  viewerId: string,
  clubId: string,
  paging: Paging,
): Promise<Page<Post>> {
  await findClub(ctx, viewerId, clubId);
  const slice = { ...sliceOf(viewerId, paging), clubId };
  const [pinned, others] = await Promise.all([
    paging.cursor ? [] : pinnedPosts(ctx, slice),
    unpinnedPosts(ctx, slice),
  ]);
  const page = pageOfPosts(others, paging);
  return { ...page, items: [...pinned, ...page.items] };
}
