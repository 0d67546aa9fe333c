import { contract } from '@fieldday/core';
import { wholeList } from '../../../platform/db/paging';
import { ok, read, write } from '../../../platform/http/endpoint';
import { createListing, editListing, setFavourite } from './edit';
import { enquire, getEnquiry, haggle } from './enquiries';
import { listGearListings } from './gear';
import { getListing, listFavourites, listingsOfSeller } from './present';
import { forgetSearch, listSavedSearches, saveSearch } from './saved-searches';
import { searchListings } from './search';
import { getSeller, listReviews } from './sellers';

const { listings } = contract;

export const listingEndpoints = [
  read(listings.search, (ctx, { viewer, query }) => searchListings(ctx, viewer.id, query)),
  write(listings.create, async (tx, { viewer, body }) =>
    getListing(tx, viewer.id, await createListing(tx, viewer.id, body)),
  ),
  read(listings.get, (ctx, { viewer, params }) => getListing(ctx, viewer.id, params.id)),
  write(listings.edit, (tx, { viewer, params, body }) =>
    editListing(tx, viewer.id, params.id, body).then(() => getListing(tx, viewer.id, params.id)),
  ),
  read(listings.ofSeller, (ctx, { viewer, params, query }) =>
    listingsOfSeller(ctx, viewer.id, params.id, query),
  ),
  read(listings.seller, (ctx, { viewer, params }) => getSeller(ctx, viewer.id, params.id)),
  read(listings.reviews, (ctx, { viewer, params, query }) => listReviews(ctx, viewer.id, params.id, query)),
  read(listings.ofGear, (ctx, { viewer }) => listGearListings(ctx, viewer.id).then(wholeList)),
  read(listings.favourites, (ctx, { viewer, query }) => listFavourites(ctx, viewer.id, query)),
  write(listings.favour, (tx, { viewer, params }) => setFavourite(tx, viewer.id, params.id, true).then(ok)),
  write(listings.unfavour, (tx, { viewer, params }) =>
    setFavourite(tx, viewer.id, params.id, false).then(ok),
  ),
  read(listings.savedSearches, (ctx, { viewer }) => listSavedSearches(ctx, viewer.id).then(wholeList)),
  write(listings.saveSearch, (tx, { viewer, body }) => saveSearch(tx, viewer.id, body)),
  write(listings.forgetSearch, (tx, { viewer, params }) => forgetSearch(tx, viewer.id, params.id).then(ok)),
  write(listings.enquire, (tx, { viewer, params }) => enquire(tx, viewer.id, params.id)),
  read(listings.enquiry, (ctx, { viewer, params }) => getEnquiry(ctx, viewer.id, params.id)),
  write(listings.offer, (tx, { viewer, params, body }) => haggle(tx, viewer.id, params.id, body)),
];
