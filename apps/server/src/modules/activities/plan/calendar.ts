import { addDays, dayIn, instantOf } from '@fieldday/core';
import type { Ctx } from '../../../platform/context';
import type { CalendarEntry, Reach } from '../../../platform/icalendar';
import { timeZoneOf } from '../../accounts';

const USUAL_SEC = 3600;

/** A session without a time of day takes the whole day. */
export async function plannedEntries(
  ctx: Ctx,
  userId: string,
  { since, limit }: Reach,
): Promise<CalendarEntry[]> {
  const zone = await timeZoneOf(ctx, userId);
  const rows = await ctx.db
    .selectFrom('scheduledSessions')
    .select(['id', 'revision', 'title', 'notes as description', 'day', 'time', 'durationSec'])
    .where('userId', '=', userId)
    .where('day', '>=', dayIn(zone, since))
    .orderBy('day')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ day, time, durationSec, ...session }) => {
    const startsAt = time ? instantOf(zone, day, time) : instantOf('utc', day);
    const endsAt = time
      ? new Date(startsAt.getTime() + (durationSec || USUAL_SEC) * 1000)
      : instantOf('utc', addDays(day, 1));
    return { ...session, startsAt, endsAt, isAllDay: !time, path: `plan/${session.id}` };
  });
}
