import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from './text';
import { useColors } from './theme';

interface BarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: string | undefined;
  /** A notch, for where it should be by now. */
  mark?: number | undefined;
  height?: number;
}

const percent = (share: number): number => Math.round(100 * Math.min(1, Math.max(0, share || 0)));

export function ProgressBar({ label, share, color, mark, height = 8 }: BarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent(share)}
      style={{ height, backgroundColor: colors.sunken }}
    >
      <View style={{ height, width: `${percent(share)}%`, backgroundColor: color ?? colors.text }} />
      {mark !== undefined && (
        <View
          style={{
            position: 'absolute',
            top: -3,
            bottom: -3,
            left: `${percent(mark)}%`,
            width: 2,
            backgroundColor: colors.edge,
          }}
        />
      )}
    </View>
  );
}

/** A share as a ring with its percentage inside. */
export function Ring({
  label,
  share,
  color,
  size = 48,
}: Pick<BarProps, 'label' | 'share' | 'color'> & { size?: number }): ReactNode {
  const colors = useColors();
  const circle = { cx: size / 2, cy: size / 2, r: size / 2 - 2, fill: 'none', strokeWidth: 4 };
  const round = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${percent(share)} %`}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <View style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.rule} />
          <Circle
            {...circle}
            stroke={color ?? colors.text}
            strokeDasharray={[(round * percent(share)) / 100, round]}
          />
        </Svg>
      </View>
      <Text variant="label" allowFontScaling={false} style={{ letterSpacing: -0.3 }}>
        {percent(share)} %
      </Text>
    </View>
  );
}
