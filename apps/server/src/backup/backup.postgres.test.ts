import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createWriteStream, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';
import { contract } from '@fieldday/core';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { newBackupName, newPlace, rowsAt, serverAt, storedFiles } from '../../test/backups';
import { scratchFolder, workerDatabase } from '../../test/databases';
import { create } from '../../test/events';
import { uploadPhoto } from '../../test/photos';
import { clientOf, profileOf, setUpWorld } from '../../test/world';
import { backUp, restore } from '../cli/backup';
import { transact } from '../platform/context';
import { openEngine } from '../platform/db';
import { KNOWN_MIGRATIONS, migrateWithin } from '../platform/db/schema';
import { BACKUP_UNDER_WAY, inTransaction } from '../platform/db/session';
import { createLog } from '../platform/log';
import { removeStored } from '../platform/storage';
import { readArchive, textEntry, writeArchive } from './archive';
import { listTables } from './tables';
import { writeBackup } from './write';

const world = setUpWorld();
const source = async () => ({
  dataDir: world.server.config.dataDir,
  databaseUrl: (await workerDatabase()).url,
});
const tablesAt = (place) => rowsAt(place, "select from pg_tables where schemaname = 'public'");
const showAvatar = (person, avatarKey) =>
  person.call(contract.people.saveProfile, { body: { ...profileOf('Ada'), avatarKey } });

async function withAvatar() {
  const ada = await world.member('Ada');
  const { key } = await uploadPhoto(ada);
  await showAvatar(ada, key);
  return { ada, key };
}

async function backedUp() {
  const file = newBackupName();
  await backUp(await source(), file);
  return file;
}

/** A copy with a sound checksum, and `change` applied to the name and text of each entry. */
async function rewritten(file, change) {
  const copy = newBackupName();
  await writeArchive(createWriteStream(copy), (add) =>
    readArchive(file, async ({ name, content }) =>
      add(textEntry(...change(name, (await buffer(content)).toString()))),
    ),
  );
  return copy;
}

const withManifest = (file, change) =>
  rewritten(file, (name, text) => [
    name,
    name === 'manifest.json' ? JSON.stringify(change(JSON.parse(text))) : text,
  ]);

test('every row, file, sequence and pending job comes back, for a role that only owns its database', async () => {
  const { ada, key } = await withAvatar();
  const ben = await world.member('Ben', { bio: 'NULL \\N \\ "a",\n{b} \'c\' 🏉' });
  await ben.call(contract.events.join, { params: { id: (await create(world, ada)).id } });
  await ada.call(contract.media.startUpload, { body: { type: 'image' } });
  await world.jobsDone();
  await transact(world.server.context(), (tx) =>
    tx.jobs.enqueue(tx, { ...removeStored, delaySec: 3600 }, { keys: ['media/gone'] }),
  );
  const file = await backedUp();
  expect(statSync(file).mode & 0o777).toBe(0o600);

  const [from, asAdmin, role] = [await source(), await newPlace(), `r${randomBytes(8).toString('hex')}`];
  const url = new URL(asAdmin.databaseUrl);
  await rowsAt(
    asAdmin,
    `create extension postgis; create role ${role} login password 'secret';
     alter database ${url.pathname.slice(1)} owner to ${role}; alter role ${role} set datestyle = 'iso, dmy'`,
  );
  const place = { ...asAdmin, databaseUrl: Object.assign(url, { username: role, password: 'secret' }).href };
  expect(await restore(place, file)).toMatchObject({ files: 2, missing: 0 });

  const tables = await listTables((await workerDatabase()).pool);
  const everything = [
    ...tables.map(({ name }) => `select '${name}' || t::text as line from ${name} t`),
    "select sequencename || ' ' || last_value from pg_sequences where schemaname = 'public'",
    "select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace",
    'select tgname || tgenabled::text from pg_trigger where not tgisinternal',
    "select concat(id, name, data, retry_limit) from pgboss.job where start_after > now() + interval '30 minutes'",
  ].join(' union all ');
  const lines = await rowsAt(place, `${everything} order by 1`);
  expect(lines).toEqual(await rowsAt(from, `${everything} order by 1`));
  expect(lines).toContainEqual({ line: expect.stringContaining('media/gone') });
  expect(Object.keys(storedFiles(place))).toEqual([key, `${key}.thumb`]);
  expect(storedFiles(from)).toMatchObject(storedFiles(place));

  const call = clientOf((await serverAt(place)).url, ada.token);
  expect((await fetch((await call(contract.people.me)).profile.avatarUrl)).status).toBe(200);

  await expect(restore({ ...place, dataDir: scratchFolder() }, file)).rejects.toThrow(
    'database already holds data',
  );
  await expect(restore({ dataDir: place.dataDir }, file)).rejects.toThrow('already holds data, in media');
});

/** Starts a backup, with an archive that is being imported, and holds it between its rows and its files. */
async function stalledBackup(userId) {
  const { storage } = world.server.context();
  const [id, file, gate] = [randomUUID(), newBackupName(), new EventEmitter()];
  const key = `imports/${id}.zip`;
  await storage.put(key, randomBytes(1_000_000));
  await world.db
    .insertInto('archiveImports')
    .values({ id, userId, name: 'runs', total: 1, status: 'running', createdAt: world.now })
    .execute();
  const [reached, opened] = [once(gate, 'reached'), once(gate, 'open')];
  function size(wanted) {
    gate.emit('reached');
    return opened.then(() => storage.size(wanted));
  }
  const destination = createWriteStream(file);
  const written = writeBackup(await workerDatabase(), { ...storage, size }, destination);
  await reached;
  function resume() {
    gate.emit('open');
    return written.then(() => file);
  }
  return { key, destination, resume };
}

test('a backup shows one moment, and keeps the files that were deleted while it ran', async () => {
  const { ada, key } = await withAvatar();
  const backup = await stalledBackup(ada.id);
  await showAvatar(ada, null);
  await world.member('Ben');
  await world.jobsDone();
  const place = await newPlace();
  expect(await restore(place, await backup.resume())).toMatchObject({ files: 3, missing: 0 });
  expect(await rowsAt(place, 'select avatar_key from profiles')).toEqual([{ avatar_key: key }]);
  expect(storedFiles(place)[backup.key] === storedFiles(await source())[backup.key]).toBe(true);

  await sql`update pgboss.job set start_after = now() where name = ${removeStored.name}`.execute(world.db);
  await world.jobsDone();
  expect(storedFiles(await source())).not.toHaveProperty([key]);
});

test('a backup that breaks off gives the reason and lets go of its locks', async () => {
  const backup = await stalledBackup((await world.member('Ada')).id);
  backup.destination.destroy(new Error('The disk is full'));
  await expect(backup.resume()).rejects.toThrow('The disk is full');
  expect(await rowsAt(await source(), BACKUP_UNDER_WAY)).toEqual([]);
});

test('a file that is cut short, altered or newer is refused before anything is touched', async () => {
  await withAvatar();
  const file = await backedUp();
  const bytes = readFileSync(file);
  const saved = (content) => {
    const copy = newBackupName();
    writeFileSync(copy, content);
    return copy;
  };
  const tarText = gunzipSync(bytes).toString('latin1');
  const zipped = (text) => saved(gzipSync(Buffer.from(text, 'latin1')));
  const damaged = 'cut short, altered or not a Fieldday backup';
  const cases = [
    [saved(''), damaged],
    [saved('id,name\n'), damaged],
    [saved(bytes.subarray(0, bytes.length / 2)), damaged],
    [saved(bytes.subarray(0, -1)), damaged],
    [zipped(tarText.replace('ada@example.org', 'eve@example.org')), damaged],
    [zipped(tarText.slice(0, tarText.lastIndexOf('sha256\0'))), damaged],
    [await rewritten(file, (name, text) => [name.replace('files/media', 'files/../media'), text]), damaged],
    [
      await withManifest(file, (was) => ({ ...was, migrations: [...was.migrations, '999-later'] })),
      'newer Fieldday',
    ],
    [await withManifest(file, () => ({ format: 2 })), 'newer Fieldday'],
    [newBackupName(), 'Cannot read'],
    [scratchFolder(), 'Cannot read'],
  ];
  const dataDir = scratchFolder();
  for (const [bad, reason] of cases) await expect(restore({ dataDir }, bad)).rejects.toThrow(reason);
  expect(readdirSync(dataDir)).toEqual([]);
});

test('a restore that fails at its end leaves no rows or files, and can be done again', async () => {
  await withAvatar();
  const [file, place] = [await backedUp(), await newPlace()];
  const orphaned = await rewritten(file, (name, text) => [
    name,
    name.startsWith('tables/users/') ? '[]' : text,
  ]);
  await expect(restore(place, orphaned)).rejects.toThrow('foreign key');
  expect([await tablesAt(place), storedFiles(place)]).toEqual([[], {}]);
  await restore(place, file);
});

test('a backup leaves an older database as it is, and a restore migrates it on', async () => {
  const [old, place, file] = [await newPlace(), await newPlace(), newBackupName()];
  const engine = await openEngine(old, createLog('silent'));
  onTestFinished(engine.close);
  await expect(backUp(old, file)).rejects.toThrow('holds no Fieldday data');
  await inTransaction(engine.pool, (client) => migrateWithin(client, '006-training'));
  await rowsAt(old, "insert into installation (secret, demo) values ('kept', false)");
  await backUp(old, file);
  await restore(place, file);
  expect(await rowsAt(old, 'select from kysely_migration')).toHaveLength(6);
  expect(await rowsAt(place, 'select from kysely_migration')).toHaveLength(KNOWN_MIGRATIONS.length);
  expect(await rowsAt(place, 'select secret from installation')).toEqual([{ secret: 'kept' }]);
});

test('a backup overwrites nothing, leaves nothing half written, and counts the files that are lost', async () => {
  const [{ key }, from, file] = [await withAvatar(), await source(), newBackupName()];
  await expect(backUp({ dataDir: scratchFolder() }, file)).rejects.toThrow('holds no database');
  await expect(backUp(from, join(file, 'below'))).rejects.toThrow('Cannot write');
  await expect(backUp(await newPlace(), file)).rejects.toThrow('holds no Fieldday data');
  expect(readdirSync(dirname(file))).toEqual([]);
  rmSync(join(from.dataDir, key));
  expect(await backUp(from, file)).toMatchObject({ files: 1, missing: 1 });
  await expect(backUp(from, file)).rejects.toThrow('exists already');
});
