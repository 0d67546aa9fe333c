import { open, readFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import {
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
  WEBM,
} from 'mediabunny';

// Work that would hold up other requests, because it runs in JavaScript or WebAssembly.

// Both libraries print what is wrong with a file, which would break up the server's JSON log.
console.log = () => {};
Logging.level = LogLevel.Silent;

/** Never the library's whole list: it includes playlists, which can name any file on this machine. */
const FORMATS = [MP4, QTFF, MATROSKA, WEBM];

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

/** The file is opened here, since the library leaves its own open when a damaged video stops it early. */
async function writeMp4(input: Input, path: string): Promise<void> {
  const file = await open(path, 'w');
  try {
    const writable = new WritableStream<StreamTargetChunk>({
      write: async ({ data, position }) => void (await file.write(data, 0, data.length, position)),
    });
    const conversion = await Conversion.init({
      input,
      output: new Output({
        target: new StreamTarget(writable, { chunked: true }),
        format: new Mp4OutputFormat(),
      }),
      tags: {},
      tracks: 'primary',
    });
    if (conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user'))
      throw new Error('A track does not fit into MP4');
    await conversion.execute();
  } finally {
    await file.close();
  }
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
  const input = new Input({ source: new FilePathSource(from), formats: FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error('No video track');
    const clip = {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      seconds: await input.computeDuration(),
    };
    if (clip.seconds <= maxSeconds) await writeMp4(input, to);
    return clip;
  } finally {
    input.dispose();
  }
}
