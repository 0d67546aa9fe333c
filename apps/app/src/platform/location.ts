import type { LatLng } from '@fieldday/core';
import * as Location from 'expo-location';

/** Where the device is, or undefined without permission or a fix. Prompts only when `ask` is set. */
export async function currentLocation({ ask }: { ask: boolean }): Promise<LatLng | undefined> {
  try {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return undefined;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: 60_000 })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return undefined;
  }
}
