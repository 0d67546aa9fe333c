import { forbidden, invalid, type NewPost, type Post, type PostChanges } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import type { Reportable } from '../../platform/reportable';
import { type Limit, throttle } from '../../platform/throttle';
import { shareActivity } from '../activities';
import { loadEvents } from '../events';
import { loadListings } from '../market';
import { attachMedia, deleteMediaOf } from '../media';
import { notify, requote, retract } from '../notifications';
import { findPost, lockPost, looksAfter } from './access';
import { asClubPost, requireEditor } from './club-posts';
import { mentionNotices, realMentions } from './mentions';
import { getPost } from './present';

const POSTS: Limit = { name: 'posts', max: 500, minutes: 60 };

function refuseEmpty(post: Post): Post {
  if (!post.text && !post.mood && !post.event && !post.activity && !post.listing && post.media.length === 0)
    throw invalid({ text: 'Write something, or add a photo.' });
  return post;
}

export async function createPost(tx: Tx, authorId: string, fields: NewPost): Promise<Post> {
  const { mediaKeys, eventId, listingId, activityId, showRoute } = fields;
  const id = uuid();
  const ofClub = await asClubPost(tx, authorId, id, fields);
  await throttle(tx, POSTS, authorId);
  if (eventId && (await loadEvents(tx, authorId, [eventId])).size === 0)
    throw invalid({ eventId: "This event isn't available." });
  if (listingId && (await loadListings(tx, authorId, [listingId])).size === 0)
    throw invalid({ listingId: "This listing isn't available." });
  if (activityId) await shareActivity(tx, authorId, activityId, showRoute);
  const post = {
    ...ofClub,
    id,
    authorId,
    text: fields.text,
    mood: fields.mood || null,
    mentionIds: await realMentions(tx, authorId, fields),
    eventId,
    listingId,
    activityId,
    createdAt: tx.now,
  };
  await tx.db.insertInto('posts').values(post).execute();
  await attachMedia(tx, {
    ownerId: authorId,
    keys: mediaKeys,
    field: 'mediaKeys',
    record: { type: 'post', id: post.id },
    orOneVideo: true,
  });
  await notify(tx, await mentionNotices(tx, post.id, post, post.mentionIds));
  return refuseEmpty(await getPost(tx, authorId, post.id));
}

export async function editPost(
  tx: Tx,
  viewerId: string,
  id: string,
  { text, mood, mentionIds: asked }: PostChanges,
): Promise<Post> {
  const before = await lockPost(tx, viewerId, id);
  await requireEditor(tx, viewerId, before);
  await throttle(tx, POSTS, viewerId);
  await requote(tx, id, { id, text });
  const mentionIds = await realMentions(tx, viewerId, { text, mentionIds: [...before.mentionIds, ...asked] });
  await tx.db
    .updateTable('posts')
    .set({ text, mood: mood === '' ? null : mood, mentionIds, editedAt: tx.now })
    .where('id', '=', id)
    .execute();
  await notify(
    tx,
    await mentionNotices(
      tx,
      id,
      { ...before, text },
      mentionIds.filter((userId) => !before.mentionIds.includes(userId)),
    ),
  );
  return refuseEmpty(await getPost(tx, viewerId, id));
}

export const reportablePosts: Reportable = {
  async inspect(ctx, reporterId, id) {
    const post = await findPost(ctx, reporterId, id);
    return (
      post && {
        authorId: post.authorId,
        text: [post.mood, post.text, ...(post.pollOptions ?? [])].filter(Boolean).join('\n'),
      }
    );
  },
  async remove(tx, id) {
    await tx.db.deleteFrom('posts').where('id', '=', id).execute();
    await deleteMediaOf(tx, [id]);
    retract(tx, [id]);
  },
  async setHidden(tx, id, hidden) {
    const changed = await tx.db
      .updateTable('posts')
      .set({ hiddenAt: hidden ? tx.now : null })
      .where('id', '=', id)
      .where('hiddenAt', hidden ? 'is' : 'is not', null)
      .returning('id')
      .execute();
    if (hidden) retract(tx, [id], { sourceId: id });
    return changed.length > 0;
  },
};

export async function deletePost(tx: Tx, viewerId: string, id: string): Promise<void> {
  if (!(await looksAfter(tx, viewerId, await lockPost(tx, viewerId, id)))) throw forbidden();
  await reportablePosts.remove(tx, id);
}

export async function maySeePost(ctx: Ctx, viewerId: string, id: string): Promise<boolean> {
  return (await findPost(ctx, viewerId, id)) !== undefined;
}
