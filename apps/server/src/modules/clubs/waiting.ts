import { searchKey } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { people, recipients } from '../accounts';
import type { MemberRow } from './entries';

export async function nameOf({ db }: Ctx, userId: string): Promise<string> {
  const person = await db
    .selectFrom(people('person'))
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirst();
  return person?.displayName ?? '';
}

/**
 * The row of `club_members` has no account yet, and has the viewer's verified address. Once the viewer
 * has an entry with that address, an adult of another name is a relative, who goes on replying by mail.
 */
export const awaits = (viewerId: string): RawBuilder<boolean> =>
  sql`(user_id is null and status = 'active' and email = (select mail_to from ${recipients} where recipient.id = ${viewerId})
    and (is_junior or not exists (
      select from club_members own
      where own.club_id = club_members.club_id and own.user_id = ${viewerId} and not own.is_junior
        and club_members.email in (own.email, own.invited_email) and own.search_key <> club_members.search_key)))`;

/** What accepting an invitation takes over: the adult whose name is most like the person's, then every junior. */
export async function entriesWaitingFor(ctx: Ctx, clubId: string, userId: string): Promise<MemberRow[]> {
  const waiting = await ctx.db
    .selectFrom('clubMembers')
    .selectAll()
    .where('clubId', '=', clubId)
    .where(awaits(userId))
    .orderBy('id')
    .execute();
  if (waiting.length < 2) return waiting;
  const words = searchKey(await nameOf(ctx, userId)).split(' ');
  const likeness = (entry: MemberRow): number =>
    words.filter((word) => entry.searchKey.split(' ').some((listed) => listed.startsWith(word))).length;
  const adults = waiting.filter(({ isJunior }) => !isJunior).sort((a, b) => likeness(b) - likeness(a));
  return [...adults.slice(0, 1), ...waiting.filter(({ isJunior }) => isJunior)];
}
