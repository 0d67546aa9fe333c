import { conflict, type Enquiry, formatMoney, invalid, notFound } from '@fieldday/core';
import type { Selectable } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../../platform/context';
import type { Enquiries } from '../../../platform/db/tables.generated';
import { throttle } from '../../../platform/throttle';
import { visibleTo } from '../../accounts';
import { NEW_CHATS, openGroup, sendMessage } from '../../chat';
import { type ListingRow, lockListing, requireListing } from './access';
import { loadListings } from './present';
import { isOnOfferTo, offersSince } from './pricing';

type EnquiryRow = Selectable<Enquiries>;

function findEnquiry({ db }: Ctx, viewerId: string, id: string): Promise<EnquiryRow> {
  return db
    .selectFrom('enquiries')
    .innerJoin('listings', 'listings.id', 'listingId')
    .selectAll('enquiries')
    .where('enquiries.id', '=', id)
    .where((row) => row.or({ buyerId: viewerId, sellerId: viewerId }))
    .where(visibleTo(viewerId, 'buyerId'))
    .executeTakeFirstOrThrow(() => notFound('listing'));
}

function offerOf(
  ctx: Ctx,
  viewerId: string,
  { offerCents, offerStatus, offerByBuyer, offerAt, buyerId }: EnquiryRow,
): Enquiry['offer'] {
  if (offerStatus === null || offerCents === null || offerAt === null) return null;
  const lapsed = offerStatus !== 'declined' && offerAt <= offersSince(ctx);
  return {
    amountCents: offerCents,
    mine: offerByBuyer === (viewerId === buyerId),
    status: lapsed ? 'expired' : offerStatus,
  };
}

export async function getEnquiry(ctx: Ctx, viewerId: string, id: string): Promise<Enquiry> {
  const row = await findEnquiry(ctx, viewerId, id);
  const listing = (await loadListings(ctx, viewerId, [row.listingId])).get(row.listingId);
  if (!listing) throw notFound('listing');
  return {
    id,
    threadId: row.threadId ?? '',
    buyerId: row.buyerId,
    listing,
    available: await isOnOfferTo(ctx, row.buyerId, await requireListing(ctx, viewerId, row.listingId)),
    offer: offerOf(ctx, viewerId, row),
  };
}

export async function openEnquiry(
  tx: Tx,
  openerId: string,
  { id: listingId, sellerId, title }: Pick<ListingRow, 'id' | 'sellerId' | 'title'>,
  buyerId: string,
): Promise<{ id: string; threadId: string }> {
  const known = await tx.db
    .insertInto('enquiries')
    .values({ id: uuid(), listingId, buyerId })
    .onConflict((same) => same.columns(['listingId', 'buyerId']).doUpdateSet({ buyerId }))
    .returning(['id', 'threadId'])
    .executeTakeFirstOrThrow();
  const { id } = known;
  if (known.threadId) return { id, threadId: known.threadId };
  await throttle(tx, NEW_CHATS, openerId);
  const threadId = await openGroup(tx, 'listing', { subjectId: id, title, memberIds: [buyerId, sellerId] });
  await tx.db.updateTable('enquiries').set({ threadId }).where('id', '=', id).execute();
  return { id, threadId };
}

export async function enquire(tx: Tx, buyerId: string, listingId: string): Promise<Enquiry> {
  const listing = await requireListing(tx, buyerId, listingId);
  if (listing.sellerId === buyerId) throw invalid({ id: 'This is your own listing.' });
  return getEnquiry(tx, buyerId, (await openEnquiry(tx, buyerId, listing, buyerId)).id);
}

/** Each move is also a message, which tells the other and stays in the thread. */
export async function haggle(
  tx: Tx,
  viewerId: string,
  id: string,
  { amountCents, answer }: { amountCents: number; answer?: 'accept' | 'decline' | undefined },
): Promise<Enquiry> {
  const { listingId } = await findEnquiry(tx, viewerId, id);
  await lockListing(tx, listingId);
  const [listing, enquiry] = [
    await requireListing(tx, viewerId, listingId),
    await findEnquiry(tx, viewerId, id),
  ];
  if (listing.kind !== 'used_item') throw conflict('fixed_price', "A shop's prices are fixed.");
  if (!(await isOnOfferTo(tx, enquiry.buyerId, listing)))
    throw conflict('unavailable', 'This is no longer for sale.');
  const offer = offerOf(tx, viewerId, enquiry);
  if (answer && (offer?.status !== 'open' || offer.mine || offer.amountCents !== amountCents))
    throw conflict('offer_changed', 'That offer is no longer open.');
  if (!answer && offer?.status === 'accepted')
    throw conflict('offer_accepted', 'You have already agreed on a price.');
  if (!answer && amountCents >= listing.priceCents)
    throw invalid({ amountCents: 'Offer less than the asking price.' });

  const offerStatus = answer ? ({ accept: 'accepted', decline: 'declined' } as const)[answer] : 'open';
  const offerByBuyer = answer ? enquiry.offerByBuyer : viewerId === enquiry.buyerId;
  await tx.db
    .updateTable('enquiries')
    .set({ offerCents: amountCents, offerStatus, offerByBuyer, offerAt: tx.now })
    .where('id', '=', id)
    .execute();
  const verb = { open: 'Offer', accepted: 'Accepted', declined: 'Declined' }[offerStatus];
  await sendMessage(tx, viewerId, enquiry.threadId ?? '', {
    text: `${verb}: ${formatMoney(amountCents, listing.currency)}`,
  });
  return getEnquiry(tx, viewerId, id);
}
