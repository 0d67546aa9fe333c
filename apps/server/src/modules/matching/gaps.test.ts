import { contract, DAY_MS, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { addSession, clubOfTwo, found, joinClub } from '../../../test/clubs';
import { create, edit, inbox, join, leave, show } from '../../../test/events';
import { block, settings } from '../../../test/social';
import { wish } from '../../../test/wishes';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { wishes } = contract;

const fill = (person, { id }) => person.call(wishes.fillGap, { params: { id } });
const heard = async (person, kind) => (await inbox(person)).filter((notice) => notice.kind === kind);
const offers = (person) => heard(person, 'seat_offered');
async function anHourOn() {
  world.advance(HOUR_MS);
  await world.run('fill-gaps', 'decide-events');
}

/** A host with someone who played in their last game, and someone who waited for it. */
async function regulars() {
  const [hal, played, waited] = await world.members('Hal', 'Played', 'Waited');
  const last = await create(world, hal, { capacity: 2 });
  for (const person of [played, waited]) await join(person, last);
  world.advance(7 * DAY_MS);
  return { hal, played, waited };
}

test('one tap offers the seats in turn to the waitlist, past players, the club and wishes, until it has enough', async () => {
  const { hal, played, waited } = await regulars();
  const [clubmate, wishing] = await world.members('Clubmate', 'Wishing');
  await joinClub(hal, await found(clubmate));
  await wish(wishing, { sport: 'football' });
  const event = await create(world, hal, { minimum: 3 });
  expect((await refusal(fill(played, event))).status).toBe(403);
  await fill(hal, event);
  expect(await fill(hal, event)).toEqual({ asking: true, asked: [{ reason: 'waitlist', count: 1 }] });

  const people = [waited, played, clubmate, wishing];
  for (const turn of [1, 2, 3, 4]) {
    expect((await Promise.all(people.map(offers))).map(({ length }) => length)).toEqual(
      people.map((_, n) => Number(n < turn)),
    );
    await anHourOn();
  }
  expect(await offers(played)).toMatchObject([
    { subjectId: event.id, excerpt: 'You have played with them before.' },
  ]);
  for (const person of [played, wishing]) await join(person, event);
  expect((await refusal(fill(hal, event))).code).toBe('not_short');
});

test('nobody is asked who is blocked, has said no or has turned it off, or more than three times a week', async () => {
  const { hal, played, waited } = await regulars();
  await block(waited, hal);
  const askFor = async (prepare) => {
    const event = await create(world, hal);
    await prepare?.(event);
    return (await fill(hal, event)).asked.length;
  };
  expect(await askFor((event) => join(played, event).then(() => leave(played, event)))).toBe(0);
  expect([await askFor(), await askFor(), await askFor(), await askFor()]).toEqual([1, 1, 1, 0]);
  world.advance(8 * DAY_MS);
  expect(await askFor()).toBe(1);
  await settings(played, { mutedTopics: ['invitations'] });
  expect([await askFor(), await offers(waited)]).toEqual([0, []]);
});

test("a link-only game opens to the regulars who are asked, and a members' session asks no outsider", async () => {
  const { hal, waited } = await regulars();
  const hidden = await create(world, hal, { visibility: 'link' });
  await fill(hal, hidden);
  expect((await join(waited, hidden)).myStatus).toBe('joined');

  const { owner, member, club } = await clubOfTwo(world);
  await wish(hal, { sport: 'football' });
  await join(hal, await addSession(world, owner, club, { visibility: 'public' }));
  world.advance(7 * DAY_MS);
  await fill(owner, await addSession(world, owner, club));
  await anHourOn();
  expect([(await offers(member)).length, await offers(hal)]).toEqual([1, []]);
});

test('at the decision time everyone hears, once, whether it is on', async () => {
  const [hal, ada] = await world.members('Hal', 'Ada');
  const [on, off] = [
    await create(world, hal, { minimum: 2, decideHours: 22 }),
    await create(world, hal, { minimum: 3, decideHours: 22 }),
  ];
  for (const event of [on, off]) await join(ada, event);
  await anHourOn();
  expect((await show(ada, off)).decided).toBe(false);
  await anHourOn();
  await leave(ada, on);
  await anHourOn();
  for (const person of [hal, ada])
    expect([await heard(person, 'event_on'), await heard(person, 'event_called_off')]).toMatchObject([
      [{ subjectId: on.id }],
      [{ subjectId: off.id }],
    ]);
  expect([(await show(hal, on)).status, (await show(hal, off)).status]).toEqual(['scheduled', 'cancelled']);
  expect((await edit(hal, on, { capacity: 12 })).decided).toBe(true);
  expect((await edit(hal, on, { startsAt: world.inHours(48), endsAt: world.inHours(49) })).decided).toBe(
    false,
  );
});

test('a minimum above the spots, or a decision time that has passed, is refused', async () => {
  const hal = await world.member('Hal');
  expect((await refusal(create(world, hal, { capacity: 4, minimum: 5 }))).fields).toHaveProperty('minimum');
  expect((await refusal(create(world, hal, { minimum: 2, decideHours: 24 }))).fields).toHaveProperty(
    'decideHours',
  );
  const event = await create(world, hal, { minimum: 2 });
  expect((await refusal(edit(hal, event, { startsAt: world.inHours(2) }))).fields).toHaveProperty(
    'decideHours',
  );
});
