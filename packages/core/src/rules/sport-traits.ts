import type { Sport } from './sports';

/** Sports of one family are easily taken for each other, as when a watch calls a hike a run. */
export type SportFamily = 'foot' | 'wheels' | 'swim' | 'boat' | 'glide' | 'field' | 'still';

export interface SportTraits {
  family: SportFamily;
  /** How progress over ground is told. Without one, the sport has no distance. */
  tempo?: 'pace' | 'speed' | 'swim' | 'row';
  /** Slower than this is standing still, and faster than `topSpeed` is a GPS error. Metres a second. */
  movingSpeed: number;
  topSpeed: number;
  hasAscent?: true;
  hasSteps?: true;
}

const RUN: SportTraits = {
  family: 'foot',
  tempo: 'pace',
  movingSpeed: 0.7,
  topSpeed: 12,
  hasAscent: true,
  hasSteps: true,
};
const WALK: SportTraits = { ...RUN, movingSpeed: 0.25 };
const RIDE: SportTraits = { family: 'wheels', tempo: 'speed', movingSpeed: 1, topSpeed: 35, hasAscent: true };
const BOAT: SportTraits = { family: 'boat', tempo: 'speed', movingSpeed: 0.4, topSpeed: 25 };
const GLIDE: SportTraits = {
  family: 'glide',
  tempo: 'speed',
  movingSpeed: 0.7,
  topSpeed: 40,
  hasAscent: true,
};
const FIELD: SportTraits = {
  family: 'field',
  tempo: 'speed',
  movingSpeed: 0.3,
  topSpeed: 12,
  hasSteps: true,
};
const ANY: SportTraits = { ...GLIDE, family: 'field', movingSpeed: 0.3 };
const STILL: SportTraits = { family: 'still', movingSpeed: 0, topSpeed: 12 };

const TRAITS: Partial<Record<Sport, SportTraits>> = {
  running: RUN,
  trail_running: { ...RUN, movingSpeed: 0.4 },
  athletics: RUN,
  walking: WALK,
  hiking: WALK,
  cycling: RIDE,
  mountain_biking: { ...RIDE, movingSpeed: 0.6 },
  swimming: { family: 'swim', tempo: 'swim', movingSpeed: 0.15, topSpeed: 6 },
  rowing: { ...BOAT, tempo: 'row' },
  kayaking: BOAT,
  sailing: BOAT,
  surfing: BOAT,
  skiing: GLIDE,
  cross_country_skiing: GLIDE,
  snowboarding: GLIDE,
  skating: GLIDE,
  skateboarding: GLIDE,
  riding: GLIDE,
  football: FIELD,
  rugby: FIELD,
  hockey: FIELD,
  american_football: FIELD,
  ultimate: FIELD,
  golf: FIELD,
  climbing: { ...STILL, hasAscent: true },
  triathlon: ANY,
  other: ANY,
};

export const traitsOf = (sport: Sport): SportTraits => TRAITS[sport] ?? STILL;
