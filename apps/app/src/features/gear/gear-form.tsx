import { contract, type Gear, type GearKind, type Sport } from '@fieldday/core';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refreshTraining } from '@/data/training';
import { Button } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Checkbox } from '@/ui/field';
import { TextField } from '@/ui/form';
import { DayField, FormField, NumberField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SportPicker } from '@/ui/sport-picker';
import { Text } from '@/ui/text';
import { useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { HistoryFigures } from './history';

const { gear } = contract;

const USUAL: Record<GearKind, { defaultFor: Sport[]; wearLimitM: number | null }> = {
  shoes: { defaultFor: ['running'], wearLimitM: 700_000 },
  bike: { defaultFor: ['cycling'], wearLimitM: 3_000_000 },
  other: { defaultFor: [], wearLimitM: null },
};

export function GearForm({ item, onClose }: { item: Gear | undefined; onClose(): void }): ReactNode {
  const format = useFormat();
  const form = useFormOf(
    gear.create.body,
    item ?? { kind: 'shoes', name: '', since: format.today(), earlierDistanceM: 0, ...USUAL.shoes },
  );
  const params = { id: item?.id ?? '' };
  const remove = useDeletion(
    `Delete ${item?.name}?`,
    'Its activities stay. To keep its history, retire it instead.',
    async () => {
      await api(gear.delete, { params }).then(refreshTraining);
      onClose();
    },
  );
  function suggest(kind: GearKind): void {
    for (const name of ['defaultFor', 'wearLimitM'] as const)
      if (!item && !form.getFieldState(name).isDirty) form.setValue(name, USUAL[kind][name]);
  }
  return (
    <FormSheet
      title={item ? 'Edit gear' : 'Add gear'}
      onClose={onClose}
      form={form}
      action="Save"
      save={(body) =>
        (item ? api(gear.edit, { params, body }) : api(gear.create, { body })).then(refreshTraining)
      }
    >
      {item?.sold && (
        <Notice text="You sold this, and its history went to the buyer. Your activities stay yours." />
      )}
      {item?.inherited && (
        <Column gap="s" role="group" aria-label="Before you bought it">
          <Text variant="strong">Before you bought it</Text>
          <HistoryFigures history={item.inherited} />
        </Column>
      )}
      <FormField form={form} name="kind" label="Kind">
        {({ onChange, ...control }) => (
          <Segments
            {...control}
            options={{ shoes: 'Shoes', bike: 'Bike', other: 'Other' }}
            onChange={(kind) => {
              onChange(kind);
              suggest(kind);
            }}
          />
        )}
      </FormField>
      <TextField form={form} name="name" label="Name" placeholder="Make and model" />
      <FormField
        form={form}
        name="defaultFor"
        label="Default for"
        hint="New activities in these sports count towards it."
      >
        {({ value = [], onChange }) => (
          <SportPicker
            value={value}
            onChange={onChange}
            preferred={['running', 'cycling', 'hiking']}
            shortlist={3}
          />
        )}
      </FormField>
      <DayField form={form} name="since" label="In use since" />
      <NumberField
        form={form}
        name="earlierDistanceM"
        label="Distance it has already done"
        unit={format.units.length}
        decimals={0}
      />
      <NumberField
        form={form}
        name="wearLimitM"
        label="Remind me to check it at"
        unit={format.units.length}
        decimals={0}
      />
      {item && (
        <>
          {!item.sold && (
            <FormField form={form} name="retired" label="Status">
              {({ value = false, onChange }) => (
                <Checkbox label="Retired" checked={value} onChange={onChange} />
              )}
            </FormField>
          )}
          <Button kind="danger" label="Delete" busy={remove.busy} onPress={remove.run} />
        </>
      )}
    </FormSheet>
  );
}
