import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { afterAll, expect, test } from 'vitest';
import { upload, uploadPhoto } from '../../../test/photos';
import { setUpWorld } from '../../../test/world';

const video = readFileSync(new URL('../../../test/files/short.mp4', import.meta.url));

/** Stands in for clamd: puts the chunks together, and gives the answer that it was told to. */
const scanner = { answer: '', scanned: undefined };
const clamd = createServer((socket) => {
  let received = Buffer.alloc(0);
  socket.on('data', (data) => {
    received = Buffer.concat([received, data]);
    const chunks = [];
    for (let at = 'zINSTREAM\0'.length; at + 4 <= received.length; at += 4 + chunks.at(-1).length) {
      const length = received.readUInt32BE(at);
      if (length === 0) {
        scanner.scanned = Buffer.concat(chunks);
        return socket.end(`${scanner.answer}\0`);
      }
      chunks.push(received.subarray(at + 4, at + 4 + length));
    }
  });
});
afterAll(() => clamd.close());

const world = setUpWorld(async () => {
  await once(clamd.listen(0, '127.0.0.1'), 'listening');
  return { env: { CLAMD_ADDRESS: `127.0.0.1:${clamd.address().port}` } };
});

async function uploadWhen(answer) {
  scanner.answer = answer;
  const { status, reply } = await upload(await world.account('Ada'), video, {}, 'video');
  return [status, reply.error?.code];
}

test('a video is scanned whole, and taken when it is clean', async () => {
  expect(await uploadWhen('stream: OK')).toEqual([200, undefined]);
  expect(scanner.scanned.equals(video)).toBe(true);
});

test('what the scanner finds is refused and logged', async () => {
  expect(await uploadWhen('stream: Example.Worm FOUND')).toEqual([400, 'malware']);
  expect(world.server.logs.join()).toContain('Example.Worm');
});

test.each(['INSTREAM size limit exceeded. ERROR', ''])(
  'without a verdict (%j) no video is taken, and photos still are',
  async (answer) => {
    expect(await uploadWhen(answer)).toEqual([503, 'scan_failed']);
    expect(world.server.logs.splice(0).join()).toContain('virus scan failed');
    expect((await uploadPhoto(await world.account('Ben'))).status).toBe(200);
  },
);
