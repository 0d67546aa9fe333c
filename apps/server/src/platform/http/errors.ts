import { ApiError } from '@fieldday/core';
import type { FastifyError, FastifyReply } from 'fastify';
import type { Log } from '../log';
import { ThrottledError } from '../throttle';

function asRefusal(error: FastifyError | Error): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const status = 'statusCode' in error ? (error.statusCode ?? 500) : 500;
  if (status === 413) return new ApiError(413, 'too_large', 'This request is too large.');
  if (status === 415)
    return new ApiError(400, 'invalid_input', 'Send JSON, with Content-Type: application/json.');
  if (status === 403 || status === 404)
    return new ApiError(404, 'not_found', 'There is nothing at this address.');
  return status < 500 ? new ApiError(400, 'invalid_input', error.message) : undefined;
}

/** The codes of the file system, and of Postgres. */
export const isDiskFull = (error: unknown): boolean =>
  ['ENOSPC', 'EDQUOT', '53100'].includes(String((error as { code?: unknown }).code));

const failureOf = (error: Error): ApiError =>
  isDiskFull(error)
    ? new ApiError(507, 'storage_full', "The server is out of space, so this wasn't saved. Try again later.")
    : new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');

export function sendError(log: Log, error: FastifyError | Error, reply: FastifyReply): FastifyReply {
  const refusal = asRefusal(error);
  if (!refusal) log.error({ err: error, route: reply.request.routeOptions.url }, 'request failed');
  if (refusal instanceof ThrottledError) reply.header('retry-after', refusal.retryAfterSec);
  const { status, code, message, fields } = refusal ?? failureOf(error);
  reply.request.refusal = code;
  return reply
    .status(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ error: { code, message, fields } });
}
