import { jsonSchemaOf } from '@fieldday/core/openapi';

const BY_FORMAT = { date: '2027-03-01', uuid: '01900000-0000-7000-8000-000000000000' };

/** The least value that a JSON schema allows, with `values` for the fields that it names. */
export function sample(schema, values, name = '') {
  if (name in values) return values[name];
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return sample(options[0], values, name);
  if ('const' in schema || schema.enum) return schema.const ?? schema.enum[0];
  if (schema.type === 'object')
    return Object.fromEntries(
      (schema.required ?? []).map((field) => [field, sample(schema.properties[field], values, field)]),
    );
  if (schema.type === 'array')
    return (schema.prefixItems ?? [schema.items]).map((item) => sample(item, values));
  if (schema.type === 'boolean') return true;
  if (schema.type === 'string')
    return BY_FORMAT[schema.format] ?? '123456'.padEnd(schema.minLength ?? 0, '0');
  return Math.min(Math.max(schema.minimum ?? 1, 1), schema.maximum ?? 1);
}

/** The JSON schemas of a route's parameters, query and body. */
export const partsOf = (route) =>
  ['params', 'query', 'body'].flatMap((part) =>
    typeof route[part] === 'object' ? [[part, jsonSchemaOf(route[part], 'input')]] : [],
  );

/** A well-formed request for each record of the scene that the route's address can name. */
export function requestsFor(route, { open, closed, values }, body = {}) {
  const input = Object.fromEntries(partsOf(route).map(([part, schema]) => [part, sample(schema, values)]));
  input.body =
    route.body === 'bytes' ? Buffer.from('Name\nKim Example\n') : input.body && { ...input.body, ...body };
  const kind = route.path.match(/^\/(.*?)\/:id\b/)?.[1];
  if (!kind) return [{ input }];
  const records = [open[kind] ?? [], closed[kind] ?? []].flat();
  if (records.length === 0) throw new Error(`The scene has no record for ${route.path}`);
  return records.map((record) => ({
    input: { ...input, params: { ...input.params, id: record.id } },
    isOpen: record === open[kind],
  }));
}

/** Sends what it is given, checked by nothing. A body that is text or bytes goes as it is. */
export async function send(world, token, { method, path }, { params, query = {}, body }) {
  const address = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const isBytes = Buffer.isBuffer(body);
  const reply = await fetch(`${world.url}${address}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && !isBytes && { 'content-type': 'application/json' }),
    },
    body: isBytes || typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: reply.status, text: await reply.text() };
}
