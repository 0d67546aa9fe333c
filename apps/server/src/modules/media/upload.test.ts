import { contract, DAY_MS, HOUR_MS, MAX_IMAGE_BYTES } from '@fieldday/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { blank, upload, uploadPhoto } from '../../../test/photos';
import { profileOf, setUpWorld } from '../../../test/world';
import { sweepUploads } from './lifetime';

const world = setUpWorld();
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

test('a photo is turned upright, resized to 2048 px and stripped of its location', async () => {
  const ada = await world.account('Ada');
  const photo = await blank(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 12/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const { key, reply } = await upload(ada, photo, { 'content-type': 'image/jpeg' });
  expect(key).toMatch(new RegExp(`^media/${ada.id}/[0-9a-f-]{36}$`));
  expect(reply).toMatchObject({ key, type: 'image', width: 1536, height: 2048 });
  const stored = await sharp(await download(reply.url)).metadata();
  expect([stored.width, stored.height, stored.exif, stored.xmp]).toEqual([1536, 2048, undefined, undefined]);
});

test.each(['png', 'webp', 'gif', 'avif'])(
  'a %s is judged by its bytes, whatever it is labelled',
  async (format) => {
    const { reply } = await upload(await world.account('Ada'), await blank(40, 30)[format]().toBuffer(), {
      'content-type': 'application/json',
    });
    expect(reply).toMatchObject({ width: 40, height: 30 });
  },
);

test.each([
  ['text', 'hello'],
  ['nothing', ''],
  [
    'a drawing with script',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>1</script></svg>',
  ],
])('%s is refused as not a photo', async (_name, bytes) => {
  const { status, reply } = await upload(await world.account('Ada'), bytes, { 'content-type': 'image/png' });
  expect([status, reply.error.code]).toEqual([400, 'unreadable_image']);
});

test('too many bytes or pixels are refused', async () => {
  const ada = await world.account('Ada');
  expect((await upload(ada, Buffer.alloc(MAX_IMAGE_BYTES + 1))).status).toBe(413);
  const vast = await blank(11_000, 11_000).png({ compressionLevel: 1 }).toBuffer();
  expect((await upload(ada, vast)).reply.error.message).toContain('megapixels');
});

test('sending to the same address again keeps the first file', async () => {
  const first = await uploadPhoto(await world.account('Ada'));
  const again = await fetch(first.uploadUrl, { method: 'PUT', body: await blank(9, 9).png().toBuffer() });
  expect(await again.json()).toEqual(first.reply);
  expect((await sharp(await download(first.reply.url)).metadata()).width).toBe(64);
});

test('an address works only as it was signed, for its own purpose, until it expires', async () => {
  const { uploadUrl, reply } = await uploadPhoto(await world.account('Ada'));
  const other = await uploadPhoto(await world.account('Ben'));
  const put = (url) => fetch(url, { method: 'PUT', body: 'x' });

  expect((await fetch(uploadUrl)).status).toBe(403);
  expect((await put(reply.url)).status).toBe(403);
  expect((await fetch(reply.url.replace(reply.key, other.key))).status).toBe(403);
  world.advance(HOUR_MS + 1);
  expect((await put(uploadUrl)).status).toBe(403);
  expect((await fetch(reply.url)).status).toBe(200);
  world.advance(2 * DAY_MS);
  expect((await fetch(reply.url)).status).toBe(403);
});

test('an upload that nothing uses is swept after a week', async () => {
  const ada = await world.member('Ada');
  const [used, unused] = [await uploadPhoto(ada), await uploadPhoto(ada)];
  await ada.call(contract.people.saveProfile, { body: { ...profileOf('Ada'), avatarKey: used.key } });
  const left = async (days) => {
    await sweepUploads.run({ ...world.server.context(), now: new Date(world.now.getTime() + days * DAY_MS) });
    await world.jobsDone();
    return [(await fetch(used.reply.url)).status, (await fetch(unused.reply.url)).status];
  };
  expect(await left(6)).toEqual([200, 200]);
  expect(await left(8)).toEqual([200, 404]);
});
