import { readFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import {
  ALL_FORMATS,
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

// Work that would hold up other requests, because it runs in JavaScript or WebAssembly.

// The HEIC decoder prints what it also throws, which would break up the server's JSON log.
console.log = () => {};

export interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

export interface Clip {
  width: number;
  height: number;
  seconds: number;
}

export async function heicPixels(path: string): Promise<Pixels> {
  return decodeHeic({ buffer: await readFile(path) });
}

/** Copies the picture and sound into a new MP4, leaving every tag and data track behind. A long clip is only measured. */
export async function repackVideo({
  from,
  to,
  maxSeconds,
}: {
  from: string;
  to: string;
  maxSeconds: number;
}): Promise<Clip> {
  const input = new Input({ source: new FilePathSource(from), formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error('No video track');
    const clip = {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      seconds: await input.computeDuration(),
    };
    if (clip.seconds > maxSeconds) return clip;
    const output = new Output({ target: new FilePathTarget(to), format: new Mp4OutputFormat() });
    const conversion = await Conversion.init({
      input,
      output,
      tags: {},
      tracks: 'primary',
      showWarnings: false,
    });
    if (
      conversion.discardedTracks.length >
      conversion.discardedTracks.filter(({ reason }) => reason === 'discarded_by_user').length
    ) {
      await output.cancel();
      throw new Error('A track does not fit into MP4');
    }
    await conversion.execute();
    return clip;
  } finally {
    input.dispose();
  }
}
