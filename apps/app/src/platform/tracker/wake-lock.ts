import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { inTurn } from '../locks/queue';

const TAG = 'fieldday-recording';

/** A browser may have no wake lock, or refuse it to save power. Recording goes on without. */
function attempt(change: (tag: string) => Promise<void>): void {
  inTurn('tracker-wake-lock', () => change(TAG)).catch(() => undefined);
}

function takeIfVisible(): void {
  if (document.visibilityState === 'visible') attempt(activateKeepAwakeAsync);
}

export function keepScreenOn(): void {
  // A browser releases the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', takeIfVisible);
  takeIfVisible();
}

export function letScreenSleep(): void {
  document.removeEventListener('visibilitychange', takeIfVisible);
  attempt(deactivateKeepAwake);
}
