import type { Page, PersonToFollow, Post } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import type { Paging } from '../../platform/db/paging';
import { listPeople } from '../accounts';
import { notify } from '../notifications';
import { adjustCounts, lockPost, requirePost } from './access';
import { authorNotice } from './mentions';
import { getPost } from './present';

export async function setLike(tx: Tx, userId: string, postId: string, liked: boolean): Promise<Post> {
  const post = await lockPost(tx, userId, postId);
  const changed = await (liked
    ? tx.db
        .insertInto('postLikes')
        .values({ postId, userId })
        .onConflict((again) => again.doNothing())
        .returning('postId')
        .execute()
    : tx.db
        .deleteFrom('postLikes')
        .where('postId', '=', postId)
        .where('userId', '=', userId)
        .returning('postId')
        .execute());
  if (changed.length > 0) adjustCounts(tx, postId, { likes: liked ? 1 : -1 });
  if (changed.length > 0 && liked)
    await notify(tx, await authorNotice(tx, post, { kind: 'post_liked', actorId: userId, source: post }));
  return getPost(tx, userId, postId);
}

export async function listLikers(
  ctx: Ctx,
  viewerId: string,
  postId: string,
  paging: Paging,
): Promise<Page<PersonToFollow>> {
  await requirePost(ctx, viewerId, postId);
  return listPeople(
    ctx,
    viewerId,
    ctx.db.selectFrom('postLikes').select('userId').where('postId', '=', postId),
    paging,
  );
}
