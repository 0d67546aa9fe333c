import { contract } from '@fieldday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { forgetDeviceData, useMe } from '@/data/account';
import { api } from '@/data/api';
import { forgetSession, useSession } from '@/data/session';
import { CURRENT_PASSWORD } from '@/features/auth';
import { StoreBillingWarning } from '@/features/billing';
import { discardRecording } from '@/features/recording';
import { saveFromAddress } from '@/platform/files';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { FormError, submitter, TextField } from '@/ui/form';
import { useFormOf } from '@/ui/form-frames';
import { Section } from '@/ui/layout';
import { Body } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { SettingsPage } from './settings-frame';

const { privacy } = contract;

export function YourDataScreen(): ReactNode {
  const { id = '', hasPassword } = useMe().data ?? {};
  const form = useFormOf(
    z.object({ password: z.string().min(hasPassword ? 1 : 0, 'Enter your password first.') }),
    { password: '' },
  );
  const download = submitter(form, async (body) =>
    saveFromAddress((await api(privacy.exportLink, { body })).url),
  );
  const erase = submitter(form, async (body) => {
    if (
      !(await ask({
        title: 'Delete your account?',
        text: "This happens at once, and can't be undone.",
        answers: { erase: 'Delete for good' },
        dismiss: 'Keep my account',
      }))
    )
      return;
    await api(privacy.deleteAccount, { body });
    await discardRecording();
    await forgetDeviceData(id);
    await forgetSession({ revoked: false });
    // The socket may have told of the end first, as if someone else had caused it.
    useSession.setState({ revoked: false });
    toast('Your account is deleted.');
  });
  return (
    <SettingsPage>
      <Body>
        {hasPassword && (
          <TextField
            form={form}
            name="password"
            label="Your password"
            hint="Downloading and deleting both need it."
            {...CURRENT_PASSWORD}
          />
        )}
        <FormError form={form} />
        <Section title="Download">
          <Text>
            Everything that Fieldday stores about you, with your routes, photos and videos, as one zip.
          </Text>
          <Button
            icon="download"
            label="Download my data"
            busy={form.formState.isSubmitting}
            onPress={download}
          />
        </Section>
        <Section title="Delete account">
          <Text>
            Your profile, posts, messages, training, listings and events are erased. Players of your coming
            events are told that they're cancelled, and your spots go to the waitlist.
          </Text>
          <Text>
            Orders stay with the other side, without your name. Sales that you haven't delivered, or that have
            a reported problem, are refunded. A club that you own passes to its longest-serving staff member,
            and is deleted if it has none.
          </Text>
          <StoreBillingWarning />
          <Button
            kind="danger"
            label="Delete my account"
            busy={form.formState.isSubmitting}
            onPress={erase}
          />
        </Section>
      </Body>
    </SettingsPage>
  );
}
