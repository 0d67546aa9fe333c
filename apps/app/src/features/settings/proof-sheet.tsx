import { contract, type Proof } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useMe, useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { CURRENT_PASSWORD, mailedText, WithApple } from '@/features/auth';
import { APP_CODE, CodeField } from '@/features/codes';
import { Button, type ButtonKind } from '@/ui/button';
import { FormError, submitter, TextField } from '@/ui/form';
import { useFormOf } from '@/ui/form-frames';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

interface Request {
  title: string;
  text: string;
  action: string;
  kind?: ButtonKind;
  /** For what a lost phone must not stand in the way of. */
  withoutCode?: boolean;
  run(proof: Proof): Promise<unknown>;
}

function ProofSheet({
  request: { title, text, action, kind = 'primary', withoutCode, run },
  onClose,
}: {
  request: Request;
  onClose(): void;
}): ReactNode {
  const { email, hasPassword, secondFactor } = useMe().data ?? {};
  const settings = useServerSettings();
  const [way, setWay] = useState<{ appleToken?: string; mailed?: true }>({});
  const needsCode = Boolean(secondFactor) && !withoutCode;
  const form = useFormOf(
    z.object({
      password: z.string().min(hasPassword ? 1 : 0, 'Enter your password.'),
      mailedCode: z.string().min(way.mailed ? 1 : 0, 'Enter the code that we mailed you.'),
      code: z.string().min(needsCode ? 1 : 0, 'Enter the code.'),
    }),
    { password: '', mailedCode: '', code: '' },
  );
  const submit = submitter(form, (typed) => run({ ...typed, appleToken: way.appleToken }).then(onClose));
  const mail = useAction(() => api(contract.auth.mailCode).then(() => setWay({ mailed: true })));
  const isReady = hasPassword || way.mailed || way.appleToken !== undefined;
  const toNext = needsCode ? () => form.setFocus('code') : submit;

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="quiet">{isReady ? text : `${text} First confirm that it's you.`}</Text>
      {hasPassword && (
        <TextField
          form={form}
          name="password"
          label="Your password"
          {...CURRENT_PASSWORD}
          autoFocus
          onSubmitEditing={toNext}
        />
      )}
      {way.mailed && (
        <TextField
          form={form}
          name="mailedCode"
          {...APP_CODE}
          label="Mailed code"
          hint={`It's on its way to ${email}. ${mailedText(settings)}`}
          autoFocus
          onSubmitEditing={toNext}
        />
      )}
      {way.appleToken && <Notice tone="good" text="Apple has confirmed that it's you." />}
      {isReady && needsCode && <CodeField form={form} name="code" onSubmit={submit} />}
      <FormError form={form} />
      {isReady && <Button kind={kind} label={action} busy={form.formState.isSubmitting} onPress={submit} />}
      {!hasPassword && !way.appleToken && (
        <>
          <WithApple onCredential={async ({ identityToken }) => setWay({ appleToken: identityToken })} />
          {email && settings?.mail !== 'off' && (
            <Button
              kind={way.mailed ? 'plain' : 'secondary'}
              icon="email-outline"
              label={way.mailed ? 'Mail a new code' : 'Mail me a code'}
              busy={mail.busy}
              onPress={mail.run}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

/** For what only the owner may do. `proofSheet` asks for whatever this account signs in with. */
export function useProof(): { withProof(request: Request): void; proofSheet: ReactNode } {
  const [request, setRequest] = useState<Request>();
  return {
    withProof: setRequest,
    proofSheet: request && <ProofSheet request={request} onClose={() => setRequest(undefined)} />,
  };
}
