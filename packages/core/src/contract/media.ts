import { z } from 'zod';
import { id, token } from './fields';
import { route } from './route';

export const MAX_IMAGE_BYTES = 30 * 1024 * 1024;
export const IMAGE_LONG_EDGE = 2048;

export const mediaKey = z
  .string()
  .max(80)
  .regex(/^media\/[0-9a-f-]{36}\/[0-9a-f-]{36}$/, 'This is not a media key.');

const mediaType = z.enum(['image']);

const mediaRef = z.object({
  key: z.string(),
  type: mediaType,
  width: z.int(),
  height: z.int(),
  url: z.string(),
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
    summary: 'Read a file at the signed address that another reply gave',
    access: 'public',
    params: file,
    query: z.object({ ...signed, size: z.enum(['full', 'thumb']).default('full') }),
    reply: 'image/jpeg',
  }),
};
