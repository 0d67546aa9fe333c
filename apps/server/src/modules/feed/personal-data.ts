import { sql } from 'kysely';
import type { PersonalData } from '../../platform/module';
import { retract } from '../notifications';

export const personalData: PersonalData = {
  tables: ['posts', 'comments', 'postLikes', 'pollVotes'],
  export: async ({ db }, userId) => ({
    posts: await db
      .selectFrom('posts')
      .select(['id', 'text', 'mood', 'eventId', 'activityId', 'createdAt'])
      .where('authorId', '=', userId)
      .execute(),
    comments: await db
      .selectFrom('comments')
      .select(['postId', 'text', 'createdAt'])
      .where('authorId', '=', userId)
      .execute(),
    votes: await db
      .selectFrom('pollVotes')
      .select(['postId', 'choice'])
      .where('userId', '=', userId)
      .execute(),
    likes: await db.selectFrom('postLikes').select('postId').where('userId', '=', userId).execute(),
  }),
  async erase(tx, userId) {
    await tx.db.deleteFrom('pollVotes').where('userId', '=', userId).execute();
    const posts = await tx.db.deleteFrom('posts').where('authorId', '=', userId).returning('id').execute();
    retract(
      tx,
      posts.map(({ id }) => id),
    );
    await sql`
      with gone as (delete from post_likes where user_id = ${userId} returning post_id)
      update posts set like_count = like_count - 1 where id in (select post_id from gone)`.execute(tx.db);
    await sql`
      with gone as (delete from comments where author_id = ${userId} returning post_id)
      update posts set comment_count = comment_count - theirs.count
      from (select post_id, count(*) from gone group by post_id) as theirs where id = theirs.post_id`.execute(
      tx.db,
    );
  },
};
