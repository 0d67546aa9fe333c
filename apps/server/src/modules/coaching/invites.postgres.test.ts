import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { clientsOf, subscribe } from '../../../test/coaching';
import { setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { invite, redeem } = contract.coaching;

test('of many who use one code at once, and of many codes that one person uses, one wins', async () => {
  const [cleo, dora, ana, ...others] = await world.members('Cleo', 'Dora', 'Ana', 'Bo', 'Cy', 'Di', 'Ed');
  for (const coach of [cleo, dora]) await subscribe(coach);
  const shared = await cleo.call(invite);
  await Promise.allSettled(others.map((person) => person.call(redeem, { body: shared })));
  expect(await clientsOf(cleo)).toHaveLength(1);

  const codes = [await cleo.call(invite), await dora.call(invite)];
  await Promise.allSettled(codes.map((body) => ana.call(redeem, { body })));
  expect([...(await clientsOf(cleo)), ...(await clientsOf(dora))]).toHaveLength(2);
});
