import AxeBuilder from '@axe-core/playwright';
import { contract } from '@fieldday/core';
import { found, joinClub } from '../apps/server/test/clubs';
import { buy, sell } from '../apps/server/test/market';
import { expect, hostEvent, member, PASSWORD, test, WIDE } from './people';

for (const [name, options] of [
  ['on a phone, light', { colorScheme: 'light' }],
  ['on a wide screen, dark', { ...WIDE, colorScheme: 'dark' }],
]) {
  test(`each screen opens at its address without a serious accessibility fault, ${name}`, async ({
    browse,
  }) => {
    test.slow();
    const [host, player] = [await member('Hal Host'), await member('Ada Example')];
    const { id } = await hostEvent(host);
    await player.call(contract.events.join, { params: { id } });
    const post = await host.call(contract.feed.create, {
      body: { text: 'Good game', eventId: id, mood: 'Happy' },
    });
    const thread = await host.call(contract.chat.openForEvent, { params: { id } });
    await player.call(contract.chat.send, { params: { id: thread.id }, body: { text: 'Hello' } });
    const club = await found(host, { lat: -host.home.lat, lng: host.home.lng });
    await joinClub(player, club);
    const session = await hostEvent(host, { title: 'Club night', clubId: club.id });
    await host.call(contract.feed.create, {
      body: { text: 'When?', clubId: club.id, poll: { options: ['Now', 'Later'] } },
    });
    const listing = await sell(player, host.home);
    const bought = await buy(host, await sell(player));
    const person = await browse(null, '', options);
    const faults = [];
    async function check(path, text) {
      await person.go(path);
      await person.sees(text);
      const { violations } = await new AxeBuilder({ page: person.page }).analyze();
      for (const { id: rule, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          faults.push(`${path}: ${rule} ${nodes[0].html.slice(0, 200)}`);
      }
    }

    await check('sign-up', 'Create your account');
    await check('sign-in', 'Forgot password?');
    await person.signIn(host);
    await person.sees('Five-a-side');
    const screens = {
      map: 'Five-a-side',
      feed: 'Good game',
      'posts/new': 'Add photos',
      [`posts/${post.id}`]: 'No comments yet',
      [`chats/${thread.id}`]: 'Hello',
      'settings/preferences': 'Theme',
      profile: 'Five-a-side',
      market: 'Road bike',
      'listings/new': 'Publish listing',
      [`listings/${listing.id}`]: 'Message seller',
      [`orders/${bought.id}`]: 'Your handover code',
      'events/new': 'Who can find it',
      [`events/${id}`]: '2/10',
      [`events/${id}/players`]: 'Ada Example',
      'my-events': 'Hosting',
      inbox: 'Ada Example joined Five-a-side',
      [`people/${player.id}`]: 'Ada Example',
      'settings/profile': 'Home city',
      'settings/devices': 'This device',
      [`clubs/${club.id}`]: 'When?',
      [`clubs/${club.id}?tab=calendar&view=week`]: 'New session',
      [`clubs/${club.id}?tab=members`]: 'Ada Example',
      [`events/${session.id}/register`]: 'Ada Example',
      plans: 'Restore purchases',
      'no/such/screen': 'Nothing is at this address',
    };
    for (const [path, text] of Object.entries(screens)) await check(path, text);
    expect(faults).toEqual([]);
  });
}

test('an event can be found and joined by keyboard alone', async ({ browse }) => {
  const host = await member('Hal Host');
  await hostEvent(host);
  const account = await member('Ada Example', host.home);
  const ada = await browse(null, '', WIDE);
  const { keyboard } = ada.page;
  async function tabTo(target) {
    await target.waitFor();
    for (
      let presses = 0;
      presses < 40 && !(await target.evaluate((element) => element === document.activeElement));
      presses++
    )
      await keyboard.press('Tab');
    await expect(target).toBeFocused();
  }

  await tabTo(ada.field('Email'));
  await keyboard.type(`${account.email}\n`);
  await expect(ada.field('Password')).toBeFocused();
  await keyboard.type(`${PASSWORD}\n`);
  await tabTo(ada.control(/^Five-a-side, /));
  await keyboard.press('Enter');
  await tabTo(ada.control('Join'));
  await keyboard.press('Space');
  await ada.sees('2/10');
});
