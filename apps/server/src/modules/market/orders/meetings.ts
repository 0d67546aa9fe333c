import { DAY_MS, type EventSummary, invalid, type Meeting, type MeetingPlace } from '@fieldday/core';
import type { Ctx, Tx } from '../../../platform/context';
import { type Limit, throttle } from '../../../platform/throttle';
import { eventBetween, eventsTogether } from '../../events';
import { requireListing } from '../listings/access';
import { isGoods } from '../listings/edit';
import { lockFor } from './access';
import type { OrderRow } from './rules';
import { othersThan, tell } from './transitions';

const AHEAD_MS = 14 * DAY_MS;
const CHANGES: Limit = { name: 'changes of this handover', max: 10, minutes: 24 * 60 };

const placeOf = ({
  id,
  title,
  sports,
  startsAt,
  endsAt,
  placeName,
  lat,
  lng,
}: EventSummary): MeetingPlace => ({
  id,
  title,
  sport: sports[0] ?? 'other',
  startsAt,
  endsAt,
  placeName,
  lat,
  lng,
});

async function meetingsWith(ctx: Ctx, buyerId: string, sellerId: string | null): Promise<MeetingPlace[]> {
  if (!sellerId || sellerId === buyerId) return [];
  return (await eventsTogether(ctx, buyerId, sellerId, new Date(ctx.now.getTime() + AHEAD_MS))).map(placeOf);
}

export async function listMeetings(ctx: Ctx, buyerId: string, listingId: string): Promise<MeetingPlace[]> {
  const listing = await requireListing(ctx, buyerId, listingId);
  return isGoods(listing) && listing.pickup ? meetingsWith(ctx, buyerId, listing.sellerId) : [];
}

/** An order that is paid in person is held until the day after the event, though never much past two weeks. */
export async function arrangeMeeting(
  tx: Tx,
  buyerId: string,
  order: OrderRow,
  eventId: string,
): Promise<void> {
  if (order.delivery !== 'pickup') throw invalid({ eventId: 'Only a pickup is handed over at an event.' });
  const meeting = (await meetingsWith(tx, buyerId, order.sellerId)).find(({ id }) => id === eventId);
  if (!meeting)
    throw invalid({ eventId: 'Choose a coming event that you and the seller are both going to.' });
  const needed = DAY_MS + Math.min(Date.parse(meeting.endsAt), order.createdAt.getTime() + AHEAD_MS);
  const longer = order.method === 'in_person' && needed > order.reservedUntil.getTime();
  await tx.db
    .updateTable('orders')
    .set({ meeting, reservedUntil: longer ? new Date(needed) : undefined })
    .where('id', '=', order.id)
    .execute();
}

export async function changeMeeting(
  tx: Tx,
  viewerId: string,
  id: string,
  { eventId }: { eventId: string | null },
): Promise<void> {
  const order = await lockFor(tx, viewerId, id, eventId ? 'choose_meeting' : 'drop_meeting');
  if (eventId) {
    await throttle(tx, CHANGES, id);
    await arrangeMeeting(tx, viewerId, order, eventId);
  } else await tx.db.updateTable('orders').set({ meeting: null }).where('id', '=', id).execute();
  // A seller has not heard of a card order that is unpaid.
  const unheardOf = order.status === 'pending' && order.method === 'card' && viewerId === order.buyerId;
  await tell(tx, order, 'order_meeting', unheardOf ? [] : othersThan(order, viewerId));
}

/** Read from the event each time, so that nothing that happens to it can be missed. */
export async function meetingOf(ctx: Ctx, viewerId: string, order: OrderRow): Promise<Meeting | null> {
  const { meeting: chosen, status } = order;
  if (!chosen || (status !== 'pending' && status !== 'paid')) return null;
  const [otherId] = othersThan(order, viewerId);
  const found = otherId && (await eventBetween(ctx, viewerId, otherId, chosen.id));
  if (!found) return { ...chosen, state: 'off' };
  const place = placeOf(found.event);
  const troubles: [Meeting['state'], boolean][] = [
    ['cancelled', found.event.status === 'cancelled'],
    ['over', found.event.status === 'finished'],
    ['you_left', !found.viewerGoes],
    ['other_left', !found.otherGoes],
    [
      'moved',
      (['startsAt', 'placeName', 'lat', 'lng'] as const).some((fact) => place[fact] !== chosen[fact]),
    ],
  ];
  return { ...place, state: troubles.find(([, holds]) => holds)?.[0] ?? 'on' };
}
