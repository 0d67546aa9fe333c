import { coarsen, conflict, forbidden, invalid, type ListingChanges, type NewListing } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../../platform/context';
import type { Reportable } from '../../../platform/reportable';
import { type Limit, throttle } from '../../../platform/throttle';
import { loadPeople } from '../../accounts';
import { requirePlan } from '../../billing';
import { ownProgramme } from '../../coaching';
import { deleteMediaOf, loadMedia, replaceMedia } from '../../media';
import { retract } from '../../notifications';
import { townAt } from '../../places';
import { findListing, holderOf, type ListingRow, lockListing, requireListing } from './access';
import { gearOf } from './gear';
import { announceListing } from './saved-searches';
import { learnWords } from './spelling';
import { followStock, setStock } from './stock';
import { isWord, termsOf } from './terms';

const NEW_LISTINGS: Limit = { name: 'new listings', max: 500, minutes: 24 * 60 };
const CHANGES: Limit = { name: 'listing changes', max: 1000, minutes: 60 };
const FAVOURITES: Limit = { name: 'favourites', max: 1000, minutes: 24 * 60 };

export const isGoods = ({ kind }: Pick<ListingRow, 'kind'>): boolean =>
  kind === 'used_item' || kind === 'product';

/** A draft may lack anything but its title, category and price. */
async function checkComplete(tx: Tx, listing: ListingRow): Promise<void> {
  if ((await loadMedia(tx, listing.sellerId, [listing.id], 'first'))(listing.id).length === 0)
    throw invalid({ photoKeys: 'Add at least one photo.' });
  if (isGoods(listing) && !listing.pickup && listing.postageCents === null)
    throw invalid({ pickup: 'Offer pickup, shipping or both.' });
  if (listing.kind === 'program' && !listing.programmeId)
    throw invalid({ programmeId: 'Choose the programme to sell.' });
}

async function apply(
  tx: Tx,
  before: ListingRow,
  { photoKeys, stock, stockSeen, lat, lng, reservedForId, gearId, ...fields }: ListingChanges,
): Promise<void> {
  const { id, sellerId, kind } = before;
  const place = coarsen({ lat: lat ?? before.lat, lng: lng ?? before.lng });
  const after: ListingRow = { ...before, ...fields, ...place };
  if (fields.status) after.reservedForId = (fields.status === 'reserved' && reservedForId) || null;
  if (stock && kind !== 'product') throw invalid({ stock: 'Only a product has stock.' });
  if (after.sessions > 1 && kind !== 'service') throw invalid({ sessions: 'Only a service has sessions.' });
  if (fields.programmeId) await ownProgramme(tx, sellerId, fields.programmeId);
  if (reservedForId && !(await loadPeople(tx, sellerId, [reservedForId])).has(reservedForId))
    throw invalid({ reservedForId: "This person isn't available." });
  if (kind !== 'used_item' && (fields.status === 'reserved' || fields.status === 'sold'))
    throw invalid({
      status: 'Only a used item is reserved or marked sold. Make this a draft, or remove it.',
    });
  if (!isGoods(after)) Object.assign(after, { condition: null, postageCents: null });
  Object.assign(after, await gearOf(tx, after, gearId));

  if (photoKeys)
    await replaceMedia(tx, {
      ownerId: sellerId,
      keys: photoKeys,
      field: 'photoKeys',
      record: { type: 'listing', id },
    });
  if (stock) await setStock(tx, id, stock, stockSeen);
  // An offer is a number in the old currency.
  if (after.currency !== before.currency)
    await tx.db.updateTable('enquiries').set({ offerStatus: null }).where('listingId', '=', id).execute();

  const terms = termsOf(after);
  const published = after.status !== 'draft' && after.status !== 'removed';
  if (published) {
    await checkComplete(tx, after);
    await learnWords(tx, terms.filter(isWord));
    if (!before.announced) await tx.jobs.enqueue(tx, announceListing, { id });
  } else retract(tx, [id]);
  const createdAt = before.status === 'draft' && !before.announced ? tx.now : before.createdAt;
  const { id: _id, ...row } = after;
  await tx.db
    .updateTable('listings')
    .set({ ...row, terms, createdAt, placeName: townAt(place).city })
    .where('id', '=', id)
    .execute();
  await followStock(tx, id);
}

export async function createListing(
  tx: Tx,
  sellerId: string,
  { kind, ...fields }: NewListing,
): Promise<string> {
  if (kind !== 'used_item') await requirePlan(tx, sellerId, 'pro', 'write');
  await throttle(tx, NEW_LISTINGS, sellerId);
  const { title, category, priceCents, currency } = fields;
  const draft = await tx.db
    .insertInto('listings')
    .values({
      id: uuid(),
      sellerId,
      kind,
      status: 'draft',
      title,
      category,
      priceCents,
      currency,
      ...coarsen(fields),
      placeName: '',
      terms: [],
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await apply(tx, draft, { ...(kind === 'product' && { stock: [{ size: '', count: 1 }] }), ...fields });
  return draft.id;
}

export async function editListing(
  tx: Tx,
  viewerId: string,
  id: string,
  changes: ListingChanges,
): Promise<void> {
  await lockListing(tx, id);
  const listing = await requireListing(tx, viewerId, id);
  if (listing.sellerId !== viewerId) throw forbidden();
  if (listing.status === 'removed') {
    if (changes.status === 'removed') return;
    throw conflict('removed', 'This listing is removed. Make a new one.');
  }
  const onlyWithdraws =
    Object.keys(changes).length === 1 && (changes.status === 'removed' || changes.status === 'draft');
  if (listing.kind !== 'used_item' && !onlyWithdraws) await requirePlan(tx, viewerId, 'pro', 'write');
  // What the buyer saw has to stay as it was. Once sold, it may still be taken out of sight.
  if (
    (await holderOf(tx, listing)) &&
    !(onlyWithdraws && changes.status === 'removed' && listing.status === 'sold')
  )
    throw conflict('has_order', 'Someone has ordered this. Cancel or refund that order first.');
  await throttle(tx, CHANGES, viewerId);
  await apply(tx, listing, changes);
}

export async function setFavourite(
  tx: Tx,
  userId: string,
  listingId: string,
  wanted: boolean,
): Promise<void> {
  if (!wanted)
    return void (await tx.db
      .deleteFrom('favourites')
      .where((row) => row.and({ userId, listingId }))
      .execute());
  await requireListing(tx, userId, listingId);
  await throttle(tx, FAVOURITES, userId);
  await tx.db
    .insertInto('favourites')
    .values({ userId, listingId })
    .onConflict((again) => again.doNothing())
    .execute();
}

export const reportableListings: Reportable = {
  async inspect(ctx, reporterId, id) {
    const listing = await findListing(ctx, reporterId, id);
    return (
      listing && {
        authorId: listing.sellerId,
        text: [listing.title, listing.brand, listing.description].filter(Boolean).join('\n'),
      }
    );
  },
  async remove(tx, id) {
    await tx.db.updateTable('listings').set({ status: 'removed' }).where('id', '=', id).execute();
    await deleteMediaOf(tx, [id]);
    retract(tx, [id]);
  },
};
