import { type RawBuilder, sql } from 'kysely';
import type { Ctx, Tx } from '../../../platform/context';
import { findClub, roster } from '../../clubs';
import type { EventRow } from '../access';

const ownEntries = (userId: string): RawBuilder<string> =>
  sql`(select id from ${roster} where entry.user_id = ${userId} and not entry.is_junior)`;

/** Marks a member present on the word of their own activity, unless the staff have said anything. */
export async function markSelf(tx: Tx, userId: string, { id, clubId }: EventRow): Promise<void> {
  if (!clubId || !(await findClub(tx, userId, clubId)).running) return;
  await sql`
    insert into session_marks (event_id, member_id, present, taken_at, is_automatic)
    select ${id}, entry.id, true, ${tx.now}, true from ${roster}
    where entry.club_id = ${clubId} and entry.user_id = ${userId} and entry.status = 'active' and not entry.is_junior
    on conflict do nothing`.execute(tx.db);
}

export async function unmarkSelf({ db }: Tx, userId: string, eventId: string): Promise<void> {
  await db
    .deleteFrom('sessionMarks')
    .where((mark) => mark.and({ eventId, isAutomatic: true }))
    .where('memberId', 'in', ownEntries(userId))
    .execute();
}

export async function whoMarked(
  { db }: Ctx,
  userId: string,
  eventId: string,
): Promise<'automatic' | 'staff' | 'unmarked'> {
  const mark = await db
    .selectFrom('sessionMarks')
    .select('isAutomatic')
    .where('eventId', '=', eventId)
    .where('memberId', 'in', ownEntries(userId))
    .executeTakeFirst();
  if (!mark) return 'unmarked';
  return mark.isAutomatic ? 'automatic' : 'staff';
}
