import type { Page, Post } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { NIL as FIRST_UUID, MAX as LAST_UUID } from 'uuid';
import type { Ctx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { followeesOf, follows, getProfile, visibleTo } from '../accounts';
import { clubsFollowedBy, clubsOf, findClub } from '../clubs';
import { postVisibleTo } from './access';
import { loadPosts } from './present';

// Ids are ordered by time and unique, so paging by them neither skips nor repeats posts of one instant.

/** From this many followees, it is quicker to look through the newest posts than to ask after each person. */
const MANY_FOLLOWEES = 500;
const NEWEST = 5000;

async function pageOfPosts(
  ctx: Ctx,
  viewerId: string,
  paging: Paging,
  ids: RawBuilder<unknown>,
): Promise<Page<Post>> {
  return pageOf(
    await loadPosts(ctx, viewerId, ids),
    paging,
    ({ id }) => id,
    (post) => post,
  );
}

export function homeFeed(ctx: Ctx, viewerId: string, paging: Paging): Promise<Page<Post>> {
  const before = readCursor(paging, idCursor) ?? LAST_UUID;
  const wanted = paging.limit + 1;
  const shown = sql`(club_id is null and (hidden_at is null or author_id = ${viewerId}))`;
  const byAuthor = sql`select id from posts where author_id = author.id and id < ${before} and ${shown}`;

  // `recent` is tried for those who follow many. Postgres runs the rest only when that gives no full page.
  // A page holds posts of at most `wanted` people, and none older than the last of those people's latest.
  return pageOfPosts(
    ctx,
    viewerId,
    paging,
    sql`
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
        ${byAuthor} and id >= coalesce((select latest from authors order by latest desc offset ${paging.limit}), ${FIRST_UUID})
        order by id desc limit ${wanted}
      ) as post
      where (select count(*) from recent) < ${wanted}
      union all
      select post.id from (${clubsOf(viewerId)} union ${clubsFollowedBy(viewerId)}) as club (id), lateral (
        select id from posts where club_id = club.id and id < ${before} and ${postVisibleTo(viewerId)} order by id desc limit ${wanted}
      ) as post
      order by id desc limit ${wanted}`,
  );
}

export async function postsBy(
  ctx: Ctx,
  viewerId: string,
  authorId: string,
  paging: Paging,
): Promise<Page<Post>> {
  const { isPrivate, myFollow } = await getProfile(ctx, viewerId, authorId);
  if (isPrivate && viewerId !== authorId && myFollow !== 'following') return { items: [], next: null };
  const before = readCursor(paging, idCursor) ?? LAST_UUID;
  return pageOfPosts(
    ctx,
    viewerId,
    paging,
    sql`select id from posts where author_id = ${authorId} and club_id is null and id < ${before} and ${postVisibleTo(viewerId)} order by id desc limit ${paging.limit + 1}`,
  );
}

/** The first page starts with the pinned posts, on top of its limit. */
export async function postsOfClub(
  ctx: Ctx,
  viewerId: string,
  clubId: string,
  paging: Paging,
): Promise<Page<Post>> {
  await findClub(ctx, viewerId, clubId);
  const before = readCursor(paging, idCursor);
  const theirs = sql`select id from posts where club_id = ${clubId} and ${postVisibleTo(viewerId)}`;
  const pinned = before ? [] : await loadPosts(ctx, viewerId, sql`${theirs} and pinned`);
  const page = await pageOfPosts(
    ctx,
    viewerId,
    paging,
    sql`${theirs} and not pinned and id < ${before ?? LAST_UUID} order by id desc limit ${paging.limit + 1}`,
  );
  return { ...page, items: [...pinned, ...page.items] };
}
