import { type Box, boxWidth, type Cluster, type LatLng } from '@fieldday/core';

const CLUSTERS_ACROSS = 12;

/** A power of two, so that clusters stay put while the map is panned. */
const stepFor = (degrees: number): number =>
  2 ** Math.round(Math.log2(Math.max(degrees, 1e-4) / CLUSTERS_ACROSS));

/** The height and width of a cluster, in degrees. */
export const clusterSteps = (box: Box): LatLng => ({
  lat: stepFor(box.north - box.south),
  lng: stepFor(boxWidth(box)),
});

/** Sums of positions, which become clusters once they are divided by their counts. */
export class Tally {
  readonly steps: LatLng;
  private readonly sums = new Map<number, Cluster>();

  constructor(box: Box) {
    this.steps = clusterSteps(box);
  }

  sumAt(lat: number, lng: number): Cluster {
    const key = Math.floor(lat / this.steps.lat) * 2 ** 26 + Math.floor(lng / this.steps.lng);
    let sum = this.sums.get(key);
    if (!sum) {
      sum = { lat: 0, lng: 0, count: 0 };
      this.sums.set(key, sum);
    }
    return sum;
  }

  add(lat: number, lng: number, count: number): void {
    const sum = this.sumAt(lat, lng);
    sum.lat += lat * count;
    sum.lng += lng * count;
    sum.count += count;
  }

  clusters(): Cluster[] {
    return [...this.sums.values()]
      .filter(({ count }) => count > 0)
      .map(({ lat, lng, count }) => ({ lat: lat / count, lng: lng / count, count }));
  }
}
