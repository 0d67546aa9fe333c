// A stand-in for @kingstinct/react-native-healthkit, written from its sources and Apple's documentation.

const { randomUUID } = require('node:crypto');
const { dirname } = require('node:path');
const { mergedSum, timesOf } = require('./health-samples');

const library = dirname(require.resolve('@kingstinct/react-native-healthkit/package.json'));
const { WorkoutActivityType, WorkoutEventType } = require(
  `${library}/lib/commonjs/generated/healthkit.generated`,
);

const WORKOUT = 'HKWorkoutTypeIdentifier';
const QUANTITY = 'HKQuantityTypeIdentifier';
const SYNC_ID = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION = 'HKMetadataKeySyncVersion';
const SOURCES = {
  own: { source: { bundleIdentifier: 'app.fieldday' }, productType: 'iPhone17,1' },
  phone: { source: { bundleIdentifier: 'com.example.runs' }, productType: 'iPhone17,1' },
  watch: { source: { bundleIdentifier: 'com.apple.health.watch' }, productType: 'Watch7,1' },
};
const SPORTS = { football: 'soccer', strength: 'traditionalStrengthTraining' };

let state;

const figureOf = (type) =>
  ({ StepCount: 'steps', ActiveEnergyBurned: 'calories', HeartRate: 'avgHr' })[type.slice(QUANTITY.length)] ??
  'distanceM';
const wasAsked = (type) => state.askedAll || state.asked.has(type);
const mayWrite = (type) => wasAsked(type) && state.write && !state.except.includes(type);
/** Denied reading is no error: only the app's own samples are there. */
const isVisible = ({ from, type }) => from === 'own' || (state.read && !state.except.includes(type));

function checkRead(type) {
  if (!wasAsked(type)) throw new Error('Code=5 "Authorization not determined"');
  if (state.locked) throw new Error('Code=6 "Protected health data is inaccessible"');
}

function checkWrite(type) {
  if (!mayWrite(type)) throw new Error('Code=4 "Not authorized"');
}

function add(sample) {
  const added = { metadata: {}, ...sample, uuid: randomUUID().toUpperCase(), position: ++state.position };
  state.samples.push(added);
  return added;
}

function remove(sample) {
  state.samples = state.samples.filter((other) => other !== sample);
  state.deleted.push({ ...sample, position: ++state.position, isDeleted: true });
}

function save(sample) {
  checkWrite(sample.type);
  const { [SYNC_ID]: id, [SYNC_VERSION]: version } = sample.metadata;
  if ((id === undefined) !== (version === undefined)) throw new Error('A sync identifier needs a version');
  const earlier = id && state.samples.find(({ metadata }) => metadata[SYNC_ID] === id);
  if (earlier && earlier.metadata[SYNC_VERSION] >= version) return earlier;
  if (earlier) remove(earlier);
  return add({ ...sample, from: 'own' });
}

function proxyOf(workout) {
  const { start, pauses = [], route = [] } = workout;
  const at = (seconds) => new Date(start + seconds * 1000);
  const quantity = (value, unit) => (value ? { quantity: value, unit } : undefined);
  const proxy = {
    uuid: workout.uuid,
    workoutActivityType: workout.activityType,
    startDate: new Date(start),
    endDate: new Date(workout.end),
    duration: { quantity: workout.durationSec, unit: 's' },
    totalDistance: quantity(workout.distanceM, 'meters'),
    totalEnergyBurned: quantity(workout.calories, 'kcal'),
    sourceRevision: SOURCES[workout.from],
    metadata: workout.metadata,
    events: pauses.flatMap(([from, to]) => [
      { type: WorkoutEventType.pause, startDate: at(from), endDate: at(from) },
      { type: WorkoutEventType.resume, startDate: at(to), endDate: at(to) },
    ]),
    async getStatistic(type) {
      const isAttached = workout.from === 'watch' && figureOf(type) === 'avgHr' && workout.avgHr;
      return isAttached ? { averageQuantity: quantity(workout.avgHr, 'count/min') } : undefined;
    },
    async getWorkoutRoutes() {
      checkRead('HKWorkoutRouteTypeIdentifier');
      const locations = route.map(([latitude, longitude, seconds, altitude = null]) => ({
        latitude,
        longitude,
        date: at(seconds),
        altitude: altitude ?? 0,
        horizontalAccuracy: 5,
        verticalAccuracy: altitude === null ? -1 : 3,
      }));
      return locations.length > 0 ? [{ locations }] : [];
    },
    dispose() {
      for (const key of Object.keys(proxy)) delete proxy[key];
    },
  };
  return proxy;
}

const fake = {
  reset() {
    state = { asked: new Set(), read: true, write: true, except: [], samples: [], deleted: [], position: 0 };
  },
  /** As if the person had already answered. `except` lists type identifiers. */
  grant({ read = true, write = true, except = [] } = {}) {
    Object.assign(state, { askedAll: true, read, write, except });
  },
  deny: () => fake.grant({ read: false, write: false }),
  refuseNextPrompt: () => void Object.assign(state, { read: false, write: false }),
  makeUnavailable: () => void Object.assign(state, { unavailable: true }),
  lock: (locked = true) => void Object.assign(state, { locked }),

  addWorkout({ from = 'phone', sport = 'running', type, ...workout } = {}) {
    const times = timesOf(workout);
    const distance = { cycling: 'DistanceCycling', swimming: 'DistanceSwimming' }[sport];
    for (const name of [
      'StepCount',
      'ActiveEnergyBurned',
      'HeartRate',
      distance ?? 'DistanceWalkingRunning',
    ]) {
      const value = workout[figureOf(QUANTITY + name)];
      if (value) add({ ...times, type: QUANTITY + name, from, value });
    }
    const activityType = type ?? WorkoutActivityType[SPORTS[sport] ?? sport];
    if (activityType === undefined) throw new Error(`Give the activity type of ${sport} as "type"`);
    return add({ ...workout, ...times, type: WORKOUT, from, activityType }).uuid;
  },
  /** A route is a sample of its own, so its workout does not count as changed. */
  addRoute: (uuid, route) =>
    void Object.assign(
      state.samples.find((sample) => sample.uuid === uuid),
      { route },
    ),
  deleteWorkout: (uuid) => remove(state.samples.find((sample) => sample.uuid === uuid)),
  addSteps({ from = 'phone', count, ...span }) {
    add({ ...timesOf({ durationSec: 3600, ...span }), type: `${QUANTITY}StepCount`, from, value: count });
  },
  saved() {
    const own = state.samples.filter(({ from }) => from === 'own');
    return {
      workouts: own
        .filter(({ type }) => type === WORKOUT)
        .map(({ activityType, start, durationSec }) => ({
          type: activityType,
          startedAt: new Date(start).toISOString(),
          durationSec,
        })),
      samples: own
        .filter(({ type }) => type !== WORKOUT)
        .map(({ type, value }) => ({ [figureOf(type)]: value })),
    };
  },
};
fake.reset();

module.exports = {
  fake,
  WorkoutActivityType,
  WorkoutEventType,
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  isHealthDataAvailable: () => !state.unavailable,
  currentAppSource: () => SOURCES.own.source,
  requestAuthorization: jest.fn(async ({ toRead = [], toShare = [] }) => {
    for (const type of [...toRead, ...toShare]) state.asked.add(type);
    return true;
  }),
  getRequestStatusForAuthorization: async ({ toRead = [], toShare = [] }) =>
    [...toRead, ...toShare].every(wasAsked) ? 2 : 1,
  authorizationStatusFor(type) {
    if (!wasAsked(type)) return 0;
    return mayWrite(type) ? 2 : 1;
  },

  async queryStatisticsForQuantity(type, [statistic], { unit, filter: { date } }) {
    checkRead(type);
    const samples = state.samples
      .filter((sample) => sample.type === type && isVisible(sample) && sample.start < date.endDate)
      .filter(({ start, end }) => (date.strictStartDate ? start : end) >= date.startDate);
    if (samples.length === 0) return { sources: [] };
    if (statistic === 'discreteAverage') {
      const quantity = samples.reduce((sum, { value }) => sum + value, 0) / samples.length;
      return { sources: [], averageQuantity: { quantity, unit } };
    }
    // Without a unit, the person's preference applies.
    const scale = !unit && figureOf(type) === 'distanceM' ? 1 / 1609.344 : 1;
    return { sources: [], sumQuantity: { quantity: mergedSum(samples) * scale, unit } };
  },
  async queryWorkoutSamples({ filter: { uuids } }) {
    checkRead(WORKOUT);
    return state.samples.filter((sample) => uuids.includes(sample.uuid) && isVisible(sample)).map(proxyOf);
  },
  async queryWorkoutSamplesWithAnchor({ limit, anchor = '0' }) {
    checkRead(WORKOUT);
    const after = [...state.samples, ...state.deleted]
      .filter((sample) => sample.type === WORKOUT && isVisible(sample) && sample.position > Number(anchor))
      .sort((a, b) => a.position - b.position);
    const page = limit > 0 ? after.slice(0, limit) : after;
    return {
      workouts: page.filter(({ isDeleted }) => !isDeleted).map(proxyOf),
      deletedSamples: page
        .filter(({ isDeleted }) => isDeleted)
        .map(({ uuid, metadata }) => ({ uuid, metadata })),
      newAnchor: String(page.length < after.length ? page.at(-1).position : state.position),
    };
  },

  async saveWorkoutSample(activityType, quantities, start, end, totals = {}, metadata = {}) {
    const span = { start: +start, end: +end, durationSec: (end - start) / 1000 };
    const figures = { distanceM: totals.distance, calories: totals.energyBurned };
    const workout = save({ ...span, ...figures, type: WORKOUT, activityType, metadata });
    for (const { quantityType, quantity } of quantities)
      save({ ...span, type: quantityType, value: quantity, metadata });
    return proxyOf(workout);
  },
  async saveQuantitySample(type, _unit, value, start, end, metadata = {}) {
    return save({ type, value, start: +start, end: +end, metadata });
  },
  async deleteObjects(type, { metadata: { withMetadataKey, value } }) {
    checkWrite(type);
    const matches = state.samples.filter(
      (sample) => sample.from === 'own' && sample.type === type && sample.metadata[withMetadataKey] === value,
    );
    if (matches.length === 0) throw new Error('Code=11 "No data available for the specified predicate."');
    for (const sample of matches) remove(sample);
    return matches.length;
  },
};
