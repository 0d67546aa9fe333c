import { SPORT_NAMES, type Sport, searchKey } from '@fieldday/core';
import { sportNamed } from '../../../platform/sport-names';

type Words = Partial<Record<Sport, string>>;

const pairsOf = (words: Words): [string, Sport][] =>
  Object.entries(words).flatMap(([sport, list]) =>
    list.split(', ').map((word): [string, Sport] => [word, sport as Sport]),
  );

/** OpenStreetMap's `sport` values that no other file calls so. */
const TAG_VALUES = new Map(
  pairsOf({
    football: 'five a side, 5 a side, seven a side',
    rugby: 'rugby union, rugby league, touch rugby',
    hockey: 'field hockey',
    padel: 'paddle tennis',
    basketball: 'streetball',
    baseball: 'softball',
    american_football: 'canadian football, flag football',
    table_tennis: 'ping pong',
    cycling: 'bmx, track cycling',
    strength: 'weightlifting, powerlifting, bodybuilding',
    fitness: 'exercise, calisthenics, gym',
    athletics: 'track and field, long jump, high jump, shot put',
    skiing: 'ski',
    skating: 'roller skating, speed skating, figure skating',
    martial_arts: 'judo, karate, taekwondo, aikido, jiu jitsu, wrestling, kickboxing, muay thai',
    dance: 'dancing',
    riding: 'equestrian',
    ultimate: 'ultimate frisbee',
    other: 'other',
  }),
);

const ANY_SPORT = /^(multi|multi ?sports?|various|yes)?$/;

/** The sports in a list such as "soccer;tennis". One that Fieldday doesn't have counts as Other. */
export function sportsIn(list: string): { sports: Sport[]; unknownSports: string[] } {
  const sports = new Set<Sport>();
  const unknownSports: string[] = [];
  for (const word of list.split(/[;,|/&\n]/).map(searchKey)) {
    if (ANY_SPORT.test(word)) continue;
    // A bare number is a code of the publisher's, not one of Strava's.
    const sport = TAG_VALUES.get(word) ?? (/^\d+$/.test(word) ? undefined : sportNamed(word));
    if (!sport) unknownSports.push(word.slice(0, 40));
    sports.add(sport ?? 'other');
  }
  return { sports: [...sports], unknownSports };
}

/** Only words that leave no doubt: Rugby is a town, and a football stadium in Texas is not for soccer. */
const NAME_WORDS = new Map(
  pairsOf({
    football: 'soccer, football club, football ground, football pitch, fc',
    table_tennis: 'table tennis',
    tennis: 'tennis',
    padel: 'padel',
    squash: 'squash',
    badminton: 'badminton',
    basketball: 'basketball',
    beach_volleyball: 'beach volleyball',
    volleyball: 'volleyball',
    swimming: 'swimming, baths, hallenbad, freibad, schwimmbad, piscine, piscina',
    rugby: 'rugby club, rugby football club, rfc',
    cricket: 'cricket',
    baseball: 'baseball, ballpark',
    golf: 'golf, golfclub, golfplatz, golfpark, golfbaan, golfklubb, golfklub',
    athletics: 'athletics, running track',
    climbing: 'climbing, bouldering',
    skiing: 'ski, skigebiet, skilift',
    skating: 'ice rink',
    skateboarding: 'skatepark, skate park',
    fitness: 'fitness',
  }),
);
const NAME_WORD = new RegExp(`\\b(${[...NAME_WORDS.keys()].join('|')})\\b`, 'g');

export const sportsInName = (name: string): Sport[] => [
  ...new Set(
    searchKey(name)
      .match(NAME_WORD)
      ?.flatMap((word) => NAME_WORDS.get(word) ?? []),
  ),
];

const GROUNDS = new Map(
  Object.entries<Sport[]>({
    court: [
      ...(['tennis', 'padel', 'basketball', 'volleyball', 'beach_volleyball', 'badminton'] as const),
      ...(['squash', 'pickleball', 'handball', 'netball', 'futsal'] as const),
    ],
    pitch: ['football', 'rugby', 'cricket', 'hockey', 'ultimate'],
    field: ['baseball', 'american_football'],
    track: ['athletics', 'running', 'cycling', 'mountain_biking'],
    rink: ['ice_hockey', 'skating'],
    pool: ['swimming'],
    table: ['table_tennis'],
    park: ['skateboarding'],
    wall: ['climbing'],
  }).flatMap(([noun, sports]) => sports.map((sport) => [sport, noun] as const)),
);

/** "Tennis court", where there is just one sport to name it after. */
export function groundFor([sport, ...others]: Sport[], noun?: string): string | undefined {
  if (!sport || sport === 'other' || others.length > 0) return undefined;
  return `${SPORT_NAMES[sport]} ${noun ?? GROUNDS.get(sport) ?? 'ground'}`;
}
