import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createGazetteer, type Gazetteer } from './gazetteer';

let gazetteer: Gazetteer | undefined;

/** Every town. Read once per process. */
export function loadGazetteer(): Gazetteer {
  // Found by package name, because a bundler moves this module away from its data.
  const file = createRequire(import.meta.url).resolve('@fieldday/gazetteer/data/all-towns');
  gazetteer ??= createGazetteer(JSON.parse(readFileSync(file, 'utf8')));
  return gazetteer;
}
