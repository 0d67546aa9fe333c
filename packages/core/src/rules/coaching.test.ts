import { expect, test } from 'vitest';
import { readInvitees, withLoad } from './coaching';
import { KG_PER_POUND, roundTo } from './numbers';

const scaled = (loadKg, percent) => withLoad([{ loadKg }], percent)[0].loadKg;

test('a heavier week lands on half kilograms, or on whole pounds where the load was set in pounds', () => {
  expect([81, 62.5, 20, null].map((kg) => scaled(kg, 105))).toEqual([85, 65.5, 21, null]);
  expect(scaled(roundTo(135 * KG_PER_POUND, 6), 105) / KG_PER_POUND).toBeCloseTo(142, 4);
});

test.each([
  'Ana Example, ana@example.org\r\n\r\nBo Sample;BO@example.org\n',
  'Ana\tExample\tana@example.org\nbo@example.org Bo Sample\nAna again ana@example.org',
  '"Ana Example" <ana@example.org>, Bo Sample <bo@example.org>;',
])('people to invite are read from %j', (text) => {
  expect(readInvitees(text)).toEqual([
    { label: 'Ana Example', email: 'ana@example.org' },
    { label: 'Bo Sample', email: 'bo@example.org' },
  ]);
});

test('someone to invite may have only a name, or only an address', () => {
  expect(readInvitees("Kim O'Example\nlee@example.org")).toEqual([
    { label: "Kim O'Example" },
    { label: 'lee@example.org', email: 'lee@example.org' },
  ]);
});
