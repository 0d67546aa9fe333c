import { conflict, invalid, type ListingStatus } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../../platform/context';
import { takeTurn } from '../../../platform/db/lock';
import { listGear } from '../../activities';
import { IS_LIVE, type ListingRow } from './access';

type Link = Pick<ListingRow, 'gearId' | 'gearHistory'>;

export const NO_GEAR: Link = { gearId: null, gearHistory: null };

export const takeGearTurn = (tx: Tx, gearId: string | null): Promise<void> => takeTurn(tx, `gear ${gearId}`);

/** A listing that is removed keeps its gear while an order is to bring it to the buyer. */
export const listGearListings = (
  { db }: Ctx,
  sellerId: string,
): Promise<{ id: string; gearId: string; status: ListingStatus }[]> =>
  db
    .selectFrom('listings')
    .select(['id', 'gearId', 'status'])
    .$narrowType<{ gearId: string }>()
    .where('sellerId', '=', sellerId)
    .where('gearId', 'is not', null)
    .where(
      sql<boolean>`(status <> 'removed' or exists (select from orders where listing_id = listings.id and ${IS_LIVE}))`,
    )
    .execute();

/** The gear of a listing that is being saved, with its figures counted afresh. They outlive gear that is deleted. */
export async function gearOf(tx: Tx, listing: ListingRow, asked: string | null | undefined): Promise<Link> {
  const { id, sellerId, kind, gearHistory } = listing;
  const gearId = asked ?? listing.gearId;
  if (asked === null) return NO_GEAR;
  if (!gearId || listing.status === 'removed') return { gearId: listing.gearId, gearHistory };
  if (kind !== 'used_item') throw invalid({ gearId: 'Only a used item has a history.' });
  await takeGearTurn(tx, gearId);
  const [gear] = await listGear(tx, sellerId, gearId);
  if (!gear) throw invalid({ gearId: 'Choose gear of your own.' });
  if (gear.sold && !asked) return NO_GEAR;
  if (gear.sold) throw conflict('gear_sold', 'This gear is sold, and its history has gone to the buyer.');
  if ((await listGearListings(tx, sellerId)).some((other) => other.gearId === gearId && other.id !== id))
    throw conflict('gear_listed', 'This gear is already in another listing.');
  return { gearId, gearHistory: gear.history };
}
