import { createHash } from 'node:crypto';
import { OSM_CREDIT, placeName, roundTo, type Sport, searchKey } from '@fieldday/core';
import { SetupError } from '../../../platform/config';
import { townAt } from '../towns';
import type { Entry, Listing, Progress, Refusal } from './entries';
import { Namesakes } from './namesakes';
import { faultIn } from './positions';
import { sportsInName } from './sport-words';
import type { ImportedVenue } from './store';

/** Six courts side by side, or one row for each sport of a site, are one place to play. */
const SAME_SITE_M = 100;
const MAX_CREDIT_LENGTH = 500;

export interface Choices {
  source: string;
  credit?: string | undefined;
  /** For venues whose file gives none. */
  sports?: Sport[] | undefined;
  /** Keeps only the rows with this in their source column. */
  only?: string | undefined;
}

export interface Prepared {
  venues: ImportedVenue[];
  refusals: Refusal[];
  merged: number;
  /** Counts, by reason and by word. */
  leftOut: Map<string, number>;
  unknownSports: Map<string, number>;
}

const hashOf = (...parts: unknown[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);

function creditOf({ credit, osmId, origin = '' }: Listing, choices: Choices): string {
  const given = (credit || choices.credit || '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const fromOsm = osmId !== undefined || /\bosm\b|open ?street ?map/i.test(origin.replaceAll('_', ' '));
  if (!fromOsm || /OpenStreetMap contributors/i.test(given)) return given;
  return [given, OSM_CREDIT].filter(Boolean).join('; ');
}

/** The venue, or a sentence on why there is none. */
function venueOf(listing: Listing, choices: Choices): ImportedVenue | string {
  const fault = faultIn(listing);
  if (fault) return fault;
  if (!listing.name && !listing.kind) return 'It has neither a name nor a sport.';
  const [lat, lng] = [roundTo(listing.lat, 6), roundTo(listing.lng, 6)];
  const town = listing.city && listing.country ? undefined : townAt({ lat, lng });
  const texts = {
    name: '',
    city: listing.city || town?.city || '',
    country: listing.country || town?.country || '',
  };
  texts.name = listing.name || [listing.kind, texts.city].filter(Boolean).join(', ');
  for (const field of ['name', 'city', 'country'] as const) {
    if (!texts[field]) continue;
    const { data, error } = placeName.safeParse(texts[field].normalize());
    if (error) return `Its ${field} can't be used. ${error.issues[0]?.message}`;
    texts[field] = data;
  }
  const key = searchKey(texts.name);
  if (!key) return `The name ${JSON.stringify(texts.name)} has no letters or digits.`;

  const credit = creditOf(listing, choices);
  if (!credit) {
    throw new SetupError(
      `${listing.at} has no credit${listing.origin ? ` for its source ${JSON.stringify(listing.origin)}` : ''}. Say whom to name beside these venues, as in --credit "© Town council, CC BY 4.0".`,
    );
  }
  if (credit.length > MAX_CREDIT_LENGTH) return `Its credit has more than ${MAX_CREDIT_LENGTH} characters.`;
  const id = listing.osmId
    ? `osm:${listing.osmId.replace('/', '-')}`
    : `import:${listing.ownId ? hashOf(choices.source, listing.ownId) : hashOf(key, lat, lng)}`;
  const sports = listing.sports.length > 0 ? listing.sports : (choices.sports ?? sportsInName(listing.name));
  return { id, ...texts, searchKey: key, lat, lng, sports, credit };
}

function chosen(entries: Entry[], only: string | undefined): Entry[] {
  if (only === undefined) return entries;
  const matching = entries.filter(({ origin }) => origin?.toLowerCase() === only.toLowerCase());
  if (matching.length > 0) return matching;
  const origins = [...new Set(entries.flatMap(({ origin }) => origin || []))].slice(0, 20);
  throw new SetupError(
    `No row has the source “${only}”. The file has: ${origins.join(', ') || 'no source column'}.`,
  );
}

function tally(counts: Map<string, number>, word: string): void {
  counts.set(word, (counts.get(word) ?? 0) + 1);
}

/** Checks every entry, gives it a name, a town, a credit and an id, and merges those of one site. */
export function prepareVenues(all: Entry[], choices: Choices, progress: Progress): Prepared {
  const entries = chosen(all, choices.only);
  const prepared: Prepared = {
    venues: [],
    refusals: [],
    merged: 0,
    leftOut: new Map(),
    unknownSports: new Map(),
  };
  const sites = new Namesakes<ImportedVenue>();
  const firstUse = new Map<string, string>();

  function take(listing: Listing): string | undefined {
    const venue = venueOf(listing, choices);
    if (typeof venue === 'string') return venue;
    for (const word of listing.unknownSports ?? []) tally(prepared.unknownSports, word);
    const [site] = sites.within(SAME_SITE_M, venue);
    if (site) {
      site.sports = [...new Set([...site.sports, ...venue.sports])];
      if (!site.credit.includes(venue.credit)) site.credit += `; ${venue.credit}`;
      prepared.merged++;
      return undefined;
    }
    if (firstUse.has(venue.id)) return `${firstUse.get(venue.id)} has the same id, for another venue.`;
    firstUse.set(venue.id, listing.at);
    sites.add(venue);
    prepared.venues.push(venue);
    return undefined;
  }

  for (const [index, entry] of entries.entries()) {
    progress('Checking', index + 1, entries.length);
    if ('leftOut' in entry) {
      tally(prepared.leftOut, entry.leftOut);
      continue;
    }
    const refused = 'refused' in entry ? entry.refused : take(entry);
    if (refused) prepared.refusals.push({ at: entry.at, refused });
  }
  return prepared;
}
