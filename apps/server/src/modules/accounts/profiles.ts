import {
  type HeldPlans,
  type Me,
  notFound,
  type OwnProfile,
  type Preferences,
  type Profile,
  type ProfileInput,
  type SettingChanges,
  searchKey,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { attachMedia, deleteMedia } from '../media';
import type { AccountEffects, AccountPlans } from './effects';
import { approve, followeesOf } from './follows';
import { myFollow, presentPerson } from './people';
import { visibleCount, visibleTo } from './visibility';

/** A name without letters gets a key that matches nothing, since the empty one means "not indexed yet". */
const keyOf = (displayName: string): string => searchKey(displayName) || '-';

/** Everything in a profile, its owner's private parts included. */
async function findProfile(ctx: Ctx, viewerId: string, userId: string): Promise<OwnProfile | undefined> {
  const count = (own: string, other: string): RawBuilder<number> => {
    const rows = sql`from follows where ${sql.ref(own)} = ${userId} and approved`;
    return sql`(select ${visibleCount(viewerId, 'total', rows, other)} from (select count(*) as total ${rows}) as counted)`;
  };
  const row = await ctx.db
    .selectFrom('profiles')
    .selectAll()
    .select([
      myFollow(viewerId, 'profiles.userId').as('myFollow'),
      sql<boolean>`exists (select from ${followeesOf(userId)} as f where followee_id = ${viewerId})`.as(
        'followsMe',
      ),
      count('followeeId', 'followerId').as('followerCount'),
      count('followerId', 'followeeId').as('followingCount'),
    ])
    .$narrowType<Omit<Preferences, 'mutedTopics'>>()
    .where('userId', '=', userId)
    .where(visibleTo(viewerId, 'userId'))
    .executeTakeFirst();
  if (!row) return undefined;
  const { avatarKey: _avatar, searchKey: _key, userId: id, ageConfirmedAt: _age, ...fields } = row;
  return { ...fields, ...presentPerson(ctx, { ...row, id }), createdAt: row.createdAt.toISOString() };
}

export async function getProfile(ctx: Ctx, viewerId: string, userId: string): Promise<Profile> {
  const found = await findProfile(ctx, viewerId, userId);
  if (!found) throw notFound('profile');
  const {
    id,
    displayName,
    avatarUrl,
    createdAt,
    isPrivate,
    myFollow,
    followsMe,
    followerCount,
    followingCount,
  } = found;
  const { bio, sports } =
    isPrivate && viewerId !== userId && myFollow !== 'following' ? { bio: '', sports: [] } : found;
  return {
    id,
    displayName,
    avatarUrl,
    createdAt,
    isPrivate,
    myFollow,
    followsMe,
    followerCount,
    followingCount,
    bio,
    sports,
  };
}

export async function getAccount(ctx: Ctx, userId: string): Promise<Omit<Me, keyof HeldPlans>> {
  const user = await ctx.db
    .selectFrom('users')
    .select(['email', 'emailVerifiedAt', 'passwordHash', 'isModerator'])
    .select(
      sql<number | null>`(select cardinality(recovery_digests) from second_factors
        where user_id = users.id and pending_for is null)`.as('recoveryCodesLeft'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    id: userId,
    email: user.email,
    emailVerified: user.emailVerifiedAt !== null,
    hasPassword: user.passwordHash !== null,
    secondFactor: user.recoveryCodesLeft === null ? null : { recoveryCodesLeft: user.recoveryCodesLeft },
    isModerator: user.isModerator,
    profile: (await findProfile(ctx, userId, userId)) ?? null,
  };
}

export async function getMe(ctx: Ctx, userId: string, { plansOf }: AccountPlans): Promise<Me> {
  return { ...(await getAccount(ctx, userId)), ...(await plansOf(ctx, userId)) };
}

async function replaceAvatar(
  tx: Tx,
  userId: string,
  before: string | null,
  avatarKey: string | null,
): Promise<void> {
  if (avatarKey) await attachMedia(tx, { ownerId: userId, keys: [avatarKey], field: 'avatarKey' });
  await tx.db.updateTable('profiles').set({ avatarKey }).where('userId', '=', userId).execute();
  if (before) await deleteMedia(tx, [before]);
}

export async function saveProfile(
  tx: Tx,
  userId: string,
  { ageConfirmed, avatarKey, ...fields }: ProfileInput,
  effects: AccountEffects & AccountPlans,
): Promise<Me> {
  const values = {
    ...fields,
    searchKey: keyOf(fields.displayName),
    ...(ageConfirmed && { ageConfirmedAt: tx.now }),
  };
  const saved = await tx.db
    .insertInto('profiles')
    .values({ ...values, userId, mutedTopics: [], createdAt: tx.now })
    .onConflict((existing) => existing.column('userId').doUpdateSet(values))
    .returning('avatarKey')
    .executeTakeFirstOrThrow();
  if (avatarKey !== undefined && avatarKey !== saved.avatarKey)
    await replaceAvatar(tx, userId, saved.avatarKey, avatarKey);
  await effects.onTimeZone(tx, userId, fields.timeZone);
  return getMe(tx, userId, effects);
}

export async function saveSettings(
  tx: Tx,
  userId: string,
  changes: SettingChanges,
  effects: AccountEffects & AccountPlans,
): Promise<Me> {
  if (Object.keys(changes).length > 0)
    await tx.db.updateTable('profiles').set(changes).where('userId', '=', userId).execute();
  if (changes.timeZone) await effects.onTimeZone(tx, userId, changes.timeZone);
  if (changes.isPrivate === false) await approve(tx, effects, userId);
  return getMe(tx, userId, effects);
}

/** Search keys are made in JavaScript, so a migration that needs new ones empties them for this to fill. */
export async function indexNames({ db }: Ctx): Promise<void> {
  for (const { userId, displayName } of await db
    .selectFrom('profiles')
    .select(['userId', 'displayName'])
    .where(sql<boolean>`search_key = ''`)
    .execute()) {
    await db
      .updateTable('profiles')
      .set({ searchKey: keyOf(displayName) })
      .where('userId', '=', userId)
      .where('searchKey', '=', '')
      .execute();
  }
}
