import { z } from 'zod';
import { CATEGORY_NAMES, type Category } from '../rules/market';
import { CURRENCIES } from '../rules/money';
import {
  byId,
  cents,
  currency,
  done,
  id,
  lat,
  line,
  listOf,
  lng,
  paging,
  paragraphs,
  setOf,
  sport,
  time,
} from './fields';
import { gearHistory } from './gear';
import { mediaKey, mediaRef } from './media';
import { person } from './people';
import { route } from './route';

export const MAX_LISTING_PHOTOS = 10;
export const MAX_SIZES = 30;

export const listingKind = z.enum(['used_item', 'product', 'service', 'program']);
const category = z.enum(Object.keys(CATEGORY_NAMES) as [Category, ...Category[]], 'Choose a category.');
const condition = z.enum(['new', 'like_new', 'used']);
const status = z.enum(['draft', 'active', 'reserved', 'sold', 'removed']);

export const stockLine = z.object({
  size: line(0, 20),
  count: z.int('Enter a whole number.').min(0).max(100_000),
});

export const listingFields = z.object({
  title: line(3, 80),
  description: paragraphs(4000),
  category,
  condition: condition.nullable(),
  sport: sport.nullable(),
  brand: line(0, 40),
  size: line(0, 20),
  priceCents: cents,
  currency,
  photoKeys: setOf(mediaKey).max(MAX_LISTING_PHOTOS, `Add at most ${MAX_LISTING_PHOTOS} photos.`),
  lat,
  lng,
  pickup: z.boolean(),
  postageCents: cents.nullable().describe('Null when it is not shipped'),
  stock: z
    .array(stockLine)
    .min(1)
    .max(MAX_SIZES)
    .describe("A product's units that can still be bought, by size"),
  sessions: z.int('Enter a whole number.').min(1).max(100).describe('How many a service includes'),
  programmeId: id.nullable(),
  gearId: id
    .nullable()
    .describe("One's own gear, whose history a used item shows and passes on. Null takes that off"),
});

const newListing = listingFields
  .partial()
  .required({ title: true, category: true, priceCents: true, currency: true, lat: true, lng: true })
  .extend({
    kind: listingKind.default('used_item'),
    status: status.extract(['draft', 'active']).default('active'),
  });

const listingChanges = listingFields.partial().extend({
  status: status.optional(),
  stockSeen: z
    .array(stockLine)
    .max(MAX_SIZES)
    .optional()
    .describe('The stock that `stock` was edited from, so that sales made since then stay counted'),
  reservedForId: id.optional().describe('With `reserved`: the one person who can still buy it'),
});

export const price = { priceCents: z.int(), currency: z.enum(CURRENCIES) };

export const listingCard = z.object({
  id: z.string(),
  sellerId: z.string(),
  kind: listingKind,
  status,
  title: z.string(),
  ...price,
  condition: condition.nullable(),
  brand: z.string(),
  size: z.string(),
  photo: mediaRef.nullable(),
  /** To about a kilometre. */
  lat: z.number(),
  lng: z.number(),
  placeName: z.string(),
  favourite: z.boolean(),
});

const seller = person.extend({
  rating: z.number().nullable(),
  ratingCount: z.int(),
  /** Whether they have anything on offer of each sort. */
  hasShop: z.boolean(),
  hasUsed: z.boolean(),
});

const listing = listingCard.extend({
  seller,
  description: z.string(),
  category,
  sport: sport.nullable(),
  photos: z.array(mediaRef),
  pickup: z.boolean(),
  postageCents: z.int().nullable(),
  stock: z.array(z.object({ size: z.string(), count: z.int() })),
  sessions: z.int(),
  programmeId: z.string().nullable(),
  /** As it stood when the listing was last saved. */
  gearHistory: gearHistory.nullable(),
  createdAt: time,
  /** What the viewer would pay, which an accepted offer lowers. Null when they can't buy it. */
  myPriceCents: z.int().nullable(),
  /** The viewer's order that holds it, or as its seller, anyone's. */
  orderId: z.string().nullable(),
});

const review = z.object({
  id: z.string(),
  author: person.nullable(),
  title: z.string(),
  rating: z.int(),
  text: z.string(),
  createdAt: time,
});

const marketFilter = z.object({
  q: line(0, 100).optional(),
  lat: lat.optional(),
  lng: lng.optional(),
  radius_m: z.number().min(1000).max(20_100_000).optional(),
  category: category.optional(),
  condition: condition.optional(),
  sport: sport.optional(),
  sellerType: z.enum(['private', 'shop']).optional(),
  currency: currency.optional().describe('Needed to filter or sort by price'),
  minPriceCents: cents.optional(),
  maxPriceCents: cents.optional(),
});

const sort = z.enum(['newest', 'nearest', 'cheapest', 'dearest']);

const savedSearch = z.object({
  id: z.string(),
  filter: z
    .object({
      q: z.string(),
      lat: z.number(),
      lng: z.number(),
      radius_m: z.number(),
      category,
      condition,
      sport,
      sellerType: z.enum(['private', 'shop']),
      currency: price.currency,
      minPriceCents: z.int(),
      maxPriceCents: z.int(),
    })
    .partial(),
});

export type ListingKind = z.output<typeof listingKind>;
export type ListingStatus = z.output<typeof status>;
export type ItemCondition = z.output<typeof condition>;
export type NewListing = z.output<typeof newListing>;
export type ListingChanges = z.output<typeof listingChanges>;
export type ListingCard = z.output<typeof listingCard>;
export type Listing = z.output<typeof listing>;
export type Seller = z.output<typeof seller>;
export type Review = z.output<typeof review>;
export type MarketFilter = z.output<typeof marketFilter>;
export type MarketSort = z.output<typeof sort>;
export type SavedSearch = z.output<typeof savedSearch>;

const screened = ['title', 'description', 'brand', 'size', 'stock'];
const toRead = { method: 'GET', access: 'account', params: byId } as const;
const toChange = { access: 'member', params: byId } as const;

export const listings = {
  search: route({
    method: 'GET',
    path: '/listings',
    summary: 'Search the market. When no listing has the words, those one slip away are tried',
    access: 'account',
    query: marketFilter.extend({ ...paging, sort: sort.default('newest') }),
    reply: listOf(listingCard),
  }),
  create: route({
    method: 'POST',
    path: '/listings',
    summary: 'List a used item; or, with Pro, a product, a service or a programme',
    access: 'member',
    body: newListing,
    screened,
    reply: listing,
  }),
  get: route({ ...toRead, path: '/listings/:id', summary: 'One listing', reply: listing }),
  edit: route({
    method: 'PATCH',
    path: '/listings/:id',
    summary: 'Change, publish, reserve or remove a listing, or mark it sold',
    ...toChange,
    body: listingChanges,
    screened,
    reply: listing,
  }),
  ofSeller: route({
    ...toRead,
    path: '/users/:id/listings',
    summary: "What someone offers. One's own include drafts and what is sold",
    query: z.object({ ...paging, sellerType: marketFilter.shape.sellerType }),
    reply: listOf(listingCard),
  }),
  seller: route({
    ...toRead,
    path: '/users/:id/seller',
    summary: "Someone's rating, and whether they sell anything",
    reply: seller,
  }),
  reviews: route({
    ...toRead,
    path: '/users/:id/reviews',
    summary: 'What buyers said of a seller',
    query: z.object(paging),
    reply: listOf(review),
  }),
  ofGear: route({
    method: 'GET',
    path: '/me/gear-listings',
    summary: "The listing that each piece of one's gear is in",
    access: 'account',
    reply: listOf(z.object({ id: z.string(), gearId: z.string(), status })),
  }),
  favourites: route({
    method: 'GET',
    path: '/me/favourites',
    summary: "One's favourite listings",
    access: 'account',
    query: z.object(paging),
    reply: listOf(listingCard),
  }),
  favour: route({
    method: 'PUT',
    path: '/listings/:id/favourite',
    summary: 'Keep a listing among the favourites',
    ...toChange,
    reply: done,
  }),
  unfavour: route({
    method: 'DELETE',
    path: '/listings/:id/favourite',
    summary: 'Take it out of the favourites',
    ...toChange,
    reply: done,
  }),
  savedSearches: route({
    method: 'GET',
    path: '/me/saved-searches',
    summary: "One's saved searches",
    access: 'account',
    reply: listOf(savedSearch),
  }),
  saveSearch: route({
    method: 'POST',
    path: '/me/saved-searches',
    summary: 'Be told of new listings that fit a search',
    access: 'member',
    body: marketFilter,
    reply: savedSearch,
  }),
  forgetSearch: route({
    method: 'DELETE',
    path: '/me/saved-searches/:id',
    summary: 'Delete a saved search',
    ...toChange,
    reply: done,
  }),
};
