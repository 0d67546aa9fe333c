import { MINIMUM_AGE } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { signOut } from '@/data/account';
import { AuthFrame, useSuggestedName } from '@/features/auth';
import {
  HomeField,
  NameFields,
  type ProfileDraft,
  SportsField,
  saveProfile,
  useProfileForm,
} from '@/features/profile';
import { Button } from '@/ui/button';
import { Checkbox, FieldError } from '@/ui/field';
import { FormError, submitter } from '@/ui/form';
import { Column, Row } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { useSystemBack } from '@/ui/use-system-back';
import { PermissionCards } from './permission-cards';

const STEPS: { title: string; text: string; fields: (keyof ProfileDraft)[] }[] = [
  {
    title: 'Who are you?',
    text: 'So that people recognise you at the pitch.',
    fields: ['displayName', 'home', 'oldEnough'],
  },
  { title: 'What do you play?', text: 'Choose as many as you like.', fields: ['sports'] },
  { title: 'Two last things', text: 'Both are optional, and can be changed later.', fields: [] },
];

function Progress({ step }: { step: number }): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs" role="progressbar" aria-label={`Step ${step + 1} of ${STEPS.length}`}>
      {STEPS.map(({ title }, index) => (
        <View
          key={title}
          style={{ flex: 1, height: 4, backgroundColor: index <= step ? colors.amber : colors.rule }}
        />
      ))}
    </Row>
  );
}

export function OnboardingScreen(): ReactNode {
  const form = useProfileForm(null, useSuggestedName().name);
  const [step, setStep] = useState(0);
  const { title, text, fields } = STEPS[step] ?? { title: '', text: '', fields: [] };
  const last = step === STEPS.length - 1;
  const back = (): void => setStep(step - 1);
  useSystemBack(step > 0 && back);
  const finish = submitter(form, (draft) => saveProfile(draft, { first: true }));
  const next = async (): Promise<unknown> =>
    (await form.trigger(fields, { shouldFocus: true })) && setStep(step + 1);

  return (
    <AuthFrame compact title={title} text={text}>
      <Progress step={step} />
      {step === 0 && (
        <>
          <NameFields form={form} />
          <HomeField form={form} />
          <Controller
            control={form.control}
            name="oldEnough"
            render={({ field, fieldState }) => (
              <Column>
                <Checkbox
                  label={`I'm ${MINIMUM_AGE} or older`}
                  checked={field.value}
                  onChange={field.onChange}
                />
                <FieldError error={fieldState.error?.message} />
              </Column>
            )}
          />
        </>
      )}
      {step === 1 && <SportsField form={form} />}
      {last && <PermissionCards />}
      <FormError form={form} />
      <Button
        kind="primary"
        label={last ? 'Open the map' : 'Next'}
        busy={form.formState.isSubmitting}
        onPress={last ? finish : next}
      />
      {step > 0 ? (
        <Button kind="plain" label="Back" onPress={back} />
      ) : (
        <Button kind="plain" label="Sign out" onPress={signOut} />
      )}
    </AuthFrame>
  );
}
