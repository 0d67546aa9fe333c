import type { Sport } from '@fieldday/core';
import type { Listing, Omission } from './entries';
import { groundFor, sportsIn } from './sport-words';

export type Tags = Partial<Record<string, string>>;

interface Kind {
  name: string;
  /** Where the tags give none. */
  sport?: Sport;
  /** Named after its sport, if it has one: with this noun, or with the sport's own. */
  bySport?: string | true;
}

const PITCH: Kind = { name: 'Sports pitch', bySport: true };
const TRACK: Kind = { name: 'Track', bySport: 'track' };
const POOL: Kind = { name: 'Swimming pool', sport: 'swimming' };
const HALL: Kind = { name: 'Sports hall', bySport: 'hall' };

const KINDS: Partial<Record<string, Kind>> = {
  'leisure=pitch': PITCH,
  'leisure=track': TRACK,
  'leisure=swimming_pool': POOL,
  'leisure=water_park': POOL,
  'leisure=swimming_area': { name: 'Swimming area', sport: 'swimming' },
  'leisure=sports_hall': HALL,
  'leisure=sports_centre': { name: 'Sports centre', bySport: 'centre' },
  'leisure=stadium': { name: 'Stadium', bySport: 'stadium' },
  'leisure=fitness_centre': { name: 'Gym', sport: 'fitness' },
  'leisure=fitness_station': { name: 'Outdoor gym', sport: 'fitness' },
  'leisure=golf_course': { name: 'Golf course', sport: 'golf' },
  'leisure=ice_rink': { name: 'Ice rink', sport: 'skating' },
  'leisure=horse_riding': { name: 'Riding centre', sport: 'riding' },
  'amenity=swimming_pool': POOL,
  'amenity=dojo': { name: 'Dojo', sport: 'martial_arts' },
  'building=sports_hall': HALL,
};

/** With one of these, `sport` says what is sold, watched or travelled along. */
const NOT_A_GROUND = [
  'shop',
  'amenity',
  'office',
  'tourism',
  'highway',
  'waterway',
  'aerialway',
  'route',
  'piste:type',
  'golf',
];

/** Every key that is read, so that a parser can drop the rest. */
export const TAG_KEYS = [
  ...[
    'leisure',
    'building',
    'sport',
    'name',
    'name:en',
    'official_name',
    'access',
    'fee',
    'disused',
    'abandoned',
  ],
  ...NOT_A_GROUND,
];

const CLOSED_TO_PUBLIC = /^(private|no|military|residents|employees|students)$/;
const OPEN_TO_PUBLIC = /^(yes|public|permissive)$/;
const RACING = /^((motor|motocross|karting|rc_car|model_aerodrome|horse_racing|dog_racing)(; ?|$))+$/;

function kindOf(tags: Tags, isPoint: boolean): Kind | undefined {
  const kind =
    KINDS[`leisure=${tags.leisure}`] ??
    KINDS[`amenity=${tags.amenity}`] ??
    KINDS[`building=${tags.building}`];
  if (kind || !tags.sport || isPoint || NOT_A_GROUND.some((key) => tags[key])) return kind;
  // An outline with only a sport is a ground too. Such points are mostly signs, and the stations of a trail.
  const [sport] = sportsIn(tags.sport).sports;
  if (!sport || sport === 'other') return undefined;
  return sport === 'swimming' ? POOL : tags.building ? HALL : PITCH;
}

function reasonToLeaveOut(tags: Tags, kind: Kind, name: string, isPoint: boolean): string | undefined {
  if (CLOSED_TO_PUBLIC.test(tags.access ?? '')) return 'private';
  if (tags.disused === 'yes' || tags.abandoned === 'yes') return 'disused';
  if (RACING.test(tags.sport ?? '')) return 'for motor or animal racing';
  if (kind === TRACK && isPoint && !tags.sport) return 'markers on a track';
  const isPublic = OPEN_TO_PUBLIC.test(tags.access ?? '') || tags.fee === 'yes';
  // Most mapped pools are in gardens and hotels, and say nothing about access.
  if (kind === POOL && !isPublic && (!name || tags.tourism)) return 'pools not known to be public';
  return undefined;
}

export type Tagged = Omit<Listing, 'lat' | 'lng'>;

/** `osmId` is as in "way/42". Gives nothing for what has no bearing on sport. */
export function venueTagged(osmId: string, tags: Tags): Tagged | Omission | undefined {
  const isPoint = osmId.startsWith('node');
  const kind = kindOf(tags, isPoint);
  if (!kind) return undefined;
  const name = tags.name ?? tags['name:en'] ?? tags.official_name ?? '';
  const leftOut = reasonToLeaveOut(tags, kind, name, isPoint);
  if (leftOut) return { leftOut };
  const { sports, unknownSports } = sportsIn(tags.sport ?? '');
  const named = kind.bySport && groundFor(sports, kind.bySport === true ? undefined : kind.bySport);
  if (sports.length === 0 && kind.sport) sports.push(kind.sport);
  return { at: osmId, osmId, name, kind: named ?? kind.name, sports, unknownSports };
}
