import type { Venue } from '@fieldday/core';
import { sql } from 'kysely';
import { anyOf } from '../../platform/db/any';
import type { MapLayer } from '../../platform/map-layer';
import { VENUE_COLUMNS } from './venues';

export const venueLayer: MapLayer<Venue> = {
  candidates: ({ db }, _viewerId, { sports }) =>
    db
      .selectFrom('venues')
      .select(['id', 'lat', 'lng', 'cell', sql<Date | null>`null::timestamptz`.as('startsAt')])
      .$if(sports !== undefined, (query) => query.where(sql<boolean>`sports && ${sports}`)),

  load: ({ db }, _viewerId, ids) =>
    db.selectFrom('venues').select(VENUE_COLUMNS).where('id', '=', anyOf(ids)).execute(),
};
