// Held at 1.4: version 1.6 crashes Node 20 when it loads.
declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file; false when someone else holds it. */
  export function tryLock(fd: number): boolean;
}
