import { expect, test } from 'vitest';
import { readDates } from './written-dates';

const read = (...column) =>
  readDates(column, 'utc').map((date) =>
    typeof date === 'string' ? date : date.toUTC().toISO().slice(0, 19),
  );

test.each([
  'Mar 4, 2026, 6:10:05 PM',
  'Mar 4, 2026, 6:10:05\u202fPM',
  '4 Mar 2026, 18:10:05',
  '04.03.2026, 18:10:05',
  '4 mars 2026, 18:10:05',
  'mar., 4 mar 2026 6:10:05 p. m.',
  '4 de mar. de 2026, 18:10:05',
  '4 mrt 2026 18:10:05',
  '4 мар. 2026 г., 18:10:05',
  '2026/03/04 18:10:05',
  '2026年3月4日 下午6:10:05',
  '2026. 3. 4. 오후 6:10:05',
  '4 Mar 2026 18.10.05',
  '2026-03-04T19:10:05+01:00',
  '46085,7570023',
])('%s is the evening of 4 March 2026', (written) => {
  expect(read(written)).toEqual(['2026-03-04T18:10:05']);
});

test('the rest of the column says which is the day, or else nothing is guessed', () => {
  expect(read('03/04/2026', '13/04/2026')[0]).toBe('2026-04-03T00:00:00');
  expect(read('03/04/26 12:30 AM', '4/13/26')[0]).toBe('2026-03-04T00:30:00');
  expect(read('03/04/2026', '05/05/2026')).toEqual([
    expect.stringContaining("isn't clear which is the day"),
    '2026-05-05T00:00:00',
  ]);
  expect(read('31.02.2026', '')).toEqual(["“31.02.2026” isn't a date.", "“” isn't a date."]);
});
