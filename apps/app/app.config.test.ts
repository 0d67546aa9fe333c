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

test('Android asks only for the network, vibration, location and four kinds of health record', () => {
  const granted = _internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(granted.filter((name) => !name.startsWith('health.')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(granted.filter((name) => name.startsWith('health.'))).toHaveLength(8);
});
