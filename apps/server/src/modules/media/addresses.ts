import { ApiError, DAY_MS, HOUR_MS } from '@fieldday/core';
import type { Ctx } from '../../platform/context';

export type Size = 'full' | 'thumb';
type Use = 'upload' | `download for ${string}`;

/** The reader of a file that needs no further check, such as an avatar. */
export const ANYONE = 'anyone';

export const mediaKeyOf = ({ userId, fileId }: { userId: string; fileId: string }): string =>
  `media/${userId}/${fileId}`;

export const fileKey = (key: string, size: Size): string => (size === 'full' ? key : `${key}.${size}`);

function signedUrl(ctx: Ctx, use: Use, key: string, expires: number): string {
  return `${ctx.config.publicUrl}/${key}?expires=${expires}&signature=${ctx.signer.sign(use, `${key} ${expires}`)}`;
}

export const uploadUrl = (ctx: Ctx, key: string): string =>
  signedUrl(ctx, 'upload', key, ctx.now.getTime() + HOUR_MS);

/**
 * An image tag cannot send a token, so the address names its reader, whose right to the file is checked
 * at each download. It stays the same all day, which lets caches work, and lasts one day more.
 */
export function mediaUrls(ctx: Ctx, key: string, reader: string): Record<Size, string> {
  const expires = (Math.floor(ctx.now.getTime() / DAY_MS) + 2) * DAY_MS;
  const signed = `${signedUrl(ctx, `download for ${reader}`, key, expires)}&for=${reader}`;
  return { full: `${signed}&size=full`, thumb: `${signed}&size=thumb` };
}

export const mediaUrl = (ctx: Ctx, key: string, size: Size, reader: string): string =>
  mediaUrls(ctx, key, reader)[size];

export function checkSignature(
  ctx: Ctx,
  use: Use,
  key: string,
  signed: { expires: number; signature: string },
): void {
  if (
    signed.expires < ctx.now.getTime() ||
    !ctx.signer.verify(use, `${key} ${signed.expires}`, signed.signature)
  ) {
    throw new ApiError(403, 'address_expired', 'This address is wrong or has expired.');
  }
}
