import {
  type Club,
  type DaySpan,
  DECIDE_HOURS,
  type EventDetail,
  type EventVisibility,
  type Level,
  type Sport,
  sessionCapacity,
  type Wanted,
} from '@fieldday/core';
import { DateTime } from 'luxon';
import type { ChosenPlace } from '@/features/places';
import type { WallTime } from '@/ui/form-fields';

/** An event as its form holds it. */
export interface Draft {
  title: string;
  description: string;
  sports: Sport[];
  place: ChosenPlace | null;
  startsAt: WallTime;
  endsAt: WallTime;
  repeat: { every: 'never' | 'week' | 'fortnight'; otherWeekdays: number[]; until: string; skip: DaySpan[] };
  capacity: string;
  minimum: number | null;
  decideHours: number;
  level: Level;
  wanted: Wanted[];
  priceNote: string;
  isPro: boolean;
  visibility: EventVisibility;
  teamId: string | null;
  coachId: string | null;
  replyHours: number | null;
}

const SERIES_WEEKS = 12;

/** Wall times are worked with in UTC, where no clock changes get in the way. */
export const fromWall = ({ date, time }: WallTime, zone = 'utc'): DateTime =>
  DateTime.fromISO(`${date}T${time}`, { zone });
const toWall = (time: DateTime): WallTime => ({
  date: time.toISODate() ?? '',
  time: time.toISOTime()?.slice(0, 5) ?? '',
});

export const weekdayOf = (wall: WallTime): number => fromWall(wall).weekday;

export const seriesEndFrom = (start: WallTime): string =>
  toWall(fromWall(start).plus({ weeks: SERIES_WEEKS })).date;

/** Moving the start takes the end along, so that the length stays. */
export function endAfterMove(
  { startsAt, endsAt }: Pick<Draft, 'startsAt' | 'endsAt'>,
  moved: WallTime,
): WallTime {
  const end = fromWall(moved).plus(fromWall(endsAt).toMillis() - fromWall(startsAt).toMillis() || 0);
  return end.isValid && fromWall(startsAt).isValid && fromWall(endsAt).isValid ? toWall(end) : endsAt;
}

function timesFrom(start: DateTime, minutes: number): Pick<Draft, 'startsAt' | 'endsAt' | 'repeat'> {
  const startsAt = toWall(start);
  return {
    startsAt,
    endsAt: toWall(start.plus({ minutes })),
    repeat: { every: 'never', otherWeekdays: [], until: seriesEndFrom(startsAt), skip: [] },
  };
}

/** Tomorrow evening, for an hour and a half. */
export function blankDraft(now: DateTime, sport: Sport | undefined, place: ChosenPlace | undefined): Draft {
  return {
    ...timesFrom(now.plus({ days: 1 }).set({ hour: 18, minute: 0 }), 90),
    title: '',
    description: '',
    sports: sport ? [sport] : [],
    place: place ?? null,
    capacity: '10',
    minimum: null,
    decideHours: DECIDE_HOURS,
    level: 'any',
    wanted: [],
    priceNote: '',
    isPro: false,
    visibility: 'public',
    ...sessionFieldsOf(null),
  };
}

export const sessionFieldsOf = (
  session: EventDetail['session'],
): Pick<Draft, 'teamId' | 'coachId' | 'replyHours'> => ({
  teamId: session?.teamId ?? null,
  coachId: session?.coachId ?? null,
  replyHours: session?.replyHours ?? null,
});

/** At the club's ground, with room for everyone who is invited, and at the times that were picked in its calendar. */
export function sessionDraft(
  now: DateTime,
  club: Club,
  picked: { team?: string; start?: string; end?: string },
): Draft {
  const team = club.teams.find(({ id }) => id === picked.team);
  const [start, end] = [picked.start, picked.end].map((time) =>
    DateTime.fromISO(time ?? '', { zone: 'utc' }),
  ) as [DateTime, DateTime];
  return {
    ...blankDraft(now, club.sports[0], { name: club.address, lat: club.lat, lng: club.lng }),
    ...(start.isValid && timesFrom(start, end > start ? end.diff(start).as('minutes') : 90)),
    capacity: String(sessionCapacity((team ?? club).memberCount)),
    visibility: 'club',
    teamId: team?.id ?? null,
  };
}

export function answering(
  draft: Draft,
  wished: { sport: Sport; level: Level; start: string } | undefined,
): Draft {
  if (!wished) return draft;
  return {
    ...draft,
    ...timesFrom(DateTime.fromISO(wished.start, { zone: 'utc' }), 90),
    sports: [wished.sport],
    level: wished.level,
    visibility: 'public',
  };
}

/** With `after`, the times move on by whole weeks until they lie beyond it, as for a copy. */
export function draftOf(event: EventDetail, after?: DateTime): Draft {
  const { title, description, sports, lat, lng, level, wanted, visibility } = event;
  const start = DateTime.fromISO(event.startsAt, { zone: event.timeZone });
  const weeks = after ? Math.max(1, Math.floor(after.diff(start).as('weeks')) + 1) : 0;
  return {
    ...timesFrom(start.plus({ weeks }), DateTime.fromISO(event.endsAt).diff(start).as('minutes')),
    ...{ title, description, sports, level, wanted, visibility },
    place: { name: event.placeName, lat, lng },
    capacity: String(event.capacity),
    minimum: event.minimum,
    decideHours: event.decideHours,
    isPro: event.isPro,
    ...sessionFieldsOf(event.session),
    priceNote: event.priceNote ?? '',
  };
}
