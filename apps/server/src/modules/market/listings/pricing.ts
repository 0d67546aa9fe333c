import { HOUR_MS, OFFER_HOURS } from '@fieldday/core';
import type { Ctx } from '../../../platform/context';
import { holderOf, type ListingRow } from './access';

/** Offers made or accepted before this have lapsed. */
export const offersSince = ({ now }: Ctx): Date => new Date(now.getTime() - OFFER_HOURS * HOUR_MS);

export async function isOnOfferTo(ctx: Ctx, buyerId: string | null, listing: ListingRow): Promise<boolean> {
  const { sellerId, status, reservedForId, kind, programmeId } = listing;
  if (buyerId === null || sellerId === buyerId || (kind === 'program' && !programmeId)) return false;
  return (
    status === 'active' ||
    (status === 'reserved' && reservedForId === buyerId && !(await holderOf(ctx, listing)))
  );
}

/** Without postage. Null when this person cannot buy it. */
export async function priceFor(ctx: Ctx, buyerId: string, listing: ListingRow): Promise<number | null> {
  if (!(await isOnOfferTo(ctx, buyerId, listing))) return null;
  const agreed = await ctx.db
    .selectFrom('enquiries')
    .select('offerCents')
    .where((row) => row.and({ listingId: listing.id, buyerId, offerStatus: 'accepted' }))
    .where('offerAt', '>', offersSince(ctx))
    .executeTakeFirst();
  return Math.min(listing.priceCents, agreed?.offerCents ?? listing.priceCents);
}
