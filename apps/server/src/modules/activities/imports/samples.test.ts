import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { contract } from '@fieldday/core';
import { describe, expect, test } from 'vitest';
import which from 'which';
import { importFile } from '../../../../test/tracks';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const folder = join(process.env.SAMPLES_DIR ?? 'absent', 'activity-files');
const hasSamples = existsSync(folder);
const samples = hasSamples ? JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8')) : [];
const bytesOf = (file) => readFileSync(join(folder, file));

const SPORTS = { training: 'strength', 9: 'running', run: 'running' };
const REASONS = {
  'course.tcx': 'a course to follow',
  'garmin-planned-workout.fit': 'a planned workout',
  'waypoint-only-bom.gpx': 'waypoints without a track',
};
const GIVEN = '2020-02-02T10:00:00.000Z';

describe.skipIf(!hasSamples)('files from real devices (needs SAMPLES_DIR)', () => {
  test.each(samples.filter(({ sessions }) => sessions.length > 0))(
    '$file gives its own totals',
    async ({ file, sessions }) => {
      const ana = await world.member('Ana');
      const isUndated = sessions[0].startedAt === null;
      if (isUndated)
        expect(await refusal(importFile(ana, bytesOf(file)))).toMatchObject({
          status: 400,
          code: 'date_needed',
        });
      const { items } = await importFile(ana, bytesOf(file), { startedAt: isUndated ? GIVEN : undefined });

      expect(items).toHaveLength(sessions.length);
      for (const [index, wanted] of sessions.entries()) {
        const got = items[index];
        expect(
          Math.abs(Date.parse(got.startedAt) - Date.parse(wanted.startedAt ?? GIVEN)),
        ).toBeLessThanOrEqual(2000);
        expect(Math.abs(got.distanceM - wanted.distanceM)).toBeLessThanOrEqual(wanted.distanceM / 100);
        if (wanted.sport) expect(got.sport).toBe(SPORTS[wanted.sport] ?? wanted.sport);
        if (wanted.timerSec) expect(got.durationSec).toBe(Math.round(wanted.timerSec));
        if (wanted.elapsedSec) expect(Math.abs(got.elapsedSec - wanted.elapsedSec)).toBeLessThanOrEqual(2);
        if (wanted.avgHr) expect(got.avgHr).toBe(wanted.avgHr);
        if (wanted.ascentM !== null) expect(got.ascentM).toBe(wanted.ascentM);
        const { track } = await ana.call(contract.activities.get, { params: { id: got.id } });
        expect(track.lines.length > 0).toBe(wanted.positions > 0);
      }
    },
  );

  test.each(Object.entries(REASONS))('%s is refused as %s', async (file, reason) => {
    const refused = await refusal(importFile(await world.member('Ana'), bytesOf(file)));
    expect(refused).toMatchObject({
      status: 400,
      code: 'not_an_activity',
      message: expect.stringContaining(reason),
    });
  });

  test('one run on two watches counts once', async () => {
    const ana = await world.member('Ana');
    const [first] = (await importFile(ana, bytesOf('garmin-fenix6-run.fit'))).items;
    expect(await importFile(ana, bytesOf('coros-pace2-run.fit'))).toMatchObject({
      items: [],
      duplicates: [{ duplicateOf: first.id }],
    });
  });

  test.skipIf(!which.sync('gpsbabel', { nothrow: true }))(
    'GPSBabel reads every position of an exported run (needs gpsbabel)',
    async () => {
      const ana = await world.member('Ana');
      const [{ id }] = (await importFile(ana, bytesOf('garmin-fenix6-run.fit'))).items;
      await ana.call(contract.activities.edit, { params: { id }, body: { title: 'Fish & <chips>' } });
      const input = await (await ana.call(contract.activities.gpx, { params: { id } })).text();
      const table = execFileSync('gpsbabel', '-t -i gpx -f - -o unicsv,utc=0 -F -'.split(' '), {
        input,
      }).toString();
      const [headings, first, ...rest] = table.trim().split(/\r?\n/);
      expect(headings).toContain('Heartrate');
      expect(first).toContain('2021/05/07');
      expect(1 + rest.length).toBe(2346);
    },
  );
});
