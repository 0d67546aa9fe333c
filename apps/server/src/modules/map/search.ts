import {
  boxWidth,
  type Cluster,
  EARTH_RADIUS_M,
  MAX_PINS,
  type MapFilter,
  type MapPins,
  type PinKind,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import type { MapLayer } from '../../platform/map-layer';
import { eventLayer } from '../events';
import { venueLayer } from '../places';
import { type Area, cellRuns } from './area';

/** A new kind of pin is one entry here and one list in the contract. */
const LAYERS: { [Kind in PinKind]: MapLayer<MapPins[Kind][number]> } = {
  events: eventLayer,
  venues: venueLayer,
};

const CLUSTERS_ACROSS = 12;

/** A power of two, so that clusters stay put while the map is panned. */
const clusterStep = (degrees: number): number =>
  2 ** Math.round(Math.log2(Math.max(degrees, 1e-4) / CLUSTERS_ACROSS));

/** The haversine of the angle to the centre: it orders like distance, and needs no inverse sine. */
function remoteness({ center }: Area): RawBuilder<number> {
  const cosine = Math.cos((center.lat * Math.PI) / 180);
  return sql`(1 - cos(radians(lat - ${center.lat})) + ${cosine} * cos(radians(lat)) * (1 - cos(radians(lng - ${center.lng})))) / 2`;
}

function within({ box, radiusM }: Area): RawBuilder<boolean> {
  if (radiusM !== undefined)
    return sql`remoteness <= ${Math.sin(Math.min(radiusM / EARTH_RADIUS_M, Math.PI) / 2) ** 2}`;
  const both = sql.raw(box.west <= box.east ? 'and' : 'or');
  return sql`lat between ${box.south} and ${box.north} and (lng >= ${box.west} ${both} lng <= ${box.east})`;
}

interface Found {
  pins: [kind: PinKind, id: string][] | null;
  clusters: Cluster[] | null;
}

async function findPins(
  ctx: Ctx,
  viewerId: string,
  area: Area,
  kinds: PinKind[],
  filter: MapFilter,
): Promise<Found | undefined> {
  const { firsts, lasts } = cellRuns(area.box);
  // `offset 0` keeps each subquery whole: one index scan for each run, and the trigonometry done once.
  const layers = kinds.map(
    (kind) => sql`
      select ${sql.lit(kind)} as kind, id::text collate "C", lat, lng, starts_at, remoteness
      from unnest(${firsts}::integer[], ${lasts}::integer[]) as run (first, last),
      lateral (
        select id, lat, lng, starts_at, ${remoteness(area)} as remoteness
        from ${LAYERS[kind].candidates(ctx, viewerId, filter)} as candidate
        where cell between run.first and run.last offset 0
      ) as hit
      where ${within(area)}`,
  );
  const { rows } = await sql<Found>`
    with hits as materialized (${sql.join(layers, sql` union all `)}),
    pins as materialized (select * from hits order by remoteness, starts_at, id limit ${sql.lit(MAX_PINS)})
    select
      (select json_agg(json_build_array(kind, id) order by remoteness, starts_at, id) from pins) as pins,
      (select json_agg(rest) from (
        select avg(lat) as lat, avg(lng) as lng, count(*) as count from hits
        where id not in (select id from pins)
        group by floor(lat / ${clusterStep(area.box.north - area.box.south)}), floor(lng / ${clusterStep(boxWidth(area.box))})
      ) as rest) as clusters
  `.execute(ctx.db);
  return rows[0];
}

/** The nearest pins of the wanted kinds, and clusters that count all the others. */
export async function searchMap(
  ctx: Ctx,
  viewerId: string,
  area: Area,
  kinds: PinKind[],
  filter: MapFilter,
): Promise<MapPins & { clusters: Cluster[] }> {
  const found = await findPins(ctx, viewerId, area, [...new Set(kinds)], filter);
  const lists: Record<string, unknown[]> = {};
  for (const [kind, layer] of Object.entries<MapLayer<{ id: string }>>(LAYERS)) {
    const ids = (found?.pins ?? []).filter((pin) => pin[0] === kind).map(([, id]) => id);
    const items = ids.length > 0 ? await layer.load(ctx, viewerId, ids) : [];
    const byId = new Map(items.map((item) => [item.id, item]));
    lists[kind] = ids.flatMap((id) => byId.get(id) ?? []);
  }
  return { ...(lists as MapPins), clusters: found?.clusters ?? [] };
}
