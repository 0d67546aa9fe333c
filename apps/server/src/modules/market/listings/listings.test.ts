import { contract, distanceM, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { inbox } from '../../../../test/events';
import { buy, editListing, order, sell, showListing } from '../../../../test/market';
import { uploadPhoto } from '../../../../test/photos';
import { block, history, post, showPost } from '../../../../test/social';
import { allPages, BERLIN, refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { listings, chat } = contract;

const found = async (person, query) =>
  (await allPages(person, listings.search, { query })).map(({ title }) => title);
const POTSDAM = { lat: 52.39, lng: 13.06 };
const TOKYO = { lat: 35.68, lng: 139.69 };

test('search forgives case, accents, plurals, unfinished words and one slip', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  await sell(ada, { title: 'Vélo de course', brand: 'Müller' });
  await sell(ada, { title: 'Tennis racket', category: 'rackets', description: 'Restrung in May' });
  await sell(ada, { title: 'Boat', category: 'water' });
  await sell(ada, { title: 'Boot', category: 'other' });
  for (const q of ['VELO', 'muller vélo', 'cours', 'corse', 'coursse', 'cuorse', 'courze'])
    expect([q, await found(ben, { q })]).toEqual([q, ['Vélo de course']]);
  for (const q of ['rackets', 'tenis raket', 'restrung'])
    expect([q, await found(ben, { q })]).toEqual([q, ['Tennis racket']]);
  expect(await found(ben, { q: 'boots' })).toEqual(['Boot']);
  for (const q of ['velo tennis', "x' or 1=1 --", 'kayak']) expect(await found(ben, { q })).toEqual([]);
});

test('filters narrow, and every order pages through each listing once', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  await sell(ada, { title: 'Far away', ...TOKYO, currency: 'JPY', priceCents: 1500 });
  await sell(ada, { title: 'Next town', ...POTSDAM, priceCents: 3000, condition: 'new', sport: 'cycling' });
  await sell(ada, { title: 'Here one', priceCents: 1000, category: 'shoes' });
  await sell(ada, { title: 'Here two', lat: 52.55, priceCents: 1000 });
  const cases = [
    [{}, 'Here two,Here one,Next town,Far away'],
    [{ ...POTSDAM, sort: 'nearest' }, 'Next town,Here one,Here two,Far away'],
    [{ ...BERLIN, radius_m: 10_000 }, 'Here two,Here one'],
    [{ ...BERLIN, radius_m: 50_000, q: 'town' }, 'Next town'],
    [{ currency: 'eur', sort: 'cheapest' }, 'Here one,Here two,Next town'],
    [{ currency: 'EUR', sort: 'dearest', maxPriceCents: 3000 }, 'Next town,Here two,Here one'],
    [{ currency: 'EUR', minPriceCents: 1001 }, 'Next town'],
    [{ category: 'shoes' }, 'Here one'],
    [{ condition: 'new', sport: 'cycling', sellerType: 'private' }, 'Next town'],
    [{ sellerType: 'shop' }, ''],
  ];
  for (const [query, titles] of cases)
    for (const limit of [1, 30])
      expect([query, (await found(ben, { ...query, limit })).join()]).toEqual([query, titles]);
  for (const query of [{ sort: 'cheapest' }, { sort: 'nearest' }, { radius_m: 5000 }])
    expect((await refusal(found(ben, query))).status).toBe(400);
});

test('two sellers in one square cannot be told apart by any reply, distance or order', async () => {
  const [ada, ben, spy] = await world.members('Ada', 'Ben', 'Spy');
  const homes = [
    { lat: 52.52137, lng: 13.40411 },
    { lat: 52.52861, lng: 13.40873 },
  ];
  const [one, other] = [
    await sell(ada, { title: 'Hers', ...homes[0] }),
    await sell(ben, { title: 'His', ...homes[1] }),
  ];
  expect([one.lat, one.lng, one.placeName]).toEqual([other.lat, other.lng, other.placeName]);
  expect(JSON.stringify(await world.db.selectFrom('listings').selectAll().execute())).not.toMatch(
    /52\.52137|13\.40411/,
  );

  for (const probe of [
    { lat: 52.5, lng: 13.39 },
    { lat: 52.55, lng: 13.42 },
  ]) {
    expect(await found(spy, { ...probe, sort: 'nearest' })).toEqual(['Hers', 'His']);
    const edge = distanceM(probe, one);
    expect([
      await found(spy, { ...probe, radius_m: edge - 1 }),
      await found(spy, { ...probe, radius_m: edge + 1 }),
    ]).toEqual([[], ['His', 'Hers']]);
  }
});

test("a draft is its seller's alone until it is complete and published", async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const draft = await sell(ada, { status: 'draft', photoKeys: [] });
  expect((await refusal(showListing(ben, draft))).status).toBe(404);
  expect((await refusal(editListing(ada, draft, { status: 'active' }))).fields).toHaveProperty('photoKeys');
  const { photos } = await editListing(ada, draft, {
    status: 'active',
    title: 'Gravel bike',
    photoKeys: [(await uploadPhoto(ada)).key],
  });
  expect([await found(ben, { q: 'gravel' }), await found(ben, { q: 'road' })]).toEqual([['Gravel bike'], []]);
  expect((await refusal(editListing(ben, draft, { priceCents: 1 }))).status).toBe(403);

  const url = (await showListing(ben, draft)).photos[0].url;
  await editListing(ada, draft, { status: 'removed' });
  expect([await found(ben, {}), (await fetch(url)).status, photos.length]).toEqual([[], 404, 1]);
});

test.each([
  ['priceCents', { priceCents: -1 }],
  ['priceCents', { priceCents: 10_000_001 }],
  ['priceCents', { priceCents: 19.99 }],
  ['currency', { currency: 'EURO' }],
  ['photoKeys', { photoKeys: [] }],
  ['pickup', { pickup: false }],
  ['stock', { stock: [{ size: 'M', count: 2 }] }],
])('a listing with a bad %s is refused, and nothing is stored', async (field, fields) => {
  const ada = await world.member('Ada');
  expect((await refusal(sell(ada, fields))).fields).toHaveProperty(field);
  expect((await ada.call(listings.ofSeller, { params: { id: ada.id } })).items).toEqual([]);
});

test('what is reserved can be bought only by the person it is held for, and what is marked sold by nobody', async () => {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  const [held, sold] = [await sell(ada), await sell(ada)];
  await editListing(ada, held, { status: 'reserved', reservedForId: ben.id });
  await editListing(ada, sold, { status: 'sold' });
  for (const listing of [held, sold]) expect((await refusal(order(cy, listing))).status).toBe(409);
  expect((await buy(ben, held)).status).toBe('paid');
  expect((await refusal(editListing(ada, held, { status: 'active' }))).code).toBe('has_order');
});

test('favourites and posts show a listing only while the viewer may see it', async () => {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  const listing = await sell(ada);
  await ben.call(listings.favour, { params: { id: listing.id } });
  const shared = await post(cy, { text: '', listingId: listing.id });
  expect((await ben.call(listings.favourites)).items).toMatchObject([{ id: listing.id, favourite: true }]);
  expect((await showPost(ben, shared)).listing).toMatchObject({ title: 'Road bike' });
  await block(ada, ben);
  expect([
    (await ben.call(listings.favourites)).items,
    (await showPost(ben, shared)).listing,
    await found(ben, {}),
  ]).toEqual([[], null, []]);
});

test('a saved search tells its owner once of each new listing that fits', async () => {
  const [ada, ben, foe] = await world.members('Ada', 'Ben', 'Foe');
  const save = (person, body) => person.call(listings.saveSearch, { body });
  const search = { q: 'Bikes', ...BERLIN, radius_m: 10_000, currency: 'EUR', maxPriceCents: 5000 };
  expect(await save(ben, search)).toEqual(await save(ben, search));
  await save(ben, { q: 'fitting' });
  await save(foe, search);
  await block(foe, ada);
  for (const fields of [
    POTSDAM,
    { priceCents: 5001 },
    { title: 'Skis', category: 'winter' },
    { status: 'draft' },
  ])
    await sell(ada, fields);
  const fitting = await sell(ada, { title: 'Fitting bike' });
  await world.jobsDone();
  await editListing(ada, fitting, { priceCents: 1900 });
  await world.jobsDone();
  expect(await inbox(ben)).toMatchObject([{ kind: 'listing_found', subjectId: fitting.id }]);
  expect(await inbox(foe)).toEqual([]);
});

test('an offer is countered and accepted in a thread about the listing, and its price holds for that buyer for two days', async () => {
  const [ada, ben, cy] = await world.members('Ada', 'Ben', 'Cy');
  const listing = await sell(ada);
  const { id, threadId } = await ben.call(listings.enquire, { params: { id: listing.id } });
  const offer = (person, amountCents, answer) =>
    person.call(listings.offer, { params: { id }, body: { amountCents, answer } });
  await offer(ben, 1200);
  expect((await refusal(offer(ben, 1200, 'accept'))).status).toBe(409);
  expect((await refusal(offer(cy, 1200, 'accept'))).status).toBe(404);
  await offer(ben, 500);
  expect((await refusal(offer(ada, 1200, 'accept'))).code).toBe('offer_changed');
  await offer(ada, 1600);
  expect((await offer(ben, 1600, 'accept')).offer).toEqual({
    amountCents: 1600,
    mine: false,
    status: 'accepted',
  });

  expect((await ada.call(chat.threads)).items).toMatchObject([
    { id: threadId, kind: 'listing', subjectId: id, title: 'Ben · Road bike', isRequest: false },
  ]);
  expect((await history(ada, { id: threadId })).map(({ text }) => text)).toEqual([
    'Accepted: €16.00',
    'Offer: €16.00',
    'Offer: €5.00',
    'Offer: €12.00',
  ]);
  expect([
    (await showListing(ben, listing)).myPriceCents,
    (await showListing(cy, listing)).myPriceCents,
  ]).toEqual([1600, 2000]);
  world.advance(48 * HOUR_MS);
  expect((await refusal(order(ben, listing, { expectedCents: 1600 }))).code).toBe('price_changed');
  await block(ada, ben);
  expect((await ben.call(chat.threads)).items).toEqual([]);
});
