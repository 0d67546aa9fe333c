import { type Me, notFound, type Profile, type ProfileInput } from '@fieldday/core';
import type { Selectable } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import type { Profiles } from '../../platform/db/tables.generated';
import { attachMedia, deleteMedia } from '../media';
import { presentPerson } from './people';
import { visibleTo } from './visibility';

function presentProfile(ctx: Ctx, row: Selectable<Profiles>): Profile {
  const { bio, sports, createdAt } = row;
  return {
    ...presentPerson(ctx, { ...row, id: row.userId }),
    bio,
    sports,
    createdAt: createdAt.toISOString(),
  };
}

export async function getProfile(ctx: Ctx, viewerId: string, userId: string): Promise<Profile> {
  const row = await ctx.db
    .selectFrom('profiles')
    .selectAll()
    .where('userId', '=', userId)
    .where(visibleTo(viewerId, 'userId'))
    .executeTakeFirst();
  if (!row) throw notFound('profile');
  return presentProfile(ctx, row);
}

export async function getMe(ctx: Ctx, userId: string): Promise<Me> {
  const user = await ctx.db
    .selectFrom('users')
    .select(['email', 'emailVerifiedAt', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const row = await ctx.db.selectFrom('profiles').selectAll().where('userId', '=', userId).executeTakeFirst();
  return {
    id: userId,
    email: user.email,
    emailVerified: user.emailVerifiedAt !== null,
    hasPassword: user.passwordHash !== null,
    profile: row
      ? {
          ...presentProfile(ctx, row),
          homeName: row.homeName,
          homeLat: row.homeLat,
          homeLng: row.homeLng,
          timeZone: row.timeZone,
        }
      : null,
  };
}

async function replaceAvatar(
  tx: Tx,
  userId: string,
  before: string | null,
  avatarKey: string | null,
): Promise<void> {
  if (avatarKey) await attachMedia(tx, userId, [avatarKey], 'avatarKey');
  await tx.db.updateTable('profiles').set({ avatarKey }).where('userId', '=', userId).execute();
  if (before) await deleteMedia(tx, [before]);
}

export async function saveProfile(
  tx: Tx,
  userId: string,
  { ageConfirmed, avatarKey, ...fields }: ProfileInput,
): Promise<Me> {
  const values = { ...fields, ...(ageConfirmed && { ageConfirmedAt: tx.now }) };
  const saved = await tx.db
    .insertInto('profiles')
    .values({ ...values, userId, createdAt: tx.now })
    .onConflict((existing) => existing.column('userId').doUpdateSet(values))
    .returning('avatarKey')
    .executeTakeFirstOrThrow();
  if (avatarKey !== undefined && avatarKey !== saved.avatarKey)
    await replaceAvatar(tx, userId, saved.avatarKey, avatarKey);
  return getMe(tx, userId);
}
