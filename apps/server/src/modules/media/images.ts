import { ApiError, IMAGE_LONG_EDGE } from '@fieldday/core';
import sharp from 'sharp';

export interface PreparedImage {
  full: Buffer;
  thumb: Buffer;
  width: number;
  height: number;
}

const THUMB_EDGE = 320;
const MAX_MEGAPIXELS = 110;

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
    "This file isn't a photo that we can read. Use JPEG, PNG, WebP, AVIF or GIF.",
  );
}

/** Upright, at most 2048 px, and re-encoded without any of the original's tags, its location among them. */
export async function prepareImage(path: string): Promise<PreparedImage> {
  const { width, height } = await sharp(path, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(413, 'too_large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const { data: full, info } = await sharp(path, { failOn: 'error' })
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
  return { full, thumb, width: info.width, height: info.height };
}
