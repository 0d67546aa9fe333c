import { contract, type Person } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { api } from '@/data/api';
import { refreshEverything } from '@/data/reads';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { FormError, submitter, TextField } from '@/ui/form';
import { useFormOf } from '@/ui/form-frames';
import { Icon } from '@/ui/icon';
import { Column, Row, Section } from '@/ui/layout';
import { Body, Footer, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

const { previewInvite, redeem } = contract.coaching;

const SHARING = [
  [
    'They will see',
    'eye',
    [
      'Your activities, past and future, with heart rates, notes, photos and logged sets',
      'Your plan, goals and body weight',
      'The check-ins that you send them',
    ],
  ],
  [
    "They won't see",
    'eye-off',
    [
      'Your routes, or where you live',
      'Your daily steps, and your chats with others',
      'Your games and club sessions, unless you choose to share them',
    ],
  ],
] as const;

function Consent({ coach, code }: { coach: Person; code: string }): ReactNode {
  const navigation = useNavigation();
  const agree = useAction(async () => {
    await api(redeem, { body: { code } });
    refreshEverything();
    navigation.navigate('Tabs', { screen: 'Activity', params: { view: 'today' } }, { pop: true });
  });
  return (
    <>
      <Body>
        <Row gap="l">
          <Avatar person={coach} size={64} />
          <Column fill>
            <Text variant="title" role="heading" aria-level={2}>
              {coach.displayName} wants to coach you
            </Text>
          </Column>
        </Row>
        {SHARING.map(([title, icon, lines]) => (
          <Section key={title} title={title}>
            {lines.map((line) => (
              <Row key={line} gap="m">
                <Icon name={icon} color="quiet" />
                <Text>{line}</Text>
              </Row>
            ))}
          </Section>
        ))}
        <Text color="quiet">
          They can add sessions, goals, tasks and a diet. You can leave at any time, which ends their access.
        </Text>
      </Body>
      <Footer>
        <Button kind="primary" label="Agree and start" busy={agree.busy} onPress={agree.run} />
        <Button kind="plain" label="Not now" onPress={() => navigation.goBack()} />
      </Footer>
    </>
  );
}

export function CoachInviteScreen({
  route: { params },
}: StaticScreenProps<{ code?: string } | undefined>): ReactNode {
  const form = useFormOf(previewInvite.body, { code: params?.code ?? '' });
  const [found, setFound] = useState<{ coach: Person; code: string }>();
  const look = submitter(form, async (body) =>
    setFound({ ...body, ...(await api(previewInvite, { body })) }),
  );
  // biome-ignore lint/correctness/useExhaustiveDependencies: a link's code is looked up once
  useEffect(() => void (params?.code && look()), []);
  return (
    <Screen title="Your coach's invite">
      {found ? (
        <Consent {...found} />
      ) : (
        <>
          <Body>
            <TextField
              form={form}
              name="code"
              label="Code"
              hint="Six letters and digits, from your coach."
              autoCapitalize="characters"
              autoCorrect={false}
              onSubmitEditing={look}
            />
          </Body>
          <Footer>
            <FormError form={form} />
            <Button kind="primary" label="Continue" busy={form.formState.isSubmitting} onPress={look} />
          </Footer>
        </>
      )}
    </Screen>
  );
}
