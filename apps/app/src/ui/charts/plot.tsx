import { curveMonotoneX } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { LineChart } from 'react-native-wagmi-charts';
import type { Axis } from './axes';

export interface Line {
  color: string;
  /** One for each position. Null is a gap, which the line bridges. */
  values: (number | null)[];
}

export interface PlotProps {
  positions: number[];
  lines: Line[];
  axis: Axis;
  width: number;
  height: number;
}

/** The library keeps this much beneath its plot for labels of its own. */
const RESERVED = 40;

/** Apart from the rest, because its animation library is too large for the first screen. */
export default memo(function Plot({ positions, lines, axis, width, height }: PlotProps): ReactNode {
  return lines.map(({ color, values }) => {
    const data = positions.flatMap((timestamp, index) => {
      const value = values[index] ?? null;
      return value === null ? [] : { timestamp, value: Math.min(axis.max, Math.max(axis.min, value)) };
    });
    if (data.length < 2) return null;
    return (
      <LineChart.Provider
        key={color}
        data={data}
        yRange={axis}
        xDomain={[positions[0] ?? 0, positions.at(-1) ?? 1]}
      >
        <LineChart
          absolute
          width={width}
          height={height + RESERVED}
          yGutter={0}
          shape={curveMonotoneX}
          style={{ height, overflow: 'hidden' }}
        >
          <LineChart.Path
            color={color}
            width={2}
            showInactivePath={false}
            pathProps={{ isTransitionEnabled: false }}
          />
        </LineChart>
      </LineChart.Provider>
    );
  });
});
