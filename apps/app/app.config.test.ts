import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dependencies } from './package.json';

const HEALTH_PRIVACY =
  'modules/health-privacy/android/src/main/java/app/fieldday/healthprivacy/HealthPrivacyPackage.kt';

const options = {
  cwd: import.meta.dirname,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  shell: true,
};
const { ios, _internal } = JSON.parse(
  execFileSync('npx expo config --type introspect --json', options).toString(),
);

const declared = _internal.modResults.android.manifest.manifest['uses-permission'];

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

test('Android asks only for the network, vibration, billing, recording and the health records that it uses', () => {
  const granted = declared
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
    'com.android.vending.BILLING',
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

test("Android libraries' own manifests add only notifications and the state of the network", () => {
  const added = Object.keys(dependencies)
    .map(
      (name) => new URL(`../../node_modules/${name}/android/src/main/AndroidManifest.xml`, import.meta.url),
    )
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name)
    .filter((name) => !declared.some(({ $ }) => $['android:name'] === name));
  expect([...new Set(added)].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.POST_NOTIFICATIONS',
  ]);
});

test("Health Connect's link to the privacy policy reaches the module that opens it", () => {
  const [application] = _internal.modResults.android.manifest.manifest.application;
  const source = readFileSync(new URL(HEALTH_PRIVACY, import.meta.url), 'utf8');
  const actions = [...application.activity, ...application['activity-alias']]
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap(({ action }) => action.map(({ $ }) => $['android:name']))
    .filter((name) => /PERMISSION/.test(name));
  expect(actions).toHaveLength(2);
  for (const action of actions) expect(source).toContain(`"${action}"`);
  const { modules } = JSON.parse(
    execFileSync('npx expo-modules-autolinking resolve --platform android --json', options).toString(),
  );
  expect(modules.flatMap(({ projects = [] }) => projects).flatMap(({ packages }) => packages)).toContain(
    'app.fieldday.healthprivacy.HealthPrivacyPackage',
  );
});

function configFor(serverUrl, profile = 'production') {
  onTestFinished(() => vi.unstubAllEnvs());
  vi.resetModules().stubEnv('EAS_BUILD_PROFILE', profile).stubEnv('SERVER_URL', serverUrl);
  return import('./app.config');
}

test("both apps claim the links of a server on HTTPS, and no other's", async () => {
  expect((await configFor('https://sport.example.org/')).default).toMatchObject({
    ios: { associatedDomains: ['applinks:sport.example.org'] },
    android: {
      intentFilters: [{ autoVerify: true, data: [{ host: 'sport.example.org', pathPrefix: '/app/' }] }],
    },
  });
  expect((await configFor('http://192.168.1.20:4000', '')).default).toMatchObject({
    ios: { associatedDomains: undefined },
    android: { intentFilters: undefined },
  });
});

test('an EAS build is refused unless its server is on HTTPS', async () => {
  for (const wrong of [undefined, 'http://sport.example.org'])
    await expect(configFor(wrong)).rejects.toThrow('SERVER_URL');
  expect((await configFor('https://sport.example.org')).default.extra.serverUrl).toBe(
    'https://sport.example.org',
  );
});
