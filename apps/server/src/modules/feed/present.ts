import { type Comment, notFound, type Person, type Post } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { hiddenFrom, loadPeople } from '../accounts';
import { loadSharedActivities } from '../activities';
import { loadEvents } from '../events';
import { loadListings } from '../market';
import { loadMedia } from '../media';
import { requirePost } from './access';
import { loadClubParts, PERSONAL } from './present-clubs';

interface Written {
  id: string;
  authorId: string;
  text: string;
  mentionIds: string[];
  createdAt: Date;
  editedAt: Date | null;
}

export const peopleIn = (ctx: Ctx, viewerId: string, rows: Written[]): Promise<Map<string, Person>> =>
  loadPeople(
    ctx,
    viewerId,
    rows.flatMap(({ authorId, mentionIds }) => [authorId, ...mentionIds]),
  );

/** What posts and comments share. Undefined when the author cannot be seen. */
export function presentWritten(
  people: Map<string, Person>,
  row: Written,
): Omit<Comment, 'postId'> | undefined {
  const { id, authorId, text } = row;
  const author = people.get(authorId);
  const mentions = row.mentionIds
    .flatMap((userId) => people.get(userId) ?? [])
    .map(({ id, displayName }) => ({ id, displayName }));
  return (
    author && {
      id,
      authorId,
      author,
      text,
      mentions,
      createdAt: row.createdAt.toISOString(),
      edited: row.editedAt !== null,
    }
  );
}

/** Posts whose ids were already chosen for this viewer, newest first, in the same few statements however many. */
export async function loadPosts(ctx: Ctx, viewerId: string, ids: string[]): Promise<Post[]> {
  if (ids.length === 0) return [];
  // Counts leave out the people whom the viewer cannot see, so that they match the lists.
  const seen = (
    count: string,
    table: string,
    person: string,
  ): RawBuilder<number> => sql`case when ${sql.ref(count)} = 0 then 0 else ${sql.ref(count)} - (
    select count(*) from ${sql.table(table)} x where x.post_id = posts.id and ${sql.ref(`x.${person}`)} = any(array${hiddenFrom(viewerId)})
  ) end`;
  const posts = ctx.db
    .selectFrom('posts')
    .select([
      'id',
      'authorId',
      'text',
      'mood',
      'mentionIds',
      'eventId',
      'activityId',
      'clubId',
      'listingId',
      'createdAt',
      'editedAt',
      'hiddenAt',
    ])
    .select([
      seen('likeCount', 'postLikes', 'userId').as('likeCount'),
      seen('commentCount', 'comments', 'authorId').as('commentCount'),
      sql<boolean>`(select true from post_likes l where l.post_id = posts.id and l.user_id = ${viewerId}) is not null`.as(
        'liked',
      ),
    ])
    .where('id', '=', anyOf(ids))
    .orderBy('id', 'desc');
  const [rows, mediaOf] = await Promise.all([posts.execute(), loadMedia(ctx, viewerId, ids)]);
  const [listings, clubParts, people, events, activities] = await Promise.all([
    loadListings(
      ctx,
      viewerId,
      rows.flatMap(({ listingId }) => listingId ?? []),
    ),
    loadClubParts(
      ctx,
      viewerId,
      rows.flatMap(({ id, clubId }) => (clubId ? id : [])),
    ),
    peopleIn(ctx, viewerId, rows),
    loadEvents(
      ctx,
      viewerId,
      rows.flatMap(({ eventId }) => eventId ?? []),
    ),
    loadSharedActivities(
      ctx,
      rows.flatMap(({ activityId }) => activityId ?? []),
    ),
  ]);
  return rows.flatMap((row) => {
    const { mood, likeCount, commentCount, liked } = row;
    const written = presentWritten(people, row);
    return written
      ? {
          ...written,
          ...(clubParts.get(row.id) ?? PERSONAL),
          mood,
          likeCount,
          commentCount,
          liked,
          media: mediaOf(row.id),
          event: events.get(row.eventId ?? '') ?? null,
          listing: listings.get(row.listingId ?? '') ?? null,
          activity: activities.get(row.activityId ?? '') ?? null,
          hidden: row.hiddenAt !== null,
        }
      : [];
  });
}

export async function getPost(ctx: Ctx, viewerId: string, id: string): Promise<Post> {
  await requirePost(ctx, viewerId, id);
  const [post] = await loadPosts(ctx, viewerId, [id]);
  if (!post) throw notFound('post');
  return post;
}
