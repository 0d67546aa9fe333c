import { contract } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useMe, useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { refresh } from '@/data/reads';
import { Button } from '@/ui/button';
import { messageOf } from '@/ui/error-message';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { AuthFrame } from './auth-frame';
import { mailedText } from './password-screens';

/** It takes a press, so that a mail scanner which opens the link verifies nothing. */
export function VerifyEmailScreen({ route }: StaticScreenProps<{ token: string }>): ReactNode {
  const navigation = useNavigation();
  const verify = useMutation({
    mutationFn: () => api(contract.auth.verifyEmail, { body: route.params }),
    onSuccess: () => refresh(contract.people.me),
  });
  const leave = (): void => navigation.dispatch(StackActions.popToTop());
  return verify.isSuccess ? (
    <AuthFrame title="Your address is verified" text="Thank you.">
      <Button kind="primary" label="Continue" onPress={leave} />
    </AuthFrame>
  ) : (
    <AuthFrame title="Verify your address" text="Confirm that you signed up for Fieldday with it.">
      {verify.error && <Notice tone="danger" text={messageOf(verify.error)} />}
      <Button kind="primary" label="Verify address" busy={verify.isPending} onPress={() => verify.mutate()} />
      <Button kind="plain" label="Not now" onPress={leave} />
    </AuthFrame>
  );
}

export function VerifyEmailNotice(): ReactNode {
  const me = useMe().data;
  const settings = useServerSettings();
  const resend = useAction(async () => {
    await api(contract.auth.sendVerification);
    toast(`A new link is on its way. ${mailedText(settings)}`);
  });
  if (!me?.email || me.emailVerified || settings?.mail === 'off') return null;
  return (
    <Notice icon="email-outline" text={`Verify ${me.email} with the link that we mailed you.`}>
      <Button kind="plain" label="Resend" busy={resend.busy} onPress={resend.run} />
    </Notice>
  );
}
