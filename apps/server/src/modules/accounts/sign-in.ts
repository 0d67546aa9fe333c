import { ApiError, conflict, type SignedIn } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import { type Ctx, transact } from '../../platform/context';
import { logSecurity } from '../../platform/log';
import { type Limit, resetThrottle, throttle } from '../../platform/throttle';
import { spendCode } from './codes';
import { mailVerificationLink } from './mails';
import { hashNewPassword, matchesHash } from './passwords';
import { startSession } from './sessions';

interface Credentials {
  email: string;
  password: string;
  code?: string | undefined;
  deviceName?: string | undefined;
}

/** A whole club may sign up or in from one clubhouse network. */
const SIGN_UPS: Limit = { name: 'sign-ups from this network', max: 250, minutes: 60 };
const FROM_NETWORK: Limit = { name: 'sign-ins from this network', max: 500, minutes: 15 };

/** The tight limit is per account and network, so that one guesser cannot lock the owner out. */
const GUESSES: Limit = { name: 'sign-in attempts', max: 10, minutes: 15 };
const GUESSES_FROM_ANYWHERE: Limit = { name: 'sign-in attempts for this account', max: 100, minutes: 60 };

const wrongCredentials = (): ApiError =>
  new ApiError(401, 'wrong_credentials', 'The email address or password is wrong.');

export async function signUp(
  ctx: Ctx,
  { email, password, deviceName }: Credentials,
  address: string | undefined,
): Promise<SignedIn> {
  await throttle(ctx, SIGN_UPS, address);
  const passwordHash = await hashNewPassword(ctx, password);
  return transact(ctx, async (tx) => {
    const user = await tx.db
      .insertInto('users')
      .values({ id: uuid(), email, passwordHash, createdAt: tx.now })
      .onConflict((taken) => taken.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) {
      const message = 'This address already has an account. Sign in instead.';
      throw conflict('email_taken', message, { email: message });
    }
    if (tx.mailer) await tx.jobs.enqueue(tx, mailVerificationLink, { userId: user.id });
    return startSession(tx, user.id, { method: 'sign-up', withCode: false, isNews: false, deviceName });
  });
}

export async function signIn(
  ctx: Ctx,
  { email, password, code, deviceName }: Credentials,
  address: string | undefined,
): Promise<SignedIn> {
  // Counted before the check, so that guesses sent at once cannot all slip under the limit.
  await throttle(ctx, FROM_NETWORK, address);
  await throttle(ctx, GUESSES, `${address} ${email}`);
  await throttle(ctx, GUESSES_FROM_ANYWHERE, email);
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await matchesHash(user?.passwordHash, password)) || !user) {
    logSecurity(ctx.log, 'wrong password', user?.id);
    throw wrongCredentials();
  }
  // The password is right, and codes have limits of their own.
  await resetThrottle(ctx, GUESSES, `${address} ${email}`);
  await resetThrottle(ctx, GUESSES_FROM_ANYWHERE, email);
  const withCode = await spendCode(ctx, user.id, code);

  return transact(ctx, async (tx) => {
    // A reset that committed during the slow check above must not leave this session alive.
    const current = await tx.db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', user.id)
      .forShare()
      .executeTakeFirst();
    if (current?.passwordHash !== user.passwordHash) throw wrongCredentials();
    return startSession(tx, user.id, { method: 'password', withCode, isNews: true, deviceName });
  });
}
