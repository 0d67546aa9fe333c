import {
  ApiError,
  contract,
  MAX_MEGABYTES,
  MAX_VIDEO_SEC,
  type MediaRef,
  pathOf,
  type Route,
  type RouteInput,
  type RouteReply,
  refusalOf,
  UnreachableError,
} from '@fieldday/core';
import { sendFile } from '@/platform/files';
import type { Destination, LocalFile } from '@/platform/files/types';
import type { Picked } from '@/platform/photos';
import { SERVER_URL } from '@/platform/server-url';
import { api } from './api';
import { useSession } from './session';

const RETRIES = 3;

/** Spares the upload of a file that the server is sure to refuse. */
function checkLimits({ type, bytes = 0, seconds = 0 }: Picked): void {
  if (seconds > MAX_VIDEO_SEC + 1)
    throw new ApiError(400, 'video_too_long', `A video can be at most ${MAX_VIDEO_SEC} seconds long.`);
  if (bytes > MAX_MEGABYTES[type] * 1024 * 1024)
    throw new ApiError(413, 'too_large', `This file is larger than ${MAX_MEGABYTES[type]} MB.`);
}

async function send<Reply>(
  to: Destination,
  file: LocalFile,
  onProgress: (share: number) => void,
): Promise<Reply> {
  const { status, body } = await sendFile(to, file, onProgress).catch((cause: unknown) => {
    throw new UnreachableError(cause);
  });
  if (status !== 200) throw await refusalOf({ status, json: async () => JSON.parse(body) });
  return JSON.parse(body) as Reply;
}

/** Sends a file on this device as the body of a route, without reading it into memory. */
export function postFile<R extends Route & { method: 'POST'; body: 'bytes' }>(
  route: R,
  input: Omit<RouteInput<R>, 'body'>,
  file: LocalFile,
  onProgress: (share: number) => void = () => {},
): Promise<RouteReply<R>> {
  const headers = { authorization: `Bearer ${useSession.getState().session?.token}` };
  return send({ method: 'POST', url: SERVER_URL + pathOf(route, input), headers }, file, onProgress);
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
      return await send({ method: 'PUT', url: uploadUrl }, file, onProgress);
    } catch (error) {
      if (retry === RETRIES || (error instanceof ApiError && error.status < 500)) throw error;
      await new Promise((resolve) => setTimeout(resolve, 500 * 2 ** retry));
    }
  }
}
