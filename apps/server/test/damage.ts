import fc from 'fast-check';

const SEED = Number(process.env.DAMAGE_SEED ?? 1);
const COPIES = Number(process.env.DAMAGE_COPIES ?? 12);

function damageTo(length) {
  const place = fc.noBias(fc.nat(length - 1));
  // Most of a format's structure is at its two ends.
  const edge = fc.noBias(fc.nat(Math.min(length, 128) - 1));
  const spot = fc.oneof(
    place,
    place,
    edge,
    edge.map((back) => length - 1 - back),
  );
  const flips = fc.array(fc.tuple(spot, fc.nat(7)), { minLength: 1, maxLength: 4 });
  return fc.oneof(
    { weight: 1, arbitrary: fc.record({ cutAt: spot }) },
    { weight: 3, arbitrary: fc.record({ flips }) },
    { weight: 2, arbitrary: fc.record({ splice: fc.tuple(spot, fc.nat(64), place, fc.nat(64)) }) },
  );
}

function apply(original, { cutAt, flips = [], splice }) {
  const bytes = Buffer.from(original.subarray(0, cutAt));
  for (const [at, bit] of flips) bytes[at] ^= 1 << bit;
  if (!splice) return bytes;
  const [at, dropped, from, copied] = splice;
  return Buffer.concat([
    bytes.subarray(0, at),
    bytes.subarray(from, from + copied),
    bytes.subarray(at + dropped),
  ]);
}

/** Copies of a file that are cut short, have bits flipped or have a piece moved. A seed always gives the same. */
export const damagedCopies = (file) =>
  fc
    .sample(damageTo(file.length), { seed: SEED, numRuns: COPIES })
    .map((damage) => ({ damage, bytes: apply(file, damage) }));
