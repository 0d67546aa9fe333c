import { contract } from '@fieldday/core';
import { expect, onTestFinished, test } from 'vitest';
import { setUpWorld, startServer } from '../../../test/world';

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
