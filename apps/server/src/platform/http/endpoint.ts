import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import type { Route } from '@fieldday/core';
import type { z } from 'zod';
import { type Ctx, type Tx, transact } from '../context';
import { runOnce } from './idempotency';
import type { WithJsonText } from './json-text';

export interface Viewer {
  id: string;
  sessionId: string;
  hasProfile: boolean;
  isModerator: boolean;
  /** When this session last gave a code of the second factor. */
  codeGivenAt: Date | null;
}

export interface FileReply {
  content: string | Buffer | Readable;
  status?: number;
  headers?: Record<string, string | number>;
}

type Parsed<Schema> = Schema extends z.ZodType
  ? z.output<Schema>
  : Schema extends 'bytes'
    ? IncomingMessage
    : undefined;

interface Call<R extends Route> {
  viewer: R['access'] extends 'public' ? undefined : Viewer;
  params: Parsed<R['params']>;
  query: Parsed<R['query']>;
  body: Parsed<R['body']>;
  /** The Range header, for files. */
  range: string | undefined;
  /** What per-address limits count against; absent for a sandbox's loopback callers. */
  address: string | undefined;
}

type Reply<R extends Route> = R['reply'] extends z.ZodType ? z.output<R['reply']> : FileReply;

type Handler<R extends Route, Context, Result = Reply<R>> = (
  context: Context,
  call: Call<R>,
) => Promise<Result>;

export interface UntypedCall {
  viewer: Viewer | undefined;
  params: unknown;
  query: unknown;
  body: unknown;
  address: string | undefined;
  range: string | undefined;
  idempotencyKey: string | undefined;
}

export interface Endpoint {
  route: Route;
  handle(ctx: Ctx, call: UntypedCall): Promise<unknown>;
}

function direct<R extends Route>(route: R, handler: Handler<R, Ctx, unknown>): Endpoint {
  return { route, handle: (ctx, call) => handler(ctx, call as unknown as Call<R>) };
}

export const read: <R extends Route & { method: 'GET' }>(
  route: R,
  handler: Handler<R, Ctx, WithJsonText<Reply<R>>>,
) => Endpoint = direct;

/** A write that opens its own transactions, around slow work such as hashing. No reply is stored for it. */
export const writeDirect: <R extends Route & ({ secret: true } | { access: 'public' } | { body: 'bytes' })>(
  route: R,
  handler: Handler<R, Ctx>,
) => Endpoint = direct;

/** A write in one transaction, which also stores its reply when the caller sent an Idempotency-Key. */
export function write<R extends Route>(route: R, handler: Handler<R, Tx>): Endpoint {
  return {
    route,
    handle: (ctx, call) =>
      transact(ctx, (tx) => {
        const work = (): Promise<unknown> => handler(tx, call as unknown as Call<R>);
        const { viewer, idempotencyKey, params, query, body } = call;
        if (!viewer || !idempotencyKey || route.secret) return work();
        return runOnce(tx, viewer.id, [idempotencyKey, route.method, route.path, params, query, body], work);
      }),
  };
}

export const ok = (): { ok: true } => ({ ok: true });
