import { expect, test } from 'vitest';
import { clashesBetween } from './clashes';

const at = (hour) => `2027-05-04T${hour}:00:00Z`;
const base = {
  startsAt: at(17),
  endsAt: at(19),
  lat: 52.5,
  lng: 13.4,
  placeName: 'Pitch 1',
  teamId: 'a',
  coachId: null,
};
const other = { ...base, placeName: 'Pitch 2', teamId: 'b' };

test.each([
  [{}, []],
  [{ placeName: 'pitch 1' }, ['place']],
  [{ placeName: 'Pitch 1', lat: 52.6 }, []],
  [{ teamId: 'a' }, ['team']],
  [{ teamId: null }, ['team']],
  [{ teamId: 'a', startsAt: at(19), endsAt: at(20) }, []],
])('a session with %j shares %j, either way round', (changes, shared) => {
  expect(clashesBetween(base, { ...other, ...changes })).toEqual(shared);
  expect(clashesBetween({ ...other, ...changes }, base)).toEqual(shared);
});

test('one coach cannot lead two sessions at once', () => {
  expect(clashesBetween({ ...base, coachId: 'c' }, { ...other, coachId: 'c' })).toEqual(['coach']);
});
