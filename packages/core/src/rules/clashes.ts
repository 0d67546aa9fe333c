import { distanceM, type LatLng } from './geo';
import { searchKey } from './text';

export interface Booking extends LatLng {
  startsAt: Date | string;
  endsAt: Date | string;
  placeName: string;
  /** Null when the whole club is invited. */
  teamId: string | null;
  coachId: string | null;
}

export type Clash = 'team' | 'coach' | 'place';

/** Two pitches of one ground are told apart by their names. */
const SAME_PLACE_M = 150;

/** What two of a club's sessions both need at the same time. One may start as the other ends. */
export function clashesBetween(a: Booking, b: Booking): Clash[] {
  if (new Date(a.startsAt) >= new Date(b.endsAt) || new Date(b.startsAt) >= new Date(a.endsAt)) return [];
  const shared: Record<Clash, boolean> = {
    team: a.teamId === b.teamId || a.teamId === null || b.teamId === null,
    coach: a.coachId !== null && a.coachId === b.coachId,
    place: searchKey(a.placeName) === searchKey(b.placeName) && distanceM(a, b) <= SAME_PLACE_M,
  };
  return (Object.keys(shared) as Clash[]).filter((clash) => shared[clash]);
}
