import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { contract } from '@fieldday/core';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { turnOnSecondFactor } from '../../../test/second-factor';
import { verify } from '../../../test/social';
import { refusal, setUpWorld } from '../../../test/world';

const CLIENT_ID = 'org.example.fieldday';
const ISSUER = 'https://appleid.apple.com';
const developerKey = await generateKeyPair('ES256', { extractable: true });
const keys = { first: await generateKeyPair('RS256'), second: await generateKeyPair('RS256') };

/** Stands in for Apple: publishes keys, and takes codes and revocations from a client with a valid secret. */
const apple = { published: ['first'], revoked: [] };
const fake = createServer(async (request, response) => {
  if (request.url === '/auth/keys') {
    const published = apple.published.map(async (kid) => ({
      ...(await exportJWK(keys[kid].publicKey)),
      kid,
      alg: 'RS256',
    }));
    return response.end(JSON.stringify({ keys: await Promise.all(published) }));
  }
  const form = new URLSearchParams(await text(request));
  const checks = { issuer: 'TEAM', subject: CLIENT_ID, audience: ISSUER, currentDate: world.now };
  const trusted = await jwtVerify(form.get('client_secret'), developerKey.publicKey, checks).catch(
    () => false,
  );
  if (!trusted || form.get('code') === 'spent')
    return response.writeHead(400).end('{"error":"invalid_grant"}');
  if (request.url === '/auth/revoke') apple.revoked.push(form.get('token'));
  response.end(JSON.stringify({ refresh_token: `refresh for ${form.get('code')}` }));
});
afterAll(() => fake.close());
afterEach(() => vi.useRealTimers());

const world = setUpWorld(async () => {
  await once(fake.listen(0, '127.0.0.1'), 'listening');
  const privateKey = await exportPKCS8(developerKey.privateKey);
  const url = `http://127.0.0.1:${fake.address().port}`;
  return { config: { apple: { clientId: CLIENT_ID, teamId: 'TEAM', keyId: 'KEY', privateKey, url } } };
});
const { auth, people, privacy } = contract;

async function identityToken(claims = {}, kid = 'first', signer = kid) {
  const { nonce } = await world.anyone(auth.appleNonce);
  const exp = world.now.getTime() / 1000 + 600;
  return new SignJWT({
    iss: ISSUER,
    aud: CLIENT_ID,
    sub: 'apple-1',
    exp,
    nonce,
    email: 'Ada@example.org',
    email_verified: 'true',
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(keys[signer].privateKey);
}
const signIn = async (token, authorizationCode) =>
  world.anyone(auth.appleSignIn, { body: { identityToken: await token, authorizationCode } });

test("Apple's subject is the account, also when a later token has no address", async () => {
  const first = await signIn(identityToken());
  expect(await world.as(first).call(people.me)).toMatchObject({
    email: 'ada@example.org',
    emailVerified: true,
    hasPassword: false,
  });
  expect((await signIn(identityToken({ email: null }))).userId).toBe(first.userId);
});

test.each([
  ['another audience', { aud: 'another.app' }],
  ['another issuer', { iss: 'https://example.org' }],
  ['a past expiry', { exp: 1 }],
  ['a nonce that we did not issue', { nonce: 'made up' }],
  ['no nonce', { nonce: undefined }],
])('a token with %s is refused', async (_name, claims) => {
  expect(await refusal(signIn(identityToken(claims)))).toMatchObject({ status: 401, code: 'apple_refused' });
});

test('a forged or replayed token is refused', async () => {
  expect((await refusal(signIn(identityToken({}, 'first', 'second')))).status).toBe(401);
  const token = await identityToken();
  await signIn(token);
  expect((await refusal(signIn(token))).status).toBe(401);
});

test('an existing account is linked only once its address is verified on both sides', async () => {
  const ada = await world.account('Ada');
  expect((await refusal(signIn(identityToken()))).code).toBe('email_taken');

  const token = (await world.mailsTo(ada.email))[0].match(/verify-email\/(\S+)/)[1];
  await world.anyone(auth.verifyEmail, { body: { token } });
  expect((await signIn(identityToken({ sub: 'apple-2', email_verified: 'false' }))).userId).not.toBe(ada.id);
  expect((await signIn(identityToken())).userId).toBe(ada.id);
});

test("Apple's token for the code is stored encrypted, and deleting the account revokes it", async () => {
  world.server.config.encryptionKeys.push('ab'.repeat(32));
  onTestFinished(() => void world.server.config.encryptionKeys.pop());
  const ada = world.as(await signIn(identityToken(), 'code-1'));
  expect(await world.db.selectFrom('users').select('appleRefreshToken').execute()).toEqual([
    { appleRefreshToken: expect.stringMatching(/^sealed:\S+$/) },
  ]);
  await ada.call(privacy.deleteAccount, { body: { appleToken: await identityToken() } });
  await expect.poll(() => apple.revoked).toEqual(['refresh for code-1']);
});

test('without a password, a new Apple token of the same person confirms it, once', async () => {
  const used = await identityToken();
  const ada = world.as(await signIn(used));
  const exportWith = async (token) => ada.call(privacy.exportLink, { body: { appleToken: await token } });
  expect((await refusal(exportWith())).fields).toHaveProperty('mailedCode');
  const fresh = await identityToken();
  expect(await exportWith(fresh)).toHaveProperty('url');
  for (const token of [used, fresh, await identityToken({ sub: 'apple-2' })])
    expect((await refusal(exportWith(token))).code).toBe('apple_refused');
});

test('a mailed code confirms it too: once, for ten minutes, and on the device that asked', async () => {
  const [ada, other] = [world.as(await signIn(identityToken())), world.as(await signIn(identityToken()))];
  async function mailed() {
    await ada.call(auth.mailCode);
    return (await world.mailsTo('ada@example.org'))
      .join('')
      .match(/^\d{8}$/gm)
      .at(-1);
  }
  const exportWith = (mailedCode, device = ada) => device.call(privacy.exportLink, { body: { mailedCode } });
  const isRefused = async (...given) =>
    expect((await refusal(exportWith(...given))).fields).toHaveProperty('mailedCode');
  const [replaced, code] = [await mailed(), await mailed()];
  await isRefused(replaced);
  await isRefused(code, other);
  expect(await exportWith(code)).toHaveProperty('url');
  await isRefused(code);
  const late = await mailed();
  world.advance(10 * 60_000);
  for (let n = 0; n < 9; n++) await isRefused(late);
  expect((await refusal(exportWith(await mailed()))).status).toBe(429);
});

test("a stolen device can't use up the mailed codes that sign it out", async () => {
  const [owner, stolen] = [world.as(await signIn(identityToken())), world.as(await signIn(identityToken()))];
  const endOthers = (device, mailedCode) => device.call(auth.endOtherSessions, { body: { mailedCode } });
  const codes = async () => (await world.mailsTo('ada@example.org')).join('').match(/^\d{8}$/gm);
  for (let n = 0; n < 5; n++) await stolen.call(auth.mailCode);
  for (let n = 0; n < 10; n++) await refusal(endOthers(stolen, 'a guess'));
  const earlier = await codes();

  await owner.call(auth.mailCode);
  await endOthers(
    owner,
    (await codes()).find((code) => !earlier.includes(code)),
  );
  expect((await refusal(stolen.call(auth.mailCode))).status).toBe(401);
});

test('Apple is no way around a second factor, not even when it first links the account', async () => {
  const ada = await world.account('Ada');
  await verify(world, ada);
  const { nextCode } = await turnOnSecondFactor(world, ada);
  for (const _time of ['linking', 'linked']) {
    const body = { identityToken: await identityToken() };
    expect((await refusal(world.anyone(auth.appleSignIn, { body }))).code).toBe('code_required');
    expect((await world.anyone(auth.appleSignIn, { body: { ...body, code: nextCode() } })).userId).toBe(
      ada.id,
    );
  }
});

test('sign-in works when Apple will not exchange the code', async () => {
  expect(await signIn(identityToken(), 'spent')).toHaveProperty('token');
});

test('a key that Apple rotates in is fetched', async () => {
  await signIn(identityToken());
  apple.published = ['second'];
  // The key cache keeps its own time, between one fetch and the next.
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 31_000 });
  expect(await signIn(identityToken({}, 'second'))).toHaveProperty('token');
});
