import { contract } from '@fieldday/core';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf, refusal, setUpWorld, startServer } from '../../../test/world';

const world = setUpWorld();
const statusOf = (call, route = contract.people.me) =>
  call(route).then(
    () => 200,
    ({ status }) => status,
  );

test('a sign-out counts at once on its own server, and within moments on another', async () => {
  const ada = await world.member('Ada');
  await world.jobsDone();
  const other = await startServer({ clock: () => world.now });
  onTestFinished(() => other.http.close());
  const there = clientOf(other.url, ada.token);
  expect([await statusOf(ada.call), await statusOf(there)]).toEqual([200, 200]);
  await ada.call(contract.auth.signOut);
  expect(await statusOf(ada.call)).toBe(401);
  await expect.poll(() => statusOf(there)).toBe(401);
});

test.each([
  ['after a gap in the news', () => world.server.context().hub.tell({ type: 'gap' })],
  ['after 30 seconds', () => world.advance(30_000)],
])('a session whose end was never heard of is refused %s', async (_, then) => {
  const ada = await world.member('Ada');
  expect(await statusOf(ada.call)).toBe(200);
  await world.db.deleteFrom('sessions').execute();
  then();
  expect(await statusOf(ada.call)).toBe(401);
});

test("a moderator's role is never remembered", async () => {
  const ada = await world.member('Ada');
  const setRole = (isModerator) => world.db.updateTable('users').set({ isModerator }).execute();
  expect((await refusal(ada.call(contract.moderation.queue))).status).toBe(403);
  await setRole(true);
  expect(await statusOf(ada.call, contract.moderation.queue)).toBe(200);
  await setRole(false);
  expect(await statusOf(ada.call, contract.moderation.queue)).toBe(403);
});
