import { searchKey, type Venue } from '@fieldday/core';
import { AFRICA } from './africa';
import { AMERICAS } from './americas';
import { ASIA } from './asia';
import { BERLIN } from './berlin';
import { EUROPE } from './europe';
import { OCEANIA } from './oceania';

/**
 * Model-written: the names, positions and sports come from a language model's memory, not from a survey.
 * A test checks only that each lies near its town. An id is made of name and town, and events store it.
 */
export const STARTER_VENUES: Venue[] = [BERLIN, EUROPE, AMERICAS, AFRICA, ASIA, OCEANIA]
  .flatMap((list) => Object.entries(list))
  .flatMap(([country, rows]) =>
    rows.map(([name, city, lat, lng, ...sports]) => ({
      id: `venue:${searchKey(`${name} ${city}`).replaceAll(' ', '-')}`,
      name,
      city,
      country,
      lat,
      lng,
      sports,
    })),
  );
