import { contract } from '@fieldday/core';
import { BERLIN } from '../berlin';
import { addSession, addTeam, changeEntry, entryOf, found, joinClub } from '../clubs';
import { assign, exerciseId, link, logWorkout, subscribe, trainingOf } from '../coaching';
import { create, join } from '../events';
import { buy, sell } from '../market';
import { uploadPhoto } from '../photos';
import { block, comment, direct, eventThread, post, say } from '../social';
import { activitiesOf, gpx, logRun, zipOf } from '../tracks';
import { wish } from '../wishes';

/** Stands in every private record, so that a leak shows in any reply. */
export const SECRET = 'Hushhush';

const { coaching, followUps, clubs } = contract;
const DIET = { title: SECRET, targets: {}, meals: [] };

async function outsidersOf(world, { holder, client, club, team }) {
  const [stranger, blocked, formerCoach, removedMember] = await world.members('Stan', 'Bea', 'Fred', 'Remy');
  // With both plans, a refusal is never just about paying.
  for (const person of [stranger, blocked, formerCoach, removedMember])
    for (const plan of ['pro', 'club']) await subscribe(person, plan);
  await block(holder, blocked);
  for (const person of [holder, client]) {
    await link(formerCoach, person);
    await person.call(coaching.leaveCoach);
  }
  await joinClub(removedMember, club);
  const entry = await entryOf(holder, club, 'Remy');
  await changeEntry(holder, entry, { role: 'staff', teamIds: [team.id] });
  await removedMember.call(clubs.teamChat, { params: { id: team.id } });
  await holder.call(clubs.deleteMember, { params: { id: entry.id } });
  return { stranger, blocked, formerCoach, removedMember };
}

/** A coach, club owner and seller with one record of every kind, her client, and four who should not get in. */
export async function stageScene(world) {
  const [holder, client] = await world.members('Olga', 'Cara');
  const make = (route, body, id) => holder.call(route, { params: { id }, body });
  await subscribe(holder);
  const club = await found(holder);
  const team = await addTeam(holder, club, 'Firsts');
  const outsiders = await outsidersOf(world, { holder, client, club, team });

  await link(holder, client);
  await joinClub(client, club);
  const entry = await entryOf(holder, club, 'Cara');
  await changeEntry(holder, entry, { teamIds: [team.id] });
  await make(clubs.addMember, { name: SECRET }, club.id);
  const [game, session] = [
    await create(world, holder, { minimum: 4 }),
    await addSession(world, holder, club, { title: SECRET }),
  ];
  for (const event of [game, session]) await join(client, event);
  const poll = { options: ['Yes', 'No'] };
  const [openPost, clubPost] = [
    await post(holder, {
      activityId: (await logRun(holder, world.inHours(-20), 5000, { notes: SECRET })).id,
    }),
    await post(holder, { text: SECRET, clubId: club.id, poll }),
  ];
  const threads = [
    await direct(holder, client),
    await eventThread(holder, game),
    await make(clubs.teamChat, undefined, team.id),
  ];
  for (const thread of threads) await say(holder, thread, SECRET);

  await logRun(client, world.inHours(-30), 5000, { title: SECRET });
  await assign(holder, client, '2027-03-03', { title: SECRET });
  await holder.call(contract.imports.archive, {
    body: zipOf({ 'a.gpx': gpx(world.inHours(-90), undefined, { name: SECRET }) }),
  });
  await world.jobsDone();
  const workout = await logWorkout(holder, world.inHours(-5), [{ reps: 5, loadKg: 60 }], { title: SECRET });
  const training = await make(contract.library.addTraining, { ...(await trainingOf(holder)), title: SECRET });
  const weeks = [{ days: [[training.id], [], [], [], [], [], []] }];
  const listing = await sell(holder, { shipping: false });
  const enquiry = await client.call(contract.listings.enquire, { params: { id: listing.id } });
  await say(client, { id: enquiry.threadId }, SECRET);
  for (const person of [holder, client]) await wish(person, { sport: 'squash' });
  await world.jobsDone();
  await make(contract.analysis.addZone, { name: SECRET, ...BERLIN, radiusM: 500 });
  await make(followUps.setDiet, DIET, client.id);
  await make(coaching.saveProfile, { headline: 'Coach', sports: ['running'], ...BERLIN, placeName: 'Town' });
  await make(coaching.invite, {});
  const first = async (route) => (await holder.call(route)).items[0];

  // By the words before `:id` in an address. Anyone may see what is in `open`.
  const open = {
    users: holder,
    events: game,
    clubs: club,
    posts: openPost,
    listings: listing,
    venues: await make(contract.places.saveVenue, { name: 'The Cage', ...BERLIN }),
  };
  const closed = {
    events: [session],
    posts: [clubPost],
    'club-posts': [clubPost],
    comments: [await comment(holder, clubPost, { text: SECRET })],
    threads,
    teams: [team],
    'club-members': [entry],
    fees: [
      await make(
        contract.fees.create,
        { title: SECRET, amountCents: 500, currency: 'EUR', dueDate: '2027-04-01' },
        club.id,
      ),
    ],
    activities: [workout, (await activitiesOf(holder)).at(-1)],
    'activity-imports': [await first(contract.imports.list)],
    goals: [
      await make(contract.goals.create, {
        title: SECRET,
        metric: 'distance',
        target: 100_000,
        dueDate: '2027-06-01',
      }),
    ],
    gear: [await make(contract.gear.create, { kind: 'shoes', name: SECRET })],
    'scheduled-sessions': [await make(contract.plan.create, { title: SECRET, date: '2027-03-01' })],
    exercises: [await make(contract.library.addExercise, { name: SECRET })],
    'analysis/exercises': [{ id: await exerciseId(holder) }],
    trainings: [training],
    programmes: [await make(contract.programmes.create, { title: SECRET, weeks })],
    'coaching/invites': [await first(coaching.invites)],
    'coaching/clients': [client],
    'coaching/notes': [await make(coaching.addNote, { text: SECRET }, client.id)],
    'coaching/diets': [await make(followUps.saveDietTemplate, DIET)],
    'coaching/tasks': [await make(followUps.addTask, { title: SECRET, weekdays: [1] }, client.id)],
    'check-ins': [await client.call(followUps.checkIn, { body: { feeling: 3, note: SECRET } })],
    enquiries: [enquiry],
    orders: [await buy(client, await sell(holder))],
    wishes: [await first(contract.wishes.list)],
    proposals: [await first(contract.wishes.proposals)],
    'me/sessions': [await first(contract.auth.sessions)],
    'me/followers': [client],
    'me/privacy-zones': (await holder.call(contract.analysis.settings)).privacyZones,
    'me/calendar-feeds': [await make(contract.calendars.makeFeed, {})],
    'me/saved-searches': [await make(contract.listings.saveSearch, { q: SECRET })],
    'moderation/suspensions': [holder],
  };
  closed['me/ticks'] = closed['coaching/tasks'];
  const { key } = await uploadPhoto(holder);
  const idOf = (name) => closed[name][0].id;

  /** What a request may refer to besides its address. None of it is an outsider's. */
  const references = {
    userId: client.id,
    userIds: [client.id],
    memberId: entry.id,
    clubId: club.id,
    teamId: team.id,
    teamIds: [team.id],
    eventId: session.id,
    activityId: workout.id,
    gearId: idOf('gear'),
    trainingId: training.id,
    programmeId: idOf('programmes'),
    scheduledSessionId: idOf('scheduled-sessions'),
    ...Object.fromEntries(['avatarKey', 'logoKey', 'imageKey'].map((name) => [name, key])),
    ...Object.fromEntries(['photoKeys', 'mediaKeys'].map((name) => [name, [key]])),
  };
  /** For required fields whose schema alone does not lead to a valid value. */
  const values = {
    ...references,
    ...BERLIN,
    listingId: listing.id,
    targetId: clubPost.id,
    targetType: 'post',
    exerciseId: await exerciseId(holder),
    weeks,
    meals: [],
    email: 'nobody@example.org',
    password: 'a long and wrong password',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    pushToken: 'ExpoPushToken[a]',
    startsAt: world.inHours(48),
    endsAt: world.inHours(49),
    startedAt: world.inHours(-50),
    from: '2027-02-01',
    to: '2027-04-01',
    dueDate: '2027-06-01',
  };
  return { holder, client, outsiders, open, closed, references, values };
}
