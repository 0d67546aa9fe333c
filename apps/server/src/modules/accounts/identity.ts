import { conflict, invalid, type Proof } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import type { Viewer } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
import { type Limit, resetThrottle, throttle } from '../../platform/throttle';
import { appleConfig } from './apple';
import { appleRefused, verifyIdentityToken } from './apple-api';
import { bare, spendCode } from './codes';
import { mailCode, requireMail } from './mails';
import { findToken, spendToken, tokenOfCode } from './one-time-tokens';
import { confirmPassword } from './passwords';

// Both count for each device, so that a stolen one can't keep its owner from signing it out.
const CODE_MAILS: Limit = { name: 'mailed codes', max: 5, minutes: 60 };
const GUESSES: Limit = { name: 'wrong mailed codes', max: 10, minutes: 60 };

const wrongMailedCode = (): Error =>
  invalid({ mailedCode: "That code isn't right, or has expired. Ask for a new one." });

export async function requestMailedCode(tx: Tx, { id, sessionId }: Viewer): Promise<void> {
  requireMail(tx);
  const { email, passwordHash } = await tx.db
    .selectFrom('users')
    .select(['email', 'passwordHash'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (passwordHash) throw conflict('has_password', 'Confirm with your password instead.');
  if (!email) throw conflict('no_email', 'This account has no address. Confirm with Apple instead.');
  await throttle(tx, CODE_MAILS, sessionId);
  await tx.jobs.enqueue(tx, mailCode, { userId: id, sessionId });
}

/** Gives the way to spend it, which waits for the second factor so that a mistyped code costs no new mail. */
type Check = (ctx: Ctx, viewer: Viewer, given: string) => Promise<() => Promise<void>>;

const checkMailedCode: Check = async (ctx, { id, sessionId }, typed) => {
  const code = bare(typed);
  if (!code) throw invalid({ mailedCode: 'Enter the code that we mailed you.' });
  await throttle(ctx, GUESSES, sessionId);
  const token = tokenOfCode(ctx, sessionId, code);
  if (!(await findToken(ctx, 'mailed-code', token))) {
    logSecurity(ctx.log, 'wrong code', id);
    throw wrongMailedCode();
  }
  await resetThrottle(ctx, GUESSES, sessionId);
  return async () => {
    if (!(await spendToken(ctx, 'mailed-code', token))) throw wrongMailedCode();
  };
};

const checkApple: Check = async (ctx, { id }, identityToken) => {
  const { subject, nonce } = await verifyIdentityToken(appleConfig(ctx), identityToken, ctx.now);
  const own = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .where('appleSubject', '=', subject)
    .executeTakeFirst();
  if (!own || !(await findToken(ctx, 'apple-nonce', nonce))) throw appleRefused();
  return async () => {
    if (!(await spendToken(ctx, 'apple-nonce', nonce))) throw appleRefused();
  };
};

async function confirm(
  ctx: Ctx,
  viewer: Viewer,
  { password = '', mailedCode = '', appleToken }: Proof,
  secondFactor: () => Promise<boolean>,
): Promise<boolean> {
  const spend = (await confirmPassword(ctx, viewer, password, 'password'))
    ? undefined
    : await (appleToken ? checkApple(ctx, viewer, appleToken) : checkMailedCode(ctx, viewer, mailedCode));
  const withCode = await secondFactor();
  await spend?.();
  const method = spend ? (appleToken ? 'apple' : 'mail') : 'password';
  logSecurity(ctx.log, 'identity confirmed', viewer.id, { method, withCode });
  return withCode;
}

/** Guards what a stolen token alone must not do. True when a second factor was among the proof. */
export const confirmIdentity = (ctx: Ctx, viewer: Viewer, proof: Proof): Promise<boolean> =>
  confirm(ctx, viewer, proof, () => spendCode(ctx, viewer.id, proof.code));

/** Enough to sign out a lost phone, which may be the one that holds the second factor. */
export async function confirmFirstFactor(ctx: Ctx, viewer: Viewer, proof: Proof): Promise<void> {
  await confirm(ctx, viewer, proof, async () => false);
}
