import { icsFile, match, readFeed, vevent } from '../apps/server/test/calendars';
import { addTeam, found, joinClub } from '../apps/server/test/clubs';
import { expect, inHours, member, test } from './people';

const inDays = (days) =>
  inHours(24 * days)
    .slice(0, 10)
    .replaceAll('-', '');
const upload = (...entries) => ({
  name: 'season.ics',
  mimeType: 'text/calendar',
  buffer: icsFile(...entries),
});

test('staff import a season, and a member’s calendar address follows it until it is revoked', async ({
  browse,
}) => {
  const [owner, player] = [await member('Max Manager'), await member('Ana Athlete')];
  const club = await found(owner, owner.home);
  await addTeam(owner, club, 'Firsts');
  await joinClub(player, club);

  const max = await browse(owner, `clubs/${club.id}`);
  await max.press('Club options');
  await max.press('Import fixtures');
  await max.choose('Choose a file', { ...upload(), buffer: Buffer.from('date,team') });
  await max.sees("This isn't an iCalendar file. Choose one that ends in .ics.");
  await max.choose(
    'Choose a file',
    upload(match('A', inDays(7)), match('B', inDays(14)), vevent('C', 'SUMMARY:Match C')),
  );
  await max.press(/^Team:/);
  await max.press('Firsts');
  await max.sees('Preview: 2 new, 1 refused. Nothing is saved yet.');
  await max.sees('Line 16: It has no start.');
  await max.press('Import 2 fixtures');
  await max.sees('Imported: 2 new, 1 refused.');

  const ana = await browse(player, `clubs/${club.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await ana.press('Club options');
  await ana.press('Subscribe in your calendar');
  await ana.press('Firsts: make its address');
  await ana.press('Copy');
  await ana.sees('Address copied.');
  const feed = { url: await ana.page.evaluate(() => navigator.clipboard.readText()) };
  expect(await readFeed(feed)).toMatchObject([{ summary: 'Match A' }, { summary: 'Match B' }]);

  await max.choose(
    'Import another file',
    upload(match('A', inDays(8)), match('B', inDays(14), 'STATUS:CANCELLED')),
  );
  await max.press('Import 2 fixtures');
  await max.sees('Imported: 1 changed, 1 cancelled.');
  expect(await readFeed(feed)).toMatchObject([{ sequence: 1 }, { status: 'CANCELLED' }]);

  await ana.press('Revoke address');
  await ana.press('Yes, revoke it');
  await expect(ana.control('Firsts: make its address')).toBeVisible();
  expect(await readFeed(feed)).toBe(404);

  await ana.go('my-events');
  await ana.press('Calendar feeds');
  await ana.press('My whole schedule: make its address');
  await expect(ana.field('Address')).toHaveValue(/calendar\.ics$/);
});
