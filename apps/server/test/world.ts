import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { contract, createClient, HOUR_MS } from '@fieldday/core';
import getPort from 'get-port';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { compose } from '../src/compose';
import { readConfig } from '../src/platform/config';
import { createLog } from '../src/platform/log';
import { BERLIN } from './berlin';
import { emptyTables, scratchFolder, workerDatabase } from './databases';

const START = new Date('2027-03-01T12:00:00Z');

export { BERLIN };
export const PASSWORD = 'correct horse battery';

/**
 * The queue goes by the real clock, so it would run work in the middle of a test at a full minute, or on a slow
 * machine. Tests run scheduled and delayed jobs themselves. Gives the schedules that the server had set.
 */
async function holdTimedJobs({ db, jobs }) {
  const { enqueue } = jobs;
  jobs.enqueue = (tx, job, payload) =>
    enqueue(tx, job.delaySec ? { ...job, delaySec: Math.max(job.delaySec, 600) } : job, payload);
  return (await sql`delete from pgboss.schedule returning name, cron`.execute(db)).rows;
}

/** A real server on loopback, over this worker's database. */
export async function startServer({
  mode = 'local',
  env = {},
  config: overrides = {},
  clock = () => START,
  database,
} = {}) {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    PORT: String(port),
    PUBLIC_URL: url,
    DATA_DIR: scratchFolder(),
    MAP_STYLE_URL: 'none',
    ...env,
  };
  const config = { ...readConfig(mode, settings), ...overrides };
  const logs = [];
  const log = createLog('info', { write: (line) => logs.push(line) });
  const server = await compose({ config, log, clock, database: database ?? (await workerDatabase()) });
  const schedules = await holdTimedJobs(server.context());
  await server.http.listen({ host: '127.0.0.1', port });
  return { ...server, url, config, logs, schedules };
}

/** The typed client, which here also fails on any reply that is not exactly what the contract declares. */
export function clientOf(url, token) {
  const call = createClient(url, () => token);
  return async (route, input) => {
    const reply = await call(route, input);
    if (typeof route.reply !== 'string') expect(route.reply.parse(reply)).toEqual(reply);
    return reply;
  };
}

/** Gives each test of the file an empty database, a server, and a clock that stands still until moved. */
export function setUpWorld(options = () => ({})) {
  const world = {
    now: START,
    server: undefined,
    get url() {
      return world.server.url;
    },
    get db() {
      return world.server.context().db;
    },
    advance(ms) {
      world.now = new Date(world.now.getTime() + ms);
    },
    inHours: (hours) => new Date(world.now.getTime() + hours * HOUR_MS).toISOString(),
    anyone: (route, input) => clientOf(world.url)(route, input),
    as: ({ token, userId }) => ({ id: userId, token, call: clientOf(world.url, token) }),

    /** Signed up, but not through onboarding. */
    async account(name) {
      const email = `${name.toLowerCase()}@example.org`;
      return {
        ...world.as(await world.anyone(contract.auth.signUp, { body: { email, password: PASSWORD } })),
        email,
      };
    },
    async member(name, profile = {}) {
      const account = await world.account(name);
      await account.call(contract.people.saveProfile, { body: { ...profileOf(name), ...profile } });
      return account;
    },
    async members(...names) {
      const members = [];
      for (const name of names) members.push(await world.member(name));
      return members;
    },

    async jobsDone() {
      const pending = sql`select from pgboss.job where state in ('created', 'active') and start_after <= now() and name not like '\\_\\_pgboss%'`;
      await expect.poll(async () => (await pending.execute(world.db)).rows.length, { interval: 10 }).toBe(0);
    },
    /** Runs scheduled jobs now, and whatever they set off. */
    async run(...names) {
      const jobs = world.server.modules.flatMap((module) => module.jobs ?? []);
      for (const name of names) await jobs.find((job) => job.name === name).run(world.server.context(), {});
      await world.jobsDone();
    },
    /** Every mail to an address during this test, oldest first. */
    async mailsTo(address) {
      await world.jobsDone();
      return mailFiles()
        .filter((file) => !earlierMails.includes(file))
        .map((file) => readFileSync(file, 'utf8'))
        .filter((mail) => mail.startsWith(`To: ${address}\n`));
    },
  };

  let earlierMails = [];
  function mailFiles() {
    const { dataDir } = world.server.config;
    return readdirSync(dataDir, { recursive: true })
      .filter((file) => file.endsWith('.txt'))
      .sort()
      .map((file) => join(dataDir, file));
  }

  beforeAll(async () => {
    world.server = await startServer({ ...(await options()), clock: () => world.now });
  });
  beforeEach(async () => {
    world.now = START;
    await emptyTables(world.db);
    world.server.context().hub.tell({ type: 'gap' });
    earlierMails = mailFiles();
    world.server.logs.length = 0;
  });
  afterEach(async () => {
    await world.jobsDone();
    expect(world.server.logs.filter((line) => line.includes('"level":50'))).toEqual([]);
  });
  afterAll(() => world.server.http.close());
  return world;
}

export const profileOf = (name) => ({
  displayName: name,
  sports: ['football'],
  homeLat: BERLIN.lat,
  homeLng: BERLIN.lng,
  timeZone: 'Europe/Berlin',
});

/** What a call was refused with; fails if it was not. */
export const refusal = (promise) =>
  promise.then(
    (reply) => expect.unreachable(`Expected a refusal, but got ${JSON.stringify(reply)}`),
    ({ status, code, message, fields }) => ({ status, code, message, fields }),
  );

/** Reads every page of a list. */
export async function allPages(person, route, { params, query } = {}) {
  const items = [];
  let cursor: string | undefined;
  do {
    const page = await person.call(route, { params, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
