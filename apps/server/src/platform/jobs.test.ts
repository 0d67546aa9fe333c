import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { workerDatabase } from '../../test/databases';
import { setUpWorld } from '../../test/world';
import { transact } from './context';
import { createJobRunner } from './jobs';

const world = setUpWorld();

const stored = async (name) =>
  (await sql`select state, started_on from pgboss.job where name = ${name}`.execute(world.db)).rows[0];

/** A second process with one job, which runs until `finish` is called. Its database can be cut off. */
async function startSlowJob(name) {
  const { pool } = await workerDatabase();
  const slow = { runs: 0, isCutOff: false, finish: () => {} };
  const finished = new Promise((resolve) => {
    slow.finish = resolve;
  });
  const job = {
    name,
    async run() {
      slow.runs++;
      await finished;
    },
  };
  const connect = () => (slow.isCutOff ? Promise.reject(new Error('No connection')) : pool.connect());
  const runner = createJobRunner({ connect }, world.server.context().log);
  await runner.start([job], world.server.context);
  onTestFinished(() => runner.stop());
  await transact(world.server.context(), (tx) => runner.enqueue(tx, job, {}));
  await expect.poll(() => slow.runs).toBe(1);
  return slow;
}

const abandon = (name, retryCount) =>
  sql`
    update pgboss.job set state = 'active', started_on = now() - interval '16 seconds', retry_count = ${retryCount}
    where name = ${name}`.execute(world.db);

test('every job with a schedule is given to the queue with it', () => {
  const scheduled = world.server.modules.flatMap(({ jobs = [] }) => jobs).filter(({ schedule }) => schedule);
  expect(world.server.schedules).toContainEqual({ name: 'remind-players', cron: '*/5 * * * *' });
  expect(world.server.schedules.map(({ name, cron }) => `${name} ${cron}`).sort()).toEqual(
    scheduled.map(({ name, schedule }) => `${name} ${schedule}`).sort(),
  );
});

test('a job whose process died runs again within seconds, unless its retries are used up', async () => {
  const { email } = await world.account('Ada');
  expect(await world.mailsTo(email)).toHaveLength(1);
  await abandon('mail-verification-link', 0);
  await expect.poll(() => world.mailsTo(email)).toHaveLength(2);
  await world.jobsDone();
  await abandon('mail-verification-link', 14);
  expect(await world.mailsTo(email)).toHaveLength(2);
  expect((await stored('mail-verification-link')).state).toBe('failed');
});

test('a slow job keeps renewing its lease', async () => {
  const slow = await startSlowJob('slow');
  const { startedOn } = await stored('slow');
  await expect.poll(async () => (await stored('slow')).startedOn > startedOn).toBe(true);
  slow.finish();
  await world.jobsDone();
  expect(slow.runs).toBe(1);
});

test('a job that ends while the database is away does not end the process, and runs again', async () => {
  const slow = await startSlowJob('cut-off');
  slow.isCutOff = true;
  slow.finish();
  await expect.poll(() => world.server.logs.join(), { interval: 5 }).toContain('end was not recorded');
  slow.isCutOff = false;
  await abandon('cut-off', 0);
  await expect.poll(() => slow.runs).toBe(2);
});
