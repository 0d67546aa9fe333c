import { allRoutes } from '@fieldday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpWorld } from '../world';
import { BODIES } from './expectations';
import { partsOf, requestsFor, sample, send } from './requests';
import { stageScene } from './scene';

const world = setUpWorld();
const SEED = Number(process.env.SWEEP_SEED ?? 1);
const PER_FIELD = Number(process.env.SWEEP_VALUES ?? 3);

const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
const NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const TEXTS = ['', ' ', 'a\0b', '\ud800', "'; --", '%', '\\', '(:*&|!', '__proto__', 'x'.repeat(5000), 'NaN'];
const TIMES = ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30'].flatMap((day) => [
  day,
  `${day}T23:59:59Z`,
]);
const CURSORS = [[], {}, 'a\0', 1e308, [1e308, 1e308], ['9999-99-99', 'x'], [null, null]].map(cursorOf);
const OTHERS = [null, true, [], [null], [[[]]], {}, { a: {} }];

/** Mostly values of the right type, since those get past the first check. */
function badValues(name, schema) {
  const { type, format } = schema.anyOf?.[0] ?? schema;
  const texts = name === 'cursor' ? CURSORS : format?.startsWith('date') ? TIMES : TEXTS;
  const fitting = ['number', 'integer'].includes(type) ? NUMBERS : texts;
  return fc.oneof(
    { arbitrary: fc.constantFrom(...fitting), weight: 4 },
    fc.constantFrom(...NUMBERS, ...TEXTS, ...OTHERS),
  );
}

/** Every field at any depth, each with a way to build a valid value around a bad one. */
function* fieldsOf(schema, values, valid, name = '') {
  const { properties, items } = schema.anyOf?.[0] ?? schema;
  if (name) yield { name, schema, around: (bad) => bad };
  for (const [key, child] of Object.entries(properties ?? (items ? { 0: items } : {})))
    for (const field of fieldsOf(child, values, valid?.[key] ?? sample(child, values, key), key))
      yield {
        ...field,
        around: (bad) => (properties ? { ...valid, [key]: field.around(bad) } : [field.around(bad)]),
      };
}

function* spoil(route, valid, values, seed) {
  let drawn = 0;
  // An address cannot hold half a character.
  for (const [part, partSchema] of partsOf(route))
    for (const { name, schema, around } of fieldsOf(partSchema, values, valid[part]))
      for (const bad of fc.sample(badValues(name, schema), { seed: seed + drawn++, numRuns: PER_FIELD }))
        if (part !== 'params' || bad !== '\ud800') yield { ...valid, [part]: around(bad) };
  if (route.body === 'bytes')
    for (const body of ['', '\0\0\0\0', 'PK\x03\x04']) yield { ...valid, body: Buffer.from(body) };
  else if (route.body) for (const body of ['{', 'null', '[]', '['.repeat(50_000)]) yield { ...valid, body };
}

test('malformed input to any route gets no server error', { timeout: 600_000 }, async () => {
  const scene = await stageScene(world);
  const ending = /^(signOut|endSession|handOver|cancel)$/;
  const isLast = ({ name, route }) => (ending.test(name) ? 2 : Number(route.method === 'DELETE'));
  const routes = allRoutes().toSorted((a, b) => isLast(a) - isLast(b));
  const [failures, statuses] = [[], new Set()];
  for (const [n, { group, name, route }] of routes.entries()) {
    const [{ input }] = requestsFor(route, scene, BODIES[`${group}.${name}`]);
    for (const spoilt of spoil(route, input, scene.values, SEED * 1e6 + n * 1000)) {
      const { status } = await send(world, scene.holder.token, route, spoilt);
      statuses.add(status);
      if (status >= 500) failures.push(`${group}.${name} ${status} ${JSON.stringify(spoilt).slice(0, 400)}`);
    }
  }
  expect(failures).toEqual([]);
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400]));
});

test('a body past its limit is refused before it is read', async () => {
  const { token } = await world.member('Ada');
  for (const { route } of allRoutes().filter((entry) => typeof entry.route.body === 'object')) {
    const reply = await world.server.http.inject({
      method: route.method,
      url: route.path.replace(/:\w+/g, '1'),
      headers: {
        host: new URL(world.url).host,
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'content-length': (route.maxBytes ?? 256 * 1024) + 1,
      },
      payload: '{}',
    });
    expect(reply.statusCode, route.path).toBe(413);
  }
});
