import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { contract } from '@fieldday/core';
import getPort from 'get-port';
import { expect, test } from 'vitest';
import { fieldday, operatorCommand } from '../../test/command';
import { newPostgresDatabase, onPostgres, scratchFolder } from '../../test/databases';
import { PASSWORD } from '../../test/world';

test('what was acknowledged survives kill -9, and the next start needs no clean-up', async () => {
  const env = { DATA_DIR: scratchFolder(), ...(onPostgres && { DATABASE_URL: await newPostgresDatabase() }) };
  const first = await fieldday('local', env);
  const { token, userId } = await first.call(contract.auth.signUp, {
    body: { email: 'ada@example.org', password: PASSWORD },
  });

  if (!onPostgres) {
    // Also while the first is suspended, when it could pass for dead.
    first.child.kill('SIGSTOP');
    const second = await (await fieldday('local', env)).exited;
    expect(second).toEqual({
      code: 1,
      output: expect.stringContaining(`Another Fieldday is already using ${env.DATA_DIR}`),
    });
  }

  first.child.kill('SIGKILL');
  await first.exited;
  const next = await fieldday('local', env);
  expect((await next.call(contract.people.me, {}, token)).id).toBe(userId);
  next.child.kill('SIGTERM');
  expect((await next.exited).code).toBe(0);
}, 240_000);

test('a moderator is added by verified address, while the server runs and while it does not', async () => {
  const env = { DATA_DIR: scratchFolder(), ...(onPostgres && { DATABASE_URL: await newPostgresDatabase() }) };
  const operator = (...words) => operatorCommand(env, 'moderator', ...words);
  const server = await fieldday('local', env);
  const { token } = await server.call(contract.auth.signUp, {
    body: { email: 'ada@example.org', password: PASSWORD },
  });
  expect(await operator('add', 'nobody@example.org')).toMatch(/^1 No account/);
  expect(await operator('add', 'ada@example.org')).toMatch(/^1 .*not verified/);

  const folder = join(env.DATA_DIR, 'mail');
  await expect.poll(() => readdirSync(folder)[0]).toMatch(/txt$/);
  const openToOthers = (name) => statSync(join(env.DATA_DIR, name)).mode & 0o077;
  expect(readdirSync(env.DATA_DIR).filter(openToOthers), 'mailed links and data are private').toEqual([]);
  const link = readFileSync(join(folder, readdirSync(folder)[0]), 'utf8').match(/verify-email\/(\S+)/);
  await server.call(contract.auth.verifyEmail, { body: { token: link[1] } });
  expect(await operator('add', 'ADA@example.org')).toBe('0 ada@example.org is now a moderator.\n');
  expect((await server.call(contract.people.me, {}, token)).isModerator).toBe(true);

  server.child.kill('SIGTERM');
  await server.exited;
  expect(await operator('remove', 'ada@example.org')).toMatch(/^0 .*no longer/);
}, 240_000);

test('a plan is granted and revoked, while the server runs and while it does not', async () => {
  const env = { DATA_DIR: scratchFolder(), ...(onPostgres && { DATABASE_URL: await newPostgresDatabase() }) };
  const plan = (...words) => operatorCommand(env, 'plan', ...words);
  const server = await fieldday('serve', env);
  const { token, userId } = await server.call(contract.auth.signUp, {
    body: { email: 'ada@example.org', password: PASSWORD },
  });
  expect(await plan('grant', 'ada@example.org', 'pro')).toMatch(/^1 .*not verified/);
  expect(await plan('grant', userId, 'gold')).toMatch(/^1 .*pro, club/);
  expect(await plan('grant', userId, 'pro', '--days', '0')).toMatch(/^1 .*whole number/);
  expect(await plan('grant', userId, 'pro', '--days', '7')).toMatch(/^0 .* has Pro until/);
  const { planExpiresAt } = await server.call(contract.people.me, {}, token);
  expect((Date.parse(planExpiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7);
  expect(await plan('revoke', userId, 'pro')).toMatch(/^0 .*has ended/);
  expect((await server.call(contract.people.me, {}, token)).plan).toBe('free');

  server.child.kill('SIGTERM');
  await server.exited;
  expect(await plan('revoke', userId, 'pro')).toMatch(/^1 .*no running grant/);
}, 240_000);

if (onPostgres) {
  test('a database that cannot be reached is reported without a stack trace', async () => {
    const server = await fieldday('serve', {
      DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/none`,
      LOG_LEVEL: 'warn',
    });
    expect(await server.exited).toEqual({
      code: 1,
      output: expect.stringMatching(/^DATABASE_URL: cannot connect \(.*\)\.\n$/),
    });
  });
} else {
  test('the demo has a lively map and accounts that sign in, and production refuses its database', async () => {
    const DATA_DIR = scratchFolder();
    const demo = await fieldday('demo', { DATA_DIR, DATABASE_URL: 'postgres://ignored' });
    const { demoAccounts } = await demo.call(contract.system.settings);
    expect(demoAccounts.map(({ role }) => role)).toEqual(['Athlete', 'Coach', 'Club manager']);
    for (const account of demoAccounts) {
      const { token } = await demo.call(contract.auth.signIn, { body: account });
      const { items } = await demo.call(
        contract.map.eventsNear,
        { query: { lat: 52.52, lng: 13.405 } },
        token,
      );
      expect(items.length).toBeGreaterThan(30);
      expect((await demo.call(contract.feed.home, {}, token)).items.length).toBeGreaterThan(10);
      expect((await demo.call(contract.chat.threads, {}, token)).items.length).toBeGreaterThan(1);
      expect((await demo.call(contract.events.mine, {}, token)).items.length).toBeGreaterThan(0);
    }
    demo.child.kill('SIGINT');
    await demo.exited;

    const served = await (await fieldday('serve', { DATA_DIR: join(DATA_DIR, 'demo') })).exited;
    expect(served).toEqual({ code: 1, output: expect.stringContaining('This is a demo database') });
  }, 240_000);
}
