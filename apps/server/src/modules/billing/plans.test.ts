import { contract, DAY_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { clientOf, refusal, setUpWorld, startServer } from '../../../test/world';
import { holdsPlan, requirePlan } from '.';

const world = setUpWorld();
const { billing, people } = contract;

const buy = (person, plan) => person.call(billing.sandboxPurchase, { body: { plan } });
const inDays = (days) => world.inHours(24 * days);

async function allowed({ id }, plan, ctx = world.server.context()) {
  const may = (need) =>
    requirePlan(ctx, id, plan, need).then(
      () => true,
      ({ code }) => code,
    );
  const holders = await ctx.db
    .selectFrom('users')
    .select('id')
    .where(holdsPlan(ctx, plan, 'users.id'))
    .execute();
  return {
    read: await may('read'),
    write: await may('write'),
    holds: holders.some((user) => user.id === id),
  };
}
const NOTHING = { read: 'plan_required', write: 'plan_required', holds: false };

test('a plan runs for 30 days, and then leaves reading only', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  expect(await ada.call(people.me)).toMatchObject({ plan: 'free', role: 'athlete', plans: { pro: null } });
  await buy(ada, 'pro');
  const end = inDays(30);
  expect(await ada.call(people.me)).toMatchObject({ plan: 'pro', role: 'pro', planExpiresAt: end });
  expect(await allowed(ada, 'pro')).toEqual({ read: true, write: true, holds: true });
  expect(await allowed(ada, 'club')).toEqual(NOTHING);
  expect(await allowed(ben, 'pro')).toEqual(NOTHING);

  world.advance(30 * DAY_MS);
  expect(await allowed(ada, 'pro')).toEqual({ ...NOTHING, read: true });
  expect(await ada.call(people.me)).toMatchObject({ plan: 'free', planExpiresAt: null, plans: { pro: end } });
});

test('buying again extends, and each plan has its own end', async () => {
  const ada = await world.member('Ada');
  await Promise.all([buy(ada, 'pro'), buy(ada, 'pro')]);
  expect(await buy(ada, 'club')).toMatchObject({
    plan: 'club',
    plans: { pro: inDays(60), club: inDays(30) },
  });
});

test('production has no sandbox store, and what was bought in one grants nothing', async () => {
  const ada = await world.member('Ada');
  await buy(ada, 'pro');
  const served = await startServer({ mode: 'serve' });
  try {
    const call = clientOf(served.url, ada.token);
    expect(await refusal(buy({ call }, 'pro'))).toMatchObject({ status: 404 });
    expect(await call(people.me)).toMatchObject({ plan: 'free', plans: { pro: null } });
    expect(await allowed(ada, 'pro', served.context())).toEqual(NOTHING);
    const describes = async ({ url }) =>
      (await (await fetch(`${url}/openapi.json`)).text()).includes('sandbox-purchase');
    expect([await describes(world), await describes(served)]).toEqual([true, false]);
  } finally {
    await served.http.close();
  }
});
