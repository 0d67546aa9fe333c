import {
  type Attendance,
  conflict,
  HOUR_MS,
  REGISTER_OPENS_HOURS,
  type Register,
  type Season,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Ctx, Tx } from '../../../platform/context';
import { findClub, listTeams, requireRole, requireRunning, roster, type Standing } from '../../clubs';
import { findEvent } from '../access';
import { inSeason } from './calendar';
import { clubOfSession } from './replies';

/** A mark for someone who has since been erased is left out, so that the rest of an offline register still counts. */
export async function takeRegister(
  tx: Tx,
  viewerId: string,
  eventId: string,
  { marks, takenAt }: Register,
): Promise<void> {
  const event = await findEvent(tx, viewerId, eventId);
  const club = requireRunning(requireRole(await clubOfSession(tx, viewerId, event), 'staff'));
  if (event.startsAt.getTime() - tx.now.getTime() > REGISTER_OPENS_HOURS * HOUR_MS)
    throw conflict('too_early', 'The register opens a day before the session.');
  const at = takenAt && new Date(takenAt) < tx.now ? new Date(takenAt) : tx.now;
  const latest = [...new Map(marks.map((mark) => [mark.memberId, mark])).values()];
  await sql`
    insert into session_marks
    select ${eventId}, entry.id, present, ${at}
    from json_to_recordset(${JSON.stringify(latest)}) as mark ("memberId" uuid, present boolean)
    join ${roster} on entry.id = "memberId" and entry.club_id = ${club.id} order by entry.id
    on conflict (event_id, member_id) do update set present = excluded.present, taken_at = excluded.taken_at, is_automatic = false
    where session_marks.is_automatic or session_marks.taken_at <= excluded.taken_at`.execute(tx.db);
}

/** The marks of a season, with their `events`. A cancelled session counts for nobody. */
const marksIn = (club: Standing, season: Season): RawBuilder<unknown> =>
  sql`events join session_marks mark on mark.event_id = events.id and present is not null and cancelled_at is null and ${inSeason(club, season, 'exact')}`;

const COUNTS = sql`count(*) filter (where present) as present, count(*) as marked`;

export async function getAttendance(
  ctx: Ctx,
  viewerId: string,
  clubId: string,
  { firstWeekday, ...season }: Season & { firstWeekday: number },
): Promise<Attendance> {
  const club = requireRole(await findClub(ctx, viewerId, clubId), 'staff');
  const marks = marksIn(club, season);
  const sessions = sql`(select starts_at, team_id, ${COUNTS} from ${marks} group by events.id) as session`;
  const pastMonday = sql`${firstWeekday - 1}::int * interval '1 day'`;
  const sums = sql`sum(present)::int as present, sum(marked)::int as marked`;
  const [weeks, byTeam, members, teams] = await Promise.all([
    sql<Attendance['weeks'][number]>`
      select (date_trunc('week', (starts_at at time zone ${club.timeZone}) - ${pastMonday}) + ${pastMonday})::date::text as day, ${sums} from ${sessions} group by 1 order by 1`.execute(
      ctx.db,
    ),
    sql<{
      id: string | null;
      present: number;
      marked: number;
    }>`select team_id as id, ${sums} from ${sessions} group by 1`.execute(ctx.db),
    sql<Attendance['members'][number]>`
      select entry.id, name, present, marked from (select member_id, ${COUNTS} from ${marks} group by 1) as sums
      join ${roster} on entry.id = member_id order by search_key, entry.id`.execute(ctx.db),
    listTeams(ctx, viewerId, clubId),
  ]);
  return {
    weeks: weeks.rows,
    members: members.rows,
    teams: [...teams, { id: null, name: 'Whole club' }].flatMap(({ id, name }) =>
      byTeam.rows.filter((row) => row.id === id).map((row) => ({ ...row, id: id ?? clubId, name })),
    ),
  };
}

/** Members down the side and sessions along the top: 1 for present, 0 for absent, empty where unmarked. */
export async function attendanceTable(
  ctx: Ctx,
  viewerId: string,
  clubId: string,
  season: Season,
): Promise<Iterable<unknown[]>> {
  const club = requireRole(await findClub(ctx, viewerId, clubId), 'staff');
  const marks = marksIn(club, season);
  const { rows: sessions } = await sql<{ id: string; title: string; startsAt: Date; timeZone: string }>`
    select distinct events.id, title, starts_at, time_zone from ${marks} order by starts_at, events.id`.execute(
    ctx.db,
  );
  const { rows: members } = await sql<{ name: string; marks: [string, boolean][] }>`
    select name, marks from (select member_id, json_agg(json_build_array(event_id, present)) as marks from ${marks} group by 1) as own
    join ${roster} on entry.id = member_id order by search_key, entry.id`.execute(ctx.db);
  function* table(): Iterable<unknown[]> {
    const headings = sessions.map(
      ({ title, startsAt, timeZone }) =>
        `${DateTime.fromJSDate(startsAt, { zone: timeZone }).toFormat('yyyy-MM-dd HH:mm')} ${title}`,
    );
    yield ['Name', 'Present', 'Sessions', ...headings];
    for (const member of members) {
      const own = new Map(member.marks.map(([id, present]) => [id, Number(present)]));
      yield [
        member.name,
        member.marks.filter(([, present]) => present).length,
        own.size,
        ...sessions.map(({ id }) => own.get(id)),
      ];
    }
  }
  return table();
}
