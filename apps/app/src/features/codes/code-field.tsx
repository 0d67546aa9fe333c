import { type ReactNode, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { Button } from '@/ui/button';
import { type Form, TextField } from '@/ui/form';
import { Column } from '@/ui/layout';

export const APP_CODE = {
  label: 'Authenticator code',
  hint: 'The six digits that your app shows for Fieldday.',
  keyboardType: 'number-pad',
  autoComplete: 'one-time-code',
} as const;

const RECOVERY_CODE = {
  label: 'Recovery code',
  hint: 'One of those you saved. Each works once.',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface Props<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
  autoFocus?: boolean;
  onSubmit(): void;
}

/** The second factor: the app's code, or a recovery code, which needs another keyboard. */
export function CodeField<Values extends FieldValues>({
  onSubmit,
  autoFocus,
  ...field
}: Props<Values>): ReactNode {
  const [kind, setKind] = useState<'app' | 'recovery'>();
  const recovering = kind === 'recovery';
  return (
    <Column gap="xs">
      <TextField
        key={kind}
        {...field}
        {...(recovering ? RECOVERY_CODE : APP_CODE)}
        autoFocus={autoFocus || kind !== undefined}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
      <Button
        kind="plain"
        label={recovering ? 'Use the app instead' : 'Use a recovery code'}
        onPress={() => setKind(recovering ? 'app' : 'recovery')}
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
      />
    </Column>
  );
}
