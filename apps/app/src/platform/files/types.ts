export interface Destination {
  method: 'PUT' | 'POST';
  url: string;
  headers?: Record<string, string>;
}

/** A file on this device. A browser also has the file itself, which spares it a copy. */
export interface LocalFile {
  uri: string;
  file?: Blob | undefined;
}

/** `onProgress` runs from 0 to 1. */
export type SendFile = (
  to: Destination,
  file: LocalFile,
  onProgress: (share: number) => void,
) => Promise<{ status: number; body: string }>;
