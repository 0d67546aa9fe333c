import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { ApiError, MAX_VIDEO_SEC } from '@fieldday/core';
import type { Prepared } from './images';
import { inWorker } from './workers';

/** A camera told to stop at the limit runs a few frames past it. */
const GRACE_SEC = 0.5;

/** Repacked as MP4 without its tags, its location among them. The picture itself is not re-encoded. */
export async function prepareVideo(path: string): Promise<Prepared> {
  const to = `${path}.mp4`;
  const maxSeconds = MAX_VIDEO_SEC + GRACE_SEC;
  const { width, height, seconds } = await inWorker('repackVideo', { from: path, to, maxSeconds }).catch(
    () => {
      throw new ApiError(
        400,
        'unreadable_video',
        "This file isn't a video that we can read. Use MP4, MOV or WebM.",
      );
    },
  );
  if (seconds > maxSeconds)
    throw new ApiError(400, 'video_too_long', `A video can be at most ${MAX_VIDEO_SEC} seconds long.`);
  return {
    full: () => createReadStream(to),
    facts: {
      bytes: (await stat(to)).size,
      width,
      height,
      durationSec: Math.max(1, Math.floor(seconds + 0.49)),
    },
  };
}
