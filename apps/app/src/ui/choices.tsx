import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Tap, type TapProps } from './tap';
import { Text } from './text';
import { themed } from './theme';
import { FLOATING, RADIUS, SPACE, TARGET } from './tokens';

interface ChipProps extends Pick<TapProps, 'role' | 'onPress' | 'aria-label'> {
  label: string;
  selected: boolean;
  before?: ReactNode;
  after?: ReactNode;
  floating?: boolean;
  /** Its colour once it is selected. */
  tone?: 'good' | 'danger';
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Chip({
  label,
  selected,
  before,
  after,
  floating,
  tone,
  grow,
  role = 'checkbox',
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[
        styles.chip,
        floating && [styles.floating, styles.tight],
        grow && styles.grow,
        selected && styles[tone ?? 'selected'],
      ]}
    >
      {before}
      <Text variant="smallStrong" color={selected ? 'surface' : 'text'} numberOfLines={1}>
        {label}
      </Text>
      {after}
    </Tap>
  );
}

/** Each choice's label, in the order to show them. */
export type Options<Value extends string> = Record<Value, string>;

const entriesOf = <Value extends string>(options: Options<Value>): [Value, string][] =>
  Object.entries(options) as [Value, string][];

export const toggled = <Value,>(values: Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

interface ChoiceProps<Value extends string, Chosen> {
  label: string;
  options: Options<Value>;
  value: Chosen;
  onChange(value: NoInfer<Chosen>): void;
}

export function ChooseOne<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {entriesOf(options).map(([option, name]) => (
        <Chip
          key={option}
          role="radio"
          label={name}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

export function ChooseMany<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Value[]>): ReactNode {
  return (
    <Row wrap role="group" aria-label={label}>
      {entriesOf(options).map(([option, name]) => (
        <Chip
          key={option}
          label={name}
          selected={value.includes(option)}
          onPress={() => onChange(toggled(value, option))}
        />
      ))}
    </Row>
  );
}

/** Two or three choices, side by side in one control. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  floating,
}: ChoiceProps<Value, Value> & { floating?: boolean }): ReactNode {
  const styles = useStyles();
  const isPair = Object.keys(options).length === 2;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, floating && styles.floating]}>
      {entriesOf(options).map(([option, name]) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, isPair && styles.roomy, option === value && styles.selected]}
        >
          <Text variant="smallStrong" color={option === value ? 'surface' : 'text'} numberOfLines={1}>
            {name}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => {
  const frame = {
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    flexDirection: 'row',
  } as const;
  return {
    chip: {
      ...frame,
      minHeight: TARGET,
      minWidth: TARGET,
      maxWidth: '100%',
      paddingHorizontal: SPACE.m,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
    grow: { flexGrow: 1, minWidth: 36, paddingHorizontal: 2 },
    // What shows through the gaps rules the segments off, in one line or in several.
    segments: { ...frame, flexWrap: 'wrap', gap: 1, overflow: 'hidden', backgroundColor: colors.rule },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: TARGET,
      minWidth: TARGET,
      paddingHorizontal: 6,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.surface,
    },
    roomy: { paddingHorizontal: 10 },
    good: { backgroundColor: colors.good, borderColor: colors.good },
    danger: { backgroundColor: colors.danger, borderColor: colors.danger },
    selected: { backgroundColor: colors.text, borderColor: colors.text },
    tight: { paddingLeft: 10, paddingRight: 6, gap: 2 },
    floating: { ...FLOATING, borderColor: colors.rule },
  };
});
