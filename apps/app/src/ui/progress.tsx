import type { ReactNode } from 'react';
import { View } from 'react-native';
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
