import {
  conflict,
  decisionTime,
  type EventChanges,
  eventTimeErrors,
  invalid,
  minimumErrors,
  type NotificationKind,
} from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { requirePlan } from '../billing';
import { type EventRow, requireScheduled } from './access';
import { announce } from './announce';
import { differ, editedDate, editedSeries } from './changes';
import { syncThread } from './chat';
import { linkDates, lockDates } from './series';
import { checkClubFields } from './sessions/details';
import { keepTasters } from './sessions/tasters';
import { promoteFromWaitlist } from './waitlist';

const EDITS: Limit = { name: 'event changes', max: 300, minutes: 60 };

const PLACE = ['lat', 'lng', 'placeName', 'timeZone'] as const;
const TIME = ['startsAt', 'endsAt'] as const;

function check(event: EventRow, now: Date): void {
  const errors = eventTimeErrors(event, now);
  if (errors) throw invalid(errors);
  // A finished event can be neither moved back nor cancelled.
  if (event.endsAt <= now) throw invalid({ startsAt: 'That time has passed.' });
  if (event.capacity < event.joinedCount) {
    const message = `${event.joinedCount} people already have a spot, so there must be room for them.`;
    throw conflict('capacity_too_low', message, { capacity: message });
  }
}

/** A decision stands, unless its time is put off. */
function decisionAfter(before: EventRow, after: EventRow, now: Date): Partial<EventRow> {
  if (!differ(before, after, ['minimum', 'decideHours', 'startsAt', 'capacity'])) return {};
  if (before.decidedAt && decisionTime(after) <= now) return {};
  const errors = minimumErrors(after, now);
  if (errors) throw invalid(errors);
  return { decidedAt: null };
}

function newsOf(before: EventRow, after: EventRow): NotificationKind | undefined {
  const [time, place] = [differ(before, after, TIME), differ(before, after, PLACE)];
  if (time) return place ? 'event_time_and_place_changed' : 'event_time_changed';
  if (place) return 'event_place_changed';
  if (before.teamId !== after.teamId) return 'session_added';
  return before.visibility === 'club' && after.visibility === 'public' ? 'session_published' : undefined;
}

export async function editEvent(
  tx: Tx,
  hostId: string,
  eventId: string,
  { scope, ...asked }: EventChanges,
  { quietly = false } = {},
): Promise<void> {
  const { event, later } = await lockDates(tx, hostId, eventId, scope, 'change');
  await checkClubFields(tx, hostId, event.clubId, asked);
  requireScheduled(event, tx.now);
  if (!quietly) await throttle(tx, EDITS, hostId);
  if (asked.isPro) await requirePlan(tx, hostId, 'pro', 'write');
  const edited = scope === 'later' ? editedSeries(event, later, asked) : [editedDate(event, asked)];

  const news = new Map<NotificationKind, EventRow[]>();
  for (const [n, before] of [event, ...later].entries()) {
    const after = edited[n] ?? before;
    const changed = (Object.keys(after) as (keyof EventRow)[]).filter((field) =>
      differ(before, after, [field]),
    );
    if (changed.length === 0) continue;
    check(after, tx.now);
    const own: Partial<EventRow> = Object.fromEntries(changed.map((field) => [field, after[field]]));
    if (own.startsAt) own.remindedAt = null;
    Object.assign(own, decisionAfter(before, after, tx.now));
    if (own.startsAt || own.replyHours !== undefined) own.chasedAt = null;
    // While it was public, anyone could take its link.
    if (own.visibility && own.visibility !== 'public') own.shareToken = null;
    if (own.visibility === 'club') await keepTasters(tx, before.id);
    await tx.db
      .updateTable('events')
      .set({ ...own, revision: before.revision + 1 })
      .where('id', '=', before.id)
      .execute();
    await promoteFromWaitlist(tx, after);
    await syncThread(tx, after);
    const kind = newsOf(before, after);
    if (kind && !quietly) news.set(kind, [...(news.get(kind) ?? []), after]);
  }
  for (const [kind, dates] of news) await announce(tx, kind, dates, hostId);
  if (event.seriesId) await linkDates(tx, event.seriesId);
}
