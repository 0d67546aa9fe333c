import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import type { TabParams } from './routes';

export const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Feed: 'newspaper-variant',
  Activity: 'chart-timeline-variant',
  Market: 'storefront',
  Profile: 'account',
};

export const TAB_NAMES = Object.keys(TAB_ICONS) as (keyof TabParams)[];

interface Props {
  label: string;
  icon: IconName;
  current: boolean;
  badge?: number;
  onPress(): void;
}

export function NavItem({ label, icon, current, badge = 0, onPress }: Props): ReactNode {
  return (
    <Tap
      role="tab"
      aria-selected={current}
      aria-label={badge > 0 ? `${label}, ${badge} unread` : label}
      onPress={onPress}
      style={{ flexGrow: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' }}
    >
      <View style={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 2 }}>
        <Icon name={icon} size={24} color={current ? 'amber' : 'onBoardQuiet'} />
        <Badge count={badge} />
      </View>
      <Text
        variant="label"
        color={current ? 'onBoard' : 'onBoardQuiet'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ textTransform: 'none', letterSpacing: 0.2 }}
      >
        {label}
      </Text>
    </Tap>
  );
}
