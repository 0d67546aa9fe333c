import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { themed, useColors, useScheme } from './theme';
import { FLOATING, MAX_SCALE, RADIUS, SPACE, TARGET, TYPE } from './tokens';

export interface FieldProps {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  if (!error) return null;
  return (
    <Row gap="xs" role="alert">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="small" color="danger">
        {error}
      </Text>
    </Row>
  );
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column style={{ gap: 6 }}>
      <Text variant="label" color="quiet">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="small" color="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, icon, invalid, secureTextEntry, style, ...props }: InputProps): ReactNode {
  const styles = useStyles();
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={styles.inputRow}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={useColors().quiet}
        keyboardAppearance={useScheme()}
        maxFontSizeMultiplier={MAX_SCALE.body}
        secureTextEntry={secureTextEntry && !revealed}
        {...props}
        style={[
          styles.box,
          styles.input,
          invalid && styles.invalid,
          icon && styles.afterIcon,
          secureTextEntry && styles.beforeButton,
          props.multiline && styles.multiline,
          style,
        ]}
      />
      {icon && (
        <View style={styles.leading}>
          <Icon name={icon} color="quiet" />
        </View>
      )}
      {secureTextEntry && (
        <View style={styles.trailing}>
          <IconButton
            icon={revealed ? 'eye-off' : 'eye'}
            color="quiet"
            label={revealed ? 'Hide' : 'Show'}
            onPress={() => setRevealed(!revealed)}
          />
        </View>
      )}
    </View>
  );
}

interface PickerFieldProps {
  label: string;
  value: string | undefined;
  placeholder?: string;
  icon: IconName;
  invalid?: boolean | undefined;
  /** For use over the map. */
  floating?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  invalid,
  floating,
  onPress,
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      onPress={onPress}
      aria-label={`${label}: ${value || placeholder}`}
      style={[styles.box, styles.picker, invalid && styles.invalid, floating && styles.floating]}
    >
      <Icon name={icon} color="quiet" />
      <Text color={value ? 'text' : 'quiet'} numberOfLines={2}>
        {value || placeholder}
      </Text>
    </Tap>
  );
}

export function Checkbox({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Tap role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)} style={styles.checkRow}>
      <View style={[styles.check, checked && styles.checked]}>
        {checked && <Icon name="check" size={18} color="surface" />}
      </View>
      <Text>{label}</Text>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  inputRow: { justifyContent: 'center' },
  input: { fontFamily: TYPE.body.fontFamily, fontSize: TYPE.body.fontSize, color: colors.text },
  multiline: { minHeight: 104, paddingVertical: SPACE.m, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
  afterIcon: { paddingLeft: 42 },
  beforeButton: { paddingRight: 48 },
  leading: { position: 'absolute', left: SPACE.m, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 2 },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.xs },
  floating: { ...FLOATING, borderColor: colors.rule },
  checkRow: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  check: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.text, borderColor: colors.text },
}));
