import type { Lines } from '@fieldday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** A route by itself, without a map, filling a box of this size. */
export function RouteSketch({
  lines,
  color,
  size,
  width = size,
}: {
  lines: Lines;
  color: string;
  size: number;
  /** Where the box is no square. */
  width?: number;
}): ReactNode {
  const squeeze = Math.cos(((lines[0]?.[0]?.[0] ?? 0) * Math.PI) / 180);
  const drawn = lines.map((line) => line.map(([lat = 0, lng = 0]) => ({ x: lng * squeeze, y: -lat })));
  const [xs, ys] = [drawn.flat().map(({ x }) => x), drawn.flat().map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = 0.86 / (Math.max((right - left) / width, (bottom - top) / size) || 1);
  const at = (value: number, from: number, to: number, length: number): string =>
    (length / 2 + (value - (from + to) / 2) * scale).toFixed(1);
  const path = drawn
    .map(
      (line) =>
        `M${line.map(({ x, y }) => `${at(x, left, right, width)} ${at(y, top, bottom, size)}`).join('L')}`,
    )
    .join('');
  return (
    <View aria-hidden testID="route">
      <Svg width={width} height={size}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={size > 100 ? 3.5 : 2}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
