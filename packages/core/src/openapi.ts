import { z } from 'zod';
import { allRoutes, type NamedRoute } from './contract';
import type { Route } from './contract/route';

export type JsonSchema = z.core.JSONSchema.BaseSchema;

export function jsonSchemaOf(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0' });
}

const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

const binary = { schema: { type: 'string', format: 'binary' } };

function parameters(place: 'path' | 'query', schema: z.ZodObject | undefined): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchemaOf(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
    ...(typeof property === 'object' && property.type === 'array' && { explode: false }),
  }));
}

function requestBody({ body }: Route): object | undefined {
  if (!body) return undefined;
  if (body === 'bytes') return { required: true, content: { 'application/octet-stream': binary } };
  const schema = jsonSchemaOf(body, 'input');
  return { required: Boolean(schema.required?.length), content: { 'application/json': { schema } } };
}

function operation({ group, name, route }: NamedRoute): object {
  const retryable = route.method !== 'GET' && route.access !== 'public' && !route.secret;
  return {
    operationId: `${group}.${name}`,
    tags: [group],
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ token: [] }],
    parameters: [
      ...parameters('path', route.params),
      ...parameters('query', route.query),
      ...(retryable ? [{ $ref: '#/components/parameters/idempotencyKey' }] : []),
    ],
    requestBody: requestBody(route),
    responses: {
      200: {
        description: 'Done',
        content:
          typeof route.reply === 'string'
            ? { [route.reply]: binary }
            : { 'application/json': { schema: jsonSchemaOf(route.reply, 'output') } },
      },
      default: { $ref: '#/components/responses/error' },
    },
  };
}

export function openApiDocument(version: string, { sandbox } = { sandbox: true }): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const named of allRoutes().filter(({ route }) => sandbox || !route.sandboxOnly)) {
    const path = named.route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [named.route.method.toLowerCase()]: operation(named) };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Fieldday', version },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      parameters: {
        idempotencyKey: { name: 'Idempotency-Key', in: 'header', schema: { type: 'string', maxLength: 255 } },
      },
      responses: {
        error: {
          description: 'Refused',
          content: { 'application/json': { schema: jsonSchemaOf(errorReply, 'output') } },
        },
      },
    },
  };
}
