import { searchKey } from '@fieldday/core';
import { KEY_KIND, type KeyKind } from '../src/packed';
import type { SourceTown } from './geonames';

const MEGACITY = 5_000_000;
const LARGE_CITY = 100_000;
const AIRPORT_CODE = /^[A-Z]{2,4}$/;
/** GeoNames writes its mechanical transliterations ("mu ni hei") without a capital. */
const TRANSLITERATION = /^[a-z]/;
const LATIN = /^\p{Script=Latin}/u;
/** Later words such as "am", "de" and "on" tell no towns apart. */
const LATER_WORD = / (?=[^ ]{3})/g;
const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Writing systems whose ISO 15924 code is not a Unicode script. */
const MIXED_SCRIPTS: Record<string, string> = { Jpan: 'Hani', Hans: 'Hani', Hant: 'Hani', Kore: 'Hang' };
const scriptPatterns = new Map<string, RegExp>();

export function allSpellings({ otherNames, population }: SourceTown): string[] {
  return otherNames.filter(
    (name) => !TRANSLITERATION.test(name) && (population >= MEGACITY || !AIRPORT_CODE.test(name)),
  );
}

/**
 * The few that the app has room for. The data does not say which language a spelling is in, so this
 * keeps a large city's own script, and Latin spellings where English names tend to differ from local ones.
 */
export function likelySpellings(town: SourceTown): string[] {
  if (town.population < LARGE_CITY && !town.isCapital) return [];
  const hasExonyms = town.isCapital || town.population >= MEGACITY || town.timeZone.startsWith('Europe/');
  const localScript = scriptOf(town.countryCode);
  return allSpellings(town).filter((name) => (LATIN.test(name) ? hasExonyms : localScript.test(name)));
}

function scriptOf(countryCode: string): RegExp {
  let pattern = scriptPatterns.get(countryCode);
  if (!pattern) {
    const script = new Intl.Locale(`und-${countryCode}`).maximize().script ?? 'Latn';
    pattern = new RegExp(`^\\p{Script=${MIXED_SCRIPTS[script] ?? script}}`, 'u');
    scriptPatterns.set(countryCode, pattern);
  }
  return pattern;
}

/** Every key under which a town is found, each of the best kind that gives it. */
export function keysOf(name: string, spellings: string[]): Map<string, KeyKind> {
  const keys = new Map<string, KeyKind>();
  const add = (key: string, kind: KeyKind): void => {
    if (key && !keys.has(key)) keys.set(key, kind);
  };
  const ownKey = searchKey(name);
  add(ownKey, KEY_KIND.name);
  add(searchKey(name.toLowerCase().replace(/[äöü]/g, (letter) => UMLAUTS[letter] ?? letter)), KEY_KIND.name);
  add(ownKey.replace(/^saint /, 'st '), KEY_KIND.name);
  add(ownKey.replace(/^st /, 'saint '), KEY_KIND.name);
  for (const { index } of ownKey.matchAll(LATER_WORD)) add(ownKey.slice(index + 1), KEY_KIND.laterWord);
  for (const spelling of spellings) add(searchKey(spelling), KEY_KIND.otherSpelling);
  return keys;
}
