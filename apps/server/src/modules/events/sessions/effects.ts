import { conflict } from '@fieldday/core';
import { sql } from 'kysely';
import type { Tx } from '../../../platform/context';
import { anyOf } from '../../../platform/db/any';
import { type ClubEffects, findClub } from '../../clubs';
import { retract } from '../../notifications';
import { deleteEvents } from '../removal';
import { giveUpPlace, heldBy, holderOf } from '../seats';

/** All of them are locked, so that a reply under way either ends first or sees the change. */
async function lockComing({ db, now }: Tx, clubId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('events')
    .select('id')
    .where('clubId', '=', clubId)
    .where('endsAt', '>', now)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map(({ id }) => id);
}

async function dropReplies(tx: Tx, eventIds: string[], holder: ReturnType<typeof holderOf>): Promise<void> {
  const theirs = sql<boolean>`event_id = ${anyOf(eventIds)} and ${heldBy(holder)}`;
  for (const { eventId } of await tx.db
    .selectFrom('eventParticipants')
    .select('eventId')
    .where(theirs)
    .execute())
    await giveUpPlace(tx, eventId, holder);
  await tx.db.deleteFrom('eventParticipants').where(theirs).execute();
}

/** For someone whose last entry has left, which may be a junior's. */
async function shutOut(tx: Tx, clubId: string, coming: string[], userId: string): Promise<void> {
  await dropReplies(tx, coming, { userId });
  await tx.db
    .deleteFrom('eventLinkHolders')
    .where('userId', '=', userId)
    .where('eventId', '=', anyOf(coming))
    .execute();
  const sessions = await tx.db.selectFrom('events').select('id').where('clubId', '=', clubId).execute();
  retract(
    tx,
    sessions.map(({ id }) => id),
    { userIds: [userId] },
  );
}

export const sessionEffects: ClubEffects = {
  async onLeave(tx, clubId, entries) {
    const coming = await lockComing(tx, clubId);
    for (const entry of entries) await dropReplies(tx, coming, holderOf(entry));
    await tx.db
      .updateTable('events')
      .set({ coachId: null })
      .where('coachId', '=', anyOf(entries.map(({ id }) => id)))
      .where('id', '=', anyOf(coming))
      .execute();
    for (const userId of new Set(entries.flatMap((entry) => entry.userId ?? [])))
      if (!(await findClub(tx, userId, clubId)).role) await shutOut(tx, clubId, coming, userId);
  },

  /** Where both have answered for a session, the account's answer stands. */
  async onClaim(tx, clubId, fromId, to) {
    const coming = await lockComing(tx, clubId);
    const holder = holderOf(to);
    if (!('memberId' in holder && holder.memberId === fromId)) {
      const answered = tx.db.selectFrom('eventParticipants').select('eventId').where(heldBy(holder));
      const doubled = await tx.db
        .selectFrom('eventParticipants')
        .select('eventId')
        .where('memberId', '=', fromId)
        .where('eventId', 'in', answered)
        .where('eventId', '=', anyOf(coming))
        .execute();
      for (const { eventId } of doubled) await giveUpPlace(tx, eventId, { memberId: fromId });
      await tx.db
        .deleteFrom('eventParticipants')
        .where('memberId', '=', fromId)
        .where('eventId', 'in', answered)
        .execute();
      await tx.db
        .updateTable('eventParticipants')
        .set({ userId: null, memberId: null, ...holder })
        .where('memberId', '=', fromId)
        .execute();
    }
    if (to.id === fromId) return;
    await sql`insert into session_marks select event_id, ${to.id}, present, taken_at, is_automatic from session_marks where member_id = ${fromId}
      on conflict (event_id, member_id) do update set present = excluded.present, taken_at = excluded.taken_at, is_automatic = excluded.is_automatic where session_marks.is_automatic`.execute(
      tx.db,
    );
    await tx.db.updateTable('sessionMails').set({ memberId: to.id }).where('memberId', '=', fromId).execute();
    await tx.db.updateTable('events').set({ coachId: to.id }).where('coachId', '=', fromId).execute();
  },

  async onHandOver(tx, clubId, hostId) {
    await lockComing(tx, clubId);
    await tx.db.updateTable('events').set({ hostId }).where('clubId', '=', clubId).execute();
  },

  async beforeDeleteTeam({ db, now }, teamId) {
    const coming = await db
      .selectFrom('events')
      .select('id')
      .where('teamId', '=', teamId)
      .where('endsAt', '>', now)
      .where('cancelledAt', 'is', null)
      .executeTakeFirst();
    if (coming)
      throw conflict(
        'team_in_use',
        "Cancel this team's coming sessions first, or give them to another team.",
      );
  },

  async beforeDelete(tx, clubId) {
    await deleteEvents(
      tx,
      await tx.db
        .selectFrom('events')
        .selectAll()
        .where('clubId', '=', clubId)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute(),
    );
  },
};
