import {
  distanceM,
  isPlaced,
  type LatLng,
  measureTrack,
  roundTo,
  type Segment,
  type SharedFigures,
  type Sport,
  type TrackView,
} from '@fieldday/core';
import { unpackTrack } from './codec';
import { sketchOf, viewOf } from './prepare';

export interface Disc extends LatLng {
  radiusM: number;
}

/** Two secret numbers from 0 to 1, the same for all of one person's routes. */
export type Salt = [number, number];

const METRES_PER_DEGREE = 111_195;
const CELL_M = 250;
/** Whatever lies this near an end is hidden, and up to a cell's diagonal more. */
const END_M = 200;
const MAX_BEGINNINGS = 4;

const metresPerLng = (lat: number): number =>
  METRES_PER_DEGREE * Math.max(0.01, Math.cos((lat * Math.PI) / 180));

/**
 * A disc around the middle of the grid cell that holds the point. Its edge shows where routes are cut,
 * so its centre must say no more than which cell it is, however many routes are compared.
 */
function coarseDisc({ lat, lng }: LatLng, radiusM: number, [north, east]: Salt): Disc {
  const middle = (value: number, size: number, shift: number): number =>
    (Math.round(value / size - shift) + shift) * size;
  const cellLat = middle(lat, CELL_M / METRES_PER_DEGREE, north);
  return {
    lat: cellLat,
    lng: middle(lng, CELL_M / metresPerLng(cellLat), east),
    radiusM: radiusM + CELL_M * Math.SQRT1_2,
  };
}

const holds = (disc: Disc, point: LatLng): boolean => distanceM(disc, point) <= disc.radiusM;

/** Hides where a track begins, and again where it turns up after a leap or a pause, since a stale fix is no beginning. */
function endDiscs(runs: LatLng[][], zones: Disc[], salt: Salt): Disc[] {
  const discs: Disc[] = [];
  for (const fixes of runs) {
    for (const [index, fix] of fixes.entries()) {
      if (discs.some((disc) => holds(disc, fix))) continue;
      const before = fixes[index - 1];
      if (discs.length === MAX_BEGINNINGS || (before && distanceM(before, fix) < END_M)) return discs;
      // An end in a zone widens the zone. A disc of its own could show where in the zone it is.
      const zone = zones.find((disc) => holds(disc, fix));
      discs.push(zone ? { ...zone, radiusM: zone.radiusM + END_M } : coarseDisc(fix, END_M, salt));
    }
  }
  return discs;
}

/** Only positions, altitudes and times within each stretch: nothing that counted on while hidden. */
function visibleStretches(segments: Segment[], hidden: Disc[]): Segment[] {
  const stretches: Segment[] = [];
  for (const segment of segments) {
    let stretch: Segment | undefined;
    let firstSec: number | undefined;
    for (const fix of segment.filter(isPlaced)) {
      if (hidden.some((disc) => holds(disc, fix))) {
        [stretch, firstSec] = [undefined, undefined];
        continue;
      }
      if (!stretch) {
        stretch = [];
        stretches.push(stretch);
      }
      firstSec ??= fix.sec;
      const sec = fix.sec === undefined ? undefined : roundTo(fix.sec - (firstSec ?? 0), 3);
      stretch.push({ lat: fix.lat, lng: fix.lng, altitude: fix.altitude, sec });
    }
  }
  return stretches;
}

export interface Sharing {
  sport: Sport;
  points: Uint8Array;
  isVirtual: boolean;
  zones: Disc[];
  salt: Salt;
}

/** A route as others see it. Every figure is measured anew from the part that they can see. */
export function shareTrack({ sport, points, isVirtual, zones, salt }: Sharing): {
  summary: SharedFigures;
  view: TrackView;
} {
  const segments = unpackTrack(points);
  const zoneDiscs = zones.map((zone) => coarseDisc(zone, zone.radiusM, salt));
  const forwards = segments.map((segment) => segment.filter(isPlaced));
  const backwards = forwards.map((fixes) => fixes.toReversed()).reverse();
  const hidden = [...zoneDiscs, ...[forwards, backwards].flatMap((runs) => endDiscs(runs, zoneDiscs, salt))];
  const visible = measureTrack(sport, visibleStretches(segments, hidden));
  return {
    summary: {
      durationSec: Math.round(visible.durationSec) || null,
      distanceM: Math.round(visible.distanceM) || null,
      ascentM: visible.ascentM === null ? null : Math.round(visible.ascentM),
      sketch: sketchOf(visible.segments),
    },
    view: viewOf(visible, isVirtual),
  };
}
