import { modelName } from 'expo-device';

/** How this device appears in the list of those signed in. */
export const deviceName = (): string => modelName?.slice(0, 60) || 'Phone';
