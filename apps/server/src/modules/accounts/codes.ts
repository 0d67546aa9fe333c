import { ApiError, invalid } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { Secret, TOTP } from 'otpauth';
import type { Ctx } from '../../platform/context';
import { logSecurity } from '../../platform/log';
import { unseal } from '../../platform/sealing';
import { digest } from '../../platform/signer';
import { type Limit, resetThrottle, throttle } from '../../platform/throttle';

const GUESSES: Limit[] = [
  { name: 'wrong codes', max: 5, minutes: 5 },
  { name: 'wrong codes today', max: 30, minutes: 24 * 60 },
];

const RECOVERY_CODES = 10;
/** 120 bits: too many to guess, so a plain digest hides them and trying them needs no limit. */
const RECOVERY_BYTES = 15;
const RECOVERY_CODE = /^[A-Z\d]{24}$/;

export const totpPurpose = (userId: string): string => `second factor of ${userId}`;

export const codeRequired = (): ApiError =>
  new ApiError(401, 'code_required', 'Enter the code from your authenticator app, or a recovery code.');

export const hasSecondFactor = (userId: string): RawBuilder<boolean> =>
  sql`exists (select from second_factors where user_id = ${userId} and pending_for is null)`;

/** Whatever spaces, dashes and letter case it was typed with. */
export const bare = (typed: string): string => typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

export function newRecoveryCodes(): { recoveryCodes: string[]; recoveryDigests: string[] } {
  const codes = Array.from({ length: RECOVERY_CODES }, () => new Secret({ size: RECOVERY_BYTES }).base32);
  return {
    recoveryCodes: codes.map((code) => code.toLowerCase().replace(/.{4}\B/g, '$&-')),
    recoveryDigests: codes.map((code) => digest(code)),
  };
}

function wrongCode(ctx: Ctx, userId: string, message: string): ApiError {
  logSecurity(ctx.log, 'wrong code', userId);
  return invalid({ code: message });
}

/** A code counts for its own 30 seconds and the next, since typing it takes time. No step counts twice. */
export async function spendAppCode(
  ctx: Ctx,
  userId: string,
  sealedKey: string,
  typed: string,
  guesser = userId,
): Promise<void> {
  const token = bare(typed);
  if (!/^\d{6}$/.test(token)) throw invalid({ code: 'Enter the six digits that the app shows.' });
  for (const limit of GUESSES) await throttle(ctx, limit, guesser);
  const totp = new TOTP({ secret: await unseal(ctx.config.encryptionKeys, totpPurpose(userId), sealedKey) });
  const timestamp = ctx.now.getTime();
  const offset = totp.validate({ token, timestamp, window: 1 });
  if (offset === null || offset > 0) throw wrongCode(ctx, userId, "That code isn't right, or has expired.");
  const step = totp.counter({ timestamp }) + offset;
  const spent = await ctx.db
    .updateTable('secondFactors')
    .set({ lastStep: step })
    .where('userId', '=', userId)
    .where('lastStep', '<', step)
    .returning('userId')
    .executeTakeFirst();
  if (!spent) throw wrongCode(ctx, userId, 'That code was already used. Wait for the next one.');
  for (const limit of GUESSES) await resetThrottle(ctx, limit, guesser);
}

async function spendRecoveryCode(ctx: Ctx, userId: string, typed: string): Promise<void> {
  // No code holds these digits, so they are misread letters.
  const code = typed.replaceAll('0', 'O').replaceAll('1', 'L').replaceAll('8', 'B');
  const spent = await ctx.db
    .updateTable('secondFactors')
    .set({ recoveryDigests: sql`array_remove(recovery_digests, ${digest(code)})` })
    .where('userId', '=', userId)
    .where(sql<boolean>`${digest(code)} = any(recovery_digests)`)
    .returning('userId')
    .executeTakeFirst();
  if (!spent) throw wrongCode(ctx, userId, "That recovery code isn't right, or was already used.");
}

/**
 * Refuses unless the account's second factor is given. False when it has none.
 * Call it outside a transaction, so that wrong guesses count. They count against `guesser`.
 */
export async function spendCode(
  ctx: Ctx,
  userId: string,
  typed: string | undefined,
  guesser = userId,
): Promise<boolean> {
  const factor = await ctx.db
    .selectFrom('secondFactors')
    .select('totpKey')
    .where('userId', '=', userId)
    .where('pendingFor', 'is', null)
    .executeTakeFirst();
  if (!factor) return false;
  const code = bare(typed ?? '');
  if (!code) throw codeRequired();
  const isRecovery = RECOVERY_CODE.test(code);
  if (isRecovery) await spendRecoveryCode(ctx, userId, code);
  else if (code.length > 8) throw invalid({ code: 'A recovery code has 24 letters and digits.' });
  else if (factor.totpKey) await spendAppCode(ctx, userId, factor.totpKey, code, guesser);
  else
    throw invalid({
      code: "This server can no longer check your app's codes. Use a recovery code, and set the app up again.",
    });
  logSecurity(ctx.log, 'code accepted', userId, { isRecovery });
  return true;
}
