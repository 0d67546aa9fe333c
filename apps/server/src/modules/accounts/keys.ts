import { type Kysely, sql } from 'kysely';
import { SetupError } from '../../platform/config';
import type { Ctx } from '../../platform/context';
import type { DB } from '../../platform/db/tables.generated';
import { keyMissing, SIGNING_KEY } from '../../platform/installation';
import { canUnseal, isUnderFirstKey, type Keys, seal, unseal } from '../../platform/sealing';
import { randomToken } from '../../platform/signer';
import { APPLE_TOKEN } from './apple';
import { totpPurpose } from './codes';
import { signOut } from './rescue';

const BATCH = 1000;

interface Column {
  table: string;
  id: string;
  column: string;
  purpose(id: string): string;
}

const FACTORS: Column = { table: 'second_factors', id: 'user_id', column: 'totp_key', purpose: totpPurpose };
const OF_PEOPLE: Column[] = [
  FACTORS,
  { table: 'users', id: 'id', column: 'apple_refresh_token', purpose: () => APPLE_TOKEN },
];
const SIGNING: Column = {
  table: 'installation',
  id: 'singleton',
  column: 'secret',
  purpose: () => SIGNING_KEY,
};

/** The start of each of the column's secrets that these keys can't open. */
async function lostIn(db: Kysely<DB>, keys: Keys, { table, column }: Column): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`select distinct split_part(${sql.id(column)}, ':', 2) as id
    from ${sql.id(table)} where ${sql.id(column)} like 'sealed:%'`.execute(db);
  return rows.map(({ id }) => `sealed:${id}:`).filter((start) => !canUnseal(keys, start));
}

/** A server that could not check someone's codes does not start. */
export async function requireKeys({ db, config }: Ctx): Promise<void> {
  if ((await lostIn(db, config.encryptionKeys, FACTORS)).length > 0) throw keyMissing();
}

async function encryptColumn(db: Kysely<DB>, keys: Keys, where: Column): Promise<number> {
  const [table, id, column] = [where.table, where.id, where.column].map((name) => sql.id(name));
  let changed = 0;
  let after: string | undefined;
  do {
    const { rows } = await sql<{ owner: string; stored: string }>`
      select ${id}::text as owner, ${column} as stored from ${table}
      where ${column} is not null ${after ? sql`and ${id} > ${after}` : sql``}
      order by ${id} limit ${BATCH}`.execute(db);
    for (const { owner, stored } of rows.filter((row) => !isUnderFirstKey(keys, row.stored))) {
      const purpose = where.purpose(owner);
      const sealed = await seal(keys, purpose, await unseal(keys, purpose, stored));
      // Not one that a running server has replaced meanwhile.
      await sql`update ${table} set ${column} = ${sealed}
        where ${id} = ${owner} and ${column} = ${stored}`.execute(db);
      changed++;
    }
    after = rows[BATCH - 1]?.owner;
  } while (after);
  return changed;
}

/** Safe while servers run, and to repeat after an interruption. */
export async function encryptSecrets(db: Kysely<DB>, keys: Keys): Promise<string> {
  if (keys.length === 0) throw new SetupError('ENCRYPTION_KEY: is needed, as the servers have it.');
  // The signing key comes last, since servers warn for as long as it is not done.
  const columns = [...OF_PEOPLE, SIGNING];
  for (const column of columns) if ((await lostIn(db, keys, column)).length > 0) throw keyMissing();
  let changed = 0;
  for (const column of columns) changed += await encryptColumn(db, keys, column);
  return `Secrets encrypted: ${changed}. All are now under the first key, so any other can go.`;
}

async function forgetLost(db: Kysely<DB>, keys: Keys, where: Column): Promise<number> {
  const column = sql.id(where.column);
  const { numAffectedRows } = await sql`update ${sql.id(where.table)} set ${column} = null
    where ${column} ^@ any(${await lostIn(db, keys, where)}::text[])`.execute(db);
  return Number(numAffectedRows ?? 0);
}

export async function replaceSigningKey(
  db: Kysely<DB>,
  { keys, forgetting }: { keys: Keys; forgetting: boolean },
): Promise<string> {
  const lines = [];
  if (forgetting) {
    const forgotten = [];
    for (const column of OF_PEOPLE) forgotten.push(await forgetLost(db, keys, column));
    lines.push(
      `Accounts that now need a recovery code: ${forgotten[0]}. Apple tokens forgotten: ${forgotten[1]}.`,
    );
  } else
    for (const column of [SIGNING, ...OF_PEOPLE])
      if ((await lostIn(db, keys, column)).length > 0) throw keyMissing();
  await db
    .updateTable('installation')
    .set({ secret: await seal(keys, SIGNING_KEY, randomToken()) })
    .execute();
  lines.push(await signOut(db, { account: undefined }), 'The signing key is new. Restart every server now.');
  return lines.join('\n');
}
