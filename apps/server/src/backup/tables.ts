import pg from 'pg';
import type { Queryable } from '../platform/db/session';

// Rows travel as JSON arrays of Postgres's own text for each value, which every version and both engines
// read back exactly. COPY would do the same, but the embedded database cannot stream it.

const BATCH_BYTES = 2 * 1024 * 1024;
const MAX_BATCH_ROWS = 5000;
const quoted = pg.escapeIdentifier;

export interface Table {
  name: string;
  /** Without those that the database computes. */
  columns: { name: string; type: string }[];
}

/** For the rest of the transaction, values are written and read alike whatever the server's settings. */
export const PORTABLE_TEXT = `set local datestyle = iso; set local intervalstyle = postgres; set local timezone = utc;
  set local extra_float_digits = 3; set local bytea_output = hex;
  set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`;

/** Every table of the installation, without PostGIS's and the record of migrations. */
export async function listTables(db: Queryable): Promise<Table[]> {
  const { rows } = await db.query<Table>(`
    select relname as name, (
      select json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum)
      from pg_attribute where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = ''
    ) as columns
    from pg_class c
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and relname not in ('kysely_migration', 'kysely_migration_lock')
      and not exists (select from pg_depend where classid = 'pg_class'::regclass and objid = c.oid and deptype = 'e')
    order by relname`);
  return rows;
}

/** Reads a query of one text column through a cursor, inside a transaction. */
export async function* inBatches(
  client: pg.PoolClient,
  query: string,
  size = MAX_BATCH_ROWS,
): AsyncGenerator<string[]> {
  await client.query(`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await client.query<[string]>({ text: `fetch ${size} from batches`, rowMode: 'array' });
    if (rows.length === 0) break;
    yield rows.flat();
  }
  await client.query('close batches');
}

export async function* readRows(client: pg.PoolClient, { name, columns }: Table): AsyncGenerator<string[]> {
  const names = columns.map((column) => quoted(column.name));
  // A track can be a megabyte, so the widest row decides how many are read at once.
  const width = names.map((column) => `coalesce(pg_column_size(${column}), 0)`).join(' + ');
  const { rows } = await client.query<{ widest: number | null }>(
    `select max(${width}) as widest from ${quoted(name)}`,
  );
  const size = Math.min(MAX_BATCH_ROWS, Math.ceil(BATCH_BYTES / (rows[0]?.widest || 1)));
  const values = names.map((column) => `${column}::text`);
  yield* inBatches(client, `select to_json(array[${values.join()}])::text from ${quoted(name)}`, size);
}

export async function insertRows(db: Queryable, { name, columns }: Table, rows: string): Promise<void> {
  await db.query(
    `insert into ${quoted(name)} (${columns.map((column) => quoted(column.name)).join()}) overriding system value
     select ${columns.map(({ type }, index) => `(item ->> ${index})::${type}`).join()}
     from jsonb_array_elements($1::jsonb) as item`,
    [rows],
  );
}

/**
 * Empties the tables and lets rows arrive in any order. The foreign keys are dropped and made again, which
 * checks them all and, unlike switching them off, needs no superuser.
 */
export async function refilling(db: Queryable, tables: Table[], fill: () => Promise<void>): Promise<void> {
  const { rows: keys } = await db.query<{ owner: string; name: string; definition: string }>(`
    select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`);
  const names = tables.map(({ name }) => quoted(name));
  const all = (statements: string[]): Promise<unknown> => db.query(statements.join(';'));
  await all([
    ...keys.map(({ owner, name }) => `alter table ${owner} drop constraint ${quoted(name)}`),
    ...names.map((name) => `alter table ${name} disable trigger user; delete from ${name}`),
  ]);
  await fill();
  await all([
    ...names.map((name) => `alter table ${name} enable trigger user; analyze ${name}`),
    ...keys.map(
      ({ owner, name, definition }) => `alter table ${owner} add constraint ${quoted(name)} ${definition}`,
    ),
  ]);
}

export async function readSequences(db: Queryable): Promise<Record<string, string>> {
  const { rows } = await db.query<{ name: string; last: string }>(`
    select sequencename as name, last_value::text as last from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  return Object.fromEntries(rows.map(({ name, last }) => [name, last]));
}

export async function setSequences(db: Queryable, sequences: Record<string, string>): Promise<void> {
  for (const [name, last] of Object.entries(sequences))
    await db.query('select setval($1::regclass, $2::bigint)', [quoted(name), last]);
}
