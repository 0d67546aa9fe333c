import { expect, test } from 'vitest';
import { createMeasures, spoken, stopwatch, timeSpent } from './measures';

const [metric, imperial] = [false, true].map((miles) => createMeasures({ locale: 'en-GB', miles }));

test('10 km is 6.21 mi when miles are chosen', () => {
  expect([metric, imperial].map((measures) => spoken(measures.length(10_000)))).toEqual(['10 km', '6.21 mi']);
});

test('rounded seconds never reach 60', () => {
  expect(spoken(metric.tempo('running', 10_000 / 2997))).toBe('5:00 /km');
  expect([stopwatch(3599.7), timeSpent(3599.7), timeSpent(59.7)]).toEqual(['1:00:00', '1 h', '1 min']);
});

test('a duration beyond a day keeps its pace', () => {
  expect([stopwatch(96_000), spoken(metric.tempo('running', 160_000 / 96_000))]).toEqual([
    '26:40:00',
    '10:00 /km',
  ]);
});

test('each sport tells its speed in its own way, and standing still has no pace', () => {
  expect(['cycling', 'swimming', 'rowing'].map((sport) => spoken(metric.tempo(sport, 2)))).toEqual([
    '7.2 km/h',
    '0:50 /100 m',
    '4:10 /500 m',
  ]);
  expect(metric.tempo('running', 0).value).toBe('–');
});
