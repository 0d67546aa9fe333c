import { contract } from '@fieldday/core';
import { found, joinClub } from '../apps/server/test/clubs';
import { buildTraining, subscribe } from '../apps/server/test/coaching';
import { sell } from '../apps/server/test/market';
import { expect, member, test, WIDE } from './people';
import { photos } from './photos';

const { listings, orders, programmes } = contract;

async function neighbours() {
  const seller = await member('Ada Seller');
  return [seller, await member('Ben Buyer', seller.home)];
}

async function payByCard(person, card = '4242 4242 4242 4242') {
  await person.press(/^(Pay .*\d\s?€?|Try again)$/);
  await person.fill({ 'Test card': card });
  await person.press(/^Pay .* now$/);
}

test('Acceptance check 9, second-hand sale: bought with a test card, the order is paid and the listing sold', async ({
  browse,
}) => {
  const [seller, buyer] = await neighbours();
  const ada = await browse(seller, 'market');
  await ada.press('Sell something');
  await ada.choose('Add photos', (await photos()).slice(0, 2));
  await ada.fill({ Title: 'Vélo de course', Price: '20.00' });
  await ada.press(/^Category/);
  await ada.press('Bikes and parts');
  await expect(ada.control(/^Uploading/, 'progressbar')).toHaveCount(0);
  await ada.press('Publish listing');
  await ada.sees('1/2');

  const ben = await browse(buyer, 'market');
  await ben.fill({ 'Search the market': 'velo corse' });
  await ben.press(/^Vélo de course, /);
  await ben.press('Buy');
  await ben.press('Place order');
  await payByCard(ben);
  await ben.sees('Your handover code');
  expect((await buyer.call(orders.list)).items).toMatchObject([
    { status: 'paid', amountCents: 2000, currency: 'EUR' },
  ]);
  await ada.sees('Sold');

  await ada.press('View order');
  await ada.press("Enter the buyer's code");
  await expect(ben.page.getByTestId('handover-code')).toHaveText(/\d/);
  await ada.fill({ 'Handover code': await ben.page.getByTestId('handover-code').innerText() });
  await ada.press('Complete the order');
  await ben.press('Rate the seller');
  await ben.press('5 stars');
  await ben.press('Publish rating');
  await ben.sees('Your rating');
});

test('a buyer haggles, has a card declined and another time out, reports a problem, and the seller answers and refunds', async ({
  browse,
}) => {
  const [seller, buyer] = await neighbours();
  const listing = await sell(seller, { ...seller.home, priceCents: 150_000, postageCents: 1500 });
  const [ben, ada] = [await browse(buyer, `listings/${listing.id}`), await browse(seller, 'chats', WIDE)];
  await ben.press('Message seller');
  await ben.press('Make an offer');
  await ben.fill({ 'Your offer': '1.200' });
  await ben.press('Send offer');
  await ada.press(/^Ben Buyer · Road bike/);
  await ada.sees('Offer: €1,200.00');
  await ada.press('Counter');
  await ada.fill({ 'Your offer': '1299,99' });
  await ada.press('Send offer');
  await ben.press('Accept');
  await ben.press('Buy');
  await ben.press('Shipping', 'radio');
  await ben.fill({ 'Street and number': '1 Example Road', Town: 'Berlin', Country: 'Germany' });
  await ben.press('Place order');
  await payByCard(ben, '4000 0000 0000 0002');
  await ben.sees('The card was declined.');
  await payByCard(ben, '4000 0000 0000 0408');
  await ben.sees(/^The seller is packing it/);
  expect((await buyer.call(orders.list)).items).toMatchObject([{ amountCents: 131_499 }]);

  await ada.go('sales');
  await ada.press(/^Road bike/);
  await ada.sees(/1 Example Road/);
  await ada.press('Mark as sent');
  await ada.fill({ 'Carrier and tracking number': 'AB 123' });
  await ada.press("It's sent");
  await ben.sees('Tracking: AB 123');
  await ben.press('Report a problem');
  await ben.fill({ 'What went wrong?': 'The frame is cracked' });
  await ben.press('Send to the moderators');
  await ada.sees('The frame is cracked');
  await ada.press('Give your side');
  await ada.fill({ 'What happened?': 'It left here whole' });
  await ada.press('Send to the moderators');
  await ben.sees('It left here whole');
  await ada.press('Refund the order');
  await ada.press('Yes, refund it');
  await ben.sees('Money returned to the card');
});

test('a saved search tells of a new listing, which is kept as a favourite and shared to the feed', async ({
  browse,
}) => {
  const [seller, buyer] = await neighbours();
  const ben = await browse(buyer, 'market');
  await ben.fill({ 'Search the market': 'kayak' });
  await ben.press('Tell me of new listings');
  await expect
    .poll(async () => (await buyer.call(listings.savedSearches)).items)
    .toMatchObject([{ filter: { q: 'kayak' } }]);
  await sell(seller, { ...seller.home, title: 'Sea kayak' });
  await expect(ben.toast()).toContainText('New for your search: Sea kayak');
  await ben.press('Favourite: Sea kayak', 'checkbox');
  await ben.press('Favourites');
  await ben.press(/^Sea kayak, /);
  await ben.press('Listing options');
  await ben.press('Share to your feed');
  await ben.press('Post');
  await expect(ben.control('Post by Ben Buyer', 'article')).toContainText('Sea kayak');
});

test("a programme bought from a coach's shop lands in the Plan, and leads to coaching", async ({
  browse,
}) => {
  const [coach, buyer] = await neighbours();
  await subscribe(coach);
  const { id } = await buildTraining(coach);
  const programme = await coach.call(programmes.create, {
    body: { title: 'Base', weeks: [{ days: Array(7).fill([id]) }] },
  });
  await sell(coach, { title: 'Seven days strong', kind: 'program', programmeId: programme.id });
  const ben = await browse(buyer, `people/${coach.id}`);
  await ben.press('Shop');
  await ben.press(/^Seven days strong, /);
  await ben.press('Buy');
  await ben.press('Place order');
  await payByCard(ben);
  await ben.sees('Its sessions are in your Plan.');
  await ben.press('Get coached by Ada Seller');
  await ben.press('Agree and start');
  await ben.sees('Your coach');
});

test('a club asks for a fee, a member pays by card, and staff record cash', async ({ browse }) => {
  const [owner, player] = await neighbours();
  const club = await found(owner, { lat: -owner.home.lat, lng: owner.home.lng });
  await joinClub(player, club);
  const ada = await browse(owner, `clubs/${club.id}?tab=fees`);
  await ada.press('Request a fee');
  await ada.fill({ 'What for': 'Season fee', 'Amount each': '60' });
  await ada.press('Send the request');
  await ada.sees(/^0 of 2 paid/);

  const ben = await browse(player, 'inbox');
  await ben.press(/Example Rovers asks for a fee/);
  await ben.press('Pay for Ben Buyer');
  await payByCard(ben);
  await ben.sees('Completed');
  await ada.press('Who has paid');
  await expect(ada.control('Cash')).toHaveCount(1);
  await ada.press('Cash');
  await ada.sees('Everyone has paid.');
});
