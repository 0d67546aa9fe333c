import { type LatLng, type Place, searchKey } from '@fieldday/core';
import { mergePlaces, rankVenue } from '@fieldday/gazetteer';
import type { Ctx } from '../../platform/context';
import { searchClubs } from '../clubs';
import { searchPlaces, townAt } from '../places';

export async function searchPlacesAndClubs(
  ctx: Ctx,
  viewerId: string,
  q: string,
  near: LatLng | undefined,
  limit: number,
): Promise<Place[]> {
  if (searchKey(q) === '') return [];
  const [places, clubs] = await Promise.all([
    searchPlaces(ctx, q, near, limit),
    searchClubs(ctx, viewerId, q, near),
  ]);
  const grounds = clubs.map(
    (club): Place => ({
      ...club,
      ...townAt(club),
      kind: 'club',
      region: '',
      lon: club.lng,
      rank: rankVenue(q, club, near),
    }),
  );
  return mergePlaces([places, grounds], limit);
}
