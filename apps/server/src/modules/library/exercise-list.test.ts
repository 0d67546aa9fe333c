import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { exerciseFields } from '@fieldday/core';
import { expect, test } from 'vitest';
import { readExerciseList } from './exercise-list';

const read = (text: string) => readExerciseList(Buffer.from(text));
const refusal = (status: number, cause: string) =>
  expect.objectContaining({
    status,
    code: status === 413 ? 'too_large' : 'unreadable_file',
    message: expect.stringContaining(cause),
  });

test('headings are found in any order and case, under a title', () => {
  const text = `Exercises

CUES;Secondary muscles;Equipment;Exercise;Primary Muscles;Measure;Category
Sit, brace, pause, breathe, wait, count, smile, stand;Lower back;Dumbbells;Slow squat;Quads & glutes;Seconds;Cardio`;
  expect(read(text)).toEqual({
    exercises: [
      {
        name: 'Slow squat',
        description: 'Sit, brace, pause, breathe, wait, count, smile, stand',
        muscles: ['quadriceps', 'glutes', 'lower_back'],
        equipment: 'dumbbell',
        measure: 'time',
        sport: 'fitness',
      },
    ],
    problems: [],
  });
});

test.each([
  ['Biceps femoris', ['hamstrings']],
  ['middle back / LATS', ['back']],
  ['lower_back; hipFlexors', ['lower_back', 'hips']],
  ['Full body', ['whole_body']],
  ['Rear delts and abs', ['shoulders', 'core']],
  ['constructor', []],
])('“%s” names the muscles %j', (words, muscles) => {
  expect(read(`name,muscles\nLift,"${words}"`).exercises[0].muscles).toEqual(muscles);
});

test('unknown words keep the row, and a category can stand for the muscles', () => {
  expect(read('name,equipment,category\nTyre flip,Tyre,Back').exercises).toMatchObject([
    { equipment: 'other', muscles: ['back'], sport: 'strength', measure: 'reps' },
  ]);
});

test('bad rows are reported by line and the others kept', () => {
  const { exercises, problems } = read(
    `name,notes\n,Nameless\n${'x'.repeat(101)},\nSquat,Down, up\nLunge,${'y'.repeat(4001)}\nPlank,`,
  );
  expect(exercises).toMatchObject([{ name: 'Plank' }]);
  expect(problems).toEqual([
    { line: 2, message: 'It has no name.' },
    { line: 3, message: 'Name: Use at most 100 characters.' },
    { line: 4, message: expect.stringContaining('more cells') },
    { line: 5, message: 'Description: Use at most 4000 characters.' },
  ]);
});

test('JSON is read from a list or an object that holds one', () => {
  const list = [
    { name: 'Hang', instructions: ['Grip.', 'Wait.'], muscles: [{ name: 'Forearms' }], equipment: null },
    null,
    'Skip',
  ];
  const result = read(JSON.stringify(list));
  expect(result).toMatchObject({
    exercises: [{ name: 'Hang', description: 'Grip.\nWait.', muscles: ['forearms'] }, { name: 'Skip' }],
    problems: [{ line: 2, message: 'It has no name.' }],
  });
  expect(read(`\uFEFF${JSON.stringify({ tags: ['a'], data: list })}`)).toEqual(result);
});

test('UTF-16 is read, and an encoding that would garble names is refused', () => {
  expect(readExerciseList(Buffer.from('\uFEFFname\nPlié', 'utf16le')).exercises[0].name).toBe('Plié');
  expect(() => readExerciseList(Buffer.from('name\nPlié', 'latin1'))).toThrow(refusal(400, 'UTF-8'));
});

test.each([
  ['', 'no name column'],
  ['muscles,equipment\nchest,band', 'no name column'],
  ['name\n"Squat', 'quotation mark'],
  ['[{"name": "Squat"', 'valid JSON'],
  ['{"count": 1}', 'list of exercises'],
  ['[{"muscles": "chest"}]', 'no names'],
])('%j is refused with its cause', (text, cause) => {
  expect(() => read(text)).toThrow(refusal(400, cause));
});

test('a list has at most 5,000 rows', () => {
  expect(read(`name\n${'Squat\n'.repeat(5000)}`).exercises).toHaveLength(5000);
  expect(() => read(`name\n${'Squat\n'.repeat(5001)}`)).toThrow(refusal(413, '5,000'));
  expect(() => read(JSON.stringify(Array(5001).fill('Squat')))).toThrow(refusal(413, '5,000'));
});

const sample = join(process.env.SAMPLES_DIR ?? 'absent', 'open-data/exercises.json');

test.skipIf(!existsSync(sample))('a public exercise list is read whole (needs SAMPLES_DIR)', () => {
  const bytes = readFileSync(sample);
  const source = JSON.parse(bytes.toString());
  const { exercises, problems } = readExerciseList(bytes);
  expect(problems).toEqual([]);
  expect(exercises).toHaveLength(source.length);
  for (const [index, exercise] of exercises.entries()) {
    expect(exerciseFields.parse(exercise)).toEqual(exercise);
    expect(exercise.muscles, exercise.name).not.toEqual([]);
    expect(exercise.equipment === 'other', exercise.name).toBe(
      [null, 'other', 'foam roll'].includes(source[index].equipment),
    );
  }
});
