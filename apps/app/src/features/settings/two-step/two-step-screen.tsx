import { contract, type Me } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { useMe, useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { refresh, refreshed } from '@/data/reads';
import { VerifyEmailNotice } from '@/features/auth';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Body } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useProof } from '../proof-sheet';
import { SettingsPage } from '../settings-frame';
import { RecoveryCodes } from './recovery-codes';
import { SetUp, type Started } from './set-up';

const { auth, people, moderation } = contract;
const FEW_CODES = 3;
const AFFECTED = [people.me, auth.sessions, moderation.queue, moderation.record];

function Off({ onStarted }: { onStarted(started: Started): void }): ReactNode {
  const { withProof, proofSheet } = useProof();
  const mustVerify = useServerSettings()?.mail === 'smtp';
  const start = (): void =>
    withProof({
      title: 'Set up two-step sign-in',
      text: 'Once it is on, your other devices will be signed out.',
      action: 'Continue',
      run: async (body) => onStarted(await api(auth.startSecondFactor, { body })),
    });
  return (
    <>
      {mustVerify && <VerifyEmailNotice />}
      <Empty
        icon="shield-key"
        title="A second lock on your account"
        text="Signing in also takes a code from an authenticator app. Someone who learns your password, or reads your mail, still can't get in."
      >
        <Button kind="primary" label="Set it up" onPress={start} />
      </Empty>
      {proofSheet}
    </>
  );
}

function On({ codesLeft, onCodes }: { codesLeft: number; onCodes(codes: string[]): void }): ReactNode {
  const { withProof, proofSheet } = useProof();
  const renew = (): void =>
    withProof({
      title: 'Make new recovery codes?',
      text: 'The ones that you have now stop working.',
      action: 'Make them',
      run: async (body) => onCodes((await api(auth.renewRecoveryCodes, { body })).recoveryCodes),
    });
  const turnOff = (): void =>
    withProof({
      title: 'Turn off two-step sign-in?',
      text: 'Your other devices will be signed out.',
      action: 'Turn it off',
      kind: 'danger',
      async run(body) {
        await api(auth.disableSecondFactor, { body });
        await refreshed(...AFFECTED);
        toast('Two-step sign-in is off.');
      },
    });
  return (
    <>
      <Notice tone="good" text="On. Signing in takes a code from your authenticator app." />
      <Section title="Recovery codes">
        <Text color={codesLeft <= FEW_CODES ? 'danger' : 'text'}>
          You have {codesLeft || 'none'} left. Each gets you in once without your phone.
        </Text>
        <Button label="Make new codes" onPress={renew} />
      </Section>
      <Section title="A new phone">
        <Text>To move to another phone or app, turn it off and set it up again.</Text>
        <Button kind="danger" label="Turn off" onPress={turnOff} />
      </Section>
      {proofSheet}
    </>
  );
}

export function TwoStepScreen(): ReactNode {
  const me = useMe();
  // Held above the page, whose content is mounted anew when a window or tablet changes its layout.
  const [{ started, codes }, setStep] = useState<{ started?: Started; codes?: string[] }>({});
  const leave = (): void => setStep({});
  function showCodes(made: string[]): void {
    setStep({ codes: made });
    refresh(...AFFECTED);
  }
  function stepOf({ secondFactor }: Me): ReactNode {
    if (codes) return <RecoveryCodes codes={codes} onDone={leave} />;
    if (secondFactor) return <On codesLeft={secondFactor.recoveryCodesLeft} onCodes={showCodes} />;
    if (started) return <SetUp started={started} onEnabled={showCodes} onCancel={leave} />;
    return <Off onStarted={(reply) => setStep({ started: reply })} />;
  }
  return (
    <SettingsPage>
      <Body>
        <Loaded query={me}>{stepOf}</Loaded>
      </Body>
    </SettingsPage>
  );
}
