import { conflict, type SignedIn } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { AppleConfig } from '../../platform/config';
import { type Ctx, type Tx, transact } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { seal, unseal } from '../../platform/sealing';
import { type Limit, throttle } from '../../platform/throttle';
import {
  type AppleIdentity,
  appleRefused,
  exchangeCode,
  revokeRefreshToken,
  verifyIdentityToken,
} from './apple-api';
import { spendCode } from './codes';
import { findToken, issueToken, spendToken } from './one-time-tokens';
import { startSession } from './sessions';

export const APPLE_TOKEN = 'Apple refresh token';

const NONCES: Limit = { name: 'Apple sign-ins from this network', max: 500, minutes: 15 };

export function appleConfig({ config }: Ctx): AppleConfig {
  if (!config.apple) throw conflict('apple_off', "This server doesn't offer Sign in with Apple.");
  return config.apple;
}

export async function issueAppleNonce(ctx: Ctx, address: string | undefined): Promise<{ nonce: string }> {
  appleConfig(ctx);
  await throttle(ctx, NONCES, address);
  return { nonce: await issueToken(ctx, 'apple-nonce', null) };
}

/** The account that this identity opens, or would be linked to. */
async function findAccount(
  { db }: Ctx,
  { subject, email }: AppleIdentity,
): Promise<{ id: string; appleSubject: string | null } | undefined> {
  const users = db.selectFrom('users').select(['id', 'appleSubject']);
  const known = await users.where('appleSubject', '=', subject).executeTakeFirst();
  if (known || !email) return known;
  return users
    .where('email', '=', email)
    .where('emailVerifiedAt', 'is not', null)
    .where('appleSubject', 'is', null)
    .executeTakeFirst();
}

async function linkOrCreateAccount(tx: Tx, { subject, email }: AppleIdentity): Promise<string> {
  // Anyone can sign up with someone else's address, so only a verified one is linked.
  const account = await tx.db
    .insertInto('users')
    .values({
      id: uuid(),
      email,
      emailVerifiedAt: email ? tx.now : null,
      appleSubject: subject,
      createdAt: tx.now,
    })
    .onConflict((taken) =>
      taken
        .column('email')
        .doUpdateSet({ appleSubject: subject })
        .where('users.emailVerifiedAt', 'is not', null)
        .where('users.appleSubject', 'is', null),
    )
    .returning('id')
    .executeTakeFirst();
  if (!account) {
    throw conflict(
      'email_taken',
      'This address already has an account. Sign in with its password, or reset it, and verify the address first.',
    );
  }
  return account.id;
}

export async function signInWithApple(
  ctx: Ctx,
  request: { identityToken: string; authorizationCode?: string; code?: string; deviceName?: string },
): Promise<SignedIn> {
  const apple = appleConfig(ctx);
  const identity = await verifyIdentityToken(apple, request.identityToken, ctx.now);
  // The nonce is spent only after the code, so that the same token can be sent again with one.
  if (!(await findToken(ctx, 'apple-nonce', identity.nonce))) throw appleRefused();
  const account = await findAccount(ctx, identity);
  const withCode = account ? await spendCode(ctx, account.id, request.code) : false;
  if (!(await spendToken(ctx, 'apple-nonce', identity.nonce))) throw appleRefused();

  // The refresh token serves only to revoke the link at deletion, so a failure here stops nobody.
  const refreshToken =
    request.authorizationCode &&
    (await exchangeCode(apple, request.authorizationCode, ctx.now).catch((err: unknown) => {
      ctx.log.warn({ err }, 'no Apple refresh token');
    }));
  const appleRefreshToken =
    refreshToken && (await seal(ctx.config.encryptionKeys, APPLE_TOKEN, refreshToken));

  return transact(ctx, async (tx) => {
    const userId = account?.appleSubject ? account.id : await linkOrCreateAccount(tx, identity);
    if (appleRefreshToken)
      await tx.db.updateTable('users').set({ appleRefreshToken }).where('id', '=', userId).execute();
    return startSession(tx, userId, {
      method: 'apple',
      withCode,
      isNews: account !== undefined,
      deviceName: request.deviceName,
    });
  });
}

export const revokeAppleToken: Job<{ refreshToken: string }> = {
  name: 'revoke-apple-token',
  async run(ctx, { refreshToken }) {
    const token = await unseal(ctx.config.encryptionKeys, APPLE_TOKEN, refreshToken);
    await revokeRefreshToken(appleConfig(ctx), token, ctx.now);
  },
};
