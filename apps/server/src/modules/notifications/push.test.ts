import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { contract, HOUR_MS } from '@fieldday/core';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { cancel, create, edit, inbox, join } from '../../../test/events';
import { follow, settings, verify } from '../../../test/social';
import { connect } from '../../../test/socket';
import { setUpWorld } from '../../../test/world';
import { remindPlayers } from '../events/reminders';

/** Stands in for Expo's push service, at the address that the test set-up gave its SDK. */
const pushes = [];
const dead = { status: 'error', message: 'Gone', details: { error: 'DeviceNotRegistered' } };
const fake = createServer(async (request, response) => {
  const bytes = await buffer(request);
  const body = JSON.parse(request.headers['content-encoding'] ? gunzipSync(bytes) : bytes);
  if (request.headers.authorization !== 'Bearer secret') return response.writeHead(401).end('{}');
  if (body.ids)
    return response.end(
      JSON.stringify({
        data: Object.fromEntries(
          body.ids.map((id) => [id, id.includes('uninstalled') ? dead : { status: 'ok' }]),
        ),
      }),
    );
  pushes.push(...body);
  response.end(
    JSON.stringify({
      data: body.map(({ to }) => (to.includes('unknown') ? dead : { status: 'ok', id: `ticket ${to}` })),
    }),
  );
});
afterAll(() => fake.close());
beforeEach(() => {
  pushes.length = 0;
});

const world = setUpWorld(async () => {
  await once(fake.listen(new URL(process.env.EXPO_BASE_URL).port, '127.0.0.1'), 'listening');
  return { env: { EXPO_ACCESS_TOKEN: 'secret' } };
});

const register = (person, name) =>
  person.call(contract.notifications.registerDevice, {
    body: { pushToken: `ExponentPushToken[${name}]`, platform: 'ios' },
  });
const tokens = async () =>
  (await world.db.selectFrom('devices').select('pushToken').execute()).map(({ pushToken }) =>
    pushToken.slice(18, -1),
  );

/** Runs the jobs of this name that are waiting out their delay, twice, as a retry might. */
async function skipWait(name) {
  const job = world.server.modules.flatMap(({ jobs }) => jobs ?? []).find((job) => job.name === name);
  const { rows } =
    await sql`delete from pgboss.job where name = ${name} and state = 'created' returning data`.execute(
      world.db,
    );
  for (const { data } of [...rows, ...rows]) await job.run(world.server.context(), data);
  await world.jobsDone();
}

async function players(...names) {
  const [host, ...people] = await world.members('Host', ...names);
  const event = await create(world, host);
  for (const person of people) await join(person, event);
  return { host, event, people };
}

test('a closed app gets one push that opens its subject; one that showed it, or muted it, gets none', async () => {
  const {
    host,
    event,
    people: [closed, open, muted],
  } = await players('Closed', 'Open', 'Muted');
  for (const [person, name] of [
    [closed, 'closed'],
    [open, 'open'],
    [muted, 'muted'],
  ])
    await register(person, name);
  await settings(muted, { mutedTopics: ['events'] });
  const [socket, quiet] = [await connect(world.url, open), await connect(world.url, muted)];
  await cancel(host, event);
  await expect
    .poll(() => [...socket.messages, ...quiet.messages].map((message) => message.quiet))
    .toEqual([false, true]);
  socket.send({ type: 'shown', id: socket.messages[0].notification.id });
  await expect
    .poll(() => world.db.selectFrom('notifications').select('id').where('shownAt', 'is not', null).execute())
    .toHaveLength(1);

  await skipWait('push-unseen-notifications');
  expect(pushes).toMatchObject([
    {
      to: 'ExponentPushToken[closed]',
      title: 'Five-a-side is cancelled',
      body: 'Tue 2 Mar, 13:00',
      data: { path: `/app/events/${event.id}` },
    },
  ]);
  expect(await inbox(muted)).toHaveLength(1);
});

test('a token goes when its ticket or receipt says that it is dead, on sign-out, or to whoever signs in there next', async () => {
  const { host, event, people } = await players('Ada', 'Ben', 'Cy', 'Di');
  for (const [n, name] of ['unknown', 'uninstalled', 'alive', 'leaving'].entries())
    await register(people[n], name);
  await people[3].call(contract.auth.signOut);
  await cancel(host, event);
  await skipWait('push-unseen-notifications');
  expect((await tokens()).sort()).toEqual(['alive', 'uninstalled']);
  await skipWait('check-push-receipts');
  expect(await tokens()).toEqual(['alive']);

  await register(host, 'alive');
  expect(await world.db.selectFrom('devices').select('userId').execute()).toEqual([{ userId: host.id }]);
});

test('what is urgent and still unread is mailed once, to verified addresses only', async () => {
  const {
    host,
    event,
    people: [away, reader, unverified],
  } = await players('Away', 'Reader', 'Unverified');
  for (const person of [away, reader]) await verify(world, person);
  await follow(host, away);
  await cancel(host, event);
  await reader.call(contract.notifications.markRead, { body: { upToId: (await inbox(reader))[0].id } });
  await skipWait('mail-unseen-notifications');

  expect((await world.mailsTo(away.email)).slice(1)).toEqual([
    expect.stringContaining(`/app/events/${event.id}`),
  ]);
  for (const person of [reader, unverified]) expect(await world.mailsTo(person.email)).toHaveLength(1);
});

test('players are reminded once, two hours ahead, and again for a new time', async () => {
  const {
    host,
    event,
    people: [ada],
  } = await players('Ada');
  async function remindersAfter(hours) {
    world.advance(hours * HOUR_MS);
    await remindPlayers.run(world.server.context());
    return (await inbox(ada)).filter(({ kind }) => kind === 'event_reminder').length;
  }
  expect([await remindersAfter(21.9), await remindersAfter(0.2), await remindersAfter(0.2)]).toEqual([
    0, 1, 1,
  ]);
  await edit(host, event, { startsAt: world.inHours(5), endsAt: world.inHours(6) });
  expect([await remindersAfter(1), await remindersAfter(2)]).toEqual([1, 2]);
});
