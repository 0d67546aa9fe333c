import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColors } from './theme';

/** The app's icon: a bank of lamps whose lit ones spell an F. */
export function Mark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 62 62" aria-hidden>
      {[0, 1, 2].flatMap((y) =>
        [0, 1, 2].map((x) => (
          <Rect
            key={`${x}${y}`}
            x={x * 22}
            y={y * 22}
            width={18}
            height={18}
            rx={2}
            fill={x + y < 3 ? colors.amber : colors.boardRule}
          />
        )),
      )}
    </Svg>
  );
}

function Mast({ x, beam }: { x: number; beam: string }): ReactNode {
  const colors = useColors();
  const inward = x < 400 ? 1 : -1;
  return (
    <G transform={`translate(${x} 0) scale(${inward} 1)`}>
      <Path d="M14 80 430 400H40L-14 106Z" fill={beam} />
      <Rect x={-2} y={108} width={4} height={172} fill={colors.boardRule} />
      {[-19, -5, 9].flatMap((left) =>
        [80, 94].map((top) => (
          <Rect key={`${left} ${top}`} x={left} y={top} width={10} height={10} rx={1} fill={colors.amber} />
        )),
      )}
    </G>
  );
}

/** A pitch under floodlights, behind its parent's content. The parent must have the board's colour. */
export function Floodlights(): ReactNode {
  const colors = useColors();
  const beam = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox="0 0 800 400" preserveAspectRatio="xMidYMax meet">
        <Defs>
          <LinearGradient id={beam} x1="0" y1="0" x2="0.4" y2="1">
            <Stop offset="0" stopColor={colors.amber} stopOpacity={0.34} />
            <Stop offset="1" stopColor={colors.amber} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <G fill="none" stroke={colors.onBoardQuiet} strokeOpacity={0.35} strokeWidth={2}>
          <Path d="M150 280H650L790 392H10ZM400 280V392M123 302H212L162 360H50M677 302H588L638 360H750" />
          <Ellipse cx={400} cy={328} rx={76} ry={19} />
        </G>
        <Mast x={90} beam={`url(#${beam})`} />
        <Mast x={710} beam={`url(#${beam})`} />
      </Svg>
    </View>
  );
}
