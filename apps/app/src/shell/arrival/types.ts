export interface Arrival {
  inside?: typeof import('../inside');
  error?: unknown;
  /** The address that the app was opened at can be shown without it. */
  isAtEntrance?: boolean;
  retry(): void;
}
