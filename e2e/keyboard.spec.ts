import { contract } from '@fieldday/core';
import { expect, hostEvent, member, newEmail, PASSWORD, test, WIDE } from './people';

const MOST_TABS = 60;

/** A person without a mouse. */
function atKeyboard(person) {
  const { keyboard } = person.page;
  async function tabTo(target) {
    const isThere = () => target.first().evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < MOST_TABS && !(await isThere()); presses++) await keyboard.press('Tab');
    await expect(target.first()).toBeFocused();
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
