import { type LatLng, splitBox } from '@fieldday/core';
import { remotenessAt } from '../../../platform/db/distance';
import type { Area } from '../area';
import type { Tally } from '../clusters';
import { type Sieve, SQUARE_DEGREES, type Square } from './square';

// Remoteness is the haversine of the angle from the centre, as in SQL.

const RADIANS = Math.PI / 180;
const haversine = (degrees: number): number => (1 - Math.cos(degrees * RADIANS)) / 2;
const cosine = (lat: number): number => Math.cos(lat * RADIANS);

export const remotenessFrom =
  (center: LatLng, weight = cosine(center.lat)) =>
  (lat: number, lng: number): number =>
    haversine(lat - center.lat) + weight * cosine(lat) * haversine(lng - center.lng);

const HALF = SQUARE_DEGREES / 2;

/** No point of the square is nearer than the first, or farther than the second. */
function remotenessRange(center: LatLng, { southWest }: Square): [number, number] {
  const middle = southWest.lat + HALF;
  const up = Math.abs(middle - center.lat);
  const across = 180 - Math.abs(Math.abs(southWest.lng + HALF - center.lng) - 180);
  const weight = (lat: number): number => cosine(center.lat) * cosine(Math.min(90, Math.max(0, lat)));
  return [
    haversine(Math.max(0, up - HALF)) +
      weight(Math.abs(middle) + HALF) * haversine(Math.max(0, across - HALF)),
    haversine(Math.min(180, up + HALF)) +
      weight(Math.abs(middle) - HALF) * haversine(Math.min(180, across + HALF)),
  ];
}

export interface Hit extends LatLng {
  id: string;
}

interface Candidate {
  square: Square;
  row: number;
  remoteness: number;
}

const startOf = ({ square, row }: Candidate): number => square.columns.startsAt[row] as number;

const inOrder = (a: Candidate, b: Candidate): number =>
  a.remoteness - b.remoteness ||
  startOf(a) - startOf(b) ||
  (a.square.idAt(a.row) < b.square.idAt(b.row) ? -1 : 1);

/** One area's events that pass a sieve. Each method is synchronous, so that no change can come in between. */
export class Survey {
  /** The squares that reach into the area. */
  private readonly parts: { square: Square; nearest: number; isWhollyInside: boolean }[] = [];
  private readonly holds: (lat: number, lng: number) => boolean;
  private readonly remoteness: (lat: number, lng: number) => number;

  constructor(
    squares: Square[],
    { center, box, radiusM }: Area,
    private readonly sieve: Sieve,
  ) {
    const boxes = splitBox(box);
    const reach = radiusM === undefined ? undefined : remotenessAt(radiusM);
    const inBox = (lat: number, lng: number, side = 0): boolean =>
      lat >= box.south &&
      lat + side <= box.north &&
      boxes.some(({ west, east }) => lng >= west && lng + side <= east);
    this.remoteness = remotenessFrom(center);
    this.holds = reach === undefined ? inBox : (lat, lng) => this.remoteness(lat, lng) <= reach;
    for (const square of squares) {
      const { lat, lng } = square.southWest;
      if (lat > box.north || lat + SQUARE_DEGREES < box.south) continue;
      if (!boxes.some(({ west, east }) => lng <= east && lng + SQUARE_DEGREES >= west)) continue;
      const [nearest, farthest] = remotenessRange(center, square);
      const isWhollyInside = reach === undefined ? inBox(lat, lng, SQUARE_DEGREES) : farthest <= reach;
      this.parts.push({ square, nearest, isWhollyInside });
    }
  }

  nearest(wanted: number): Hit[] {
    const best: Candidate[] = [];
    let limit = Number.POSITIVE_INFINITY;
    function trim(): void {
      best.sort(inOrder).splice(wanted);
      limit = best[wanted - 1]?.remoteness ?? limit;
    }
    for (const { square, nearest, isWhollyInside } of this.parts.sort((a, b) => a.nearest - b.nearest)) {
      if (nearest > limit) break;
      const { lat, lng } = square.columns;
      for (const row of square.sift(this.sieve)) {
        const remoteness = this.remoteness(lat[row] as number, lng[row] as number);
        if (remoteness > limit || !(isWhollyInside || this.holds(lat[row] as number, lng[row] as number)))
          continue;
        if (best.push({ square, row, remoteness }) === 2 * wanted) trim();
      }
      if (best.length >= wanted) trim();
    }
    trim();
    return best.map(({ square, row }) => ({
      id: square.idAt(row),
      lat: square.columns.lat[row] as number,
      lng: square.columns.lng[row] as number,
    }));
  }

  countInto(tally: Tally): void {
    const squaresFitClusters = Math.min(tally.steps.lat, tally.steps.lng) >= SQUARE_DEGREES;
    for (const { square, isWhollyInside } of this.parts) {
      const rows = square.sift(this.sieve);
      const { lat, lng } = square.columns;
      if (isWhollyInside && squaresFitClusters) {
        let [lats, lngs] = [0, 0];
        for (let n = 0; n < rows.length; n++) {
          lats += lat[rows[n] as number] as number;
          lngs += lng[rows[n] as number] as number;
        }
        const sum = tally.sumAt(square.southWest.lat, square.southWest.lng);
        sum.lat += lats;
        sum.lng += lngs;
        sum.count += rows.length;
      } else {
        for (const row of rows) {
          if (isWhollyInside || this.holds(lat[row] as number, lng[row] as number))
            tally.add(lat[row] as number, lng[row] as number, 1);
        }
      }
    }
  }
}
