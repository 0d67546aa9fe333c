import { addDays, dayIn, invalid, type Weight } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';

const MAX_READINGS = 2000;

export async function listWeights({ db }: Ctx, userId: string): Promise<Weight[]> {
  const latest = await db
    .selectFrom('weights')
    .select(['day', 'kg'])
    .where('userId', '=', userId)
    .orderBy('day', 'desc')
    .limit(MAX_READINGS)
    .execute();
  return latest.reverse();
}

export async function saveWeight(tx: Tx, userId: string, { day, kg }: Weight): Promise<Weight> {
  if (day > addDays(dayIn('utc', tx.now), 1)) throw invalid({ day: "This day hasn't come yet." });
  await tx.db
    .insertInto('weights')
    .values({ userId, day, kg })
    .onConflict((known) => known.columns(['userId', 'day']).doUpdateSet({ kg }))
    .execute();
  return { day, kg };
}

export async function deleteWeight({ db }: Tx, userId: string, day: string): Promise<void> {
  await db.deleteFrom('weights').where('userId', '=', userId).where('day', '=', day).execute();
}
