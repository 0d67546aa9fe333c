import { type ClubChanges, conflict, invalid, type NewClub, searchKey } from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import type { Reportable } from '../../platform/reportable';
import { requirePlan } from '../billing';
import { deleteGroups } from '../chat';
import { attachMedia, deleteMedia, giveMedia } from '../media';
import { notify, retract } from '../notifications';
import { timeZoneAt } from '../places';
import { findClub, lockClub, lockToManage, requireRole, type Standing } from './access';
import type { ClubEffects } from './effects';
import { addOwnEntry } from './joining';
import { syncTeamChats } from './teams';

const MAX_OWNED = 5;

async function refuseTooMany(tx: Tx, ownerId: string): Promise<void> {
  await takeTurn(tx, `clubs of ${ownerId}`);
  const owned = await tx.db.selectFrom('clubs').select('id').where('ownerId', '=', ownerId).execute();
  if (owned.length >= MAX_OWNED)
    throw conflict('too_many_clubs', `One plan covers at most ${MAX_OWNED} clubs.`);
}

export async function createClub(tx: Tx, ownerId: string, fields: NewClub): Promise<string> {
  await requirePlan(tx, ownerId, 'club', 'write');
  await refuseTooMany(tx, ownerId);
  if (fields.logoKey) await attachMedia(tx, { ownerId, keys: [fields.logoKey], field: 'logoKey' });
  const id = uuid();
  await tx.db
    .insertInto('clubs')
    .values({
      ...fields,
      id,
      ownerId,
      description: fields.description ?? '',
      searchKey: searchKey(fields.name),
      timeZone: timeZoneAt(fields),
      createdAt: tx.now,
    })
    .execute();
  await addOwnEntry(tx, id, ownerId, { status: 'active', isStaff: true });
  return id;
}

export async function editClub(
  tx: Tx,
  viewerId: string,
  clubId: string,
  changes: ClubChanges,
): Promise<void> {
  const club = await lockToManage(tx, viewerId, clubId);
  const { name, lat, lng, logoKey } = { ...club, ...changes };
  const newLogo = logoKey !== club.logoKey;
  if (newLogo && logoKey) {
    await attachMedia(tx, { ownerId: viewerId, keys: [logoKey], field: 'logoKey' });
    await giveMedia(tx, logoKey, club.ownerId);
  }
  await tx.db
    .updateTable('clubs')
    .set({ ...changes, searchKey: searchKey(name), timeZone: timeZoneAt({ lat, lng }) })
    .where('id', '=', clubId)
    .execute();
  if (newLogo && club.logoKey) await deleteMedia(tx, [club.logoKey]);
  if (name !== club.name) await syncTeamChats(tx, clubId);
}

export async function setFollowing(
  tx: Tx,
  userId: string,
  clubId: string,
  following: boolean,
): Promise<void> {
  await findClub(tx, userId, clubId);
  await (following
    ? tx.db
        .insertInto('clubFollowers')
        .values({ userId, clubId })
        .onConflict((known) => known.doNothing())
    : tx.db.deleteFrom('clubFollowers').where('userId', '=', userId).where('clubId', '=', clubId)
  ).execute();
}

/** The logo's file always belongs to the owner, so that it stays when anyone else's account goes. */
export async function setOwner(tx: Tx, effects: ClubEffects, club: Standing, ownerId: string): Promise<void> {
  await tx.db.updateTable('clubs').set({ ownerId }).where('id', '=', club.id).execute();
  if (club.logoKey) await giveMedia(tx, club.logoKey, ownerId);
  await effects.onHandOver(tx, club.id, ownerId);
  await notify(tx, [
    { userId: ownerId, kind: 'club_handed_over', subject: { id: club.id, title: club.name } },
  ]);
}

export async function handOver(
  tx: Tx,
  effects: ClubEffects,
  viewerId: string,
  clubId: string,
  memberId: string,
): Promise<void> {
  const club = requireRole(await lockClub(tx, viewerId, clubId), 'owner');
  const heir = await tx.db
    .selectFrom('clubMembers')
    .select('userId')
    .where('id', '=', memberId)
    .where('clubId', '=', clubId)
    .where('status', '=', 'active')
    .where('isJunior', '=', false)
    .executeTakeFirst();
  if (!heir?.userId || heir.userId === viewerId)
    throw invalid({ memberId: 'Choose another member who has an account.' });
  await refuseTooMany(tx, heir.userId);
  await tx.db.updateTable('clubMembers').set({ isStaff: true }).where('id', '=', memberId).execute();
  await setOwner(tx, effects, club, heir.userId);
  await syncTeamChats(tx, clubId);
}

export async function deleteClub(tx: Tx, effects: ClubEffects, clubId: string): Promise<void> {
  const club = await tx.db
    .selectFrom('clubs')
    .select('logoKey')
    .where('id', '=', clubId)
    .forUpdate()
    .executeTakeFirst();
  if (!club) return;
  await effects.beforeDelete(tx, clubId);
  const teams = await tx.db.selectFrom('teams').select('id').where('clubId', '=', clubId).execute();
  await deleteGroups(
    tx,
    teams.map(({ id }) => id),
  );
  retract(tx, [clubId]);
  await tx.db.deleteFrom('clubs').where('id', '=', clubId).execute();
  if (club.logoKey) await deleteMedia(tx, [club.logoKey]);
}

/** A moderator blanks the profile. The roster and sessions are other people's too, and stay. */
export const reportableClubs: Reportable = {
  inspect: ({ db }, _reporterId, id) =>
    db
      .selectFrom('clubs')
      .select(['ownerId as authorId', sql<string>`concat_ws(E'\n', name, address, description)`.as('text')])
      .where('id', '=', id)
      .executeTakeFirst(),
  async remove(tx, id) {
    const [club] = await tx.db
      .updateTable('clubs')
      .set({ name: 'Club', searchKey: '', description: '', address: '' })
      .where('id', '=', id)
      .returning('logoKey')
      .execute();
    if (club?.logoKey) await deleteMedia(tx, [club.logoKey]);
    await syncTeamChats(tx, id);
  },
};
