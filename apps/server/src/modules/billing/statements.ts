import { conflict, type Plan, type StoreName } from '@fieldday/core';
import type { Selectable } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import type { Subscriptions } from '../../platform/db/tables.generated';
import { keepAccount } from '../accounts';

/** What a store said about a subscription at one moment, after verification. */
export interface Statement {
  store: StoreName;
  storeId: string;
  /** The account that the app named when buying. */
  accountId: string | undefined;
  plan: Plan;
  isTest: boolean;
  period: Period;
  /** A receipt says nothing of renewal; only the store's own messages do. */
  renewal?: Renewal | undefined;
}

type Row = Selectable<Subscriptions>;
type Period = Pick<Row, 'periodStartedAt' | 'statedAt' | 'paidUntil' | 'revokedAt'>;
type Renewal = Pick<Row, 'renews' | 'graceUntil' | 'renewalStatedAt'>;

function accessEnd({ paidUntil, graceUntil, revokedAt }: Period & Renewal): Date {
  const end = graceUntil && graceUntil > paidUntil ? graceUntil : paidUntil;
  return revokedAt && revokedAt < end ? revokedAt : end;
}

/** The latest period counts, and the latest word about it. So a replayed or late statement changes nothing. */
const supersedes = (stated: Period, known: Period): boolean =>
  (+stated.periodStartedAt - +known.periodStartedAt || +stated.statedAt - +known.statedAt) >= 0;

async function lock(tx: Tx, store: StoreName, storeId: string): Promise<Row | undefined> {
  await takeTurn(tx, `subscription ${store} ${storeId}`);
  return tx.db
    .selectFrom('subscriptions')
    .selectAll()
    .where('store', '=', store)
    .where('storeId', '=', storeId)
    .forUpdate()
    .executeTakeFirst();
}

async function save({ db }: Tx, fields: Omit<Row, 'expiresAt'>): Promise<void> {
  const row = { ...fields, expiresAt: accessEnd(fields) };
  await db
    .insertInto('subscriptions')
    .values(row)
    .onConflict((existing) => existing.column('id').doUpdateSet(row))
    .execute();
}

/** Stores a statement, and gives the account that owns the purchase. `claimantId` is whoever presented it. */
export async function recordStatement(
  tx: Tx,
  statement: Statement,
  claimantId?: string,
): Promise<string | null> {
  const { store, storeId, accountId, plan, isTest, period, renewal } = statement;
  const named = accountId && (await keepAccount(tx, accountId));
  const known = await lock(tx, store, storeId);
  const isNewPeriod = !known || period.periodStartedAt > known.periodStartedAt;

  // Someone who subscribes again keeps their id at Apple, so a new payment may name another account.
  const userId = (isNewPeriod && named) || known?.userId || named || claimantId || null;
  if (claimantId && userId !== claimantId)
    throw conflict(
      'purchase_taken',
      'This purchase belongs to another Fieldday account. Sign in to that one to use it.',
    );

  const passesOn = isNewPeriod && known?.userId && (known.userId !== userId || known.plan !== plan);
  if (passesOn)
    await save(tx, {
      ...known,
      storeId: null,
      renews: false,
      revokedAt: known.revokedAt ?? period.periodStartedAt,
    });

  await save(tx, {
    id: uuid(),
    store,
    storeId,
    plan,
    isTest,
    ...period,
    renewalStatedAt: null,
    renews: false,
    graceUntil: null,
    ...(!passesOn && known),
    ...((!known || supersedes(period, known)) && { ...period, plan }),
    ...(isNewPeriod && { renews: store !== 'sandbox', graceUntil: null }),
    ...(Number(renewal?.renewalStatedAt) >= Number(known?.renewalStatedAt ?? 0) && renewal),
    userId,
  });
  return userId;
}

/** Ends a subscription that another has replaced, and gives its owner. No later statement revives it. */
export async function retire(
  tx: Tx,
  store: StoreName,
  storeId: string,
  at: Date,
): Promise<string | undefined> {
  const known = await lock(tx, store, storeId);
  if (known)
    await save(tx, { ...known, periodStartedAt: at, revokedAt: known.revokedAt ?? at, renews: false });
  return known?.userId ?? undefined;
}
