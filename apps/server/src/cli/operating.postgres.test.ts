import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, request } from 'node:http';
import { join } from 'node:path';
import { contract } from '@fieldday/core';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { newPlace, rowsAt, settingsOf } from '../../test/backups';
import { fieldday, operatorCommand } from '../../test/command';
import { scratchFolder } from '../../test/databases';
import { connect } from '../../test/socket';
import { PASSWORD } from '../../test/world';
import { readConfig } from '../platform/config';
import { openDatabase } from '../platform/db';
import { createHttpServer } from '../platform/http/server';
import { createLog } from '../platform/log';
import { checksFor } from './doctor';
import { dataChecks } from './doctor/data';
import { runChecks } from './doctor/finding';
import { serviceChecks } from './doctor/services';
import { gracefulClose } from './shutdown';

/** A sign-up whose body is held back until the function that this gives is called. */
async function slowSignUp(url) {
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const sent = request(url + contract.auth.signUp.path, { method: 'POST', headers });
  await once(sent, 'continue');
  return async () =>
    (
      await once(sent.end(JSON.stringify({ email: 'ben@example.org', password: PASSWORD })), 'response')
    )[0].resume();
}

test('servers start together on a new database, stop without dropping a request, and refuse a newer one', async () => {
  const place = await newPlace();
  const env = { ...settingsOf(place), SHUTDOWN_DELAY_SEC: '1' };
  const [first, second] = await Promise.all([fieldday('serve', env), fieldday('serve', env)]);
  for (const { call } of [first, second])
    expect(await call(contract.system.ready)).toEqual({ status: 'ready' });
  const ada = await first.call(contract.auth.signUp, {
    body: { email: 'ada@example.org', password: PASSWORD },
  });
  const socket = await connect(first.url, ada);
  const finishSignUp = await slowSignUp(first.url);

  first.child.kill('SIGTERM');
  await expect
    .poll(() => first.call(contract.system.ready).catch(({ message }) => message))
    .toMatch('stopping');
  await socket.closed;
  expect((await finishSignUp()).statusCode).toBe(200);
  const { code, output } = await first.exited;
  expect([code, output.includes('"level":50')]).toEqual([0, false]);
  expect((await second.call(contract.people.me, {}, ada.token)).id).toBe(ada.userId);

  expect((await runChecks(dataChecks(place))).slice(1).map(({ level }) => level)).toEqual(['ok', 'ok', 'ok']);
  await rowsAt(place, "insert into kysely_migration values ('999-later', '2099-01-01T00:00:00Z')");
  await expect(second.call(contract.system.ready)).rejects.toMatchObject({ status: 503, code: 'not_ready' });
  await expect(openDatabase(place, createLog('silent'))).rejects.toThrow(/from a newer Fieldday.*999-later/);
  expect(await runChecks(dataChecks(place))).toContainEqual({
    subject: 'Database',
    level: 'problem',
    text: expect.stringContaining('newer Fieldday'),
  });
});

test('a request that never ends does not keep the server from stopping', async () => {
  const http = await createHttpServer(
    readConfig('serve', { PUBLIC_URL: 'https://example.org' }),
    createLog('silent'),
  );
  await http.register(import('@fastify/websocket'));
  const arrived = new Promise((resolve) => http.get('/stuck', () => new Promise(() => resolve())));
  const close = gracefulClose(http, 100);
  const stuck = fetch(`${await http.listen({ host: '127.0.0.1', port: 0 })}/stuck`).catch(() => 'cut off');
  await arrived;
  await close(0);
  expect(await stuck).toBe('cut off');
});

test('the doctor names each wrong setting, and changes neither database nor folder', async () => {
  expect(await runChecks(checksFor({ PORT: 'x', LOG_LEVEL: 'loud' }))).toMatchObject([
    { level: 'problem', text: expect.stringMatching(/^PORT: /) },
    { level: 'problem', text: expect.stringMatching(/^LOG_LEVEL: /) },
  ]);
  const place = await newPlace();
  const report = await operatorCommand(
    { ...settingsOf(place), DATA_DIR: join(place.dataDir, 'new') },
    'doctor',
  );
  expect(report).toMatch(/^0 .*ok +Database +Postgres \d+, empty.*needs PUBLIC_URL.*off +Stripe/s);
  expect(await rowsAt(place, "select from pg_tables where schemaname in ('public', 'pgboss')")).toEqual([]);
  expect(readdirSync(place.dataDir)).toEqual([]);
});

test('the doctor tries the services that the settings name', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ password }, _session, done) =>
      password === 'right' ? done(null, { user: 1 }) : done(new Error('No')),
  });
  const web = createServer(({ url, headers }, response) => {
    if (url.startsWith('/v1/') && headers.authorization !== 'Bearer sk_right') response.statusCode = 401;
    response.end(url === '/right.json' ? '{"layers":[]}' : '<p>Hello');
  });
  for (const server of [smtp, web]) {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
  }
  const url = `http://127.0.0.1:${web.address().port}`;
  async function levels(word) {
    const env = {
      DATA_DIR: scratchFolder(),
      PUBLIC_URL: url,
      SMTP_URL: `smtp://app:${word}@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'hello@example.org',
      MAP_STYLE_URL: `${url}/${word}.json`,
    };
    const config = {
      ...readConfig('serve', env),
      stripe: { url, secretKey: `sk_${word}` },
      apple: { privateKey: 'PRIVATE KEY' },
    };
    const findings = await runChecks(serviceChecks(config, env));
    return Object.fromEntries(findings.map(({ subject, level }) => [subject, level]));
  }
  expect(await levels('right')).toMatchObject({
    Address: 'warning',
    Mail: 'ok',
    Map: 'ok',
    Stripe: 'ok',
    Push: 'off',
  });
  expect(await levels('wrong')).toMatchObject({
    Mail: 'problem',
    Map: 'problem',
    Stripe: 'problem',
    'Apple sign-in': 'problem',
  });
});
