import { invalid, type LatLng, notFound, type Sport, searchKey, type Venue } from '@fieldday/core';
import { STARTER_VENUES } from '@fieldday/gazetteer/venues';
import {
  type OnConflictBuilder,
  type OnConflictDatabase,
  type OnConflictTables,
  type OnConflictUpdateBuilder,
  type RawBuilder,
  sql,
} from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import type { DB } from '../../platform/db/tables.generated';
import { type Limit, throttle } from '../../platform/throttle';
import { townAt } from './towns';

const SAVED_VENUES: Limit = { name: 'new venues', max: 100, minutes: 24 * 60 };

/** A pin of the same name this close is the same venue. */
export const SAME_VENUE_M = 500;

export const VENUE_COLUMNS = ['id', 'name', 'city', 'country', 'lat', 'lng', 'sports', 'credit'] as const;
export const VENUE_POINT = sql`st_makepoint(lng, lat)::geography`;
export const pointAt = ({ lat, lng }: LatLng): RawBuilder<unknown> =>
  sql`st_makepoint(${lng}, ${lat})::geography`;

export const overwriteVenue = (
  conflict: OnConflictBuilder<DB, 'venues'>,
): OnConflictUpdateBuilder<OnConflictDatabase<DB, 'venues'>, OnConflictTables<'venues'>> =>
  conflict.column('id').doUpdateSet(({ ref }) => ({
    name: ref('excluded.name'),
    searchKey: ref('excluded.searchKey'),
    city: ref('excluded.city'),
    country: ref('excluded.country'),
    lat: ref('excluded.lat'),
    lng: ref('excluded.lng'),
    sports: ref('excluded.sports'),
    source: ref('excluded.source'),
    credit: ref('excluded.credit'),
  }));

export async function findVenue({ db }: Ctx, id: string): Promise<Venue> {
  const venue = await db.selectFrom('venues').select(VENUE_COLUMNS).where('id', '=', id).executeTakeFirst();
  if (!venue) throw notFound('venue');
  return venue;
}

export async function saveVenue(
  tx: Tx,
  userId: string,
  pin: Omit<Venue, 'id' | 'city' | 'country' | 'credit'>,
): Promise<Venue> {
  const key = searchKey(pin.name);
  if (key === '')
    throw invalid({ name: 'Use a name with letters or digits, so that others can search for it.' });
  const known = await tx.db
    .selectFrom('venues')
    .select(VENUE_COLUMNS)
    .where('searchKey', '=', key)
    .where(sql<boolean>`st_dwithin(${VENUE_POINT}, ${pointAt(pin)}, ${SAME_VENUE_M})`)
    .executeTakeFirst();
  if (known) return known;

  await throttle(tx, SAVED_VENUES, userId);
  const venue = { ...pin, ...townAt(pin), id: `venue:${uuid()}` };
  await tx.db
    .insertInto('venues')
    .values({ ...venue, searchKey: key, source: 'member', createdBy: userId })
    .execute();
  return venue;
}

/** Brings the table into step with the bundled list, so that the map has one source of venues. */
export async function installStarterVenues({ db }: Ctx): Promise<void> {
  await db
    .insertInto('venues')
    .values(
      STARTER_VENUES.map((venue) => ({ ...venue, searchKey: searchKey(venue.name), source: 'starter' })),
    )
    .onConflict(overwriteVenue)
    .execute();
  await db
    .deleteFrom('venues')
    .where('source', '=', 'starter')
    .where(({ not, eb }) => not(eb('id', '=', anyOf(STARTER_VENUES.map(({ id }) => id)))))
    .execute();
}

const CELL_ROW = 3601;
const NEIGHBOURS = [-CELL_ROW, 0, CELL_ROW].flatMap((row) => [row - 1, row, row + 1]);

type Spot = LatLng & { name: string };

/** For each point, the nearest few venues of a sport within about ten kilometres. */
export async function venuesAround({ db }: Ctx, sport: Sport, points: LatLng[]): Promise<Spot[][]> {
  const { rows } = await sql<{ spots: Spot[] | null }>`
    select (select json_agg(spot) from (
      select name, venues.lat, venues.lng from venues
      where cell = any(array(select map_cell(asked.lat, asked.lng) + step from unnest(${NEIGHBOURS}::integer[]) as step)) and ${sport} = any(sports)
      order by (venues.lat - asked.lat) ^ 2 + ((venues.lng - asked.lng) * cos(radians(asked.lat))) ^ 2 limit 12
    ) as spot) as spots
    from unnest(${points.map(({ lat }) => lat)}::float8[], ${points.map(({ lng }) => lng)}::float8[]) with ordinality as asked (lat, lng, place) order by place`.execute(
    db,
  );
  return rows.map(({ spots }) => spots ?? []);
}
