import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../test/world';

/** Uses up the guesses of the network that `forwarded` names, and gives a way to try again as another. */
async function afterTenGuesses(env, forwarded) {
  const server = await startServer({ mode: 'serve', env });
  onTestFinished(() => server.http.close());
  const body = JSON.stringify({ email: `${randomUUID()}@example.org`, password: 'a wrong guess' });
  const guess = async (chain) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': chain };
    return (await fetch(`${server.url}/auth/sign-in`, { method: 'POST', headers, body })).status;
  };
  await Promise.all(Array.from({ length: 10 }, () => guess(forwarded)));
  return guess;
}

test("behind trusted proxies each caller has their own limit, whatever they put before the proxies' entries", async () => {
  const guess = await afterTenGuesses(
    { TRUSTED_PROXIES: 'loopback, 192.0.2.0/24' },
    '198.51.100.7, 192.0.2.1',
  );
  expect(await guess('198.51.100.7, 192.0.2.2')).toBe(429);
  expect(await guess('::ffff:198.51.100.7, 192.0.2.1')).toBe(429);
  expect(await guess('203.0.113.9, 198.51.100.7, 192.0.2.1')).toBe(429);
  expect(await guess('198.51.100.8, 192.0.2.1')).toBe(401);
});

test('a caller that is no trusted proxy cannot name another address to escape a limit', async () => {
  const guess = await afterTenGuesses({ TRUSTED_PROXIES: '192.0.2.1' }, '198.51.100.7');
  expect(await guess('198.51.100.8')).toBe(429);
});

test('forwarded entries that are no addresses share one limit', async () => {
  const guess = await afterTenGuesses({}, 'someone');
  expect(await guess('someone else')).toBe(429);
});
