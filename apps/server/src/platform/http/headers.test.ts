import { SOCKET_PATH } from '@fieldday/core';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { startServer } from '../../../test/world';

const PUBLIC_URL = 'https://sport.example.org';

async function serve(env = {}) {
  const server = await startServer({ mode: 'serve', env: { PUBLIC_URL, ...env } });
  onTestFinished(() => server.http.close());
  return async (path, init) => Object.fromEntries((await fetch(server.url + path, init)).headers);
}

const policyIn = (headers) =>
  Object.fromEntries(
    headers['content-security-policy'].split(';').map((directive) => {
      const [name, ...sources] = directive.split(' ');
      return [name, sources];
    }),
  );

test("the content policy keeps a page to the server's own scripts, connections and frames", async () => {
  const headersOf = await serve();
  const own = ["'self'", PUBLIC_URL, 'data:', 'blob:'];
  for (const path of ['/app/events/new', '/health', '/nowhere']) {
    const headers = await headersOf(path);
    expect(policyIn(headers)).toMatchObject({
      'default-src': ["'self'"],
      'script-src': ["'self'"],
      'script-src-attr': ["'none'"],
      'object-src': ["'none'"],
      'base-uri': ["'none'"],
      'form-action': ["'self'"],
      'frame-ancestors': ["'none'"],
      'connect-src': own,
      'img-src': own,
      'upgrade-insecure-requests': [],
    });
    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  }
});

test('a map style and usage statistics widen where a page connects, and never what it runs', async () => {
  const headersOf = await serve({
    MAP_STYLE_URL: 'https://tiles.example.org/style.json',
    POSTHOG_KEY: 'phc_example',
    POSTHOG_HOST: 'https://counts.example.org',
  });
  expect(policyIn(await headersOf('/app/'))).toMatchObject({
    'script-src': ["'self'"],
    'connect-src': expect.arrayContaining(['https://tiles.example.org', 'https://counts.example.org']),
  });
});

test('neither a reply nor a refusal may be cached', async () => {
  const headersOf = await serve();
  for (const path of ['/health', '/me', '/nowhere'])
    expect([path, (await headersOf(path))['cache-control']]).toEqual([path, 'no-store']);
});

test("only the operator's origins may read replies", async () => {
  const headersOf = await serve({ CORS_ORIGINS: 'https://club.example.org' });
  const allowed = async (origin) =>
    (await headersOf('/health', { headers: { origin } }))['access-control-allow-origin'];
  expect(await allowed('https://club.example.org')).toBe('https://club.example.org');
  expect([await allowed('https://elsewhere.example'), await allowed('null')]).toEqual([undefined, undefined]);
});

test("only the operator's origins and phones may open a socket", async () => {
  const server = await startServer({ mode: 'serve', env: { PUBLIC_URL } });
  onTestFinished(() => server.http.close());
  const opens = (origin) =>
    new Promise((resolve) => {
      const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH, { origin });
      socket.on('error', () => resolve(false));
      socket.on('open', () => {
        socket.terminate();
        resolve(true);
      });
    });
  for (const origin of [undefined, PUBLIC_URL, `${PUBLIC_URL}:443`, server.url])
    expect(await opens(origin), origin).toBe(true);
  for (const origin of ['https://elsewhere.example', 'null']) expect(await opens(origin), origin).toBe(false);
});
