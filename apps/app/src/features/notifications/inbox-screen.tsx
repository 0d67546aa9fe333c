import {
  NOTIFICATION_KINDS,
  type Notification,
  type NotificationKind,
  notificationHeadline,
  notificationPath,
} from '@fieldday/core';
import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useEventBeside } from '@/features/events';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { type IconName, IconTile } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { List, ListRow } from '@/ui/list';
import { OpenAddress } from '@/ui/open-address';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import type { Colors } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { useInbox, useUnreadCount } from './queries';

/** Kinds without an icon show the face of whoever caused them. */
const ICONS: Partial<Record<NotificationKind, IconName>> = {
  waitlist_promoted: 'calendar-check',
  event_time_changed: 'clock-outline',
  event_place_changed: 'map-marker',
  event_time_and_place_changed: 'clock-outline',
  event_cancelled: 'calendar-remove',
  event_reminder: 'clock-outline',
  event_on: 'calendar-check',
  event_called_off: 'calendar-remove',
  seat_offered: 'bullhorn-outline',
  wish_fits: 'hand-back-right',
  game_proposed: 'hand-back-right',
  post_hidden: 'flag-outline',
  post_restored: 'gavel',
  content_removed: 'gavel',
  reports_waiting: 'gavel',
  gear_worn: 'shoe-sneaker',
  import_finished: 'tray-arrow-down',
  club_invited: 'shield-star',
  club_approved: 'shield-star',
  club_made_staff: 'shield-star',
  club_handed_over: 'shield-star',
  club_posted: 'bullhorn-outline',
  session_added: 'calendar-check',
  session_published: 'map-marker',
  reply_due: 'help-circle-outline',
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
  const detail = [subjectTime && format.moment(subjectTime), notification.excerpt]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow onPress={onPress}>
      {actor && !icon ? (
        <Avatar person={actor} />
      ) : (
        <IconTile name={icon ?? (NOTIFICATION_KINDS[kind].topic === 'market' ? 'tag-outline' : 'bell')} />
      )}
      <Column fill>
        <Text variant={read ? 'body' : 'strong'}>{notificationHeadline(notification)}</Text>
        {detail ? (
          <Text variant="small" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        <Text variant="small" color="quiet">
          {format.ago(createdAt)}
        </Text>
      </Column>
      {!read && <View role="img" aria-label="Unread" style={styles.unread} />}
    </ListRow>
  );
}

const isAboutEvent = (notification: Notification): boolean =>
  notificationPath(notification).startsWith('/app/events/');

export function InboxScreen({ route }: StaticScreenProps<{ event?: string } | undefined>): ReactNode {
  const navigation = useNavigation();
  const inbox = useInbox(useIsFocused());
  const { beside, open } = useEventBeside(route.params?.event);
  const linkTo = useContext(OpenAddress);
  const show = (notification: Notification): void =>
    isAboutEvent(notification) ? open(notification.subjectId) : linkTo(notificationPath(notification));
  return (
    <Screen
      title="Inbox"
      beside={
        beside ?? <Empty icon="bell-outline" title="Your inbox" text="Choose one from the list to open it." />
      }
    >
      <List
        source={inbox}
        row={(notification) => (
          <NotificationRow notification={notification} onPress={() => show(notification)} />
        )}
        empty={
          <Empty
            icon="bell-outline"
            title="Nothing new"
            text="You'll hear here about your events, posts, followers and messages."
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
  unread: { width: 10, height: 10, borderRadius: 2, backgroundColor: colors.amber },
}));
