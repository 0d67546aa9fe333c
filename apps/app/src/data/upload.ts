import {
  ApiError,
  contract,
  MAX_MEGABYTES,
  MAX_VIDEO_SEC,
  type MediaRef,
  refusalOf,
  UnreachableError,
} from '@fieldday/core';
import { putFile } from '@/platform/files';
import type { Picked } from '@/platform/photos';
import { api } from './api';

const RETRIES = 3;

/** Spares the upload of a file that the server is sure to refuse. */
function checkLimits({ type, bytes = 0, seconds = 0 }: Picked): void {
  if (seconds > MAX_VIDEO_SEC + 1)
    throw new ApiError(400, 'video_too_long', `A video can be at most ${MAX_VIDEO_SEC} seconds long.`);
  if (bytes > MAX_MEGABYTES[type] * 1024 * 1024)
    throw new ApiError(413, 'too_large', `This file is larger than ${MAX_MEGABYTES[type]} MB.`);
}

async function send(uploadUrl: string, uri: string, onProgress: (share: number) => void): Promise<MediaRef> {
  const { status, body } = await putFile(uploadUrl, uri, onProgress).catch((cause: unknown) => {
    throw new UnreachableError(cause);
  });
  if (status !== 200) throw await refusalOf({ status, json: async () => JSON.parse(body) });
  return JSON.parse(body) as MediaRef;
}

/** Uploads a file on this device. A lost connection is retried; a refusal is not. */
export async function upload(
  file: Picked,
  onProgress: (share: number) => void = () => {},
): Promise<MediaRef> {
  checkLimits(file);
  let uploadUrl: string | undefined;
  for (let retry = 0; ; retry++) {
    try {
      uploadUrl ??= (await api(contract.media.startUpload, { body: { type: file.type } })).uploadUrl;
      return await send(uploadUrl, file.uri, onProgress);
    } catch (error) {
      if (retry === RETRIES || (error instanceof ApiError && error.status < 500)) throw error;
      await new Promise((resolve) => setTimeout(resolve, 500 * 2 ** retry));
    }
  }
}
