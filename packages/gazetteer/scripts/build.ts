import { mkdirSync, writeFileSync } from 'node:fs';
import { buildBasemap } from './basemap';
import { readTowns } from './geonames';
import { packTowns } from './pack-towns';
import { allSpellings, likelySpellings } from './spellings';

const DIST = new URL('../dist/', import.meta.url);
const LARGER_TOWN = 15_000;

function write(name: string, content: string | Uint8Array): void {
  writeFileSync(new URL(name, DIST), content);
}

/** Bundlers and JavaScript engines get through one string much faster than through a huge literal. */
function asModule(data: unknown): string {
  return `export default JSON.parse(${JSON.stringify(JSON.stringify(data))});\n`;
}

const towns = readTowns();
const largerTowns = towns.filter((town) => town.population >= LARGER_TOWN || town.isCapital);

mkdirSync(DIST, { recursive: true });
write('all-towns.json', JSON.stringify(packTowns(towns, allSpellings)));
write('larger-towns.js', asModule(packTowns(largerTowns, likelySpellings)));
write('basemap.zip', buildBasemap(towns));
