import { contract } from '@fieldday/core';
import { wish } from '../apps/server/test/wishes';
import { expect, hostEvent, member, test } from './people';

test('on an empty map Ada wishes for squash; Ben wishes too, hosts the proposal, and Ada joins', async ({
  browse,
}) => {
  const first = await member('Ada Example');
  const second = await member('Ben Example', first.home);
  await first.call(contract.places.saveVenue, {
    body: { name: 'The glass court', ...first.home, sports: ['squash'] },
  });
  const ada = await browse(first);
  await ada.sees('No games here yet');
  await ada.press('Make a wish');
  await ada.press(/^Sport: /);
  await ada.press(/^More/);
  await ada.press('Squash', 'checkbox');
  await ada.press('Make the wish');
  await ada.sees('Squash, any level');
  await ada.sees(/^None yet/);

  const ben = await browse(second);
  await ben.press(/^1 person wishes for a game\s*Squash/);
  await ben.sees('Squash: 1 person');
  await wish(second, { sport: 'squash', ...second.home });
  await expect(ben.toast()).toContainText('Enough people want squash');
  await ben.press('View');
  await ben.sees('The glass court · Any level');
  await ben.press("I'll host");
  await ben.press('Every week, 12 times', 'checkbox');
  await ben.press('Invite the others');

  await expect(ada.control('Games that fit', 'group')).toContainText('Squash game');
  await ada.press('Open the game');
  await ada.sees(/^It needs 1 more player/);
  await ada.press('Join');
  await ada.sees(/^It has the 2 that it needs/);
});

test('Hal sets a minimum, is short, taps once, and Ada is asked and told why', async ({ browse }) => {
  const host = await member('Hal Host');
  const player = await member('Ada Example', host.home);
  const { id } = await hostEvent(host);
  await wish(player, { sport: 'football', ...host.home });
  const [hal, ada] = [await browse(host, `events/${id}/edit`), await browse(player, 'inbox')];
  await hal.fill({ 'Minimum (optional)': '2' });
  await hal.press('Save changes');
  await hal.go(`events/${id}`);
  await hal.press('Fill the gap');
  await hal.sees(/^Asked so far: 1 by their wishes/);

  await ada.press(/^Five-a-side needs players.*It fits your wish/);
  await ada.press('Join');
  await hal.sees(/^It has the 2 that it needs/);
});
