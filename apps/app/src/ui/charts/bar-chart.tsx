import { sumOf } from '@fieldday/core';
import type { ReactNode } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import { useColors } from '../theme';
import { axisOver, shareOf } from './axes';
import { ChartFrame } from './frame';

export interface Bar {
  key: string;
  /** Beneath it, where there is room. */
  mark?: string | undefined;
  /** Stacked from the bottom. */
  parts: { color: string; value: number }[];
  /** What it is compared with, drawn behind it. */
  before?: number | undefined;
}

interface Props {
  label: string;
  bars: Bar[];
  tick(value: number): string;
  cursor: number | undefined;
  onCursor(index: number | undefined): void;
  /** The axis reaches at least this. */
  atLeast?: number;
}

const HEIGHT = 160;

const heightOf = ({ parts }: Pick<Bar, 'parts'>): number => sumOf(parts, ({ value }) => value);

export function BarChart({ bars, cursor, onCursor, atLeast = 3, ...frame }: Props): ReactNode {
  const colors = useColors();
  const axis = axisOver([0, atLeast, ...bars.flatMap((bar) => [heightOf(bar), bar.before ?? 0])]);
  const tall = (value: number): number => HEIGHT * shareOf(value, axis);
  return (
    <ChartFrame
      {...frame}
      axis={axis}
      height={HEIGHT}
      marks={bars.flatMap(({ mark }, index): [number, string][] =>
        mark ? [[(index + 0.5) / bars.length, mark]] : [],
      )}
      onPoint={(share) =>
        onCursor(share === undefined ? undefined : Math.min(bars.length - 1, Math.floor(share * bars.length)))
      }
    >
      {(width) => {
        const slot = width / bars.length;
        const thick = Math.min(28, slot * 0.52);
        return (
          <Svg width={width} height={HEIGHT}>
            {bars.map(({ key, parts, before }, index) => {
              const x = (index + 0.5) * slot - thick / 2 + (before === undefined ? 0 : thick / 4);
              return (
                <G key={key} opacity={cursor === undefined || cursor === index ? 1 : 0.45}>
                  {before ? (
                    <Rect
                      x={x - thick / 2}
                      y={HEIGHT - tall(before)}
                      width={thick}
                      height={tall(before)}
                      fill={colors.edge}
                      opacity={0.4}
                    />
                  ) : null}
                  {parts.map(({ color, value }, part) => (
                    <Rect
                      key={color}
                      x={x}
                      y={HEIGHT - tall(heightOf({ parts: parts.slice(0, part + 1) }))}
                      width={thick}
                      height={tall(value)}
                      fill={color}
                    />
                  ))}
                </G>
              );
            })}
          </Svg>
        );
      }}
    </ChartFrame>
  );
}
