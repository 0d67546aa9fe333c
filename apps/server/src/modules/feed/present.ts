import { type Comment, notFound, type Person, type Post } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { isoTime } from '../../platform/db/json';
import { prepared } from '../../platform/db/prepared';
import { loadPeople, type PersonRow, people, presentPerson, visibleCount } from '../accounts';
import { loadSharedActivities } from '../activities';
import { loadEvents } from '../events';
import { loadListings } from '../market';
import { type MediaRow, mediaJson, presentMedia } from '../media';
import { type PostRow, postVisibleTo } from './access';
import { loadClubParts, PERSONAL } from './present-clubs';

interface Written {
  id: string;
  authorId: string;
  text: string;
  mentionIds: string[];
  createdAt: string;
  editedAt: Date | null;
}

type Row = Written &
  Omit<PersonRow, 'id'> &
  Pick<
    PostRow,
    'mood' | 'eventId' | 'activityId' | 'clubId' | 'listingId' | 'hiddenAt' | 'likeCount' | 'commentCount'
  > & {
    liked: boolean;
    media: MediaRow[] | null;
  };

/** What posts and comments share. Of those whom it mentions, it names the ones in `visible`. */
export function presentWritten(
  author: Person,
  visible: Map<string, Person>,
  row: Written,
): Omit<Comment, 'postId'> {
  const { id, authorId, text, createdAt } = row;
  const mentions = row.mentionIds
    .flatMap((userId) => visible.get(userId) ?? [])
    .map(({ id, displayName }) => ({ id, displayName }));
  return {
    id,
    authorId,
    author,
    text,
    mentions,
    createdAt,
    edited: row.editedAt !== null,
  };
}

const seen = (viewerId: string, count: string, table: string, person: string): RawBuilder<number> =>
  visibleCount(viewerId, count, sql`from ${sql.table(table)} x where x.post_id = posts.id`, `x.${person}`);

/** Makes a loader of the posts whose ids `choose` selects for a viewer: newest first, in the same few statements however many. */
export function postsChosenBy<Values extends { viewerId: string }>(
  choose: (values: Values) => RawBuilder<unknown>,
): (ctx: Ctx, values: Values) => Promise<Post[]> {
  const statement = prepared((ctx, values: Values) => {
    const { viewerId } = values;
    return ctx.db
      .selectFrom('posts')
      .innerJoin(people('author'), 'author.id', 'authorId')
      .select([
        'posts.id',
        'authorId',
        'displayName',
        'avatarKey',
        'text',
        'mood',
        'eventId',
        'activityId',
        'clubId',
        'listingId',
        'editedAt',
        'hiddenAt',
      ])
      .select([
        seen(viewerId, 'likeCount', 'postLikes', 'userId').as('likeCount'),
        seen(viewerId, 'commentCount', 'comments', 'authorId').as('commentCount'),
        sql<boolean>`like_count > 0 and (select true from post_likes l where l.post_id = posts.id and l.user_id = ${viewerId}) is not null`.as(
          'liked',
        ),
        mediaJson('posts.id').as('media'),
        sql<string[]>`to_json(mention_ids)`.as('mentionIds'),
        isoTime('createdAt').as('createdAt'),
      ])
      .where(sql<boolean>`posts.id = any(array(${choose(values)}))`)
      .orderBy('posts.id', 'desc');
  });
  return async (ctx, values) => presentPosts(ctx, values.viewerId, await statement.rows(ctx, values));
}

async function presentPosts(ctx: Ctx, viewerId: string, rows: Row[]): Promise<Post[]> {
  const [listings, clubParts, mentioned, events, activities] = await Promise.all([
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
    loadPeople(
      ctx,
      viewerId,
      rows.flatMap(({ mentionIds }) => mentionIds),
    ),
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
  return rows.map((row) => {
    const { authorId, displayName, avatarKey, mood, likeCount, commentCount, liked } = row;
    const author = presentPerson(ctx, { id: authorId, displayName, avatarKey });
    return Object.assign(presentWritten(author, mentioned, row), clubParts.get(row.id) ?? PERSONAL, {
      mood,
      likeCount,
      commentCount,
      liked,
      media: row.media?.map((file) => presentMedia(ctx, viewerId, file)) ?? [],
      event: events.get(row.eventId ?? '') ?? null,
      listing: listings.get(row.listingId ?? '') ?? null,
      activity: activities.get(row.activityId ?? '') ?? null,
      hidden: row.hiddenAt !== null,
    });
  });
}

const visiblePost = postsChosenBy(
  ({ viewerId, id }: { viewerId: string; id: string }) =>
    sql`select id from posts where id = ${id} and ${postVisibleTo(viewerId)}`,
);

export async function getPost(ctx: Ctx, viewerId: string, id: string): Promise<Post> {
  const [post] = await visiblePost(ctx, { viewerId, id });
  if (!post) throw notFound('post');
  return post;
}
