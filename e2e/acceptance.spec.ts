import { contract } from '@fieldday/core';
import { expect, hostEvent, member, test } from './people';
import { photos } from './photos';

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

test('Acceptance check 10, feed post: followers see three photos and a mood at the top, until three people report it', async ({
  browse,
}) => {
  const [author, follower, ...others] = await Promise.all(
    ['Ada Author', 'Ben Follower', 'Cy Example', 'Di Example'].map((name) => member(name)),
  );
  await follower.call(contract.follows.follow, { params: { id: author.id } });
  await follower.call(contract.feed.create, { body: { text: 'An earlier post' } });

  const ada = await browse(author, 'feed');
  await ada.press('Write a post');
  await ada.fill({ 'Your post': 'Match day' });
  await ada.choose('Add photos', await photos());
  await ada.press('Proud', 'checkbox');
  await expect(ada.page.locator('img[src*="size=thumb"]')).toHaveCount(3);
  await ada.press('Post');
  await ada.sees('1/3');

  const ben = await browse(follower, 'feed');
  const top = ben.page.getByRole('article').first();
  await expect(top).toContainText(/Ada Author.*Proud.*Match day.*1\/3/);
  await expect(top.locator('img[src*="size=full"]').first()).toHaveJSProperty('naturalWidth', 2048);
  await ben.press('Next photo');
  await ben.press('Photo 2 of 3');
  await expect(ben.page.getByRole('dialog')).toContainText('2/3');
  await ben.press('Close');

  const [{ id: targetId }] = (await author.call(contract.feed.home)).items;
  for (const other of others)
    await other.call(contract.moderation.report, { body: { targetType: 'post', targetId, reason: 'Spam' } });
  await top.getByRole('button', { name: 'Post options' }).click();
  await ben.press('Report post');
  await ben.press('Send report');
  await expect(ben.page.getByRole('article')).toHaveText([/An earlier post/]);
  await ada.sees(/Only you can see it until a moderator decides/);
});
