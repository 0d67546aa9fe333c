import { contract, DAY_MS } from '@fieldday/core';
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
  rosterOf,
  verify,
} from '../../../test/clubs';
import { subscribe } from '../../../test/coaching';
import { cancel, edit, inbox, join, show } from '../../../test/events';
import { uploadPhoto } from '../../../test/photos';
import { allPages, BERLIN, PASSWORD, refusal, setUpWorld } from '../../../test/world';

const { clubs, clubSessions, chat, map, places, people, privacy } = contract;
const world = setUpWorld();
const season = { from: '2027-03-01', to: '2027-06-01' };
const kinds = async (person) => (await inbox(person)).map(({ kind }) => kind);

test('a club needs the Club plan, and is then on the map, in search and on a public page', async () => {
  const [max, ana] = await world.members('Max', 'Ana');
  await subscribe(max, 'pro');
  const body = {
    name: 'Würfel United',
    sports: ['football'],
    ...BERLIN,
    address: 'Here',
    visibility: 'public',
  };
  expect(await refusal(max.call(clubs.create, { body }))).toMatchObject({
    status: 403,
    code: 'plan_required',
  });
  const club = await found(max, body);
  expect(club).toMatchObject({ myRole: 'owner', memberCount: 1, timeZone: 'Europe/Berlin' });
  expect((await ana.call(map.search, { query: { ...BERLIN, kinds: ['clubs'] } })).clubs).toMatchObject([
    { id: club.id, myRole: null },
  ]);
  expect((await ana.call(clubs.search, { query: { q: 'wurf' } })).items).toMatchObject([{ id: club.id }]);
  expect((await ana.call(places.search, { query: { q: 'Würfel U' } })).items[0]).toMatchObject({
    id: club.id,
    kind: 'club',
    city: expect.any(String),
  });
  await addSession(world, max, club, { title: 'Secret' });
  await addSession(world, max, club, { title: 'Open evening', visibility: 'public' });
  const page = await world.anyone(clubSessions.page, { params: { id: club.id } });
  expect(page.sessions.map(({ title }) => title)).toEqual(['Open evening']);
  expect(JSON.stringify(page)).not.toMatch(new RegExp(`Max|${max.id}`));
  expect(await ana.call(clubs.follow, { params: { id: club.id } })).toMatchObject({
    following: true,
    followerCount: 1,
  });
  expect((await ana.call(clubs.mine)).items).toMatchObject([{ id: club.id, myStatus: null }]);
});

test('staff approve requests; an invite link skips that until it is stopped, and never for someone removed', async () => {
  const [max, ana, ben, cat] = await world.members('Max', 'Ana', 'Ben', 'Cat');
  const club = await found(max, { visibility: 'approval' });
  const params = { id: club.id };
  expect(await joinClub(ana, club)).toMatchObject({ myStatus: 'pending', myRole: null });
  await joinClub(ana, club);
  expect(await kinds(max)).toEqual(['club_join_requested']);
  await changeEntry(max, await entryOf(max, club, 'Ana', 'pending'), { status: 'active' });
  expect(await kinds(ana)).toEqual(['club_approved']);

  expect((await refusal(ana.call(clubs.inviteLink, { params }))).status).toBe(403);
  const inviteToken = (await max.call(clubs.inviteLink, { params })).url.split('/').at(-1);
  expect((await joinClub(ben, club, { inviteToken })).myStatus).toBe('active');
  await changeEntry(max, await entryOf(max, club, 'Ben'), { status: 'removed' });
  expect((await joinClub(ben, club, { inviteToken })).myStatus).toBe('pending');
  await max.call(clubs.revokeInviteLink, { params });
  expect((await refusal(joinClub(cat, club, { inviteToken }))).message).toMatch(/no longer works/);
});

test.each(['outsider', 'pending', 'removed', 'left'])(
  'someone who is %s sees nothing that is for members',
  async (standing) => {
    const [max, eve] = await world.members('Max', 'Eve');
    const club = await found(max, { visibility: 'approval' });
    const params = { id: club.id };
    const team = await addTeam(max, club, 'Firsts');
    const closed = await addSession(world, max, club, { teamId: team.id });
    const open = await addSession(world, max, club, { visibility: 'public', teamId: team.id });
    await join(max, open);
    const thread = await max.call(clubs.teamChat, { params: { id: team.id } });
    if (standing !== 'outsider') await joinClub(eve, club);
    if (standing === 'removed' || standing === 'left') {
      const entry = await changeEntry(max, await entryOf(max, club, 'Eve', 'pending'), {
        status: 'active',
        teamIds: [team.id],
      });
      await eve.call(chat.send, { params: { id: thread.id }, body: { text: 'Hello' } });
      await reply(eve, closed, entry, true);
      await (standing === 'left'
        ? eve.call(clubs.leave, { params })
        : changeEntry(max, entry, { status: 'removed' }));
      expect((await show(max, closed)).joinedCount).toBe(0);
    }

    expect(await eve.call(clubs.get, { params })).toMatchObject({ myRole: null, teams: [], pendingCount: 0 });
    expect((await eve.call(clubSessions.list, { params, query: season })).items).toMatchObject([
      { id: open.id, teamId: null },
    ]);
    expect(await show(eve, open)).toMatchObject({ session: null, players: [], joinedCount: 1 });
    await join(eve, open);
    expect((await eve.call(contract.events.participants, { params: { id: open.id } })).items).toEqual([]);
    expect((await eve.call(contract.search.suggestions)).items.map(({ sharedEvent }) => sharedEvent)).toEqual(
      [null],
    );
    for (const [route, id] of [
      [clubs.members, club.id],
      [clubs.teamChat, team.id],
      [clubs.inviteLink, club.id],
      [clubSessions.attendance, club.id],
      [clubSessions.attendanceFile, club.id],
      [clubSessions.answers, open.id],
      [clubSessions.answers, closed.id],
      [chat.openForEvent, open.id],
      [contract.events.get, closed.id],
      [contract.events.join, closed.id],
      [contract.events.calendar, closed.id],
      [contract.events.shareLink, closed.id],
      [chat.messages, thread.id],
    ]) {
      const { status } = await refusal(
        eve.call(route, { params: { id }, query: route.path.includes('attendance') ? season : undefined }),
      );
      expect([403, 404], route.path).toContain(status);
    }
  },
);

test('only staff see contact details and other people’s juniors, also across a block', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  await enrol(owner, club, { name: 'Kid Other', isJunior: true, emergencyPhone: '555 0100' });
  await joinClub(member, club, { juniorName: 'Kid Own' });
  expect((await rosterOf(member, club)).map(({ name, contact }) => [name, contact])).toEqual([
    ['Ana', null],
    ['Kid Own', null],
    ['Max', null],
  ]);
  const session = await addSession(world, owner, club);
  await join(member, session);
  await member.call(people.block, { params: { id: owner.id } });
  expect(
    (await allPages(owner, clubs.members, { params: { id: club.id }, query: { limit: 1 } })).map(
      ({ name }) => name,
    ),
  ).toEqual(['Ana', 'Kid Other', 'Kid Own', 'Max']);
  expect((await entryOf(owner, club, 'Kid Other')).contact.emergencyPhone).toBe('555 0100');
  expect((await rosterOf(member, club)).map(({ name }) => name)).not.toContain('Max');
  expect((await show(member, session)).myStatus).toBe('joined');
});

test('an entry goes to an account only once its address is verified and it accepts', async () => {
  const [max, pat] = await world.members('Max', 'Pat');
  const club = await found(max, { visibility: 'approval' });
  const params = { id: club.id };
  const own = await enrol(max, club, { name: 'Pat Example', email: 'PAT@example.org' });
  const kid = await enrol(max, club, { name: 'Kim Example', email: pat.email, isJunior: true });
  expect((await world.mailsTo(pat.email)).at(-1)).toContain(`/app/c/${club.id}`);
  const session = await addSession(world, max, club);
  await reply(max, session, own, true);
  expect(await pat.call(clubs.get, { params })).toMatchObject({ myStatus: null, invitedNames: [] });

  await verify(world, pat);
  expect(await pat.call(clubs.get, { params })).toMatchObject({
    myStatus: 'invited',
    myRole: null,
    invitedNames: ['Pat Example', 'Kim Example'],
  });
  expect(await joinClub(pat, club)).toMatchObject({ myRole: 'member', memberCount: 3 });
  expect(await reply(pat, session, kid, true)).toMatchObject({ myStatus: 'joined', joinedCount: 2 });
});

test('someone who joined and was also put on the roster ends up with one entry and one seat', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const team = await addTeam(owner, club, 'Firsts');
  const listed = await enrol(owner, club, {
    name: 'Ana Example',
    email: member.email,
    phone: '555',
    teamIds: [team.id],
  });
  const session = await addSession(world, owner, club);
  await Promise.all([reply(owner, session, listed, true), join(member, session)]);
  await owner.call(clubSessions.takeRegister, {
    params: { id: session.id },
    body: { marks: [{ memberId: listed.id, present: true }] },
  });
  await verify(world, member);
  await joinClub(member, club);
  expect(await rosterOf(owner, club, { q: 'ana' })).toMatchObject([
    { name: 'Ana Example', userId: member.id, teamIds: [team.id], contact: { phone: '555' } },
  ]);
  expect((await show(member, session)).joinedCount).toBe(1);
  expect((await owner.call(clubSessions.answers, { params: { id: session.id } })).items[0]).toMatchObject({
    reply: 'going',
    present: true,
  });
});

test('the owner names staff and hands over; staff run sessions until they are taken off', async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  const [ana, max] = await rosterOf(owner, club);
  expect((await refusal(addSession(world, member, club))).status).toBe(403);
  await changeEntry(owner, ana, { role: 'staff' });
  const session = await addSession(world, member, club);
  expect((await refusal(changeEntry(member, max, { status: 'removed' }))).code).toBe('is_owner');
  expect((await refusal(owner.call(clubs.leave, { params }))).code).toBe('owner_cannot_leave');
  await changeEntry(owner, ana, { role: 'member' });
  expect((await refusal(cancel(member, session))).status).toBe(403);

  expect(await owner.call(clubs.handOver, { params, body: { memberId: ana.id } })).toMatchObject({
    myRole: 'staff',
    readOnly: true,
  });
  await subscribe(member, 'club');
  expect(await edit(owner, session, { title: 'Still ours' })).toMatchObject({ hostId: member.id });
});

test('after the plan ends the club is read-only, with nothing lost', async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  const ana = await entryOf(owner, club, 'Ana');
  const later = { startsAt: world.inHours(24 * 60), endsAt: world.inHours(24 * 60 + 1) };
  const [session, other] = [
    await addSession(world, owner, club, later),
    await addSession(world, owner, club, later),
  ];
  world.advance(20 * DAY_MS);
  await Promise.all([owner, member].map((person) => person.call(clubs.mine)));
  world.advance(20 * DAY_MS);
  for (const write of [
    () => addSession(world, owner, club),
    () => edit(owner, session, { title: 'New' }),
    () => enrol(owner, club, { name: 'New' }),
    () => addTeam(owner, club, 'New'),
    () => reply(owner, session, ana, true),
    () => changeEntry(owner, ana, { name: 'New' }),
    () => owner.call(clubs.edit, { params, body: { name: 'New' } }),
  ])
    expect((await refusal(write())).code).toBe('plan_required');
  expect((await owner.call(clubs.get, { params })).readOnly).toBe(true);
  expect((await show(owner, session)).session.readOnly).toBe(true);
  expect(await rosterOf(owner, club)).toHaveLength(2);
  expect((await reply(member, session, ana, true)).myStatus).toBe('joined');
  expect((await cancel(owner, other)).status).toBe('cancelled');
  expect(await (await owner.call(clubSessions.attendanceFile, { params, query: season })).text()).toContain(
    'Name',
  );
  await subscribe(owner, 'club');
  expect(await edit(owner, session, { title: 'Back' })).toMatchObject({ joinedCount: 1 });
});

test.each([true, false])(
  'an owner who deletes their account leaves the club to staff, if any (%s)',
  async (hasStaff) => {
    const { owner, member, club, params } = await clubOfTwo(world);
    const session = await addSession(world, owner, club);
    await join(owner, session);
    await join(member, session);
    if (hasStaff) await changeEntry(owner, await entryOf(owner, club, 'Ana'), { role: 'staff' });
    await owner.call(privacy.deleteAccount, { body: { password: PASSWORD } });
    if (hasStaff) {
      expect(await member.call(clubs.get, { params })).toMatchObject({ myRole: 'owner', memberCount: 1 });
      expect(await show(member, session)).toMatchObject({ status: 'scheduled', joinedCount: 1 });
    } else {
      expect((await refusal(member.call(clubs.get, { params }))).status).toBe(404);
      expect(await kinds(member)).toEqual(['event_cancelled']);
    }
  },
);

test("a team's chat follows its players, and a team with coming sessions stays", async () => {
  const { owner, member, club } = await clubOfTwo(world);
  const team = await addTeam(owner, club, 'Firsts');
  const params = { id: team.id };
  expect((await refusal(addTeam(owner, club, 'FIRSTS'))).fields.name).toMatch(/that name/);
  const thread = await owner.call(clubs.teamChat, { params });
  expect((await refusal(member.call(clubs.teamChat, { params }))).status).toBe(403);
  await joinClub(member, club, { juniorName: 'Kim' });
  const kim = await changeEntry(owner, await entryOf(owner, club, 'Kim'), { teamIds: [team.id] });
  await member.call(chat.send, { params: { id: thread.id }, body: { text: 'Kim is ill' } });
  await changeEntry(owner, kim, { teamIds: [] });
  expect((await member.call(chat.threads)).items).toEqual([]);
  const session = await addSession(world, owner, club, { teamId: team.id });
  expect((await refusal(owner.call(clubs.deleteTeam, { params }))).code).toBe('team_in_use');
  await cancel(owner, session);
  await owner.call(clubs.deleteTeam, { params });
  expect((await owner.call(chat.threads)).items).toEqual([]);
});

test('the roster can be narrowed to its staff', async () => {
  const { owner, club } = await clubOfTwo(world);
  expect(await rosterOf(owner, club, { staff: true })).toMatchObject([{ name: 'Max' }]);
  expect(await rosterOf(owner, club, { staff: false })).toHaveLength(2);
});

test.each(['staff', 'owner'])('the logo outlasts the account of the %s who uploaded it', async (role) => {
  const { owner, member, club, params } = await clubOfTwo(world);
  await changeEntry(owner, await entryOf(owner, club, 'Ana'), { role: 'staff' });
  const [uploader, other] = role === 'staff' ? [member, owner] : [owner, member];
  await uploader.call(clubs.edit, { params, body: { logoKey: (await uploadPhoto(uploader)).key } });
  await uploader.call(privacy.deleteAccount, { body: { password: PASSWORD } });
  await world.jobsDone();
  const { logoUrl } = await other.call(clubs.get, { params });
  expect((await fetch(logoUrl)).status).toBe(200);
  await other.call(privacy.deleteAccount, { body: { password: PASSWORD } });
  expect((await fetch(logoUrl)).status).toBe(404);
});

test('of two adults at one address, each keeps an entry whatever the account holder answers', async () => {
  const [max, pat] = await world.members('Max', 'Pat');
  const [club, other] = [await found(max), await found(max)];
  await verify(world, pat);
  for (const one of [club, other])
    for (const name of ['Bob Example', 'Patricia Example']) await enrol(max, one, { name, email: pat.email });
  expect((await pat.call(clubs.get, { params: { id: club.id } })).invitedNames).toEqual(['Patricia Example']);
  expect((await joinClub(pat, club)).invitedNames).toEqual([]);
  await joinClub(pat, club);
  expect(await rosterOf(max, club, { q: 'example' })).toMatchObject([
    { name: 'Bob Example', userId: null },
    { name: 'Patricia Example', userId: pat.id },
  ]);
  await changeEntry(max, await entryOf(max, club, 'Patricia Example'), { status: 'removed' });
  expect((await joinClub(pat, club)).myStatus).toBe('pending');

  await pat.call(clubs.leave, { params: { id: other.id } });
  expect(await rosterOf(max, other, { q: 'example' })).toMatchObject([{ name: 'Bob Example' }]);
});

test('a guardian whose last junior is removed loses their own place, and hears no more', async () => {
  const [max, pat] = await world.members('Max', 'Pat');
  const club = await found(max);
  await joinClub(pat, club, { juniorName: 'Kim' });
  const session = await addSession(world, max, club);
  await join(pat, session);
  await changeEntry(max, await entryOf(max, club, 'Kim'), { status: 'removed' });
  expect((await edit(max, session, { placeName: 'The hall' })).joinedCount).toBe(0);
  expect(await inbox(pat)).toEqual([]);
});

test('a guardian can also join as themselves, and an open club needs no working link', async () => {
  const [max, pat] = await world.members('Max', 'Pat');
  const club = await found(max);
  expect((await joinClub(pat, club, { juniorName: 'Kim' })).guardianOnly).toBe(true);
  const inviteToken = (await max.call(clubs.inviteLink, { params: { id: club.id } })).url.split('/').at(-1);
  await max.call(clubs.revokeInviteLink, { params: { id: club.id } });
  expect(await joinClub(pat, club, { inviteToken })).toMatchObject({ guardianOnly: false, memberCount: 3 });
});

test('a wish for no mails stays with the address', async () => {
  const { owner, club } = await clubOfTwo(world);
  const [before, after] = ['quiet@example.org', 'moved@example.org'];
  const lee = await enrol(owner, club, { name: 'Lee', email: before });
  await addSession(world, owner, club);
  const params = { token: await mailedToken(world, before, 'r') };
  await world.anyone(clubSessions.replyByMail, { params, body: { wantsMail: false } });
  await enrol(owner, club, { name: 'Kim', email: before, isJunior: true });
  await changeEntry(owner, lee, { email: after });
  await addSession(world, owner, club);
  expect(await world.mailsTo(before)).toHaveLength(2);
  expect(await world.mailsTo(after)).toHaveLength(2);
});

test("team chats follow the club's name and its new owner", async () => {
  const { owner, member, club, params } = await clubOfTwo(world);
  const team = await addTeam(owner, club, 'Firsts');
  const { id } = await owner.call(clubs.teamChat, { params: { id: team.id } });
  await owner.call(chat.send, { params: { id }, body: { text: 'Hello' } });
  await owner.call(clubs.edit, { params, body: { name: 'Example United' } });
  expect((await owner.call(chat.threads)).items).toMatchObject([{ title: 'Firsts · Example United' }]);
  await owner.call(clubs.handOver, { params, body: { memberId: (await entryOf(owner, club, 'Ana')).id } });
  await member.call(chat.send, { params: { id }, body: { text: 'Thanks' } });
});

test('a child is entered as a junior unless staff say otherwise', async () => {
  const { owner, member, club } = await clubOfTwo(world);
  await enrol(owner, club, { name: 'Kim', birthDate: '2011-03-02' });
  await enrol(owner, club, { name: 'Lee', birthDate: '2011-03-01' });
  expect((await rosterOf(member, club)).map(({ name }) => name)).toEqual(['Ana', 'Lee', 'Max']);
});
