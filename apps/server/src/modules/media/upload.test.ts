import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { contract, DAY_MS, HOUR_MS, MAX_MEGABYTES } from '@fieldday/core';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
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
  expect((await upload(ada, Buffer.alloc(MAX_MEGABYTES.image * 1024 * 1024 + 1))).status).toBe(413);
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

  expect((await fetch(`${uploadUrl}&for=anyone`)).status).toBe(403);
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

const sample = (name) => readFileSync(new URL(`../../../test/files/${name}`, import.meta.url));

test("an iPhone's HEIC becomes a JPEG with a thumbnail and a placeholder", async () => {
  const { reply } = await upload(await world.account('Ada'), sample('halves.heic'));
  expect(reply).toMatchObject({ width: 96, height: 64, placeholder: expect.stringMatching(/^.{28}$/) });
  const [red, , blue] = await sharp(await download(reply.thumbUrl))
    .raw()
    .toBuffer();
  expect([red > 200, blue < 60]).toEqual([true, true]);
});

test('a video keeps its rotation, loses its location, and is served in ranges', async () => {
  expect(sample('located.mov').includes('+52.5200')).toBe(true);
  const { reply } = await upload(await world.account('Ada'), sample('located.mov'), {}, 'video');
  expect(reply).toMatchObject({ type: 'video', width: 64, height: 96, durationSec: 2, thumbUrl: null });
  const whole = await download(reply.url);
  expect([whole.includes('52.52'), whole.includes('avc1'), whole.includes('mp4a')]).toEqual([
    false,
    true,
    true,
  ]);

  const part = (range) => fetch(reply.url, { headers: { range } });
  const start = await part('bytes=0-1');
  expect([start.status, start.headers.get('content-range'), start.headers.get('content-type')]).toEqual([
    206,
    `bytes 0-1/${whole.length}`,
    'video/mp4',
  ]);
  expect(Buffer.from(await (await part('bytes=-10')).arrayBuffer())).toEqual(whole.subarray(-10));
  expect((await part(`bytes=${whole.length}-`)).status).toBe(416);
});

test("a playlist that names a file on the server's machine is no video", async () => {
  const path = fileURLToPath(new URL('../../../test/files/short.mp4', import.meta.url));
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${path}\n#EXT-X-ENDLIST\n`;
  const { status, reply } = await upload(await world.account('Ada'), playlist, {}, 'video');
  expect([status, reply.error?.code]).toEqual([400, 'unreadable_video']);
});

test('a video that is too long, too large, cut short or no video is refused by its reason', async () => {
  const ada = await world.account('Ada');
  const reason = async (bytes, type = 'video') => (await upload(ada, bytes, {}, type)).reply.error.code;
  expect(await reason(sample('too-long.mp4'))).toBe('video_too_long');
  expect(await reason(Buffer.alloc(MAX_MEGABYTES.video * 1024 * 1024 + 1))).toBe('too_large');
  expect(await reason(sample('located.mov').subarray(0, 2000))).toBe('unreadable_video');
  expect(await reason(await blank(9, 9).png().toBuffer())).toBe('unreadable_video');
  expect(await reason(sample('clip.webm'), 'image')).toBe('unreadable_image');
  expect(await reason(sample('halves.heic').subarray(0, -40), 'image')).toBe('unreadable_image');
});

test('a full disk is named to the sender and the operator, and uses up no attempts', async () => {
  const ada = await world.account('Ada');
  const put = vi.spyOn(world.server.context().storage, 'put');
  onTestFinished(() => put.mockRestore());
  put.mockRejectedValue(Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }));
  const body = await blank(64, 48).jpeg().toBuffer();
  const { uploadUrl, status, reply } = await upload(ada, body);
  expect([status, reply.error.code]).toEqual([507, 'storage_full']);
  for (let n = 0; n < 10; n++) expect((await fetch(uploadUrl, { method: 'PUT', body })).status).toBe(507);
  expect(world.server.logs.splice(0).join()).toContain('ENOSPC');

  put.mockRestore();
  expect((await fetch(uploadUrl, { method: 'PUT', body })).status).toBe(200);
});
