import { readFileSync } from 'node:fs';
import { contract } from '@fieldday/core';
import { DateTime } from 'luxon';
import { found, joinClub } from '../apps/server/test/clubs';
import { subscribe } from '../apps/server/test/coaching';
import { ZONE } from './midday';
import { expect, hostEvent, mailedLink, member, newEmail, test, WIDE } from './people';
import { photos } from './photos';

const { clubs, clubSessions, events } = contract;
const berlinNow = () => DateTime.now().setZone('Europe/Berlin');

async function clubWith(...names) {
  const owner = await member('Max Manager');
  const club = await found(owner, owner.home);
  const members = await Promise.all(names.map((name) => member(name, owner.home)));
  for (const one of members) await joinClub(one, club);
  return [club, owner, ...members];
}

test("Acceptance check 11, club calendar: a published session's pin shows the logo, and members are notified", async ({
  browse,
}) => {
  const [manager, player] = [await member('Max Manager'), await member('Ana Athlete')];
  await subscribe(manager, 'club');
  const max = await browse(manager, 'clubs');
  await max.press('Create a club');
  await max.choose('Add a logo', (await photos())[2]);
  await max.fill({ Name: 'Example Rovers' });
  await max.pickPlace(/^Home ground/, 'reykjavik', /^Reykjav/);
  await max.press('Anyone', 'radio');
  await max.press('Create club');
  await max.sees('Bring your members over');
  await max.press('Calendar', 'tab');
  const [club] = (await manager.call(clubs.mine)).items;
  await joinClub(player, club);
  const ana = await browse(player, 'inbox');

  await max.press('New session');
  await max.fill({ Title: 'Open training' });
  await max.press('Create session');
  await max.press('Publish to the map');
  await ana.sees('Open training is now on the map');

  const [session] = (await manager.call(clubSessions.page, { params: { id: club.id } })).sessions;
  const outsider = await browse(await member('Otto Outsider', session));
  const logo = outsider.map().locator('img');
  await expect(logo).toHaveAttribute('src', new RegExp(new URL(club.logoUrl).pathname));
  await expect.poll(() => logo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await outsider.press(/^Open training, /);
  await outsider.press('Join as a taster');
  await outsider.sees("You're in. See you there.");
  await expect(outsider.text('Replies')).toHaveCount(0);
});

test('a secretary imports 200 members, plans weekly training across a clock change, collects replies, takes the register offline and exports it', async ({
  browse,
}) => {
  test.slow();
  const [club, owner, player] = await clubWith('Ana Athlete');
  const byMail = newEmail();
  const rows = Array.from(
    { length: 200 },
    (_, n) => `Player ${String(n).padStart(3, '0')};${n === 0 ? byMail : ''};${n + 1};030 23125 ${n}`,
  );
  const max = await browse(owner, `clubs/${club.id}?tab=members`, { ...WIDE, timezoneId: ZONE });
  await max.press('Import or export');
  await max.choose('Choose a file', {
    name: 'members.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['Name;Email;Member number;Emergency phone', ...rows].join('\r\n')),
  });
  await max.press(/^Import 200/);
  await expect
    .poll(async () => (await owner.call(clubs.get, { params: { id: club.id } })).memberCount)
    .toBe(202);

  const start = berlinNow().plus({ days: 1 }).set({ hour: 18, minute: 30 });
  let last = start;
  while (last.offset === start.offset) last = last.plus({ weeks: 1 });
  await max.go(`clubs/${club.id}?tab=calendar&view=agenda`);
  await max.press('New session');
  await max.fill({
    Title: 'Training',
    'Starts, day': start.toISODate(),
    'Starts, time': '18:30',
    Spots: '300',
  });
  await max.pickPlace(/^Place/, 'potsdam', /^Potsdam, /);
  await max.press('Weekly', 'radio');
  await max.fill({ Until: last.toISODate() });
  await max.press('Create session');
  await max.sees('0 going, 202 unanswered');
  const { items } = await owner.call(clubSessions.list, {
    params: { id: club.id },
    query: { from: start.minus({ days: 1 }).toISODate(), to: last.plus({ days: 1 }).toISODate() },
  });
  expect(
    new Set(items.map(({ startsAt }) => DateTime.fromISO(startsAt, { zone: start.zone }).toFormat('HH:mm'))),
  ).toEqual(new Set(['18:30']));
  expect(new Set(items.map(({ startsAt }) => startsAt.slice(11, 16))).size).toBe(2);

  const params = { id: items[0].id };
  const ana = await browse(player, `events/${params.id}`);
  await ana.press('Going');
  await ana.sees('Ana Athlete is going');
  const guest = await browse(null);
  await guest.page.goto(await mailedLink(byMail, '/app/r/'));
  await guest.sees('Player 000 has not answered');
  expect((await owner.call(events.get, { params })).joinedCount).toBe(1);
  await guest.press('Going');
  await guest.sees('Player 000 is going');

  // Tomorrow's session is brought forward, so that its register counts today.
  const now = berlinNow();
  await owner.call(events.edit, {
    params,
    body: { startsAt: now.toISO(), endsAt: now.plus({ hours: 1 }).toISO() },
  });
  await max.go(`clubs/${club.id}?tab=calendar&view=agenda`);
  await max.kept('"reply":"going"');
  await max.loseServer();
  await max.page.reload();
  await max.press('Register: Training');
  await max.press('Emergency contact of Player 001');
  await max.sees('030 23125 1');
  await max.press('Close');
  await max.press('Mark the 2 going as here');
  await max.press('Mark the other 200 as away');
  await max.sees('202 marks kept on this device until sent');
  await max.regainServer();
  await max.sees('Every mark is saved');

  await max.press('Back');
  await max.press('Attendance', 'tab');
  const download = max.page.waitForEvent('download');
  await max.press('Export');
  const lines = readFileSync(await (await download).path(), 'utf8')
    .trim()
    .split(/\r?\n/)
    .slice(1);
  expect(lines).toHaveLength(202);
  expect(lines.filter((line) => line.endsWith(',1,1,1'))).toEqual(['Ana Athlete,1,1,1', 'Player 000,1,1,1']);
});

test('in the week, dragging over free hours creates a session, and dragging a session moves it and shows a clash', async ({
  browse,
}) => {
  const owner = await member('Max Manager');
  const club = await found(owner, { lat: 48.2, lng: 16.37 });
  const monday = berlinNow().startOf('week').plus({ weeks: 2 });
  const at = (days, hour) => monday.plus({ days }).set({ hour });
  const match = await hostEvent(owner, {
    title: 'Match',
    clubId: club.id,
    startsAt: at(2, 10).toISO(),
    endsAt: at(2, 12).toISO(),
  });
  const max = await browse(owner, `clubs/${club.id}?tab=calendar&day=${at(-7, 12).toISODate()}`, WIDE);
  const hour = (days, of) => max.page.getByTestId(`${at(days, of).toISODate()} ${of}`);
  async function drag(from, to) {
    await from.hover({ position: { x: 40, y: 12 } });
    const box = await to.boundingBox();
    await max.page.mouse.down();
    await max.page.mouse.move(box.x + 40, box.y + 12, { steps: 8 });
    await max.page.mouse.up();
  }

  await max.press('Next week');
  await drag(hour(1, 13), hour(1, 15));
  await expect(max.field('Starts, time')).toHaveValue('13:00');
  await expect(max.field('Ends, time')).toHaveValue('16:00');
  await max.fill({ Title: 'Fitness test' });
  await max.press('Create session');
  await max.sees('Replies');
  await max.press('Back');

  await drag(max.control(/^Match, /), hour(1, 14));
  await max.press('Move it');
  await expect(max.control(/^Fitness test, .*, clashes$/)).toBeVisible();
  expect(await owner.call(events.get, { params: { id: match.id } })).toMatchObject({
    startsAt: at(1, 14).toUTC().toISO(),
    endsAt: at(1, 16).toUTC().toISO(),
  });
});

test('staff pick a team and pin a poll as the club, and a member answers it from the feed', async ({
  browse,
}) => {
  const [club, owner, player] = await clubWith('Ana Athlete');
  const max = await browse(owner, `clubs/${club.id}`);
  await max.press('Teams', 'tab');
  await max.press('Add a team');
  await max.fill({ Name: 'Firsts' });
  await max.press('Save team');
  await max.press(/^Firsts 0 players/);
  await max.press('Choose players');
  await max.press('Ana Athlete', 'checkbox');
  await max.press('Done');
  await expect(max.page.getByRole('dialog')).toContainText(/1 player.*Ana Athlete/);
  await max.press('Close');

  await max.press('Home', 'tab');
  await max.press('Post as the club');
  await max.fill({ 'Your post': 'Which night?' });
  await max.press('Add a poll');
  await max.fill({ 'Answer 1': 'Monday', 'Answer 2': 'Friday' });
  await max.press('Pin it to the top of the club', 'checkbox');
  await max.press('Post');
  await max.sees('Pinned');

  const ana = await browse(player, 'feed');
  await ana.press('Monday, 0 votes', 'checkbox');
  await expect(ana.control('Monday, 1 vote', 'checkbox')).toBeChecked();
  await max.press('Who voted');
  await max.sees('Ana Athlete');
});
