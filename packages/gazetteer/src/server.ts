import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createGazetteer, type Gazetteer } from './gazetteer';

let gazetteer: Gazetteer | undefined;

/** Every town. Read once per process. */
export function loadGazetteer(): Gazetteer {
  // A bundler moves this module away from its data, so the bundling package maps this name too.
  const file = createRequire(import.meta.url).resolve('#all-towns');
  gazetteer ??= createGazetteer(JSON.parse(readFileSync(file, 'utf8')));
  return gazetteer;
}
