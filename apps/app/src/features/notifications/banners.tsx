import {
  contract,
  NOTIFICATION_KINDS,
  type Notification,
  notificationHeadline,
  notificationPath,
} from '@fieldday/core';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { sendOverSocket, useServerMessage } from '@/data/live';
import { registerForPush } from '@/data/push';
import { refresh } from '@/data/reads';
import { useOpenThread } from '@/features/chat';
import { refreshEvents } from '@/features/events';
import { refreshMarket } from '@/features/orders';
import { notifier } from '@/platform/notifier';
import { toast } from '@/ui/toast';
import { useFormat } from '@/ui/use-format';

const { notifications, feed, people, follows, clubs, clubPosts } = contract;

/** A delivery job may run twice; nothing is announced twice. */
const announced = new Set<string>();

function refreshSubject({ kind }: Notification): void {
  const { topic } = NOTIFICATION_KINDS[kind];
  refresh(notifications.list);
  if (topic === 'events' || topic === 'clubs' || !topic) refreshEvents();
  if (topic === 'clubs') refresh(clubs.get, clubs.mine, clubs.members, clubPosts.list, feed.home);
  if (topic === 'market' || topic === 'clubs') refreshMarket();
  if (topic === 'wishes' || topic === 'invitations')
    refresh(contract.wishes.proposals, contract.wishes.games, contract.map.search);
  if (kind === 'reports_waiting') refresh(contract.moderation.queue);
  if (topic === 'follows') refresh(people.me, people.get, follows.requests, feed.byAuthor);
  if (topic === 'likes' || topic === 'comments' || !topic)
    refresh(feed.get, feed.comments, feed.home, feed.byAuthor);
}

/** Shows what arrives over the socket: as the system's banner where that is allowed, else in the app. */
export function NotificationBanners({ open }: { open(path: string): void }): ReactNode {
  const format = useFormat();
  useEffect(() => notifier.onOpen(open), [open]);
  useEffect(() => void registerForPush(), []);

  useServerMessage(async (message) => {
    if (message.type !== 'notification' || announced.has(message.notification.id)) return;
    const { notification } = message;
    const { id, subjectId, subjectTime, excerpt } = notification;
    announced.add(id);
    refreshSubject(notification);
    if (message.quiet) return;

    const banner = {
      id,
      title: notificationHeadline(notification),
      body: subjectTime ? format.moment(subjectTime) : excerpt,
      path: notificationPath(notification),
    };
    const onScreen = useOpenThread.getState().id === subjectId;
    const shown = onScreen || (await notifier.show(banner).catch(() => false));
    if (!shown) toast(banner.title, { label: 'View', onPress: () => open(banner.path) });
    // A toast in a hidden tab was seen by nobody, so the push or mail should still go.
    if (shown || AppState.currentState === 'active') sendOverSocket({ type: 'shown', id });
  });
  return null;
}
