import { ApiError, contract } from '@fieldday/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/ui/button';
import { FormError, submitter } from '@/ui/form';
import { Sheet } from '@/ui/sheet';
import { CodeField } from './code-field';

export const isCodeRequired = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'code_required';

export function CodeForm({ onCode }: { onCode(code: string): Promise<unknown> }): ReactNode {
  const form = useForm({ resolver: zodResolver(contract.auth.enterCode.body), defaultValues: { code: '' } });
  const submit = submitter(form, ({ code }) => onCode(code));
  return (
    <>
      <CodeField form={form} name="code" autoFocus onSubmit={submit} />
      <FormError form={form} />
      <Button kind="primary" label="Continue" busy={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

type Work = (code?: string) => Promise<unknown>;

/** `withCode` tries the work without a code. If the account needs one, `codeSheet` asks, and tries again. */
export function useCodeStep(): { withCode(work: Work): Promise<unknown>; codeSheet: ReactNode } {
  const [waiting, setWaiting] = useState<{ work: Work }>();
  const close = (): void => setWaiting(undefined);
  return {
    withCode: (work) =>
      work().catch((error: unknown) =>
        isCodeRequired(error) ? setWaiting({ work }) : Promise.reject(error),
      ),
    codeSheet: waiting && (
      <Sheet title="Two-step sign-in" onClose={close}>
        <CodeForm onCode={(code) => waiting.work(code).then(close)} />
      </Sheet>
    ),
  };
}
