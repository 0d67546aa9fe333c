import { sumOf } from '@fieldday/core';
import type { JsonSchema } from '@fieldday/core/openapi';
import type { FastifyReply } from 'fastify';

/**
 * A reply's field that Postgres has already written as JSON. It is sent unread, so its statement must select
 * exactly the declared fields, as `jsonRow` and `jsonList` do.
 */
export class JsonText<Value> {
  declare private readonly value: Value;

  constructor(readonly pieces: string[]) {}

  static list<Item>(items: { json: string }[]): JsonText<Item[]> {
    const pieces = ['['];
    for (const { json } of items) pieces.push(pieces.length > 1 ? `,${json}` : json);
    return new JsonText([...pieces, ']']);
  }
}

export type WithJsonText<Reply> = { [Field in keyof Reply]: Reply[Field] | JsonText<Reply[Field]> };

export const hasJsonText = (result: unknown): result is Record<string, unknown> =>
  Object.values(result as object).some((field) => field instanceof JsonText);

/** Joined first, one letter outside Latin-1 would make all of it several times slower to encode. */
function bytesOf(pieces: string[]): Buffer {
  const bytes = Buffer.allocUnsafe(sumOf(pieces, (piece) => Buffer.byteLength(piece)));
  let length = 0;
  for (const piece of pieces) length += bytes.write(piece, length);
  return bytes;
}

/** The other fields are written by their declared schemas, as in any reply. */
export function sendWithJsonText(
  reply: FastifyReply,
  { properties = {} }: JsonSchema,
  result: Record<string, unknown>,
): FastifyReply {
  const pieces = Object.entries(properties).flatMap(([name, schema], n) => {
    const field = result[name] as Record<string, unknown>;
    const value =
      field instanceof JsonText ? field.pieces : [String(reply.serializeInput(field, schema as JsonSchema))];
    return [`${n === 0 ? '{' : ','}"${name}":`, ...value];
  });
  return reply.type('application/json; charset=utf-8').send(bytesOf([...pieces, '}']));
}
