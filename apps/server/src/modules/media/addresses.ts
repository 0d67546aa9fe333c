import { ApiError, DAY_MS, HOUR_MS } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';

export type Size = 'full' | 'thumb';
type Use = 'upload' | `download for ${string}`;

/** The reader of a file that needs no further check, such as one that was reported. */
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

/** The thumbnail of an avatar or a logo, which anyone may see for as long as it is in use. */
export const pictureUrl = (ctx: Ctx, key: string | null): string | null =>
  key && `${ctx.config.publicUrl}/${key}`;

export const pictureUrlIn = (ctx: Ctx, column: string): RawBuilder<string | null> =>
  sql`${ctx.config.publicUrl} || '/' || ${sql.ref(column)}`;

export function checkSignature(
  ctx: Ctx,
  use: Use,
  key: string,
  { expires = 0, signature = '' }: { expires?: number | undefined; signature?: string | undefined },
): void {
  if (expires < ctx.now.getTime() || !ctx.signer.verify(use, `${key} ${expires}`, signature)) {
    throw new ApiError(403, 'address_expired', 'This address is wrong or has expired.');
  }
}
