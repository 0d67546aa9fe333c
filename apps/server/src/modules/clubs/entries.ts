import { conflict, MAX_CLUB_MEMBERS, memberContact } from '@fieldday/core';
import { type AliasedRawBuilder, type Selectable, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import type { ClubMembers } from '../../platform/db/tables.generated';
import type { ClubEffects } from './effects';
import { syncTeamChats } from './teams';

export type MemberRow = Selectable<ClubMembers>;

export const CONTACT = memberContact.keyof().options;

/** The entries that an account answers for: its own first, then its juniors. */
export function entriesOf({ db }: Ctx, clubId: string, userId: string): Promise<MemberRow[]> {
  return db
    .selectFrom('clubMembers')
    .selectAll()
    .where('clubId', '=', clubId)
    .where('userId', '=', userId)
    .orderBy('isJunior')
    .orderBy('id')
    .execute();
}

type RosterRow = Pick<
  MemberRow,
  'id' | 'clubId' | 'userId' | 'name' | 'searchKey' | 'isJunior' | 'status' | 'email' | 'wantsMail'
> & { teamIds: string[]; emergency: { name: string; phone: string } | null };

/** What other modules may join of the roster, as `entry`. */
export const roster: AliasedRawBuilder<RosterRow, 'entry'> = sql<RosterRow>`(
  select id, club_id, user_id, name, search_key, is_junior, status, email, wants_mail,
    array(select team_id from team_members where member_id = club_members.id) as team_ids,
    case when emergency_phone <> '' then json_build_object('name', emergency_name, 'phone', emergency_phone)
      when is_junior and phone <> '' then json_build_object('name', guardian_name, 'phone', phone) end as emergency
  from club_members
)`.as('entry');

/** Call it after adding entries, whose transaction it undoes when the roster is too long. */
export async function refuseOverflow({ db }: Tx, clubId: string): Promise<void> {
  const { count } = await db
    .selectFrom('clubMembers')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('clubId', '=', clubId)
    .executeTakeFirstOrThrow();
  if (count > MAX_CLUB_MEMBERS)
    throw conflict(
      'club_full',
      `A roster holds at most ${MAX_CLUB_MEMBERS.toLocaleString('en')} entries, removed ones included.`,
    );
}

/** The entries stay, with their attendance, so that a mistake can be undone. */
export async function removeEntries(
  tx: Tx,
  effects: ClubEffects,
  clubId: string,
  entries: MemberRow[],
  byStaff: boolean,
): Promise<void> {
  await tx.db
    .updateTable('clubMembers')
    .set({ status: 'removed', isStaff: false, barred: sql`barred or ${byStaff}` })
    .where('id', '=', anyOf(entries.map(({ id }) => id)))
    .execute();
  await effects.onLeave(
    tx,
    clubId,
    entries.filter(({ status }) => status === 'active'),
  );
  await syncTeamChats(tx, clubId);
}

/** For everyone at that address. */
export async function setWantsMail({ db }: Tx, memberId: string, wantsMail: boolean): Promise<void> {
  await db
    .updateTable('clubMembers')
    .set({ wantsMail })
    .where(
      sql<boolean>`user_id is null and (club_id, email) = (select club_id, email from club_members where id = ${memberId} and user_id is null)`,
    )
    .execute();
}
