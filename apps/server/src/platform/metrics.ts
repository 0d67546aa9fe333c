import { timingSafeEqual } from 'node:crypto';
import { ApiError } from '@fieldday/core';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { version } from './package';
import { digest } from './signer';
import { within } from './within';

const PATIENCE_MS = 2000;

const JOBS = `
  select queue.name as queue,
    count(*) filter (where state < 'active') as waiting,
    count(*) filter (where state = 'active') as running,
    count(*) filter (where state = 'failed') as failed,
    greatest(0, extract(epoch from now() - min(start_after) filter (where state < 'active')))::float8 as overdue
  from pgboss.queue left join pgboss.job on job.name = queue.name and state <> 'completed'
  where not starts_with(queue.name, '__pgboss') group by queue.name`;

const JOB_STATES = ['waiting', 'running', 'failed'] as const;

type JobCounts = Record<(typeof JOB_STATES)[number] | 'overdue', number> & { queue: string };

function timeRequests(app: FastifyInstance, registry: Registry): void {
  const requests = new Histogram({
    name: 'fieldday_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers: [registry],
  });
  // Labels hold the route's pattern, never an address, which has ids and tokens and no end of values.
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode: status, elapsedTime }, done) => {
    requests.observe({ method, route: routeOptions.url ?? 'unknown', status }, elapsedTime / 1000);
    done();
  });
}

/** Gives the function that brings the gauges up to date. */
function gauges(app: FastifyInstance, pool: pg.Pool, registry: Registry): () => Promise<void> {
  const gauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name: `fieldday_${name}`, help, labelNames, registers: [registry] });
  gauge('build_info', 'The running release', 'version').set({ version }, 1);
  const sockets = gauge('sockets', 'Open WebSockets');
  const connections = gauge(
    'database_connections',
    "The pool's connections, and callers waiting for one",
    'state',
  );
  const up = gauge('database_up', 'Whether the database answered this scrape');
  const jobs = gauge('jobs', 'Background jobs of all processes', 'queue', 'state');
  const overdue = gauge('job_overdue_seconds', 'How long the oldest waiting job has been due', 'queue');

  return async () => {
    sockets.set(app.websocketServer.clients.size);
    connections.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
    connections.set({ state: 'idle' }, pool.idleCount);
    connections.set({ state: 'waiting' }, pool.waitingCount);
    const counts = await within(PATIENCE_MS, pool.query<JobCounts>(JOBS)).catch(() => undefined);
    up.set(counts ? 1 : 0);
    jobs.reset();
    overdue.reset();
    for (const row of counts?.rows ?? []) {
      for (const state of JOB_STATES) jobs.set({ queue: row.queue, state }, row[state]);
      overdue.set({ queue: row.queue }, row.overdue);
    }
  };
}

/** Serves Prometheus metrics to whoever has the operator's token. Without one, nothing is measured. */
export function serveMetrics(app: FastifyInstance, pool: pg.Pool, token: string | undefined): void {
  if (!token) return;
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(app, registry);
  const refresh = gauges(app, pool, registry);
  const expected = Buffer.from(digest(token));

  app.get('/metrics', async ({ headers }, reply) => {
    const given = headers.authorization?.replace(/^Bearer +/i, '') ?? '';
    if (!timingSafeEqual(Buffer.from(digest(given)), expected))
      throw new ApiError(401, 'signed_out', 'Send METRICS_TOKEN as a bearer token.');
    await refresh();
    return reply
      .type(registry.contentType)
      .header('cache-control', 'no-store')
      .send(await registry.metrics());
  });
}
