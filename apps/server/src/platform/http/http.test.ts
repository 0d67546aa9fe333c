import { readFileSync } from 'node:fs';
import { get } from 'node:http';
import { allRoutes, contract } from '@fieldday/core';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { create, eventBody, near, shareToken } from '../../../test/events';
import { refusal, setUpWorld } from '../../../test/world';
import { checkAgainstContract } from './mount';

const world = setUpWorld();
const { events } = contract;
const ID = '01960000-0000-7000-8000-000000000000';

async function send(path, { token, headers, ...init } = {}) {
  const auth = token && { authorization: `Bearer ${token}` };
  const response = await fetch(world.url + path, {
    redirect: 'manual',
    ...init,
    headers: { ...auth, ...headers },
  });
  return {
    status: response.status,
    headers: response.headers,
    body: await response.json().catch(() => undefined),
  };
}

test('every route that is not public refuses a caller without a token, and a member route one without a profile', async () => {
  const { token } = await world.account('Ada');
  for (const { route } of allRoutes().filter(({ route }) => route.access !== 'public')) {
    const path = route.path.replace(/:\w+/g, ID);
    expect([path, (await send(path, { method: route.method })).status]).toEqual([path, 401]);
    if (route.access === 'member')
      expect((await send(path, { method: route.method, token })).body.error.code).toBe('profile_required');
  }
});

test('the server does not start with a route that is missing, undeclared or without access', () => {
  const endpoints = world.server.modules.flatMap((module) => module.endpoints);
  const extra = { method: 'GET', path: '/extra' };
  expect(() => checkAgainstContract(endpoints.slice(1))).toThrow('has no handler');
  expect(() => checkAgainstContract([...endpoints, { route: extra }])).toThrow('declares no access');
  expect(() => checkAgainstContract([...endpoints, { route: { ...extra, access: 'public' } }])).toThrow(
    'not in the contract',
  );
});

test('the OpenAPI document is valid, and the one in docs is current', async () => {
  const { body } = await send('/openapi.json');
  expect(await new Validator().validate(structuredClone(body))).toEqual({ valid: true });
  expect(
    JSON.parse(readFileSync(new URL('../../../../../docs/openapi.json', import.meta.url), 'utf8')),
    'run npm run generate',
  ).toEqual(body);
});

test('a repeated write with its key answers the same and takes effect once, for that account and body only', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const post = (person, fields) =>
    person.call(events.create, { body: eventBody(world, fields), idempotencyKey: 'key' });
  const first = await post(ada);
  expect(await post(ada)).toEqual(first);
  expect((await post(ben)).id).not.toBe(first.id);
  expect((await post(ada, { title: 'Another' })).id).not.toBe(first.id);
  expect((await near(ada)).items).toHaveLength(3);
});

test('neither a refusal nor a secret is stored for retries', async () => {
  const ada = await world.member('Ada');
  const { id } = await create(world, ada);
  await refusal(ada.call(events.join, { params: { id }, idempotencyKey: 'a' }));
  await ada.call(events.shareLink, { params: { id }, idempotencyKey: 'b' });
  await ada.call(contract.media.startUpload, { body: { type: 'image' }, idempotencyKey: 'c' });
  expect(await world.db.selectFrom('storedReplies').selectAll().execute()).toEqual([]);
});

test('malformed requests get a clear error in the one error shape', async () => {
  const { token } = await world.member('Ada');
  const json = { 'content-type': 'application/json' };
  const post = (body, headers = json) => send('/events', { method: 'POST', token, headers, body });
  const cases = [
    [400, await post('{')],
    [400, await post('[]')],
    [400, await post('{"__proto__":{"a":1}}')],
    [400, await post('title=x', { 'content-type': 'application/x-www-form-urlencoded' })],
    [413, await post(JSON.stringify({ title: 'x'.repeat(300_000) }))],
    [400, await send('/events/not-an-id', { token })],
    [400, await send('/events/%E0%A4%A', { token })],
    [400, await send('/me/events?cursor=bad', { token })],
    [400, await send('/me/events?limit=1e9', { token })],
    [404, await send(`/events/${ID}/join`, { method: 'POST', token, headers: json })],
    [404, await send('/nowhere')],
    [404, await send('/app/..%2f..%2fpackage.json')],
  ];
  expect(cases.map(([, { status }]) => status)).toEqual(cases.map(([status]) => status));
  for (const [, { body }] of cases)
    expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
});

test('logs name the route, and hold no token, address or coordinate', async () => {
  const ada = await world.member('Ada');
  const token = await shareToken(ada, await create(world, ada));
  await near(ada);
  await world.anyone(events.shared, { params: { token } });
  world.server.context().log.warn({
    err: Object.assign(new Error(`550 <${ada.email}> rejected`), { detail: 'row (52.52, 13.405)' }),
  });

  const logs = world.server.logs.join('');
  expect(logs).toContain('"route":"/events/near"');
  for (const secret of [ada.token, token, ada.email, '52.52', '13.405']) expect(logs).not.toContain(secret);
});

test('a sandbox refuses other sites and other host names', async () => {
  const withHost = (host) =>
    new Promise((resolve) =>
      get(`${world.url}/health`, { headers: { host } }, (reply) => resolve(reply.resume().statusCode)),
    );
  expect(await withHost(`localhost:${world.server.config.port}`)).toBe(200);
  expect(await withHost(`rebound.example:${world.server.config.port}`)).toBe(403);
  expect((await send('/health', { headers: { origin: 'https://elsewhere.example' } })).status).toBe(403);
  expect((await send('/health', { headers: { origin: world.url } })).status).toBe(200);
});

test('the root leads to the web app, whose page allows only its own scripts', async () => {
  expect((await send('/')).headers.get('location')).toBe('/app/');
  const { status, headers } = await send('/app/events/new');
  expect([status, headers.get('referrer-policy')]).toEqual([200, 'no-referrer']);
  expect(headers.get('content-security-policy')).toContain("script-src 'self';");
});
