import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { newBackupName, newPlace, rowsAt, serverAt, settingsOf } from '../../../test/backups';
import { operatorCommand } from '../../../test/command';
import { turnOnSecondFactor } from '../../../test/second-factor';
import { gpx, importFile, northward } from '../../../test/tracks';
import { clientOf, PASSWORD, profileOf, refusal } from '../../../test/world';
import { backUp, restore } from '../../cli/backup';

const { auth, people, feed } = contract;
const [OLD, NEW] = ['a1'.repeat(32), 'b2'.repeat(32)];
const body = { email: 'ada@example.org', password: PASSWORD };

async function installation(ENCRYPTION_KEY) {
  const place = await newPlace();
  const time = {
    now: new Date('2027-03-01T12:00:00Z'),
    advance(ms) {
      time.now = new Date(time.now.getTime() + ms);
    },
  };
  const start = async (keys, at = place) =>
    (await serverAt(at, { env: { ENCRYPTION_KEY: keys }, clock: () => time.now })).url;
  const url = await start(ENCRYPTION_KEY);
  const { token, userId } = await clientOf(url)(auth.signUp, { body });
  const factor = await turnOnSecondFactor(time, { call: clientOf(url, token) });
  return {
    ...{ place, start, url, token, userId, ...factor },
    signIn: (at, code = factor.nextCode()) => clientOf(at)(auth.signIn, { body: { ...body, code } }),
    command: (keys, ...words) => operatorCommand({ ...settingsOf(place), ENCRYPTION_KEY: keys }, ...words),
    async stored() {
      const secrets = 'select secret from installation union all select totp_key from second_factors';
      return (await rowsAt(place, secrets)).map(({ secret }) => secret);
    },
  };
}

test('a key is added and then changed, and everyone stays signed in and keeps their second factor', async () => {
  const { start, token, key, signIn, command, stored } = await installation('');
  const inTheClear = await stored();
  expect(inTheClear).toContain(key);
  expect(await command(OLD, 'keys', 'encrypt')).toMatch(/^0 Secrets encrypted: 2\./);
  for (const secret of inTheClear) expect((await stored()).join()).not.toContain(secret);
  await expect(start('')).rejects.toThrow('ENCRYPTION_KEY: lacks a key');

  const during = await start(`${NEW},${OLD}`);
  expect(await command(NEW, 'keys', 'encrypt')).toMatch(/^1 ENCRYPTION_KEY: lacks a key/);
  expect(await command(`${NEW},${OLD}`, 'keys', 'encrypt')).toMatch(/^0 Secrets encrypted: 2\./);
  for (const url of [during, await start(NEW)]) {
    expect(await signIn(url)).toHaveProperty('token');
    expect(await clientOf(url, token)(people.me)).toHaveProperty('id');
  }
}, 120_000);

test('a backup opens with its key, and with the key lost only recovery codes sign in', async () => {
  const { place, start, token, recoveryCodes, signIn } = await installation(OLD);
  const [file, restored] = [newBackupName(), await newPlace()];
  await backUp(place, file);
  await restore(restored, file);
  expect(await signIn(await start(OLD, restored))).toHaveProperty('token');

  const replace = (...flags) =>
    operatorCommand({ ...settingsOf(restored), ENCRYPTION_KEY: NEW }, 'keys', 'replace', ...flags);
  expect(await replace()).toMatch(/^1 Everyone is signed out.*--yes/s);
  expect(await replace('--yes')).toMatch(/^1 ENCRYPTION_KEY: lacks a key/);
  expect(await replace('--yes', '--forget-lost')).toMatch(/^0 Accounts that now need a recovery code: 1\./);
  const url = await start(NEW, restored);
  expect((await refusal(clientOf(url, token)(people.me))).status).toBe(401);
  expect((await refusal(signIn(url))).fields.code).toMatch('Use a recovery code');
  expect(await signIn(url, recoveryCodes[0])).toHaveProperty('token');
}, 120_000);

test('after a new signing key, routes are cut where they were, since a second cut would narrow down a home', async () => {
  const { start, url, token, signIn, command } = await installation(OLD);
  async function sharedLines(call, startedAt) {
    const [{ id }] = (await importFile({ call }, gpx(startedAt, [northward({ metres: 3000 })]))).items;
    const post = await call(feed.create, { body: { activityId: id, showRoute: true } });
    return (await call(feed.activity, { params: { id: post.id } })).track.lines;
  }
  await clientOf(url, token)(people.saveProfile, { body: profileOf('Ada') });
  const before = await sharedLines(clientOf(url, token), '2027-02-01T07:00:00Z');
  expect(await command(OLD, 'keys', 'replace', '--yes')).toMatch(/^0 /);
  const restarted = await start(OLD);
  const call = clientOf(restarted, (await signIn(restarted)).token);
  expect(await sharedLines(call, '2027-02-02T07:00:00Z')).toEqual(before);
}, 120_000);

test("the operator signs out an account's devices at a running server", async () => {
  const { url, token, userId, command } = await installation(OLD);
  expect(await command('', 'account', 'sign-out')).toMatch(/^1 Name an account/);
  expect(await command('', 'account', 'sign-out', userId)).toBe('0 Devices signed out: 1.\n');
  expect((await refusal(clientOf(url, token)(people.me))).status).toBe(401);
}, 120_000);
