import { DateTime } from 'luxon';
import type { Ctx } from '../../platform/context';
import { attachment, spreadsheet } from '../../platform/http/downloads';
import type { FileReply } from '../../platform/http/endpoint';
import { type Limit, throttle } from '../../platform/throttle';
import { timeZoneOf } from '../accounts';
import { ownActivity } from './access';
import { inWorker } from './workers';

const LISTS: Limit = { name: 'exports of activities', max: 60, minutes: 60 };

export async function exportGpx(ctx: Ctx, userId: string, id: string): Promise<FileReply> {
  const { title, notes, sport, startedAt } = await ownActivity(ctx, userId, id);
  const track = await ctx.db
    .selectFrom('tracks')
    .select('points')
    .where('activityId', '=', id)
    .executeTakeFirst();
  const gpx = await inWorker('writeGpx', { title, notes, sport, startedAt, points: track?.points });
  return attachment(`${sport}-${startedAt.toISOString().slice(0, 10)}.gpx`, gpx);
}

const COLUMNS = {
  sport: 'Sport',
  title: 'Title',
  durationSec: 'Duration (s)',
  elapsedSec: 'Elapsed (s)',
  movingSec: 'Moving (s)',
  distanceM: 'Distance (m)',
  ascentM: 'Ascent (m)',
  calories: 'Calories',
  steps: 'Steps',
  avgHr: 'Average heart rate',
  effort: 'Effort',
  load: 'Load',
  source: 'Source',
  notes: 'Notes',
} as const;

export async function exportCsv(ctx: Ctx, userId: string): Promise<FileReply> {
  await throttle(ctx, LISTS, userId);
  const zone = await timeZoneOf(ctx, userId);
  const names = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
  const rows = await ctx.db
    .selectFrom('activities')
    .select(names)
    .select((row) => [
      'id',
      'startedAt',
      row.selectFrom('gear').select('name').whereRef('gear.id', '=', 'activities.gearId').as('gear'),
    ])
    .where('userId', '=', userId)
    .where('duplicateOf', 'is', null)
    .orderBy('startedAt')
    .execute();
  function* lines(): Generator<unknown[]> {
    yield ['Start', ...Object.values(COLUMNS), 'Gear', 'Id'];
    for (const row of rows) {
      const start = DateTime.fromJSDate(row.startedAt, { zone }).toISO({ suppressMilliseconds: true });
      yield [start, ...names.map((name) => row[name]), row.gear, row.id];
    }
  }
  return spreadsheet('activities.csv', lines());
}
