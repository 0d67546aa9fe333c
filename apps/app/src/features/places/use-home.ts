import type { LatLng } from '@fieldday/core';
import { useMe } from '@/data/account';
import { useMyLocation } from '@/data/my-location';

/** Where the device is, or else the home city. */
export function useHome(): LatLng {
  const location = useMyLocation((state) => state.location);
  const profile = useMe().data?.profile;
  return location ?? { lat: profile?.homeLat ?? 0, lng: profile?.homeLng ?? 0 };
}
