import { invalid } from '@fieldday/core';
import { hash, verify } from '@node-rs/argon2';
import type { Ctx } from '../../platform/context';
import { newHeavyLine } from '../../platform/heavy-work';
import type { Viewer } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
import { randomToken } from '../../platform/signer';
import { type Limit, resetThrottle, throttle } from '../../platform/throttle';
import { isCommon } from './common-passwords';

/** OWASP's argon2id settings; argon2id is the library's default variant. */
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const inTurn = newHeavyLine();

/** For each device, so that a stolen one can't keep its owner from signing it out. */
const CONFIRMATIONS: Limit = { name: 'wrong passwords', max: 10, minutes: 15 };

/** One password can be typed as different code points on different keyboards. */
const canonical = (password: string): string => password.normalize('NFKC');

export async function hashNewPassword({ config }: Ctx, password: string): Promise<string> {
  const { hostname } = new URL(config.publicUrl);
  if (
    isCommon(canonical(password), ['Fieldday', config.legal.operator ?? '', hostname, ...hostname.split('.')])
  )
    throw invalid({ password: 'This password is too easy to guess. Try a few unrelated words.' });
  return inTurn(() => hash(canonical(password), COST));
}

const decoyHash = hash(randomToken(), COST);

/** Takes as long without a hash as with one, so that timing tells nobody which addresses have accounts. */
export async function matchesHash(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  const expected = passwordHash ?? (await decoyHash);
  return inTurn(() => verify(expected, canonical(password)));
}

/** False when the account has no password to confirm. */
export async function confirmPassword(
  ctx: Ctx,
  { id: userId, sessionId }: Viewer,
  password: string,
  field: string,
): Promise<boolean> {
  const { passwordHash } = await ctx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (passwordHash === null) return false;
  await throttle(ctx, CONFIRMATIONS, sessionId);
  if (!(await matchesHash(passwordHash, password))) {
    logSecurity(ctx.log, 'wrong password', userId);
    throw invalid({ [field]: "That isn't your password." });
  }
  await resetThrottle(ctx, CONFIRMATIONS, sessionId);
  return true;
}
