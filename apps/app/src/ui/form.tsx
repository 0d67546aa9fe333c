import { ApiError } from '@fieldday/core';
import type { ReactNode } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useController,
  useFormState,
} from 'react-hook-form';
import { messageOf } from './error-message';
import { Field, type FieldProps, Input, type InputProps } from './field';
import { Notice } from './notice';

export type Form<Values extends FieldValues> = { control: Control<Values, unknown, unknown> };

type TextFieldProps<Values extends FieldValues> = Omit<FieldProps, 'error'> &
  InputProps & { form: Form<Values>; name: Path<Values> };

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...input}
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
      />
    </Field>
  );
}

/** Why the last attempt failed, when no field says so. */
export function FormError<Values extends FieldValues>({ form }: { form: Form<Values> }): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.message;
  return message ? <Notice tone="danger" text={message} /> : null;
}

/** Checks the form and runs `save`. A refusal goes beside the fields that it names, and all typing is kept. */
export function submitter<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  save: (values: Checked) => Promise<unknown>,
): () => void {
  return form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      const named = Object.entries(error instanceof ApiError ? (error.fields ?? {}) : {}).filter(
        ([name]) => name in form.getValues(),
      );
      for (const [name, message] of named)
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      if (named.length === 0) form.setError('root', { message: messageOf(error) });
    }
  });
}
