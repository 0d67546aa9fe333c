import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { contract } from '@fieldday/core';
import { expect, onTestFinished, test } from 'vitest';
import { replyTo } from '../../scripts/release-replies';
import { newBackupName, newPlace, serverAt, settingsOf, storedFiles } from '../../test/backups';
import { operatorCommand } from '../../test/command';
import { scratchFolder } from '../../test/databases';
import { clientOf } from '../../test/world';
import { backUp, restore } from '../cli/backup';
import { openOperatorDoor } from '../cli/operator';
import { readConfig } from '../platform/config';
import { openEngine } from '../platform/db';
import { createLog } from '../platform/log';
import { version } from '../platform/package';
import { diskStorage } from '../platform/storage';
import { verifyBackup } from './contents';
import { restoreBackup } from './restore';

const FOLDER = fileURLToPath(new URL('../../test/releases/', import.meta.url));
const RELEASES = readdirSync(FOLDER).flatMap((name) => name.match(/^(.*)\.tar\.gz$/)?.[1] ?? []);

async function expectWhole(release, place) {
  const { now, accounts } = JSON.parse(gunzipSync(readFileSync(`${FOLDER}${release}.replies.json.gz`)));
  const { url } = await serverAt(place, { mode: 'demo', clock: () => new Date(now) });
  for (const { email, password, token, replies } of accounts) {
    for (const [path, reply] of Object.entries(replies))
      expect({ [path]: await replyTo(url, token, path) }).toMatchObject({ [path]: reply });
    await clientOf(url)(contract.auth.signIn, { body: { email, password } });
  }
  const files = new Set(JSON.stringify(accounts).match(/(?<=")\/media\/[^"]+/g));
  expect(files.size).toBeGreaterThan(10);
  for (const address of files) {
    const response = await fetch(url + address);
    expect([address, response.status, (await response.blob()).size > 0]).toEqual([address, 200, true]);
  }
}

test.each(RELEASES.filter((release) => release !== version))(
  'the database of release %s opens whole',
  async (release) => {
    const place = await newPlace();
    expect(await restore(place, `${FOLDER}${release}.tar.gz`)).toMatchObject({ missing: 0 });
    await expectWhole(release, place);
  },
);

test("this release's database opens whole after moving from a running embedded one to Postgres", async () => {
  const fixture = `${FOLDER}${version}.tar.gz`;
  expect(RELEASES, 'run npm run fixture -w @fieldday/server').toContain(version);
  const config = readConfig('local', { DATA_DIR: scratchFolder() });
  const [log, storage] = [createLog('error'), diskStorage(config.dataDir)];
  const embedded = await openEngine(config, log);
  onTestFinished(embedded.close);
  await restoreBackup(embedded, storage, fixture, await verifyBackup(fixture));
  onTestFinished(await openOperatorDoor({ config, storage, log }, embedded));

  const [file, place] = [newBackupName(), await newPlace()];
  expect(await backUp(config, file)).toMatchObject({ missing: 0 });
  expect(await operatorCommand(settingsOf(place), 'restore', file)).toMatch(/^0 Restored/);
  expect(storedFiles(place)).toEqual(storedFiles(config));
  await expectWhole(version, place);
}, 240_000);
