import { addDays, contract, dayIn, instantOf } from '@fieldday/core';
import { link, subscribe } from '../apps/server/test/coaching';
import { planRun, record, statusOf } from '../apps/server/test/week';
import { member, ZONE } from './midday';
import { expect, hostEvent, inHours, test, WIDE } from './people';

test.use({ timezoneId: ZONE });

const inDays = (days) => addDays(dayIn(ZONE, new Date()), days);
const evening = (day) => ({
  startsAt: instantOf(ZONE, day, '19:00').toISOString(),
  endsAt: instantOf(ZONE, day, '20:00').toISOString(),
});

test("One week: once Ana agrees, her coach is warned of tomorrow's match while assigning, and so is she", async ({
  browse,
}) => {
  const [coach, client] = [await member('Cleo Coach'), await member('Ana Athlete')];
  await subscribe(coach);
  await link(coach, client);
  await hostEvent(client, { ...evening(inDays(1)), title: 'Cup tie in the garden', visibility: 'link' });
  const cleo = await browse(coach, `coach/clients/${client.id}`, WIDE);
  await cleo.sees(/^Their games and club sessions are not shown/);

  const ana = await browse(client, 'activity?view=today');
  await ana.press('Share my games and club sessions', 'checkbox');
  await expect(ana.control('Share my games and club sessions', 'checkbox')).toBeChecked();

  await cleo.press('Assign a session');
  await cleo.fill({ Title: 'Hill repeats' });
  await cleo.press('Hard', 'radio');
  await cleo.sees(/^This session is hard, and Football match follows/);
  await cleo.press('Schedule');
  await cleo.sees(/^Hill repeats on .* is hard, and Football match follows/);
  await expect(cleo.page.getByText(/garden|The park/)).toHaveCount(0);

  await ana.go('activity?view=plan');
  await ana.sees(/^Hill repeats on .* is hard, and Cup tie in the garden follows/);
  await ana.sees(/^0 done of \d+ planned$/);
});

test('Record once: a run with Ben completes the plan, the goal and the shoes in one card, and Undo takes it back', async ({
  browse,
}) => {
  const [runner, ben] = [await member('Ana Athlete'), await member('Ben Example')];
  const startsAt = inHours(0);
  const event = await hostEvent(ben, {
    title: 'Park run',
    sports: ['running'],
    startsAt,
    endsAt: inHours(1),
  });
  await runner.call(contract.events.join, { params: { id: event.id } });
  const session = await planRun(runner, dayIn(ZONE, startsAt));
  await runner.call(contract.gear.create, {
    body: { kind: 'shoes', name: 'Trainers', defaultFor: ['running'] },
  });
  await runner.call(contract.goals.create, {
    body: { metric: 'distance', target: 90_000, dueDate: inDays(30) },
  });
  await record(runner, inHours(0), { from: ben.home });

  const ana = await browse(runner, 'activity');
  for (const line of [
    'Completed Easy run',
    'You were at Park run',
    '9 km towards your goal, now at 10 %',
    '9 km added to Trainers',
    'Played with Ben Example',
  ])
    await ana.sees(line);
  await ana.press('Undo');
  await ana.sees(/^Taken back/);
  expect(await statusOf(runner, session)).toBe('planned');
  await ana.press('Dismiss');
  await expect(ana.text('Recorded once')).toHaveCount(0);
});

test("Do my plan with others: Ana joins Ben's run from her session, which stands alone again when he cancels", async ({
  browse,
}) => {
  const runner = await member('Ana Athlete');
  const ben = await member('Ben Example', runner.home);
  const event = await hostEvent(ben, { ...evening(inDays(1)), title: 'Canal run', sports: ['running'] });
  const session = await planRun(runner, inDays(1));

  const ana = await browse(runner, `plan/${session.id}`);
  await ana.sees('Running on the same day, near your home.');
  await ana.press('Join');
  await ana.sees('You do this session at this event, so its load counts once.');
  await ana.sees('Joined');

  await ben.call(contract.events.cancel, { params: { id: event.id } });
  await ana.page.reload();
  await ana.sees('This event was cancelled, so the session stands by itself again.');
});
