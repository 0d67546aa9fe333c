import { addDays, contract } from '@fieldday/core';
import { found, joinClub } from '../apps/server/test/clubs';
import { buildTraining, link, logWorkout, subscribe } from '../apps/server/test/coaching';
import { buy, sell } from '../apps/server/test/market';
import { gpx, importFile, northward, zipOf } from '../apps/server/test/tracks';
import { wish } from '../apps/server/test/wishes';

// The phones' tests make these visits too.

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
  Map: '2 results within 25 km',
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
  Market: 'Road bike',
  Wishes: 'Padel, any level',
  NewWish: 'Make the wish',
  EditWish: 'Save and renew',
  Demand: 'Rugby: 1 person',
  Listing: 'Message seller',
  NewListing: 'Publish listing',
  EditListing: 'Save changes',
  Checkout: 'Place order',
  Saved: 'No favourites yet',
  Shop: 'Road bike',
  Order: 'Your handover code',
  Purchases: 'Skates',
  Sales: 'No sales yet',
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
  TwoStep: 'A second lock on your account',
  Devices: 'This device',
  Blocked: "You've blocked nobody",
  YourData: 'Download my data',
  About: /GeoNames/,
  Workout: 'Log your sets',
  FinishWorkout: 'Save activity',
  CorrectSets: 'Save the ticked sets',
  ExerciseHistory: 'Latest workouts',
  CoachInvite: 'Six letters and digits, from your coach.',
  CheckIns: 'No check-ins yet',
  NewCheckIn: 'How was your week?',
  Coach: 'Ada Example',
  Client: 'Nothing was due yet',
  CoachProfile: 'Publish profile',
  NewTraining: 'Save training',
  EditTraining: 'Barbell squat',
  NewProgramme: 'Week 1',
  EditProgramme: 'Legs',
  Diet: 'Daily targets',
  Paywall: 'Restore purchases',
  Clubs: 'Example Rovers',
  NewClub: 'Create club',
  Club: 'Which night?',
  EditClub: 'Save changes',
  ClubPage: 'Example Rovers',
  Replies: /^Unanswered/,
  Register: 'Every mark is saved',
  RosterImport: 'Check it first',
  CalendarFeeds: 'My whole schedule',
  Fixtures: 'A season in one go',
  MailedReply: 'Not available',
};

/** The same for a screen's other tabs. */
const VIEWS = {
  'activity?view=today': 'Log a workout',
  'activity?view=plan': 'Hills',
  'activity?view=analysis': 'Records · Running',
  'coach/clients/:id?tab=diet': 'No diet yet',
  'coach/clients/:id?tab=goals': 'Tasks and habits',
  'coach/clients/:id?tab=performance': 'Fitness and form',
  'coach/clients/:id?tab=notes': 'No notes yet',
  'coach/clients/:id?tab=chat': 'Hello Hal',
  'clubs/:id?tab=calendar&view=agenda': 'Club night',
  'clubs/:id?tab=calendar&view=week': /^Wed/,
  'clubs/:id?tab=calendar&view=month': 'New session',
  'clubs/:id?tab=members': 'Ada Example',
  'clubs/:id?tab=fees': 'No fees',
  'clubs/:id?tab=teams': 'No teams yet',
  'clubs/:id?tab=attendance': 'No register taken yet',
};

const VISITORS = {
  SignIn: 'guest',
  SignUp: 'guest',
  ForgotPassword: 'guest',
  SharedEvent: 'guest',
  Onboarding: 'newcomer',
};

/** One for each address of the app. A screen without an entry above fails its visit. */
export const visitsOf = ({ screens: { Tabs, ...pushed } }) => [
  ...Object.entries({ ...Tabs.screens, ...pushed }).map(([name, address]) => ({
    address,
    visitor: VISITORS[name] ?? 'member',
    content: CONTENT[name] ?? `an entry for ${name} in e2e/every-screen.ts`,
  })),
  ...Object.entries(VIEWS).map(([address, content]) => ({ address, visitor: 'member', content })),
];

export const pathOf = (address, world) =>
  address
    .replace(':page', 'terms')
    .replace('/:code?', '')
    .replace('/:token?', '')
    .replace(/:id(?=\/(replies|register))/, world.sessionId)
    .replace(':token', world.token)
    .replace(':id', world.ids[address.match(/([\w-]+)\/:id/)?.[1]]);

/** Makes, through the API, something for every screen to show. */
export async function furnish({ account, member, hostEvent }) {
  const [host, player] = [await member('Hal Host'), await member('Ada Example')];
  const { id } = await hostEvent(host, { capacity: 2 });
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
  // The plan folds a past day away, and midnight may pass before it is visited.
  await host.call(contract.plan.create, { body: { title: 'Hills', date: addDays(session.day, 1) } });
  const post = await host.call(contract.feed.create, {
    body: { text: 'Good game', eventId: id, activityId: run.id, showRoute: true },
  });
  await player.call(contract.feed.like, { params: { id: post.id } });
  await player.call(contract.feed.comment, { params: { id: post.id }, body: { text: 'Well played' } });
  const thread = await player.call(contract.chat.openDirect, { body: { userId: host.id } });
  await player.call(contract.chat.send, { params: { id: thread.id }, body: { text: 'Hello Hal' } });
  await subscribe(host);
  await link(host, player);
  const training = await buildTraining(host);
  const weeks = [{ days: [[training.id], [], [], [], [], [], []] }];
  const programme = await host.call(contract.programmes.create, { body: { title: 'Base', weeks } });
  await logWorkout(host, '2026-04-01T07:00:00Z', [{ reps: 5, loadKg: 60 }]);
  const club = await found(host, { lat: -48.1, lng: 11.6 });
  await joinClub(player, club);
  const clubNight = await hostEvent(host, { title: 'Club night', clubId: club.id, visibility: 'club' });
  await host.call(contract.feed.create, {
    body: { text: 'Which night?', clubId: club.id, poll: { options: ['Monday', 'Friday'] } },
  });
  await wish(player, { ...host.home, sport: 'rugby' });
  const listing = await sell(player, host.home);
  const bought = await buy(host, await sell(player, { title: 'Skates' }));
  const forSale = await sell(host, { title: 'Base programme', kind: 'program', programmeId: programme.id });
  return {
    player,
    forSale,
    sessionId: clubNight.id,
    member: host,
    newcomer: await account(),
    token: url.split('/').at(-1),
    ids: {
      events: id,
      listings: listing.id,
      wishes: (await wish(host, host.home)).id,
      orders: bought.id,
      clubs: club.id,
      c: club.id,
      people: player.id,
      posts: post.id,
      chats: thread.id,
      activities: run.id,
      import: archive.id,
      plan: session.id,
      clients: player.id,
      trainings: training.id,
      programmes: programme.id,
      exercises: training.items[0].exerciseId,
    },
  };
}
