import { ApiError } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { type Group, hasGroup, openGroup, setGroupMembers } from '../chat';
import { type EventRow, lockEvent } from './access';

async function groupOf({ db }: Tx, { id, title }: EventRow): Promise<Group> {
  const seated = await db
    .selectFrom('eventParticipants')
    .select('userId')
    .$narrowType<{ userId: string }>()
    .where('eventId', '=', id)
    .where('status', 'in', ['host', 'joined'])
    .execute();
  return { subjectId: id, title, memberIds: seated.map(({ userId }) => userId) };
}

/** The thread is made when someone first opens it, since most dates of a series never need one. */
export async function openEventThread(tx: Tx, viewerId: string, eventId: string): Promise<string> {
  const event = await lockEvent(tx, viewerId, eventId);
  // It would show tasters who the members are.
  if (event.clubId) throw new ApiError(403, 'forbidden', "A session has no chat of its own. Use the team's.");
  const group = await groupOf(tx, event);
  if (!group.memberIds.includes(viewerId))
    throw new ApiError(403, 'not_joined', 'Join the event to see its chat.');
  return openGroup(tx, 'event', group);
}

/** Call it after any change to a locked event's seats or title. */
export async function syncThread(tx: Tx, event: EventRow): Promise<void> {
  if (await hasGroup(tx, event.id)) await setGroupMembers(tx, await groupOf(tx, event));
}
