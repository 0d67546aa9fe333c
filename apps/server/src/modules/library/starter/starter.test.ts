import { EQUIPMENT, MUSCLES, searchKey } from '@fieldday/core';
import { expect, test } from 'vitest';
import { STARTER_EXERCISES } from '.';

const names = STARTER_EXERCISES.map(({ name }) => name);

test('the starter exercises cover every muscle and kind of equipment', () => {
  expect(names.length).toBeGreaterThanOrEqual(220);
  expect(new Set(STARTER_EXERCISES.map(({ muscles }) => muscles[0]))).toEqual(new Set(MUSCLES));
  expect(new Set(STARTER_EXERCISES.map(({ equipment }) => equipment))).toEqual(new Set(EQUIPMENT));
});

test('each has muscles and one or two sentences of cues', () => {
  for (const { name, muscles, description } of STARTER_EXERCISES) {
    expect(muscles, name).not.toEqual([]);
    expect(description, name).toMatch(/^[A-Z][^.]+\.( [A-Z][^.]+\.)?$/);
  }
});

test('no two names have the same set of words', () => {
  const keys = names.map((name) => [...new Set(searchKey(name).split(' '))].sort().join(' '));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('a name that starts with equipment uses that equipment', () => {
  for (const { name, equipment } of STARTER_EXERCISES)
    expect(equipment, name).toBe(EQUIPMENT.find((word) => searchKey(name).startsWith(word)) ?? equipment);
});

test('the staple exercises keep their names', () => {
  const staples = `Barbell squat, Barbell bench press, Barbell deadlift, Barbell Romanian deadlift,
    Barbell overhead press, Barbell row, Barbell hip thrust, Pull-up, Push-up, Plank, Side plank,
    Goblet squat, Walking lunge, Dumbbell bench press, Dumbbell row, Cable lat pulldown, Kettlebell swing,
    Standing calf raise, Easy run, Run intervals`;
  expect(names).toEqual(expect.arrayContaining(staples.split(/,\s+/)));
});
