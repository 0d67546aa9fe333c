import { Readable } from 'node:stream';
import { setImmediate as pause } from 'node:timers/promises';
import { coarsen, type LatLng, nextTimeOf, playersFor, type Sport } from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import { type Ctx, type Tx, transact } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import type { Job } from '../../platform/jobs';
import { hiddenFrom, isSuspended } from '../accounts';
import { notify } from '../notifications';
import { timeZoneAt, townAt, venuesAround } from '../places';
import { AREA_KM, sportWord } from './fit';
import { formGroups, type Group, strainOf, type Wisher } from './groups';

/** Other requests get a turn after this many wishes. */
const BETWEEN_PAUSES = 200;
/** One sport is grouped while Postgres reads or stores another. */
const SPORTS_AT_ONCE = 3;
const AROUND_DEGREES = 1;

function freeWishes({ db, now }: Tx, sport: Sport, near: LatLng | undefined): Promise<Wisher[]> {
  return db
    .selectFrom('wishes')
    .select([
      'userId',
      'level',
      'slots',
      'lat',
      'lng',
      'radiusM',
      sql<string[]>`to_json(array${hiddenFrom(sql.ref('wishes.userId'))})`.as('avoids'),
    ])
    .where('sport', '=', sport)
    .where('expiresAt', '>', now)
    .where('restingUntil', '<=', now)
    .where(sql<boolean>`not ${isSuspended('wishes.userId')}`)
    .$if(near !== undefined, (query) =>
      query.where(
        sql<boolean>`lat between ${(near?.lat ?? 0) - AROUND_DEGREES} and ${(near?.lat ?? 0) + AROUND_DEGREES}`,
      ),
    )
    .orderBy('restingUntil')
    .orderBy('id')
    .execute();
}

async function findGroups(wishes: Wisher[], sport: Sport): Promise<Group[]> {
  const groups: Group[] = [];
  let tried = 0;
  for (const group of formGroups(wishes, playersFor(sport))) {
    if (group) groups.push(group);
    if (++tried % BETWEEN_PAUSES === 0) await pause();
  }
  return groups;
}

async function propose(tx: Tx, sport: Sport, near: LatLng | undefined): Promise<void> {
  await takeTurn(tx, `wishes for ${sport}`);
  const groups = await findGroups(await freeWishes(tx, sport, near), sport);
  if (groups.length === 0) return;
  const venues = await venuesAround(
    tx,
    sport,
    groups.map(({ center }) => center),
  );
  // Working out a time in a zone is slow, and many groups share one.
  const times = new Map<string, Date>();
  const proposals = groups.map(({ members, slot, level, center }, n) => {
    const [venue] = (venues[n] ?? [])
      .filter((spot) => strainOf(members, spot) <= 1)
      .sort((a, b) => strainOf(members, a) - strainOf(members, b));
    // The exact middle of two people would tell each where the other lives.
    const { lat, lng } = venue ?? coarsen(center, AREA_KM);
    const zone = timeZoneAt({ lat, lng });
    const startsAt = times.get(`${slot} ${zone}`) ?? nextTimeOf(slot, zone, tx.now);
    times.set(`${slot} ${zone}`, startsAt);
    const row = {
      id: uuid(),
      sport,
      level,
      starts_at: startsAt,
      lat,
      lng,
      place_name: venue?.name ?? townAt({ lat, lng }).city,
      at_venue: venue !== undefined,
    };
    return { row, userIds: members.map(({ userId }) => userId) };
  });
  const members = proposals.flatMap(({ row, userIds }) =>
    userIds.map((user_id) => ({ proposal_id: row.id, user_id, starts_at: row.starts_at })),
  );
  await sql`insert into proposals select * from json_populate_recordset(null::proposals, ${JSON.stringify(proposals.map(({ row }) => row))})`.execute(
    tx.db,
  );
  await sql`
    with chosen as (select * from json_to_recordset(${JSON.stringify(members)}) as chosen (proposal_id uuid, user_id uuid, starts_at timestamptz)),
    rested as (update wishes set resting_until = starts_at from chosen where wishes.user_id = chosen.user_id and sport = ${sport})
    insert into proposal_members select proposal_id, user_id from chosen`.execute(tx.db);
  await notify(
    tx,
    members.map(({ proposal_id: id, user_id: userId, starts_at: startsAt }) => ({
      userId,
      kind: 'game_proposed',
      subject: { id, title: sportWord(sport), startsAt },
    })),
  );
}

async function sweep({ db, now }: Ctx): Promise<void> {
  await db.deleteFrom('proposals').where('startsAt', '<', now).execute();
  await db
    .deleteFrom('eventAsks')
    .where('at', '<', sql<Date>`${now}::timestamptz - interval '400 days'`)
    .execute();
}

/** Around a new wish at once, and everywhere each hour, since wishes come free again. */
export const matchWishes: Job<{ wish?: LatLng & { sport: Sport } }> = {
  name: 'match-wishes',
  schedule: '41 * * * *',
  async run(ctx, payload) {
    const wish = payload?.wish;
    if (!wish) await sweep(ctx);
    const sports = wish ? [wish] : await ctx.db.selectFrom('wishes').select('sport').distinct().execute();
    await Readable.from(sports).forEach(
      async ({ sport }: { sport: Sport }) => {
        await transact(ctx, (tx) => propose(tx, sport, wish));
      },
      { concurrency: SPORTS_AT_ONCE },
    );
  },
};
