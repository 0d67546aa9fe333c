import { invalid, notFound, type Page, type PersonToFollow } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import type { Paging } from '../../platform/db/paging';
import { type Limit, throttle } from '../../platform/throttle';
import type { AccountEffects } from './effects';
import { listPeople } from './people';
import { openTo, visibleTo } from './visibility';

const FOLLOWS: Limit = { name: 'follows', max: 1000, minutes: 60 };

export const followeesOf = (userId: string): RawBuilder<string> =>
  sql`(select followee_id from follows where follower_id = ${userId} and approved)`;

/** For asking of a few rows. `offset 0` keeps Postgres from loading every followee to answer it. */
export const follows = (userId: string, column: string): RawBuilder<boolean> =>
  sql`exists (select from follows f where f.follower_id = ${userId} and f.followee_id = ${sql.ref(column)} and f.approved offset 0)`;

const followersOf = (userId: string, approved = true): RawBuilder<string> =>
  sql`(select follower_id from follows where followee_id = ${userId} and approved = ${approved})`;

/** Puts a follow, a block and a change of privacy between two people in a line. */
export async function lockProfiles({ db }: Tx, ids: string[]): Promise<void> {
  await db
    .selectFrom('profiles')
    .select('userId')
    .where('userId', 'in', ids)
    .orderBy('userId')
    .forNoKeyUpdate()
    .execute();
}

export async function follow(
  tx: Tx,
  followerId: string,
  followeeId: string,
  effects: AccountEffects,
): Promise<void> {
  if (followerId === followeeId) throw invalid({ id: "You can't follow yourself." });
  await lockProfiles(tx, [followerId, followeeId]);
  const followee = await tx.db
    .selectFrom('profiles')
    .select('isPrivate')
    .where('userId', '=', followeeId)
    .where(visibleTo(followerId, 'userId'))
    .executeTakeFirst();
  if (!followee) throw notFound('profile');
  await throttle(tx, FOLLOWS, followerId);
  const added = await tx.db
    .insertInto('follows')
    .values({ followerId, followeeId, approved: !followee.isPrivate, createdAt: tx.now })
    .onConflict((again) => again.doNothing())
    .returning('approved')
    .executeTakeFirst();
  if (added)
    await effects.onFollow(tx, added.approved ? 'followed' : 'follow_requested', followerId, followeeId);
}

export async function endFollow({ db }: Tx, followerId: string, followeeId: string): Promise<void> {
  await db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .execute();
}

/** One request, or all of them when `followerId` is left out. */
export async function approve(
  tx: Tx,
  effects: AccountEffects,
  followeeId: string,
  followerId?: string,
): Promise<void> {
  let requests = tx.db
    .updateTable('follows')
    .set({ approved: true })
    .where('followeeId', '=', followeeId)
    .where('approved', '=', false);
  if (followerId) requests = requests.where('followerId', '=', followerId);
  for (const row of await requests.returning('followerId').execute())
    await effects.onFollow(tx, 'follow_approved', followeeId, row.followerId);
}

export async function listFollows(
  ctx: Ctx,
  viewerId: string,
  userId: string,
  side: 'followers' | 'following',
  paging: Paging,
): Promise<Page<PersonToFollow>> {
  const open = await ctx.db
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', userId)
    .where(openTo(viewerId, 'profiles.userId'))
    .executeTakeFirst();
  if (!open) throw notFound('list');
  return listPeople(ctx, viewerId, side === 'followers' ? followersOf(userId) : followeesOf(userId), paging);
}

export function listRequests(ctx: Ctx, userId: string, paging: Paging): Promise<Page<PersonToFollow>> {
  return listPeople(ctx, userId, followersOf(userId, false), paging);
}
