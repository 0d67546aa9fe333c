import { expect, test } from 'vitest';
import { jsonSchemaOf } from '../openapi';
import { allRoutes } from '.';

function unbounded(schema, path) {
  const own =
    (schema.type === 'string' && !schema.enum && !('maxLength' in schema)) ||
    (schema.type === 'array' && !('maxItems' in schema));
  const inner = [
    ...Object.entries(schema.properties ?? {}),
    ...[schema.items ?? [], schema.anyOf ?? [], schema.oneOf ?? []].flat().map((item) => ['[]', item]),
  ];
  return [...(own ? [path] : []), ...inner.flatMap(([name, child]) => unbounded(child, `${path}.${name}`))];
}

test('every string and array that a caller sends has a maximum', () => {
  const found = allRoutes().flatMap(({ name, route }) =>
    [route.params, route.query, route.body]
      .filter((part) => typeof part === 'object')
      .flatMap((part) => unbounded(jsonSchemaOf(part, 'input'), name)),
  );
  expect(found).toEqual([]);
  expect(
    unbounded({ properties: { list: { type: 'array', items: { type: 'string' } } } }, 'planted'),
  ).toHaveLength(2);
});

test('each route declares exactly the parameters in its path, and no two share a method and path', () => {
  const routes = allRoutes().map(({ route }) => route);
  for (const { path, params } of routes) {
    expect([...path.matchAll(/:(\w+)/g)].map(([, name]) => name)).toEqual(Object.keys(params?.shape ?? {}));
  }
  expect(new Set(routes.map(({ method, path }) => method + path)).size).toBe(routes.length);
});
