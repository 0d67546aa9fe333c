import {
  type Club,
  type DaySpan,
  DECIDE_HOURS,
  type EventDetail,
  type EventVisibility,
  eventFields,
  eventTimeErrors,
  type FieldErrors,
  type Level,
  type Repeat,
  repeatDates,
  repeatErrors,
  type Span,
  type Sport,
  sessionCapacity,
  type Wanted,
  type ZonedSpan,
} from '@fieldday/core';
import { DateTime } from 'luxon';
import type { z } from 'zod';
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

export type EventBody = z.output<typeof eventFields> & { repeat?: Repeat; clubId?: string };

const SERIES_WEEKS = 12;

/** Wall times are worked with in UTC, where no clock changes get in the way. */
const fromWall = ({ date, time }: WallTime, zone = 'utc'): DateTime =>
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

const sessionFieldsOf = (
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

export function spanOf(
  { startsAt, endsAt }: Pick<Draft, 'startsAt' | 'endsAt'>,
  timeZone: string,
): ZonedSpan | undefined {
  const [start, end] = [fromWall(startsAt, timeZone), fromWall(endsAt, timeZone)];
  return start.isValid && end.isValid
    ? { startsAt: start.toJSDate(), endsAt: end.toJSDate(), timeZone }
    : undefined;
}

function repeatOf({
  repeat: { every, otherWeekdays, until, skip },
  startsAt,
}: Pick<Draft, 'repeat' | 'startsAt'>): Repeat | undefined {
  if (every === 'never') return undefined;
  return {
    everyWeeks: every === 'week' ? 1 : 2,
    weekdays: [...new Set([weekdayOf(startsAt), ...otherWeekdays])].sort(),
    until,
    ...(skip.length > 0 && { skip }),
  };
}

function repeatError(span: ZonedSpan, repeat: Repeat, now: Date): string | undefined {
  if (!DateTime.fromISO(repeat.until).isValid) return 'Choose the last day.';
  if (repeat.skip?.some(({ from, to }) => !from || !to)) return "Choose each holiday's first and last day.";
  return Object.values(repeatErrors(span, repeat, now) ?? {})[0];
}

/** Empty while the times are wrong or half typed. */
export function datesOf(
  draft: Pick<Draft, 'startsAt' | 'endsAt' | 'repeat'>,
  timeZone: string,
  now: Date,
): Span[] {
  const [span, repeat] = [spanOf(draft, timeZone), repeatOf(draft)];
  if (!span || eventTimeErrors(span, now) || (repeat && repeatError(span, repeat, now))) return [];
  return repeat ? repeatDates(span, repeat, now) : [span];
}

/** Times that were not touched stay exactly as stored, even in an hour that the clocks repeat. */
function spanToSave(draft: Draft, timeZone: string, editing: EventDetail | undefined): ZonedSpan | undefined {
  const before = editing?.timeZone === timeZone && draftOf(editing);
  const untouched =
    before &&
    JSON.stringify([before.startsAt, before.endsAt]) === JSON.stringify([draft.startsAt, draft.endsAt]);
  return untouched
    ? { startsAt: new Date(editing.startsAt), endsAt: new Date(editing.endsAt), timeZone }
    : spanOf(draft, timeZone);
}

function timeErrors(draft: Draft, span: ZonedSpan | undefined, now: Date): FieldErrors {
  if (!span)
    return { [fromWall(draft.startsAt).isValid ? 'endsAt' : 'startsAt']: 'Choose a day and a time.' };
  const errors = eventTimeErrors(span, now) ?? (span.endsAt <= now && { startsAt: 'That time has passed.' });
  if (errors) return errors;
  const repeat = repeatOf(draft);
  const problem = repeat && repeatError(span, repeat, now);
  return problem ? { repeat: problem } : {};
}

const otherFields = eventFields.omit({ startsAt: true, endsAt: true });

/** The request for a draft, or what is wrong with it, by the same rules as the server's. */
export function checkDraft(
  draft: Draft,
  timeZone: string,
  now: Date,
  editing?: EventDetail,
): { body: EventBody } | { errors: FieldErrors } {
  const { place, capacity } = draft;
  const parsed = otherFields.safeParse({
    ...draft,
    ...place,
    placeName: place?.name,
    capacity: Number(capacity.trim() || Number.NaN),
  });
  const span = spanToSave(draft, timeZone, editing);
  const errors = timeErrors(draft, span, now);
  for (const { path, message } of parsed.error?.issues ?? []) {
    const field = String(path[0]);
    if (field in draft) errors[field] ??= message;
    else errors.place = 'Choose a place.';
  }
  if (!parsed.data || !span || Object.keys(errors).length > 0) return { errors };
  return {
    body: {
      ...parsed.data,
      startsAt: span.startsAt.toISOString(),
      endsAt: span.endsAt.toISOString(),
      repeat: repeatOf(draft),
    },
  };
}

/** The fields of a request that differ from an event. */
export function changedFields(
  event: EventDetail,
  { repeat: _repeat, clubId: _club, ...body }: EventBody,
): Partial<EventBody> {
  const before: Record<string, unknown> = {
    ...event,
    ...sessionFieldsOf(event.session),
    priceNote: event.priceNote ?? '',
  };
  return Object.fromEntries(
    Object.entries(body).filter(([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field])),
  );
}
