import { randomUUID } from 'node:crypto';
import { contract } from '@fieldday/core';
import { BERLIN } from './berlin';

export const eventBody = (world, fields = {}) => ({
  title: 'Five-a-side',
  sports: ['football'],
  startsAt: world.inHours(24),
  endsAt: world.inHours(26),
  ...BERLIN,
  placeName: 'The park',
  capacity: 10,
  level: 'any',
  visibility: 'public',
  ...fields,
});

export const create = (world, host, fields) =>
  host.call(contract.events.create, { body: eventBody(world, fields) });
export const show = (person, { id }) => person.call(contract.events.get, { params: { id } });
export const join = (person, { id }) => person.call(contract.events.join, { params: { id } });
export const leave = (person, { id }) => person.call(contract.events.leave, { params: { id } });
export const edit = (person, { id }, body) => person.call(contract.events.edit, { params: { id }, body });
export const cancel = (person, { id }, body) => person.call(contract.events.cancel, { params: { id }, body });
export const near = (person, query) =>
  person.call(contract.map.eventsNear, { query: { ...BERLIN, ...query } });
export const inbox = async (person) => (await person.call(contract.notifications.list)).items;

export async function shareToken(person, { id }) {
  const { url } = await person.call(contract.events.shareLink, { params: { id } });
  return url.split('/').at(-1);
}

/** Copies of one real event, each with some columns changed, which is quicker than creating each. */
export async function scatter(world, host, changes) {
  const { id } = await create(world, host);
  const { cell: _cell, ...model } = await world.db
    .deleteFrom('events')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  for (let n = 0; n < changes.length; n += 500) {
    const copies = changes.slice(n, n + 500).map((change) => ({ ...model, ...change, id: randomUUID() }));
    await world.db.insertInto('events').values(copies).execute();
  }
}
