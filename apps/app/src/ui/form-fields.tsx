import { SPORT_NAMES, type Sport } from '@fieldday/core';
import { Children, type ReactNode, useState } from 'react';
import { type FieldValues, type Path, type PathValue, useController } from 'react-hook-form';
import { DateInput } from '@/platform/date-input';
import { Button } from './button';
import { Field, type FieldProps, PickerField } from './field';
import type { Form } from './form';
import { Column, Row } from './layout';
import { DurationInput, NumberInput, type NumberInputProps } from './number-input';
import { Sheet } from './sheet';
import { SportPicker } from './sport-picker';
import { SPORT_LOOKS } from './sports';
import { useTextScale } from './theme';
import { SPACE } from './tokens';
import { useFormat } from './use-format';
import { useWidth } from './use-width';

interface Bound<Values extends FieldValues, Name extends Path<Values> = Path<Values>>
  extends Omit<FieldProps, 'error'> {
  form: Form<Values>;
  name: Name;
}

interface Control<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  invalid: boolean;
}

/** Any control as a field of a form, with its label and error. */
export function FormField<Values extends FieldValues, Name extends Path<Values>>({
  form,
  name,
  children,
  ...field
}: Bound<Values, Name> & { children(control: Control<PathValue<Values, Name>>): ReactNode }): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Field {...field} error={fieldState.error?.message}>
      {children({ label: field.label, value, onChange, invalid: fieldState.invalid })}
    </Field>
  );
}

/** Controls of one type, for fields whose type the form's own does not narrow. */
const typed = <Value,>(control: unknown): Control<Value> => control as Control<Value>;

export function NumberField<Values extends FieldValues>({
  unit,
  decimals,
  placeholder,
  ...bound
}: Bound<Values> & Pick<NumberInputProps, 'unit' | 'decimals' | 'placeholder'>): ReactNode {
  return (
    <FormField {...bound}>
      {(control) => (
        <NumberInput
          {...typed<number | null>(control)}
          unit={unit}
          decimals={decimals}
          placeholder={placeholder}
        />
      )}
    </FormField>
  );
}

export function DurationField<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  return (
    <FormField {...bound}>{(control) => <DurationInput {...typed<number | null>(control)} />}</FormField>
  );
}

export function DayField<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  return (
    <FormField {...bound}>{(control) => <DateInput mode="date" {...typed<string>(control)} />}</FormField>
  );
}

export interface WallTime {
  date: string;
  time: string;
}

export function WallTimeInput({ label, value, onChange, invalid }: Control<WallTime>): ReactNode {
  return (
    <Row wrap>
      <Column style={{ flex: 4, minWidth: 160 }}>
        <DateInput
          mode="date"
          label={`${label}, day`}
          value={value.date}
          invalid={invalid}
          onChange={(date) => onChange({ ...value, date })}
        />
      </Column>
      <Column style={{ flex: 3, minWidth: 140 }}>
        <DateInput
          mode="time"
          label={`${label}, time`}
          value={value.time}
          invalid={invalid}
          onChange={(time) => onChange({ ...value, time })}
        />
      </Column>
    </Row>
  );
}

/** An ISO time on the person's own clock, which keeps its seconds until it is changed. Empty while half typed. */
function MomentInput({ value, onChange, ...control }: Control<string>): ReactNode {
  const { local } = useFormat();
  const [wall, setWall] = useState(() => ({
    date: local(value).toISODate() ?? '',
    time: value && local(value).toFormat('HH:mm'),
  }));
  function change(changed: WallTime): void {
    setWall(changed);
    onChange((changed.time && local(`${changed.date}T${changed.time}`).toUTC().toISO()) || '');
  }
  return <WallTimeInput {...control} value={wall} onChange={change} />;
}

export function MomentField<Values extends FieldValues>(bound: Bound<Values>): ReactNode {
  return <FormField {...bound}>{(control) => <MomentInput {...typed<string>(control)} />}</FormField>;
}

interface SportChoice {
  preferred?: Sport[] | undefined;
  /** What no sport means, where that can be chosen. */
  none?: string;
}

export function SportInput({
  label,
  value,
  onChange,
  invalid,
  preferred,
  none,
}: Omit<Control<Sport | null>, 'invalid'> & SportChoice & { invalid?: boolean }): ReactNode {
  const [open, setOpen] = useState(false);
  function choose(sport: Sport | null): void {
    onChange(sport);
    setOpen(false);
  }
  return (
    <>
      <PickerField
        label={label}
        icon={SPORT_LOOKS[value ?? 'other'][0]}
        value={value ? SPORT_NAMES[value] : none}
        placeholder="Choose a sport"
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <SportPicker
            value={value ? [value] : []}
            preferred={preferred}
            onChange={(sports) => choose(sports.at(-1) ?? value)}
          />
          {none && <Button label={none} onPress={() => choose(null)} />}
        </Sheet>
      )}
    </>
  );
}

export function SportField<Values extends FieldValues>({
  preferred,
  none,
  ...bound
}: Bound<Values> & SportChoice): ReactNode {
  return (
    <FormField {...bound}>
      {(control) => <SportInput {...typed<Sport | null>(control)} preferred={preferred} none={none} />}
    </FormField>
  );
}

/** Short fields side by side, wrapping as room runs out. */
export function FieldGrid({ narrow, children }: { narrow?: boolean; children: ReactNode }): ReactNode {
  const [width, onLayout] = useWidth();
  const gap = narrow ? 's' : 'm';
  const least = (narrow ? 86 : 118) * useTextScale();
  const count = Children.toArray(children).length;
  const fitting = Math.max(1, Math.floor((width + SPACE[gap]) / (least + SPACE[gap])));
  // Rows of the same length: two and two, and not three and one.
  const across = Math.ceil(count / Math.ceil(count / fitting));
  const flexBasis = width > 0 ? Math.floor((width + SPACE[gap]) / across) - SPACE[gap] - 1 : least;
  return (
    <Row wrap gap={gap} onLayout={onLayout} style={{ alignItems: 'flex-start' }}>
      {Children.map(children, (field) =>
        field ? <Column style={{ flexGrow: 1, flexBasis }}>{field}</Column> : null,
      )}
    </Row>
  );
}
