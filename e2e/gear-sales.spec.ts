import { contract } from '@fieldday/core';
import { cancel, edit, join, leave } from '../apps/server/test/events';
import { act, pay, sell } from '../apps/server/test/market';
import { logRun } from '../apps/server/test/tracks';
import { expect, hostEvent, inHours, member, test } from './people';
import { photos } from './photos';

const { gear, listings, orders } = contract;

const payLatest = async (buyer) => pay(buyer, (await buyer.call(orders.list)).items[0]);

test('Ada sells her shoes with their history, and Ben finds them in his gear after the handover', async ({
  browse,
}) => {
  const [seller, buyer] = [await member('Ada Seller'), await member('Ben Buyer')];
  const since = inHours(-24 * 400).slice(0, 10);
  await seller.call(gear.create, {
    body: { kind: 'shoes', name: 'Pretend Pacer', defaultFor: ['running'], since, earlierDistanceM: 50_000 },
  });
  await logRun(seller, inHours(-24 * 100), 21_000, {
    source: 'watch',
    durationSec: 7200,
    title: 'Round my block',
  });
  await logRun(seller, inHours(-24 * 9), 5000);

  const ada = await browse(seller, 'gear');
  await ada.press('Sell Pretend Pacer');
  await expect(ada.field('Title')).toHaveValue('Pretend Pacer');
  await ada.choose('Add photos', (await photos()).slice(0, 1));
  await ada.fill({ Price: '30' });
  await expect(ada.control(/^Uploading/, 'progressbar')).toHaveCount(0);
  await ada.press('Publish listing');
  await ada.sees('No ratings yet');
  await ada.sees('Shoes and boots');
  const [listing] = (await seller.call(listings.ofGear)).items;

  const ben = await browse(buyer, `listings/${listing.id}`);
  for (const figure of [/^Recorded: 21 km/, /^Self-declared: 55 km/, /^Age: 13 months/])
    await expect(ben.control(figure, 'group')).toBeVisible();
  await ben.sees('76 km in all · 1 owner · recorded for 3 months');
  await ben.press('Buy');
  await ben.press('Place order');
  await ben.sees('At the handover it is added to your gear, with this history.');
  const paid = await payLatest(buyer);
  await ada.press('View order');
  await ada.press("Enter the buyer's code");
  await ada.fill({ 'Handover code': (await act(buyer, 'code', paid)).code });
  await ada.press('Complete the order');
  await ben.press('Your gear');
  await ben.sees('0 activities · bought with its history');
  await ben.press(/^.?Pretend Pacer/);
  await expect(ben.control('Before you bought it', 'group')).toContainText('76 km in all');

  await ada.press('Your gear');
  await ada.sees('2 activities');
  await ada.sees('Sold');
  await ada.page.goBack();
  await ada.press('Refund the order');
  await ada.press('Yes, refund it');
  await ada.sees('Money returned to the card');
  await ada.go('gear');
  await ada.sees('2 activities · default for running');
});

test('Ben collects a bike at the game that both play, and chooses another when Ada drops out', async ({
  browse,
}) => {
  const [seller, buyer, host] = [
    await member('Ada Seller'),
    await member('Ben Buyer'),
    await member('Cy Host'),
  ];
  const first = await hostEvent(host);
  const second = await hostEvent(host, {
    title: 'Sunday kickabout',
    startsAt: inHours(72),
    endsAt: inHours(74),
  });
  await join(seller, await hostEvent(host, { title: 'Without Ben' }));
  for (const person of [seller, buyer]) for (const event of [first, second]) await join(person, event);
  const listing = await sell(seller);

  const ben = await browse(buyer, `listings/${listing.id}/buy`);
  await ben.sees('These are the events that you and Ada Seller are both going to.');
  await expect(ben.text('Without Ben')).toHaveCount(0);
  await ben.press(/Five-a-side/, 'radio');
  await ben.press('Place order');
  await ben.sees(/You chose it because you are both going/);
  const paid = await payLatest(buyer);
  const ada = await browse(seller, `orders/${paid.id}`);
  await ada.sees(/Ben Buyer chose it because you are both going/);

  await edit(host, first, { placeName: 'The hall' });
  await ada.sees(/^This event has moved/);
  await leave(seller, first);
  await ben.go(`orders/${paid.id}`);
  await ben.sees(/^Ada Seller is no longer going/);
  await ben.press('Change the handover');
  await ben.press(/Sunday kickabout/, 'radio');
  await ben.press('Save');
  await ada.sees('Sunday kickabout');
  await cancel(host, second, {});
  for (const person of [ada, ben]) await person.sees(/^This event is cancelled/);
});
