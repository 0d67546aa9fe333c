import { conflict, type SignedIn } from '@fieldday/core';
import { type Ctx, type Tx, transact } from '../../platform/context';
import type { Viewer } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
import { type Limit, throttle } from '../../platform/throttle';
import { spendCode } from './codes';
import { mailPasswordChanged, mailResetLink, requireMail } from './mails';
import { findToken, spendMailedLink } from './one-time-tokens';
import { confirmPassword, hashNewPassword } from './passwords';
import { endAllSessions, startSession } from './sessions';

const RESET_MAILS: Limit = { name: 'reset mails', max: 5, minutes: 60 };
const FROM_NETWORK: Limit = { name: 'password resets from this network', max: 100, minutes: 60 };

/** The job looks the account up, so the reply is the same whether or not there is one. */
export async function requestPasswordReset(
  tx: Tx,
  email: string,
  address: string | undefined,
): Promise<void> {
  requireMail(tx);
  await throttle(tx, FROM_NETWORK, address);
  await throttle(tx, RESET_MAILS, email);
  await tx.jobs.enqueue(tx, mailResetLink, { email });
}

/** Whoever knew the old password, or holds an older reset link, loses access. */
async function replacePassword(
  tx: Tx,
  userId: string,
  passwordHash: string,
  keepSessionId?: string,
): Promise<void> {
  await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await tx.db
    .deleteFrom('oneTimeTokens')
    .where('userId', '=', userId)
    .where('purpose', '=', 'reset-password')
    .execute();
  await endAllSessions(tx, userId, keepSessionId);
  if (tx.mailer) await tx.jobs.enqueue(tx, mailPasswordChanged, { userId });
  tx.afterCommit(() => logSecurity(tx.log, 'password changed', userId));
}

export async function resetPassword(
  ctx: Ctx,
  {
    token,
    password,
    code,
    deviceName,
  }: { token: string; password: string; code?: string; deviceName?: string },
  address: string | undefined,
): Promise<SignedIn> {
  await throttle(ctx, FROM_NETWORK, address);
  const passwordHash = await hashNewPassword(ctx, password);
  const ownerId = (await findToken(ctx, 'reset-password', token))?.userId;
  const withCode = ownerId ? await spendCode(ctx, ownerId, code) : false;
  return transact(ctx, async (tx) => {
    const userId = await spendMailedLink(tx, 'reset-password', token);
    await replacePassword(tx, userId, passwordHash);
    return startSession(tx, userId, { method: 'reset link', withCode, isNews: false, deviceName });
  });
}

export async function changePassword(
  ctx: Ctx,
  viewer: Viewer,
  { currentPassword, password, code }: { currentPassword: string; password: string; code?: string },
): Promise<void> {
  if (!(await confirmPassword(ctx, viewer, currentPassword, 'currentPassword'))) {
    throw conflict('no_password', 'This account has no password yet. Set one with a reset link.');
  }
  const passwordHash = await hashNewPassword(ctx, password);
  await spendCode(ctx, viewer.id, code);
  await transact(ctx, (tx) => replacePassword(tx, viewer.id, passwordHash, viewer.sessionId));
}
