import { isDeepStrictEqual } from 'node:util';
import { daysMoved, type EventChanges, moveByDays, shiftWeekdays } from '@fieldday/core';
import { timeZoneAt } from '../places';
import type { EventRow } from './access';

export type Asked = Omit<EventChanges, 'scope'>;

export const differ = (a: EventRow, b: EventRow, fields: readonly (keyof EventRow)[]): boolean =>
  fields.some((field) => !isDeepStrictEqual(a[field], b[field]));

/** A date with everything that was asked for but its times. A place is taken whole from the edited date. */
function withFields(
  date: EventRow,
  edited: EventRow,
  { startsAt: _start, endsAt: _end, priceNote, ...fields }: Asked,
): EventRow {
  const { lat, lng, placeName } = { ...edited, ...fields };
  const placeAsked = (fields.lat ?? fields.lng ?? fields.placeName) !== undefined;
  return {
    ...date,
    ...fields,
    ...(priceNote !== undefined && { priceNote: priceNote || null }),
    ...(placeAsked && { lat, lng, placeName, timeZone: timeZoneAt({ lat, lng }) }),
  };
}

/** The date that was edited, as it will be. */
export function editedDate(event: EventRow, asked: Asked): EventRow {
  const edited = {
    ...withFields(event, event, asked),
    startsAt: new Date(asked.startsAt ?? event.startsAt),
    endsAt: new Date(asked.endsAt ?? event.endsAt),
  };
  return { ...edited, daysMoved: event.daysMoved + daysMoved(event, edited) };
}

/**
 * The edited date and its later ones, as they will be. Each takes every field that was sent, also one
 * that the edited date has already. Days shift from the series' pattern, not from where a date was moved alone.
 */
export function editedSeries(event: EventRow, later: EventRow[], asked: Asked): EventRow[] {
  const edited = editedDate(event, asked);
  const onlyClockChanged = edited.daysMoved === event.daysMoved && differ(event, edited, ['startsAt']);
  const newPattern = asked.startsAt !== undefined && !onlyClockChanged;
  const length = edited.endsAt.getTime() - edited.startsAt.getTime();

  function timesOf(date: EventRow): Partial<EventRow> {
    if (newPattern) return moveByDays(date, edited.daysMoved - date.daysMoved, edited);
    if (onlyClockChanged || edited.timeZone !== event.timeZone) return moveByDays(date, 0, edited);
    return asked.endsAt ? { endsAt: new Date(date.startsAt.getTime() + length) } : {};
  }
  const pattern = newPattern && {
    daysMoved: 0,
    repeatWeekdays: event.repeatWeekdays && shiftWeekdays(event.repeatWeekdays, edited.daysMoved),
  };
  return [edited, ...later.map((date) => ({ ...withFields(date, edited, asked), ...timesOf(date) }))].map(
    (date) => ({ ...date, ...pattern }),
  );
}
