import { type Notification, type NotificationKind, notificationHeadline } from '@fieldday/core';
import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEventBeside } from '@/features/events';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { List, ListRow } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { type Colors, RADIUS } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { useInbox, useUnreadCount } from './queries';

/** Kinds without an icon show the face of whoever caused them. */
const ICONS: Partial<Record<NotificationKind, IconName>> = {
  waitlist_promoted: 'calendar-check',
  event_time_changed: 'clock-outline',
  event_place_changed: 'map-marker',
  event_time_and_place_changed: 'clock-outline',
  event_cancelled: 'calendar-remove',
};

function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { kind, actor, read, subjectTime, createdAt } = notification;
  const icon = ICONS[kind];
  return (
    <ListRow onPress={onPress}>
      {actor && !icon ? (
        <Avatar person={actor} />
      ) : (
        <View style={styles.tile}>
          <Icon name={icon ?? 'bell'} color="amber" />
        </View>
      )}
      <Column fill>
        <Text variant={read ? 'body' : 'strong'}>{notificationHeadline(notification)}</Text>
        <Text variant="small" color="quiet">
          {[subjectTime && `For ${format.moment(subjectTime)}`, format.ago(createdAt)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      {!read && <View role="img" aria-label="Unread" style={styles.unread} />}
    </ListRow>
  );
}

export function InboxScreen({ route }: StaticScreenProps<{ event?: string } | undefined>): ReactNode {
  const navigation = useNavigation();
  const inbox = useInbox(useIsFocused());
  const { beside, open } = useEventBeside(route.params?.event ?? inbox.items?.[0]?.subjectId);
  return (
    <Screen title="Inbox" beside={beside}>
      <List
        source={inbox}
        row={(notification) => (
          <NotificationRow notification={notification} onPress={() => open(notification.subjectId)} />
        )}
        empty={
          <Empty
            icon="bell-outline"
            title="Nothing new"
            text="You'll hear here when someone joins your event, a spot opens, or plans change."
          >
            <Button
              label="Find a game"
              onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
            />
          </Empty>
        }
      />
    </Screen>
  );
}

export function InboxButton(look: { color?: keyof Colors; floating?: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      {...look}
      icon="bell-outline"
      label="Inbox"
      badge={useUnreadCount()}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

const useStyles = themed((colors) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.board,
  },
  unread: { width: 10, height: 10, borderRadius: 2, backgroundColor: colors.amber },
}));
