import type { LatLng } from '@fieldday/core';
import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { useMe } from '@/data/account';
import { locateMe } from '@/data/my-location';
import { useHandOver } from '@/features/events';
import type { MapHandle } from '@/platform/map';
import { useWide } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { NO_FILTERS } from './filters';
import type { Reach } from './queries';
import type { Exploring } from './use-exploring';

export interface Camera {
  ref: RefObject<MapHandle | null>;
  townZoom: number;
  showAround(point: LatLng): void;
  changeReach(reach: Reach): void;
  findMe(): void;
}

/** Everything that moves the map other than a finger. */
export function useCamera(exploring: Exploring): Camera {
  const ref = useRef<MapHandle>(null);
  const wide = useWide();
  const townZoom = wide ? 11 : 10.3;
  const profile = useMe().data?.profile;

  function showAround(point: LatLng): void {
    exploring.setReach('local');
    exploring.setSpot(undefined);
    ref.current?.moveTo(point, townZoom);
  }

  // The map opens on the home city at once, and moves to the device's position if that is allowed.
  const startHere = useEffectEvent((location: LatLng | undefined) => location && showAround(location));
  useEffect(() => void locateMe({ ask: false }).then(startHere), []);

  // An event that was just saved must be in view on return, whatever the filters were.
  const saved = useHandOver((state) => state.saved);
  const visible = useIsFocused();
  const showSaved = useEffectEvent((point: LatLng) => {
    useHandOver.setState({ saved: undefined });
    exploring.changeFilters(NO_FILTERS);
    showAround(point);
  });
  useEffect(() => {
    if (saved && visible) showSaved(saved);
  }, [saved, visible]);

  return {
    ref,
    townZoom,
    showAround,
    changeReach(reach) {
      exploring.setReach(reach);
      exploring.setSpot(undefined);
      ref.current?.moveTo(exploring.center, reach === 'local' ? townZoom : wide ? 2.5 : 1.5);
    },
    async findMe() {
      const location = await locateMe({ ask: true });
      if (location) return showAround(location);
      if (profile) showAround({ lat: profile.homeLat, lng: profile.homeLng });
      toast('Location is off, so this is your home city.');
    },
  };
}
