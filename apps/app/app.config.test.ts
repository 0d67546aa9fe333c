import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

const options = {
  cwd: import.meta.dirname,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  shell: true,
};
const { ios, _internal } = JSON.parse(
  execFileSync('npx expo config --type introspect --json', options).toString(),
);

test('iOS asks only for what the app uses, each time in its own words', () => {
  const usage = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(usage.map(([key]) => key.slice(2, -'UsageDescription'.length)).sort()).toEqual([
    'Calendars',
    'CalendarsFullAccess',
    'HealthShare',
    'HealthUpdate',
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
  for (const [, text] of usage) expect(text).toMatch(/^Fieldday /);
  expect(Object.keys(ios.entitlements).sort()).toEqual([
    'aps-environment',
    'com.apple.developer.applesignin',
    'com.apple.developer.healthkit',
  ]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('iOS runs in the background only for location, and says that it records', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/recording/);
});

test('Android asks only for the network, vibration, recording and the health records that it uses', () => {
  const granted = _internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(granted.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'health.READ_ACTIVE_CALORIES_BURNED',
    'health.READ_DISTANCE',
    'health.READ_EXERCISE',
    'health.READ_EXERCISE_ROUTES',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_HEART_RATE',
    'health.READ_STEPS',
    'health.WRITE_ACTIVE_CALORIES_BURNED',
    'health.WRITE_DISTANCE',
    'health.WRITE_EXERCISE',
    'health.WRITE_STEPS',
  ]);
});
