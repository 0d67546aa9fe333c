import { contract } from '@fieldday/core';
import { account, hostEvent, launch, member, sees } from '../../test/launch';
import { ADDRESSES } from './routes';
import { SCREENS } from './screens';

/** Something that each screen shows only once it has its content. */
const CONTENT = {
  SignIn: 'Forgot password?',
  SignUp: 'Create your account',
  ForgotPassword: 'Send link',
  ResetPassword: 'Set a new password',
  VerifyEmail: 'Verify your address',
  SharedEvent: 'Sign up to join',
  NotFound: 'Nothing is at this address',
  Onboarding: 'Who are you?',
  Map: '1 event within 25 km',
  Feed: 'No posts here',
  Activity: 'No training here',
  Market: 'Nothing for sale here',
  Profile: 'Five-a-side',
  NewEvent: 'Who can find it',
  Event: '2/2',
  EditEvent: 'Save changes',
  EventPlayers: 'Ada Example',
  EventDates: 'Hosting',
  MyEvents: 'Hosting',
  Inbox: 'Ada Example joined Five-a-side',
  Person: 'Block this person',
  Settings: 'Signed-in devices',
  EditProfile: 'Your sports',
  ChangePassword: 'Current password',
  Devices: 'This device',
  Blocked: "You've blocked nobody",
  YourData: 'Download my data',
  About: /GeoNames/,
};

const { Tabs, ...pushed } = ADDRESSES.screens;
const world = {};

beforeAll(async () => {
  const [host, player] = [await member('Hal Host'), await member('Ada Example')];
  const { id } = await hostEvent(host);
  await player.call(contract.events.join, { params: { id } });
  const { url } = await host.call(contract.events.shareLink, { params: { id } });
  Object.assign(world, {
    member: host,
    newcomer: await account(),
    token: url.split('/').at(-1),
    ids: { events: id, people: player.id },
  });
});

test.each(Object.entries({ ...Tabs.screens, ...pushed }))('%s opens from its link', async (name, address) => {
  const path = address.replace(':token', world.token).replace(':id', world.ids[address.split('/')[0]]);
  launch(world[SCREENS[name]?.for ?? 'member'], path);
  await sees(CONTENT[name] ?? `an entry for ${name} in this test`);
});
