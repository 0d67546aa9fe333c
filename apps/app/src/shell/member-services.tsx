import { type ReactNode, useEffect } from 'react';
import { useMe } from '@/data/account';
import { usePurchaseDelivery } from '@/features/billing';
import { useChatUpdates } from '@/features/chat';
import { ReportHost } from '@/features/moderation';
import { NotificationBanners } from '@/features/notifications';
import { useUsageStatistics } from '@/features/settings';
import { useTrainingUpkeep } from '@/features/training';
import { FOLLOW_DEVICE, usePreferences } from '@/ui/preferences';

/** What runs behind every screen while a member is signed in. */
export function MemberServices({
  open,
  screen,
}: {
  open(path: string): void;
  screen: string | undefined;
}): ReactNode {
  useChatUpdates();
  useTrainingUpkeep();
  usePurchaseDelivery();
  useUsageStatistics(screen);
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
