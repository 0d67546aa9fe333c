import {
  ACCOUNT_AGE,
  conflict,
  dayIn,
  invalid,
  isUnder,
  type Member,
  type MemberChanges,
  type MemberStatus,
  type NewMember,
  notFound,
  type Page,
  searchKey,
} from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { hasWordsStarting } from '../../platform/db/words';
import { people, presentPerson, visibleTo } from '../accounts';
import { notify } from '../notifications';
import {
  findClub,
  holdsRole,
  lockClub,
  lockToManage,
  requireRole,
  requireRunning,
  type Standing,
} from './access';
import type { ClubEffects } from './effects';
import { CONTACT, type MemberRow, refuseOverflow, removeEntries } from './entries';
import { inviteNewAddresses } from './invitations';
import { setTeams, syncTeamChats } from './teams';

interface Filter extends Paging {
  id?: string;
  q?: string | undefined;
  teamId?: string | undefined;
  status?: MemberStatus;
  staff?: boolean | undefined;
}

export async function listMembers(
  ctx: Ctx,
  viewerId: string,
  clubId: string,
  filter: Filter,
): Promise<Page<Member>> {
  const { id, q, teamId, status, staff } = filter;
  const club = requireRole(await findClub(ctx, viewerId, clubId), status === 'active' ? 'member' : 'staff');
  const isStaff = holdsRole(club, 'staff');
  let query = ctx.db
    .selectFrom('clubMembers as m')
    .leftJoin(people('person'), (join) => join.onRef('person.id', '=', 'userId').on('isJunior', '=', false))
    .selectAll('m')
    .select([
      'avatarKey',
      sql<string[]>`array(select team_id::text from team_members where member_id = m.id)`.as('teamIds'),
    ])
    .where('clubId', '=', clubId);
  if (!isStaff)
    query = query
      .where(sql<boolean>`(not is_junior or user_id = ${viewerId})`)
      .where(visibleTo(viewerId, 'userId'));
  if (id) query = query.where('m.id', '=', id);
  if (status) query = query.where('status', '=', status);
  if (staff) query = query.where('isStaff', '=', true);
  if (q && searchKey(q)) query = query.where(hasWordsStarting(q));
  if (teamId)
    query = query.where(sql<boolean>`m.id in (select member_id from team_members where team_id = ${teamId})`);
  const after = readCursor(filter, idCursor);
  if (after)
    query = query.where(
      sql<boolean>`(search_key, m.id) > (select search_key, id from club_members where id = ${after})`,
    );
  const rows = await query
    .orderBy('searchKey')
    .orderBy('m.id')
    .limit(filter.limit + 1)
    .execute();
  return pageOf(
    rows,
    filter,
    (row) => row.id,
    (row) => ({
      ...row,
      userId: row.isJunior ? null : row.userId,
      avatarUrl: presentPerson(ctx, { ...row, displayName: row.name }).avatarUrl,
      hasAccount: row.userId !== null,
      role: row.isStaff ? (row.userId === club.ownerId ? 'owner' : 'staff') : 'member',
      contact: isStaff
        ? (Object.fromEntries(CONTACT.map((field) => [field, row[field]])) as Member['contact'])
        : null,
    }),
  );
}

async function getMember(tx: Tx, viewerId: string, clubId: string, id: string): Promise<Member> {
  return (await listMembers(tx, viewerId, clubId, { id, limit: 1 })).items[0] as Member;
}

export async function addMember(
  tx: Tx,
  viewerId: string,
  clubId: string,
  { teamIds = [], ...fields }: NewMember,
): Promise<Member> {
  const { timeZone } = await lockToManage(tx, viewerId, clubId);
  const entry = {
    ...fields,
    isJunior: fields.isJunior ?? isUnder(ACCOUNT_AGE, fields.birthDate ?? '', dayIn(timeZone, tx.now)),
    id: uuid(),
    clubId,
    searchKey: searchKey(fields.name),
    status: 'active' as const,
    createdAt: tx.now,
  };
  const twin = await tx.db
    .selectFrom('clubMembers')
    .select('status')
    .where('clubId', '=', clubId)
    .where('name', '=', entry.name)
    .where('email', '=', entry.email ?? '')
    .where('birthDate', '=', entry.birthDate ?? '')
    .executeTakeFirst();
  if (twin)
    throw invalid({
      name: `The roster has them already${twin.status === 'active' ? '' : `, among the ${twin.status}`}.`,
    });
  await tx.db.insertInto('clubMembers').values(entry).execute();
  await refuseOverflow(tx, clubId);
  await setTeams(tx, clubId, entry.id, teamIds);
  await inviteNewAddresses(tx, clubId);
  return getMember(tx, viewerId, clubId, entry.id);
}

async function lockEntry(
  tx: Tx,
  viewerId: string,
  id: string,
): Promise<{ club: Standing; entry: MemberRow }> {
  const find = tx.db.selectFrom('clubMembers').selectAll().where('id', '=', id);
  const missing = (): Error => notFound('member');
  const club = requireRole(
    await lockClub(tx, viewerId, (await find.executeTakeFirstOrThrow(missing)).clubId),
    'staff',
  );
  return { club, entry: await find.executeTakeFirstOrThrow(missing) };
}

function requireSayOver(club: Standing, entry: MemberRow): void {
  if (!entry.isStaff) return;
  if (entry.userId === club.ownerId)
    throw conflict('is_owner', 'The owner stays until the club is handed over.');
  requireRole(club, 'owner');
}

async function setRole(tx: Tx, club: Standing, entry: MemberRow, isStaff: boolean): Promise<void> {
  requireSayOver(requireRole(club, 'owner'), entry);
  if (!entry.userId || entry.isJunior || entry.status !== 'active')
    throw invalid({ role: 'Staff must be members with an account of their own.' });
  await tx.db.updateTable('clubMembers').set({ isStaff }).where('id', '=', entry.id).execute();
  if (isStaff)
    await notify(tx, [
      { userId: entry.userId, kind: 'club_made_staff', subject: { id: club.id, title: club.name } },
    ]);
}

export async function editMember(
  tx: Tx,
  effects: ClubEffects,
  viewerId: string,
  id: string,
  { status, role, teamIds, ...fields }: MemberChanges,
): Promise<Member> {
  const { club, entry } = await lockEntry(tx, viewerId, id);
  if (status === 'active' || role === 'staff' || teamIds || Object.keys(fields).length > 0)
    requireRunning(club);
  if (entry.userId && (fields.isJunior ?? entry.isJunior) !== entry.isJunior)
    throw invalid({
      isJunior:
        'An account answers for this entry. Remove it, and add the person again with their own address.',
    });
  await tx.db
    .updateTable('clubMembers')
    .set({ ...fields, searchKey: searchKey(fields.name ?? entry.name) })
    .where('id', '=', id)
    .execute();
  if (teamIds) await setTeams(tx, club.id, id, teamIds);

  if (status === 'removed') {
    requireSayOver(club, entry);
    await removeEntries(tx, effects, club.id, [entry], true);
  } else {
    if (status === 'active' && entry.status !== 'active') {
      if (entry.userId && !entry.barred && entry.status === 'removed')
        throw conflict('left_club', 'They left by themselves, so it is for them to join again.');
      await tx.db.updateTable('clubMembers').set({ status, barred: false }).where('id', '=', id).execute();
      if (entry.userId)
        await notify(tx, [
          { userId: entry.userId, kind: 'club_approved', subject: { id: club.id, title: club.name } },
        ]);
    }
    if (role && (role === 'staff') !== entry.isStaff)
      await setRole(tx, club, { ...entry, status: status ?? entry.status }, role === 'staff');
    await syncTeamChats(tx, club.id);
  }
  if (fields.email || status === 'active') await inviteNewAddresses(tx, club.id);
  return getMember(tx, viewerId, club.id, id);
}

export async function deleteMember(
  tx: Tx,
  effects: ClubEffects,
  viewerId: string,
  id: string,
): Promise<void> {
  const { club, entry } = await lockEntry(tx, viewerId, id);
  requireSayOver(club, entry);
  await removeEntries(tx, effects, club.id, [entry], true);
  await tx.db.deleteFrom('clubMembers').where('id', '=', id).execute();
}
