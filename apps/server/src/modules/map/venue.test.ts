import { contract, HOUR_MS } from '@fieldday/core';
import { expect, test } from 'vitest';
import { cancel, create } from '../../../test/events';
import { block } from '../../../test/social';
import { BERLIN, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const show = (person, id) => person.call(contract.map.venue, { params: { id } });

test('a venue lists the coming public events there, soonest first', async () => {
  const [ada, ben, eve] = await world.members('Ada', 'Ben', 'Eve');
  const body = { name: 'The Cage', ...BERLIN, sports: ['football'] };
  const { id } = await ben.call(contract.places.saveVenue, { body });
  const at = (hours) => ({ startsAt: world.inHours(hours), endsAt: world.inHours(hours + 1) });
  await create(world, ben, { title: 'Later', ...at(48) });
  await create(world, ben, { title: 'Next pitch', ...at(5), lat: BERLIN.lat + 0.001 });
  await create(world, ben, { title: 'Over', ...at(1) });
  await create(world, ben, { title: 'Down the road', lat: BERLIN.lat + 0.003 });
  await create(world, ben, { title: 'By link', visibility: 'link' });
  await cancel(ben, await create(world, ben, { title: 'Cancelled' }), {});
  await create(world, eve, { title: 'Blocked' });
  await block(eve, ada);
  world.advance(2.5 * HOUR_MS);

  expect(await show(ada, id)).toMatchObject({
    ...body,
    credit: null,
    events: [{ title: 'Next pitch' }, { title: 'Later' }],
  });
});

test('a starter venue has an address too, and an unknown one is not found', async () => {
  const ada = await world.account('Ada');
  expect(await show(ada, 'venue:wembley-stadium-london')).toMatchObject({ city: 'London', events: [] });
  expect((await refusal(show(ada, 'osm:way-0'))).status).toBe(404);
});
