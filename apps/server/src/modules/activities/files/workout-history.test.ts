import { describe, expect, test } from 'vitest';
import { readWorkoutHistory } from './workout-history';

const STRONG =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';
const HEVY =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps,distance_km,duration_seconds,rpe';

const read = (lines: string[], units?: 'metric' | 'imperial') =>
  readWorkoutHistory({ bytes: Buffer.from(lines.join('\n')), zone: 'Europe/Berlin', units });
const setsOf = ({ workouts }) => workouts.flatMap(({ exercises }) => exercises.flatMap(({ sets }) => sets));

const strongRow = ({
  date = '2024-01-15 18:30:00',
  title = 'Legs',
  duration = '45m',
  name = 'Squat',
  weight = '100',
  reps = '5',
} = {}) => `${date},${title},${duration},${name},1,"${weight}",${reps},0,0,,,`;

describe('Strong', () => {
  const unitless = [
    STRONG,
    '2024-07-03 07:05:00,Run,45m,Running,1,0,0,5,1800,,,',
    '2024-01-15 18:30:00,Legs,1h 5m,Squat (Barbell),W,40,8,0,0,Low bar,"Good, fast",',
    '2024-01-15 18:30:00,Legs,1h 5m,Squat (Barbell),1,102.5,5,0,0,,,8.5',
    '2024-01-15 18:30:00,Legs,1h 5m,Squat (Barbell),Rest Timer,0,0,0,90,,,',
    '2024-01-15 18:30:00,Legs,1h 5m,Squat (Barbell),D,80,10,0,0,,,',
    '2024-01-15 18:30:00,Legs,1h 5m,Squat (Barbell),Note,0,0,0,0,Belt on,,',
  ];

  test('rows become workouts in local time, oldest first', () => {
    expect(read(unitless, 'metric')).toEqual({
      problems: [],
      workouts: [
        {
          title: 'Legs',
          notes: 'Good, fast',
          startedAt: new Date('2024-01-15T17:30:00Z'),
          durationSec: 3900,
          exercises: [
            {
              name: 'Squat (Barbell)',
              note: 'Low bar\nBelt on',
              sets: [
                { reps: 8, loadKg: 40, warmUp: true },
                { reps: 5, loadKg: 102.5, effort: 8.5 },
                { reps: 10, loadKg: 80 },
              ],
            },
          ],
        },
        {
          title: 'Run',
          notes: '',
          startedAt: new Date('2024-07-03T05:05:00Z'),
          durationSec: 2700,
          exercises: [{ name: 'Running', note: '', sets: [{ durationSec: 1800, distanceM: 5000 }] }],
        },
      ],
    });
  });

  test('units are asked for only when a weight or distance needs them', () => {
    expect(() => read(unitless)).toThrow(
      expect.objectContaining({ status: 400, code: 'units_needed', fields: { units: expect.any(String) } }),
    );
    expect(setsOf(read(unitless, 'imperial'))).toMatchObject([
      { loadKg: 18.144 },
      {},
      {},
      { distanceM: 8046.7 },
    ]);
    expect(setsOf(read([STRONG, strongRow({ weight: '0' })]))).toEqual([{ reps: 5 }]);
  });

  test('units in the headings win over those given', () => {
    const lines = [
      'Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;RPE;Distance (meters);Seconds',
      '1;2024-01-15 18:30:00;Legs;3900;Sled;1;62,5;;;20,0;',
    ];
    expect(read(lines, 'imperial').workouts).toMatchObject([
      { durationSec: 3900, exercises: [{ sets: [{ loadKg: 62.5, distanceM: 20 }] }] },
    ]);
  });

  test('each row can name its own unit', () => {
    const lines = [
      'Date;Exercise Name;Weight;Weight Unit;Reps;Workout Duration',
      ...['lbs', 'kg', 'stone'].map((unit) => `2024-01-15 18:30:00;Squat;100;${unit};5;1h`),
    ];
    expect(setsOf(read(lines))).toMatchObject([{ loadKg: 45.359 }, { loadKg: 100 }]);
    expect(read(lines).problems).toEqual([{ line: 4, message: "Weight: “stone” isn't a known unit." }]);
  });

  test.each([
    ['1h', 3600],
    ['1h 5min', 3900],
    ['50s', 50],
    ['2700', 2700],
    ['1:05:30', 3930],
    ['0s', 60],
    ['', 60],
  ])('a duration of “%s” is %i seconds', (duration, seconds) => {
    expect(read([STRONG, strongRow({ duration })], 'metric').workouts[0].durationSec).toBe(seconds);
  });
});

describe('Hevy', () => {
  const push = 'Push,"15 Jan 2024, 18:30","15 Jan 2024, 19:35",Fine\\nday';
  const rows = [
    `${push},Bench Press (Barbell),0,Pause,0,warmup,100,8,,,`,
    `${push},Running,0,,0,normal,,,2,600,`,
    `${push},bench press\u00a0(barbell),0,Pause,1,failure,200,0,,,10`,
  ];

  test('the sets of an exercise stay together, with its note once', () => {
    expect(read([HEVY, ...rows]).workouts).toEqual([
      {
        title: 'Push',
        notes: 'Fine\nday',
        startedAt: new Date('2024-01-15T17:30:00Z'),
        durationSec: 3900,
        exercises: [
          {
            name: 'Bench Press (Barbell)',
            note: 'Pause',
            sets: [
              { reps: 8, loadKg: 100, warmUp: true },
              { reps: 0, loadKg: 200, effort: 10 },
            ],
          },
          { name: 'Running', note: '', sets: [{ distanceM: 2000, durationSec: 600 }] },
        ],
      },
    ]);
  });

  test('pounds and miles are converted', () => {
    const sets = setsOf(read([HEVY.replace('_kg', '_lbs').replace('_km', '_miles'), ...rows]));
    expect(sets).toMatchObject([{ loadKg: 45.359 }, { loadKg: 90.718 }, { distanceM: 3218.7 }]);
  });
});

test('the rest of a column settles an ambiguous number', () => {
  const weigh = (...weights: string[]) =>
    read([STRONG, ...weights.map((weight) => strongRow({ weight }))], 'metric');
  expect(setsOf(weigh('1,250', '62,5'))[0].loadKg).toBe(1.25);
  expect(setsOf(weigh('1,250', '62.5'))[0].loadKg).toBe(1250);
  expect(weigh('1,250', '60').problems).toEqual([{ line: 2, message: expect.stringContaining('decimals') }]);
});

test.each([
  [strongRow({ weight: 'heavy' }), "Weight: “heavy” isn't a number."],
  [strongRow({ weight: '-20' }), "can't be negative"],
  [strongRow({ weight: '2001' }), 'too large'],
  [strongRow({ reps: '5.5' }), 'whole number'],
  [strongRow({ name: '' }), 'no exercise'],
  [strongRow({ date: '03/04/2024 10:00' }), 'which is the day'],
  [strongRow({ title: 'Arms', duration: '1:05' }), 'clear duration'],
  [strongRow({ title: 'Arms', duration: '800h' }), '31 days'],
  [strongRow().replace('"100"', '102,5'), 'more cells'],
])('%s is reported and the rest kept', (row, cause) => {
  const result = read([STRONG, strongRow(), row], 'metric');
  expect(setsOf(result)).toEqual([{ reps: 5, loadKg: 100 }]);
  expect(result.problems).toEqual([{ line: 3, message: expect.stringContaining(cause) }]);
});

test('text is cut to length and loses its control characters', () => {
  const long = `A\u0000${'b'.repeat(300)}`;
  const [workout] = read([STRONG, strongRow({ title: long, name: long })], 'metric').workouts;
  expect(workout.title).toMatch(/^Ab{118}…$/);
  expect(workout.exercises[0].name).toMatch(/^Ab{98}…$/);
});

test('sets and exercises past the hundredth are reported', () => {
  for (const name of [() => 'Squat', (index: number) => `Lift ${index}`]) {
    const rows = Array.from({ length: 101 }, (_, index) => strongRow({ name: name(index) }));
    expect(read([STRONG, ...rows], 'metric').problems).toEqual([
      { line: 102, message: expect.stringContaining('at most 100') },
    ]);
  }
});

test.each(['', 'Name,Email\nAda,ada@example.com', 'Date,Exercise Name,Load\n2024-01-15,Squat,100'])(
  '%j is not an export',
  (text) => {
    expect(() => read([text])).toThrow(expect.objectContaining({ status: 400, code: 'unreadable_file' }));
  },
);

test('a file has at most 200,000 rows', () => {
  const rows = Array.from({ length: 200_000 }, (_, index) =>
    strongRow({ date: new Date(Date.UTC(2000, 0, Math.floor(index / 25))).toISOString() }),
  );
  expect(setsOf(read([STRONG, ...rows], 'metric'))).toHaveLength(200_000);
  expect(() => read([STRONG, ...rows, strongRow()])).toThrow(expect.objectContaining({ status: 413 }));
});
