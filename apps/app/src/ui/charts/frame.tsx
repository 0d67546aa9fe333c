import type { ReactNode } from 'react';
import { type GestureResponderEvent, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Row } from '../layout';
import { Text } from '../text';
import { themed } from '../theme';
import { useWidth } from '../use-width';
import { type Axis, shareOf } from './axes';

const GUTTER = 44;
const LABEL_WIDTH = 64;

interface FrameProps {
  /** The chart in words. */
  label: string;
  height: number;
  axis: Axis;
  tick(value: number): string;
  /** Each at its share of the width. */
  marks: [share: number, text: string][];
  /** Where a finger or the mouse is, as a share of the width. Undefined once the mouse has left. */
  onPoint(share: number | undefined): void;
  children(width: number): ReactNode;
}

/** The axes around a plot. */
export function ChartFrame({ label, height, axis, tick, marks, onPoint, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const [width, onLayout] = useWidth();
  const point = (x: number): void => onPoint(Math.min(1, Math.max(0, x / width)));
  const touch = ({ nativeEvent }: GestureResponderEvent): void => point(nativeEvent.locationX);
  const handlers: ViewProps =
    Platform.OS === 'web'
      ? {
          onPointerDown: ({ nativeEvent }) => point(nativeEvent.offsetX),
          onPointerMove: ({ nativeEvent }) => point(nativeEvent.offsetX),
          onPointerLeave: ({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onPoint(undefined),
        }
      : { onTouchStart: touch, onTouchMove: touch };
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <View style={{ height }} onLayout={onLayout}>
        {axis.ticks.map((value) => (
          <View key={value} style={[styles.grid, { top: height * (1 - shareOf(value, axis)) }]}>
            <Text
              variant="label"
              color="quiet"
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.text, styles.tick]}
            >
              {tick(value)}
            </Text>
          </View>
        ))}
        <View>{width > 0 && children(width)}</View>
        {marks.map(([share, text]) => (
          <Text
            key={share}
            variant="label"
            color="quiet"
            center
            allowFontScaling={false}
            style={[styles.text, styles.mark, { top: height + 4, left: share * width - LABEL_WIDTH / 2 }]}
          >
            {text}
          </Text>
        ))}
        <View
          style={[StyleSheet.absoluteFill, Platform.OS === 'web' && ({ touchAction: 'pan-y' } as object)]}
          {...handlers}
        />
      </View>
    </View>
  );
}

export function Key({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <Row gap="xs">
      <View style={{ width: 10, height: 10, backgroundColor: color }} />
      <Text variant="small">{label}</Text>
    </Row>
  );
}

const useStyles = themed((colors) => ({
  frame: { paddingLeft: GUTTER, paddingRight: 4, paddingTop: 8, paddingBottom: 20 },
  grid: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.rule },
  text: { position: 'absolute', letterSpacing: 0, textTransform: 'none' },
  tick: { left: -GUTTER - 8, width: GUTTER + 2, maxWidth: GUTTER + 2, top: -8, textAlign: 'right' },
  mark: { width: LABEL_WIDTH },
}));
