import { contract, type Proof } from '@fieldday/core';
import type { ReactNode } from 'react';
import { forgetDeviceData, useMe } from '@/data/account';
import { api } from '@/data/api';
import { forgetSession, useSession } from '@/data/session';
import { StoreBillingWarning } from '@/features/billing';
import { discardRecording } from '@/features/recording';
import { saveFromAddress } from '@/platform/files';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Body } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useProof } from './proof-sheet';
import { SettingsPage } from './settings-frame';

const { privacy } = contract;

async function deleteAccount(id: string, body: Proof): Promise<void> {
  await api(privacy.deleteAccount, { body });
  await discardRecording();
  await forgetDeviceData(id);
  await forgetSession({ revoked: false });
  // The socket may have told of the end first, as if someone else had caused it.
  useSession.setState({ revoked: false });
  toast('Your account is deleted.');
}

export function YourDataScreen(): ReactNode {
  const { id = '' } = useMe().data ?? {};
  const { withProof, proofSheet } = useProof();
  const download = (): void =>
    withProof({
      title: 'Download your data',
      text: 'It shows where you train and what you write, so keep it safe.',
      action: 'Download the zip',
      run: async (body) => saveFromAddress((await api(privacy.exportLink, { body })).url),
    });
  const erase = (): void =>
    withProof({
      title: 'Delete your account?',
      text: "This happens at once, and can't be undone.",
      action: 'Delete for good',
      kind: 'danger',
      run: (body) => deleteAccount(id, body),
    });
  return (
    <SettingsPage>
      {proofSheet}
      <Body>
        <Section title="Download">
          <Text>
            Everything that Fieldday stores about you, with your routes, photos and videos, as one zip.
          </Text>
          <Button icon="download" label="Download my data" onPress={download} />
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
          <Button kind="danger" label="Delete my account" onPress={erase} />
        </Section>
      </Body>
    </SettingsPage>
  );
}
