import { CompiledQuery, sql } from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import { type Ctx, type Tx, transact } from './context';
import { takeTurn } from './db/lock';
import { createLeases } from './job-leases';
import type { Log } from './log';

/** Background work. It runs at least once and is retried when it throws, so it must be safe to repeat. */
export interface Job<Payload extends object> {
  name: string;
  /** A cron expression in UTC, for work that runs by itself. */
  schedule?: string;
  /** How long it waits after being enqueued. */
  delaySec?: number;
  /** Makes one payload of many, so that a backlog is worked off in few runs. */
  merge?(payloads: Payload[]): Payload;
  run(ctx: Ctx, payload: Payload): Promise<void>;
}

export interface JobQueue {
  /** The job exists if and only if the transaction commits. */
  enqueue<Payload extends object>(tx: Tx, job: Job<Payload>, payload: Payload): Promise<void>;
}

export interface JobRunner extends JobQueue {
  start(jobs: Job<object>[], context: () => Ctx): Promise<void>;
  stop(): Promise<void>;
}

/** For a job with a batch: an item that fails gets a job of its own, so that retrying it repeats no other. */
export async function eachOrRetry<Item>(
  ctx: Ctx,
  items: Item[],
  work: (item: Item) => Promise<unknown>,
  retry: (tx: Tx, item: Item) => Promise<void>,
): Promise<void> {
  for (const item of items) {
    await work(item).catch((error: unknown) => {
      if (items.length === 1) throw error;
      return transact(ctx, (tx) => retry(tx, item));
    });
  }
}

/** Doubling from five seconds, this keeps trying for about a day. */
const RETRIES = { retryLimit: 14, retryDelay: 5, retryBackoff: true };

const BATCH_SIZE = 100;
const GATHER_MS = 40;

function executorOn(pool: pg.Pool): PgBoss.Db {
  return {
    async executeSql(text, values) {
      const client = await pool.connect();
      try {
        return await client.query(text, values);
      } catch (error) {
        // pg-boss sends whole transactions as one text; a failed one would stay open on the connection.
        await client.query('rollback').catch(() => undefined);
        throw error;
      } finally {
        client.release();
      }
    },
  };
}

/** In turn, since two servers that create a queue at the same moment deadlock. */
async function createQueues(tx: Tx, jobs: Job<object>[]): Promise<void> {
  await takeTurn(tx, 'job queues');
  for (const { name } of jobs)
    await sql`select pgboss.create_queue(${name}, '{"policy":"standard"}')`.execute(tx.db);
}

/** How pg-boss's statements that complete or fail a job end. */
const ENDS_JOB = /SELECT COUNT\(\*\) FROM results\s*$/;

/**
 * pg-boss does not await the statement that ends a job, so its failure would end the process.
 * Here it ends no job instead, and that job runs again when its lease is over.
 */
function outlasting(db: PgBoss.Db, log: Log): PgBoss.Db {
  return {
    executeSql: (text, values) =>
      db.executeSql(text, values).catch((err: unknown) => {
        if (!ENDS_JOB.test(text)) throw err;
        log.warn({ err }, "a job's end was not recorded");
        return { rows: [{ count: 0 }] };
      }),
  };
}

export function createJobRunner(pool: pg.Pool, log: Log): JobRunner {
  const db = outlasting(executorOn(pool), log);
  const boss = new PgBoss({ db, archiveCompletedAfterSeconds: 3600, deleteAfterDays: 1 });
  const leases = createLeases(db, log, wake);
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  const gathering = new Map<string, boolean>();
  const listed = new Set<string>();
  const workers = new Map<string, string>();

  function wake(name: string): void {
    const worker = workers.get(name);
    if (worker) boss.notifyWorker(worker);
  }

  /** The first wakes the worker at once. Those that follow it closely are gathered, so that a rush makes few, large batches. */
  function wakeSoon(name: string): void {
    if (gathering.has(name)) return void gathering.set(name, true);
    wake(name);
    gathering.set(name, false);
    setTimeout(() => {
      const isWanted = gathering.get(name);
      gathering.delete(name);
      if (isWanted) wakeSoon(name);
    }, GATHER_MS).unref();
  }

  async function work(job: Job<object>, context: () => Ctx): Promise<void> {
    const batchSize = job.merge ? BATCH_SIZE : 1;
    if (job.schedule) await boss.schedule(job.name, job.schedule);
    const worker = await boss.work<object>(
      job.name,
      { pollingIntervalSeconds: 5, batchSize },
      async (batch) => {
        // More may be waiting: look again at once instead of after the polling interval.
        if (batch.length === batchSize) wake(job.name);
        const release = leases.hold(batch.map(({ id }) => id));
        try {
          const payloads = batch.map(({ data }) => data);
          for (const payload of job.merge ? [job.merge(payloads)] : payloads)
            await job.run(context(), payload);
        } catch (err) {
          log.error({ err, job: job.name }, 'job failed');
          throw err;
        } finally {
          release();
        }
      },
    );
    workers.set(job.name, worker);
  }

  return {
    async enqueue(tx, job, payload) {
      if (!listed.has(job.name)) throw new Error(`No module lists the job ${job.name}`);
      const db: PgBoss.Db = {
        async executeSql(text, values) {
          tx.send(CompiledQuery.raw(text, values));
          return { rows: [] };
        },
      };
      await boss.send(job.name, payload, { ...RETRIES, db, startAfter: job.delaySec });
      if (!job.delaySec) tx.afterCommit(() => (job.merge ? wakeSoon : wake)(job.name));
    },
    async start(jobs, context) {
      await boss.start();
      await transact(context(), (tx) => createQueues(tx, jobs));
      for (const { name } of jobs) listed.add(name);
      for (const job of jobs) await work(job, context);
      leases.start();
    },
    async stop() {
      workers.clear();
      await boss.stop({ timeout: 10_000 });
      await leases.stop();
    },
  };
}
