import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_PATHS } from './icons.generated';
import { useColors } from './theme';
import { type Colors, RADIUS } from './tokens';

export type IconName = keyof typeof ICON_PATHS;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICON_PATHS[name]} fill={useColors()[color]} />
      </Svg>
    </View>
  );
}

/** An amber icon on the board's colour, where a person would have a face. */
export function IconTile({ name, size = 40 }: Omit<Props, 'color'>): ReactNode {
  const { board, boardRule } = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: boardRule,
        backgroundColor: board,
      }}
    >
      <Icon name={name} size={size * 0.52} color="amber" />
    </View>
  );
}
