import { contract, NOTIFICATION_KINDS, notificationPath } from '@fieldday/core';
import sharp from 'sharp';
import type { Entry, Ledger } from './ledger';
import type { Person } from './people';
import { everyPage, readInbox } from './phone';
import type { Query } from './stage';
import type { Mail, Push } from './stand-ins';
import { type Field, PHOTO } from './writes';

// Each check gives what is wrong, and nothing when all is well.

function countsOf(keys: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/** What `these` has more often than `those`. */
function surplus(these: string[], those: string[]): string[] {
  const counts = countsOf(those);
  return [...countsOf(these)].filter(([key, count]) => count > (counts.get(key) ?? 0)).map(([key]) => key);
}

const differences = (what: string, acknowledged: string[], held: string[]): string[] => [
  ...surplus(acknowledged, held).map((key) => `Lost from ${what}: ${key}`),
  ...surplus(held, acknowledged).map((key) => `Doubled or never acknowledged in ${what}: ${key}`),
];

const keysOf = (entries: Entry[]): string[] => entries.map(({ id, text }) => `${id} ${text}`);
const column = async (query: Query, text: string): Promise<string[]> =>
  (await query<{ key: string }>(`select key from (${text}) as found (key)`)).map(({ key }) => key);

export async function writesInDatabase(query: Query, ledger: Ledger): Promise<string[]> {
  const paid = ledger.orders.filter(({ status }) => status === 'paid');
  const expectations: [what: string, acknowledged: string[], held: string][] = [
    ['messages', keysOf(ledger.messages), `select concat(id, ' ', text) from messages`],
    ['comments', keysOf(ledger.comments), `select concat(id, ' ', text) from comments`],
    ['posts', keysOf(ledger.posts), `select concat(id, ' ', text) from posts`],
    ['activities', keysOf(ledger.activities), `select concat(id, ' ', title) from activities`],
    ['listings', keysOf(ledger.listings), `select concat(id, ' ', title) from listings`],
    [
      'orders',
      ledger.orders.map(({ id, status }) => `${id} ${status}`),
      `select concat(id, ' ', status) from orders`,
    ],
    [
      "the card provider's charges",
      paid.map(({ id }) => id),
      `select order_id from test_charges join payments on id = payment_id where state = 'paid'`,
    ],
    [
      'places',
      [...ledger.places],
      `select concat(event_id, ' ', user_id) from event_participants where status in ('joined', 'waitlist')`,
    ],
    [
      'comment counts',
      ledger.comments.map(({ postId }) => postId),
      'select id from posts, generate_series(1, comment_count)',
    ],
    [
      'notifications of comments',
      ledger.comments.flatMap(({ id, toldId }) => (toldId ? `${toldId} ${id}` : [])),
      `select concat(user_id, ' ', source_id) from notifications where kind = 'post_commented'`,
    ],
    [
      'notifications of sales',
      paid.map(({ id }) => id),
      `select subject_id from notifications where kind = 'order_sold'`,
    ],
  ];
  const problems: string[] = [];
  for (const [what, acknowledged, held] of expectations)
    problems.push(...differences(what, acknowledged, await column(query, held)));
  return problems;
}

async function isWhole(url: string): Promise<boolean> {
  const bytes = await (await fetch(url)).arrayBuffer();
  return sharp(bytes)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .then(
      ({ info }) => info.width === PHOTO.width,
      () => false,
    );
}

export async function writesInApi({ ledger, host, threadId }: Field, people: Person[]): Promise<string[]> {
  const { activities, chat, feed } = contract;
  const held = {
    posts: [] as Entry[],
    comments: [] as Entry[],
    activities: [] as Entry[],
    photos: [] as string[],
  };
  for (const { id, send } of people) {
    const runs = await everyPage((query) => send(activities.list, { query }));
    held.activities.push(...runs.map(({ id, title }) => ({ id, text: title })));
    for (const post of await everyPage((query) => send(feed.byAuthor, { params: { id }, query }))) {
      held.posts.push(post);
      held.comments.push(
        ...(await everyPage((query) => send(feed.comments, { params: { id: post.id }, query }))),
      );
      for (const { key, url } of post.media) if (await isWhole(url)) held.photos.push(key);
    }
  }
  const messages = await everyPage((query) => host.send(chat.messages, { params: { id: threadId }, query }));
  return [
    ...differences('the chat', keysOf(ledger.messages), keysOf(messages)),
    ...differences('the feed', keysOf(ledger.posts), keysOf(held.posts)),
    ...differences('the comments', keysOf(ledger.comments), keysOf(held.comments)),
    ...differences('the training log', keysOf(ledger.activities), keysOf(held.activities)),
    ...differences(
      'the photos',
      ledger.posts.map(({ photoKey }) => photoKey),
      held.photos,
    ),
  ];
}

export async function seats(query: Query, ledger: Ledger): Promise<string[]> {
  const wrong = await column(
    query,
    `select format('%s has %s seated and %s waiting for %s places', title, seated, waiting, capacity)
     from events, lateral (
       select count(*) filter (where status in ('host', 'joined')) as seated, count(*) filter (where status = 'waitlist') as waiting
       from event_participants where event_id = events.id
     ) as counted
     where seated > capacity or (waiting > 0 and seated < capacity) or (seated, waiting) <> (joined_count, waitlist_count)`,
  );
  return [...wrong, ...ledger.seenOverfull.map((id) => `A reply showed event ${id} overfull`)];
}

export async function sales(query: Query, ledger: Ledger): Promise<string[]> {
  const rows = await query<{ id: string; sold: number; unsold: number }>(`
    select id,
      (select count(*)::int from orders where listing_id = listings.id and status in ('pending', 'paid')) as sold,
      coalesce((select sum(count)::int from listing_stock where listing_id = listings.id), (status = 'active')::int) as unsold
    from listings`);
  return ledger.listings.flatMap(({ id, text, units }) => {
    const { sold = 0, unsold = 0 } = rows.find((row) => row.id === id) ?? {};
    return sold + unsold === units ? [] : `${text}: of ${units}, ${sold} sold and ${unsold} left`;
  });
}

export async function jobs(query: Query): Promise<string[]> {
  return column(
    query,
    `select format('Job %s is left %s', name, state) from pgboss.job
     where state = 'failed' or (state = 'active' and started_on < now() - interval '1 minute')`,
  );
}

type Channel = 'app' | 'push' | 'mail';
export type Deliveries = Record<Channel, string[]>;

/** All that is in an inbox is owed to the open app and as a push, and what is urgent also as a mail. */
export async function deliveriesOwed(people: Person[]): Promise<Deliveries> {
  const owed: Deliveries = { app: [], push: [], mail: [] };
  for (const { email, pushToken, send } of people) {
    for (const notification of await readInbox(send)) {
      owed.app.push(`${email} ${notification.id}`);
      owed.push.push(`${pushToken} ${notification.id}`);
      if (NOTIFICATION_KINDS[notification.kind].urgent)
        owed.mail.push(`${email} ${notificationPath(notification)}`);
    }
  }
  return owed;
}

export const deliveriesMade = (people: Person[], pushes: Push[], mails: Mail[]): Deliveries => ({
  app: people.flatMap(({ email, listener }) => [...listener.notified].map((id) => `${email} ${id}`)),
  push: pushes.map(({ to, data }) => `${to} ${data.id}`),
  mail: mails.map(({ to, text }) => `${to} ${text.match(/^http:\/\/[^/]+(\S+)/m)?.[1]}`),
});

export const undelivered = (owed: Deliveries, made: Deliveries): string[] =>
  (['app', 'push', 'mail'] as const).flatMap((channel) =>
    surplus(owed[channel], made[channel]).map((key) => `Not delivered by ${channel}: ${key}`),
  );
