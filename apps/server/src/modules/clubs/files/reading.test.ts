import { expect, test } from 'vitest';
import { found } from '../../../../test/clubs';
import { importRoster, longRoster, previewRoster, workbook } from '../../../../test/rosters';
import { zipOf } from '../../../../test/tracks';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();

async function setUp() {
  const owner = await world.member('Max');
  const club = await found(owner);
  return {
    preview: (file, choices) => previewRoster(owner, club, file, choices),
    save: (file) => importRoster(owner, club, file),
  };
}

const said = ({ rows }) => rows.map(({ name, detail }) => `${name}: ${detail}`);
const fieldsOf = ({ columns }) => columns.map(({ field }) => field).join(' ');

const CLEAN = `Name,Email,Phone,Date of birth,Member number,Team
Zoë Müller,zoe@example.org,4915112345678,1965-03-24,17,Seniors
Tim Example,parent@example.org,,2016-11-02,18,U12`;
const RESULT = [
  'Zoë Müller: zoe@example.org · 4915112345678 · Born 1965-03-24 · No. 17 · Seniors',
  'Tim Example: Junior · parent@example.org · Born 2016-11-02 · No. 18 · U12',
];
const dated = (first, second) => CLEAN.replace('1965-03-24', first).replace('2016-11-02', second);
const SHEET = [
  ['Members 2027'],
  [],
  ['Vorname', 'Name', 'E-Mail', 'Handy', 'Geburtsdatum', 'Mitglieds-Nr.', 'Mannschaft'],
  ['Zoë', 'Müller', 'zoe@example.org', 4915112345678, new Date('1965-03-24'), 17, 'Seniors'],
  ['Tim', 'Example', 'parent@example.org', '', new Date('2016-11-02'), 18, 'U12'],
];

test('every ordinary way of saving a roster gives the same people', async () => {
  const { preview } = await setUp();
  const files = {
    clean: CLEAN,
    semicolons: `\ufeffsep=;\r\n${CLEAN.replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
    'Unicode text': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
    'a title and empty rows': `Members,,\nTeam,all\n\n${CLEAN.replaceAll('\n', '\n,,,,,\n')}\n\n`,
    capitals: CLEAN.replace(/^.*|\w+@[\w.]+/g, (text) => text.toUpperCase()),
    'separate accents': CLEAN.normalize('NFD'),
    'dotted dates': dated('24.03.65', '2.11.16'),
    'American dates': dated('3/24/1965', '11/2/2016'),
    'named months': dated('24 mars 1965', '"Nov 2, 2016"'),
    'serial and compact dates': dated('23825', '20161102'),
    'decimals and dashes': CLEAN.replace('678', '678.0').replace(',17', ',17.0').replace(',,', ',-,'),
    'mail links': CLEAN.replace('zoe@example.org', 'Zoë <mailto:zoe@example.org>'),
    workbook: workbook({ Notes: [['Read me', 'first']], Members: SHEET }),
  };
  for (const [way, file] of Object.entries(files)) expect(said(await preview(file)), way).toEqual(RESULT);
});

test('headings are understood in several languages, and for guardians and emergencies', async () => {
  const { preview } = await setUp();
  const guesses = {
    'Nom;Prénom;Courriel;Date de naissance;Équipe;Téléphone du parent':
      'lastName firstName email birthDate teams guardianPhone',
    'Nombre;Apellidos;Correo electrónico;Teléfono de emergencia': 'firstName lastName email emergencyPhone',
    'Navn;E-post;Mobil;Foresatt 1 navn;Foresatt 1 e-post;Foresatt 2 e-post':
      'name email phone guardianName guardianEmail skip',
    'Name;Notfallkontakt;Notfallnummer;E-Mail der Eltern;Straße':
      'name emergencyName emergencyPhone guardianEmail skip',
    'First;Last;Jersey Number;Team name;Contact 1 First Name;Contact 1 Last Name;Contact 1 Email':
      'firstName lastName skip teams guardianName guardianName guardianEmail',
    "player_name;Parent's email;Member #;Emergency contact relationship;Email opt-in":
      'name guardianEmail memberNumber skip skip',
  };
  for (const [headings, fields] of Object.entries(guesses))
    expect(fieldsOf(await preview(headings))).toBe(fields);
});

test('columns that are not understood can be chosen, ticks for teams included', async () => {
  const { preview } = await setUp();
  const file = 'Név;Levélcím;Reds;Blues\nAda Example;ada@example.org;x;';
  expect(await preview(file)).toMatchObject({
    warnings: ['Choose the column that holds the names.'],
    counts: { refused: 1 },
  });
  expect(said(await preview(file, { columns: ['name', 'email', 'teamTick', 'teamTick'] }))).toEqual([
    'Ada Example: ada@example.org · Reds',
  ]);
  expect((await refusal(preview(file, { columns: ['name'] }))).fields.columns).toMatch('has 4 columns');
});

test('a workbook offers its sheets, and warns of phone numbers stored as numbers', async () => {
  const { preview } = await setUp();
  const file = workbook({ Members: SHEET, Empty: [], Coaches: [['Name'], ['Cleo Coach']] });
  expect(await preview(file)).toMatchObject({
    sheets: ['Members', 'Coaches'],
    sheet: 'Members',
    rows: [{ line: 4 }, { line: 5 }],
    warnings: [expect.stringContaining('“Handy” is stored as numbers')],
  });
  expect((await preview(file, { sheet: 'Coaches' })).rows).toMatchObject([{ name: 'Cleo Coach' }]);
  expect((await refusal(preview(file, { sheet: 'Other' }))).fields).toHaveProperty('sheet');
});

test('dates that could be either way round are asked about, not guessed', async () => {
  const { preview } = await setUp();
  const file = 'Name,DOB\nAda Example,03/04/1990';
  expect(await preview(file)).toMatchObject({ needsDateOrder: true, counts: { refused: 1 } });
  expect(said(await preview(file, { dateOrder: 'dayFirst' }))[0]).toMatch('1990-04-03');
  expect(said(await preview(file, { dateOrder: 'monthFirst' }))[0]).toMatch('1990-03-04');
});

test('each bad row says why, and the good ones go in', async () => {
  const { save } = await setUp();
  const bad = {
    ',a@example.org': 'no name',
    '---,---': 'no name',
    'Bea,bea at example.org': 'Email “bea at example.org”: Enter an email address',
    'Cy,,4.91511E+12': 'rounded this number',
    'Di,,,1990-02-30': "“1990-02-30” isn't a date",
    'Ed,,,2090-02-03': 'in the future',
    'Flo,,,,perhaps': 'Write yes or no',
    'Example, Gus,,,,no,Reds': 'more cells than there are headings',
    [`Hal,,,,,${'x'.repeat(61)}`]: 'Team: Use at most 60',
    ['x'.repeat(81)]: 'Use at most 80',
    'ivy@example.org': 'This is an address',
    'Total: 12': 'a total',
  };
  const { rows } = await save(
    ['Name,Email,Phone,Born,Junior,Team', ...Object.keys(bad), 'Jo Example'].join('\n'),
  );
  expect(rows).toMatchObject([
    ...Object.values(bad).map((why, index) => ({
      line: index + 2,
      outcome: 'refused',
      detail: expect.stringContaining(why),
    })),
    { outcome: 'added' },
  ]);
});

test('a file that cannot be read is refused with the cause', async () => {
  const { preview } = await setUp();
  const sheet = 'xl/worksheets/sheet1.xml';
  const understated = workbook({ Members: [] }, { [sheet]: ' '.repeat(5_000_000) });
  understated.writeUInt32LE(100, understated.lastIndexOf(sheet) - 22);
  const files = [
    ['', 'is empty'],
    [Buffer.from(CLEAN, 'latin1'), 'Save it as “CSV UTF-8”'],
    ['Ada Example,ada@example.org', 'no headings'],
    ['Name,Email\n"Ada,ada@example.org', 'quotation mark'],
    ['<html><table></table></html>', "isn't a table"],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls'],
    [zipOf({ 'content.xml': '<x/>' }), 'OpenDocument'],
    [workbook({ Members: SHEET }).subarray(0, 500), 'damaged'],
    [workbook({ Members: SHEET }, { [sheet]: ' '.repeat(5_000_000) }), '100 times its size'],
    [understated, 'damaged'],
    [`Name${',x'.repeat(200)}`, 'at most 200 columns'],
    [longRoster(10_001), 'at most 10,000 rows'],
    [Buffer.alloc(11 * 1024 * 1024, 'a'), 'at most 10 MB'],
  ];
  for (const [file, cause] of files) expect((await refusal(preview(file))).message).toMatch(cause);
});
