import { contract } from '@fieldday/core';
import { gpx, importFile, northward, zipOf } from '../../../server/test/tracks';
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
  Feed: 'Good game',
  FindPeople: 'People to follow',
  Followers: 'Hal Host',
  Following: 'Hal Host',
  FollowRequests: 'No requests are waiting.',
  NewPost: 'Add photos',
  Post: 'Well played',
  EditPost: 'Save changes',
  Likers: 'Ada Example',
  Chats: 'Hello Hal',
  Thread: 'Hello Hal',
  Moderation: 'This is for moderators.',
  Preferences: 'Followers only',
  NotificationSettings: 'Comments and mentions',
  Outbox: 'Everything is sent',
  Legal: 'How to behave',
  Activity: 'Round the lake',
  NewActivity: 'How hard was it?',
  ActivityDetail: 'Time in heart-rate zones',
  EditActivity: 'Save activity',
  PostActivity: 'Splits',
  Duplicates: 'Nothing is doubled',
  Import: 'export.zip',
  ImportResults: 'run.gpx',
  Record: 'Record my route with GPS',
  FinishRecording: 'Nothing to save',
  Gear: 'No gear yet',
  NewSession: 'At a set time',
  Session: 'Mark done',
  EditSession: 'Save changes',
  TrainingSettings: 'Add a zone',
  Market: 'Nothing for sale here',
  Profile: 'Five-a-side',
  NewEvent: 'Who can find it',
  Event: '2/2',
  EditEvent: 'Save changes',
  EventPlayers: 'Ada Example',
  EventDates: 'Hosting',
  MyEvents: 'Hosting',
  Inbox: 'Ada Example joined Five-a-side',
  Person: 'Following',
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
  await member('Ben Suggested');
  for (const [one, other] of [
    [host, player],
    [player, host],
  ])
    await one.call(contract.follows.follow, { params: { id: other.id } });
  const body = zipOf({ 'run.gpx': gpx('2026-05-01T07:00:00Z', [northward({ heartRate: 150 })]) });
  const [run] = (await importFile(host, body)).items;
  const archive = await host.call(contract.imports.archive, { query: { filename: 'export.zip' }, body });
  const session = await host.call(contract.plan.create, {
    body: { title: 'Hills', date: new Date().toISOString() },
  });
  const post = await host.call(contract.feed.create, {
    body: { text: 'Good game', eventId: id, activityId: run.id, showRoute: true },
  });
  await player.call(contract.feed.like, { params: { id: post.id } });
  await player.call(contract.feed.comment, { params: { id: post.id }, body: { text: 'Well played' } });
  const thread = await player.call(contract.chat.openDirect, { body: { userId: host.id } });
  await player.call(contract.chat.send, { params: { id: thread.id }, body: { text: 'Hello Hal' } });
  Object.assign(world, {
    member: host,
    newcomer: await account(),
    token: url.split('/').at(-1),
    ids: {
      events: id,
      people: player.id,
      posts: post.id,
      chats: thread.id,
      activities: run.id,
      import: archive.id,
      plan: session.id,
    },
  });
});

test.each(Object.entries({ ...Tabs.screens, ...pushed }))('%s opens from its link', async (name, address) => {
  const path = address
    .replace(':page', 'terms')
    .replace(':token', world.token)
    .replace(':id', world.ids[address.match(/([\w-]+)\/:id/)?.[1]]);
  launch(world[SCREENS[name]?.for ?? 'member'], path);
  await sees(CONTENT[name] ?? `an entry for ${name} in this test`);
});

test.each([
  ['plan', 'Hills'],
  ['analysis', 'Records · Running'],
])('the %s view of Activity opens from its link', async (view, content) => {
  launch(world.member, `activity?view=${view}`);
  await sees(content);
});
