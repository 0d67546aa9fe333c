import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import {
  addTeam,
  changeEntry,
  clubOfTwo,
  enrol,
  entryOf,
  joinClub,
  rosterOf,
  verify,
} from '../../../../test/clubs';
import { exportRoster, importRoster, longRoster, previewRoster } from '../../../../test/rosters';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld(() => ({ config: { bannedWords: ['badword'] } }));
const { clubs } = contract;

async function setUp() {
  const { owner, club, ...rest } = await clubOfTwo(world);
  const save = (...lines) => importRoster(owner, club, lines.join('\n'));
  const outcomes = async (...lines) => (await save(...lines)).rows.map(({ outcome }) => outcome).join(' ');
  return { owner, club, ...rest, save, outcomes };
}

const FAMILY = `Name,Email,Born,Guardian,Guardian email,Teams,Emergency contact,Emergency phone
Pat Example,pat@example.org,1985-05-20,,,"Seniors, Veterans",Sam Example,0123 456
Mia Example,mia@example.org,2015-01-15,Pat Example,pat@example.org,U12,,
Pia Example,,2015-01-15,Pat Example,pat@example.org,u12,,`;

test('the preview says what the import then does, and saves nothing', async () => {
  const { owner, club, params, save, outcomes } = await setUp();
  await addTeam(owner, club, 'seniors');
  const preview = await previewRoster(owner, club, FAMILY);
  expect(preview).toMatchObject({ counts: { added: 3 }, invitations: 1 });
  expect(preview.newTeams.toSorted()).toEqual(['U12', 'Veterans']);
  expect(await rosterOf(owner, club)).toHaveLength(2);
  expect(await world.mailsTo('pat@example.org')).toEqual([]);

  expect(await save(FAMILY)).toEqual(preview);
  expect((await owner.call(clubs.get, { params })).teams).toMatchObject([
    { name: 'seniors', memberCount: 1 },
    { name: 'U12', memberCount: 2 },
    { name: 'Veterans', memberCount: 1 },
  ]);
  expect(await outcomes(FAMILY)).toBe('unchanged unchanged unchanged');
  expect(await world.mailsTo('pat@example.org')).toEqual([expect.stringContaining('Mia Example')]);
  expect(await world.mailsTo('mia@example.org')).toEqual([]);
});

test('a guardian takes the juniors over, and other members see neither them nor emergency contacts', async () => {
  const { owner, member, club, save, outcomes } = await setUp();
  await save(FAMILY);
  const pat = await world.member('Pat');
  await verify(world, pat);
  await joinClub(pat, club);
  expect(await entryOf(owner, club, 'Mia Example')).toMatchObject({ isJunior: true, hasAccount: true });
  expect(JSON.stringify(await rosterOf(member, club))).not.toMatch(/Mia|Pia|Sam Example|0123 456/);
  expect(await outcomes(FAMILY)).toBe('unchanged unchanged unchanged');
  expect(await outcomes('Name,Born,Junior', 'Mia Example,2015-01-15,no')).toBe('refused');
});

test('importing again updates, and an empty or missing cell wipes nothing', async () => {
  const { owner, club, save, outcomes } = await setUp();
  await save(
    'Name,Email,Phone,Member no,Team,Emergency contact',
    'Bo Example,bo@example.org,0171 234,007,Reds,Sam',
  );
  expect(await outcomes('Name,Email,Phone,Member no,Team', 'BO EXAMPLE,,171234,7,')).toBe('unchanged');
  expect((await save('Name,Email,Team', 'Bo Example,new@example.org,Blues')).rows[0].detail).toBe(
    'Email: new@example.org (was bo@example.org) · Teams: Blues (was Reds)',
  );
  expect(await outcomes('Name,Email', 'Bo Married,NEW@example.org')).toBe('updated');
  expect(await entryOf(owner, club, 'Bo Married')).toMatchObject({
    teamIds: [expect.any(String)],
    contact: { email: 'new@example.org', phone: '0171 234', memberNumber: '007', emergencyName: 'Sam' },
  });
  expect(await world.mailsTo('new@example.org')).toHaveLength(1);
  expect(await rosterOf(owner, club)).toHaveLength(3);
});

test('relatives and namesakes stay apart, and a row that could be either is refused', async () => {
  const { save, outcomes } = await setUp();
  const head = 'Name,Email,Born,Member no';
  await save(
    head,
    'Pat Example,home@example.org,,1',
    'Tim Example,home@example.org,2015-01-15',
    'Jo Twin,,1980-01-01',
    'Jo Twin,,1990-01-01',
  );
  expect(await outcomes(head, 'Tom Example,home@example.org,2017-01-15')).toBe('added');
  expect(await outcomes(head, 'Jo Twin,jo@example.org,1990-01-01', 'Jo Twin,,2000-01-01')).toBe(
    'updated added',
  );
  for (const [row, why] of [
    ['Jo Twin', 'Several people'],
    ['Sam Example,home@example.org', 'Pat Example has this address'],
    ['Someone Else,,,1', 'Pat Example has this member number'],
  ])
    expect((await save(head, row)).rows).toMatchObject([
      { outcome: 'refused', detail: expect.stringContaining(why) },
    ]);
  expect(await outcomes(head, 'Sam Example,home@example.org', 'Pat Example,home@example.org')).toBe(
    'added unchanged',
  );
});

test('a person on several rows is one entry, unless the rows disagree', async () => {
  const { owner, club, outcomes } = await setUp();
  const file = [
    'Name,Email,Team,Phone,Born',
    'Bo,bo@example.org,Reds,1',
    'Bo,bo@example.org,Blues,,1990-01-01',
    'Bo,bo@example.org,Greens,2',
  ];
  expect(await outcomes(...file)).toBe('added unchanged refused');
  expect(await outcomes(...file)).toBe('unchanged unchanged refused');
  expect((await entryOf(owner, club, 'Bo')).teamIds).toHaveLength(2);
});

test('someone who joined by themselves is recognised by their verified address, with their junior', async () => {
  const { owner, member, club, outcomes } = await setUp();
  const file = ['Name,Email,Junior', 'Kit Example,ana@example.org,yes', 'Mrs Example,ana@example.org,no'];
  await joinClub(member, club, { juniorName: 'Kit' });
  expect((await previewRoster(owner, club, `${file.join('\n')}\nAna,other@example.org`)).counts.added).toBe(
    3,
  );
  await verify(world, member);
  expect(await outcomes(...file)).toBe('updated updated');
  expect(await entryOf(owner, club, 'Mrs Example')).toMatchObject({ userId: member.id });
  expect(await rosterOf(owner, club)).toHaveLength(3);
});

test('nobody who left or was removed comes back', async () => {
  const { owner, member, club, params, save, outcomes } = await setUp();
  await save('Name,Email', 'Bo Example,bo@example.org');
  await changeEntry(owner, await entryOf(owner, club, 'Bo Example'), { status: 'removed' });
  await member.call(clubs.leave, { params });
  expect(await outcomes('Name,Email', 'Bo Example,new@example.org', 'Ana,ana@example.org')).toBe(
    'refused refused',
  );
  expect(await rosterOf(owner, club)).toHaveLength(1);
});

test('the export holds no formula, and imports back unchanged', async () => {
  const { owner, club, save } = await setUp();
  await save(FAMILY);
  const teamIds = [(await addTeam(owner, club, '=Reds; first, "best"')).id];
  await enrol(owner, club, {
    name: '=1+1',
    phone: '+44 123',
    memberNumber: '-7',
    emergencyName: '@Sam',
    teamIds,
  });
  await enrol(owner, club, { name: "'=Quoted", birthDate: '2020-01-02', isJunior: false });
  await enrol(owner, club, { name: '🙂', isJunior: true });
  const namesake = await world.member('Other', { displayName: 'Ana' });
  await joinClub(namesake, club);
  await changeEntry(owner, await entryOf(owner, club, 'Ana'), { teamIds });

  const file = await exportRoster(owner, club);
  expect(file).toContain(`'=1+1,,'+44 123,,'-7,,'@Sam,,no,"'=Reds; first, ""best"""`);
  expect(file).not.toMatch(/(^|,)"?[-=+@]/m);
  expect((await save(file)).counts).toEqual({ added: 0, updated: 0, unchanged: 9, refused: 0 });
});

test('files are for staff, and only the export outlasts the plan', async () => {
  const { owner, member, club } = await setUp();
  for (const call of [previewRoster, importRoster, exportRoster])
    expect((await refusal(call(member, club, FAMILY))).status).toBe(403);
  world.advance(20 * DAY_MS);
  await owner.call(clubs.mine);
  world.advance(20 * DAY_MS);
  expect((await refusal(importRoster(owner, club, FAMILY))).code).toMatch('required');
  expect(await exportRoster(owner, club)).toContain('Ana');
});

test("the word filter and the club's limit of teams refuse single rows", async () => {
  const { outcomes } = await setUp();
  const teams = Array.from({ length: 100 }, (_, index) => `T${index}`).join(';');
  expect(await outcomes('Name,Team', 'Badword', 'Bo,Badword FC', `Cy,${teams}`, 'Di,One more', 'Ed,T1')).toBe(
    'refused refused added refused added',
  );
});

test('a roster fills up to its limit, also when two imports come at once', async () => {
  const { owner, club, params, save } = await setUp();
  const file = longRoster(10_000).replace(/player\d+@/g, 'office@');
  const reports = await Promise.all([save(file), save(file)]);
  expect(reports.map(({ counts }) => counts.added).toSorted()).toEqual([0, 9998]);
  expect(reports[0].rows.at(-1).detail).toMatch('at most 10,000 entries');
  expect((await owner.call(clubs.get, { params })).memberCount).toBe(10_000);
  expect((await save(await exportRoster(owner, club))).counts.unchanged).toBe(10_000);
}, 120_000);
