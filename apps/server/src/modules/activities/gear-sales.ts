import type { Gear, GearHistory } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { lockActivities } from './access';
import { addGear, deleteGear, listGear, MAX_GEAR } from './gear';

interface Sale {
  sellerId: string | null;
  sellerGearId: string | null;
  buyerId: string | null;
}

const totalOf = ({ recordedM, declaredM }: GearHistory): number => recordedM + declaredM;

async function lockBoth(tx: Tx, { sellerId, buyerId }: Sale): Promise<void> {
  for (const userId of [sellerId, buyerId].toSorted()) if (userId) await lockActivities(tx, userId);
}

const findGear = async (tx: Tx, userId: string | null, id: string | null): Promise<Gear | undefined> =>
  userId && id ? (await listGear(tx, userId, id))[0] : undefined;

async function setSold({ db }: Tx, id: string | null, sold: boolean): Promise<void> {
  await db.updateTable('gear').set({ sold }).where('id', '=', id).execute();
}

/** Retires the seller's gear, and gives the id of the buyer's. Null when the buyer wants none or has no room. */
export async function passGearOn(
  tx: Tx,
  sale: Sale,
  { name, shown, wanted }: { name: string; shown: GearHistory; wanted: boolean },
): Promise<string | null> {
  await lockBoth(tx, sale);
  const { sellerId, sellerGearId, buyerId } = sale;
  const theirs = await findGear(tx, sellerId, sellerGearId);
  if (theirs?.sold) return null;
  await setSold(tx, sellerGearId, true);
  if (!wanted || !buyerId || (await listGear(tx, buyerId)).length >= MAX_GEAR) return null;
  // It may have been used since it was listed, but cannot have become newer.
  const inherited = theirs && totalOf(theirs.history) >= totalOf(shown) ? theirs.history : shown;
  const { id } = await addGear(tx, buyerId, { kind: inherited.kind, name });
  await tx.db.updateTable('gear').set({ inherited }).where('id', '=', id).execute();
  return id;
}

/** The history returns to the seller. Gear that the buyer has used stays with them, retired, for their own activities. */
export async function giveGearBack(tx: Tx, sale: Sale & { buyerGearId: string | null }): Promise<void> {
  await lockBoth(tx, sale);
  const bought = await findGear(tx, sale.buyerId, sale.buyerGearId);
  await setSold(tx, sale.sellerGearId, false);
  if (!bought || !sale.buyerId) return;
  if (bought.activityCount === 0) return deleteGear(tx, sale.buyerId, bought.id);
  await tx.db
    .updateTable('gear')
    .set({ inherited: null, retired: true })
    .where('id', '=', bought.id)
    .execute();
}
