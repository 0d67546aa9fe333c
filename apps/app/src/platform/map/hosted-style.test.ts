import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { isStyleServed, styleUrlFor } from './hosted-style';

const BERLIN = { lat: 52.52, lng: 13.405 };
const STYLE = { sources: { streets: { type: 'vector', url: '/planet' } } };
const TILE_SET = { tiles: ['/tiles/{z}/{x}/{y}.pbf'], minzoom: 5 };

async function isServedWith(files: Record<string, unknown>): Promise<boolean> {
  const server = createServer(({ url = '' }, response) => {
    response.writeHead(url in files ? 200 : 404).end(JSON.stringify(files[url]));
  }).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return isStyleServed(`http://127.0.0.1:${server.address().port}/style`, BERLIN);
}

test('a style counts as served when the tile under the map is there', async () => {
  expect(await isServedWith({ '/style': STYLE, '/planet': TILE_SET, '/tiles/5/17/10.pbf': '' })).toBe(true);
});

test.each([
  ['it is missing', {}],
  ['something else answers in its place', { '/style': 'Sign in to the Wi-Fi' }],
  ['its tile set is missing', { '/style': STYLE }],
  ['its tiles are missing', { '/style': STYLE, '/planet': TILE_SET }],
])('a style is given up when %s', async (_, files) => {
  expect(await isServedWith(files)).toBe(false);
});

test("in the dark, only OpenFreeMap's light style is exchanged", () => {
  const styles = 'https://tiles.openfreemap.org/styles';
  expect(styleUrlFor(`${styles}/positron`, 'dark')).toBe(`${styles}/dark`);
  expect(styleUrlFor(`${styles}/positron`, 'light')).toBe(`${styles}/positron`);
  expect(styleUrlFor(`${styles}/positron-blue`, 'dark')).toBe(`${styles}/positron-blue`);
});
