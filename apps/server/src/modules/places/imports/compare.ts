import { SAME_VENUE_M } from '../venues';
import { Namesakes } from './namesakes';
import type { ImportedVenue } from './store';

export interface Difference {
  fresh: ImportedVenue[];
  /** With the ids that they are stored under. */
  changed: ImportedVenue[];
  unchanged: number;
  /** The ids of stored venues that the file no longer has. */
  missing: string[];
}

const spotOf = ({ lat, lng }: ImportedVenue): string => `${lat} ${lng}`;

const contentOf = (venue: ImportedVenue): string =>
  JSON.stringify([venue.name, venue.city, venue.country, spotOf(venue), venue.sports, venue.credit]);

/** A venue is known again by its id, else by its name close by (it moved), else by its spot (it was renamed). */
export function compare(stored: ImportedVenue[], venues: ImportedVenue[]): Difference {
  const unclaimed = new Map(stored.map((venue) => [venue.id, venue]));
  const changed: ImportedVenue[] = [];
  let unchanged = 0;

  /** Gives those that found no earlier self. */
  const claim = (
    rest: ImportedVenue[],
    find: (venue: ImportedVenue) => ImportedVenue | undefined,
  ): ImportedVenue[] =>
    rest.filter((venue) => {
      const earlier = find(venue);
      if (!earlier || !unclaimed.delete(earlier.id)) return true;
      if (contentOf(earlier) === contentOf(venue)) unchanged++;
      else changed.push({ ...venue, id: earlier.id });
      return false;
    });

  let fresh = claim(venues, ({ id }) => unclaimed.get(id));

  const namesakes = new Namesakes<ImportedVenue>();
  for (const venue of unclaimed.values()) namesakes.add(venue);
  fresh = claim(fresh, (venue) => namesakes.within(SAME_VENUE_M, venue).find(({ id }) => unclaimed.has(id)));

  const bySpot = new Map([...unclaimed.values()].map((venue) => [spotOf(venue), venue]));
  fresh = claim(fresh, (venue) => bySpot.get(spotOf(venue)));

  return { fresh, changed, unchanged, missing: [...unclaimed.keys()] };
}
