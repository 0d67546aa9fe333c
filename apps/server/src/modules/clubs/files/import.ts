import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { dayIn, ROSTER_LIMITS, type RosterChoices, type RosterReport, searchKey } from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { type Ctx, type Tx, transact } from '../../../platform/context';
import { anyOf } from '../../../platform/db/any';
import { upTo } from '../../../platform/http/bytes';
import { ROSTER_WORKER } from '../../../platform/package';
import { orRefusal } from '../../../platform/refusals';
import { type Limit, throttle } from '../../../platform/throttle';
import { workerPool } from '../../../platform/workers';
import { findClub, lockToManage, requireRole, requireRunning } from '../access';
import { inviteNewAddresses } from '../invitations';
import { listTeams, syncTeamChats } from '../teams';
import type * as Tasks from '../worker';
import { DETAILS, type Details } from './details';
import type { Plan } from './plan';
import type { RosterFile } from './read';
import { storedEntries } from './stored';

const READS: Limit = { name: 'roster files', max: 600, minutes: 60 };
/** Postgres takes 65,535 values in a statement, and the embedded database half as many. */
const BATCH = 1000;

const inWorker = workerPool<typeof Tasks>(ROSTER_WORKER, 256);

type Handler = (
  ctx: Ctx,
  viewerId: string,
  clubId: string,
  body: Readable,
  choices: RosterChoices,
) => Promise<RosterReport>;

async function receive(...[ctx, viewerId, clubId, body, choices]: Parameters<Handler>): Promise<RosterFile> {
  const club = requireRunning(requireRole(await findClub(ctx, viewerId, clubId), 'staff'));
  await throttle(ctx, READS, viewerId);
  const bytes = await buffer(upTo(body, ROSTER_LIMITS.megabytes, 'A roster file'));
  return orRefusal(inWorker('read', { ...choices, bytes, today: dayIn(club.timeZone, ctx.now) }));
}

async function planFor(ctx: Ctx, viewerId: string, clubId: string, { people }: RosterFile): Promise<Plan> {
  const club = {
    entries: await storedEntries(ctx, clubId),
    teams: (await listTeams(ctx, viewerId, clubId)).map(({ name }) => name),
    bannedWords: ctx.config.bannedWords,
  };
  return inWorker('planImport', { people, club });
}

async function carryOut({ db, now }: Tx, clubId: string, { entries, newTeams }: Plan): Promise<void> {
  if (newTeams.length > 0)
    await db
      .insertInto('teams')
      .values(newTeams.map((name) => ({ id: uuid(), clubId, name })))
      .execute();
  for (let at = 0; at < entries.length; at += BATCH) {
    const batch = entries.slice(at, at + BATCH);
    await db
      .insertInto('clubMembers')
      .values(
        batch.map(({ id, isJunior, status, ...entry }) => ({
          ...(Object.fromEntries(DETAILS.map((detail) => [detail, entry[detail]])) as Details),
          id,
          clubId,
          isJunior,
          status,
          searchKey: searchKey(entry.name),
          createdAt: now,
        })),
      )
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(
              ([...DETAILS, 'searchKey', 'isJunior'] as const).map((column) => [
                column,
                ref(`excluded.${column}`),
              ]),
            ),
          ),
      )
      .execute();
    await db
      .deleteFrom('teamMembers')
      .where('memberId', '=', anyOf(batch.map(({ id }) => id)))
      .execute();
    const memberIds = batch.flatMap(({ id, teams }) => teams.map(() => id));
    await sql`
      insert into team_members select teams.id, member_id
      from unnest(${memberIds}::uuid[], ${batch.flatMap(({ teams }) => teams)}::text[]) as listed (member_id, name)
      join teams on club_id = ${clubId} and teams.name = listed.name`.execute(db);
  }
}

export const previewRoster: Handler = async (ctx, viewerId, clubId, ...upload) => {
  const file = await receive(ctx, viewerId, clubId, ...upload);
  return { ...file, ...(await planFor(ctx, viewerId, clubId, file)) };
};

/** The good rows go in together, or not at all. The file is read before the club is locked. */
export const importRoster: Handler = async (ctx, viewerId, clubId, ...upload) => {
  const file = await receive(ctx, viewerId, clubId, ...upload);
  return transact(ctx, async (tx) => {
    await lockToManage(tx, viewerId, clubId);
    const plan = await planFor(tx, viewerId, clubId, file);
    await carryOut(tx, clubId, plan);
    await syncTeamChats(tx, clubId);
    await inviteNewAddresses(tx, clubId);
    return { ...file, ...plan };
  });
};
