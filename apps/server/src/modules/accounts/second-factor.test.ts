import { contract, HOUR_MS } from '@fieldday/core';
import getPort from 'get-port';
import { URI } from 'otpauth';
import { expect, onTestFinished, test } from 'vitest';
import { STEP_MS, turnOnSecondFactor } from '../../../test/second-factor';
import { verify } from '../../../test/social';
import { clientOf, PASSWORD, refusal, setUpWorld, startServer } from '../../../test/world';
import { removeSecondFactor } from './rescue';

const world = setUpWorld();
const { auth, people, privacy, moderation } = contract;

const signIn = ({ email }, code, password = PASSWORD) =>
  world.anyone(auth.signIn, { body: { email, password, code } });
const codeError = async (call) => (await refusal(call)).fields?.code;

async function protectedAccount() {
  const ada = await world.member('Ada');
  return { ...ada, ...(await turnOnSecondFactor(world, ada)) };
}

test('setting up takes the password and a first code, signs out other devices, and is told by mail', async () => {
  const ada = await world.account('Ada');
  const other = world.as(await signIn(ada));
  expect((await refusal(ada.call(auth.startSecondFactor))).fields).toHaveProperty('password');
  const { uri } = await ada.call(auth.startSecondFactor, { body: { password: PASSWORD } });
  const body = { code: URI.parse(uri).generate({ timestamp: world.now.getTime() }) };
  expect(uri).toMatch(/^otpauth:\/\/totp\/Fieldday:ada%40example.org\?/);
  expect(await signIn(ada), 'half a set-up locks nobody out').toHaveProperty('token');
  expect((await refusal(other.call(auth.enableSecondFactor, { body }))).code).toBe('set_up_expired');

  await ada.call(auth.enableSecondFactor, { body });
  expect((await ada.call(people.me)).secondFactor).toEqual({ recoveryCodesLeft: 10 });
  expect((await refusal(other.call(people.me))).status).toBe(401);
  expect((await world.mailsTo(ada.email)).join()).toContain('Two-step sign-in is on');
  const again = ada.call(auth.startSecondFactor, { body: { password: PASSWORD } });
  expect((await refusal(again)).code).toBe('second_factor_on');
});

test('signing in takes the password and a code, and only the password tells that a code is needed', async () => {
  const ada = await protectedAccount();
  expect(await refusal(signIn(ada))).toMatchObject({ status: 401, code: 'code_required' });
  const code = ada.nextCode();
  expect((await refusal(signIn(ada, code, 'not the password'))).code).toBe('wrong_credentials');
  expect(await codeError(signIn(ada, ada.wrongCode()))).toMatch("isn't right");
  expect((await signIn(ada, `${code.slice(0, 3)} ${code.slice(3)}`)).userId).toBe(ada.id);
});

test('a code works once, also when sent twice at once, and only until the next one has ended', async () => {
  const ada = await protectedAccount();
  expect(await codeError(signIn(ada, ada.code()))).toMatch('already used');
  world.advance(10 * STEP_MS);
  for (const steps of [-2, 1]) expect(await codeError(signIn(ada, ada.code(steps)))).toMatch('expired');
  const both = await Promise.allSettled([signIn(ada, ada.code(-1)), signIn(ada, ada.code(-1))]);
  expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('guessing codes is stopped for minutes and then for the day, but a recovery code still gets the owner in', async () => {
  const ada = await protectedAccount();
  for (let round = 0; round < 6; round++) {
    world.advance(5 * 60_000);
    for (let n = 0; n < 5; n++) expect((await refusal(signIn(ada, ada.wrongCode()))).status).toBe(400);
    expect((await refusal(signIn(ada, ada.code()))).status).toBe(429);
  }
  world.advance(HOUR_MS);
  expect((await refusal(signIn(ada, ada.code()))).message).toMatch('wrong codes today');
  expect(await signIn(ada, ada.recoveryCodes[0])).toHaveProperty('token');
});

test('a recovery code works once however it is typed, and new ones replace the old', async () => {
  const ada = await protectedAccount();
  const [first, second, third] = ada.recoveryCodes;
  expect(first).toMatch(/^(\w{4}-){5}\w{4}$/);
  await signIn(ada, ` ${first.replaceAll('-', ' ').replaceAll('l', '1').toUpperCase()} `);
  expect(await codeError(signIn(ada, first))).toMatch('already used');
  expect((await ada.call(people.me)).secondFactor).toEqual({ recoveryCodesLeft: 9 });

  const { recoveryCodes } = await ada.call(auth.renewRecoveryCodes, {
    body: { password: PASSWORD, code: second },
  });
  expect(await codeError(signIn(ada, third))).toMatch("isn't right");
  expect(await signIn(ada, recoveryCodes[0])).toHaveProperty('token');
});

test('a reset link changes nothing without a code, and is not used up by the attempt', async () => {
  const ada = await protectedAccount();
  await world.anyone(auth.forgotPassword, { body: { email: ada.email } });
  const [, token] = (await world.mailsTo(ada.email)).join().match(/reset-password\/(\S+)/);
  const reset = (code) =>
    world.anyone(auth.resetPassword, { body: { token, password: 'a brand new phrase', code } });
  expect((await refusal(reset())).code).toBe('code_required');
  expect(await codeError(reset(ada.wrongCode()))).toBeDefined();
  expect(await signIn(ada, ada.nextCode())).toHaveProperty('token');
  expect((await world.as(await reset(ada.nextCode())).call(people.me)).secondFactor).not.toBeNull();
});

test('a token and the password are not enough to change the password or factor, export or delete', async () => {
  const ada = await protectedAccount();
  const body = { password: PASSWORD, currentPassword: PASSWORD };
  const guarded = [
    auth.changePassword,
    auth.renewRecoveryCodes,
    auth.disableSecondFactor,
    privacy.exportLink,
    privacy.deleteAccount,
  ];
  for (const route of guarded)
    expect([route.path, (await refusal(ada.call(route, { body }))).code]).toEqual([
      route.path,
      'code_required',
    ]);

  await ada.call(auth.disableSecondFactor, { body: { ...body, code: ada.nextCode() } });
  expect(await signIn(ada)).toHaveProperty('token');
  await turnOnSecondFactor(world, ada).then(({ nextCode }) =>
    ada.call(privacy.deleteAccount, { body: { ...body, code: nextCode() } }),
  );
  expect((await refusal(signIn(ada))).code).toBe('wrong_credentials');
});

test('the database holds no recovery code, and the log neither those nor the key', async () => {
  const ada = await protectedAccount();
  await signIn(ada, ada.recoveryCodes[0]);
  const kept = JSON.stringify([
    await world.db.selectFrom('secondFactors').selectAll().execute(),
    world.server.logs,
  ]);
  for (const secret of ada.recoveryCodes)
    expect(kept.replaceAll('-', '').toLowerCase()).not.toContain(secret.replaceAll('-', '').toLowerCase());
  expect(world.server.logs.join()).not.toContain(ada.key);
  expect(world.server.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      event: 'signed in',
      userId: ada.id,
      method: 'password',
      withCode: true,
      ip: '127.0.0.1',
    }),
  );
});

test('the operator removes a lost factor, which signs out whoever has the phone', async () => {
  const ada = await protectedAccount();
  await verify(world, ada);
  await ada.call(people.me);
  expect(await removeSecondFactor(world.db, ada.email)).toMatch('no longer has');
  await expect.poll(() => ada.call(people.me).catch(({ status }) => status)).toBe(401);
  expect(await signIn(ada)).toHaveProperty('token');
});

async function production(env) {
  await world.jobsDone();
  const server = await startServer({ mode: 'serve', env, clock: () => world.now });
  onTestFinished(() => server.http.close());
  return server;
}

test('in production, moderating takes a code from the last 12 hours on this device', async () => {
  const ada = await world.member('Ada');
  await world.db.updateTable('users').set({ isModerator: true }).execute();
  const call = clientOf((await production()).url, ada.token);
  const status = () =>
    call(moderation.queue).then(
      () => 'open',
      ({ code }) => code,
    );
  expect(await status()).toBe('code_required');
  expect((await refusal(call(auth.enterCode, { body: { code: '123456' } }))).code).toBe('second_factor_off');

  const { nextCode } = await turnOnSecondFactor(world, ada);
  expect(await status()).toBe('open');
  world.advance(12 * HOUR_MS);
  expect(await status()).toBe('code_required');
  await call(auth.enterCode, { body: { code: nextCode() } });
  expect(await status()).toBe('open');
  await call(auth.disableSecondFactor, { body: { password: PASSWORD, code: nextCode() } });
  expect(await status()).toBe('code_required');
});

test("where mail can reset a password, nobody can lock an address that they haven't verified", async () => {
  const ada = await world.account('Ada');
  const { url } = await production({
    SMTP_URL: `smtp://127.0.0.1:${await getPort()}`,
    MAIL_FROM: 'hello@example.org',
  });
  const start = clientOf(url, ada.token)(auth.startSecondFactor, { body: { password: PASSWORD } });
  expect((await refusal(start)).code).toBe('email_unverified');
});

test('someone with only the password cannot use up the sign-ins that a recovery code needs', async () => {
  const ada = await protectedAccount();
  for (let n = 0; n < 100; n++) await refusal(signIn(ada));
  expect(await signIn(ada, ada.recoveryCodes[0])).toHaveProperty('token');
}, 60_000);

test("a stolen device's guesses don't stop the owner from signing in and signing it out", async () => {
  const stolen = await protectedAccount();
  const guess = (route, body) => refusal(stolen.call(route, { body }));
  for (let n = 0; n < 5; n++) await guess(auth.enterCode, { code: stolen.wrongCode() });
  expect((await guess(auth.enterCode, { code: stolen.wrongCode() })).status).toBe(429);
  for (let n = 0; n < 10; n++) await guess(auth.endOtherSessions, { password: 'a guess' });
  expect((await guess(auth.endOtherSessions, { password: PASSWORD })).status).toBe(429);

  const owner = world.as(await signIn(stolen, stolen.nextCode()));
  await owner.call(auth.endOtherSessions, { body: { password: PASSWORD } });
  expect((await refusal(stolen.call(people.me))).status).toBe(401);
});
