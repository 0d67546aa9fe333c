import { conflict, invalid, type MemberStatus, searchKey } from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { digest, randomToken } from '../../platform/signer';
import { type Limit, throttle } from '../../platform/throttle';
import { notify } from '../notifications';
import { lockClub, lockToManage, requireRole, type Standing } from './access';
import type { ClubEffects } from './effects';
import { CONTACT, entriesOf, type MemberRow, refuseOverflow, removeEntries } from './entries';
import { syncTeamChats } from './teams';
import { entriesWaitingFor, nameOf } from './waiting';

const JOINS: Limit = { name: 'requests to join clubs', max: 50, minutes: 24 * 60 };

export async function addOwnEntry(
  tx: Tx,
  clubId: string,
  userId: string,
  { juniorName, ...standing }: { status: MemberStatus; isStaff?: boolean; juniorName?: string | undefined },
): Promise<void> {
  const ownName = await nameOf(tx, userId);
  const name = juniorName ?? ownName;
  await tx.db
    .insertInto('clubMembers')
    .values({
      ...standing,
      id: uuid(),
      clubId,
      userId,
      name,
      searchKey: searchKey(name),
      isJunior: juniorName !== undefined,
      guardianName: juniorName ? ownName : '',
      createdAt: tx.now,
    })
    .execute();
  await refuseOverflow(tx, clubId);
}

const sameAs = (entries: MemberRow[], isJunior: boolean, name: string): MemberRow | undefined =>
  entries.find((entry) => entry.isJunior === isJunior && (!isJunior || entry.searchKey === searchKey(name)));

/** Someone who joined by themselves and was also put on the roster ends up with one entry. */
async function merge(tx: Tx, effects: ClubEffects, listed: MemberRow, own: MemberRow): Promise<void> {
  const contact = Object.fromEntries(CONTACT.map((field) => [field, listed[field] || own[field]]));
  await tx.db
    .updateTable('clubMembers')
    .set({ ...contact, name: listed.name, searchKey: listed.searchKey, status: 'active', barred: false })
    .where('id', '=', own.id)
    .execute();
  await sql`insert into team_members select team_id, ${own.id} from team_members where member_id = ${listed.id} on conflict do nothing`.execute(
    tx.db,
  );
  await effects.onClaim(tx, own.clubId, listed.id, own);
  await tx.db.deleteFrom('clubMembers').where('id', '=', listed.id).execute();
}

async function claimEntries(tx: Tx, effects: ClubEffects, clubId: string, userId: string): Promise<boolean> {
  const claimed = await entriesWaitingFor(tx, clubId, userId);
  const mine = await entriesOf(tx, clubId, userId);
  for (const entry of claimed) {
    const own = sameAs(mine, entry.isJunior, entry.name);
    if (own) await merge(tx, effects, entry, own);
    else {
      await tx.db.updateTable('clubMembers').set({ userId }).where('id', '=', entry.id).execute();
      await effects.onClaim(tx, clubId, entry.id, { ...entry, userId });
    }
  }
  return claimed.length > 0;
}

async function enter(
  tx: Tx,
  club: Standing,
  userId: string,
  { inviteToken, juniorName }: Asked,
): Promise<void> {
  const mine = await entriesOf(tx, club.id, userId);
  const own = sameAs(mine, juniorName !== undefined, juniorName ?? '');
  if (own?.status === 'active') return;
  if (!club.running) throw conflict('club_closed', "This club isn't taking members at the moment.");
  if (inviteToken && club.visibility !== 'public' && digest(inviteToken) !== digest(club.inviteToken ?? ''))
    throw invalid({ inviteToken: 'This invite link no longer works. Ask the club for a new one.' });
  await throttle(tx, JOINS, userId);

  const welcome = (club.visibility === 'public' || inviteToken) && !mine.some(({ barred }) => barred);
  const status = welcome ? 'active' : 'pending';
  if (own) await tx.db.updateTable('clubMembers').set({ status }).where('id', '=', own.id).execute();
  else await addOwnEntry(tx, club.id, userId, { status, juniorName });
  if (welcome || own?.status === 'pending') return;
  const staff = await tx.db
    .selectFrom('clubMembers')
    .select('userId')
    .$narrowType<{ userId: string }>()
    .where('clubId', '=', club.id)
    .where('isStaff', '=', true)
    .execute();
  await notify(
    tx,
    staff.map((to) => ({
      ...to,
      kind: 'club_join_requested',
      actorId: userId,
      subject: { id: club.id, title: club.name },
    })),
  );
}

interface Asked {
  inviteToken?: string | undefined;
  juniorName?: string | undefined;
}

export async function joinClub(
  tx: Tx,
  effects: ClubEffects,
  userId: string,
  clubId: string,
  asked: Asked,
): Promise<void> {
  const club = await lockClub(tx, userId, clubId);
  if (asked.juniorName || !(await claimEntries(tx, effects, clubId, userId)))
    await enter(tx, club, userId, asked);
  await syncTeamChats(tx, clubId);
}

export async function leaveClub(tx: Tx, effects: ClubEffects, userId: string, clubId: string): Promise<void> {
  const club = await lockClub(tx, userId, clubId);
  if (club.role === 'owner') throw conflict('owner_cannot_leave', 'Hand the club over before you leave it.');
  const invited = club.role ? [] : await entriesWaitingFor(tx, clubId, userId);
  await removeEntries(tx, effects, clubId, [...(await entriesOf(tx, clubId, userId)), ...invited], false);
}

export async function inviteLink(tx: Tx, viewerId: string, clubId: string): Promise<string> {
  const inviteToken = (await lockToManage(tx, viewerId, clubId)).inviteToken ?? randomToken(16);
  await tx.db.updateTable('clubs').set({ inviteToken }).where('id', '=', clubId).execute();
  return `${tx.config.publicUrl}/app/c/${clubId}/${inviteToken}`;
}

export async function revokeInviteLink(tx: Tx, viewerId: string, clubId: string): Promise<void> {
  requireRole(await lockClub(tx, viewerId, clubId), 'staff');
  await tx.db.updateTable('clubs').set({ inviteToken: null }).where('id', '=', clubId).execute();
}
