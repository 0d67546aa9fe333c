import { contract, HOUR_MS } from '@fieldday/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  addSession,
  addTeam,
  changeEntry,
  clubOfTwo,
  enrol,
  entryOf,
  found,
  joinClub,
  mailedToken,
  reply,
  verify,
} from '../../../../test/clubs';
import { cancel, create, edit, inbox, join, near, show } from '../../../../test/events';
import { refusal, setUpWorld } from '../../../../test/world';
import { chaseReplies } from './replies';

const { clubSessions } = contract;
const world = setUpWorld();
const season = { from: '2027-03-01', to: '2027-06-01' };
const kinds = async (person) => (await inbox(person)).map(({ kind }) => kind);
const answers = async (person, { id }) => (await person.call(clubSessions.answers, { params: { id } })).items;
const mark = (staff, { id }, marks, takenAt?) =>
  staff.call(clubSessions.takeRegister, {
    params: { id },
    body: { marks: marks.map(([entry, present]) => ({ memberId: entry.id, present })), takenAt },
  });

test('a session is for members until published; then its pin has the club, and tasters join', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const taster = await world.member('Tom');
  const session = await addSession(world, owner, club);
  expect(session).toMatchObject({
    visibility: 'club',
    joinedCount: 0,
    myStatus: null,
    session: { canManage: true },
  });
  expect((await near(taster)).items).toEqual([]);
  await edit(owner, session, { visibility: 'public' });
  expect(await kinds(member)).toEqual(['session_published', 'session_added']);
  expect((await near(taster)).items).toMatchObject([
    { club: { id: club.id, name: club.name, logoUrl: null } },
  ]);
  await join(taster, session);
  await join(member, session);
  expect(await kinds(owner)).toEqual(['event_joined']);
  expect((await answers(owner, session)).map(({ name, kind, reply }) => [name, kind, reply])).toEqual([
    ['Ana', 'member', 'going'],
    ['Max', 'member', 'unanswered'],
    ['Tom', 'taster', 'going'],
  ]);
  await edit(owner, session, { visibility: 'club' });
  expect((await show(taster, session)).myStatus).toBe('joined');
  await cancel(owner, session);
  for (const person of [taster, member]) expect((await kinds(person))[0]).toBe('event_cancelled');
});

test("another club's team or coach, and club fields without a club, are refused", async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const other = await found(member);
  const [team, coach] = [await addTeam(member, other, 'Theirs'), await entryOf(member, other, 'Ana')];
  for (const fields of [{ teamId: team.id }, { coachId: coach.id }, { visibility: 'link' }])
    expect(Object.keys((await refusal(addSession(world, owner, club, fields))).fields)).toEqual(
      Object.keys(fields),
    );
  expect((await refusal(create(world, owner, { visibility: 'club' }))).status).toBe(400);
  expect((await refusal(reply(owner, await addSession(world, owner, club), coach, true))).status).toBe(404);
});

test('a weekly session keeps its clock time across the change, and skips holidays', async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  const repeat = { everyWeeks: 1, until: '2027-04-20', skip: [{ from: '2027-04-05', to: '2027-04-13' }] };
  await addSession(world, owner, club, {
    startsAt: '2027-03-23T17:30:00Z',
    endsAt: '2027-03-23T19:00:00Z',
    repeat,
  });
  expect(
    (await member.call(clubSessions.list, { params, query: season })).items.map(({ startsAt }) => startsAt),
  ).toEqual(['2027-03-23T17:30:00.000Z', '2027-03-30T16:30:00.000Z', '2027-04-20T16:30:00.000Z']);
  expect(await inbox(member)).toMatchObject([{ kind: 'session_added', count: 3 }]);
});

test('a guardian replies for their junior only, and juniors queue like anyone', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  await joinClub(member, club, { juniorName: 'Kim' });
  const [ana, kim, lee] = [
    await entryOf(owner, club, 'Ana'),
    await entryOf(owner, club, 'Kim'),
    await enrol(owner, club, { name: 'Lee', isJunior: true }),
  ];
  const session = await addSession(world, owner, club, { capacity: 2 });
  expect((await refusal(reply(member, session, lee, true))).status).toBe(403);
  await reply(owner, session, lee, true);
  await reply(member, session, ana, true);
  expect((await reply(member, session, kim, true)).session.mine.map(({ reply }) => reply)).toEqual([
    'going',
    'waitlist',
  ]);
  const after = await reply(owner, session, lee, false);
  expect(after).toMatchObject({ joinedCount: 2, waitlistCount: 0, players: [{ displayName: 'Ana' }] });
  expect((await kinds(member))[0]).toBe('waitlist_promoted');
  expect((await answers(member, session)).map(({ name }) => name)).toEqual(['Ana', 'Kim', 'Max']);
});

test('after the deadline members can only drop out, and staff can still add them', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const ana = await entryOf(owner, club, 'Ana');
  const session = await addSession(world, owner, club, { replyHours: 12 });
  world.advance(12 * HOUR_MS);
  expect((await refusal(reply(member, session, ana, true))).code).toBe('replies_closed');
  expect((await refusal(join(member, session))).code).toBe('replies_closed');
  expect((await reply(owner, session, ana, true)).joinedCount).toBe(1);
  expect((await reply(member, session, ana, false)).joinedCount).toBe(0);
});

test("a mail's link replies without an account; opening it changes nothing, and it dies with the address", async () => {
  const { owner, club } = await clubOfTwo(world);
  const pat = await enrol(owner, club, { name: 'Pat', email: 'pat@example.org' });
  const session = await addSession(world, owner, club);
  const params = { token: await mailedToken(world, 'pat@example.org', 'r') };
  const page = await world.anyone(clubSessions.mailed, { params });
  expect(page).toMatchObject({ name: 'Pat', reply: 'unanswered', event: { id: session.id, joinedCount: 0 } });
  expect(JSON.stringify(page)).not.toMatch(/Ana|Max/);
  expect(await world.anyone(clubSessions.replyByMail, { params, body: { going: true } })).toMatchObject({
    reply: 'going',
    event: { joinedCount: 1 },
  });

  await edit(owner, session, { placeName: 'The hall' });
  expect((await world.mailsTo('pat@example.org')).at(-1)).toMatch(/has a new place.*The hall/s);
  await world.anyone(clubSessions.replyByMail, { params, body: { wantsMail: false } });
  await cancel(owner, session);
  expect(await world.mailsTo('pat@example.org')).toHaveLength(3);
  await changeEntry(owner, pat, { email: 'other@example.org' });
  expect((await refusal(world.anyone(clubSessions.mailed, { params }))).status).toBe(404);
});

test('the unanswered of the team are reminded once, a day before the deadline, with a reply link', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  await verify(world, member);
  const team = await addTeam(owner, club, 'Firsts');
  await changeEntry(owner, await entryOf(owner, club, 'Ana'), { teamIds: [team.id] });
  const pat = await enrol(owner, club, { name: 'Pat', email: 'pat@example.org', teamIds: [team.id] });
  const session = await addSession(world, owner, club, {
    teamId: team.id,
    replyHours: 24,
    startsAt: world.inHours(72),
    endsAt: world.inHours(73),
  });
  await reply(owner, session, pat, false);
  for (const hours of [23, 1, 1]) {
    expect(await kinds(member)).toHaveLength(world.now < new Date('2027-03-02T12:00:00Z') ? 1 : 2);
    world.advance(hours * HOUR_MS);
    await chaseReplies.run(world.server.context(), {});
  }
  expect(await kinds(member)).toEqual(['reply_due', 'session_added']);
  expect(await kinds(owner)).toEqual([]);
  expect((await world.mailsTo('pat@example.org')).join()).not.toContain('Are you coming');
  expect(await owner.call(clubSessions.remind, { params: { id: session.id } })).toEqual({ count: 1 });
  await world.anyone(clubSessions.replyByMail, {
    params: { token: await mailedToken(world, member.email, 'r') },
    body: { going: true },
  });
  expect((await show(member, session)).myStatus).toBe('joined');
});

test('a large club hears through a job', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  await sql`insert into club_members (id, club_id, name, search_key, status, created_at)
    select gen_random_uuid(), ${club.id}, 'N' || n, 'n' || n, 'active', now() from generate_series(1, 600) as n`.execute(
    world.db,
  );
  await addSession(world, owner, club);
  await world.jobsDone();
  expect(await kinds(member)).toEqual(['session_added']);
});

test('the later mark stands, whichever arrives first, and attendance adds up and exports safely', async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  const team = await addTeam(owner, club, 'Firsts');
  const [ana, odd] = [
    await entryOf(owner, club, 'Ana'),
    await enrol(owner, club, { name: '=1+1', teamIds: [team.id] }),
  ];
  const times = (hours) => ({ startsAt: world.inHours(hours), endsAt: world.inHours(hours + 1) });
  const [first, second] = [
    await addSession(world, owner, club, times(1)),
    await addSession(world, owner, club, { ...times(24 * 7), teamId: team.id }),
  ];
  expect((await refusal(mark(owner, second, [[odd, true]]))).code).toBe('too_early');
  expect((await refusal(mark(member, first, [[ana, true]]))).status).toBe(403);
  world.advance(24 * 8 * HOUR_MS);
  await mark(owner, first, [[ana, true]], world.inHours(-1));
  await mark(
    owner,
    first,
    [
      [ana, false],
      [odd, false],
    ],
    world.inHours(-2),
  );
  await mark(owner, second, [[odd, true]]);
  await changeEntry(owner, odd, { status: 'removed' });
  expect((await answers(member, first)).every(({ present }) => present === null)).toBe(true);
  expect(await owner.call(clubSessions.attendance, { params, query: season })).toMatchObject({
    weeks: [
      { day: '2027-03-01', present: 1, marked: 2 },
      { day: '2027-03-08', present: 1, marked: 1 },
    ],
    teams: [
      { name: 'Firsts', present: 1, marked: 1 },
      { name: 'Whole club', present: 1, marked: 2 },
    ],
    members: [
      { name: '=1+1', present: 1, marked: 2 },
      { name: 'Ana', present: 1, marked: 1 },
    ],
  });
  expect(
    (await (await owner.call(clubSessions.attendanceFile, { params, query: season })).text())
      .trim()
      .split('\r\n'),
  ).toEqual([
    'Name,Present,Sessions,2027-03-01 14:00 Training,2027-03-08 13:00 Training',
    "'=1+1,1,2,0,1",
    'Ana,1,1,1,',
  ]);
});

test("attendance weeks start on the day that is asked for, by the club's clock", async () => {
  const { owner, club, params } = await clubOfTwo(world);
  const sunday = { startsAt: '2027-03-06T23:30:00Z', endsAt: '2027-03-07T00:30:00Z' };
  const session = await addSession(world, owner, club, sunday);
  world.advance(24 * 6 * HOUR_MS);
  await mark(owner, session, [[await entryOf(owner, club, 'Ana'), true]]);
  for (const [firstWeekday, day] of [
    [1, '2027-03-01'],
    [6, '2027-03-06'],
    [7, '2027-03-07'],
  ])
    expect(
      (await owner.call(clubSessions.attendance, { params, query: { ...season, firstWeekday } })).weeks,
    ).toMatchObject([{ day }]);
});

test('a coach who turns out to be a junior is not named to members', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const lee = await enrol(owner, club, { name: 'Lee' });
  const session = await addSession(world, owner, club, { coachId: lee.id });
  await changeEntry(owner, lee, { isJunior: true });
  expect((await show(member, session)).session.coachName).toBeNull();
});

test("the public page leaves out a suspended owner's sessions, as the map does", async () => {
  const { owner, club, params } = await clubOfTwo(world);
  await addSession(world, owner, club, { visibility: 'public' });
  await sql`update users set suspended_at = now() where id = ${owner.id}`.execute(world.db);
  expect((await world.anyone(clubSessions.page, { params })).sessions).toEqual([]);
});

test('the register tells staff, and nobody else, whom to call in an emergency', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  await enrol(owner, club, { name: 'Kim', emergencyName: 'Lee', emergencyPhone: '0101', phone: '0909' });
  await enrol(owner, club, { name: 'Kit', isJunior: true, guardianName: 'Pat', phone: '0202' });
  const session = await addSession(world, owner, club);
  const contacts = async (person) =>
    (await answers(person, session)).flatMap(({ emergency }) => emergency ?? []);
  expect(await contacts(owner)).toEqual([
    { name: 'Lee', phone: '0101' },
    { name: 'Pat', phone: '0202' },
  ]);
  expect(await contacts(member)).toEqual([]);
});
