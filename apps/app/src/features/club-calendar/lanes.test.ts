import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inLanes } from './lanes';

const stretch = fc
  .tuple(fc.nat(40), fc.integer({ min: 1, max: 8 }))
  .map(([from, length]) => ({ from, to: from + length }));

test('sessions that overlap never share a lane, and one that overlaps nothing has the whole width', () => {
  fc.assert(
    fc.property(fc.array(stretch, { maxLength: 12 }), (items) => {
      const laid = inLanes(items);
      expect(laid).toHaveLength(items.length);
      for (const one of laid) {
        const beside = laid.filter((other) => other !== one && other.from < one.to && one.from < other.to);
        expect(beside.filter(({ lane, lanes }) => lane === one.lane || lanes !== one.lanes)).toEqual([]);
        expect(one.lanes === 1).toBe(beside.length === 0);
      }
    }),
    { seed: 6 },
  );
});
