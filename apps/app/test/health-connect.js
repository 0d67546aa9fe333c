// A stand-in for react-native-health-connect, written from its sources and Google's documentation.

const { randomUUID } = require('node:crypto');
const constants = require('react-native-health-connect/lib/commonjs/constants');
const { RecordingMethod } = require('react-native-health-connect/lib/commonjs/types/metadata.types');
const { mergedSum, timesOf } = require('./health-samples');

const SESSION = 'ExerciseSession';
const HISTORY = 'ReadHealthDataHistory';
const FIGURES = {
  Steps: 'steps',
  Distance: 'distanceM',
  ActiveCaloriesBurned: 'calories',
  HeartRate: 'avgHr',
};
const ORIGINS = { own: 'app.fieldday', phone: 'com.example.runs', watch: 'com.example.watch' };
const DEVICES = { own: { type: 0 }, phone: null, watch: { type: 1 } };
const SPORTS = {
  football: 'SOCCER',
  cycling: 'BIKING',
  swimming: 'SWIMMING_POOL',
  strength: 'STRENGTH_TRAINING',
};
const HISTORY_MS = 30 * 86_400_000;
const CHANGES_PAGE = 25;

let state;

const iso = (time) => new Date(time).toISOString();
const failure = (code, message) => Object.assign(new Error(message), { code });
const isGranted = (accessType, recordType) =>
  state.granted.some((each) => each.accessType === accessType && each.recordType === recordType);
/** The history permission is never reported, even when it is held. */
const reported = () => state.granted.filter(({ recordType }) => recordType !== HISTORY);

function check(accessType, recordType) {
  if (!state.initialized) throw failure('CLIENT_NOT_INITIALIZED', 'The client is not initialized');
  if (accessType && !isGranted(accessType, recordType))
    throw failure('PERMISSION_ERROR', `No permission to ${accessType} ${recordType}`);
}

function recordsIn(type, { startTime, endTime }, origins = []) {
  check('read', type);
  const [from, to] = [Date.parse(startTime), endTime ? Date.parse(endTime) : Infinity];
  if (from >= to) throw failure('ARGUMENT_VALIDATION_ERROR', 'The end must be after the start');
  if (!isGranted('read', HISTORY) && from < state.grantedAt - HISTORY_MS)
    throw failure('PERMISSION_ERROR', 'No permission to read this far back');
  return [...state.records.values()]
    .filter((record) => record.type === type && record.start >= from && record.start < to)
    .filter((record) => origins.length === 0 || origins.includes(ORIGINS[record.from]))
    .sort((a, b) => a.start - b.start);
}

function put(record) {
  const id = record.id ?? randomUUID();
  state.records.set(id, { ...record, id, modified: Date.now() + state.log.length });
  if (record.type === SESSION) state.log.push(id);
  return id;
}

function remove(id) {
  if (state.records.get(id).type === SESSION) state.log.push(id);
  state.records.delete(id);
}

const ownRecord = (type, clientRecordId) =>
  clientRecordId &&
  [...state.records.values()].find((each) => each.type === type && each.clientRecordId === clientRecordId);

/** The type is a string, though the library declares a numeric enum. */
function routeOf({ route = [], routeNeedsConsent, start }) {
  if (route.length === 0) return { type: 'NO_DATA', route: [] };
  if (routeNeedsConsent) return { type: 'CONSENT_REQUIRED', route: [] };
  return {
    type: 'DATA',
    route: route.map(([latitude, longitude, seconds, altitude]) => ({
      latitude,
      longitude,
      time: iso(start + seconds * 1000),
      altitude: { inMeters: altitude ?? 0 },
    })),
  };
}

function sessionOf(record) {
  const { id, from, start, pauses = [], clientRecordId = null } = record;
  return {
    startTime: iso(start),
    endTime: iso(record.end),
    exerciseType: record.exerciseType,
    segments: pauses.map(([paused, resumed]) => ({
      startTime: iso(start + paused * 1000),
      endTime: iso(start + resumed * 1000),
      segmentType: constants.ExerciseSegmentType.PAUSE,
    })),
    exerciseRoute: routeOf(record),
    metadata: {
      id,
      clientRecordId,
      dataOrigin: ORIGINS[from],
      device: DEVICES[from],
      lastModifiedTime: iso(record.modified),
    },
  };
}

const fake = {
  reset() {
    state = { granted: [], answer: () => true, records: new Map(), log: [], era: 0 };
  },
  /** As if the person had already answered. `except` lists record types. */
  grant({ read = true, write = true, history = true, except = [] } = {}) {
    state.answer = ({ accessType, recordType }) =>
      ({ read, write })[accessType] && !except.includes(recordType) && (history || recordType !== HISTORY);
    const types = [SESSION, ...Object.keys(FIGURES)];
    state.granted = [
      ...[...types, HISTORY].map((recordType) => ({ accessType: 'read', recordType })),
      ...types.map((recordType) => ({ accessType: 'write', recordType })),
    ].filter(state.answer);
    state.grantedAt ??= Date.now();
  },
  deny: () => fake.grant({ read: false, write: false }),
  refuseNextPrompt: () => void Object.assign(state, { answer: () => false }),
  makeUnavailable: () => void Object.assign(state, { unavailable: true }),
  expireTokens: () => void state.era++,

  addWorkout({ from = 'phone', sport = 'running', type, ...workout } = {}) {
    const times = timesOf(workout);
    for (const [recordType, figure] of Object.entries(FIGURES))
      if (workout[figure]) put({ ...times, type: recordType, from, value: workout[figure] });
    const exerciseType = type ?? constants.ExerciseType[SPORTS[sport] ?? sport.toUpperCase()];
    if (exerciseType === undefined) throw new Error(`Give the exercise type of ${sport} as "type"`);
    return put({ ...workout, ...times, type: SESSION, from, exerciseType });
  },
  deleteWorkout: remove,
  addSteps({ from = 'phone', count, ...span }) {
    put({ ...timesOf({ durationSec: 3600, ...span }), type: 'Steps', from, value: count });
  },
  saved() {
    const own = [...state.records.values()].filter(({ from }) => from === 'own');
    return {
      workouts: own
        .filter(({ type }) => type === SESSION)
        .map(({ exerciseType, start, end }) => ({
          type: exerciseType,
          startedAt: iso(start),
          durationSec: (end - start) / 1000,
        })),
      samples: own
        .filter(({ type }) => type !== SESSION)
        .map(({ type, value }) => ({ [FIGURES[type]]: value })),
    };
  },
};
fake.reset();

module.exports = {
  ...constants,
  fake,
  RecordingMethod,
  openHealthConnectSettings: jest.fn(),
  requestExerciseRoute: jest.fn(async () => {
    throw failure('UNKNOWN_ERROR', 'Request to access exercise route denied');
  }),
  getSdkStatus: async () => (state.unavailable ? 1 : 3),
  async initialize() {
    if (state.unavailable) throw failure('SERVICE_UNAVAILABLE', 'Service not available');
    state.initialized = true;
    return true;
  },
  requestPermission: jest.fn(async (asked) => {
    check();
    state.granted = asked.filter(state.answer);
    state.grantedAt ??= Date.now();
    return reported();
  }),
  async getGrantedPermissions() {
    check();
    return reported();
  },

  async readRecords(type, { timeRangeFilter, dataOriginFilter, pageSize = 1000, pageToken }) {
    const records = recordsIn(type, timeRangeFilter, dataOriginFilter);
    const [first, end] = [Number(pageToken ?? 0), Number(pageToken ?? 0) + pageSize];
    return {
      records: records.slice(first, end).map(sessionOf),
      pageToken: end < records.length ? `${end}` : null,
    };
  },
  async aggregateRecord({ recordType, timeRangeFilter, dataOriginFilter }) {
    const records = recordsIn(recordType, timeRangeFilter, dataOriginFilter);
    const sum = mergedSum(records);
    return {
      Steps: { COUNT_TOTAL: Math.round(sum) },
      Distance: { DISTANCE: { inMeters: sum } },
      ActiveCaloriesBurned: { ACTIVE_CALORIES_TOTAL: { inKilocalories: sum, inCalories: sum * 1000 } },
      HeartRate: { BPM_AVG: records.reduce((mean, { value }) => mean + value / records.length, 0) },
    }[recordType];
  },
  /** It takes no notice of `dataOriginFilter`, as the native side reads another key. */
  async getChanges({ changesToken = `${state.era}:${state.log.length}` }) {
    check('read', SESSION);
    const [era, position] = changesToken.split(':').map(Number);
    const changesTokenExpired = era !== state.era;
    const entries = changesTokenExpired ? [] : state.log.slice(position, position + CHANGES_PAGE);
    const ids = [...new Set(entries)];
    return {
      upsertionChanges: ids
        .filter((id) => state.records.has(id))
        .map((id) => ({ record: { ...sessionOf(state.records.get(id)), recordType: SESSION } })),
      deletionChanges: ids.filter((id) => !state.records.has(id)).map((recordId) => ({ recordId })),
      nextChangesToken: `${era}:${position + entries.length}`,
      hasMore: !changesTokenExpired && position + entries.length < state.log.length,
      changesTokenExpired,
    };
  },

  async insertRecords(records) {
    if (new Set(records.map(({ recordType }) => recordType)).size !== 1)
      throw new Error('All records must have the same type');
    return records.map(({ recordType: type, startTime, endTime, exerciseType, metadata = {}, ...figure }) => {
      check('write', type);
      const { clientRecordId, clientRecordVersion: version = 0 } = metadata;
      const earlier = ownRecord(type, clientRecordId);
      if (earlier?.version > version) return earlier.id;
      const value = figure.count ?? (figure.distance ?? figure.energy)?.value;
      const span = { start: Date.parse(startTime), end: Date.parse(endTime) };
      return put({
        ...span,
        id: earlier?.id,
        from: 'own',
        type,
        exerciseType,
        value,
        clientRecordId,
        version,
      });
    });
  },
  async deleteRecordsByUuids(type, _ids, clientRecordIds) {
    check('write', type);
    for (const clientRecordId of clientRecordIds) {
      const record = ownRecord(type, clientRecordId);
      if (!record) throw failure('UNDERLYING_ERROR', 'No such record');
      remove(record.id);
    }
  },
};
