import { lazy, type ReactNode, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useColors } from '../theme';
import { type Axis, shareOf } from './axes';
import { ChartFrame } from './frame';
import type { Line } from './plot';
import { Trace } from './trace';

const Plot = lazy(() => import('./plot'));

interface Props {
  label: string;
  /** Rising. */
  positions: number[];
  lines: Line[];
  axis: Axis;
  tick(value: number): string;
  marks: [position: number, text: string][];
  /** An index. Charts that share one are linked. */
  cursor: number | undefined;
  onCursor(index: number | undefined): void;
  height?: number;
  /** Hundreds of readings, as along a track. */
  dense?: boolean;
}

export function LineChart({
  positions,
  lines,
  axis,
  marks,
  cursor,
  onCursor,
  height = 140,
  dense,
  ...frame
}: Props): ReactNode {
  const colors = useColors();
  const across = { min: positions[0] ?? 0, max: positions.at(-1) ?? 1 };
  function nearest(share: number): number {
    const gaps = positions.map((position) => Math.abs(shareOf(position, across) - share));
    return gaps.indexOf(Math.min(...gaps));
  }
  function plot(width: number): ReactNode {
    const props = { positions, lines, axis, width, height };
    const straight = <Trace {...props} />;
    if (dense) return straight;
    // Straight lines stand in while the library loads, and where it can't.
    return (
      <ErrorBoundary fallback={straight}>
        <Suspense fallback={straight}>
          <Plot {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  }
  return (
    <ChartFrame
      {...frame}
      axis={axis}
      height={height}
      marks={marks.map(([position, text]) => [shareOf(position, across), text])}
      onPoint={(share) => onCursor(share === undefined ? undefined : nearest(share))}
    >
      {(width) => (
        <>
          {plot(width)}
          {cursor !== undefined && (
            <View
              style={{
                position: 'absolute',
                left: width * shareOf(positions[cursor] ?? 0, across),
                width: 1,
                height,
                backgroundColor: colors.text,
              }}
            />
          )}
        </>
      )}
    </ChartFrame>
  );
}
