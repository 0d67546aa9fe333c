import { DAY_MS, PLAN_NAMES, type Plan } from '@fieldday/core';
import type { Kysely } from 'kysely';
import { v7 as uuid } from 'uuid';
import { SetupError } from '../../platform/config';
import type { DB } from '../../platform/db/tables.generated';
import { provenAccount } from '../accounts';

interface Grant {
  /** A verified address, or an account's id. */
  account: string;
  plan: Plan;
}

/** Runs from now, in place of an earlier grant. */
export async function grantPlan(
  db: Kysely<DB>,
  { account, plan, days }: Grant & { days: number },
): Promise<string> {
  const userId = await provenAccount(db, account);
  const now = new Date();
  const end = new Date(now.getTime() + days * DAY_MS);
  const term = { periodStartedAt: now, statedAt: now, paidUntil: end, expiresAt: end, revokedAt: null };
  await db
    .insertInto('subscriptions')
    .values({ ...term, id: uuid(), userId, plan, store: 'operator', storeId: `${userId}:${plan}` })
    .onConflict((existing) => existing.columns(['store', 'storeId']).doUpdateSet(term))
    .execute();
  return `${account} has ${PLAN_NAMES[plan]} until ${end.toISOString().slice(0, 10)}.`;
}

export async function revokePlan(db: Kysely<DB>, { account, plan }: Grant): Promise<string> {
  const now = new Date();
  const ended = await db
    .updateTable('subscriptions')
    .set({ expiresAt: now, revokedAt: now })
    .where('userId', '=', await provenAccount(db, account))
    .where('plan', '=', plan)
    .where('store', '=', 'operator')
    .where('expiresAt', '>', now)
    .returning('id')
    .executeTakeFirst();
  if (!ended)
    throw new SetupError(
      `${account} has no running grant of ${PLAN_NAMES[plan]}. A purchase ends only through its store.`,
    );
  return `The grant of ${PLAN_NAMES[plan]} to ${account} has ended.`;
}
