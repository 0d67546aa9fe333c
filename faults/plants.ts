import { type Deliveries, jobs, sales, seats, undelivered, writesInDatabase } from './checks';
import type { Ledger } from './ledger';
import type { Query } from './stage';

// A check that can't fail proves nothing. So every run ends by doing damage that each must notice.

const copyOne = (table: string, where: string): string =>
  `insert into ${table} select (jsonb_populate_record(one, jsonb_build_object('id', gen_random_uuid()))).*
   from ${table} as one where ${where} limit 1`;

const PLANTS: [
  damage: string,
  check: (query: Query, ledger: Ledger) => Promise<string[]>,
  ...sql: string[],
][] = [
  ['a lost message', writesInDatabase, 'delete from messages where seq = 1'],
  ['a doubled comment', writesInDatabase, copyOne('comments', 'true')],
  ['a lost payment', writesInDatabase, `update orders set status = 'pending' where status = 'paid'`],
  ['a lost notification', writesInDatabase, `delete from notifications where kind = 'order_sold'`],
  [
    'an overfull event',
    seats,
    'delete from event_participants using events where id = event_id and capacity = 2',
    `insert into event_participants (event_id, user_id, status, joined_at)
     select events.id, users.id, 'joined', now() from events, users where capacity = 2`,
  ],
  [
    'an item sold twice',
    sales,
    'drop index orders_of_used_item',
    copyOne('orders', `kind = 'used_item' and status = 'paid'`),
  ],
  ['stock sold twice', sales, copyOne('orders', `kind = 'product' and status = 'paid'`)],
  [
    'an abandoned job',
    jobs,
    `update pgboss.job set state = 'active', started_on = now() - interval '10 minutes' where name = 'deliver-notifications'`,
  ],
];

/** Gives the damage that went unnoticed. All of it is rolled back. */
export async function plantInDatabase(query: Query, ledger: Ledger): Promise<string[]> {
  const unnoticed: string[] = [];
  for (const [damage, check, ...statements] of PLANTS) {
    const before = await check(query, ledger);
    for (const statement of ['begin', ...statements]) await query(statement);
    if (String(await check(query, ledger)) === String(before)) unnoticed.push(`Nothing noticed ${damage}`);
    await query('rollback');
  }
  return unnoticed;
}

export const plantInDeliveries = (owed: Deliveries, made: Deliveries): string[] =>
  (['app', 'push', 'mail'] as const).flatMap((channel) => {
    const without = { ...made, [channel]: made[channel].filter((key) => key !== owed[channel][0]) };
    const isNoticed = undelivered(owed, without).includes(`Not delivered by ${channel}: ${owed[channel][0]}`);
    return isNoticed ? [] : `Nothing noticed a delivery lost by ${channel}`;
  });
