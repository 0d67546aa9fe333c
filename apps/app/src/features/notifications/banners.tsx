import { contract, notificationHeadline } from '@fieldday/core';
import { type ReactNode, useEffect } from 'react';
import { useServerMessage } from '@/data/live';
import { refresh } from '@/data/reads';
import { refreshEvents } from '@/features/events';
import { notifier } from '@/platform/notifier';
import { toast } from '@/ui/toast';
import { useFormat } from '@/ui/use-format';

/** A delivery job may run twice; nothing is announced twice. */
const announced = new Set<string>();

/** Shows what arrives over the socket: as the system's banner where that is allowed, else in the app. */
export function NotificationBanners({ open }: { open(path: string): void }): ReactNode {
  const format = useFormat();
  useEffect(() => notifier.onOpen(open), [open]);

  useServerMessage(async (message) => {
    if (message.type !== 'notification' || announced.has(message.notification.id)) return;
    const { id, subjectId, subjectTime } = message.notification;
    announced.add(id);
    refresh(contract.notifications.list);
    refreshEvents();

    const banner = {
      id,
      title: notificationHeadline(message.notification),
      body: subjectTime ? format.moment(subjectTime) : '',
      path: `/app/events/${subjectId}`,
    };
    if (!(await notifier.show(banner).catch(() => false)))
      toast(banner.title, { label: 'View', onPress: () => open(banner.path) });
  });
  return null;
}
