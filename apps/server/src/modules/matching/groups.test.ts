import { distanceM, hasSlot, levelsAgree, nextTimeOf, slotAt } from '@fieldday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formGroups } from './groups';

const offset = fc.integer({ min: -60, max: 60 }).map((n) => n / 1000);
const wish = fc.record({
  userId: fc.nat(40).map(String),
  level: fc.constantFrom('any', 'any', 'beginner', 'advanced'),
  slots: fc.integer({ min: 1, max: 15 }),
  radiusM: fc.constantFrom(2000, 5000, 10_000),
  lat: offset,
  lng: offset.map((east) => (east > 0 ? east - 180 : east + 180)),
});

test('every group shares a time, a level and a place, holds no block, and nobody is in two', () => {
  let made = 0;
  fc.assert(
    fc.property(fc.array(wish, { maxLength: 60, size: 'max' }), (drawn) => {
      const wishes = drawn.map((one) => ({ ...one, avoids: [String(Number(one.userId) ^ 1)] }));
      const groups = [...formGroups(wishes, [3, 5])].filter(Boolean);
      const everyone = groups.flatMap(({ members }) => members.map(({ userId }) => userId));
      expect(new Set(everyone).size).toBe(everyone.length);
      for (const { members, slot, center } of groups) {
        expect([3, 4, 5]).toContain(members.length);
        for (const one of members) {
          expect([hasSlot(one.slots, slot), distanceM(one, center) <= one.radiusM]).toEqual([true, true]);
          expect(
            members.filter(
              (other) => !levelsAgree(one.level, other.level) || one.avoids.includes(other.userId),
            ),
          ).toEqual([]);
        }
      }
      made += groups.length;
    }),
    { seed: 8 },
  );
  expect(made).toBeGreaterThan(100);
});

test("a slot's next time is in that slot and two to nine days off, across clock changes", () => {
  fc.assert(
    fc.property(
      fc.nat(20),
      fc.nat(24 * 365),
      fc.constantFrom('Europe/Berlin', 'Pacific/Auckland', 'America/Los_Angeles'),
      (slot, hours, zone) => {
        const now = new Date(Date.UTC(2027, 0, 1, hours));
        const time = nextTimeOf(slot, zone, now);
        expect([slotAt(time, zone), Math.abs((time - now) / 3_600_000 - 132) <= 85]).toEqual([slot, true]);
      },
    ),
    { seed: 8 },
  );
});
