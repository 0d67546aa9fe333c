import sharp from 'sharp';

/** Real image files of different formats and shapes, as a file chooser hands them over. */
export function photos() {
  const kinds = [
    ['jpeg', 3000, 2000],
    ['png', 600, 900],
    ['webp', 800, 800],
  ];
  return Promise.all(
    kinds.map(async ([format, width, height]) => ({
      name: `photo.${format}`,
      mimeType: `image/${format}`,
      buffer: await sharp({ create: { width, height, channels: 3, background: '#2a6' } })
        [format]()
        .toBuffer(),
    })),
  );
}
