import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Animated, PanResponder, View, type ViewStyle } from 'react-native';
import { Tap } from '@/ui/tap';
import { themed } from '@/ui/theme';
import { FLOATING, SPACE } from '@/ui/tokens';
import { useSystemBack } from '@/ui/use-system-back';

export type Detent = 'low' | 'middle' | 'high';

interface Props {
  heights: Record<Detent, number>;
  detent: Detent;
  onDetent(detent: Detent): void;
  /** Buttons that ride on its top edge. */
  above: ReactNode;
  /** Shown under the grip, and dragged with it. */
  heading: ReactNode;
  children: ReactNode;
}

/** How far ahead of the finger a flick is taken to aim, in milliseconds. */
const FLICK_MS = 200;

/** The list's sheet over the map. Its top is dragged, or its grip pressed. */
export function PullUp({ heights, detent, onDetent, above, heading, children }: Props): ReactNode {
  const styles = useStyles();
  const resting = heights[detent];
  const [height] = useState(() => new Animated.Value(resting));
  const [releases, setReleases] = useState(0);
  useSystemBack(detent === 'high' && (() => onDetent('middle')));

  // biome-ignore lint/correctness/useExhaustiveDependencies: a release settles it even when the detent stays
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      Animated.timing(height, {
        toValue: resting,
        duration: still ? 0 : 200,
        useNativeDriver: false,
      }).start(),
    );
  }, [height, resting, releases]);

  const drag = useMemo(() => {
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > 4,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dy }) =>
        height.setValue(Math.min(heights.high, Math.max(heights.low, resting - dy))),
      onPanResponderEnd(_event, { dy, vy }) {
        const miss = (name: Detent): number => Math.abs(heights[name] - (resting - dy - vy * FLICK_MS));
        onDetent(
          (Object.keys(heights) as Detent[]).reduce((best, name) => (miss(name) < miss(best) ? name : best)),
        );
        setReleases((count) => count + 1);
      },
    }).panHandlers;
  }, [height, heights, resting, onDetent]);

  return (
    <View style={styles.dock}>
      {detent !== 'high' && <View style={styles.above}>{above}</View>}
      <Animated.View style={[styles.sheet, { height }]}>
        <View {...drag} style={styles.handle}>
          <Tap
            aria-label={detent === 'high' ? 'Show the map' : 'Show the list'}
            onPress={() => onDetent(detent === 'high' ? 'low' : 'high')}
            hitSlop={12}
            style={styles.grip}
          >
            <View style={styles.bar} />
          </Tap>
          {heading}
        </View>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  above: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: SPACE.s,
    padding: SPACE.m,
    paddingBottom: SPACE.xxl,
    pointerEvents: 'box-none',
  },
  sheet: { ...FLOATING, backgroundColor: colors.surface, overflow: 'hidden' },
  handle: { userSelect: 'none', touchAction: 'none' } as ViewStyle,
  grip: { height: 24, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: 40, height: 4, marginBottom: 6, backgroundColor: colors.edge },
}));
