import { contract, dayIn } from '@fieldday/core';
import { assign, buildTraining, exerciseId, link, logWorkout, subscribe } from '../apps/server/test/coaching';
import { member, ZONE } from './midday';
import { expect, inHours, mailedLink, newEmail, test, WIDE } from './people';

test.use({ timezoneId: ZONE });

const today = () => dayIn(ZONE, new Date());
const adherence = (person, percent) => expect(person.control(`Adherence: ${percent} %`, 'img')).toBeVisible();

async function coachWith(...names) {
  const coach = await member('Cleo Coach');
  await subscribe(coach);
  const clients = await Promise.all(names.map((name) => member(name)));
  for (const client of clients) await link(coach, client);
  return [coach, ...clients];
}

test('Acceptance check 4, Pro gating: the dashboard shows the paywall, and after a sandbox purchase an empty client list', async ({
  browse,
}) => {
  const cleo = await browse(await member('Cleo Coach'), 'profile');
  await cleo.press('Coach dashboard');
  await cleo.sees('Restore purchases');
  await cleo.press('Get Pro');
  await cleo.sees('No clients yet');
});

test('Acceptance check 5, coach invite: a redeemed code gives both a coach thread, and the dashboard a client at 0 %', async ({
  browse,
}) => {
  const [coach] = await coachWith();
  const [cleo, ana] = [
    await browse(coach, 'coach'),
    await browse(await member('Ana Athlete'), 'activity?view=today'),
  ];
  await cleo.press('Invite a client');
  const code = await cleo.page.getByTestId('invite-code').innerText();
  await cleo.press('Close');
  await ana.press(/^Enter a coach's code/);
  await ana.fill({ Code: code.toLowerCase() });
  await ana.press('Continue');
  await ana.sees('Your routes, or where you live');
  await ana.press('Agree and start');
  await ana.sees('Your coach');

  await cleo.sees('Ana Athlete');
  await adherence(cleo, 0);
  for (const [person, partner] of [
    [cleo, 'Ana Athlete'],
    [ana, 'Cleo Coach'],
  ]) {
    await person.go('chats');
    await expect(person.control(partner)).toContainText('Coaching');
  }
});

test('Acceptance check 6, assigned training: it is in the plan, and marked done it shows the coach 100 %', async ({
  browse,
}) => {
  const [coach, client] = await coachWith('Ana Athlete');
  const cleo = await browse(coach, 'coach?view=trainings');
  await cleo.press('New training');
  await cleo.fill({ Title: 'Leg day' });
  for (const name of ['Plank', 'Barbell squat']) {
    await cleo.press('Add an exercise');
    await cleo.fill({ 'Search exercises': name });
    await cleo.press(name);
  }
  await cleo.press('Move Barbell squat up');
  await cleo.control('Barbell squat', 'group').getByLabel('Load').fill('62,5');
  await cleo.press('Save training');
  await cleo.press('Clients', 'tab');
  await cleo.press(/^Ana Athlete|^AA Ana/);
  await cleo.press('Assign a session');
  await cleo.press(/^Training/);
  await cleo.press('Leg day');
  await cleo.press('Schedule');

  const ana = await browse(client, 'activity?view=plan');
  // On a slow line, the session as it was before can arrive after it was marked done.
  const marked = ana.page.waitForResponse(/\/done$/);
  await ana.page.route(
    /\/scheduled-sessions\/[\w-]+$/,
    async (route) => {
      const response = await route.fetch();
      await marked;
      await ana.page.waitForTimeout(300);
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await ana.press(/^Leg day 2 exercises/);
  await expect(ana.control(/^A Barbell squat 3 × 10 · 62,5 kg/)).toBeVisible();
  await ana.press('Mark done');
  await ana.sees('Done');
  await cleo.go('coach');
  await adherence(cleo, 100);
});

test('a workout is played offline, survives a restart, and reaches the coach with its swap and note', async ({
  browse,
}) => {
  const [coach, client] = await coachWith('Ana Athlete');
  await logWorkout(client, inHours(-72), [{ reps: 5, loadKg: 57.5 }]);
  await assign(coach, client, today(), { trainingId: (await buildTraining(coach, { loadKg: null })).id });
  const ana = await browse(client, 'activity?view=today');
  for (const text of ['Legs', 'Goblet squat', '57.5']) await ana.kept(text);
  await ana.loseServer();
  await ana.press('Start Legs');
  await expect(ana.field('Barbell squat, set 1, load')).toHaveValue('57,5');
  await ana.fill({ 'Barbell squat, set 1, load': '60' });
  await ana.press('Barbell squat, set 1 done', 'checkbox');
  await expect(ana.page.getByRole('timer')).toContainText('Rest');

  await ana.page.reload();
  await expect(ana.control('Barbell squat, set 1 done', 'checkbox')).toBeChecked();
  await ana.press('Options for Barbell squat');
  await ana.press('Swap exercise');
  await ana.fill({ 'Search exercises': 'goblet squat' });
  await ana.press('Goblet squat');
  await ana.fill({ 'Goblet squat, set 1, load': '24', 'Note on Goblet squat': 'The rack was taken.' });
  await ana.press('Goblet squat, set 1 done', 'checkbox');
  await ana.press('Finish workout');
  await ana.press('Save activity');
  await ana.sees('Done · pending');

  await ana.regainServer();
  const cleo = await browse(coach, 'inbox');
  await cleo.press(/Ana Athlete left you a note on a workout/);
  for (const text of ['5 × 60 kg', '5 × 24 kg', '“The rack was taken.”']) await cleo.sees(text);
  await cleo.press(/^Barbell squat/);
  await expect(cleo.control('Heaviest: 60 kg', 'group')).toBeVisible();
});

test("a carry's load can be changed, and a note on a skipped exercise reaches the coach", async ({
  browse,
}) => {
  const [coach, client] = await coachWith('Ana Athlete');
  const items = [
    { exerciseId: await exerciseId(coach, "Dumbbell farmer's carry"), sets: 2, distanceM: 40, loadKg: 22.5 },
    { exerciseId: await exerciseId(coach), sets: 1, reps: 5 },
  ];
  const { id } = await coach.call(contract.library.addTraining, { body: { title: 'Legs', items } });
  await assign(coach, client, today(), { trainingId: id });
  const ana = await browse(client, 'activity?view=today');
  await ana.press('Start Legs');
  await ana.fill({ "Dumbbell farmer's carry, set 1, load": '20' });
  await ana.press("Dumbbell farmer's carry, set 1 done", 'checkbox');
  await ana.press('Options for Barbell squat');
  await ana.press('Add a note');
  await ana.fill({ 'Note on Barbell squat': 'My knee hurt.' });
  await ana.press('Finish workout');
  await ana.press('Save activity');

  const cleo = await browse(coach, 'inbox');
  await cleo.press(/Ana Athlete left you a note on a workout/);
  for (const text of ['Barbell squat: My knee hurt.', '40 m × 20 kg']) await cleo.sees(text);
});

test('an athlete without a plan can rename an exercise of their own', async ({ browse }) => {
  const athlete = await member('Ana Athlete');
  await athlete.call(contract.library.addExercise, { body: { name: 'Sandbag sqaut' } });
  const ana = await browse(athlete, 'workout');
  await ana.press('Add an exercise');
  await ana.fill({ 'Search exercises': 'sqaut' });
  await ana.press('Sandbag sqaut');
  await ana.press('Options for Sandbag sqaut');
  await ana.press('How to do it');
  await ana.press('Edit exercise');
  await ana.page.getByRole('dialog').getByLabel('Name', { exact: true }).fill('Sandbag squat');
  await ana.press('Save exercise');
  await ana.sees('Sandbag squat');
});

test("thirty clients are invited from a list, get a month's programme from the grid, and are reviewed by the week", async ({
  browse,
}) => {
  const [coach] = await coachWith();
  const names = Array.from({ length: 30 }, (_, n) => `Client ${n + 10}`);
  const clients = await Promise.all(names.map((name) => member(name)));
  const address = newEmail();
  await buildTraining(coach);
  const cleo = await browse(coach, 'coach', WIDE);
  await cleo.press('Invite several');
  await cleo.fill({ 'Your clients, one a line': 'Client 10, ten@' });
  await cleo.press('Invite 1 client');
  await cleo.sees('Client 10: Enter an email address such as name@example.org.');
  await cleo.fill({ 'Your clients, one a line': `${names.join('\n')}\t${address}` });
  await cleo.press('Invite 30 clients');
  await cleo.sees('Not joined yet: 30');
  const invites = (await coach.call(contract.coaching.invites)).items;
  expect(await mailedLink(address, 'coach-invite')).toBe(
    invites.find(({ label }) => label === 'Client 39').url,
  );
  for (const [n, { code }] of invites.entries())
    await clients[n].call(contract.coaching.redeem, { body: { code } });

  await cleo.press('Programmes', 'tab');
  await cleo.press('New programme');
  await cleo.fill({ Title: 'Base' });
  await cleo.press('Week 1, day 1: rest');
  await cleo.press('Legs', 'checkbox');
  await cleo.press('Copy day');
  for (const day of [3, 5]) await cleo.press(`Week 1, day ${day}: rest`);
  await cleo.press('Done pasting');
  for (const _ of [2, 3, 4]) await cleo.press('Repeat it 5 % heavier');
  await cleo.press('Save programme');
  await cleo.press('Assign');
  await cleo.press('All clients', 'checkbox');
  await cleo.page.getByRole('dialog').getByRole('button', { name: 'Assign' }).click();
  await cleo.sees('360 sessions planned for 30 clients.');
  const { items } = await clients[29].call(contract.plan.list);
  expect([items.length, items.at(-1).items[0].loadKg]).toEqual([12, 92]);

  await clients[0].call(contract.plan.complete, {
    params: { id: (await clients[0].call(contract.plan.list)).items[0].id },
  });
  await cleo.go(`coach?view=week&day=${items[0].day}`);
  await expect(cleo.control('To come: 89', 'group')).toBeVisible();
  await expect(cleo.control('Client 10', 'group')).toContainText('1 of 3 done');
  await cleo.press(/Client 10 1 of 3 done/);
  await cleo.press('Next client');
  await expect(cleo.control('Client 11', 'heading')).toBeVisible();
});

test('a diet, a habit and a check-in go back and forth, until the client leaves', async ({ browse }) => {
  const [coach, client] = await coachWith('Ana Athlete');
  const cleo = await browse(coach, `coach/clients/${client.id}?tab=diet`, WIDE);
  await cleo.press('Build a diet');
  await cleo.field('Energy').first().fill('2.000');
  await cleo.control('Meal 1', 'group').getByLabel('Energy').fill('500');
  await cleo.sees('500 of 2.000 kcal');
  await cleo.press('Save diet');
  await cleo.press('Goals', 'tab');
  await cleo.press('Add one');
  await cleo.fill({ 'What to do': 'Stretch' });
  await cleo.press('Add');

  const ana = await browse(client, 'activity?view=today');
  await ana.press('Stretch', 'checkbox');
  await ana.press('07:30 Breakfast', 'checkbox');
  await ana.sees('500 of 2.000 kcal');
  await ana.press(/^Check-ins/);
  await ana.press('Check in');
  await ana.press('Good', 'radio');
  await ana.fill({ Weight: '82,25' });
  await ana.press('Send to my coach');

  await cleo.press('Reply');
  await cleo.fill({ 'Your reply': 'Well done.' });
  await cleo.press('Send reply');
  await ana.sees('Well done.');

  await ana.go('activity?view=today');
  await ana.press('Coach options');
  await ana.press('Leave this coach');
  await ana.press('Yes, leave');
  await ana.sees("Enter a coach's code");
  await cleo.page.reload();
  await cleo.sees('Not available');
});

test('a coach is found on the map, and asked by chat', async ({ browse }) => {
  const [coach] = await coachWith();
  await coach.call(contract.coaching.saveProfile, {
    body: { headline: 'Run better', sports: ['running'], placeName: 'The track', ...coach.home },
  });
  const ana = await browse(await member('Ana Athlete', coach.home), 'map');
  await ana.pin('Coach Cleo Coach').click();
  await ana.sees('Run better');
  await ana.press('Ask about coaching');
  await expect(ana.field('Message')).toBeVisible();
});
