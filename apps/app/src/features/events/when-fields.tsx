import { type ReactNode, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { DateInput } from '@/platform/date-input';
import { Chip, Segments, toggled } from '@/ui/choices';
import { Field } from '@/ui/field';
import type { Form } from '@/ui/form';
import { WEEKDAYS } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { useFormat } from '@/ui/use-format';
import {
  countDates,
  type Draft,
  endAfterMove,
  seriesEndFrom,
  spanOf,
  type WallTime,
  weekdayOf,
} from './draft';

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
  const invalid = field.error !== undefined;
  return (
    <Field {...field}>
      <Row wrap>
        <Column style={{ flex: 4, minWidth: 160 }}>
          <DateInput
            mode="date"
            label={`${field.label}, day`}
            value={value.date}
            invalid={invalid}
            onChange={(date) => onChange({ ...value, date })}
          />
        </Column>
        <Column style={{ flex: 3, minWidth: 140 }}>
          <DateInput
            mode="time"
            label={`${field.label}, time`}
            value={value.time}
            invalid={invalid}
            onChange={(time) => onChange({ ...value, time })}
          />
        </Column>
      </Row>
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

const EVERY = { never: 'Once', week: 'Weekly', fortnight: 'Fortnightly' };

export function RepeatFields({ form: { control }, timeZone }: Props): ReactNode {
  const { firstWeekday } = useFormat().region;
  const { field, fieldState } = useController({ control, name: 'repeat' });
  const [startsAt, endsAt] = useWatch({ control, name: ['startsAt', 'endsAt'] });
  const repeat = field.value;
  const change = (changes: Partial<Draft['repeat']>): void => field.onChange({ ...repeat, ...changes });
  const count = countDates({ startsAt, endsAt, repeat }, timeZone, new Date());
  const week = WEEKDAYS.map((_, n) => ((firstWeekday - 1 + n) % 7) + 1);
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
            <Row wrap gap="xs" role="group" aria-label="Weekdays">
              {week.map((weekday) => (
                <Chip
                  key={weekday}
                  label={WEEKDAYS[weekday - 1]?.slice(0, 2) ?? ''}
                  aria-label={WEEKDAYS[weekday - 1]}
                  selected={weekday === weekdayOf(startsAt) || repeat.otherWeekdays.includes(weekday)}
                  onPress={() =>
                    weekday === weekdayOf(startsAt) ||
                    change({ otherWeekdays: toggled(repeat.otherWeekdays, weekday) })
                  }
                />
              ))}
            </Row>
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
        </>
      )}
    </>
  );
}
