import type { Readable } from 'node:stream';
import { ApiError, IMAGE_LONG_EDGE } from '@fieldday/core';
import { encode as blurHash } from 'blurhash';
import sharp, { type Sharp } from 'sharp';
import { newHeavyLine } from '../../platform/heavy-work';
import { inWorker } from './workers';

export interface Prepared {
  full(): Buffer | Readable;
  thumb?: Buffer;
  facts: { bytes: number; width: number; height: number; durationSec?: number; placeholder?: string };
}

const THUMB_EDGE = 320;
const MAX_MEGAPIXELS = 110;
const inTurn = newHeavyLine();

// Uploads are read from files, and only as photo formats. The server's own drawings are read from memory.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    ...['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}`),
    'VipsForeignLoadSvgBuffer',
  ],
});
sharp.cache(false);

function unreadable(): never {
  throw new ApiError(
    400,
    'unreadable_image',
    "This file isn't a photo that we can read. Use JPEG, HEIC, PNG, WebP, AVIF or GIF.",
  );
}

/** sharp can measure an iPhone's HEIC, but has no decoder for it. The pixels come out upright. */
async function openHeic(path: string): Promise<Sharp> {
  const { data, width, height } = await inWorker('heicPixels', path).catch(unreadable);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Upright, at most 2048 px, and re-encoded without any of the original's tags, its location among them. */
export async function prepareImage(path: string): Promise<Prepared> {
  const { width, height, compression } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(413, 'too_large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const photo = compression === 'hevc' ? await openHeic(path) : sharp(path, { failOn: 'error' });
  return inTurn(reencode, photo);
}

async function reencode(photo: Sharp): Promise<Prepared> {
  const { data: full, info } = await photo
    .autoOrient()
    .resize(IMAGE_LONG_EDGE, IMAGE_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const thumb = await sharp(full)
    .resize(THUMB_EDGE, THUMB_EDGE, { fit: 'outside', withoutEnlargement: true })
    .jpeg({ quality: 78 })
    .toBuffer();
  const tiny = await sharp(thumb)
    .resize(16, 16, { fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  const placeholder = blurHash(new Uint8ClampedArray(tiny), 16, 16, 4, 3);
  return {
    full: () => full,
    thumb,
    facts: { bytes: full.length + thumb.length, width: info.width, height: info.height, placeholder },
  };
}
