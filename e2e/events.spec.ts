import { readFileSync } from 'node:fs';
import { contract } from '@fieldday/core';
import { DateTime } from 'luxon';
import { expect, hostEvent, inHours, member, test, WIDE } from './people';

const { events } = contract;
const idIn = (page) => page.url().match(/events\/([\w-]{36})/)[1];

test('a link-only event is shown to someone signed out, who comes back to it after signing up', async ({
  browse,
}) => {
  const account = await member('Hal Host');
  const event = await hostEvent(account, { visibility: 'link', title: 'Birthday kickabout' });
  const host = await browse(account, `events/${event.id}`);
  await host.press('Invite players');
  const link = await host.field('Link').inputValue();

  const guest = await browse(null, link.split('/app/')[1]);
  await guest.sees('Birthday kickabout');
  await expect(guest.page.getByText('Hal Host')).toHaveCount(0);
  await guest.press('Sign up to join');
  await guest.signUp();
  await guest.sees('Who are you?');
  await guest.page.reload();
  await guest.introduce('Gus Guest', 'bergen', /^Bergen, /);
  await guest.press('Open the map');
  await guest.press('Join');
  await guest.sees('2/10');
  await expect(guest.page).toHaveURL(new RegExp(`/app/events/${event.id}$`));

  await host.press('Stop this link');
  await host.press('Replace the link');
  await expect(host.field('Link')).not.toHaveValue(link);
  await host.press('Close');
  await host.sees('2/10');
});

test('a weekly event at a dropped pin keeps the place’s time, and this and later dates can be moved and cancelled', async ({
  browse,
}) => {
  const account = await member('Hal Host', { lat: 40.44, lng: -79.99 });
  const host = await browse(account, 'events/new', WIDE);
  const first = DateTime.now().plus({ days: 3 });
  await host.fill({ Title: 'Weekly hoops', 'Starts, day': first.toISODate(), 'Starts, time': '19:00' });
  await host.press(/^Place/);
  await host.press('Drop a pin on the map');
  await host.page.getByRole('dialog').getByTestId('pin').waitFor();
  await host.page
    .getByRole('dialog')
    .getByTestId('map')
    .click({ position: { x: 400, y: 100 } });
  await host.fill({ 'Name of the place': 'Zebulon Street cage' });
  await host.press('Save as a venue that others can find', 'checkbox');
  await host.press('Use this place');
  await host.sees(/Times are those at the place/);
  await host.press('Weekly', 'radio');
  await host.fill({ Until: first.plus({ weeks: 3 }).toISODate() });
  await host.sees(/^4 dates/);
  await host.press('Create event');
  await host.sees(/19:00 local time/);

  const params = { id: idIn(host.page) };
  const dates = async () => (await account.call(events.dates, { params })).items;
  const clocks = async () =>
    (await dates()).map(
      ({ startsAt, timeZone, status }) =>
        `${DateTime.fromISO(startsAt, { zone: timeZone }).toFormat('HH:mm')} ${status}`,
    );
  const [venue] = (await account.call(contract.places.search, { query: { q: 'zebulon street' } })).items;
  expect(venue.lat).toBeGreaterThan(40.44);
  expect((await dates())[0]).toMatchObject({ lat: venue.lat, timeZone: 'America/New_York' });

  await host.go(`events/${(await dates())[1].id}`);
  await host.press('Edit');
  await host.fill({ 'Starts, time': '20:00' });
  await host.press('Save changes');
  await host.press('This and all later');
  await host.sees(/20:00 local time/);
  await host.press('Other dates');
  await host
    .control(/^Weekly hoops, /)
    .last()
    .click();
  await host.press('Cancel event');
  await host.press('Cancel this date only');
  await host.sees('This event was cancelled.');
  expect(await clocks()).toEqual([
    '19:00 scheduled',
    '20:00 scheduled',
    '20:00 scheduled',
    '20:00 cancelled',
  ]);
});

test('the form says what is wrong, asks before losing typing, and a lost reply makes no second event', async ({
  browse,
}) => {
  const account = await member('Hal Host');
  const host = await browse(account);
  await host.press('Create event');
  await host.fill({ Title: 'Hi', Spots: '1', 'Ends, time': '17:00' });
  await host.press('Create event');
  for (const error of [
    'Use at least 3 characters.',
    'Choose a place.',
    'The end must be after the start.',
    'Choose a number from 2 to 500.',
  ])
    await host.sees(error);

  await host.press('Back');
  await host.press('Keep editing');
  await host.fill({ Title: 'Hill sprints', Spots: '6', 'Ends, time': '19:00' });
  await host.pickPlace(/^Place/, 'tromso', /^Troms/);
  await host.page.route('**/events', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await host.press('Create event');
  await host.sees(/Check your connection and try again/);
  await host.fill({ Title: 'Hill sprints!' });
  await host.press('Create event');
  await host.sees('1/6');
  expect((await account.call(events.mine)).items).toMatchObject([{ title: 'Hill sprints!' }]);
});

test('a player adds an event to their calendar, hears of changes as they happen, and cannot edit it', async ({
  browse,
}) => {
  const [host, account] = [await member('Hal Host'), await member('Ada Example')];
  const { id } = await hostEvent(host);
  const ada = await browse(account, `events/${id}`);
  await ada.press('Join');
  const download = ada.page.waitForEvent('download');
  await ada.press('Add to calendar');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('SUMMARY:Five-a-side');

  await host.call(events.edit, { params: { id }, body: { placeName: 'Pitch 2' } });
  await expect(ada.toast()).toContainText('Five-a-side has a new place');
  await ada.sees('Pitch 2');
  await ada.go(`events/${id}/edit`);
  await ada.sees("You can't edit this.");
});

test('blocking a host takes their events off the map, until the block is lifted', async ({ browse }) => {
  const host = await member('Hal Host');
  await hostEvent(host);
  const ada = await browse(await member('Ada Example', host.home));
  await ada.pin('Five-a-side').click();
  await ada.press(/Hal Host/);
  await ada.press('Profile options');
  await ada.press('Block this person');
  await ada.press('Block');
  await ada.sees('No games here yet');

  await ada.go('settings/blocked');
  await ada.press('Unblock');
  await ada.sees("You've blocked nobody");
  await ada.press('Back');
  await expect(ada.pin('Five-a-side')).toBeVisible();
});

test('saving an edit keeps what changed elsewhere meanwhile, and Back takes an open question away', async ({
  browse,
}) => {
  const account = await member('Hal Host');
  const params = { id: (await hostEvent(account)).id };
  const host = await browse(account, 'my-events');
  await host.press(/^Five-a-side, /);
  await host.press('Edit');
  await host.fill({ Title: 'Seven-a-side' });
  const { startsAt } = await account.call(events.edit, {
    params,
    body: { capacity: 20, startsAt: inHours(25) },
  });
  await host.press('Save changes');
  await host.sees('1/20');
  expect(await account.call(events.get, { params })).toMatchObject({ title: 'Seven-a-side', startsAt });

  await host.press('Cancel event');
  await host.sees('Cancel this event?');
  await host.page.goBack();
  await expect(host.page.getByRole('dialog')).toHaveCount(0);
  await host.go('events/cut-sho');
  await host.sees('The link may be mistyped, or cut short.');
});
