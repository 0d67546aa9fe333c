import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';
import { expect, test } from 'vitest';
import { scratchFolder } from '../../test/databases';
import { startServer } from '../../test/world';
import { readConfig } from './config';

function fileWith(content) {
  const path = join(scratchFolder(), 'file');
  writeFileSync(path, content);
  return path;
}

const ANALYTICS = { POSTHOG_KEY: 'phc_key', POSTHOG_HOST: 'https://events.example.org' };
const settings = () => ({
  ...ANALYTICS,
  APP_STORE_BUNDLE_ID: 'app.fieldday',
  APP_STORE_APP_ID: '1234',
  APP_STORE_ROOT_FILE: fileWith(rootCertificates[0]),
  PLAY_PACKAGE_NAME: 'app.fieldday',
  PLAY_SERVICE_ACCOUNT_FILE: fileWith('{"client_email":"a@example.org","private_key":"key"}'),
  PLAY_NOTIFICATION_SECRET: 'a-secret-of-enough-letters',
});

test('the stores and analytics are on with their settings, except in the demo', () => {
  expect(readConfig('local', settings())).toMatchObject({
    appStore: { appId: 1234, onlineChecks: true },
    play: { clientEmail: 'a@example.org' },
    analytics: { key: 'phc_key' },
  });
  expect(readConfig('demo', settings())).toMatchObject({
    appStore: undefined,
    play: undefined,
    analytics: undefined,
  });
});

test.each([
  ['APP_STORE_APP_ID', ''],
  ['APP_STORE_ROOT_FILE', import.meta.filename],
  ['PLAY_SERVICE_ACCOUNT_FILE', import.meta.filename],
  ['PLAY_NOTIFICATION_SECRET', 'short'],
  ['CLUB_PRODUCT_ID', 'fieldday.pro'],
  ['LINKS_IOS_APP', 'app.fieldday'],
  ['LINKS_ANDROID_SHA256', 'AB:CD'],
  ['POSTHOG_KEY', 'phx_a_personal_key'],
])('a wrong %s stops the start with its name', (name, value) => {
  expect(() => readConfig('local', { ...settings(), [name]: value })).toThrow(`${name}: `);
});

test('the server names the phone apps that may open its links, and none by default', async () => {
  async function filesWith(env) {
    const server = await startServer({ env });
    const files = [];
    for (const name of ['apple-app-site-association', 'assetlinks.json']) {
      const reply = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'error' });
      expect(reply.headers.get('content-type')).toMatch(/^application\/json/);
      files.push(await reply.json());
    }
    await server.http.close();
    return files;
  }
  const [upload, store] = ['ab', '0F'].map((byte) => Array(32).fill(byte).join(':'));
  expect(await filesWith({})).toEqual([{ applinks: { details: [] } }, []]);
  expect(
    await filesWith({
      LINKS_IOS_APP: 'ABCDE12345.app.fieldday',
      LINKS_ANDROID_APP: 'app.fieldday',
      LINKS_ANDROID_SHA256: `${upload}, ${store}`,
    }),
  ).toMatchObject([
    { applinks: { details: [{ appIDs: ['ABCDE12345.app.fieldday'], components: [{ '/': '/app/*' }] }] } },
    [{ target: { package_name: 'app.fieldday', sha256_cert_fingerprints: [upload.toUpperCase(), store] } }],
  ]);
});

test('the web app may reach the analytics host only when one is set', async () => {
  for (const env of [{}, ANALYTICS]) {
    const server = await startServer({ env });
    const policy = (await fetch(`${server.url}/health`)).headers.get('content-security-policy');
    await server.http.close();
    expect(policy.includes(ANALYTICS.POSTHOG_HOST)).toBe(env === ANALYTICS);
  }
});
