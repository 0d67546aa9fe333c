import {
  type BestEffort,
  type Lines,
  METRES_PER_MILE,
  type MeasuredTrack,
  measureTrack,
  roundTo,
  type Sample,
  type Segment,
  type Sport,
  sumOf,
  type TrackView,
  traitsOf,
} from '@fieldday/core';
import { packTrack } from './codec';
import { linesOf } from './lines';
import { heartRateSeconds, seriesOf } from './series';
import { bestEffortsOf, splitsOf } from './splits';

const MAP_POINTS = 3000;
const SKETCH_POINTS = 80;

/** What a device says of a whole outing. Zero and nothing both mean that it did not measure it. */
export interface Totals {
  durationSec?: number | null | undefined;
  elapsedSec?: number | null | undefined;
  distanceM?: number | null | undefined;
  ascentM?: number | null | undefined;
  avgHr?: number | null | undefined;
}

export interface Recording {
  sport: Sport;
  segments: Segment[];
  totals: Totals;
  isVirtual?: boolean | undefined;
}

/** Everything that is worked out once, so that no read has to open the points again. */
export interface PreparedTrack {
  points: Uint8Array;
  sketch: Lines;
  view: TrackView;
  heartRateSec: [number, number][];
  bestEfforts: BestEffort[];
}

export interface Figures {
  durationSec: number;
  elapsedSec: number;
  movingSec: number | null;
  distanceM: number | null;
  ascentM: number | null;
  avgHr: number | null;
}

export function viewOf(
  { segments, samples }: Pick<MeasuredTrack, 'segments' | 'samples'>,
  isVirtual: boolean,
): TrackView {
  return {
    lines: linesOf(segments, MAP_POINTS),
    isVirtual,
    series: seriesOf(samples),
    splits: { km: splitsOf(samples, 1000), mile: splitsOf(samples, METRES_PER_MILE) },
  };
}

export const sketchOf = (segments: Segment[]): Lines => linesOf(segments, SKETCH_POINTS);

/** So that the splits add up to the device's distance. One that is far off describes something else. */
function stretched({ samples, distanceM }: MeasuredTrack, toMetres: number): Sample[] {
  const ratio = toMetres / distanceM;
  if (ratio === 1 || !(Math.abs(ratio - 1) <= 0.1)) return samples;
  return samples.map((sample) => ({ ...sample, metres: sample.metres * ratio }));
}

/** The device's own totals win, and the track fills in what it left out. */
export function prepareTrack({
  sport,
  segments,
  totals,
  isVirtual = false,
}: Recording): Figures & { track?: PreparedTrack } {
  const measured = measureTrack(sport, segments);
  const distanceM = totals.distanceM || measured.distanceM || totals.distanceM;
  const samples = stretched(measured, distanceM ?? 0);
  const heartRateSec = heartRateSeconds(samples);
  const beats = sumOf(heartRateSec, ([rate, sec]) => rate * sec);
  const durationSec = Math.round(totals.durationSec || measured.durationSec);
  const lastSec = samples.reduce((latest, { point }) => Math.max(latest, point.sec ?? 0), 0);
  const ascentM =
    totals.ascentM || ((measured.distanceM > 0 ? measured.ascentM : null) ?? totals.ascentM ?? null);
  const figures = {
    durationSec,
    elapsedSec: Math.max(durationSec, Math.round(totals.elapsedSec || lastSec)),
    movingSec: measured.movingSec > 0 ? Math.min(durationSec, Math.round(measured.movingSec)) : null,
    distanceM: typeof distanceM === 'number' ? roundTo(distanceM, 2) : null,
    ascentM: ascentM === null ? null : Math.round(ascentM),
    avgHr: Math.round(totals.avgHr || (beats && beats / sumOf(heartRateSec, ([, sec]) => sec))) || null,
  };
  if (samples.length < 2) return figures;
  return {
    ...figures,
    track: {
      points: packTrack(measured.segments),
      sketch: sketchOf(measured.segments),
      view: viewOf({ segments: measured.segments, samples }, isVirtual),
      heartRateSec,
      bestEfforts: bestEffortsOf(samples, traitsOf(sport).topSpeed),
    },
  };
}
