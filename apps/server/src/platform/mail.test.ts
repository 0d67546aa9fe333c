import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { contract } from '@fieldday/core';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf, PASSWORD, refusal, startServer } from '../../test/world';

async function production(env) {
  const server = await startServer({ mode: 'serve', env });
  onTestFinished(() => server.http.close());
  return clientOf(server.url);
}

test('in production, mail goes out over SMTP, and is retried when the mail server stumbles', async () => {
  const received = [];
  let attempts = 0;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('No')),
    onRcptTo: (_address, _session, done) =>
      done(++attempts === 1 ? Object.assign(new Error('Busy'), { responseCode: 451 }) : undefined),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const call = await production({
    SMTP_URL: `smtp://app:secret@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Fieldday <hello@example.org>',
  });

  await call(contract.auth.signUp, { body: { email: 'smtp@example.org', password: PASSWORD } });
  await expect.poll(() => received, { timeout: 60_000 }).toHaveLength(1);
  expect(received[0]).toEqual({
    to: ['smtp@example.org'],
    message: expect.stringContaining('/app/verify-email/'),
  });
});

test('in production, services without settings are off, and say so', async () => {
  const call = await production();
  expect(await call(contract.system.settings)).toMatchObject({
    sandbox: false,
    mail: 'off',
    appleSignIn: false,
    demoAccounts: [],
  });
  expect(
    (await refusal(call(contract.auth.forgotPassword, { body: { email: 'ada@example.org' } }))).code,
  ).toBe('mail_off');
  expect((await refusal(call(contract.auth.appleNonce))).code).toBe('apple_off');
});
