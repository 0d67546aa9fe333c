import { DateTime } from 'luxon';
import type { Ctx } from '../../platform/context';
import { attachment, spreadsheet } from '../../platform/http/downloads';
import type { FileReply } from '../../platform/http/endpoint';
import type { ExportedFile } from '../../platform/module';
import { type Limit, throttle } from '../../platform/throttle';
import { timeZoneOf } from '../accounts';
import { ownActivity } from './access';
import type { GpxSource } from './tracks/gpx-writer';
import { inWorker } from './workers';

const LISTS: Limit = { name: 'exports of activities', max: 60, minutes: 60 };

type Titled = Omit<GpxSource, 'points'>;

const nameOf = ({ sport, startedAt }: Titled): string => `${sport}-${startedAt.toISOString().slice(0, 10)}`;

async function gpxOf({ db }: Ctx, id: string, { title, notes, sport, startedAt }: Titled): Promise<string> {
  const track = await db
    .selectFrom('tracks')
    .select('points')
    .where('activityId', '=', id)
    .executeTakeFirst();
  return inWorker('writeGpx', { title, notes, sport, startedAt, points: track?.points });
}

export async function exportGpx(ctx: Ctx, userId: string, id: string): Promise<FileReply> {
  const activity = await ownActivity(ctx, userId, id);
  return attachment(`${nameOf(activity)}.gpx`, await gpxOf(ctx, id, activity));
}

export async function* exportTracks(ctx: Ctx, userId: string): AsyncGenerator<ExportedFile> {
  const rows = await ctx.db
    .selectFrom('activities')
    .innerJoin('tracks', 'tracks.activityId', 'activities.id')
    .select(['activities.id', 'title', 'notes', 'sport', 'startedAt'])
    .where('activities.userId', '=', userId)
    .orderBy('startedAt')
    .execute();
  for (const row of rows)
    yield { name: `activities/${nameOf(row)}-${row.id}.gpx`, content: await gpxOf(ctx, row.id, row) };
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
