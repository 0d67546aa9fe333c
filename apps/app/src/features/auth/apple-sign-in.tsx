import { contract } from '@fieldday/core';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { beginSession, useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { useCodeStep } from '@/features/codes';
import { AppleButton } from '@/platform/apple';
import type { AppleCredential } from '@/platform/apple/types';
import { deviceName } from '@/platform/device-name';
import { useScheme } from '@/ui/theme';
import { toastError } from '@/ui/toast';

/** Apple gives the name once, and onboarding must not ask for it again. */
export const useSuggestedName = create<{ name: string }>(() => ({ name: '' }));

/** Apple's button, where both this device and the server offer it. */
export function WithApple({
  onCredential,
}: {
  onCredential(credential: AppleCredential): Promise<void>;
}): ReactNode {
  const dark = useScheme() === 'dark';
  if (!useServerSettings()?.appleSignIn) return null;
  return (
    <AppleButton
      dark={dark}
      getNonce={async () => (await api(contract.auth.appleNonce)).nonce}
      onCredential={onCredential}
      onError={toastError}
    />
  );
}

export function AppleSignIn(): ReactNode {
  const { withCode, codeSheet } = useCodeStep();
  async function signIn({ name, ...credential }: AppleCredential): Promise<void> {
    useSuggestedName.setState({ name });
    await withCode(async (code) =>
      beginSession(
        await api(contract.auth.appleSignIn, { body: { ...credential, code, deviceName: deviceName() } }),
      ),
    );
  }
  return (
    <>
      <WithApple onCredential={signIn} />
      {codeSheet}
    </>
  );
}
