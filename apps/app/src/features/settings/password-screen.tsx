import { contract } from '@fieldday/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useMe, useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { refresh } from '@/data/reads';
import { CURRENT_PASSWORD, mailedText, NEW_PASSWORD } from '@/features/auth';
import { useCodeStep } from '@/features/codes';
import { Button } from '@/ui/button';
import { FormError, submitter, TextField } from '@/ui/form';
import { Body } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { SettingsPage } from './settings-frame';

const { changePassword, forgotPassword, sessions } = contract.auth;

function ChangeForm(): ReactNode {
  const form = useForm({
    resolver: zodResolver(changePassword.body),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { withCode, codeSheet } = useCodeStep();
  const submit = submitter(form, (passwords) =>
    withCode(async (code) => {
      await api(changePassword, { body: { ...passwords, code } });
      form.reset();
      refresh(sessions);
      toast('Password changed. Your other devices are signed out.');
    }),
  );
  return (
    <>
      <TextField form={form} name="currentPassword" label="Current password" {...CURRENT_PASSWORD} />
      <TextField
        form={form}
        name="password"
        label="New password"
        {...NEW_PASSWORD}
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button kind="primary" label="Change password" busy={form.formState.isSubmitting} onPress={submit} />
      {codeSheet}
    </>
  );
}

export function ChangePasswordScreen(): ReactNode {
  const me = useMe().data;
  const settings = useServerSettings();
  const mailLink = useAction(async (email: string) => {
    await api(forgotPassword, { body: { email } });
    toast(`A link is on its way. ${mailedText(settings)}`);
  });
  const email = settings?.mail !== 'off' && me?.email;
  return (
    <SettingsPage>
      <Body>
        {me?.hasPassword ? (
          <ChangeForm />
        ) : (
          <Text>You sign in with Apple. With a password too, you can sign in on the web and on Android.</Text>
        )}
        {email && (
          <Button
            kind="plain"
            label="Mail me a link to set a password"
            busy={mailLink.busy}
            onPress={() => mailLink.run(email)}
          />
        )}
      </Body>
    </SettingsPage>
  );
}
