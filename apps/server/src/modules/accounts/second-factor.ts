import { conflict, type Proof } from '@fieldday/core';
import { TOTP } from 'otpauth';
import { type Ctx, type Tx, transact } from '../../platform/context';
import type { Viewer } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
import { seal } from '../../platform/sealing';
import { newRecoveryCodes, spendAppCode, spendCode, totpPurpose } from './codes';
import { confirmFirstFactor, confirmIdentity } from './identity';
import { mailFactorChanged } from './mails';
import { endAllSessions } from './sessions';

const SET_UP_MINUTES = 30;

export const setUpSince = (now: Date): Date => new Date(now.getTime() - SET_UP_MINUTES * 60_000);

const isOff = (): Error => conflict('second_factor_off', 'Two-step sign-in is off.');
const setUpExpired = (): Error => conflict('set_up_expired', 'This set-up has expired. Start it again.');

export async function startSecondFactor(
  ctx: Ctx,
  viewer: Viewer,
  proof: Proof,
): Promise<{ key: string; uri: string }> {
  const { email, emailVerifiedAt } = await ctx.db
    .selectFrom('users')
    .select(['email', 'emailVerifiedAt'])
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow();
  // Otherwise someone could sign up with another's address, and keep them from ever taking it back.
  if (ctx.mailer?.kind === 'smtp' && email && !emailVerifiedAt)
    throw conflict('email_unverified', 'Verify your address first, with the link that we mailed you.');
  await confirmFirstFactor(ctx, viewer, proof);

  const totp = new TOTP({ issuer: 'Fieldday', label: email ?? new URL(ctx.config.publicUrl).hostname });
  const key = totp.secret.base32;
  const values = {
    totpKey: await seal(ctx.config.encryptionKeys, totpPurpose(viewer.id), key),
    pendingFor: viewer.sessionId,
    createdAt: ctx.now,
  };
  const started = await ctx.db
    .insertInto('secondFactors')
    .values({ ...values, userId: viewer.id, recoveryDigests: [] })
    .onConflict((known) =>
      known.column('userId').doUpdateSet(values).where('secondFactors.pendingFor', 'is not', null),
    )
    .returning('userId')
    .executeTakeFirst();
  if (!started) throw conflict('second_factor_on', 'Two-step sign-in is already on.');
  return { key, uri: totp.toString() };
}

async function noteCode({ db }: Ctx, { sessionId }: Viewer, codeGivenAt: Date | null): Promise<void> {
  await db.updateTable('sessions').set({ codeGivenAt }).where('id', '=', sessionId).execute();
}

async function afterSwitching(tx: Tx, viewer: Viewer, isOn: boolean): Promise<void> {
  // A sign-in under way finishes first and is then ended, or comes after and sees the change.
  await tx.db.selectFrom('users').select('id').where('id', '=', viewer.id).forNoKeyUpdate().execute();
  await endAllSessions(tx, viewer.id, viewer.sessionId);
  await noteCode(tx, viewer, isOn ? tx.now : null);
  if (tx.mailer) await tx.jobs.enqueue(tx, mailFactorChanged, { userId: viewer.id, isOn });
  tx.afterCommit(() => logSecurity(tx.log, isOn ? 'second factor on' : 'second factor off', viewer.id));
}

export async function enableSecondFactor(
  ctx: Ctx,
  viewer: Viewer,
  code: string,
): Promise<{ recoveryCodes: string[] }> {
  const pending = await ctx.db
    .selectFrom('secondFactors')
    .select('totpKey')
    .where('userId', '=', viewer.id)
    .where('pendingFor', '=', viewer.sessionId)
    .where('createdAt', '>', setUpSince(ctx.now))
    .executeTakeFirst();
  if (!pending?.totpKey) throw setUpExpired();
  await spendAppCode(ctx, viewer.id, pending.totpKey, code);

  const { recoveryCodes, recoveryDigests } = newRecoveryCodes();
  await transact(ctx, async (tx) => {
    const enabled = await tx.db
      .updateTable('secondFactors')
      .set({ pendingFor: null, recoveryDigests })
      .where('userId', '=', viewer.id)
      .where('totpKey', '=', pending.totpKey)
      .returning('userId')
      .executeTakeFirst();
    if (!enabled) throw setUpExpired();
    await afterSwitching(tx, viewer, true);
  });
  return { recoveryCodes };
}

export async function renewRecoveryCodes(
  ctx: Ctx,
  viewer: Viewer,
  proof: Proof,
): Promise<{ recoveryCodes: string[] }> {
  if (!(await confirmIdentity(ctx, viewer, proof))) throw isOff();
  const { recoveryCodes, recoveryDigests } = newRecoveryCodes();
  await ctx.db
    .updateTable('secondFactors')
    .set({ recoveryDigests })
    .where('userId', '=', viewer.id)
    .execute();
  logSecurity(ctx.log, 'recovery codes replaced', viewer.id);
  return { recoveryCodes };
}

export async function disableSecondFactor(ctx: Ctx, viewer: Viewer, proof: Proof): Promise<void> {
  if (!(await confirmIdentity(ctx, viewer, proof))) throw isOff();
  await transact(ctx, async (tx) => {
    await tx.db.deleteFrom('secondFactors').where('userId', '=', viewer.id).execute();
    await afterSwitching(tx, viewer, false);
  });
}

/** This takes no first factor, so its wrong guesses must not use up the account's. */
export async function enterCode(ctx: Ctx, viewer: Viewer, code: string): Promise<void> {
  if (!(await spendCode(ctx, viewer.id, code, viewer.sessionId))) throw isOff();
  await noteCode(ctx, viewer, ctx.now);
}
