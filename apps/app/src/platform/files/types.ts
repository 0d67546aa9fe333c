/** Sends a file on this device to an upload address. `onProgress` runs from 0 to 1. */
export type PutFile = (
  url: string,
  uri: string,
  onProgress: (share: number) => void,
) => Promise<{ status: number; body: string }>;
