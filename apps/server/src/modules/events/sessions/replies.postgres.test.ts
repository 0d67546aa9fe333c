import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { addSession, addTeam, changeEntry, enrol, found, reply } from '../../../../test/clubs';
import { show } from '../../../../test/events';
import { setUpWorld } from '../../../../test/world';

const world = setUpWorld();

test('replies and removals at once never overfill a session, or leave a spot with someone who is gone', async () => {
  const owner = await world.member('Max');
  const club = await found(owner);
  const entries = [];
  for (let n = 0; n < 30; n++) entries.push(await enrol(owner, club, { name: `Player ${n}` }));
  const session = await addSession(world, owner, club, { capacity: 10 });
  await Promise.all(
    entries.flatMap((entry, n) => [
      reply(owner, session, entry, true).catch(({ status }) => expect([n % 3, status]).toEqual([0, 404])),
      n % 3 === 0 && changeEntry(owner, entry, { status: 'removed' }),
    ]),
  );
  const { items } = await owner.call(contract.clubSessions.answers, { params: { id: session.id } });
  expect(items.filter(({ reply }) => reply === 'going')).toHaveLength(10);
  expect(await show(owner, session)).toMatchObject({ joinedCount: 10, waitlistCount: 10 });
});

test('a team that is deleted while it gets a session either keeps the session or refuses it', async () => {
  const owner = await world.member('Ida');
  const club = await found(owner);
  for (let n = 0; n < 10; n++) {
    const team = await addTeam(owner, club, `Team ${n}`);
    const outcomes = await Promise.allSettled([
      addSession(world, owner, club, { teamId: team.id }),
      owner.call(contract.clubs.deleteTeam, { params: { id: team.id } }),
    ]);
    expect([[400], [409]]).toContainEqual(outcomes.flatMap(({ reason }) => reason?.status ?? []));
  }
});
