import {
  type EventDetail,
  eventFields,
  eventTimeErrors,
  type FieldErrors,
  type Repeat,
  repeatDates,
  repeatErrors,
  type Span,
  type ZonedSpan,
} from '@fieldday/core';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import { type Draft, draftOf, fromWall, sessionFieldsOf, weekdayOf } from './draft';

export type EventBody = z.output<typeof eventFields> & { repeat?: Repeat; clubId?: string };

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
