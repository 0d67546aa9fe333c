import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Ctx, Tx } from './context';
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

/** Doubling from five seconds, this keeps trying for about a day. */
const RETRIES = { retryLimit: 14, retryDelay: 5, retryBackoff: true };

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

export function createJobRunner(pool: pg.Pool, log: Log): JobRunner {
  const boss = new PgBoss({ db: executorOn(pool), archiveCompletedAfterSeconds: 3600, deleteAfterDays: 1 });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  const workers = new Map<string, string>();

  function wake(name: string): void {
    const worker = workers.get(name);
    if (worker) boss.notifyWorker(worker);
  }

  async function work(job: Job<object>, context: () => Ctx): Promise<void> {
    await boss.createQueue(job.name);
    if (job.schedule) await boss.schedule(job.name, job.schedule);
    const worker = await boss.work<object>(
      job.name,
      { pollingIntervalSeconds: 5, batchSize: job.merge ? 100 : 1 },
      async (batch) => {
        // More may be waiting: look again at once instead of after the polling interval.
        wake(job.name);
        try {
          const payloads = batch.map(({ data }) => data);
          for (const payload of job.merge ? [job.merge(payloads)] : payloads)
            await job.run(context(), payload);
        } catch (err) {
          log.error({ err, job: job.name }, 'job failed');
          throw err;
        }
      },
    );
    workers.set(job.name, worker);
  }

  return {
    async enqueue(tx, job, payload) {
      const db: PgBoss.Db = {
        executeSql: (text, values) => tx.db.executeQuery(CompiledQuery.raw(text, values)),
      };
      const id = await boss.send(job.name, payload, { ...RETRIES, db, startAfter: job.delaySec });
      if (!id) throw new Error(`No module lists the job ${job.name}`);
      if (!job.delaySec) tx.afterCommit(() => wake(job.name));
    },
    async start(jobs, context) {
      await boss.start();
      for (const job of jobs) await work(job, context);
    },
    async stop() {
      workers.clear();
      await boss.stop({ timeout: 10_000 });
    },
  };
}
