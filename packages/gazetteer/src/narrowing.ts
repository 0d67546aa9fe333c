import { searchKey } from '@fieldday/core';

/** A query read as a name and then where it lies, such as "paris" and "texas". */
export interface Narrowing {
  name: string;
  where: string;
}

/** Every way to read a search key so: people leave out the comma as often as not. */
export function narrowings(query: string): Narrowing[] {
  return [...query.matchAll(/ /g)].map(({ index }) => ({
    name: query.slice(0, index),
    where: query.slice(index + 1),
  }));
}

/** The keys that may follow a name: its country, or the nearer place and then its country. */
export function whereKeys(nearer: string[], countries: string[]): string[] {
  const both = nearer.flatMap((place) => countries.map((country) => `${place} ${country}`));
  return [...countries, ...both].map(searchKey);
}

export function liesIn(keys: string[], where: string): boolean {
  return keys.some((key) => key.startsWith(where));
}
