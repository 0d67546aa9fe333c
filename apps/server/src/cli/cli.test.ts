import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { contract, createClient } from '@fieldday/core';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { newPostgresDatabase, onPostgres, scratchFolder } from '../../test/databases';
import { PASSWORD } from '../../test/world';

const COMMAND = fileURLToPath(new URL('../../../../bin/fieldday.mjs', import.meta.url));

async function fieldday(command, env) {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [COMMAND, command], {
    env: { PORT: String(port), HOST: '127.0.0.1', PUBLIC_URL: url, ...env },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  let output = '';
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  await new Promise((resolve) => {
    exited.then(resolve);
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes('is ready')) resolve();
      });
    }
  });
  return { child, exited, call: (route, input, token) => createClient(url, () => token)(route, input) };
}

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
  const operator = (...words) =>
    new Promise((resolve) =>
      execFile(process.execPath, [COMMAND, 'moderator', ...words], { env }, (error, out, err) =>
        resolve(`${error?.code ?? 0} ${out}${err}`),
      ),
    );
  const server = await fieldday('local', env);
  const { token } = await server.call(contract.auth.signUp, {
    body: { email: 'ada@example.org', password: PASSWORD },
  });
  expect(await operator('add', 'nobody@example.org')).toMatch(/^1 No account/);
  expect(await operator('add', 'ada@example.org')).toMatch(/^1 .*not verified/);

  const folder = join(env.DATA_DIR, 'mail');
  await expect.poll(() => readdirSync(folder)[0]).toMatch(/txt$/);
  const link = readFileSync(join(folder, readdirSync(folder)[0]), 'utf8').match(/verify-email\/(\S+)/);
  await server.call(contract.auth.verifyEmail, { body: { token: link[1] } });
  expect(await operator('add', 'ADA@example.org')).toBe('0 ada@example.org is now a moderator.\n');
  expect((await server.call(contract.people.me, {}, token)).isModerator).toBe(true);

  server.child.kill('SIGTERM');
  await server.exited;
  expect(await operator('remove', 'ada@example.org')).toMatch(/^0 .*no longer/);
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
