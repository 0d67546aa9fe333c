import { contract, type RouteReply } from '@fieldday/core';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { api } from '@/data/api';
import { APP_CODE } from '@/features/codes';
import { Button } from '@/ui/button';
import { FormError, submitter, TextField } from '@/ui/form';
import { useFormOf } from '@/ui/form-frames';
import { Column, Row } from '@/ui/layout';
import { QrCode } from '@/ui/qr-code';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { MONOSPACE } from './monospace';

const { enableSecondFactor } = contract.auth;

export type Started = RouteReply<typeof contract.auth.startSecondFactor>;

interface Props {
  started: Started;
  onEnabled(recoveryCodes: string[]): void;
  onCancel(): void;
}

const Step = ({ title, children }: { title: string; children: ReactNode }): ReactNode => (
  <Column gap="m">
    <Text variant="heading" role="heading" aria-level={2}>
      {title}
    </Text>
    {children}
  </Column>
);

export function SetUp({ started: { key, uri }, onEnabled, onCancel }: Props): ReactNode {
  const form = useFormOf(enableSecondFactor.body, { code: '' });
  const submit = submitter(form, async (body) =>
    onEnabled((await api(enableSecondFactor, { body })).recoveryCodes),
  );
  const copy = useAction(async () =>
    toast((await setStringAsync(key)) ? 'Key copied.' : "The key couldn't be copied."),
  );
  const open = (): unknown =>
    Linking.openURL(uri).catch(() => toast('No authenticator app was found. Install one, or copy the key.'));
  return (
    <>
      <Step title="1. Add Fieldday to your app">
        <Text>Scan this with an authenticator app or a password manager, or give it the key.</Text>
        <Row gap="l">
          <QrCode text={uri} label="QR code for your authenticator app" size={176} />
          <Column gap="s" fill style={{ maxWidth: 200 }}>
            <Text selectable style={MONOSPACE}>
              {key.replace(/(.{4})(.{4})/g, '$1 $2\n').trim()}
            </Text>
            <Button icon="content-copy" label="Copy key" onPress={copy.run} />
          </Column>
        </Row>
        {Platform.OS !== 'web' && <Button label="Open an app on this phone" onPress={open} />}
      </Step>
      <Step title="2. Check that it works">
        <TextField form={form} name="code" {...APP_CODE} returnKeyType="go" onSubmitEditing={submit} />
      </Step>
      <FormError form={form} />
      <Button kind="primary" label="Turn on" busy={form.formState.isSubmitting} onPress={submit} />
      <Button kind="plain" label="Cancel" onPress={onCancel} />
    </>
  );
}
