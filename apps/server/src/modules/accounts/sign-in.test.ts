import { contract, DAY_MS, SOCKET_SIGNED_OUT } from '@fieldday/core';
import { expect, test } from 'vitest';
import { connect } from '../../../test/socket';
import { clientOf, PASSWORD, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { auth, people } = contract;
const signIn = (email, password = PASSWORD, deviceName = undefined) =>
  world.anyone(auth.signIn, { body: { email, password, deviceName } });

test('an address is the same account in any letter case and with stray spaces', async () => {
  const ada = await world.account('Ada');
  expect((await signIn(' ADA@Example.org ')).userId).toBe(ada.id);
  const again = world.anyone(auth.signUp, { body: { email: 'Ada@EXAMPLE.org', password: PASSWORD } });
  expect(await refusal(again)).toMatchObject({ status: 409, code: 'email_taken' });
});

test('a wrong password and an unknown address get the same answer', async () => {
  await world.account('Ada');
  const wrong = await refusal(signIn('ada@example.org', 'not the password'));
  expect(wrong.status).toBe(401);
  expect(await refusal(signIn('nobody@example.org'))).toEqual(wrong);
});

test('a short password and a malformed address are refused beside their fields', async () => {
  const { status, fields } = await refusal(
    world.anyone(auth.signUp, { body: { email: 'ada@\r\nbcc:x', password: 'short' } }),
  );
  expect(status).toBe(400);
  expect(Object.keys(fields)).toEqual(['email', 'password']);
});

test('a password that a guesser would try first is refused, however it is typed', async () => {
  const common = [
    'password',
    'Football1',
    'ｐａｓｓｗｏｒｄ',
    '12345678',
    '87654321',
    'aaaaaaaa',
    'Fieldday2027!',
  ];
  for (const password of common) {
    const signUp = world.anyone(auth.signUp, { body: { email: 'ada@example.org', password } });
    expect((await refusal(signUp)).fields).toEqual({
      password: expect.stringContaining('too easy to guess'),
    });
  }
});

test('the log names the account in sign-ins, wrong passwords and refusals, and in no other request', async () => {
  const ada = await world.account('Ada');
  await refusal(signIn(ada.email, 'not the password'));
  await ada.call(people.me);
  await refusal(ada.call(contract.imports.list));
  const named = () =>
    world.server.logs.filter((line) => line.includes(ada.id)).map((line) => JSON.parse(line));
  await expect
    .poll(named)
    .toMatchObject([{ event: 'signed in' }, { event: 'wrong password' }, { status: 403, userId: ada.id }]);
  expect(world.server.logs.join('')).not.toContain('not the password');
});

test('a password matches however its accents were typed', async () => {
  await world.anyone(auth.signUp, { body: { email: 'zoe@example.org', password: 'cafe\u0301 au lait' } });
  expect(await signIn('zoe@example.org', 'caf\u00e9 au lait')).toHaveProperty('token');
});

test('the database holds an argon2id hash and no usable token', async () => {
  const ada = await world.account('Ada');
  const [user] = await world.db.selectFrom('users').selectAll().execute();
  const sessions = await world.db.selectFrom('sessions').selectAll().execute();
  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(sessions)).not.toContain(ada.token.split('.')[0]);
});

test('ten wrong guesses pause sign-in for a quarter of an hour, even when sent at once', async () => {
  await world.account('Ada');
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, n) => refusal(signIn('ada@example.org', `guess ${n}`))),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(await refusal(signIn('ada@example.org'))).toMatchObject({
    status: 429,
    message: expect.stringContaining('15 minutes'),
  });
  world.advance(15 * 60_000);
  expect(await signIn('ada@example.org')).toHaveProperty('token');
});

test("one network's guesses do not lock the owner out on another", async () => {
  await world.account('Ada');
  const from = (address, password) =>
    fetch(`${world.url}/auth/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
      body: JSON.stringify({ email: 'ada@example.org', password }),
    });
  for (let n = 0; n < 10; n++) await from(`2001:db8::${n}`, 'a wrong guess');
  const blocked = await from('2001:db8::ff', PASSWORD);
  expect([blocked.status, blocked.headers.get('retry-after')]).toEqual([429, '900']);
  expect((await from('198.51.100.7', PASSWORD)).status).toBe(200);
});

test('a token that was altered or never issued opens nothing', async () => {
  const { token } = await world.account('Ada');
  for (const forged of [undefined, 'x', `${token}x`, `x${token}`, `${token}.x`, token.split('.')[0]]) {
    expect((await refusal(clientOf(world.url, forged)(people.me))).status).toBe(401);
  }
});

test('signing a device out revokes its token and closes its socket, and no other', async () => {
  const laptop = await world.account('Ada');
  const phone = world.as(await signIn(laptop.email, PASSWORD, 'Pixel'));
  const [laptopSocket, phoneSocket] = [await connect(world.url, laptop), await connect(world.url, phone)];
  const { items } = await laptop.call(auth.sessions);
  expect(items.map(({ deviceName, current }) => [deviceName, current])).toEqual([
    ['Pixel', false],
    ['Unknown device', true],
  ]);

  const stranger = await world.account('Eve');
  expect((await refusal(stranger.call(auth.endSession, { params: { id: items[0].id } }))).status).toBe(404);

  await laptop.call(auth.endSession, { params: { id: items[0].id } });
  expect(await phoneSocket.closed).toBe(SOCKET_SIGNED_OUT);
  expect((await refusal(phone.call(people.me))).status).toBe(401);
  laptopSocket.send({ type: 'ping' });
  await expect.poll(() => laptopSocket.messages).toEqual([{ type: 'pong' }]);

  await laptop.call(auth.signOut);
  expect((await refusal(laptop.call(people.me))).status).toBe(401);
});

test('a token lasts while it is used, and lapses after half a year unused', async () => {
  const ada = await world.account('Ada');
  for (let visit = 0; visit < 2; visit++) {
    world.advance(170 * DAY_MS);
    expect((await ada.call(people.me)).id).toBe(ada.id);
  }
  world.advance(181 * DAY_MS);
  expect((await refusal(ada.call(people.me))).status).toBe(401);
});
