import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

const INK = '#0F1420';
const APP_ID = process.env.APP_ID ?? 'app.fieldday';

// Without this, a build would be signed and shipped while it talks to the phone's own loopback.
if (process.env.EAS_BUILD_PROFILE && !/^https:\/\/[^\s/]+\/?$/.test(process.env.SERVER_URL ?? ''))
  throw new Error(
    "SERVER_URL: an EAS build needs the server's HTTPS origin, such as https://sport.example.org",
  );

/** Phones verify an app's claim to a host only over HTTPS on its usual port. */
const LINKED_HOST = /^https:\/\/([^\s/:]+)\/?$/.exec(process.env.SERVER_URL ?? '')?.[1];

const HEALTH_WRITES = ['STEPS', 'DISTANCE', 'ACTIVE_CALORIES_BURNED', 'EXERCISE'];
// No dialog asks for routes. Declaring them lets a person allow them in Health Connect's settings.
const HEALTH_READS = [...HEALTH_WRITES, 'HEART_RATE', 'EXERCISE_ROUTES', 'HEALTH_DATA_HISTORY'];

/** expo-task-manager always adds this background mode, which a recording doesn't use. */
const withoutBackgroundFetch: ConfigPlugin = (base) =>
  withInfoPlist(base, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });

const config: ExpoConfig = {
  name: 'Fieldday',
  slug: 'fieldday',
  scheme: 'fieldday',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: LINKED_HOST ? [`applinks:${LINKED_HOST}`] : undefined,
    // Plain HTTP only to a sandbox on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: INK },
    intentFilters: LINKED_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: LINKED_HOST, pathPrefix: '/app/' }],
          },
        ]
      : undefined,
    permissions: [
      ...HEALTH_READS.map((record) => `health.READ_${record}`),
      ...HEALTH_WRITES.map((record) => `health.WRITE_${record}`),
      // expo-task-manager hands over fixes in persisted jobs, which Android refuses without it.
      'RECEIVE_BOOT_COMPLETED',
    ].map((name) => `android.permission.${name}`),
    // Libraries ask for these by default. The system's own pickers and dialogs need none of them.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL, eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    'expo-apple-authentication',
    'expo-iap',
    // Android draws only an icon's outline in the status bar, also for a running recording.
    ['expo-notifications', { icon: './assets/icon-notification.png', color: INK }],
    'react-native-health-connect',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: INK }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fieldday uses your location to show games near you, and for recording the route of an activity.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Fieldday uses the photos and videos that you choose to share.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Fieldday adds the events that you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Fieldday reads your steps, distance, calories and workouts, with their routes and heart rate, to show your training.',
        NSHealthUpdateUsageDescription: 'Fieldday saves the workouts that you enter to Health.',
        background: false,
      },
    ],
  ],
};

export default withoutBackgroundFetch(config);
