import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { found } from '../apps/server/test/clubs';
import { longRoster, workbook } from '../apps/server/test/rosters';
import { expect, mailedLink, member, test, WIDE } from './people';

const upload = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

async function openImport(browse, options) {
  const owner = await member('Sue Secretary');
  const club = await found(owner, owner.home);
  const sue = await browse(owner, `clubs/${club.id}?tab=members`, options);
  await sue.press('Import or export');
  await sue.sees('Check it first');
  return sue;
}

async function expectAccessible({ page }) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

test('a secretary imports 200 members with a bad row, corrects it, and exports them', async ({ browse }) => {
  const domain = `${randomUUID().slice(0, 8)}.example.org`;
  const file = longRoster(200, domain);
  const sue = await openImport(browse);
  await expectAccessible(sue);
  await sue.choose('Choose a file', upload('members.csv', file.replace(`player7@${domain}`, 'player7')));
  await sue.sees('Email “player7”: Enter an email address such as name@example.org.');
  await sue.sees('Line 8');
  await expectAccessible(sue);
  await sue.press('Import 199 members');
  await sue.sees('199 members imported.');
  expect(await mailedLink(`player1@${domain}`, '/app/c/')).toContain('/app/c/');

  await sue.choose('Another file', upload('members.csv', file));
  await sue.sees('Unchanged 199');
  await sue.press('Import 1 member');
  await sue.sees('1 member imported, and 199 skipped as already here.');
  await sue.press('See members');
  await sue.sees('All 201');

  await sue.press('Import or export');
  const download = sue.page.waitForEvent('download');
  await sue.press('Export roster');
  const exported = readFileSync(await (await download).path(), 'utf8');
  expect(exported).toContain(`Player Example 7,player7@${domain},'+44 7700 9007`);
  await sue.choose('Choose a file', upload('roster.csv', exported));
  await sue.sees('Unchanged 201');
});

test('a secretary says what a column holds and how dates are written', async ({ browse }) => {
  const sue = await openImport(browse, { ...WIDE, colorScheme: 'dark' });
  await sue.choose('Choose a file', upload('members.pdf', '%PDF-1.7'));
  await sue.sees('This is a PDF. Export the roster as .xlsx or CSV instead.');
  const Members = [
    ['Who', 'Born', 'Team'],
    ['Ada Example', '03/04/1990', 'Reds'],
  ];
  await sue.choose('Choose a file', upload('members.xlsx', workbook({ Members })));
  await sue.sees('Choose the column that holds the names.');
  await sue.press('Column “Who”: Not imported');
  await sue.press('Full name');
  await sue.press('3 April', 'radio');
  await sue.sees('No address, so no invitation · Born 1990-04-03 · Reds');
  await expectAccessible(sue);
  await sue.press('Import 1 member');
  await sue.sees('1 member imported.');
});
