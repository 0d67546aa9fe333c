import type { LatLng, Sport } from '@fieldday/core';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { type MapPin, MapView } from '@/platform/map';
import { ICON_PATHS } from '@/ui/icons.generated';
import { SPORT_LOOKS } from '@/ui/sports';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { useMapLook } from './use-map-look';

export function pinAt(
  { lat, lng }: LatLng,
  sport: Sport = 'other',
  id = 'place',
  label = 'The meeting point',
): MapPin {
  const [icon, color] = SPORT_LOOKS[sport];
  return { id, label, lat, lng, color, iconPath: ICON_PATHS[icon] };
}

interface Props {
  point: LatLng;
  sport: Sport | undefined;
  /** Fills its parent and can be moved, instead of being a small picture. */
  large?: boolean;
  /** Shows only the surroundings. */
  unpinned?: boolean;
}

export function PlacePreview({ point: { lat, lng }, sport, large = false, unpinned }: Props): ReactNode {
  const { rule } = useColors();
  const pins = useMemo(() => (unpinned ? [] : [pinAt({ lat, lng }, sport)]), [lat, lng, sport, unpinned]);
  return (
    <View
      style={
        large
          ? { flex: 1 }
          : { height: 160, overflow: 'hidden', borderRadius: RADIUS, borderWidth: 1, borderColor: rule }
      }
    >
      <MapView
        key={`${lat} ${lng}`}
        {...useMapLook()}
        initialCenter={{ lat, lng }}
        initialZoom={large ? 12.5 : 11.5}
        pins={pins}
        interactive={large}
      />
    </View>
  );
}
