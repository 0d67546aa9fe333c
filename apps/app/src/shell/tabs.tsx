import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useUnreadChats } from '@/features/chat';
import { FeedScreen } from '@/features/feed';
import { MapScreen } from '@/features/map';
import { MarketScreen } from '@/features/market';
import { ProfileScreen } from '@/features/profile';
import { ActivityTab } from '@/features/training';
import { Column, Row } from '@/ui/layout';
import { useColors, useWide } from '@/ui/theme';
import { NavItem, TAB_ICONS, TAB_NAMES } from './nav-item';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_SCREENS: Record<keyof TabParams, ComponentType> = {
  Map: MapScreen,
  Feed: FeedScreen,
  Activity: ActivityTab as ComponentType,
  Market: MarketScreen,
  Profile: ProfileScreen,
};

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { board } = useColors();
  const { chats, requests } = useUnreadChats();
  if (useWide()) return null;
  return (
    <Row
      role="tablist"
      aria-label="Sections"
      style={{ gap: 0, backgroundColor: board, paddingBottom: insets.bottom }}
    >
      {TAB_NAMES.map((name, index) => (
        <Column key={name} fill>
          <NavItem
            label={name}
            icon={TAB_ICONS[name]}
            badge={name === 'Feed' ? chats + requests : 0}
            current={state.index === index}
            onPress={() => navigation.navigate(name)}
          />
        </Column>
      ))}
    </Row>
  );
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
