import type { Venue } from '@fieldday/core';
import { type Kysely, sql } from 'kysely';
import { anyOf } from '../../../platform/db/any';
import type { DB } from '../../../platform/db/tables.generated';
import { overwriteVenue, SAME_VENUE_M, VENUE_COLUMNS } from '../venues';

export type ImportedVenue = Omit<Venue, 'credit'> & { searchKey: string; credit: string };

const PAGE = 10_000;

/** Keeps an operator's names apart from 'starter' and 'member'. */
const PREFIX = 'import:';

async function storedVenues(
  db: Kysely<DB>,
  { source, after }: { source: string; after: string },
): Promise<ImportedVenue[]> {
  return db
    .selectFrom('venues')
    .select([...VENUE_COLUMNS, 'searchKey'])
    .where('source', '=', PREFIX + source)
    .where('id', '>', after)
    .orderBy('id')
    .limit(PAGE)
    .$narrowType<{ credit: string }>()
    .execute();
}

/** A new venue is dropped where another source has one of its name close by. Two objects of OpenStreetMap's are two venues. */
async function storeVenues(
  db: Kysely<DB>,
  { source, venues }: { source: string; venues: ImportedVenue[] },
): Promise<{ added: number; updated: number }> {
  const rows = await db
    .insertInto('venues')
    .columns(['id', 'name', 'searchKey', 'city', 'country', 'lat', 'lng', 'sports', 'credit', 'source'])
    .expression(sql`
      select given.*, ${PREFIX + source}::text from json_to_recordset(${JSON.stringify(venues)}::json) as given (
        id text, name text, "searchKey" text, city text, country text, lat float8, lng float8, sports text[], credit text
      )
      where (select true from venues where id = given.id) or (
        select true from venues as twin
        where twin.cell = any(array(
          select distinct map_cell(given.lat + north, given.lng + east)
          from unnest('{-0.005,0.005}'::float8[]) as north, unnest('{-0.02,0.02}'::float8[]) as east
        ))
          and twin.search_key || '' = given."searchKey" and twin.source || '' <> ${PREFIX + source}
          and not (twin.id like 'osm:%' and given.id like 'osm:%')
          and st_dwithin(st_makepoint(twin.lng, twin.lat)::geography, st_makepoint(given.lng, given.lat)::geography, ${SAME_VENUE_M})
        limit 1
      ) is null`)
    .onConflict(overwriteVenue)
    .returning(sql<boolean>`xmax = 0`.as('isNew'))
    .execute();
  const added = rows.filter(({ isNew }) => isNew).length;
  return { added, updated: rows.length - added };
}

/** All of the source, unless `ids` says which. Events keep their own copy of a place, so none is touched. */
async function removeVenues(
  db: Kysely<DB>,
  { source, ids }: { source: string; ids?: string[] },
): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('venues')
    .where('source', '=', PREFIX + source)
    .$if(ids !== undefined, (query) => query.where('id', '=', anyOf(ids ?? [])))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

async function venueSources(
  db: Kysely<DB>,
  _: null,
): Promise<{ source: string; credit: string | null; count: number }[]> {
  const rows = await db
    .selectFrom('venues')
    .select(({ fn }) => ['source', 'credit', fn.countAll<number>().as('count')])
    .where('source', 'like', `${PREFIX}%`)
    .groupBy(['source', 'credit'])
    .orderBy('source')
    .orderBy('credit')
    .execute();
  return rows.map((row) => ({ ...row, source: row.source.slice(PREFIX.length) }));
}

/** Until Postgres has counted the new rows, it plans searches as for an almost empty table. */
async function analyseVenues(db: Kysely<DB>, _: null): Promise<null> {
  await sql`analyze venues`.execute(db);
  return null;
}

/** What an import asks of the database, in steps short enough for a running server to take between requests. */
export const venueCommands = { storedVenues, storeVenues, removeVenues, venueSources, analyseVenues };
