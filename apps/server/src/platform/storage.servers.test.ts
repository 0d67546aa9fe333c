import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { contract } from '@fieldday/core';
import getPort from 'get-port';
import { describe, expect, inject, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../../test/databases';
import { upload } from '../../test/photos';
import { activitiesOf, gpx, zipOf } from '../../test/tracks';
import { refusal, setUpWorld } from '../../test/world';
import { readConfig } from './config';
import { createStorage } from './storage';

const s3 = inject('s3');
const storageWith = (env) => createStorage(readConfig('local', { DATA_DIR: scratchFolder(), ...env }));
const MEGABYTE = 1024 * 1024;

describe.each([
  ['a folder', {}],
  ['a bucket', s3],
])('%s', (_, env) => {
  test('takes a stream of several parts, gives any range of it, and forgets it', async () => {
    const storage = storageWith(env);
    const chunks = Array.from({ length: 18 }, () => randomBytes(MEGABYTE));
    await storage.put('a/large', Readable.from(chunks));
    expect(await storage.size('a/large')).toBe(18 * MEGABYTE);
    const range = { start: 8 * MEGABYTE - 5, end: 8 * MEGABYTE + 4 };
    expect(await buffer(storage.read('a/large', range))).toEqual(
      Buffer.concat(chunks).subarray(range.start, range.end + 1),
    );
    await storage.remove('a/large');
    await storage.remove('a/large');
    expect(await storage.size('a/large')).toBeUndefined();
    await expect(buffer(storage.read('a/large', range))).rejects.toThrow();
  });

  test('keeps the old file when a stream breaks off, and passes on why', async () => {
    const storage = storageWith(env);
    const broken = new Error('The caller left');
    async function* cutShort() {
      yield* [Buffer.alloc(9 * MEGABYTE), Buffer.alloc(9 * MEGABYTE)];
      throw broken;
    }
    await storage.put('a/kept', Buffer.from('before'));
    await expect(storage.put('a/kept', Readable.from(cutShort()))).rejects.toBe(broken);
    expect(await storage.size('a/kept')).toBe(6);
  });
});

test('a store that cannot be used names the setting to correct', async () => {
  const check = (env) => storageWith({ ...s3, ...env }).check();
  await check({});
  await expect(check({ S3_BUCKET: 'another' })).rejects.toThrow('S3_BUCKET: there is no such bucket');
  await expect(check({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
    'S3_ACCESS_KEY_ID: the store refuses',
  );
  await expect(check({ S3_ENDPOINT: `http://127.0.0.1:${await getPort()}` })).rejects.toThrow(
    'S3_ENDPOINT: cannot connect',
  );
});

describe('a server with a bucket', () => {
  const world = setUpWorld(() => ({ env: s3 }));
  const send = (person, body) =>
    person.call(contract.imports.archive, { query: { filename: 'a.zip' }, body });
  const run = { 'run.gpx': gpx('2027-02-01T07:00:00Z') };

  function watchReads() {
    const read = vi.spyOn(world.server.context().storage, 'read');
    onTestFinished(() => read.mockRestore());
    return read;
  }

  test('plays a video from the middle', async () => {
    const clip = readFileSync(new URL('../../test/files/located.mov', import.meta.url));
    const { reply } = await upload(await world.member('Ana'), clip, {}, 'video');
    const whole = Buffer.from(await (await fetch(reply.url)).arrayBuffer());
    const part = await fetch(reply.url, { headers: { range: 'bytes=100-199' } });
    expect([part.status, Buffer.from(await part.arrayBuffer())]).toEqual([206, whole.subarray(100, 200)]);
  });

  test('lists an archive of 2,000 files in a few requests, and refuses one that is cut short', async () => {
    const ana = await world.member('Ana');
    const read = watchReads();
    const notes = Array.from({ length: 2000 }, (_, n) => [`notes/${n}.md`, 'x']);
    const archive = zipOf({ ...Object.fromEntries(notes), ...run });
    await send(ana, archive);
    await world.jobsDone();
    expect(await activitiesOf(ana)).toHaveLength(1);
    expect(read.mock.calls.length).toBeLessThan(20);
    for (const length of [0, 5000])
      expect((await refusal(send(ana, archive.subarray(0, length)))).status).toBeLessThan(500);
  });

  test('tries an import again when the store fails, and does not call the archive damaged', async () => {
    const ana = await world.member('Ana');
    const { storage } = world.server.context();
    const working = storage.read;
    let away = true;
    // Only the job reads from the start of the archive, where the run is.
    watchReads().mockImplementation((key, range) =>
      working(away && range.start < 100 ? 'not there' : key, range),
    );
    const { id } = await send(ana, zipOf({ ...run, 'padding.bin': randomBytes(200_000) }));
    await world.jobsDone();
    expect((await ana.call(contract.imports.list)).items).toMatchObject([{ status: 'running' }]);
    expect(world.server.logs.splice(0).join()).toContain('A stored archive could not be read');

    away = false;
    const job = world.server.modules
      .flatMap(({ jobs }) => jobs ?? [])
      .find(({ name }) => name === 'import-archive');
    await job.run(world.server.context(), { id });
    expect(await activitiesOf(ana)).toHaveLength(1);
  });
});
