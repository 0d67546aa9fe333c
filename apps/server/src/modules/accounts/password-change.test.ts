import { contract, DAY_MS, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { PASSWORD, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { auth, people } = contract;
const signIn = (email, password) => world.anyone(auth.signIn, { body: { email, password } });
const reset = (token) => world.anyone(auth.resetPassword, { body: { token, password: 'a new password' } });
const tokenIn = (mail) => mail.match(/\/app\/[\w-]+\/([\w-]+)/)[1];

async function resetToken(email) {
  await world.jobsDone();
  await world.anyone(auth.forgotPassword, { body: { email } });
  return tokenIn((await world.mailsTo(email)).at(-1));
}

test('the link mailed at sign-up verifies the address, once', async () => {
  const ada = await world.account('Ada');
  const token = tokenIn((await world.mailsTo(ada.email))[0]);
  expect((await ada.call(people.me)).emailVerified).toBe(false);
  await world.anyone(auth.verifyEmail, { body: { token } });
  expect((await ada.call(people.me)).emailVerified).toBe(true);
  expect((await refusal(world.anyone(auth.verifyEmail, { body: { token } }))).code).toBe('link_expired');
});

test('a verification link expires, cannot reset a password, and can be sent again', async () => {
  const ada = await world.account('Ada');
  const token = tokenIn((await world.mailsTo(ada.email))[0]);
  expect((await refusal(reset(token))).code).toBe('link_expired');
  world.advance(8 * DAY_MS);
  expect((await refusal(world.anyone(auth.verifyEmail, { body: { token } }))).code).toBe('link_expired');
  await ada.call(auth.sendVerification);
  await world.anyone(auth.verifyEmail, { body: { token: tokenIn((await world.mailsTo(ada.email))[1]) } });
  expect((await ada.call(people.me)).emailVerified).toBe(true);
});

test('a reset replaces the password, signs everyone else out and spends every reset link', async () => {
  const ada = await world.account('Ada');
  const [older, newer] = [await resetToken(ada.email), await resetToken(ada.email)];
  const fresh = world.as(await reset(newer));

  expect(await fresh.call(people.me)).toMatchObject({ id: ada.id, emailVerified: true });
  expect((await refusal(ada.call(people.me))).status).toBe(401);
  expect((await refusal(signIn(ada.email, PASSWORD))).status).toBe(401);
  expect((await signIn(ada.email, 'a new password')).userId).toBe(ada.id);
  for (const token of [older, newer]) expect((await refusal(reset(token))).code).toBe('link_expired');
});

test('a reset link works for an hour', async () => {
  const token = await resetToken((await world.account('Ada')).email);
  world.advance(HOUR_MS);
  expect((await refusal(reset(token))).code).toBe('link_expired');
});

test('asking to reset an unknown address looks the same and mails nobody', async () => {
  expect(await world.anyone(auth.forgotPassword, { body: { email: 'nobody@example.org' } })).toEqual({
    ok: true,
  });
  expect(await world.mailsTo('nobody@example.org')).toEqual([]);
});

test('an address gets at most five reset mails an hour', async () => {
  const { email } = await world.account('Ada');
  for (let n = 0; n < 5; n++) await world.anyone(auth.forgotPassword, { body: { email } });
  expect((await refusal(world.anyone(auth.forgotPassword, { body: { email } }))).status).toBe(429);
});

test('changing the password needs the current one, and keeps only this device signed in', async () => {
  const ada = await world.account('Ada');
  const other = world.as(await signIn(ada.email, PASSWORD));
  const change = (currentPassword) =>
    ada.call(auth.changePassword, { body: { currentPassword, password: 'a new password' } });

  expect(await refusal(change('a guess'))).toMatchObject({
    status: 400,
    fields: { currentPassword: "That isn't your password." },
  });
  await change(PASSWORD);
  expect((await ada.call(people.me)).id).toBe(ada.id);
  expect((await refusal(other.call(people.me))).status).toBe(401);
  expect((await signIn(ada.email, 'a new password')).userId).toBe(ada.id);
});

test('a common password is refused in a change and in a reset, whose link stays good', async () => {
  const ada = await world.account('Ada');
  const [token, password] = [await resetToken(ada.email), 'iloveyou'];
  const refused = { status: 400, fields: { password: expect.stringContaining('too easy to guess') } };
  expect(
    await refusal(ada.call(auth.changePassword, { body: { currentPassword: PASSWORD, password } })),
  ).toMatchObject(refused);
  expect(await refusal(world.anyone(auth.resetPassword, { body: { token, password } }))).toMatchObject(
    refused,
  );
  expect((await reset(token)).userId).toBe(ada.id);
});

test('the owner is told by mail of a change and of a reset', async () => {
  const ada = await world.account('Ada');
  const notices = async () =>
    (await world.mailsTo(ada.email)).filter((mail) => mail.includes('password was changed'));
  await ada.call(auth.changePassword, { body: { currentPassword: PASSWORD, password: 'a new password' } });
  expect(await notices()).toHaveLength(1);
  await reset(await resetToken(ada.email));
  expect(await notices()).toHaveLength(2);
});
