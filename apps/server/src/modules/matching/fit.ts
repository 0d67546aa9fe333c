import { EARTH_RADIUS_M, type LatLng, SPORT_NAMES, type Sport, slotAt } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { remoteness } from '../../platform/db/distance';
import type { EventRow } from '../events';

/** A little more than the widest wish. */
const REACH_DEGREES = 0.5;

export const AREA_KM = 3;

export const sportWord = (sport: Sport): string =>
  SPORT_NAMES[sport].replace(/^(?!American)./, (first) => first.toLowerCase());

/** A row of `wishes` is running, and its owner would go as far as this place. */
export const reaches = ({ now }: Ctx, place: LatLng): RawBuilder<boolean> =>
  sql`(expires_at > ${now} and lat between ${place.lat - REACH_DEGREES} and ${place.lat + REACH_DEGREES}
    and ${remoteness(place)} <= sin(radius_m / ${2 * EARTH_RADIUS_M}) ^ 2)`;

export const fits = (ctx: Ctx, event: EventRow): RawBuilder<boolean> =>
  sql`(sport = any(${event.sports}) and ${reaches(ctx, event)} and slots & ${1 << slotAt(event.startsAt, event.timeZone)} <> 0
    and (level in ('any', ${event.level}) or ${event.level === 'any'}))`;
