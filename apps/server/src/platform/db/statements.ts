import pg from 'pg';
import { camelCase } from './letter-case';

export type Row = Record<string, unknown>;

export interface Answer {
  command: string;
  rowCount: number | null;
  rows: Row[];
}

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar day has no time zone, and must not be given the server's.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

/** Bounds what each connection keeps, should a query be built with ever new text. */
const MAX_PREPARED = 1000;

const names = new Map<string, string>();

/** A statement with a name is parsed and planned once for each connection. */
function nameOf(text: string): string | undefined {
  if (names.size < MAX_PREPARED && !names.has(text)) names.set(text, `s${names.size}`);
  return names.get(text);
}

function rowsOf({ fields, rows }: pg.QueryArrayResult): Row[] {
  if (!rows?.length) return [];
  const keys = fields.map(({ name }) => camelCase(name));
  // Copying a row that has all its keys is quicker than adding them one by one.
  const blank: Row = rows.length > 1 ? { ...Object.fromEntries(keys.map((key) => [key, null])) } : {};
  // V8 learns to make pg's list among its long-lived objects, where a full one would keep every row from a quick collection.
  return rows.splice(0).map((values) => {
    const row = { ...blank };
    for (let n = 0; n < keys.length; n++) row[keys[n] as string] = values[n];
    return row;
  });
}

export async function runStatement(client: pg.PoolClient, text: string, values: unknown[]): Promise<Answer> {
  const name = values.length > 0 ? nameOf(text) : undefined;
  const result = await client.query({ text, values, name, rowMode: 'array' });
  return { command: result.command, rowCount: result.rowCount, rows: rowsOf(result) };
}
