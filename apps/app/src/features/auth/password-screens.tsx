import { contract, type ServerSettings } from '@fieldday/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { beginSession, useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { useCodeStep } from '@/features/codes';
import { deviceName } from '@/platform/device-name';
import { Button } from '@/ui/button';
import { FormError, submitter, TextField } from '@/ui/form';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';
import { AuthFrame } from './auth-frame';
import { EMAIL, NEW_PASSWORD } from './fields';

const { forgotPassword, resetPassword } = contract.auth;

export function mailedText(settings: ServerSettings | undefined): string {
  return settings?.mail === 'folder'
    ? "This sandbox saves it in the server's data folder, under “mail”."
    : 'Check your inbox.';
}

export function ForgotPasswordScreen(): ReactNode {
  const navigation = useNavigation();
  const settings = useServerSettings();
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({ resolver: zodResolver(forgotPassword.body), defaultValues: { email: '' } });
  const submit = submitter(form, async (body) => {
    await api(forgotPassword, { body });
    setSentTo(body.email);
  });
  return (
    <AuthFrame title="Forgot your password?" text="We'll mail you a link to set a new one.">
      <TextField form={form} name="email" {...EMAIL} returnKeyType="send" onSubmitEditing={submit} />
      <FormError form={form} />
      {sentTo && (
        <Notice
          tone="good"
          text={`If ${sentTo} has an account, a link is on its way. ${mailedText(settings)}`}
        />
      )}
      <Button
        kind="primary"
        label={sentTo ? 'Send again' : 'Send link'}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
      <Button kind="plain" label="Back to sign in" onPress={() => navigation.goBack()} />
    </AuthFrame>
  );
}

export function ResetPasswordScreen({ route }: StaticScreenProps<{ token: string }>): ReactNode {
  const navigation = useNavigation();
  const leave = (): void => navigation.dispatch(StackActions.popToTop());
  const form = useForm({
    resolver: zodResolver(resetPassword.body.pick({ password: true })),
    defaultValues: { password: '' },
  });
  const { withCode, codeSheet } = useCodeStep();
  const submit = submitter(form, ({ password }) =>
    withCode(async (code) => {
      const session = await api(resetPassword, {
        body: { token: route.params.token, password, code, deviceName: deviceName() },
      });
      leave();
      await beginSession(session);
      toast('Your password is changed.');
    }),
  );
  return (
    <AuthFrame title="Set a new password" text="Your other devices will be signed out.">
      <TextField
        form={form}
        name="password"
        label="New password"
        {...NEW_PASSWORD}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button kind="primary" label="Set password" busy={form.formState.isSubmitting} onPress={submit} />
      <Button kind="plain" label="Cancel" onPress={leave} />
      {codeSheet}
    </AuthFrame>
  );
}
