import * as Device from 'expo-device';
import { Platform } from 'react-native';

/** How this device appears in the list of those signed in. */
export function deviceName(): string {
  const name = Platform.OS === 'web' ? `Browser on ${Device.osName ?? 'a computer'}` : Device.modelName;
  return name?.slice(0, 60) || 'Phone';
}
