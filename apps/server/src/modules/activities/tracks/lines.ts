import { isPlaced, type Lines, roundTo, type Segment, wrapLng } from '@fieldday/core';
import simplify from 'simplify-js';

/** Simplifying takes quadratic time at worst, so it is given no more than this. */
const MAX_INPUT = 20_000;
const METRE = 1 / 111_000;

const everyNth = <Item>(items: Item[], nth: number): Item[] =>
  items.filter((_, index) => index % nth === 0 || index === items.length - 1);

/** The route in about `most` points or fewer. Longitudes run on past ±180, so that a line stays whole. */
export function linesOf(segments: Segment[], most: number): Lines {
  const placed = segments.map((segment) => segment.filter(isPlaced)).filter((fixes) => fixes.length > 1);
  const origin = placed[0]?.[0]?.lng ?? 0;
  const nth = Math.ceil(placed.flat().length / MAX_INPUT);
  let lines = placed.map((fixes) =>
    everyNth(fixes, nth).map(({ lat, lng }) => ({ x: origin + wrapLng(lng - origin), y: lat })),
  );
  // Every line keeps its two ends, so there is room for only so many.
  if (lines.length > most / 4) lines = joinNeighbours(lines, Math.ceil(lines.length / (most / 4)));
  let tolerance = METRE;
  do {
    lines = lines.map((line) => simplify(line, tolerance));
    tolerance *= 2;
  } while (lines.flat().length > most);
  return lines.map((line) => line.map(({ x, y }) => [roundTo(y, 5), roundTo(x, 5)]));
}

function joinNeighbours<Point>(lines: Point[][], size: number): Point[][] {
  return Array.from({ length: Math.ceil(lines.length / size) }, (_, group) =>
    lines.slice(group * size, (group + 1) * size).flat(),
  );
}
