import {
  DECIDE_HOURS,
  eventTimeErrors,
  invalid,
  minimumErrors,
  type NewEvent,
  type Repeat,
  repeatDates,
  repeatErrors,
  startWeekday,
} from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { requirePlan } from '../billing';
import { lockToManage } from '../clubs';
import { timeZoneAt } from '../places';
import { linkDates } from './series';
import { checkClubFields } from './sessions/details';
import { tellClub } from './sessions/news';

/** Each date of a series counts. */
const NEW_DATES: Limit = { name: 'new event dates', max: 5000, minutes: 24 * 60 };

/** Creates the event, or every date of its series, and gives the id of the first. */
export async function createEvent(
  tx: Tx,
  creatorId: string,
  { repeat: asked, ...fields }: NewEvent,
  { quietly = false } = {},
): Promise<string> {
  const club = fields.clubId && (await lockToManage(tx, creatorId, fields.clubId));
  await checkClubFields(tx, creatorId, fields.clubId, fields);
  const hostId = club ? club.ownerId : creatorId;
  const first = {
    startsAt: new Date(fields.startsAt),
    endsAt: new Date(fields.endsAt),
    timeZone: timeZoneAt(fields),
  };
  const repeat: Repeat | undefined = asked && {
    ...asked,
    weekdays: asked.weekdays?.toSorted() ?? [startWeekday(first)],
  };
  const quorum = {
    ...first,
    capacity: fields.capacity,
    minimum: fields.minimum ?? null,
    decideHours: fields.decideHours ?? DECIDE_HOURS,
  };
  const errors =
    eventTimeErrors(first, tx.now) ??
    minimumErrors(quorum, tx.now) ??
    (repeat && repeatErrors(first, repeat, tx.now));
  if (errors) throw invalid(errors);
  if (fields.isPro) await requirePlan(tx, hostId, 'pro', 'write');

  const dates = repeat ? repeatDates(first, repeat, tx.now) : [first];
  await throttle(tx, NEW_DATES, creatorId, dates.length);

  const firstId = uuid();
  const events = dates.map(({ startsAt, endsAt }, index) => ({
    ...fields,
    id: index === 0 ? firstId : uuid(),
    hostId,
    startsAt,
    endsAt,
    timeZone: first.timeZone,
    description: fields.description ?? '',
    wanted: fields.wanted ?? [],
    priceNote: fields.priceNote || null,
    visibility: fields.visibility ?? (club ? 'club' : 'public'),
    joinedCount: club ? 0 : 1,
    seriesId: repeat ? firstId : null,
    repeatWeeks: repeat?.everyWeeks ?? null,
    repeatWeekdays: repeat?.weekdays ?? null,
    createdAt: tx.now,
  }));
  await tx.db.insertInto('events').values(events).execute();
  if (club && !quietly)
    await tellClub(tx, club.id, {
      kind: 'session_added',
      eventIds: events.map(({ id }) => id),
      actorId: creatorId,
    });
  if (!club)
    await tx.db
      .insertInto('eventParticipants')
      .values(events.map(({ id }) => ({ eventId: id, userId: hostId, status: 'host', joinedAt: tx.now })))
      .execute();
  if (repeat) await linkDates(tx, firstId);
  return firstId;
}
