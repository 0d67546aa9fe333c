import { inTurn } from '../locks/queue';
import type { Fix } from './types';

type Store = (fixes: Fix[]) => Promise<void>;

/** What a phone's location and a browser's position have in common. */
export interface Position {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null; altitude: number | null };
}

let store: Store | undefined;

export function onFixes(next: Store): void {
  store = next;
}

/** One batch at a time, so that a slow write is not overtaken. */
export function deliver(positions: Position[]): Promise<void> {
  const fixes = positions.map(fixOf).sort((a, b) => a.time - b.time);
  return inTurn('tracker-delivery', async () => store?.(fixes));
}

function fixOf({ timestamp, coords }: Position): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    time: timestamp,
    accuracy: coords.accuracy ?? null,
    altitude: coords.altitude ?? null,
  };
}
