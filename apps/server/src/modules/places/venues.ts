import { invalid, type LatLng, searchKey, type Venue } from '@fieldday/core';
import { STARTER_VENUES } from '@fieldday/gazetteer/venues';
import { type RawBuilder, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { type Limit, throttle } from '../../platform/throttle';
import { townAt } from './towns';

const SAVED_VENUES: Limit = { name: 'new venues', max: 100, minutes: 24 * 60 };

/** A pin of the same name this close is the same venue. */
const SAME_VENUE_M = 500;

export const VENUE_COLUMNS = ['id', 'name', 'city', 'country', 'lat', 'lng', 'sports'] as const;
export const VENUE_POINT = sql`st_makepoint(lng, lat)::geography`;
export const pointAt = ({ lat, lng }: LatLng): RawBuilder<unknown> =>
  sql`st_makepoint(${lng}, ${lat})::geography`;

export async function saveVenue(
  tx: Tx,
  userId: string,
  pin: Omit<Venue, 'id' | 'city' | 'country'>,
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
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        searchKey: ref('excluded.searchKey'),
        city: ref('excluded.city'),
        country: ref('excluded.country'),
        lat: ref('excluded.lat'),
        lng: ref('excluded.lng'),
        sports: ref('excluded.sports'),
      })),
    )
    .execute();
  await db
    .deleteFrom('venues')
    .where('source', '=', 'starter')
    .where(({ not, eb }) => not(eb('id', '=', anyOf(STARTER_VENUES.map(({ id }) => id)))))
    .execute();
}
