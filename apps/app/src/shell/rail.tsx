import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlanAccess } from '@/features/billing';
import { useUnreadChats } from '@/features/chat';
import { useUnreadCount } from '@/features/notifications';
import { Column } from '@/ui/layout';
import { Mark } from '@/ui/pictures';
import { themed } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { NavItem, TAB_ICONS, TAB_NAMES } from './nav-item';

const WIDTH = 88;

/** The tabs of a wide screen. It stays beside every screen. */
export function Rail({ screen }: { screen: string | undefined }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { chats, requests } = useUnreadChats();
  const isCoach = usePlanAccess('pro') !== 'none';
  const unread = useUnreadCount();
  const { left, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      role="navigation"
      style={[styles.rail, { width: WIDTH + left }]}
      contentContainerStyle={{ paddingLeft: left, paddingBottom: bottom }}
    >
      <View style={styles.mark}>
        <Mark size={28} />
      </View>
      <Column gap="s" role="tablist" aria-label="Sections">
        {TAB_NAMES.map((name) => (
          <NavItem
            key={name}
            label={name}
            icon={TAB_ICONS[name]}
            current={screen === name}
            onPress={() => navigation.navigate('Tabs', { screen: name }, { pop: true })}
          />
        ))}
        <View style={styles.rule} />
        <NavItem
          label="My events"
          icon="calendar-check"
          current={screen === 'MyEvents'}
          onPress={() => navigation.navigate('MyEvents', undefined, { pop: true })}
        />
        <NavItem
          label="Chats"
          icon="forum"
          badge={chats + requests}
          current={screen === 'Chats' || screen === 'Thread'}
          onPress={() => navigation.navigate('Chats', undefined, { pop: true })}
        />
        <NavItem
          label="Inbox"
          icon="bell"
          badge={unread}
          current={screen === 'Inbox'}
          onPress={() => navigation.navigate('Inbox', undefined, { pop: true })}
        />
        <NavItem
          label="Clubs"
          icon="shield-star"
          current={screen === 'Clubs' || screen === 'Club'}
          onPress={() => navigation.navigate('Clubs', undefined, { pop: true })}
        />
        {isCoach && (
          <NavItem
            label="Coach"
            icon="whistle"
            current={screen === 'Coach' || screen === 'Client'}
            onPress={() => navigation.navigate('Coach', undefined, { pop: true })}
          />
        )}
      </Column>
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  rail: {
    flexGrow: 0,
    backgroundColor: colors.board,
    borderRightWidth: 1,
    borderColor: colors.boardRule,
  },
  mark: { height: 56, marginBottom: SPACE.l, alignItems: 'center', justifyContent: 'center' },
  rule: { height: 1, marginHorizontal: SPACE.l, marginVertical: SPACE.s, backgroundColor: colors.boardRule },
}));
