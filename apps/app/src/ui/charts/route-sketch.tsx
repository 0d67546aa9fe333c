import type { Lines } from '@fieldday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const BOX = 1000;

/** A route by itself, without a map, filling a square of this size. */
export function RouteSketch({
  lines,
  color,
  size,
}: {
  lines: Lines;
  color: string;
  size: number;
}): ReactNode {
  const squeeze = Math.cos(((lines[0]?.[0]?.[0] ?? 0) * Math.PI) / 180);
  const drawn = lines.map((line) => line.map(([lat = 0, lng = 0]) => ({ x: lng * squeeze, y: -lat })));
  const [xs, ys] = [drawn.flat().map(({ x }) => x), drawn.flat().map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const scale = (0.86 * BOX) / (Math.max(right - left, bottom - top) || 1);
  const at = (value: number, from: number, to: number): number =>
    Math.round(BOX / 2 + (value - (from + to) / 2) * scale);
  const path = drawn
    .map((line) => `M${line.map(({ x, y }) => `${at(x, left, right)} ${at(y, top, bottom)}`).join('L')}`)
    .join('');
  return (
    <View aria-hidden testID="route">
      <Svg width={size} height={size} viewBox={`0 0 ${BOX} ${BOX}`}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={((size > 100 ? 3.5 : 2) * BOX) / size}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
