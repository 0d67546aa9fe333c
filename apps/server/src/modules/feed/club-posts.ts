import { type ClubPostChanges, conflict, forbidden, invalid, type NewPost, type Post } from '@fieldday/core';
import { type Insertable, sql } from 'kysely';
import { type Tx, transact } from '../../platform/context';
import type { Posts } from '../../platform/db/tables.generated';
import type { Job } from '../../platform/jobs';
import { type Limit, throttle } from '../../platform/throttle';
import {
  clubsOf,
  type Entry,
  findClub,
  getClubFacts,
  lockToManage,
  requireRole,
  requireRunning,
  roster,
} from '../clubs';
import { deleteMediaOf } from '../media';
import { notify, retract } from '../notifications';
import { lockPost, type PostRow } from './access';
import { getPost } from './present';

const MAX_PINNED = 5;

/** Every member hears of each. */
const CLUB_POSTS: Limit = { name: 'club posts', max: 100, minutes: 24 * 60 };

async function requireFreePin({ db }: Tx, clubId: string): Promise<void> {
  const pinned = await db
    .selectFrom('posts')
    .select('id')
    .where('clubId', '=', clubId)
    .where(sql<boolean>`pinned`)
    .execute();
  if (pinned.length >= MAX_PINNED)
    throw conflict('too_many_pinned', `A club pins at most ${MAX_PINNED} posts. Unpin one first.`);
}

export const tellMembers: Job<{ postId: string }> = {
  name: 'tell-of-club-post',
  run: (ctx, { postId }) =>
    transact(ctx, async (tx) => {
      const post = await tx.db
        .updateTable('posts')
        .set({ untold: false })
        .where((row) => row.and({ id: postId, untold: true }))
        .returning(['id', 'clubId', 'authorId', 'text'])
        .executeTakeFirst();
      if (!post?.clubId) return;
      const subject = { id: post.id, title: (await getClubFacts(tx, post.clubId)).name };
      const members = await tx.db
        .selectFrom(roster)
        .select('userId')
        .distinct()
        .where('clubId', '=', post.clubId)
        .where('status', '=', 'active')
        .execute();
      await notify(
        tx,
        members.flatMap(({ userId }) =>
          userId
            ? { userId, kind: 'club_posted' as const, actorId: post.authorId, subject, source: post }
            : [],
        ),
      );
    }),
};

/** The columns that make a new post a club's, once its writer is known to be staff. */
export async function asClubPost(
  tx: Tx,
  authorId: string,
  postId: string,
  { clubId, membersOnly, pinned, poll, activityId, text }: NewPost,
): Promise<Partial<Insertable<Posts>>> {
  if (!clubId) {
    if (membersOnly || pinned || poll)
      throw invalid({ clubId: "Only a club's post can be for members, be pinned or hold a poll." });
    return {};
  }
  await lockToManage(tx, authorId, clubId);
  await throttle(tx, CLUB_POSTS, clubId);
  if (activityId) throw invalid({ activityId: 'Share an activity as yourself.' });
  if (poll && !text) throw invalid({ text: "Write the poll's question." });
  if (pinned) await requireFreePin(tx, clubId);
  await tx.jobs.enqueue(tx, tellMembers, { postId });
  return {
    clubId,
    membersOnly: membersOnly ?? true,
    pinned,
    untold: true,
    pollOptions: poll?.options,
    pollMultiple: poll?.multiple,
  };
}

/** A club's post is changed by whoever is on its staff now, while its plan runs. */
export async function requireEditor(tx: Tx, viewerId: string, { authorId, clubId }: PostRow): Promise<void> {
  if (clubId) requireRunning(requireRole(await findClub(tx, viewerId, clubId), 'staff'));
  else if (authorId !== viewerId) throw forbidden();
}

export async function manageClubPost(
  tx: Tx,
  viewerId: string,
  id: string,
  { pinned, pollClosed }: ClubPostChanges,
): Promise<Post> {
  const post = await lockPost(tx, viewerId, id);
  if (!post.clubId) throw forbidden();
  await requireEditor(tx, viewerId, post);
  if (pinned && !post.pinned) await requireFreePin(tx, post.clubId);
  await tx.db
    .updateTable('posts')
    .set({ pinned: pinned ?? post.pinned, pollClosed })
    .where('id', '=', id)
    .execute();
  return getPost(tx, viewerId, id);
}

export async function deleteClubPosts(tx: Tx, clubId: string): Promise<void> {
  const ids = (await tx.db.deleteFrom('posts').where('clubId', '=', clubId).returning('id').execute()).map(
    ({ id }) => id,
  );
  await deleteMediaOf(tx, ids);
  retract(tx, ids);
}

/** No inbox goes on quoting members' posts to someone whose last entry has left. */
export async function withdrawClubPosts(tx: Tx, clubId: string, entries: Entry[]): Promise<void> {
  for (const userId of new Set(entries.flatMap((entry) => entry.userId ?? []))) {
    const closed = await tx.db
      .selectFrom('posts')
      .select('id')
      .where('clubId', '=', clubId)
      .where(sql<boolean>`members_only and club_id not in ${clubsOf(userId)}`)
      .execute();
    retract(
      tx,
      closed.map(({ id }) => id),
      { userIds: [userId] },
    );
  }
}
