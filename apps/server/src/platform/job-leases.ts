import type PgBoss from 'pg-boss';
import type { Log } from './log';

const RENEW_MS = 3000;
const LEASE_SEC = 15;

const RENEW = `
  update pgboss.job set started_on = now()
  where (name, id) in (select name, id from pgboss.job where id = any($1) and state = 'active' for update skip locked)`;

/** Fetching a job again counts as a retry, so one that ends its process every time is given up in the end. */
const RECLAIM = `
  update pgboss.job
  set state = (case when retry_count < retry_limit then 'retry' else 'failed' end)::pgboss.job_state,
    completed_on = case when retry_count >= retry_limit then now() end
  where (name, id) in (
    select name, id from pgboss.job
    where state = 'active' and started_on < now() - interval '${LEASE_SEC} seconds' and id <> all($1)
    for update skip locked
  )
  returning name`;

interface Leases {
  /** Keeps these jobs for this process until the function that it gives is called. */
  hold(ids: string[]): () => void;
  start(): void;
  stop(): Promise<void>;
}

/**
 * pg-boss can't tell a slow job from one whose process died, and leaves both alone for a quarter of an hour.
 * So each process keeps renewing the jobs that it runs, and queues again those that nobody renews.
 */
export function createLeases(db: PgBoss.Db, log: Log, onReclaimed: (name: string) => void): Leases {
  const held = new Set<string[]>();
  let timer: NodeJS.Timeout | undefined;
  let round: Promise<void> | undefined;

  async function renewAndReclaim(): Promise<void> {
    const ids = [...held].flat();
    if (ids.length > 0) await db.executeSql(RENEW, [ids]);
    const { rows } = await db.executeSql(RECLAIM, [ids]);
    for (const { name } of rows as { name: string }[]) onReclaimed(name);
  }

  return {
    hold(ids) {
      held.add(ids);
      return () => held.delete(ids);
    },
    start() {
      timer = setInterval(() => {
        round ??= renewAndReclaim()
          .catch((err: unknown) => log.warn({ err }, 'job leases were not renewed'))
          .finally(() => {
            round = undefined;
          });
      }, RENEW_MS);
    },
    async stop() {
      clearInterval(timer);
      await round;
    },
  };
}
