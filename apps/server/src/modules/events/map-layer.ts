import { type EventSummary, LINGER_MS } from '@fieldday/core';
import { sql } from 'kysely';
import { anyOf } from '../../platform/db/any';
import type { MapLayer } from '../../platform/map-layer';
import { visibleTo } from '../accounts';
import { presentSummary, selectSummaries } from './queries';

const later = (time: number, other: string | undefined): Date =>
  new Date(Math.max(time, other ? Date.parse(other) : 0));

export const eventLayer: MapLayer<EventSummary> = {
  // Every column here is in the index `events_on_map`, so the search never visits the table.
  candidates({ db, now }, viewerId, { sports, from, to, level, wanted }) {
    let query = db
      .selectFrom('events')
      .select(['id', 'lat', 'lng', 'cell', 'startsAt'])
      .where(sql<boolean>`visibility = 'public' and cancelled_at is null`)
      .where('endsAt', '>', later(now.getTime() - LINGER_MS, from))
      .where((date) =>
        date('previousEndsAt', 'is', null).or('previousEndsAt', '<=', later(now.getTime(), from)),
      )
      .where(visibleTo(viewerId, 'hostId'));
    if (to) query = query.where('startsAt', '<', new Date(to));
    if (sports) query = query.where(sql<boolean>`sports && ${sports}`);
    if (wanted) query = query.where(sql<boolean>`wanted && ${wanted}`);
    if (level && level !== 'any') query = query.where('level', 'in', [level, 'any']);
    return query;
  },

  async load(ctx, viewerId, ids) {
    const rows = await selectSummaries(ctx, viewerId).where('events.id', '=', anyOf(ids)).execute();
    return rows.map((row) => presentSummary(ctx, row));
  },
};
