import type { z } from 'zod';

/**
 * - `public`: no token.
 * - `account`: any signed-in account, even before onboarding.
 * - `member`: a signed-in account that has a profile.
 * - `moderator`: a member whom the operator made a moderator. In production, one who has lately given a code.
 */
export type Access = 'public' | 'account' | 'member' | 'moderator';

/** One entry gives validation, handler types, the client and OpenAPI. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON object, or `bytes` for a file sent as it is. */
  body?: z.ZodObject | 'bytes';
  /** For a JSON body that may be larger than most. */
  maxBytes?: number;
  /** A JSON schema, or the media type of a file. */
  reply: z.ZodType | `${string}/${string}`;
  /** Body fields that other people will read, which the operator's word filter checks. */
  screened?: readonly string[];
  /** The request or reply holds a secret, so neither is stored for retries. */
  secret?: true;
  /** In production it is neither mounted nor described. */
  sandboxOnly?: true;
}

export const route = <const R extends Route>(entry: R): R => entry;

type Part<Name extends string, Schema> = Schema extends z.ZodType
  ? Record<never, never> extends z.input<Schema>
    ? { [Key in Name]?: z.input<Schema> }
    : { [Key in Name]: z.input<Schema> }
  : Schema extends 'bytes'
    ? { [Key in Name]: Blob | Uint8Array }
    : unknown;

/** What a caller sends. */
export type RouteInput<R extends Route> = Part<'params', R['params']> &
  Part<'query', R['query']> &
  Part<'body', R['body']>;

/** What a caller gets back. */
export type RouteReply<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : Blob;
