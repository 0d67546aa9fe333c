import { contract } from '@fieldday/core';
import { BERLIN } from './berlin';
import { northward, routeOf } from './tracks';

const { week, plan, activities } = contract;

export const planRun = (person, date, more = {}) =>
  person.call(plan.create, { body: { title: 'Easy run', sport: 'running', date, ...more } });
export const statusOf = async (person, { id }) => (await person.call(plan.get, { params: { id } })).status;
export const setSwitches = (person, body) => person.call(week.setSwitches, { body });

/** The test world's first week. */
export const weekOf = (person, query = {}) =>
  person.call(week.get, { query: { from: '2027-03-01', to: '2027-03-07', ...query } });

/** Fifty minutes and 9 km, from a place or without a route. */
export const record = (person, startedAt, { from = BERLIN, ...more } = {}) =>
  person.call(activities.create, {
    body: {
      sport: 'running',
      source: 'gps',
      startedAt,
      durationSec: 3000,
      distanceM: 9000,
      ...(from && { route: routeOf(northward({ ...from, metres: 9000, every: 20 })) }),
      ...more,
    },
  });
export const receiptOf = async (person, { id }) =>
  (await person.call(week.receipt, { params: { id } })).receipt;
