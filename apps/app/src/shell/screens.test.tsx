import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { furnish, pathOf, visitsOf } from '../../../../e2e/every-screen';
import { account, hostEvent, launch, member, sees } from '../../test/launch';
import { ADDRESSES } from './routes';
import { SCREENS } from './screens';

const world = {};

beforeAll(async () => {
  Object.assign(world, await furnish({ account, member, hostEvent }));
});

test('every screen has an address', () => {
  expect(Object.keys(ADDRESSES.screens).sort()).toEqual(Object.keys(SCREENS).sort());
});

test.each(visitsOf(ADDRESSES))('$address opens from its link', async ({ address, visitor, content }) => {
  launch(world[visitor], pathOf(address, world));
  await sees(content);
});

test('a programme can be bought on Android, and on iOS offers only a message to its seller', async () => {
  launch(world.player, `listings/${world.forSale.id}`);
  await sees('Message seller');
  expect(screen.queryAllByRole('button', { name: 'Buy' })).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});
