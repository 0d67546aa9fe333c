import { type Client, contract } from '@fieldday/core';
import sharp from 'sharp';

// How the fixture differs from the demo: it is much smaller, and has some records that the demo lacks.

const PHOTO_PIXELS = 16;
const KEPT_TRACKS = 3;

/** From now on, each picture that this process uploads is shrunk first. */
export function shrinkUploads(): void {
  const send = fetch;
  globalThis.fetch = async (address, options) => {
    if (!String(address).includes('/media/') || !Buffer.isBuffer(options?.body))
      return send(address, options);
    return send(address, {
      ...options,
      body: await sharp(options.body).resize(PHOTO_PIXELS).png().toBuffer(),
    });
  };
}

export async function dropOlderTracks(call: Client): Promise<void> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const { items, next } = await call(contract.activities.list, { query: { cursor } });
    ids.push(...items.filter(({ source }) => source === 'file').map(({ id }) => id));
    cursor = next ?? undefined;
  } while (cursor);
  for (const id of ids.slice(KEPT_TRACKS)) await call(contract.activities.delete, { params: { id } });
}

export async function addRarerRecords(call: Client): Promise<void> {
  const { analysis, calendars, listings, moderation, people, search } = contract;
  const home = { lat: 52.515, lng: 13.39 };
  await call(analysis.saveSettings, { body: { maxHr: 188 } });
  await call(analysis.addZone, { body: { ...home, name: 'Zuhause 🏠 "hinten" \\ links', radiusM: 300 } });
  await call(calendars.makeFeed, { body: {} });
  await call(listings.saveSearch, { body: { ...home, q: 'racket' } });
  const [listing] = (await call(listings.search, { query: home })).items;
  const [person] = (await call(search.people, { query: { q: 'Silas Scrum' } })).items;
  if (!listing || !person) throw new Error('The demo has no listing, or no Silas Scrum.');
  await call(listings.favour, { params: { id: listing.id } });
  await call(moderation.report, {
    body: { targetType: 'user', targetId: person.id, reason: 'A made-up report.' },
  });
  await call(people.block, { params: { id: person.id } });
}
