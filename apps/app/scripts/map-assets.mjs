// Puts the files that the web map fetches at run time into public/, which Expo copies into its export.
import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { unzipSync } from 'fflate';

const target = new URL('../public/vendor/map/', import.meta.url);
const worker = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
const basemap = new URL(import.meta.resolve('@fieldday/gazetteer/data/basemap.zip'));

rmSync(target, { recursive: true, force: true });
mkdirSync(target, { recursive: true });
copyFileSync(worker, new URL('maplibre-gl-worker.mjs', target));
for (const [name, tile] of Object.entries(unzipSync(readFileSync(basemap)))) {
  writeFileSync(new URL(name, target), tile);
}
