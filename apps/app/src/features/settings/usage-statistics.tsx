import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useServerSettings } from '@/data/account';
import { queryClient } from '@/data/query-client';
import { useSession } from '@/data/session';
import { startAnalytics, track } from '@/platform/analytics';
import { deviceStore } from '@/platform/device-store';
import { Checkbox, Field } from '@/ui/field';
import { useAction } from '@/ui/use-action';

/** Consent is given for one account on one device. */
function useConsent(): [boolean, (agreed: boolean) => void] {
  const key = `analytics:${useSession(({ session }) => session?.userId)}`;
  const { data } = useQuery({
    queryKey: [key],
    queryFn: async () => (await deviceStore.getItem(key)) === 'agreed',
  });
  const change = useAction(async (agreed: boolean) => {
    await (agreed ? deviceStore.setItem(key, 'agreed') : deviceStore.removeItem(key));
    queryClient.setQueryData([key], agreed);
  });
  return [data === true, change.run];
}

/** Runs analytics while there is both a key and consent. `screen` is a screen's name, never its address. */
export function useUsageStatistics(screen: string | undefined): void {
  const { key, host } = useServerSettings()?.analytics ?? {};
  const [agreed] = useConsent();
  useEffect(() => (agreed && key && host ? startAnalytics({ key, host }) : undefined), [agreed, key, host]);
  useEffect(() => {
    if (agreed && key && screen) track('$screen', { $screen_name: screen });
  }, [agreed, key, screen]);
}

export function UsageStatistics(): ReactNode {
  const [agreed, setAgreed] = useConsent();
  if (!useServerSettings()?.analytics) return null;
  return (
    <Field
      label="Usage statistics"
      hint="Sends PostHog the names of the screens you open, and the plans you view or buy. Never your name, health data, places or links."
    >
      <Checkbox label="Share usage statistics from this device" checked={agreed} onChange={setAgreed} />
    </Field>
  );
}
