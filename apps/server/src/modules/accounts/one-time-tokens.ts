import { randomInt } from 'node:crypto';
import { ApiError } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import { digest, randomToken } from '../../platform/signer';

const MINUTES_VALID = {
  'reset-password': 60,
  'verify-email': 7 * 24 * 60,
  'apple-nonce': 10,
  'mailed-code': 10,
};

type Purpose = keyof typeof MINUTES_VALID;

export async function issueToken(
  ctx: Ctx,
  purpose: Purpose,
  userId: string | null,
  token = randomToken(),
): Promise<string> {
  const expiresAt = new Date(ctx.now.getTime() + MINUTES_VALID[purpose] * 60_000);
  await ctx.db
    .insertInto('oneTimeTokens')
    .values({ tokenDigest: digest(token), purpose, userId, expiresAt })
    .execute();
  return token;
}

/** Eight digits are soon tried against a plain digest, so they are signed first, and tied to the device that asked. */
export const tokenOfCode = (ctx: Ctx, sessionId: string, code: string): string =>
  ctx.signer.sign('mailed code', `${sessionId} ${code}`);

/** It replaces the account's earlier one. */
export async function issueCode(ctx: Ctx, userId: string, sessionId: string): Promise<string> {
  const code = String(randomInt(1e8)).padStart(8, '0');
  await ctx.db
    .deleteFrom('oneTimeTokens')
    .where('userId', '=', userId)
    .where('purpose', '=', 'mailed-code')
    .execute();
  await issueToken(ctx, 'mailed-code', userId, tokenOfCode(ctx, sessionId, code));
  return code;
}

export function findToken(
  ctx: Ctx,
  purpose: Purpose,
  token: string,
): Promise<{ userId: string | null } | undefined> {
  return ctx.db
    .selectFrom('oneTimeTokens')
    .select('userId')
    .where('tokenDigest', '=', digest(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', ctx.now)
    .executeTakeFirst();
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
