import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_PATHS } from './icons.generated';
import { useColors } from './theme';
import type { Colors } from './tokens';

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
