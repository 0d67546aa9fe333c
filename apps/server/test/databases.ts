import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import { inject } from 'vitest';
import { openDatabase } from '../src/platform/db';
import { createLog } from '../src/platform/log';

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

export const scratchFolder = () => mkdtempSync(join(inject('scratch'), 'data-'));

export async function newPostgresDatabase() {
  const url = new URL(inject('postgresUrl'));
  const admin = new pg.Client(url.href);
  await admin.connect();
  url.pathname = `/t${randomUUID().replaceAll('-', '')}`;
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return url.href;
}

let shared: ReturnType<typeof open> | undefined;

async function open() {
  const where = {
    dataDir: scratchFolder(),
    databaseUrl: onPostgres ? await newPostgresDatabase() : undefined,
  };
  return { ...(await openDatabase(where, createLog('silent'))), url: where.databaseUrl };
}

/** This worker's database, opened once. */
export function workerDatabase() {
  shared ??= open();
  return shared;
}

const KEPT = [
  'installation',
  'venues',
  'exercises',
  'spatial_ref_sys',
  'kysely_migration',
  'kysely_migration_lock',
];

export async function emptyTables(db) {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const deletes = rows
    .filter(({ tablename }) => !KEPT.includes(tablename))
    .map(({ tablename }) => `delete from ${tablename};`);
  await sql
    .raw(`begin; set local session_replication_role = replica; ${deletes.join('')}
      delete from venues where source <> 'starter'; delete from exercises where owner_id is not null or archived;
      delete from pgboss.job; commit`)
    .execute(db);
}
