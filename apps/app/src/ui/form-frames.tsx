import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';
import type { z } from 'zod';
import { Button } from './button';
import { FormError, submitter } from './form';
import { Notice } from './notice';
import { Body, Footer } from './screen';
import { Sheet } from './sheet';
import { confirmDiscard, useLeaveGuard } from './use-leave-guard';

export type FormOf<Schema extends z.ZodObject> = UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;

const plainWords: z.core.$ZodErrorMap = ({ input }) =>
  input === undefined || input === null ? 'Fill this in.' : undefined;

/** A form that is checked by the contract's own schema. */
export function useFormOf<Schema extends z.ZodObject>(
  schema: Schema,
  defaultValues: DefaultValues<z.input<Schema>>,
): FormOf<Schema> {
  const resolver = zodResolver(schema as z.ZodObject, { error: plainWords });
  return useForm({
    resolver: resolver as unknown as Resolver<z.input<Schema>, unknown, z.output<Schema>>,
    defaultValues,
  });
}

interface FrameProps<Values extends FieldValues, Checked, Saved> {
  form: UseFormReturn<Values, unknown, Checked>;
  action: string;
  save(values: Checked): Promise<Saved>;
  children: ReactNode;
}

function Submit<Values extends FieldValues, Checked>({
  form,
  action,
  save,
}: Omit<FrameProps<Values, Checked, unknown>, 'children'>): ReactNode {
  const { errors, isSubmitting } = form.formState;
  return (
    <>
      <FormError form={form} />
      {Object.keys(errors).some((name) => name !== 'root') && (
        <Notice tone="danger" text="Check the marked fields." />
      )}
      <Button kind="primary" label={action} busy={isSubmitting} onPress={submitter(form, save)} />
    </>
  );
}

/** The body and footer of a screen that is one form. After saving it goes back, unless `onSaved` goes elsewhere. */
export function FormBody<Values extends FieldValues, Checked, Saved>({
  form,
  action,
  save,
  onSaved,
  wide,
  children,
}: FrameProps<Values, Checked, Saved> & { onSaved?(saved: Saved): void; wide?: boolean }): ReactNode {
  const navigation = useNavigation();
  const release = useLeaveGuard(form.formState.isDirty);
  async function saveAndLeave(values: Checked): Promise<void> {
    const saved = await save(values);
    release();
    if (onSaved) onSaved(saved);
    else navigation.goBack();
  }
  return (
    <>
      <Body wide={wide}>{children}</Body>
      <Footer>
        <Submit form={form} action={action} save={saveAndLeave} />
      </Footer>
    </>
  );
}

export function FormSheet<Values extends FieldValues, Checked>({
  title,
  onClose,
  form,
  action,
  save,
  children,
}: FrameProps<Values, Checked, unknown> & { title: string; onClose(): void }): ReactNode {
  const { isDirty } = form.formState;
  // A browser's Back leaves the screen beneath, and would take the sheet along.
  useLeaveGuard(isDirty);
  return (
    <Sheet
      title={title}
      onClose={async () => (!isDirty || (await confirmDiscard())) && onClose()}
      footer={<Submit form={form} action={action} save={(values) => save(values).then(onClose)} />}
    >
      {children}
    </Sheet>
  );
}
