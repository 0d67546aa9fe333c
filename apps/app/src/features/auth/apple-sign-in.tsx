import { contract } from '@fieldday/core';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { beginSession, useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { AppleButton } from '@/platform/apple';
import { deviceName } from '@/platform/device-name';
import { useScheme } from '@/ui/theme';
import { toastError } from '@/ui/toast';

/** Apple gives the name once, and onboarding must not ask for it again. */
export const useSuggestedName = create<{ name: string }>(() => ({ name: '' }));

export function AppleSignIn(): ReactNode {
  const dark = useScheme() === 'dark';
  if (!useServerSettings()?.appleSignIn) return null;
  return (
    <AppleButton
      dark={dark}
      getNonce={async () => (await api(contract.auth.appleNonce)).nonce}
      onCredential={async ({ name, ...credential }) => {
        useSuggestedName.setState({ name });
        await beginSession(
          await api(contract.auth.appleSignIn, { body: { ...credential, deviceName: deviceName() } }),
        );
      }}
      onError={toastError}
    />
  );
}
