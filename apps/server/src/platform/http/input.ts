import { type FieldErrors, invalid } from '@fieldday/core';
import { jsonSchemaOf } from '@fieldday/core/openapi';
import type { z } from 'zod';

const plainWords: z.core.$ZodErrorMap = (issue) =>
  issue.input === undefined ? 'This is required.' : undefined;

export function parseInput(schema: z.ZodType, input: unknown): unknown {
  const parsed = schema.safeParse(input, { error: plainWords });
  if (parsed.success) return parsed.data;
  const fields: FieldErrors = {};
  for (const { path, message } of parsed.error.issues.slice(0, 20))
    fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
}

const TRUTH = new Map([
  ['true', true],
  ['false', false],
]);

type RawQuery = Record<string, string | string[] | undefined>;

/** Gives a query string's values their declared types. An empty value counts as none, unless it is text. */
export function queryParser(schema: z.ZodObject): (query: unknown) => unknown {
  const { properties = {}, required = [] } = jsonSchemaOf(schema, 'input');
  const types = Object.entries(properties).map(([name, property]) => ({
    name,
    type: typeof property === 'object' ? property.type : undefined,
  }));
  return (query) => {
    const typed: Record<string, unknown> = {};
    for (const { name, type } of types) {
      const text = (query as RawQuery)[name]?.toString();
      if (text === undefined || (text.trim() === '' && !(type === 'string' && required.includes(name))))
        continue;
      if (type === 'array') typed[name] = text.split(',').map((entry) => entry.trim());
      else if (type === 'boolean') typed[name] = TRUTH.get(text.toLowerCase()) ?? text;
      else typed[name] = type === 'number' || type === 'integer' ? Number(text) : text;
    }
    return parseInput(schema, typed);
  };
}
