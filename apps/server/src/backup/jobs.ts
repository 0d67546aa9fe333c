import type pg from 'pg';
import PgBoss from 'pg-boss';
import { hasTable, type Queryable } from '../platform/db/session';
import { inBatches } from './tables';

// Jobs are stored as what `PgBoss.insert` takes, so that a backup doesn't depend on the queue's own tables.

const JOBS_AT_ONCE = 200;

type StoredJob = Omit<PgBoss.JobInsert, 'startAfter'> & { startAfter: string };

/** Those that wait or run. Any job is safe to repeat. */
export async function* readPendingJobs(client: pg.PoolClient): AsyncGenerator<string[]> {
  if (!(await hasTable(client, 'pgboss.job'))) return;
  yield* inBatches(
    client,
    `select json_build_object('id', id, 'name', name, 'data', data, 'startAfter', start_after,
       'retryLimit', retry_limit, 'retryDelay', retry_delay, 'retryBackoff', retry_backoff)::text
     from pgboss.job where state <= 'active' and not starts_with(name, '__pgboss') order by created_on`,
    JOBS_AT_ONCE,
  );
}

const idleQueue = (db: Queryable): PgBoss =>
  new PgBoss({
    db: { executeSql: (text, values) => db.query(text, values) },
    supervise: false,
    schedule: false,
  });

/** Makes the queue's tables, which it does in a transaction of its own. */
export async function installQueue(db: Queryable): Promise<void> {
  const boss = await idleQueue(db).start();
  await boss.stop({ graceful: false });
}

export async function insertJobs(db: Queryable, batch: string): Promise<void> {
  const [boss, jobs] = [idleQueue(db), JSON.parse(batch) as StoredJob[]];
  for (const name of new Set(jobs.map((job) => job.name))) await boss.createQueue(name);
  // The queue drops a job that has been due for two weeks, which would be all those of an old backup.
  const due = (time: string): Date => new Date(Math.max(Date.parse(time), Date.now()));
  await boss.insert(jobs.map((job) => ({ ...job, startAfter: due(job.startAfter) })));
}
