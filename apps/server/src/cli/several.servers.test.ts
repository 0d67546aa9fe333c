import { readdirSync, readFileSync } from 'node:fs';
import { join as joinPath } from 'node:path';
import { contract, HOUR_MS, SOCKET_SIGNED_OUT } from '@fieldday/core';
import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { fieldday } from '../../test/command';
import { newPostgresDatabase, scratchFolder } from '../../test/databases';
import { create, inbox, join } from '../../test/events';
import { uploadPhoto } from '../../test/photos';
import { direct, history, say } from '../../test/social';
import { connect } from '../../test/socket';
import { activitiesOf, gpx, zipOf } from '../../test/tracks';
import { clientOf, PASSWORD, profileOf, refusal } from '../../test/world';

const { auth, people, imports } = contract;
const credentials = (name) => ({ email: `${name.toLowerCase()}@example.org`, password: PASSWORD });
const via = (server, person) => ({ ...person, call: clientOf(server.url, person.token) });
const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => joinPath(parentPath, name));

async function member(server, name) {
  const { token, userId } = await server.call(auth.signUp, { body: credentials(name) });
  const person = via(server, { id: userId, token });
  await person.call(people.saveProfile, { body: profileOf(name) });
  return person;
}

test('three processes on one Postgres and one bucket act as one server', async () => {
  const shared = { ...inject('s3'), DATABASE_URL: await newPostgresDatabase() };
  const folders = [scratchFolder(), scratchFolder(), scratchFolder()];
  const servers = await Promise.all(folders.map((DATA_DIR) => fieldday('local', { ...shared, DATA_DIR })));
  const [one, two, three] = servers;
  for (const { child, exited } of servers)
    if (child.exitCode !== null) expect.unreachable((await exited).output);
  const db = new pg.Client(shared.DATABASE_URL);
  await db.connect();
  onTestFinished(() => db.end());
  const waitingJobs = async () =>
    (
      await db.query(
        `select name from pgboss.job where state < 'completed' and start_after <= now() and name !~ '^__pgboss' and (data is not null or name = 'remind-players')`,
      )
    ).rows;

  // A message and its photo go in at one server, and come out at the others.
  const [ana, bo] = await Promise.all([member(one, 'Ana'), member(two, 'Bo')]);
  const socket = await connect(two.url, bo);
  const thread = await direct(ana, bo);
  const { key } = await uploadPhoto(ana);
  await say(ana, thread, 'Seven at the park?', { imageKey: key });
  await expect.poll(() => socket.messages).toContainEqual({ type: 'message', threadId: thread.id, seq: 1 });
  const [{ text, image }] = await history(via(three, bo), thread);
  expect(text).toBe('Seven at the park?');
  const photo = await fetch(image.url);
  expect([new URL(image.url).origin, photo.status]).toEqual([three.url, 200]);
  expect((await photo.arrayBuffer()).byteLength).toBeGreaterThan(100);

  // Ten wrong passwords are allowed in all, not ten on each.
  const guesses = await Promise.all(
    Array.from({ length: 15 }, (_, n) =>
      refusal(
        servers[n % 3].call(auth.signIn, { body: { ...credentials('Ana'), password: 'not the password' } }),
      ),
    ),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(5);

  // Each server works off the same queues. The reminders' job is queued many times over, as if its runs had piled up.
  const names = Array.from({ length: 3 }, (_, n) => `Player${n}`);
  const players = await Promise.all(names.map((name, n) => member(servers[n], name)));
  const event = await create({ inHours }, ana, { startsAt: inHours(1), endsAt: inHours(2) });
  await Promise.all(players.map((player) => join(player, event)));
  await db.query(`update event_participants set joined_at = now() - interval '1 day';
    update events set reminded_at = null;
    insert into pgboss.job (name) select 'remind-players' from generate_series(1, 9)`);
  const runs = [1, 2, 3].map((day) => [`${day}.gpx`, gpx(`2026-02-0${day}T07:00:00Z`)]);
  await bo.call(imports.archive, { query: { filename: 'runs.zip' }, body: zipOf(Object.fromEntries(runs)) });
  await expect.poll(waitingJobs, { timeout: 45_000 }).toEqual([]);

  const told = async (person, kind) => (await inbox(person)).filter((item) => item.kind === kind);
  for (const player of players) expect(await told(player, 'event_reminder')).toHaveLength(1);
  expect(await activitiesOf(via(one, bo))).toHaveLength(3);
  expect(await told(bo, 'import_finished')).toHaveLength(1);
  // A sandbox saves the mail that it sends. Nothing else is on any server's disk.
  const saved = folders.flatMap(filesIn).map((file) => readFileSync(file, 'utf8').split('\n')[0]);
  expect(saved.sort()).toEqual(['Ana', 'Bo', ...names].map((name) => `To: ${credentials(name).email}`));

  // The server that took the photo dies, and a sign-out at the third closes the socket at the second.
  one.child.kill('SIGKILL');
  await one.exited;
  expect((await fetch(image.url, { method: 'HEAD' })).status).toBe(200);
  await via(three, bo).call(auth.signOut);
  expect(await socket.closed).toBe(SOCKET_SIGNED_OUT);
  expect((await refusal(bo.call(people.me))).status).toBe(401);

  for (const { child } of [two, three]) child.kill();
  for (const { exited } of servers) expect((await exited).output).not.toContain('"level":50');
});
