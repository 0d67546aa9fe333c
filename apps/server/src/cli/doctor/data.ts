import { constants, existsSync } from 'node:fs';
import { access, stat, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { STORED_FILES } from '../../backup/files';
import type { Config } from '../../platform/config';
import { embeddedFolder } from '../../platform/db/embedded';
import { openPostgres } from '../../platform/db/postgres';
import { appliedMigrations, pendingMigrations } from '../../platform/db/schema';
import { hasTable, type Queryable } from '../../platform/db/session';
import { createLog } from '../../platform/log';
import { createStorage } from '../../platform/storage';
import { type Check, type Finding, off, ok, problem, warning } from './finding';

const OLDEST_POSTGRES = 15;
const GIGABYTE = 1024 ** 3;
const SAMPLE_FILES = 20;

async function checkFolder({ dataDir }: Config): Promise<Finding> {
  let nearest = dataDir;
  while (!existsSync(nearest)) nearest = dirname(nearest);
  if (!(await stat(nearest)).isDirectory()) return problem(`DATA_DIR: ${nearest} is not a folder.`);
  await access(nearest, constants.W_OK | constants.X_OK);
  const { bavail, bsize } = await statfs(nearest);
  const free = (bavail * bsize) / GIGABYTE;
  const made = nearest === dataDir ? '' : ' will be made, and';
  return (free < 1 ? warning : ok)(`${dataDir}${made} has ${free.toFixed(1)} GB free.`);
}

interface Facts {
  major: number;
  hasPostgis: boolean;
  mayInstallPostgis: boolean;
  mayCreate: boolean;
  isReadOnly: boolean;
}

async function checkPostgres(db: Queryable): Promise<Finding> {
  const { rows } = await db.query<Facts>(`select
    current_setting('server_version_num')::integer / 10000 as major,
    exists (select from pg_extension where extname = 'postgis') as "hasPostgis",
    exists (select from pg_available_extensions where name = 'postgis')
      and current_setting('is_superuser')::boolean as "mayInstallPostgis",
    coalesce(has_schema_privilege(current_schema(), 'create'), false)
      and (to_regnamespace('pgboss') is not null or has_database_privilege(current_database(), 'create')) as "mayCreate",
    current_setting('transaction_read_only')::boolean as "isReadOnly"`);
  const { major, hasPostgis, mayInstallPostgis, mayCreate, isReadOnly } = rows[0] as Facts;
  if (major < OLDEST_POSTGRES)
    return problem(`Postgres ${major} is too old: use ${OLDEST_POSTGRES} or later.`);
  if (isReadOnly) return problem('DATABASE_URL names a database that is read-only.');
  if (!mayCreate) return problem("The role can't create tables and schemas. Make it the database's owner.");
  const applied = await appliedMigrations(db);
  const { length: pending } = pendingMigrations(applied, 'database');
  if (!hasPostgis && !mayInstallPostgis)
    return problem('PostGIS is missing. Install it, and run "create extension postgis" as an administrator.');
  if (applied.length === 0) return ok(`Postgres ${major}, empty. The first start sets it up.`);
  return pending > 0
    ? warning(`Postgres ${major}. The next start migrates it (${pending} to go), so back it up first.`)
    : ok(`Postgres ${major} with PostGIS, up to date.`);
}

async function checkJobs(db: Queryable): Promise<Finding> {
  if (!(await hasTable(db, 'pgboss.job'))) return ok('None yet.');
  const { rows } = await db.query<{ name: string }>(`select distinct name from pgboss.job
    where state in ('retry', 'failed') or (state = 'created' and start_after < now() - interval '15 minutes')
    order by name`);
  return rows.length === 0
    ? ok('None is failing or overdue.')
    : warning(`Failing or overdue: ${rows.map(({ name }) => name).join(', ')}. See the server's log.`);
}

async function checkFiles(db: Queryable, config: Config): Promise<Finding> {
  const storage = createStorage(config);
  await storage.check?.();
  if ((await appliedMigrations(db)).length === 0) return ok('None yet.');
  const { rows } = await db.query<{ key: string }>(`${STORED_FILES} limit ${SAMPLE_FILES}`);
  if (rows.length === 0) return ok('None yet.');
  const sizes = await Promise.all(rows.map(({ key }) => storage.size(key)));
  const { length: missing } = sizes.filter((size) => size === undefined);
  return missing === 0
    ? ok(`A sample of ${rows.length} is in the storage.`)
    : problem(
        `The storage lacks ${missing} of a sample of ${rows.length}. Is it the one that the server uses?`,
      );
}

/** Opening the embedded database writes to it, and would keep a server from starting. */
async function checkEmbedded({ dataDir }: Config): Promise<Finding> {
  const folder = embeddedFolder(dataDir);
  if (!existsSync(folder)) return ok('Embedded. The first start makes it.');
  await access(folder, constants.R_OK | constants.W_OK);
  return ok(`Embedded, in ${folder}. It was not opened.`);
}

export function dataChecks(config: Config): Check[] {
  const { databaseUrl } = config;
  const folder: Check = ['Data folder', () => checkFolder(config)];
  if (!databaseUrl) return [folder, ['Database', () => checkEmbedded(config)]];
  const connected = async (check: (db: Queryable, config: Config) => Promise<Finding>): Promise<Finding> => {
    const { pool, close } = await openPostgres(databaseUrl, createLog('silent'));
    return check(pool, config).finally(close);
  };
  const database = connected(checkPostgres);
  const isSound = database.then(
    ({ level }) => level !== 'problem',
    () => false,
  );
  const afterIt = (check: typeof checkFiles) => async (): Promise<Finding> =>
    (await isSound) ? connected(check) : off('Not checked without the database.');
  return [folder, ['Database', () => database], ['Jobs', afterIt(checkJobs)], ['Files', afterIt(checkFiles)]];
}
