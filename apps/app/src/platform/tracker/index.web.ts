import { deliver, onFixes } from './delivery';
import type { Tracker } from './types';
import { keepScreenOn, letScreenSleep } from './wake-lock';

export type { Fix, Obstacle, Tracker } from './types';

type Outcome = Awaited<ReturnType<Tracker['start']>>;

// The timeout runs only once permission is given and doesn't end the watch. So it tells of a grant without a
// fix, which the Permissions API doesn't do in every browser.
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0, timeout: 3000 };

let watchId: number | undefined;
let outcome: Promise<Outcome> | undefined;
let settle: ((outcome: Outcome) => void) | undefined;

function receive(position: GeolocationPosition): void {
  settle?.('started');
  void deliver([position]);
}

function fail(error: GeolocationPositionError): void {
  if (error.code === error.PERMISSION_DENIED) end();
  else settle?.('started');
}

/** A start that still waits for permission counts as refused. */
function end(): void {
  if (watchId === undefined) return;
  navigator.geolocation.clearWatch(watchId);
  letScreenSleep();
  settle?.('refused');
  watchId = undefined;
  outcome = undefined;
}

export const tracker: Tracker = {
  worksLocked: false,
  onFixes,

  async start(): Promise<Outcome> {
    if (!navigator.geolocation) return 'off';
    outcome ??= new Promise<Outcome>((resolve) => {
      settle = resolve;
      watchId = navigator.geolocation.watchPosition(receive, fail, OPTIONS);
      keepScreenOn();
    });
    return outcome;
  },

  stop: async (): Promise<void> => end(),
  isRunning: async (): Promise<boolean> => watchId !== undefined,
};
