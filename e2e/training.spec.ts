import { readFileSync } from 'node:fs';
import { addDays, contract, dayIn, periodOf } from '@fieldday/core';
import { DateTime } from 'luxon';
import {
  activitiesOf,
  gpx,
  importFile,
  logRun,
  northward,
  stravaList,
  tcx,
  zipOf,
} from '../apps/server/test/tracks';
import { member, ZONE } from './midday';
import { expect, inHours, test, WIDE } from './people';

test.use({ timezoneId: ZONE });

const GPS = { permissions: ['geolocation'], geolocation: { latitude: 47, longitude: 8, accuracy: 5 } };
const file = (name, buffer) => ({ name, mimeType: 'application/octet-stream', buffer });
const figure = (person, name) => person.control(name, 'group');

/** Walks north in steps of 2.2 m, and waits for the distance that should then show. */
async function walk(person, from, steps, shown) {
  for (let step = 0; step <= steps; step++) {
    await person.page
      .context()
      .setGeolocation({ latitude: from + step * 0.00002, longitude: 8, accuracy: 5 });
    await person.page.waitForTimeout(150);
  }
  await expect(figure(person, `Distance: ${shown}`)).toBeVisible();
}

async function startWalk(person) {
  await person.press('Start recording');
  await person.press('Walking', 'checkbox');
  await person.press('Start');
  await person.sees('GPS is good');
}

test('Acceptance check 8, offline queue: a GPS walk recorded offline is pending, and syncs after reconnecting', async ({
  browse,
}) => {
  const account = await member('Wanda Walker');
  const wanda = await browse(account, 'activity', GPS);
  await wanda.sees('No activities yet');
  await wanda.page.context().setOffline(true);
  await startWalk(wanda);
  await walk(wanda, 47, 10, '0,02 km');
  await wanda.press('Finish');
  await wanda.press('Save activity');
  await wanda.sees('Pending');
  expect(await activitiesOf(account)).toEqual([]);

  await wanda.page.context().setOffline(false);
  await expect(wanda.text('Pending')).toBeHidden();
  await expect(wanda.control(/Walking 0,02 km/)).toHaveCount(1);
  expect(await activitiesOf(account)).toMatchObject([
    { sport: 'walking', source: 'gps', distanceM: expect.closeTo(20, -1) },
  ]);
});

test('a recording survives a closed page, and neither the gap nor a pause adds distance', async ({
  browse,
}) => {
  const account = await member('Rita Reload');
  const rita = await browse(account, 'activity', GPS);
  await startWalk(rita);
  await walk(rita, 47, 10, '0,02 km');
  await rita.page.reload();
  await rita.sees('Recording was interrupted. Everything up to then is here: resume, or finish.');
  await walk(rita, 47.001, 0, '0,02 km');
  await rita.press('Resume');
  await rita.sees('GPS is good');
  await walk(rita, 47.001, 10, '0,04 km');
  await rita.press('Pause');
  await walk(rita, 47.0012, 10, '0,04 km');
  await rita.press('Finish');
  await rita.press('Save activity');
  await expect(rita.control(/Walking 0,04 km/)).toBeVisible();
  await expect
    .poll(() => activitiesOf(account))
    .toMatchObject([{ sketch: [expect.anything(), expect.anything()] }]);
});

test('without location, recording says why and can go on with the time alone', async ({ browse }) => {
  const nia = await browse(await member('Nia Nowhere'), 'record', { permissions: [] });
  await nia.press('Start');
  await nia.sees("Fieldday isn't allowed to use your location. Allow it, or record the time alone.");
  await nia.press('Record my route with GPS', 'checkbox');
  await nia.press('Start');
  await nia.sees('Timing');
});

test('a typed activity keeps its decimal comma and its 26 hours through editing, and can be deleted', async ({
  browse,
}) => {
  const account = await member('Uwe Ultra');
  const uwe = await browse(account, 'activities/new');
  await uwe.press(/^Sport/);
  await uwe.press('Running', 'checkbox');
  await uwe.press('Save activity');
  await uwe.sees('Enter how long it took.');
  await uwe.fill({ 'Duration, hours': '26', 'Duration, minutes': '40', Distance: '160,05' });
  await uwe.sees('Pace 10:00 /km');
  await uwe.press('Save activity');
  await expect.poll(() => activitiesOf(account)).toHaveLength(1);
  await uwe.go('activity');
  await expect(uwe.control(/Running 160,1 km · 26:40:00 · 10:00 \/km$/)).toBeVisible();
  await uwe.press(/Running 160,1 km · 26:40:00 · 10:00/);
  await uwe.press('Edit activity');
  await uwe.fill({ Title: 'The long one' });
  await uwe.press('Save activity');
  await uwe.sees('The long one');
  expect(await activitiesOf(account)).toMatchObject([{ durationSec: 96_000, distanceM: 160_050 }]);

  await uwe.press('Activity options');
  await uwe.press('Delete activity');
  await uwe.press('Yes, delete it');
  await uwe.sees('No activities yet');
});

test('with miles chosen, 10 km is 6,21 mi in the list, the chart and a goal', async ({ browse }) => {
  const account = await member('Milo Miles');
  await account.call(contract.people.saveSettings, { body: { units: 'imperial' } });
  await logRun(account, inHours(0), 10_000);
  const milo = await browse(account, 'activity');
  await expect(milo.control(/6,21 mi · 30:00 · 4:50 \/mi/)).toBeVisible();
  await milo.press('Analysis', 'tab');
  await expect(milo.control(/^Distance: 6,21 mi, against/, 'img')).toBeVisible();
  await milo.press('Set a goal');
  await milo.fill({ Target: '20' });
  await milo.press('Save goal');
  await milo.sees('6,21 mi of 20 mi');
  await milo.press('Add a reading');
  await milo.fill({ Weight: '180,5' });
  await milo.press('Save');
  await expect(figure(milo, 'Today: 180,5 lb')).toBeVisible();
});

test('someone moves in with files and an export, decides about a double, and takes their data out', async ({
  browse,
}) => {
  const account = await member('Ivy Importer');
  const ivy = await browse(account, 'activities/import', WIDE);
  const start = '2026-05-01T07:00:00Z';
  const archive = zipOf({
    'activities.csv': stravaList([{ date: '04.03.2026, 06:10:00', name: 'Morgenlauf', type: 'Lauf' }], 'de'),
  });
  await ivy.choose('Choose files', [
    file('watch.gpx', gpx(start, [northward({ heartRate: 150, altitude: 400 })])),
    file('phone.tcx', tcx(start)),
    file('undated.gpx', gpx('1970-01-01T00:00:00Z', undefined, { name: 'Lost in time' })),
    file('notes.txt', Buffer.from('hello')),
    file('export.zip', archive),
  ]);
  for (const text of ['Imported', 'Set aside', "This isn't a FIT, GPX or TCX file.", '1 imported'])
    await ivy.sees(text);
  await ivy.press('Set date');
  await ivy.fill({ 'Started, day': '2026-01-05' });
  await ivy.press('Import');
  await expect(figure(ivy, 'Imported: 3')).toBeVisible();

  await ivy.press('See your log');
  for (const name of ['Splits', 'Time in heart-rate zones', 'Best efforts'])
    await expect(figure(ivy, name)).toBeVisible();
  await ivy.control(/^Pace, from/, 'img').hover();
  await ivy.sees('150 bpm');
  await ivy.press('Keep both');
  await expect.poll(() => activitiesOf(account)).toHaveLength(4);

  await ivy.press('Analysis', 'tab');
  await expect(figure(ivy, 'All time')).toContainText(/2026\s*4 activities/);

  const download = ivy.page.waitForEvent('download');
  await ivy.press('Training options');
  await ivy.press('Export the list as CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Morgenlauf');
});

test('a plan is scheduled, repeated, moved, and ticked off offline', async ({ browse }) => {
  const account = await member('Pia Planner');
  const pia = await browse(account, 'activity?view=plan');
  await pia.press('Schedule a session');
  await pia.fill({ Title: 'Hills' });
  await pia.press('4 weeks', 'radio');
  await pia.press('Schedule');
  await pia.kept('Hills');
  await pia.loseServer();
  await pia.page.reload();
  await pia.press('Hills done', 'checkbox');
  await pia.sees('Done · pending');
  await pia.regainServer();
  await expect(pia.text('Done · pending')).toBeHidden();
  await expect(pia.control('Hills done', 'checkbox')).toBeChecked();

  await pia.press('Next week');
  await pia.press('Hills');
  await pia.press('Session options');
  await pia.press('Move to tomorrow');
  await pia.sees('Tomorrow');
  const { items } = await account.call(contract.plan.list);
  expect(items.map(({ status }) => status)).toEqual(['done', 'planned', 'planned', 'planned']);
  expect(items[1].day).toBe(addDays(dayIn(ZONE, new Date()), 1));
});

test("on a phone, this week's plan opens at today, with the days before it folded", async ({ browse }) => {
  const account = await member('Pia Planner');
  const monday = periodOf('week', dayIn(ZONE, new Date()), 1, 1).from;
  const friday = addDays(monday, 4);
  await account.call(contract.plan.create, { body: { title: 'Hills', date: monday } });
  await account.call(contract.plan.create, { body: { title: 'Long run', date: friday } });
  const pia = await browse(account, 'settings');
  await pia.page.clock.setFixedTime(DateTime.fromISO(`${friday}T12:00`, { zone: ZONE }).toJSDate());
  await pia.go('activity?view=plan');
  await expect(pia.text('Long run')).toBeInViewport();
  await expect(pia.text('Hills')).toBeHidden();
  await pia.press(/^Earlier this week 0 of 1 session done 1 missed/i);
  await pia.sees('Hills');
});

test('gear collects a run, and the run is shared without its ends', async ({ browse }) => {
  const [account, follower] = [await member('Sam Sharer'), await member('Fay Follower')];
  await follower.call(contract.follows.follow, { params: { id: account.id } });
  const sam = await browse(account, 'gear');
  await sam.press('Add gear');
  await sam.fill({ Name: 'Trail shoes', 'In use since': '2026-01-01' });
  await sam.press('Save');
  await sam.sees('0 km of 700 km');
  const [{ id }] = (await importFile(account, gpx('2026-05-01T07:00:00Z', [northward({ metres: 6000 })])))
    .items;

  await sam.go(`activities/${id}`);
  await sam.sees('Imported · Trail shoes');
  await sam.press('Share to the feed');
  await sam.press('Show the route', 'checkbox');
  await sam.press('Post');
  await sam.sees('Round the lake');

  const fay = await browse(follower, 'feed');
  await fay.press(/Round the lake/);
  await expect(figure(fay, /^Distance: 5,\d+ km/)).toBeVisible();
  await expect(figure(fay, 'Splits')).toBeVisible();
});
