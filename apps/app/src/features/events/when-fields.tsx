import type { DaySpan } from '@fieldday/core';
import { type ReactNode, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { DateInput } from '@/platform/date-input';
import { Button, IconButton } from '@/ui/button';
import { WeekdayPicker } from '@/ui/calendar';
import { Segments } from '@/ui/choices';
import { Field } from '@/ui/field';
import type { Form } from '@/ui/form';
import { type WallTime, WallTimeInput } from '@/ui/form-fields';
import { Column, Row } from '@/ui/layout';
import { useFormat } from '@/ui/use-format';
import { type Draft, endAfterMove, seriesEndFrom, weekdayOf } from './draft';
import { datesOf, spanOf } from './draft-check';

interface Props {
  form: Form<Draft>;
  timeZone: string;
}

interface WallTimeProps {
  label: string;
  value: WallTime;
  onChange(value: WallTime): void;
  hint?: string | undefined;
  error: string | undefined;
}

function WallTimeField({ value, onChange, ...field }: WallTimeProps): ReactNode {
  return (
    <Field {...field}>
      <WallTimeInput
        label={field.label}
        value={value}
        onChange={onChange}
        invalid={field.error !== undefined}
      />
    </Field>
  );
}

export function WhenFields({ form: { control }, timeZone }: Props): ReactNode {
  const format = useFormat();
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });
  const times = { startsAt: start.field.value, endsAt: end.field.value };
  const startsAt = spanOf(times, timeZone)?.startsAt.toISOString();
  const hint =
    startsAt &&
    format.atPlace(startsAt, timeZone) &&
    `Times are those at the place. For you it starts ${format.moment(startsAt)}.`;

  // A date input is empty while it is half typed, so the length is taken from the last whole times.
  const lastWhole = useRef(times);
  if (startsAt) lastWhole.current = times;

  function moveStart(moved: WallTime): void {
    end.field.onChange(endAfterMove(lastWhole.current, moved));
    start.field.onChange(moved);
  }
  return (
    <>
      <WallTimeField
        label="Starts"
        value={times.startsAt}
        onChange={moveStart}
        hint={hint}
        error={start.fieldState.error?.message}
      />
      <WallTimeField
        label="Ends"
        value={times.endsAt}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
    </>
  );
}

function Holidays({ value, onChange }: { value: DaySpan[]; onChange(skip: DaySpan[]): void }): ReactNode {
  const change = (at: number, changes: Partial<DaySpan>): void =>
    onChange(value.map((span, index) => (index === at ? { ...span, ...changes } : span)));
  return (
    <Field label="Holidays" hint="No date falls from the first day to the last.">
      {value.map(({ from, to }, at) => {
        const name = `Holiday ${at + 1}`;
        return (
          <Row key={name} gap="xs">
            <Column fill>
              <DateInput
                mode="date"
                label={`${name}, first day`}
                value={from}
                invalid={false}
                onChange={(day) => change(at, { from: day, to: to || day })}
              />
            </Column>
            <Column fill>
              <DateInput
                mode="date"
                label={`${name}, last day`}
                value={to}
                invalid={false}
                onChange={(day) => change(at, { to: day })}
              />
            </Column>
            <IconButton
              icon="close"
              label={`Remove ${name.toLowerCase()}`}
              onPress={() => onChange(value.filter((_, index) => index !== at))}
            />
          </Row>
        );
      })}
      <Button
        kind="plain"
        icon="plus"
        label="Skip a holiday"
        onPress={() => onChange([...value, { from: '', to: '' }])}
        style={{ alignSelf: 'flex-start' }}
      />
    </Field>
  );
}

const EVERY = { never: 'Once', week: 'Weekly', fortnight: 'Fortnightly' };

export function RepeatFields({ form: { control }, timeZone }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name: 'repeat' });
  const [startsAt, endsAt] = useWatch({ control, name: ['startsAt', 'endsAt'] });
  const repeat = field.value;
  const change = (changes: Partial<Draft['repeat']>): void => field.onChange({ ...repeat, ...changes });
  const count = datesOf({ startsAt, endsAt, repeat }, timeZone, new Date()).length;
  return (
    <>
      <Field label="Repeats">
        <Segments
          label="Repeats"
          options={EVERY}
          value={repeat.every}
          onChange={(every) =>
            change(repeat.every === 'never' ? { every, until: seriesEndFrom(startsAt) } : { every })
          }
        />
      </Field>
      {repeat.every !== 'never' && (
        <>
          <Field label="On these days" hint="The first date's weekday is always one of them.">
            <WeekdayPicker
              value={repeat.otherWeekdays}
              always={weekdayOf(startsAt)}
              onChange={(otherWeekdays) => change({ otherWeekdays })}
            />
          </Field>
          <Field
            label="Until"
            error={fieldState.error?.message}
            hint={
              count
                ? `${count} ${count === 1 ? 'date' : 'dates'}. People join each one separately.`
                : undefined
            }
          >
            <DateInput
              mode="date"
              label="Until"
              value={repeat.until}
              invalid={fieldState.invalid}
              onChange={(until) => change({ until })}
            />
          </Field>
          <Holidays value={repeat.skip} onChange={(skip) => change({ skip })} />
        </>
      )}
    </>
  );
}
