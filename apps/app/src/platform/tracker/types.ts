export interface Fix {
  lat: number;
  lng: number;
  /** Milliseconds since 1970. */
  time: number;
  /** Metres, as the device reports it: it may be missing or negative. */
  accuracy: number | null;
  altitude: number | null;
}

/** `approximate` is a grant too coarse to record with, and `off` a device without location. */
export type Obstacle = 'refused' | 'approximate' | 'off';

/** GPS for a recording: with the screen locked on a phone, and with the screen kept on in a browser. */
export interface Tracker {
  /** Whether fixes go on arriving while the screen is locked. */
  worksLocked: boolean;
  /** Call it as the app loads: a phone may wake the app for a batch without showing any screen. */
  onFixes(store: (fixes: Fix[]) => Promise<void>): void;
  /** Asks for permission. It may be repeated: Android restores updates after a restart, but not their service. */
  start(): Promise<'started' | Obstacle>;
  stop(): Promise<void>;
  isRunning(): Promise<boolean>;
}
