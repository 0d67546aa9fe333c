import { z } from 'zod';
import { id, token } from './fields';
import { route } from './route';

export const MAX_MEGABYTES = { image: 30, video: 100 };
export const MAX_VIDEO_SEC = 60;
export const IMAGE_LONG_EDGE = 2048;

export const mediaKey = z
  .string()
  .max(80)
  .regex(/^media\/[0-9a-f-]{36}\/[0-9a-f-]{36}$/, 'This is not a media key.');

const mediaType = z.enum(['image', 'video']);

export const mediaRef = z.object({
  key: z.string(),
  type: mediaType,
  width: z.int(),
  height: z.int(),
  durationSec: z.int().nullable(),
  url: z.string(),
  /** Images only: a small copy, and a BlurHash to show until it loads. */
  thumbUrl: z.string().nullable(),
  placeholder: z.string().nullable(),
});

export type MediaType = z.output<typeof mediaType>;
export type MediaRef = z.output<typeof mediaRef>;

const file = z.object({ userId: id, fileId: id });
const signed = { expires: z.int(), signature: token };

export const media = {
  startUpload: route({
    method: 'POST',
    path: '/media/uploads',
    summary: 'Get a key and a signed address to upload a file to',
    access: 'account',
    body: z.object({ type: mediaType }),
    reply: z.object({ key: z.string(), uploadUrl: z.string() }),
    secret: true,
  }),
  upload: route({
    method: 'PUT',
    path: '/media/:userId/:fileId',
    summary: "Send a file's bytes to its signed address",
    access: 'public',
    params: file,
    query: z.object(signed),
    body: 'bytes',
    reply: mediaRef,
    secret: true,
  }),
  download: route({
    method: 'GET',
    path: '/media/:userId/:fileId',
    summary: 'Read a file at the address that another reply gave; a video is MP4, and ranges work',
    access: 'public',
    params: file,
    query: z
      .object({ ...signed, for: token })
      .partial()
      .extend({ size: z.enum(['full', 'thumb']).default('full') }),
    reply: 'image/jpeg',
  }),
};
