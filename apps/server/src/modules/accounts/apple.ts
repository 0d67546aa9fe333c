import { conflict, type SignedIn } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { AppleConfig } from '../../platform/config';
import { type Ctx, type Tx, transact } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { type Limit, throttle } from '../../platform/throttle';
import {
  type AppleIdentity,
  appleRefused,
  exchangeCode,
  revokeRefreshToken,
  verifyIdentityToken,
} from './apple-api';
import { issueToken, spendToken } from './one-time-tokens';
import { startSession } from './sessions';

const NONCES: Limit = { name: 'Apple sign-ins from this network', max: 500, minutes: 15 };

function appleConfig({ config }: Ctx): AppleConfig {
  if (!config.apple) throw conflict('apple_off', "This server doesn't offer Sign in with Apple.");
  return config.apple;
}

export async function issueAppleNonce(ctx: Ctx, address: string | undefined): Promise<{ nonce: string }> {
  appleConfig(ctx);
  await throttle(ctx, NONCES, address);
  return { nonce: await issueToken(ctx, 'apple-nonce', null) };
}

async function findOrCreateAccount(tx: Tx, { subject, email }: AppleIdentity): Promise<string> {
  const known = await tx.db
    .selectFrom('users')
    .select('id')
    .where('appleSubject', '=', subject)
    .executeTakeFirst();
  if (known) return known.id;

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
  request: { identityToken: string; authorizationCode?: string | undefined; deviceName?: string | undefined },
): Promise<SignedIn> {
  const apple = appleConfig(ctx);
  const identity = await verifyIdentityToken(apple, request.identityToken, ctx.now);
  if (!(await spendToken(ctx, 'apple-nonce', identity.nonce))) throw appleRefused();

  // The refresh token serves only to revoke the link at deletion, so a failure here stops nobody.
  const appleRefreshToken =
    request.authorizationCode &&
    (await exchangeCode(apple, request.authorizationCode, ctx.now).catch((err: unknown) => {
      ctx.log.warn({ err }, 'no Apple refresh token');
    }));

  return transact(ctx, async (tx) => {
    const userId = await findOrCreateAccount(tx, identity);
    if (appleRefreshToken)
      await tx.db.updateTable('users').set({ appleRefreshToken }).where('id', '=', userId).execute();
    return startSession(tx, userId, request.deviceName);
  });
}

export const revokeAppleToken: Job<{ refreshToken: string }> = {
  name: 'revoke-apple-token',
  run: (ctx, { refreshToken }) => revokeRefreshToken(appleConfig(ctx), refreshToken, ctx.now),
};
