import { memo, type ReactNode } from 'react';
import Svg, { Polyline } from 'react-native-svg';
import { shareOf } from './axes';
import type { PlotProps } from './plot';

/** Readings too close together to need a curve. Starting the chart library would stall a track's page. */
export const Trace = memo(function Trace({ positions, lines, axis, width, height }: PlotProps): ReactNode {
  const across = { min: positions[0] ?? 0, max: positions.at(-1) ?? 1 };
  const pointAt = (value: number | null, index: number): number[] =>
    value === null
      ? []
      : [
          width * shareOf(positions[index] ?? 0, across),
          height * Math.min(1, Math.max(0, 1 - shareOf(value, axis))),
        ];
  return (
    <Svg width={width} height={height}>
      {lines.map(({ color, values }) => (
        <Polyline
          key={color}
          points={values.flatMap(pointAt).join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
