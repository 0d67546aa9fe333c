// A stand-in for expo-location, and for the part of expo-task-manager that hands it batches.

const { Platform } = require('react-native');

const tasks = new Map();
let state;

function permission() {
  const { granted, approximate } = state;
  if (Platform.OS === 'ios') return { granted, ios: { accuracy: approximate ? 'reduced' : 'full' } };
  const accuracy = approximate ? 'coarse' : 'fine';
  return { granted, android: { accuracy: granted ? accuracy : 'none' } };
}

const locationOf = ({ lat, lng, time = Date.now(), accuracy = 5, altitude = null }) => ({
  timestamp: time,
  coords: { latitude: lat, longitude: lng, accuracy, altitude },
});

async function runTasks(body) {
  for (const taskName of state.started.keys())
    await tasks.get(taskName)({ ...body, executionInfo: { taskName } });
}

const fake = {
  reset() {
    state = { granted: false, enabled: true, started: new Map(), last: null };
  },
  grant: ({ approximate = false } = {}) => void Object.assign(state, { granted: true, approximate }),
  deny: () => void Object.assign(state, { granted: false }),
  /** Android restores the updates of an app that was killed, but without their foreground service. */
  kill: () => void Object.assign(state, { hasService: false }),
  hasService: () => state.started.size > 0 && state.hasService,
  turnOff: () => void Object.assign(state, { enabled: false }),
  /** Resolves once the app has stored the batch. While updates are stopped, it only moves the phone. */
  async emit(fixes) {
    const locations = fixes.map(locationOf);
    state.last = locations.at(-1) ?? state.last;
    await runTasks({ data: { locations }, error: null });
  },
  emitError: () => runTasks({ data: null, error: { code: 0, message: 'The location is unknown' } }),
  /** The options of the running updates. */
  options: () => [...state.started.values()][0],
};
fake.reset();

module.exports = {
  fake,
  taskManager: { defineTask: (name, task) => void tasks.set(name, task) },
  Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
  ActivityType: { Other: 1, Fitness: 3 },
  hasServicesEnabledAsync: async () => state.enabled,
  getForegroundPermissionsAsync: async () => permission(),
  requestForegroundPermissionsAsync: jest.fn(async () => permission()),
  getLastKnownPositionAsync: async () => state.last,
  async getCurrentPositionAsync() {
    if (!state.last) throw new Error('The current location is unavailable');
    return state.last;
  },
  async startLocationUpdatesAsync(name, options) {
    if (!state.granted) throw new Error('Not authorized to use location services');
    if (Platform.OS === 'android' && !options.foregroundService)
      throw new Error('Not authorized to use background location services');
    state.hasService = true;
    state.started.set(name, { accuracy: 3, pausesUpdatesAutomatically: true, ...options });
  },
  async stopLocationUpdatesAsync(name) {
    if (!state.started.delete(name)) throw new Error(`Task '${name}' not found`);
  },
  hasStartedLocationUpdatesAsync: async (name) => state.started.has(name),
};
