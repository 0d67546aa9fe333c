// Writes a Brotli and a gzip copy beside each text file of the web export, for the server to send as they are.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const dist = new URL('../dist/', import.meta.url);
const files = readdirSync(dist, { recursive: true }).filter((name) => /\.(m?js|css|json|ttf)$/.test(name));

await Promise.all(
  files.map(async (name) => {
    const bytes = readFileSync(new URL(name, dist));
    const brotli = await promisify(brotliCompress)(bytes, {
      // The slowest setting only for what the first screen waits for.
      params: { [constants.BROTLI_PARAM_QUALITY]: /index-\w+\.js$/.test(name) ? 11 : 10 },
    });
    writeFileSync(new URL(`${name}.br`, dist), brotli);
    writeFileSync(new URL(`${name}.gz`, dist), await promisify(gzip)(bytes, { level: 9 }));
  }),
);
