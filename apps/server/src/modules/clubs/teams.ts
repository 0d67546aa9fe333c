import { ApiError, conflict, invalid, MAX_TEAMS, notFound, type Team } from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { deleteGroups, type Group, groupSubjects, openGroup, setGroupMembers } from '../chat';
import { lockClub, lockToManage } from './access';
import type { ClubEffects } from './effects';

export async function listTeams({ db }: Ctx, viewerId: string, clubId: string): Promise<Team[]> {
  const { rows } = await sql<Team>`
    select teams.id, teams.name, count(m.id) as member_count, coalesce(bool_or(m.user_id = ${viewerId}), false) as mine
    from teams left join team_members on team_id = teams.id left join club_members m on m.id = member_id and m.status = 'active'
    where teams.club_id = ${clubId} group by teams.id`.execute(db);
  const { compare } = new Intl.Collator('en', { numeric: true });
  return rows.sort((a, b) => compare(a.name, b.name));
}

async function groupsOf({ db }: Tx, which: ReturnType<typeof sql>): Promise<Group[]> {
  const { rows } = await sql<Group>`
    select teams.id as subject_id, teams.name || ' · ' || clubs.name as title, array(
      select distinct user_id::text from club_members m
      where m.club_id = teams.club_id and status = 'active' and user_id is not null
        and (is_staff or m.id in (select member_id from team_members where team_id = teams.id))
    ) as member_ids
    from teams join clubs on clubs.id = teams.club_id where ${which} order by teams.id`.execute(db);
  return rows;
}

/** Call it after any change to a locked club's roster. */
export async function syncTeamChats(tx: Tx, clubId: string): Promise<void> {
  for (const group of await groupsOf(tx, sql`clubs.id = ${clubId} and teams.id in ${groupSubjects}`))
    await setGroupMembers(tx, group);
}

async function clubOfTeam({ db }: Tx, teamId: string): Promise<string> {
  const team = await db.selectFrom('teams').select('clubId').where('id', '=', teamId).executeTakeFirst();
  if (!team) throw notFound('team');
  return team.clubId;
}

export async function openTeamChat(tx: Tx, viewerId: string, teamId: string): Promise<string> {
  await lockClub(tx, viewerId, await clubOfTeam(tx, teamId));
  const [group] = await groupsOf(tx, sql`teams.id = ${teamId}`);
  if (!group?.memberIds.includes(viewerId))
    throw new ApiError(403, 'forbidden', 'This chat is for the team.');
  return openGroup(tx, 'team', group);
}

async function refuseTakenName({ db }: Tx, clubId: string, teamId: string, name: string): Promise<void> {
  const taken = await db
    .selectFrom('teams')
    .select('id')
    .where('clubId', '=', clubId)
    .where('id', '<>', teamId)
    .where(sql<boolean>`lower(name) = lower(${name})`)
    .executeTakeFirst();
  if (taken) throw invalid({ name: 'The club has a team of that name.' });
}

export async function addTeam(tx: Tx, viewerId: string, clubId: string, name: string): Promise<Team> {
  await lockToManage(tx, viewerId, clubId);
  const id = uuid();
  await refuseTakenName(tx, clubId, id, name);
  if ((await listTeams(tx, viewerId, clubId)).length >= MAX_TEAMS)
    throw conflict('too_many_teams', `A club has at most ${MAX_TEAMS} teams.`);
  await tx.db.insertInto('teams').values({ id, clubId, name }).execute();
  return { id, name, memberCount: 0, mine: false };
}

export async function renameTeam(tx: Tx, viewerId: string, teamId: string, name: string): Promise<void> {
  const club = await lockToManage(tx, viewerId, await clubOfTeam(tx, teamId));
  await refuseTakenName(tx, club.id, teamId, name);
  await tx.db.updateTable('teams').set({ name }).where('id', '=', teamId).execute();
  await syncTeamChats(tx, club.id);
}

export async function deleteTeam(
  tx: Tx,
  effects: ClubEffects,
  viewerId: string,
  teamId: string,
): Promise<void> {
  await lockToManage(tx, viewerId, await clubOfTeam(tx, teamId));
  await effects.beforeDeleteTeam(tx, teamId);
  await deleteGroups(tx, [teamId]);
  await tx.db.deleteFrom('teams').where('id', '=', teamId).execute();
}

export async function setTeams(
  { db }: Tx,
  clubId: string,
  memberId: string,
  teamIds: string[],
): Promise<void> {
  await db.deleteFrom('teamMembers').where('memberId', '=', memberId).execute();
  const { rows } = await sql`
    insert into team_members select id, ${memberId} from teams where club_id = ${clubId} and id = any(${teamIds}::uuid[]) returning team_id`.execute(
    db,
  );
  if (rows.length !== teamIds.length) throw invalid({ teamIds: "Choose among the club's teams." });
}
