import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, contract } from '@fieldday/core';
import type { FastifyInstance } from 'fastify';

/** With the ten seconds that jobs get, this ends within the 30 that Kubernetes allows by default. */
const REQUESTS_MS = 15_000;
export const STOP_WITHIN_MS = 28_000;

/**
 * Call it before listening. The function that it gives fails the readiness check, goes on serving for
 * `delayMs` so that a load balancer can notice, and closes once the requests under way are answered.
 */
export function gracefulClose(
  http: FastifyInstance,
  requestsMs = REQUESTS_MS,
): (delayMs: number) => Promise<void> {
  let stopping = false;
  http.addHook('onRequest', (request, _reply, done) =>
    stopping && request.routeOptions.url === contract.system.ready.path
      ? done(new ApiError(503, 'not_ready', 'This server is stopping.'))
      : done(),
  );
  return async (delayMs) => {
    stopping = true;
    await sleep(delayMs);
    // A kept-alive connection would stay open after its last answer.
    const reaper = setInterval(() => http.server.closeIdleConnections(), 100);
    const cutOff = setTimeout(() => {
      http.server.closeAllConnections();
      for (const socket of http.websocketServer.clients) socket.terminate();
    }, requestsMs);
    await http.close().finally(() => {
      clearInterval(reaper);
      clearTimeout(cutOff);
    });
  };
}
