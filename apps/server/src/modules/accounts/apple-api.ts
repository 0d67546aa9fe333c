import { ApiError } from '@fieldday/core';
import { createRemoteJWKSet, errors, importPKCS8, type JWTVerifyGetKey, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppleConfig } from '../../platform/config';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 8000;

const claims = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().toLowerCase().nullish(),
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

export interface AppleIdentity {
  subject: string;
  nonce: string;
  /** Only an address that Apple vouches for. */
  email: string | null;
}

export const appleRefused = (): ApiError =>
  new ApiError(401, 'apple_refused', "Apple's sign-in couldn't be verified. Try again.");

/** Apple rotates its keys. jose caches them by id, and refetches on an unknown one at most every 30 s. */
const keySets = new WeakMap<AppleConfig, JWTVerifyGetKey>();

function keysOf(apple: AppleConfig): JWTVerifyGetKey {
  const keys = keySets.get(apple) ?? createRemoteJWKSet(new URL('/auth/keys', apple.url));
  keySets.set(apple, keys);
  return keys;
}

export async function verifyIdentityToken(
  apple: AppleConfig,
  token: string,
  now: Date,
): Promise<AppleIdentity> {
  const checks = {
    issuer: ISSUER,
    audience: apple.clientId,
    algorithms: ['RS256'],
    requiredClaims: ['exp'],
    currentDate: now,
  };
  const { payload } = await jwtVerify(token, keysOf(apple), checks).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? appleRefused() : error;
  });
  const { data } = claims.safeParse(payload);
  if (!data) throw appleRefused();
  return { subject: data.sub, nonce: data.nonce, email: (data.email_verified && data.email) || null };
}

async function post(
  apple: AppleConfig,
  path: string,
  form: Record<string, string>,
  now: Date,
): Promise<Response> {
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(apple.clientId)
    .setAudience(ISSUER)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + 5 * 60_000))
    .sign(await importPKCS8(apple.privateKey, 'ES256'));
  const response = await fetch(new URL(path, apple.url), {
    method: 'POST',
    redirect: 'error',
    body: new URLSearchParams({ ...form, client_id: apple.clientId, client_secret: clientSecret }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Apple answered ${path} with ${response.status}`);
  return response;
}

export async function exchangeCode(apple: AppleConfig, code: string, now: Date): Promise<string> {
  const response = await post(apple, '/auth/token', { grant_type: 'authorization_code', code }, now);
  return z.object({ refresh_token: z.string() }).parse(await response.json()).refresh_token;
}

export async function revokeRefreshToken(apple: AppleConfig, token: string, now: Date): Promise<void> {
  await post(apple, '/auth/revoke', { token, token_type_hint: 'refresh_token' }, now);
}
