import { createWriteStream, mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { contract, createClient } from '@fieldday/core';
import getPort from 'get-port';
import { writeBackup } from '../src/backup/write';
import { compose } from '../src/compose';
import { DEMO_ACCOUNTS, seedDemo } from '../src/demo';
import { readConfig } from '../src/platform/config';
import { openDatabase } from '../src/platform/db';
import { createLog } from '../src/platform/log';
import { version } from '../src/platform/package';
import { addRarerRecords, dropOlderTracks, shrinkUploads } from './release-content';
import { type Recording, recordReplies } from './release-replies';

// Makes this release's fixture: a backup of the demo, which fills its database through the API,
// and what the API then answered. Once a version is released, its two files never change.

const MAX_BYTES = 1_000_000;

const dataDir = mkdtempSync(join(tmpdir(), 'fieldday-'));
const port = await getPort();
const url = `http://127.0.0.1:${port}`;
const config = readConfig('demo', { DATA_DIR: dataDir, PORT: String(port), PUBLIC_URL: url });
const log = createLog('warn');
const database = await openDatabase(config, log);
let stoppedAt: Date | undefined;
const { http, context, modules } = await compose({
  config,
  database,
  log,
  clock: () => stoppedAt ?? new Date(),
});
await http.listen({ host: config.host, port });
shrinkUploads();
await seedDemo(context(), url, console.log);

const accounts = [];
for (const { role, email, password } of DEMO_ACCOUNTS) {
  const { token } = await createClient(url, () => undefined)(contract.auth.signIn, {
    body: { email, password },
  });
  accounts.push({ email, password, token });
  if (role !== 'Athlete') continue;
  const call = createClient(url, () => token);
  await dropOlderTracks(call);
  await addRarerRecords(call);
}

// With the clock stopped and every job done, nothing is left that would change the replies later.
stoppedAt = new Date();
for (const job of modules.flatMap(({ jobs }) => jobs ?? [])) if (job.schedule) await job.run(context(), {});
const pending = `select from pgboss.job where state <= 'active' and start_after < now() + interval '1 minute'`;
while ((await database.pool.query(pending)).rows.length > 0) await sleep(200);

const recording: Recording = { now: stoppedAt.toISOString(), accounts: [] };
for (const account of accounts)
  recording.accounts.push({ ...account, replies: await recordReplies(url, account.token) });

const folder = fileURLToPath(new URL('../test/releases/', import.meta.url));
const [backup, replies] = [`${folder}${version}.tar.gz`, `${folder}${version}.replies.json.gz`];
mkdirSync(folder, { recursive: true });
await writeBackup(database, context().storage, createWriteStream(backup));
writeFileSync(replies, gzipSync(JSON.stringify(recording)));
await http.close();
await database.close();
rmSync(dataDir, { recursive: true });

const bytes = statSync(backup).size + statSync(replies).size;
if (bytes > MAX_BYTES) throw new Error(`The fixture has ${bytes} bytes, and may have ${MAX_BYTES}.`);
console.log(`Wrote the fixture of ${version}: ${bytes} bytes.`);
process.exit(0);
