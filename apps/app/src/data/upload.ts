import { ApiError, contract, refusalOf, UnreachableError } from '@fieldday/core';
import { putFile } from '@/platform/files';
import { api } from './api';

const RETRIES = 3;

async function send(uploadUrl: string, uri: string): Promise<void> {
  const response = await putFile(uploadUrl, uri).catch((cause: unknown) => {
    throw new UnreachableError(cause);
  });
  if (!response.ok) throw await refusalOf(response);
}

/** Uploads a photo on this device and gives its key. A lost connection is retried; a refusal is not. */
export async function uploadPhoto(uri: string): Promise<string> {
  const { key, uploadUrl } = await api(contract.media.startUpload, { body: { type: 'image' } });
  for (let retry = 0; ; retry++) {
    try {
      await send(uploadUrl, uri);
      return key;
    } catch (error) {
      if (retry === RETRIES || (error instanceof ApiError && error.status < 500)) throw error;
      await new Promise((resolve) => setTimeout(resolve, 500 * 2 ** retry));
    }
  }
}
