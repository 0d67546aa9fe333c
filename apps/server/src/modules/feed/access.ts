import { notFound } from '@fieldday/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import type { Posts } from '../../platform/db/tables.generated';
import { openTo, visibleTo } from '../accounts';
import { clubsOf, findClub, holdsRole } from '../clubs';

export type PostRow = Selectable<Posts>;

export function postVisibleTo(viewerId: string): RawBuilder<boolean> {
  // What a club says does not depend on its writer's profile being public.
  return sql`case when posts.club_id is null then ${openTo(viewerId, 'posts.authorId')}
    else ${visibleTo(viewerId, 'posts.authorId')} and (not posts.members_only or posts.club_id in ${clubsOf(viewerId)}) end
    and (posts.hidden_at is null or posts.author_id = ${viewerId})`;
}

export function findPost({ db }: Ctx, viewerId: string, id: string): Promise<PostRow | undefined> {
  return db
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', id)
    .where(postVisibleTo(viewerId))
    .executeTakeFirst();
}

export async function requirePost(ctx: Ctx, viewerId: string, id: string): Promise<PostRow> {
  const post = await findPost(ctx, viewerId, id);
  if (!post) throw notFound('post');
  return post;
}

const lockedPost = prepared(({ db }, { viewerId, id }: { viewerId: string; id: string }) =>
  db.selectFrom('posts').selectAll().where('id', '=', id).where(postVisibleTo(viewerId)).forNoKeyUpdate(),
);

/** Whatever changes a post or its counts locks it first, so that none of it can meet a deletion. */
export async function lockPost(tx: Tx, viewerId: string, id: string): Promise<PostRow> {
  const [post] = await lockedPost.rows(tx, { viewerId, id });
  if (!post) throw notFound('post');
  return post;
}

/** Whether the viewer may delete the post and its comments: its author, and its club's staff. */
export async function looksAfter(
  ctx: Ctx,
  viewerId: string,
  { authorId, clubId }: PostRow,
): Promise<boolean> {
  return (
    authorId === viewerId || (clubId !== null && holdsRole(await findClub(ctx, viewerId, clubId), 'staff'))
  );
}

const recount = prepared(
  (_, { id, likes, comments }: { id: string; likes: number; comments: number }) =>
    sql`update posts set like_count = like_count + ${likes}, comment_count = comment_count + ${comments} where id = ${id}`,
);

export function adjustCounts(tx: Tx, id: string, by: { likes?: number; comments?: number }): void {
  tx.send(recount.compile(tx, { id, likes: 0, comments: 0, ...by }));
}
