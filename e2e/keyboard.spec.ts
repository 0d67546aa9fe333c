import { contract } from '@fieldday/core';
import { sell } from '../apps/server/test/market';
import { expect, hostEvent, member, newEmail, PASSWORD, test, WIDE } from './people';

const MOST_TABS = 60;

/** Of the focus ring against what it is drawn on, as WCAG counts it. Without a ring it is 0. */
function ringContrast(element) {
  const { outlineStyle, outlineWidth, outlineColor } = getComputedStyle(element);
  if (outlineStyle === 'none' || Number.parseFloat(outlineWidth) < 2) return 0;
  let ground = element;
  while (getComputedStyle(ground).backgroundColor === 'rgba(0, 0, 0, 0)') ground = ground.parentElement;
  const [ring, beneath] = [outlineColor, getComputedStyle(ground).backgroundColor].map((color) => {
    const [red, green, blue] = color.match(/\d+/g).map((part) => ((part / 255 + 0.055) / 1.055) ** 2.4);
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(ring / beneath, beneath / ring);
}

/** A person without a mouse. */
function atKeyboard(person) {
  const { keyboard } = person.page;
  async function tabTo(target) {
    const isThere = () => target.first().evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < MOST_TABS && !(await isThere()); presses++) await keyboard.press('Tab');
    await expect(target.first()).toBeFocused();
    expect(await target.first().evaluate(ringContrast), 'the focus ring').toBeGreaterThanOrEqual(3);
  }
  return {
    ...person,
    keyboard,
    async press(name, role) {
      await tabTo(person.control(name, role));
      await keyboard.press(role ? 'Space' : 'Enter');
    },
    async type(label, text) {
      await tabTo(person.field(label));
      await keyboard.type(text);
    },
  };
}

test('by keyboard alone, a newcomer signs up and creates an event', async ({ browse }) => {
  const ada = atKeyboard(await browse(null, ''));
  await ada.press('Create an account');
  await ada.sees('Create your account');
  await ada.type('Email', newEmail());
  await ada.type('Password', `${PASSWORD}\n`);
  await ada.type('Name', 'Ada Example');
  await ada.press(/^Home city/);
  await ada.type('Search places', 'Nuuk');
  await ada.press(/^Nuuk, /);
  await expect(ada.control(/^Home city/)).toBeFocused();
  await ada.press("I'm 16 or older", 'checkbox');
  await ada.press('Next');
  await ada.press('Football', 'checkbox');
  await ada.press('Next');
  await ada.press('Open the map');

  await ada.press('Create event');
  await ada.type('Title', 'Midnight football');
  await ada.press(/^Place/);
  await ada.type('Search places', 'Nuuk');
  await ada.press(/^Nuuk, /);
  await ada.press('Create event');
  await ada.sees('1/10');
});

test('by keyboard alone, a member joins an event, writes in its chat, and posts', async ({ browse }) => {
  const host = await member('Hal Host');
  await hostEvent(host);
  const account = await member('Ada Example', host.home);
  const ada = atKeyboard(await browse(null, '', WIDE));
  await ada.type('Email', `${account.email}\n`);
  await expect(ada.field('Password')).toBeFocused();
  await ada.keyboard.type(`${PASSWORD}\n`);
  await ada.press(/^Five-a-side, /);
  await ada.press('Join');
  await ada.sees('2/10');

  await ada.press('Event chat');
  await ada.type('Message', 'The pitch: https://example.org/pitch\n');
  await expect(ada.control('https://example.org/pitch', 'link')).toHaveAttribute(
    'href',
    'https://example.org/pitch',
  );
  await ada.press('Chat options');
  await ada.keyboard.press('Escape');
  await expect(ada.control('Chat options')).toBeFocused();

  await ada.press('Feed', 'tab');
  await ada.press('Write a post');
  await ada.type('Your post', 'Good game');
  await ada.press('Post');
  await ada.press('Like', 'checkbox');
  await ada.sees('1 like');
  await expect
    .poll(async () => (await account.call(contract.feed.home)).items)
    .toMatchObject([{ text: 'Good game', likeCount: 1 }]);
});

test('by keyboard alone, in the dark, a member logs a run and buys a bike', async ({ browse }) => {
  const seller = await member('Hal Seller');
  await sell(seller, seller.home);
  const account = await member('Ada Example', seller.home);
  const ada = atKeyboard(await browse(account, 'activity', { colorScheme: 'dark' }));
  await ada.press('Add manually');
  await ada.press(/^Sport/);
  await ada.press('Running', 'checkbox');
  await ada.type('Duration, minutes', '25');
  await ada.type('Distance', '5');
  await ada.press('Save activity');
  await ada.sees(/^5 km · 25:00/);

  await ada.press('Market', 'tab');
  await ada.press(/^Road bike, /);
  await ada.press('Buy');
  await ada.press('Place order');
  await ada.press(/^Pay /);
  await ada.type('Test card', '4242 4242 4242 4242');
  await ada.press(/^Pay .* now$/);
  await ada.sees('Your handover code');
});
