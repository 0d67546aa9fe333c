import Constants from 'expo-constants';
import { Platform } from 'react-native';

const configured: unknown = Constants.expoConfig?.extra?.serverUrl;

/** The built web app talks to whoever served it. Phones, and Expo's development server, use `SERVER_URL`. */
export const SERVER_URL: string =
  Platform.OS === 'web' && !__DEV__
    ? window.location.origin
    : typeof configured === 'string'
      ? configured.replace(/\/$/, '')
      : 'http://127.0.0.1:4000';
