import { expect, test } from 'vitest';
import { readConfig } from './config';

test('a sandbox needs no settings and listens on loopback', () => {
  expect(readConfig('local', { PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://127.0.0.1:4000',
    databaseUrl: undefined,
  });
});

test('production needs its public address', () => {
  expect(() => readConfig('serve', {})).toThrow('PUBLIC_URL');
  expect(readConfig('serve', { PUBLIC_URL: 'https://Sport.example.org/' }).publicUrl).toBe(
    'https://sport.example.org',
  );
});

test('the demo keeps to its own folder and reaches no outside service', () => {
  const config = readConfig('demo', {
    DATA_DIR: '/srv/data',
    DATABASE_URL: 'postgres://real/db',
    SMTP_URL: 'smtp://real',
    S3_BUCKET: 'real',
  });
  expect(config).toMatchObject({
    dataDir: '/srv/data/demo',
    databaseUrl: undefined,
    smtp: undefined,
    s3: undefined,
    mapStyleUrl: null,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT: must be a number'],
  [{ PUBLIC_URL: 'example.org' }, 'PUBLIC_URL: must be an http'],
  [{ PUBLIC_URL: 'https://example.org/sport' }, 'PUBLIC_URL: must have no path'],
  [{ SMTP_URL: 'smtp://mail' }, 'MAIL_FROM: is needed when SMTP_URL is set'],
  [{ APPLE_CLIENT_ID: 'org.example' }, 'APPLE_PRIVATE_KEY: is needed'],
  [{ S3_ENDPOINT: 'https://s3.example.org' }, 'S3_BUCKET: is needed when S3_ENDPOINT is set'],
  [{ S3_BUCKET: 's3://media' }, "S3_BUCKET: must be the bucket's name"],
  [{ MEDIA_QUOTA_GB: '5GB' }, 'MEDIA_QUOTA_GB: must be a number'],
  [{ MEDIA_QUOTA_GB: '0' }, 'MEDIA_QUOTA_GB: must be above 0'],
  [{ TRUSTED_PROXIES: 'loopback, proxy.example.org' }, 'TRUSTED_PROXIES: must list addresses'],
  [{ TRUSTED_PROXIES: '1' }, 'TRUSTED_PROXIES: must list addresses'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES: must list addresses'],
  [{ ENCRYPTION_KEY: 'secret' }, 'ENCRYPTION_KEY: must be 64 hex digits'],
  [{ MAP_STYLE_URL: 'off' }, 'MAP_STYLE_URL: must be "none"'],
])('a wrong setting is named: %j', (env, message) => {
  expect(() => readConfig('local', env)).toThrow(message);
});

const serve = (env) => readConfig('serve', { PUBLIC_URL: 'https://sport.example.org', ...env });
const bucket = { S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'key' };

test.each([
  [{ PUBLIC_URL: 'http://sport.example.org' }, 'PUBLIC_URL: must be https'],
  [{ ...bucket, S3_ENDPOINT: 'http://203.0.113.9:8333' }, 'S3_ENDPOINT: must be https'],
  [{ DATABASE_URL: 'postgres://db.example.org/fieldday' }, 'DATABASE_URL: needs ?sslmode=verify-full'],
  [{ DATABASE_URL: 'postgres://[2001:db8::1]/fieldday?sslmode=no-verify' }, 'DATABASE_URL: needs'],
  [{ DATABASE_URL: 'postgres:///fieldday?host=db.example.org' }, 'DATABASE_URL: needs'],
])('production sends nothing over the internet in the clear: %j', (env, message) => {
  expect(() => serve(env)).toThrow(message);
});

test.each([
  { PUBLIC_URL: 'http://192.168.1.20:4000' },
  { ...bucket, S3_ENDPOINT: 'http://files.storage.svc.cluster.local' },
  { DATABASE_URL: 'postgres://fieldday@database/fieldday' },
  { DATABASE_URL: 'postgres:///fieldday?host=/run/postgresql-17.2' },
  { DATABASE_URL: 'postgres://db.example.org/fieldday?sslmode=verify-full' },
])('a private network, or TLS, will do: %j', (env) => {
  expect(serve(env).mode).toBe('serve');
});

test('mail to a server on the internet waits for STARTTLS', () => {
  const urlFor = (SMTP_URL) => serve({ SMTP_URL, MAIL_FROM: 'hello@example.org' }).smtp.url;
  expect(urlFor('smtp://app:p%40ss@mail.example.org:587?ignoreTLS=true')).toBe(
    'smtp://app:p%40ss@mail.example.org:587?requireTLS=true',
  );
  expect(urlFor('smtp://mail:25')).toBe('smtp://mail:25');
});
