import { type ReactNode, useEffect } from 'react';
import { useMe } from '@/data/account';
import { useChatUpdates } from '@/features/chat';
import { ReportHost } from '@/features/moderation';
import { NotificationBanners } from '@/features/notifications';
import { useTrainingUpkeep } from '@/features/training';
import { FOLLOW_DEVICE, usePreferences } from '@/ui/preferences';

/** What runs behind every screen while a member is signed in. */
export function MemberServices({ open }: { open(path: string): void }): ReactNode {
  useChatUpdates();
  useTrainingUpkeep();
  const { theme, units, weekStart } = useMe().data?.profile ?? FOLLOW_DEVICE;
  useEffect(() => {
    usePreferences.setState({ theme, units, weekStart });
    return () => usePreferences.setState(FOLLOW_DEVICE);
  }, [theme, units, weekStart]);
  return (
    <>
      <NotificationBanners open={open} />
      <ReportHost />
    </>
  );
}
