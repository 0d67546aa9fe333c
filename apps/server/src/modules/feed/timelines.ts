import type { Page, Post } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { MAX as LAST_UUID } from 'uuid';
import type { Ctx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { followeesOf, follows, getProfile, visibleTo } from '../accounts';
import { postVisibleTo } from './access';
import { loadPosts } from './present';

// Ids are ordered by time and unique, so paging by them neither skips nor repeats posts of one instant.

/** From this many followees, it is quicker to look through the newest posts than to ask after each person. */
const MANY_FOLLOWEES = 500;
const NEWEST = 5000;

async function idsOf(ctx: Ctx, query: RawBuilder<{ id: string }>): Promise<string[]> {
  return (await query.execute(ctx.db)).rows.map(({ id }) => id);
}

async function pageOfPosts(ctx: Ctx, viewerId: string, ids: string[], paging: Paging): Promise<Page<Post>> {
  const page = pageOf(
    ids,
    paging,
    (id) => id,
    (id) => id,
  );
  return { ...page, items: await loadPosts(ctx, viewerId, page.items) };
}

export async function homeFeed(ctx: Ctx, viewerId: string, paging: Paging): Promise<Page<Post>> {
  const before = readCursor(paging, idCursor) ?? LAST_UUID;
  const wanted = paging.limit + 1;
  const shown = sql`(hidden_at is null or author_id = ${viewerId})`;

  const amongNewest = await idsOf(
    ctx,
    sql`
      select id from (select id, author_id, hidden_at from posts where id < ${before} order by id desc limit ${sql.lit(NEWEST)}) as newest
      where exists (select from ${followeesOf(viewerId)} as followees offset ${sql.lit(MANY_FOLLOWEES)})
        and (author_id = ${viewerId} or ${follows(viewerId, 'newest.authorId')}) and ${shown} and ${visibleTo(viewerId, 'authorId')}
      order by id desc limit ${wanted}`,
  );
  if (amongNewest.length === wanted) return pageOfPosts(ctx, viewerId, amongNewest, paging);

  // A page holds posts of at most `wanted` people: those whose latest ones are newest.
  const latestBy = (limit: number | RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`lateral (select id from posts where author_id = author.id and id < ${before} and ${shown} order by id desc limit ${limit}) as post`;
  const ids = await idsOf(
    ctx,
    sql`
      select post.id from (
        select author.id from (${followeesOf(viewerId)} union all select ${viewerId}::uuid) as author (id), ${latestBy(sql.lit(1))}
        where ${visibleTo(viewerId, 'author.id')} order by post.id desc limit ${wanted}
      ) as author, ${latestBy(wanted)}
      order by post.id desc limit ${wanted}`,
  );
  return pageOfPosts(ctx, viewerId, ids, paging);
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
  const ids = await idsOf(
    ctx,
    sql`select id from posts where author_id = ${authorId} and id < ${before} and ${postVisibleTo(viewerId)} order by id desc limit ${paging.limit + 1}`,
  );
  return pageOfPosts(ctx, viewerId, ids, paging);
}
