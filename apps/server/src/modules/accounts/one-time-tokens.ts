import { ApiError } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import { digest, randomToken } from '../../platform/signer';

const MINUTES_VALID = { 'reset-password': 60, 'verify-email': 7 * 24 * 60, 'apple-nonce': 10 };

type Purpose = keyof typeof MINUTES_VALID;

export async function issueToken(ctx: Ctx, purpose: Purpose, userId: string | null): Promise<string> {
  const token = randomToken();
  const expiresAt = new Date(ctx.now.getTime() + MINUTES_VALID[purpose] * 60_000);
  await ctx.db
    .insertInto('oneTimeTokens')
    .values({ tokenDigest: digest(token), purpose, userId, expiresAt })
    .execute();
  return token;
}

export function spendToken(
  ctx: Ctx,
  purpose: Purpose,
  token: string,
): Promise<{ userId: string | null } | undefined> {
  return ctx.db
    .deleteFrom('oneTimeTokens')
    .where('tokenDigest', '=', digest(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', ctx.now)
    .returning('userId')
    .executeTakeFirst();
}

/** Spends a mailed link and gives its account, whose address is thereby proven. */
export async function spendMailedLink(tx: Tx, purpose: Purpose, token: string): Promise<string> {
  const userId = (await spendToken(tx, purpose, token))?.userId;
  if (!userId)
    throw new ApiError(400, 'link_expired', 'This link has expired or was already used. Ask for a new one.');
  await tx.db
    .updateTable('users')
    .set({ emailVerifiedAt: tx.now })
    .where('id', '=', userId)
    .where('emailVerifiedAt', 'is', null)
    .execute();
  return userId;
}
