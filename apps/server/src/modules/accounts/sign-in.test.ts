import { randomUUID } from 'node:crypto';
import { contract, DAY_MS, SOCKET_SIGNED_OUT } from '@fieldday/core';
import { expect, test } from 'vitest';
import { verify } from '../../../test/social';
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
    .toMatchObject([
      { event: 'signed in' },
      { event: 'wrong password' },
      { status: 403, refusal: 'profile_required', userId: ada.id, ip: '127.0.0.1' },
    ]);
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

  const params = { id: items[0].id };
  expect((await refusal(laptop.call(auth.endSession, { params }))).fields).toHaveProperty('password');
  await laptop.call(auth.endSession, { params, body: { password: PASSWORD } });
  expect(await phoneSocket.closed).toBe(SOCKET_SIGNED_OUT);
  expect((await refusal(phone.call(people.me))).status).toBe(401);
  laptopSocket.send({ type: 'ping' });
  await expect.poll(() => laptopSocket.messages).toEqual([{ type: 'pong' }]);

  await laptop.call(auth.signOut);
  expect((await refusal(laptop.call(people.me))).status).toBe(401);
});

test('every other device is signed out at once', async () => {
  const ada = await world.account('Ada');
  const others = [world.as(await signIn(ada.email)), world.as(await signIn(ada.email))];
  await ada.call(auth.endOtherSessions, { body: { password: PASSWORD } });
  for (const other of others) expect((await refusal(other.call(people.me))).status).toBe(401);
  expect((await ada.call(auth.sessions)).items).toHaveLength(1);
});

test('a token lapses after half a year unused, and after a year however much it is used', async () => {
  const [ada, ben] = [await world.account('Ada'), await world.account('Ben')];
  const socket = await connect(world.url, ben);
  world.advance(170 * DAY_MS);
  await ada.call(people.me);
  world.advance(170 * DAY_MS);
  expect((await ada.call(people.me)).id).toBe(ada.id);
  expect((await refusal(ben.call(people.me))).status).toBe(401);
  await world.run('sweep-expired-credentials');
  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
  world.advance(26 * DAY_MS);
  expect((await refusal(ada.call(people.me))).status).toBe(401);
});

test('the fifty-first device signs out the one unused for longest', async () => {
  const ada = await world.account('Ada');
  world.advance(1000);
  const session = await world.db.selectFrom('sessions').selectAll().executeTakeFirstOrThrow();
  const later = () => ({ ...session, id: randomUUID(), tokenDigest: randomUUID(), lastSeenAt: world.now });
  await world.db
    .insertInto('sessions')
    .values(Array.from({ length: 48 }, later))
    .execute();
  await signIn(ada.email);
  await ada.call(people.me);
  await signIn(ada.email);
  expect((await refusal(ada.call(people.me))).status).toBe(401);
});

test('a new sign-in is mailed to a verified address', async () => {
  const ada = await world.account('Ada');
  await signIn(ada.email, PASSWORD, 'Tablet');
  await verify(world, ada);
  await signIn(ada.email, PASSWORD, 'Pixel');
  expect((await world.mailsTo(ada.email)).slice(1)).toEqual([
    expect.stringMatching(/“Pixel” signed in.*1 Mar 2027/),
  ]);
});
