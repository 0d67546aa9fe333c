import { type Cluster, MAX_PINS, type MapFilter, type MapPins, type PinKind } from '@fieldday/core';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { cellRuns } from '../../platform/db/cells';
import { remoteness, remotenessAt } from '../../platform/db/distance';
import type { MapLayer, PinCandidate } from '../../platform/map-layer';
import { clubLayer } from '../clubs';
import { coachLayer } from '../coaching';
import { type EventPin, eventLayer } from '../events';
import { wishLayer } from '../matching';
import { venueLayer } from '../places';
import { type Area, innerCircles } from './area';
import { clusterSteps } from './clusters';

type Pins = Omit<MapPins, 'events'> & { events: EventPin[] };

/** A new kind of pin is one entry here and one list in the contract. */
const LAYERS: { [Kind in PinKind]: MapLayer<Pins[Kind][number]> } = {
  events: eventLayer,
  clubs: clubLayer,
  coaches: coachLayer,
  wishes: wishLayer,
  venues: venueLayer,
};

export type MapView = Pins & { clusters: Cluster[] };

function within({ box, radiusM }: Area): RawBuilder<boolean> {
  if (radiusM !== undefined) return sql`remoteness <= ${remotenessAt(radiusM)}`;
  const both = sql.raw(box.west <= box.east ? 'and' : 'or');
  return sql`lat between ${box.south} and ${box.north} and (lng >= ${box.west} ${both} lng <= ${box.east})`;
}

function hitsIn(area: Area, candidates: Expression<PinCandidate>): RawBuilder<unknown> {
  // Not an array: seeing how short one is, Postgres would plan every call anew.
  // `offset 0` keeps the subquery whole: one index scan for each run, and the trigonometry done at most once.
  return sql`(
    select hit.* from unnest(${cellRuns(area.box)}::int4multirange) as run,
    lateral (
      select id, lat, lng, starts_at, ${remoteness(area.center)} as remoteness
      from ${candidates} as candidate
      where cell >= lower(run) and cell < upper(run) offset 0
    ) as hit
    where ${within(area)}
  )`;
}

interface Layer {
  kind: PinKind;
  candidates: Expression<PinCandidate>;
}

interface Found {
  pins: [kind: PinKind, id: string][] | null;
  clusters: Cluster[] | null;
}

/** Takes pins only from the part of the area that is in `reach`. Clusters are counted once there are `full` pins. */
async function findInReach(
  ctx: Ctx,
  layers: Layer[],
  area: Area,
  reach: Area,
  full = MAX_PINS,
): Promise<Found | undefined> {
  const limit = sql.lit(MAX_PINS);
  const steps = clusterSteps(area.box);
  const hitsOf = (where: Area): RawBuilder<unknown>[] =>
    layers.map(({ candidates }) => hitsIn(where, candidates));
  const all = layers.map((_, n) => sql.id(`hits${n}`));
  // Postgres reads these only as far as they are used, and once.
  const found = hitsOf(area).map((hits, n) => sql`${all[n]} as ${hits}`);
  const nearest = (reach === area ? all : hitsOf(reach)).map(
    (hits, n) => sql`
      select ${sql.lit(layers[n]?.kind)} as kind, id::text collate "C", lat, lng, starts_at, remoteness from (
        select * from ${hits} as hits where ${reach === area ? sql`true` : within(area)}
        order by remoteness, starts_at, id limit ${limit}
      ) as nearest`,
  );
  const everything = all.map((hits) => sql`select lat, lng, 1 as weight from ${hits}`);
  // Counting every hit and then each pin as minus one spares comparing each hit with the pins.
  // An `xid` cannot be sorted, so it forces hashing: Postgres expects few hits, and would sort them on disk.
  const { rows } = await sql<Found>`
    with ${sql.join(found)},
    pins as materialized (${sql.join(nearest, sql` union all `)} order by remoteness, starts_at, id limit ${limit})
    select
      (select json_agg(json_build_array(kind, id) order by remoteness, starts_at, id) from pins) as pins,
      case when (select count(*) from pins) >= ${sql.lit(full)} then (select json_agg(rest) from (
        select sum(lat * weight) / sum(weight) as lat, sum(lng * weight) / sum(weight) as lng, sum(weight) as count
        from (${sql.join(everything, sql` union all `)} union all select lat, lng, -1 from pins) as counted
        group by floor(lat / ${steps.lat}), floor(lng / ${steps.lng}), '0'::xid
        having sum(weight) > 0
      ) as rest) end as clusters
  `.execute(ctx.db);
  return rows[0];
}

/** A circle that fills the pins holds the nearest ones, so the rest of a wide area need only be counted. */
async function findPins(ctx: Ctx, layers: Layer[], area: Area): Promise<Found | undefined> {
  for (const circle of innerCircles(area)) {
    const found = await findInReach(ctx, layers, area, circle);
    if (found?.pins?.length === MAX_PINS) return found;
  }
  return findInReach(ctx, layers, area, area);
}

/** The nearest pins of the wanted kinds, and clusters that count all the others. With `reach`, only what is in it becomes a pin. */
export async function searchMap(
  ctx: Ctx,
  viewerId: string,
  area: Area,
  kinds: PinKind[],
  filter: MapFilter,
  reach?: Area,
): Promise<MapView> {
  const layers = [...new Set(kinds)].map((kind) => ({
    kind,
    candidates: LAYERS[kind].candidates(ctx, viewerId, filter),
  }));
  const found =
    layers.length === 0
      ? undefined
      : await (reach ? findInReach(ctx, layers, area, reach, 0) : findPins(ctx, layers, area));
  const lists = await Promise.all(
    Object.entries<MapLayer<{ id: string }>>(LAYERS).map(async ([kind, layer]) => {
      const ids = found?.pins?.filter((pin) => pin[0] === kind).map((pin) => pin[1]) ?? [];
      if (ids.length === 0) return [kind, []];
      const byId = new Map<string, object>();
      for (const item of await layer.load(ctx, viewerId, ids)) byId.set(item.id, item);
      return [kind, ids.map((id) => byId.get(id)).filter(Boolean)];
    }),
  );
  return { ...(Object.fromEntries(lists) as Pins), clusters: found?.clusters ?? [] };
}
