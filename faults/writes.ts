import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, contract, DAY_MS, HOUR_MS, type TestCard } from '@fieldday/core';
import sharp from 'sharp';
import type { Random } from '../bench/random';
import type { Ledger } from './ledger';
import { HOME, type Person } from './people';

const { activities, billing, chat, events, feed, listings, media, orders } = contract;

export const PHOTO = { width: 320, height: 240 };
const CARDS = {
  good: '4242424242424242',
  declined: '4000000000000002',
  timesOut: '4000000000000408',
} as const;
/** The host takes one of them. */
const CAPACITIES = [2, 3, 4];
const PRODUCT_UNITS = 3;
/** Keeps each buyer under the hourly limits on orders and on attempts to pay. */
const ORDERS_EACH = 40;
/** Keeps each writer under the limit on comments. */
const MAX_PAUSE_MS = 1400;

/** What everyone writes to. The host owns the events and sells the goods. */
export interface Field {
  ledger: Ledger;
  host: Person;
  threadId: string;
  eventIds: string[];
  photo: Uint8Array;
  /** Listings that nobody has yet been told are gone. */
  onSale: Map<'used_item' | 'product', string>;
}

export interface Writer {
  person: Person;
  random: Random;
  ordered: number;
}

let written = 0;
const fresh = (kind: string): string => `${kind} ${++written}`;

function createEvent({ send }: Person, capacity: number): Promise<{ id: string }> {
  const startsAt = Date.now() + 7 * DAY_MS;
  return send(events.create, {
    body: {
      ...HOME,
      title: fresh('Game'),
      sports: ['football'],
      startsAt: new Date(startsAt).toISOString(),
      endsAt: new Date(startsAt + HOUR_MS).toISOString(),
      placeName: 'Example Park',
      capacity,
      level: 'any',
      visibility: 'public',
    },
  });
}

export async function layOutField(ledger: Ledger, host: Person, players: Person[]): Promise<Field> {
  await host.send(billing.sandboxPurchase, { body: { plan: 'pro' } });
  const params = { id: (await createEvent(host, players.length + 1)).id };
  for (const { id, send } of players) {
    await send(events.join, { params });
    ledger.places.add(`${params.id} ${id}`);
  }
  const small = await Promise.all(CAPACITIES.map((capacity) => createEvent(host, capacity)));
  const field: Field = {
    ledger,
    host,
    threadId: (await host.send(chat.openForEvent, { params })).id,
    eventIds: small.map(({ id }) => id),
    photo: await sharp({ create: { ...PHOTO, channels: 3, background: '#2a6' } })
      .jpeg()
      .toBuffer(),
    onSale: new Map(),
  };
  await restock(field);
  await post(field, host);
  return field;
}

async function upload({ photo }: Field, { send }: Person): Promise<string> {
  const { key, uploadUrl } = await send(media.startUpload, { body: { type: 'image' } });
  const [, userId = '', fileId = ''] = key.split('/');
  const signed = new URL(uploadUrl).searchParams;
  const query = { expires: Number(signed.get('expires')), signature: signed.get('signature') ?? '' };
  await send(media.upload, { params: { userId, fileId }, query, body: photo });
  return key;
}

async function restock(field: Field): Promise<void> {
  for (const kind of ['used_item', 'product'] as const) {
    if (field.onSale.has(kind)) continue;
    const [title, units] = [fresh('Ball'), kind === 'product' ? PRODUCT_UNITS : 1];
    const { id } = await field.host.send(listings.create, {
      body: {
        ...HOME,
        kind,
        title,
        category: 'bikes',
        priceCents: 2000,
        currency: 'EUR',
        photoKeys: [await upload(field, field.host)],
        ...(kind === 'product' ? { stock: [{ size: '', count: units }] } : { condition: 'used' }),
      },
    });
    field.ledger.listings.push({ id, text: title, units });
    field.onSale.set(kind, id);
  }
}

/** Without a `clientId`, so that only the Idempotency-Key keeps it from doubling. */
export async function say({ ledger, threadId }: Field, { send }: Person): Promise<string> {
  const text = fresh('Message');
  const { id } = await send(chat.send, { params: { id: threadId }, body: { text } });
  ledger.messages.push({ id, text });
  return id;
}

async function post(field: Field, person: Person): Promise<void> {
  const [text, photoKey] = [fresh('Post'), await upload(field, person)];
  const { id } = await person.send(feed.create, { body: { text, mediaKeys: [photoKey] } });
  field.ledger.posts.push({ id, text, authorId: person.id, photoKey });
}

async function comment({ ledger }: Field, { person, random }: Writer): Promise<void> {
  const [text, { id: postId, authorId }] = [fresh('Comment'), random.pick(ledger.posts.slice(-3))];
  const { id } = await person.send(feed.comment, { params: { id: postId }, body: { text } });
  ledger.comments.push({ id, text, postId, toldId: authorId === person.id ? undefined : authorId });
}

async function logActivity({ ledger }: Field, { person }: Writer): Promise<void> {
  const title = fresh('Run');
  const startedAt = new Date(Date.now() - written * HOUR_MS).toISOString();
  const { id } = await person.send(activities.create, {
    body: { title, startedAt, sport: 'running', durationSec: 1800, distanceM: 5000 },
  });
  ledger.activities.push({ id, text: title });
}

async function joinOrLeave({ ledger, eventIds }: Field, { person, random }: Writer): Promise<void> {
  const id = random.pick(eventIds);
  const place = `${id} ${person.id}`;
  const event = await person.send(ledger.places.has(place) ? events.leave : events.join, { params: { id } });
  if (!ledger.places.delete(place)) ledger.places.add(place);
  if (event.joinedCount > event.capacity) ledger.seenOverfull.push(id);
  ledger.seatChanges++;
}

/** Someone else being quicker is an answer. Any other refusal ends the run. */
function unlessGone(error: unknown): undefined {
  if (!(error instanceof ApiError && error.code === 'unavailable')) throw error;
}

export async function buy(
  { ledger, onSale }: Field,
  writer: Writer,
  kind: 'used_item' | 'product',
  cards: TestCard[],
): Promise<void> {
  const { send } = writer.person;
  const listingId = onSale.get(kind);
  if (!listingId || writer.ordered >= ORDERS_EACH) return;
  const placed = await send(orders.create, { body: { listingId } }).catch(unlessGone);
  if (!placed) return void (onSale.get(kind) === listingId && onSale.delete(kind));
  writer.ordered++;
  const order = { id: placed.id, status: placed.status };
  ledger.orders.push(order);
  for (const testCard of [...cards, CARDS.good]) {
    const paid = await send(orders.pay, { params: { id: order.id }, body: { testCard } }).catch(unlessGone);
    order.status = paid?.status ?? 'failed';
  }
}

const buySomething = (field: Field, writer: Writer): Promise<void> =>
  buy(
    field,
    writer,
    writer.random.pick(['used_item', 'product'] as const),
    writer.random.pick([[], [], [CARDS.declined], [CARDS.timesOut]]),
  );

export const WRITES: ((field: Field, writer: Writer) => Promise<unknown>)[] = [
  (field, { person }) => say(field, person),
  (field, { person }) => post(field, person),
  comment,
  comment,
  logActivity,
  joinOrLeave,
  joinOrLeave,
  buySomething,
];

/** Everyone writes until `meanwhile` ends, and then finishes the write that they are at. */
export async function whileWriting<Result>(
  field: Field,
  writers: Writer[],
  meanwhile: () => Promise<Result>,
): Promise<Result> {
  let isOver = false;
  async function repeat(write: () => Promise<unknown>, pauseMs: () => number): Promise<void> {
    while (!isOver) {
      await write();
      await sleep(pauseMs());
    }
  }
  const [result] = await Promise.all([
    meanwhile().finally(() => {
      isOver = true;
    }),
    repeat(
      () => restock(field),
      () => 200,
    ),
    ...writers.map((writer) =>
      repeat(
        () => writer.random.pick(WRITES)(field, writer),
        () => writer.random.below(MAX_PAUSE_MS),
      ),
    ),
  ]);
  return result;
}
