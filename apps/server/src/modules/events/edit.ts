import { isDeepStrictEqual } from 'node:util';
import {
  conflict,
  daysMoved,
  type EventChanges,
  eventTimeErrors,
  followMove,
  invalid,
  type NotificationKind,
  shiftWeekdays,
} from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { timeZoneAt } from '../places';
import { type EventRow, requireScheduled } from './access';
import { announce } from './announce';
import { syncThread } from './chat';
import { linkDates, lockDates } from './series';
import { promoteFromWaitlist } from './waitlist';

const EDITS: Limit = { name: 'event changes', max: 300, minutes: 60 };

const PLACE = ['lat', 'lng', 'placeName', 'timeZone'] as const;
const TIME = ['startsAt', 'endsAt'] as const;

type Changes = Partial<EventRow>;

const differ = (a: Changes, b: Changes, fields: readonly (keyof EventRow)[]): boolean =>
  fields.some((field) => !isDeepStrictEqual(a[field], b[field]));

/** Only what differs from the event, so that later dates keep whatever is their own. */
function changesTo(
  event: EventRow,
  { startsAt, endsAt, priceNote, ...rest }: Omit<EventChanges, 'scope'>,
): Changes {
  const asked: Changes = {
    ...rest,
    ...(startsAt && { startsAt: new Date(startsAt) }),
    ...(endsAt && { endsAt: new Date(endsAt) }),
    ...(priceNote !== undefined && { priceNote: priceNote || null }),
  };
  const changes: Changes = Object.fromEntries(
    Object.entries(asked).filter(([field]) => differ(asked, event, [field as keyof EventRow])),
  );
  const { lat, lng, placeName } = { ...event, ...changes };
  const moved = differ(event, { lat, lng, placeName }, ['lat', 'lng', 'placeName']);
  return moved ? { ...changes, lat, lng, placeName, timeZone: timeZoneAt({ lat, lng }) } : changes;
}

/** The same changes for a later date, whose day is its own. */
function changesToLater(date: EventRow, event: EventRow, changes: Changes): Changes {
  const edited = { ...event, ...changes };
  return differ(event, edited, [...TIME, 'timeZone'])
    ? { ...changes, ...followMove(date, event, edited) }
    : changes;
}

function check(event: EventRow, now: Date): void {
  const errors = eventTimeErrors(event, now);
  if (errors) throw invalid(errors);
  if (event.capacity < event.joinedCount) {
    const message = `${event.joinedCount} people already have a spot, so there must be room for them.`;
    throw conflict('capacity_too_low', message, { capacity: message });
  }
}

function newsOf(before: EventRow, after: EventRow): NotificationKind | undefined {
  const [time, place] = [differ(before, after, TIME), differ(before, after, PLACE)];
  if (time) return place ? 'event_time_and_place_changed' : 'event_time_changed';
  return place ? 'event_place_changed' : undefined;
}

export async function editEvent(
  tx: Tx,
  hostId: string,
  eventId: string,
  { scope, ...asked }: EventChanges,
): Promise<void> {
  const { event, later } = await lockDates(tx, hostId, eventId, scope);
  requireScheduled(event, tx.now);
  const changes = changesTo(event, asked);
  if (Object.keys(changes).length === 0) return;
  await throttle(tx, EDITS, hostId);
  if (changes.startsAt) changes.remindedAt = null;
  // While it was public, anyone could take its link.
  if (changes.visibility === 'link') changes.shareToken = null;
  if (scope === 'later' && event.repeatWeekdays) {
    changes.repeatWeekdays = shiftWeekdays(event.repeatWeekdays, daysMoved(event, { ...event, ...changes }));
  }

  const news = new Map<NotificationKind, EventRow[]>();
  for (const before of [event, ...later]) {
    const own = before === event ? changes : changesToLater(before, event, changes);
    const after = { ...before, ...own };
    check(after, tx.now);
    await tx.db
      .updateTable('events')
      .set({ ...own, revision: before.revision + 1 })
      .where('id', '=', before.id)
      .execute();
    await promoteFromWaitlist(tx, after);
    await syncThread(tx, after);
    const kind = newsOf(before, after);
    if (kind) news.set(kind, [...(news.get(kind) ?? []), after]);
  }
  for (const [kind, dates] of news) await announce(tx, kind, dates, hostId);
  if (event.seriesId) await linkDates(tx, event.seriesId);
}
