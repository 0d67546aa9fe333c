import { contract } from '@fieldday/core';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, setUpWorld, startServer } from '../../../test/world';

const options = { mode: 'serve', env: { REQUESTS_PER_MINUTE: '100' } };
const world = setUpWorld(() => options);

const get = ({ http }, url, headers) => http.inject({ url, headers });
const as = ({ token }) => ({ authorization: `Bearer ${token}` });

async function allowed(times, request) {
  let count = 0;
  for (let n = 0; n < times; n++) if ((await request(n)).statusCode !== 429) count++;
  return count;
}

test('an account is limited for the rest of the minute, and nobody else with it', async () => {
  const [ada, ben] = [await world.account('Ada'), await world.account('Ben')];
  world.advance(20_000);
  expect(await allowed(110, () => get(world.server, '/me', as(ada)))).toBe(100);
  expect((await get(world.server, '/me', as(ada))).headers['retry-after']).toBe('40');
  await ben.call(contract.people.me);
  world.advance(40_000);
  await ada.call(contract.people.me);
});

test('devices share the limit, but one that uses it up can still be signed out from another', async () => {
  const { auth, people } = contract;
  const stolen = await world.account('Ada');
  const owner = world.as(
    await world.anyone(auth.signIn, { body: { email: stolen.email, password: PASSWORD } }),
  );
  for (const url of ['/me/blocks', '/me', '/me/sessions'])
    await allowed(100, () => get(world.server, url, as(stolen)));
  expect((await get(world.server, '/me/blocks', as(owner))).statusCode).toBe(429);
  await owner.call(people.me);
  expect((await owner.call(auth.sessions)).items).toHaveLength(2);
  await owner.call(auth.endOtherSessions, { body: { password: PASSWORD } });
  expect((await get(world.server, '/me', as(stolen))).statusCode).toBe(401);
});

test('servers share the count, to within a batch each', async () => {
  const ada = await world.account('Ada');
  const other = await startServer({ ...options, clock: () => world.now });
  onTestFinished(() => other.http.close());
  const count = await allowed(160, (n) => get(n % 2 ? other : world.server, '/me', as(ada)));
  expect(count).toBeGreaterThanOrEqual(100);
  expect(count).toBeLessThanOrEqual(110);
});

test('a network gets ten times as many, signed in or not, and health checks always pass', async () => {
  const { path } = contract.system.settings;
  const from = (address) => ({ 'x-forwarded-for': address });
  expect(await allowed(1010, () => get(world.server, path, from('198.51.100.7')))).toBe(1000);
  expect((await get(world.server, '/health', from('198.51.100.7'))).statusCode).toBe(200);
  expect((await get(world.server, path, from('198.51.100.8'))).statusCode).toBe(200);
});
