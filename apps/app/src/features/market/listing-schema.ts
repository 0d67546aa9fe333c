import {
  CURRENCIES,
  type Currency,
  type Gear,
  type LatLng,
  type Listing,
  type ListingChanges,
  type ListingKind,
  listingFields,
} from '@fieldday/core';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { chosenPlace } from '@/features/places';
import { type Attachment, attachmentsOf, keysOf } from '@/features/uploads';

export const listingSchema = listingFields
  .omit({ lat: true, lng: true, gearId: true })
  .extend({
    currency: z.enum(CURRENCIES),
    kind: z.custom<ListingKind>(),
    photoKeys: z.custom<Attachment[]>(),
    place: chosenPlace,
    gearId: z.string().optional(),
    showsHistory: z.boolean(),
    ships: z.boolean(),
    draft: z.boolean(),
  })
  .refine(({ ships, postageCents }) => !ships || postageCents !== null, {
    path: ['postageCents'],
    error: 'Enter the postage, or 0 if it is free.',
  });

export type ListingValues = z.input<typeof listingSchema>;

export const blankListing = (
  kind: ListingKind,
  currency: Currency,
  place: LatLng & { name: string },
): DefaultValues<ListingValues> => ({
  kind,
  currency,
  place,
  title: '',
  description: '',
  brand: '',
  size: '',
  condition: kind === 'used_item' ? 'used' : 'new',
  sport: null,
  photoKeys: [],
  pickup: true,
  showsHistory: false,
  ships: false,
  postageCents: null,
  stock: [{ size: '', count: 1 }],
  sessions: 1,
  programmeId: null,
  draft: false,
});

export const listingOfGear = ({ id, kind, name, defaultFor }: Gear): DefaultValues<ListingValues> => ({
  gearId: id,
  showsHistory: true,
  title: name,
  category: ({ shoes: 'shoes', bike: 'bikes', other: 'other' } as const)[kind],
  sport: defaultFor[0] ?? null,
});

export const valuesOf = (listing: Listing): DefaultValues<ListingValues> => ({
  ...listing,
  photoKeys: attachmentsOf(listing.photos),
  place: { name: listing.placeName, lat: listing.lat, lng: listing.lng },
  showsHistory: listing.gearHistory !== null,
  ships: listing.postageCents !== null,
  stock: listing.stock.length > 0 ? listing.stock : [{ size: '', count: 1 }],
  draft: listing.status === 'draft',
});

/** Stock is sent with what it was changed from, so that a sale made while the form was open stays counted. */
export function bodyOf(
  {
    kind,
    photoKeys,
    place,
    ships,
    draft,
    stock,
    gearId,
    showsHistory,
    ...fields
  }: z.output<typeof listingSchema>,
  before?: Listing,
): typeof fields &
  LatLng &
  Pick<ListingChanges, 'photoKeys' | 'stock' | 'stockSeen' | 'gearId'> & { status?: 'draft' | 'active' } {
  return {
    ...fields,
    lat: place.lat,
    lng: place.lng,
    photoKeys: keysOf(photoKeys),
    gearId: showsHistory ? gearId : null,
    postageCents: ships ? fields.postageCents : null,
    size: kind === 'used_item' ? fields.size : '',
    sessions: kind === 'service' ? fields.sessions : 1,
    programmeId: kind === 'program' ? fields.programmeId : null,
    ...(kind === 'product' && { stock, stockSeen: before?.stock }),
    ...((!before || before.status === 'draft') && { status: draft ? 'draft' : 'active' }),
  };
}
