import { execFileSync } from 'node:child_process';
import { contract } from '@fieldday/core';
import { expect, mailedLink, member, test, WIDE } from './people';
import { photos } from './photos';

const { feed, follows, auth, moderation } = contract;

test('an empty feed leads to people; a private one approves, and then their posts can be liked and discussed', async ({
  browse,
}) => {
  const [author, fan] = [await member('Quentin Privé'), await member('Xenia Fan')];
  await author.call(feed.create, { body: { text: 'For friends only' } });
  const quentin = await browse(author, 'settings/preferences');
  await quentin.press('Followers only', 'radio');
  await expect.poll(async () => (await author.call(contract.people.me)).profile.isPrivate).toBe(true);

  const xenia = await browse(fan, 'feed');
  await xenia.sees('People to follow');
  await xenia.press('Search for people');
  await xenia.fill({ 'Search people': 'quentin prive' });
  await xenia.press('Quentin Privé');
  await xenia.sees('This profile is private');
  await xenia.press('Follow');
  await xenia.sees('Requested');
  await quentin.press('View');
  await quentin.press('Approve');

  await xenia.sees('For friends only');
  await xenia.press('Like', 'checkbox');
  await xenia.sees('1 like');
  await xenia.press('Comment');
  await xenia.fill({ 'Add a comment': 'Well done @quentin p' });
  await xenia.press('Mention Quentin Privé');
  await xenia.press('Send');
  await expect(xenia.control('@Quentin Privé', 'link')).toBeVisible();
  await xenia.press('Comment options');
  await xenia.press('Edit comment');
  await xenia.fill({ 'Add a comment': 'Very well done' });
  await xenia.press('Send');
  await xenia.sees('Very well done');

  await quentin.go('inbox');
  await quentin.press(/Xenia Fan commented on your post/);
  await quentin.sees('Very well done');
  await quentin.press('Post options');
  await quentin.press('Edit post');
  await quentin.fill({ 'Your post': 'For close friends' });
  await quentin.press('Save changes');
  await quentin.sees('For close friends');
  await quentin.press('Post options');
  await quentin.press('Delete post');
  await quentin.press('Yes, delete it');
  await expect.poll(async () => (await fan.call(feed.home)).items).toEqual([]);
});

test('an upload is retried three times, and the draft outlives the failure and a reload', async ({
  browse,
}) => {
  const ada = await browse(await member('Ada Example'), 'posts/new');
  let attempts = 0;
  await ada.page.route('**/media/*/*', (route) =>
    route.request().method() === 'PUT' && ++attempts <= 4 ? route.abort() : route.fallback(),
  );
  await ada.fill({ 'Your post': 'Worth keeping' });
  await ada.choose('Add photos', (await photos())[2]);
  await ada.sees(/Your draft is kept/);
  expect(attempts).toBe(4);

  await ada.press('Retry');
  await expect(ada.page.locator('img[src*="size=thumb"]')).toBeVisible();
  await ada.page.reload();
  await expect(ada.field('Your post')).toHaveValue('Worth keeping');
  await ada.press('Post');
  await expect(ada.control('Photo 1 of 1')).toBeVisible();
  await ada.press('Write a post');
  await expect(ada.field('Your post')).toHaveValue('');
});

test('a video is posted and plays, and the feed can be read offline', async ({ browse }) => {
  const ada = await browse(await member('Ada Example'), 'posts/new');
  const uploaded = ada.page.waitForResponse((response) => response.request().method() === 'PUT');
  await ada.fill({ 'Your post': 'Watch this' });
  await ada.choose('Add a video', 'apps/server/test/files/clip.webm');
  await uploaded;
  await expect(ada.page.getByRole('progressbar')).toHaveCount(0);
  await ada.press('Post');
  const video = ada.page.locator('video');
  await video.evaluate((player) => Object.assign(player, { muted: true }).play());
  await expect(video).toHaveJSProperty('ended', true);

  await ada.kept('Watch this');
  await ada.page.evaluate(() => navigator.serviceWorker.ready);
  await ada.page.context().setOffline(true);
  await ada.page.reload();
  await ada.sees("Can't reach Fieldday. You're still signed in.");
  await ada.sees('Watch this');
  await ada.press('Map', 'tab');
  await ada.sees("You're offline");
});

test('a moderator named by the operator removes a reported post, and its author is told', async ({
  browse,
}) => {
  const [account, author, reporter] = await Promise.all(
    ['Mo Derator', 'Ada Author', 'Ben Example'].map((name) => member(name)),
  );
  await account.call(auth.verifyEmail, {
    body: { token: (await mailedLink(account.email, 'verify-email')).split('/').at(-1) },
  });
  execFileSync(process.execPath, ['bin/fieldday.mjs', 'moderator', 'add', account.email], {
    env: { DATA_DIR: process.env.E2E_DATA_DIR },
  });
  const { id: targetId } = await author.call(feed.create, { body: { text: 'Cheap boots, click here' } });
  await reporter.call(moderation.report, { body: { targetType: 'post', targetId, reason: 'Spam' } });

  const mo = await browse(account, 'settings', WIDE);
  await mo.press('Moderation');
  const report = mo.page.getByRole('article').filter({ hasText: 'Cheap boots' });
  await report.getByLabel('Note to the author').fill('No adverts');
  await report.getByRole('button', { name: 'Remove' }).click();
  await mo.press('Yes, remove');
  await expect(report).toHaveCount(0);
  await mo.press('Record', 'tab');
  await expect(report).toContainText(/Mo Derator.*Removed.*No adverts/);

  const ada = await browse(author, 'inbox');
  await ada.press(/A moderator removed your post.*No adverts/);
  await ada.sees('How to behave');
});

test('the theme, units and muted notifications are kept with the account', async ({ browse }) => {
  const account = await member('Ada Example');
  const ada = await browse(account, 'settings/preferences');
  await ada.press('Dark', 'radio');
  await ada.press('Miles', 'radio');
  await expect(ada.page.getByRole('main').filter({ visible: true })).toHaveCSS(
    'background-color',
    'rgb(11, 15, 23)',
  );
  await ada.press('Back');
  await ada.sees('0 events within 16 mi');

  await ada.go('settings/notifications');
  await ada.press('Followers', 'checkbox');
  await expect
    .poll(async () => (await account.call(contract.people.me)).profile)
    .toMatchObject({ theme: 'dark', units: 'imperial', mutedTopics: ['follows'] });
  await ada.press('Back');
  await (await member('Ben Example')).call(follows.follow, { params: { id: account.id } });
  await expect(ada.control('Inbox, 1 unread')).toBeVisible();
  await expect(ada.toast()).toBeEmpty();
});
