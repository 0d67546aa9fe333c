import type { JsonSchema } from '@fieldday/core/openapi';
import type { FastifyReply } from 'fastify';

/** Unlike `join`, this copies nothing until the whole is sent. */
const commaSeparated = (parts: string[]): string =>
  parts.reduce((text, part) => (text ? `${text},${part}` : part), '');

/**
 * A reply's field that Postgres has already written as JSON. It is sent unread, so its statement must select
 * exactly the declared fields, as `jsonRow` and `jsonList` do.
 */
export class JsonText<Value> {
  declare private readonly value: Value;

  constructor(readonly text: string) {}

  static list<Item>(items: { json: string }[]): JsonText<Item[]> {
    return new JsonText(`[${commaSeparated(items.map(({ json }) => json))}]`);
  }
}

export type WithJsonText<Reply> = { [Field in keyof Reply]: Reply[Field] | JsonText<Reply[Field]> };

export const hasJsonText = (result: unknown): result is Record<string, unknown> =>
  Object.values(result as object).some((field) => field instanceof JsonText);

/** The other fields are written by their declared schemas, as in any reply. */
export function sendWithJsonText(
  reply: FastifyReply,
  { properties = {} }: JsonSchema,
  result: Record<string, unknown>,
): FastifyReply {
  const fields = Object.entries(properties).map(([name, schema]) => {
    const field = result[name] as Record<string, unknown>;
    return `"${name}":${field instanceof JsonText ? field.text : reply.serializeInput(field, schema as JsonSchema)}`;
  });
  return reply.type('application/json; charset=utf-8').send(`{${commaSeparated(fields)}}`);
}
