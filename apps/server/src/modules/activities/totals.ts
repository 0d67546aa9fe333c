import {
  addDays,
  type DaySpan,
  type DaySummary,
  type DayTotals,
  dayStarts,
  daysOf,
  instantOf,
  type Sport,
  type YearTotals,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { timeZoneOf } from '../accounts';
import { checkSpan } from './access';

const FIRST_YEAR = 1970;

/** The counted activities of a span, each with the index of its day in the person's own zone. */
async function byDay(ctx: Ctx, userId: string, span: DaySpan): Promise<RawBuilder<unknown>> {
  checkSpan(span);
  const starts = dayStarts(await timeZoneOf(ctx, userId), span);
  return sql`(
    select *, width_bucket(date_part('epoch', started_at), ${starts.map((start) => start / 1000)}::float8[]) - 1 as index
    from activities
    where user_id = ${userId} and duplicate_of is null
      and started_at >= ${new Date(starts[0] ?? 0)} and started_at < ${new Date(starts.at(-1) ?? 0)}
  ) as dated`;
}

export async function dayTotals(ctx: Ctx, userId: string, span: DaySpan): Promise<DayTotals[]> {
  const { rows } = await sql<Omit<DayTotals, 'day'> & { index: number }>`
    select index, sport, count(*) as count, sum(duration_sec) as duration_sec, sum(load) as load,
      coalesce(sum(distance_m), 0) as distance_m, coalesce(sum(ascent_m), 0) as ascent_m
    from ${await byDay(ctx, userId, span)} group by index, sport order by index, sport`.execute(ctx.db);
  return rows.map(({ index, ...totals }) => ({ ...totals, day: addDays(span.from, index) }));
}

/** A health store already holds the workouts, so the two are never added up. */
export async function daySummaries(ctx: Ctx, userId: string, span: DaySpan): Promise<DaySummary[]> {
  const { rows } = await sql<Omit<DaySummary, 'day' | 'source'> & { index: number }>`
    select index, coalesce(sum(steps), 0) as steps, coalesce(sum(distance_m), 0) as distance_m, coalesce(sum(calories), 0) as calories
    from ${await byDay(ctx, userId, span)} group by index`.execute(ctx.db);
  const synced = await ctx.db
    .selectFrom('healthDays')
    .select(['day', 'steps', 'distanceM', 'calories'])
    .where('userId', '=', userId)
    .where('day', '>=', span.from)
    .where('day', '<=', span.to)
    .execute();
  const summaries = new Map<string, DaySummary>();
  for (const { index, ...totals } of rows) {
    const day = addDays(span.from, index);
    summaries.set(day, { ...totals, day, source: 'activities' });
  }
  for (const totals of synced)
    if (totals.steps || totals.distanceM || totals.calories)
      summaries.set(totals.day, { ...totals, source: 'health' });
  return daysOf(span).flatMap((day) => summaries.get(day) ?? []);
}

export async function yearTotals(ctx: Ctx, userId: string, sport: Sport | undefined): Promise<YearTotals[]> {
  const zone = await timeZoneOf(ctx, userId);
  const starts = Array.from({ length: ctx.now.getUTCFullYear() + 1 - FIRST_YEAR }, (_, index) =>
    instantOf(zone, `${FIRST_YEAR + 1 + index}-01-01`),
  );
  const { rows } = await sql<YearTotals>`
    select ${sql.lit(FIRST_YEAR)} + width_bucket(started_at, ${starts.map((start) => start.toISOString())}::timestamptz[]) as year,
      count(*) as count, sum(duration_sec) as duration_sec,
      coalesce(sum(distance_m), 0) as distance_m, coalesce(sum(ascent_m), 0) as ascent_m
    from activities where user_id = ${userId} and duplicate_of is null ${sport ? sql`and sport = ${sport}` : sql``}
    group by 1 order by 1 desc`.execute(ctx.db);
  return rows;
}
