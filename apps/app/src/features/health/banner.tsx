import type { ReactNode } from 'react';
import { healthStore } from '@/platform/health';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useAction } from '@/ui/use-action';
import { connectHealth, useHealth } from './sync';

/** Why nothing comes from the health store, and the way to change that. */
export function HealthBanner(): ReactNode {
  const { state, days } = useHealth();
  const connect = useAction(connectHealth);
  if (!healthStore) return null;
  const { name, openSettings } = healthStore;
  if (state === 'unasked') {
    return (
      <Notice icon="heart-pulse" text={`Bring in steps and watch workouts from ${name}.`}>
        <Button kind="plain" label="Connect" busy={connect.busy} onPress={connect.run} />
      </Notice>
    );
  }
  // iOS does not say whether reading was refused, only that there is nothing.
  const problem =
    state === 'refused'
      ? `${name} isn't allowed`
      : state === 'asked' && days?.length === 0 && 'No health data found';
  if (!problem) return null;
  return (
    <Notice icon="heart-pulse" text={`${problem}. You can still record, or add by hand.`}>
      <Button kind="plain" label="Settings" onPress={openSettings} />
    </Notice>
  );
}
