import { contract } from '@fieldday/core';
import { expect, hostEvent, member, test } from './people';

const near = (lat, lng) => [expect.closeTo(lat, 1), expect.closeTo(lng, 1)];

test('Acceptance check 1, empty start: with location denied, the map opens on the home city and prompts to create an event', async ({
  browse,
}) => {
  const ada = await browse(null, '', { permissions: [] });
  await ada.press('Create an account');
  await ada.signUp();
  await ada.introduce('Ada Example', 'munchen', /^Munich, /);
  await ada.press('Allow');
  await ada.sees('Location is off. The map will open on your home city.');
  await ada.press('Open the map');

  await expect(ada.page).toHaveURL(/\/app\/map$/);
  await expect.poll(ada.mapCenter).toEqual(near(48.14, 11.58));
  await ada.sees('No games here yet');
  await expect(ada.page.getByTestId('pin')).toHaveCount(0);
  await ada.press('Create an event');
  await expect(ada.field('Title')).toBeVisible();
});

test('Acceptance check 2, create an event: a pin appears at the searched place, and the detail shows 1/2', async ({
  browse,
}) => {
  const ada = await browse(await member('Ada Example'));
  await ada.press('Create event');
  await ada.fill({ Title: 'Penalty shoot-out', Spots: '2' });
  await ada.pickPlace(/^Place/, 'lisboa', /^Lisbon, /);
  await ada.press('Create event');
  await ada.sees('1/2');

  await ada.press('Back');
  await expect.poll(ada.mapCenter).toEqual(near(38.72, -9.14));
  await ada.pin('Penalty shoot-out').click();
  await ada.sees('1/2');
  await ada.sees('Lisbon');
});

test('Acceptance check 3, waitlist: when a player leaves, whoever waited is in and is notified', async ({
  browse,
}) => {
  const host = await member('Hal Host');
  const event = await hostEvent(host, { capacity: 2 });
  const ada = await browse(await member('Ada Example'), `events/${event.id}`);
  await ada.press('Join');
  await ada.sees('2/2');

  const waiting = await member('Ben Example');
  const ben = await browse(waiting, `events/${event.id}`);
  await ben.press('Join waitlist');
  await ben.sees(/number 1 on the waitlist/);

  await ada.page.reload();
  await ada.press('Leave');
  await ada.press('Leave event');

  await expect(ben.toast()).toContainText("You're in: a spot opened in Five-a-side");
  await ben.sees("You're in. See you there.");
  expect((await waiting.call(contract.events.get, { params: { id: event.id } })).myStatus).toBe('joined');
  await ben.press('Back');
  await ben.press('Inbox, 1 unread');
  await ben.sees("You're in: a spot opened in Five-a-side");
  await ben.press('Back');
  await expect(ben.control('Inbox')).toBeVisible();
});
