import { SPORT_NAMES } from '@fieldday/core';
import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/data/account';
import { LEVELS, WANTED } from '@/features/events';
import { DateInput } from '@/platform/date-input';
import { Button } from '@/ui/button';
import { Chip, ChooseMany, ChooseOne } from '@/ui/choices';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { SportPicker } from '@/ui/sport-picker';
import { type Filters, NO_FILTERS, PERIODS } from './filters';
import { KIND_NAMES } from './results';

interface Props {
  filters: Filters;
  onChange(changes: Partial<Filters>): void;
}

function SportFilter({ filters, onChange }: Props): ReactNode {
  return (
    <SportPicker
      value={filters.sports}
      onChange={(sports) => onChange({ sports })}
      preferred={useMe().data?.profile?.sports}
      shortlist={16}
    />
  );
}

function WhenFilter({ filters: { period, firstDay, lastDay }, onChange }: Props): ReactNode {
  const today = DateTime.now();
  const days = {
    firstDay: firstDay || today.toISODate(),
    lastDay: lastDay || today.plus({ weeks: 2 }).toISODate(),
  };
  return (
    <>
      <ChooseOne
        label="When"
        options={PERIODS}
        value={period}
        onChange={(chosen) => onChange({ ...days, period: chosen })}
      />
      {period === 'dates' && (
        <Row style={{ alignItems: 'flex-start' }}>
          <Column fill>
            <Field label="From">
              <DateInput
                mode="date"
                label="From"
                value={firstDay}
                onChange={(day) => onChange({ firstDay: day })}
              />
            </Field>
          </Column>
          <Column fill>
            <Field
              label="To"
              error={lastDay && lastDay < firstDay ? 'This is before the first day.' : undefined}
            >
              <DateInput
                mode="date"
                label="To"
                value={lastDay}
                onChange={(day) => onChange({ lastDay: day })}
              />
            </Field>
          </Column>
        </Row>
      )}
    </>
  );
}

function TypeFilter({ filters, onChange }: Props): ReactNode {
  return (
    <>
      <Field label="Show">
        <ChooseMany
          label="Show"
          options={KIND_NAMES}
          value={filters.kinds}
          onChange={(kinds) => kinds.length > 0 && onChange({ kinds })}
        />
      </Field>
      <Field label="Events looking for">
        <ChooseMany
          label="Events looking for"
          options={WANTED}
          value={filters.wanted}
          onChange={(wanted) => onChange({ wanted })}
        />
      </Field>
      <Field label="Level">
        <ChooseOne
          label="Level"
          options={LEVELS}
          value={filters.level}
          onChange={(level) => onChange({ level })}
        />
      </Field>
    </>
  );
}

interface Group {
  Editor(props: Props): ReactNode;
  keys: (keyof Filters)[];
  /** What is chosen, in a word or two each. */
  chosen(filters: Filters): string[];
}

const GROUPS: Record<string, Group> = {
  Sport: {
    Editor: SportFilter,
    keys: ['sports'],
    chosen: ({ sports }) => sports.map((sport) => SPORT_NAMES[sport]),
  },
  When: {
    Editor: WhenFilter,
    keys: ['period'],
    chosen: ({ period }) => (period === 'any' ? [] : [period === 'dates' ? 'Dates' : PERIODS[period]]),
  },
  Type: {
    Editor: TypeFilter,
    keys: ['kinds', 'wanted', 'level'],
    chosen: ({ kinds, wanted, level }) => [
      ...([...kinds].sort().join() === [...NO_FILTERS.kinds].sort().join()
        ? []
        : kinds.map((kind) => KIND_NAMES[kind])),
      ...wanted.map((kind) => WANTED[kind]),
      ...(level === 'any' ? [] : [LEVELS[level]]),
    ],
  },
};

/** A chip for each group of filters, which opens its editor. Changes apply at once. */
export function FilterChips({ floating, ...props }: Props & { floating: boolean }): ReactNode {
  const [openName, setOpenName] = useState<string>();
  const close = (): void => setOpenName(undefined);
  return Object.entries(GROUPS).map(([name, { Editor, keys, chosen }]) => {
    const [first, ...others] = chosen(props.filters);
    const label = first ? [first, others.length > 0 && `+${others.length}`].filter(Boolean).join(' ') : name;
    const clear = (): void => props.onChange(Object.fromEntries(keys.map((key) => [key, NO_FILTERS[key]])));
    const footer = (
      <Row>
        <Button label="Clear" onPress={clear} />
        <Button kind="primary" label="Show results" onPress={close} style={{ flex: 1 }} />
      </Row>
    );
    return (
      <Column key={name}>
        <Chip
          role="button"
          label={label}
          aria-label={`${name} filter${first ? `: ${label}` : ''}`}
          selected={first !== undefined}
          floating={floating}
          after={<Icon name="chevron-down" size={16} color={first ? 'surface' : 'quiet'} />}
          onPress={() => setOpenName(name)}
        />
        {openName === name && (
          <Sheet title={name} onClose={close} footer={footer}>
            <Editor {...props} />
          </Sheet>
        )}
      </Column>
    );
  });
}
