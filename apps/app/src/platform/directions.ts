import type { LatLng } from '@fieldday/core';
import { Linking, Platform } from 'react-native';

export function openDirections({ lat, lng }: LatLng): Promise<void> {
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
      android: `geo:0,0?q=${lat},${lng}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    }),
  );
}
