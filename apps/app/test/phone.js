// Stand-ins for the phone's native modules. Everything above them, and the server, is real.

Object.assign(globalThis, globalThis.network);

// Replies and socket messages come when the server sends them, not inside a test's `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('expo-constants', () => ({
  expoConfig: { version: '0.1.0', extra: { serverUrl: process.env.E2E_URL } },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-video', () => ({ useVideoPlayer: (source) => ({ source }), VideoView: 'VideoView' }));
jest.mock('expo-image', () => ({ Image: Object.assign(() => null, { clearDiskCache: jest.fn() }) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'DE', measurementSystem: 'metric' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
});

jest.mock('expo-location', () => require('./location'));
jest.mock('expo-task-manager', () => require('./location').taskManager);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
  useKeepAwake() {},
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 4 },
  setNotificationHandler() {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('@kingstinct/react-native-healthkit', () => require('./healthkit'));
jest.mock('react-native-health-connect', () => require('./health-connect'));
jest.mock('expo-iap', () => require('./iap'));
jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
  createEventInCalendarAsync: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication/src/AppleAuthentication.types'),
  AppleAuthenticationButton: require('react-native').Pressable,
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class AppleMap extends Component {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: AppleMap, Marker: 'Marker', Circle: 'Circle', Polyline: 'Polyline' };
});
jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'MapLibre',
  Camera: 'Camera',
  LogManager: { onLog() {} },
  GeoJSONSource: 'Source',
  Layer: 'Layer',
  Marker: 'Marker',
}));

// Unpacking the bundled map needs the phone's file system.
jest.mock('@/platform/map/android/bundled-files', () => ({
  loadBundledFiles: async () => ({ folder: 'file:///map/', font: 'file:///font' }),
}));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
require('react-native-gesture-handler/jestSetup');
